skill: ko-b1-advice
goal: travel
situations:
  - id: ko-b1-travel-seorak-first-hike
    title: 설악산은 처음이라
    icon: trail-sign
    register: polite
    partner: 게스트하우스 손님
    prompt: 같은 숙소의 손님이 내일 오후에 샌들을 신고 설악산에 가겠다고 해요. 어제 다녀온 사람으로서 신발, 출발 시간, 챙길 물건에 대해 조언해 주세요.
    opening_line: 내일 점심 먹고 설악산에 가려고요. 이 샌들 신고 가도 괜찮겠죠?
    objectives:
      - label: { en: Advise on shoes, ko: 신발 조언하기 }
        phrases: [등산화, 운동화, 신발, 샌들, 트레킹화]
        follow_up: 뭘 신고 가야 할까요?
      - label: { en: Advise when to leave, ko: 출발 시간 조언하기 }
        phrases: [아침, 오전, 일찍, 새벽, 출발, 어둡다, $clock_time ... 가다|나가다|시작]
        follow_up: 몇 시쯤 나가면 돼요?
      - label: { en: Say what to take, ko: 챙길 물건 말하기 }
        phrases: [챙기다, 가져가다, 가지고, 물, 간식, 겉옷, 모자, 재킷, 우산, 스틱, 먹을 것|거]
        follow_up: 가방에는 뭘 넣을까요?
    model_answers:
      - 바위가 많아서 운동화를 신는 게 좋아요. 산은 금방 어두워지니까 아침 일찍 출발하시고, 물도 꼭 챙겨 가세요.
      - 샌들은 위험하니까 등산화를 빌려서 신고 가세요. 오후보다는 오전에 가는 게 나아요. 정상은 추우니까 겉옷도 가져가야 돼요.
    translation:
      title: New to Seoraksan
      prompt: A guest at your hostel plans to climb Seoraksan tomorrow afternoon in sandals. You went yesterday. Advise them on shoes, when to leave and what to take.
      opening_line: I'm going up Seoraksan after lunch tomorrow. These sandals will be fine, right?
      model_answers:
        - It's rocky, so you'd better wear trainers. It gets dark quickly up there, so leave early, and be sure to take water.
        - Sandals are dangerous, so rent some hiking boots. Morning is better than afternoon. The top is cold, so take a jacket too.

  - id: ko-b1-travel-busan-tips
    title: 부산 여행 조언
    icon: map
    register: casual
    partner: 친한 친구
    prompt: 친한 친구가 처음으로 부산에 가요. 가 볼 곳과 먹을 음식을 추천하고, 교통편도 조언해 주세요. 반말로 말하세요.
    opening_line: 나 주말에 부산 가는데 아무것도 몰라. 좀 도와줘.
    objectives:
      - label: { en: Recommend a place, ko: 갈 곳 추천하기 }
        phrases: [해운대, 광안리, 감천, 자갈치, 태종대, 바다, 해변, 시장, 마을, 송정, 남포동, 서면, 용궁사, 공원, 절]
        follow_up: 어디가 제일 가 볼 만해?
      - label: { en: Recommend a dish, ko: 음식 추천하기 }
        phrases: [$food, 밀면, 어묵, 먹다, 국밥, 해물, 곰장어]
        follow_up: 거기서는 뭘 먹어야 돼?
      - label: { en: Advise on transport, ko: 교통편 조언하기 }
        phrases: [지하철, 교통, 렌터카, 걷다, 버스|택시|차 타다|다니다|이용|빌리다, 버스로|택시로, 버스|택시 ... 편하다|좋다|낫다|빠르다|추천]
        follow_up: 차를 빌리는 게 나을까?
    model_answers:
      - 광안리는 야경이 예쁘니까 밤에 꼭 가 봐. 돼지국밥도 먹어 보고. 주말에는 길이 막히니까 지하철을 타는 게 좋아.
      - 나는 감천 문화 마을을 추천해. 점심으로는 밀면을 먹어 봐. 주차가 힘드니까 차는 빌리지 말고 버스로 다녀.
    translation:
      title: Tips for Busan
      prompt: A close friend is going to Busan for the first time. Recommend a place and a dish, and advise on getting around. Use casual speech (반말).
      opening_line: I'm off to Busan this weekend and I don't know a thing about it. Help me out.
      model_answers:
        - Gwangalli is lovely at night, so make sure you go after dark. Try the pork and rice soup too. The traffic's bad at weekends, so it's best to take the subway.
        - I recommend Gamcheon Culture Village. Try milmyeon for lunch. Parking is hard, so skip the car and go by bus.

  - id: ko-b1-travel-jet-lag
    title: 시차 적응 요령
    icon: moon
    register: polite
    partner: 비행기 옆자리 승객
    prompt: 비행기 옆자리 승객이 첫 장거리 여행이라 시차를 걱정해요. 잠은 언제 자야 하는지, 무엇을 마시면 좋은지, 도착한 날 무엇을 하면 좋은지 조언해 주세요.
    opening_line: 도착하면 아침이라는데, 호텔에 가서 바로 자도 될까요?
    objectives:
      - label: { en: Advise on sleep, ko: 잠에 대해 조언하기 }
        phrases: [자다, 잠, 낮잠, 주무시, 수면]
        follow_up: 그럼 언제 자야 돼요?
      - label: { en: Advise on drinks, ko: 마실 것 조언하기 }
        phrases: [$drink, 마시다, 술, 카페인]
        follow_up: 커피는 마셔도 돼요?
      - label: { en: Suggest a first-day activity, ko: 첫날 할 일 추천하기 }
        phrases: [산책, 햇빛, 햇볕, 걷다, 구경, 운동, 밖, 돌아다니, 관광, 활동, 나가다]
        follow_up: 첫날 낮에는 뭘 하면 좋을까요?
    model_answers:
      - 피곤해도 밤까지 기다렸다가 자는 게 좋아요. 커피 대신 물을 많이 드시고, 낮에는 햇볕을 쬐면서 산책해 보세요.
      - 도착해서 바로 자지 말고 지금 비행기에서 좀 자 두세요. 술은 안 마시는 게 나아요. 첫날에는 호텔에만 있지 말고 가볍게 시내를 구경하세요.
    translation:
      title: Beating jet lag
      prompt: The passenger beside you is on their first long-haul flight and worried about jet lag. Advise them when to sleep, what to drink and what to do on arrival day.
      opening_line: It'll be morning when we land. Can I go straight to bed at the hotel?
      model_answers:
        - Even if you're tired, it's best to wait until night to sleep. Drink lots of water instead of coffee, and take a walk in the sun.
        - Don't go straight to bed when you arrive; get some sleep now, on the plane. Better not to drink alcohol. On the first day, don't stay in the hotel; do some easy sightseeing.

  - id: ko-b1-travel-mud-festival
    transfer_of: ko-b1-travel-seorak-first-hike
    title: 머드 축제 준비
    icon: water
    register: polite
    partner: 기차에서 만난 여행자
    prompt: 기차에서 만난 여행자가 새 흰옷을 입고 보령 머드 축제에 가요. 작년에 가 본 경험을 살려 옷차림, 휴대폰 보관, 햇볕 대비에 대해 조언해 주세요.
    opening_line: 머드 축제에서 사진 찍으려고 흰옷을 새로 샀어요. 또 뭘 준비하면 돼요?
    objectives:
      - label: { en: Advise on clothes, ko: 옷차림 조언하기 }
        phrases: [$clothes, 흰옷, 수영복, 입다]
        follow_up: 이 옷은 안 될까요?
      - label: { en: Advise about the phone, ko: 휴대폰 보관 조언하기 }
        phrases: [휴대폰, 방수, 보관함, 사물함, 비닐, 숙소 두다]
        follow_up: 휴대폰은 들고 다녀도 돼요?
      - label: { en: Advise about the sun, ko: 햇볕 대비 조언하기 }
        phrases: [선크림, 햇볕, 햇빛, 모자, 선글라스, 자외선, 로션, 타다]
        follow_up: 거기는 햇볕이 많이 강해요?
    model_answers:
      - 진흙이 잘 안 지워지니까 헌 옷을 입는 게 좋아요. 휴대폰은 방수 팩에 넣고, 햇볕이 강하니까 선크림도 꼭 바르세요.
      - 흰옷은 입지 마세요. 저도 작년에 한 벌 버렸거든요. 휴대폰은 보관함에 맡기는 게 낫고, 그늘이 없으니까 모자도 써야 돼요.
    translation:
      title: Ready for the mud festival
      prompt: A traveller on your train is going to the Boryeong Mud Festival in new white clothes. You went last year. Advise on clothes, keeping a phone safe and sun protection.
      opening_line: I bought new white clothes for photos at the mud festival. What else do I need?
      model_answers:
        - Mud is hard to wash out, so it's best to wear old clothes. Put your phone in a waterproof pouch, and wear sunscreen as the sun is strong.
        - Don't wear white. I ruined an outfit last year. Better to leave your phone in a locker, and you need a hat as there's no shade.

  - id: ko-b1-travel-parents-trip
    transfer_of: ko-b1-travel-busan-tips
    title: 부모님과 가는 여행
    icon: people
    register: casual
    partner: 대학 동기
    prompt: 친한 대학 동기가 무릎이 안 좋은 부모님과 여행을 가려고 해요. 여행지와 숙소를 추천하고, 일정을 어떻게 짜면 좋을지 반말로 조언해 주세요.
    opening_line: 부모님 모시고 여행 가려는데 어디가 좋을까? 하루에 다섯 군데쯤 돌까 해.
    objectives:
      - label: { en: Recommend a destination, ko: 여행지 추천하기 }
        phrases: [$city, 온천, 바다, 섬, 공원, 휴양]
        follow_up: 어느 지역이 좋을까?
      - label: { en: Recommend where to stay, ko: 숙소 추천하기 }
        phrases: [숙소, 호텔, 한옥, 리조트, 펜션, 침대, 온돌, 민박]
        follow_up: 잠은 어디서 자지?
      - label: { en: Advise on the schedule, ko: 일정 조언하기 }
        phrases: [일정, 군데, 하루, 천천히, 여유, 쉬다, 무리]
        follow_up: 다섯 군데는 너무 많아?
    model_answers:
      - 경주는 길이 평평해서 부모님 모시고 가 볼 만해. 숙소는 침대가 있는 호텔로 하고, 하루에 두 군데만 가는 게 좋겠어.
      - 부모님 무릎이 안 좋으시니까 온천은 어때? 식당이 같이 있는 리조트를 예약해 봐. 일정은 너무 많이 잡지 말고 천천히 다녀.
    translation:
      title: A trip with the parents
      prompt: A close university friend wants to travel with parents who have bad knees. Recommend a destination and a place to stay, and advise on the schedule. Use casual speech (반말).
      opening_line: I'm taking my parents on a trip. Where should we go? I'm thinking about five sights a day.
      model_answers:
        - Gyeongju is flat, so it's a good place to take your parents. Pick a hotel with Western-style beds, and I'd stick to two places a day.
        - Since your parents have bad knees, how about a hot spring? Try a resort with its own restaurant. Don't plan too much, and take it slowly.

  - id: ko-b1-travel-seasick
    transfer_of: ko-b1-travel-jet-lag
    title: 뱃멀미가 걱정돼요
    icon: boat
    register: polite
    partner: 배를 기다리는 승객
    prompt: 울릉도행 배를 기다리는데 옆 사람이 멀미를 걱정해요. 멀미약, 앉을 자리, 배 안에서 피해야 할 행동에 대해 조언해 주세요.
    opening_line: 세 시간이나 간다면서요? 멀미가 심한데 어떡하죠?
    objectives:
      - label: { en: Advise on medicine, ko: 멀미약 조언하기 }
        phrases: [멀미약, 약, 약국, 패치]
        follow_up: 약은 언제 먹어요?
      - label: { en: Advise where to sit, ko: 자리 조언하기 }
        phrases: [자리, 앉다, 가운데, 뒤쪽, 창가, 중간, 중앙, 갑판]
        follow_up: 어디가 덜 흔들려요?
      - label: { en: Say what to avoid, ko: 피할 행동 말하기 }
        phrases: [휴대폰, 책, 화면, 과식, 술, 피하다, -지 말다, 돌아다니, 먹지, 보지]
        follow_up: 가면서 영화를 봐도 될까요?
    model_answers:
      - 타기 삼십 분 전에 멀미약을 드세요. 앞쪽은 많이 흔들리니까 가운데에 앉는 게 좋아요. 휴대폰은 보지 마시고요.
      - 저기 약국에서 약부터 사 드세요. 자리는 아래층 뒤쪽을 추천해요. 배 안에서 책을 읽으면 더 어지러우니까 그냥 자는 게 나아요.
    translation:
      title: Worried about seasickness
      prompt: As you wait for the Ulleungdo ferry, the person next to you worries about seasickness. Advise on medicine, where to sit and what to avoid on board.
      opening_line: It takes three hours, doesn't it? I get terribly seasick. What can I do?
      model_answers:
        - Take a seasickness pill half an hour before boarding. The front rocks a lot, so sit in the middle. And don't look at your phone.
        - First get some medicine at that pharmacy. I recommend the back of the lower deck. Reading makes you dizzier, so you're better off sleeping.
