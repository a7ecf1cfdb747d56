# Stems without 다. The first five lists are named after the analyser's tags; -I is irregular.
VV: >-
  가 오 보 사 자 타 서 만나 일어나 끝나 떠나 나가 나오 들어가 들어오 돌아가 돌아오 올라가 내려가
  걸어가 가져가 가져오 다녀오 태어나 건너 지나 주 배우 바꾸 싸우 도와주 키우 세우 외우 피우 데우 깨우
  나누 두 추 마시 다니 기다리 가르치 빌리 걸리 내리 그리 버리 잃어버리 잊어버리 드리 치 시키 고치
  즐기 생기 느끼 달리 보이 들리 움직이 사귀 쉬 되 보내 지내 내 끝내 켜 하 먹 읽 앉 입 신 받 찾
  닫 믿 웃 씻 벗 잡 넣 놓 찍 깎 닦 볶 섞 남 넘 참 감 맞 잊 잃 죽 막 얻 씹 뽑 접 끊 늦 갚
  있 쓰 끄 뜨 모으 잠그 살 알 놀 만들 열 팔 울 걸 들 불 풀 벌 밀 졸 늘 돌 떠들 흔들 모르 부르
  고르 자르 오르 누르 기르 흐르 서두르 바르 마르 따르 들르 치르 적 놓치 다치 마치 부치 지나가 찾아가
  찾아오 다녀가 내려오 올라오 데려가 데려오 갈아타 갈아입 알아보 물어보 바라보 그만두 채우 태우 비우
  멈추 맞추 이기 맡기 옮기 남기 숨기 알리 올리 돌리 틀리 열리 막히 밀리 바뀌 끓이 붙이 줄이 모이
  헤어지 넘어지 떨어지 던지 만지 가지 빠지 지키 꾸 뛰 메 매 끼 차 펴 만나보 놀라 자라 졸리 어울리
  빌려주 보여주 알려주 맡 붙 묶 숨 심 삶 닮 끓 쌓 뱉 굶 빨 그러 이러 저러
VA: >-
  좋 싫 많 작 적 높 낮 짧 넓 좁 밝 맑 깊 얇 젊 같 똑같 괜찮 귀찮 없 맛있 맛없 재미있 재미없
  멋있 싸 비싸 짜 느리 어리 흐리 크 바쁘 아프 예쁘 나쁘 기쁘 슬프 고프 배고프 길 멀 달 힘들 다르
  빠르 게으르 배부르 옳 얕 낡 짙 굵 검 붉 편찮 멋지
VV-I: 듣 걷 묻 싣 깨닫 알아듣 돕 굽 눕 줍 짓 낫 붓 젓 잇
VX: 싶 않
VA-I: >-
  춥 덥 맵 쉽 어렵 무겁 가볍 가깝 귀엽 고맙 반갑 즐겁 아름답 무섭 뜨겁 차갑 더럽 시끄럽 부드럽
  부끄럽 어둡 싱겁 두껍 외롭 그립 부럽 새롭 아쉽 아깝 지겹 어지럽 자연스럽 사랑스럽 곱 밉 그렇 어떻
  이렇 빨갛 파랗 노랗 하얗 까맣 간지럽 미끄럽 날카롭 자유롭 까다롭 번거롭 여유롭 흥미롭 놀랍 안타깝
  서럽 우습 괴롭 만족스럽 부담스럽 걱정스럽 자랑스럽
# Adjectives that are also verbs, so that either ending is correct: 싼 짐, 싸는 짐.
verb_homographs: >-
  크 적 싸 짜 시 쓰 차 달 밝 늦 뜨 지 이르 바르 어리 흐리 마르 부르 감사하 되 낫 굳 익 맞 틀리 비 기 길
  굽 붉 무르 지나치 모자라 시리 저리 졸리 못하 그만하 고르 늙
# Generated forms that are other words.
conjugation_lookalikes: >-
  가요 자요 서요 사요 타요 주요 두요 추요 오요 치요 내요 보요 적요 가을 사을 사은 자은 오은 주은 서은 하은 보은
  가야 하야 보아 하여 치어 추어 들어 걸어 물어 불어 달아 밀어 우어 지어 가면 가니까 알아 열어 살아 나아 부어 저어
  있다고 높이 적은 감은 참은 들은 걸은 물은 불은 달은 돌은 벌은 팔은 살은 길은 열은 풀은 밀은 알은 울은 늘은
  날은 말은 일은 줄은 절은 졸은 놀은 놀을 쉬운 쓰여 보여 뜨아 모아 서어 싸아 사어 짜아 고파 모라고 바라 마라 자라
  오라 고라 따라 그러 이러 저러 부러 들러 치러 기러 누러 아라 크러 가니 오니 하니 보니

# Actions that take 에서 and cannot take 에 for the same place.
action_verbs: >-
  먹 마시 공부하 일하 운동하 요리하 쇼핑하 수영하 산책하 청소하 숙제하 노래하 식사하 이야기하 얘기하
  연습하 게임하 축구하 농구하 데이트하 아르바이트하 알바하 회의하 샤워하 빨래하 운전하 결혼하 조깅하
  파티하 공연하 발표하 생활하 낚시하 캠핑하 만나 배우 가르치 읽 놀 쉬 자 사 팔 기다리 부르 듣 보
  만들 찍 하 치 추 달리 뛰 태어나 빌리 드시 주무시 씻 잃어버리 받 끓이 굽 볶 구경하 환전하 등산하
  계산하 결제하 구입하 구매하 촬영하 연주하 연구하 복습하 대화하 상담하 요가하 야구하 목욕하 세수하
  설거지하 수업하 면접하 수술하 치료하 관광하 판매하 인터뷰하 봉사하 토론하 기도하 응원하 싸우 웃 떠들
  걷 갈아타 갈아입 피우 잡수 돌아다니 자라 헤어지 출발하 졸업하
# Nouns with which 에 belongs to a set phrase or marks a goal: 한국에 전화를 해요.
goal_nouns: >-
  전화 연락 신고 문의 지원 신청 등록 입학 취직 취업 투자 기부 도착 입원 가입 예약 주문 제출 수출 유학 여행 방문 이사
  출근 참석 참가 주차 보고 부탁 요청 항의 질문 말 얘기 이야기 인사 적응 합격 관심 감사 낙서 저금 예금 송금 저축 기여
  도움 텐트 커튼 못 장난 택시 경찰 정 소속 접수 건의 배달 설치 표시 기록 메모 체크인
existence_verbs: >-
  있 없 계시 많
# Nouns for events, which happen 에서 a place even with 있다.
event_nouns: >-
  회의 파티 수업 시험 행사 축제 공연 콘서트 경기 모임 약속 사고 일 결혼식 회식 면접 발표 전시회 대회
  강연 세미나 특강 지진 사건 세일 이벤트 시합 설명회 강의 연락 전화 소식 문제 마감
subject_predicates: >-
  좋 싫 있 없 필요하 필요없 많 적 재미있 재미없 맛있 맛없 아프 고프 어렵 쉽 무섭 비싸 싸 예쁘 크
  작 맵 덥 춥 귀엽 멋있 그립 부럽 중요하 편하 불편하 아니 되 나 생기 부족하 유명하 깨끗하 친절하 짜
  달 멀 가깝 무겁 가볍 길 짧 힘들 바쁘 나쁘 높 낮 넓 좁 빠르 느리 괜찮 궁금하 모자라 보이 들리
  걸리 끝나 시작되 열리 피곤하 조용하 복잡하 따뜻하 시원하 행복하 간단하 가능하 특별하 심하 소중하
# These are also transitive, or are confused with a transitive verb that sounds alike.
subject_predicate_homographs: >-
  적 싸 짜 달 나 보이 걸리 들리 되 어리 흐리 같 그렇 어떻 이렇 줄 늘 밀리 남
transitive_verbs: >-
  좋아하 싫어하 사랑하 먹 마시 읽 보 듣 배우 가르치 공부하 사 만들 입 신 찍 치 부르 그리 하 주문하
  원하 준비하 연습하 보내 받 빌리 잃어버리 찾 기다리 타 구경하 요리하 예약하 굽 끓이 넣 닫 씻 주 팔
  외우 잘하 못하 연주하 청소하 구하 모으 즐기 마치 끝내 바꾸 고치 사용하 이해하 가져오 가져가
  물어보 잊어버리 떨어뜨리 주고받 확인하 정리하 기억하 소개하 추천하 취소하 버리 챙기 고르
recipient_verbs: >-
  주 드리 보내 전화하 말하 묻 물어보 여쭤보 쓰 선물하 가르치 연락하 이야기하 얘기하 부탁하 질문하 인사하 빌려주 보여주
  알려주 걸 설명하 대답하 사과하
motion_verbs: 가 오 다니 출근하 퇴근하 여행하 돌아가 돌아오 이동하

# A noun plus 하다, where 안 and 못 go between the two.
separable_nouns: >-
  공부 운동 일 요리 청소 숙제 전화 쇼핑 수영 운전 여행 산책 샤워 빨래 설거지 노래 이야기 얘기 말
  식사 연습 준비 예약 주문 결혼 출근 퇴근 게임 등산 세수 화장 걱정 생각 기억 이해 사용 시작 도착
  출발 연락 대답 질문 약속 회의 아르바이트 알바 데이트 축구 농구 야구 졸업 취직 이사 계산 결제 확인
  신청 참석 복습 예습 구경 소개 초대 설명 인사 조깅 다이어트 외식 야근 발표 정리 취소 선택 결정 노력
  면도 목욕 낚시 양치 수업 결석 지각 등록 저축 주차 통화 외출 퇴원 입원 포장 배달 교환 환불
inseparable_stems: >-
  좋아하 싫어하 피곤하 깨끗하 조용하 따뜻하 시원하 똑똑하 친절하 행복하 유명하 복잡하 심심하 편안하 불편하 뚱뚱하
  날씬하 비슷하 간단하
# Verbs whose present tense describes the state now, whatever time the sentence names.
state_verbs: >-
  기억하 기억나 생각나 생각하 알 모르 같 싶 보이 후회하 감사하 죄송하 사과하 축하하 바라 궁금하 그립 나 들 되 부탁하
  드리 맞 믿 다르
# Adjectives that describe a passing state, which needs the past tense after 어제.
temporary_states: 춥 덥 바쁘 아프 좋 나쁘 재미있 재미없 피곤하 많 있 없 힘들 맛있 흐리 맑 따뜻하 행복하 즐겁 슬프 심심하
# Later predicates that take no place with 에.
location_neutral_stems: 싶 않 좋아하 싫어하 재미있 피곤하 즐겁 행복하
time_argument_verbs: 비하 이르 대하 관하 잇 집중하 충실하 만족하 감사하 걸치 맞추 맞 달리 머무르 머물 따르 의하 비교하 오르
scheduled_verbs: >-
  일어나 시작하 끝나 출발하 도착하 열 닫 전화하
future_verbs: >-
  가 오 만나 먹 마시 보 공부하 일하 운동하 여행하 쇼핑하 요리하 청소하 수영하 등산하 산책하 놀 쉬 자 일어나 떠나 출발하
  도착하 돌아가 돌아오 결혼하 졸업하 이사하 시작하 배우 읽 타 하 사 만들 전화하 치 있 춥 덥 바쁘 듣 쓰 보내 끝나
request_verbs: >-
  주 부르 빼 말 놓 두 믿 기억하 아시 어떻 데려가 도와주 끼우 시키
# Standard forms that match a generated one. Written without spaces.
standard_variants: >-
  있은후 있은뒤 있은지 있은다음 있은직후 있은이후 밝는 늦는 크는 바라요 하여 마라 말아 푸르러 이르러
  이르렀 길은 아니요 감사하는 감사한다 같은 그렇네 어떻네 빨갛네 하얗네 파랗네 노랗네 이렇네 그럽니
  이럽니 저럽니 알은체 알은척
# Adjectives that take a place with 에.
place_adjectives: 가깝 많 흔하 필요하 어울리 알맞 좋 익숙하 적합하 유명하
intransitive_verbs: >-
  생기 끝나 시작되 열리 닫히 늘 줄 쌓이 풀리 바뀌 남 익 죽 일어나 모자라 떨어지 고장나 기억나 생각나 좋아지 나빠지
  많아지 없어지 막히 밀리 깨지 켜지 꺼지 취소되
brief_actions: 먹 마시 보 자 놀 사 가 오 만나 읽 공부하 운동하 쇼핑하 산책하 수영하 요리하 청소하 숙제하
objectless_verbs: 산책하 운동하 등산하 수영하 자 울 웃 놀 행복하 기쁘 슬프 좋 힘들 피곤하 바쁘
# Further 하다 stems that are never verbs.
hada_adjectives: >-
  필요하 중요하 편하 편리하 친하 착하 건강하 안전하 위험하 특별하 다양하 이상하 신선하 심하 강하 약하 가능하 충분하
  미안하 죄송하 궁금하 지루하 익숙하 한가하 훌륭하 소중하 정확하 확실하 답답하 속상하 불안하 우울하 쌀쌀하 달콤하 급하
# Predicates whose second argument takes 와/과.
reciprocal_predicates: >-
  같 똑같 다르 비슷하 가깝 친하 닮 어울리 맞 겹치 비교하 만나 결혼하 싸우 헤어지 사귀 이야기하 얘기하 대화하 통화하 상의하
  의논하 약속하 계약하 협력하 경쟁하 관련되 연결되 부딪치 섞 바꾸 일하
# Further verbs whose object can be a place or a time.
place_object_verbs: >-
  걷 달리 뛰 건너 지나 지나가 돌 돌아다니 둘러보 다니 떠나 나가 나오 오르 올라가 내려가 산책하 여행하 방문하 졸업하
  그만두 옮기 열 쓰 이용하 추천하 소개하 정리하 꾸미 치우 짓 알 모르 알아보 잡 고르 취소하 축하하 가지
# Transitive verbs whose subject can be abstract: 그건 경험이 가르쳐 줘요.
causing_verbs: 먹 만들 주 가르치 바꾸 보내 가져오 가져가 원하 받 찾 기다리 부르 그리 치 못하 닫 끝내 마치 구하 모으 보 정리하 기억하
# Adjectives whose subject is a person.
feelings: 기쁘 슬프 행복하 즐겁 놀라 피곤하 심심하 속상하
# Verbs without movement, by which one prepares for a purpose.
preparing_verbs: 준비하 공부하 배우 모으 사 연습하 노력하 일하 운동하 읽 저축하 계획하
# Predicates that are not negative in meaning, and whose negative is 안 before them.
negated_with_an: 좋 좋아하 비싸 춥 덥 맵 어렵 바쁘 멀 크 피곤하 가 오 먹 마시 보 사 하 만나 읽 걸리
# Verbs for an activity that lasts and has no result.
durative_verbs: 공부하 일하 운동하 살 기다리 자 쉬 놀 걷 연습하 여행하 산책하 수영하
