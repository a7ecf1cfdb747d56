skill: en-a2-future-plans
goal: interview
situations:
  - id: en-a2-interview-three-years-on
    title: Your future at the company
    icon: trending-up
    register: formal
    partner: Interviewer
    prompt: The interviewer asks about your future at the company. Say what you are going to learn first, what job you hope to have later and when you hope to get it.
    opening_line: What are your plans for the next few years?
    objectives:
      - label: { en: Say what you will learn, ko: 배울 것 말하기 }
        phrases: [learn|study|improve|training, get|gain ... skill|experience]
        follow_up: What will you learn first?
      - label: { en: Say what job you hope to have, ko: 맡고 싶은 직책 말하기 }
        phrases: [manager|leader|lead|senior|expert|specialist|director|promotion|promoted, become|be $job]
        follow_up: What job do you hope to have?
      - label: { en: Say when, ko: 시기 말하기 }
        phrases: [in|after|within $number|few year, next year, year later, year from now, by two thousand]
        follow_up: When do you hope to get there?
    model_answers:
      - First, I'm going to learn about your products. I hope to become a team leader in three years.
      - I plan to improve my sales skills. In five years, I'd like to be a manager here.
    translation:
      title: 입사 후 계획
      prompt: 면접관이 입사 후 계획을 물어요. 먼저 무엇을 배울지, 나중에 어떤 직책을 맡고 싶은지, 그 시기는 언제쯤일지 말하세요.
      opening_line: 앞으로 몇 년간의 계획은 무엇입니까?
      model_answers:
        - 먼저 회사 제품부터 익히겠습니다. 3년 뒤에는 팀장이 되고 싶습니다.
        - 영업 역량을 키울 계획입니다. 5년 뒤에는 이곳에서 관리자가 되고 싶습니다.

  - id: en-a2-interview-moving-for-job
    title: The job is in another city
    icon: navigate
    register: polite
    partner: HR officer
    prompt: "The job is in Vancouver, but you live far away. Tell the HR officer about your moving plans: when you will move, where you will stay at first and how you will get to work."
    opening_line: You live quite far from us. What's your plan?
    objectives:
      - label: { en: Say when you will move, ko: 이사 시기 말하기 }
        phrases: [move|come|relocate & $future_time]
        follow_up: When are you going to move?
      - label: { en: Say where you will stay, ko: 지낼 곳 말하기 }
        phrases: [stay|live|rent|apartment|hotel|airbnb|hostel]
        follow_up: Where will you stay?
      - label: { en: Say how you will get to work, ko: 출근 방법 말하기 }
        phrases: [$transport, transport|transportation]
        follow_up: How will you get to the office?
    model_answers:
      - I'm going to move to Vancouver next month. I'll stay with my cousin and take the bus to work.
      - I plan to move in March. I'll rent a room near the office, so I can walk.
    translation:
      title: 다른 도시의 일자리
      prompt: 일자리는 밴쿠버에 있는데 지금은 먼 곳에 살아요. 인사 담당자에게 이사 계획을 말하세요. 언제 이사할지, 처음에는 어디서 지낼지, 어떻게 출근할지 말하세요.
      opening_line: 꽤 먼 곳에 사시네요. 어떻게 하실 계획인가요?
      model_answers:
        - 다음 달에 밴쿠버로 이사할 거예요. 사촌 집에서 지내면서 버스로 출근할 거예요.
        - 3월에 이사할 계획이에요. 걸어 다닐 수 있게 회사 근처에 방을 구할 거예요.

  - id: en-a2-interview-english-for-job
    title: Better English for the job
    icon: chatbubbles
    register: polite
    partner: Hotel manager
    prompt: "The manager likes you, but you need better English for the job. Tell her your study plan: what you are going to do, how often, and when you will take an English test."
    opening_line: You'll talk to guests all day. How will you improve your English?
    objectives:
      - label: { en: Say what you will do, ko: 할 일 말하기 }
        phrases: [class|lesson|course|study|practice|tutor|app|watch|listen|read|podcast]
        follow_up: How are you going to study?
      - label: { en: Say how often, ko: 빈도 말하기 }
        phrases: [$frequency]
        follow_up: How often will you do that?
      - label: { en: Say when you will take a test, ko: 시험 시기 말하기 }
        phrases: [test|toeic|ielts|toefl]
        follow_up: When will you take an English test?
    model_answers:
      - I'm going to take a speaking class three times a week. I'll take an English test in June.
      - I plan to practice speaking every morning, and I'm taking an English test next month.
    translation:
      title: 업무에 필요한 영어 공부
      prompt: 매니저는 나를 마음에 들어 하지만 이 일을 하려면 영어를 더 잘해야 해요. 공부 계획을 말하세요. 무엇을 얼마나 자주 할지, 영어 시험은 언제 볼지 말하세요.
      opening_line: 하루 종일 손님과 이야기하게 돼요. 영어 실력을 어떻게 늘릴 건가요?
      model_answers:
        - 일주일에 세 번 회화 수업을 들을 거예요. 6월에 영어 시험을 볼 거고요.
        - 매일 아침 말하기를 연습할 계획이고 영어 시험은 다음 달에 봐요.

  - id: en-a2-interview-after-internship
    transfer_of: en-a2-interview-three-years-on
    title: After the internship
    icon: ribbon
    register: polite
    partner: Internship supervisor
    prompt: You are applying for a summer internship. You have one more semester at university. Say what you will do when the internship ends, when you will graduate and what work you plan to look for.
    opening_line: The internship ends in August. What will you do after that?
    objectives:
      - label: { en: Say what comes next, ko: 인턴 후 할 일 말하기 }
        phrases: [university|school|semester|study|degree]
        follow_up: Will you go back to your studies?
      - label: { en: Say when you will graduate, ko: 졸업 시기 말하기 }
        phrases: [graduate|graduation]
        follow_up: When are you going to graduate?
      - label: { en: Say what work you will look for, ko: 하고 싶은 일 말하기 }
        phrases: [job|work|apply|position|career, become|be $job]
        follow_up: What kind of job will you look for?
    model_answers:
      - I'll go back to university and graduate in February. Then I'm going to look for a marketing job.
      - I'm going to finish my last semester. After I graduate in December, I plan to work as a developer.
    translation:
      title: 인턴이 끝나면
      prompt: 여름 인턴에 지원했어요. 대학은 한 학기가 남았어요. 인턴이 끝나면 무엇을 할지, 언제 졸업할지, 어떤 일을 찾을 계획인지 말하세요.
      opening_line: 인턴은 8월에 끝나요. 그다음에는 뭘 할 건가요?
      model_answers:
        - 학교로 돌아가서 2월에 졸업할 거예요. 그다음에 마케팅 일자리를 찾을 거예요.
        - 마지막 학기를 마칠 거예요. 12월에 졸업한 뒤에는 개발자로 일할 계획이에요.

  - id: en-a2-interview-notice-period
    transfer_of: en-a2-interview-moving-for-job
    title: Leaving your current job
    icon: calendar
    register: formal
    partner: Recruiter
    prompt: A recruiter calls with an offer, but you still have a job and an unfinished project. Say when you will tell your boss, what you will do about the project and when you will start.
    opening_line: We'd like to offer you the job. When can you start?
    objectives:
      - label: { en: Say when you will tell your boss, ko: 상사에게 알릴 시기 말하기 }
        phrases: [boss|notice]
        follow_up: When will you tell your boss?
      - label: { en: Talk about the project, ko: 프로젝트 계획 말하기 }
        phrases: [project]
        follow_up: Do you have any work to finish?
      - label: { en: Say when you will start, ko: 출근 시기 말하기 }
        phrases: [start|join|available & $future_time|after|then]
        follow_up: So when will you start with us?
    model_answers:
      - Thank you! I'll tell my boss tomorrow. I'm going to finish my project, and I'll start next month.
      - Thank you! I'll talk to my manager on Monday. I plan to complete my project and join you in four weeks.
    translation:
      title: 지금 직장 정리하기
      prompt: 채용 담당자가 합격 전화를 했는데, 아직 직장에 다니고 있고 진행 중인 프로젝트가 하나 있어요. 상사에게 언제 말할지, 프로젝트는 어떻게 할지, 언제부터 출근할지 말하세요.
      opening_line: 합격하셨습니다. 언제부터 출근하실 수 있습니까?
      model_answers:
        - 감사합니다! 내일 상사에게 말하겠습니다. 프로젝트를 마무리하고 다음 달부터 출근하겠습니다.
        - 감사합니다! 월요일에 팀장님께 말씀드리겠습니다. 맡은 프로젝트를 끝내고 4주 뒤에 합류할 계획입니다.

  - id: en-a2-interview-trial-lesson
    transfer_of: en-a2-interview-english-for-job
    title: Your trial lesson
    icon: easel
    register: polite
    partner: Language school director
    prompt: You want to teach Korean at a language school, and you have a trial lesson tomorrow. Tell the director what topic you will teach, what activity you will do and what you will bring.
    opening_line: You'll have six beginners tomorrow. What are you planning?
    objectives:
      - label: { en: Say what you will teach, ko: 가르칠 주제 말하기 }
        phrases: [teach|topic|greeting|alphabet|hangul]
        follow_up: What will you teach them?
      - label: { en: Name an activity, ko: 활동 말하기 }
        phrases: [game|play|sing|song|practice|quiz|pair|activity|role|watch|write]
        follow_up: What will the students do?
      - label: { en: Say what you will bring, ko: 가져올 것 말하기 }
        phrases: [bring|prepare|card|photo|worksheet|handout]
        follow_up: Are you going to bring anything?
    model_answers:
      - I'm going to teach Korean greetings. We'll practice in pairs, and I'll bring some picture cards.
      - I plan to teach food words. I'll bring some Korean snacks, and we're going to play a game.
    translation:
      title: 시범 수업 계획
      prompt: 어학원에서 한국어를 가르치고 싶고, 내일 시범 수업이 있어요. 원장님께 어떤 주제를 가르칠지, 어떤 활동을 할지, 무엇을 가져올지 말하세요.
      opening_line: 내일 초급 학생이 여섯 명이에요. 어떤 수업을 계획하고 있어요?
      model_answers:
        - 한국어 인사를 가르칠 거예요. 짝을 지어 연습하고, 그림 카드를 가져올게요.
        - 음식 단어를 가르칠 계획이에요. 한국 과자를 가져와서 게임을 할 거예요.
