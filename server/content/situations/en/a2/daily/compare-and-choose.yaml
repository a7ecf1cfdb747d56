skill: en-a2-compare-and-choose
goal: daily
situations:
  - id: en-a2-daily-two-apartments
    title: Two apartments
    icon: business
    register: polite
    partner: Real estate agent
    prompt: The downtown apartment is small and ten minutes from your work. The riverside one is large and an hour away. Compare their size and location for the agent, then choose.
    opening_line: The rent is the same. Which one feels right?
    objectives:
      - label: { en: Compare the size, ko: 크기 비교하기 }
        phrases: [big|small|space|spacious|size]
        follow_up: What do you think about the size?
      - label: { en: Compare the location, ko: 위치 비교하기 }
        phrases: [close|near|far|farther|further|commute|minute|hour|convenient]
        follow_up: And the location?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [$choice & downtown|riverside|river]
        follow_up: Which one will you take?
    model_answers:
      - The riverside apartment is bigger, but the downtown one is closer to work. I prefer the downtown one.
      - I'll take the riverside one. It's farther from my office, but it's much larger than the other one.
    translation:
      title: 아파트 두 곳
      prompt: 시내 아파트는 작고 직장에서 10분 거리예요. 강변 아파트는 넓고 한 시간 거리예요. 중개인에게 크기와 위치를 비교해 말하고 하나를 고르세요.
      opening_line: 월세는 같아요. 어느 쪽이 마음에 드세요?
      model_answers:
        - 강변 아파트가 더 크지만 시내 쪽이 직장에 더 가까워요. 시내 쪽이 더 좋아요.
        - 강변 쪽으로 할게요. 회사에서는 더 멀지만 시내 쪽보다 훨씬 넓으니까요.

  - id: en-a2-daily-phone-plans
    title: Picking a phone plan
    icon: cellular
    register: polite
    partner: Phone store clerk
    prompt: The Basic plan gives you 5 GB for $20 a month. The Plus plan gives you 50 GB for $45. Compare the data and the price, and tell the clerk which plan suits you.
    opening_line: These are our two most popular plans. What do you think?
    objectives:
      - label: { en: Compare the data, ko: 데이터 비교하기 }
        phrases: [data|gb|gigabyte|gig]
        follow_up: How much data do you need?
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [cheap|expensive|cost|price|dollar|money]
        follow_up: And how about the price?
      - label: { en: Choose a plan, ko: 요금제 고르기 }
        phrases: [$choice & basic|plus]
        follow_up: Which plan would you like?
    model_answers:
      - The Plus plan is more expensive, but it has more data than Basic. I'll take Plus.
      - I prefer the Basic plan. It has less data, but it's much cheaper, and I use Wi-Fi.
    translation:
      title: 요금제 고르기
      prompt: 베이직 요금제는 월 20달러에 5GB, 플러스 요금제는 45달러에 50GB예요. 데이터와 가격을 비교하고 직원에게 어느 요금제가 맞는지 말하세요.
      opening_line: 가장 인기 있는 두 요금제예요. 어떠세요?
      model_answers:
        - 플러스가 더 비싸지만 베이직보다 데이터가 많네요. 플러스로 할게요.
        - 베이직이 더 좋아요. 데이터는 적지만 훨씬 싸고, 저는 와이파이를 쓰거든요.

  - id: en-a2-daily-friend-shoes
    title: Which shoes for the wedding?
    icon: footsteps
    register: casual
    partner: Friend
    prompt: Your friend is buying shoes for a wedding, where she will stand all day. The black shoes look plain but feel soft. The silver ones look great but hurt a bit. Compare looks and comfort, and pick a pair for her.
    opening_line: Be honest. Black or silver?
    objectives:
      - label: { en: Compare how they look, ko: 모양 비교하기 }
        phrases: [look|pretty|beautiful|nice|stylish|plain|elegant|cute]
        follow_up: Which ones look better?
      - label: { en: Compare how they feel, ko: 어느 쪽이 편한지 비교하기 }
        phrases: [comfortable|comfy|comfort|uncomfortable|soft|hurt|painful]
        follow_up: Which ones are better for standing all day?
      - label: { en: Pick a pair, ko: 한 켤레 고르기 }
        phrases: [$choice|buy|wear|get & black|silver]
        follow_up: So which ones should I buy?
    model_answers:
      - The silver shoes are prettier, but the black ones are more comfortable. I'd choose the black ones.
      - Get the black pair. The silver ones look nicer, but the black ones are softer, and it'll be a long day.
    translation:
      title: 결혼식에 신을 신발
      prompt: 친구가 결혼식에 신을 구두를 고르는데, 그날 종일 서 있어야 한대요. 검은 구두는 평범하지만 편하고, 은색 구두는 예쁘지만 발이 조금 아파요. 모양과 편안함을 비교하고 한 켤레를 골라 주세요.
      opening_line: 솔직하게 말해 줘. 검은색, 아니면 은색?
      model_answers:
        - 은색이 더 예쁘지만 검은색이 더 편하잖아. 나라면 검은색으로 하겠어.
        - 검은색으로 사. 은색이 더 멋있긴 한데 검은색이 더 부드럽잖아. 하루 종일 신어야 하고.

  - id: en-a2-daily-gym-or-pool
    transfer_of: en-a2-daily-two-apartments
    title: The gym or the pool?
    icon: fitness
    register: casual
    partner: Your partner
    prompt: You and your partner want to exercise together. The gym is next door and costs $60 a month. The pool is across town and costs $30. Compare distance and cost, and say which you prefer.
    opening_line: We can only join one. Which is better for us?
    objectives:
      - label: { en: Compare the distance, ko: 거리 비교하기 }
        phrases: [close|near|far|farther|further|convenient, next door, across town]
        follow_up: Which one is easier to get to?
      - label: { en: Compare the cost, ko: 비용 비교하기 }
        phrases: [cheap|expensive|cost|price|dollar|money]
        follow_up: What about the cost?
      - label: { en: Say which you prefer, ko: 더 좋은 쪽 말하기 }
        phrases: [$choice|join & gym|pool]
        follow_up: So which one should we join?
    model_answers:
      - The pool is cheaper, but the gym is much closer. I think the gym is better for us.
      - I prefer the pool. It's farther than the gym, but it costs less every month.
    translation:
      title: 헬스장이냐 수영장이냐
      prompt: 배우자와 함께 운동을 하려고 해요. 헬스장은 바로 옆이고 월 60달러, 수영장은 도시 반대편이고 30달러예요. 거리와 비용을 비교하고 어디가 더 좋은지 말하세요.
      opening_line: 하나만 등록할 수 있어. 어디가 우리한테 더 나을까?
      model_answers:
        - 수영장이 더 싸지만 헬스장이 훨씬 가까워. 우리한테는 헬스장이 더 나은 것 같아.
        - 난 수영장이 더 좋아. 헬스장보다 멀지만 매달 돈이 덜 들잖아.

  - id: en-a2-daily-new-or-used-bike
    transfer_of: en-a2-daily-phone-plans
    title: New bike or used bike?
    icon: bicycle
    register: polite
    partner: Bike seller
    prompt: A new bike weighs 9 kilos and is $500. A used one weighs 15 kilos and is $150. You have to carry your bike upstairs. Compare weight and price, and tell the seller your choice.
    opening_line: You've tried them both. Have you decided?
    objectives:
      - label: { en: Compare the weight, ko: 무게 비교하기 }
        phrases: [light|heavy|weight|weigh|kilo]
        follow_up: Which one is easier for you to carry?
      - label: { en: Compare the price, ko: 가격 비교하기 }
        phrases: [cheap|expensive|cost|price|dollar|money]
        follow_up: What do you think about the prices?
      - label: { en: Decide, ko: 결정하기 }
        phrases: [$choice|buy & new|used|secondhand|old]
        follow_up: So, new or used?
    model_answers:
      - The used bike is cheaper, but the new one is lighter. I'll take the new one.
      - I want the used one. It's heavier than the new bike, but the price is much lower.
    translation:
      title: 새 자전거와 중고 자전거
      prompt: 새 자전거는 9킬로그램에 500달러, 중고는 15킬로그램에 150달러예요. 집에서는 자전거를 들고 계단을 올라가야 해요. 무게와 가격을 비교하고 판매원에게 어느 것을 살지 말하세요.
      opening_line: 둘 다 타 보셨네요. 결정하셨어요?
      model_answers:
        - 중고가 더 싸지만 새 자전거가 더 가볍네요. 새것으로 할게요.
        - 중고로 할래요. 새것보다 무겁지만 훨씬 싸니까요.

  - id: en-a2-daily-cat-or-dog
    transfer_of: en-a2-daily-friend-shoes
    title: A pet for a busy brother
    icon: paw
    register: casual
    partner: Your brother
    prompt: Your brother works long hours and lives in a small apartment. He wants a cat or a dog. Compare how much care and how much space each pet needs, and choose one for him.
    opening_line: I love both. Which is better for me, a cat or a dog?
    objectives:
      - label: { en: Compare the care they need, ko: 손이 얼마나 가는지 비교하기 }
        phrases: [care|easy|walk|time|attention|independent|alone|work]
        follow_up: Which one is less work?
      - label: { en: Compare the space they need, ko: 공간 비교하기 }
        phrases: [space|room|small|big|flat]
        follow_up: Is my apartment big enough?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [$choice|get|recommend & cat|dog]
        follow_up: So which should I get?
    model_answers:
      - A cat is better for you. Cats are easier to look after than dogs, and they need less space.
      - Dogs need more time and a bigger home than cats, so I'd choose a cat.
    translation:
      title: 바쁜 동생의 반려동물
      prompt: 남동생은 늦게까지 일하고 작은 집에 살아요. 고양이나 개를 키우고 싶대요. 손이 얼마나 가는지, 공간이 얼마나 필요한지 비교하고 하나를 골라 주세요.
      opening_line: 둘 다 좋아. 나한테는 고양이랑 개 중에 뭐가 더 나을까?
      model_answers:
        - 너한테는 고양이가 더 나아. 개보다 돌보기 쉽고 공간도 덜 필요하거든.
        - 개는 고양이보다 시간도 더 들고 집도 더 커야 하니까 나라면 고양이로 하겠어.
