skill: ko-a1-likes-and-wants
goal: interview
situations:
  - id: ko-a1-interview-bakery-reason
    title: 빵집 면접
    icon: storefront
    register: polite
    partner: 빵집 사장
    prompt: 빵집 면접을 봐요. 사장님께 좋아하는 빵을 말하세요. 여기에서 배우고 싶은 것도 말하세요.
    opening_line: 빵 좋아해요? 왜 여기에서 일하고 싶어요?
    objectives:
      - label: { en: Say what bread you like, ko: 좋아하는 빵 말하기 }
        phrases: [빵|식빵|소금빵|크림빵|단팥빵|바게트|크루아상|베이글|케이크 & $liking]
        follow_up: 무슨 빵을 제일 좋아해요?
      - label: { en: Say what you want to learn, ko: 배우고 싶은 것 말하기 }
        phrases: [배우다|만들다|굽다 ... 싶다]
        follow_up: 여기에서 뭘 배우고 싶어요?
    model_answers:
      - 소금빵을 아주 좋아해요. 빵 만들기를 배우고 싶어요.
      - 저는 식빵이 제일 좋아요. 여기에서 케이크 만드는 것도 배우고 싶어요.
    translation:
      title: A bakery interview
      prompt: You have an interview at a bakery. Tell the owner what bread you like. Say what you want to learn here too.
      opening_line: Do you like bread? Why do you want to work here?
      model_answers:
        - I love salt bread. I want to learn to bake.
        - I like sandwich bread best. I want to learn to make cakes here too.

  - id: ko-a1-interview-hotel-position
    title: 하고 싶은 일
    icon: key
    register: formal
    partner: 호텔 면접관
    prompt: 호텔 면접입니다. 프런트와 식당에 자리가 있습니다. 일하고 싶은 곳과 좋아하는 일을 '-습니다'로 말하세요.
    opening_line: 어디에서 일하고 싶습니까?
    objectives:
      - label: { en: Say where you want to work, ko: 일하고 싶은 곳 말하기 }
        phrases: [프런트|프론트|식당]
        follow_up: 프런트와 식당 중에서 어디가 좋습니까?
      - label: { en: Say what you like doing, ko: 좋아하는 일 말하기 }
        phrases: [프런트|프론트|식당|호텔|서빙|서비스|안내 & $liking]
        follow_up: 어떤 일을 좋아합니까?
    model_answers:
      - 프런트에서 일하고 싶습니다. 손님을 돕는 일을 좋아합니다.
      - 저는 요리를 좋아합니다. 그래서 식당에서 일하고 싶습니다.
    translation:
      title: The job you want
      prompt: This is a hotel interview. There are openings at reception and in the restaurant. With formal -습니다 endings, say where you want to work and what you like doing.
      opening_line: Where would you like to work?
      model_answers:
        - I want to work at reception. I like helping guests.
        - I like cooking. So I want to work in the restaurant.

  - id: ko-a1-interview-sports-shop
    title: 스포츠 매장 면접
    icon: football
    register: polite
    partner: 매장 매니저
    prompt: 스포츠 매장 면접이에요. 매니저가 취미를 물어요. 좋아하는 운동과 안 좋아하는 운동을 말하세요.
    opening_line: 우리 직원들은 다 운동을 좋아해요. 어떤 운동을 좋아해요?
    objectives:
      - label: { en: Name a sport you like, ko: 좋아하는 운동 말하기 }
        phrases: [$sport 좋아하다|좋다, $sport 제일|가장|정말|아주|많이 좋아하다|좋다]
        follow_up: 무슨 운동이 제일 좋아요?
      - label: { en: Name one you don't like, ko: 안 좋아하는 운동 말하기 }
        phrases: [$sport ... $disliking]
        follow_up: 안 좋아하는 운동도 있어요?
    model_answers:
      - 저는 테니스를 좋아해요. 골프는 안 좋아해요.
      - 농구가 제일 좋아요. 하지만 달리기는 싫어해요.
    translation:
      title: At a sports shop
      prompt: This is an interview at a sports shop. The manager asks about your hobbies. Name a sport you like and one you don't.
      opening_line: All our staff like sport. Which sports do you like?
      model_answers:
        - I like tennis. I don't like golf.
        - I like basketball best. But I don't like running.

  - id: ko-a1-interview-travel-agency
    transfer_of: ko-a1-interview-bakery-reason
    title: 여행사 면접
    icon: earth
    register: polite
    partner: 여행사 대표
    prompt: 여행사에서 일하고 싶어요. 대표님께 좋아하는 한국 도시를 말하세요. 손님하고 가고 싶은 곳도 말하세요.
    opening_line: 여행 좋아하지요? 한국에서는 어디가 좋아요?
    objectives:
      - label: { en: Name a city you like, ko: 좋아하는 도시 말하기 }
        phrases: [$city & $liking]
        follow_up: 어느 도시를 제일 좋아해요?
      - label: { en: Say where you want to take customers, ko: 손님과 가고 싶은 곳 말하기 }
        phrases: [손님 ... 싶다, $city ... 가다|여행|구경 ... 싶다]
        follow_up: 손님하고 어디에 가고 싶어요?
    model_answers:
      - 저는 부산을 좋아해요. 손님하고 해운대에 가고 싶어요.
      - 경주가 제일 좋아요. 손님들하고 불국사를 구경하고 싶어요.
    translation:
      title: At a travel agency
      prompt: You want to work at a travel agency. Tell the director which Korean city you like. Say where you would like to take customers too.
      opening_line: You like travelling, don't you? Which places do you like in Korea?
      model_answers:
        - I like Busan. I want to go to Haeundae with customers.
        - I like Gyeongju best. I want to visit Bulguksa with customers.

  - id: ko-a1-interview-factory-shift
    transfer_of: ko-a1-interview-hotel-position
    title: 오전 근무, 오후 근무
    icon: construct
    register: formal
    partner: 공장 관리자
    prompt: 공장 면접입니다. 오전 근무와 오후 근무가 있습니다. 언제가 좋습니까? 일주일에 며칠 일하고 싶습니까? '-습니다'로 말하세요.
    opening_line: 근무 시간은 언제가 좋습니까?
    objectives:
      - label: { en: Choose a shift, ko: 오전이나 오후 고르기 }
        phrases: [오전|오후|아침]
        follow_up: 오전이 좋습니까, 오후가 좋습니까?
      - label: { en: Say how many days you want, ko: 며칠 일하고 싶은지 말하기 }
        phrases: [$number 일|번, 이틀|사흘|나흘|매일, $weekday]
        follow_up: 일주일에 며칠 일하고 싶습니까?
    model_answers:
      - 오전 근무가 좋습니다. 일주일에 5일 일하고 싶습니다.
      - 저는 오후가 더 좋습니다. 일주일에 세 번 나오고 싶습니다.
    translation:
      title: Early or late shift
      prompt: This is a factory interview. There is a morning shift and an afternoon shift. With formal -습니다 endings, say which you prefer and how many days a week you want to work.
      opening_line: Which hours would suit you?
      model_answers:
        - The morning shift suits me. I want to work five days a week.
        - I prefer afternoons. I want to come in three times a week.

  - id: ko-a1-interview-radio-guest
    transfer_of: ko-a1-interview-sports-shop
    title: 라디오 오디션
    icon: mic
    register: polite
    partner: 라디오 피디
    prompt: 라디오 방송에 나가고 싶어요. 피디하고 인터뷰를 해요. 좋아하는 한국 드라마나 노래, 그리고 만나고 싶은 사람을 말하세요.
    opening_line: 한국 문화 중에서 뭘 제일 좋아해요?
    objectives:
      - label: { en: Name a drama or song you like, ko: 좋아하는 드라마나 노래 말하기 }
        phrases: [드라마|노래|음악|케이팝|영화|pop]
        follow_up: 어떤 드라마나 노래를 좋아해요?
      - label: { en: Say who you want to meet, ko: 만나고 싶은 사람 말하기 }
        phrases: [만나다 ... 싶다]
        follow_up: 방송에서 누구를 만나고 싶어요?
    model_answers:
      - 드라마 '도깨비'를 좋아해요. 배우 공유 씨를 만나고 싶어요.
      - 저는 아이유 노래가 좋아요. 아이유를 꼭 만나고 싶어요.
    translation:
      title: A radio audition
      prompt: You want to be on a radio show. The producer interviews you. Name a Korean drama or song you like and someone you want to meet.
      opening_line: What do you like best about Korean culture?
      model_answers:
        - I like the drama "Goblin". I want to meet the actor Gong Yoo.
        - I like IU's songs. I really want to meet IU.
