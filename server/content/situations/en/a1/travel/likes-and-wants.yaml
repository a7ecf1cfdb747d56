skill: en-a1-likes-and-wants
goal: travel
situations:
  - id: en-a1-travel-guide-first-day
    title: Your first day in Rome
    icon: map
    register: polite
    partner: Tour guide
    prompt: "A guide is planning your day in Rome. Say what you like: art, history or shopping. Say where you want to go."
    opening_line: We have all day. What do you like?
    objectives:
      - label: { en: Say what you like, ko: 좋아하는 것 말하기 }
        phrases: [art|history|shopping|painting]
        follow_up: Do you like art, history or shopping?
      - label: { en: Name a place to go, ko: 가고 싶은 곳 말하기 }
        phrases: [museum|gallery|market|mall|church|colosseum|vatican|fountain|pantheon|forum, to go|see|visit]
        follow_up: Where do you want to go?
    model_answers:
      - I like art. I want to go to a museum.
      - I love history, so I'd like to see the Colosseum.
    translation:
      title: 로마에서의 첫날
      prompt: 가이드가 로마에서의 하루 일정을 짜요. 미술, 역사, 쇼핑 중 무엇을 좋아하는지, 어디에 가고 싶은지 말하세요.
      opening_line: 하루 종일 시간이 있어요. 뭘 좋아하세요?
      model_answers:
        - 저는 미술을 좋아해요. 미술관에 가고 싶어요.
        - 역사를 정말 좋아해서 콜로세움을 보고 싶어요.

  - id: en-a1-travel-homestay-dinner
    title: Dinner with your host
    icon: fish
    register: polite
    partner: Homestay host
    prompt: Your host will cook for you tonight. Name one food you like and one you don't like.
    opening_line: I'm going to the store. What food do you like?
    objectives:
      - label: { en: Name a food you like, ko: 좋아하는 음식 말하기 }
        phrases:
          - like|love|enjoy|prefer $food
          - like|love|enjoy $adjective|$noun|$ing $food
          - like|love to eat
          - favorite ... $food
          - $food is favorite
        follow_up: What is your favorite food?
      - label: { en: Say what you don't like, ko: 싫어하는 음식 말하기 }
        phrases: [$dislike, not eat]
        follow_up: Is there a food you don't like?
    model_answers:
      - I like chicken, but I don't like fish.
      - My favorite food is pasta. I don't like onions.
    translation:
      title: 홈스테이 저녁 식사
      prompt: 오늘 저녁은 홈스테이 주인이 요리해 줘요. 좋아하는 음식과 싫어하는 음식을 하나씩 말하세요.
      opening_line: 장 보러 가려고요. 어떤 음식을 좋아해요?
      model_answers:
        - 닭고기는 좋아하는데 생선은 안 좋아해요.
        - 제일 좋아하는 음식은 파스타예요. 양파는 안 좋아해요.

  - id: en-a1-travel-train-neighbor
    title: Small talk on the train
    icon: chatbubbles
    register: casual
    partner: Another traveler
    prompt: You are traveling in Canada. A traveler talks to you on the train. Say what you like about the country. Say what you want to see next.
    opening_line: So, how do you like Canada?
    objectives:
      - label: { en: Say what you like here, ko: 마음에 드는 점 말하기 }
        phrases:
          - like|love|enjoy canada|people|nature|food|weather|air|view|tree|snow|here|lake|city|park|forest|scenery|mountains
          - like|love|enjoy $adjective|$noun people|nature|food|weather|air|view|lake|mountains
          - $liking & canada|canadian|here
        follow_up: What do you like best here?
      - label: { en: Say what you want to see, ko: 보고 싶은 것 말하기 }
        phrases: [want|like|hope|love to see|visit|go]
        follow_up: What do you want to see next?
    model_answers:
      - I love the lakes here. I want to see Niagara Falls.
      - I like the people. Next, I'd like to visit Toronto.
    translation:
      title: 기차에서 나누는 이야기
      prompt: 캐나다를 여행 중이에요. 기차에서 다른 여행자가 말을 걸어요. 캐나다의 어떤 점이 좋은지, 다음에 무엇을 보고 싶은지 말하세요.
      opening_line: 캐나다 여행은 어때요?
      model_answers:
        - 여기 호수가 정말 좋아요. 나이아가라 폭포를 보고 싶어요.
        - 여기 사람들이 좋아요. 다음에는 토론토에 가 보고 싶어요.

  - id: en-a1-travel-resort-activities
    transfer_of: en-a1-travel-guide-first-day
    title: Fun at the resort
    icon: sunny
    register: polite
    partner: Resort employee
    prompt: Your resort has swimming, yoga and tennis. Say which one you like. Say when you want to do it.
    opening_line: All our classes are free. What do you enjoy?
    objectives:
      - label: { en: Say what you like, ko: 좋아하는 활동 말하기 }
        phrases: [swim|yoga|tennis]
        follow_up: Do you like swimming, yoga or tennis?
      - label: { en: Say when, ko: 언제 하고 싶은지 말하기 }
        phrases: [$time|$day & swim|yoga|tennis, do|play|try it $time|$day]
        follow_up: When do you want to do it?
    model_answers:
      - I like yoga. I want to do it tomorrow morning.
      - I love tennis. I'd like to play this afternoon.
    translation:
      title: 리조트에서 놀기
      prompt: 리조트에서 수영, 요가, 테니스를 할 수 있어요. 무엇을 좋아하는지, 언제 하고 싶은지 말하세요.
      opening_line: 수업은 모두 무료예요. 어떤 걸 좋아하세요?
      model_answers:
        - 요가를 좋아해요. 내일 아침에 하고 싶어요.
        - 테니스를 정말 좋아해요. 오늘 오후에 치고 싶어요.

  - id: en-a1-travel-road-trip-music
    transfer_of: en-a1-travel-homestay-dinner
    title: Music for the road
    icon: musical-notes
    register: casual
    partner: Friend
    prompt: You are on a long car trip with a friend. Say what music you like. Say what music you don't like.
    opening_line: Three more hours! What music do you like?
    objectives:
      - label: { en: Name music you like, ko: 좋아하는 음악 말하기 }
        phrases: [$liking & music|song|pop|kpop|jazz|rock|hop|rap|classical|ballad|dance|country|bts|band|singer]
        follow_up: What should I play?
      - label: { en: Say what you don't like, ko: 싫어하는 음악 말하기 }
        phrases: [$dislike]
        follow_up: Is there any music you don't like?
    model_answers:
      - I like jazz, but I don't like rock.
      - I love K-pop! I don't like slow songs.
    translation:
      title: 차에서 들을 음악
      prompt: 친구와 차로 먼 길을 가고 있어요. 좋아하는 음악과 싫어하는 음악을 말하세요.
      opening_line: 세 시간 더 가야 해! 어떤 음악 좋아해?
      model_answers:
        - 재즈는 좋아하는데 록은 안 좋아해.
        - 케이팝 정말 좋아해! 느린 노래는 별로야.

  - id: en-a1-travel-travel-agent
    transfer_of: en-a1-travel-train-neighbor
    title: Beach or mountains?
    icon: earth
    register: polite
    partner: Travel agent
    prompt: You are at a travel agency. Do you like the beach or the mountains? Tell the agent. Name a country you want to visit.
    opening_line: Let's plan your next trip. What kind of place do you like?
    objectives:
      - label: { en: Choose beach or mountains, ko: 바다나 산 고르기 }
        phrases: [beach|mountain|sea|ocean]
        follow_up: The beach or the mountains?
      - label: { en: Name a country, ko: 가고 싶은 나라 말하기 }
        phrases: [$country, $city, to visit, go to]
        follow_up: Which country do you want to visit?
    model_answers:
      - I like the beach. I want to go to Thailand.
      - I love the mountains. I'd like to visit Switzerland.
    translation:
      title: 바다냐 산이냐
      prompt: 여행사에 왔어요. 바다와 산 중 어디를 좋아하나요? 직원에게 말하고, 가고 싶은 나라도 말하세요.
      opening_line: 다음 여행을 계획해 볼까요? 어떤 곳을 좋아하세요?
      model_answers:
        - 바다를 좋아해요. 태국에 가고 싶어요.
        - 산을 정말 좋아해요. 스위스에 가 보고 싶어요.
