skill: ko-b1-experiences
goal: daily
situations:
  - id: ko-b1-daily-first-kimjang
    title: 김장을 해 보니
    icon: leaf
    register: polite
    partner: 반찬 가게 주인
    prompt: 단골 반찬 가게 주인이 김장을 해 봤는지 물어요. 누구와 해 봤는지, 무엇이 힘들었는지, 그 뒤로 무엇이 달라졌는지 이야기하세요.
    opening_line: 벌써 김장철이네요. 김장해 본 적 있어요?
    objectives:
      - label: { en: Say who you did it with, ko: 누구와 했는지 말하기 }
        phrases: [$companion|이웃|봉사|선생님 & 김장|김치, 시어머니, 장모님, 김장, 담그다]
        follow_up: 누구하고 했어요?
      - label: { en: Say what was hard, ko: 힘들었던 점 말하기 }
        phrases: [힘들다, 어렵다, 아프다, 맵다, 무겁다, 배추, 고생, 피곤, 춥다]
        follow_up: 힘들지 않았어요?
      - label: { en: Say what changed, ko: 달라진 점 말하기 }
        phrases: [$result, 이제, 지금은, 요즘]
        follow_up: 직접 담가 보니까 김치가 다르게 보이지 않아요?
    model_answers:
      - 작년에 친구 가족하고 김장을 해 본 적이 있어요. 배추를 오십 포기나 날라서 허리가 아팠어요. 그 뒤로 김치를 안 남기게 됐어요.
      - 네, 이웃 할머니와 김치를 담가 봤어요. 양념을 골고루 바르는 게 어려웠어요. 그래도 그때 배운 덕분에 이제 혼자서도 만들 수 있어요.
    translation:
      title: Your first kimchi-making day
      prompt: The owner of your local side-dish shop asks if you have made winter kimchi. Say who with, what was hard and what has changed since.
      opening_line: It's kimchi-making season already. Have you ever done it?
      model_answers:
        - I did it with a friend's family last year. My back ached from carrying fifty cabbages. Since then I've never left kimchi on my plate.
        - Yes, with an elderly neighbour. Spreading the paste evenly was hard. But thanks to what I learned then, I can now make it on my own.

  - id: ko-b1-daily-morning-running
    title: 달리기를 시작한 뒤
    icon: walk
    register: casual
    partner: 오랜만에 만난 친구
    prompt: 오랜만에 만난 친구가 건강해 보인다고 해요. 달리기를 시작한 계기, 처음에 어땠는지, 그 결과 달라진 점을 반말로 이야기하세요.
    opening_line: 너 얼굴 좋아졌다! 요즘 달리기 한다며?
    objectives:
      - label: { en: Say why you started, ko: 시작한 계기 말하기 }
        phrases: [달리기, 러닝, 조깅, 뛰다, 달리다]
        follow_up: 어쩌다 시작하게 됐어?
      - label: { en: Describe the beginning, ko: 처음에 어땠는지 말하기 }
        phrases: [처음, 첫날, 힘들다, 숨]
        follow_up: 처음부터 잘 뛰었어?
      - label: { en: Say what changed, ko: 달라진 점 말하기 }
        phrases: [$result, 체력, 살, 잠, 건강, 이제]
        follow_up: 뛰어 보니까 뭐가 제일 달라졌어?
    model_answers:
      - 응, 건강 검진 결과가 나빠서 달리기를 시작했어. 처음에는 오 분도 힘들었는데 매일 뛰었더니 잠도 잘 자게 됐어.
      - 응, 동료를 따라 한강에 갔다가 같이 뛰게 됐어. 첫날은 숨이 차서 혼났어. 그래도 계속한 덕분에 체력이 정말 좋아졌어.
    translation:
      title: Since you took up running
      prompt: A friend you have not seen for a while says you look well. Say why you took up running, how it was at first and what has changed. Use casual speech (반말).
      opening_line: You look great! I hear you've taken up running?
      model_answers:
        - Yes, I took up running after a bad check-up. At first even five minutes was hard, but I ran daily and now I sleep well too.
        - Yes, I went to the Han River with a colleague and we ended up running together. On the first day I was gasping for breath. But because I kept going, I'm much fitter.

  - id: ko-b1-daily-scam-text
    title: 사기 문자를 받은 날
    icon: warning
    register: polite
    partner: 아파트 경비원
    prompt: 경비원 아저씨가 이상한 택배 문자를 받았대요. 전에 사기 문자를 받았던 내 경험과 그때 한 일, 그 뒤로 생긴 습관을 이야기하세요.
    opening_line: 택배 주소를 확인하라는데, 이런 문자 받아 봤어요?
    objectives:
      - label: { en: Describe the text you got, ko: 받은 문자 설명하기 }
        phrases: [문자, 사기, 링크, 메시지]
        follow_up: 어떤 문자였어요?
      - label: { en: Say what you did, ko: 그때 한 일 말하기 }
        phrases: [누르다, 신고, 은행, 경찰, 지우다, 전화, 삭제, 차단, 무시, 물어보다]
        follow_up: 그때 어떻게 했어요?
      - label: { en: Say what you do now, ko: 그 뒤의 습관 말하기 }
        phrases: [그 후|뒤|이후|다음, 그때부터, 이제, 요즘, 지금은, -게 되다, 항상, 절대, 조심]
        follow_up: 요즘은 그런 문자가 오면 어떻게 해요?
    model_answers:
      - 저도 그런 문자를 받은 적이 있어요. 링크를 눌렀다가 놀라서 은행에 바로 전화했어요. 그 후로는 모르는 번호를 조심하게 됐어요.
      - 네, 지난봄에 받아 봤는데 사기였어요. 경찰에 신고했더니 링크는 절대 누르지 말라고 했어요. 이제는 택배 앱에서만 확인해요.
    translation:
      title: The scam text
      prompt: Your building's security guard got an odd delivery text. Tell him about a scam text you received, what you did and the habit you have had since.
      opening_line: It says to confirm my delivery address. Ever had one of these?
      model_answers:
        - I've had one too. I tapped the link, panicked and rang the bank. Since then I've been careful with unknown numbers.
        - Yes, last spring, and it was a scam. I reported it and the police said never to tap the link. Now I only check in the delivery app.

  - id: ko-b1-daily-shelter-volunteer
    transfer_of: ko-b1-daily-first-kimjang
    title: 무료 급식소 봉사
    icon: heart
    register: polite
    partner: 주민 센터 직원
    prompt: 주민 센터 직원이 봉사 경험을 물어요. 무료 급식소에서 어떤 일을 해 봤는지, 기억에 남는 일, 그 경험으로 달라진 점을 이야기하세요.
    opening_line: 봉사 활동은 전에도 해 보셨어요?
    objectives:
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [급식소, 배식, 설거지, 요리, 음식, 도시락, 밥, 청소, 나누다]
        follow_up: 봉사하실 때 어떤 일을 하셨어요?
      - label: { en: Share a memory, ko: 기억에 남는 일 말하기 }
        phrases: [기억, 할머니, 할아버지, 어르신, 고맙다, 인사, 감사, 웃다, 아저씨]
        follow_up: 기억에 남는 일도 있으세요?
      - label: { en: Say what changed, ko: 달라진 점 말하기 }
        phrases: [$result, 이제, 지금은, 생각, 마음]
        follow_up: 봉사해 보시니까 생각이 좀 달라지셨어요?
    model_answers:
      - 무료 급식소에서 배식을 한 적이 있어요. 한 할머니가 고맙다고 사탕을 주셨어요. 그때부터 동네 어르신들께 먼저 인사하게 됐어요.
      - 네, 겨울에 급식소에서 설거지를 해 봤어요. 추운데도 줄이 길었던 게 기억나요. 그 뒤로 밥 한 끼가 얼마나 소중한지 알게 됐어요.
    translation:
      title: Helping at a soup kitchen
      prompt: A community centre worker asks about your volunteering. Say what you did at a soup kitchen, something you remember and how it changed you.
      opening_line: Have you volunteered before?
      model_answers:
        - I've served meals at a soup kitchen. One old lady thanked me with a sweet. Since then I've made a point of saying hello to my older neighbours.
        - Yes, I washed up at a soup kitchen one winter. I remember the long queue in the cold. It taught me how precious a meal is.

  - id: ko-b1-daily-month-without-social-media
    transfer_of: ko-b1-daily-morning-running
    title: SNS 없이 한 달
    icon: phone-portrait
    register: casual
    partner: 친한 친구
    prompt: 친한 친구가 휴대폰을 너무 많이 봐서 고민이래요. 내가 한 달 동안 SNS를 끊어 본 경험, 힘들었던 점, 그 결과를 반말로 이야기하세요.
    opening_line: 너 SNS 끊은 적 있다며? 어땠어?
    objectives:
      - label: { en: Say what you tried, ko: 해 본 일 말하기 }
        phrases: [끊다, 지우다, 삭제, 한 달, SNS, 인스타]
        follow_up: 얼마 동안 끊었는데?
      - label: { en: Say what was hard, ko: 힘들었던 점 말하기 }
        phrases: [힘들다, 심심, 궁금, 불안, 답답, 어렵다, 외롭다, 보고 싶다, 자꾸]
        follow_up: 안 답답했어?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [$result, 책, 집중, 잠, 시간, 운동, 편하다]
        follow_up: 끊어 보니까 뭐가 달라졌어?
    model_answers:
      - 응, 한 달 동안 앱을 다 지워 봤어. 처음에는 친구들 소식이 궁금해서 힘들었어. 그런데 시간이 남으니까 책을 읽게 되더라.
      - 작년에 한 달 동안 끊은 적이 있어. 지하철에서 할 게 없어서 심심했는데, 밤에 휴대폰을 안 봤더니 잠을 푹 자게 됐어.
    translation:
      title: A month off social media
      prompt: A close friend is worried about spending too much time on their phone. Describe your month off social media, what was hard and the result. Use casual speech (반말).
      opening_line: I heard you quit social media once. How was it?
      model_answers:
        - Yes, I deleted all the apps for a month. At first it was hard not knowing what my friends were up to. But with the spare time I started reading.
        - I quit for a month last year. I was bored on the subway, but without my phone at night I began sleeping soundly.

  - id: ko-b1-daily-spicy-challenge
    transfer_of: ko-b1-daily-scam-text
    title: 매운맛의 교훈
    icon: flame
    register: polite
    partner: 식당 주인
    prompt: 식당 주인이 제일 매운 맛을 권해요. 전에 아주 매운 음식을 먹어 본 경험, 그때 생긴 일, 그 뒤로 어떻게 주문하는지 이야기하세요.
    opening_line: 우리 집은 제일 매운 맛이 인기예요. 아주 매운 것도 드셔 보셨어요?
    objectives:
      - label: { en: Say what you ate, ko: 먹어 본 음식 말하기 }
        phrases: [맵다 & $food|닭발|음식|불닭, 라면, 닭발, 불닭]
        follow_up: 매운 음식은 뭘 드셔 보셨어요?
      - label: { en: Say what happened, ko: 생긴 일 말하기 }
        phrases: [$symptom, 눈물, 땀, 울다, 우유, 병원, 고생, 배, 물, 힘들다]
        follow_up: 드시고 나서 괜찮으셨어요?
      - label: { en: Say how you order now, ko: 요즘 주문하는 방법 말하기 }
        phrases: [순한, 덜, 보통, 안 맵다, 중간, 주문, 시키다, 맵지 않다, 안 매운]
        follow_up: 요즘은 보통 어떤 맛으로 시키세요?
    model_answers:
      - 전에 제일 매운 떡볶이를 먹어 본 적이 있어요. 배탈이 나서 이틀이나 고생했어요. 그 뒤로는 항상 순한 맛만 시키게 됐어요.
      - 친구하고 매운 짬뽕에 도전해 봤는데 눈물이 나서 반도 못 먹었어요. 그때부터 꼭 덜 맵게 해 달라고 해요.
    translation:
      title: A lesson in spice
      prompt: A restaurant owner recommends the hottest option. Tell them about a very spicy dish you once ate, what happened and how you have ordered since.
      opening_line: Our spiciest option is really popular. Have you ever had anything very hot?
      model_answers:
        - I once had the hottest tteokbokki. I had an upset stomach for two days. Since then I've always ordered mild.
        - I tried a fiery jjamppong with a friend, but my eyes watered and I couldn't even eat half. Since then I've always asked for it less spicy.
