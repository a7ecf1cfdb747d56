skill: ko-a2-suggestions
goal: daily
situations:
  - id: ko-a2-daily-han-river-picnic
    title: 한강 소풍
    icon: sunny
    register: casual
    partner: 친구 다은
    prompt: 이번 주말에 날씨가 아주 좋을 거예요. 친한 친구에게 한강 소풍을 반말로 제안하세요. 언제 만날지, 뭘 먹을지도 제안하세요.
    opening_line: 주말에 아무 계획도 없어. 심심해.
    objectives:
      - label: { en: Suggest the picnic, ko: 한강 소풍 제안하기 }
        phrases: [한강, 소풍, 피크닉]
        follow_up: 어디 가고 싶은 데 있어?
      - label: { en: Suggest when, ko: 만날 시간 제안하기 }
        phrases: [토요일|일요일|$clock_time|오전|오후|점심|저녁]
        follow_up: 언제 만날까?
      - label: { en: Suggest food, ko: 먹을 것 제안하기 }
        phrases: [$food, 치맥]
        follow_up: 가서 뭐 먹지?
    model_answers:
      - 그럼 같이 한강에 갈래? 토요일 한 시에 만나서 치킨 먹자.
      - 일요일 오후에 한강으로 소풍 가는 게 어때? 김밥을 사 가자.
    translation:
      title: A picnic by the Han
      prompt: The forecast for this weekend is lovely. In casual speech, suggest a picnic by the Han River to a close friend. Suggest when to meet and what to eat too.
      opening_line: I've no plans at all this weekend. I'm bored.
      model_answers:
        - Want to go to the Han River, then? Let's meet at one on Saturday and have fried chicken.
        - How about a picnic by the Han on Sunday afternoon? Let's buy some gimbap to take along.

  - id: ko-a2-daily-housewarming
    title: 집들이 초대
    icon: home
    register: polite
    partner: 옆집 이웃
    prompt: 새집으로 이사해서 집들이를 하려고 해요. 옆집 이웃을 집에 초대하세요. 날짜와 시간을 제안하고, 어떤 음식을 준비할지도 말하세요.
    opening_line: 이사는 잘 끝났어요? 이제 정리 다 하셨어요?
    objectives:
      - label: { en: Invite them home, ko: 집에 초대하기 }
        phrases: [집들이, 우리|저희|제 집, 초대]
        follow_up: 집들이도 하세요?
      - label: { en: Suggest a day and time, ko: 날짜와 시간 제안하기 }
        phrases: [$day, $clock_time]
        follow_up: 언제 가면 돼요?
      - label: { en: Say what you will make, ko: 준비할 음식 말하기 }
        phrases: [$food, 음식|요리 & 만들다|준비]
        follow_up: 뭘 만드실 거예요?
    model_answers:
      - 네, 토요일 여섯 시에 집들이를 하는데 오실래요? 제가 파스타를 만들 거예요.
      - 네, 다 했어요. 이번 일요일 점심에 저희 집에 놀러 오세요. 불고기를 준비할게요. 열두 시 어떠세요?
    translation:
      title: A housewarming
      prompt: You have moved and are having a housewarming. Invite your next-door neighbour. Suggest a day and time, and say what food you will make.
      opening_line: Did the move go well? Are you all unpacked now?
      model_answers:
        - Yes. I'm having a housewarming at six on Saturday. Would you like to come? I'm making pasta.
        - Yes, all done. Come over for lunch this Sunday. I'll make bulgogi. How about twelve?

  - id: ko-a2-daily-rained-off-hike
    title: 비가 오면
    icon: umbrella
    register: casual
    partner: 친구 성호
    prompt: 친한 친구와 내일 등산하기로 했는데 비 소식이 있어요. 반말로 실내에서 할 다른 일을 제안하세요. 만날 장소와 시간도 제안하세요.
    opening_line: 내일 하루 종일 비가 올 것 같아. 우리 등산 어떡하지?
    objectives:
      - label: { en: Suggest an indoor activity, ko: 실내 활동 제안하기 }
        phrases: [영화|볼링|노래방|박물관|미술관|전시|쇼핑|게임|찜질방|카페|수영|요리|탁구|클라이밍]
        follow_up: 등산 말고 뭐 할까?
      - label: { en: Suggest where to meet, ko: 만날 장소 제안하기 }
        phrases: [$place|앞|볼링장 & 만나다|보다|오다]
        follow_up: 어디에서 만날까?
      - label: { en: Suggest a time, ko: 시간 제안하기 }
        phrases: [$clock_time]
        follow_up: 몇 시가 좋아?
    model_answers:
      - 등산 대신 영화 보는 게 어때? 두 시에 영화관 앞에서 만나자.
      - 그럼 볼링 치러 갈래? 열한 시에 강남역에서 만날까?
    translation:
      title: If it rains
      prompt: You and a close friend were going hiking tomorrow, but rain is forecast. In casual speech, suggest something else to do indoors. Suggest where and when to meet too.
      opening_line: It looks like rain all day tomorrow. What about our hike?
      model_answers:
        - How about a film instead of the hike? Let's meet outside the cinema at two.
        - Want to go bowling, then? Shall we meet at Gangnam Station at eleven?

  - id: ko-a2-daily-spare-baseball-ticket
    transfer_of: ko-a2-daily-han-river-picnic
    title: 야구 표 두 장
    icon: baseball
    register: casual
    partner: 친구 예린
    prompt: 금요일 저녁 잠실 야구 경기 표가 두 장 생겼어요. 친한 친구에게 전화해서 반말로 초대하세요. 경기하는 날을 말하고 만날 곳을 제안하세요.
    opening_line: 여보세요? 웬일이야?
    objectives:
      - label: { en: Invite her to the game, ko: 야구 경기에 초대하기 }
        phrases: [야구, 경기]
        follow_up: 나 요즘 심심해. 뭐 재미있는 일 없어?
      - label: { en: Say when it is, ko: 경기하는 날 말하기 }
        phrases: [금요일]
        follow_up: 경기가 언제야?
      - label: { en: Suggest where to meet, ko: 만날 곳 제안하기 }
        phrases: [잠실|역|야구장|경기장|입구|출구|앞|$place & 만나다|보자|볼까]
        follow_up: 어디에서 볼까?
    model_answers:
      - 금요일 저녁에 같이 야구 보러 갈래? 잠실 야구장 앞에서 만나자.
      - 금요일 야구 표가 두 장 있는데 같이 갈까? 야구장 입구에서 만나는 게 어때?
    translation:
      title: Two baseball tickets
      prompt: You have two tickets for Friday evening's baseball game at Jamsil. Call a close friend and invite her in casual speech. Say when the game is and suggest where to meet.
      opening_line: Hello? What's up?
      model_answers:
        - Want to go to a baseball game on Friday evening? Let's meet outside Jamsil Stadium.
        - I've got two baseball tickets for Friday. Shall we go together? How about meeting at the stadium entrance?

  - id: ko-a2-daily-flea-market
    transfer_of: ko-a2-daily-housewarming
    title: 동네 벼룩시장
    icon: pricetags
    register: polite
    partner: 요가 교실 회원
    prompt: 일요일에 동네 공원에서 벼룩시장이 열려요. 요가 교실에서 알게 된 사람에게 같이 가자고 하세요. 만날 시간과 구경한 후에 할 일도 제안하세요.
    opening_line: 이 동네에 온 지 얼마 안 돼서 주말에 할 게 없어요.
    objectives:
      - label: { en: Invite them to the market, ko: 벼룩시장에 초대하기 }
        phrases: [벼룩, 시장, 플리마켓]
        follow_up: 동네에 재미있는 행사가 있어요?
      - label: { en: Suggest when to meet, ko: 만날 시간 제안하기 }
        phrases: [$clock_time, 일요일 ... 오전|오후|아침]
        follow_up: 몇 시에 만날까요?
      - label: { en: Suggest something for afterwards, ko: 그다음에 할 일 제안하기 }
        phrases: [커피|차|점심|저녁|밥|식사|카페|산책|$food]
        follow_up: 구경하고 나서 뭐 할까요?
    model_answers:
      - 일요일에 벼룩시장에 같이 가실래요? 열 시에 만나서 구경하고 점심도 먹어요.
      - 공원 벼룩시장 어때요? 일요일 두 시에 만날까요? 끝나고 커피도 마셔요.
    translation:
      title: The local flea market
      prompt: There is a flea market in the local park on Sunday. Invite someone you know from yoga class. Suggest when to meet and what to do afterwards too.
      opening_line: I'm new to the area, so I've nothing to do at weekends.
      model_answers:
        - Would you like to come to the flea market on Sunday? Let's meet at ten, look around and have lunch.
        - How about the flea market in the park? Shall we meet at two on Sunday? Let's have coffee afterwards.

  - id: ko-a2-daily-spring-cleaning
    transfer_of: ko-a2-daily-rained-off-hike
    title: 대청소하는 날
    icon: sparkles
    register: casual
    partner: 룸메이트 지우
    prompt: 집이 너무 더러워요. 친한 룸메이트에게 반말로 대청소를 제안하세요. 언제 할지, 누가 어디를 맡을지도 제안하세요.
    opening_line: 와, 집이 엉망이다. 앉을 데도 없네.
    objectives:
      - label: { en: Suggest cleaning, ko: 청소 제안하기 }
        phrases: [청소, 치우다, 정리]
        follow_up: 이걸 다 어떡하지?
      - label: { en: Suggest when, ko: 청소할 시간 제안하기 }
        phrases: [$time]
        follow_up: 언제 할까?
      - label: { en: Say who cleans what, ko: 맡을 곳 나누기 }
        phrases: [화장실|욕실|부엌|주방|거실|방|설거지|베란다|빨래]
        follow_up: 나는 어디를 청소하면 돼?
    model_answers:
      - 토요일 아침에 같이 청소하자. 화장실은 내가 할게. 너는 부엌 어때?
      - 오늘 저녁에 대청소할까? 거실은 내가 치울게. 부엌은 네가 할래?
    translation:
      title: A big clean
      prompt: The flat is very dirty. In casual speech, suggest a big clean to your flatmate, who is a close friend. Suggest when to do it and who cleans which room too.
      opening_line: Wow, this place is a mess. There's nowhere to sit.
      model_answers:
        - Let's clean together on Saturday morning. I'll do the bathroom. How about you take the kitchen?
        - Shall we have a big clean this evening? I'll tidy the living room. Do you want to do the kitchen?
