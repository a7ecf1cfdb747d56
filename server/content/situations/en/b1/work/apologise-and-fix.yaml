skill: en-b1-apologise-and-fix
goal: work
situations:
  - id: en-b1-work-old-price-list
    title: The wrong attachment
    icon: attach
    register: polite
    partner: Client
    prompt: A client calls because your prices look strange. You realize that you emailed last year's price list. Apologize, explain the mistake, and offer to put it right within ten minutes.
    opening_line: The prices in your email don't match what you told me last week.
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: This has caused us a lot of trouble.
      - label: { en: Explain the mistake, ko: 실수 설명하기 }
        phrases: [last year, old|wrong|previous|outdated price|list|file|version|attachment]
        follow_up: Why are the prices different?
      - label: { en: Offer to put it right, ko: 해결책 제안하기 }
        phrases: [send|email ... new|correct|right|updated|current|latest, resend, ten minutes]
        follow_up: When can I have the correct prices?
    model_answers:
      - I'm so sorry for the confusion. I attached last year's price list by mistake. I'll send you the correct one in the next ten minutes.
      - That's my fault, and I apologize. It looks like I sent you the old file. Let me email the new list right now, and then we can go through it together.
    translation:
      title: 잘못 보낸 첨부 파일
      prompt: 고객이 가격이 이상하다며 전화했어요. 작년 가격표를 보냈다는 걸 깨달았어요. 사과하고, 실수를 설명하고, 10분 안에 바로잡겠다고 하세요.
      opening_line: 메일로 보내 주신 가격이 지난주에 말씀하신 것과 다른데요.
      model_answers:
        - 혼란을 드려 정말 죄송합니다. 실수로 작년 가격표를 첨부했어요. 10분 안에 맞는 파일을 보내 드릴게요.
        - 제 잘못입니다. 죄송합니다. 예전 파일을 보낸 것 같아요. 지금 바로 새 가격표를 보내 드릴 테니 같이 살펴보시죠.

  - id: en-b1-work-slides-not-ready
    title: The slides aren't ready
    icon: easel
    register: polite
    partner: Colleague
    prompt: You promised a colleague your slides by noon, but you spent the morning on an urgent customer problem. She is presenting tomorrow. Apologize, tell her why they are late, and offer a new time or some other help.
    opening_line: It's one o'clock, and I still don't have your slides.
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: I was counting on you, you know.
      - label: { en: Say why they are late, ko: 늦은 이유 말하기 }
        phrases: [customer|urgent|emergency]
        follow_up: What happened?
      - label: { en: Offer a new time or help, ko: 새 기한이나 도움 제안하기 }
        phrases:
          - finish|send|have|get|ready & $clock_time|afternoon|today|tonight|hour
          - help ... practise|prepare|presentation
          - stay late
        follow_up: So when will I get them?
    model_answers:
      - I'm really sorry for keeping you waiting. A customer had an urgent problem, and it took all morning. I'll finish the slides by three and bring them to you.
      - Sorry, I should have told you. I was dealing with a customer all morning. Can I send the slides this afternoon? I can also stay late and help you practice.
    translation:
      title: 아직 못 끝낸 슬라이드
      prompt: 동료에게 정오까지 슬라이드를 주기로 했는데 오전 내내 급한 고객 문제를 처리했어요. 동료는 내일 발표해요. 사과하고, 늦은 이유를 말하고, 언제까지 줄지 말하거나 다른 도움을 제안하세요.
      opening_line: 1시인데 아직 슬라이드를 못 받았어요.
      model_answers:
        - 기다리게 해서 정말 미안해요. 고객에게 급한 문제가 생겨서 오전이 다 갔어요. 3시까지 슬라이드를 끝내서 가져다줄게요.
        - 미안해요, 미리 말했어야 했는데. 오전 내내 고객을 응대했어요. 슬라이드는 오늘 오후에 보내도 될까요? 늦게까지 남아서 연습도 도와줄게요.

  - id: en-b1-work-lost-table-booking
    title: No table for the guests
    icon: restaurant
    register: formal
    partner: Restaurant guest
    prompt: You work at a restaurant. A guest booked a table for tonight, but you wrote down the wrong date. A table will be free in twenty minutes. Apologize, explain what happened, and offer something while she waits.
    opening_line: What do you mean, we're not on the list? I called last week!
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: This is supposed to be a special evening.
      - label: { en: Explain what happened, ko: 경위 설명하기 }
        phrases: [date|tomorrow, wrong|different|another day|night]
        follow_up: How could this happen?
      - label: { en: Offer something, ko: 보상 제안하기 }
        phrases: [$drink, dessert|appetizer|starter|bar|discount|complimentary, on the house]
        follow_up: So are we supposed to just stand here and wait?
    model_answers:
      - I do apologize. I wrote down the wrong date when you called. We'll have a table in twenty minutes. May I offer you a free drink while you wait?
      - I'm very sorry. It's my mistake. I put your reservation down for the wrong day. Your table will be ready in twenty minutes, so please have a drink at the bar, on the house.
    translation:
      title: 예약이 빠졌어요
      prompt: 식당에서 일해요. 손님이 오늘 저녁으로 예약했는데 내가 날짜를 잘못 적었어요. 20분 뒤에 자리가 나요. 사과하고, 경위를 설명하고, 기다리는 동안 드릴 서비스를 제안하세요.
      opening_line: 명단에 없다니요? 지난주에 전화했는데요!
      model_answers:
        - 정말 죄송합니다. 전화 주셨을 때 제가 날짜를 잘못 적었습니다. 20분 뒤에 자리가 납니다. 기다리시는 동안 음료를 무료로 드려도 될까요?
        - 대단히 죄송합니다. 제가 실수로 예약을 다른 날짜로 잡았습니다. 20분 뒤에 자리가 준비되니 그동안 바에서 음료를 한 잔 드시고 계세요. 서비스로 드리겠습니다.

  - id: en-b1-work-misprinted-cards
    transfer_of: en-b1-work-old-price-list
    title: A typo on 500 cards
    icon: print
    register: polite
    partner: Print shop customer
    prompt: You work at a print shop. You typed a customer's phone number incorrectly on 500 business cards, and he needs them for an event on Friday. Apologize, admit what you did, and offer to fix it before Friday.
    opening_line: I've just opened the box, and this isn't my number!
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: I can't use any of these.
      - label: { en: Admit what you did, ko: 잘못 인정하기 }
        phrases: [type|typo|enter|number]
        follow_up: How did this happen?
      - label: { en: Offer a solution, ko: 해결책 제안하기 }
        phrases: [reprint|redo|replace, print|make ... again|new, new cards|ones|set]
        follow_up: What am I going to do on Friday?
    model_answers:
      - I'm terribly sorry about that. I typed your number incorrectly. We'll print all five hundred cards again for free, and they'll be ready by Thursday morning.
      - You're right, and I apologize. I typed the wrong number and didn't check it. Let me make a new set today and bring it to your office before Friday.
    translation:
      title: 명함 500장의 오타
      prompt: 인쇄소에서 일해요. 명함 500장에 손님의 전화번호를 잘못 입력했고, 손님은 금요일 행사에 명함이 필요해요. 사과하고, 잘못을 인정하고, 금요일 전에 해결해 주겠다고 하세요.
      opening_line: 방금 상자를 열어 봤는데 제 번호가 아니에요!
      model_answers:
        - 정말 죄송합니다. 제가 번호를 잘못 입력했어요. 500장 모두 무료로 다시 인쇄해서 목요일 아침까지 준비해 드릴게요.
        - 맞습니다. 죄송합니다. 제가 번호를 잘못 입력하고 확인도 안 했어요. 오늘 새로 만들어서 금요일 전에 사무실로 가져다드릴게요.

  - id: en-b1-work-time-zone-mixup
    transfer_of: en-b1-work-slides-not-ready
    title: The call you missed
    icon: globe
    register: polite
    partner: Colleague in London
    prompt: You missed a video call with a colleague in London because you got the time difference wrong. He waited for half an hour. Apologize, explain why you weren't there, and suggest a new time that is convenient for him.
    opening_line: I waited on that call for thirty minutes. Where were you?
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: I moved another meeting for this.
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [time difference|zone, timezone, korean|london time, mix up ... time]
        follow_up: Did you forget?
      - label: { en: Suggest a new time, ko: 다른 시간 제안하기 }
        phrases: [tomorrow|reschedule|$weekday, your time|morning, another|new time|call, any time]
        follow_up: So when can we talk?
    model_answers:
      - I'm so sorry for wasting your time. I got the time difference wrong and thought the call was an hour later. Could we talk tomorrow at ten, your time?
      - My apologies, that was completely my fault. I mixed up the time zones. Let's reschedule for any time that suits you, and I'll send the invitation right away.
    translation:
      title: 놓쳐 버린 화상 회의
      prompt: 시차를 잘못 계산해서 런던 동료와의 화상 회의를 놓쳤어요. 동료는 30분을 기다렸어요. 사과하고, 못 들어간 이유를 설명하고, 동료가 편한 시간으로 다시 잡자고 하세요.
      opening_line: 화상 회의에 들어가서 30분을 기다렸어요. 왜 안 들어오셨어요?
      model_answers:
        - 시간을 뺏어서 정말 미안해요. 시차를 잘못 계산해서 회의가 한 시간 뒤인 줄 알았어요. 내일 그쪽 시간으로 10시에 이야기할 수 있을까요?
        - 죄송해요, 전적으로 제 잘못이에요. 시간대를 헷갈렸어요. 편하신 시간으로 다시 잡아요. 초대 링크는 바로 보낼게요.

  - id: en-b1-work-someone-elses-lunch
    transfer_of: en-b1-work-lost-table-booking
    title: That was my sandwich
    icon: fast-food
    register: casual
    partner: Coworker
    prompt: You have just eaten a coworker's sandwich from the office fridge, because it was in the same kind of container as yours. Apologize, explain how it happened, and offer to get him lunch.
    opening_line: Has anyone seen my sandwich? It was in a blue container.
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: I was really looking forward to that sandwich.
      - label: { en: Explain how it happened, ko: 경위 설명하기 }
        phrases: [box|container|lunchbox, was mine, like mine]
        follow_up: Didn't you notice it wasn't yours?
      - label: { en: Offer him lunch, ko: 점심 대접 제안하기 }
        phrases: [buy|treat|order|pay, have|take|eat mine, on me, get you]
        follow_up: So what am I going to eat?
    model_answers:
      - Oh no, I'm so sorry. I ate it! My container looks exactly the same, so I thought it was mine. Let me buy you lunch to make up for it.
      - I feel terrible, but I just ate it. I have a blue container too, and I didn't check. You can have my lunch, or I'll order anything you like.
    translation:
      title: 그거 내 샌드위치인데
      prompt: 사무실 냉장고에 있던 동료의 샌드위치를 방금 먹어 버렸어요. 내 것과 같은 통에 들어 있었거든요. 사과하고, 어떻게 된 일인지 설명하고, 대신 점심을 사 주겠다고 하세요.
      opening_line: 내 샌드위치 본 사람 있어요? 파란 통에 들어 있었는데.
      model_answers:
        - 어머, 정말 미안해요. 제가 먹었어요! 제 통이랑 똑같이 생겨서 제 건 줄 알았어요. 사과의 뜻으로 점심 살게요.
        - 너무 미안해요. 제가 방금 먹어 버렸어요. 저도 파란 통이라 확인을 안 했어요. 제 점심을 드셔도 되고, 아니면 드시고 싶은 걸 시켜 드릴게요.
