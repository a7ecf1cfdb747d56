skill: ko-b2-pros-and-cons
goal: travel
situations:
  - id: ko-b2-travel-jeju-car-or-bus
    title: 제주도, 차를 빌릴까
    icon: car-sport
    register: casual
    partner: 여행 친구
    prompt: 친한 친구와 제주도 여행을 준비해요. 렌터카와 버스의 장단점을 각각 따져 보고, 어느 쪽으로 할지 반말로 결론을 내리세요.
    opening_line: 차를 빌릴까, 버스로 다닐까? 넌 뭐가 나을 것 같아?
    objectives:
      - label: { en: Weigh up hiring a car, ko: 렌터카 따져 보기 }
        phrases: [렌터카, 렌트, 운전, 주차, 차 빌리다, 차, 자동차]
        follow_up: 차를 빌리면 어떤데?
      - label: { en: Weigh up taking the bus, ko: 버스 따져 보기 }
        phrases: [버스, 대중교통]
        follow_up: 버스는 어때?
      - label: { en: Reach a conclusion, ko: 결론 내리기 }
        phrases: [$choice]
        follow_up: 그래서 어느 쪽으로 할까?
    model_answers:
      - 렌터카는 어디든 갈 수 있는 반면에 보험료랑 기름값이 꽤 들어. 버스는 싼 대신 한 번 놓치면 한참 기다려야 하고. 일정이 짧은 걸 고려하면 빌리는 게 낫겠어.
      - 차를 빌리면 짐 걱정이 없다는 게 장점인데 우리 둘 다 운전이 서툴잖아. 버스는 느리긴 하지만 편하게 경치를 볼 수 있어. 그러니까 이번에는 버스로 다니자.
    translation:
      title: Hiring a car on Jeju
      prompt: You are planning a trip to Jeju with a close friend. Weigh the pros and cons of a hire car and of buses, and reach a conclusion. Use casual speech (반말).
      opening_line: Hire a car or go by bus? Which do you think is better?
      model_answers:
        - A car goes anywhere, but insurance and fuel add up. Buses are cheap, but miss one and you wait ages. Given how short the trip is, we'd better hire one.
        - A car means no luggage worries, but neither of us drives well. The bus is slow, but we can relax and enjoy the view. So let's take the bus this time.

  - id: ko-b2-travel-hanok-or-hotel
    title: 한옥이냐 호텔이냐
    icon: home
    register: polite
    partner: 직장 동료
    prompt: 동료가 어린아이와 전주에 가는데 숙소를 못 정했어요. 한옥과 호텔의 장단점을 비교해 주고, 아이를 고려해서 하나를 권하세요.
    opening_line: 한옥에서 자 보셨죠? 다섯 살짜리 데리고 가기에 호텔보다 나을까요?
    objectives:
      - label: { en: Weigh up the hanok, ko: 한옥 따져 보기 }
        phrases: [한옥, 온돌, 마당, 전통]
        follow_up: 한옥은 지내기 어때요?
      - label: { en: Weigh up the hotel, ko: 호텔 따져 보기 }
        phrases: [호텔, 침대, 시설]
        follow_up: 호텔은요?
      - label: { en: Recommend one with the child in mind, ko: 아이를 고려해 권하기 }
        phrases: [아이|애|자녀|아기 & $choice, $choice]
        follow_up: 저희 아이한테는 어디가 맞을까요?
    model_answers:
      - 한옥은 마당에서 놀 수 있다는 장점이 있지만 방음이 잘 안 돼요. 호텔은 편리한 반면에 특별한 추억을 만들기는 어렵죠. 아이가 밤에 잘 자는 편이면 한옥을 추천해요.
      - 한옥은 분위기가 좋은 대신 화장실이 좁고 겨울에는 추워요. 호텔은 좀 비싸긴 해도 욕조가 있고 조식도 나오고요. 아이가 아직 어리니까 호텔이 낫겠어요.
    translation:
      title: Hanok or hotel?
      prompt: A colleague is taking a small child to Jeonju and cannot choose where to stay. Compare the pros and cons of a hanok and a hotel, and recommend one with the child in mind.
      opening_line: You've stayed in a hanok, right? Is it better than a hotel with a five-year-old?
      model_answers:
        - A hanok has a yard to play in, but the walls are thin. A hotel is convenient, but it's not very memorable. If your child sleeps well, I recommend the hanok.
        - A hanok has atmosphere, but the bathroom is cramped and it's cold in winter. A hotel costs more but has a bath and breakfast. With such a young child, the hotel is better.

  - id: ko-b2-travel-solo-travel
    title: 혼자 하는 여행
    icon: person
    register: polite
    partner: 여행 방송 진행자
    prompt: 여행 팟캐스트에 출연했어요. 혼자 하는 여행의 좋은 점과 나쁜 점을 따져 보고, 어떤 사람에게 맞는지 결론을 내리세요.
    opening_line: 혼자서 전국을 도셨다고요. 해 보니 어떤 점이 좋고 어떤 점이 아쉽던가요?
    objectives:
      - label: { en: Give an advantage, ko: 장점 말하기 }
        phrases: [자유, 마음대로, 눈치, 원하다, 사귀다, 내 속도, 편하다, 마음껏, 집중, 스스로, 맞추다]
        follow_up: 가장 좋았던 점은요?
      - label: { en: Give a drawback, ko: 단점 말하기 }
        phrases: [외롭다, 외로움, 심심, 위험, 비용, 부담, 아프다, 2인분, 무섭다, 비싸다, 안전, 사진, 쓸쓸]
        follow_up: 힘든 점도 있었겠죠?
      - label: { en: Say who it suits, ko: 맞는 사람 말하기 }
        phrases: [사람|분|성격 & 추천|맞다|권하다|어울리다|좋다, 추천, 권하다, 어울리다]
        follow_up: 어떤 분께 권하시겠어요?
    model_answers:
      - 일정을 마음대로 바꿀 수 있다는 게 가장 큰 장점이에요. 반면에 숙박비를 나눌 수 없어서 비용 부담은 크죠. 그래도 남에게 맞추느라 지친 분들께는 꼭 추천해요.
      - 눈치 볼 일이 없고 현지 사람과도 쉽게 친해져요. 그 대신 밤에는 외롭고, 아플 때 도와줄 사람이 없어요. 따져 보면 혼자 있는 시간을 즐기는 분께 잘 맞아요.
    translation:
      title: Travelling alone
      prompt: You are a guest on a travel podcast. Weigh the good and bad sides of travelling alone, and conclude who it suits.
      opening_line: You toured the whole country alone. What were the pros and cons?
      model_answers:
        - The biggest advantage is changing plans as you please. On the other hand, with no one to share room costs, it's costly. Still, I recommend it to anyone tired of fitting in with others.
        - You answer to no one and meet locals easily. On the downside, nights are lonely and no one helps when you're ill. All told, it suits people who enjoy time alone.

  - id: ko-b2-travel-layover-or-direct
    transfer_of: ko-b2-travel-jeju-car-or-bus
    title: 직항과 경유
    icon: airplane
    register: casual
    partner: 사촌 언니
    prompt: 친한 사촌 언니와 유럽행 항공권을 골라요. 직항은 150만 원, 열 시간을 기다리는 경유 편은 95만 원이에요. 각각의 장단점을 따지고 반말로 결론을 내리세요.
    opening_line: 오십오만 원 차이면 큰데, 넌 어떻게 하고 싶어?
    objectives:
      - label: { en: Weigh up the direct flight, ko: 직항 따져 보기 }
        phrases: [직항, 바로 가다, 150만, 한 번에]
        follow_up: 직항은 뭐가 좋아?
      - label: { en: Weigh up the stopover, ko: 경유 편 따져 보기 }
        phrases: [경유, 갈아타다, 환승, 95만, 열 시간, 대기]
        follow_up: 경유는 많이 힘들까?
      - label: { en: Reach a conclusion, ko: 결론 내리기 }
        phrases: [$choice]
        follow_up: 그래서 뭘로 예약해?
    model_answers:
      - 직항은 비싼 대신 도착한 날부터 바로 놀 수 있어. 경유는 돈을 아낄 수 있지만 공항에서 하루를 버리는 셈이잖아. 휴가가 짧은 걸 생각하면 직항이 나을 것 같아.
      - 경유는 피곤하다는 단점이 있긴 한데 아낀 돈이면 호텔에서 나흘은 잘 수 있어. 직항은 몸이 편한 반면에 예산이 너무 빠듯해져. 우리 시간은 많으니까 경유로 가자.
    translation:
      title: Direct or with a stopover?
      prompt: "You and a close cousin are choosing flights to Europe: direct for 1.5 million won, or 950,000 with a ten-hour stopover. Weigh each and reach a conclusion. Use casual speech (반말)."
      opening_line: 550,000 won is a big gap. What do you want to do?
      model_answers:
        - Direct is expensive, but we can start enjoying ourselves on arrival. The stopover saves money, but it's a day lost in an airport. With such a short holiday, direct is better.
        - The stopover is tiring, but the saving would pay for four hotel nights. Direct is easier, but the budget gets very tight. We have time, so let's take the stopover.

  - id: ko-b2-travel-off-season
    transfer_of: ko-b2-travel-hanok-or-hotel
    title: 단풍철에 갈까요
    icon: leaf
    register: polite
    partner: 산악회 총무
    prompt: 산악회에서 속리산에 갈 날짜를 정해요. 단풍이 절정인 시월 말과 한산한 십일월 중순의 장단점을 비교하고, 하나를 고르세요.
    opening_line: 회원들 의견이 반반이에요. 언제 가는 게 좋을까요?
    objectives:
      - label: { en: Weigh up the peak season, ko: 단풍철 따져 보기 }
        phrases: [시월, 10월, 절정, 단풍, 성수기, 붐비다]
        follow_up: 단풍이 한창일 때 가면 어때요?
      - label: { en: Weigh up the later date, ko: 십일월 따져 보기 }
        phrases: [11월, 십일월, 중순, 한산, 비수기, 조용]
        follow_up: 좀 늦게 가면요?
      - label: { en: Choose a date, ko: 날짜 고르기 }
        phrases: [$choice]
        follow_up: 그럼 언제가 낫겠어요?
    model_answers:
      - 시월 말은 단풍이 제일 예쁜 반면에 주차하는 데만 두 시간이 걸려요. 십일월은 잎이 좀 지긴 하지만 여유롭게 걸을 수 있고요. 인원이 많은 걸 고려하면 십일월이 낫겠어요.
      - 십일월 중순에 가면 한산하고 숙소도 싸다는 장점이 있어요. 대신 춥고 해가 짧죠. 단풍이 절정일 때는 붐비지만 일 년에 한 번뿐인 풍경이니까 저는 시월 말을 추천해요.
    translation:
      title: Peak season or later?
      prompt: Your hiking club is fixing a date for Songnisan. Compare late October, when the leaves peak, with quiet mid-November, and choose one.
      opening_line: The members are split. When should we go?
      model_answers:
        - Late October has the best leaves, but parking alone takes two hours. In November some leaves are down, but we can walk in peace. Given our numbers, November is better.
        - Mid-November has the advantage of quiet trails and cheap rooms, but it's cold with short days. The peak is crowded, but it's a once-a-year sight, so I recommend late October.

  - id: ko-b2-travel-package-tour
    transfer_of: ko-b2-travel-solo-travel
    title: 패키지여행, 괜찮을까요
    icon: people
    register: polite
    partner: 이웃 어른
    prompt: 이웃 어른이 첫 해외여행을 패키지로 갈지 물으세요. 패키지여행의 장점과 단점을 설명하고, 그분께 맞는 쪽을 권해 드리세요.
    opening_line: 애들은 패키지로 가라는데, 여행 많이 다녀 본 사람이 보기엔 어때요?
    objectives:
      - label: { en: Give an advantage, ko: 장점 말하기 }
        phrases: [가이드, 편하다, 안전, 알아서, 예약, 통역, 준비, 걱정, 식사, 이동, 언어]
        follow_up: 뭐가 좋은데요?
      - label: { en: Give a drawback, ko: 단점 말하기 }
        phrases: [쇼핑, 자유, 빡빡, 바쁘다, 일정, 단체, 마음대로, 정해지다, 따라다니다, 피곤, 옵션]
        follow_up: 안 좋은 점도 있어요?
      - label: { en: Make a recommendation, ko: 맞는 쪽 권하기 }
        phrases: [$choice & 패키지|자유|상품, 추천, 권하다, 낫다]
        follow_up: 나한테는 뭐가 맞겠어요?
    model_answers:
      - 패키지는 가이드가 다 알아서 해 주니까 말이 안 통해도 걱정이 없어요. 반면에 일정이 빡빡하고 쇼핑도 따라다녀야 해요. 그래도 처음이시니까 패키지를 추천해 드려요.
      - 숙소와 교통을 직접 예약할 필요가 없다는 게 장점이에요. 대신 마음에 드는 곳이 있어도 자유롭게 오래 머물 수가 없죠. 그런 점을 고려하면 자유 시간이 하루쯤 있는 상품이 낫겠어요.
    translation:
      title: Is a package tour worth it?
      prompt: An older neighbour asks whether to make a first trip abroad on a package tour. Explain its advantages and drawbacks, and recommend what suits them.
      opening_line: My children say take a package. You've travelled a lot, so what do you think?
      model_answers:
        - On a package the guide handles everything, so language is no worry. On the other hand, it's rushed and you get taken shopping. Still, as it's your first time, I recommend one.
        - The advantage is not booking rooms and transport yourself. On the downside, you aren't free to linger where you like. Considering that, a tour with a free day would be best.
