skill: en-a1-abilities
goal: study
situations:
  - id: en-a1-study-level-check
    title: Your English level
    icon: clipboard
    register: polite
    partner: Teacher
    prompt: A teacher is choosing your class. Think about reading, writing and speaking. Say what you can do in English and what you can't do well.
    opening_line: Tell me about your English.
    objectives:
      - label: { en: Say what you can do, ko: 할 수 있는 것 말하기 }
        phrases: [can read|write|speak|listen|understand, good at|with]
        follow_up: What can you do in English?
      - label: { en: Say what you can't do well, ko: 잘 못하는 것 말하기 }
        phrases:
          - $inability & read|write|speak|listen|understand|talk & well|english|but|good
          - reading|writing|speaking|listening is hard|difficult
        follow_up: What is hard for you?
    model_answers:
      - I can read English, but I can't speak well.
      - I can write short emails. I'm not good at speaking.
    translation:
      title: 내 영어 실력
      prompt: 선생님이 반을 정하고 있어요. 읽기, 쓰기, 말하기 중 영어로 할 수 있는 것과 잘 못하는 것을 말하세요.
      opening_line: 영어 실력이 어느 정도인지 말해 주세요.
      model_answers:
        - 영어를 읽을 수는 있는데 말은 잘 못해요.
        - 짧은 이메일은 쓸 수 있어요. 말하기는 잘 못해요.

  - id: en-a1-study-back-row
    title: From the back row
    icon: eye
    register: polite
    partner: Teacher
    prompt: You sit at the back of the class. The teacher speaks loudly, but the board is too far away. Say if you can hear and if you can see.
    opening_line: Is everything okay at the back?
    objectives:
      - label: { en: Say you can hear, ko: 들린다고 말하기 }
        phrases: [hear|voice]
        follow_up: Can you hear me?
      - label: { en: Say you can't see the board, ko: 칠판이 안 보인다고 말하기 }
        phrases: [not see|read, board ... far]
        follow_up: Can you see the board?
    model_answers:
      - I can hear you, but I can't see the board.
      - Sorry, I can't read the board. But I can hear you.
    translation:
      title: 맨 뒷자리에서
      prompt: 교실 맨 뒤에 앉아 있어요. 선생님 목소리는 크지만 칠판이 너무 멀어요. 소리가 들리는지, 칠판이 보이는지 말하세요.
      opening_line: 뒤쪽은 다 괜찮아요?
      model_answers:
        - 목소리는 들리는데 칠판이 안 보여요.
        - 죄송한데 칠판 글씨를 못 읽겠어요. 소리는 잘 들려요.

  - id: en-a1-study-poster-project
    title: Making a poster
    icon: brush
    register: casual
    partner: Project partner
    prompt: You and a classmate are making a poster. One person draws and one writes. Say which you can do and which you can't.
    opening_line: We need pictures and words. What can you do?
    objectives:
      - label: { en: Say what you can do, ko: 할 수 있는 것 말하기 }
        phrases: [draw|write|picture|word]
        follow_up: What are you good at, drawing or writing?
      - label: { en: Say what you can't do, ko: 못하는 것 말하기 }
        phrases: [$inability & draw|write|picture|word]
        follow_up: Can you do both?
    model_answers:
      - I can draw the pictures, but I can't write well.
      - I'm bad at drawing, but I can write the words.
    translation:
      title: 포스터 만들기
      prompt: 반 친구와 포스터를 만들어요. 한 명은 그림을 그리고 한 명은 글을 써요. 할 수 있는 것과 못하는 것을 말하세요.
      opening_line: 그림이랑 글이 필요해. 넌 뭘 할 수 있어?
      model_answers:
        - 그림은 그릴 수 있는데 글은 잘 못 써.
        - 난 그림은 못 그리지만 글은 쓸 수 있어.

  - id: en-a1-study-music-club
    transfer_of: en-a1-study-level-check
    title: Joining the music club
    icon: musical-note
    register: casual
    partner: Club leader
    prompt: You visit the school music club. Say if you can sing. Say if you can play the piano or guitar.
    opening_line: Welcome! Can you sing or play an instrument?
    objectives:
      - label: { en: Talk about singing, ko: 노래에 대해 말하기 }
        phrases: [sing|singer]
        follow_up: Can you sing?
      - label: { en: Talk about an instrument, ko: 악기에 대해 말하기 }
        phrases: [piano|guitar|drum|violin|instrument]
        follow_up: Can you play the piano or guitar?
    model_answers:
      - I can play the guitar, but I can't sing.
      - I can sing well, and I can play the piano a little.
    translation:
      title: 음악 동아리 가입
      prompt: 학교 음악 동아리에 찾아갔어요. 노래를 할 수 있는지, 피아노나 기타를 칠 수 있는지 말하세요.
      opening_line: 어서 와! 노래나 악기 연주 할 줄 알아?
      model_answers:
        - 기타는 칠 수 있는데 노래는 못해.
        - 노래를 잘하고 피아노도 조금 칠 수 있어.

  - id: en-a1-study-online-class-camera
    transfer_of: en-a1-study-back-row
    title: A broken camera
    icon: videocam-off
    register: polite
    partner: Online teacher
    prompt: You are in an online class. Your camera is broken today, but your microphone works. Tell the teacher what you can't use. Say that you can still talk.
    opening_line: Please turn on your cameras, everyone.
    objectives:
      - label: { en: Say you can't use the camera, ko: 카메라를 못 쓴다고 말하기 }
        phrases: [camera|video]
        follow_up: I can't see you. Is your camera working?
      - label: { en: Say you can talk, ko: 말은 할 수 있다고 하기 }
        phrases: [talk|speak|microphone|mic]
        follow_up: Can you use your microphone?
    model_answers:
      - Sorry, I can't use my camera, but I can talk.
      - My camera is broken, but I can use my microphone.
    translation:
      title: 고장 난 카메라
      prompt: 온라인 수업 중이에요. 오늘 카메라는 고장 났지만 마이크는 돼요. 선생님에게 무엇을 쓸 수 없는지 말하고, 말은 할 수 있다고 하세요.
      opening_line: 모두 카메라를 켜 주세요.
      model_answers:
        - 죄송해요, 카메라는 못 쓰지만 말은 할 수 있어요.
        - 카메라가 고장 났지만 마이크는 쓸 수 있어요.

  - id: en-a1-study-swim-lesson
    transfer_of: en-a1-study-poster-project
    title: The first swimming lesson
    icon: water
    register: polite
    partner: Swimming coach
    prompt: You are taking a swimming class in college. Tell the coach how far you can swim. Say that you can't dive.
    opening_line: Before we start, can you swim and dive?
    objectives:
      - label: { en: Say how far you can swim, ko: 수영할 수 있는 거리 말하기 }
        phrases: [swim|metre|lap]
        follow_up: How far can you swim?
      - label: { en: Say you can't dive, ko: 다이빙은 못한다고 말하기 }
        phrases: [$inability & dive]
        follow_up: Can you dive?
    model_answers:
      - I can swim twenty meters, but I can't dive.
      - I can't dive at all. I can swim about one lap.
    translation:
      title: 첫 수영 수업
      prompt: 대학에서 수영 수업을 들어요. 코치에게 얼마나 멀리 수영할 수 있는지 말하고, 다이빙은 못한다고 하세요.
      opening_line: 시작하기 전에 물어볼게요. 수영과 다이빙을 할 수 있나요?
      model_answers:
        - 20미터는 수영할 수 있는데 다이빙은 못해요.
        - 다이빙은 전혀 못해요. 수영은 한 바퀴쯤 할 수 있어요.
