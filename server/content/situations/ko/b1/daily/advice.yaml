skill: ko-b1-advice
goal: daily
situations:
  - id: ko-b1-daily-first-flat
    title: 첫 자취방 구하기
    icon: home
    register: casual
    partner: 친한 후배
    prompt: 친한 후배가 사진만 보고 원룸을 계약하려고 해요. 직접 가서 확인할 점, 위치, 돈 문제에 대해 반말로 조언해 주세요.
    opening_line: 사진 보니까 괜찮던데, 그냥 계약해도 되겠죠?
    objectives:
      - label: { en: Say what to check, ko: 확인할 것 말하기 }
        phrases: [직접, 곰팡이, 햇빛, 수압, 소음, 물, 창문, 확인, 화장실, 방음, 벌레]
        follow_up: 집을 볼 때 뭘 확인해야 돼요?
      - label: { en: Advise on location, ko: 위치 조언하기 }
        phrases: [위치, 역, 지하철, 가깝다, 동네, 교통, 근처, 학교, 회사, 정류장, 안전]
        follow_up: 동네는 어디가 좋아요?
      - label: { en: Advise on money, ko: 돈 문제 조언하기 }
        phrases: [관리비, 월세, 보증금, $price, 계약금, 전세]
        follow_up: 돈 문제는 뭘 조심해야 돼요?
    model_answers:
      - 사진만 믿지 말고 직접 가서 곰팡이가 있는지 봐. 역에서 가까운 데가 좋고, 관리비가 얼마인지도 꼭 물어봐야 돼.
      - 낮에 가서 햇빛이 잘 드는지 확인하는 게 좋아. 밤에 동네도 한번 걸어 봐. 보증금은 집주인을 확인한 다음에 보내고.
    translation:
      title: Finding a first flat
      prompt: A younger friend is about to sign for a studio from photos alone. Advise on what to check in person, the location and money. Use casual speech (반말).
      opening_line: It looked fine in the photos. I can just sign, right?
      model_answers:
        - Don't just trust the photos; go and check for mould. Somewhere near a station is best, and make sure you ask how much the maintenance fee is.
        - It's best to go in the daytime and see if it gets enough sun. Walk round the area at night too. And only send the deposit once you've verified the owner.

  - id: ko-b1-daily-stiff-neck
    title: 목이 뻐근할 때
    icon: body
    register: polite
    partner: 동호회 회원
    prompt: 동호회 회원이 하루 종일 컴퓨터를 해서 목이 아프대요. 자세와 운동에 대해 조언하고, 계속 아프면 어디에 가면 좋을지 추천하세요.
    opening_line: 요즘 목이 너무 뻐근해요. 좋은 방법 없을까요?
    objectives:
      - label: { en: Advise on posture, ko: 자세 조언하기 }
        phrases: [자세, 모니터, 의자, 화면, 허리, 똑바로, 노트북, 앉다, 높이]
        follow_up: 앉을 때 뭘 조심해야 돼요?
      - label: { en: Recommend exercise, ko: 운동 추천하기 }
        phrases: [$sport, 스트레칭, 체조, 목 돌리다, 자주 쉬다]
        follow_up: 운동도 도움이 될까요?
      - label: { en: Recommend where to go, ko: 갈 곳 추천하기 }
        phrases: [병원, 한의원, 정형외과, 마사지, 치료, 의사, 클리닉]
        follow_up: 계속 아프면 어디에 가 봐야 할까요?
    model_answers:
      - 모니터를 눈높이에 맞추는 게 좋아요. 한 시간마다 스트레칭도 해 보세요. 그래도 계속 아프면 병원에 가셔야 돼요.
      - 우선 고개를 숙이지 말고 똑바로 앉으세요. 운동은 수영을 추천해요. 일주일이 지나도 안 나으면 한의원에 가 보는 게 어때요?
    translation:
      title: A stiff neck
      prompt: A member of your club has neck pain from computer work. Advise on posture and exercise, and recommend where to go if it continues.
      opening_line: My neck's so stiff these days. Any ideas?
      model_answers:
        - It's best to put your monitor at eye level. Try stretching every hour too. If it still hurts, you should see a doctor.
        - First, sit up straight and don't hunch over. I recommend swimming. If it's no better in a week, why not try a Korean medicine clinic?

  - id: ko-b1-daily-blind-date
    title: 소개팅 전날
    icon: heart
    register: casual
    partner: 오랜 친구
    prompt: 오랜 친구가 내일 첫 소개팅을 앞두고 긴장했어요. 옷차림, 만날 장소, 대화 주제에 대해 반말로 조언해 주세요.
    opening_line: 나 너무 떨려. 정장 입고 고깃집에서 만나면 될까?
    objectives:
      - label: { en: Advise on clothes, ko: 옷차림 조언하기 }
        phrases: [$clothes, 입다, 니트, 깔끔, 캐주얼]
        follow_up: 뭐 입고 나가지?
      - label: { en: Recommend a place, ko: 장소 추천하기 }
        phrases: [카페, 식당, 파스타, 조용하다, 공원, 고깃집, 레스토랑, 전시]
        follow_up: 어디서 만나는 게 좋을까?
      - label: { en: Suggest what to talk about, ko: 대화 주제 추천하기 }
        phrases: [이야기, 대화, 취미, 질문, 물어보다, 주제, 음식, 영화, 관심]
        follow_up: 무슨 말을 해야 돼?
    model_answers:
      - 정장보다는 깔끔한 셔츠가 나아. 고깃집은 시끄러우니까 조용한 카페에서 만나. 그리고 취미나 여행 이야기를 해 봐.
      - 그냥 편한 옷을 입는 게 좋겠어. 장소는 파스타집 어때? 네 얘기만 하지 말고 상대한테 질문을 많이 해.
    translation:
      title: The night before a blind date
      prompt: An old friend is nervous about a first blind date tomorrow. Advise on clothes, where to meet and what to talk about. Use casual speech (반말).
      opening_line: I'm so nervous. Is it okay if I wear a suit and we meet at a barbecue place?
      model_answers:
        - A neat shirt beats a suit. Barbecue places are noisy, so meet in a quiet café. And try talking about hobbies or travel.
        - I'd just wear something comfortable. How about a pasta place? Don't only talk about yourself; ask lots of questions.

  - id: ko-b1-daily-adopting-cat
    transfer_of: ko-b1-daily-first-flat
    title: 고양이를 키우려면
    icon: paw
    register: casual
    partner: 친한 친구
    prompt: 친한 친구가 고양이를 키우고 싶어 해요. 어디에서 데려올지, 무엇을 준비할지, 건강은 어떻게 챙길지 반말로 조언해 주세요.
    opening_line: 나 고양이 키우기로 했어! 뭐부터 하면 돼?
    objectives:
      - label: { en: Say where to get one, ko: 데려올 곳 추천하기 }
        phrases: [보호소, 입양, 센터, 유기, 가게, 친구, 인터넷, 펫숍]
        follow_up: 어디서 데려오지?
      - label: { en: Say what to prepare, ko: 준비물 말하기 }
        phrases: [사료, 모래, 화장실, 장난감, 캣타워, 그릇, 먹이, 밥, 용품]
        follow_up: 뭘 사 둬야 돼?
      - label: { en: Advise on health, ko: 건강 관리 조언하기 }
        phrases: [병원, 접종, 주사, 검사, 건강, 수의사, 중성화, 검진]
        follow_up: 건강은 어떻게 챙겨야 돼?
    model_answers:
      - 먼저 동물 보호소에 가 봐. 데려오기 전에 사료랑 화장실을 사 두는 게 좋아. 예방 접종도 꼭 해야 돼.
      - 나는 보호소에서 입양하는 걸 추천해. 모래하고 장난감은 미리 준비하고, 데려오면 일주일 안에 동물 병원에서 검사를 받아 봐.
    translation:
      title: Thinking of getting a cat
      prompt: A close friend wants a cat. Advise on where to get one, what to prepare and how to look after its health. Use casual speech (반말).
      opening_line: I've decided to get a cat! What do I do first?
      model_answers:
        - Try an animal shelter first. It's best to buy food and a litter box beforehand. You must get it vaccinated too.
        - I recommend adopting from a shelter. Get litter and toys ready, and have it checked by a vet in the first week.

  - id: ko-b1-daily-heating-bill
    transfer_of: ko-b1-daily-stiff-neck
    title: 난방비 줄이기
    icon: flame
    register: polite
    partner: 새로 이사 온 이웃
    prompt: 새로 이사 온 이웃이 난방비가 많이 나와서 놀랐대요. 보일러 사용법, 창문, 집에서 입을 옷에 대해 조언해 주세요.
    opening_line: 난방비가 삼십만 원이나 나왔어요. 어떻게 아끼세요?
    objectives:
      - label: { en: Advise on the boiler, ko: 보일러 사용 조언하기 }
        phrases: [보일러, 온도, 외출, $number 도, 난방, 끄다]
        follow_up: 보일러는 어떻게 쓰는 게 좋아요?
      - label: { en: Advise on windows, ko: 창문에 대해 조언하기 }
        phrases: [창문, 커튼, 뽁뽁이, 문풍지, 비닐, 테이프, 막다]
        follow_up: 창가가 특히 추운데 어떻게 하죠?
      - label: { en: Advise on clothes, ko: 옷차림 조언하기 }
        phrases: [내복, $clothes, 입다, 잠옷, 담요, 슬리퍼, 스웨터]
        follow_up: 집에서는 뭘 입고 지내세요?
    model_answers:
      - 보일러는 이십 도 정도로 맞추는 게 좋아요. 창문에는 뽁뽁이를 붙여 보세요. 내복만 입어도 훨씬 따뜻해요.
      - 나갈 때 보일러를 완전히 끄지 말고 온도만 낮추세요. 두꺼운 커튼도 추천해요. 집에서도 양말을 신으면 도움이 돼요.
    translation:
      title: Cutting the heating bill
      prompt: A new neighbour is shocked by the heating bill. Advise on using the boiler, the windows and what to wear at home.
      opening_line: My heating bill was 300,000 won. How do you keep yours down?
      model_answers:
        - It's best to set the boiler to about twenty degrees. Try bubble wrap on the windows. Just wearing thermals makes it much warmer.
        - When you go out, turn the boiler down rather than off. I recommend thick curtains too. Wearing socks indoors helps.

  - id: ko-b1-daily-meeting-parents
    transfer_of: ko-b1-daily-blind-date
    title: 첫인사 가는 날
    icon: rose
    register: casual
    partner: 동갑 친구
    prompt: 동갑 친구가 애인의 부모님 댁에 처음 인사하러 가요. 선물, 도착 시간, 식사 예절에 대해 반말로 조언해 주세요.
    opening_line: 일요일에 인사드리러 가는데 빈손으로 가도 되나?
    objectives:
      - label: { en: Recommend a gift, ko: 선물 추천하기 }
        phrases: [선물, $fruit, 꽃, 홍삼, 한우, 빈손]
        follow_up: 뭘 사 가지?
      - label: { en: Advise when to arrive, ko: 도착 시간 조언하기 }
        phrases: [늦다, 일찍, 시간, 정각, $number 분 전]
        follow_up: 얼마나 일찍 가야 돼?
      - label: { en: Advise on table manners, ko: 식사 예절 조언하기 }
        phrases: [식사, 먹다, 수저, 숟가락, 밥, 어른]
        follow_up: 밥 먹을 때는 뭘 조심해야 돼?
    model_answers:
      - 과일 바구니 같은 선물을 사 가는 게 좋아. 오 분쯤 일찍 도착하고, 식사할 때는 어른이 먼저 수저를 드실 때까지 기다려야 돼.
      - 빈손은 안 되지. 꽃이나 홍삼은 어때? 절대 늦지 말고, 밥을 먹고 나면 맛있게 잘 먹었다고 꼭 말씀드려.
    translation:
      title: Meeting the parents
      prompt: A friend your age is visiting their partner's parents for the first time. Advise on a gift, when to arrive and table manners. Use casual speech (반말).
      opening_line: I'm meeting them on Sunday. Can I go empty-handed?
      model_answers:
        - Best to take a gift like a fruit basket. Arrive five minutes early, and at the table wait until the elders start.
        - You can't go empty-handed. How about flowers or red ginseng? Don't be late, and after the meal be sure to say you enjoyed it.
