skill: en-a1-introduce
goal: work
situations:
  - id: en-a1-work-first-morning
    title: Your first morning
    icon: hand-left
    register: polite
    partner: New coworker
    prompt: It is your first day on the sales team. A coworker says hello. Say your name and which team you are on.
    opening_line: Hi, I'm Rachel. Are you new here?
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What's your name?
      - label: { en: Name your team, ko: 소속 팀 말하기 }
        phrases: [sales|team|department]
        follow_up: Which team are you on?
    model_answers:
      - Yes, I'm Minji. I'm on the sales team.
      - Nice to meet you. My name is Jun. I work in sales.
    translation:
      title: 첫 출근 날 아침
      prompt: 영업팀에 처음 출근한 날이에요. 동료가 인사해요. 이름과 소속 팀을 말하세요.
      opening_line: 안녕하세요, 레이철이에요. 새로 오셨어요?
      model_answers:
        - 네, 민지예요. 영업팀이에요.
        - 반가워요. 제 이름은 준이에요. 영업팀에서 일해요.

  - id: en-a1-work-client-lobby
    title: Visiting a client
    icon: business
    register: formal
    partner: Receptionist
    prompt: You work for Star Foods. Today you are visiting a client's office. Give your name and your company at the desk.
    opening_line: Good morning. How can I help you?
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: May I have your name?
      - label: { en: Name your company, ko: 회사 이름 말하기 }
        phrases: [star food]
        follow_up: Which company are you from?
    model_answers:
      - Good morning. I'm Sujin Park from Star Foods.
      - My name is Minho Lee. I work for Star Foods.
    translation:
      title: 거래처 방문
      prompt: 스타 푸드에서 일해요. 오늘 거래처를 방문했어요. 안내 데스크에서 이름과 회사를 말하세요.
      opening_line: 안녕하십니까. 어떻게 오셨습니까?
      model_answers:
        - 안녕하세요. 스타 푸드의 박수진입니다.
        - 제 이름은 이민호입니다. 스타 푸드에서 일합니다.

  - id: en-a1-work-new-designer
    title: Meet the new designer
    icon: people
    register: polite
    partner: Your manager
    prompt: Tom is the new designer. Your manager does not know him. Introduce Tom. Say what he does.
    opening_line: Good morning! Who is this?
    objectives:
      - label: { en: Introduce Tom, ko: 톰 소개하기 }
        phrases: [tom]
        follow_up: What is his name?
      - label: { en: Say what he does, ko: 하는 일 말하기 }
        phrases: [designer|design]
        follow_up: What does he do?
    model_answers:
      - This is Tom. He's our new designer.
      - His name is Tom. He's a designer on our team.
    translation:
      title: 새 디자이너 소개
      prompt: 톰은 새로 온 디자이너예요. 팀장님은 아직 톰을 몰라요. 톰을 소개하고 하는 일을 말하세요.
      opening_line: 좋은 아침이에요! 이분은 누구세요?
      model_answers:
        - 이쪽은 톰이에요. 새로 온 디자이너예요.
        - 이름은 톰이고 우리 팀 디자이너예요.

  - id: en-a1-work-video-call-hello
    transfer_of: en-a1-work-first-morning
    title: Saying hello on a video call
    icon: videocam
    register: polite
    partner: Meeting host
    prompt: You join a video call with the London team. You are in the Seoul office. Say who you are and where you work.
    opening_line: I see a new face. Please say hello!
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What is your name?
      - label: { en: Say where you work, ko: 일하는 곳 말하기 }
        phrases: [seoul|korea]
        follow_up: Which office are you in?
    model_answers:
      - Hello, everyone. I'm Jiho from the Seoul office.
      - Hi, my name is Yuna. I work in Seoul.
    translation:
      title: 화상 회의 첫인사
      prompt: 런던 팀과의 화상 회의에 들어왔어요. 서울 사무소에서 일해요. 자신이 누구인지, 어디서 일하는지 말하세요.
      opening_line: 처음 뵙는 분이 계시네요. 인사해 주세요!
      model_answers:
        - 여러분, 안녕하세요. 서울 사무소의 지호입니다.
        - 안녕하세요, 제 이름은 유나예요. 서울에서 일해요.

  - id: en-a1-work-trade-fair
    transfer_of: en-a1-work-client-lobby
    title: At the trade fair
    icon: id-card
    register: polite
    partner: Visitor at the fair
    prompt: You are an engineer at a car company. A visitor comes to your table at a trade fair. Say your name and what you do.
    opening_line: Hello, I'm Carlos. Here is my card.
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: And your name is?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [engineer|engineering, car company]
        follow_up: What do you do?
    model_answers:
      - Nice to meet you, Carlos. I'm Hana. I'm an engineer.
      - My name is Suho. I work as an engineer.
    translation:
      title: 박람회에서
      prompt: 자동차 회사의 엔지니어예요. 박람회에서 방문객이 부스로 와요. 이름과 직업을 말하세요.
      opening_line: 안녕하세요, 카를로스입니다. 제 명함이에요.
      model_answers:
        - 반갑습니다, 카를로스 씨. 저는 하나예요. 엔지니어예요.
        - 제 이름은 수호입니다. 엔지니어로 일해요.

  - id: en-a1-work-party-guest
    transfer_of: en-a1-work-new-designer
    title: A guest at the office party
    icon: wine
    register: casual
    partner: Coworker
    prompt: You bring your sister Mina to the office party. She is a nurse. Introduce her and say what she does.
    opening_line: Hey, you're here! And who's this?
    objectives:
      - label: { en: Introduce your sister, ko: 여동생 소개하기 }
        phrases: [sister|mina]
        follow_up: Is she your friend?
      - label: { en: Say what she does, ko: 직업 말하기 }
        phrases: [nurse|hospital]
        follow_up: What does she do?
    model_answers:
      - This is my sister, Mina. She's a nurse.
      - Meet my sister! Her name is Mina. She works at a hospital.
    translation:
      title: 회사 파티에 데려온 손님
      prompt: 회사 파티에 여동생 미나를 데려왔어요. 미나는 간호사예요. 미나를 소개하고 직업을 말하세요.
      opening_line: 왔네요! 이분은 누구세요?
      model_answers:
        - 제 여동생 미나예요. 간호사예요.
        - 제 여동생이에요! 이름은 미나고 병원에서 일해요.
