skill: ko-a2-permission
goal: study
situations:
  - id: ko-a2-study-late-homework
    title: 숙제를 늦게 내도 될까요?
    icon: document-text
    register: polite
    partner: 쓰기 선생님
    prompt: 감기 때문에 쓰기 숙제를 못 끝냈어요. 숙제는 오늘까지예요. 선생님께 이유를 말하고 늦게 내도 되는지 물어보세요. 낼 수 있는 날도 말하세요.
    opening_line: 숙제를 아직 안 냈네요. 가져왔어요?
    objectives:
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [$symptom]
        follow_up: 왜 못 했어요?
      - label: { en: Ask to hand it in late, ko: 늦게 내도 되는지 묻기 }
        phrases: [내다|내도|제출|드리다|보내다|가져오다 & 숙제|늦게|까지|$day]
        follow_up: 그럼 숙제는 어떻게 할 거예요?
      - label: { en: Say when, ko: 언제 낼지 말하기 }
        phrases: [내일|모레|$weekday, 다음 주|시간|수업]
        follow_up: 언제까지 낼 수 있어요?
    model_answers:
      - 죄송해요. 감기에 걸려서 다 못 했어요. 금요일까지 내도 될까요?
      - 어제 열이 나고 많이 아팠어요. 숙제를 내일 아침에 제출해도 돼요?
    translation:
      title: May I hand it in late?
      prompt: Because of a cold you haven't finished the writing homework due today. Give your teacher the reason and ask if you may hand it in late. Say when you can hand it in too.
      opening_line: You haven't handed in your homework. Have you brought it?
      model_answers:
        - I'm sorry. I caught a cold and couldn't finish. May I hand it in by Friday?
        - I had a fever and was quite ill yesterday. Can I submit the homework tomorrow morning?

  - id: ko-a2-study-dormitory-rules
    title: 기숙사 규칙
    icon: bed
    register: casual
    partner: 새 룸메이트
    prompt: 동갑인 새 룸메이트가 기숙사 규칙을 몰라요. 규칙은 밤 열두 시 전에 들어오기, 방에서 요리 금지, 쓰레기 분리수거예요. 세 가지를 반말로 알려 주세요.
    opening_line: 우리 말 편하게 하자. 여기 규칙이 많아?
    objectives:
      - label: { en: Explain the curfew, ko: 들어오는 시간 말하기 }
        phrases: [열두 시, 자정]
        follow_up: 밤에 늦게 들어와도 돼?
      - label: { en: Explain the cooking rule, ko: 요리 규칙 말하기 }
        phrases: [요리, 음식 만들다]
        follow_up: 방에서 라면 끓여도 돼?
      - label: { en: Explain the rubbish rule, ko: 쓰레기 규칙 말하기 }
        phrases: [쓰레기, 분리]
        follow_up: 쓰레기는 그냥 버리면 돼?
    model_answers:
      - 열두 시까지 들어와야 해. 방에서 요리하면 안 되고 쓰레기는 분리해서 버려야 돼.
      - 방에서는 요리할 수 없어. 쓰레기는 나눠서 버려야 하고 밤 열두 시 넘어서 오면 안 돼.
    translation:
      title: Dormitory rules
      prompt: "Your new roommate, who is your age, doesn't know the dormitory rules: be in before midnight, no cooking in rooms, sort your rubbish. Explain all three in casual speech."
      opening_line: Let's drop the formalities. Are there many rules here?
      model_answers:
        - You have to be in by twelve. You can't cook in the room, and you have to sort the rubbish.
        - You can't cook in the room. You must separate your rubbish, and you mustn't come back after midnight.

  - id: ko-a2-study-record-lecture
    title: 강의 녹음
    icon: mic
    register: formal
    partner: 교수
    prompt: 교수님 말씀이 빨라서 강의를 다 이해하기 어렵습니다. 이유를 말하고 녹음해도 되는지 여쭤보세요. 칠판을 찍어도 되는지도 여쭤보세요. '-습니다'로 말하세요.
    opening_line: 수업 전에 할 이야기가 있습니까?
    objectives:
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [빠르다, 빨라, 이해, 어렵다, 복습, 알아듣다, 다시 듣다, 부족, 서투르다]
        follow_up: 수업에 어려운 점이 있습니까?
      - label: { en: Ask to record, ko: 녹음해도 되는지 묻기 }
        phrases: [녹음]
        follow_up: 제가 어떻게 도와주면 되겠습니까?
      - label: { en: Ask to photograph the board, ko: 칠판을 찍어도 되는지 묻기 }
        phrases: [칠판, 사진]
        follow_up: 또 필요한 것이 있습니까?
    model_answers:
      - 교수님, 강의가 조금 어렵습니다. 녹음해도 되겠습니까? 칠판 사진을 찍어도 됩니까?
      - 집에서 복습하고 싶은데 수업을 녹음해도 되겠습니까? 그리고 칠판을 찍어도 괜찮겠습니까?
    translation:
      title: Recording a lecture
      prompt: The professor speaks fast and you can't follow everything. Give the reason and ask if you may record the lecture. Ask permission to photograph the board too. Use formal -습니다 endings.
      opening_line: Was there something you wanted to say before class?
      model_answers:
        - Professor, I find the lectures a little difficult. May I record them? May I also photograph the board?
        - I would like to review at home. May I record the class? Would it be all right to photograph the board too?

  - id: ko-a2-study-absent-for-parents
    transfer_of: ko-a2-study-late-homework
    title: 부모님이 오시는 날
    icon: airplane
    register: polite
    partner: 담임 선생님
    prompt: 목요일 오전에 부모님이 인천공항에 도착하세요. 선생님께 이유를 말하고 그날 수업에 빠져도 되는지 물어보세요. 해야 하는 숙제가 있는지도 물어보세요.
    opening_line: 요즘 기분이 좋아 보여요. 좋은 일 있어요?
    objectives:
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [부모님, 공항, 어머니|아버지]
        follow_up: 왜요? 무슨 일인데요?
      - label: { en: Ask to miss class, ko: 수업에 빠져도 되는지 묻기 }
        phrases: [빠지다, 결석, 쉬다, 안|못 오다|가다|와도|가도|나오다]
        follow_up: 그날 수업은 어떻게 할 거예요?
      - label: { en: Ask about homework, ko: 숙제가 있는지 묻기 }
        phrases: [숙제]
        follow_up: 더 물어볼 게 있어요?
    model_answers:
      - 목요일에 부모님이 오셔서 공항에 가야 해요. 수업에 빠져도 될까요? 숙제는 뭘 해야 해요?
      - 부모님이 한국에 오세요. 목요일에 하루 결석해도 돼요? 해야 하는 숙제도 알려 주세요.
    translation:
      title: Your parents' visit
      prompt: Your parents land at Incheon on Thursday morning. Give your teacher the reason and ask if you may miss class that day. Ask whether there is homework you must do too.
      opening_line: You look happy these days. Good news?
      model_answers:
        - My parents are coming on Thursday, so I have to go to the airport. May I miss class? What homework do I need to do?
        - My parents are coming to Korea. Can I be absent on Thursday? Please tell me what homework I have to do too.

  - id: ko-a2-study-topik-rules
    transfer_of: ko-a2-study-dormitory-rules
    title: 시험 날 지켜야 할 규칙
    icon: clipboard
    register: casual
    partner: 친구 아리
    prompt: 친한 친구가 내일 처음 토픽 시험을 봐요. 안내문에 '아홉 시까지 입실, 신분증 필수, 사전 금지'라고 쓰여 있어요. 세 가지를 반말로 쉽게 설명하세요.
    opening_line: 안내문이 너무 어려워. 내일 뭘 해야 돼?
    objectives:
      - label: { en: Say when to arrive, ko: 도착할 시간 말하기 }
        phrases: [아홉 시]
        follow_up: 몇 시까지 가야 돼?
      - label: { en: Say what to bring, ko: 가져갈 것 말하기 }
        phrases: [신분증, 여권, 등록증]
        follow_up: 뭘 가져가야 돼?
      - label: { en: Say what isn't allowed, ko: 안 되는 것 말하기 }
        phrases: [사전]
        follow_up: 사전은 봐도 돼?
    model_answers:
      - 아홉 시까지 교실에 들어가야 해. 신분증을 꼭 가져가고 사전은 보면 안 돼.
      - 신분증이 꼭 있어야 돼. 아홉 시 넘어서 가면 안 되고 사전도 쓸 수 없어.
    translation:
      title: Exam day rules
      prompt: A close friend takes TOPIK for the first time tomorrow. The notice says "Be in the room by nine, ID required, no dictionaries". Explain all three simply, in casual speech.
      opening_line: This notice is so hard to read. What do I have to do tomorrow?
      model_answers:
        - You have to be in the room by nine. Be sure to take your ID, and you can't use a dictionary.
        - You must have your ID. You can't arrive after nine, and you can't use a dictionary.

  - id: ko-a2-study-pottery-studio
    transfer_of: ko-a2-study-record-lecture
    title: 도자기 교실에 남아서
    icon: color-fill
    register: polite
    partner: 도자기 선생님
    prompt: 도자기 수업이 끝났는데 컵을 아직 반밖에 못 만들었어요. 이유를 말하고 교실에 더 있어도 되는지 물어보세요. 선생님의 도구를 써도 되는지도 물어보세요.
    opening_line: 자, 오늘은 여기까지예요. 정리할까요?
    objectives:
      - label: { en: Give the reason, ko: 이유 말하기 }
        phrases: [컵, 아직, 못 끝내다|만들다|하다]
        follow_up: 컵은 얼마나 만들었어요?
      - label: { en: Ask to stay, ko: 더 있어도 되는지 묻기 }
        phrases: [남다, 더 있다|하다|만들다|해도|있어도, 까지 있다]
        follow_up: 그럼 남아서 더 하고 싶어요?
      - label: { en: Ask to use the tools, ko: 도구를 써도 되는지 묻기 }
        phrases: [도구, 붓, 칼]
        follow_up: 필요한 게 또 있어요?
    model_answers:
      - 컵을 아직 다 못 만들었어요. 삼십 분만 더 있어도 돼요? 선생님 도구를 써도 될까요?
      - 오늘 이 컵을 끝내야 하는데 남아서 해도 될까요? 도구도 좀 빌려도 돼요?
    translation:
      title: Staying after pottery class
      prompt: Pottery class is over, but your cup is only half done. Give the reason and ask if you may stay longer. Ask if you may use the teacher's tools too.
      opening_line: Right, that's it for today. Shall we tidy up?
      model_answers:
        - I haven't finished my cup yet. Can I stay just thirty minutes more? May I use your tools too?
        - I need to finish this cup today. May I stay and do it? Can I borrow the tools too?
