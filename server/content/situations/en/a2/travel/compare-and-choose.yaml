skill: en-a2-compare-and-choose
goal: travel
situations:
  - id: en-a2-travel-bus-or-train
    title: Bus or train to Madrid?
    icon: bus
    register: polite
    partner: Travel desk clerk
    prompt: The bus to Madrid costs 20 euros and takes six hours. The train costs 60 euros and takes two. Compare the price and the time, then tell the clerk your choice.
    opening_line: There are two ways to get there. Which do you prefer?
    objectives:
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [cheap|expensive|cost|price|euro|money]
        follow_up: Which one is better for your budget?
      - label: { en: Compare the time, ko: 시간 비교하기 }
        phrases: [fast|slow|long|short|hour|time]
        follow_up: And what about the travel time?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [$choice & bus|train]
        follow_up: So, the bus or the train?
    model_answers:
      - The bus is cheaper, but the train is much faster. I'll take the train, please.
      - I prefer the bus. It takes longer than the train, but it's less expensive.
    translation:
      title: 마드리드까지 버스? 기차?
      prompt: 마드리드행 버스는 20유로이고 여섯 시간 걸려요. 기차는 60유로이고 두 시간 걸려요. 가격과 시간을 비교한 뒤 직원에게 무엇을 탈지 말하세요.
      opening_line: 가는 방법이 두 가지예요. 어느 쪽이 좋으세요?
      model_answers:
        - 버스가 더 싸지만 기차가 훨씬 빠르네요. 기차로 할게요.
        - 버스가 더 좋아요. 기차보다 오래 걸리지만 더 저렴하니까요.

  - id: en-a2-travel-two-rooms
    title: Sea view or garden room?
    icon: bed
    register: polite
    partner: Guesthouse owner
    prompt: The sea-view room is big and costs $120. The garden room is small and costs $80. Compare their size and price. Tell the owner which one you want.
    opening_line: You've seen both rooms now. What do you think?
    objectives:
      - label: { en: Compare the size, ko: 크기 비교하기 }
        phrases: [big|small|space|spacious|size]
        follow_up: What do you think about the size?
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [cheap|expensive|cost|price|dollar|money]
        follow_up: And what about the price?
      - label: { en: Choose a room, ko: 방 고르기 }
        phrases: [$choice & sea|garden|ocean]
        follow_up: Which room would you like?
    model_answers:
      - The sea-view room is bigger, but the garden room is cheaper. I'll take the garden room.
      - I'd like the sea-view room. It's more expensive, but it's larger than the other one.
    translation:
      title: 바다 전망 방과 정원 쪽 방
      prompt: 바다 쪽 방은 크고 120달러예요. 정원 쪽 방은 작고 80달러예요. 크기와 가격을 비교하고 주인에게 어느 방을 원하는지 말하세요.
      opening_line: 두 방을 다 보셨네요. 어떠세요?
      model_answers:
        - 바다 쪽 방이 더 크지만 정원 쪽 방이 더 싸네요. 정원 쪽 방으로 할게요.
        - 바다 쪽 방으로 주세요. 더 비싸지만 다른 방보다 넓으니까요.

  - id: en-a2-travel-hiking-trails
    title: Two trails
    icon: trail-sign
    register: polite
    partner: Park ranger
    prompt: The lake trail is 3 kilometers long and flat. The mountain trail is 10 kilometers long and steep. Compare their length and difficulty. Then tell the ranger which one you will take.
    opening_line: Here's the map. Which trail looks better for you?
    objectives:
      - label: { en: Compare the length, ko: 길이 비교하기 }
        phrases: [short|long|kilometer|km|far]
        follow_up: Do you want the shorter one or the longer one?
      - label: { en: Compare the difficulty, ko: 난이도 비교하기 }
        phrases: [easy|hard|difficult|flat|steep|challenging|tiring]
        follow_up: Do you want an easy walk or something harder?
      - label: { en: Pick a trail, ko: 길 고르기 }
        phrases: [$choice & lake|mountain]
        follow_up: So which way will you go?
    model_answers:
      - I'll take the lake trail. It's shorter and easier than the mountain trail.
      - I prefer the mountain trail. It's longer and harder, but I want some exercise.
    translation:
      title: 두 갈래 등산로
      prompt: 호수 길은 3킬로미터이고 평평해요. 산길은 10킬로미터이고 가팔라요. 길이와 난이도를 비교하고 공원 관리인에게 어느 길로 갈지 말하세요.
      opening_line: 지도 여기 있어요. 어느 길이 더 맞을 것 같아요?
      model_answers:
        - 호수 길로 갈게요. 산길보다 짧고 쉬우니까요.
        - 산길이 더 좋아요. 더 길고 힘들지만 운동을 좀 하고 싶거든요.

  - id: en-a2-travel-flight-home
    transfer_of: en-a2-travel-bus-or-train
    title: Direct or with a stop?
    icon: airplane
    register: polite
    partner: Airline agent
    prompt: A direct flight home is $900 and takes 11 hours. A flight with a stop in Tokyo is $650 and takes 17. Compare cost and travel time for the agent, and book one.
    opening_line: I have seats on two flights. Which would you like?
    objectives:
      - label: { en: Compare the cost, ko: 비용 비교하기 }
        phrases: [cheap|expensive|cost|price|dollar|money]
        follow_up: How do you feel about the prices?
      - label: { en: Compare the travel time, ko: 소요 시간 비교하기 }
        phrases: [fast|slow|long|short|hour|time]
        follow_up: Is the travel time important to you?
      - label: { en: Choose a flight, ko: 항공편 고르기 }
        phrases: [$choice|book & direct|tokyo|stop|stopover|layover]
        follow_up: Which flight shall I book?
    model_answers:
      - The direct flight is more expensive, but it's six hours shorter. I'll take that one.
      - I prefer the flight with a stop in Tokyo. It's slower, but it's much cheaper.
    translation:
      title: 직항과 경유
      prompt: 귀국 직항편은 900달러에 11시간 걸려요. 도쿄 경유편은 650달러에 17시간 걸려요. 직원에게 비용과 소요 시간을 비교해 말하고 하나를 예약하세요.
      opening_line: 두 항공편에 좌석이 있습니다. 어느 것으로 하시겠어요?
      model_answers:
        - 직항이 더 비싸지만 여섯 시간 덜 걸리네요. 그걸로 할게요.
        - 도쿄 경유편이 더 좋아요. 더 오래 걸리지만 훨씬 싸니까요.

  - id: en-a2-travel-market-backpacks
    transfer_of: en-a2-travel-two-rooms
    title: One more bag for the trip
    icon: bag
    register: polite
    partner: Market seller
    prompt: You need another bag for your souvenirs. The leather bag is heavy and costs $70. The cotton bag is light and costs $25. Compare weight and price, and say which you will buy.
    opening_line: Both are handmade! Which one do you like better?
    objectives:
      - label: { en: Compare the weight, ko: 무게 비교하기 }
        phrases: [light|heavy|weight|weigh]
        follow_up: Pick them up. How do they feel?
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [cheap|expensive|cost|price|dollar|money]
        follow_up: What do you think of the prices?
      - label: { en: Choose a bag, ko: 가방 고르기 }
        phrases: [$choice|buy & leather|cotton]
        follow_up: Which one can I wrap for you?
    model_answers:
      - I'll buy the cotton bag. It's lighter and cheaper than the leather one.
      - The leather bag is heavier and more expensive, but it looks nicer. I'll take it.
    translation:
      title: 가방이 하나 더 필요해요
      prompt: 기념품을 담을 가방이 하나 더 필요해요. 가죽 가방은 무겁고 70달러, 면 가방은 가볍고 25달러예요. 무게와 가격을 비교하고 어느 것을 살지 말하세요.
      opening_line: 둘 다 수제품이에요! 어느 게 더 마음에 드세요?
      model_answers:
        - 면 가방을 살게요. 가죽 가방보다 가볍고 싸니까요.
        - 가죽 가방이 더 무겁고 비싸지만 더 멋있네요. 그걸로 할게요.

  - id: en-a2-travel-last-night-dinner
    transfer_of: en-a2-travel-hiking-trails
    title: Where to eat in Bangkok
    icon: restaurant
    register: casual
    partner: Travel companion
    prompt: The night market is close but noisy. The riverside restaurant is quiet, but it is a long walk. Your friend can't decide. Compare the distance and the noise, and choose a place for dinner.
    opening_line: I'm so hungry, I can't think. You decide!
    objectives:
      - label: { en: Compare the distance, ko: 거리 비교하기 }
        phrases: [close|near|far|farther|further|distance]
        follow_up: Which one is easier to get to?
      - label: { en: Compare the noise, ko: 소음 비교하기 }
        phrases: [quiet|noisy|loud|noise|peaceful|calm]
        follow_up: Where can we talk more easily?
      - label: { en: Choose a place, ko: 장소 고르기 }
        phrases: [$choice & market|river|riverside|restaurant]
        follow_up: So where are we going?
    model_answers:
      - The night market is noisier, but it's closer than the restaurant. Let's eat at the market.
      - I prefer the riverside restaurant. It's farther away, but it's much quieter there.
    translation:
      title: 방콕에서 저녁 먹을 곳
      prompt: 야시장은 가깝지만 시끄러워요. 강변 식당은 조용하지만 한참 걸어야 해요. 친구가 결정을 못 해요. 거리와 소음을 비교하고 저녁 먹을 곳을 고르세요.
      opening_line: 너무 배고파서 아무 생각도 안 나. 네가 정해!
      model_answers:
        - 야시장이 더 시끄럽지만 식당보다 가까워. 야시장에서 먹자.
        - 난 강변 식당이 더 좋아. 더 멀지만 거기가 훨씬 조용해.
