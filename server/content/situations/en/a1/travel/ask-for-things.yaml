skill: en-a1-ask-for-things
goal: travel
situations:
  - id: en-a1-travel-airport-cafe
    title: Coffee before the flight
    icon: cafe
    register: polite
    partner: Barista
    prompt: You are at an airport café. Order a drink. Say the size.
    opening_line: Good morning! What can I get you?
    objectives:
      - label: { en: Order a drink, ko: 음료 주문하기 }
        phrases: [$drink]
        follow_up: What would you like to drink?
      - label: { en: Say the size, ko: 사이즈 말하기 }
        phrases: [$size]
        follow_up: What size would you like?
    model_answers:
      - Can I have a small latte, please?
      - I'd like an orange juice. A large one, please.
    translation:
      title: 비행 전 커피 한 잔
      prompt: 공항 카페에 있어요. 음료를 주문하고 사이즈를 말하세요.
      opening_line: 안녕하세요! 뭘로 드릴까요?
      model_answers:
        - 라테 작은 걸로 한 잔 주시겠어요?
        - 오렌지 주스 주세요. 큰 걸로요.

  - id: en-a1-travel-hotel-towels
    title: No towels in the room
    icon: bed
    register: polite
    partner: Hotel receptionist
    prompt: Your hotel room has no towels. Call the front desk and ask for some. You are in room 305. Say your room number.
    opening_line: Front desk. How can I help?
    objectives:
      - label: { en: Ask for towels, ko: 수건 요청하기 }
        phrases: [towel]
        follow_up: What do you need?
      - label: { en: Say your room number, ko: 방 번호 말하기 }
        phrases: ["305", three oh|o|zero five, room $number]
        follow_up: Which room are you in?
    model_answers:
      - Hi, can I have two towels, please? I'm in room 305.
      - Hello, this is room 305. I need some towels, please.
    translation:
      title: 방에 수건이 없어요
      prompt: 호텔 방에 수건이 없어요. 프런트에 전화해서 수건을 달라고 하세요. 방은 305호예요. 방 번호도 말하세요.
      opening_line: 프런트입니다. 무엇을 도와드릴까요?
      model_answers:
        - 안녕하세요, 수건 두 장 주시겠어요? 305호예요.
        - 여보세요, 305호인데요. 수건 좀 부탁드려요.

  - id: en-a1-travel-train-ticket
    title: A ticket to Boston
    icon: train
    register: polite
    partner: Ticket clerk
    prompt: You are at the station. You are going to Boston. Ask for a ticket. Say the day.
    opening_line: Next, please! Where are you going?
    objectives:
      - label: { en: Ask for a ticket to Boston, ko: 보스턴행 표 요청하기 }
        phrases: [ticket|boston]
        follow_up: Where would you like to go?
      - label: { en: Say the day, ko: 가는 날 말하기 }
        phrases: [$day, this morning|afternoon|evening]
        follow_up: Which day do you want to go?
    model_answers:
      - I'd like a ticket to Boston for tomorrow, please.
      - Can I get one ticket to Boston for Friday?
    translation:
      title: 보스턴행 기차표
      prompt: 기차역에 있어요. 보스턴에 가려고 해요. 표를 달라고 하고 언제 가는지 말하세요.
      opening_line: 다음 분이요! 어디로 가세요?
      model_answers:
        - 내일 보스턴 가는 표 한 장 주세요.
        - 금요일 보스턴행 표 한 장 살 수 있을까요?

  - id: en-a1-travel-plane-blanket
    transfer_of: en-a1-travel-airport-cafe
    title: Cold on the plane
    icon: airplane
    register: polite
    partner: Flight attendant
    prompt: It is cold on the plane. You are thirsty, too. Ask for a blanket and a drink.
    opening_line: Hello. Do you need anything?
    objectives:
      - label: { en: Ask for a blanket, ko: 담요 요청하기 }
        phrases: [blanket]
        follow_up: You look cold. What can I bring you?
      - label: { en: Ask for a drink, ko: 음료 요청하기 }
        phrases: [$drink]
        follow_up: And what would you like to drink?
    model_answers:
      - Yes, can I have a blanket and some water, please?
      - I'd like a hot tea. Could I get a blanket, too?
    translation:
      title: 비행기 안이 추워요
      prompt: 비행기 안이 추워요. 목도 말라요. 담요와 음료를 달라고 하세요.
      opening_line: 안녕하세요. 필요한 게 있으세요?
      model_answers:
        - 네, 담요하고 물 좀 주시겠어요?
        - 따뜻한 차 한 잔 주세요. 담요도 받을 수 있을까요?

  - id: en-a1-travel-beach-bikes
    transfer_of: en-a1-travel-hotel-towels
    title: Bikes by the beach
    icon: bicycle
    register: polite
    partner: Bike shop owner
    prompt: You and a friend are at a bike shop. Ask for two bikes. Say how long you need them.
    opening_line: Hi there! It's a great day for a ride.
    objectives:
      - label: { en: Ask for two bikes, ko: 자전거 두 대 요청하기 }
        phrases: [bike]
        follow_up: What would you like to rent?
      - label: { en: Say how long, ko: 이용 시간 말하기 }
        phrases: [$duration, hour]
        follow_up: For how many hours?
    model_answers:
      - Can we have two bikes for three hours, please?
      - We'd like to rent two bikes for one hour.
    translation:
      title: 해변에서 자전거 빌리기
      prompt: 친구와 자전거 대여점에 왔어요. 자전거 두 대를 빌려 달라고 하고 몇 시간 탈지 말하세요.
      opening_line: 어서 오세요! 자전거 타기 딱 좋은 날이네요.
      model_answers:
        - 자전거 두 대를 세 시간 빌릴 수 있을까요?
        - 자전거 두 대를 한 시간 빌리고 싶어요.

  - id: en-a1-travel-souvenir-shirt
    transfer_of: en-a1-travel-train-ticket
    title: A T-shirt from London
    icon: shirt
    register: polite
    partner: Salesperson
    prompt: You are in a gift shop in London. Ask for a T-shirt. Say the color.
    opening_line: Hello! Are you looking for something?
    objectives:
      - label: { en: Ask for a T-shirt, ko: 티셔츠 요청하기 }
        phrases: [shirt|tshirt|tee]
        follow_up: What would you like to buy?
      - label: { en: Say the color, ko: 색깔 말하기 }
        phrases: [$colour & shirt|tshirt|tee|color, in $colour, $colour one|please]
        follow_up: What color would you like?
    model_answers:
      - Yes, I'd like a blue T-shirt, please.
      - Do you have this T-shirt in white?
    translation:
      title: 런던 기념 티셔츠
      prompt: 런던의 기념품 가게에 있어요. 티셔츠를 달라고 하고 색깔을 말하세요.
      opening_line: 안녕하세요! 찾으시는 게 있나요?
      model_answers:
        - 네, 파란색 티셔츠 하나 주세요.
        - 이 티셔츠 흰색도 있나요?
