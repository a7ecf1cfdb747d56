skill: en-b1-give-advice
goal: travel
situations:
  - id: en-b1-travel-one-day-in-seoul
    title: One free day in Seoul
    icon: map
    register: polite
    partner: Traveler from Canada
    prompt: A traveler you meet on a train will have one day in Seoul next month. He loves history and plans to rent a car. Recommend a place to visit, advise him on a better way to get around, and give a reason.
    opening_line: You're from Korea? Great! I only have one day in Seoul. What should I do?
    objectives:
      - label: { en: Recommend a place, ko: 장소 추천하기 }
        phrases: [palace|museum|temple|gyeongbokgung|gyeongbok|changdeokgung|bukchon|insadong|hanok|namsan|market]
        follow_up: What's the one place I shouldn't miss?
      - label: { en: Advise on getting around, ko: 이동 방법 조언하기 }
        phrases: [subway|bus|taxi|transport|transportation|transit]
        follow_up: Is a rental car a good idea?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|traffic|parking|faster|cheap|easy|convenient]
        follow_up: Why do you say that?
    model_answers:
      - You should definitely see Gyeongbokgung Palace. But if I were you, I wouldn't rent a car, because the traffic is terrible. The subway goes almost everywhere.
      - Since you love history, I recommend visiting the National Museum and Bukchon. It's better to use the bus or subway, because parking is really hard to find.
    translation:
      title: 서울에서의 하루
      prompt: 기차에서 만난 여행자가 다음 달 서울에서 하루를 보낸대요. 역사를 좋아하고 차를 빌릴 생각이에요. 가 볼 곳을 추천하고, 더 나은 이동 방법을 조언하고, 이유를 말하세요.
      opening_line: 한국 분이세요? 잘됐네요! 서울에 딱 하루 있는데 뭘 하면 좋을까요?
      model_answers:
        - 경복궁은 꼭 보세요. 그런데 저라면 차는 안 빌리겠어요. 길이 너무 막히거든요. 지하철로 거의 어디든 갈 수 있어요.
        - 역사를 좋아하시니까 국립중앙박물관과 북촌을 추천해요. 주차할 곳을 찾기가 정말 어려워서 버스나 지하철을 타는 게 나아요.

  - id: en-b1-travel-hiker-in-sandals
    title: Up the mountain in sandals
    icon: trail-sign
    register: casual
    partner: Guest at your hostel
    prompt: Yesterday you climbed the local mountain. The path was slippery, there was no shop, and it took six hours. Another guest wants to go at two o'clock, in sandals. Give her advice about shoes, what to bring and when to start.
    opening_line: I'm thinking of going up after lunch. Any tips?
    objectives:
      - label: { en: Advise on shoes, ko: 신발에 대해 조언하기 }
        phrases: [shoe|boot|sneaker|sandal|trainers]
        follow_up: Will these sandals be okay?
      - label: { en: Say what to bring, ko: 준비물 말하기 }
        phrases: [water|snack|food|drink|sandwich]
        follow_up: Do I need to take anything?
      - label: { en: Say when to start, ko: 출발 시간 말하기 }
        phrases: [early|morning|tomorrow|dark, too late]
        follow_up: Is two o'clock all right?
    model_answers:
      - It takes six hours, so you should go tomorrow morning instead. Make sure you wear proper shoes, because it's slippery, and bring plenty of water with you.
      - I wouldn't go in sandals if I were you. Why don't you borrow some boots and start early tomorrow? There's no shop up there, so pack some food, too.
    translation:
      title: 샌들 신고 산에?
      prompt: 어제 근처 산에 올랐는데 길이 미끄럽고 가게도 없었고 여섯 시간이 걸렸어요. 다른 투숙객이 오후 2시에 샌들을 신고 가려고 해요. 신발, 준비물, 출발 시간에 대해 조언하세요.
      opening_line: 점심 먹고 올라가 볼까 하는데, 팁 있어?
      model_answers:
        - 여섯 시간 걸리니까 내일 아침에 가는 게 좋아. 미끄러우니까 꼭 제대로 된 신발을 신고 물도 넉넉히 가져가.
        - 나라면 샌들 신고는 안 가. 등산화를 빌려서 내일 일찍 출발하는 게 어때? 위에 가게가 없으니까 먹을 것도 챙겨.

  - id: en-b1-travel-missing-passport
    title: Her passport is gone
    icon: id-card
    register: polite
    partner: Woman in your tour group
    prompt: A woman in your tour group can't find her passport. She last saw it at the restaurant, and she flies home on Friday. Advise her where to check first, who to contact if it isn't there, and how soon to act.
    opening_line: My passport isn't in my bag! What should I do?
    objectives:
      - label: { en: Say where to check first, ko: 먼저 확인할 곳 말하기 }
        phrases: [restaurant]
        follow_up: Where should I look?
      - label: { en: Say who to contact, ko: 연락할 곳 말하기 }
        phrases: [embassy|police|consulate|guide]
        follow_up: Who should I contact if I can't find it?
      - label: { en: Say how soon to act, ko: 얼마나 서두를지 말하기 }
        phrases: [today|now|immediately|soon|quickly|hurry|tomorrow, right|straight away, before friday|flight]
        follow_up: Can it wait a day or two?
    model_answers:
      - First, you should call the restaurant, because you might have left it there. If they don't have it, I suggest going to your embassy today. Getting a new passport takes time.
      - Try to stay calm. Why don't we go back to the restaurant together? If it isn't there, you'd better tell the police and the embassy right away.
    translation:
      title: 여권이 사라졌어요
      prompt: 같은 투어의 일행이 여권을 못 찾고 있어요. 식당에서 마지막으로 봤고 금요일에 귀국해요. 먼저 어디를 확인할지, 없으면 어디에 연락할지, 얼마나 서둘러야 할지 조언하세요.
      opening_line: 여권이 가방에 없어요! 어떡하면 좋죠?
      model_answers:
        - 두고 왔을 수도 있으니 먼저 식당에 전화해 보세요. 거기 없으면 오늘 대사관에 가시는 게 좋겠어요. 여권을 새로 받으려면 시간이 걸려요.
        - 일단 진정하세요. 같이 식당에 다시 가 볼까요? 거기 없으면 바로 경찰과 대사관에 알리는 게 좋아요.

  - id: en-b1-travel-korean-menu-help
    transfer_of: en-b1-travel-one-day-in-seoul
    title: Help with a Korean menu
    icon: fast-food
    register: polite
    partner: Diner at the next table
    prompt: You are eating at a Korean restaurant abroad. The man at the next table has never had Korean food and can't eat anything spicy. Recommend a dish, say why it suits him, and tell him what to avoid.
    opening_line: Sorry to bother you. You seem to know Korean food. What's good?
    objectives:
      - label: { en: Recommend a dish, ko: 음식 추천하기 }
        phrases:
          - bulgogi|japchae|galbi|bibimbap|kimbap|gimbap|samgyetang|samgyeopsal|beef|chicken|pork|pancake|dumpling|barbecue|noodle
        follow_up: What would you order?
      - label: { en: Say why it suits him, ko: 잘 맞는 이유 말하기 }
        phrases: [mild|sweet|soy, not spicy|hot, no chili|pepper]
        follow_up: Why do you recommend that one?
      - label: { en: Say what to avoid, ko: 피할 음식 말하기 }
        phrases: [kimchi|tteokbokki|red|gochujang|avoid, stay away, not order]
        follow_up: Is there anything I shouldn't order?
    model_answers:
      - I'd recommend the bulgogi. It's beef in a sweet sauce, and it isn't spicy at all. You should avoid the kimchi stew, though, because it's pretty hot.
      - Why don't you try japchae? It's a mild noodle dish with vegetables, so it's perfect for your first time. Just stay away from anything with red sauce.
    translation:
      title: 한식 메뉴 앞에서
      prompt: 해외의 한식당에서 식사 중이에요. 옆 테이블 남자는 한식이 처음이고 매운 음식을 못 먹어요. 음식을 추천하고, 왜 잘 맞을지 말하고, 피할 음식도 알려 주세요.
      opening_line: 실례합니다. 한식을 잘 아시는 것 같은데, 뭐가 맛있어요?
      model_answers:
        - 불고기를 추천해요. 달콤한 양념의 소고기인데 전혀 맵지 않아요. 김치찌개는 꽤 매우니까 피하시는 게 좋아요.
        - 잡채를 드셔 보시는 건 어때요? 채소가 든 순한 면 요리라 처음 드시기에 딱 좋아요. 빨간 양념이 든 것만 피하세요.

  - id: en-b1-travel-first-night-train
    transfer_of: en-b1-travel-hiker-in-sandals
    title: His first night train
    icon: moon
    register: casual
    partner: Young backpacker
    prompt: A backpacker is about to take the night train that you took last week. It was freezing and noisy, and someone's wallet was stolen. Advise him on how to stay warm, how to sleep and how to keep his things safe.
    opening_line: Twelve hours on that train. Is there anything I should know?
    objectives:
      - label: { en: Advise on staying warm, ko: 추위 대비법 조언하기 }
        phrases: [jacket|blanket|sweater|coat|hoodie|sock|layer|clothes]
        follow_up: Will a T-shirt be enough?
      - label: { en: Advise on sleeping, ko: 잘 자는 법 조언하기 }
        phrases: [earplug|headphone|earphone|earbud|mask|music|pillow]
        follow_up: How can I get some sleep?
      - label: { en: Advise on keeping things safe, ko: 소지품 관리법 조언하기 }
        phrases: [wallet|valuables|passport|lock|money|belongings]
        follow_up: Will my things be safe?
    model_answers:
      - You should take a warm jacket, because it's freezing at night. I also recommend buying earplugs. And make sure you keep your wallet under your pillow.
      - If I were you, I'd bring a blanket and some headphones, because it's cold and really noisy. Be careful with your valuables, too. It's best to lock your bag.
    translation:
      title: 첫 야간열차
      prompt: 한 배낭여행자가 내가 지난주에 탄 야간열차를 타려고 해요. 몹시 춥고 시끄러웠고 누군가 지갑을 도난당했어요. 추위에 대비하는 법, 잘 자는 법, 소지품 지키는 법을 조언하세요.
      opening_line: 그 기차를 열두 시간이나 타야 해. 알아 둘 거 있어?
      model_answers:
        - 밤에 엄청 추우니까 따뜻한 재킷을 가져가. 귀마개도 사는 걸 추천해. 그리고 지갑은 꼭 베개 밑에 둬.
        - 춥고 정말 시끄러우니까 나라면 담요랑 헤드폰을 챙기겠어. 귀중품도 조심해. 가방은 잠가 두는 게 제일 좋아.

  - id: en-b1-travel-seasick-on-ferry
    transfer_of: en-b1-travel-missing-passport
    title: Seasick on the ferry
    icon: boat
    register: polite
    partner: Ferry passenger
    prompt: A man on your ferry feels seasick. He is sitting inside and reading on his phone. You know that the café sells ginger tea and medicine. Advise him where to go, what to stop doing and what to take.
    opening_line: I feel awful, and we have two more hours. What can I do?
    objectives:
      - label: { en: Say where to go, ko: 갈 곳 말하기 }
        phrases: [outside|deck|air|horizon]
        follow_up: Should I stay in this seat?
      - label: { en: Say what to stop doing, ko: 그만할 일 말하기 }
        phrases: [phone|read|screen]
        follow_up: Am I doing something wrong?
      - label: { en: Say what to take, ko: 먹을 것 말하기 }
        phrases: [ginger|tea|medicine|pill|tablet]
        follow_up: Is there anything I can take?
    model_answers:
      - You should stop looking at your phone, because that makes it worse. Why don't you go outside and get some fresh air? Ginger tea from the café might help, too.
      - I wouldn't read right now if I were you. Try standing on deck and looking at the horizon. I'd also suggest getting some medicine at the café.
    translation:
      title: 배 위에서 멀미
      prompt: 페리에서 한 남자가 뱃멀미를 해요. 실내에 앉아 휴대폰을 보고 있어요. 매점에서는 생강차와 약을 팔아요. 어디로 갈지, 무엇을 그만할지, 무엇을 먹을지 조언하세요.
      opening_line: 속이 너무 안 좋은데 두 시간이나 남았어요. 어떡하죠?
      model_answers:
        - 휴대폰을 보면 더 심해지니까 그만 보세요. 밖에 나가서 바람을 좀 쐬는 게 어때요? 매점 생강차도 도움이 될 거예요.
        - 저라면 지금은 아무것도 안 읽겠어요. 갑판에 서서 수평선을 바라보세요. 매점에서 약을 사 드시는 것도 좋겠어요.
