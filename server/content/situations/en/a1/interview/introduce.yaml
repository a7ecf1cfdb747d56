skill: en-a1-introduce
goal: interview
situations:
  - id: en-a1-interview-cafe-owner
    title: An interview at a café
    icon: cafe
    register: polite
    partner: Café owner
    prompt: You have a job interview at a café in Melbourne. Say your name. Say where you are from.
    opening_line: Have a seat. Tell me about yourself.
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What's your name?
      - label: { en: Say where you are from, ko: 출신 말하기 }
        phrases: [$origin]
        follow_up: Where are you from?
    model_answers:
      - My name is Jisu Kim. I'm from Korea.
      - Hello, I'm Minho. I come from Busan, South Korea.
    translation:
      title: 카페 면접
      prompt: 멜버른의 카페에서 면접을 봐요. 이름과 어디에서 왔는지 말하세요.
      opening_line: 앉으세요. 자기소개 부탁해요.
      model_answers:
        - 제 이름은 김지수예요. 한국에서 왔어요.
        - 안녕하세요, 민호예요. 한국 부산에서 왔어요.

  - id: en-a1-interview-front-desk-arrival
    title: Here for the interview
    icon: time
    register: formal
    partner: Receptionist
    prompt: You arrive at a company. Your interview is at ten. Tell the receptionist who you are and why you are here.
    opening_line: Good morning. May I help you?
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: May I have your name, please?
      - label: { en: Say why you are here, ko: 방문 이유 말하기 }
        phrases: [interview]
        follow_up: What brings you here today?
    model_answers:
      - Good morning. I'm Sora Lee. I have an interview at ten.
      - My name is Jun Park. I'm here for an interview.
    translation:
      title: 면접 보러 왔습니다
      prompt: 회사에 도착했어요. 면접은 10시예요. 안내 직원에게 자신이 누구인지, 왜 왔는지 말하세요.
      opening_line: 안녕하십니까. 어떻게 오셨습니까?
      model_answers:
        - 안녕하세요. 이소라입니다. 10시에 면접이 있습니다.
        - 제 이름은 박준입니다. 면접을 보러 왔습니다.

  - id: en-a1-interview-job-fair-cook
    title: At the job fair
    icon: restaurant
    register: polite
    partner: Hotel recruiter
    prompt: You are a cook. You meet a hotel recruiter at a job fair. Introduce yourself with your name and job.
    opening_line: Hi! I'm Kate from the Park Hotel. And you are?
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: Sorry, what's your name?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [cook|chef]
        follow_up: What do you do?
    model_answers:
      - Hi, I'm Doyun. I'm a cook. Nice to meet you.
      - My name is Eunji, and I work as a cook.
    translation:
      title: 취업 박람회에서
      prompt: 요리사로 일하고 있어요. 취업 박람회에서 호텔 채용 담당자를 만났어요. 이름과 직업을 말하며 자신을 소개하세요.
      opening_line: 안녕하세요! 파크 호텔의 케이트예요. 성함이 어떻게 되세요?
      model_answers:
        - 안녕하세요, 도윤이에요. 요리사예요. 반갑습니다.
        - 제 이름은 은지이고 요리사로 일해요.

  - id: en-a1-interview-phone-screen
    transfer_of: en-a1-interview-cafe-owner
    title: A call from the shop
    icon: call
    register: polite
    partner: Shop manager
    prompt: A shop manager calls about your job application. He can't read your handwriting. Say your full name. Say which city you live in.
    opening_line: Hello, I'm calling about your application. Sorry, I can't read your name or address.
    objectives:
      - label: { en: Say your full name, ko: 성과 이름 말하기 }
        phrases: [$my_name]
        follow_up: What is your full name?
      - label: { en: Say where you live, ko: 사는 곳 말하기 }
        phrases: [live|living, $city]
        follow_up: Which city do you live in?
    model_answers:
      - My name is Yujin Choi. I live in Toronto.
      - Hello, this is Jiho Han. I live in Seoul.
    translation:
      title: 가게에서 온 전화
      prompt: 가게 매니저가 지원서를 보고 전화했어요. 글씨를 못 알아보겠대요. 성과 이름, 사는 도시를 말하세요.
      opening_line: 여보세요, 지원서 보고 전화드려요. 죄송한데 성함과 주소를 알아보기가 어려워서요.
      model_answers:
        - 제 이름은 최유진이에요. 토론토에 살아요.
        - 여보세요, 한지호입니다. 서울에 살고 있어요.

  - id: en-a1-interview-friend-for-job
    transfer_of: en-a1-interview-front-desk-arrival
    title: Your friend needs a job
    icon: person-add
    register: polite
    partner: Restaurant manager
    prompt: You work at a restaurant. Your friend Ben wants a job there. He is a student. Introduce him to the manager. Say what he does.
    opening_line: Is he here for the interview?
    objectives:
      - label: { en: Introduce Ben, ko: 벤 소개하기 }
        phrases: [ben, my friend]
        follow_up: What's his name?
      - label: { en: Say what he does, ko: 하는 일 말하기 }
        phrases: [student|study]
        follow_up: What does he do now?
    model_answers:
      - Yes, this is my friend Ben. He's a student.
      - Yes, his name is Ben. He's a college student.
    translation:
      title: 일자리를 찾는 친구
      prompt: 친구 벤이 내가 일하는 식당에서 일하고 싶어 해요. 벤은 학생이에요. 매니저에게 벤을 소개하고 무엇을 하는 사람인지 말하세요.
      opening_line: 이분이 면접 보러 오신 분인가요?
      model_answers:
        - 네, 제 친구 벤이에요. 학생이에요.
        - 네, 이름은 벤이에요. 대학생이에요.

  - id: en-a1-interview-group-interview
    transfer_of: en-a1-interview-job-fair-cook
    title: Your turn in the group
    icon: people-circle
    register: formal
    partner: Interviewer
    prompt: You teach math at a school. You are in a group interview, and it is your turn. Give your name and your job.
    opening_line: Thank you. Next person, please.
    objectives:
      - label: { en: Say your name, ko: 이름 말하기 }
        phrases: [$my_name]
        follow_up: What is your name, please?
      - label: { en: Say what you do, ko: 직업 말하기 }
        phrases: [teacher|teach|math]
        follow_up: What do you do now?
    model_answers:
      - Good afternoon. My name is Hana Yoon. I'm a math teacher.
      - Hello, I'm Minsu Kang. I teach math at a school.
    translation:
      title: 그룹 면접에서 내 차례
      prompt: 학교에서 수학을 가르치고 있어요. 그룹 면접을 보는데 이제 내 차례예요. 이름과 직업을 말하세요.
      opening_line: 감사합니다. 다음 분 말씀해 주세요.
      model_answers:
        - 안녕하십니까. 제 이름은 윤하나입니다. 수학 교사입니다.
        - 안녕하세요, 강민수입니다. 학교에서 수학을 가르칩니다.
