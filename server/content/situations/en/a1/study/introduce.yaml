skill: en-a1-introduce
goal: study
situations:
  - id: en-a1-study-first-class
    title: The first English class
    icon: school
    register: polite
    partner: English teacher
    prompt: It is your first class at a language school. Stand up. Tell everyone your name and where you are from.
    opening_line: We have a new student today. Please say hello!
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What's your name?
      - label: { en: Name your country, ko: 출신 국가 말하기 }
        phrases: [from $country|$city, from south korea, am korean, country|hometown is, live in $country|$city & name|hi|hello]
        follow_up: Which country are you from?
    model_answers:
      - Hello, everyone. I'm Sumin, and I'm from Korea.
      - Hi! My name is Jihoon. I'm Korean. Nice to meet you.
    translation:
      title: 첫 영어 수업
      prompt: 어학원 첫 수업이에요. 일어나서 모두에게 이름과 출신 국가를 말하세요.
      opening_line: 오늘 새 학생이 왔어요. 인사해 주세요!
      model_answers:
        - 여러분, 안녕하세요. 저는 수민이고 한국에서 왔어요.
        - 안녕하세요! 제 이름은 지훈이에요. 한국 사람이에요. 반가워요.

  - id: en-a1-study-dorm-roommate
    title: Meeting your roommate
    icon: bed
    register: casual
    partner: Dorm roommate
    prompt: You open the door of your dorm room. Your roommate is there. Say your name and what you study.
    opening_line: Oh, hi! I'm Lucy. I study music.
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What's your name?
      - label: { en: Say what you study, ko: 전공 말하기 }
        phrases: [study|major, $subject]
        follow_up: What do you study?
    model_answers:
      - Hi, Lucy. I'm Yuna. I study business.
      - Nice to meet you! My name is Jimin. My major is history.
    translation:
      title: 룸메이트와 첫 만남
      prompt: 기숙사 방 문을 열었더니 룸메이트가 있어요. 이름과 전공을 말하세요.
      opening_line: 어, 안녕! 난 루시야. 음악 전공이야.
      model_answers:
        - 안녕, 루시. 난 유나야. 경영학 전공이야.
        - 반가워! 내 이름은 지민이야. 전공은 역사야.

  - id: en-a1-study-class-partner
    title: Tell us about your partner
    icon: chatbubbles
    register: polite
    partner: Teacher
    prompt: Your partner in class is Maria. She is Brazilian. Introduce her to the class and say where she is from.
    opening_line: Now, who is your partner?
    objectives:
      - label: { en: Say her name, ko: 짝의 이름 말하기 }
        phrases: [maria]
        follow_up: What is her name?
      - label: { en: Say where she is from, ko: 짝의 출신 말하기 }
        phrases: [brazil|brazilian]
        follow_up: Where is she from?
    model_answers:
      - This is my partner, Maria. She's from Brazil.
      - Her name is Maria, and she comes from Brazil.
    translation:
      title: 짝을 소개해요
      prompt: 수업 짝은 마리아예요. 브라질 사람이에요. 반 친구들에게 마리아를 소개하고 어디에서 왔는지 말하세요.
      opening_line: 자, 짝이 누구예요?
      model_answers:
        - 제 짝 마리아예요. 브라질에서 왔어요.
        - 이름은 마리아이고 브라질 출신이에요.

  - id: en-a1-study-online-tutor
    transfer_of: en-a1-study-first-class
    title: A new online tutor
    icon: headset
    register: polite
    partner: Online tutor
    prompt: You meet your online tutor for the first time. Say your name. Say what your job is.
    opening_line: Hello! I can see you now. Please introduce yourself.
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What's your name?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [$job]
        follow_up: What do you do?
    model_answers:
      - Hello! My name is Jiwon. I'm a designer.
      - Hi, I'm Junho. I work at a bank.
    translation:
      title: 새 화상 수업 선생님
      prompt: 화상 수업 선생님을 처음 만나요. 이름과 직업을 말하세요.
      opening_line: 안녕하세요! 이제 얼굴이 보이네요. 자기소개를 해 주세요.
      model_answers:
        - 안녕하세요! 제 이름은 지원이에요. 디자이너예요.
        - 안녕하세요, 준호예요. 은행에서 일해요.

  - id: en-a1-study-professor-door
    transfer_of: en-a1-study-dorm-roommate
    title: At the professor's door
    icon: person
    register: formal
    partner: Professor
    prompt: You visit a professor. You are in her biology class, but she does not know you. Say who you are and which class you are taking.
    opening_line: Come in. I'm sorry, have we met?
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What is your name?
      - label: { en: Name your class, ko: 듣는 수업 말하기 }
        phrases: [biology]
        follow_up: Which class are you in?
    model_answers:
      - Hello, Professor. I'm Dana Shin. I'm in your biology class.
      - My name is Minjun Cho. I'm taking your biology class.
    translation:
      title: 교수님 연구실 앞에서
      prompt: 교수님을 찾아갔어요. 생물학 수업을 듣고 있지만 교수님은 나를 몰라요. 자신이 누구인지, 어떤 수업을 듣는지 말하세요.
      opening_line: 들어오세요. 미안하지만 우리 만난 적이 있던가요?
      model_answers:
        - 안녕하세요, 교수님. 신다나입니다. 교수님의 생물학 수업을 듣습니다.
        - 제 이름은 조민준입니다. 생물학 수업을 듣고 있습니다.

  - id: en-a1-study-father-on-campus
    transfer_of: en-a1-study-class-partner
    title: Your father visits campus
    icon: people
    register: casual
    partner: Classmate
    prompt: Your father is visiting your school. His home is in Daegu. You meet a classmate. Introduce your father and say where he lives.
    opening_line: Hey! Who's this with you?
    objectives:
      - label: { en: Introduce your father, ko: 아버지 소개하기 }
        phrases: [father]
        follow_up: Is this your dad?
      - label: { en: Say where he lives, ko: 사시는 곳 말하기 }
        phrases: [daegu|korea]
        follow_up: Does he live near here?
    model_answers:
      - This is my father. He lives in Daegu.
      - Hi! Meet my dad. He lives in Daegu, Korea.
    translation:
      title: 학교에 오신 아버지
      prompt: 아버지가 학교에 오셨어요. 아버지 댁은 대구예요. 같은 반 친구를 만났어요. 아버지를 소개하고 어디에 사시는지 말하세요.
      opening_line: 안녕! 같이 오신 분은 누구셔?
      model_answers:
        - 우리 아버지셔. 대구에 사셔.
        - 안녕! 우리 아빠야. 한국 대구에 사셔.
