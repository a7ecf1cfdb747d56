skill: en-a2-past-events
goal: work
situations:
  - id: en-a2-work-client-visit-report
    title: How did the visit go?
    icon: people
    register: polite
    partner: Your manager
    prompt: Yesterday you showed a new product to a client. She liked it and ordered 200. Tell your manager what you did, what the client thought and what she ordered.
    opening_line: You were out yesterday. How did it go?
    objectives:
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [show|present|meet|visit|introduce|explain]
        follow_up: What did you do there?
      - label: { en: Say what the client thought, ko: 고객 반응 말하기 }
        phrases: [liked|loved|happy|interested|pleased|impressed|satisfied]
        follow_up: What did the client think?
      - label: { en: Say what she ordered, ko: 주문 내용 말하기 }
        phrases: [order|buy, "200"]
        follow_up: Did she order anything?
    model_answers:
      - It went well. I showed the client our new product, and she liked it. She ordered two hundred.
      - I met the client and presented the product. She was very happy and bought two hundred units.
    translation:
      title: 방문은 어땠어요?
      prompt: 어제 고객에게 신제품을 보여 줬어요. 고객은 마음에 들어 하며 200개를 주문했어요. 팀장님께 무엇을 했는지, 고객의 반응과 주문 내용을 보고하세요.
      opening_line: 어제 외근이었죠. 어떻게 됐어요?
      model_answers:
        - 잘됐어요. 고객께 신제품을 보여 드렸더니 마음에 들어 하셨어요. 200개를 주문하셨어요.
        - 고객을 만나 제품을 소개했어요. 아주 만족하시고 200개를 사셨어요.

  - id: en-a2-work-monday-chat
    title: Monday at the coffee machine
    icon: cafe
    register: casual
    partner: Coworker
    prompt: It is Monday morning, and a coworker asks about your weekend. Tell him what you did, who you were with and how it was.
    opening_line: Morning! Did you do anything fun this weekend?
    objectives:
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [went|watched|played|visited|stayed|cooked|saw|met|ate|cleaned|slept|relaxed|rested]
        follow_up: What did you do?
      - label: { en: Say who you were with, ko: 함께한 사람 말하기 }
        phrases: [$companion]
        follow_up: Who were you with?
      - label: { en: Say how it was, ko: 어땠는지 말하기 }
        phrases: [$evaluation, relaxing]
        follow_up: Did you enjoy it?
    model_answers:
      - Yes, I went camping with my family on Saturday. It was cold, but we had a lot of fun.
      - I stayed home and watched a movie with a friend. It was a nice, quiet weekend.
    translation:
      title: 월요일, 커피 머신 앞에서
      prompt: 월요일 아침, 동료가 주말에 대해 물어요. 무엇을 했는지, 누구와 있었는지, 어땠는지 말하세요.
      opening_line: 좋은 아침이에요! 주말에 재미있는 일 있었어요?
      model_answers:
        - 네, 토요일에 가족과 캠핑을 갔어요. 추웠지만 아주 재미있었어요.
        - 집에서 친구랑 영화를 봤어요. 조용하고 좋은 주말이었어요.

  - id: en-a2-work-late-to-work
    title: Forty minutes late
    icon: alarm
    register: polite
    partner: Team leader
    prompt: Your bus broke down this morning, so you walked to the office. Say sorry to your team leader. Tell her what happened and how you got to work.
    opening_line: It's nine forty. Is everything okay?
    objectives:
      - label: { en: Say sorry, ko: 사과하기 }
        phrases: [$apology]
        follow_up: We had to start the meeting without you.
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [bus]
        follow_up: Why were you late?
      - label: { en: Say how you got to work, ko: 출근한 방법 말하기 }
        phrases: [walk|ran, on foot]
        follow_up: So how did you get here?
    model_answers:
      - I'm sorry I'm late. My bus broke down, so I walked to the office.
      - Sorry about that. The bus broke down on the bridge, and I had to walk for thirty minutes.
    translation:
      title: 40분 지각
      prompt: 오늘 아침 버스가 고장 나서 회사까지 걸어왔어요. 팀장님께 사과하고, 무슨 일이 있었는지와 어떻게 출근했는지 말하세요.
      opening_line: 9시 40분이에요. 무슨 일 있었어요?
      model_answers:
        - 늦어서 죄송합니다. 버스가 고장 나서 회사까지 걸어왔어요.
        - 죄송해요. 버스가 다리 위에서 고장 나서 30분을 걸어야 했어요.

  - id: en-a2-work-shift-handover
    transfer_of: en-a2-work-client-visit-report
    title: The end of your shift
    icon: swap-horizontal
    register: polite
    partner: Evening shift worker
    prompt: Your shift at the store is over. Today ten boxes arrived, you put them in the back room, and a customer returned a lamp. Tell the next worker these three things.
    opening_line: Hi, I'm here. Did anything happen today?
    objectives:
      - label: { en: Mention the delivery, ko: 배송 이야기하기 }
        phrases: [box|delivery]
        follow_up: Did we get a delivery?
      - label: { en: Say where you put it, ko: 둔 곳 말하기 }
        phrases: [back room, storage|storeroom, in the back]
        follow_up: Where did you put everything?
      - label: { en: Mention the return, ko: 반품 이야기하기 }
        phrases: [lamp|return]
        follow_up: Did anyone return anything?
    model_answers:
      - Ten boxes arrived, and I put them in the back room. Also, a customer returned a lamp.
      - We got ten boxes this morning. I moved them to the back room. Then someone brought back a lamp.
    translation:
      title: 교대 시간
      prompt: 매장 근무가 끝났어요. 오늘 상자 열 개가 도착해서 창고에 넣어 뒀고, 손님이 램프를 반품했어요. 다음 근무자에게 이 세 가지를 전하세요.
      opening_line: 저 왔어요. 오늘 별일 있었어요?
      model_answers:
        - 상자 열 개가 와서 창고에 넣어 뒀어요. 그리고 손님 한 분이 램프를 반품했어요.
        - 오늘 아침에 상자 열 개를 받았어요. 창고로 옮겼고요. 그 뒤에 누가 램프를 반품하러 왔어요.

  - id: en-a2-work-training-day
    transfer_of: en-a2-work-monday-chat
    title: Back from training
    icon: school
    register: casual
    partner: Teammate
    prompt: Last Friday you took a first aid course for work. A teammate will take it next. Tell her when you went, one thing you learned and what you thought of the course.
    opening_line: You did the first aid course, right? Tell me about it.
    objectives:
      - label: { en: Say when you went, ko: 언제 다녀왔는지 말하기 }
        phrases: [friday, last week]
        follow_up: When did you go?
      - label: { en: Say what you learned, ko: 배운 것 말하기 }
        phrases: [learn|practice|taught|showed|cpr|bandage|burn|bleeding]
        follow_up: What did you learn?
      - label: { en: Say what you thought, ko: 소감 말하기 }
        phrases: [$evaluation]
        follow_up: Was it any good?
    model_answers:
      - I went last Friday. We learned how to help someone with a burn. It was really useful.
      - I took it on Friday and practiced CPR. It was a long day, but the teacher was great.
    translation:
      title: 교육을 다녀와서
      prompt: 지난 금요일에 회사 일로 응급 처치 교육을 받았어요. 다음은 팀원 차례예요. 언제 다녀왔는지, 배운 것 하나, 교육이 어땠는지 말하세요.
      opening_line: 응급 처치 교육 받았죠? 어땠는지 얘기해 줘요.
      model_answers:
        - 지난 금요일에 갔어요. 화상 입은 사람을 돕는 법을 배웠어요. 정말 유익했어요.
        - 금요일에 교육을 받으면서 심폐 소생술을 연습했어요. 하루 종일 해서 힘들었지만 강사님이 훌륭했어요.

  - id: en-a2-work-coffee-on-laptop
    transfer_of: en-a2-work-late-to-work
    title: Coffee on the keyboard
    icon: laptop
    register: polite
    partner: IT technician
    prompt: You bring a dead laptop to IT. Last night you spilled coffee on it, and then you dried it with a towel. Say what happened, when it was and what you did next.
    opening_line: Hmm, it smells like coffee. What happened to it?
    objectives:
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [coffee|spill]
        follow_up: Did you spill something on it?
      - label: { en: Say when, ko: 언제였는지 말하기 }
        phrases: [last night, yesterday]
        follow_up: When was that?
      - label: { en: Say what you did next, ko: 그다음에 한 일 말하기 }
        phrases: [dry|towel|wipe|clean]
        follow_up: What did you do after that?
    model_answers:
      - I spilled coffee on it last night. I dried it with a towel, but it didn't turn on.
      - Yesterday evening I dropped my coffee on the keyboard. Then I turned it off and wiped it.
    translation:
      title: 키보드에 쏟은 커피
      prompt: 켜지지 않는 노트북을 IT팀에 가져왔어요. 어젯밤 커피를 쏟았고 수건으로 닦았어요. 무슨 일이 있었는지, 언제였는지, 그다음에 어떻게 했는지 말하세요.
      opening_line: 음, 커피 냄새가 나네요. 어떻게 된 거예요?
      model_answers:
        - 어젯밤에 커피를 쏟았어요. 수건으로 닦았는데 안 켜졌어요.
        - 어제저녁에 키보드에 커피를 엎질렀어요. 그러고는 전원을 끄고 닦았어요.
