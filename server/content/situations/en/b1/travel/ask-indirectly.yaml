skill: en-b1-ask-indirectly
goal: travel
situations:
  - id: en-b1-travel-platform-announcement
    title: What did they announce?
    icon: megaphone
    register: polite
    partner: Commuter on the platform
    prompt: "You only caught part of an announcement: your train to Leeds seems to be canceled. Check with a stranger that you understood. Then ask, as politely as you can, when the next train leaves and whether your ticket is still valid."
    opening_line: You look a bit lost. Is everything all right?
    objectives:
      - label: { en: Check what you heard, ko: 들은 내용 확인하기 }
        phrases: [cancel|cancellation, not running]
        follow_up: Did you catch the announcement?
      - label: { en: Ask about the next train, ko: 다음 기차 묻기 }
        phrases: [next|another|later train|one]
        follow_up: Are you going to take the next train?
      - label: { en: Ask about your ticket, ko: 표에 대해 묻기 }
        phrases: [ticket|valid]
        follow_up: Have you already bought your ticket?
    model_answers:
      - Sorry, did they say the Leeds train is canceled? Do you know when the next one leaves? I was also wondering if I can use the same ticket.
      - If I understood correctly, the train to Leeds has been canceled. Is that right? Could you tell me what time the next train is and whether this ticket is still valid?
    translation:
      title: 방금 무슨 방송이었죠?
      prompt: 안내 방송을 일부만 들었는데 리즈행 기차가 취소된 것 같아요. 옆 사람에게 맞게 이해했는지 확인하세요. 그리고 다음 기차가 언제인지, 표를 그대로 쓸 수 있는지 최대한 정중하게 물어보세요.
      opening_line: 좀 당황하신 것 같은데 괜찮으세요?
      model_answers:
        - 죄송한데 리즈행이 취소됐다고 했나요? 다음 기차가 언제 출발하는지 아세요? 이 표를 그대로 쓸 수 있는지도 궁금해요.
        - 제가 맞게 들었다면 리즈행 기차가 취소된 거죠? 다음 기차가 몇 시인지, 이 표가 아직 유효한지 알려 주시겠어요?

  - id: en-b1-travel-rental-fuel-rule
    title: Full to full?
    icon: car
    register: polite
    partner: Car rental agent
    prompt: The rental agent says "full to full". You think it means that you must fill the tank before you return the car. Check your understanding. Then politely ask where the nearest gas station is and whether insurance is included.
    opening_line: Here are your keys. It's full to full, okay? Any questions?
    objectives:
      - label: { en: Check the fuel rule, ko: 주유 규정 확인하기 }
        phrases: [fill|refill|refuel|tank]
        follow_up: Is the fuel policy clear?
      - label: { en: Ask about a gas station, ko: 주유소 위치 묻기 }
        phrases: [gas|petrol|service station, get|buy gas|fuel]
        follow_up: Do you know where to get gas?
      - label: { en: Ask about insurance, ko: 보험 포함 여부 묻기 }
        phrases: [insurance|insured|coverage]
        follow_up: Any questions about the insurance?
    model_answers:
      - Do you mean I have to fill the tank before I return the car? Could you tell me where the nearest gas station is? I'd also like to know if insurance is included.
      - Just to check, I bring the car back with a full tank, right? Do you know if there's a gas station nearby? And may I ask whether the price includes insurance?
    translation:
      title: 가득 채워서 반납?
      prompt: 렌터카 직원이 "full to full"이라고 해요. 반납 전에 기름을 가득 채우라는 뜻 같아요. 맞게 이해했는지 확인하고, 가장 가까운 주유소가 어디인지와 보험이 포함인지 정중하게 물어보세요.
      opening_line: 여기 열쇠입니다. 풀 투 풀이에요, 아셨죠? 질문 있으세요?
      model_answers:
        - 반납 전에 기름을 채워야 한다는 말씀이세요? 가장 가까운 주유소가 어디인지 알려 주시겠어요? 보험이 포함인지도 알고 싶어요.
        - 확인차 여쭤보는데, 가득 채워서 가져오는 거죠? 근처에 주유소가 있는지 아세요? 그리고 요금에 보험이 포함되는지 여쭤봐도 될까요?

  - id: en-b1-travel-tour-pickup-call
    title: Seven fifteen or seven fifty?
    icon: call
    register: polite
    partner: Tour office clerk
    prompt: A tour company calls about tomorrow, but the line is bad. You aren't sure if the pickup is at 7:15 or 7:50. Check the time, then politely ask where you should wait and whether lunch is provided.
    opening_line: So the driver will pick you up at seven fif... All right?
    objectives:
      - label: { en: Check the time, ko: 시간 확인하기 }
        phrases: [fifteen|fifty, repeat ... time, pickup time]
        follow_up: Did you get the time?
      - label: { en: Ask where to wait, ko: 기다릴 곳 묻기 }
        phrases: [where ... wait|meet|pick|be|stand, lobby, meeting|pickup point|place]
        follow_up: Do you know where to wait?
      - label: { en: Ask about lunch, ko: 점심이 나오는지 묻기 }
        phrases: [lunch|meal|food]
        follow_up: We won't be back until after lunch. Any other questions?
    model_answers:
      - Sorry, did you say seven fifteen or seven fifty? Could you also tell me where I should wait? And I was wondering if lunch is provided on the tour.
      - I didn't quite catch that. Do you mean seven fifty? I'd also like to know where the driver will meet me and whether I need to bring my own lunch.
    translation:
      title: 7시 15분? 50분?
      prompt: 여행사에서 내일 일정 때문에 전화했는데 통화 상태가 나빠요. 픽업이 7시 15분인지 50분인지 모르겠어요. 시간을 확인하고, 어디서 기다려야 하는지와 점심이 나오는지 정중하게 물어보세요.
      opening_line: 그럼 기사님이 7시 ...분에 모시러 갈게요. 괜찮으시죠?
      model_answers:
        - 죄송한데 7시 15분이라고 하셨어요, 50분이라고 하셨어요? 어디서 기다려야 하는지도 알려 주시겠어요? 그리고 투어에 점심이 나오는지 궁금해요.
        - 잘 못 들었어요. 7시 50분이라는 말씀이세요? 기사님을 어디서 만나는지, 점심을 따로 싸 가야 하는지도 알고 싶어요.

  - id: en-b1-travel-bags-checked-through
    transfer_of: en-b1-travel-platform-announcement
    title: Checked all the way through
    icon: airplane
    register: polite
    partner: Check-in agent
    prompt: You are flying to Lima and changing planes in Madrid. You think the agent means that you don't need to pick up your suitcase there. Check this. Then politely ask which terminal your second flight uses and whether you have to go through security again.
    opening_line: Your bag is checked through, so you're all set.
    objectives:
      - label: { en: Check about your suitcase, ko: 가방을 찾아야 하는지 확인하기 }
        phrases: [suitcase|bag|luggage]
        follow_up: Is everything clear about your bag?
      - label: { en: Ask about the terminal, ko: 터미널 묻기 }
        phrases: [terminal]
        follow_up: Do you know where to go in Madrid?
      - label: { en: Ask about security, ko: 보안 검색 여부 묻기 }
        phrases: [security]
        follow_up: Is there anything else you'd like to know about changing planes?
    model_answers:
      - Does that mean I don't need to pick up my suitcase in Madrid? Could you tell me which terminal my next flight leaves from, and if I have to go through security again?
      - So my bag goes straight to Lima, is that right? I'd like to know which terminal I need in Madrid. Also, do you know whether there's another security check?
    translation:
      title: 짐은 최종 목적지까지
      prompt: 마드리드에서 갈아타고 리마로 가요. 직원 말은 경유지에서 가방을 찾을 필요가 없다는 뜻 같아요. 맞는지 확인하고, 두 번째 비행기는 어느 터미널에서 타는지, 보안 검색을 다시 받아야 하는지 정중하게 물어보세요.
      opening_line: 짐은 최종 목적지까지 연결해 드렸고, 수속은 끝났습니다.
      model_answers:
        - 마드리드에서 가방을 안 찾아도 된다는 뜻인가요? 다음 비행기가 어느 터미널에서 출발하는지, 보안 검색을 다시 받아야 하는지 알려 주시겠어요?
        - 그럼 가방은 리마로 바로 가는 거 맞죠? 마드리드에서 어느 터미널로 가야 하는지 알고 싶어요. 그리고 보안 검색이 또 있는지 아세요?

  - id: en-b1-travel-hotel-card-hold
    transfer_of: en-b1-travel-rental-fuel-rule
    title: A hold on your card
    icon: card
    register: polite
    partner: Hotel receptionist
    prompt: At check-in, the receptionist mentions a $200 "hold". You think it is a deposit and not a real charge. Make sure of that. Then ask politely when you will get the money back and whether you could leave cash instead.
    opening_line: I'll just put a two-hundred-dollar hold on your card.
    objectives:
      - label: { en: Check what a hold is, ko: 가승인의 뜻 확인하기 }
        phrases: [deposit|charge|payment]
        follow_up: Do you know how that works?
      - label: { en: Ask when you will get it back, ko: 언제 돌려받는지 묻기 }
        phrases: [when|long|soon & back|return|refund|release]
        follow_up: It's only temporary. Do you have any questions about it?
      - label: { en: Ask about cash, ko: 현금도 되는지 묻기 }
        phrases: [cash]
        follow_up: Is a card okay, or would you prefer another way to pay?
    model_answers:
      - Do you mean it's just a deposit? Could you tell me when I'll get the money back? I was also wondering if I could leave cash instead.
      - Just to be sure, that isn't a real charge, right? Do you know how long it takes to get the money back? And may I ask if you accept cash?
    translation:
      title: 카드 보증금
      prompt: 체크인 중에 직원이 200달러 "hold"를 이야기해요. 실제 결제가 아니라 보증금인 것 같아요. 맞는지 확인하고, 돈을 언제 돌려받는지와 현금으로 맡겨도 되는지 정중하게 물어보세요.
      opening_line: 카드에 200달러만 가승인해 두겠습니다.
      model_answers:
        - 그냥 보증금이라는 말씀이세요? 돈은 언제 돌려받는지 알려 주시겠어요? 대신 현금을 맡겨도 되는지도 궁금해요.
        - 확인차 여쭤보는데, 실제로 결제되는 건 아니죠? 돈을 돌려받는 데 얼마나 걸리는지 아세요? 그리고 현금도 받으시는지 여쭤봐도 될까요?

  - id: en-b1-travel-pharmacy-abroad
    transfer_of: en-b1-travel-tour-pickup-call
    title: Two tablets, or twice?
    icon: medkit
    register: polite
    partner: Pharmacist
    prompt: On vacation, you buy allergy tablets, and the pharmacist speaks very fast. You think she said to take one twice a day. Check that. Then politely ask whether they will make you sleepy and whether you need to take them with food.
    opening_line: Take one twice daily, no more than two in twenty-four hours. Okay?
    objectives:
      - label: { en: Check how often to take them, ko: 복용 횟수 확인하기 }
        phrases: [twice, two times, two ... day, morning & night|evening]
        follow_up: Is it clear how often to take them?
      - label: { en: Ask about sleepiness, ko: 졸음이 오는지 묻기 }
        phrases: [sleepy|drowsy|tired|sleep|drowsiness]
        follow_up: Are you worried about side effects?
      - label: { en: Ask about food, ko: 식후에 먹는지 묻기 }
        phrases: [food|meal|eat|stomach]
        follow_up: Do you have any other questions about how to take them?
    model_answers:
      - Sorry, did you say one tablet twice a day? Could you tell me if they'll make me sleepy? I'd also like to know whether I should take them with food.
      - Let me check that I understood. It's one in the morning and one at night, right? Do you know if they make people drowsy, and if I need to eat first?
    translation:
      title: 두 알? 두 번?
      prompt: 여행 중에 알레르기 약을 사는데 약사의 말이 아주 빨라요. 하루 두 번 한 알씩이라고 한 것 같아요. 맞는지 확인하고, 졸음이 오는지와 식사와 함께 먹어야 하는지 정중하게 물어보세요.
      opening_line: 한 알씩 하루 두 번 드시고, 24시간 안에 두 알을 넘기지 마세요. 아셨죠?
      model_answers:
        - 죄송한데 하루 두 번 한 알씩이라고 하셨어요? 먹으면 졸린지 알려 주시겠어요? 식사와 함께 먹어야 하는지도 알고 싶어요.
        - 제대로 이해했는지 확인할게요. 아침에 한 알, 밤에 한 알이죠? 졸음이 오는 약인지, 먼저 밥을 먹어야 하는지 알 수 있을까요?
