skill: ko-a1-ask-for-things
goal: travel
situations:
  - id: ko-a1-travel-train-ticket
    title: 부산행 기차표
    icon: train
    register: polite
    partner: 역 직원
    prompt: 서울역이에요. 친구하고 둘이 부산에 가요. 표가 몇 장 필요해요? 기차표를 사세요.
    opening_line: 안녕하세요. 어디까지 가세요?
    objectives:
      - label: { en: Buy tickets to Busan, ko: 부산 가는 표 사기 }
        phrases: [부산]
        follow_up: 어디 가는 표를 드릴까요?
      - label: { en: Say how many, ko: 몇 장인지 말하기 }
        phrases: [$number 장|명|개|사람|자리, 둘]
        follow_up: 몇 장 드릴까요?
    model_answers:
      - 부산 가는 기차표 두 장 주세요.
      - 부산까지 어른 두 명 부탁해요.
    translation:
      title: A train ticket to Busan
      prompt: You are at Seoul Station. You and a friend are going to Busan. Buy train tickets. Say how many.
      opening_line: Hello. Where are you travelling to?
      model_answers:
        - Two train tickets to Busan, please.
        - Two adults to Busan, please.

  - id: ko-a1-travel-jeonju-bibimbap
    title: 전주에서 점심
    icon: restaurant
    register: polite
    partner: 식당 직원
    prompt: 전주의 식당에 왔어요. 여기는 비빔밥이 유명해요. 비빔밥을 주문하세요. 물도 부탁하세요.
    opening_line: 어서 오세요. 뭐 드릴까요?
    objectives:
      - label: { en: Order bibimbap, ko: 비빔밥 주문하기 }
        phrases: [비빔밥]
        follow_up: 식사는 뭐로 하시겠어요?
      - label: { en: Ask for water, ko: 물 부탁하기 }
        phrases: [물 주세요|주다|부탁|한|하고, 물 & 비빔밥, 생수]
        follow_up: 마실 것도 필요하세요?
    model_answers:
      - 비빔밥 하나 주세요. 물도 좀 주세요.
      - 비빔밥 한 그릇하고 물 부탁해요.
    translation:
      title: Lunch in Jeonju
      prompt: You are at a restaurant in Jeonju, which is famous for bibimbap. Order bibimbap. Ask for water too.
      opening_line: Welcome. What can I get you?
      model_answers:
        - One bibimbap, please. And some water, please.
        - A bowl of bibimbap and some water, please.

  - id: ko-a1-travel-hotel-towels
    title: 수건이 없어요
    icon: bed
    register: polite
    partner: 호텔 직원
    prompt: 호텔 방에 수건이 없어요. 프런트에 전화해요. 수건을 부탁하고 방 번호를 말하세요.
    opening_line: 네, 프런트입니다.
    objectives:
      - label: { en: Ask for towels, ko: 수건 부탁하기 }
        phrases: [수건]
        follow_up: 무엇이 필요하세요?
      - label: { en: Give your room number, ko: 방 번호 말하기 }
        phrases: [$number 호, 번호 ... $number]
        follow_up: 방 번호가 어떻게 되세요?
    model_answers:
      - 여기 302호예요. 수건 좀 갖다주세요.
      - 수건이 두 장 필요해요. 505호로 부탁해요.
    translation:
      title: No towels
      prompt: There are no towels in your hotel room. You call reception. Ask for towels and give your room number.
      opening_line: Hello, reception.
      model_answers:
        - This is room 302. Please bring me some towels.
        - I need two towels. Please send them to room 505.

  - id: ko-a1-travel-udo-ferry
    transfer_of: ko-a1-travel-train-ticket
    title: 우도 가는 배
    icon: boat
    register: polite
    partner: 매표소 직원
    prompt: 제주도에서 배를 타고 우도에 가요. 가족이 모두 세 명이에요. 가는 곳을 말하고 표를 사세요.
    opening_line: 다음 손님, 이쪽으로 오세요.
    objectives:
      - label: { en: Say where you are going, ko: 가는 곳 말하기 }
        phrases: [우도]
        follow_up: 어디까지 가세요?
      - label: { en: Buy three tickets, ko: 표 세 장 사기 }
        phrases: [$number 장|명|개|사람, 셋]
        follow_up: 모두 몇 분이세요?
    model_answers:
      - 우도 가는 표 세 장 주세요.
      - 세 명이에요. 우도 가는 표 부탁해요.
    translation:
      title: The boat to Udo
      prompt: You are taking a boat from Jeju to Udo. You are a family of three. Say where you are going and buy the tickets.
      opening_line: Next, please. Come this way.
      model_answers:
        - Three tickets to Udo, please.
        - There are three of us. Tickets to Udo, please.

  - id: ko-a1-travel-market-hotteok
    transfer_of: ko-a1-travel-jeonju-bibimbap
    title: 시장에서 호떡 사기
    icon: fast-food
    register: polite
    partner: 호떡 가게 주인
    prompt: 남대문시장에서 호떡 가게를 봤어요. 배가 고파요. 몇 개 먹고 싶어요? 호떡을 사세요.
    opening_line: 따뜻한 호떡 있어요! 드릴까요?
    objectives:
      - label: { en: Buy hotteok, ko: 호떡 사기 }
        phrases: [호떡, 이거|그거|이것, $quantity 주세요]
        follow_up: 호떡 좀 드릴까요?
      - label: { en: Say how many, ko: 개수 말하기 }
        phrases: [$number 개, 하나, 둘, 셋]
        follow_up: 몇 개 드려요?
    model_answers:
      - 네, 호떡 두 개 주세요.
      - 맛있겠어요. 호떡 하나만 주세요.
    translation:
      title: Hotteok at the market
      prompt: You spot a hotteok stall at Namdaemun Market. You are hungry. Buy some hotteok. Say how many too.
      opening_line: Hotteok, nice and warm! Would you like some?
      model_answers:
        - Yes, two hotteok, please.
        - They look delicious. Just one hotteok, please.

  - id: ko-a1-travel-flight-blanket
    transfer_of: ko-a1-travel-hotel-towels
    title: 비행기 안이 추워요
    icon: airplane
    register: polite
    partner: 승무원
    prompt: 비행기 안이 추워요. 목도 말라요. 승무원에게 담요하고 마실 것을 부탁하세요.
    opening_line: 손님, 필요한 거 있으세요?
    objectives:
      - label: { en: Ask for a blanket, ko: 담요 부탁하기 }
        phrases: [담요, 이불]
        follow_up: 추우세요? 뭘 드릴까요?
      - label: { en: Ask for a drink, ko: 마실 것 부탁하기 }
        phrases: [$drink, 마실 것|거]
        follow_up: 음료는 뭐로 드릴까요?
    model_answers:
      - 담요 좀 주세요. 주스도 한 잔 주세요.
      - 좀 추워요. 담요하고 따뜻한 차 부탁해요.
    translation:
      title: Cold on the plane
      prompt: It is cold on the plane. You are thirsty too. Ask the flight attendant for a blanket and a drink.
      opening_line: Is there anything you need?
      model_answers:
        - A blanket, please. And a glass of juice, please.
        - I'm a bit cold. A blanket and some hot tea, please.
