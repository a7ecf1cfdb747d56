skill: ko-a2-plans
goal: travel
situations:
  - id: ko-a2-travel-immigration-desk
    title: 입국 심사
    icon: id-card
    register: formal
    partner: 입국 심사관
    prompt: 인천공항 입국 심사대입니다. 한국에 얼마 동안 있을지, 어디에서 지낼지, 무엇을 할지 계획을 말하세요. '-습니다'로 대답하세요.
    opening_line: 한국에서 일정이 어떻게 되십니까?
    objectives:
      - label: { en: Say how long you will stay, ko: 머무는 기간 말하기 }
        phrases: [$number 일|주|주일|달|개월|년|박, 까지 있다|지내다|머물다, 하루|이틀|사흘|나흘|열흘|보름|일주일, 며칠 동안]
        follow_up: 얼마 동안 계실 겁니까?
      - label: { en: Say where you are staying, ko: 숙소 말하기 }
        phrases: [호텔, 게스트하우스, 호스텔, 숙소, 친구 집, 에어비앤비, 한옥]
        follow_up: 어디에서 지내실 겁니까?
      - label: { en: Say what you will do, ko: 할 일 말하기 }
        phrases: [여행, 관광, 구경, 쇼핑, 만나다, 출장, 방문, 먹다, $city ... 가다]
        follow_up: 한국에서 무엇을 하실 겁니까?
    model_answers:
      - 일주일 동안 서울에 있는 호텔에서 지낼 겁니다. 경복궁과 시장을 구경할 계획입니다.
      - 열흘 동안 여행할 예정입니다. 부산에 있는 친구 집에서 지내려고 합니다.
    translation:
      title: At passport control
      prompt: You are at passport control at Incheon Airport. Say how long you will be in Korea, where you will stay and what you plan to do. Answer with formal -습니다 endings.
      opening_line: What are your plans in Korea?
      model_answers:
        - I will stay at a hotel in Seoul for a week. I plan to see Gyeongbokgung and the markets.
        - I am going to travel for ten days. I intend to stay at a friend's home in Busan.

  - id: ko-a2-travel-andong-tomorrow
    title: 안동 여행 계획
    icon: map
    register: polite
    partner: 민박집 할머니
    prompt: 안동의 민박집에 묵고 있어요. 내일 갈 곳은 하회마을이에요. 주인 할머니께 어디에 갈지, 몇 시에 나갈지, 뭘 타고 갈지 말하세요.
    opening_line: 내일은 뭐 할 거예요? 아침을 준비해야 해서요.
    objectives:
      - label: { en: Say where you are going, ko: 갈 곳 말하기 }
        phrases: [하회, 마을]
        follow_up: 내일 어디에 가요?
      - label: { en: Say when you will leave, ko: 나가는 시간 말하기 }
        phrases: [$clock_time, 일찍]
        follow_up: 몇 시에 나갈 거예요?
      - label: { en: Say how you will travel, ko: 교통수단 말하기 }
        phrases: [$transport]
        follow_up: 뭘 타고 갈 거예요?
    model_answers:
      - 내일은 하회마을에 갈 거예요. 아홉 시에 나가서 버스를 탈 거예요.
      - 여덟 시쯤 출발하려고 해요. 택시를 타고 하회마을을 구경하러 갈 거예요.
    translation:
      title: Plans in Andong
      prompt: You are staying at a family guesthouse in Andong. Tomorrow's destination is Hahoe Village. Tell your elderly host where you are going, what time you will leave and how you will get there.
      opening_line: What are you doing tomorrow? I need to get breakfast ready.
      model_answers:
        - Tomorrow I'm going to Hahoe Village. I'll leave at nine and take the bus.
        - I'm planning to set off at about eight. I'll take a taxi to see Hahoe Village.

  - id: ko-a2-travel-chuseok-trip
    title: 추석 연휴 계획
    icon: moon
    register: casual
    partner: 친구 수아
    prompt: 곧 추석 연휴예요. 제주도에 가는 비행기표를 샀어요. 친한 친구에게 어디에 가는지, 누구하고 가는지, 가서 뭘 할지 반말로 이야기하세요.
    opening_line: 나는 할머니 댁에 가. 너는 연휴에 뭐 해?
    objectives:
      - label: { en: Say where you are going, ko: 갈 곳 말하기 }
        phrases: [제주]
        follow_up: 어디로 가는데?
      - label: { en: Say who with, ko: 같이 가는 사람 말하기 }
        phrases: [$companion]
        follow_up: 누구랑 가?
      - label: { en: Say what you will do, ko: 할 일 말하기 }
        phrases: [$activity|한라산|바다]
        follow_up: 가서 뭐 할 거야?
    model_answers:
      - 동생이랑 제주도에 갈 거야. 바다도 보고 흑돼지도 먹을 거야.
      - 혼자 제주도에 가려고 해. 한라산에 올라갈 계획이야.
    translation:
      title: Plans for Chuseok
      prompt: The Chuseok holiday is coming. You have booked a flight to Jeju. In casual speech, tell a close friend where you are going, who with and what you will do.
      opening_line: I'm going to my grandmother's. What are you doing over the holiday?
      model_answers:
        - I'm going to Jeju with my younger sister. We'll see the sea and eat black pork.
        - I'm planning to go to Jeju on my own. I plan to hike on Hallasan.

  - id: ko-a2-travel-templestay-call
    transfer_of: ko-a2-travel-immigration-desk
    title: 템플스테이 전화
    icon: flower
    register: formal
    partner: 템플스테이 담당자
    prompt: 토요일에 템플스테이를 합니다. 절에서 확인 전화가 왔습니다. 몇 시에 도착할지, 무엇을 타고 갈지, 며칠 있을지 '-습니다'로 말하세요.
    opening_line: 월정사입니다. 토요일 일정을 확인하겠습니다.
    objectives:
      - label: { en: Say when you will arrive, ko: 도착 시간 말하기 }
        phrases: [$clock_time|$time_of_day & 도착, $clock_time ... 갈|가겠|가려고|갑니다]
        follow_up: 몇 시쯤 도착하십니까?
      - label: { en: Say how you will travel, ko: 교통수단 말하기 }
        phrases: [$transport]
        follow_up: 무엇을 타고 오십니까?
      - label: { en: Say how long you will stay, ko: 머무는 기간 말하기 }
        phrases: [$duration, 일요일|월요일 까지, 일요일|월요일 ... 떠나다|돌아가다|나오다]
        follow_up: 며칠 동안 계실 예정입니까?
    model_answers:
      - 버스를 타고 오후 두 시에 도착할 예정입니다. 이틀 동안 있을 겁니다.
      - 기차로 가려고 합니다. 세 시쯤 도착해서 일요일까지 지낼 계획입니다.
    translation:
      title: A call from the temple
      prompt: You have a temple stay on Saturday. The temple calls to confirm. With formal -습니다 endings, say when you will arrive, how you will travel and how long you will stay.
      opening_line: This is Woljeongsa Temple. I'd like to confirm your plans for Saturday.
      model_answers:
        - I expect to arrive by bus at two in the afternoon. I will stay for two days.
        - I intend to come by train. I plan to arrive at about three and stay until Sunday.

  - id: ko-a2-travel-cycling-route
    transfer_of: ko-a2-travel-andong-tomorrow
    title: 자전거 여행자
    icon: bicycle
    register: polite
    partner: 쉼터에서 만난 여행자
    prompt: 자전거 여행 중에 쉼터에서 다른 여행자를 만났어요. 오늘의 목적지는 춘천이에요. 어디까지 갈지, 언제 도착할지, 저녁에 뭘 먹을지 이야기하세요.
    opening_line: 짐이 많네요. 오늘 어디까지 가세요?
    objectives:
      - label: { en: Say how far you are going, ko: 목적지 말하기 }
        phrases: [춘천]
        follow_up: 목적지가 어디예요?
      - label: { en: Say when you will arrive, ko: 도착 시간 말하기 }
        phrases: [$time & 도착]
        follow_up: 언제쯤 도착해요?
      - label: { en: Say what you will eat, ko: 먹을 음식 말하기 }
        phrases: [$food|닭갈비|막국수 & 먹다]
        follow_up: 저녁에는 뭘 드실 거예요?
    model_answers:
      - 춘천까지 갈 거예요. 여섯 시쯤 도착해서 닭갈비를 먹을 거예요.
      - 오후에 춘천에 도착할 예정이에요. 저녁에는 막국수를 먹으려고 해요.
    translation:
      title: A fellow cyclist
      prompt: On a cycling trip you meet another traveller at a rest stop. Today's destination is Chuncheon. Say how far you are going, when you will arrive and what you will eat for dinner.
      opening_line: That's a lot of luggage. How far are you going today?
      model_answers:
        - I'm going as far as Chuncheon. I'll arrive at about six and have spicy chicken.
        - I should reach Chuncheon in the afternoon. I'm planning on buckwheat noodles for dinner.

  - id: ko-a2-travel-last-day-seoul
    transfer_of: ko-a2-travel-chuseok-trip
    title: 여행 마지막 날
    icon: airplane
    register: casual
    partner: 친구 재민
    prompt: 내일은 여행 마지막 날이고 비행기는 밤에 떠나요. 친한 친구에게 오전에 할 일, 살 선물, 공항에 갈 시간을 반말로 말하세요.
    opening_line: 벌써 내일 가? 가기 전에 뭐 할 거야?
    objectives:
      - label: { en: Give your morning plan, ko: 오전에 할 일 말하기 }
        phrases: [오전|아침 ... $verb|$activity]
        follow_up: 오전에는 뭐 할 거야?
      - label: { en: Say what you will buy, ko: 살 선물 말하기 }
        phrases: [선물, 기념품, 사다, 살 거]
        follow_up: 선물은 뭐 살 거야?
      - label: { en: Say when you will go to the airport, ko: 공항에 갈 시간 말하기 }
        phrases: [공항 & $clock_time|오후|저녁|밤]
        follow_up: 공항에는 몇 시에 가?
    model_answers:
      - 오전에 남산에 가고 선물로 김을 살 거야. 공항에는 다섯 시에 갈 거야.
      - 아침에 시장을 구경하려고 해. 가족 선물로 과자를 사고 저녁에 공항에 갈 거야.
    translation:
      title: The last day of the trip
      prompt: Tomorrow is the last day of your trip and your flight leaves at night. In casual speech, tell a close friend what you will do in the morning, what gifts you will buy and when you will go to the airport.
      opening_line: You're leaving tomorrow already? What are you doing before you go?
      model_answers:
        - In the morning I'll go to Namsan and buy dried seaweed as a gift. I'll go to the airport at five.
        - I'm planning to look round a market in the morning. I'll buy snacks for my family and go to the airport in the evening.
