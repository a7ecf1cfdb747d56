skill: ko-b1-advice
goal: study
situations:
  - id: ko-b1-study-forgetting-words
    title: 단어가 안 외워져요
    icon: albums
    register: polite
    partner: 초급반 학생
    prompt: 초급반 학생이 단어를 외워도 금방 잊어버린대요. 외우는 방법과 복습 시기를 조언하고, 도움이 되는 자료도 추천하세요.
    opening_line: 단어를 하루에 백 개씩 외우는데 다음 날 다 잊어버려요.
    objectives:
      - label: { en: Advise how to learn words, ko: 외우는 방법 조언하기 }
        phrases: [문장, 예문, 소리, 카드, 쓰다, $number 개, 그림, 말하다, 조금씩]
        follow_up: 어떻게 외워야 돼요?
      - label: { en: Advise when to review, ko: 복습 시기 조언하기 }
        phrases: [복습, 반복, 자기 전, 다시, 매일, 다음 날, 일주일, 자주]
        follow_up: 복습은 언제 하는 게 좋아요?
      - label: { en: Recommend a resource, ko: 자료 추천하기 }
        phrases: [앱, 드라마, 웹툰, 책, 노래, 유튜브, 영상, 사전, 영화, 팟캐스트]
        follow_up: 뭘 보면 도움이 돼요?
    model_answers:
      - 하루에 스무 개만 문장으로 외우는 게 좋아요. 자기 전에 한 번 복습하고요. 쉬운 웹툰도 읽어 보세요.
      - 눈으로만 보지 말고 소리 내서 읽어 보세요. 다음 날 아침에 다시 봐야 기억에 오래 남아요. 단어 카드 앱도 추천해요.
    translation:
      title: Words won't stick
      prompt: A beginner keeps forgetting words. Advise how to learn them and when to review, and recommend a resource.
      opening_line: I learn a hundred words a day and forget them all by the next day.
      model_answers:
        - It's best to learn just twenty a day, in sentences. Review once before bed. Try easy webtoons too.
        - Don't just look; try reading aloud. Go over them the next morning to make them stick. I also recommend a flashcard app.

  - id: ko-b1-study-course-signup
    title: 수강 신청 요령
    icon: laptop
    register: casual
    partner: 신입생 후배
    prompt: 친한 신입생 후배가 첫 수강 신청을 앞두고 있어요. 몇 과목을 들을지, 시간표를 어떻게 짤지, 신청하는 날 어떻게 할지 반말로 조언해 주세요.
    opening_line: 선배, 여덟 과목을 전부 아침 수업으로 넣으려고요. 어때요?
    objectives:
      - label: { en: Advise how many to take, ko: 과목 수 조언하기 }
        phrases: [과목, 학점, $number 개]
        follow_up: 몇 과목이 적당해요?
      - label: { en: Advise on the timetable, ko: 시간표 조언하기 }
        phrases: [아침, 오후, 시간표, 점심, 공강, 교시, 저녁, 쉬는 시간]
        follow_up: 아침 수업은 별로예요?
      - label: { en: Advise on sign-up day, ko: 신청 당일 요령 말하기 }
        phrases: [신청, 로그인, 피시방, 인터넷, 컴퓨터, 접속, 미리, 빨리, 일찍]
        follow_up: 신청하는 날에는 어떻게 해야 돼요?
    model_answers:
      - 첫 학기에는 여섯 과목만 듣는 게 좋아. 아침 수업은 너무 많이 넣지 마. 신청하는 날에는 십 분 전에 로그인해야 돼.
      - 여덟 과목은 무리니까 좀 줄여 봐. 시간표에 점심시간도 꼭 비워 두고. 신청은 인터넷이 빠른 피시방에서 하는 걸 추천해.
    translation:
      title: Signing up for courses
      prompt: A first-year you know well is about to register for courses. Advise how many to take, how to plan the timetable and what to do on the day. Use casual speech (반말).
      opening_line: I'm going to take eight courses, all in the morning. What do you think?
      model_answers:
        - Best to take just six in your first term. Don't put in too many morning classes. On the day, log in ten minutes early.
        - Eight is too much, so cut down. Keep lunchtime free too. I recommend registering at a PC café with fast internet.

  - id: ko-b1-study-stage-fright
    title: 발표가 무서워
    icon: mic
    register: casual
    partner: 반 친구
    prompt: 친한 반 친구가 발표만 하면 떨린대요. 연습 방법, 발표할 때의 말투나 시선, 긴장을 푸는 방법을 반말로 조언해 주세요.
    opening_line: 모레 발표인데 벌써 손이 떨려. 어떡하지?
    objectives:
      - label: { en: Advise how to practise, ko: 연습 방법 조언하기 }
        phrases: [연습, 거울, 녹음, 녹화, 찍다, 여러 번, 리허설, 반복, 준비]
        follow_up: 연습은 어떻게 하는 게 좋아?
      - label: { en: Advise on delivery, ko: 말투나 시선 조언하기 }
        phrases: [천천히, 시선, 눈, 목소리, 원고, 얼굴, 크게, 친구들, 사람들, 청중, 보면서, 또박또박]
        follow_up: 발표할 때는 어디를 봐야 돼?
      - label: { en: Advise how to relax, ko: 긴장 푸는 법 조언하기 }
        phrases: [숨, 호흡, 긴장, 물, 자다, 스트레칭, 심호흡, 음악, 괜찮다고]
        follow_up: 시작하기 직전에 떨리면 어떡해?
    model_answers:
      - 거울 앞에서 세 번만 연습해 봐. 발표할 때는 내 얼굴을 보면서 천천히 말하면 돼. 시작 전에 숨도 크게 쉬고.
      - 휴대폰으로 녹음하면서 연습하는 게 좋아. 원고만 읽지 말고 사람들 눈을 봐. 긴장되면 물을 한 모금 마셔 봐.
    translation:
      title: Afraid of presenting
      prompt: A close classmate gets nervous whenever they give a presentation. Advise how to practise, how to speak or where to look, and how to relax. Use casual speech (반말).
      opening_line: My presentation's in two days and my hands are already shaking. What do I do?
      model_answers:
        - Practise three times in front of a mirror. When presenting, just look at me and speak slowly. And take a deep breath first.
        - It's good to record yourself as you practise. Don't just read the script; look at people. If you're nervous, sip some water.

  - id: ko-b1-study-listening-score
    transfer_of: ko-b1-study-forgetting-words
    title: 듣기 점수 올리기
    icon: headset
    register: polite
    partner: 스터디 회원
    prompt: 스터디 회원이 토픽 듣기 점수가 안 올라서 고민이래요. 들을 자료를 추천하고, 연습 방법과 시험장에서의 요령을 조언해 주세요.
    opening_line: 읽기는 괜찮은데 듣기는 너무 빨라서 못 따라가겠어요.
    objectives:
      - label: { en: Recommend what to listen to, ko: 들을 자료 추천하기 }
        phrases: [뉴스, 라디오, 팟캐스트, 드라마, 기출, 유튜브, 영화, 노래, 방송]
        follow_up: 뭘 들으면 좋아요?
      - label: { en: Advise how to practise, ko: 연습 방법 조언하기 }
        phrases: [받아쓰기, 따라, 반복, 자막, 매일, 여러 번, 천천히, 쓰다, 대본]
        follow_up: 그냥 듣기만 하면 돼요?
      - label: { en: Give an exam tip, ko: 시험 요령 말하기 }
        phrases: [시험, 미리, 선택지, 메모, 보기, 먼저, 문제, 집중, 키워드]
        follow_up: 시험 볼 때는 어떻게 해야 돼요?
    model_answers:
      - 짧은 뉴스를 들으면서 받아쓰기를 해 보세요. 시험 때는 듣기 전에 선택지를 미리 읽어 두는 게 좋아요.
      - 저는 팟캐스트를 추천해요. 매일 십 분씩 듣고 따라 말하면 도움이 돼요. 시험장에서는 놓친 문제를 계속 생각하지 마세요.
    translation:
      title: A better listening score
      prompt: A study group member's TOPIK listening score is stuck. Recommend what to listen to, and advise how to practise and what to do in the exam.
      opening_line: Reading's fine, but the listening is too fast for me.
      model_answers:
        - Try dictation with short news items. In the exam it's best to read the options before the audio starts.
        - I recommend podcasts. It helps to listen and repeat for ten minutes a day. In the exam, don't dwell on a question you missed.

  - id: ko-b1-study-making-friends
    transfer_of: ko-b1-study-course-signup
    title: 교환 학생의 첫 학기
    icon: people
    register: polite
    partner: 새로 온 교환 학생
    prompt: 새로 온 교환 학생이 한국 친구를 못 사귀어서 외롭대요. 참여할 활동을 추천하고, 수업에서 말을 거는 방법과 연락을 이어 가는 방법을 조언하세요.
    opening_line: 한 달이 됐는데 한국 친구가 한 명도 없어요.
    objectives:
      - label: { en: Recommend an activity, ko: 활동 추천하기 }
        phrases: [동아리, 언어 교환, 모임, 봉사, 프로그램, 운동, 행사, 파티, 축제]
        follow_up: 어디에 가면 친구를 사귈 수 있을까요?
      - label: { en: Advise how to start talking, ko: 말 거는 법 조언하기 }
        phrases: [인사, 말 걸다, 옆자리, 물어보다, 질문, 먼저, 말하다, 옆, 소개]
        follow_up: 수업에서는 어떻게 말을 걸어요?
      - label: { en: Advise on keeping in touch, ko: 연락 방법 조언하기 }
        phrases: [$contact, 밥, 커피, 약속, 번호, 인스타, SNS, 자주|또|다시 만나다]
        follow_up: 계속 연락하고 지내려면 어떻게 해야 돼요?
    model_answers:
      - 관심 있는 동아리에 들어가 보세요. 수업에서는 옆자리 학생에게 먼저 인사하는 게 좋아요. 친해지면 같이 밥 먹자고 연락해 보세요.
      - 학교의 언어 교환 프로그램을 추천해요. 수업이 끝나고 과제에 대해 물어보는 것도 좋아요. 기다리지 말고 먼저 메시지를 보내세요.
    translation:
      title: An exchange student's first term
      prompt: A new exchange student feels lonely because they have not made any Korean friends. Recommend an activity, and advise how to start talking in class and keep in touch.
      opening_line: It's been a month and I don't have a single Korean friend.
      model_answers:
        - Try joining a club you like. In class it's good to say hello to the person next to you. Once you're friendly, message them about a meal.
        - I recommend the language exchange programme. Asking about homework after class is good too. Don't wait; send the first message.

  - id: ko-b1-study-all-nighter
    transfer_of: ko-b1-study-stage-fright
    title: 밤새우려는 친구
    icon: moon
    register: casual
    partner: 기숙사 친구
    prompt: 친한 기숙사 친구가 내일 시험 때문에 밤을 새우려고 해요. 잠, 공부할 부분, 내일 아침 식사에 대해 반말로 조언해 주세요.
    opening_line: 에너지 음료 세 캔 샀어. 오늘 책 한 권 다 볼 거야.
    objectives:
      - label: { en: Advise on sleep, ko: 잠에 대해 조언하기 }
        phrases: [자다, 잠, 밤새, 새우다, 밤샘, 눈 붙이다]
        follow_up: 하루쯤은 안 자도 괜찮지 않아?
      - label: { en: Say what to study, ko: 공부할 부분 말하기 }
        phrases: [중요하다, 요약, 필기, 노트, 기출, 강조, 틀리다, 핵심, 문제, 범위, 공부]
        follow_up: 그럼 어느 부분을 봐야 돼?
      - label: { en: Advise on breakfast, ko: 아침 식사 조언하기 }
        phrases: [아침, $food, 식사]
        follow_up: 아침은 굶어도 되지?
    model_answers:
      - 적어도 다섯 시간은 자는 게 좋아. 다 보려고 하지 말고 교수님이 강조한 부분만 봐. 아침도 꼭 먹어야 돼.
      - 밤새우지 마. 잠을 안 자면 시험 때 아무 생각도 안 나. 필기만 두 번 읽어 보고, 아침에는 바나나라도 먹는 게 좋아.
    translation:
      title: Planning an all-nighter
      prompt: A close dorm friend plans to stay up all night for tomorrow's exam. Advise on sleep, what to study and breakfast. Use casual speech (반말).
      opening_line: I've bought three energy drinks. I'm going to get through the whole book tonight.
      model_answers:
        - You'd better sleep at least five hours. Don't try to cover it all, just what the professor stressed. And you must have breakfast.
        - Don't stay up. Without sleep, your mind goes blank in the exam. Read your notes twice, and eat at least a banana in the morning.
