skill: en-a2-explain-a-problem
goal: study
situations:
  - id: en-a2-study-class-too-hard
    title: The class is too hard
    icon: speedometer
    register: polite
    partner: Course adviser
    prompt: You are in Level 4, but the teacher speaks too fast for you. Tell the adviser which class you are in and what the problem is. Ask to change classes.
    opening_line: Come in. How was your first week?
    objectives:
      - label: { en: Say which class you are in, ko: 어느 반인지 말하기 }
        phrases: [level four]
        follow_up: Which level are you in?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [fast|quickly|hard|difficult, not understand|follow]
        follow_up: Are you having any problems in class?
      - label: { en: Ask to change classes, ko: 반 변경 요청하기 }
        phrases: [change|move|switch, easier|lower|another|different class|level, level three]
        follow_up: What would you like to do?
    model_answers:
      - I'm in Level 4, but the teacher speaks too fast. Could I move to an easier class?
      - Level 4 is too difficult for me. I can't understand the teacher. Can I change to Level 3?
    translation:
      title: 수업이 너무 어려워요
      prompt: 4단계 반인데 선생님 말씀이 너무 빨라요. 상담 선생님께 어느 반인지, 무엇이 문제인지 말하고 반을 바꿔 달라고 하세요.
      opening_line: 들어오세요. 첫 주는 어땠어요?
      model_answers:
        - 4단계 반인데 선생님 말씀이 너무 빨라요. 더 쉬운 반으로 옮길 수 있을까요?
        - 4단계는 저한테 너무 어려워요. 선생님 말씀을 못 알아듣겠어요. 3단계로 바꿀 수 있을까요?

  - id: en-a2-study-cannot-log-in
    title: Locked out of the website
    icon: lock-closed
    register: polite
    partner: Help desk assistant
    prompt: The school website does not accept your password, and your homework is due tonight. Go to the help desk. Explain the problem, say why it is urgent and ask for help.
    opening_line: Hi there. How can I help?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [password|login|website|account, log|sign in|into|on]
        follow_up: What's not working?
      - label: { en: Say why it is urgent, ko: 급한 이유 말하기 }
        phrases: [homework|assignment|tonight|deadline|due]
        follow_up: Can it wait until tomorrow?
      - label: { en: Ask for help, ko: 도움 청하기 }
        phrases: [$repair, reset, new password]
        follow_up: Do you need me to reset your password?
    model_answers:
      - I can't log in to the school website, and my homework is due tonight. Could you reset my password?
      - My password doesn't work, and I have to submit my homework tonight. Can you help me, please?
    translation:
      title: 사이트에 로그인이 안 돼요
      prompt: 학교 사이트에서 비밀번호가 맞지 않는다고 나오는데 숙제 마감이 오늘 밤이에요. 지원 창구에 가서 문제를 설명하고, 왜 급한지 말하고, 도움을 청하세요.
      opening_line: 안녕하세요. 무엇을 도와드릴까요?
      model_answers:
        - 학교 사이트에 로그인이 안 되는데 숙제 마감이 오늘 밤이에요. 비밀번호를 초기화해 주시겠어요?
        - 비밀번호가 안 맞는데 오늘 밤에 숙제를 내야 해요. 좀 도와주시겠어요?

  - id: en-a2-study-stuck-on-math
    title: Stuck on question five
    icon: calculator
    register: casual
    partner: Classmate
    prompt: You tried question five of the math homework three times, and your answer is still wrong. Tell a classmate which question it is and what the trouble is. Ask her to explain it.
    opening_line: You've been looking at that page for an hour. Are you okay?
    objectives:
      - label: { en: Say which question, ko: 문제 번호 말하기 }
        phrases: [five|fifth]
        follow_up: Which question are you on?
      - label: { en: Explain the problem, ko: 어려운 점 설명하기 }
        phrases: [wrong|stuck|difficult|hard|tried, not understand|solve|get|do]
        follow_up: Are you having trouble with it?
      - label: { en: Ask her to explain, ko: 설명 부탁하기 }
        phrases: [explain|show|help|teach]
        follow_up: How can I help?
    model_answers:
      - I don't understand question five. I tried three times, but my answer is wrong. Can you explain it?
      - Not really. I can't solve number five in the math homework. Could you show me how to do it?
    translation:
      title: 5번 문제에서 막혔어요
      prompt: 수학 숙제 5번을 세 번이나 풀었는데 아직도 답이 틀려요. 반 친구에게 몇 번 문제인지, 무엇이 어려운지 말하고 설명해 달라고 하세요.
      opening_line: 한 시간째 그 페이지만 보고 있네. 괜찮아?
      model_answers:
        - 5번 문제를 모르겠어. 세 번 풀었는데 답이 틀려. 설명해 줄 수 있어?
        - 아니. 수학 숙제 5번을 못 풀겠어. 어떻게 푸는지 알려 줄래?

  - id: en-a2-study-timetable-clash
    transfer_of: en-a2-study-class-too-hard
    title: Two classes at the same time
    icon: grid
    register: polite
    partner: School office clerk
    prompt: Your new timetable shows both grammar and speaking on Monday at ten. Tell the clerk which classes they are and what is wrong. Ask her to move one.
    opening_line: Hello. Are you here about your new timetable?
    objectives:
      - label: { en: Name the classes, ko: 수업 이름 말하기 }
        phrases: [grammar|speaking]
        follow_up: Which classes are you taking?
      - label: { en: Say what is wrong, ko: 잘못된 점 말하기 }
        phrases: [same time, both|overlap|clash, monday|ten]
        follow_up: Is there a problem with them?
      - label: { en: Ask to move one, ko: 변경 요청하기 }
        phrases: [move|change|switch, another|different day|time]
        follow_up: Which class would you like to move?
    model_answers:
      - Yes, my grammar and speaking classes are at the same time. Could you move one to Tuesday?
      - I have grammar and speaking on Monday at ten, and I can't go to both. Can I change one?
    translation:
      title: 시간이 겹친 두 수업
      prompt: 새 시간표에 문법과 회화가 둘 다 월요일 10시로 되어 있어요. 직원에게 어떤 수업인지, 무엇이 잘못됐는지 말하고 하나를 옮겨 달라고 하세요.
      opening_line: 안녕하세요. 새 시간표 때문에 오셨나요?
      model_answers:
        - 네, 문법과 회화 수업이 같은 시간이에요. 하나를 화요일로 옮겨 주시겠어요?
        - 월요일 10시에 문법과 회화가 있어서 둘 다 들을 수는 없어요. 하나를 바꿀 수 있을까요?

  - id: en-a2-study-projector-trouble
    transfer_of: en-a2-study-cannot-log-in
    title: No slides on the screen
    icon: tv
    register: polite
    partner: Classroom technician
    prompt: Your presentation starts in ten minutes, but the projector shows nothing. Call the technician. Describe the problem, say when you start and ask him to come.
    opening_line: Tech support, Kevin speaking.
    objectives:
      - label: { en: Describe the problem, ko: 문제 설명하기 }
        phrases: [projector|screen|slide]
        follow_up: What's the problem?
      - label: { en: Say when you start, ko: 시작 시간 말하기 }
        phrases: [minute|soon]
        follow_up: When do you need it?
      - label: { en: Ask him to come, ko: 와 달라고 하기 }
        phrases: [come, $repair]
        follow_up: Do you want me to come over?
    model_answers:
      - Hi, I'm in Room 204. The projector isn't working, and my presentation starts in ten minutes. Could you come and check it?
      - Hi, I can't see my slides on the screen. I start in ten minutes. Can you come to Room 204, please?
    translation:
      title: 화면에 슬라이드가 안 떠요
      prompt: 10분 뒤에 발표인데 프로젝터에 아무것도 안 나와요. 기사에게 전화해서 문제를 설명하고, 언제 시작하는지 말하고, 와 달라고 하세요.
      opening_line: 기술 지원팀 케빈입니다.
      model_answers:
        - 여보세요, 204호인데요. 프로젝터가 안 되는데 10분 뒤에 발표가 시작돼요. 와서 봐 주시겠어요?
        - 여보세요, 화면에 슬라이드가 안 보여요. 10분 뒤에 시작해요. 204호로 와 주실 수 있나요?

  - id: en-a2-study-missing-pages
    transfer_of: en-a2-study-stuck-on-math
    title: A textbook with missing pages
    icon: book
    register: polite
    partner: Campus bookstore clerk
    prompt: Chapter three is missing from your new textbook, and you need it for a quiz tomorrow. At the bookstore, explain what is wrong and why you need it soon. Ask for another copy.
    opening_line: Back again? Is something wrong with the book?
    objectives:
      - label: { en: Explain what is wrong, ko: 문제 설명하기 }
        phrases: [chapter|page]
        follow_up: What's wrong with it?
      - label: { en: Say why you need it soon, ko: 급한 이유 말하기 }
        phrases: [quiz|test|tomorrow]
        follow_up: Can you wait until next week?
      - label: { en: Ask for another copy, ko: 교환 요청하기 }
        phrases: [another|exchange|replace|change, new|different one|copy]
        follow_up: Would you like your money back or another copy?
    model_answers:
      - Yes, chapter three is missing, and I have a quiz tomorrow. Could I get another copy?
      - This textbook doesn't have chapter three. I need it for tomorrow's quiz. Can I exchange it?
    translation:
      title: 페이지가 빠진 교재
      prompt: 새 교재에 3단원이 빠져 있는데 내일 쪽지 시험에 필요해요. 서점에서 무엇이 잘못됐는지, 왜 빨리 필요한지 설명하고 새 책으로 바꿔 달라고 하세요.
      opening_line: 또 오셨네요? 책에 문제가 있나요?
      model_answers:
        - 네, 3단원이 빠져 있는데 내일 쪽지 시험이 있어요. 새 책으로 받을 수 있을까요?
        - 이 교재에 3단원이 없어요. 내일 쪽지 시험에 필요해요. 교환할 수 있을까요?
