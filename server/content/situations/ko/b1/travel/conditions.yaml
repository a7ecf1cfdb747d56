skill: ko-b1-conditions
goal: travel
situations:
  - id: ko-b1-travel-typhoon-plan
    title: 태풍이 온다면
    icon: thunderstorm
    register: casual
    partner: 함께 여행 중인 친구
    prompt: 친한 친구와 제주도에 있는데 내일 태풍이 올 수도 있대요. 비행기가 뜰 경우와 취소될 경우에 각각 어떻게 할지, 출근은 어떻게 할지 반말로 말하세요.
    opening_line: 뉴스 봤어? 우리 내일 서울 못 가면 어떡해?
    objectives:
      - label: { en: Plan for the flight going ahead, ko: 비행기가 뜰 때의 계획 말하기 }
        phrases: [뜨다, 공항, 예정대로, 출발, 안 오다, 그냥 가다, 타다]
        follow_up: 비행기가 뜨면 그냥 타고 갈 거야?
      - label: { en: Plan for a cancellation, ko: 취소될 때의 계획 말하기 }
        phrases: [취소, 결항, 숙소, 호텔, 하루 더, 못 가다, 안 뜨다]
        follow_up: 취소되면 어디서 자?
      - label: { en: Say what to do about work, ko: 출근 문제 말하기 }
        phrases: [회사, 출근, 휴가, 팀장, 연차, 상사, 부장]
        follow_up: 출근은 어떡하지?
    model_answers:
      - 비행기가 뜨면 예정대로 가고, 취소되면 이 숙소에서 하루 더 자자. 출근을 못 할 수도 있으니까 회사에는 미리 연락해 두자.
      - 태풍이 안 올지도 모르니까 일단 공항에 가서 비행기가 뜨면 타자. 만약 취소되면 근처 호텔을 잡고, 회사에는 휴가를 하루 더 내면 돼.
    translation:
      title: If the typhoon comes
      prompt: You are on Jeju with a close friend and a typhoon may arrive tomorrow. Say what to do if the flight leaves, what to do if it is cancelled, and what to do about work. Use casual speech (반말).
      opening_line: Seen the news? What if we can't get back to Seoul tomorrow?
      model_answers:
        - If the flight leaves, we'll go as planned, and if it's cancelled let's stay here another night. We might miss work, so let's warn the office.
        - The typhoon might miss us, so let's go to the airport and take the flight if it leaves. If it's cancelled we'll get a hotel nearby and take another day off.

  - id: ko-b1-travel-late-check-in
    title: 늦을지도 몰라요
    icon: time
    register: polite
    partner: 펜션 주인
    prompt: 펜션에 가는 길인데 고속도로가 막혀요. 주인에게 늦을 가능성을 알리세요. 여덟 시 전에 도착하면 바비큐를 하겠다고 하고, 더 늦으면 저녁을 어떻게 할지도 말하세요.
    opening_line: 몇 시쯤 오세요? 바비큐 준비를 해 둘까요?
    objectives:
      - label: { en: Say you may be late, ko: 늦을 가능성 알리기 }
        phrases: [막히다, 늦다, 밀리다]
        follow_up: 제시간에 오실 수 있어요?
      - label: { en: Say when you would want the barbecue, ko: 바비큐 조건 말하기 }
        phrases: [바비큐, 바베큐, 고기, 숯불]
        follow_up: 바비큐는 하실 거예요?
      - label: { en: Give the other dinner plan, ko: 다른 저녁 계획 말하기 }
        phrases: [휴게소, 식당, 먹고, 취소, 라면, 배달, 내일, 사다]
        follow_up: 많이 늦어지면 저녁은 어떻게 하실 거예요?
    model_answers:
      - 길이 많이 막혀서 늦을지도 몰라요. 여덟 시 전에 도착하면 바비큐를 할게요. 더 늦어지면 휴게소에서 먹고 갈게요.
      - 차가 밀려서 아홉 시가 넘을 수도 있어요. 여덟 시까지 갈 수 있으면 바비큐를 부탁드리고, 안 되면 그냥 배달을 시킬게요.
    translation:
      title: We might be late
      prompt: You are driving to a holiday cottage and the motorway is jammed. Tell the owner you may be late. Say you will have the barbecue if you arrive before eight, and what you will do for dinner otherwise.
      opening_line: What time will you be here? Shall I set up the barbecue?
      model_answers:
        - The traffic's bad, so we might be late. If we arrive before eight, we'll have the barbecue. If we're any later, we'll eat at a service station on the way.
        - With this traffic it could be after nine. If we can make it by eight, we'd like the barbecue; if not, we'll just order in.

  - id: ko-b1-travel-island-tour-terms
    title: 투어를 예약할까 말까
    icon: ticket
    register: polite
    partner: 여행사 직원
    prompt: 남이섬 투어에 관심이 있지만 친구가 못 갈 수도 있어요. 그 가능성을 말하고, 영어 안내가 있고 무료 취소가 되면 예약하겠다고 하세요.
    opening_line: 토요일 남이섬 투어, 두 분 예약해 드릴까요?
    objectives:
      - label: { en: Say your friend may not come, ko: 친구가 못 갈 가능성 말하기 }
        phrases: [친구, 일행, 혼자]
        follow_up: 두 분 다 확실히 가세요?
      - label: { en: Ask for a tour in English, ko: 영어 안내 조건 말하기 }
        phrases: [영어, 가이드, 통역]
        follow_up: 안내는 한국어로 해도 괜찮으세요?
      - label: { en: Ask for free cancellation, ko: 무료 취소 조건 말하기 }
        phrases: [취소, 환불, 수수료]
        follow_up: 취소하시면 수수료가 있는데 괜찮으세요?
    model_answers:
      - 친구가 일이 생겨서 못 갈 수도 있어요. 전날까지 무료로 취소할 수 있고 영어 안내도 있으면 지금 예약할게요.
      - 영어로 안내해 주는 가이드가 있다면 가고 싶어요. 그런데 친구가 못 올지도 몰라서요. 그럴 경우에 무료로 취소할 수 있으면 두 명 예약할게요.
    translation:
      title: To book or not to book
      prompt: You like the Nami Island tour, but your friend might not make it. Say so, and offer to book provided there is an English-speaking guide and free cancellation.
      opening_line: Shall I book two places on Saturday's Nami Island tour?
      model_answers:
        - Something's come up and my friend may not be able to go. If I can cancel for free until the day before and there's an English-speaking guide, I'll book now.
        - I'd like to go if there's an English-speaking guide. But my friend might not come. If I can cancel for free in that case, I'll book for two.

  - id: ko-b1-travel-sunrise-clouds
    transfer_of: ko-b1-travel-typhoon-plan
    title: 해돋이를 볼 수 있을까
    icon: partly-sunny
    register: casual
    partner: 사촌 동생
    prompt: 사촌 동생과 정동진에 왔는데 내일 아침 날씨가 확실하지 않아요. 맑을 때와 흐릴 때의 계획을 말하고, 동생이 못 일어나면 어떻게 할지도 반말로 말하세요.
    opening_line: 내일 해 뜨는 거 볼 수 있을까? 나 못 일어날 것 같은데.
    objectives:
      - label: { en: Plan for clear skies, ko: 맑을 때의 계획 말하기 }
        phrases: [맑다, 날씨 좋다, 해돋이, 일출, 바닷가, 해 보다, 해 뜨다]
        follow_up: 날씨가 좋으면 몇 시에 나가?
      - label: { en: Plan for cloudy weather, ko: 흐릴 때의 계획 말하기 }
        phrases: [흐리다, 구름, 비, 안 좋다]
        follow_up: 흐리면 뭐 해?
      - label: { en: Plan for oversleeping, ko: 못 일어날 때의 계획 말하기 }
        phrases: [일어나다, 깨우다, 혼자, 알람, 사진]
        follow_up: 내가 못 일어나면 어떡해?
    model_answers:
      - 날씨가 맑으면 여섯 시에 바닷가로 나가자. 흐리면 푹 자고 순두부나 먹으러 가고. 네가 못 일어나면 내가 깨워 줄게.
      - 날씨가 좋으면 일출 보러 가자. 구름이 많으면 못 볼 수도 있으니까 그냥 카페에 가고. 네가 안 일어나면 나 혼자 갈 거야.
    translation:
      title: Will we see the sunrise?
      prompt: You are in Jeongdongjin with a younger cousin and tomorrow's weather is uncertain. Give a plan for clear skies, one for clouds, and one for your cousin not waking up. Use casual speech (반말).
      opening_line: Will we see the sunrise tomorrow? I don't think I'll be able to get up.
      model_answers:
        - If it's clear, let's go to the beach at six. If it's cloudy, we'll sleep in and go for soft tofu. If you can't get up, I'll wake you.
        - If it's fine, let's go and see the sunrise. If it's cloudy we may not see it, so we'll just go to a café. If you don't get up, I'm going on my own.

  - id: ko-b1-travel-tight-connection
    transfer_of: ko-b1-travel-late-check-in
    title: 아슬아슬한 환승
    icon: airplane
    register: polite
    partner: 항공사 직원
    prompt: 비행기가 늦어져서 인천에서 환승을 못 할 수도 있어요. 직원에게 그 가능성을 말하세요. 놓칠 경우에 원하는 항공편과, 하룻밤 묵어야 할 경우에 필요한 것도 말하세요.
    opening_line: 출발이 사십 분 늦어집니다. 혹시 환승하시나요?
    objectives:
      - label: { en: Say you may miss the connection, ko: 환승을 못 할 가능성 말하기 }
        phrases: [환승, 갈아타다, 놓치다, 연결, 비행기|항공편 ... 못 타다]
        follow_up: 환승 시간은 충분하세요?
      - label: { en: Say which flight you would take, ko: 원하는 항공편 말하기 }
        phrases: [다음|다른|빠른|저녁|아침 비행기|항공편|편, 바꾸다, 가장 빠르다, 다시 예약]
        follow_up: 놓치시면 어떻게 해 드릴까요?
      - label: { en: Say what you need overnight, ko: 하룻밤 묵을 때 필요한 것 말하기 }
        phrases: [호텔, 숙소, 숙박, 식사, 방, 바우처, 잘 곳]
        follow_up: 내일 출발하시게 되면 따로 필요한 게 있으세요?
    model_answers:
      - 네, 그러면 인천에서 비행기를 놓칠 수도 있어요. 놓치면 다음 항공편으로 바꿔 주세요. 내일까지 기다려야 한다면 호텔도 필요해요.
      - 환승 시간이 한 시간뿐이라서 못 탈지도 몰라요. 그럴 경우에는 제일 빠른 비행기를 타고 싶어요. 하룻밤 묵게 되면 숙소를 부탁드려요.
    translation:
      title: A tight connection
      prompt: Your flight is late and you may miss your connection at Incheon. Tell the agent. Say which flight you want if you miss it, and what you need if you must stay overnight.
      opening_line: Departure is forty minutes late. Do you have a connecting flight?
      model_answers:
        - Yes, so I could miss my flight at Incheon. If I do, please move me to the next one. If I have to wait until tomorrow, I'll need a hotel too.
        - I only have an hour to transfer, so I might not make it. In that case I'd like the earliest flight. If I end up staying overnight, please arrange a room.

  - id: ko-b1-travel-extra-nights
    transfer_of: ko-b1-travel-island-tour-terms
    title: 며칠 더 묵을까요
    icon: bed
    register: polite
    partner: 민박 주인
    prompt: 통영이 마음에 들어서 더 머물지도 몰라요. 민박 주인에게 그 가능성을 말하고, 방과 가격에 대한 조건을 하나씩 말하세요.
    opening_line: 내일 나가시는 거 맞죠? 다음 예약을 받아도 될까요?
    objectives:
      - label: { en: Say you may stay longer, ko: 더 머물 가능성 말하기 }
        phrases: [더 있다|머물다|묵다|지내다|자다, 연장, 이틀, 며칠]
        follow_up: 혹시 더 계실 생각도 있으세요?
      - label: { en: Give a condition about the room, ko: 방 조건 말하기 }
        phrases: [방, 바다, 전망]
        follow_up: 더 계시게 되면 방을 옮겨도 괜찮으세요?
      - label: { en: Give a condition about the price, ko: 가격 조건 말하기 }
        phrases: [$price, 깎다, 숙박비]
        follow_up: 주말에는 만 원 더 비싼데 괜찮으세요?
    model_answers:
      - 통영이 너무 좋아서 이틀 더 있을지도 몰라요. 지금 방을 계속 쓸 수 있고 가격도 같으면 연장할게요.
      - 며칠 더 묵을 수도 있어요. 바다가 보이는 방이 있다면 그 방으로 옮기고 싶어요. 숙박비를 조금 깎아 주시면 오늘 바로 결정할게요.
    translation:
      title: Staying a little longer
      prompt: You love Tongyeong and might stay on. Tell the guesthouse owner, and give one condition about the room and one about the price.
      opening_line: You're leaving tomorrow, right? Can I take the next booking?
      model_answers:
        - I like Tongyeong so much I might stay two more days. If I can keep this room at the same price, I'll extend.
        - I may stay a few more days. If you have a sea-view room, I'd like to move there. If you take a bit off the rate, I'll decide today.
