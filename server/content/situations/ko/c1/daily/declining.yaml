skill: ko-c1-declining
goal: daily
situations:
  - id: ko-c1-daily-loan-request
    title: 돈을 빌려 달라는 친구
    icon: wallet
    register: casual
    partner: 이십 년 지기 친구
    prompt: 이십 년 지기 친구가 가게 운영 자금으로 이천만 원을 빌려 달라고 해요. 하지만 친구와는 돈거래를 하지 않는 것이 내 원칙이에요. 어렵게 말을 꺼낸 마음을 헤아리고, 우정이 상하지 않게 반말로 거절하고, 달리 도울 방법을 제시하세요.
    opening_line: 너니까 하는 말이야. 석 달만 쓰고 이자까지 쳐서 꼭 갚을게.
    objectives:
      - label: { en: Recognise how hard it was to ask, ko: 마음 헤아리기 }
        phrases: [$empathy, $appreciation, 꺼내다, 오죽, 고민, 힘들다, 사정]
        follow_up: 내가 오죽하면 이러겠어?
      - label: { en: Decline the loan, ko: 돈거래 거절하기 }
        phrases: [돈거래, 빌려주다, 빌리다, 큰돈, 돈 문제|때문, 돈]
        follow_up: 어떻게, 좀 빌려줄 수 있겠어?
      - label: { en: Offer other help, ko: 다른 도움 제시하기 }
        phrases: [대출, 지원, 알아보다, 주말, 상담, 일손, 돕다, 홍보, 다른 건|방법, 도와, 은행, 같이]
        follow_up: 그럼 난 어떡하냐?
    model_answers:
      - 이 말 꺼내기까지 얼마나 힘들었을지 알아. 그런데 너를 못 믿어서가 아니라, 돈 때문에 친구를 잃어 본 뒤로 돈거래는 안 하는 게 내 원칙이야. 너만은 잃고 싶지 않아. 대신 소상공인 지원 대출을 같이 알아보고 서류도 내가 챙길게.
      - 꺼내기 힘든 얘기였을 텐데 나를 믿고 말해 줘서 고마워. 그런데 그렇게 큰돈을 빌려주는 건 아무래도 어렵겠어. 괜히 생각해 보겠다고 해서 네 시간만 뺏고 싶지는 않아. 그래도 모른 척할 생각은 없어. 인건비라도 줄이게 당분간 주말마다 내가 가게에 나가서 도울게.
    translation:
      title: A friend asks for a loan
      prompt: A friend of twenty years asks to borrow twenty million won for their shop. You do not lend to friends. Recognise how hard it was to ask, decline without harming the friendship and offer other help. Use casual speech (반말).
      opening_line: I'm only asking because it's you. Three months, and I'll repay it with interest.
      model_answers:
        - I know how hard that was to say. It isn't distrust; since losing a friend over money, my rule is never to lend. I don't want to lose you too. Instead, let's look into small-business loans, and I'll handle the paperwork.
        - That can't have been easy to raise, so thanks for trusting me. But I really can't lend that much. I don't want to waste your time by saying I'll think about it. I won't just leave you to it, though. I'll work weekends at the shop for a while so you can save on wages.

  - id: ko-c1-daily-door-code
    title: 비밀번호를 묻는 어머님
    icon: keypad
    register: polite
    partner: 배우자의 어머니
    prompt: 배우자의 어머니가 반찬을 넣어 두겠다며 현관 비밀번호를 알려 달라고 하세요. 하지만 나도 배우자도 예고 없는 방문은 원하지 않아요. 정성에 감사하고, 공손하게 선을 긋고, 서운하시지 않을 대안을 말씀드리세요.
    opening_line: 너희 없을 때 냉장고만 채워 놓고 갈게. 식구끼리 비밀번호가 무슨 비밀이니?
    objectives:
      - label: { en: Thank her, ko: 정성에 감사하기 }
        phrases: [$appreciation, 반찬]
        follow_up: 내가 해 주는 반찬은 입에 맞니?
      - label: { en: Set the boundary, ko: 선 긋기 }
        phrases: [비밀번호, 번호, 빈집, 없을 때, 둘만, 연락 없이, 사생활, 공간, 갑자기, 예고]
        follow_up: 그래, 비밀번호가 몇 번이니?
      - label: { en: Offer an alternative, ko: 대안 말씀드리기 }
        phrases: [가지러, 찾아뵙다, 주말, 미리, 전화, 모시다, 식사, 들르다, 연락, 초대, 집에 있다, 받으러]
        follow_up: 그럼 반찬은 어떻게 전해 주면 되니?
    model_answers:
      - 어머님 반찬 덕분에 저희가 얼마나 잘 먹는지 몰라요. 그런데 비밀번호는 양가 어느 쪽에도 알려 드리지 않기로 둘이 정한 거라 양해해 주셨으면 해요. 무거운 걸 들고 오시는 것도 마음에 걸리고요. 저희가 주말에 가지러 가서 같이 식사할게요.
      - 늘 챙겨 주셔서 정말 감사한데, 빈집에 다녀가시게 하는 건 아무래도 제 마음이 편치 않아요. 정리 안 된 모습을 보여 드리기도 부담스럽고요. 오시기 전날 전화만 주시면 제가 시간을 맞춰서 모시러 갈게요. 얼굴 뵙고 받고 싶어요.
    translation:
      title: Your in-law wants the door code
      prompt: Your mother-in-law wants your door code so she can drop off food. You and your spouse do not want unannounced visits. Thank her, politely set the boundary and offer an alternative that will not hurt her feelings.
      opening_line: I'll just fill the fridge while you're out. What's a door code between family?
      model_answers:
        - We eat so well thanks to you. But we've agreed not to give the code to either family, and I hope you'll understand. I also feel bad about you carrying heavy things. We'll come for the food at the weekend and eat with you.
        - I'm so grateful for your care, but I'm uneasy about you coming to an empty home, or seeing it untidy. Just ring the day before and I'll come and fetch you. I'd rather see you and get it in person.

  - id: ko-c1-daily-residents-chair
    title: 동 대표를 맡아 달라는 부탁
    icon: business
    register: formal
    partner: 아파트 관리소장
    prompt: 관리소장이 주민들의 추천이라며 2년 임기의 동 대표를 맡아 달라고 거듭 청합니다. 하지만 나는 가족을 간병하느라 여력이 없습니다. 신뢰에 감사하고, 여지를 남기지 않되 정중하게 고사하고, 가능한 작은 기여를 격식 있게 제안하세요.
    opening_line: 다들 선생님밖에 없다고 합니다. 이름만 올려 주셔도 됩니다.
    objectives:
      - label: { en: Thank them for their trust, ko: 신뢰에 감사하기 }
        phrases: [$appreciation, 추천, 믿다]
        follow_up: 주민들이 선생님을 얼마나 믿고 있는지 아시지요?
      - label: { en: Decline with your reason, ko: 사정을 들어 고사하기 }
        phrases: [간병, 가족, 돌보다, 여력, 편찮다, 병원, 사정, 시간, 맡다, 아프다]
        follow_up: 회의는 한 달에 한 번뿐인데, 맡아 주시겠습니까?
      - label: { en: Offer a small contribution, ko: 작은 기여 제안하기 }
        phrases: [번역, 안내문, 추천, 검토, 행사, 돕다, 거들다, 의견, 봉사, 참여, 가끔, 협조, 청소]
        follow_up: 그럼 작은 일이라도 도와주실 수 없겠습니까?
    model_answers:
      - 부족한 저를 믿고 추천해 주셔서 감사합니다만 지금은 가족을 간병하고 있어 도저히 여력이 없습니다. 이름만 올려 두는 것은 주민들께도 도리가 아니라고 생각합니다. 대신 외국인 세대를 위한 안내문 번역은 필요하실 때마다 맡겠습니다.
      - 믿고 추천해 주셔서 감사합니다. 송구하지만 어머니가 편찮으셔서 병원을 오가는 형편이라 동 대표는 사양하겠습니다. 괜히 기다리실까 봐 분명히 말씀드립니다. 적임자를 찾는 일은 거들 수 있으니, 관심을 보이셨던 이웃 한 분께 제가 여쭤보겠습니다.
    translation:
      title: Asked to represent the block
      prompt: The building manager keeps urging you to serve two years as block representative, at residents' request. You are caring for a relative. Formally thank them, decline courteously but firmly, and offer a small contribution.
      opening_line: Everyone says it has to be you. You'd only have to put your name down.
      model_answers:
        - Thank you for your confidence, but I'm caring for a relative and simply can't take on any more. Lending only my name wouldn't be fair to residents. I will, though, translate notices for foreign households whenever needed.
        - Thank you for trusting me and putting me forward. I'm sorry, but my mother is ill and I'm back and forth to the hospital, so I must decline. I say so plainly so as not to keep you waiting. I can help find someone, and will ask a neighbour who showed interest.

  - id: ko-c1-daily-insurance-pitch
    transfer_of: ko-c1-daily-loan-request
    title: 보험을 권하는 선배
    icon: shield
    register: polite
    partner: 보험 일을 시작한 선배
    prompt: 예전에 큰 도움을 준 선배가 보험 설계사가 되어 월 30만 원짜리 상품에 가입해 달라고 해요. 이미 비슷한 보험이 있어요. 고마움과 응원을 전하고, 기대를 남기지 않게 거절하고, 달리 도울 길을 말하세요.
    opening_line: 이번 달 실적이 딱 한 건 모자라서 그래. 내 얼굴 봐서 하나만 들어 줘.
    objectives:
      - label: { en: Express gratitude and support, ko: 고마움과 응원 전하기 }
        phrases: [$appreciation, 응원, 신세, 도와주시, 도움, 도와주다, 잊지 않다]
        follow_up: 나 이 일 시작한 거, 너는 응원해 줄 거지?
      - label: { en: Decline the policy, ko: 가입 거절하기 }
        phrases: [보험, 가입, 해지, 보장, 삼십만, 상품, 이미, 들다, 부담]
        follow_up: 몇 달만 넣어 주면 안 돼?
      - label: { en: Offer other help, ko: 다른 도움 말하기 }
        phrases: [소개, 명함, 주변, 밥, 만기, 필요한 사람, 홍보, 알리다, 지인, 추천, 동료, 친구, 관심, 물어보다]
        follow_up: 그럼 달리 도와줄 방법은 없을까?
    model_answers:
      - 제가 힘들 때 선배님께 신세 진 걸 생각하면 뭐든 해 드리고 싶고, 새 일도 꼭 잘되셨으면 해요. 그런데 보장이 겹치는 보험이 이미 있어서 가입은 아무래도 어렵겠어요. 억지로 들었다가 해지하면 선배님께 더 손해잖아요. 명함을 주시면 정말 필요한 사람이 있을 때 꼭 전할게요.
      - 예전에 도와주신 것도 늘 감사하고, 새 출발도 진심으로 응원해요. 다만 매달 삼십만 원은 지금 제 형편에 무리라서 죄송하지만 사양할게요. 이 일로 선배님 뵙기가 불편해지는 건 싫어서 솔직히 말씀드리는 거예요. 자동차 보험 만기 때는 제일 먼저 상담받을게요. 오늘 밥은 제가 사고요.
    translation:
      title: A friend selling insurance
      prompt: An older friend who once helped you greatly now sells insurance and asks you to take a 300,000-won monthly policy. You already have one like it. Express gratitude and support, refuse without raising false hopes, and offer other help.
      opening_line: I'm just one sale short this month. Take one out, for my sake.
      model_answers:
        - Given what I owe you, I'd do anything for you, and I really hope the new job goes well. But I have a policy with the same cover, so I really can't. Signing up and cancelling would hurt you more. Give me your cards and I'll pass them to anyone who really needs one.
        - I'm still grateful for your help, and I sincerely wish you well in your new start. But 300,000 a month is beyond me, so I'm sorry, but I have to say no. I'm being frank because I don't want things awkward between us. I'll come to you first when my car policy ends, and lunch is on me.

  - id: ko-c1-daily-free-english-lessons
    transfer_of: ko-c1-daily-door-code
    title: 공짜 영어 과외
    icon: school
    register: polite
    partner: 친한 이웃
    prompt: 이웃집 아이의 숙제를 한 번 봐줬더니 이제 매주 영어를 가르쳐 달라고 해요. 저녁 시간은 쉬는 데 쓰고 싶어요. 아이와 이웃에 대한 호감을 표현하고, 정기적인 수업은 어렵다고 선을 긋고, 대안을 알려 주세요.
    opening_line: 애가 지난번에 너무 좋아하더라고요. 그냥 화요일, 목요일에 한 시간씩 놀아 준다고 생각하세요.
    objectives:
      - label: { en: Express goodwill, ko: 호감 표현하기 }
        phrases: [$appreciation, 즐겁다, 귀엽다, 똑똑, 기쁘다, 예쁘다, 좋아하다, 착하다]
        follow_up: 지난번에 우리 애가 힘들게 하지는 않았어요?
      - label: { en: Set the boundary, ko: 선 긋기 }
        phrases: [매주, 정기, 저녁, 퇴근, 꾸준히, 쉬다, 수업, 과외, 시간 내다, 가르치다]
        follow_up: 그럼 다음 주부터 매주 보내도 될까요?
      - label: { en: Suggest an alternative, ko: 대안 알려 주기 }
        phrases: [도서관, 프로그램, 소개, 추천, 가끔, 마주치다, 학원, 책, 온라인, 앱, 선생님, 유튜브, 영상]
        follow_up: 그럼 어디서 배우면 좋을까요?
    model_answers:
      - 아이가 좋아했다니 저도 정말 기뻐요. 그런데 퇴근 후에는 쉬어야 다음 날 일을 할 수 있어서 매주 시간을 내기는 아무래도 어려워요. 약속해 놓고 빠지면 아이가 더 실망할 거고요. 구립 도서관에 좋은 영어 프로그램이 있던데 알려 드릴게요.
      - 저를 믿고 부탁해 주신 건 감사하지만 정기적으로 맡는 건 사양할게요. 영어를 하는 것과 가르치는 건 다른 일이고, 저는 좋은 이웃으로 오래 지내고 싶거든요. 가끔 마주치면 영어로 인사 나누고, 수준에 맞는 책도 몇 권 골라 드릴게요.
    translation:
      title: Free English lessons
      prompt: You helped a neighbour's child with homework once, and now they want weekly English lessons. You want your evenings for rest. Express goodwill, draw the line at regular lessons and suggest an alternative.
      opening_line: She loved it last time. Just think of it as an hour's play on Tuesdays and Thursdays.
      model_answers:
        - I'm delighted she enjoyed it. But I need my evenings to recover for work, so weekly really isn't possible. She'd be more disappointed if I promised and missed it. The district library has a good English programme; I'll give you the details.
        - Thank you for trusting me, but I'll decline anything regular. Speaking English and teaching it are different, and I'd like to stay a good neighbour for years. I'll chat in English when we meet, and pick out some books at her level.

  - id: ko-c1-daily-unwanted-matchmaking
    transfer_of: ko-c1-daily-residents-chair
    title: 원하지 않는 맞선
    icon: heart-dislike
    register: polite
    partner: 단골 가게 사장님
    prompt: 가족처럼 지내는 단골 가게 사장님이 볼 때마다 결혼 이야기를 하더니 이번에는 조카와의 만남까지 잡으려 해요. 아껴 주는 마음에 감사하고, 만남을 거절하고, 앞으로 이 화제는 삼가 달라고 부드럽게 부탁하세요.
    opening_line: 우리 조카가 공무원인데 사람이 참 진국이에요. 이번 토요일에 시간 비워 놔요.
    objectives:
      - label: { en: Thank them for caring, ko: 마음에 감사하기 }
        phrases: [$appreciation, 걱정, 아끼다]
        follow_up: 내가 남 같지 않아서 이러는 거, 알죠?
      - label: { en: Decline the meeting, ko: 만남 거절하기 }
        phrases: [조카, 만남, 소개, 만나다, 선, 맞선, 생각 없다, 토요일]
        follow_up: 그럼 토요일에 나오는 걸로 알아도 되죠?
      - label: { en: Ask them to drop the subject, ko: 결혼 이야기 삼가 달라고 부탁하기 }
        phrases: [결혼|연애|이런|그런|그 이야기|말씀|얘기|걱정, 먼저 말씀, 화제, 앞으로, 결혼, 그만, 다른 이야기]
        follow_up: 그럼 다음에 다른 사람은 어때요?
    model_answers:
      - 귀한 조카분을 소개하실 만큼 저를 좋게 봐 주셔서 감사해요. 그런데 결혼 생각도 없이 나가는 건 그분께도 실례라서 마음만 받을게요. 저는 지금 생활이 참 좋거든요. 마음이 바뀌면 제가 먼저 말씀드릴 테니 결혼 얘기는 그때까지 접어 두시면 좋겠어요.
      - 가족처럼 걱정해 주시는 건 늘 고맙지만 이번 만남은 사양할게요. 솔직히 결혼 얘기를 들을 때마다 조금 부담스러워서 발길이 망설여지더라고요. 여기가 제일 편한 곳인데 그러고 싶지 않아요. 앞으로는 사는 얘기만 하면서 자주 뵈면 좋겠어요.
    translation:
      title: Unwanted matchmaking
      prompt: A shopkeeper who treats you like family brings up marriage at every visit and now wants you to meet a relative. Thank them for caring, decline the meeting and gently ask them to drop the subject.
      opening_line: My nephew's a civil servant and as good as gold. Keep this Saturday free.
      model_answers:
        - Thank you for thinking well enough of me to introduce him. But going without interest would be rude to him, so I'll say no, with thanks. I love my life as it is. If that changes I'll tell you, so could we leave the subject of marriage until then?
        - I'm always grateful that you treat me like family, but I'll decline. Honestly, talk of marriage weighs on me a little and makes me hesitate to come. This is where I feel most at home, and I don't want that. Let's just chat about life and see each other often.
