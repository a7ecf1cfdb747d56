skill: en-a2-permission-and-rules
goal: study
situations:
  - id: en-a2-study-essay-extension
    title: More time for the essay
    icon: document-text
    register: polite
    partner: Teacher
    prompt: Your essay is due tomorrow, but you had the flu this week. Ask your teacher for permission to hand it in late. Give the reason and suggest a new day.
    opening_line: Welcome back. How is the essay going?
    objectives:
      - label: { en: Ask to hand it in late, ko: 늦게 내도 되는지 묻기 }
        phrases: [hand|turn ... in, submit|extension|late, more time|day, give|send|finish it|essay|you]
        follow_up: Will it be ready tomorrow?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [flu|sick|fever|cold]
        follow_up: Why do you need more time?
      - label: { en: Suggest a new day, ko: 새 제출일 제안하기 }
        phrases: [$weekday, next week, $duration, after tomorrow]
        follow_up: When can you give it to me?
    model_answers:
      - I had the flu this week. Is it okay if I hand in my essay on Monday?
      - Sorry, I was sick, so it isn't ready. May I submit it late, maybe next Wednesday?
    translation:
      title: 에세이 기한 연장
      prompt: 에세이 마감이 내일인데 이번 주에 독감에 걸렸어요. 선생님께 늦게 내도 되는지 물어보세요. 이유와 언제까지 낼지도 말하세요.
      opening_line: 다시 나왔네요, 반가워요. 에세이는 잘돼 가요?
      model_answers:
        - 이번 주에 독감에 걸렸어요. 에세이를 월요일에 내도 될까요?
        - 죄송해요, 아파서 아직 못 끝냈어요. 조금 늦게, 다음 주 수요일쯤 제출해도 될까요?

  - id: en-a2-study-exam-rules
    title: Before the exam starts
    icon: create
    register: polite
    partner: Exam supervisor
    prompt: The exam starts in five minutes, and you are not sure about the rules. Ask if a dictionary is allowed, if you must write in pen and if you may leave when you finish.
    opening_line: Are there any questions before we begin?
    objectives:
      - label: { en: Ask about a dictionary, ko: 사전에 대해 묻기 }
        phrases: [dictionary]
        follow_up: What's that book on your desk?
      - label: { en: Ask about using a pen, ko: 펜에 대해 묻기 }
        phrases: [pen|pencil]
        follow_up: Do you have something to write with?
      - label: { en: Ask about leaving, ko: 퇴실에 대해 묻기 }
        phrases: [leave, go out|home|early]
        follow_up: You have two hours, but some people finish early.
    model_answers:
      - Can I use a dictionary? Do I have to write in pen? And may I leave when I finish?
      - Are dictionaries allowed? Is it okay to use a pencil? Also, can we leave early?
    translation:
      title: 시험 시작 전에
      prompt: 5분 뒤에 시험이 시작되는데 규칙을 잘 모르겠어요. 사전을 써도 되는지, 펜으로 써야 하는지, 다 풀면 나가도 되는지 물어보세요.
      opening_line: 시작하기 전에 질문 있나요?
      model_answers:
        - 사전을 써도 되나요? 펜으로 써야 하나요? 그리고 다 풀면 나가도 되나요?
        - 사전을 봐도 되나요? 연필을 써도 되나요? 그리고 일찍 나가도 되나요?

  - id: en-a2-study-dorm-rules
    title: The rules of the dorm
    icon: key
    register: casual
    partner: New dorm resident
    prompt: "A new student moves into your dorm. The notice says: \"Home by midnight. No cooking in rooms. Guests sign in.\" Tell her what she has to do and what she can't do."
    opening_line: Is this place strict? What do I need to know?
    objectives:
      - label: { en: Explain the midnight rule, ko: 귀가 규칙 설명하기 }
        phrases: [midnight|twelve]
        follow_up: How late can I stay out?
      - label: { en: Explain the cooking rule, ko: 취사 규칙 설명하기 }
        phrases: [cook]
        follow_up: Can I make noodles in my room?
      - label: { en: Explain the guest rule, ko: 방문객 규칙 설명하기 }
        phrases: [guest|visitor|friend|sign]
        follow_up: What if a friend visits?
    model_answers:
      - You have to be back by midnight, and you can't cook in your room. Guests must sign in.
      - Cooking in the rooms isn't allowed. Your friends need to sign in, and you have to be home before twelve.
    translation:
      title: 기숙사 규칙
      prompt: 기숙사에 새 학생이 들어왔어요. 공지에 "자정까지 귀가. 방에서 취사 금지. 방문객은 서명"이라고 쓰여 있어요. 해야 하는 일과 하면 안 되는 일을 알려 주세요.
      opening_line: 여기 규칙 엄해? 뭘 알아 둬야 돼?
      model_answers:
        - 자정까지는 들어와야 하고 방에서 요리하면 안 돼. 방문객은 꼭 서명해야 해.
        - 방에서 요리는 금지야. 놀러 온 친구는 서명해야 하고, 너는 12시 전에 들어와야 해.

  - id: en-a2-study-miss-a-class
    transfer_of: en-a2-study-essay-extension
    title: Missing class for a wedding
    icon: calendar
    register: formal
    partner: Professor
    prompt: Your sister's wedding is on the same day as next week's class. Ask the professor if you may be absent. Explain why, and ask if you have to do any extra homework.
    opening_line: Yes? Did you want to ask me something?
    objectives:
      - label: { en: Ask to miss the class, ko: 결석 허락 구하기 }
        phrases: [miss|absent|skip, not come|attend, day off]
        follow_up: Is it about next week's class?
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [wedding|marry|married]
        follow_up: May I ask why?
      - label: { en: Ask about homework, ko: 과제에 대해 묻기 }
        phrases: [homework|assignment, extra work]
        follow_up: You'll miss some important work, you know.
    model_answers:
      - May I miss class next week? It's my sister's wedding. Do I have to do any extra homework?
      - My sister is getting married next week. Is it okay if I'm absent? Should I do an extra assignment?
    translation:
      title: 결혼식 때문에 결석하기
      prompt: 언니 결혼식이 다음 주 수업과 같은 날이에요. 교수님께 결석해도 되는지 여쭤보세요. 이유를 설명하고, 추가 과제를 해야 하는지도 물어보세요.
      opening_line: 네, 물어볼 게 있나요?
      model_answers:
        - 다음 주 수업에 빠져도 될까요? 언니 결혼식이라서요. 추가 과제를 해야 하나요?
        - 다음 주에 언니가 결혼합니다. 결석해도 괜찮을까요? 과제를 따로 해야 할까요?

  - id: en-a2-study-library-card
    transfer_of: en-a2-study-exam-rules
    title: Your new library card
    icon: card
    register: polite
    partner: Librarian
    prompt: You just got a library card. Ask if you are allowed to take magazines home and to bring coffee inside. Ask when you must return books.
    opening_line: Here's your card. Would you like to know anything else?
    objectives:
      - label: { en: Ask about magazines, ko: 잡지에 대해 묻기 }
        phrases: [magazine]
        follow_up: We have magazines too, over by the window.
      - label: { en: Ask about coffee, ko: 커피에 대해 묻기 }
        phrases: [coffee|drink]
        follow_up: Is that a cup of coffee?
      - label: { en: Ask about returning books, ko: 반납에 대해 묻기 }
        phrases: [return|due|keep, bring|give ... back]
        follow_up: Do you know how long you can keep books?
    model_answers:
      - Can I take magazines home? Is it okay to bring coffee inside? And when do I have to return books?
      - Am I allowed to borrow magazines and drink coffee here? Also, when do I need to bring the books back?
    translation:
      title: 새 도서관 카드
      prompt: 방금 도서관 카드를 만들었어요. 잡지를 집에 가져가도 되는지, 커피를 들고 들어와도 되는지 물어보세요. 책을 언제까지 반납해야 하는지도 물어보세요.
      opening_line: 카드 여기 있어요. 더 궁금한 점 있으세요?
      model_answers:
        - 잡지를 집에 가져가도 되나요? 커피를 들고 들어와도 되나요? 그리고 책은 언제까지 반납해야 하나요?
        - 잡지를 빌리거나 여기서 커피를 마셔도 되나요? 그리고 책은 언제까지 반납해야 하나요?

  - id: en-a2-study-lab-partner
    transfer_of: en-a2-study-dorm-rules
    title: Safety in the science lab
    icon: flask
    register: casual
    partner: Lab partner
    prompt: 'Your lab partner missed the safety talk. Your notes say: "Safety glasses on. No food. Clean the table after class." Tell him what is required and what is not allowed.'
    opening_line: Sorry I'm late! I brought a sandwich. What did I miss?
    objectives:
      - label: { en: Explain the glasses rule, ko: 보안경 수칙 설명하기 }
        phrases: [glasses|goggles]
        follow_up: Do I need to wear anything special?
      - label: { en: Explain the food rule, ko: 음식 수칙 설명하기 }
        phrases: [food|eat|sandwich]
        follow_up: Can I finish my lunch?
      - label: { en: Explain the cleaning rule, ko: 청소 수칙 설명하기 }
        phrases: [clean|table|wipe]
        follow_up: Can we just leave at the end?
    model_answers:
      - You can't eat in here. We have to wear safety glasses, and we must clean the table after class.
      - Food isn't allowed, so put that away. You need to wear these glasses and clean the table later.
    translation:
      title: 실험실 안전 수칙
      prompt: 실험 짝이 안전 교육에 빠졌어요. 내 필기에는 "보안경 착용. 음식 금지. 수업 후 실험대 청소"라고 쓰여 있어요. 해야 하는 일과 금지된 일을 알려 주세요.
      opening_line: 늦어서 미안! 샌드위치 가져왔어. 나 없을 때 무슨 얘기 했어?
      model_answers:
        - 여기서는 먹으면 안 돼. 보안경을 써야 하고 수업이 끝나면 실험대를 꼭 치워야 해.
        - 음식은 금지니까 그거 넣어 둬. 이 보안경을 쓰고 이따가 실험대도 닦아야 해.
