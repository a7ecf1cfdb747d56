# B1
first:
  - id: ko-listening-dentist
    text: 안녕하세요, 하나치과입니다. 화요일 오전에 예약하셨는데, 그날 원장님이 안 계셔서 수요일 오후로 바꿔 드리려고 합니다. 그 시간이 괜찮으시면 따로 연락하지 않으셔도 됩니다.
    questions:
      - question: 바뀐 시간이 괜찮으면 어떻게 해야 해요?
        answer: 수요일에 그냥 가요
        distractors: [치과에 전화해요, 화요일 오전에 가요, 다음 연락을 기다려요]
  - id: ko-listening-train
    text: 열 시 대전행 열차는 고장으로 운행이 취소되었습니다. 역 앞에 버스가 준비되어 있지만 길이 막혀 세 시간쯤 걸립니다. 열한 시 열차를 기다리시는 편이 더 일찍 도착합니다.
    questions:
      - question: 대전에 가장 빨리 가는 방법은 뭐예요?
        answer: 다음 열차
        distractors: [역 앞 버스, 10시 열차, 11시 버스]
  - id: ko-listening-flat
    text: 어제 본 집을 계약할 뻔했어요. 월세도 적당하고 부엌이 좁은 것도 상관없었거든요. 그런데 출근하는 데 한 시간이나 걸려서 다른 집을 더 알아보기로 했어요.
    questions:
      - question: 왜 그 집을 계약하지 않았어요?
        answer: 회사에서 너무 멀리 있어서
        distractors: [월세가 비싸서, 부엌이 좁아서, 이미 계약이 끝나서]

# A2
easier:
  - id: ko-listening-meeting-place
    text: 저 민수예요. 오늘 카페가 문을 닫았어요. 그러니까 도서관에서 만나요. 그다음에 같이 공원에 가요.
    questions:
      - question: 어디에서 만나요?
        answer: 도서관
        distractors: [카페, 공원, 민수 씨 집]
  - id: ko-listening-shopping
    text: 지금 마트에 있어요. 우유하고 계란은 집에 있으니까 두부만 살 거예요. 사과는 너무 비싸요.
    questions:
      - question: 무엇을 살 거예요?
        answer: 두부
        distractors: [우유, 계란, 사과]
  - id: ko-listening-commute
    text: 저는 보통 지하철이나 자전거로 회사에 가요. 그런데 오늘은 비가 오고 버스도 안 와서 택시를 탔어요.
    questions:
      - question: 오늘 회사에 무엇을 타고 갔어요?
        answer: 택시
        distractors: [버스, 지하철, 자전거]

# One B2 question, then one C1 question.
harder:
  - id: ko-listening-remote-work
    text: 재택근무를 도입할 때만 해도 실적이 떨어질까 봐 노심초사했는데 기우였습니다. 정작 발목을 잡은 건 신입 사원들이 어깨너머로 일을 익힐 기회가 사라졌다는 점이었죠. 예전으로 되돌릴 생각은 없습니다만, 만병통치약인 양 떠드는 데에는 선뜻 고개가 끄덕여지지 않네요.
    questions:
      - question: 재택근무로 생긴 문제는 무엇입니까?
        answer: 선배를 보며 배울 기회가 줄어들었다
        distractors: [회사 실적이 떨어졌다, 신입 사원을 뽑기 어려워졌다, 직원들의 건강이 나빠졌다]
      - question: 말하는 사람의 태도로 알맞은 것은 무엇입니까?
        answer: 유지하되 과신은 경계한다
        distractors: [도입한 것을 후회한다, 다른 회사에도 적극 권한다, 폐지할 시기를 저울질한다]
  - id: ko-listening-film
    text: 이번 신작을 두고 평단은 칭찬 일색이고, 장면 하나하나는 흠잡을 데가 없습니다. 그런데 보는 내내 인물들의 사연이 강 건너 불구경 같더군요. 데뷔작은 엉성하기 짝이 없었어도 펄떡이는 맛이 있었거든요. 형만 한 아우 없다는 말이 괜히 나온 게 아닌가 봅니다.
    questions:
      - question: 신작에서 아쉬워하는 점은 무엇입니까?
        answer: 공감이 되지 않는다
        distractors: [화면이 엉성하다, 평론가의 반응이 나쁘다, 내용이 너무 자극적이다]
      - question: 데뷔작에 대한 생각으로 알맞은 것은 무엇입니까?
        answer: 거칠기는 해도 신작보다 낫다
        distractors: [신작보다 짜임새가 있다, 지나치게 높이 평가되었다, 가족을 잘 그려 냈다]
  - id: ko-listening-market
    text: 구청은 차 없는 거리 덕에 상권이 살아났다고 자화자찬하고, 매출이 는 것도 사실입니다. 하지만 공교롭게도 같은 시기에 대학 캠퍼스가 들어섰거든요. 정책이 헛수고였다는 말은 아닙니다. 다만 어느 쪽 공인지 가려 보기도 전에 샴페인부터 터뜨릴 일은 아니라는 거죠.
    questions:
      - question: 말하는 사람이 인정하는 것은 무엇입니까?
        answer: 장사가 잘된다
        distractors: [정책이 실패했다, 학생들이 정책에 반대한다, 구청의 통계가 틀렸다]
      - question: 무엇이 필요하다고 봅니까?
        answer: 성과의 원인 분석
        distractors: [축하 행사의 축소, 대학과의 갈등 해소, 담당자 포상]
