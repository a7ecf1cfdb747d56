skill: ko-a2-problems
goal: study
situations:
  - id: ko-a2-study-class-too-hard
    title: 너무 어려운 반
    icon: trending-down
    register: polite
    partner: 어학당 상담 선생님
    prompt: 3급 반에 들어갔는데 수업을 따라가기 힘들어요. 상담 선생님께 문제를 말하고, 특히 뭐가 어려운지 설명하고, 반 변경을 부탁하세요.
    opening_line: 첫 주는 어땠어요? 수업은 괜찮아요?
    objectives:
      - label: { en: Say the class is too hard, ko: 수업이 어렵다고 말하기 }
        phrases: [수업|반|급 & 어렵다|어려워|힘들다|빠르다|못]
        follow_up: 지금 듣는 수업은 어때요?
      - label: { en: Say what is hardest, ko: 특히 어려운 것 말하기 }
        phrases: [문법|단어|듣기|말하기|쓰기|읽기|발음|어휘, 말 ... 빠르다|빨라]
        follow_up: 특히 뭐가 어려워요?
      - label: { en: Ask to change class, ko: 반 변경 부탁하기 }
        phrases: [바꾸다, 옮기다, 내려가다, 이 급, 쉬운|다른 반]
        follow_up: 어떻게 해 주면 좋겠어요?
    model_answers:
      - 수업이 너무 어려워요. 특히 문법을 모르겠어요. 2급 반으로 바꿔 주시겠어요?
      - 모르는 단어가 많아서 수업이 힘들어요. 더 쉬운 반으로 옮길 수 있을까요?
    translation:
      title: The class is too hard
      prompt: You were placed in Level 3 but can't keep up. Tell the adviser the problem, explain what is hardest and ask to change class.
      opening_line: How was your first week? Is the class all right?
      model_answers:
        - The class is too hard. I especially don't understand the grammar. Would you move me to Level 2?
        - There are so many words I don't know that the class is a struggle. Could I move to an easier one?

  - id: ko-a2-study-course-site-login
    title: 로그인이 안 돼요
    icon: lock-closed
    register: polite
    partner: 학교 전산실 직원
    prompt: 학교 홈페이지에 들어갈 수 없어요. 비밀번호가 기억나지 않아요. 오늘이 수강 신청 마지막 날이에요. 전산실에 문제와 급한 이유를 말하고 도움을 요청하세요.
    opening_line: 전산실입니다. 무슨 일이세요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [비밀번호, 로그인, 홈페이지, 사이트]
        follow_up: 어떤 문제가 있으세요?
      - label: { en: Say why it is urgent, ko: 급한 이유 말하기 }
        phrases: [수강, 신청, 마지막 날, 오늘 까지]
        follow_up: 많이 급하세요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [$repair, 바꾸다, 알려 주다, 새 비밀번호, 초기화, 찾아 주다, 다시 만들다]
        follow_up: 어떻게 도와드릴까요?
    model_answers:
      - 비밀번호를 잊어버려서 로그인이 안 돼요. 오늘 수강 신청을 해야 하는데 도와주시겠어요?
      - 수강 신청이 오늘까지인데 홈페이지에 못 들어가요. 비밀번호를 바꿔 주실 수 있어요?
    translation:
      title: Locked out of the site
      prompt: You can't get into the university website. You don't remember your password. Today is the last day of course registration. Tell the IT desk the problem and why it is urgent, and ask for help.
      opening_line: IT desk. What's the problem?
      model_answers:
        - I've forgotten my password and can't log in. I have to register for courses today. Would you help me?
        - Registration closes today and I can't get into the website. Could you reset my password?

  - id: ko-a2-study-lost-notes
    title: 없어진 공책
    icon: journal
    register: casual
    partner: 친구 시우
    prompt: 모레가 시험인데 수업 공책이 없어졌어요. 친한 반 친구에게 반말로 문제와 급한 이유를 말하고, 필기를 보여 달라고 하세요.
    opening_line: 가방을 왜 그렇게 뒤져? 뭐 찾아?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [공책|노트|필기 & $lost]
        follow_up: 뭐가 없어졌어?
      - label: { en: Say why it is urgent, ko: 급한 이유 말하기 }
        phrases: [시험]
        follow_up: 그거 지금 꼭 필요해?
      - label: { en: Ask for their notes, ko: 필기 보여 달라고 하기 }
        phrases: [빌리다, 빌려, 보여 주다|줘|줄래, 복사, 찍다, 보내다]
        follow_up: 내가 뭘 해 주면 돼?
    model_answers:
      - 공책을 잃어버렸어. 모레 시험인데 네 공책 좀 빌려줄 수 있어?
      - 곧 시험인데 노트가 안 보여. 네 필기 좀 사진 찍어서 보내 줄래?
    translation:
      title: Your notes are gone
      prompt: The exam is the day after tomorrow and your class notebook has vanished. In casual speech, tell a close classmate the problem and why it is urgent, and ask for their notes.
      opening_line: Why are you digging through your bag? What are you looking for?
      model_answers:
        - I've lost my notebook. The exam's the day after tomorrow. Could you lend me yours?
        - The exam's soon and I can't find my notes. Will you take photos of yours and send them to me?

  - id: ko-a2-study-cannot-see-board
    transfer_of: ko-a2-study-class-too-hard
    title: 칠판이 안 보여요
    icon: glasses
    register: polite
    partner: 문법 선생님
    prompt: 맨 뒷자리에 앉았는데 칠판 글씨를 읽을 수 없어요. 오늘 안경을 집에 두고 왔어요. 선생님께 문제와 이유를 말하고 자리 변경을 부탁하세요.
    opening_line: 뒤에 있는 학생, 왜 필기를 안 해요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [칠판|글씨|글자 & 안|못|없다|작다|않다, 안 보이다]
        follow_up: 무슨 문제가 있어요?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [안경, 눈 나쁘다, 멀다]
        follow_up: 혹시 눈이 안 좋아요?
      - label: { en: Ask to change seats, ko: 자리 변경 부탁하기 }
        phrases: [자리, 앞 & 앉다|가다|옮기다]
        follow_up: 어떻게 해 줄까요?
    model_answers:
      - 안경을 안 가져와서 칠판이 잘 안 보여요. 자리를 바꿔 주시겠어요?
      - 오늘 안경이 없어서 글씨를 못 읽겠어요. 앞자리로 옮길 수 있을까요?
    translation:
      title: You can't see the board
      prompt: You are in the back row and can't read the board. You left your glasses at home today. Tell the teacher the problem and the reason, and ask to change seats.
      opening_line: You at the back, why aren't you taking notes?
      model_answers:
        - I didn't bring my glasses, so I can't see the board well. Would you move me to another seat?
        - I don't have my glasses today and can't read the writing. Could I move to the front?

  - id: ko-a2-study-library-printer
    transfer_of: ko-a2-study-course-site-login
    title: 멈춘 프린터
    icon: print
    register: polite
    partner: 도서관 근로 학생
    prompt: 도서관 프린터에 종이가 걸렸어요. 십 분 후에 수업에서 보고서를 내야 해요. 직원에게 문제와 급한 이유를 말하고 도움을 요청하세요.
    opening_line: 프린터에서 이상한 소리가 나네요. 괜찮으세요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [프린터|종이|인쇄 & $broken|걸리다]
        follow_up: 프린터가 어떻게 됐어요?
      - label: { en: Say why it is urgent, ko: 급한 이유 말하기 }
        phrases: [보고서, 수업, 십 분, 숙제]
        follow_up: 언제까지 인쇄하셔야 돼요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [$repair, 빼다, 꺼내다, 다른 프린터, 인쇄해 주다]
        follow_up: 제가 어떻게 해 드릴까요?
    model_answers:
      - 종이가 걸려서 인쇄가 안 돼요. 곧 보고서를 내야 하는데 좀 봐 주시겠어요?
      - 프린터가 갑자기 멈췄어요. 십 분 뒤에 수업이 있어요. 빨리 고쳐 주실 수 있어요?
    translation:
      title: The printer has stopped
      prompt: Paper is jammed in the library printer. Your report is due in class in ten minutes. Tell the assistant the problem and why it is urgent, and ask for help.
      opening_line: That printer is making a strange noise. Is everything all right?
      model_answers:
        - The paper is jammed and it won't print. I have to hand in a report soon. Would you take a look?
        - The printer has suddenly stopped. I have class in ten minutes. Could you fix it quickly?

  - id: ko-a2-study-online-class-sound
    transfer_of: ko-a2-study-lost-notes
    title: 소리가 끊겨요
    icon: wifi
    register: polite
    partner: 온라인 수업 선생님
    prompt: 온라인 수업 중에 인터넷이 느려서 숙제 설명을 놓쳤어요. 선생님께 무슨 문제가 있는지, 뭘 못 들었는지 말하고 도움을 요청하세요.
    opening_line: 숙제는 다 이해했지요? 그럼 마칠까요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [인터넷|와이파이|소리|연결|화면 & $broken|느리다|느려|안]
        follow_up: 무슨 문제가 있었어요?
      - label: { en: Say what you missed, ko: 못 들은 것 말하기 }
        phrases: [숙제|설명 & 못|놓치다|안|모르다]
        follow_up: 어느 부분을 못 들었어요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [다시, 한 번 더, 채팅, 써 주다, 보내다, 알려 주다]
        follow_up: 어떻게 도와줄까요?
    model_answers:
      - 선생님, 인터넷이 끊겨서 숙제 설명을 못 들었어요. 다시 말씀해 주시겠어요?
      - 소리가 잘 안 들려서 숙제가 뭔지 모르겠어요. 채팅창에 써 주실 수 있어요?
    translation:
      title: The sound keeps cutting out
      prompt: In an online class your internet was slow and you missed the homework instructions. Tell the teacher what is wrong and what you missed, and ask for help.
      opening_line: Everyone understands the homework? Shall we finish, then?
      model_answers:
        - My internet cut out and I missed the homework instructions. Would you say them again?
        - I couldn't hear well, so I don't know what the homework is. Could you write it in the chat?
