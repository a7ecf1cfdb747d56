skill: en-a2-explain-a-problem
goal: travel
situations:
  - id: en-a2-travel-hot-hotel-room
    title: A very hot room
    icon: thermometer
    register: polite
    partner: Hotel receptionist
    prompt: The air conditioner in room 412 won't turn on, and it is 32 degrees outside. Call the front desk. Give your room number, explain the problem and ask for help.
    opening_line: Reception, this is Daniel. How can I help?
    objectives:
      - label: { en: Give your room number, ko: 방 번호 말하기 }
        phrases: ["412", four twelve, room $number]
        follow_up: Which room are you calling from?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [conditioner|conditioning|aircon|ac, air con, a c]
        follow_up: What seems to be the problem?
      - label: { en: Ask for help, ko: 도움 청하기 }
        phrases: [$repair, come, move]
        follow_up: We can send someone up or give you another room. What would you like?
    model_answers:
      - Hi, I'm in room 412. The air conditioner doesn't work. Could you send someone to fix it?
      - This is room 412. It's very hot because the air conditioner is broken. Can I change rooms?
    translation:
      title: 너무 더운 방
      prompt: 412호 에어컨이 켜지지 않는데 바깥은 32도예요. 프런트에 전화하세요. 방 번호를 말하고, 문제를 설명하고, 도움을 청하세요.
      opening_line: 프런트의 대니얼입니다. 무엇을 도와드릴까요?
      model_answers:
        - 여보세요, 412호인데요. 에어컨이 안 돼요. 사람을 보내서 고쳐 주시겠어요?
        - 412호입니다. 에어컨이 고장 나서 너무 더워요. 방을 바꿀 수 있을까요?

  - id: en-a2-travel-suitcase-missing
    title: Where is my suitcase?
    icon: briefcase
    register: polite
    partner: Baggage desk agent
    prompt: The other passengers have their bags, but your suitcase is not on the belt. Tell the agent the problem. Describe the suitcase and ask her to look for it.
    opening_line: Hello. How can I help you?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [suitcase|bag|luggage & not|missing|lost|never]
        follow_up: What's the problem?
      - label: { en: Describe the suitcase, ko: 가방 생김새 설명하기 }
        phrases: [$colour, big|small|medium|tag|sticker|ribbon|wheel]
        follow_up: What does it look like?
      - label: { en: Ask her to look for it, ko: 찾아 달라고 하기 }
        phrases: [help|check|search|track|locate, look for, you|please find]
        follow_up: Would you like me to check where it is?
    model_answers:
      - I can't find my suitcase. It's big and blue. Could you look for it, please?
      - My bag didn't come out. It's a black one with a red tag. Can you check where it is?
    translation:
      title: 내 여행 가방은 어디에?
      prompt: 다른 승객들은 모두 짐을 찾았는데 내 가방만 나오지 않았어요. 직원에게 문제를 말하세요. 가방의 생김새를 설명하고 찾아 달라고 하세요.
      opening_line: 안녕하세요. 무엇을 도와드릴까요?
      model_answers:
        - 제 여행 가방을 못 찾겠어요. 크고 파란색이에요. 찾아봐 주시겠어요?
        - 제 가방이 안 나왔어요. 빨간 이름표가 달린 검은 가방이에요. 어디 있는지 확인해 주시겠어요?

  - id: en-a2-travel-missed-train
    title: The train left without you
    icon: train
    register: polite
    partner: Ticket agent
    prompt: Your taxi was late, and the ten o'clock train to Edinburgh has already left. At the ticket office, say what the problem is and why it happened. Ask to change your ticket.
    opening_line: Good morning. What can I do for you?
    objectives:
      - label: { en: Say you missed the train, ko: 기차를 놓쳤다고 말하기 }
        phrases: [miss, train ... left|gone, not catch|take|get ... train]
        follow_up: This ticket is for ten o'clock. What happened?
      - label: { en: Say why, ko: 이유 말하기 }
        phrases: [taxi|traffic]
        follow_up: Why were you late?
      - label: { en: Ask to change the ticket, ko: 표 변경 요청하기 }
        phrases: [change|exchange|switch ... ticket|it, next|later|another train|one, new|another ticket]
        follow_up: What would you like to do now?
    model_answers:
      - I missed the ten o'clock train because my taxi was late. Can I change my ticket?
      - There was a lot of traffic, and I missed my train to Edinburgh. Could you put me on the next one?
    translation:
      title: 기차를 놓쳤어요
      prompt: 택시가 늦게 도착해서 10시 에든버러행 기차가 떠나 버렸어요. 매표소에서 무엇이 문제인지, 왜 그렇게 됐는지 말하고 표를 바꿔 달라고 하세요.
      opening_line: 안녕하세요. 무엇을 도와드릴까요?
      model_answers:
        - 택시가 늦어서 10시 기차를 놓쳤어요. 표를 바꿀 수 있을까요?
        - 길이 많이 막혀서 에든버러행 기차를 놓쳤어요. 다음 기차로 바꿔 주시겠어요?

  - id: en-a2-travel-rental-car-tire
    transfer_of: en-a2-travel-hot-hotel-room
    title: A flat tire
    icon: car
    register: polite
    partner: Car rental agent
    prompt: Your rental car has a flat tire. You are at a gas station near the beach. Call the rental company. Explain what is wrong, say where you are and ask for help.
    opening_line: Sunny Car Rental customer service. How can I help?
    objectives:
      - label: { en: Explain what is wrong, ko: 문제 설명하기 }
        phrases: [tire|wheel|puncture]
        follow_up: What's wrong with the car?
      - label: { en: Say where you are, ko: 위치 말하기 }
        phrases: [station|beach]
        follow_up: Where are you right now?
      - label: { en: Ask for help, ko: 도움 청하기 }
        phrases: [$repair, come|send|tow]
        follow_up: Can you change the tire yourself, or do you need help?
    model_answers:
      - Hi, my rental car has a flat tire. I'm at a gas station near the beach. Could you send someone?
      - Hello, I have a problem with a tire. I'm at a gas station near the beach. Can you come and fix it?
    translation:
      title: 펑크 난 타이어
      prompt: 렌터카 타이어에 펑크가 났어요. 지금 해변 근처 주유소에 있어요. 렌터카 회사에 전화해서 문제를 설명하고, 위치를 말하고, 도움을 청하세요.
      opening_line: 서니 렌터카 고객 센터입니다. 무엇을 도와드릴까요?
      model_answers:
        - 안녕하세요, 렌터카 타이어에 펑크가 났어요. 해변 근처 주유소에 있어요. 사람을 보내 주시겠어요?
        - 여보세요, 타이어에 문제가 생겼어요. 해변 근처 주유소에 있어요. 와서 고쳐 주시겠어요?

  - id: en-a2-travel-lost-phone-museum
    transfer_of: en-a2-travel-suitcase-missing
    title: No phone in your pocket
    icon: phone-portrait
    register: polite
    partner: Security guard
    prompt: You are leaving a castle, and your phone is not in your pocket. You last used it in the garden. Tell the guard the problem and where you last had it. Ask for help.
    opening_line: We're closing soon. Are you all right?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [phone]
        follow_up: Have you lost something?
      - label: { en: Say where you last had it, ko: 마지막으로 쓴 곳 말하기 }
        phrases: [garden]
        follow_up: Where did you last have it?
      - label: { en: Ask for help, ko: 도움 청하기 }
        phrases: [help|check|search|call, look for, go back]
        follow_up: Do you need help looking for it?
    model_answers:
      - I can't find my phone. I last used it in the garden. Could you help me look for it?
      - I lost my phone. I think I left it in the garden. Can you check there, please?
    translation:
      title: 주머니에 휴대폰이 없어요
      prompt: 성 구경을 마치고 나오는데 주머니에 휴대폰이 없어요. 마지막으로 쓴 곳은 정원이에요. 경비원에게 문제와 마지막으로 가지고 있던 곳을 말하고 도움을 청하세요.
      opening_line: 곧 문을 닫습니다. 괜찮으세요?
      model_answers:
        - 휴대폰을 못 찾겠어요. 정원에서 마지막으로 썼어요. 찾는 걸 도와주시겠어요?
        - 휴대폰을 잃어버렸어요. 정원에 두고 온 것 같아요. 거기 좀 확인해 주시겠어요?

  - id: en-a2-travel-wrong-tour-date
    transfer_of: en-a2-travel-missed-train
    title: The wrong day on the ticket
    icon: calendar
    register: polite
    partner: Tour office clerk
    prompt: Your whale tour ticket says Thursday, but you fly home on Wednesday. Explain the problem at the tour office. Say why you can't go, and ask for a different day.
    opening_line: Hello! Are you here about the whale tour?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [thursday, wrong & date|day]
        follow_up: Is there a problem with your ticket?
      - label: { en: Say why you can't go, ko: 갈 수 없는 이유 말하기 }
        phrases: [fly|flight|leave|home|wednesday]
        follow_up: Why can't you go that day?
      - label: { en: Ask for a different day, ko: 날짜 변경 요청하기 }
        phrases: [change|switch|move|instead|monday|tuesday|tomorrow, another|different|earlier day|date]
        follow_up: Which day would be better?
    model_answers:
      - Yes. My ticket is for Thursday, but I fly home on Wednesday. Could you change it to Tuesday?
      - The date on my ticket is wrong. My flight home is on Wednesday. Can I go on another day?
    translation:
      title: 날짜가 잘못된 표
      prompt: 고래 투어 표에는 목요일이라고 적혀 있는데 수요일에 귀국해요. 투어 사무실에서 문제를 설명하세요. 왜 갈 수 없는지 말하고 다른 날로 바꿔 달라고 하세요.
      opening_line: 안녕하세요! 고래 투어 때문에 오셨나요?
      model_answers:
        - 네. 목요일 표인데 제가 수요일에 귀국해요. 화요일로 바꿔 주시겠어요?
        - 표의 날짜가 잘못됐어요. 귀국 비행기가 수요일이거든요. 다른 날에 갈 수 있을까요?
