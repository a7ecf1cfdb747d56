skill: ko-b1-indirect-questions
goal: travel
situations:
  - id: ko-b1-travel-platform-change
    title: 잘 안 들린 안내 방송
    icon: megaphone
    register: polite
    partner: 역무원
    prompt: 여수행 기차가 20분 늦는다는 방송을 들은 것 같아요. 역무원에게 맞게 들었는지 확인하고, 타는 곳과 도착 시간을 정중하게 물어보세요.
    opening_line: 네, 고객님. 무엇을 도와드릴까요?
    objectives:
      - label: { en: Confirm the delay, ko: 지연 확인하기 }
        phrases: [늦다 & 기차|방송|맞다|말씀, 지연, 연착, 20분]
        follow_up: 어느 열차 때문에 그러세요?
      - label: { en: Ask about the platform, ko: 타는 곳 묻기 }
        phrases: [승강장, 플랫폼, 타다 & 어디|몇|곳]
        follow_up: 타는 곳은 알고 계세요?
      - label: { en: Ask about the arrival, ko: 도착 시간 묻기 }
        phrases: [도착]
        follow_up: 도착 시간도 확인해 드릴까요?
    model_answers:
      - 여수행 기차가 이십 분 늦는 게 맞죠? 어디에서 타는지, 그리고 여수에 몇 시에 도착하는지 알 수 있을까요?
      - 방송을 잘 못 들었는데 여수 가는 열차가 지연된 게 맞나요? 혹시 승강장도 바뀌었는지, 도착은 언제인지 궁금해요.
    translation:
      title: A muffled announcement
      prompt: You think you heard that the Yeosu train is 20 minutes late. Check with the station attendant, and politely ask about the platform and the arrival time.
      opening_line: Yes, how can I help you?
      model_answers:
        - The Yeosu train is twenty minutes late, is that right? Could you tell me where to board and what time it gets to Yeosu?
        - I didn't catch the announcement. Is it right that the Yeosu train is delayed? I'm wondering if the platform has changed too, and when it arrives.

  - id: ko-b1-travel-hanok-curfew
    title: 한옥 숙소의 대문
    icon: key
    register: polite
    partner: 한옥 숙소 주인
    prompt: 한옥 숙소에 도착했어요. 주인이 말한 대문 닫는 시간을 다시 확인하세요. 늦게 들어올 방법이 있는지, 부엌을 써도 되는지도 정중하게 물어보세요.
    opening_line: 대문은 밤 열 시에 잠그니까 참고하세요.
    objectives:
      - label: { en: Confirm the closing time, ko: 문 닫는 시간 확인하기 }
        phrases: [열 시, 잠그다, 닫다, 잠기다]
        follow_up: 문 닫는 시간은 괜찮으시겠어요?
      - label: { en: Ask about coming in late, ko: 늦게 들어올 방법 묻기 }
        phrases: [늦다, 늦게, 열쇠, 비밀번호, 이후]
        follow_up: 혹시 오늘 늦게 들어오세요?
      - label: { en: Ask about the kitchen, ko: 부엌 사용 묻기 }
        phrases: [부엌, 주방, 요리]
        follow_up: 식사는 직접 해 드실 거예요?
    model_answers:
      - 열 시에 대문을 잠그신다는 말씀이세요? 혹시 늦게 들어올 방법이 있는지 궁금해요. 부엌을 써도 되는지도 알려 주시겠어요?
      - 문 닫는 시간이 밤 열 시 맞지요? 야경을 보러 가는데 열쇠를 빌릴 수 있는지, 주방은 사용할 수 있는지 여쭤보고 싶어요.
    translation:
      title: The hanok's front gate
      prompt: You have arrived at a hanok guesthouse. Confirm when the gate closes. Politely ask whether you can get in later and whether you may use the kitchen.
      opening_line: Just so you know, we lock the gate at ten.
      model_answers:
        - You mean you lock the gate at ten? I was wondering if there's a way to get in late. Could you also tell me if I may use the kitchen?
        - The gate shuts at ten, right? I'm going out to see the city lights, so I'd like to ask if I can borrow a key, and if I can use the kitchen.

  - id: ko-b1-travel-tax-refund
    title: 세금 환급 받기
    icon: receipt
    register: polite
    partner: 화장품 가게 직원
    prompt: 화장품을 샀는데 직원이 세금 환급을 빠르게 설명했어요. 공항에서 받는 것이 맞는지 확인하고, 필요한 서류와 돌려받는 금액을 정중하게 물어보세요.
    opening_line: 환급은 출국하실 때 공항에서 받으시면 돼요.
    objectives:
      - label: { en: Confirm where to collect it, ko: 받는 곳 확인하기 }
        phrases: [공항, 출국]
        follow_up: 받으시는 곳을 다시 말씀드릴까요?
      - label: { en: Ask about documents, ko: 필요한 서류 묻기 }
        phrases: [서류, 영수증, 여권, 필요, 준비]
        follow_up: 필요한 서류는 알고 계세요?
      - label: { en: Ask about the amount, ko: 금액 묻기 }
        phrases: [얼마, 금액, 퍼센트]
        follow_up: 환급 금액도 확인해 드릴까요?
    model_answers:
      - 여기가 아니라 공항에서 받는다는 말씀이죠? 어떤 서류가 필요한지, 얼마를 돌려받을 수 있는지 알려 주시겠어요?
      - 출국할 때 공항에서 받는 게 맞나요? 혹시 영수증만 있으면 되는지 궁금해요. 환급 금액이 얼마인지도 알 수 있을까요?
    translation:
      title: Getting a tax refund
      prompt: You bought cosmetics and the assistant explained the tax refund quickly. Confirm that you get it at the airport, and politely ask about documents and the amount.
      opening_line: You can collect the refund at the airport when you leave.
      model_answers:
        - You mean I get it at the airport, not here? Could you tell me which documents I need and how much I'll get back?
        - I collect it at the airport when I leave the country, is that right? I was wondering if the receipt is all I need. Could you also tell me how much the refund is?

  - id: ko-b1-travel-village-last-bus
    transfer_of: ko-b1-travel-platform-change
    title: 시골 마을의 막차
    icon: bus
    register: polite
    partner: 마을 어르신
    prompt: 시골 정류장에서 어르신이 버스가 끊겼다고 하세요. 맞게 들었는지 확인하고, 택시를 부를 수 있는지, 근처에 잘 곳이 있는지 공손하게 여쭤보세요.
    opening_line: 거기 서 있어도 소용없어요. 버스 벌써 끊겼어요.
    objectives:
      - label: { en: Confirm there is no bus, ko: 버스가 없는지 확인하기 }
        phrases: [버스, 막차, 끊기다]
        follow_up: 계속 기다리려고요? 버스 끊겼다니까요.
      - label: { en: Ask about a taxi, ko: 택시를 부를 수 있는지 묻기 }
        phrases: [택시]
        follow_up: 읍내까지 어떻게 가려고요?
      - label: { en: Ask about a place to stay, ko: 잘 곳 묻기 }
        phrases: [숙소, 민박, 자다, 묵다, 모텔, 호텔, 여관, 잘 곳]
        follow_up: 오늘 밤에 잘 데는 있어요?
    model_answers:
      - 오늘은 버스가 더 없다는 말씀이세요? 혹시 여기로 택시를 부를 수 있는지 아세요? 근처에 민박이 있는지도 궁금해요.
      - 막차가 벌써 갔다고요? 그러면 택시 회사 번호를 좀 여쭤봐도 될까요? 이 마을에 묵을 곳이 있는지도 알려 주시겠어요?
    translation:
      title: The village's last bus
      prompt: At a country bus stop, an older villager says the buses have stopped. Check that you understood, and politely ask if you can call a taxi and if there is somewhere to stay.
      opening_line: No use standing there. The last bus has gone.
      model_answers:
        - You mean there are no more buses today? Do you know if I can call a taxi here? I was also wondering if there's a guesthouse nearby.
        - The last bus has already left? Then may I ask what the taxi firm's number is? Could you also tell me if there's anywhere to stay in the village?

  - id: ko-b1-travel-campsite-rules
    transfer_of: ko-b1-travel-hanok-curfew
    title: 캠핑장 이용 안내
    icon: bonfire
    register: polite
    partner: 캠핑장 관리인
    prompt: 캠핑장 관리인이 모닥불 규칙을 알려 줬어요. 이해한 내용을 확인하고, 샤워장 위치와 쓰레기 버리는 방법을 정중하게 물어보세요.
    opening_line: 불은 아홉 시까지만 피우실 수 있어요.
    objectives:
      - label: { en: Confirm the fire rule, ko: 모닥불 규칙 확인하기 }
        phrases: [불, 아홉 시, 끄다, 모닥불]
        follow_up: 불 끄는 시간은 아시겠죠?
      - label: { en: Ask where the showers are, ko: 샤워장 위치 묻기 }
        phrases: [샤워, 씻다]
        follow_up: 샤워장 위치는 아세요?
      - label: { en: Ask about rubbish, ko: 쓰레기 처리 묻기 }
        phrases: [쓰레기, 분리수거, 버리다]
        follow_up: 쓰레기 버리는 방법은 아세요?
    model_answers:
      - 아홉 시가 되면 불을 꺼야 한다는 말씀이죠? 그리고 샤워장이 어디인지, 쓰레기는 어떻게 버리는지 알려 주시겠어요?
      - 모닥불은 아홉 시까지만 되는 거 맞지요? 처음 와서 그러는데 씻는 곳이 어디에 있는지 궁금해요. 혹시 쓰레기봉투를 따로 사야 하나요?
    translation:
      title: At the campsite office
      prompt: The campsite warden has told you the rule about fires. Check your understanding, and politely ask where the showers are and how to dispose of rubbish.
      opening_line: Fires are only allowed until nine.
      model_answers:
        - You mean we have to put the fire out at nine? And could you tell me where the showers are and how to get rid of rubbish?
        - Campfires are only allowed until nine, right? It's my first time, so I'm wondering where the showers are. Do I need to buy rubbish bags separately, by any chance?

  - id: ko-b1-travel-luggage-delivery
    transfer_of: ko-b1-travel-tax-refund
    title: 호텔로 짐 보내기
    icon: cube
    register: polite
    partner: 짐 배송 직원
    prompt: 역에서 호텔로 짐을 보내려고 해요. 직원이 말한 도착 시간을 확인하고, 요금과 무게 제한을 정중하게 물어보세요.
    opening_line: 지금 맡기시면 저녁 일곱 시 이후에 호텔에서 찾으실 수 있어요.
    objectives:
      - label: { en: Confirm the time, ko: 도착 시간 확인하기 }
        phrases: [일곱 시, 저녁]
        follow_up: 시간은 괜찮으세요?
      - label: { en: Ask about the fee, ko: 요금 묻기 }
        phrases: [$price]
        follow_up: 요금 안내는 보셨어요?
      - label: { en: Ask about the weight limit, ko: 무게 제한 묻기 }
        phrases: [무게, 킬로, 무겁다, 제한]
        follow_up: 가방이 꽤 무거워 보이네요.
    model_answers:
      - 일곱 시 전에는 못 받는다는 말씀이세요? 가방 하나에 요금이 얼마인지, 무게 제한이 있는지도 알 수 있을까요?
      - 오늘 저녁에 호텔에 도착하는 게 맞죠? 짐이 좀 무거운데 몇 킬로까지 되는지 궁금해요. 비용도 알려 주시겠어요?
    translation:
      title: Sending your bags ahead
      prompt: You want to send your bags from the station to your hotel. Confirm the delivery time the clerk gave, and politely ask about the fee and the weight limit.
      opening_line: Leave them now and you can collect them at the hotel after seven this evening.
      model_answers:
        - You mean I can't get them before seven? Could you tell me how much it is per bag, and whether there's a weight limit?
        - They reach the hotel this evening, right? My luggage is rather heavy, so I'd like to know how many kilos are allowed. Could you tell me the cost too?
