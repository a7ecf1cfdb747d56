skill: en-a2-invite-and-suggest
goal: daily
situations:
  - id: en-a2-daily-housewarming
    title: Dinner at your new place
    icon: home
    register: casual
    partner: Friend
    prompt: You have moved to a new apartment. Invite your friend to dinner there. Suggest a day, and suggest what you could eat.
    opening_line: So, how's the new apartment?
    objectives:
      - label: { en: Invite your friend to dinner, ko: 저녁 식사에 초대하기 }
        phrases: [dinner, come over, come ... apartment|place|house|home|see]
        follow_up: Can I see it sometime?
      - label: { en: Suggest a day, ko: 날짜 제안하기 }
        phrases: [$day]
        follow_up: When should I come?
      - label: { en: Suggest some food, ko: 음식 제안하기 }
        phrases: [$food]
        follow_up: What are we going to eat?
    model_answers:
      - It's great! Would you like to come for dinner on Saturday? We could make bulgogi together.
      - I love it. Why don't you come over this Friday? Let's order some pizza.
    translation:
      title: 새집에서 저녁 한 끼
      prompt: 새 아파트로 이사했어요. 친구를 저녁 식사에 초대하세요. 날짜와 먹을 음식도 제안하세요.
      opening_line: 그래, 새집은 어때?
      model_answers:
        - 아주 좋아! 토요일에 저녁 먹으러 올래? 같이 불고기 만들어도 좋고.
        - 정말 마음에 들어. 이번 금요일에 놀러 오는 거 어때? 피자 시켜 먹자.

  - id: en-a2-daily-extra-ticket
    title: An extra concert ticket
    icon: ticket
    register: casual
    partner: Friend
    prompt: You have two tickets for a jazz concert on Friday at eight. Invite your friend. Then suggest a time and a place to meet.
    opening_line: Hey! I saw your message. What's the good news?
    objectives:
      - label: { en: Invite your friend to the concert, ko: 콘서트에 초대하기 }
        phrases: [concert|jazz|ticket]
        follow_up: You sound excited. Are we going somewhere?
      - label: { en: Suggest a time, ko: 시간 제안하기 }
        phrases: [$clock_time]
        follow_up: What time should we meet?
      - label: { en: Suggest a place, ko: 장소 제안하기 }
        phrases: [$place, in front, outside, there]
        follow_up: Where should we meet?
    model_answers:
      - Do you want to go to a jazz concert on Friday? Let's meet at seven at the station.
      - I have an extra concert ticket for Friday. Would you like to come? How about meeting outside the hall at seven?
    translation:
      title: 남는 콘서트 표
      prompt: 금요일 8시 재즈 콘서트 표가 두 장 있어요. 친구를 초대하고 만날 시간과 장소를 제안하세요.
      opening_line: 안녕! 메시지 봤어. 좋은 소식이 뭐야?
      model_answers:
        - 금요일에 재즈 콘서트 갈래? 7시에 역에서 만나자.
        - 금요일 콘서트 표가 한 장 남아. 같이 갈래? 7시에 공연장 앞에서 만나는 거 어때?

  - id: en-a2-daily-rainy-picnic
    title: Rain on picnic day
    icon: rainy
    register: casual
    partner: Friend
    prompt: You planned a picnic with a friend, but it is raining hard. Suggest something to do indoors, say where to meet and suggest a new day for the picnic.
    opening_line: Look at this rain! What should we do now?
    objectives:
      - label: { en: Suggest an indoor activity, ko: 실내 활동 제안하기 }
        phrases: [movie|museum|bowling|game|shopping|cook|karaoke|coffee|lunch|gallery|aquarium|watch|indoors|inside|cafe]
        follow_up: What can we do inside?
      - label: { en: Say where to meet, ko: 만날 곳 말하기 }
        phrases: [$place]
        follow_up: Where should we meet?
      - label: { en: Suggest a new day for the picnic, ko: 소풍 날짜 다시 잡기 }
        phrases: [picnic & $day|another|later]
        follow_up: And what about our picnic?
    model_answers:
      - Why don't we see a movie? Let's meet at the mall. We can have our picnic next Sunday.
      - How about playing board games at my place? We could move the picnic to next weekend.
    translation:
      title: 소풍날 내리는 비
      prompt: 친구와 소풍을 가기로 했는데 비가 많이 와요. 실내에서 할 일과 만날 장소를 제안하고, 소풍은 언제로 미룰지도 제안하세요.
      opening_line: 비 오는 것 좀 봐! 이제 어떡하지?
      model_answers:
        - 영화 보는 건 어때? 쇼핑몰에서 만나자. 소풍은 다음 주 일요일에 가면 돼.
        - 우리 집에서 보드게임 하는 거 어때? 소풍은 다음 주말로 미루고.

  - id: en-a2-daily-neighbor-barbecue
    transfer_of: en-a2-daily-housewarming
    title: A neighborhood barbecue
    icon: flame
    register: polite
    partner: New neighbor
    prompt: The people on your street are having a barbecue on Sunday at noon. Invite your new neighbor. Tell her when it is, and suggest something she could bring.
    opening_line: We moved in last week. We don't know anyone yet.
    objectives:
      - label: { en: Invite her to the barbecue, ko: 바비큐 파티에 초대하기 }
        phrases: [barbecue|party]
        follow_up: Is there a way to meet people here?
      - label: { en: Say when it is, ko: 날짜와 시간 말하기 }
        phrases: [sunday|noon|twelve]
        follow_up: When is it?
      - label: { en: Suggest what to bring, ko: 가져올 것 제안하기 }
        phrases: [bring]
        follow_up: Should I bring anything?
    model_answers:
      - Would you like to come to our barbecue on Sunday at noon? You could bring a salad.
      - We're having a barbecue this Sunday at noon. Why don't you join us? How about bringing some drinks?
    translation:
      title: 동네 바비큐 파티
      prompt: 일요일 정오에 동네 사람들이 바비큐 파티를 해요. 새 이웃을 초대하세요. 언제인지 알려 주고, 가져올 만한 것도 제안하세요.
      opening_line: 지난주에 이사 왔어요. 아직 아는 사람이 없네요.
      model_answers:
        - 일요일 정오에 하는 바비큐 파티에 오실래요? 샐러드를 가져오셔도 좋고요.
        - 이번 일요일 정오에 바비큐 파티를 해요. 같이 하시겠어요? 음료를 좀 가져오시는 건 어때요?

  - id: en-a2-daily-badminton-partner
    transfer_of: en-a2-daily-extra-ticket
    title: A badminton partner
    icon: tennisball
    register: casual
    partner: Friend from the gym
    prompt: Someone you know from the gym is bored with running. You need a badminton partner. Invite him to play, and suggest when and where.
    opening_line: I'm so tired of this treadmill.
    objectives:
      - label: { en: Invite him to play, ko: 같이 치자고 하기 }
        phrases: [badminton]
        follow_up: I want to try a new sport. Any ideas?
      - label: { en: Suggest when, ko: 시간 제안하기 }
        phrases: [$day|$time]
        follow_up: When could we play?
      - label: { en: Suggest where, ko: 장소 제안하기 }
        phrases: [$place, court|here]
        follow_up: Where could we play?
    model_answers:
      - Do you want to play badminton with me? How about Saturday morning at the sports center?
      - Why don't we try badminton together? We could play in the park tomorrow after work.
    translation:
      title: 배드민턴 같이 칠 사람
      prompt: 헬스장에서 알게 된 사람이 달리기가 지겹대요. 나는 배드민턴을 같이 칠 사람이 필요해요. 같이 치자고 하고 시간과 장소를 제안하세요.
      opening_line: 이 러닝머신 정말 지겨워요.
      model_answers:
        - 저랑 배드민턴 칠래요? 토요일 아침에 스포츠 센터에서 치는 거 어때요?
        - 같이 배드민턴 해 보는 건 어때요? 내일 퇴근하고 공원에서 치면 돼요.

  - id: en-a2-daily-surprise-for-sam
    transfer_of: en-a2-daily-rainy-picnic
    title: Sam's big birthday
    icon: gift
    register: casual
    partner: Roommate
    prompt: Your friend Sam turns thirty next week, and your roommate has no ideas. Suggest a way to celebrate, a gift for Sam and a day to go shopping.
    opening_line: We have to do something for Sam. Any ideas?
    objectives:
      - label: { en: Suggest a way to celebrate, ko: 축하 방법 제안하기 }
        phrases:
          - party|cake|surprise|celebrate|restaurant|picnic|karaoke
          - dinner & sam|birthday|him|her|have|make|cook|out
        follow_up: How should we celebrate?
      - label: { en: Suggest a gift, ko: 선물 제안하기 }
        phrases: [gift|present, get|give him|her|sam|them, buy him|her|sam|them|a|an|some]
        follow_up: What should we give Sam?
      - label: { en: Suggest a shopping day, ko: 쇼핑할 날 제안하기 }
        phrases: [$day]
        follow_up: When can we go shopping?
    model_answers:
      - Let's have a surprise party! We could buy Sam some headphones. Shall we go shopping on Saturday?
      - How about dinner at a nice restaurant? We can get him a book. Why don't we go shopping tomorrow?
    translation:
      title: 샘의 특별한 생일
      prompt: 친구 샘이 다음 주에 서른 살이 되는데 룸메이트는 아이디어가 없대요. 축하할 방법, 선물, 쇼핑하러 갈 날을 제안하세요.
      opening_line: 샘한테 뭐라도 해 줘야 하는데. 좋은 생각 있어?
      model_answers:
        - 깜짝 파티 하자! 샘한테 헤드폰을 사 주면 되겠다. 토요일에 쇼핑하러 갈까?
        - 좋은 식당에서 저녁 먹는 거 어때? 선물은 책으로 하고. 내일 사러 가는 게 어때?
