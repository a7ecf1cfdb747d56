skill: en-b1-give-opinions
goal: interview
situations:
  - id: en-b1-interview-good-team-leader
    title: What makes a good leader?
    icon: ribbon
    register: polite
    partner: Hiring manager
    prompt: You are interviewing for a team leader position. Say which quality you think matters most in a leader, explain why, and say what happens to a team without it.
    opening_line: In your view, what's the most important quality in a leader?
    objectives:
      - label: { en: Name a quality, ko: 자질 말하기 }
        phrases:
          - listen|communicate|communication|honest|honesty|trust|fair|fairness|responsibility|responsible|patience|patient|empathy|respect|vision|clear|decision
        follow_up: If you had to pick one quality, what would it be?
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [because|since|reason, that is why, help team|people|everyone]
        follow_up: Why does that matter so much?
      - label: { en: Say what happens without it, ko: 없으면 어떻게 되는지 말하기 }
        phrases: [without|otherwise, if ... not]
        follow_up: What happens when a leader lacks it?
    model_answers:
      - I think a good leader needs to listen, because team members often see problems first. Without that, people stop sharing their ideas, and small problems become big ones.
      - For me, the most important quality is fairness, since people work harder when they trust their boss. If a leader isn't fair, the best people on the team leave.
    translation:
      title: 좋은 리더란
      prompt: 팀장 자리 면접을 보고 있어요. 리더에게 가장 중요하다고 생각하는 자질과 그 이유, 그 자질이 없으면 팀이 어떻게 되는지 말하세요.
      opening_line: 리더에게 가장 중요한 자질이 뭐라고 보세요?
      model_answers:
        - 좋은 리더는 경청할 줄 알아야 한다고 생각합니다. 팀원이 문제를 먼저 발견하는 경우가 많으니까요. 리더가 듣지 않으면 사람들이 의견을 내지 않고 작은 문제가 커집니다.
        - 저는 공정함이 가장 중요한 자질이라고 봅니다. 상사를 믿을 때 더 열심히 일하니까요. 리더가 공정하지 않으면 팀의 가장 뛰어난 사람들이 떠납니다.

  - id: en-b1-interview-customer-always-right
    title: Is the customer always right?
    icon: chatbubbles
    register: polite
    partner: Store manager
    prompt: In an interview at a department store, you are asked about the saying "The customer is always right." Say whether you agree, give a reason, and say how staff should treat an angry customer.
    opening_line: People say the customer is always right. Do you agree?
    objectives:
      - label: { en: Say whether you agree, ko: 동의 여부 말하기 }
        phrases: [agree|disagree|true, always right, not always]
        follow_up: So is that a yes or a no?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|misunderstand|unreasonable, make mistake, be wrong]
        follow_up: Why do you think so?
      - label: { en: Say how to treat an angry customer, ko: 화난 고객 응대법 말하기 }
        phrases: [listen|calm|calmly|polite|politely|respect|patient|patiently|kindly]
        follow_up: How should we deal with an angry customer?
    model_answers:
      - I don't think customers are always right, because anyone can misunderstand a rule. But I believe we should always listen calmly and treat them with respect, even when they're angry.
      - I mostly agree, since an unhappy customer won't come back. In my opinion, staff should stay polite with an angry customer and look for a solution.
    translation:
      title: 고객은 항상 옳은가
      prompt: 백화점 면접에서 "고객은 항상 옳다"는 말에 대한 질문을 받았어요. 동의하는지와 그 이유, 화난 고객을 직원이 어떻게 대해야 하는지 말하세요.
      opening_line: 고객은 항상 옳다고들 하죠. 동의하세요?
      model_answers:
        - 누구나 규정을 오해할 수 있으니 고객이 항상 옳다고 생각하지는 않습니다. 하지만 고객이 화가 났을 때도 늘 차분히 이야기를 듣고 존중해야 한다고 봅니다.
        - 불만을 품은 고객은 다시 오지 않으니 대체로 동의합니다. 직원은 화난 고객도 정중하게 대하면서 해결책을 찾아야 한다고 생각합니다.

  - id: en-b1-interview-review-our-app
    title: What do you think of our app?
    icon: phone-portrait
    register: polite
    partner: Product manager
    prompt: Before your interview, you tried the company's shopping app. Searching was fast, but paying took six steps. Give your opinion of the best part and the weakest part, and explain why the weak part matters.
    opening_line: You've tried our app. I'd like your honest opinion.
    objectives:
      - label: { en: Name the best part, ko: 가장 좋은 점 말하기 }
        phrases: [search]
        follow_up: What did you like?
      - label: { en: Name the weakest part, ko: 아쉬운 점 말하기 }
        phrases: [pay|payment|checkout|step]
        follow_up: What didn't work so well?
      - label: { en: Explain why it matters, ko: 중요한 이유 설명하기 }
        phrases: [give up, leave|lose|quit|abandon|sales|annoyed|frustrated|impatient|because]
        follow_up: Is that really a big problem?
    model_answers:
      - I think the search is excellent, because I found everything in seconds. But in my opinion, paying takes too many steps. That matters because busy customers will give up halfway.
      - For me, the best part is how fast you can search. The weakest part is the checkout. I believe six steps is too many, and you might lose sales.
    translation:
      title: 저희 앱 어떠셨어요?
      prompt: 면접 전에 그 회사의 쇼핑 앱을 써 봤어요. 검색은 빨랐지만 결제는 여섯 단계나 걸렸어요. 가장 좋은 점과 가장 아쉬운 점에 대한 의견을 말하고, 아쉬운 점이 왜 문제가 되는지 설명하세요.
      opening_line: 저희 앱을 써 보셨죠. 솔직한 의견을 듣고 싶어요.
      model_answers:
        - 뭐든 몇 초 만에 찾을 수 있어서 검색은 훌륭하다고 생각합니다. 하지만 결제는 단계가 너무 많은 것 같아요. 바쁜 고객은 중간에 포기하니까 중요한 문제입니다.
        - 가장 좋은 점은 검색 속도였습니다. 가장 아쉬운 건 결제예요. 여섯 단계는 너무 많아서 매출을 놓칠 수도 있다고 봅니다.

  - id: en-b1-interview-good-caregiver
    transfer_of: en-b1-interview-good-team-leader
    title: Skill or kindness?
    icon: medical
    register: polite
    partner: Nursing home director
    prompt: You are applying to work at a nursing home. The director asks whether skill or kindness matters more in a caregiver. Give your opinion, explain it, and say how it affects the residents.
    opening_line: If you had to choose, which matters more here, skill or kindness?
    objectives:
      - label: { en: Say which matters more, ko: 더 중요한 것 말하기 }
        phrases: [skill|kindness & $viewpoint|important|matter|first]
        follow_up: Which would you put first?
      - label: { en: Explain your opinion, ko: 이유 설명하기 }
        phrases: [because|since|reason|learn|teach|mistake]
        follow_up: Why do you think so?
      - label: { en: Say how it affects residents, ko: 어르신에게 주는 영향 말하기 }
        phrases: [resident|elderly|patient|lonely|safe|comfortable|trust, old people]
        follow_up: What difference would that make to our residents?
    model_answers:
      - I believe kindness matters more, because you can learn skills on the job. Many residents are lonely, and they feel safer with someone who really cares about them.
      - Both are important, but I'd say skill comes first. The main reason is that one mistake with medicine can be dangerous. Residents feel safe when we know what we're doing.
    translation:
      title: 기술과 친절
      prompt: 요양원에 지원했어요. 원장이 요양 보호사에게 기술과 친절 중 무엇이 더 중요한지 물어요. 의견과 이유를 말하고, 그것이 어르신들에게 어떤 영향을 주는지 말하세요.
      opening_line: 꼭 골라야 한다면 여기서는 기술과 친절 중 뭐가 더 중요할까요?
      model_answers:
        - 기술은 일하면서 배울 수 있으니 친절이 더 중요하다고 생각합니다. 외로운 어르신이 많고, 진심으로 아껴 주는 사람과 있을 때 더 안심하시니까요.
        - 둘 다 중요하지만 기술이 먼저라고 봅니다. 약을 한 번만 잘못 드려도 위험할 수 있기 때문입니다. 저희가 일을 제대로 알아야 어르신들도 안심하십니다.

  - id: en-b1-interview-homework-for-kids
    transfer_of: en-b1-interview-customer-always-right
    title: Homework for young children
    icon: pencil
    register: polite
    partner: School principal
    prompt: You are interviewing to teach seven-year-olds. The principal asks whether children that age should get homework. State your opinion, give a reason, and say what role parents should play.
    opening_line: Our teachers disagree about homework. Where do you stand?
    objectives:
      - label: { en: State your opinion, ko: 의견 밝히기 }
        phrases: [$viewpoint|should]
        follow_up: Would you give homework or not?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|habit|play|tired|stress|review]
        follow_up: Why do you feel that way?
      - label: { en: Describe the parents' role, ko: 부모의 역할 말하기 }
        phrases: [parent|family|mother|father]
        follow_up: And how should parents help at home?
    model_answers:
      - I don't think seven-year-olds need homework, because they learn a lot by playing. It's more useful for parents to read with their kids for ten minutes every night.
      - In my opinion, a little homework is useful, since it builds good study habits. Parents should check it and encourage their children, but they shouldn't give them the answers.
    translation:
      title: 어린아이에게 숙제를?
      prompt: 일곱 살 아이들을 가르치는 자리의 면접이에요. 교장이 그 나이 아이들에게 숙제를 내야 하는지 물어요. 의견과 이유, 부모가 어떤 역할을 해야 하는지 말하세요.
      opening_line: 숙제를 두고 선생님들 의견이 갈려요. 어느 쪽이세요?
      model_answers:
        - 일곱 살은 놀면서 많이 배우니까 숙제는 필요 없다고 생각합니다. 부모님이 매일 밤 10분씩 아이와 함께 책을 읽는 게 더 유익해요.
        - 공부 습관을 길러 주니까 약간의 숙제는 도움이 된다고 생각합니다. 부모님은 확인하고 격려해 주시되 답을 알려 주셔서는 안 됩니다.

  - id: en-b1-interview-first-look-at-hotel
    transfer_of: en-b1-interview-review-our-app
    title: Your first impression
    icon: business
    register: polite
    partner: Hotel manager
    prompt: When you arrived at a hotel for a job interview, you noticed that the employees were very welcoming but the signs were confusing. Tell the manager what you think the hotel does well, what it should improve, and why that matters to guests.
    opening_line: You've just walked through our lobby. What did you think?
    objectives:
      - label: { en: Say what it does well, ko: 잘하는 점 말하기 }
        phrases: [staff|welcoming|friendly|employee|service]
        follow_up: What's our strong point?
      - label: { en: Say what to improve, ko: 개선할 점 말하기 }
        phrases: [sign|signage|directions]
        follow_up: And what could be better?
      - label: { en: Say why it matters, ko: 중요한 이유 말하기 }
        phrases: [guest|visitor|customer|lost|impression]
        follow_up: Why is that important?
    model_answers:
      - I think your employees are wonderful, because everyone greeted me with a smile. However, I found the signs confusing. Tired guests don't want to get lost with their luggage.
      - In my view, the friendly service is your strongest point. I feel the signs could be clearer, though, since new visitors need to find the elevator quickly.
    translation:
      title: 호텔의 첫인상
      prompt: 면접을 보러 호텔에 와 보니 직원들은 아주 친절하지만 안내 표지판이 헷갈렸어요. 지배인에게 호텔이 잘하는 점, 개선할 점, 그것이 투숙객에게 왜 중요한지 의견을 말하세요.
      opening_line: 방금 로비를 지나오셨죠. 어떠셨어요?
      model_answers:
        - 모두 웃으며 인사해 주셔서 직원분들이 훌륭하다고 생각합니다. 다만 표지판은 헷갈렸어요. 피곤한 투숙객은 짐을 들고 헤매고 싶지 않을 겁니다.
        - 친절한 서비스가 가장 큰 강점이라고 봅니다. 다만 처음 온 손님이 엘리베이터를 빨리 찾아야 하니 표지판은 더 알아보기 쉬우면 좋겠습니다.
