skill: en-a2-invite-and-suggest
goal: study
situations:
  - id: en-a2-study-study-together
    title: Studying for the exam together
    icon: library
    register: casual
    partner: Classmate
    prompt: The history exam is next week, and your classmate is worried. Invite her to study with you. Suggest a place and a time.
    opening_line: I'll never remember all these dates by myself.
    objectives:
      - label: { en: Invite her to study, ko: 같이 공부하자고 하기 }
        phrases: [study|review|prepare|practice|quiz]
        follow_up: I hate studying alone. Any ideas?
      - label: { en: Suggest a place, ko: 장소 제안하기 }
        phrases: [$place]
        follow_up: Where should we go?
      - label: { en: Suggest a time, ko: 시간 제안하기 }
        phrases: [$time|$day]
        follow_up: When are you free?
    model_answers:
      - Do you want to study together? Let's meet at the library tomorrow at three.
      - Why don't we review for the exam together? How about the café on Saturday morning?
    translation:
      title: 같이 시험공부하기
      prompt: 다음 주가 역사 시험인데 반 친구가 걱정해요. 같이 공부하자고 하고 장소와 시간을 제안하세요.
      opening_line: 이 많은 연도를 혼자서는 절대 못 외우겠어.
      model_answers:
        - 같이 공부할래? 내일 3시에 도서관에서 만나자.
        - 같이 시험공부하는 건 어때? 토요일 아침에 카페 어때?

  - id: en-a2-study-presentation-topic
    title: A topic for the presentation
    icon: bulb
    register: casual
    partner: Project partner
    prompt: You and a partner must give a talk about a country. Suggest a country. Suggest how to share the work, and a day to practice.
    opening_line: I have no idea where to start. Do you?
    objectives:
      - label: { en: Suggest a country, ko: 나라 제안하기 }
        phrases: [$country]
        follow_up: Which country should we talk about?
      - label: { en: Suggest how to share the work, ko: 역할 분담 제안하기 }
        phrases:
          - slide|research|write|photo|half|part|split|share|divide|script|information
          - you ... and|but i
          - i ... and|but you
        follow_up: Who does what?
      - label: { en: Suggest a day to practice, ko: 연습할 날 제안하기 }
        phrases: [practice|rehearse|meet & $day]
        follow_up: When can we practice?
    model_answers:
      - How about Mexico? I can make the slides, and you can do the research. Let's practice on Thursday.
      - Why don't we talk about Korea? We could each write half. Shall we practice tomorrow?
    translation:
      title: 발표 주제 정하기
      prompt: 짝과 함께 한 나라에 대해 발표해야 해요. 나라를 하나 제안하세요. 일을 어떻게 나눌지, 언제 연습할지도 제안하세요.
      opening_line: 어디서부터 시작해야 할지 모르겠어. 넌?
      model_answers:
        - 멕시코 어때? 내가 슬라이드를 만들고 네가 조사를 하면 돼. 목요일에 연습하자.
        - 한국에 대해 발표하는 건 어때? 반씩 쓰면 되잖아. 내일 연습할까?

  - id: en-a2-study-class-dinner
    title: Inviting your teacher
    icon: restaurant
    register: polite
    partner: Your teacher
    prompt: Your course ends this week, and the class is having dinner at a Korean restaurant on Friday at seven. Invite your teacher. Say where and when it is.
    opening_line: You all look excited today. What's going on?
    objectives:
      - label: { en: Invite your teacher, ko: 선생님 초대하기 }
        phrases: [dinner|join, come ... us]
        follow_up: Are you planning something? Is it only for students?
      - label: { en: Say where, ko: 장소 말하기 }
        phrases: [restaurant]
        follow_up: Where is it?
      - label: { en: Say when, ko: 시간 말하기 }
        phrases: [friday|seven]
        follow_up: When is it?
    model_answers:
      - We're having a class dinner at a Korean restaurant on Friday at seven. Would you like to join us?
      - Are you free on Friday at seven? We'd like to invite you to dinner at a Korean restaurant.
    translation:
      title: 선생님 초대하기
      prompt: 이번 주에 과정이 끝나서 금요일 7시에 한식당에서 반 회식을 해요. 선생님을 초대하고 장소와 시간을 알려 드리세요.
      opening_line: 오늘 다들 신나 보이네요. 무슨 일이에요?
      model_answers:
        - 금요일 7시에 한식당에서 반 회식을 해요. 같이 가시겠어요?
        - 금요일 7시에 시간 되세요? 한식당에서 하는 저녁 식사에 선생님을 초대하고 싶어요.

  - id: en-a2-study-language-exchange
    transfer_of: en-a2-study-study-together
    title: A language exchange
    icon: language
    register: casual
    partner: Exchange student
    prompt: A Canadian student is learning Korean, and you need English practice. Suggest that you help each other. Suggest how often to meet and where.
    opening_line: Korean is so hard, and I have nobody to speak it with.
    objectives:
      - label: { en: Suggest helping each other, ko: 서로 돕자고 제안하기 }
        phrases: [korean|english|exchange, each other, practice together]
        follow_up: Do you know anyone who can help?
      - label: { en: Suggest how often, ko: 만날 횟수 제안하기 }
        phrases: [$frequency, $weekday]
        follow_up: How often should we meet?
      - label: { en: Suggest where, ko: 장소 제안하기 }
        phrases: [$place, online|zoom|here]
        follow_up: Where's a good place?
    model_answers:
      - Why don't we practice Korean and English together? We could meet twice a week at the campus café.
      - Let's do a language exchange! How about meeting every Tuesday in the student lounge?
    translation:
      title: 언어 교환
      prompt: 캐나다 학생이 한국어를 배우고 있고, 나는 영어 연습이 필요해요. 서로 돕자고 제안하세요. 얼마나 자주, 어디서 만날지도 제안하세요.
      opening_line: 한국어 너무 어려운데 같이 말해 볼 사람이 없어.
      model_answers:
        - 한국어랑 영어를 같이 연습하는 건 어때? 일주일에 두 번 학교 카페에서 만나면 되잖아.
        - 언어 교환 하자! 화요일마다 학생 휴게실에서 만나는 거 어때?

  - id: en-a2-study-club-fundraiser
    transfer_of: en-a2-study-presentation-topic
    title: Money for the club trip
    icon: cash
    register: casual
    partner: Club president
    prompt: Your photo club needs money for a trip. Suggest something the club could sell. Suggest a good place on campus and a day to do it.
    opening_line: We need another three hundred dollars. Does anyone have an idea?
    objectives:
      - label: { en: Suggest something to sell, ko: 팔 것 제안하기 }
        phrases: [sell|sale|postcard|calendar|poster|photo]
        follow_up: What could we sell?
      - label: { en: Suggest a place, ko: 장소 제안하기 }
        phrases: [$place]
        follow_up: Where should we do it?
      - label: { en: Suggest a day, ko: 날짜 제안하기 }
        phrases: [$day, festival]
        follow_up: Which day is best?
    model_answers:
      - Why don't we sell postcards of our photos? We could set up a table outside the library on Friday.
      - Let's sell coffee and cookies. How about next Monday, in front of the main gate?
    translation:
      title: 동아리 여행 경비 모으기
      prompt: 사진 동아리에 여행 경비가 필요해요. 동아리에서 팔 만한 것을 제안하세요. 교내의 좋은 장소와 날짜도 제안하세요.
      opening_line: 300달러가 더 필요해. 좋은 생각 있는 사람?
      model_answers:
        - 우리 사진으로 엽서를 만들어 파는 건 어때? 금요일에 도서관 앞에 테이블을 놓으면 돼.
        - 커피랑 쿠키를 팔자. 다음 주 월요일에 정문 앞에서 하는 거 어때?

  - id: en-a2-study-new-student-club
    transfer_of: en-a2-study-class-dinner
    title: Come to the hiking club
    icon: walk
    register: casual
    partner: New student
    prompt: A new student has no weekend plans. Your hiking club meets at the main gate on Saturday at nine. Invite him. Say when and where you meet, and suggest what to bring or wear.
    opening_line: Weekends here are so quiet. I just stay in my room.
    objectives:
      - label: { en: Invite him to the club, ko: 동아리에 초대하기 }
        phrases: [hike|club]
        follow_up: What do you do on weekends?
      - label: { en: Say when and where, ko: 시간과 장소 말하기 }
        phrases: [saturday|nine|gate]
        follow_up: When and where do you meet?
      - label: { en: Suggest what to bring or wear, ko: 준비물이나 옷차림 제안하기 }
        phrases: [bring|wear|shoe|water|jacket]
        follow_up: Do I need to bring anything?
    model_answers:
      - Would you like to join our hiking club? We meet at the main gate on Saturday at nine. Bring some water!
      - Why don't you come hiking with us on Saturday? Let's meet at the gate at nine. You should wear comfortable shoes.
    translation:
      title: 등산 동아리에 와 봐
      prompt: 새로 온 학생이 주말에 할 일이 없대요. 우리 등산 동아리는 토요일 9시에 정문에서 모여요. 그 학생을 초대하세요. 모이는 시간과 장소를 말하고, 준비물이나 옷차림도 알려 주세요.
      opening_line: 여기 주말은 너무 조용해. 난 그냥 방에만 있어.
      model_answers:
        - 우리 등산 동아리에 올래? 토요일 9시에 정문에서 모여. 물 좀 챙겨 와!
        - 토요일에 우리랑 등산 가는 거 어때? 9시에 정문에서 만나자. 편한 신발을 신고 오는 게 좋아.
