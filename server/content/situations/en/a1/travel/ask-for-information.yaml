skill: en-a1-ask-for-information
goal: travel
situations:
  - id: en-a1-travel-airport-bus
    title: The bus to the city
    icon: bus
    register: polite
    partner: Information clerk
    prompt: You are at the airport. You need a bus to the city. Ask where the stop is. Ask the price.
    opening_line: Welcome to Sydney. Can I help you?
    objectives:
      - label: { en: Ask where the stop is, ko: 정류장 위치 묻기 }
        phrases: [$ask_where & bus|stop]
        follow_up: What are you looking for?
      - label: { en: Ask the price, ko: 요금 묻기 }
        phrases: [$ask_price]
        follow_up: You need a ticket for the bus. It isn't expensive.
    model_answers:
      - Where is the bus stop? And how much is a ticket?
      - Where can I get the bus to the city? How much is it?
    translation:
      title: 시내로 가는 버스
      prompt: 공항에 있어요. 시내로 가는 버스를 타야 해요. 정류장이 어디인지, 요금이 얼마인지 물어보세요.
      opening_line: 시드니에 오신 걸 환영합니다. 도와드릴까요?
      model_answers:
        - 버스 정류장이 어디예요? 그리고 표는 얼마예요?
        - 시내 가는 버스는 어디서 타요? 얼마예요?

  - id: en-a1-travel-hotel-breakfast
    title: Breakfast at the hotel
    icon: restaurant
    register: polite
    partner: Hotel receptionist
    prompt: It is your first night at a hotel. Ask about breakfast. Ask when and where it is.
    opening_line: Here is your key. Any questions?
    objectives:
      - label: { en: Ask when breakfast is, ko: 조식 시간 묻기 }
        phrases: [$ask_when]
        follow_up: Breakfast is free. Do you know when it is?
      - label: { en: Ask where it is, ko: 장소 묻기 }
        phrases: [$ask_where]
        follow_up: Do you know where to go for breakfast?
    model_answers:
      - What time is breakfast? And where is the restaurant?
      - When does breakfast start, and where is it?
    translation:
      title: 호텔 조식
      prompt: 호텔에서의 첫날 밤이에요. 조식 시간과 장소를 물어보세요.
      opening_line: 열쇠 여기 있습니다. 궁금한 점 있으세요?
      model_answers:
        - 조식은 몇 시예요? 그리고 식당은 어디예요?
        - 조식은 언제 시작하고 어디서 먹나요?

  - id: en-a1-travel-museum-door
    title: At the museum door
    icon: color-palette
    register: polite
    partner: Museum attendant
    prompt: You get to a museum late in the day. Ask the ticket price. Ask when it closes.
    opening_line: Good afternoon. Are you coming in?
    objectives:
      - label: { en: Ask the ticket price, ko: 표 가격 묻기 }
        phrases: [$ask_price]
        follow_up: You need a ticket to go in.
      - label: { en: Ask when it closes, ko: 닫는 시간 묻기 }
        phrases: [close|closing, $ask_when & open]
        follow_up: It's getting late. Do you know when we close?
    model_answers:
      - Yes. How much is a ticket? What time do you close?
      - When does the museum close? And how much does it cost?
    translation:
      title: 박물관 입구에서
      prompt: 늦은 오후에 박물관에 도착했어요. 표가 얼마인지, 언제 문을 닫는지 물어보세요.
      opening_line: 안녕하세요. 입장하시나요?
      model_answers:
        - 네. 표는 얼마예요? 몇 시에 닫아요?
        - 박물관은 언제 닫나요? 그리고 요금은 얼마인가요?

  - id: en-a1-travel-station-lockers
    transfer_of: en-a1-travel-airport-bus
    title: A locker for your bag
    icon: lock-closed
    register: polite
    partner: Station attendant
    prompt: Your bag is heavy. You need a locker at the station. Ask where to go and what it costs.
    opening_line: That's a big bag! Do you need help?
    objectives:
      - label: { en: Ask where the lockers are, ko: 보관함 위치 묻기 }
        phrases: [$ask_where & locker|bag|luggage]
        follow_up: What are you looking for?
      - label: { en: Ask the price, ko: 요금 묻기 }
        phrases: [$ask_price]
        follow_up: You have to pay for a locker.
    model_answers:
      - Yes, where are the lockers? How much are they?
      - Is there a locker here? How much does it cost?
    translation:
      title: 가방을 넣을 보관함
      prompt: 가방이 무거워요. 역에서 보관함이 필요해요. 어디에 있는지, 얼마인지 물어보세요.
      opening_line: 가방이 크네요! 도와드릴까요?
      model_answers:
        - 네, 보관함이 어디에 있어요? 얼마예요?
        - 여기 보관함이 있나요? 요금은 얼마인가요?

  - id: en-a1-travel-island-boat
    transfer_of: en-a1-travel-hotel-breakfast
    title: The boat to the island
    icon: boat
    register: polite
    partner: Ticket clerk
    prompt: You are buying a boat ticket for tomorrow. Ask when the boat leaves. Ask where to get on.
    opening_line: Here's your ticket. See you tomorrow!
    objectives:
      - label: { en: Ask when the boat leaves, ko: 출발 시간 묻기 }
        phrases: [$ask_when]
        follow_up: Don't be late! Do you know when it leaves?
      - label: { en: Ask where to get on, ko: 타는 곳 묻기 }
        phrases: [$ask_where]
        follow_up: Do you know where to go?
    model_answers:
      - What time does the boat leave? Where do I get on?
      - Wait, when does the boat leave? And where do I go?
    translation:
      title: 섬으로 가는 배
      prompt: 내일 출발하는 배표를 사고 있어요. 배가 언제 떠나는지, 어디서 타는지 물어보세요.
      opening_line: 표 여기 있어요. 내일 봬요!
      model_answers:
        - 배는 몇 시에 떠나요? 어디서 타요?
        - 잠깐만요, 배는 언제 출발해요? 그리고 어디로 가면 돼요?

  - id: en-a1-travel-hostel-pool
    transfer_of: en-a1-travel-museum-door
    title: A swim on a hot day
    icon: water
    register: polite
    partner: Pool attendant
    prompt: It is hot. You find a city pool, but it is closed. Ask when it opens. Ask the price.
    opening_line: Sorry, you can't come in yet.
    objectives:
      - label: { en: Ask when it opens, ko: 여는 시간 묻기 }
        phrases: [$ask_when]
        follow_up: Please come back later.
      - label: { en: Ask the price, ko: 요금 묻기 }
        phrases: [$ask_price]
        follow_up: You need a ticket to swim here.
    model_answers:
      - Oh, what time does the pool open? How much is it?
      - When do you open? And how much is it for one person?
    translation:
      title: 더운 날의 수영
      prompt: 날이 더워요. 시립 수영장을 찾았는데 닫혀 있어요. 언제 여는지, 얼마인지 물어보세요.
      opening_line: 죄송하지만 아직 들어오실 수 없어요.
      model_answers:
        - 아, 수영장은 몇 시에 열어요? 얼마예요?
        - 언제 문을 여나요? 그리고 한 사람 요금은 얼마예요?
