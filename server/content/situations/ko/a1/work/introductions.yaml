skill: ko-a1-introductions
goal: work
situations:
  - id: ko-a1-work-first-day
    title: 첫 출근
    icon: business
    register: polite
    partner: 팀장
    prompt: 오늘 회사에 처음 왔어요. 팀 사람들이 모두 모였어요. 내 직업은 디자이너예요. 이름, 나라, 직업을 말하세요.
    opening_line: 우리 팀에 잘 왔어요. 자기소개 부탁해요.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 팀원들한테 이름도 말해 주세요.
      - label: { en: Say where you are from, ko: 나라 말하기 }
        phrases: [$origin]
        follow_up: 어느 나라에서 왔어요?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [디자이너, 디자인]
        follow_up: 하는 일도 소개해 주세요.
    model_answers:
      - 안녕하세요. 저는 에마예요. 영국에서 왔어요. 디자이너예요.
      - 디자이너 톰입니다. 호주 사람입니다. 잘 부탁드립니다.
    translation:
      title: First day at work
      prompt: It is your first day at the company. The whole team has gathered. You are a designer. Give your name, country and job.
      opening_line: Welcome to our team. Please introduce yourself.
      model_answers:
        - Hello. I'm Emma. I'm from the UK. I'm a designer.
        - I'm Tom, a designer. I'm Australian. I look forward to working with you.

  - id: ko-a1-work-business-card
    title: 처음 뵙겠습니다
    icon: card
    register: formal
    partner: 거래처 과장
    prompt: 다른 회사 사람을 처음 만납니다. 나는 한빛전자에서 일합니다. 회사와 이름을 말하고 인사하세요. '-습니다'로 말하세요.
    opening_line: 처음 뵙겠습니다. 대한무역 박준호입니다.
    objectives:
      - label: { en: Name your company, ko: 회사 이름 말하기 }
        phrases: [한빛, 전자]
        follow_up: 어느 회사에서 오셨습니까?
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함이 어떻게 되십니까?
      - label: { en: Greet them, ko: 인사하기 }
        phrases: [$greeting]
        follow_up: 만나서 반갑습니다.
    model_answers:
      - 반갑습니다. 저는 한빛전자 데이비드입니다.
      - 안녕하십니까? 제 이름은 소피입니다. 한빛전자에서 일합니다.
    translation:
      title: How do you do?
      prompt: You are meeting someone from another company for the first time. You work at Hanbit Electronics. Give your company and name, and greet them. Use formal -습니다 endings.
      opening_line: How do you do? I'm Park Junho from Daehan Trading.
      model_answers:
        - Pleased to meet you. I'm David from Hanbit Electronics.
        - Hello. My name is Sophie. I work at Hanbit Electronics.

  - id: ko-a1-work-new-engineer
    title: 새 동료 소개
    icon: people
    register: polite
    partner: 옆 팀 대리
    prompt: 새 동료 리나 씨하고 휴게실에 있어요. 리나 씨는 독일에서 온 엔지니어예요. 리나 씨를 소개하세요. 이름, 나라, 직업을 말하세요.
    opening_line: 어, 옆에 계신 분은 누구세요?
    objectives:
      - label: { en: Give her name, ko: 이름 말하기 }
        phrases: [리나]
        follow_up: 이분 성함이 어떻게 되세요?
      - label: { en: Say where she is from, ko: 나라 말하기 }
        phrases: [독일]
        follow_up: 어느 나라 분이세요?
      - label: { en: Say what she does, ko: 직업 말하기 }
        phrases: [엔지니어]
        follow_up: 이분은 무슨 일을 하세요?
    model_answers:
      - 이분은 리나 씨예요. 독일 사람이고 엔지니어예요.
      - 우리 팀 엔지니어 리나 씨예요. 독일에서 왔어요.
    translation:
      title: Introducing a colleague
      prompt: You are in the break room with Lina, a new colleague. She is an engineer from Germany. Introduce her. Give her name, country and job.
      opening_line: Oh, who is this with you?
      model_answers:
        - This is Lina. She's German and she's an engineer.
        - This is Lina, our team's engineer. She's from Germany.

  - id: ko-a1-work-kitchen-crew
    transfer_of: ko-a1-work-first-day
    title: 주방의 새 얼굴
    icon: flame
    register: polite
    partner: 주방장
    prompt: 오늘부터 호텔 주방에서 요리사로 일해요. 주방장님께 이름, 나라, 직업을 말하세요.
    opening_line: 처음 보는 얼굴이네요. 누구세요?
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 이름이 어떻게 돼요?
      - label: { en: Say where you are from, ko: 나라 말하기 }
        phrases: [$origin]
        follow_up: 어느 나라에서 왔어요?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [요리사, 요리, 셰프]
        follow_up: 여기에서 무슨 일을 해요?
    model_answers:
      - 안녕하세요. 새로 온 요리사 마르코예요. 이탈리아에서 왔어요.
      - 제 이름은 안나예요. 캐나다 사람이고 요리사예요.
    translation:
      title: New in the kitchen
      prompt: Today you start work as a cook in a hotel kitchen. Tell the head chef your name, country and job.
      opening_line: I haven't seen you before. Who are you?
      model_answers:
        - Hello. I'm Marco, the new cook. I'm from Italy.
        - My name is Anna. I'm Canadian and I'm a cook.

  - id: ko-a1-work-video-meeting
    transfer_of: ko-a1-work-business-card
    title: 화상 회의 인사
    icon: videocam
    register: formal
    partner: 회의 진행자
    prompt: 서울 본사와 화상 회의를 합니다. 나는 마케팅팀 직원입니다. 인사하고 팀과 이름을 말하세요. '-습니다'로 말하세요.
    opening_line: 오늘 새로 오신 분이 있습니다. 자기소개 부탁드립니다.
    objectives:
      - label: { en: Say hello, ko: 인사하기 }
        phrases: [$greeting]
        follow_up: 잘 들립니까? 인사 부탁드립니다.
      - label: { en: Name your team, ko: 팀 이름 말하기 }
        phrases: [마케팅]
        follow_up: 어느 팀에서 일하십니까?
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함을 말씀해 주시겠습니까?
    model_answers:
      - 안녕하십니까? 마케팅팀 제임스입니다. 잘 부탁드립니다.
      - 반갑습니다. 저는 케이트라고 합니다. 마케팅팀에서 일합니다.
    translation:
      title: Saying hello on a video call
      prompt: You are on a video call with the Seoul head office. You are in the marketing team. Say hello and give your team and name. Use formal -습니다 endings.
      opening_line: We have someone new today. Please introduce yourself.
      model_answers:
        - Hello. I'm James from marketing. I look forward to working with you.
        - Pleased to meet you. My name is Kate. I work in the marketing team.

  - id: ko-a1-work-company-picnic
    transfer_of: ko-a1-work-new-engineer
    title: 회사 소풍에 온 동생
    icon: person-add
    register: polite
    partner: 부장
    prompt: 회사 소풍에 동생하고 같이 왔어요. 동생 이름은 벤이고 대학생이에요. 부장님께 동생을 소개하세요. 이름과 직업도 말하세요.
    opening_line: 어서 와요. 같이 온 분은 가족이에요?
    objectives:
      - label: { en: Say who he is, ko: 누구인지 말하기 }
        phrases: [동생]
        follow_up: 옆에 있는 분은 누구예요?
      - label: { en: Give his name, ko: 이름 말하기 }
        phrases: [벤]
        follow_up: 같이 온 분은 이름이 뭐예요?
      - label: { en: Say what he does, ko: 직업 말하기 }
        phrases: [학생, 대학생, 대학교, 대학]
        follow_up: 이분은 무슨 일을 해요?
    model_answers:
      - 네, 제 동생이에요. 이름은 벤이고 대학생이에요.
      - 부장님, 이쪽은 제 동생 벤이에요. 대학교에 다녀요.
    translation:
      title: A guest at the picnic
      prompt: You have brought your younger brother to the company picnic. His name is Ben and he is a university student. Tell your department head who he is, his name and what he does.
      opening_line: Welcome. Is this a member of your family?
      model_answers:
        - Yes, he's my younger brother. His name is Ben and he's a university student.
        - This is my younger brother Ben. He goes to university.
