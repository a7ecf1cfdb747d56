skill: ko-a2-comparisons
goal: travel
situations:
  - id: ko-a2-travel-train-or-coach
    title: 기차? 버스?
    icon: train
    register: casual
    partner: 친구 은지
    prompt: 친한 친구와 여수에 가요. 기차는 세 시간 걸리고 오만 원, 버스는 다섯 시간 걸리고 삼만 원이에요. 반말로 시간과 요금을 비교하고 하나를 고르세요.
    opening_line: 표 지금 예매할게. 뭐 타고 갈까?
    objectives:
      - label: { en: Compare the time, ko: 시간 비교하기 }
        phrases: [빠르다|느리다|빨리|오래|걸리다|시간 & 기차|버스]
        follow_up: 어느 쪽이 더 빨라?
      - label: { en: Compare the fare, ko: 요금 비교하기 }
        phrases: [$price & 기차|버스]
        follow_up: 요금은 어느 쪽이 나아?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [기차|버스 ... 타다|가다|하자|좋다|낫다|예매]
        follow_up: 그래서 뭐로 예매할까?
    model_answers:
      - 기차가 버스보다 비싸지만 훨씬 빨라. 기차 타고 가자.
      - 버스가 더 오래 걸리지만 이만 원 더 싸. 나는 버스가 좋아.
    translation:
      title: Train or coach?
      prompt: You are going to Yeosu with a close friend. The train takes three hours and costs 50,000 won; the coach takes five and costs 30,000. In casual speech, compare the time and the fare, and choose one.
      opening_line: I'll book the tickets now. How shall we travel?
      model_answers:
        - The train costs more than the coach, but it's much faster. Let's take the train.
        - The coach takes longer, but it's 20,000 won cheaper. I prefer the coach.

  - id: ko-a2-travel-hanok-room
    title: 온돌방과 침대방
    icon: bed
    register: polite
    partner: 한옥 숙소 주인
    prompt: 한옥 숙소에 방이 두 개 남았어요. 온돌방은 넓고 육만 원, 침대방은 좁고 팔만 원이에요. 크기와 가격을 비교하고 방을 고르세요.
    opening_line: 두 방 다 보셨지요? 어느 방이 마음에 드세요?
    objectives:
      - label: { en: Compare the size, ko: 크기 비교하기 }
        phrases: [넓다|좁다|크다|작다]
        follow_up: 방 크기는 어떠셨어요?
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [$price]
        follow_up: 가격은 괜찮으세요?
      - label: { en: Choose a room, ko: 방 고르기 }
        phrases: [온돌|침대 ... 할게|할래|주세요|좋다|자다|고르다|마음|하겠]
        follow_up: 어느 방으로 하시겠어요?
    model_answers:
      - 온돌방이 침대방보다 더 넓고 싸네요. 온돌방으로 할게요.
      - 침대방이 더 작고 비싸지만 저는 침대가 편해요. 침대방으로 주세요.
    translation:
      title: Floor or bed?
      prompt: A hanok guesthouse has two rooms left. The heated-floor room is spacious and 60,000 won; the room with a bed is small and 80,000. Compare size and price, and choose a room.
      opening_line: You've seen both rooms. Which do you like?
      model_answers:
        - The heated-floor room is bigger and cheaper than the one with a bed. I'll take the heated-floor room.
        - The room with a bed is smaller and more expensive, but I'm more comfortable in a bed. That one, please.

  - id: ko-a2-travel-hallasan-trail
    title: 한라산 등산 코스
    icon: trail-sign
    register: polite
    partner: 국립공원 안내원
    prompt: 한라산에 왔어요. 오늘 갈 수 있는 길은 두 개예요. 숲길은 쉽고 두 시간, 정상 길은 힘들고 여덟 시간 걸려요. 어느 길이 쉬운지, 시간은 얼마나 걸리는지 비교하고 하나를 고르세요.
    opening_line: 오늘은 어느 길로 가실 거예요?
    objectives:
      - label: { en: Compare the difficulty, ko: 어느 길이 쉬운지 비교하기 }
        phrases: [쉽다|어렵다|힘들다|편하다|쉬워]
        follow_up: 쉬운 길이 좋으세요, 힘든 길도 괜찮으세요?
      - label: { en: Compare the time, ko: 시간 비교하기 }
        phrases: [시간|오래|짧다|길다|걸리다|빠르다|빨리]
        follow_up: 시간이 얼마나 걸리는지는 아세요?
      - label: { en: Choose a trail, ko: 길 고르기 }
        phrases: [숲|숲길|정상 ... 가다|할게|좋다|고르다|올라가다|걷다]
        follow_up: 그럼 어디로 가시겠어요?
    model_answers:
      - 숲길이 정상 길보다 쉽고 시간도 덜 걸려요. 숲길로 갈게요.
      - 정상 길이 더 힘들고 오래 걸리지만 그 길로 가고 싶어요.
    translation:
      title: Trails on Hallasan
      prompt: You are at Hallasan, and two trails are open today. The forest trail is easy and takes two hours; the summit trail is hard and takes eight. Compare difficulty and time, and choose one.
      opening_line: Which trail are you taking today?
      model_answers:
        - The forest trail is easier and takes less time than the summit trail. I'll take the forest trail.
        - The summit trail is harder and takes longer, but I want to take it.

  - id: ko-a2-travel-busan-lunch
    transfer_of: ko-a2-travel-train-or-coach
    title: 부산에서 뭐 먹지?
    icon: fish
    register: casual
    partner: 친구 동현
    prompt: 부산에서 친한 친구와 점심 먹을 곳을 골라요. 국밥집은 걸어서 오 분 거리이고 만 원, 횟집은 삼십 분 거리이고 사만 원이에요. 반말로 거리와 가격을 비교하고 한 곳을 고르세요.
    opening_line: 아, 배고파. 국밥이랑 회 중에 뭐가 나아?
    objectives:
      - label: { en: Compare the distance, ko: 거리 비교하기 }
        phrases: [가깝다|멀다|가까워|걸리다|거리 & 국밥|횟집|회]
        follow_up: 어디가 더 가까워?
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [$price & 국밥|횟집|회]
        follow_up: 가격은 어때?
      - label: { en: Choose a place, ko: 한 곳 고르기 }
        phrases: [국밥|횟집|회 ... 먹다|가다|하자|좋다|낫다]
        follow_up: 그럼 어디로 갈까?
    model_answers:
      - 국밥집이 횟집보다 더 가깝고 싸. 오늘은 국밥 먹자.
      - 횟집이 더 멀고 비싸지만 부산에 왔으니까 회를 먹고 싶어.
    translation:
      title: Lunch in Busan
      prompt: You and a close friend are choosing where to have lunch in Busan. The rice-soup place is a five-minute walk and 10,000 won; the raw-fish place is thirty minutes and 40,000. In casual speech, compare distance and price, and choose one.
      opening_line: I'm starving. Which is better, rice soup or raw fish?
      model_answers:
        - The rice-soup place is closer and cheaper than the raw-fish place. Let's have rice soup today.
        - The raw-fish place is further and more expensive, but we're in Busan, so I want raw fish.

  - id: ko-a2-travel-new-suitcase
    transfer_of: ko-a2-travel-hanok-room
    title: 새 여행 가방
    icon: briefcase
    register: polite
    partner: 가방 가게 주인
    prompt: 동대문에서 여행 가방을 사요. 빨간 가방은 크고 무거워요. 까만 가방은 작고 가벼워요. 크기와 무게를 비교하고 살 것을 고르세요.
    opening_line: 둘 다 들어 보셨지요? 어때요?
    objectives:
      - label: { en: Compare the size, ko: 크기 비교하기 }
        phrases: [크다|작다|크기 & 가방|$colour]
        follow_up: 크기는 어느 게 마음에 드세요?
      - label: { en: Compare the weight, ko: 무게 비교하기 }
        phrases: [가볍다|무겁다|무게|가벼워|무거워]
        follow_up: 무게는 어때요?
      - label: { en: Choose a suitcase, ko: 가방 고르기 }
        phrases: [$colour ... 할게|할래|주세요|좋다|사다|살게|마음]
        follow_up: 어느 걸로 드릴까요?
    model_answers:
      - 까만 가방이 빨간 가방보다 작지만 더 가벼워요. 까만 걸로 할게요.
      - 빨간 게 더 무겁지만 훨씬 크네요. 짐이 많으니까 빨간 가방으로 주세요.
    translation:
      title: A new suitcase
      prompt: You are buying a suitcase in Dongdaemun. The red one is big and heavy. The black one is small and light. Compare size and weight, and choose which to buy.
      opening_line: You've lifted them both. What do you think?
      model_answers:
        - The black case is smaller than the red one, but lighter. I'll take the black one.
        - The red one is heavier, but much bigger. I have a lot of luggage, so the red one, please.

  - id: ko-a2-travel-river-cruise
    transfer_of: ko-a2-travel-hallasan-trail
    title: 낮 배와 밤 배
    icon: boat
    register: polite
    partner: 유람선 매표원
    prompt: 한강 유람선을 타요. 낮 배는 만 오천 원이고 사람이 적어요. 밤 배는 삼만 원이고 사람이 많아요. 가격과 사람 수를 비교하고 표를 고르세요.
    opening_line: 낮 배하고 밤 배가 있어요. 뭐가 더 좋으세요?
    objectives:
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [$price & 낮|밤]
        follow_up: 낮하고 밤은 가격이 다른데, 보셨어요?
      - label: { en: Compare the crowds, ko: 사람 수 비교하기 }
        phrases: [사람|조용|복잡|붐비다|한가 & 낮|밤]
        follow_up: 밤에는 사람이 많은데 괜찮으세요?
      - label: { en: Choose a ticket, ko: 표 고르기 }
        phrases: [낮|밤 ... 타다|할게|할래|주세요|좋다|고르다]
        follow_up: 어느 표로 드릴까요?
    model_answers:
      - 낮 배가 밤 배보다 싸고 사람도 더 적네요. 낮 배로 주세요.
      - 밤 배가 더 비싸고 사람도 많지만 야경을 보고 싶어요. 밤 배를 탈게요.
    translation:
      title: Day or night cruise
      prompt: You are taking a Han River cruise. The day boat is 15,000 won and quiet. The night boat is 30,000 won and crowded. Compare the price and the crowds, and choose a ticket.
      opening_line: We have a day boat and a night boat. Which would you prefer?
      model_answers:
        - The day boat is cheaper than the night boat and less crowded. The day boat, please.
        - The night boat is more expensive and more crowded, but I want to see the city lights. I'll take the night boat.
