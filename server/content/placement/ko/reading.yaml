# B1
first:
  - id: ko-reading-pool
    text: 3월 한 달 동안 공사로 인해 수영장을 이용하실 수 없습니다. 회원은 하루 전까지 신청하면 추가 요금 없이 강변점 수영장을 이용할 수 있습니다. 요가 수업은 평소대로 진행됩니다.
    questions:
      - question: 3월에 수영을 하려면 어떻게 해야 해요?
        answer: 예약해야 해요
        distractors: [돈을 더 내야 해요, 요가를 신청해야 해요, 새로 가입해야 해요]
  - id: ko-reading-jacket
    text: 등산할 때 입으려고 이 점퍼를 주문했어요. 배송이 늦긴 했지만 여행 전에 받았고 색깔도 사진과 똑같아요. 그런데 비를 잠깐 맞았는데도 안에 입은 옷까지 다 젖어서 반품하려고요.
    questions:
      - question: 왜 점퍼를 반품하려고 해요?
        answer: 물이 안으로 들어와서
        distractors: [늦게 와서, 색이 달라서, 크기가 안 맞아서]
  - id: ko-reading-report
    text: 지훈 씨, 보고서를 대신 써 주겠다고 해서 고마워요. 다행히 제가 다 끝냈으니까 신경 쓰지 마세요. 대신 거래처에 보내기 전에 틀린 숫자가 없는지만 한번 봐 줄래요?
    questions:
      - question: 지훈 씨에게 무엇을 부탁했어요?
        answer: 보고서 확인하기
        distractors: [보고서 쓰기, 거래처에 보내기, 거래처 방문하기]

# A2
easier:
  - id: ko-reading-museum
    text: 박물관은 월요일에 쉽니다. 표는 오천 원이지만 수요일에는 돈을 내지 않습니다. 토요일과 일요일에는 사람이 많습니다.
    questions:
      - question: 언제 무료예요?
        answer: 수요일
        distractors: [월요일, 토요일, 일요일]
  - id: ko-reading-note
    text: 수미 씨, 저 오늘 늦어요. 청소는 제가 했고 저녁은 냉장고에 있어요. 고양이 밥만 좀 주세요. 빨래는 내일 같이 해요.
    questions:
      - question: 수미 씨는 오늘 무엇을 해야 해요?
        answer: 고양이 밥 주기
        distractors: [방 청소하기, 저녁 식사 만들기, 같이 빨래하기]
  - id: ko-reading-holiday
    text: 지금 부산에 있어요. 호텔은 작고 음식은 조금 매워요. 어제는 날씨도 추웠어요. 하지만 바다가 정말 아름다워서 매일 보러 가요.
    questions:
      - question: 이 사람은 무엇이 제일 좋아요?
        answer: 바다
        distractors: [호텔, 음식, 날씨]

# One B2 question, then one C1 question.
harder:
  - id: ko-reading-targets
    text: 취업률로 대학을 평가하자 수치는 금세 올랐다. 졸업생을 교내 단기직에 앉힌 곳이 적지 않았던 것이다. 이를 몇몇 대학의 일탈로 치부하는 것은 안이하다. 존폐가 걸린 지표는 머지않아 본래 재고자 했던 실상과 동떨어지기 마련이기 때문이다.
    questions:
      - question: 일부 대학은 취업률을 어떻게 높였습니까?
        answer: 졸업생을 임시로 고용했다
        distractors: [졸업 시기를 늦추었다, 기업과의 협력을 강화했다, 취업 교육을 크게 늘렸다]
      - question: 글쓴이가 ‘안이하다’고 한 까닭은 무엇입니까?
        answer: 구조적 결함을 간과해서
        distractors: [대학에 너무 가혹해서, 낡은 통계에 의존해서, 학생들의 요구를 외면해서]
  - id: ko-reading-translation
    text: 흔히 번역서를 두고 애초에 우리말로 쓴 듯하다고 칭찬한다. 그러나 이를 마냥 찬사로만 들을 수는 없다. 그 매끄러움은 원작 고유의 결을 깎아 낸 대가이기 십상이어서, 먼 길을 다녀왔다고 여기는 독자가 실은 제집 문턱도 넘지 못한 셈이 되곤 한다.
    questions:
      - question: 매끄러운 번역이 잃기 쉬운 것은 무엇입니까?
        answer: 원작의 개성
        distractors: [독자의 흥미, 평론가의 호평, 세부 줄거리]
      - question: 글쓴이는 그런 번역의 독자를 어떻게 봅니까?
        answer: 낯선 것을 접했다고 착각한다
        distractors: [여행보다 독서를 선호한다, 문체에 지나치게 까다롭다, 어려운 책은 시작조차 못 한다]
  - id: ko-reading-repair
    text: 소비자의 수리권에 줄곧 난색을 보이던 제조사들이 돌연 부품 판매에 나섰다. 다만 그 값을 보면 배보다 배꼽이 더 크다. 이를 개과천선이라며 반기는 이들은, 명분을 내주는 것이야말로 입법의 칼끝을 피하는 가장 값싼 방편임을 되새겨 볼 일이다.
    questions:
      - question: 부품 판매의 문제점은 무엇입니까?
        answer: 가격이 지나치다
        distractors: [크기가 맞지 않다, 품질이 낮다, 물량이 부족하다]
      - question: 글쓴이가 보는 제조사의 속셈은 무엇입니까?
        answer: 규제를 막으려는 것
        distractors: [새 법을 준수하려는 것, 생산 비용을 낮추려는 것, 지난 잘못을 바로잡으려는 것]
