skill: ko-b1-opinions
goal: study
situations:
  - id: ko-b1-study-korean-only
    title: 교실에서는 한국어만
    icon: chatbox
    register: polite
    partner: 한국어 선생님
    prompt: 선생님이 교실에서 한국어만 쓰는 규칙을 만들려고 해요. 의견과 이유를 말하고, 쉬는 시간에는 어떻게 하면 좋을지도 말하세요.
    opening_line: 다음 주부터 교실에서 한국어만 쓰면 어떨까요?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [한국어, 규칙, 찬성, 반대, 좋은 생각]
        follow_up: 이 규칙에 찬성해요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각해요?
      - label: { en: Comment on breaks, ko: 쉬는 시간에 대해 말하기 }
        phrases: [쉬는 시간, 쉬다, 휴식]
        follow_up: 쉬는 시간에는요?
    model_answers:
      - 저는 그 규칙에 찬성해요. 교실 밖에서는 말할 기회가 별로 없거든요. 하지만 쉬는 시간에는 자유롭게 말해도 된다고 생각해요.
      - 한국어만 쓰는 건 좀 힘들 것 같아요. 복잡한 문법은 한국어로 질문하기 어렵기 때문이에요. 대신 쉬는 시간에 한국어로 이야기하면 좋겠어요.
    translation:
      title: Korean only in class
      prompt: Your teacher wants a Korean-only rule in class. Give your opinion and a reason, and say what should happen during breaks.
      opening_line: How about speaking only Korean in class from next week?
      model_answers:
        - I'm for the rule. We have few chances to speak outside class. But I think we should be able to speak freely during breaks.
        - I think Korean only would be tough, because it's hard to ask about complicated grammar in Korean. It would be nice to speak Korean during breaks instead.

  - id: ko-b1-study-exam-or-essay
    title: 시험이냐 보고서냐
    icon: create
    register: polite
    partner: 교수
    prompt: 교수님이 기말 평가를 시험으로 할지 보고서로 할지 물어보셨어요. 의견과 이유를 말하고, 준비 기간이 얼마나 필요할지도 말하세요.
    opening_line: 기말 평가는 시험과 보고서 중에 뭐가 좋겠어요?
    objectives:
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [시험, 보고서]
        follow_up: 어느 쪽이 좋아요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각해요?
      - label: { en: Say how long you need, ko: 준비 기간 말하기 }
        phrases: [$duration, 기간]
        follow_up: 준비는 얼마나 걸릴까요?
    model_answers:
      - 저는 보고서가 낫다고 생각해요. 관심 있는 주제를 깊이 공부할 수 있기 때문이에요. 기간은 삼 주쯤 필요할 것 같아요.
      - 제 생각에는 시험이 더 공평해요. 모두 같은 조건에서 문제를 풀거든요. 준비 기간은 열흘이면 충분할 것 같아요.
    translation:
      title: Exam or essay?
      prompt: Your professor asks whether the final should be an exam or an essay. Give your opinion and a reason, and say how long you would need.
      opening_line: For the final, would you prefer an exam or an essay?
      model_answers:
        - I think an essay is better, because we can study a topic we like in depth. We'd probably need about three weeks.
        - In my view an exam is fairer. Everyone works under the same conditions. Ten days should be enough to prepare.

  - id: ko-b1-study-cafe-study
    title: 카페에서 공부하기
    icon: cafe
    register: casual
    partner: 같은 과 친구
    prompt: 친한 과 친구가 카페에서 오래 공부하는 사람들에 대해 물어요. 반말로 의견과 이유를 말하고, 몇 시간까지가 적당한지도 말하세요.
    opening_line: 커피 한 잔 시키고 하루 종일 공부하는 거, 넌 어떻게 생각해?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [카페, 커피, 공부, 민폐, 괜찮다]
        follow_up: 넌 괜찮다고 봐?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각해?
      - label: { en: Give a fair time limit, ko: 적당한 시간 말하기 }
        phrases: [$number 시간, 두세, 서너]
        follow_up: 그럼 몇 시간까지 괜찮아?
    model_answers:
      - 커피 한 잔으로 종일 있는 건 좀 아니라고 생각해. 다른 손님이 못 앉잖아. 세 시간 정도가 적당한 것 같아.
      - 나는 카페에서 공부해도 괜찮은 것 같아. 도서관에는 자리가 없거든. 그래도 네 시간이 넘으면 하나 더 시키는 게 맞다고 봐.
    translation:
      title: Studying in cafés
      prompt: A close classmate asks about people who study in cafés for hours. Give your opinion and a reason, and say how many hours is fair. Use casual speech (반말).
      opening_line: What do you think about people who order one coffee and study all day?
      model_answers:
        - I don't think staying all day on one coffee is right. Other customers can't sit down. About three hours seems fair.
        - I think studying in cafés is fine. There are no seats in the library. But past four hours you ought to order again.

  - id: ko-b1-study-kids-smartphones
    transfer_of: ko-b1-study-korean-only
    title: 초등학생과 스마트폰
    icon: phone-portrait
    register: formal
    partner: 토론 사회자
    prompt: 토론 수업의 주제는 '초등학생에게 스마트폰이 필요한가'입니다. 격식 있게 입장과 이유를 말하고, 부모가 할 일도 말하세요.
    opening_line: 다음 토론자께서 입장을 말씀해 주십시오.
    objectives:
      - label: { en: State your position, ko: 입장 말하기 }
        phrases: [스마트폰, 찬성, 반대, 필요]
        follow_up: 찬성입니까, 반대입니까?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 근거는 무엇입니까?
      - label: { en: Say what parents should do, ko: 부모가 할 일 말하기 }
        phrases: [부모, 엄마, 아빠, 어른]
        follow_up: 부모는 무엇을 해야 합니까?
    model_answers:
      - 저는 초등학생에게도 스마트폰이 필요하다고 생각합니다. 위험할 때 바로 연락할 수 있기 때문입니다. 대신 부모가 사용 시간을 정해 줘야 합니다.
      - 저는 초등학생의 스마트폰 사용에 반대합니다. 어릴 때부터 화면을 오래 보면 집중력이 떨어지기 때문입니다. 부모가 아이와 함께 노는 시간을 늘려야 한다고 봅니다.
    translation:
      title: Children and smartphones
      prompt: The class debate is on whether primary pupils need smartphones. Formally give your position and a reason, and say what parents should do.
      opening_line: Next speaker, please state your position.
      model_answers:
        - I think primary pupils need smartphones, because they can call at once in an emergency. But parents must set time limits.
        - I am against primary pupils using smartphones, because long screen time from an early age harms concentration. I believe parents should play with their children more.

  - id: ko-b1-study-festival-budget
    transfer_of: ko-b1-study-exam-or-essay
    title: 축제에 가수를 부를까
    icon: musical-notes
    register: polite
    partner: 학생회 임원
    prompt: 학생회가 축제 예산의 절반으로 유명 가수를 부르려고 해요. 의견과 이유를 말하고, 남은 예산을 어디에 쓰면 좋을지도 말하세요.
    opening_line: 설문 조사 중인데요, 축제 예산의 절반으로 유명 가수를 부르는 거 어떠세요?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [가수, 찬성, 반대, 연예인]
        follow_up: 찬성하세요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 이유도 말씀해 주실래요?
      - label: { en: Say how to use the rest, ko: 남은 예산 쓸 곳 말하기 }
        phrases: [동아리, 음식, 부스, 안전, 장학금, 남다, 나머지, 청소]
        follow_up: 가수를 부른다면 남은 예산은 어디에 쓰는 게 좋을까요?
    model_answers:
      - 가수를 부르는 데 예산의 절반을 쓰는 건 아깝다고 생각해요. 축제의 주인공은 학생이잖아요. 그래도 부른다면 남은 예산은 동아리 공연에 쓰면 좋겠어요.
      - 저는 찬성이에요. 콘서트는 비싸서 평소에 못 가거든요. 사람이 많이 올 테니까 나머지는 안전 관리에 써야 할 것 같아요.
    translation:
      title: A star for the festival?
      prompt: The student council wants to spend half the festival budget on a famous singer. Give your opinion and a reason, and say how the rest should be used.
      opening_line: We're doing a survey. How do you feel about spending half the festival budget on a famous singer?
      model_answers:
        - I think it's a waste to spend half the budget on a singer, because the festival is about the students. If you do book one, I'd like the rest of the budget to go to performances by student clubs.
        - I'm for it. Concerts are usually too expensive for us to go to. It'll be crowded, so the rest should probably go on safety.

  - id: ko-b1-study-paper-or-tablet
    transfer_of: ko-b1-study-cafe-study
    title: 종이책과 태블릿
    icon: tablet-landscape
    register: casual
    partner: 스터디 친구
    prompt: 친한 스터디 친구가 종이 교재와 태블릿 중에서 고민해요. 공부에 어느 쪽이 나은지 의견과 이유를 반말로 말하고, 비용에 대한 생각도 말하세요.
    opening_line: 다들 태블릿으로 공부하던데, 넌 종이책이랑 태블릿 중에 뭐가 나은 것 같아?
    objectives:
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [종이, 태블릿, 아이패드]
        follow_up: 넌 어느 쪽이야?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그게 나아?
      - label: { en: Comment on cost, ko: 비용에 대해 말하기 }
        phrases: [$price, 책값]
        follow_up: 돈은 어느 쪽이 덜 들어?
    model_answers:
      - 나는 종이책이 낫다고 생각해. 태블릿으로 보면 자꾸 영상을 틀게 되거든. 종이책은 중고로 사면 가격도 훨씬 싸고.
      - 내 생각에는 태블릿이 더 좋아. 무거운 책을 안 들고 다녀도 되잖아. 처음에는 비싸지만 오래 쓰면 이득인 것 같아.
    translation:
      title: Paper or tablet?
      prompt: A close study partner is torn between paper books and a tablet. Say which is better for studying and why, and comment on the cost. Use casual speech (반말).
      opening_line: Everyone studies on a tablet. Which do you think is better, paper books or a tablet?
      model_answers:
        - I think paper is better. On a tablet I keep playing videos. And second-hand books are much cheaper.
        - I'd say a tablet. You don't have to carry heavy books. It's expensive at first, but I think it pays off over time.
