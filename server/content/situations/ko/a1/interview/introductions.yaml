skill: ko-a1-introductions
goal: interview
situations:
  - id: ko-a1-interview-cafe-part-time
    title: 카페 아르바이트
    icon: cafe
    register: polite
    partner: 카페 사장
    prompt: 카페 아르바이트 면접이에요. 나는 학생이고 신촌에 살아요. 이름, 직업, 사는 곳을 말하세요.
    opening_line: 편하게 앉으세요. 먼저 자기소개 좀 해 주세요.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 이름이 뭐예요?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [학생, 대학생, 학교, 공부]
        follow_up: 지금 무슨 일을 해요?
      - label: { en: Say where you live, ko: 사는 곳 말하기 }
        phrases: [신촌]
        follow_up: 집은 어디예요?
    model_answers:
      - 안녕하세요. 저는 루시예요. 학생이고 신촌에 살아요.
      - 제 이름은 샘이에요. 대학생이에요. 집은 신촌이에요.
    translation:
      title: A café job
      prompt: This is an interview for a part-time café job. You are a student and live in Sinchon. Give your name, what you do and where you live.
      opening_line: Make yourself comfortable. First, please introduce yourself.
      model_answers:
        - Hello. I'm Lucy. I'm a student and I live in Sinchon.
        - My name is Sam. I'm a university student. I live in Sinchon.

  - id: ko-a1-interview-english-academy
    title: 영어 학원 면접
    icon: school
    register: formal
    partner: 학원 원장
    prompt: 영어 학원에서 면접을 봅니다. 내 직업은 영어 선생님입니다. 이름, 국적, 직업을 '-습니다'로 말하세요.
    opening_line: 와 주셔서 감사합니다. 자기소개 부탁드립니다.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함이 어떻게 되십니까?
      - label: { en: Say where you are from, ko: 국적 말하기 }
        phrases: [$origin]
        follow_up: 어느 나라에서 오셨습니까?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [선생님|교사|강사, 가르치다]
        follow_up: 지금 무슨 일을 하십니까?
    model_answers:
      - 저는 제니입니다. 미국에서 왔습니다. 영어 강사입니다.
      - 안녕하십니까? 폴이라고 합니다. 아일랜드 사람이고 영어를 가르칩니다.
    translation:
      title: At an English language school
      prompt: This is an interview at an English language school. You are an English teacher. Give your name, nationality and job with formal -습니다 endings.
      opening_line: Thank you for coming. Please introduce yourself.
      model_answers:
        - I'm Jenny. I'm from the United States. I'm an English teacher.
        - Hello. My name is Paul. I'm Irish and I teach English.

  - id: ko-a1-interview-reception-desk
    title: 면접장 안내 데스크
    icon: id-card
    register: polite
    partner: 안내 데스크 직원
    prompt: 두 시에 면접이 있어요. 회사 1층 안내 데스크에 왔어요. 이름과 여기에 온 이유를 말하세요.
    opening_line: 안녕하세요. 어떻게 오셨어요?
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함이 어떻게 되세요?
      - label: { en: Say you have an interview, ko: 면접이 있다고 말하기 }
        phrases: [면접]
        follow_up: 오늘 무슨 일로 오셨어요?
    model_answers:
      - 안녕하세요. 저는 다니엘이에요. 두 시에 면접이 있어요.
      - 면접을 보러 왔어요. 제 이름은 미아예요.
    translation:
      title: Arriving for an interview
      prompt: You have an interview at two. You are at the reception desk on the ground floor. Give your name and say why you have come.
      opening_line: Hello. What brings you here?
      model_answers:
        - Hello. I'm Daniel. I have an interview at two.
        - I'm here for an interview. My name is Mia.

  - id: ko-a1-interview-shelter-volunteer
    transfer_of: ko-a1-interview-cafe-part-time
    title: 봉사자 면접
    icon: heart
    register: polite
    partner: 동물 보호소 소장
    prompt: 동물 보호소에서 봉사하고 싶어요. 나는 간호사이고 수원에 살아요. 소장님께 이름, 직업, 사는 곳을 말하세요.
    opening_line: 반가워요. 자기소개 좀 해 주세요.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 이름이 어떻게 되세요?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [간호사, 병원]
        follow_up: 평일에는 무슨 일을 하세요?
      - label: { en: Say where you live, ko: 사는 곳 말하기 }
        phrases: [수원]
        follow_up: 어디에 사세요?
    model_answers:
      - 저는 올리비아예요. 간호사예요. 수원에 살아요.
      - 반갑습니다. 수원에 사는 잭입니다. 직업은 간호사입니다.
    translation:
      title: A volunteer interview
      prompt: You want to volunteer at an animal shelter. You are a nurse and live in Suwon. Tell the director your name, job and where you live.
      opening_line: Nice to meet you. Please introduce yourself.
      model_answers:
        - I'm Olivia. I'm a nurse. I live in Suwon.
        - Pleased to meet you. I'm Jack and I live in Suwon. I work as a nurse.

  - id: ko-a1-interview-game-studio
    transfer_of: ko-a1-interview-english-academy
    title: 게임 회사 면접
    icon: game-controller
    register: formal
    partner: 개발팀장
    prompt: 게임 회사의 온라인 면접입니다. 내 직업은 프로그래머입니다. 이름, 고향, 직업을 '-습니다'로 말하세요.
    opening_line: 화면 잘 보이십니까? 간단히 자기소개 부탁드립니다.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함이 어떻게 되십니까?
      - label: { en: Name your hometown, ko: 고향 말하기 }
        phrases: [$origin]
        follow_up: 고향은 어디입니까?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [프로그래머, 개발, 프로그래밍]
        follow_up: 지금 무슨 일을 하십니까?
    model_answers:
      - 제 이름은 알렉스입니다. 고향은 시드니입니다. 프로그래머입니다.
      - 안녕하십니까? 프로그래머 노라입니다. 토론토에서 왔습니다.
    translation:
      title: At a game studio
      prompt: This is an online interview with a game studio. You are a programmer. Give your name, hometown and job. Use formal -습니다 endings.
      opening_line: Can you see the screen? Please introduce yourself briefly.
      model_answers:
        - My name is Alex. My hometown is Sydney. I'm a programmer.
        - Hello. I'm Nora, a programmer. I'm from Toronto.

  - id: ko-a1-interview-job-fair-friend
    transfer_of: ko-a1-interview-reception-desk
    title: 취업 박람회에서
    icon: people
    register: polite
    partner: 채용 담당자
    prompt: 친구 흐엉 씨하고 취업 박람회에 왔어요. 흐엉 씨는 베트남 사람이에요. 담당자에게 자기 이름을 말하고 친구도 소개하세요.
    opening_line: 어서 오세요. 두 분이 같이 오셨어요?
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함이 어떻게 되세요?
      - label: { en: Introduce your friend, ko: 친구 소개하기 }
        phrases: [흐엉, 베트남, 친구]
        follow_up: 옆에 계신 분은 누구세요?
    model_answers:
      - 네, 저는 에릭이에요. 이쪽은 제 친구 흐엉 씨예요.
      - 네, 제 이름은 클로이예요. 제 친구 흐엉 씨는 베트남에서 왔어요.
    translation:
      title: At the job fair
      prompt: You are at a job fair with your friend Huong. She is Vietnamese. Give the recruiter your name and introduce your friend too.
      opening_line: Welcome. Did you two come together?
      model_answers:
        - Yes, I'm Eric. This is my friend Huong.
        - Yes, my name is Chloe. My friend Huong is from Vietnam.
