skill: en-b2-weigh-options
goal: daily
situations:
  - id: en-b2-daily-move-to-suburbs
    title: More space, longer commute
    icon: home
    register: casual
    partner: Your partner
    prompt: You and your partner have looked at a house in the suburbs. It has a yard and twice the space for the same rent, but your commute would go from twenty to seventy minutes, and you would be far from your friends. Weigh the advantages against the disadvantages and say what you would do.
    opening_line: The agent wants an answer tonight. What do you think?
    objectives:
      - label: { en: Give the advantages, ko: 장점 말하기 }
        phrases:
          - yard|space|spacious
          - more|extra|spare room
          - bigger|larger house|place|home
          - have|get|love|with|is garden
          - twice
          - big|nice|own garden
        follow_up: What did you like about it?
      - label: { en: Give the disadvantages, ko: 단점 말하기 }
        phrases: [commute|seventy|friend|far|traffic]
        follow_up: Is there anything that worries you?
      - label: { en: Say what you would do, ko: 결론 말하기 }
        phrases: [$verdict]
        follow_up: So is it a yes or a no?
    model_answers:
      - The obvious advantage is the space, and I'd love to have a yard. On the other hand, I'd be commuting over two hours a day, so I'd hardly be there to enjoy it. On balance, I think we should stay where we are.
      - Seventy minutes each way is a serious drawback, and we'd see less of our friends. But we'd get twice the space without paying any more, and I could read on the train. For me, the benefits outweigh the costs, so let's take it.
    translation:
      title: 넓은 집, 먼 출근길
      prompt: 배우자와 교외의 집을 보고 왔어요. 같은 월세에 마당이 있고 두 배 넓지만, 출근이 20분에서 70분으로 늘고 친구들과도 멀어져요. 장단점을 따져 보고 어떻게 하고 싶은지 말하세요.
      opening_line: 중개인이 오늘 밤까지 답을 달래. 당신 생각은 어때?
      model_answers:
        - 넓은 건 확실히 장점이고 마당도 정말 갖고 싶어. 반면에 하루 두 시간 넘게 출퇴근하면 그걸 누릴 시간이 거의 없겠지. 따져 보면 지금 집에 있는 게 나을 것 같아.
        - 편도 70분은 큰 단점이고 친구들도 덜 보게 되겠지. 그래도 돈을 더 안 내고 두 배 넓게 살 수 있고 기차에선 책을 읽으면 돼. 난 이점이 더 크다고 봐. 그 집으로 하자.

  - id: en-b2-daily-going-electric
    title: Time to go electric?
    icon: flash
    register: polite
    partner: Car salesperson
    prompt: You are considering an electric car. It is cheap to run and quiet, but it costs $8,000 more, and your building has no charger. Tell the salesperson what appeals to you, what puts you off, and which way you are leaning.
    opening_line: So, how was the test drive? Are you convinced?
    objectives:
      - label: { en: Say what appeals to you, ko: 좋은 점 말하기 }
        phrases: [quiet|fuel|gas|environment|smooth, cheap to run, running cost]
        follow_up: What did you like most?
      - label: { en: Say what puts you off, ko: 걸리는 점 말하기 }
        phrases: [charger|charge|charging|upfront, eight thousand]
        follow_up: Do you have any concerns?
      - label: { en: Say which way you are leaning, ko: 마음이 기우는 쪽 말하기 }
        phrases: [$verdict, hybrid]
        follow_up: So which way are you leaning?
    model_answers:
      - It's wonderfully quiet, and the low operating costs are a big plus. The downside is that it's eight thousand dollars more, and I'd have nowhere to charge it at home. Overall, I'm leaning toward a hybrid until my building installs chargers.
      - Although the upfront price is high, I drive enough to make up the difference in a few years by saving on gas. Charging is the bigger drawback, since I'd have to do it at work. Still, all things considered, I think it's worth it.
    translation:
      title: 전기차로 바꿀 때?
      prompt: 전기차를 고민 중이에요. 유지비가 적고 조용하지만 8천 달러 더 비싸고 아파트에 충전기가 없어요. 영업 사원에게 좋은 점과 걸리는 점, 어느 쪽으로 기우는지 말하세요.
      opening_line: 시승은 어떠셨어요? 마음이 정해지셨나요?
      model_answers:
        - 정말 조용하고 유지비가 적은 것도 큰 장점이에요. 단점은 8천 달러가 더 비싸고 집에서 충전할 데가 없다는 거예요. 아무래도 아파트에 충전기가 생길 때까지는 하이브리드 쪽으로 기울어요.
        - 초기 가격은 높지만 운전을 많이 해서 몇 년이면 아낀 기름값으로 차액을 뽑을 거예요. 더 큰 단점은 충전이에요. 회사에서 해야 하니까요. 그래도 이것저것 따져 보면 살 만한 것 같아요.

  - id: en-b2-daily-friend-going-freelance
    title: Should she go freelance?
    icon: laptop
    register: casual
    partner: Friend
    prompt: A friend is thinking of leaving her steady job to become a freelance illustrator. She would choose her own projects and hours, but she has only two clients and three months of savings. Help her weigh the pros and cons, then give your honest conclusion.
    opening_line: Don't just cheer me on. Give me both sides.
    objectives:
      - label: { en: Give the upside, ko: 좋은 면 말하기 }
        phrases: [freedom|flexible|flexibility|creative, own project|hour|boss|schedule, choose ... project|work]
        follow_up: What would I gain?
      - label: { en: Give the risks, ko: 위험 말하기 }
        phrases: [income|savings|salary|unstable|security|paycheck|stability, two clients]
        follow_up: And what could go wrong?
      - label: { en: Give your conclusion, ko: 결론 말하기 }
        phrases: [$verdict]
        follow_up: What would you do in my shoes?
    model_answers:
      - The upside is the freedom. You'd choose your own projects and finally draw what you like. The downside is that with two clients and three months of savings, one late payment could sink you. On balance, I'd wait six months and freelance on the side.
      - Your job gives you a steady salary, whereas freelancing gives you flexible hours and work you care about. Losing that security is no small thing. Then again, you could always find another office job, so I'd say it's worth the risk.
    translation:
      title: 프리랜서가 될까 말까
      prompt: 친구가 안정된 직장을 그만두고 프리랜서 일러스트레이터가 될까 고민해요. 맡을 일과 근무 시간을 스스로 정할 수 있지만 고객은 둘뿐이고 저축은 석 달 치예요. 장단점을 함께 따져 보고 솔직한 결론을 말하세요.
      opening_line: 응원만 하지 말고 양쪽 다 말해 줘.
      model_answers:
        - 좋은 점은 자유롭다는 거야. 일을 직접 고르고 드디어 그리고 싶은 걸 그리겠지. 단점은 고객 둘에 저축 석 달 치로는 대금이 한 번만 밀려도 휘청한다는 거야. 이것저것 따져 볼 때 나라면 반년 기다리면서 우선 부업으로 해 보겠어.
        - 직장에 다니면 월급이 꼬박꼬박 나오는 반면 프리랜서는 시간도 자유롭고 좋아하는 일을 할 수 있지. 안정을 포기하는 건 작은 일이 아니야. 그래도 직장은 언제든 다시 구할 수 있으니 위험을 감수할 만하다고 봐.

  - id: en-b2-daily-spare-room-tenant
    transfer_of: en-b2-daily-move-to-suburbs
    title: Renting out the spare room
    icon: key
    register: casual
    partner: Your brother
    prompt: Your brother suggests renting your spare room to a student. It would bring in $600 a month and give you some company, but you would lose your privacy and your home office. Go over the benefits and the drawbacks, and say what you have decided.
    opening_line: You only use that room for work. Why not rent it out and make some money?
    objectives:
      - label: { en: Give the benefits, ko: 장점 말하기 }
        phrases: [income|company|mortgage|lonely, six hundred, extra money|cash]
        follow_up: Couldn't you use the money?
      - label: { en: Give the drawbacks, ko: 단점 말하기 }
        phrases: [privacy|office|stranger|share]
        follow_up: Is there any downside?
      - label: { en: Say what you have decided, ko: 결정 말하기 }
        phrases: [$verdict, decide, i will try|give]
        follow_up: So will you do it?
    model_answers:
      - An extra six hundred a month would certainly help, and it might be nice to have some company. The drawback is that I'd lose my office and share a bathroom with a stranger. Overall, my privacy is worth more to me than the rent.
      - I've been weighing the pros and cons. I'd have less privacy, and I'd be working at the kitchen table. On the plus side, the income would cover half my mortgage. I think I'll try it for one semester and see how it goes.
    translation:
      title: 남는 방을 세놓을까
      prompt: 형이 남는 방을 학생에게 세놓으라고 해요. 월 600달러가 생기고 적적하지도 않겠지만 사생활과 서재를 잃어요. 장단점을 짚어 보고 어떻게 하기로 했는지 말하세요.
      opening_line: 그 방은 일할 때만 쓰잖아. 세놓고 돈 좀 벌어 보지 그래?
      model_answers:
        - 한 달에 600달러가 더 생기면 분명 도움이 되고 누가 있으면 좋을 수도 있지. 단점은 서재가 없어지고 모르는 사람과 욕실을 같이 써야 한다는 거야. 아무래도 나한텐 월세보다 사생활이 더 소중해.
        - 나도 따져 보고 있었어. 사생활은 줄고 일은 식탁에서 해야겠지. 좋은 점은 그 수입으로 매달 나가는 대출금의 절반을 낼 수 있다는 거야. 한 학기만 해 보고 어떤지 볼까 해.

  - id: en-b2-daily-knee-surgery-choice
    transfer_of: en-b2-daily-going-electric
    title: Surgery or physical therapy
    icon: medkit
    register: polite
    partner: Doctor
    prompt: Your doctor offers two treatments for your knee. Surgery is likely to fix it for good but means six weeks off work. Physical therapy is safer but slow and may not work. Think aloud about each, and say which you prefer.
    opening_line: Both are reasonable. How do you see it?
    objectives:
      - label: { en: Evaluate surgery, ko: 수술 따져 보기 }
        phrases: [surgery|operation & fix|permanent|permanently|six|recovery|solve|cure|off]
        follow_up: How do you feel about an operation?
      - label: { en: Evaluate therapy, ko: 물리 치료 따져 보기 }
        phrases: [therapy|physio|physiotherapy & safe|slow|risk|guarantee|longer|month|work]
        follow_up: And how do you feel about physical therapy?
      - label: { en: Say which you prefer, ko: 원하는 쪽 말하기 }
        phrases: [$verdict, like to try|start]
        follow_up: So which would you prefer?
    model_answers:
      - The advantage of surgery is that it would probably fix the problem for good, but six weeks off work would be very hard for me. Therapy is slower, though it carries less risk. On balance, I'd like to try that first.
      - Physical therapy is the safer route, but I could spend months on it and end up needing the operation anyway. Surgery means a long recovery, but at least the result is more certain. All in all, I'd rather have the surgery and get it over with.
    translation:
      title: 수술이냐 물리 치료냐
      prompt: 의사가 무릎 치료법 두 가지를 제시해요. 수술은 완치 가능성이 높지만 6주를 쉬어야 하고, 물리 치료는 더 안전하지만 느리고 효과가 없을 수도 있어요. 각각을 따져 보고 어느 쪽이 좋은지 말하세요.
      opening_line: 둘 다 괜찮은 방법이에요. 어떻게 생각하세요?
      model_answers:
        - 수술은 완전히 나을 가능성이 높다는 게 장점이지만 6주를 쉬는 건 저한테 아주 어려워요. 물리 치료는 더 느려도 위험이 적고요. 따져 보면 그것부터 해 보고 싶어요.
        - 물리 치료가 더 안전한 길이지만 몇 달을 하고도 결국 수술이 필요할 수 있잖아요. 수술은 회복이 오래 걸리지만 적어도 결과는 더 확실하고요. 이것저것 따져 보면 그냥 수술을 받고 끝내는 게 낫겠어요.

  - id: en-b2-daily-first-smartphone
    transfer_of: en-b2-daily-friend-going-freelance
    title: A phone at age ten?
    icon: phone-portrait
    register: casual
    partner: Another parent
    prompt: Another parent asks whether you will give your ten-year-old a smartphone. It would let you reach him and help him keep in touch with friends, but you worry about games and sleep. Set out both sides and say what you have decided.
    opening_line: My daughter asks for a smartphone every single day. Are you getting your son one?
    objectives:
      - label: { en: Give the case for a phone, ko: 찬성 근거 말하기 }
        phrases: [reach|contact|safety|emergency|friend, in touch, where he is]
        follow_up: Do you think he really needs one?
      - label: { en: Give the case against, ko: 반대 근거 말하기 }
        phrases: [game|sleep|addicted|addiction|screen|distraction]
        follow_up: Does anything about it worry you?
      - label: { en: Say what you have decided, ko: 결론 말하기 }
        phrases: [$verdict, decide, going to get|give|wait]
        follow_up: So what are you going to do?
    model_answers:
      - I keep going back and forth. The main benefit is that I could reach him after school, and he wouldn't feel left out. The downside is that he might play games instead of sleeping. Overall, I think we'll get one but keep it out of his bedroom.
      - On the one hand, it's useful in an emergency, and all his friends chat online. On the other hand, I can't even control my own screen time. For now, the risks outweigh the benefits, so he's getting a basic phone.
    translation:
      title: 열 살에 스마트폰?
      prompt: 다른 학부모가 열 살 아이에게 스마트폰을 사 줄 건지 물어요. 사 주면 아이와 연락하기 쉽고 아이도 친구들과 어울릴 수 있지만 게임과 수면이 걱정이에요. 양쪽을 짚어 보고 내린 결론을 말하세요.
      opening_line: 우리 딸은 매일 스마트폰을 사 달라고 졸라요. 아드님한테 사 주실 거예요?
      model_answers:
        - 마음이 계속 왔다 갔다 해요. 가장 큰 장점은 방과 후에 연락이 되고 아이가 소외감을 안 느낀다는 거예요. 단점은 잠 안 자고 게임을 할지도 모른다는 거고요. 그래서 사 주기는 하되 방에는 못 가져가게 하려고요.
        - 한편으론 급할 때 유용하고 친구들도 다 온라인으로 이야기해요. 그런데 저부터도 휴대폰 보는 시간을 조절 못 하잖아요. 지금은 위험이 더 커서 기본 기능만 있는 폰을 주려고요.
