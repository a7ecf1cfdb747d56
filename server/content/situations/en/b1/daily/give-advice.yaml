skill: en-b1-give-advice
goal: daily
situations:
  - id: en-b1-daily-friend-cannot-sleep
    title: Awake at three again
    icon: bed
    register: casual
    partner: Friend
    prompt: Your friend can't sleep. You know that he drinks coffee after dinner and watches videos on his phone in bed. Give him advice about both habits, and recommend something relaxing to do instead.
    opening_line: I was awake until three again. What am I doing wrong?
    objectives:
      - label: { en: Give advice about coffee, ko: 커피에 대해 조언하기 }
        phrases: [coffee|caffeine|decaf]
        follow_up: Could it be the coffee?
      - label: { en: Give advice about the phone, ko: 휴대폰에 대해 조언하기 }
        phrases: [phone|video|screen]
        follow_up: Is it okay to watch videos in bed?
      - label: { en: Recommend something relaxing, ko: 긴장을 푸는 활동 추천하기 }
        phrases: [read|book|bath|shower|walk|stretch|yoga|music|meditate|meditation|tea|milk]
        follow_up: What should I do instead?
    model_answers:
      - You should stop drinking coffee after dinner. And if I were you, I'd leave my phone in another room. Why don't you read a book in bed instead?
      - Try switching to decaf in the evening, and don't watch videos in bed, because the light keeps you awake. I really recommend taking a warm bath instead.
    translation:
      title: 또 새벽 세 시
      prompt: 친구가 잠을 못 자요. 알고 보니 저녁 식사 후에 커피를 마시고 침대에서 휴대폰으로 영상을 봐요. 두 습관에 대해 조언하고, 대신 긴장을 풀 수 있는 활동을 추천하세요.
      opening_line: 또 3시까지 못 잤어. 내가 뭘 잘못하고 있는 걸까?
      model_answers:
        - 저녁 먹고 커피 마시는 건 끊어야 해. 그리고 나라면 휴대폰은 다른 방에 두겠어. 대신 침대에서 책을 읽는 건 어때?
        - 저녁엔 디카페인으로 바꿔 봐. 그리고 화면 불빛 때문에 잠이 안 오니까 침대에서 영상은 보지 마. 대신 따뜻한 물로 목욕해 봐. 정말 추천해.

  - id: en-b1-daily-new-in-town
    title: New here and a bit lonely
    icon: home
    register: polite
    partner: New neighbor
    prompt: Your new neighbor works from home and doesn't know anyone in town. She likes running and cooking. Recommend a way to meet people, tell her where to find information, and say why it will work.
    opening_line: I've been here a month, and you're the first person I've talked to!
    objectives:
      - label: { en: Recommend a way to meet people, ko: 만날 방법 추천하기 }
        phrases: [run|cook|runner & club|class|group|crew|join]
        follow_up: How do people make friends here?
      - label: { en: Say where to find information, ko: 정보 찾을 곳 말하기 }
        phrases: [app|online|website|internet|library|board|instagram|facebook|poster, community centre, social media]
        follow_up: Where can I find out more?
      - label: { en: Say why it will work, ko: 효과가 있는 이유 말하기 }
        phrases: [because|since|easy|friendly, same|similar interest|hobby|people|thing, in common]
        follow_up: Do you really think that would help?
    model_answers:
      - You should join the running club that meets in the park. You can find it on the neighborhood app. It's easy to make friends when you see the same people every week.
      - How about taking a cooking class? I'd suggest checking the board at the community center. Everyone eats together afterward, so it's easy to start a conversation.
    translation:
      title: 낯선 동네에서
      prompt: 새 이웃은 재택근무를 하고 동네에 아는 사람이 없어요. 달리기와 요리를 좋아해요. 사람을 만날 방법을 추천하고, 정보를 어디서 찾을지, 왜 효과가 있을지 말하세요.
      opening_line: 이사 온 지 한 달인데 이 동네에서 누구랑 이야기해 보는 건 처음이에요!
      model_answers:
        - 공원에서 모이는 달리기 동호회에 들어가 보세요. 동네 앱에서 찾을 수 있어요. 매주 같은 사람들을 보면 쉽게 친해져요.
        - 요리 수업을 들어 보는 건 어때요? 주민 센터 게시판을 확인해 보세요. 끝나고 다 같이 먹으니까 말을 걸기도 쉬워요.

  - id: en-b1-daily-used-car-deal
    title: A suspiciously cheap car
    icon: car
    register: casual
    partner: Friend
    prompt: Your friend has found a very cheap used car online. The seller wants the money today, before she has even seen it. Advise her about paying, tell her what to do first, and explain what worries you.
    opening_line: It's half the normal price! Should I send the money now?
    objectives:
      - label: { en: Advise her about paying, ko: 송금에 대해 조언하기 }
        phrases: [not ... pay|send|transfer, before pay|send|you, never pay|send]
        follow_up: The seller is waiting. Should I pay today or not?
      - label: { en: Say what to do first, ko: 먼저 할 일 말하기 }
        phrases: [mechanic|inspect|check|drive, see car|it, in person]
        follow_up: What should I do first?
      - label: { en: Explain your worry, ko: 걱정되는 점 설명하기 }
        phrases:
          - scam|fraud|fake|suspicious|strange|stolen|accident|risky|trick|disappear
          - too cheap|good|low
          - lose money
        follow_up: What could go wrong?
    model_answers:
      - I wouldn't send anything if I were you. That price is too low, so it could be a scam. You should see the car first and take it for a test drive.
      - No, you'd better not pay yet. It's strange that the seller is in such a hurry. I recommend asking a mechanic to check the car before you decide anything.
    translation:
      title: 수상하게 싼 중고차
      prompt: 친구가 인터넷에서 아주 싼 중고차를 찾았어요. 판매자는 차를 보기도 전에 오늘 돈을 보내라고 해요. 송금에 대해 조언하고, 먼저 할 일과 걱정되는 점을 말하세요.
      opening_line: 시세의 반값이야! 지금 돈 보낼까?
      model_answers:
        - 나라면 한 푼도 안 보내. 너무 싸서 사기일 수도 있어. 먼저 차를 보고 시승도 해 봐야 해.
        - 아니, 아직 돈 내지 않는 게 좋아. 판매자가 그렇게 서두르는 게 이상해. 결정하기 전에 정비사한테 차를 봐 달라고 해 봐.

  - id: en-b1-daily-first-ten-k
    transfer_of: en-b1-daily-friend-cannot-sleep
    title: Too much, too soon
    icon: fitness
    register: casual
    partner: Friend at the gym
    prompt: A friend has started running every day in old sneakers, and now her knees hurt. Give her advice about how often to run and about her shoes, and recommend another exercise for the days in between.
    opening_line: My knees are killing me, but I don't want to give up.
    objectives:
      - label: { en: Suggest how often to run, ko: 달리는 횟수 조언하기 }
        phrases: [rest|break|twice, times|days a week, every other, not ... every day, less often]
        follow_up: Should I keep running every day?
      - label: { en: Give advice about shoes, ko: 신발에 대해 조언하기 }
        phrases: [shoe|sneaker|trainers]
        follow_up: Are these sneakers okay to run in?
      - label: { en: Recommend another exercise, ko: 다른 운동 추천하기 }
        phrases: [swim|cycle|bike|yoga|pilates|walk|stretch|weights|strength]
        follow_up: What can I do on the other days?
    model_answers:
      - You shouldn't run every day. Three times a week is enough at first. I'd also get some good running shoes. On the other days, why don't you try swimming?
      - My advice is to rest for a week and throw away those old sneakers. After that, run every other day. I recommend cycling in between, since it's easier on your knees.
    translation:
      title: 처음부터 무리하면
      prompt: 친구가 낡은 운동화로 매일 달리기 시작하더니 무릎이 아프대요. 달리는 횟수와 신발에 대해 조언하고, 쉬는 날 할 다른 운동을 추천하세요.
      opening_line: 무릎이 너무 아픈데 포기하긴 싫어.
      model_answers:
        - 매일 달리면 안 돼. 처음엔 일주일에 세 번이면 충분해. 나라면 제대로 된 러닝화도 사겠어. 다른 날엔 수영을 해 보는 게 어때?
        - 일주일은 쉬고 그 낡은 운동화는 버리는 게 좋겠어. 그다음엔 하루걸러 달려. 사이사이엔 무릎에 무리가 덜 가는 자전거를 추천해.

  - id: en-b1-daily-meeting-her-parents
    transfer_of: en-b1-daily-new-in-town
    title: Meeting his girlfriend's parents
    icon: heart
    register: casual
    partner: Friend from Ireland
    prompt: Your Irish friend is visiting his Korean girlfriend's parents at their home for the first time. Recommend a gift, advise him what to wear, and give him one tip about manners.
    opening_line: I'm so nervous about Sunday. How do I make a good impression?
    objectives:
      - label: { en: Recommend a gift, ko: 선물 추천하기 }
        phrases: [$fruit, flower|ginseng|wine|whiskey|cake|tea|beef|gift]
        follow_up: Should I bring a gift?
      - label: { en: Suggest what to wear, ko: 옷차림 조언하기 }
        phrases: [wear|dress|shirt|jacket|suit|sock|clothes]
        follow_up: Are jeans okay?
      - label: { en: Give a tip about manners, ko: 예절 알려 주기 }
        phrases: [bow|shoes|chopstick|greet|pour, two|both hands, wait|before ... eat|start]
        follow_up: Any tips on Korean manners?
    model_answers:
      - You should bring a nice box of fruit and wear a shirt and jacket. At dinner, make sure you wait until her parents start eating. They'll love you!
      - I'd recommend flowers for her mother, and remember to use both hands when you give them to her. Dress neatly and check your socks, because you'll have to take off your shoes.
    translation:
      title: 여자 친구 부모님께 첫인사
      prompt: 아일랜드인 친구가 한국인 여자 친구의 부모님 댁에 처음 인사하러 가요. 선물을 추천하고, 옷차림을 조언하고, 예절에 관한 팁을 하나 알려 주세요.
      opening_line: 일요일 때문에 너무 긴장돼. 어떻게 하면 좋은 인상을 드릴 수 있을까?
      model_answers:
        - 좋은 과일 한 상자를 가져가고 셔츠에 재킷을 입어. 식사할 땐 꼭 부모님이 먼저 드실 때까지 기다려. 널 좋아하실 거야!
        - 어머니께 드릴 꽃을 추천해. 두 손으로 드리는 거 잊지 말고. 옷은 단정히 입고, 신발을 벗어야 하니까 양말도 확인해.

  - id: en-b1-daily-strange-bank-text
    transfer_of: en-b1-daily-used-car-deal
    title: A text from the bank?
    icon: shield-checkmark
    register: polite
    partner: Elderly neighbor
    prompt: Your elderly neighbor shows you a text message. It says that his account is locked and asks him to tap a link and enter his password. Advise him what not to do, explain why, and tell him how to check safely.
    opening_line: You're good with phones. Should I do what it says?
    objectives:
      - label: { en: Say what not to do, ko: 하면 안 되는 일 말하기 }
        phrases: [not|never ... tap|click|open|enter|give|touch|press|type, delete|ignore]
        follow_up: So should I tap this link?
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [scam|fake|fraud|phishing|steal|trick|criminal|suspicious, never ask, not ask|real]
        follow_up: But it looks real. What's wrong with it?
      - label: { en: Say how to check safely, ko: 안전한 확인 방법 말하기 }
        phrases: [call|phone|visit|contact|go|ask|check ... bank|branch|number]
        follow_up: How do I know my account is all right?
    model_answers:
      - No, you shouldn't tap that link. It's probably a scam, because banks never ask for your password by text. I suggest calling the number on your card.
      - If I were you, I wouldn't enter my password. Someone is trying to steal your money. If you're worried about your account, it's best to go to the bank and ask.
    translation:
      title: 은행에서 온 문자?
      prompt: 나이 드신 이웃이 문자를 보여 줘요. 계좌가 잠겼으니 링크를 눌러 비밀번호를 입력하라는 내용이에요. 하지 말아야 할 일과 그 이유, 안전하게 확인하는 방법을 조언하세요.
      opening_line: 휴대폰 잘 다루잖아요. 이 문자에서 시키는 대로 해야 할까요?
      model_answers:
        - 아니요, 그 링크는 누르시면 안 돼요. 은행은 절대 문자로 비밀번호를 묻지 않으니 사기일 거예요. 카드에 적힌 번호로 전화해 보세요.
        - 저라면 비밀번호는 입력하지 않겠어요. 누가 돈을 빼 가려는 거예요. 계좌가 걱정되시면 은행에 직접 가서 물어보시는 게 제일 좋아요.
