skill: ko-a1-introductions
goal: study
situations:
  - id: ko-a1-study-first-class
    title: 첫 수업 자기소개
    icon: hand-left
    register: polite
    partner: 한국어 선생님
    prompt: 한국어 수업 첫 시간이에요. 이제 내 차례예요. 반 친구들에게 이름, 나라, 취미를 말하세요.
    opening_line: 다음 학생, 앞으로 나와서 자기소개를 해 보세요.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 이름이 뭐예요?
      - label: { en: Say where you are from, ko: 나라 말하기 }
        phrases: [$origin]
        follow_up: 어느 나라 사람이에요?
      - label: { en: Say what your hobby is, ko: 취미 말하기 }
        phrases: [$hobby, 좋아하다]
        follow_up: 취미는 뭐예요?
    model_answers:
      - 저는 라이언이에요. 뉴질랜드에서 왔어요. 취미는 등산이에요.
      - 제 이름은 사라예요. 미국 사람이에요. 사진 찍는 것을 좋아해요.
    translation:
      title: Your first class
      prompt: It is your first Korean class. Now it is your turn. Tell your classmates your name, country and hobby.
      opening_line: Next, please. Come to the front and introduce yourself.
      model_answers:
        - I'm Ryan. I'm from New Zealand. My hobby is hiking.
        - My name is Sarah. I'm American. I like taking photos.

  - id: ko-a1-study-professor-office
    title: 교수님께 인사
    icon: school
    register: formal
    partner: 지도 교수
    prompt: 나는 교환 학생이고 역사를 공부합니다. 교수님을 처음 만납니다. 인사하고 이름과 전공을 '-습니다'로 말하세요.
    opening_line: 들어오세요. 어떻게 오셨습니까?
    objectives:
      - label: { en: Greet the professor, ko: 인사하기 }
        phrases: [$greeting]
        follow_up: 처음 보는 학생이군요. 반갑습니다.
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 이름이 어떻게 됩니까?
      - label: { en: Say what you study, ko: 전공 말하기 }
        phrases: [역사, 사학]
        follow_up: 전공이 무엇입니까?
    model_answers:
      - 안녕하십니까? 교환 학생 헨리입니다. 전공은 역사입니다.
      - 처음 뵙겠습니다. 저는 릴리라고 합니다. 역사를 공부합니다.
    translation:
      title: Meeting your professor
      prompt: You are an exchange student studying history. You are meeting your professor for the first time. Greet her and give your name and major with formal -습니다 endings.
      opening_line: Come in. What can I do for you?
      model_answers:
        - Hello. I'm Henry, an exchange student. My major is history.
        - How do you do? My name is Lily. I study history.

  - id: ko-a1-study-family-photo
    title: 가족사진 보여 주기
    icon: image
    register: polite
    partner: 반 친구
    prompt: 수업에 가족사진을 가져왔어요. 사진 속 한 사람을 소개하세요. 누구예요? 직업이 뭐예요?
    opening_line: 사진이 참 좋아요. 이분은 누구예요?
    objectives:
      - label: { en: Say who it is, ko: 누구인지 말하기 }
        phrases: [$family]
        follow_up: 사진에 있는 이분은 누구예요?
      - label: { en: Say what they do, ko: 직업 말하기 }
        phrases: [$job]
        follow_up: 이분은 무슨 일을 하세요?
    model_answers:
      - 이분은 우리 어머니세요. 어머니는 의사세요.
      - 제 여동생이에요. 이름은 에린이고 회사원이에요.
    translation:
      title: Showing a family photo
      prompt: You have brought a family photo to class. Introduce one person in it. Say who they are and what they do.
      opening_line: What a nice photo. Who is this?
      model_answers:
        - This is my mother. She is a doctor.
        - This is my younger sister. Her name is Erin and she's an office worker.

  - id: ko-a1-study-language-exchange
    transfer_of: ko-a1-study-first-class
    title: 언어 교환 모임
    icon: chatbubbles
    register: polite
    partner: 모임에서 만난 사람
    prompt: 카페의 언어 교환 모임에 처음 나왔어요. 앞에 앉은 사람에게 이름과 나라를 말하세요. 지금 배우는 언어도 말하세요.
    opening_line: 안녕하세요. 저는 김도윤이에요. 영어를 배워요.
    objectives:
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 이름이 어떻게 되세요?
      - label: { en: Say where you are from, ko: 나라 말하기 }
        phrases: [$origin]
        follow_up: 어디에서 오셨어요?
      - label: { en: Say what you are learning, ko: 배우는 언어 말하기 }
        phrases: [$language & 배우다|공부]
        follow_up: 지금 어느 나라 말을 배우세요?
    model_answers:
      - 반가워요. 저는 레오예요. 영국 사람이에요. 한국어를 배워요.
      - 저는 에이미예요. 호주에서 왔어요. 요즘 한국어를 공부해요.
    translation:
      title: A language exchange
      prompt: It is your first time at a language exchange in a café. Tell the person opposite your name and country. Say what language you are learning too.
      opening_line: Hello. I'm Kim Doyun. I'm learning English.
      model_answers:
        - Nice to meet you. I'm Leo. I'm British. I'm learning Korean.
        - I'm Amy. I'm from Australia. I'm studying Korean at the moment.

  - id: ko-a1-study-freshman-welcome
    transfer_of: ko-a1-study-professor-office
    title: 신입생 환영회
    icon: megaphone
    register: formal
    partner: 학생회장
    prompt: 신입생 환영회입니다. 나는 경영학과 1학년입니다. 먼저 인사하세요. 학과와 이름도 '-습니다'로 말하세요.
    opening_line: 다음 신입생입니다. 모두 박수 부탁드립니다!
    objectives:
      - label: { en: Say hello, ko: 인사하기 }
        phrases: [$greeting]
        follow_up: 먼저 인사 부탁드립니다.
      - label: { en: Name your department, ko: 학과 말하기 }
        phrases: [경영]
        follow_up: 무슨 학과입니까?
      - label: { en: Give your name, ko: 이름 말하기 }
        phrases: [$own_name]
        follow_up: 성함이 어떻게 되십니까?
    model_answers:
      - 안녕하십니까? 경영학과 1학년 노아입니다.
      - 여러분, 반갑습니다. 제 이름은 그레이스입니다. 경영학을 공부합니다.
    translation:
      title: The freshers' welcome
      prompt: This is the freshers' welcome. You are a first-year business student. Say hello and give your department and name with formal -습니다 endings.
      opening_line: Here is our next new student. A round of applause, please!
      model_answers:
        - Hello. I'm Noah, a first-year in business.
        - Nice to meet you all. My name is Grace. I study business.

  - id: ko-a1-study-canteen-classmate
    transfer_of: ko-a1-study-family-photo
    title: 반 친구 소개하기
    icon: happy
    register: casual
    partner: 친구 태민
    prompt: 학생 식당에서 친한 친구 태민을 만났어요. 옆에는 일본에서 온 반 친구 유키가 있어요. 반말로 유키를 소개하세요. 이름과 나라를 말하세요.
    opening_line: 안녕! 옆에는 누구야?
    objectives:
      - label: { en: Give her name, ko: 이름 말하기 }
        phrases: [유키]
        follow_up: 친구 이름이 뭐야?
      - label: { en: Say where she is from, ko: 나라 말하기 }
        phrases: [일본]
        follow_up: 친구는 어느 나라에서 왔어?
    model_answers:
      - 얘는 우리 반 친구 유키야. 일본에서 왔어.
      - 내 친구야. 이름은 유키고 일본 사람이야.
    translation:
      title: Introducing a classmate
      prompt: In the student canteen you run into your close friend Taemin. With you is Yuki, a classmate from Japan. Introduce Yuki in casual speech. Say her name and where she is from.
      opening_line: Hi! Who's that with you?
      model_answers:
        - This is my classmate Yuki. She's from Japan.
        - She's my friend. Her name is Yuki and she's Japanese.
