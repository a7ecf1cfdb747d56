skill: ko-c1-delicate-feedback
goal: daily
situations:
  - id: ko-c1-daily-friend-bakery
    title: 가게를 내겠다는 친구
    icon: storefront
    register: casual
    partner: 빵집을 열려는 친구
    prompt: 친한 친구가 퇴직금으로 빵집을 열겠다며 시식을 부탁했어요. 집에서 먹기에는 좋지만 팔기에는 평범하고 속도 덜 익었어요. 반말로 좋은 점을 말하고, 꿈을 꺾지 않으면서 솔직한 평가를 전하고, 다음 단계를 제안하세요.
    opening_line: 다들 팔아도 되겠대. 다음 주에 가게 계약하려고. 네가 먹어 봐도 그렇지?
    objectives:
      - label: { en: Say what is good, ko: 좋은 점 말하기 }
        phrases: [향, 맛있다, 정성, 고소, 모양, 솜씨, 좋다, 부드럽다, 잘 만들다, 괜찮다]
        follow_up: 맛은 어때?
      - label: { en: Give your honest verdict, ko: 솔직한 평가 전하기 }
        phrases: [덜 익다, 평범, 속, 특색, 개성, 돈 내다|주다, 아직, 부족, 팔다, 굽다, 경쟁, 특별]
        follow_up: 솔직히 말해 봐. 팔아도 될 것 같아?
      - label: { en: Suggest a next step, ko: 다음 단계 제안하기 }
        phrases: [장터, 마켓, 배우다, 일해, 미루다, 시험, 먼저, 온라인, 연습, 학원, 준비, 경험, 천천히, 개발]
        follow_up: 그럼 이제 어떻게 하면 좋을까?
    model_answers:
      - 향도 좋고 정성이 느껴져서 선물로 받으면 정말 기쁠 것 같아. 다만 퇴직금이 걸린 일이라 솔직히 말하면, 속이 조금 덜 익었고 일부러 찾아올 만한 특색은 아직 약한 것 같아. 계약은 잠깐 미루고 주말 장터에서 먼저 팔아 보면 어떨까?
      - 일 년 만에 이만큼 만드는 건 대단한 솜씨야. 그래서 말하기가 조심스러운데, 아는 사람의 칭찬하고 돈 내는 손님의 평가는 다르잖아. 지금은 다소 평범한 감이 있어. 난 네 가게가 오래갔으면 하니까 잘되는 빵집에서 반년만 일해 보고 열었으면 좋겠어.
    translation:
      title: A friend wants to open a shop
      prompt: A close friend plans to open a bakery with their severance pay and asks you to taste their bread. It is good for home baking but too ordinary to sell, and underbaked. Say what is good, give an honest verdict without crushing the dream, and suggest a next step. Use casual speech (반말).
      opening_line: Everyone says I could sell these. I'm signing a lease next week. You agree, right?
      model_answers:
        - It smells great and the care shows; I'd be thrilled to get it as a gift. But as your severance is at stake, honestly it's a bit underbaked and not yet distinctive enough to draw people. Why not hold off on the lease and try a weekend market first?
        - Getting this good in a year is impressive. So I hate to say it, but friends' praise and paying customers differ. Right now it's a touch ordinary. I want your shop to last, so I'd like you to work six months in a successful bakery first.

  - id: ko-c1-daily-stop-driving
    title: 운전을 그만두실 때
    icon: car
    register: polite
    partner: 배우자의 아버지
    prompt: 배우자의 아버지가 여든이 되셨는데 최근 신호를 놓치고 접촉 사고도 두 번 내셨어요. 평생 무사고가 자랑이셨던 분이에요. 그 자부심을 존중하고, 운전을 그만두시는 게 좋겠다는 말을 조심스럽게 꺼내고, 이동 대책을 제안하세요.
    opening_line: 할 말이 있다더니 뭔가? 이따 내가 역까지 태워다 줄 테니 천천히 말해 보게.
    objectives:
      - label: { en: Respect his pride, ko: 자부심 존중하기 }
        phrases: [무사고, 오십 년, 경력, 실력, 베테랑, 안전하게, 오랫동안, 잘하시, 자랑, 존경, 평생 ... 운전|태우다]
        follow_up: 내가 운전대 잡은 지 오십 년인 건 자네도 알지?
      - label: { en: Raise the concern, ko: 우려 꺼내기 }
        phrases: [신호, 접촉, 사고, 운전대, 면허, 그만, 위험, 다치다, 반납, 운전 & 걱정]
        follow_up: 무슨 말을 하고 싶은 건가?
      - label: { en: Offer a way to get around, ko: 이동 대책 제안하기 }
        phrases: [모시다, 모셔, 택시, 교통, 제가 운전, 버스, 태워, 지하철, 데려다, 기사]
        follow_up: 차 없이 어떻게 다니라는 건가?
    model_answers:
      - 아버님이 평생 가족을 안전하게 태우고 다니신 걸 잘 아니까 말씀드리기가 참 조심스러워요. 그런데 요즘 접촉 사고가 이어지니 혹시 다치실까 봐 잠이 안 와요. 이제 운전대는 저희에게 넘기시면 어떨까 싶어요. 병원이나 모임에는 제가 모시고 다닐게요.
      - 서운하게 들으실까 봐 며칠을 망설였어요. 오십 년 무사고는 아무나 못 하는 일이잖아요. 다만 지난번에 신호를 놓치신 일이 계속 마음에 걸려요. 큰 사고가 나기 전에 운전을 그만두셨으면 해서요. 우선 한 달만 택시로 다녀 보시면 어떨까요? 비용은 저희가 낼게요.
    translation:
      title: Time to stop driving
      prompt: Your father-in-law, now eighty and proud of a lifetime without accidents, has recently gone through a red light and had two scrapes. Respect his pride, gently raise giving up driving and offer a way to get around.
      opening_line: You had something to say? Take your time; I'll run you to the station after.
      model_answers:
        - You've driven the family safely all your life, so this is hard to say. But with these recent scrapes I lie awake fearing you'll be hurt. I wonder if it's time to hand us the wheel. I'll take you to the hospital and your gatherings.
        - I hesitated for days in case this hurt. Fifty years without an accident is rare. But that red light keeps troubling me, and I'd like you to stop driving before there's a serious accident. Try taxis for just a month, and we'll cover the cost.

  - id: ko-c1-daily-miss-the-wedding
    title: 못 가게 된 결혼식
    icon: rose
    register: casual
    partner: 결혼을 앞둔 단짝
    prompt: 단짝의 결혼식에서 축사를 하기로 했는데, 아버지의 수술 날짜가 잡혀 그 주에 고국에 가야 해요. 반말로 소식과 이유를 조심스럽게 전하고, 친구의 실망을 헤아리고, 빈자리를 메울 방법을 제안하세요.
    opening_line: 마침 전화 잘했다! 식순에 네 축사도 넣었어. 네 이름 보니까 벌써 눈물 나.
    objectives:
      - label: { en: Break the news with the reason, ko: 소식과 이유 전하기 }
        phrases: [수술, 아버지, 못 가다, 참석]
        follow_up: 왜, 무슨 일 있어?
      - label: { en: Recognise the disappointment, ko: 실망 헤아리기 }
        phrases: [$empathy, $apology, 실망, 기대]
        follow_up: 내가 얼마나 기대했는지 알아?
      - label: { en: Offer to make up for it, ko: 대신할 방법 제안하기 }
        phrases: [영상, 편지, 대신 읽다, 녹화, 돌아오다, 화상, 메시지, 전화, 선물, 대신]
        follow_up: 축사는 어떡하지?
    model_answers:
      - 그 말을 들으니까 더 입이 안 떨어진다. 사실 아버지 수술이 하필 그 주로 잡혀서 결혼식에 못 가게 됐어. 네가 얼마나 기대했는지 아니까 정말 미안해. 괜찮다면 축사는 영상으로 정성껏 찍어 보낼게. 돌아오면 너희 둘한테 제일 먼저 갈게.
      - 좋은 날 앞두고 이런 얘기를 꺼내서 마음이 무거워. 아빠가 그 주에 수술을 받으시는데 곁에 있을 사람이 나뿐이라 결혼식에 못 갈 것 같아. 많이 서운하지? 나도 너무 속상해. 축사는 이미 다 써 놨으니까 민지한테 대신 읽어 달라고 부탁해 보면 어떨까?
    translation:
      title: Missing the wedding
      prompt: You were to give the speech at your best friend's wedding, but your father's surgery means flying home that week. In casual speech, gently give the news and reason, recognise the disappointment and offer a way to make up for it.
      opening_line: Perfect timing! Your speech is in the programme. Seeing your name makes me tear up already.
      model_answers:
        - That makes it even harder to say. Dad's surgery has been set for that very week, so I can't be there. I know how much you were counting on it, and I'm so sorry. If you like, I'll put my heart into a video speech. You two will be my first stop when I'm back.
        - I hate raising this before your big day. Dad's having surgery that week and I'm the only one who can be with him, so I'm afraid I can't come. You must be so disappointed; I am too. The speech is written, so could we ask Minji to read it for me?

  - id: ko-c1-daily-choir-solo
    transfer_of: ko-c1-daily-friend-bakery
    title: 독창에서 빠지게 된 단원
    icon: musical-notes
    register: polite
    partner: 합창단 최고참 단원
    prompt: 동네 합창단의 최고참 단원이 십 년째 맡아 온 독창을 올해는 다른 사람에게 맡기기로 했어요. 고음이 불안해졌기 때문이에요. 단장으로서 공로를 인정하고, 결정과 이유를 배려 있게 전하고, 새 역할을 제안하세요.
    opening_line: 올해 독창곡은 뭐예요? 손주들도 온다고 해서 드레스를 새로 맞출까 해요.
    objectives:
      - label: { en: Honour their contribution, ko: 공로 인정하기 }
        phrases: [$appreciation, 십 년, 공로, 기둥, 이끌다, 오랫동안, 목소리, 그동안]
        follow_up: 내가 독창을 맡은 지도 벌써 십 년인데, 그동안 내 노래 어땠어요?
      - label: { en: Give the decision and reason, ko: 결정과 이유 전하기 }
        phrases: [고음, 높은 음, 다른 분|단원|사람, 목에, 음역, 독창, 솔로, 불안, 목 상태]
        follow_up: 올해도 독창은 내가 하는 거죠?
      - label: { en: Offer a new role, ko: 새 역할 제안하기 }
        phrases: [이중창, 지도, 사회, 중창, 파트장, 낭송, 가르치다, 맡아, 역할, 듀엣, 멘토, 코치, 합창]
        follow_up: 그럼 나는 뭘 해요?
    model_answers:
      - 십 년 동안 선생님 목소리가 저희 합창단의 자랑이었어요. 그래서 말씀드리기가 참 어려운데, 이번 독창곡은 고음이 많아 목에 무리가 될 듯해서 다른 분께 맡기게 됐어요. 대신 선생님의 깊은 중저음이 살아나는 이중창을 부탁드리고 싶어요.
      - 드레스를 맞추시기 전에 제가 직접 말씀드리는 게 도리일 것 같아요. 아쉽지만 올해 독창은 다른 분께 맡기기로 했어요. 요즘 높은 음에서 조금 힘들어하시는 게 느껴져서요. 합창단이 여기까지 온 건 다 선생님 덕분이니, 공연을 여는 인사말과 후배 지도를 맡아 주시면 어떨까요?
    translation:
      title: Losing the solo
      prompt: Your community choir's longest-serving member has sung the solo for ten years, but their high notes have become unsteady and it is going to someone else. As director, honour their contribution, give the decision and reason with care, and offer a new role.
      opening_line: What's this year's solo? The grandchildren are coming, so I may have a new dress made.
      model_answers:
        - "For ten years your voice has been the pride of this choir. So this is hard to say: this year's solo has many high notes that might strain you, and it's going to someone else. I'd love you to take a duet that shows off your rich lower range."
        - It's only right you hear it from me before ordering the dress. Sadly we're changing the soloist, as I've sensed the high notes are a bit of a struggle. We owe everything to you, so would you give the opening address and coach the newer singers?

  - id: ko-c1-daily-neighbour-child
    transfer_of: ko-c1-daily-stop-driving
    title: 이웃집 아이의 놀림
    icon: people
    register: polite
    partner: 친한 학부모
    prompt: 친한 학부모의 아이가 놀이터에서 내 아이의 외모를 거듭 놀렸어요. 그 부모는 전혀 몰라요. 관계를 소중히 여긴다는 뜻을 전하고, 비난처럼 들리지 않게 있었던 일을 알리고, 함께 할 수 있는 일을 제안하세요.
    opening_line: 우리 준우가 그 집 애랑 제일 친하대요. 둘이 잘 놀아서 참 다행이에요.
    objectives:
      - label: { en: Affirm the relationship, ko: 관계의 소중함 전하기 }
        phrases: [친하다, 좋아하다, 사이, 믿다, 가깝다, $appreciation, 친구, 소중, 잘 지내다]
        follow_up: 그 집 애도 우리 준우를 좋아하죠?
      - label: { en: Say what happened, ko: 있었던 일 알리기 }
        phrases: [놀리다, 외모, 피부, 머리, 생김새, 상처, 놀림, 장난, 속상, 울다]
        follow_up: 애들끼리 놀면서 별일은 없죠?
      - label: { en: Propose acting together, ko: 함께 할 일 제안하기 }
        phrases: [같이, 함께, 이야기, 물어보다, 그림책, 지켜보다, 대화, 말해, 가르치다, 설명]
        follow_up: 제가 어떻게 하면 될까요?
    model_answers:
      - 저희 애도 준우를 참 좋아해요. 그래서 말을 꺼낼까 말까 많이 망설였는데, 요즘 준우가 저희 애 외모를 두고 몇 번 놀렸나 봐요. 나쁜 뜻은 없었겠지만 아이가 집에서 울더라고요. 혼내기보다는 사람마다 생김새가 다르다는 걸 우리가 같이 이야기해 주면 어떨까 싶어요.
      - 가까운 사이라서 믿고 드리는 말씀이니 오해 없이 들어 주세요. 준우가 신기해서 그랬겠지만 저희 애 머리 모양을 자꾸 놀려서 조금 상처가 된 듯해요. 저도 한쪽 말만 들은 거라 조심스러워요. 주말에 같이 놀게 하면서 우리가 함께 지켜보면 좋겠어요.
    translation:
      title: Teased by a neighbour's child
      prompt: You are close to another parent whose child has repeatedly teased yours about their looks. The parent has no idea. Affirm the relationship, say what happened without blame and suggest how to handle it together.
      opening_line: Junwoo says your child is his best friend. I'm so glad they get on.
      model_answers:
        - Mine is very fond of Junwoo too. So I hesitated to bring this up, but it seems he's teased my child about their looks a few times. I'm sure he meant no harm, but there were tears at home. Rather than scold, could we talk to them together about how everyone looks different?
        - I'm telling you because we're close, so please don't take it the wrong way. He's probably just curious, but his teasing about my child's hair seems to have hurt a little. I've only heard one side. Let's have them play this weekend while we both keep an eye on them.

  - id: ko-c1-daily-moving-out
    transfer_of: ko-c1-daily-miss-the-wedding
    title: 따로 살자는 말
    icon: exit
    register: casual
    partner: 삼 년을 함께 산 룸메이트
    prompt: 삼 년을 함께 산 친구는 당연히 계약을 연장할 거라고 생각하지만, 나는 서로 다른 생활 리듬에 지쳐서 따로 살기로 했어요. 함께한 시간에 고마움을 전하고, 결정과 이유를 상처 주지 않게 말하고, 친구의 부담을 덜어 줄 방법을 반말로 제안하세요.
    opening_line: 집주인이 연장할 거냐고 묻길래 당연하다고 했어. 우리 소파도 새로 살까?
    objectives:
      - label: { en: Appreciate the time together, ko: 고마움 전하기 }
        phrases: [$appreciation, 삼 년, 즐겁다, 든든, 좋았, 행복, 추억]
        follow_up: 우리 삼 년 동안 잘 지냈잖아, 안 그래?
      - label: { en: Give the decision and reason, ko: 결정과 이유 말하기 }
        phrases: [따로, 혼자, 리듬, 독립, 이사, 연장, 패턴, 습관, 생활 방식|시간, 집 나가다, 나가서 살다, 나가려고, 나가기로]
        follow_up: 너도 연장할 거지? 혹시 걸리는 거 있어?
      - label: { en: Ease their burden, ko: 부담을 덜어 줄 방법 제안하기 }
        phrases: [구하다, 월세, 보증금, 새 룸메이트, 찾다, 때까지, 돕다, 도와, 시간 주다, 비용]
        follow_up: 나 혼자 이 집을 어떻게 감당해?
    model_answers:
      - 소파 얘기 전에 먼저 할 말이 있어. 미안하지만 이번 계약이 끝나면 혼자 살아 보려고 해. 삼 년 동안 네 덕분에 정말 든든했어. 다만 자는 시간이 너무 달라서 내가 좀 지쳤나 봐. 새 룸메이트를 구할 때까지 내 몫의 월세는 계속 낼게.
      - 더 일찍 말했어야 하는데 네가 서운해할까 봐 망설였어. 그동안 같이 살아 줘서 정말 고마웠는데, 이제 따로 사는 게 좋을 것 같아. 누구 잘못이 아니라 생활 리듬이 다른 거고, 너한테 짜증 내는 사람이 되기 싫어서 그래. 보증금은 천천히 줘도 되고 사람 찾는 것도 내가 맡을게.
    translation:
      title: Time to live apart
      prompt: Your flatmate of three years assumes you will renew, but different routines have worn you out and you have decided to leave. Thank them, give the decision and reason without hurting them, and offer to ease their burden. Use casual speech (반말).
      opening_line: The landlord asked if we're renewing and I said of course. Shall we get a new sofa?
      model_answers:
        - Before the sofa, there's something I need to say. I'm sorry, but when the lease ends I'm going to live alone. You've been a rock these three years. It's just that our sleeping hours differ so much I've got worn out. I'll pay my share until you find someone.
        - I should have said sooner, but I was afraid of hurting you. I'm really grateful for our time together, but I think we should live apart. It's nobody's fault, just different rhythms, and I don't want to become someone who snaps at you. No rush on the deposit, and I'll do the searching.
