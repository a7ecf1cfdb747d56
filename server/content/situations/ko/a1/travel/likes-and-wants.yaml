skill: ko-a1-likes-and-wants
goal: travel
situations:
  - id: ko-a1-travel-guesthouse-dinner
    title: 저녁에 뭐 먹어요?
    icon: pizza
    register: polite
    partner: 게스트하우스 주인
    prompt: 게스트하우스 주인이 식당을 알려 줘요. 좋아하는 음식을 말하세요. 오늘 먹고 싶은 것도 말하세요.
    opening_line: 어떤 한국 음식을 좋아하세요?
    objectives:
      - label: { en: Say what food you like, ko: 좋아하는 음식 말하기 }
        phrases: [$food|음식 & $liking]
        follow_up: 무슨 음식을 제일 좋아하세요?
      - label: { en: Say what you want to eat, ko: 먹고 싶은 것 말하기 }
        phrases: [먹다 ... 싶다, 먹을래]
        follow_up: 오늘 저녁에는 뭘 먹고 싶으세요?
    model_answers:
      - 저는 고기를 좋아해요. 오늘은 불고기를 먹고 싶어요.
      - 매운 음식이 좋아요. 떡볶이를 먹고 싶어요.
    translation:
      title: What's for dinner?
      prompt: Your guesthouse host is going to recommend a restaurant. Say what food you like. Say what you want to eat today too.
      opening_line: What Korean food do you like?
      model_answers:
        - I like meat. Today I want to eat bulgogi.
        - I like spicy food. I want to eat tteokbokki.

  - id: ko-a1-travel-sokcho-day
    title: 산? 바다?
    icon: sunny
    register: casual
    partner: 친구 민지
    prompt: 친한 친구하고 속초에 왔어요. 산과 바다 중에서 뭐가 좋아요? 거기에서 뭘 하고 싶어요? 반말로 말하세요.
    opening_line: 날씨 좋다! 우리 오늘 어디 갈까?
    objectives:
      - label: { en: Choose mountains or sea, ko: 산이나 바다 고르기 }
        phrases: [산, 바다, 설악산, 해변]
        follow_up: 산이 좋아, 바다가 좋아?
      - label: { en: Say what you want to do, ko: 하고 싶은 일 말하기 }
        phrases: [$activity ... 싶다, $activity -ㄹ래|-자, 하고 싶다]
        follow_up: 거기에서 뭐 하고 싶어?
    model_answers:
      - 나는 바다가 좋아. 수영하고 싶어.
      - 난 산을 좋아해. 산에서 사진을 찍고 싶어.
    translation:
      title: Mountains or sea?
      prompt: You are in Sokcho with a close friend. Which do you like, the mountains or the sea? What do you want to do there? Use casual speech.
      opening_line: What lovely weather! Where shall we go today?
      model_answers:
        - I like the sea. I want to swim.
        - I like the mountains. I want to take photos there.

  - id: ko-a1-travel-insadong-gift
    title: 인사동 기념품
    icon: gift
    register: polite
    partner: 기념품 가게 직원
    prompt: 인사동의 기념품 가게에 왔어요. 부채, 컵, 가방이 있어요. 사고 싶은 것과 좋아하는 색을 말하세요.
    opening_line: 기념품 찾으세요? 어떤 게 좋으세요?
    objectives:
      - label: { en: Say what you want to buy, ko: 사고 싶은 것 말하기 }
        phrases: [부채|컵|가방]
        follow_up: 뭘 보여 드릴까요?
      - label: { en: Name a colour you like, ko: 좋아하는 색 말하기 }
        phrases: [$colour]
        follow_up: 무슨 색을 좋아하세요?
    model_answers:
      - 부채를 사고 싶어요. 저는 파란색을 좋아해요.
      - 이 컵이 마음에 들어요. 색은 흰색이 좋아요.
    translation:
      title: A souvenir from Insadong
      prompt: You are in a souvenir shop in Insadong. There are fans, cups and bags. Say what you want to buy and what colour you like.
      opening_line: Looking for a souvenir? What would you like?
      model_answers:
        - I want to buy a fan. I like blue.
        - I like this cup. I'd like it in white.

  - id: ko-a1-travel-boseong-teahouse
    transfer_of: ko-a1-travel-guesthouse-dinner
    title: 보성의 찻집
    icon: leaf
    register: polite
    partner: 찻집 주인
    prompt: 보성의 찻집에 왔어요. 녹차, 유자차, 커피가 있어요. 마시고 싶은 것과 안 좋아하는 것을 말하세요.
    opening_line: 어서 오세요. 차도 있고 커피도 있어요. 뭘 좋아하세요?
    objectives:
      - label: { en: Say what you want to drink, ko: 마시고 싶은 것 말하기 }
        phrases: [$drink & 싶다|좋다|주세요|마실래|좋아하다]
        follow_up: 뭘 마시고 싶으세요?
      - label: { en: Say what you don't like, ko: 안 좋아하는 것 말하기 }
        phrases: [$disliking, 안 마시다]
        follow_up: 안 좋아하는 것도 있으세요?
    model_answers:
      - 녹차를 마시고 싶어요. 커피는 안 좋아해요.
      - 저는 커피를 안 좋아해요. 유자차를 마시고 싶어요.
    translation:
      title: A teahouse in Boseong
      prompt: You are at a teahouse in Boseong. They have green tea, citron tea and coffee. Say what you want to drink and what you don't like.
      opening_line: Welcome. We have tea and coffee. What do you like?
      model_answers:
        - I'd like green tea. I don't like coffee.
        - I don't like coffee. I'd like citron tea.

  - id: ko-a1-travel-seoul-free-day
    transfer_of: ko-a1-travel-sokcho-day
    title: 서울에서 하루
    icon: map
    register: polite
    partner: 여행 가이드
    prompt: 내일은 자유 시간이에요. 가이드가 박물관, 시장, 공원을 소개해요. 가고 싶은 곳과 좋아하는 것을 말하세요.
    opening_line: 내일은 어디에 가고 싶으세요?
    objectives:
      - label: { en: Say where you want to go, ko: 가고 싶은 곳 말하기 }
        phrases: [박물관|시장|공원]
        follow_up: 박물관, 시장, 공원 중에서 어디가 좋으세요?
      - label: { en: Say what you like, ko: 좋아하는 것 말하기 }
        phrases: [$liking]
        follow_up: 뭐 하는 걸 좋아하세요?
    model_answers:
      - 박물관에 가고 싶어요. 한국 역사를 좋아해요.
      - 저는 쇼핑이 좋아요. 시장을 구경하고 싶어요.
    translation:
      title: A day in Seoul
      prompt: Tomorrow is a free day. Your guide tells you about a museum, a market and a park. Say where you want to go and what you like.
      opening_line: Where would you like to go tomorrow?
      model_answers:
        - I want to go to the museum. I like Korean history.
        - I like shopping. I want to look around the market.

  - id: ko-a1-travel-festival-singer
    transfer_of: ko-a1-travel-insadong-gift
    title: 음악 축제에서
    icon: headset
    register: polite
    partner: 옆자리 관객
    prompt: 부산의 음악 축제에 왔어요. 옆 사람이 말을 걸어요. 좋아하는 음악과 오늘 듣고 싶은 노래를 말하세요.
    opening_line: 사람이 정말 많네요. 무슨 음악 좋아하세요?
    objectives:
      - label: { en: Say what music you like, ko: 좋아하는 음악 말하기 }
        phrases: [음악|노래|케이팝|재즈|록|락|힙합|발라드|클래식|팝|가수|밴드|pop & $liking]
        follow_up: 어떤 음악을 자주 들으세요?
      - label: { en: Say what you want to hear, ko: 듣고 싶은 노래 말하기 }
        phrases: [듣다|보다 ... 싶다]
        follow_up: 오늘 무슨 노래를 듣고 싶으세요?
    model_answers:
      - 케이팝을 좋아해요. 오늘 신나는 노래를 듣고 싶어요.
      - 저는 재즈가 좋아요. 조용한 노래를 듣고 싶어요.
    translation:
      title: At a music festival
      prompt: You are at a music festival in Busan. The person next to you starts chatting. Say what music you like and what song you want to hear today.
      opening_line: What a crowd! What music do you like?
      model_answers:
        - I like K-pop. I want to hear upbeat songs today.
        - I like jazz. I want to hear a quiet song.
