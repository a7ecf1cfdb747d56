skill: en-b2-make-a-complaint
goal: daily
situations:
  - id: en-b2-daily-gym-kept-charging
    title: Canceled, but still charged
    icon: barbell
    register: polite
    partner: Gym manager
    prompt: "You canceled your gym membership in January and have the confirmation email. The gym has kept charging you $55 a month for three months, even though you have called twice. Complain to the manager: state the facts, mention your earlier attempts, and say what you expect."
    opening_line: I hear there's some confusion about your account?
    objectives:
      - label: { en: State the facts, ko: 사실 관계 말하기 }
        phrases: [cancel|cancellation & january|charge|membership|email]
        follow_up: Can you tell me exactly what happened?
      - label: { en: Mention your earlier attempts, ko: 앞서 연락한 일 말하기 }
        phrases: [twice, two times|calls, third time, called|phoned|contacted]
        follow_up: Have you contacted us about this before?
      - label: { en: Say what you expect, ko: 요구 사항 말하기 }
        phrases: [$money_back, reverse]
        follow_up: What can I do to make this right?
    model_answers:
      - It's more than confusion, I'm afraid. I canceled in January, and I have the email to prove it, yet I've been charged for three more months. I've already called twice. I'd like a full refund today and written confirmation that the payments have stopped.
      - I've called about this twice, and both times I was told it would be fixed. My membership was canceled in January, but you're still taking fifty-five dollars a month. I expect the money back by Friday, or I'll contact my bank.
    translation:
      title: 해지했는데 또 결제
      prompt: 1월에 헬스장을 해지했고 확인 메일도 있어요. 두 번이나 전화했는데도 석 달째 월 55달러가 결제됐어요. 매니저에게 사실 관계와 앞서 연락한 일을 말하고 원하는 조치를 요구하세요.
      opening_line: 회원권에 뭔가 착오가 있었다고요?
      model_answers:
        - 착오 정도가 아니에요. 1월에 해지했고 증명할 메일도 있는데 석 달이나 더 결제됐어요. 벌써 두 번 전화했고요. 오늘 전액 환불해 주시고 결제가 중단됐다는 확인서를 주세요.
        - 이 문제로 두 번 전화했는데 두 번 다 해결해 준다고 했어요. 회원권은 1월에 해지됐는데 아직도 매달 55달러가 빠져나가고 있어요. 금요일까지 돌려주시지 않으면 은행에 연락하겠습니다.

  - id: en-b2-daily-heating-still-broken
    title: Two weeks without heat
    icon: snow
    register: polite
    partner: Landlord
    prompt: Your heat stopped working two weeks ago. Your landlord has promised a repair twice, but nobody has come, and you have had to buy an electric heater. Complain about the broken promises, describe the effect on you, and ask for a deadline and some compensation.
    opening_line: Oh, hello. Is this about the heat again? It's on my list.
    objectives:
      - label: { en: Point out the broken promises, ko: 어긴 약속 지적하기 }
        phrases: [promise|twice|supposed, two weeks]
        follow_up: Didn't someone come by?
      - label: { en: Describe the effect on you, ko: 겪은 불편 말하기 }
        phrases: [heater|freezing|cold|electricity|coat]
        follow_up: Is it really that bad?
      - label: { en: Ask for a remedy, ko: 조치 요구하기 }
        phrases: [$money_back, rent|deduct, fix|fixed|repaired ... $weekday|tomorrow|today|week]
        follow_up: What do you want me to do?
    model_answers:
      - It's been on your list for two weeks, and you've promised twice to send someone. The apartment is so cold that I had to buy an electric heater. I need it repaired by Thursday, and I'd like the cost of the heater taken off my rent.
      - Yes, and I'm afraid that's not good enough anymore. I stayed home twice for a technician who never came, and I'm sleeping in my coat. I'd appreciate a firm date today, and I think a rent reduction for this month is only fair.
    translation:
      title: 난방 없이 2주째
      prompt: 2주 전에 난방이 고장 났어요. 집주인이 두 번이나 수리를 약속했지만 아무도 오지 않아 전기 히터를 사야 했어요. 약속을 어긴 것에 항의하고, 겪은 불편을 말하고, 수리 기한과 보상을 요구하세요.
      opening_line: 아, 안녕하세요. 또 난방 때문인가요? 안 그래도 처리하려던 참이에요.
      model_answers:
        - 2주째 말씀뿐이고 사람을 보내겠다는 약속도 벌써 두 번째예요. 집이 너무 추워서 전기 히터를 사야 했어요. 목요일까지 고쳐 주시고 히터값은 월세에서 빼 주셨으면 합니다.
        - 네, 이제 말씀만으로는 안 되겠어요. 오지도 않는 기사를 기다리느라 두 번이나 집에 있었고 외투를 입고 자요. 오늘 확실한 날짜를 주시면 좋겠고 이번 달 월세는 깎아 주시는 게 맞다고 봅니다.

  - id: en-b2-daily-shrunken-coat
    title: The coat came back smaller
    icon: shirt
    register: polite
    partner: Dry cleaner
    prompt: The dry cleaner has shrunk your $300 wool coat, although you pointed out the care label when you brought it in. He claims that it looks fine. Describe the damage, explain why the shop is responsible, and ask for a remedy.
    opening_line: It looks fine to me. Are you sure it wasn't always like that?
    objectives:
      - label: { en: Describe the damage, ko: 손상 설명하기 }
        phrases: [shrink|shrunk|sleeve|smaller|tight|button|fit]
        follow_up: What exactly is wrong with it?
      - label: { en: Explain who is responsible, ko: 책임 소재 밝히기 }
        phrases: [label|instruction|tag]
        follow_up: How is that our fault?
      - label: { en: Ask for a remedy, ko: 보상 요구하기 }
        phrases: [$money_back, replace|replacement, pay for]
        follow_up: So what do you want from me?
    model_answers:
      - I'm quite sure. It fit perfectly last week, and now the sleeves don't reach my wrists. I showed you the care label when I brought it in, so this shouldn't have happened. I'd like you to cover the cost of replacing it.
      - It has shrunk so much that I can't button it. I'm really disappointed, because I was assured you'd follow the instructions on the label. The coat cost three hundred dollars, and I expect to be compensated, not just refunded for the cleaning.
    translation:
      title: 줄어든 코트
      prompt: 맡길 때 세탁 라벨까지 짚어 줬는데 세탁소에서 300달러짜리 울 코트가 줄어서 왔어요. 주인은 멀쩡해 보인다고 해요. 손상된 상태를 설명하고, 왜 세탁소 책임인지 말하고, 보상을 요구하세요.
      opening_line: 제가 보기엔 멀쩡한데요. 원래 그랬던 거 아니에요?
      model_answers:
        - 절대 아니에요. 지난주엔 딱 맞았는데 지금은 소매가 손목에도 안 와요. 맡길 때 세탁 라벨을 보여 드렸으니 이런 일은 없었어야죠. 새로 사는 비용을 물어 주셨으면 해요.
        - 단추를 못 잠글 만큼 줄었어요. 라벨에 적힌 대로 해 주신다고 해서 믿었는데 정말 실망이에요. 300달러짜리 코트이니 세탁비 환불만이 아니라 배상을 해 주세요.

  - id: en-b2-daily-internet-bill-jump
    transfer_of: en-b2-daily-gym-kept-charging
    title: So much for a fixed price
    icon: wifi
    register: polite
    partner: Customer service agent
    prompt: You signed up for internet at a fixed $35 a month for two years. After six months, the bill has jumped to $52 without notice. Tell the agent what you agreed to, what has happened, and what you want done.
    opening_line: Thanks for holding. I can see that your bill is fifty-two dollars.
    objectives:
      - label: { en: Say what you agreed to, ko: 계약 내용 말하기 }
        phrases: [thirty five, two years, fixed price|rate]
        follow_up: What price were you expecting?
      - label: { en: Say what has happened, ko: 벌어진 일 말하기 }
        phrases: [notice|warning|notify|seventeen|raised|jumped|increased, fifty two, gone|went up]
        follow_up: Were you told about any change in price?
      - label: { en: Say what you want done, ko: 조치 요구하기 }
        phrases: [$money_back, restore|honor|honour|cancel|correct, original|agreed price|rate]
        follow_up: What would you like me to do?
    model_answers:
      - That's exactly the problem. I was promised a fixed price of thirty-five dollars for two years, and you've raised it after six months without any notice. I'd like you to restore the original rate and refund the difference, please.
      - It's supposed to be thirty-five, and I have the contract in front of me. Adding seventeen dollars without warning isn't acceptable. I expect you to either correct this bill and honor our agreement or let me cancel with no penalty.
    translation:
      title: 고정 요금이라더니
      prompt: 2년간 월 35달러 고정 요금으로 인터넷에 가입했는데 6개월 만에 통보 없이 52달러로 올랐어요. 상담원에게 계약 내용과 벌어진 일, 원하는 조치를 말하세요.
      opening_line: 기다려 주셔서 감사합니다. 요금은 52달러로 확인되네요.
      model_answers:
        - 바로 그게 문제예요. 2년간 35달러 고정이라고 해서 가입했는데 6개월 만에 아무 통보 없이 올리셨어요. 원래 요금으로 되돌리고 차액을 환불해 주세요.
        - 35달러가 맞아요. 지금 계약서도 보고 있어요. 예고 없이 17달러를 더하는 건 받아들일 수 없어요. 이번 청구서를 정정하고 계약을 지키시든지, 위약금 없이 해지하게 해 주세요.

  - id: en-b2-daily-sofa-third-delivery
    transfer_of: en-b2-daily-heating-still-broken
    title: The wrong sofa, at last
    icon: cube
    register: polite
    partner: Furniture store employee
    prompt: Your sofa arrived three weeks late, after you had taken two days off work for deliveries that never came. It is also brown, and you ordered gray. Complain about the delay and the mistake, and say what the store should do.
    opening_line: Our system shows that your sofa was delivered. Is everything okay?
    objectives:
      - label: { en: Complain about the delay, ko: 배송 지연에 항의하기 }
        phrases: [three weeks, two days, late|delay]
        follow_up: Did it arrive on time?
      - label: { en: Complain about the mistake, ko: 오배송에 항의하기 }
        phrases: [brown|gray|colour]
        follow_up: And are you happy with the sofa itself?
      - label: { en: Say what the store should do, ko: 조치 요구하기 }
        phrases: [$money_back, replace|exchange|swap|collect|discount]
        follow_up: How would you like us to fix this?
    model_answers:
      - No, it isn't. It came three weeks late, after I'd taken two days off for nothing, and it's brown when I ordered gray. I'd like it exchanged this Saturday, and I think you should refund the delivery charge as well.
      - No, I'm extremely unhappy with the whole experience. After all those delays and missed appointments, you've sent the wrong color. I'm not prepared to wait again, so please pick it up at your expense and give me my money back.
    translation:
      title: 늦게 온 데다 엉뚱한 소파
      prompt: 소파가 3주 늦게 왔어요. 오지도 않은 배송을 기다리느라 이틀이나 휴가를 냈고, 회색을 주문했는데 갈색이에요. 지연과 오배송에 항의하고 매장이 해야 할 일을 말하세요.
      opening_line: 소파가 배송 완료로 나오는데요. 문제없으신가요?
      model_answers:
        - 아니요, 문제가 있어요. 이틀이나 휴가를 날리고 3주나 늦게 받았어요. 게다가 회색을 주문했는데 갈색이 왔고요. 이번 토요일에 교환해 주시고 배송비도 환불해 주셔야 할 것 같아요.
        - 아니요, 처음부터 끝까지 너무 실망스러워요. 그렇게 지연되고 약속을 어기더니 색상까지 잘못 보내셨어요. 또 기다릴 생각은 없으니 그쪽 비용으로 회수하고 환불해 주세요.

  - id: en-b2-daily-same-noise-after-repair
    transfer_of: en-b2-daily-shrunken-coat
    title: Paid for, but not fixed
    icon: construct
    register: polite
    partner: Garage owner
    prompt: Last week you paid a garage $450 to fix your squeaking brakes. The noise is back, and the bill includes an oil change that you never approved. Raise both problems with the owner and say how you want them resolved.
    opening_line: Back so soon? What seems to be the trouble?
    objectives:
      - label: { en: Complain about the repair, ko: 수리 문제 따지기 }
        phrases: [brake|squeak|noise]
        follow_up: Is there a problem with the brakes?
      - label: { en: Complain about the bill, ko: 청구 내역 따지기 }
        phrases: [oil]
        follow_up: Was everything else okay? Any questions about the bill?
      - label: { en: Say how to resolve it, ko: 해결 요구하기 }
        phrases: [$money_back, free|redo|remove, no extra|additional cost|charge]
        follow_up: What are you asking me to do?
    model_answers:
      - I paid four hundred and fifty dollars to have the brakes fixed, but they're squeaking just as badly as before. I was also charged for an oil change I never approved. I'd like the repair redone for free and that charge refunded.
      - The noise you were supposed to fix came back within three days, which worries me. On top of that, nobody asked me before changing the oil. I'd appreciate it if you could look at the brakes today at no extra cost and credit me for the oil.
    translation:
      title: 돈은 냈는데 그대로
      prompt: 지난주 정비소에 450달러를 내고 끽끽거리는 브레이크를 고쳤어요. 소리가 다시 나고, 청구서에는 동의한 적 없는 오일 교환이 들어 있어요. 사장에게 두 문제를 제기하고 어떻게 해결해 주길 원하는지 말하세요.
      opening_line: 벌써 또 오셨어요? 무슨 문제예요?
      model_answers:
        - 브레이크 수리에 450달러를 냈는데 전과 똑같이 끽끽거려요. 동의한 적 없는 오일 교환 비용도 청구됐고요. 수리는 무료로 다시 해 주시고 그 비용은 환불해 주세요.
        - 고쳤다고 하신 브레이크에서 사흘 만에 소리가 다시 나서 걱정돼요. 게다가 저한테 묻지도 않고 오일을 교환하셨더라고요. 오늘 추가 비용 없이 봐 주시고 오일값은 돌려주시면 감사하겠습니다.
