skill: en-a2-explain-a-problem
goal: daily
situations:
  - id: en-a2-daily-leaking-sink
    title: Water under the sink
    icon: water
    register: polite
    partner: Landlord
    prompt: Your kitchen sink started leaking two days ago. Call your landlord. Tell him what is wrong and when it started, and ask him to repair it.
    opening_line: Hello, Tom Harris speaking.
    objectives:
      - label: { en: Say what is wrong, ko: 문제 말하기 }
        phrases: [sink|leak|pipe]
        follow_up: What's the problem?
      - label: { en: Say when it started, ko: 언제부터인지 말하기 }
        phrases: [ago|since|yesterday, $duration, $weekday]
        follow_up: When did it start?
      - label: { en: Ask for a repair, ko: 수리 요청하기 }
        phrases: [$repair, plumber|come]
        follow_up: Do you need someone to come and look at it?
    model_answers:
      - Hi, it's Mina from apartment 3. The kitchen sink started leaking two days ago. Could you come and fix it?
      - Hello, this is Jun in apartment 5. My sink has been leaking for two days. Can you send a plumber?
    translation:
      title: 싱크대 밑에 물이 새요
      prompt: 이틀 전부터 부엌 싱크대에서 물이 새요. 집주인에게 전화하세요. 무엇이 문제이고 언제부터인지 말한 뒤 고쳐 달라고 하세요.
      opening_line: 여보세요, 톰 해리스입니다.
      model_answers:
        - 안녕하세요, 3호에 사는 미나예요. 이틀 전부터 부엌 싱크대에서 물이 새요. 와서 고쳐 주시겠어요?
        - 안녕하세요, 5호에 사는 준이에요. 이틀째 싱크대에서 물이 새고 있어요. 배관공을 보내 주시겠어요?

  - id: en-a2-daily-tight-sweater
    title: The sweater doesn't fit
    icon: shirt
    register: polite
    partner: Shop assistant
    prompt: You bought a sweater yesterday, but at home it felt very tight. Take it back to the shop. Say when you bought it, explain the problem and ask for another size.
    opening_line: Hi there. How can I help you today?
    objectives:
      - label: { en: Say when you bought it, ko: 언제 샀는지 말하기 }
        phrases: [yesterday]
        follow_up: When did you buy it?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [tight|small|fit]
        follow_up: What's wrong with it?
      - label: { en: Ask for another size, ko: 다른 사이즈 요청하기 }
        phrases: [size|exchange|change|big|medium]
        follow_up: Would you like your money back or a different size?
    model_answers:
      - I bought this sweater yesterday, but it's too tight. Can I exchange it for a bigger size?
      - This sweater doesn't fit me. I got it here yesterday. Do you have it in a large?
    translation:
      title: 스웨터가 안 맞아요
      prompt: 어제 스웨터를 샀는데 집에서 입어 보니 너무 꽉 껴요. 가게에 가져가세요. 언제 샀는지 말하고, 문제를 설명하고, 다른 사이즈를 요청하세요.
      opening_line: 안녕하세요. 무엇을 도와드릴까요?
      model_answers:
        - 어제 이 스웨터를 샀는데 너무 꽉 껴요. 더 큰 사이즈로 교환할 수 있을까요?
        - 이 스웨터가 안 맞아요. 어제 여기서 샀는데요. 라지 사이즈 있나요?

  - id: en-a2-daily-loud-upstairs
    title: Music from upstairs
    icon: volume-high
    register: polite
    partner: Upstairs neighbor
    prompt: It is eleven at night, and your neighbor's music is keeping you awake. Knock on his door. Explain the problem, say why it matters to you and politely ask him to be quieter.
    opening_line: Oh, hello. You live downstairs, don't you?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [music|loud|noise|noisy]
        follow_up: Is something wrong?
      - label: { en: Say why it matters, ko: 곤란한 이유 말하기 }
        phrases: [sleep|awake|early|work|baby|bed|tired]
        follow_up: Oh, is it keeping you awake?
      - label: { en: Ask him to be quieter, ko: 소리를 줄여 달라고 하기 }
        phrases: [turn|keep ... down|off, lower|quiet|volume|headphone|stop]
        follow_up: Should I turn it off, or just turn it down?
    model_answers:
      - Yes. Sorry, but your music is too loud, and I can't sleep. Could you turn it down?
      - Yes, hi. Your music is a little loud, and I have to get up early. Can you lower the volume, please?
    translation:
      title: 윗집 음악 소리
      prompt: 밤 11시인데 윗집 음악 소리 때문에 잠을 못 자요. 문을 두드리세요. 문제를 설명하고, 왜 곤란한지 말하고, 소리를 줄여 달라고 정중하게 부탁하세요.
      opening_line: 아, 안녕하세요. 아래층 사시죠?
      model_answers:
        - 네. 죄송하지만 음악 소리가 너무 커서 잠을 못 자겠어요. 소리 좀 줄여 주시겠어요?
        - 네, 안녕하세요. 음악 소리가 좀 큰데 제가 일찍 일어나야 해서요. 볼륨 좀 낮춰 주시겠어요?

  - id: en-a2-daily-no-internet
    transfer_of: en-a2-daily-leaking-sink
    title: No internet at home
    icon: wifi
    register: polite
    partner: Internet support agent
    prompt: Your home internet stopped working this morning. Restarting the router did not help. Call the company. Describe the problem, say what you tried and ask for help.
    opening_line: Thanks for calling FastNet. What seems to be the problem?
    objectives:
      - label: { en: Describe the problem, ko: 문제 설명하기 }
        phrases: [internet|wi-fi|connection|online]
        follow_up: What isn't working?
      - label: { en: Say what you tried, ko: 해 본 것 말하기 }
        phrases: [restart|reset|reboot|router|unplug, turn ... off]
        follow_up: What have you tried so far?
      - label: { en: Ask for help, ko: 도움 청하기 }
        phrases: [$repair, technician|engineer|send]
        follow_up: We can check it from here or send someone. What would you like?
    model_answers:
      - My internet isn't working. I restarted the router, but nothing changed. Could you send someone today?
      - I've had no internet since this morning. I turned the router off and on. Can you check it, please?
    translation:
      title: 집 인터넷이 끊겼어요
      prompt: 오늘 아침부터 집 인터넷이 안 돼요. 공유기를 다시 켜 봐도 소용없었어요. 통신사에 전화해서 문제를 설명하고, 해 본 것을 말하고, 도움을 청하세요.
      opening_line: 패스트넷입니다. 어떤 문제가 있으세요?
      model_answers:
        - 인터넷이 안 돼요. 공유기를 다시 켰는데 그대로예요. 오늘 사람을 보내 주시겠어요?
        - 오늘 아침부터 인터넷이 안 돼요. 공유기를 껐다 켜 봤어요. 확인 좀 해 주시겠어요?

  - id: en-a2-daily-wrong-dish
    transfer_of: en-a2-daily-tight-sweater
    title: That's not what I ordered
    icon: fast-food
    register: polite
    partner: Server
    prompt: You ordered the mushroom pasta, but the server brings shrimp pasta. You are allergic to shrimp. Explain the mistake, say why you can't eat it and ask for the right dish.
    opening_line: Here's your pasta. Enjoy your meal!
    objectives:
      - label: { en: Explain the mistake, ko: 잘못된 점 설명하기 }
        phrases: [mushroom|wrong|mistake, not ... order]
        follow_up: Is something wrong with your order?
      - label: { en: Say why you can't eat it, ko: 못 먹는 이유 말하기 }
        phrases: [allergic|allergy]
        follow_up: Would you like to keep this one anyway?
      - label: { en: Ask for the right dish, ko: 주문한 음식 요청하기 }
        phrases: [change|bring|replace|exchange|make, right|correct|new|another one|dish|pasta|order, can|could i get|have]
        follow_up: What can I bring you instead?
    model_answers:
      - Excuse me, I ordered the mushroom pasta, but this is shrimp. I'm allergic. Could you change it?
      - Sorry, this is the wrong dish. I have a shrimp allergy. Can you bring me the mushroom pasta?
    translation:
      title: 주문한 음식이 아니에요
      prompt: 버섯 파스타를 시켰는데 새우 파스타가 나왔어요. 새우 알레르기가 있어요. 잘못 나왔다고 설명하고, 왜 먹을 수 없는지 말하고, 주문한 음식을 달라고 하세요.
      opening_line: 파스타 나왔습니다. 맛있게 드세요!
      model_answers:
        - 저기요, 버섯 파스타를 시켰는데 이건 새우네요. 알레르기가 있어요. 바꿔 주시겠어요?
        - 죄송한데 음식이 잘못 나왔어요. 새우 알레르기가 있어서요. 버섯 파스타로 가져다주시겠어요?

  - id: en-a2-daily-blocked-car
    transfer_of: en-a2-daily-loud-upstairs
    title: A van in the way
    icon: car
    register: polite
    partner: Van driver
    prompt: A delivery van is parked behind your car, and you have to pick up your daughter soon. Tell the driver the problem and why you are in a hurry. Ask him to move.
    opening_line: I'm just dropping off some boxes. Do you need something?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [block|behind|stuck, not get|go|drive|leave, in the|my way]
        follow_up: Is my van in your way?
      - label: { en: Say why you are in a hurry, ko: 급한 이유 말하기 }
        phrases: [daughter|child]
        follow_up: Can you wait ten minutes?
      - label: { en: Ask him to move, ko: 차를 빼 달라고 하기 }
        phrases: [move, park somewhere]
        follow_up: So do you need me to move right now?
    model_answers:
      - Your van is behind my car, and I can't get out. I have to pick up my daughter. Could you move it?
      - Sorry, you're blocking my car, and my daughter is waiting at school. Can you move, please?
    translation:
      title: 차를 막은 밴
      prompt: 배달 밴이 내 차 뒤를 막고 있는데 곧 딸을 데리러 가야 해요. 기사에게 문제와 급한 이유를 말하고 차를 빼 달라고 하세요.
      opening_line: 상자만 좀 내리고 있어요. 무슨 일이세요?
      model_answers:
        - 밴이 제 차 뒤에 있어서 나갈 수가 없어요. 딸을 데리러 가야 해요. 차 좀 빼 주시겠어요?
        - 죄송한데 밴이 제 차를 막고 있어요. 딸이 학교에서 기다리고 있어서요. 좀 비켜 주시겠어요?
