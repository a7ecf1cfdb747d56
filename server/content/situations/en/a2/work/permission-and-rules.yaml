skill: en-a2-permission-and-rules
goal: work
situations:
  - id: en-a2-work-leave-early
    title: Leaving early for the dentist
    icon: exit
    register: polite
    partner: Your manager
    prompt: You have a dentist appointment at four today. Ask your manager for permission to leave early. Give the reason, and say when you will finish your work.
    opening_line: Come in. You wanted to ask me something?
    objectives:
      - label: { en: Ask to leave early, ko: 조퇴 허락 구하기 }
        phrases: [leave|early, go home]
        follow_up: What do you need?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [dentist|dental|tooth|appointment]
        follow_up: Why do you need to leave early?
      - label: { en: Say when you will finish, ko: 일을 언제 끝낼지 말하기 }
        phrases: [finish|complete|done, do|work ... tomorrow|tonight|later, make up]
        follow_up: What about your work?
    model_answers:
      - Is it okay if I leave early today? I have to see the dentist. I'll finish my work tomorrow morning.
      - I have a dentist appointment at four. Could I leave at three thirty? I'll finish everything before then.
    translation:
      title: 치과 때문에 조퇴하기
      prompt: 오늘 4시에 치과 예약이 있어요. 팀장님께 일찍 퇴근해도 되는지 물어보세요. 이유를 말하고 남은 일은 언제 끝낼지도 말하세요.
      opening_line: 들어와요. 물어볼 게 있다고요?
      model_answers:
        - 오늘 일찍 퇴근해도 될까요? 치과에 가야 해서요. 일은 내일 아침에 끝내겠습니다.
        - 4시에 치과 예약이 있어요. 3시 30분에 나가도 될까요? 그 전에 다 끝내 놓겠습니다.

  - id: en-a2-work-factory-visitor
    title: Rules for a factory visitor
    icon: construct
    register: polite
    partner: Factory visitor
    prompt: 'A visitor is about to enter your factory. The sign says: "Wear a helmet. No photos. Stay with your guide." Explain all three rules in your own words.'
    opening_line: Is there anything I need to know before we go in?
    objectives:
      - label: { en: Explain the helmet rule, ko: 안전모 수칙 설명하기 }
        phrases: [helmet, hard hat]
        follow_up: Do I need to wear anything special?
      - label: { en: Explain the photo rule, ko: 촬영 수칙 설명하기 }
        phrases: [photo|camera]
        follow_up: Can I use my camera?
      - label: { en: Explain the guide rule, ko: 동행 수칙 설명하기 }
        phrases: [guide|alone, stay|walk with|close|near, follow me]
        follow_up: Can I walk around by myself?
    model_answers:
      - Yes, you have to wear a helmet and stay with me. Also, you can't take photos.
      - You must put on this helmet. Photos are not allowed, and you need to stay with me.
    translation:
      title: 공장 방문 수칙
      prompt: 방문객이 공장에 들어가려고 해요. 안내판에 "안전모 착용. 촬영 금지. 안내자와 동행"이라고 쓰여 있어요. 세 가지 수칙을 풀어서 설명하세요.
      opening_line: 들어가기 전에 알아야 할 게 있나요?
      model_answers:
        - 네, 안전모를 쓰고 저와 함께 다니셔야 해요. 그리고 사진은 찍으시면 안 돼요.
        - 이 안전모를 꼭 쓰셔야 해요. 촬영은 금지이고 저와 함께 계셔야 해요.

  - id: en-a2-work-company-car
    title: Borrowing the company car
    icon: car
    register: polite
    partner: Office manager
    prompt: You need to take samples to a customer tomorrow. Ask if you may use the company car. Say why you need it, and ask if you have to fill in a form.
    opening_line: Hi. What can I do for you?
    objectives:
      - label: { en: Ask to use the car, ko: 차 사용 허락 구하기 }
        phrases: [car]
        follow_up: What do you need?
      - label: { en: Say why, ko: 이유 말하기 }
        phrases: [sample|customer]
        follow_up: What do you need it for?
      - label: { en: Ask about the form, ko: 신청서에 대해 묻기 }
        phrases: [form|paperwork|sign|document]
        follow_up: There's usually some paperwork for the car.
    model_answers:
      - May I use the company car tomorrow? I need to take samples to a customer. Do I have to fill in a form?
      - I have to deliver some samples tomorrow. Can I borrow the car? And should I sign a form first?
    translation:
      title: 회사 차 빌리기
      prompt: 내일 고객에게 샘플을 가져다줘야 해요. 회사 차를 써도 되는지 물어보세요. 왜 필요한지 말하고, 신청서를 써야 하는지도 물어보세요.
      opening_line: 안녕하세요. 무슨 일이세요?
      model_answers:
        - 내일 회사 차를 써도 될까요? 고객에게 샘플을 가져가야 해서요. 신청서를 써야 하나요?
        - 내일 샘플을 전달해야 해요. 차를 빌려도 될까요? 그리고 신청서에 먼저 서명해야 하나요?

  - id: en-a2-work-home-with-sick-child
    transfer_of: en-a2-work-leave-early
    title: Your son has a fever
    icon: home
    register: polite
    partner: Supervisor
    prompt: Your son has a fever and can't go to school. Call your supervisor and ask if you can work from home today. Explain why, and ask if you must join the two o'clock meeting.
    opening_line: Good morning. You're calling early. What's up?
    objectives:
      - label: { en: Ask to work from home, ko: 재택근무 허락 구하기 }
        phrases: [home|remotely]
        follow_up: Are you coming to the office?
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [son|child|fever|sick]
        follow_up: Is something wrong?
      - label: { en: Ask about the meeting, ko: 회의에 대해 묻기 }
        phrases: [meeting]
        follow_up: Don't forget our meeting at two.
    model_answers:
      - My son has a fever. Can I work from home today? Do I have to join the meeting at two?
      - Would it be okay to work at home today? My son is sick. Do I need to attend the meeting?
    translation:
      title: 아들이 열이 나요
      prompt: 아들이 열이 나서 학교에 못 가요. 상사에게 전화해서 오늘 재택근무를 해도 되는지 물어보세요. 이유를 설명하고, 2시 회의에 꼭 들어가야 하는지도 물어보세요.
      opening_line: 안녕하세요. 일찍 전화했네요. 무슨 일이에요?
      model_answers:
        - 아들이 열이 나요. 오늘 재택근무를 해도 될까요? 2시 회의에 꼭 들어가야 하나요?
        - 오늘 집에서 일해도 괜찮을까요? 아들이 아파서요. 회의에 참석해야 할까요?

  - id: en-a2-work-kitchen-rules
    transfer_of: en-a2-work-factory-visitor
    title: First shift in the kitchen
    icon: restaurant
    register: polite
    partner: New kitchen helper
    prompt: "A new helper starts in your restaurant kitchen today. There are three rules: clean hands, a cap and no phones. Tell him what he must and must not do."
    opening_line: I'm ready to start! What are the rules here?
    objectives:
      - label: { en: Explain the rule about hands, ko: 손 씻기 규칙 설명하기 }
        phrases: [hand|wash]
        follow_up: What do I do before I touch food?
      - label: { en: Explain the rule about caps, ko: 위생모 규칙 설명하기 }
        phrases: [cap|hat|hair]
        follow_up: Do I have to wear anything on my head?
      - label: { en: Explain the rule about phones, ko: 휴대폰 규칙 설명하기 }
        phrases: [phone]
        follow_up: Can I check my messages?
    model_answers:
      - First, you must wash your hands. You have to wear a cap, and you can't use your phone.
      - You need to keep your hands clean and wear a cap. Phones aren't allowed in the kitchen.
    translation:
      title: 주방 첫 근무
      prompt: 오늘 식당 주방에 새 보조가 왔어요. 규칙은 세 가지예요. 손 씻기, 위생모 착용, 휴대폰 금지. 해야 할 일과 하면 안 되는 일을 알려 주세요.
      opening_line: 준비됐어요! 여기 규칙이 뭐예요?
      model_answers:
        - 먼저 손을 꼭 씻어야 해요. 위생모를 써야 하고 휴대폰은 쓰면 안 돼요.
        - 손을 깨끗이 하고 위생모를 써야 해요. 주방에서 휴대폰은 금지예요.

  - id: en-a2-work-big-meeting-room
    transfer_of: en-a2-work-company-car
    title: Using the big room
    icon: easel
    register: polite
    partner: Building receptionist
    prompt: Twelve guests are coming on Thursday, and your usual room is too small. Ask for permission to use the conference room. Give the reason, and ask if a booking is required.
    opening_line: Hello. What can I do for you?
    objectives:
      - label: { en: Ask to use the room, ko: 회의실 사용 허락 구하기 }
        phrases: [conference|big room, use ... room]
        follow_up: Do you need a meeting room?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [guest|visitor|twelve|small]
        follow_up: Why do you need that one?
      - label: { en: Ask about booking, ko: 예약에 대해 묻기 }
        phrases: [book|reserve|booking]
        follow_up: Other teams use that room too, so it isn't always free.
    model_answers:
      - Could we use the conference room on Thursday? We have twelve guests. Do I have to book it?
      - Our room is too small for twelve visitors. Is it okay to use the conference room? Do we need to reserve it?
    translation:
      title: 대회의실 쓰기
      prompt: 목요일에 손님 열두 명이 오는데 평소 쓰는 방은 너무 작아요. 대회의실을 써도 되는지 물어보세요. 이유를 말하고 예약이 필요한지도 물어보세요.
      opening_line: 안녕하세요. 무엇을 도와드릴까요?
      model_answers:
        - 목요일에 대회의실을 써도 될까요? 손님이 열두 명이에요. 예약해야 하나요?
        - 저희 방은 손님 열두 명이 들어가기에 너무 작아요. 대회의실을 써도 될까요? 예약이 필요한가요?
