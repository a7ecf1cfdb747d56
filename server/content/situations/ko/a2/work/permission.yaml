skill: ko-a2-permission
goal: work
situations:
  - id: ko-a2-work-leave-early
    title: 치과 가는 날
    icon: exit
    register: polite
    partner: 팀장
    prompt: 이가 아파서 오늘 네 시에 치과 예약이 있어요. 팀장님께 이유를 말하고, 일찍 퇴근해도 되는지 물어보세요. 몇 시에 나갈지도 말하세요.
    opening_line: 네, 무슨 일이에요?
    objectives:
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [치과, 이가 아프다, 병원]
        follow_up: 왜요? 어디 아파요?
      - label: { en: Ask to leave early, ko: 일찍 퇴근해도 되는지 묻기 }
        phrases: [퇴근, 조퇴, 일찍|먼저 가다|나가다|들어가다, 나가도|가도]
        follow_up: 오늘 퇴근 시간까지 일할 수 있겠어요?
      - label: { en: Say what time, ko: 나갈 시간 말하기 }
        phrases: [$clock_time]
        follow_up: 몇 시에 나가야 해요?
    model_answers:
      - 팀장님, 오늘 치과에 가야 해요. 세 시 반에 퇴근해도 될까요?
      - 이가 너무 아파서 치과를 예약했어요. 세 시에 먼저 나가도 괜찮을까요?
    translation:
      title: Off to the dentist
      prompt: You have toothache and a dental appointment at four today. Give your team leader the reason and ask if you may leave early. Say what time you would go too.
      opening_line: Yes, what is it?
      model_answers:
        - I have to go to the dentist today. May I leave at half past three?
        - My tooth really hurts, so I've booked the dentist. Would it be all right to leave at three?

  - id: ko-a2-work-factory-visitor
    title: 공장 방문 안내
    icon: construct
    register: formal
    partner: 공장 방문객
    prompt: 공장에 온 손님을 안내합니다. 규칙은 안전모 필수, 사진 금지, 음식 금지입니다. 손님께 세 가지 규칙을 '-습니다'로 설명하세요.
    opening_line: 이대로 들어가도 됩니까? 지켜야 할 것이 있습니까?
    objectives:
      - label: { en: Explain the hard hat rule, ko: 안전모 규칙 말하기 }
        phrases: [안전모, 헬멧, 모자]
        follow_up: 저도 안전모가 필요합니까?
      - label: { en: Explain the photo rule, ko: 사진 규칙 말하기 }
        phrases: [사진, 촬영, 카메라]
        follow_up: 사진을 찍어도 됩니까?
      - label: { en: Explain the food rule, ko: 음식 규칙 말하기 }
        phrases: [음식, 먹다, 간식]
        follow_up: 간식은 먹어도 됩니까?
    model_answers:
      - 먼저 안전모를 쓰셔야 합니다. 안에서 사진을 찍거나 음식을 드시면 안 됩니다.
      - 안전모를 꼭 쓰셔야 합니다. 사진은 찍으실 수 없고 음식도 드시면 안 됩니다.
    translation:
      title: Rules for a visitor
      prompt: "You are showing a visitor round the factory. The rules: hard hat required, no photos, no food. Explain the three rules with formal -습니다 endings."
      opening_line: May I go in like this? Are there any rules?
      model_answers:
        - First, you must wear a hard hat. You may not take photos or eat inside.
        - You have to wear a hard hat. You can't take photos, and eating isn't allowed either.

  - id: ko-a2-work-borrow-meeting-room
    title: 회의실 써도 돼요?
    icon: easel
    register: polite
    partner: 총무팀 대리
    prompt: 내일 오전에 손님 여섯 명이 와요. 큰 회의실이 필요해요. 총무팀에 회의실을 써도 되는지 묻고, 시간과 이유를 말하세요.
    opening_line: 총무팀입니다. 무슨 일이세요?
    objectives:
      - label: { en: Ask to use the room, ko: 회의실을 써도 되는지 묻기 }
        phrases: [회의실]
        follow_up: 어느 회의실이 필요하세요?
      - label: { en: Say when, ko: 시간 말하기 }
        phrases: [내일|오전|$clock_time]
        follow_up: 언제 쓰실 거예요?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [손님, 여섯 명|분]
        follow_up: 무슨 일로 쓰세요?
    model_answers:
      - 내일 손님이 여섯 분 오세요. 오전 열 시에 큰 회의실을 써도 될까요?
      - 손님들하고 회의를 해야 해요. 내일 오전에 큰 회의실을 사용해도 돼요?
    translation:
      title: May we use the room?
      prompt: Six guests are coming tomorrow morning. You need the big meeting room. Ask the admin team if you may use it, and give the time and the reason.
      opening_line: Admin team. What can I do for you?
      model_answers:
        - Six guests are coming tomorrow. May we use the big meeting room at ten?
        - I have to meet with some guests. Can I use the big meeting room tomorrow morning?

  - id: ko-a2-work-moving-day-off
    transfer_of: ko-a2-work-leave-early
    title: 이사하는 날 휴가
    icon: home
    register: polite
    partner: 카페 점장
    prompt: 다음 주 금요일이 이삿날이에요. 카페 점장님께 그날 쉬어도 되는지 물어보세요. 이유를 말하고, 대신 일할 수 있는 날도 말하세요.
    opening_line: 다음 주 근무표를 만들고 있어요. 안 되는 날 있어요?
    objectives:
      - label: { en: Ask for Friday off, ko: 금요일에 쉬어도 되는지 묻기 }
        phrases: [금요일|그날|하루 & 쉬다|휴가|빠지다|안|못]
        follow_up: 언제 쉬고 싶어요?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [이사, 이삿날]
        follow_up: 그날 무슨 일 있어요?
      - label: { en: Offer another day, ko: 대신 일할 날 말하기 }
        phrases: [대신, 월요일|화요일|수요일|목요일|토요일|일요일|주말 & 일하다|일|나오다|근무]
        follow_up: 그럼 대신 언제 나올 수 있어요?
    model_answers:
      - 이사를 해야 하는데 금요일에 쉬어도 될까요? 대신 토요일에 일할게요.
      - 점장님, 금요일에 하루 빠져도 돼요? 그날 이사하거든요. 일요일에는 나올 수 있어요.
    translation:
      title: A day off to move
      prompt: Next Friday is moving day. Ask your café manager if you may have the day off. Give the reason and offer another day you can work.
      opening_line: I'm making next week's rota. Are there any days you can't work?
      model_answers:
        - I have to move house. May I take Friday off? I'll work on Saturday instead.
        - Can I have Friday off? I'm moving that day. I can come in on Sunday.

  - id: ko-a2-work-kitchen-rules
    transfer_of: ko-a2-work-factory-visitor
    title: 주방 규칙
    icon: hand-left
    register: polite
    partner: 새 아르바이트생
    prompt: 식당 주방에 새 아르바이트생이 왔어요. 벽에 '손 씻기, 앞치마 입기, 휴대폰 금지'라고 쓰여 있어요. 해야 하는 일 두 가지와 하면 안 되는 일을 알려 주세요.
    opening_line: 오늘 처음이에요. 뭘 조심해야 해요?
    objectives:
      - label: { en: Tell them to wash their hands, ko: 손을 씻어야 한다고 말하기 }
        phrases: [손 & 씻다]
        follow_up: 일하기 전에 뭘 해야 해요?
      - label: { en: Tell them to wear an apron, ko: 앞치마를 입어야 한다고 말하기 }
        phrases: [앞치마]
        follow_up: 옷은 이대로 괜찮아요?
      - label: { en: Say phones are not allowed, ko: 휴대폰은 안 된다고 말하기 }
        phrases: [휴대폰, 전화]
        follow_up: 휴대폰은 봐도 돼요?
    model_answers:
      - 먼저 손을 씻고 앞치마를 입어야 해요. 휴대폰은 쓰면 안 돼요.
      - 주방에서는 휴대폰을 보면 안 돼요. 앞치마도 입어야 하고 손도 자주 씻어야 돼요.
    translation:
      title: Kitchen rules
      prompt: A new part-timer has joined the restaurant kitchen. The sign says "Wash hands, wear an apron, no phones". Tell them the two things they must do and the one they mustn't.
      opening_line: It's my first day. What do I need to be careful about?
      model_answers:
        - First you must wash your hands and put on an apron. You mustn't use your phone.
        - You mustn't look at your phone in the kitchen. You have to wear an apron and wash your hands often.

  - id: ko-a2-work-company-van
    transfer_of: ko-a2-work-borrow-meeting-room
    title: 회사 차 빌리기
    icon: car
    register: polite
    partner: 과장
    prompt: 오늘 오후에 우체국에 가서 무거운 상자 열 개를 보낼 거예요. 과장님께 회사 차를 써도 되는지 물어보세요. 이유와 돌아올 시간도 말하세요.
    opening_line: 그 상자들은 다 뭐예요?
    objectives:
      - label: { en: Ask to use the car, ko: 회사 차를 써도 되는지 묻기 }
        phrases: [차|자동차 & 쓰다|사용|타다|빌리다|가져가다|운전|써도]
        follow_up: 그걸 다 어떻게 가져갈 거예요?
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [우체국, 상자, 무겁다, 택배]
        follow_up: 차가 왜 필요해요?
      - label: { en: Say when you will be back, ko: 돌아올 시간 말하기 }
        phrases: [$clock_time|$duration & 돌아오다|오다|들어오다|까지]
        follow_up: 몇 시까지 올 수 있어요?
    model_answers:
      - 이 상자들을 우체국에 가져가야 해요. 회사 차를 써도 될까요? 세 시까지 돌아올게요.
      - 택배로 보낼 상자인데 너무 무거워요. 회사 차를 빌려도 돼요? 한 시간 후에 돌아오겠습니다.
    translation:
      title: Borrowing the company car
      prompt: This afternoon you are sending ten heavy boxes from the post office. Ask your manager if you may use the company car. Give the reason and say when you will be back.
      opening_line: What are all those boxes?
      model_answers:
        - I have to take these boxes to the post office. May I use the company car? I'll be back by three.
        - They're parcels to send, and they're very heavy. Can I borrow the company car? I'll be back in an hour.
