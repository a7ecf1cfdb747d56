skill: ko-a2-suggestions
goal: work
situations:
  - id: ko-a2-work-lunch-invitation
    title: 점심 같이 해요
    icon: restaurant
    register: polite
    partner: 새로 온 동료
    prompt: 새 동료가 매일 혼자 점심을 먹어요. 회사 앞에 맛있는 칼국숫집이 있어요. 점심을 같이 먹자고 하고, 메뉴와 만날 시간을 제안하세요.
    opening_line: 벌써 열한 시 반이네요. 배고프지 않으세요?
    objectives:
      - label: { en: Invite them to lunch, ko: 점심을 같이 먹자고 하기 }
        phrases: [점심|밥|식사|먹다 & 같이|함께|저하고|저랑|우리]
        follow_up: 오늘 점심은 누구하고 드세요?
      - label: { en: Suggest what to eat, ko: 메뉴 제안하기 }
        phrases: [칼국수|칼국숫집|국수, $food]
        follow_up: 근처에 뭐가 맛있어요?
      - label: { en: Suggest a time, ko: 시간 제안하기 }
        phrases: [$clock_time, $duration 후|뒤, 지금]
        follow_up: 몇 시에 갈까요?
    model_answers:
      - 오늘 같이 점심 드실래요? 회사 앞 칼국수 어때요? 열두 시에 만나요.
      - 저하고 칼국수 먹으러 가실래요? 열두 시 십 분에 출발할까요?
    translation:
      title: Lunch together
      prompt: A new colleague has lunch alone every day. There is a good noodle-soup place outside the office. Invite them to lunch, and suggest what to eat and when to meet.
      opening_line: It's half past eleven already. Aren't you hungry?
      model_answers:
        - Shall we have lunch together today? How about noodle soup at the place just outside the office? Let's meet at twelve.
        - Would you like to go for noodle soup with me? Shall we leave at ten past twelve?

  - id: ko-a2-work-farewell-gift
    title: 송별 선물
    icon: gift
    register: polite
    partner: 동료 혜진 씨
    prompt: 김 대리님이 이번 금요일에 회사를 떠나세요. 대리님은 커피와 등산을 좋아하세요. 동료에게 선물을 제안하고, 한 사람이 낼 돈과 사러 갈 날도 제안하세요.
    opening_line: 김 대리님 선물을 뭐로 하면 좋을까요?
    objectives:
      - label: { en: Suggest a present, ko: 선물 제안하기 }
        phrases: [커피|컵|텀블러|등산|모자|가방|물병|장갑|꽃|상품권]
        follow_up: 대리님이 뭘 좋아하실까요?
      - label: { en: Suggest an amount, ko: 금액 제안하기 }
        phrases: [$number 원, 만원|천원]
        follow_up: 한 사람이 얼마씩 낼까요?
      - label: { en: Suggest when to buy it, ko: 사러 갈 날 제안하기 }
        phrases: [$time & 사다|가다|사러]
        follow_up: 언제 사러 갈까요?
    model_answers:
      - 등산 모자는 어때요? 만 원씩 모아서 내일 같이 사러 갈까요?
      - 커피잔을 선물하는 게 어때요? 오천 원씩 내고 오늘 퇴근 후에 사러 가요.
    translation:
      title: A leaving present
      prompt: Ms Kim is leaving the company this Friday. She likes coffee and hiking. Suggest a present to your colleague, along with how much each person should give and when to buy it.
      opening_line: What should we get Ms Kim?
      model_answers:
        - How about a hiking hat? Shall we put in 10,000 won each and go and buy it together tomorrow?
        - Why don't we give her a coffee cup? Let's each give 5,000 won and buy it after work today.

  - id: ko-a2-work-client-meeting-time
    title: 미팅 날짜 잡기
    icon: calendar
    register: formal
    partner: 거래처 부장
    prompt: 거래처에 새 제품을 보여 주려고 합니다. 전화로 만날 요일과 시간, 장소를 제안하세요. 중요한 고객이니까 '-습니다'로 말하세요.
    opening_line: 새 제품을 직접 보고 싶습니다. 언제가 좋겠습니까?
    objectives:
      - label: { en: Suggest a day, ko: 요일 제안하기 }
        phrases: [$weekday, $day & 만나다|뵙다|뵐|어떠|어떻|제품|오시]
        follow_up: 무슨 요일이 좋으십니까?
      - label: { en: Suggest a time, ko: 시간 제안하기 }
        phrases: [$clock_time|오전|오후]
        follow_up: 몇 시에 뵐까요?
      - label: { en: Suggest a place, ko: 장소 제안하기 }
        phrases: [회사|사무실|회의실|본사|공장|호텔|카페|매장|로비]
        follow_up: 어디에서 만나면 되겠습니까?
    model_answers:
      - 수요일 오후 두 시는 어떠십니까? 저희 사무실에서 제품을 보여 드리겠습니다.
      - 다음 주 화요일 열 시에 저희 회사로 오시겠습니까? 회의실에서 뵙겠습니다.
    translation:
      title: Setting up a meeting
      prompt: You want to show a client your new product. On the phone, suggest a day, a time and a place to meet. It is an important client, so use formal -습니다 endings.
      opening_line: I'd like to see the new product in person. When would be good?
      model_answers:
        - How about two o'clock on Wednesday? I will show you the product at our office.
        - Would you come to our office at ten next Tuesday? I will see you in the meeting room.

  - id: ko-a2-work-badminton-club
    transfer_of: ko-a2-work-lunch-invitation
    title: 퇴근 후 배드민턴
    icon: tennisball
    register: casual
    partner: 입사 동기 현우
    prompt: 회사 배드민턴 모임에 나가고 있어요. 모임은 목요일 저녁, 장소는 구청 체육관이에요. 친한 입사 동기를 반말로 초대하고 시간과 장소를 알려 주세요.
    opening_line: 요즘 앉아만 있어서 몸이 너무 무거워.
    objectives:
      - label: { en: Invite him to the club, ko: 배드민턴 모임에 초대하기 }
        phrases: [배드민턴]
        follow_up: 무슨 운동이 좋을까?
      - label: { en: Say when, ko: 모임 시간 말하기 }
        phrases: [목요일]
        follow_up: 언제 하는데?
      - label: { en: Say where, ko: 장소 말하기 }
        phrases: [체육관, 구청]
        follow_up: 어디에서 해?
    model_answers:
      - 그럼 나랑 배드민턴 칠래? 목요일 저녁에 구청 체육관에서 해.
      - 우리 배드민턴 모임에 오는 게 어때? 목요일에 퇴근하고 체육관에 같이 가자.
    translation:
      title: Badminton after work
      prompt: You belong to the company badminton club. It meets on Thursday evenings at the district gym. In casual speech, invite a close friend who joined the company with you, and say when and where.
      opening_line: I've done nothing but sit lately. I feel so sluggish.
      model_answers:
        - Want to play badminton with me, then? It's on Thursday evenings at the district gym.
        - Why not come to our badminton club? Let's go to the gym together after work on Thursday.

  - id: ko-a2-work-rainy-day-sale
    transfer_of: ko-a2-work-farewell-gift
    title: 비 오는 날 행사
    icon: rainy
    register: polite
    partner: 카페 사장
    prompt: 카페에서 일하는데 비 오는 날에는 손님이 적어요. 사장님께 행사 하나를 제안하세요. 언제 할지, 어떻게 알릴지도 제안하세요.
    opening_line: 오늘도 손님이 없네요. 좋은 생각 없어요?
    objectives:
      - label: { en: Suggest a promotion, ko: 행사 제안하기 }
        phrases: [할인, 세일, 무료, 싸게, 쿠폰, 쿠키, 선물, 서비스, 이벤트, 깎다, 하나|잔 더]
        follow_up: 어떤 행사를 하면 좋을까요?
      - label: { en: Say when to run it, ko: 언제 할지 말하기 }
        phrases: [비 오다|올|오는|오면, 장마, 다음|이번 주|달, 내일 부터]
        follow_up: 언제 하는 게 좋을까요?
      - label: { en: Say how to advertise it, ko: 알리는 방법 말하기 }
        phrases: [포스터, 인스타, sns, 에스엔에스, 인터넷, 광고, 문자, 붙이다, 올리다, 전단지, 알리다]
        follow_up: 손님들한테 어떻게 알릴까요?
    model_answers:
      - 비 오는 날에 커피를 할인하는 게 어때요? 문 앞에 포스터를 붙일까요?
      - 비가 오면 쿠키를 무료로 주는 건 어떠세요? 인스타그램에 올리면 좋겠어요.
    translation:
      title: A rainy-day offer
      prompt: The café where you work is quiet on rainy days. Suggest a promotion to the owner. Suggest when to run it and how to advertise it too.
      opening_line: No customers again today. Any good ideas?
      model_answers:
        - How about discounting coffee on rainy days? Shall we put a poster by the door?
        - What about giving out free cookies when it rains? It would be good to post it on Instagram.

  - id: ko-a2-work-autumn-workshop
    transfer_of: ko-a2-work-client-meeting-time
    title: 가을 워크숍
    icon: leaf
    register: formal
    partner: 본부장
    prompt: 회의에서 가을 워크숍 이야기를 합니다. 본부장님께 갈 곳, 날짜, 함께 할 활동을 제안하세요. 회의 중이니까 '-습니다'로 말하세요.
    opening_line: 올해 워크숍은 어떻게 하면 좋겠습니까?
    objectives:
      - label: { en: Suggest a place, ko: 갈 곳 제안하기 }
        phrases: [$city, 가평|양평|남이섬|강원도|산|바다|설악산|캠핑장|리조트|펜션]
        follow_up: 어디로 가면 좋겠습니까?
      - label: { en: Suggest a date, ko: 날짜 제안하기 }
        phrases: [$month, $weekday, 다음|이번 달|주]
        follow_up: 날짜는 언제가 좋겠습니까?
      - label: { en: Suggest an activity, ko: 활동 제안하기 }
        phrases: [$hobby, 바비큐, 단풍, 구경, 고기, 식사]
        follow_up: 가서 무엇을 하면 좋겠습니까?
    model_answers:
      - 시월 둘째 주 금요일에 가평으로 가는 것이 어떻습니까? 함께 등산을 하면 좋겠습니다.
      - 다음 달 첫째 주에 강릉으로 가면 어떻겠습니까? 바닷가에서 다 같이 자전거를 타면 좋을 것 같습니다.
    translation:
      title: The autumn away day
      prompt: Your meeting turns to the autumn away day. Suggest a place, a date and a group activity to the division head. You are in a meeting, so use formal -습니다 endings.
      opening_line: What should we do for this year's away day?
      model_answers:
        - How about going to Gapyeong on the second Friday of October? It would be good to go hiking together.
        - What about going to Gangneung in the first week of next month? I think it would be nice to cycle along the coast together.
