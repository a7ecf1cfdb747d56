question_words: 뭐 무엇 어디 언제 누구 왜 어떻게 어떻 얼마 얼마나 몇 무슨 어느 어떤
# Set phrases that keep 나 in polite speech. Written without spaces.
plain_pronoun_idioms: >-
  나도모르게 나자신 내자신 나스스로 내스스로 나만의 나름 나홀로 나몰라라 내집마련 내집처럼 내일 내것으로
  나다운 나답 나를위한 나혼자산다 내정신
# Time expressions are written without spaces.
past_times: >-
  어제 그제 그저께 엊그제 어젯밤 아까 작년 재작년 지난주 지난달 지난해 지난번 지난주말 지난학기 지난여름 지난겨울 지난봄
  지난가을 지난방학 지난휴가 지난월요일 지난화요일 지난수요일 지난목요일 지난금요일 지난토요일 지난일요일 저번주 저번달
  저번주말 어렸을때 어릴때 옛날 예전
future_times: 내일 모레 내일모레 내년 내후년 다음주 다음달 다음주말 다음학기 이따 이따가
# These continue a time expression: 어제 저녁, 다음 주 월요일.
time_parts: >-
  아침 점심 저녁 밤 낮 새벽 오전 오후 주말 봄 여름 가을 겨울 월요일 화요일 수요일 목요일 금요일 토요일 일요일 방학 생일
  휴가 크리스마스 연휴 평일 명절 추석 설날
other_times: 오늘 지금 요즘 요새 이제 올해 이번 아직 벌써 이미 원래 항상 매일 보통 현재 앞으로
times_without_particle: >-
  오늘 어제 내일 모레 지금 그저께 매일 언제 매주
vehicles: 버스 지하철 택시 기차 비행기 자전거 배 차 자동차 전철 오토바이 열차
# Nouns after which a number is a count, and a homograph counter such as 개 or 병 is a counter.
native_counters: >-
  개 명 살 잔 병 마리 권 장 시 시간 그릇 벌 켤레 송이 사람 달 번째 가지 대 조각 봉지 군데 판 줄
  상자 분 번
sino_counters: >-
  분 원 년 월 일 층 인분 개월 학년 주일 호선 호실 초 달러 킬로 미터 박 천원 만원 백원
# A numeral and counter that form another word, or that Koreans also say.
counter_lookalikes: >-
  이개 이명 이살 이잔 이병 이마리 이권 이장 이시 이시간 이그릇 이벌 이켤레 이송이 이사람 이달 이가지
  이대 이조각 이봉지 이판 이줄 이상자 일시 사장 시장 구장 오장 일장 삼장 사명 구명 오명 구경 사살
  일병 사병 오시 사시 구시 만개 만장 백장 십장 일가지 사가지 일대 사대 오대 구대 칠판 오판 일사람
  네일 세일 한일 세월 세원 두원 한층 두층 한달러 한박 한초 열일 쉰일 한원 사잔 오잔 오달 구달 사달 일달
  네년 한년 한학년 한주일 두주일 둘일 셋일 하나일 넷일 하나원 둘시 하나달 둘달 둘장 둘사람 둘가지 둘줄
  둘판 둘대 하나대 하나줄 하나가지 하나사람 하나살 하나시 하나장 하나개 하나분 둘분
