skill: ko-a2-problems
goal: travel
situations:
  - id: ko-a2-travel-room-air-conditioner
    title: 너무 더운 방
    icon: thermometer
    register: polite
    partner: 호텔 직원
    prompt: 한여름인데 호텔 방 에어컨에서 바람이 안 나와요. 프런트에 전화해서 방 번호와 문제를 말하고, 해결해 달라고 하세요.
    opening_line: 프런트입니다. 무엇을 도와드릴까요?
    objectives:
      - label: { en: Give your room number, ko: 방 번호 말하기 }
        phrases: [$number 호]
        follow_up: 몇 호에 계세요?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [에어컨 & $broken|덥다|더워|바람]
        follow_up: 어떤 문제가 있나요?
      - label: { en: Ask for a repair or another room, ko: 수리나 방 변경 부탁하기 }
        phrases: [$repair, $exchange, 다른 방, 보내 주다, 와 주다]
        follow_up: 어떻게 해 드리면 될까요?
    model_answers:
      - 708호인데요, 에어컨이 고장 났어요. 방을 바꿔 주실 수 있어요?
      - 에어컨이 안 돼서 너무 더워요. 305호인데 좀 고쳐 주시겠어요?
    translation:
      title: A very hot room
      prompt: It is midsummer and no air is coming from the air conditioner in your hotel room. Call reception, give your room number, explain the problem and ask them to put it right.
      opening_line: Reception. How can I help you?
      model_answers:
        - This is room 708. The air conditioner is broken. Could you change my room?
        - The air conditioner isn't working, so it's very hot. I'm in 305. Would you fix it, please?

  - id: ko-a2-travel-bag-on-subway
    title: 지하철에 두고 온 가방
    icon: subway
    register: polite
    partner: 역무원
    prompt: 지하철에서 내렸는데 가방이 없어요. 안에 여권이 있어요. 역무원에게 무슨 일인지 설명하고, 가방 색깔을 말하고, 도움을 요청하세요.
    opening_line: 네, 고객님. 무슨 일이세요?
    objectives:
      - label: { en: Say what happened, ko: 무슨 일인지 말하기 }
        phrases: [가방|배낭 & $lost]
        follow_up: 뭘 잃어버리셨어요?
      - label: { en: Say the colour, ko: 색깔 말하기 }
        phrases: [$colour]
        follow_up: 가방이 무슨 색이에요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [찾다|찾아 ... 주다|있다, 도와, 알아보다, 확인]
        follow_up: 제가 어떻게 도와드릴까요?
    model_answers:
      - 지하철에 가방을 두고 내렸어요. 검은색 가방인데 좀 찾아 주시겠어요?
      - 파란색 배낭을 잃어버렸어요. 여권이 들어 있어요. 좀 도와주세요.
    translation:
      title: A bag left on the subway
      prompt: You get off the subway and your bag is gone. Your passport is in it. Tell the station attendant what happened, say what colour the bag is and ask for help.
      opening_line: Hello. What's the matter?
      model_answers:
        - I left my bag on the subway. It's black. Would you help me find it?
        - I've lost a blue backpack. My passport is in it. Please help me.

  - id: ko-a2-travel-missed-coach
    title: 버스를 놓쳤어요
    icon: bus
    register: polite
    partner: 터미널 직원
    prompt: 길이 막혀서 터미널에 늦게 왔어요. 강릉 가는 세 시 버스는 벌써 떠났어요. 창구에서 문제와 이유를 말하고 표 변경을 부탁하세요.
    opening_line: 다음 분 오세요. 표 사시려고요?
    objectives:
      - label: { en: Say you missed the coach, ko: 버스를 놓쳤다고 말하기 }
        phrases: [놓치다, 버스|차 못 타다, 떠났, 벌써|이미 가다|떠나다, 출발했, 가 버리다]
        follow_up: 이건 세 시 표네요. 버스를 못 타셨어요?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [막히다, 늦게, 밀리다, 교통, 늦었|늦어서, 차 많다]
        follow_up: 오시는 길에 무슨 일 있으셨어요?
      - label: { en: Ask to change the ticket, ko: 표 변경 부탁하기 }
        phrases: [$exchange, 다음 버스|차|표]
        follow_up: 표는 어떻게 해 드릴까요?
    model_answers:
      - 길이 막혀서 강릉 가는 버스를 놓쳤어요. 다음 버스로 바꿔 주시겠어요?
      - 늦게 도착해서 세 시 버스를 못 탔어요. 표를 바꿀 수 있을까요?
    translation:
      title: A missed coach
      prompt: Traffic made you late for the terminal. The three o'clock coach to Gangneung has already left. At the counter, explain the problem and the reason, and ask to change your ticket.
      opening_line: Next, please. Are you buying a ticket?
      model_answers:
        - The traffic was bad and I missed the coach to Gangneung. Would you change my ticket to the next one?
        - I arrived late and couldn't catch the three o'clock. Could I change my ticket?

  - id: ko-a2-travel-rental-car-stalled
    transfer_of: ko-a2-travel-room-air-conditioner
    title: 멈춘 렌터카
    icon: car
    register: polite
    partner: 렌터카 상담원
    prompt: 제주도 성산 주차장에서 렌터카가 안 움직여요. 렌터카 회사에 전화해서 문제와 지금 있는 곳을 말하고 도움을 요청하세요.
    opening_line: 한라렌터카입니다. 무슨 일이세요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [차|렌터카|자동차|시동 & $broken|걸리다|가다]
        follow_up: 차에 어떤 문제가 있어요?
      - label: { en: Say where you are, ko: 있는 곳 말하기 }
        phrases: [성산, 주차장]
        follow_up: 지금 어디에 계세요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [$repair, $exchange, 와 주다, 오다 ... 있다, 보내다, 다른 차]
        follow_up: 저희가 어떻게 해 드릴까요?
    model_answers:
      - 차가 고장 났어요. 지금 성산 주차장인데 빨리 와 주실 수 있어요?
      - 성산 주차장에 있는데 렌터카가 갑자기 멈췄어요. 다른 차를 보내 주시겠어요?
    translation:
      title: The hire car won't move
      prompt: Your hire car won't move in the Seongsan car park on Jeju. Call the rental company, explain the problem, say where you are and ask for help.
      opening_line: Halla Car Hire. What seems to be the problem?
      model_answers:
        - The car has broken down. I'm in the Seongsan car park. Could you come quickly?
        - I'm in the Seongsan car park and the car has suddenly stopped. Would you send another one?

  - id: ko-a2-travel-sauna-locker-key
    transfer_of: ko-a2-travel-bag-on-subway
    title: 찜질방 열쇠
    icon: key
    register: polite
    partner: 찜질방 직원
    prompt: 찜질방에서 나가려고 하는데 옷장 열쇠가 안 보여요. 옷장은 25번이에요. 직원에게 문제와 옷장 번호를 말하고 도움을 요청하세요.
    opening_line: 손님, 뭐 찾으세요?
    objectives:
      - label: { en: Say you lost the key, ko: 열쇠가 없다고 말하기 }
        phrases: [열쇠|키 & $lost]
        follow_up: 뭐가 없어졌어요?
      - label: { en: Give the locker number, ko: 옷장 번호 말하기 }
        phrases: [이십오, $number 번]
        follow_up: 옷장이 몇 번이에요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [열다, 열어, 도와, 찾아 주다, 다른|새 열쇠]
        follow_up: 어떻게 도와드릴까요?
    model_answers:
      - 옷장 열쇠를 잃어버렸어요. 25번인데 좀 열어 주실 수 있어요?
      - 열쇠가 없어져서 옷을 못 꺼내요. 25번 옷장이에요. 도와주시겠어요?
    translation:
      title: The sauna locker key
      prompt: You are about to leave the jjimjilbang but can't find your locker key. Your locker is number 25. Tell the attendant the problem and the number, and ask for help.
      opening_line: Are you looking for something?
      model_answers:
        - I've lost my locker key. It's number 25. Could you open it for me?
        - My key has disappeared, so I can't get my clothes out. It's locker 25. Would you help me?

  - id: ko-a2-travel-wrong-noodles
    transfer_of: ko-a2-travel-missed-coach
    title: 잘못 나온 음식
    icon: restaurant
    register: polite
    partner: 식당 직원
    prompt: 춘천의 식당에서 물냉면을 시켰는데 비빔냉면이 나왔어요. 원래 매운 것을 못 먹어요. 문제와 못 먹는 이유를 말하고 바꿔 달라고 하세요.
    opening_line: 음식 나왔습니다. 맛있게 드세요.
    objectives:
      - label: { en: Say it is the wrong dish, ko: 음식이 잘못 나왔다고 말하기 }
        phrases: [물냉면|비빔냉면|냉면, 잘못 나오다]
        follow_up: 어떤 걸 주문하셨어요?
      - label: { en: Say why you can't eat it, ko: 못 먹는 이유 말하기 }
        phrases: [맵다, 매운, 매워]
        follow_up: 이건 드시기 어려우세요?
      - label: { en: Ask them to change it, ko: 바꿔 달라고 하기 }
        phrases: [$exchange, 다시, 물냉면 주세요]
        follow_up: 어떻게 해 드릴까요?
    model_answers:
      - 저기요, 저는 물냉면을 주문했어요. 매운 건 못 먹는데 바꿔 주시겠어요?
      - 음식이 잘못 나왔어요. 이건 너무 매워요. 물냉면으로 다시 주실 수 있어요?
    translation:
      title: The wrong dish
      prompt: At a restaurant in Chuncheon you ordered cold noodles in broth but got spicy mixed noodles. You can't eat spicy food. Explain the problem and why you can't eat it, and ask them to change it.
      opening_line: Here is your food. Enjoy your meal.
      model_answers:
        - Excuse me, I ordered the noodles in broth. I can't eat spicy food. Would you change it?
        - This is the wrong dish. It's too spicy. Could you bring the noodles in broth instead?
