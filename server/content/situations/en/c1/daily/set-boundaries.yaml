skill: en-c1-set-boundaries
goal: daily
situations:
  - id: en-c1-daily-another-loan
    title: Another loan
    icon: cash
    register: casual
    partner: Old friend
    prompt: An old friend asks to borrow $3,000, although he hasn't repaid last year's loan. You have decided not to lend to him again. Show that you care, say no without shaming him or leaving the door open, and offer a different kind of support.
    opening_line: I wouldn't ask if I had anyone else. It's just until the summer.
    objectives:
      - label: { en: Show that you care, ko: 걱정하는 마음 보이기 }
        phrases:
          - care|friendship|sorry|tough|stressful
          - hard to ask
          - easy to ask
          - struggle|struggling|sympathize|rough|hardship
          - feel for
        follow_up: Things are really bad right now. You know I hate asking.
      - label: { en: Say no clearly, ko: 분명하게 거절하기 }
        phrases: [$turning_down & lend|loan|money, lend|lending|loan & not|no|never]
        follow_up: So is that a yes or a no? Even half would help.
      - label: { en: Offer other support, ko: 다른 도움 제안하기 }
        phrases:
          - budget|advisor|adviser|counselor|bank|finances|numbers|job|resume|options
          - repayment|debt|plan|work|groceries|income|expenses
        follow_up: So what am I supposed to do?
    model_answers:
      - I know it can't have been easy to ask, and I'm sorry things are so tight. But I'm not going to lend you money again, because I've felt it coming between us, and our friendship matters more to me. What I can do is sit down with you this weekend and go through the numbers.
      - I really care about you, so I'll give you a straight answer instead of stringing you along. Another loan isn't something I can do, whatever the amount. That doesn't mean you're on your own, though. I know a good debt counselor, and I'll gladly come with you to the first appointment.
    translation:
      title: 또 돈을 빌려 달라는 친구
      prompt: 오랜 친구가 작년에 빌린 돈도 안 갚았는데 3,000달러를 빌려 달래요. 다시는 빌려주지 않기로 했어요. 걱정하는 마음을 보이고, 창피를 주지도 여지를 남기지도 않으면서 거절하고, 다른 도움을 제안하세요.
      opening_line: 달리 부탁할 데가 있으면 이러지도 않아. 여름까지만 쓸게.
      model_answers:
        - 부탁하기 쉽지 않았을 거 알고 그렇게 힘들다니 마음이 안 좋아. 그래도 돈은 다시 빌려주지 않을 거야. 돈 때문에 우리 사이가 불편해지는 걸 느꼈고 나한텐 우정이 더 중요하거든. 대신 이번 주말에 수입과 지출을 같이 따져 볼 수는 있어.
        - 너를 정말 아끼니까 질질 끌지 않고 바로 답할게. 금액이 얼마든 또 빌려주는 건 못 해. 그렇다고 혼자 감당하라는 건 아니야. 괜찮은 채무 상담사를 아는데 첫 상담에 기꺼이 같이 갈게.

  - id: en-c1-daily-mother-in-law-key
    title: The spare key
    icon: key
    register: polite
    partner: Your mother-in-law
    prompt: Your mother-in-law uses her emergency key to drop in unannounced, fill your fridge and tidy up. Today she walked in during a work call. Thank her sincerely, ask her to stop coming without notice, and offer an arrangement that keeps her close.
    opening_line: Don't mind me, dear. I just brought some soup, and I thought I'd organize your closets.
    objectives:
      - label: { en: Thank her sincerely, ko: 진심으로 감사하기 }
        phrases: [$gratitude, lucky, kindness|cooking|spoil|caring]
        follow_up: It does help when I bring food over, doesn't it?
      - label: { en: Ask for notice, ko: 미리 연락 부탁하기 }
        phrases:
          - call|text|phone|ring ... first|before|ahead|beforehand
          - unannounced|notice|emergency
          - let us|me know
          - heads-up|privacy|knock|advance
        follow_up: You don't mind me letting myself in, do you?
      - label: { en: Offer an arrangement, ko: 가까이 지낼 방법 제안하기 }
        phrases: [$weekday|weekly|regular|dinner|lunch, every|a week, invite|routine|schedule|weekend]
        follow_up: If I don't drop by, when will I ever see you?
    model_answers:
      - Thank you. You're so generous to us, and that soup gets me through the week. I do need to ask you to call before you come, though, and to keep the key for emergencies, because I can't relax or work when the door might open any minute. Why don't we make Sunday lunch a regular thing, so I can enjoy your company properly?
      - Thank you, truly. I know it's all done out of love. But I'm not comfortable with unannounced visits, especially now that this is my office too, and I'd rather look after the closets myself. I'd much prefer to have you here as our guest, so could you come for dinner every Thursday?
    translation:
      title: 비상 열쇠
      prompt: 시어머니가 비상 열쇠로 예고 없이 들어와 냉장고를 채우고 집을 정리하세요. 오늘은 업무 통화 중에 들어오셨어요. 진심으로 감사드리고, 오시기 전에 연락해 달라고 하고, 가까이 지낼 방법을 제안하세요.
      opening_line: 난 신경 쓰지 마라. 국 좀 가져왔다. 온 김에 옷장도 정리해 주마.
      model_answers:
        - 늘 이렇게 챙겨 주셔서 감사해요. 그 국 덕에 한 주를 버텨요. 그래도 오시기 전에 전화해 주시고 열쇠는 비상시에만 써 주셨으면 해요. 언제 문이 열릴지 모르면 쉬지도 일하지도 못해서요. 느긋하게 뵐 수 있게 일요일마다 점심을 같이 하면 어떨까요?
        - 정말 감사해요. 다 저희 생각해서 그러시는 거 알아요. 그런데 이제 집에서 일도 하다 보니 예고 없이 오시는 건 편치 않아요. 옷장도 제가 직접 정리하고 싶고요. 오실 땐 제대로 대접해 드리고 싶으니 목요일마다 저녁 드시러 오시겠어요?

  - id: en-c1-daily-destination-wedding
    title: A wedding in Tuscany
    icon: heart
    register: casual
    partner: College friend
    prompt: A dear friend asks you to be in her wedding party in Italy, which means a week off and about $4,000. You are saving for a home and have decided not to go. Share in her joy, decline clearly with an honest reason, and propose another way to celebrate her.
    opening_line: I can't imagine getting married without you there. Say yes!
    objectives:
      - label: { en: Share in her joy, ko: 기쁨 함께하기 }
        phrases: [$gratitude, thrilled|congratulations|delighted, happy|excited for you, overjoyed|magical|wonderful]
        follow_up: Aren't you happy for me?
      - label: { en: Decline with a reason, ko: 이유를 들어 거절하기 }
        phrases: [save|afford|deposit|budget|financially|mortgage, down payment, money|cost|expense|house|finances]
        follow_up: So are you coming? If not, at least tell me why.
      - label: { en: Propose another way to celebrate, ko: 축하 방법 제안하기 }
        phrases: [celebrate|dinner|party|shower|video|dress|host|throw, toast|bachelorette|livestream|gift|brunch]
        follow_up: If you can't come, how are we going to celebrate?
    model_answers:
      - I'm thrilled for you, and so touched that you asked. That's why I'm telling you now instead of saying maybe for months. I won't be able to come, because everything we have is going toward a down payment. Would you let me throw you a party here and help you hunt for the dress?
      - I'm so happy for you, and it means the world that you want me there. I hate that the answer has to be no. I've been over the figures again and again, and I simply can't afford it this year. Please don't change a thing on my account. When you're back, dinner's on me, and I want to see every single photo.
    translation:
      title: 토스카나에서의 결혼식
      prompt: 소중한 친구가 이탈리아에서 올리는 결혼식에 들러리를 서 달래요. 일주일 휴가와 4,000달러쯤이 들어요. 집 살 돈을 모으는 중이라 안 가기로 했어요. 기쁨을 함께하고, 솔직한 이유를 들어 분명히 거절하고, 축하할 다른 방법을 제안하세요.
      opening_line: 너 없이 결혼하는 건 상상이 안 돼. 온다고 해 줘!
      model_answers:
        - 정말 기쁘고 부탁해 줘서 감동이야. 그래서 몇 달씩 애매하게 끌지 않고 지금 말하는 거야. 있는 돈을 전부 집 계약금으로 모으고 있어서 갈 수가 없어. 대신 내가 여기서 파티도 열어 주고 드레스도 같이 보러 다니면 안 될까?
        - 정말 축하해. 꼭 와 달라고 해 줘서 너무 고마운데 못 간다고 하려니 속상하다. 몇 번이고 계산해 봤는데 올해는 도저히 감당이 안 돼. 나 때문에 아무것도 바꾸지 마. 돌아오면 저녁은 내가 살게. 사진은 하나도 빼지 말고 다 보여 줘.

  - id: en-c1-daily-friends-sales-pitch
    transfer_of: en-c1-daily-another-loan
    title: A business opportunity
    icon: bag-check
    register: casual
    partner: Former classmate
    prompt: A former classmate invited you for coffee, which turns out to be a pitch to join her in selling health supplements and recruiting your friends. Let her know that you were glad to see her, rule it out for good, and say what kind of relationship you would like.
    opening_line: With your network, you'd be amazing. The starter kit's only five hundred.
    objectives:
      - label: { en: Say you were glad to see her, ko: 반가움 전하기 }
        phrases: [$gratitude, good|great|lovely|glad|nice|happy to see|hear, seeing you, reconnect|pleasure|enjoyed]
        follow_up: Aren't you glad I got in touch?
      - label: { en: Rule it out for good, ko: 여지없이 거절하기 }
        phrases: [$turning_down & sell|business|supplement|join|recruit|kit, interested|cup & not]
        follow_up: Will you at least think about it?
      - label: { en: Say what you would like, ko: 바라는 관계 말하기 }
        phrases: [friendship|catch, as|stay|be friends, hear about, in touch, socially|hang|coffee|chat]
        follow_up: If you don't join, will we still see each other?
    model_answers:
      - It's been lovely to see you, and I'm glad you've found something you're excited about. I'm going to pass, though, and it's a definite no, because I make it a rule never to sell to people I know. I'd love to stay friends without any business attached, so tell me how the kids are.
      - I was so happy to hear from you, and I appreciate the vote of confidence. But this kind of business isn't for me, and I'd rather you didn't spend your energy trying to change my mind. If you ever want to meet just to catch up, minus the brochures, I'm there.
    translation:
      title: 좋은 사업이 있다는 동창
      prompt: 옛 동창이 커피를 마시자고 해서 나갔더니 건강 보조 식품을 함께 팔고 친구들도 모집하자는 권유였어요. 만나서 반가웠다는 마음을 전하고, 여지없이 거절하고, 어떤 관계로 지내고 싶은지 말하세요.
      opening_line: 네 인맥이면 대박일 거야. 스타터 키트는 500달러밖에 안 해.
      model_answers:
        - 만나서 정말 반가웠고 네가 신나게 할 일을 찾았다니 잘됐다. 그래도 난 안 할게. 아는 사람한테는 절대 팔지 않는 게 원칙이라 마음이 바뀔 일은 없어. 사업 얘기 없이 친구로 지내고 싶어. 그러니까 이제 애들 얘기 좀 해 봐.
        - 연락 와서 정말 기뻤고 믿어 줘서 고마워. 그런데 이런 사업은 나랑 안 맞고, 내 마음을 바꾸려고 힘 빼지 않았으면 해. 홍보 책자는 집에 두고 그냥 근황 얘기하러 만나고 싶으면 언제든 나갈게.

  - id: en-c1-daily-default-babysitter
    transfer_of: en-c1-daily-mother-in-law-key
    title: The default babysitter
    icon: people
    register: polite
    partner: Neighbor
    prompt: Because you work from home, a neighbor has come to assume that you will watch her son after school most days. It is hurting your work. Tell her that you are fond of him, end the arrangement, and offer what you can realistically manage.
    opening_line: I'll drop Leo off at three as usual. You're home anyway, right?
    objectives:
      - label: { en: Say you are fond of him, ko: 아끼는 마음 전하기 }
        phrases:
          - fond|adore|delight|sweet|lovely
          - love|enjoy having|leo|him
          - great|wonderful kid|boy
          - joy|pleasure|charming|adorable
        follow_up: He's no trouble, is he? He loves coming over.
      - label: { en: End the arrangement, ko: 더는 못 맡는다고 말하기 }
        phrases:
          - $turning_down & work|deadline|regular|afternoon|meeting
          - unsustainable|productivity|concentrate|distracted|job
        follow_up: So we can keep doing this every afternoon, right?
      - label: { en: Offer what you can manage, ko: 가능한 것 제안하기 }
        phrases:
          - emergency|occasional|occasionally|pinch|$weekday
          - once a week|month
          - end of month
          - two weeks
          - backup|sitter|daycare|sometimes
        follow_up: Is there any time you could still take him?
    model_answers:
      - Today's fine, but I've been meaning to talk to you. Leo's a delight, and this has nothing to do with him. I may be home, but I'm working, and I can't keep covering the afternoons. I can do two more weeks while you work something out, and after that I'm happy to be your emergency backup.
      - Actually, I should have said something sooner. I'm very fond of Leo, but it's turned into a regular commitment, and I've started missing deadlines, so I need to step back. Fridays are quiet for me, and I'd enjoy having him then. For the other days, I hear the school runs a good aftercare program.
    translation:
      title: 어느새 전담 베이비시터
      prompt: 내가 재택근무를 하다 보니 이웃이 거의 매일 방과 후에 아들을 맡기는 걸 당연하게 여기게 됐어요. 일에 지장이 있어요. 아이를 아낀다는 마음을 전하고, 더는 맡기 어렵다고 말하고, 현실적으로 해 줄 수 있는 것을 제안하세요.
      opening_line: 평소처럼 3시에 레오 맡길게요. 어차피 집에 계시죠?
      model_answers:
        - 오늘은 괜찮은데 말씀드리려던 게 있어요. 레오는 정말 사랑스러워요. 아이 때문에 그러는 건 아니에요. 집에 있어도 일하는 중이라 오후마다 계속 봐 줄 수는 없어요. 다른 방법을 찾으실 동안 2주는 계속하고, 그 뒤로는 급할 때 기꺼이 도울게요.
        - 사실 진작 말씀드렸어야 했어요. 레오를 많이 아끼지만 어느새 매번 맡게 되면서 마감을 놓치기 시작해서 이제 그만해야겠어요. 금요일은 한가하니까 그날은 얼마든지 봐 드릴게요. 다른 날은 학교에 괜찮은 돌봄 교실이 있다더라고요.

  - id: en-c1-daily-cousin-wants-to-stay
    transfer_of: en-c1-daily-destination-wedding
    title: Three months on your sofa
    icon: bed
    register: casual
    partner: Your cousin
    prompt: Your cousin has found a job in your city and assumes that he can live in your one-bedroom apartment for three months. You know that it would ruin the relationship. Congratulate him, refuse the long stay, and make a limited offer.
    opening_line: Your mom said you wouldn't mind. I'll hardly take up any room!
    objectives:
      - label: { en: Congratulate him, ko: 축하하기 }
        phrases:
          - congratulations|congrats|proud|thrilled|delighted
          - great|fantastic|wonderful news
          - happy for you
          - exciting|brilliant|amazing
          - well done
        follow_up: Aren't you pleased I'm coming?
      - label: { en: Refuse the long stay, ko: 오래 머무는 건 거절하기 }
        phrases: [$turning_down & month|space|long-term|bedroom|roommate, cramped|tiny|strain|nerves|privacy]
        follow_up: So I can stay for the three months, right?
      - label: { en: Make a limited offer, ko: 가능한 선에서 도움 제안하기 }
        phrases:
          - week|weekend|sublet|viewing
          - $number|few nights|days
          - help ... find|look
          - couch|hunt|listing|temporary|rental
        follow_up: Is there any way you could help me out when I first get there?
    model_answers:
      - Congratulations, I'm thrilled you'll be living nearby. Mom spoke a little too soon, though. I can't do three months, because in a place this size we'd be at each other's throats, and I like you too much for that. You're welcome to stay for the first week, and I'll help you find somewhere of your own.
      - That's fantastic news about the job. I wish Mom had checked with me first, because I'm afraid three months just isn't going to work. I need my own space more than most people do. What I can offer is ten nights on the sofa, and I'll line up some apartments for you to see.
    translation:
      title: 석 달만 재워 달라는 사촌
      prompt: 사촌이 내가 사는 도시에 취직했고 방 하나짜리 우리 집에서 석 달 지내는 걸 당연하게 여겨요. 그러면 사이가 틀어질 게 뻔해요. 축하하고, 오래 머무는 건 거절하고, 가능한 선에서 도움을 제안하세요.
      opening_line: 이모가 너는 괜찮을 거라던데. 자리도 거의 안 차지할게!
      model_answers:
        - 축하해, 가까이 살게 돼서 정말 기뻐. 그런데 엄마가 좀 성급하게 말했네. 석 달은 안 돼. 이만한 집에서는 서로 으르렁댈 텐데 너랑 그렇게 되긴 싫거든. 첫 주는 환영이고 네가 살 곳 찾는 것도 도울게.
        - 취직했다니 정말 좋은 소식이다. 엄마가 나한테 먼저 물어봤으면 좋았을 텐데, 미안하지만 석 달은 안 되겠어. 난 남들보다 혼자만의 공간이 더 필요하거든. 소파에서 열흘은 재워 줄 수 있고, 보러 갈 집도 몇 군데 잡아 둘게.
