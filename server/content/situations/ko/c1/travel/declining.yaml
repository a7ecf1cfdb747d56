skill: ko-c1-declining
goal: travel
situations:
  - id: ko-c1-travel-homemade-liquor
    title: 어르신이 권하는 술
    icon: wine
    register: polite
    partner: 민박집 할아버지
    prompt: 민박집 할아버지가 귀한 손님에게만 낸다는 십 년 된 인삼주를 거듭 권하세요. 하지만 나는 술을 마시지 않아요. 정성에 감사를 표하고, 서운하시지 않게 사양하고, 자리를 함께할 다른 방법을 제안하세요.
    opening_line: 이거 우리 아들한테도 안 준 거예요. 어른이 주는 건데 딱 한 잔만 받아요.
    objectives:
      - label: { en: Honour the gesture, ko: 정성에 감사하기 }
        phrases: [$appreciation, 귀하다]
        follow_up: 내가 큰맘 먹고 꺼낸 술인 거 알죠?
      - label: { en: Decline the drink, ko: 술 사양하기 }
        phrases: [술, 마시다, 입에 대다, 인삼주, 못 하다, 한 잔, 체질]
        follow_up: 자, 그럼 한 잔 따라도 되죠?
      - label: { en: Offer another way to join in, ko: 다른 방법 제안하기 }
        phrases: [따르다, 따라 드리다, 차, 보리차, 식혜, 물, 건배, 말동무, 이야기, $drink, 안주, 옆에, 함께]
        follow_up: 그럼 나 혼자 마시라고요?
    model_answers:
      - 아드님께도 안 주신 걸 내주시니 몸 둘 바를 모르겠어요. 그런데 제가 술을 전혀 못해서 이 귀한 걸 받아도 맛을 모를 거예요. 마음만 감사히 받고, 대신 제가 한 잔 따라 드릴 테니 이 술 담그신 이야기 좀 들려주세요.
      - 이렇게까지 대접해 주셔서 정말 감사한데, 건강 때문에 술은 입에 대지 않기로 했거든요. 어르신께서 권하셔도 이것만은 아무래도 어렵겠어요. 괜찮으시면 저는 보리차로 잔을 채우고 건배할게요. 오늘 밤 말동무는 끝까지 해 드릴게요.
    translation:
      title: Your host's homemade liquor
      prompt: Your elderly host keeps pressing on you a ten-year-old ginseng liquor reserved for special guests. You do not drink. Thank him, decline without hurting him and suggest another way to keep him company.
      opening_line: I didn't even give this to my son. You can't refuse an elder, so have just one glass.
      model_answers:
        - I'm overwhelmed that you'd bring out what you kept even from your son. But I can't drink at all, and it would be wasted on me. I'm grateful for the thought, so let me pour you a glass instead and hear how you made it.
        - I'm so grateful for this welcome, but I've given up alcohol for my health. Even for you, I'm afraid I can't. If you don't mind, I'll toast with barley tea, and keep you company to the end of the evening.

  - id: ko-c1-travel-clingy-companion
    title: 계속 같이 다니자는 동행
    icon: walk
    register: polite
    partner: 여행지에서 만난 동행
    prompt: 올레길에서 만나 이틀을 함께 걸은 사람이 남은 일주일도 같이 다니자고 해요. 하지만 나는 혼자 생각을 정리하러 왔어요. 함께한 시간에 고마움을 전하고, 상대 탓이 아니라는 점을 분명히 하며 거절하고, 다시 만날 여지를 남기세요.
    opening_line: 우리 정말 잘 맞지 않아요? 남은 숙소도 아예 같이 예약해 버릴까요?
    objectives:
      - label: { en: Appreciate the company, ko: 고마움 전하기 }
        phrases: [$appreciation, 즐겁다, 좋았, 재미있다]
        follow_up: 저는 이틀 동안 정말 즐거웠는데, 어떠셨어요?
      - label: { en: Explain your need to be alone, ko: 혼자 있고 싶은 이유 말하기 }
        phrases: [혼자, 생각 정리, 나만의, 저만의, 따로, 각자, 조용히]
        follow_up: 그럼 남은 일주일도 같이 다니는 거죠?
      - label: { en: Leave a door open, ko: 여지 남기기 }
        phrases: [마지막, 저녁, 연락, 서울, 다시 만나다, 나중, 식사, 번호, 다음, 기회, 밥]
        follow_up: 그럼 이제 못 보는 거예요?
    model_answers:
      - 덕분에 이틀 동안 힘든 줄도 모르고 걸었어요. 그런데 이번 여행은 혼자 정리할 일이 있어서 떠나온 거라 남은 길까지 함께하기는 아무래도 어려울 것 같아요. 불편해서 그러는 건 절대 아니에요. 대신 마지막 날 저녁에 만나서 서로 걸은 이야기를 나누면 어때요?
      - 그렇게 말씀해 주셔서 고마운데, 너무 즐거워서 오히려 혼자 생각을 정리하러 왔다는 걸 자꾸 잊게 되네요. 내일부터는 저만의 시간을 좀 가지려고 해요. 서운하게 듣지 않으셨으면 좋겠어요. 서울에 돌아가면 제가 먼저 연락드릴게요.
    translation:
      title: A companion who wants to stick together
      prompt: Someone you have walked the Olle Trail with for two days wants to share the remaining week. You came to think alone. Thank them, decline so it is clearly not their fault, and leave a door open.
      opening_line: Don't we get on well? Shall we just book the rest of our rooms together?
      model_answers:
        - Thanks to you I hardly noticed the miles. But I came away to sort something out alone, so I'm afraid I can't share the rest. It's really nothing you've done. How about meeting on the last evening to swap stories instead?
        - That's kind of you, but I've had such fun that I keep forgetting I came to think things over alone. From tomorrow I'm going to take some time to myself. I hope you won't take it badly. I'll get in touch once we're back in Seoul.

  - id: ko-c1-travel-carry-a-parcel
    title: 가방에 넣어 달라는 상자
    icon: briefcase
    register: polite
    partner: 단체 여행 일행
    prompt: 여행 내내 친절했던 일행이 공항에서 짐이 넘친다며 포장된 상자를 내 가방에 넣어 달라고 해요. 그동안의 호의나 난처한 사정을 헤아려 주고, 의심한다는 인상을 주지 않으면서 거절하고, 다른 해결책을 제안하세요.
    opening_line: 그냥 선물이에요. 가방에 자리 많던데, 설마 저를 못 믿는 건 아니죠?
    objectives:
      - label: { en: Show goodwill, ko: 호의 헤아리기 }
        phrases: [$appreciation, 난처, 곤란하시, 믿다, 의심, 친절, 사정, 도와드리고]
        follow_up: 제가 얼마나 난처하면 이런 부탁을 하겠어요?
      - label: { en: Decline on principle, ko: 원칙을 들어 거절하기 }
        phrases: [원칙, 규정, 세관, 남의 짐|물건, 다른 사람|분, 직접 싸다, 보안, 내용물, 맡다, 책임, 넣다, 불안]
        follow_up: 그럼 가방에 넣어도 되는 거죠?
      - label: { en: Suggest another solution, ko: 다른 해결책 제안하기 }
        phrases: [추가, 택배, 우체국, 카운터, 초과, 부치다, 기내, 요금, 항공사, 배송, 직원, 소포]
        follow_up: 그럼 이걸 어떡해요?
    model_answers:
      - 못 믿다니요, 여행 내내 얼마나 잘 챙겨 주셨는데요. 다만 저는 가족 것이라도 직접 싸지 않은 짐은 맡지 않는 게 원칙이라서 양해 부탁드려요. 아직 시간이 있으니까 카운터에 같이 가서 추가 요금을 알아봐요.
      - 난처하신 건 알겠는데 이것만은 아무래도 곤란해요. 수속할 때 남의 짐이 있느냐고 물으면 사실대로 답해야 하고, 그러면 둘 다 번거로워지거든요. 아래층에 우체국이 있던데 거기까지 제가 들어 드릴 테니 택배로 부치시는 게 어떠세요?
    translation:
      title: Asked to carry a parcel
      prompt: A fellow tourist who has been kind all trip asks you to put a wrapped box in your case at the airport. Recognise their kindness or predicament, decline without seeming to suspect them and suggest another solution.
      opening_line: It's only a present. You've lots of room. Surely you trust me?
      model_answers:
        - It's not about trust; you've looked after me all trip. It's just my rule never to carry what I didn't pack, even for family, so please understand. There's time, so let's go and ask about the excess fee together.
        - I see you're in a fix, but this I really can't do. If check-in asks about other people's items I must be truthful, and that means trouble for us both. There's a post office downstairs; let me carry it there so you can send it.

  - id: ko-c1-travel-stay-at-ours
    transfer_of: ko-c1-travel-homemade-liquor
    title: 집에서 자고 가라는 호의
    icon: bed
    register: polite
    partner: 친구의 어머니
    prompt: 대구 여행 중에 친구 어머니가 호텔을 취소하고 사흘 내내 집에서 자라고 하세요. 하지만 나는 밤에 화상 회의가 있어서 호텔이 편해요. 호의에 감사하고, 이유를 들어 사양하고, 정을 나눌 다른 방법을 제안하세요.
    opening_line: 집 놔두고 무슨 호텔이에요? 이불도 다 빨아 놨는데.
    objectives:
      - label: { en: Thank her, ko: 호의에 감사하기 }
        phrases: [$appreciation, 신경]
        follow_up: 자식 같아서 그러는 건데, 내 마음 알죠?
      - label: { en: Decline with a reason, ko: 이유를 들어 사양하기 }
        phrases: [회의, 화상, 밤늦게, 새벽, 업무, 호텔, 밤, 일 때문, 폐]
        follow_up: 호텔에 꼭 있어야 해요?
      - label: { en: Offer another way to visit, ko: 다른 방법 제안하기 }
        phrases: [저녁, 식사, 밥, 점심, 아침, 들르다, 모시다, 놀러, 찾아뵙다, 인사, 낮, 차 한잔]
        follow_up: 그럼 밥 한 끼도 같이 못 먹고 가요?
    model_answers:
      - 이불까지 준비해 주셨다니 감사해서 어쩌죠. 그런데 제가 밤늦게 화상 회의가 있어서 식구들 주무시는 데 방해가 될까 봐 댁에서 묵는 건 아무래도 어렵겠어요. 잠만 밖에서 자고, 내일 저녁에는 어머님이 해 주시는 밥 먹으러 꼭 올게요.
      - 자식처럼 챙겨 주셔서 정말 감사하지만 이번에는 마음만 받을게요. 새벽까지 업무를 봐야 해서 댁에 있으면 제가 죄송해서 일을 못 할 것 같아요. 그 대신 떠나기 전날 점심은 제가 좋은 데로 모시게 해 주세요.
    translation:
      title: You must stay with us
      prompt: In Daegu, a friend's mother tells you to cancel your hotel and stay all three nights. You have night-time video meetings and prefer the hotel. Thank her, decline with a reason and offer another way to spend time together.
      opening_line: Why a hotel when you can stay with us? I've washed the bedding and all.
      model_answers:
        - You've even got the bedding ready; how can I thank you? But I have late video meetings and would disturb everyone's sleep, so I'm afraid I can't stay. I'll only sleep elsewhere, and I'll certainly come for your cooking tomorrow evening.
        - I'm touched that you treat me like your own, but this time I'll have to say no. I work into the small hours and would feel too guilty to do it in your home. Let me take you somewhere nice for lunch before I leave.

  - id: ko-c1-travel-festival-filming
    transfer_of: ko-c1-travel-clingy-companion
    title: 방송에 나와 달라는 부탁
    icon: videocam
    register: formal
    partner: 지역 방송국 피디
    prompt: 지역 축제에서 피디가 외국인 관광객으로 출연해 대본대로 감탄해 달라고 부탁합니다. 하지만 나는 얼굴이 나가는 것도 연출도 원하지 않습니다. 제안에 예의를 표하고, 격식 있게 선을 긋고, 도울 수 있는 범위를 말하세요.
    opening_line: 김치 한 입 드시고 엄지만 들어 주시면 됩니다. 오 분이면 끝납니다.
    objectives:
      - label: { en: Respond courteously, ko: 예의 표하기 }
        phrases: [$appreciation, 고생, 수고, 제안, 관심]
        follow_up: 갑자기 부탁드려서 실례가 되지는 않았습니까?
      - label: { en: Set your boundary, ko: 선 긋기 }
        phrases: [얼굴, 대본, 연출, 촬영, 출연, 카메라, 방송, 나오다, 연기, 화면]
        follow_up: 그럼 바로 촬영을 시작해도 되겠습니까?
      - label: { en: Say what you can do, ko: 도울 수 있는 범위 말하기 }
        phrases: [목소리, 소감, 익명, 글, 뒷모습, 소개, 음성, 인터뷰, 의견, 다른 분, 통역]
        follow_up: 다른 방식이라면 가능하십니까?
    model_answers:
      - 좋게 봐 주셔서 감사합니다만 얼굴이 방송에 나가는 것은 아무래도 부담스럽습니다. 정해진 반응을 연기하는 것도 제게는 맞지 않습니다. 축제는 정말 즐기고 있으니, 목소리만 나가도 괜찮다면 솔직한 소감은 기꺼이 말씀드리겠습니다.
      - 더운 날 수고가 많으신데 죄송하지만 출연은 사양하겠습니다. 한국에 산 지 팔 년이라 김치 맛에 놀라는 척하기는 곤란합니다. 대신 외국인 방문객 입장에서 무엇이 좋았고 무엇이 불편했는지 궁금하시다면 익명으로 글을 보내 드릴 수는 있습니다.
    translation:
      title: Asked to appear on TV
      prompt: At a festival, a producer asks you to appear as a foreign tourist and act amazed on cue. You want neither your face shown nor a staged scene. Respond courteously, formally draw the line and say how you can help.
      opening_line: Just take a bite of kimchi and give a thumbs-up. It'll take five minutes.
      model_answers:
        - Thank you for asking, but I'm not comfortable having my face broadcast, and acting a set reaction isn't for me. I am enjoying the festival, so if voice alone will do, I'll gladly give my honest impressions.
        - You're working hard in this heat, but I must decline. After eight years in Korea I can hardly pretend to be amazed by kimchi. If you'd like to know what works for foreign visitors and what doesn't, I could send you something anonymously.

  - id: ko-c1-travel-guide-review
    transfer_of: ko-c1-travel-carry-a-parcel
    title: 별 다섯 개를 부탁받고
    icon: star
    register: polite
    partner: 현지 가이드
    prompt: 가이드가 다음 계약이 걸려 있다며 눈앞에서 별 다섯 개 후기를 써 달라고 하고 선물까지 내밀어요. 해설은 좋았지만 일정은 엉망이었어요. 수고를 인정하고, 선물과 부탁을 완곡하게 거절하고, 해 줄 수 있는 일을 말하세요.
    opening_line: 이거 작은 성의예요. 지금 별 다섯 개만 눌러 주시면 안 될까요?
    objectives:
      - label: { en: Recognise the effort, ko: 수고 인정하기 }
        phrases: [$appreciation, 해설, 고생, 애쓰다, 설명, 친절, 수고]
        follow_up: 그동안 제 안내는 괜찮았나요?
      - label: { en: Decline the gift and request, ko: 선물과 부탁 거절하기 }
        phrases: [선물, 별, 대가, 성의, 지금|자리 ... 어렵다|곤란, 받다, 사양, 평가]
        follow_up: 그럼 이거 받으시고 지금 눌러 주시는 거죠?
      - label: { en: Say what you can do, ko: 해 줄 수 있는 일 말하기 }
        phrases: [솔직, 따로, 나중, 돌아가다, 회사, 여행사, 후기 쓰다|남기다, 좋았던 점, 정직, 쓰다, 적다]
        follow_up: 그럼 후기는 안 써 주시나요?
    model_answers:
      - 사흘 동안 정말 애쓰셨고 해설도 훌륭했어요. 그래도 선물을 받고 평가를 하는 건 아무래도 마음에 걸려서 사양할게요. 후기는 집에 돌아가서 솔직하게 쓸게요. 해설이 좋았다는 얘기는 꼭 넣고요.
      - 그동안 고생 많으셨고 선물도 감사하지만 마음만 받을게요. 후기는 다른 여행자들이 믿고 보는 거라 이 자리에서 별부터 누르기는 곤란해요. 대신 가이드님 설명이 얼마나 좋았는지는 여행사에 따로 메일을 보내서 전할게요.
    translation:
      title: Asked for five stars
      prompt: Your guide, whose next contract is at stake, offers a gift and asks for five stars on the spot. The commentary was good, the schedule a mess. Recognise the effort, tactfully refuse the gift and the request, and say what you can do.
      opening_line: Here's a little something. Couldn't you just tap five stars now?
      model_answers:
        - You worked hard for three days and your commentary was excellent. But rating after taking a gift wouldn't sit right, so I'll decline. I'll write an honest review at home, and I'll be sure to say how good the commentary was.
        - You've worked hard and it's a kind gift, but I can't accept it. Other travellers rely on reviews, so I can't tap the stars here and now. I will email the agency separately to say how good your guiding was.
