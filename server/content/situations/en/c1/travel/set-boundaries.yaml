skill: en-c1-set-boundaries
goal: travel
situations:
  - id: en-c1-travel-clingy-travel-buddy
    title: A companion you didn't plan on
    icon: walk
    register: casual
    partner: Traveler you met this week
    prompt: You have enjoyed three days with a traveler from your hostel, and now he proposes joining you for your remaining two weeks. You took this trip specifically to be alone. Show that you have valued his company, turn him down unambiguously, and suggest a warm way to part.
    opening_line: I've been thinking, why don't I just change my ticket and come with you?
    objectives:
      - label: { en: Say you enjoyed his company, ko: 함께한 시간에 감사하기 }
        phrases:
          - enjoyed|loved|fun|company|highlight|flattered
          - great|good|wonderful time
          - blast|pleasure|brilliant|memorable|fantastic
        follow_up: Haven't we been having a good time?
      - label: { en: Turn him down clearly, ko: 분명하게 거절하기 }
        phrases: [alone|solo|solitude, on my own, by|to|for myself, independently|separate|space]
        follow_up: So should I change my ticket or not?
      - label: { en: Suggest a way to part, ko: 헤어질 방법 제안하기 }
        phrases: [dinner|drink|farewell|visit|beer, in touch, meet up|again, goodbye|swap|exchange|coffee|reunion]
        follow_up: Is this goodbye, then?
    model_answers:
      - These three days have honestly been a highlight, so please don't take this personally. I promised myself I'd take this trip alone and do some thinking, so I'm afraid I have to say no. Let me buy you dinner tonight, though, and let's definitely stay in touch afterward.
      - I'm flattered, and I've loved having your company. But I'm going to say no, before you go changing anything. Time on my own is the whole reason I came, and I'd be a terrible companion if I gave it up. How about we meet up in Bangkok at the end and swap stories?
    translation:
      title: 뜻하지 않은 동행
      prompt: 호스텔에서 만난 여행자와 사흘을 즐겁게 보냈는데 남은 2주도 함께하자고 해요. 이번 여행은 혼자 있으려고 떠난 거예요. 함께해서 좋았다는 마음을 전하고, 분명하게 거절하고, 기분 좋게 헤어질 방법을 제안하세요.
      opening_line: 생각해 봤는데, 그냥 표 바꿔서 너랑 같이 갈까?
      model_answers:
        - 지난 사흘은 정말 이번 여행의 하이라이트였으니까 서운하게 듣지 마. 생각할 게 좀 있어서 이번 여행은 혼자 하기로 다짐했거든. 그래서 미안하지만 같이 가는 건 안 되겠어. 그래도 오늘 저녁은 내가 살게. 그 뒤에도 꼭 연락하고 지내자.
        - 그렇게 말해 줘서 고맙고 같이 다녀서 정말 좋았어. 그래도 네가 표를 바꾸기 전에 말할게. 같이 가는 건 안 되겠어. 혼자 있으려고 온 여행이라 그걸 포기하면 나도 좋은 길동무가 못 될 거야. 마지막에 방콕에서 만나 서로 이야기 나누는 건 어때?

  - id: en-c1-travel-hosts-homemade-brandy
    title: The host's homemade brandy
    icon: wine
    register: polite
    partner: Homestay host
    prompt: At a family feast in your honor, your host presses his homemade brandy on you and hints that refusing would be an insult. You don't drink, and you don't wish to explain why. Thank him for his hospitality, decline firmly, and find another way to join the toast.
    opening_line: My grandfather's recipe! No guest has ever refused it in this house.
    objectives:
      - label: { en: Thank him for his hospitality, ko: 환대에 감사하기 }
        phrases: [$gratitude, honor|honour, privilege|feast|warmth|kindness]
        follow_up: We've brought out the best we have for you. I hope you're enjoying it.
      - label: { en: Decline firmly, ko: 단호히 사양하기 }
        phrases: [not|never drink|touch, alcohol, $turning_down & brandy|glass|drink, abstain|teetotal|sober]
        follow_up: You'll have one small glass, won't you?
      - label: { en: Join the toast another way, ko: 다른 방법으로 건배하기 }
        phrases: [toast|juice|tea|water, raise ... glass, cheers|soda|lemonade]
        follow_up: We're about to make a toast. You can't sit there with an empty glass!
    model_answers:
      - Thank you. I'm deeply honored, and I know what it means to be offered your grandfather's recipe. I'm afraid I don't drink at all, for reasons of my own, so I hope you'll forgive me for being the first to refuse. If you'll fill my glass with that cherry juice, I'd love to propose a toast to him.
      - You've been so generous that it pains me to refuse you anything. But I never touch alcohol, and it's one rule I can't bend, even on an occasion like this. Please don't take it as a lack of respect. Let me raise a glass of tea to your family, and I'll make up for it with another helping.
    translation:
      title: 집주인이 담근 술
      prompt: 나를 위해 차린 가족 잔치에서 집주인이 직접 담근 브랜디를 권하며 거절하면 모욕이라는 눈치를 줘요. 나는 술을 안 마시고 이유는 말하고 싶지 않아요. 환대에 감사를 표하고, 단호히 사양하고, 건배에 함께할 다른 방법을 찾으세요.
      opening_line: 할아버지 비법이에요! 이 집에서 이걸 마다한 손님은 없었습니다.
      model_answers:
        - 감사합니다. 정말 영광이고 할아버님의 비법으로 담근 술을 권해 주시는 게 어떤 의미인지 압니다. 죄송하지만 개인적인 이유로 술을 전혀 안 마셔서, 처음으로 사양하는 손님이 되더라도 양해해 주세요. 저 체리 주스를 채워 주시면 할아버님을 위해 건배를 제안하고 싶습니다.
        - 이렇게 후하게 대접해 주셨는데 사양하려니 정말 죄송하네요. 하지만 저는 술을 입에 대지 않고, 이 자리에서도 그것만은 어길 수 없어요. 성의를 무시해서 그러는 건 아니니 오해하지 말아 주세요. 가족분들을 위해 차로 건배하고, 대신 음식을 한 그릇 더 먹겠습니다.

  - id: en-c1-travel-carry-this-package
    title: Just one small package
    icon: cube
    register: polite
    partner: Friend of your host
    prompt: A kind woman who showed you around asks you to take a sealed package on your flight for her nephew in Seoul. You never carry anything that you haven't packed yourself. Acknowledge her kindness, refuse without implying suspicion, and offer another way to get it there.
    opening_line: It weighs nothing, and it's all wrapped. You don't mind, do you?
    objectives:
      - label: { en: Acknowledge her kindness, ko: 친절에 감사하기 }
        phrases: [$gratitude, kindness, been kind|wonderful|good, indebted|guide]
        follow_up: It's been so nice showing you around. I hope you've enjoyed it.
      - label: { en: Refuse without implying suspicion, ko: 의심하는 기색 없이 거절하기 }
        phrases: [rule|customs|security|airline|policy|packed|sealed, regulation|principle|parcel]
        follow_up: So you'll take it with you?
      - label: { en: Offer another way, ko: 다른 방법 제안하기 }
        phrases: [post|mail|courier|postage|ship|shipping, fedex|dhl|delivery|express]
        follow_up: How else could I get it to him?
    model_answers:
      - You've been so kind to me that I hate to say no. It's no reflection on you at all, but I make it a rule never to fly with anything I haven't packed myself, even for my own family. What I can do is take it to the post office with you and cover the postage.
      - I'm so grateful for everything, and I wish I could. The trouble is that customs will ask whether I'm carrying anything for someone else, and I'm not comfortable being in that position, no matter who's asking. Could we send it by courier instead? I'd be glad to check that it reaches your nephew.
    translation:
      title: 작은 소포 하나만
      prompt: 이곳저곳 구경을 시켜 준 친절한 분이 서울에 있는 조카에게 줄 밀봉된 소포를 비행기로 가져가 달라고 해요. 나는 직접 싸지 않은 짐은 절대 운반하지 않아요. 친절에 감사하고, 의심하는 기색 없이 거절하고, 소포를 보낼 다른 방법을 제안하세요.
      opening_line: 무게도 안 나가고 포장도 다 했어요. 괜찮죠?
      model_answers:
        - 그렇게 잘해 주셨는데 거절하려니 마음이 안 좋네요. 결코 못 믿어서가 아니라, 제 가족 것이라도 직접 싸지 않은 건 비행기에 안 가져가는 게 제 원칙이에요. 대신 우체국에 같이 가서 부쳐요. 우편 요금은 제가 낼게요.
        - 여러모로 정말 감사해서 마음 같아서는 해 드리고 싶어요. 그런데 세관에서 남의 물건을 갖고 있는지 묻거든요. 누구 부탁이든 그런 상황은 부담스러워서요. 대신 국제 택배로 보내면 어떨까요? 조카분께 잘 도착하는지는 제가 기꺼이 확인할게요.

  - id: en-c1-travel-friends-luxury-plans
    transfer_of: en-c1-travel-clingy-travel-buddy
    title: Out of your price range
    icon: diamond
    register: casual
    partner: Wealthy friend
    prompt: On a trip together, your friend keeps choosing places that you can't afford. Now she wants to try a $400 tasting menu and insists on paying for you, which makes you uncomfortable. Acknowledge her generosity, decline the offer, and propose how to handle the rest of the trip.
    opening_line: Don't even look at the price. It's my treat, and I won't hear another word.
    objectives:
      - label: { en: Acknowledge her generosity, ko: 호의에 고마워하기 }
        phrases: [$gratitude, generosity, sweet|kind]
        follow_up: I just want to do something nice for you.
      - label: { en: Decline the offer, ko: 제안 사양하기 }
        phrases:
          - $turning_down|uncomfortable & pay|treat|accept|budget|afford|share|dinner
          - uneasy|indebted
          - own way|share
        follow_up: So you'll let me pay, right?
      - label: { en: Propose a plan for the trip, ko: 남은 여행 계획 제안하기 }
        phrases:
          - alternate|separately|split|cheaper|market|afterward
          - take turns
          - street food
          - rest of trip|week
          - i pick|choose
          - affordable|modest|casual|mix|picnic
        follow_up: So what do you want to do for the rest of the trip?
    model_answers:
      - That's incredibly generous, and I know it comes from a good place. But I wouldn't feel comfortable letting you pay, because I'd spend the evening keeping score. You should absolutely go, and I'll meet you afterward. For the rest of the trip, could we take turns choosing, so that I can pay my own way?
      - I'm touched, really, but I'm going to have to pass. It matters to me that we're equals on this trip, and that dinner is simply beyond my budget. I should have said something days ago. How about you do the fancier things without me now and then, and tomorrow you let me show you the night market?
    translation:
      title: 내 예산 밖의 여행
      prompt: 함께 여행 중인 친구가 내 형편에 안 맞는 곳만 골라요. 이번엔 400달러짜리 코스 요리를 먹자며 자기가 내겠다는데 마음이 불편해요. 마음 써 준 데 고마워하고, 제안을 사양하고, 남은 여행을 어떻게 할지 제안하세요.
      opening_line: 가격은 보지도 마. 내가 쏘는 거니까 딴소리하기 없기야.
      model_answers:
        - 정말 고맙고 좋은 뜻으로 그러는 것도 알아. 그런데 얻어먹으면 저녁 내내 속으로 셈을 하느라 편치 않을 거야. 너는 꼭 다녀와. 끝나고 만나자. 남은 여행에선 내 몫은 내가 낼 수 있게 번갈아 고르면 어떨까?
        - 정말 감동인데 이번엔 사양할게. 이 여행에서 우리가 대등한 게 나한텐 중요하고 그 저녁은 내 예산을 완전히 넘어. 며칠 전에 말했어야 했는데. 비싼 데는 가끔 너 혼자 다녀오고, 내일은 내가 야시장을 구경시켜 주면 어때?

  - id: en-c1-travel-personal-questions-train
    transfer_of: en-c1-travel-hosts-homemade-brandy
    title: One question too many
    icon: train
    register: polite
    partner: Older passenger
    prompt: On a long train ride, a friendly older passenger has moved on from small talk to asking about your salary and why you aren't married. You have five more hours together. Keep the mood warm, make it clear that those subjects are private, and steer the conversation elsewhere.
    opening_line: Come on, how much do they pay you? And why no wedding ring?
    objectives:
      - label: { en: Keep the mood warm, ko: 따뜻한 분위기 유지하기 }
        phrases:
          - $gratitude
          - enjoy|interest|aunt|mother|grandmother|pleasure
          - mean well
          - curious|curiosity|chat|conversation
        follow_up: You don't mind an old chatterbox like me, do you?
      - label: { en: Say that it is private, ko: 사적인 주제임을 밝히기 }
        phrases: [private|personal, to myself, rather|prefer not ... discuss|talk|go|get|say, secret|mystery|off-limits]
        follow_up: Oh, you can tell me, can't you?
      - label: { en: Change the subject, ko: 화제 돌리기 }
        phrases:
          - tell me
          - hear about|more
          - about you
          - you mentioned|said
          - were saying|telling
          - recommend
          - yourself|grandchildren|destination|headed
        follow_up: Then what shall we talk about?
    model_answers:
      - You sound exactly like my aunt, and I'll tell you what I tell her. Money and romance are the two things I prefer to keep to myself, if you don't mind. I'd much rather hear about you, anyway. You mentioned that you grew up along this line, so what was it like back then?
      - It's kind of you to take an interest, and I'm really enjoying our chat. I'd rather not go into either of those, though, as they're a little personal for me. But since we have five hours ahead of us, tell me where you'd go if you had just one weekend on the coast.
    translation:
      title: 선을 넘는 질문
      prompt: 장거리 기차에서 만난 붙임성 좋은 어르신이 잡담을 넘어 연봉과 결혼 안 한 이유까지 물어요. 앞으로 다섯 시간을 더 함께 가야 해요. 분위기는 따뜻하게 유지하면서 사적인 주제임을 분명히 하고 화제를 돌리세요.
      opening_line: 그러지 말고, 월급은 얼마나 받아요? 결혼반지는 왜 없고?
      model_answers:
        - 저희 이모랑 똑같이 말씀하시네요. 이모한테 하는 대답을 그대로 드릴게요. 괜찮으시다면 돈과 연애, 이 두 가지는 저만 알고 있으려고요. 그보다 어르신 이야기가 훨씬 듣고 싶어요. 이 철길 근처에서 자라셨다고 했는데 그땐 어땠어요?
        - 관심 가져 주셔서 감사하고 대화도 정말 즐거워요. 다만 그 두 가지는 저한테 좀 사적인 일이라 말씀드리지 않을게요. 그래도 앞으로 다섯 시간이나 남았으니, 해안에서 주말을 딱 한 번 보낸다면 어디로 가실지 알려 주세요.

  - id: en-c1-travel-five-stars-please
    transfer_of: en-c1-travel-carry-this-package
    title: Five stars, while I watch
    icon: star-half
    register: polite
    partner: Tour guide
    prompt: Your guide was likable, but the tour was badly organized. He asks you to post a five-star review on the spot, because his job depends on it, and offers you a discount. Show that you appreciate him, decline to do it on those terms, and say what you are willing to do.
    opening_line: It takes one minute. Five stars now, and I'll give you ten percent back.
    objectives:
      - label: { en: Show appreciation, ko: 고마움 전하기 }
        phrases:
          - $gratitude
          - enjoyed|liked
          - great|wonderful|excellent|good guide
          - you were|been great|wonderful|fantastic
          - charming|friendly|knowledgeable|likable|warm
        follow_up: I took good care of you today, didn't I?
      - label: { en: Decline those terms, ko: 그 조건 거절하기 }
        phrases: [$turning_down & discount|star|money|spot|exchange|review, dishonest|misleading|bribe|conscience]
        follow_up: So you'll do it now?
      - label: { en: Say what you will do, ko: 해 줄 수 있는 일 말하기 }
        phrases: [honest|mention|later|tonight|email|manager, by name, feedback|tip|highlight|genuine|truthful]
        follow_up: Is there nothing you can do for me?
    model_answers:
      - You've been a wonderful guide, and I realize how much these ratings matter. Even so, I'm not comfortable writing one in exchange for a discount, so please keep the money. What I can do is post an honest review tonight, praising you by name and making clear that the delays weren't your doing.
      - I appreciate how hard you worked today, and I'm sorry you're under that kind of pressure. I'm afraid I never write reviews on the spot, and I couldn't give the company five stars in good conscience. I'd be glad to email your manager, though, and say that you were the best thing about the day.
    translation:
      title: 지금 별 다섯 개를
      prompt: 가이드는 호감이 갔지만 투어 운영은 엉망이었어요. 가이드가 일자리가 걸려 있다며 할인해 줄 테니 이 자리에서 별 다섯 개 후기를 올려 달라고 해요. 가이드에 대한 고마움을 전하고, 그런 조건으로는 못 한다고 하고, 해 줄 수 있는 일을 말하세요.
      opening_line: 1분이면 돼요. 지금 별 다섯 개 주시면 10퍼센트 돌려드릴게요.
      model_answers:
        - 정말 훌륭한 가이드셨고 이런 평점이 얼마나 중요한지도 알아요. 그래도 할인을 대가로 후기를 쓰는 건 편치 않으니 돈은 넣어 두세요. 대신 오늘 밤에 솔직한 후기를 올려서 성함을 적어 칭찬하고 일정이 늦어진 건 가이드님 탓이 아니었다고 분명히 쓸게요.
        - 오늘 얼마나 애쓰셨는지 알고 그런 압박을 받으신다니 안타까워요. 죄송하지만 저는 후기를 즉석에서 쓰지 않고, 양심상 회사에 별 다섯 개를 줄 수도 없어요. 그래도 상사분께 메일을 보내 오늘 가장 좋았던 건 가이드님이었다고 기꺼이 전할게요.
