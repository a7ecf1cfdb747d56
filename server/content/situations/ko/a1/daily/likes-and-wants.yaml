skill: ko-a1-likes-and-wants
goal: daily
situations:
  - id: ko-a1-daily-movie-night
    title: 영화 보는 밤
    icon: film
    register: casual
    partner: 친구 지훈
    prompt: 친한 친구 집에서 영화를 봐요. 좋아하는 영화 종류와 먹고 싶은 간식을 말하세요. 반말로 말하세요.
    opening_line: 뭐 볼까? 너 무슨 영화 좋아해?
    objectives:
      - label: { en: Say what films you like, ko: 좋아하는 영화 말하기 }
        phrases: [영화, 코미디|액션|공포|로맨스|애니메이션|스릴러]
        follow_up: 어떤 영화가 제일 좋아?
      - label: { en: Say what snack you want, ko: 먹고 싶은 간식 말하기 }
        phrases: [팝콘, 간식, $food & 영화|코미디|액션|공포|로맨스|애니메이션|스릴러]
        follow_up: 간식은 뭐 먹고 싶어?
    model_answers:
      - 나는 코미디 영화를 좋아해. 팝콘도 먹고 싶어.
      - 액션 영화가 좋아. 그리고 치킨 먹고 싶어.
    translation:
      title: Film night
      prompt: You are watching a film at a close friend's place. Say what kind of film you like and what snack you want. Use casual speech.
      opening_line: What shall we watch? What films do you like?
      model_answers:
        - I like comedies. I want some popcorn too.
        - I like action films. And I want fried chicken.

  - id: ko-a1-daily-community-class
    title: 문화 센터 수업
    icon: color-palette
    register: polite
    partner: 문화 센터 직원
    prompt: 동네 문화 센터에 요리, 그림, 요가 수업이 있어요. 직원에게 좋아하는 것과 배우고 싶은 것을 말하세요.
    opening_line: 어떤 수업에 관심이 있으세요?
    objectives:
      - label: { en: Say what you like, ko: 좋아하는 것 말하기 }
        phrases: [요리|그림|요가|운동|음식|미술 & $liking, $hobby & $liking & 배우다|수업|싶다]
        follow_up: 평소에 뭘 좋아하세요?
      - label: { en: Say what you want to learn, ko: 배우고 싶은 것 말하기 }
        phrases: [요리|그림|요가 & 배우다|수업|싶다]
        follow_up: 뭘 배우고 싶으세요?
    model_answers:
      - 저는 운동을 좋아해요. 요가를 배우고 싶어요.
      - 한국 음식이 좋아요. 요리 수업을 듣고 싶어요.
    translation:
      title: A community class
      prompt: Your local community centre has cooking, painting and yoga classes. Tell the receptionist what you like and what you want to learn.
      opening_line: What kind of class are you interested in?
      model_answers:
        - I like exercise. I want to learn yoga.
        - I like Korean food. I want to take the cooking class.

  - id: ko-a1-daily-neighbours-dog
    title: 이웃집 강아지
    icon: paw
    register: polite
    partner: 이웃
    prompt: 공원에서 강아지하고 산책하는 이웃을 만났어요. 무슨 동물을 좋아해요? 강아지하고 뭘 하고 싶어요? 이웃에게 말하세요.
    opening_line: 얘는 초코예요. 동물 좋아하세요?
    objectives:
      - label: { en: Say what animals you like, ko: 좋아하는 동물 말하기 }
        phrases: [강아지|개|고양이|동물|토끼|새 & $liking]
        follow_up: 무슨 동물을 제일 좋아하세요?
      - label: { en: Say what you want to do, ko: 하고 싶은 일 말하기 }
        phrases: [놀다|산책|만지다|안다|찍다|걷다|키우다|주다|뛰다 ... 싶다]
        follow_up: 초코하고 좀 놀고 싶으세요?
    model_answers:
      - 네, 강아지를 정말 좋아해요. 초코하고 놀고 싶어요.
      - 저는 개가 제일 좋아요. 같이 산책하고 싶어요.
    translation:
      title: The neighbour's dog
      prompt: In the park you meet a neighbour walking her dog. Say what animals you like. Say what you would like to do with the dog too.
      opening_line: This is Choco. Do you like animals?
      model_answers:
        - Yes, I really like dogs. I'd like to play with Choco.
        - I like dogs best. I'd like to walk with you both.

  - id: ko-a1-daily-birthday-wish
    transfer_of: ko-a1-daily-movie-night
    title: 생일에 뭐 할까?
    icon: balloon
    register: casual
    partner: 친구 서연
    prompt: 다음 주가 생일이에요. 친한 친구가 파티를 준비해요. 좋아하는 케이크와 받고 싶은 선물을 반말로 말하세요.
    opening_line: 곧 생일이지? 케이크는 뭐가 좋아?
    objectives:
      - label: { en: Say what cake you like, ko: 좋아하는 케이크 말하기 }
        phrases: [케이크|케익|초콜릿|초코|치즈|생크림|딸기]
        follow_up: 무슨 케이크 좋아해?
      - label: { en: Say what present you want, ko: 받고 싶은 선물 말하기 }
        phrases: [선물, 받다|갖다|가지다 ... 싶다]
        follow_up: 선물은 뭐 받고 싶어?
    model_answers:
      - 나는 딸기 케이크를 좋아해. 선물은 책을 받고 싶어.
      - 초콜릿 케이크가 좋아. 그리고 모자를 갖고 싶어.
    translation:
      title: Birthday plans
      prompt: It is your birthday next week. A close friend is planning a party. In casual speech, say what cake you like and what present you want.
      opening_line: It's nearly your birthday, right? What kind of cake do you like?
      model_answers:
        - I like strawberry cake. For a present I'd like a book.
        - I like chocolate cake. And I want a hat.

  - id: ko-a1-daily-winter-clothes
    transfer_of: ko-a1-daily-community-class
    title: 겨울옷 고르기
    icon: shirt
    register: polite
    partner: 옷 가게 직원
    prompt: 날씨가 추워서 옷 가게에 왔어요. 사고 싶은 옷을 말하세요. 좋아하는 색도 말하세요.
    opening_line: 겨울옷이 새로 들어왔어요. 뭘 보여 드릴까요?
    objectives:
      - label: { en: Say what clothes you want, ko: 사고 싶은 옷 말하기 }
        phrases: [$clothes, 스웨터|니트|목도리|장갑]
        follow_up: 어떤 옷을 찾으세요?
      - label: { en: Say what colour you like, ko: 좋아하는 색 말하기 }
        phrases: [$colour]
        follow_up: 색은 뭐가 좋으세요?
    model_answers:
      - 코트를 사고 싶어요. 저는 검은색을 좋아해요.
      - 따뜻한 스웨터를 보고 싶어요. 회색이 좋아요.
    translation:
      title: Choosing winter clothes
      prompt: It has turned cold, so you are at a clothes shop. Say what you want to buy. Say what colour you like too.
      opening_line: Our new winter clothes are in. What can I show you?
      model_answers:
        - I want to buy a coat. I like black.
        - I'd like to see a warm sweater. I like grey.

  - id: ko-a1-daily-favourite-season
    transfer_of: ko-a1-daily-neighbours-dog
    title: 좋아하는 계절
    icon: snow
    register: polite
    partner: 경비 아저씨
    prompt: 아파트 앞에서 경비 아저씨하고 날씨 이야기를 해요. 좋아하는 계절과 그때 하고 싶은 일을 말하세요.
    opening_line: 한국에는 사계절이 있지요. 언제가 제일 좋아요?
    objectives:
      - label: { en: Name your favourite season, ko: 좋아하는 계절 말하기 }
        phrases: [$season]
        follow_up: 어느 계절을 좋아해요?
      - label: { en: Say what you want to do, ko: 하고 싶은 일 말하기 }
        phrases: [$season ... 싶다]
        follow_up: 그 계절에 뭘 하고 싶어요?
    model_answers:
      - 저는 겨울을 좋아해요. 스키를 타고 싶어요.
      - 봄이 제일 좋아요. 벚꽃을 보고 싶어요.
    translation:
      title: A favourite season
      prompt: You are chatting about the weather with the security guard outside your building. Say which season you like and what you want to do then.
      opening_line: Korea has four seasons, you know. Which do you like best?
      model_answers:
        - I like winter. I want to go skiing.
        - I like spring best. I want to see the cherry blossoms.
