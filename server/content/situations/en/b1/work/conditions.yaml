skill: en-b1-conditions
goal: work
situations:
  - id: en-b1-work-parts-on-wednesday
    title: It depends on the parts
    icon: cube
    register: polite
    partner: Client
    prompt: A client wants her order on Friday. That is possible only if some parts arrive by Wednesday; otherwise it will be Monday. Tell her what it depends on, what happens if the parts are late, and when you will update her.
    opening_line: Can you promise that I'll have my order on Friday?
    objectives:
      - label: { en: Say what it depends on, ko: 조건 말하기 }
        phrases: [parts|component]
        follow_up: Is there anything that could delay it?
      - label: { en: Say what happens otherwise, ko: 안 될 경우 말하기 }
        phrases: [monday, next week]
        follow_up: And what happens if there's a delay?
      - label: { en: Say when you will update her, ko: 언제 연락할지 말하기 }
        phrases: [call|update|email|contact|text, let you know, tell you]
        follow_up: When will I know for sure?
    model_answers:
      - We're waiting for some parts. If they arrive by Wednesday, you'll have your order on Friday. If they don't, it'll be Monday. I'll call you on Wednesday afternoon either way.
      - It depends on some parts we're waiting for. Friday is fine unless they're late. In that case, we might need until Monday. I'll let you know by Wednesday.
    translation:
      title: 부품에 달렸어요
      prompt: 고객이 금요일에 물건을 받고 싶어 해요. 부품이 수요일까지 와야 가능하고, 아니면 월요일이에요. 무엇에 달려 있는지, 부품이 늦으면 어떻게 되는지, 언제 다시 알려 줄지 말하세요.
      opening_line: 주문한 물건을 금요일에 받을 수 있다고 약속해 주실 수 있어요?
      model_answers:
        - 지금 부품을 기다리고 있어요. 수요일까지 오면 금요일에 받으실 수 있어요. 안 오면 월요일이 되고요. 어느 쪽이든 수요일 오후에 전화드릴게요.
        - 기다리고 있는 부품에 달려 있어요. 부품만 늦지 않으면 금요일에 돼요. 늦으면 월요일까지 걸릴 수도 있어요. 수요일까지 알려 드릴게요.

  - id: en-b1-work-rooftop-event
    title: What if it rains?
    icon: rainy
    register: polite
    partner: Your director
    prompt: You are organizing a customer party on the roof. In light rain you can put up tents, and in a storm you can move to the lobby. Tell your director what you will do in each case and when you will decide.
    opening_line: The forecast for Saturday looks uncertain. What's the plan?
    objectives:
      - label: { en: Give the plan for light rain, ko: 비가 조금 올 때의 계획 말하기 }
        phrases: [tent]
        follow_up: What if there are a few showers?
      - label: { en: Give the plan for a storm, ko: 폭풍우가 칠 때의 계획 말하기 }
        phrases: [lobby|inside|indoors]
        follow_up: And if there's a storm?
      - label: { en: Say when you will decide, ko: 결정 시점 말하기 }
        phrases: [decide|decision|thursday|friday|morning, day before]
        follow_up: When will you decide?
    model_answers:
      - If it only rains a little, we'll put up tents on the roof. If there's a storm, we'll move everything to the lobby. I'll decide on Friday morning.
      - We can stay outside under tents as long as the rain is light. Otherwise, we'll use the lobby. I'm going to check the forecast the day before and make a decision then.
    translation:
      title: 비가 오면요?
      prompt: 옥상에서 열 고객 파티를 준비 중이에요. 비가 조금 오면 천막을 치고, 폭풍우가 치면 로비로 옮길 수 있어요. 이사님에게 각 경우에 어떻게 할지, 언제 결정할지 말하세요.
      opening_line: 예보를 보니 토요일 날씨가 불안하네요. 어떻게 할 계획이에요?
      model_answers:
        - 비가 조금만 오면 옥상에 천막을 칠 거예요. 폭풍우가 치면 전부 로비로 옮기고요. 금요일 아침에 결정하겠습니다.
        - 비가 많이 오지만 않으면 천막을 치고 야외에서 진행할 수 있어요. 아니면 로비를 쓰고요. 전날 예보를 확인하고 그때 결정할게요.

  - id: en-b1-work-extra-budget
    title: If you had $5,000 more
    icon: cash
    register: polite
    partner: Department head
    prompt: Your team might get an extra $5,000. The team's laptops are very slow, and nobody has had any training this year. Say what you would do if you got the money, how that would help, and what you would do if you only got half.
    opening_line: Nothing is certain yet, but how would you spend the extra money?
    objectives:
      - label: { en: Say what you would do, ko: 무엇을 할지 말하기 }
        phrases: [laptop|computer|training|course]
        follow_up: What does your team need most?
      - label: { en: Say how it would help, ko: 효과 말하기 }
        phrases: [faster|quickly|productive|productivity|efficient|efficiently|skill|improve, save ... time|hour]
        follow_up: What difference would that make?
      - label: { en: Give a plan for half the money, ko: 절반일 때의 계획 말하기 }
        phrases: [half, less money, two thousand five hundred]
        follow_up: And what if you only got half?
    model_answers:
      - If we got the money, I'd buy new laptops, so everyone could work much faster. If we only got half, I'd replace the two oldest ones first.
      - I'd pay for a training course for the team, because it would really improve our skills. With half the money, we might take an online course instead.
    translation:
      title: 5천 달러가 더 생긴다면
      prompt: 팀에 5천 달러가 추가로 배정될지도 몰라요. 노트북은 아주 느리고 올해 교육을 받은 사람도 없어요. 돈을 받으면 무엇을 할지, 어떤 도움이 될지, 절반만 받으면 어떻게 할지 말하세요.
      opening_line: 아직 확정은 아닌데, 추가 예산을 받으면 어디에 쓰겠어요?
      model_answers:
        - 그 돈을 받으면 새 노트북을 사겠어요. 그러면 다들 훨씬 빨리 일할 수 있을 거예요. 절반만 받으면 가장 오래된 두 대부터 바꾸겠어요.
        - 팀원들이 교육을 받게 하겠어요. 실력이 많이 늘 테니까요. 절반이라면 대신 온라인 강의를 들을 수도 있겠죠.

  - id: en-b1-work-repair-estimate
    transfer_of: en-b1-work-parts-on-wednesday
    title: Battery or motor?
    icon: bicycle
    register: polite
    partner: Customer
    prompt: You repair electric bikes. A customer's bike has either a bad battery, which costs $150 to replace, or a bad motor, which costs $400. You won't know until you test it. Explain both possibilities and say what you will do before you start the repair.
    opening_line: So how much is this going to cost me?
    objectives:
      - label: { en: Explain the cheaper case, ko: 싼 경우 설명하기 }
        phrases: [battery]
        follow_up: What's the best case?
      - label: { en: Explain the expensive case, ko: 비싼 경우 설명하기 }
        phrases: [motor]
        follow_up: And the worst case?
      - label: { en: Say what you will do first, ko: 먼저 할 일 말하기 }
        phrases: [test|check|call|text|contact, let you know]
        follow_up: Are you going to start the repair right away?
    model_answers:
      - It depends on the problem. If it's the battery, it'll cost a hundred and fifty dollars. If it's the motor, it'll be four hundred. I'll call you before I start.
      - It might just be the battery, and that's a hundred and fifty. But if the motor is broken, you'll pay around four hundred. I'll test it first and let you know.
    translation:
      title: 배터리일까, 모터일까
      prompt: 전기 자전거 수리점에서 일해요. 손님 자전거는 배터리(150달러)나 모터(400달러) 문제인데 검사해 봐야 알 수 있어요. 두 가능성을 설명하고, 수리를 시작하기 전에 무엇을 할지 말하세요.
      opening_line: 그래서 비용이 얼마나 들까요?
      model_answers:
        - 어디가 문제냐에 달렸어요. 배터리면 150달러고, 모터면 400달러예요. 시작하기 전에 전화드릴게요.
        - 배터리 문제일 수도 있는데 그러면 150달러예요. 하지만 모터가 고장이면 400달러쯤 나와요. 먼저 검사해 보고 알려 드릴게요.

  - id: en-b1-work-vacation-cover
    transfer_of: en-b1-work-rooftop-event
    title: While you're away
    icon: sunny
    register: casual
    partner: Teammate
    prompt: A teammate is covering for you next week. New orders go to Priya, and invoices can wait until you are back. You only want a call if the website goes down. Tell him what to do in each of the three cases.
    opening_line: Before you go, what do I do if something comes up?
    objectives:
      - label: { en: Explain how to handle orders, ko: 새 주문 처리법 설명하기 }
        phrases: [priya|order]
        follow_up: What if someone places an order?
      - label: { en: Explain how to handle invoices, ko: 청구서 처리법 설명하기 }
        phrases: [invoice|bill]
        follow_up: What about invoices?
      - label: { en: Say when to call you, ko: 언제 전화할지 말하기 }
        phrases: [website|site]
        follow_up: When should I call you?
    model_answers:
      - If a new order comes in, you can pass it to Priya. If you get any invoices, just leave them on my desk. Don't call me unless the website goes down!
      - If there's a new order, Priya will take care of it. Invoices can wait until I'm back. But if the website stops working, please call me right away.
    translation:
      title: 휴가 중에는 이렇게
      prompt: 다음 주에 팀원이 내 일을 대신 맡아요. 새 주문은 프리야에게 넘기고, 청구서는 돌아올 때까지 둬도 돼요. 웹사이트가 멈출 때만 전화해 줬으면 해요. 세 경우에 각각 어떻게 할지 말하세요.
      opening_line: 가기 전에 하나만요. 무슨 일 생기면 어떻게 해요?
      model_answers:
        - 새 주문이 들어오면 프리야에게 넘기면 돼요. 청구서가 오면 제 책상에 그냥 두세요. 웹사이트가 멈춘 게 아니면 전화하지 마세요!
        - 새 주문이 있으면 프리야가 처리할 거고, 청구서는 제가 올 때까지 둬도 돼요. 하지만 웹사이트가 멈추면 바로 전화 주세요.

  - id: en-b1-work-singapore-opening
    transfer_of: en-b1-work-extra-budget
    title: A year in Singapore?
    icon: earth
    register: casual
    partner: Coworker at lunch
    prompt: There is a rumor that the company will send someone to Singapore for a year. You would only go if your family could come and the company paid for housing. Tell a coworker your two conditions and what you would do there.
    opening_line: Would you go if they asked you?
    objectives:
      - label: { en: Give the condition about family, ko: 가족 조건 말하기 }
        phrases: [$family]
        follow_up: Would you go alone?
      - label: { en: Give the condition about housing, ko: 주거 조건 말하기 }
        phrases: [housing|rent|apartment|house|accommodation]
        follow_up: Isn't it expensive to live there?
      - label: { en: Say what you would do there, ko: 가서 할 일 말하기 }
        phrases: [travel|english|learn|explore|visit|experience|try|eat|meet]
        follow_up: What would you like to do there?
    model_answers:
      - I'd go if my family could come with me and the company paid for our housing. If I lived there, I'd travel around Asia every chance I got.
      - Maybe, as long as they covered the rent. And I wouldn't go unless I could bring my family. If I went, I'd try to improve my English.
    translation:
      title: 싱가포르에서 1년?
      prompt: 회사에서 누군가를 1년간 싱가포르로 보낸다는 소문이 있어요. 가족이 함께 가고 회사가 집세를 내줘야만 갈 생각이에요. 동료에게 두 조건과 가면 무엇을 하고 싶은지 말하세요.
      opening_line: 가라고 하면 갈 거예요?
      model_answers:
        - 가족이 같이 갈 수 있고 회사가 집세를 내준다면 가겠어요. 거기 살면 틈날 때마다 아시아를 여행할 거예요.
        - 집세만 내준다면 갈지도요. 그리고 가족을 데려갈 수 없으면 안 갈 거예요. 가게 되면 영어 실력을 늘려 볼 거예요.
