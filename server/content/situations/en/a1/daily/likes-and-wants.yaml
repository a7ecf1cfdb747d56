skill: en-a1-likes-and-wants
goal: daily
situations:
  - id: en-a1-daily-movie-night
    title: Movie night
    icon: film
    register: casual
    partner: Friend
    prompt: You and a friend are choosing a movie. Say what kind you like. Say what snack you want.
    opening_line: You choose tonight. What movies do you like?
    objectives:
      - label: { en: Name a kind of movie, ko: 영화 종류 말하기 }
        phrases: [movie|comedy|action|horror|romance|romantic|thriller|drama|animation|documentary|fantasy|sci]
        follow_up: Funny movies or scary movies?
      - label: { en: Say what snack you want, ko: 먹고 싶은 간식 말하기 }
        phrases: [want|eat|snack|like|love|have & popcorn|nachos|nut|$food & want|eat|snack|movie|popcorn]
        follow_up: What do you want to eat?
    model_answers:
      - I like action movies, and I want some popcorn.
      - I love comedies! And I want some pizza.
    translation:
      title: 영화 보는 밤
      prompt: 친구와 볼 영화를 고르고 있어요. 어떤 영화를 좋아하는지, 어떤 간식을 먹고 싶은지 말하세요.
      opening_line: 오늘은 네가 골라. 어떤 영화 좋아해?
      model_answers:
        - 액션 영화 좋아해. 간식은 팝콘 먹고 싶어.
        - 코미디 정말 좋아해! 그리고 피자 먹고 싶어.

  - id: en-a1-daily-hair-salon
    title: A new hairstyle
    icon: cut
    register: polite
    partner: Hairdresser
    prompt: You are at a hair salon. Say if you like short or long hair. Say what color you want.
    opening_line: So, what style do you like?
    objectives:
      - label: { en: Choose short or long, ko: 길이 말하기 }
        phrases: [short|long & hair|style|hairstyle|cut|color, like|love|want|prefer short|long]
        follow_up: Do you like it short or long?
      - label: { en: Name a color, ko: 원하는 색 말하기 }
        phrases: [$colour, blonde|blond|dark|light]
        follow_up: What color do you want?
    model_answers:
      - I like short hair. I want it dark brown.
      - I prefer long hair, and I want it black.
    translation:
      title: 새로운 헤어스타일
      prompt: 미용실에 왔어요. 짧은 머리와 긴 머리 중 무엇을 좋아하는지, 어떤 색을 원하는지 말하세요.
      opening_line: 어떤 스타일을 좋아하세요?
      model_answers:
        - 짧은 머리를 좋아해요. 진한 갈색으로 하고 싶어요.
        - 긴 머리가 더 좋고, 검은색으로 하고 싶어요.

  - id: en-a1-daily-birthday-gift
    title: Your birthday is coming
    icon: gift
    register: casual
    partner: Close friend
    prompt: Your friend needs an idea for your birthday gift. Tell her about a hobby you like. Say what gift you want.
    opening_line: I need your help! What do you want for your birthday?
    objectives:
      - label: { en: Name a hobby you like, ko: 좋아하는 취미 말하기 }
        phrases: [like|love|enjoy $hobby, like|love|enjoy to|$ing ... $hobby, hobby, like|love|enjoy $ing]
        follow_up: What do you like to do?
      - label: { en: Say what gift you want, ko: 받고 싶은 선물 말하기 }
        phrases:
          - want|like|love ... $noun & gift|present|birthday
          - like|love|enjoy|hobby ... want ... $noun
          - like|love ... would like|love ... $noun
        follow_up: So what gift do you want?
    model_answers:
      - I like reading, so I want a book.
      - I love cooking. I want a new pan for my birthday.
    translation:
      title: 다가오는 생일
      prompt: 친구가 생일 선물을 고민하고 있어요. 좋아하는 취미와 받고 싶은 선물을 말하세요.
      opening_line: 나 좀 도와줘! 생일에 뭐 받고 싶어?
      model_answers:
        - 책 읽는 걸 좋아해서 책 받고 싶어.
        - 요리를 정말 좋아해. 생일에 새 프라이팬을 받고 싶어.

  - id: en-a1-daily-bookstore-help
    transfer_of: en-a1-daily-movie-night
    title: A book for the weekend
    icon: book
    register: polite
    partner: Bookseller
    prompt: A bookseller wants to help you. Say what kind of stories you like. Say if you want a short book or a long one.
    opening_line: I can help you find a book. What do you like to read?
    objectives:
      - label: { en: Say what stories you like, ko: 좋아하는 이야기 말하기 }
        phrases: [story|novel|mystery|fantasy|romance|history|fiction|comic|thriller|essay|adventure|detective|crime, book about]
        follow_up: What kind of stories do you like?
      - label: { en: Choose short or long, ko: 책 길이 말하기 }
        phrases: [short|long|thin|thick]
        follow_up: A short book or a long one?
    model_answers:
      - I like love stories. I want a short book.
      - I enjoy mysteries, and I want a long one.
    translation:
      title: 주말에 읽을 책
      prompt: 서점 직원이 책을 추천해 주려고 해요. 어떤 이야기를 좋아하는지, 짧은 책과 긴 책 중 무엇을 원하는지 말하세요.
      opening_line: 책을 찾아 드릴게요. 어떤 걸 즐겨 읽으세요?
      model_answers:
        - 사랑 이야기를 좋아해요. 짧은 책이면 좋겠어요.
        - 추리물을 즐겨 읽어요. 긴 책이면 좋겠어요.

  - id: en-a1-daily-animal-shelter
    transfer_of: en-a1-daily-hair-salon
    title: Looking for a pet
    icon: paw
    register: polite
    partner: Shelter worker
    prompt: You visit an animal shelter. Say which animal you like. Say if you want a big one or a small one.
    opening_line: We have lots of animals here. What kind do you like?
    objectives:
      - label: { en: Name an animal, ko: 좋아하는 동물 말하기 }
        phrases: [dog|cat|puppy|kitten|rabbit|bird|hamster|turtle|parrot]
        follow_up: Do you like dogs or cats?
      - label: { en: Choose big or small, ko: 크기 말하기 }
        phrases: [big|small|little|medium|tiny]
        follow_up: Do you want a big one or a small one?
    model_answers:
      - I like dogs. I want a small one.
      - I love cats, and I want a big, quiet one.
    translation:
      title: 반려동물 찾기
      prompt: 동물 보호소에 왔어요. 어떤 동물을 좋아하는지, 큰 동물과 작은 동물 중 무엇을 원하는지 말하세요.
      opening_line: 여기에는 동물이 많아요. 어떤 동물을 좋아하세요?
      model_answers:
        - 개를 좋아해요. 작은 개를 키우고 싶어요.
        - 고양이를 정말 좋아해요. 크고 얌전한 아이면 좋겠어요.

  - id: en-a1-daily-park-seasons
    transfer_of: en-a1-daily-birthday-gift
    title: Your favorite season
    icon: leaf
    register: casual
    partner: Neighbor
    prompt: You chat with a neighbor in the park. Say which season you like. Say what you like to do then.
    opening_line: I love summer. How about you?
    objectives:
      - label: { en: Name a season, ko: 계절 말하기 }
        phrases: [$season, fall]
        follow_up: Which season do you like?
      - label: { en: Say what you like to do, ko: 즐겨 하는 일 말하기 }
        phrases: [$hobby, picnic|beach|snowman|flower|blossom, like|love|enjoy to $verb, like|love|enjoy $ing]
        follow_up: What do you like to do then?
    model_answers:
      - I like winter. I love skiing with my family.
      - My favorite season is spring. I like to walk outside.
    translation:
      title: 좋아하는 계절
      prompt: 공원에서 이웃과 이야기해요. 어느 계절을 좋아하는지, 그때 무엇을 즐겨 하는지 말하세요.
      opening_line: 저는 여름이 정말 좋아요. 어느 계절을 좋아하세요?
      model_answers:
        - 저는 겨울이 좋아요. 가족과 스키 타는 걸 정말 좋아해요.
        - 제일 좋아하는 계절은 봄이에요. 밖에서 걷는 걸 좋아해요.
