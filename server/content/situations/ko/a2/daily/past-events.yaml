skill: ko-a2-past-events
goal: daily
situations:
  - id: ko-a2-daily-wedding-guest
    title: 결혼식에 다녀와서
    icon: heart
    register: casual
    partner: 친구 보라
    prompt: 지난 토요일에 처음으로 한국 결혼식에 갔어요. 친한 친구에게 누구의 결혼식이었는지, 거기에서 뭘 했는지, 어땠는지 반말로 이야기하세요.
    opening_line: 토요일에 정장 입고 어디 갔다 왔어?
    objectives:
      - label: { en: Say whose wedding it was, ko: 누구의 결혼식인지 말하기 }
        phrases: [결혼]
        follow_up: 혹시 결혼식 갔어? 누가 결혼했는데?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [사진|뷔페|축하|먹다|노래|박수|인사|축의금|만나다]
        follow_up: 가서 뭐 했어?
      - label: { en: Say how it was, ko: 어땠는지 말하기 }
        phrases: [$impression|빠르다|짧다]
        follow_up: 한국 결혼식은 어땠어?
    model_answers:
      - 회사 동료 결혼식에 갔어. 사진도 찍고 뷔페도 먹었어. 정말 재미있었어.
      - 친구가 결혼해서 축하해 주고 왔어. 신부도 예쁘고 분위기도 좋았어.
    translation:
      title: Back from a wedding
      prompt: Last Saturday you went to your first Korean wedding. In casual speech, tell a close friend whose wedding it was, what you did there and how it was.
      opening_line: Where did you go in a suit on Saturday?
      model_answers:
        - I went to a colleague's wedding. We took photos and ate at the buffet. It was great fun.
        - A friend got married, so I went to congratulate her. The bride was beautiful and the atmosphere was lovely.

  - id: ko-a2-daily-twisted-ankle
    title: 발목을 다쳤어요
    icon: bandage
    register: polite
    partner: 정형외과 의사
    prompt: 발목이 아파서 병원에 왔어요. 의사에게 언제 다쳤는지, 어떻게 다쳤는지, 그 후에 집에서 뭘 했는지 이야기하세요.
    opening_line: 발목이 많이 부었네요. 어쩌다가 다치셨어요?
    objectives:
      - label: { en: Say when it happened, ko: 언제 다쳤는지 말하기 }
        phrases: [$past_time|오늘]
        follow_up: 언제 다치셨어요?
      - label: { en: Say how it happened, ko: 어떻게 다쳤는지 말하기 }
        phrases: [넘어지다, 미끄러지다, 삐다, 떨어지다, 부딪히다, 계단, $sport ... 다치다]
        follow_up: 뭘 하다가 다치셨어요?
      - label: { en: Say what you did afterwards, ko: 그 후에 한 일 말하기 }
        phrases: [얼음, 찜질, 약, 파스, 쉬다, 붕대, 눕다, 누워]
        follow_up: 집에서는 어떻게 하셨어요?
    model_answers:
      - 어제저녁에 계단에서 넘어졌어요. 집에서 얼음찜질을 하고 쉬었어요.
      - 일요일에 축구를 하다가 다쳤어요. 약을 먹고 파스도 붙였는데 계속 아팠어요.
    translation:
      title: A twisted ankle
      prompt: You are at the doctor's with a sore ankle. Say when you hurt it, how it happened and what you did at home afterwards.
      opening_line: That ankle is very swollen. How did you hurt it?
      model_answers:
        - I fell on the stairs yesterday evening. At home I put ice on it and rested.
        - I hurt it playing football on Sunday. I took medicine and put on a pain patch, but it kept hurting.

  - id: ko-a2-daily-first-stew
    title: 첫 김치찌개
    icon: flame
    register: polite
    partner: 반찬 가게 주인
    prompt: 지난주에 반찬 가게에서 김치를 사서 처음으로 찌개에 도전했어요. 주인에게 뭘 만들었는지, 뭘 넣었는지, 맛이 어땠는지 이야기하세요.
    opening_line: 또 오셨네요! 지난번 김치로 뭐 해 드셨어요?
    objectives:
      - label: { en: Say what you made, ko: 만든 것 말하기 }
        phrases: [찌개]
        follow_up: 무슨 요리를 하셨어요?
      - label: { en: Say what you put in, ko: 넣은 재료 말하기 }
        phrases: [넣다, 두부|돼지고기|고기|참치|양파|파|마늘|햄]
        follow_up: 뭘 넣으셨어요?
      - label: { en: Say how it tasted, ko: 맛 말하기 }
        phrases: [$taste, 매웠]
        follow_up: 맛은 어땠어요?
    model_answers:
      - 김치찌개를 만들었어요. 돼지고기하고 두부를 넣었는데 정말 맛있었어요.
      - 참치하고 양파를 넣고 찌개를 끓였어요. 조금 매웠지만 다 먹었어요.
    translation:
      title: Your first kimchi stew
      prompt: Last week you bought kimchi at the side-dish shop and tried making stew for the first time. Tell the owner what you made, what you put in and how it tasted.
      opening_line: You're back! What did you make with that kimchi?
      model_answers:
        - I made kimchi stew. I put in pork and tofu, and it was delicious.
        - I made a stew with tuna and onion. It was a bit spicy, but I ate it all.

  - id: ko-a2-daily-first-concert
    transfer_of: ko-a2-daily-wedding-guest
    title: 어젯밤 콘서트
    icon: musical-notes
    register: casual
    partner: 친구 민재
    prompt: 어젯밤에 좋아하는 가수의 콘서트가 있었어요. 친한 친구에게 누구하고 갔는지, 거기에서 뭘 했는지, 기분이 어땠는지 반말로 이야기하세요.
    opening_line: 목소리가 왜 그래? 어제 뭐 했어?
    objectives:
      - label: { en: Say who you went with, ko: 같이 간 사람 말하기 }
        phrases: [$companion]
        follow_up: 누구랑 갔어?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [춤, 응원, 사인, 소리 지르다|질렀, 노래 듣다|들었|부르다|불렀|하다|따라, 노래|사진|티셔츠|보다 & 콘서트|공연|가수]
        follow_up: 거기서 뭐 했어?
      - label: { en: Say how you felt, ko: 기분 말하기 }
        phrases: [$impression]
        follow_up: 기분이 어땠어?
    model_answers:
      - 언니랑 콘서트에 갔어. 세 시간 동안 노래를 따라 불렀어. 너무 행복했어.
      - 친구하고 공연을 봤어. 춤도 추고 소리도 많이 질렀어. 진짜 신났어.
    translation:
      title: Last night's concert
      prompt: Your favourite singer gave a concert last night. In casual speech, tell a close friend who you went with, what you did there and how you felt.
      opening_line: What's wrong with your voice? What did you do yesterday?
      model_answers:
        - I went to a concert with my older sister. I sang along for three hours. I was so happy.
        - I saw a show with a friend. We danced and screamed a lot. It was so exciting.

  - id: ko-a2-daily-found-wallet
    transfer_of: ko-a2-daily-twisted-ankle
    title: 주운 지갑
    icon: wallet
    register: polite
    partner: 경찰관
    prompt: 길에서 다른 사람의 지갑을 발견해서 파출소에 가져왔어요. 경찰관에게 언제, 어디에서 발견했는지, 그다음에 어떻게 했는지 이야기하세요.
    opening_line: 안녕하세요. 무슨 일로 오셨어요?
    objectives:
      - label: { en: Say when you found it, ko: 언제 발견했는지 말하기 }
        phrases: [$past_time|오늘]
        follow_up: 언제 발견하셨어요?
      - label: { en: Say where it was, ko: 발견한 곳 말하기 }
        phrases: [$place|길|벤치|의자|앞 에서, $place|길|벤치|의자|앞 ... 있었|떨어지다|지갑]
        follow_up: 지갑이 어디에 있었어요?
      - label: { en: Say what you did next, ko: 그다음에 한 일 말하기 }
        phrases: [가져오다, 가지고 오다, 주인, 열다, 바로, 파출소|경찰서|여기 ... 오다, 주인 ... 기다리다, 줍다, 기다렸]
        follow_up: 그다음에 어떻게 하셨어요?
    model_answers:
      - 삼십 분 전에 버스 정류장에서 이 지갑을 주웠어요. 주인이 없어서 바로 가져왔어요.
      - 오늘 아침에 공원 벤치에서 이 지갑을 봤어요. 조금 기다렸는데 아무도 안 와서 가져왔어요.
    translation:
      title: A wallet you found
      prompt: You found someone's wallet in the street and have brought it to the police station. Tell the officer when and where you found it, and what you did next.
      opening_line: Hello. What brings you here?
      model_answers:
        - I picked up this wallet at the bus stop thirty minutes ago. The owner wasn't there, so I brought it straight here.
        - I saw this wallet on a park bench this morning. I waited a while, but nobody came, so I brought it in.

  - id: ko-a2-daily-lunar-new-year
    transfer_of: ko-a2-daily-first-stew
    title: 설날 이야기
    icon: people
    register: polite
    partner: 단골 미용사
    prompt: 설날에 한국 친구 집에 초대를 받았어요. 떡국과 윷놀이가 처음이었어요. 미용사에게 어디에 갔는지, 뭘 먹었는지, 뭘 하고 놀았는지 이야기하세요.
    opening_line: 새해 복 많이 받으세요. 설날은 어떻게 보내셨어요?
    objectives:
      - label: { en: Say where you went, ko: 간 곳 말하기 }
        phrases: [친구 집|가족|댁]
        follow_up: 어디에 다녀오셨어요?
      - label: { en: Say what you ate, ko: 먹은 것 말하기 }
        phrases: [떡국, 만두|잡채|전|갈비찜]
        follow_up: 거기에서 뭘 드셨어요?
      - label: { en: Say what you played, ko: 뭘 하고 놀았는지 말하기 }
        phrases: [윷놀이, 윷, 게임, 세배]
        follow_up: 식사하고 뭐 하셨어요?
    model_answers:
      - 친구 집에 가서 떡국을 먹었어요. 그다음에 친구 가족하고 윷놀이도 했어요.
      - 한국 친구 집에서 보냈어요. 떡국도 두 그릇 먹고 윷놀이도 배웠어요.
    translation:
      title: Your Lunar New Year
      prompt: You were invited to a Korean friend's home for Lunar New Year. Rice-cake soup and the game yut were new to you. Tell your hairdresser where you went, what you ate and what you played.
      opening_line: Happy New Year! How did you spend the holiday?
      model_answers:
        - I went to a friend's home and had rice-cake soup. Then I played yut with my friend's family.
        - I spent it at a Korean friend's home. I had two bowls of rice-cake soup and learned to play yut.
