skill: ko-a1-abilities
goal: study
situations:
  - id: ko-a1-study-level-interview
    title: 반 정하기
    icon: reader
    register: polite
    partner: 어학당 선생님
    prompt: 오늘 선생님을 만나서 반을 정해요. 한국어 읽기, 쓰기, 말하기 중에서 할 수 있는 것과 아직 못하는 것을 말하세요.
    opening_line: 한국어를 얼마나 할 수 있어요?
    objectives:
      - label: { en: Say what you can do, ko: 할 수 있는 것 말하기 }
        phrases: [읽다|쓰다|말하다|읽기|쓰기|말하기|말|듣다 ... 있다|잘하다|알다]
        follow_up: 한글을 읽을 수 있어요?
      - label: { en: Say what you can't do yet, ko: 아직 못하는 것 말하기 }
        phrases: [읽다|쓰다|말하다|읽기|쓰기|말하기|말|듣다 & 못|못하다|없다|어렵다|모르다]
        follow_up: 아직 뭐가 어려워요?
    model_answers:
      - 한글을 읽을 수 있어요. 하지만 말은 잘 못해요.
      - 조금 말할 수 있어요. 쓰기는 아직 못해요.
    translation:
      title: Finding your level
      prompt: Today you meet a teacher to choose your class. Of reading, writing and speaking Korean, say what you can do and what you can't do yet.
      opening_line: How much Korean do you know?
      model_answers:
        - I can read Hangul. But I can't speak well.
        - I can speak a little. I can't write yet.

  - id: ko-a1-study-group-project
    title: 조별 과제
    icon: easel
    register: polite
    partner: 같은 조 학생
    prompt: 조별 과제를 해요. 발표도 하고, 그림도 그리고, 사진도 찍어요. 할 수 있는 일과 잘 못하는 일을 말하세요.
    opening_line: 이제 일을 나눌까요? 뭘 할 수 있어요?
    objectives:
      - label: { en: Say what you can do, ko: 할 수 있는 일 말하기 }
        phrases: [발표|그림|사진 ... 있다|잘하다|알다|잘|가능]
        follow_up: 어떤 일을 잘해요?
      - label: { en: Say what you can't do, ko: 못하는 일 말하기 }
        phrases: [발표|그림|사진 ... 못|못하다|없다|모르다]
        follow_up: 잘 못하는 일도 있어요?
    model_answers:
      - 저는 사진을 찍을 수 있어요. 발표는 잘 못해요.
      - 발표는 할 수 있어요. 그런데 그림은 못 그려요.
    translation:
      title: A group project
      prompt: Your group project involves presenting, drawing and taking photos. Say what you can do and what you are not good at.
      opening_line: Shall we divide up the work? What can you do?
      model_answers:
        - I can take photos. I'm not good at presenting.
        - I can present. But I can't draw.

  - id: ko-a1-study-study-time
    title: 같이 공부할 시간
    icon: time
    register: casual
    partner: 친구 소라
    prompt: 친한 친구가 같이 공부하고 싶어 해요. 나는 오전에 수업이 있고 저녁에 시간이 있어요. 안 되는 시간과 되는 시간을 반말로 말하세요.
    opening_line: 내일 오전에 도서관에 올 수 있어?
    objectives:
      - label: { en: Say the morning is no good, ko: 오전은 안 된다고 말하기 }
        phrases: [오전|아침 & $negation|수업, 수업 있다]
        follow_up: 오전에는 바빠?
      - label: { en: Say when you can come, ko: 갈 수 있는 시간 말하기 }
        phrases: [저녁 & 있다|되다|괜찮다|가능|좋다]
        follow_up: 그럼 언제 올 수 있어?
    model_answers:
      - 오전에는 못 가. 저녁에는 갈 수 있어.
      - 미안, 오전은 안 돼. 저녁에 만날 수 있어.
    translation:
      title: Time to study together
      prompt: A close friend wants to study with you. You have class in the morning and are free in the evening. In casual speech, say when you can and can't meet.
      opening_line: Can you come to the library tomorrow morning?
      model_answers:
        - I can't come in the morning. I can come in the evening.
        - Sorry, the morning's no good. I can meet in the evening.

  - id: ko-a1-study-cooking-class
    transfer_of: ko-a1-study-level-interview
    title: 요리 수업 첫날
    icon: egg
    register: polite
    partner: 요리 선생님
    prompt: 한국 요리 수업에 왔어요. 선생님께 만들 수 있는 음식과 못 만드는 음식을 하나씩 말하세요.
    opening_line: 집에서 요리해요? 뭘 만들 수 있어요?
    objectives:
      - label: { en: Name a dish you can make, ko: 만들 수 있는 음식 말하기 }
        phrases: [$food ... 있다|잘하다|알다|잘]
        follow_up: 무슨 음식을 잘 만들어요?
      - label: { en: Name one you can't make, ko: 못 만드는 음식 말하기 }
        phrases: [$food ... 못|못하다|없다|모르다]
        follow_up: 아직 못 만드는 음식은 뭐예요?
    model_answers:
      - 볶음밥을 만들 수 있어요. 김치는 못 만들어요.
      - 파스타는 잘 만들어요. 하지만 불고기는 못 만들어요.
    translation:
      title: First cooking lesson
      prompt: You are at a Korean cooking class. Tell the teacher one dish you can make and one you can't.
      opening_line: Do you cook at home? What can you make?
      model_answers:
        - I can make fried rice. I can't make kimchi.
        - I make good pasta. But I can't make bulgogi.

  - id: ko-a1-study-band-club
    transfer_of: ko-a1-study-group-project
    title: 밴드 동아리
    icon: musical-note
    register: polite
    partner: 밴드 동아리 선배
    prompt: 학교 밴드에 들어가고 싶어요. 노래, 피아노, 드럼 중에서 할 수 있는 것과 못 하는 것을 말하세요.
    opening_line: 잘 왔어요! 노래나 악기 할 수 있어요?
    objectives:
      - label: { en: Say what you can do, ko: 할 수 있는 것 말하기 }
        phrases: [노래|피아노|드럼|기타 ... 있다|잘하다|알다|잘]
        follow_up: 뭘 제일 잘해요?
      - label: { en: Say what you can't do, ko: 못 하는 것 말하기 }
        phrases: [노래|피아노|드럼|기타|악기 못|못하다|모르다, 노래|피아노|드럼|기타|악기 ... 못 하다|치다|부르다, 노래|피아노|드럼|기타|악기 ... 못하다|없다|모르다]
        follow_up: 못 하는 것도 있어요?
    model_answers:
      - 피아노를 칠 수 있어요. 드럼은 못 쳐요.
      - 노래는 잘해요. 그런데 피아노는 못 쳐요.
    translation:
      title: The band club
      prompt: You want to join the campus band. Of singing, piano and drums, say what you can and can't do.
      opening_line: Glad you came! Can you sing or play an instrument?
      model_answers:
        - I can play the piano. I can't play the drums.
        - I'm a good singer. But I can't play the piano.

  - id: ko-a1-study-homework-help
    transfer_of: ko-a1-study-study-time
    title: 숙제 도와줄래?
    icon: calculator
    register: casual
    partner: 친구 준서
    prompt: 친한 친구가 영어 숙제와 수학 숙제를 가져왔어요. 나는 영어만 자신 있어요. 도와줄 수 있는 것과 도와줄 수 없는 것을 반말로 말하세요.
    opening_line: 숙제가 너무 어려워. 나 좀 도와줄 수 있어?
    objectives:
      - label: { en: Say you can help with English, ko: 영어는 도와줄 수 있다고 말하기 }
        phrases: [영어 ... 돕다|도와|가르치다|잘하다|알다|자신|되다|돼|괜찮다|가능, 영어 ... 수 있다]
        follow_up: 영어 숙제는 봐 줄 수 있어?
      - label: { en: Say you can't do maths, ko: 수학은 못한다고 말하기 }
        phrases: [수학 & $negation|모르다|어렵다]
        follow_up: 수학도 잘해?
    model_answers:
      - 영어는 도와줄 수 있어. 수학은 나도 못해.
      - 응, 영어는 잘해. 그런데 수학은 도와줄 수 없어.
    translation:
      title: Help with homework
      prompt: A close friend has brought his English and maths homework. You are only confident in English. In casual speech, say what you can and can't help with.
      opening_line: This homework is so hard. Can you help me?
      model_answers:
        - I can help with English. I'm no good at maths either.
        - Yes, I'm good at English. But I can't help with maths.
