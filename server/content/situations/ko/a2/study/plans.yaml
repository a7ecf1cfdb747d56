skill: ko-a2-plans
goal: study
situations:
  - id: ko-a2-study-exam-preparation
    title: 토픽 준비
    icon: calendar
    register: polite
    partner: 한국어 선생님
    prompt: 토픽 시험을 신청하려고 해요. 선생님께 언제 시험을 볼지, 하루에 얼마나 공부할지, 뭘 더 연습할지 계획을 말하세요.
    opening_line: 토픽을 본다고 들었어요. 어떻게 준비할 거예요?
    objectives:
      - label: { en: Say when you will take it, ko: 언제 시험을 볼지 말하기 }
        phrases: [$future_time]
        follow_up: 시험은 언제 볼 거예요?
      - label: { en: Say how long you will study, ko: 하루 공부 시간 말하기 }
        phrases: [$number 시간|분]
        follow_up: 하루에 얼마나 공부할 거예요?
      - label: { en: Say what you will practise, ko: 연습할 것 말하기 }
        phrases: [듣기|읽기|쓰기|말하기|문법|단어|어휘|문제]
        follow_up: 뭘 더 연습할 거예요?
    model_answers:
      - 사월에 시험을 볼 거예요. 매일 두 시간씩 공부하고 듣기를 더 연습하려고 해요.
      - 토픽은 다음 달에 보려고 해요. 하루에 한 시간씩 단어를 외울 계획이에요.
    translation:
      title: Preparing for TOPIK
      prompt: You are going to register for TOPIK. Tell your teacher when you will take it, how long you will study each day and what you will practise more.
      opening_line: I hear you're taking TOPIK. How are you going to prepare?
      model_answers:
        - I'm taking the test in April. I plan to study for two hours a day and practise listening more.
        - I'm planning to take TOPIK next month. I plan to memorise vocabulary for an hour a day.

  - id: ko-a2-study-winter-vacation
    title: 겨울 방학 계획
    icon: snow
    register: casual
    partner: 친구 나래
    prompt: 오늘 기말시험이 끝났어요. 친한 친구에게 방학에 어디에서 지낼지, 뭘 배울지, 언제 학교에 돌아올지 반말로 이야기하세요.
    opening_line: 드디어 방학이다! 너는 뭐 할 거야?
    objectives:
      - label: { en: Say where you will be, ko: 지낼 곳 말하기 }
        phrases: [$place|$country & 지내다|있다|가다|보내다]
        follow_up: 방학에 어디에 있을 거야?
      - label: { en: Say what you will learn, ko: 배울 것 말하기 }
        phrases: [배우다, 배울, 공부, 연습]
        follow_up: 뭐 배울 거야?
      - label: { en: Say when you will be back, ko: 언제 돌아올지 말하기 }
        phrases: [돌아오다|오다|개강 & $future_time|말|전]
        follow_up: 학교에는 언제 와?
    model_answers:
      - 고향에 가서 운전을 배울 거야. 2월 말에 돌아오려고 해.
      - 서울에서 지내면서 수영을 배우려고 해. 학교에는 삼월에 올 거야.
    translation:
      title: Winter vacation plans
      prompt: Finals ended today. In casual speech, tell a close friend where you will spend the vacation, what you will learn and when you will be back on campus.
      opening_line: Vacation at last! What are you going to do?
      model_answers:
        - I'm going to go home and learn to drive. I plan to come back at the end of February.
        - I'm planning to stay in Seoul and learn to swim. I'll be back on campus in March.

  - id: ko-a2-study-presentation-topic
    title: 발표 주제 정하기
    icon: easel
    register: formal
    partner: 한국 문화 교수
    prompt: 한국 문화 수업에서 발표를 합니다. 맡은 주제는 전통 시장입니다. 교수님께 주제, 조사 방법, 준비를 끝낼 날을 '-습니다'로 말하세요.
    opening_line: 발표 계획을 간단히 말해 보세요.
    objectives:
      - label: { en: Give your topic, ko: 주제 말하기 }
        phrases: [시장]
        follow_up: 주제는 무엇입니까?
      - label: { en: Say how you will research it, ko: 조사 방법 말하기 }
        phrases: [인터뷰, 사진, 인터넷, 책, 도서관, 직접, 묻다, 조사, 자료, 방문]
        follow_up: 어떻게 조사할 겁니까?
      - label: { en: Say when you will be ready, ko: 언제까지 준비할지 말하기 }
        phrases: [$future_time & 끝내다|까지|준비]
        follow_up: 언제까지 준비할 수 있습니까?
    model_answers:
      - 전통 시장에 대해 발표하려고 합니다. 상인들을 인터뷰하고 금요일까지 준비를 끝낼 계획입니다.
      - 주제는 전통 시장입니다. 직접 가서 사진을 찍을 겁니다. 다음 주까지 준비하겠습니다.
    translation:
      title: Your presentation topic
      prompt: You are giving a presentation in Korean culture class. Your topic is traditional markets. With formal -습니다 endings, tell the professor your topic, how you will research it and when you will be ready.
      opening_line: Briefly tell me your plan for the presentation.
      model_answers:
        - I intend to present on traditional markets. I plan to interview stallholders and be ready by Friday.
        - My topic is traditional markets. I will go there and take photos. I will be ready by next week.

  - id: ko-a2-study-driving-school
    transfer_of: ko-a2-study-exam-preparation
    title: 운전 학원 등록
    icon: speedometer
    register: polite
    partner: 운전 학원 상담원
    prompt: 운전면허를 따려고 학원에 왔어요. 상담원에게 언제부터 다닐지, 일주일에 몇 번 올지, 면허 시험은 언제 볼지 계획을 말하세요.
    opening_line: 등록하러 오셨어요? 일정은 어떻게 생각하고 계세요?
    objectives:
      - label: { en: Say when you will start, ko: 언제 시작할지 말하기 }
        phrases: [$future_time ... 부터|시작]
        follow_up: 언제부터 나오실 거예요?
      - label: { en: Say how often you will come, ko: 몇 번 올지 말하기 }
        phrases: [$number 번|회, 매일, 마다, 매주]
        follow_up: 일주일에 몇 번 오실 거예요?
      - label: { en: Say when you will take the test, ko: 언제 시험을 볼지 말하기 }
        phrases: [시험|면허]
        follow_up: 시험은 언제쯤 보실 거예요?
    model_answers:
      - 다음 주부터 일주일에 세 번 올 거예요. 면허 시험은 유월에 보려고 해요.
      - 월요일에 시작해서 매일 연습하려고 해요. 한 달 후에 시험을 볼 계획이에요.
    translation:
      title: Starting driving school
      prompt: You have come to a driving school to get your licence. Tell the adviser when you will start, how many times a week you will come and when you will take the test.
      opening_line: Here to enrol? What schedule do you have in mind?
      model_answers:
        - I'll come three times a week from next week. I plan to take the driving test in June.
        - I'm planning to start on Monday and practise every day. I plan to take the test in a month.

  - id: ko-a2-study-after-language-course
    transfer_of: ko-a2-study-winter-vacation
    title: 어학당을 마치고
    icon: school
    register: casual
    partner: 친구 건우
    prompt: 오늘은 어학당 수료식이에요. 친한 친구에게 앞으로 어디에서 살지, 무슨 일을 할지, 한국어는 어떻게 계속 공부할지 반말로 이야기하세요.
    opening_line: 수료 축하해! 이제 어떻게 할 거야?
    objectives:
      - label: { en: Say where you will live, ko: 살 곳 말하기 }
        phrases: [$city|$country|고향 & 살다|살|돌아가다|남다|있다|이사|지내다]
        follow_up: 앞으로 어디에서 살 거야?
      - label: { en: Say what you will do, ko: 할 일 말하기 }
        phrases: [취직, 취업, 회사, 대학, 일하다, 일자리, 일 찾다, $job]
        follow_up: 무슨 일을 할 거야?
      - label: { en: Say how you will keep up Korean, ko: 한국어 공부 계획 말하기 }
        phrases: [한국어 & 공부|연습|배우다|드라마|수업|책|친구]
        follow_up: 한국어 공부는 어떻게 할 거야?
    model_answers:
      - 회사에 취직해서 서울에서 살 거야. 한국어는 드라마로 계속 공부하려고 해.
      - 고향에 돌아가서 대학원에 가려고 해. 한국어 수업은 온라인으로 들을 거야.
    translation:
      title: After the language course
      prompt: Today is your language course graduation. In casual speech, tell a close friend where you will live, what you will do and how you will keep up your Korean.
      opening_line: Congratulations on finishing! What are you going to do now?
      model_answers:
        - I'm going to get an office job and live in Seoul. I plan to keep studying Korean by watching dramas.
        - I'm planning to go home and start graduate school. I'll take Korean classes online.

  - id: ko-a2-study-speech-contest
    transfer_of: ko-a2-study-presentation-topic
    title: 말하기 대회
    icon: trophy
    register: formal
    partner: 대회 담당 선생님
    prompt: 외국인 한국어 말하기 대회에 참가합니다. 담당 선생님께 무엇에 대해 말할지, 몇 분 동안 말할지, 누구와 연습할지 '-습니다'로 말하세요.
    opening_line: 신청서를 받았습니다. 어떻게 준비하실 계획입니까?
    objectives:
      - label: { en: Give your topic, ko: 주제 말하기 }
        phrases: [대해, 대한, 주제, 소개, 이야기, 관해]
        follow_up: 무엇에 대해 발표하실 겁니까?
      - label: { en: Say how long you will speak, ko: 발표 시간 말하기 }
        phrases: [$number 분]
        follow_up: 몇 분 동안 발표하실 겁니까?
      - label: { en: Say who you will practise with, ko: 같이 연습할 사람 말하기 }
        phrases: [$companion|선생님 & 연습]
        follow_up: 누구와 연습하실 겁니까?
    model_answers:
      - 한국 음식에 대해 오 분 동안 말할 계획입니다. 한국 친구와 매일 연습할 겁니다.
      - 제 고향을 삼 분 정도 소개하려고 합니다. 연습은 룸메이트와 할 예정입니다.
    translation:
      title: The speech contest
      prompt: You are entering a Korean speech contest for foreigners. With formal -습니다 endings, tell the organiser what you will talk about, for how many minutes and who you will practise with.
      opening_line: I have your application. How do you plan to prepare?
      model_answers:
        - I plan to speak about Korean food for five minutes. I will practise every day with a Korean friend.
        - I intend to talk about my hometown for about three minutes. I am going to practise with my roommate.
