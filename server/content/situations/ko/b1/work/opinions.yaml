skill: ko-b1-opinions
goal: work
situations:
  - id: ko-b1-work-lunch-gathering
    title: 점심 회식 어때요?
    icon: restaurant
    register: polite
    partner: 팀장
    prompt: 팀장님이 저녁 회식을 점심 회식으로 바꿀지 고민해요. 내 의견과 이유를 말하고, 메뉴나 장소에 대한 생각도 덧붙이세요.
    opening_line: 회식을 점심에 하자는 말이 있던데, 어떻게 생각해요?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [회식, 점심|저녁 ... 낫다|좋다|찬성|반대|편하다]
        follow_up: 어느 쪽이 좋아요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각해요?
      - label: { en: Comment on food or venue, ko: 메뉴나 장소 말하기 }
        phrases: [$food, 메뉴, 식당, 장소, 근처, 맛집, 뷔페, 고깃집, 음식]
        follow_up: 어디로 가면 좋을까요?
    model_answers:
      - 저는 점심 회식이 더 좋다고 생각해요. 아이가 있는 분들도 참석할 수 있거든요. 장소는 회사 근처 한식집이 좋을 것 같아요.
      - 저는 저녁이 나은 것 같아요. 점심시간은 짧아서 이야기를 많이 못 하거든요. 메뉴는 다들 좋아하는 삼겹살이 좋겠어요.
    translation:
      title: Team lunch or team dinner?
      prompt: Your team leader is thinking of swapping team dinners for lunches. Give your opinion and a reason, and add your thoughts on the food or venue.
      opening_line: Some people want our get-togethers at lunchtime. What do you think?
      model_answers:
        - I think lunch is better, because people with children can come too. The Korean place near the office would be good.
        - I think evenings are better, because lunch is too short to talk much. Pork belly would be good, as everyone likes it.

  - id: ko-b1-work-english-nicknames
    title: 직급 대신 영어 이름
    icon: id-card
    register: polite
    partner: 인사팀 직원
    prompt: 회사가 '과장님' 같은 직급 대신 영어 이름을 쓰려고 해요. 인사팀 직원에게 찬성인지 반대인지와 그 이유를 말하고, 회의 분위기가 어떻게 될지도 말하세요.
    opening_line: 다음 달부터 서로 영어 이름으로 부르는 거, 어떠세요?
    objectives:
      - label: { en: Say if you are for or against, ko: 찬반 말하기 }
        phrases: [찬성, 반대, 영어 이름, 직급, 호칭, 좋은 생각, 이름, 좋다고|좋을|괜찮다고|별로|어색하다]
        follow_up: 찬성하세요, 반대하세요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각하세요?
      - label: { en: Comment on meetings, ko: 회의 분위기 말하기 }
        phrases: [회의, 분위기, 의견 말하다]
        follow_up: 회의 때는 어떨까요?
    model_answers:
      - 저는 찬성이에요. 직급으로 부르지 않으면 선배한테도 말을 걸기 쉽거든요. 회의 분위기도 더 자유로워질 것 같아요.
      - 저는 반대예요. 영어 이름을 쓰면 사람마다 이름을 두 개씩 외워야 하거든요. 회의 때도 오히려 어색할 것 같아요.
    translation:
      title: English names instead of titles
      prompt: Your company plans to use English names instead of job titles. Tell HR whether you are for or against and why, and how it would affect meetings.
      opening_line: How do you feel about using English names from next month?
      model_answers:
        - I'm for it, because without titles it's easier to approach senior colleagues. I think meetings will feel freer too.
        - I'm against it. With English names, we'd have to learn two names for everyone. Meetings would probably be more awkward, if anything.

  - id: ko-b1-work-package-design
    title: 포장 디자인 고르기
    icon: color-palette
    register: formal
    partner: 마케팅 부장
    prompt: 회의에서 20대를 위한 새 음료의 포장을 정합니다. 화려한 노란색과 단순한 흰색 중 어느 쪽이 좋은지 격식 있게 말하세요. 고객의 입장에서 이유를 설명하고, 고칠 점도 하나 말하세요.
    opening_line: 두 디자인 중에서 어느 쪽이 낫다고 보십니까?
    objectives:
      - label: { en: Choose a design, ko: 디자인 고르기 }
        phrases: [노란, 노랑, 흰색, 하얀, 화려, 단순]
        follow_up: 하나만 고른다면 어느 쪽입니까?
      - label: { en: Link it to the customers, ko: 고객 입장에서 이유 말하기 }
        phrases: [고객, 20대, 젊다, 소비자, 눈에 띄다]
        follow_up: 고객들이 왜 그쪽을 좋아할 거라고 보십니까?
      - label: { en: Name one change, ko: 고칠 점 말하기 }
        phrases: [글씨, 글자, 로고, 크기, 바꾸다, 고치다, 그림, 다만, 수정]
        follow_up: 고칠 점은 없습니까?
    model_answers:
      - 저는 노란색이 낫다고 생각합니다. 편의점에서 젊은 고객의 눈에 잘 띄기 때문입니다. 다만 글씨는 조금 더 커야 할 것 같습니다.
      - 제 생각에는 흰색이 좋습니다. 요즘 젊은 소비자는 깔끔한 디자인을 선호하기 때문입니다. 로고만 가운데로 옮기면 좋겠습니다.
    translation:
      title: Choosing the packaging
      prompt: In a meeting, you are choosing packaging for a drink aimed at people in their twenties. Say formally whether bright yellow or plain white is better, link your reason to the customers, and name one change.
      opening_line: Which of the two designs do you consider better?
      model_answers:
        - I think yellow is better, because it will catch young customers' eyes in shops. The lettering should be a little bigger, though.
        - In my view white is best, because young consumers prefer clean designs. I'd just move the logo to the centre.

  - id: ko-b1-work-paper-cups
    transfer_of: ko-b1-work-lunch-gathering
    title: 종이컵 없는 사무실
    icon: cafe
    register: polite
    partner: 총무팀 과장
    prompt: 총무팀이 사무실의 종이컵을 없애려고 해요. 이 계획에 대한 의견과 이유를 말하고, 손님이 올 때는 어떻게 하면 좋을지도 말하세요.
    opening_line: 종이컵을 다 없애려고 하는데 의견 좀 주세요.
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [종이컵, 찬성, 반대, 없애다, 텀블러, 좋은 생각, 머그, 개인 컵]
        follow_up: 없애도 괜찮을까요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason, 환경, 쓰레기]
        follow_up: 왜 그렇게 보세요?
      - label: { en: Say what to do for visitors, ko: 손님 응대 방법 말하기 }
        phrases: [손님, 방문, 고객]
        follow_up: 손님이 오시면 어쩌죠?
    model_answers:
      - 종이컵을 없애는 건 좋은 생각인 것 같아요. 매일 쓰레기가 너무 많이 나오거든요. 손님용 머그잔은 몇 개 사 두면 좋겠어요.
      - 저는 다 없애는 건 반대예요. 컵을 씻을 곳이 한 군데밖에 없거든요. 손님이 오실 때는 종이컵이 필요하다고 생각해요.
    translation:
      title: An office without paper cups
      prompt: The admin team wants to get rid of paper cups. Give your opinion and a reason, and say what to do when visitors come.
      opening_line: We're planning to drop paper cups altogether. Any thoughts?
      model_answers:
        - I think dropping paper cups is a good idea. We throw away so much rubbish every day. It would be good to buy a few mugs for visitors.
        - I'm against removing them all, because there's only one place to wash cups. I think we need paper ones when visitors come.

  - id: ko-b1-work-order-kiosk
    transfer_of: ko-b1-work-english-nicknames
    title: 키오스크를 놓을까
    icon: tablet-portrait
    register: polite
    partner: 분식집 사장
    prompt: 분식집에서 일하는데 사장님이 주문용 키오스크를 놓을지 물어요. 의견과 이유를 말하고, 어르신 손님들에게는 어떨지도 말하세요.
    opening_line: 우리도 키오스크를 놓을까 하는데, 직접 일해 보니까 필요할 것 같아요?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [키오스크, 기계, 찬성, 반대, 주문]
        follow_up: 놓는 게 좋을까요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason, 바쁘다, 편하다]
        follow_up: 왜 그렇게 생각해요?
      - label: { en: Consider older customers, ko: 어르신 손님에 대해 말하기 }
        phrases: [어르신, 할머니, 할아버지, 노인, 나이, 연세, 어려워하다]
        follow_up: 어르신들은 괜찮으실까요?
    model_answers:
      - 키오스크가 필요하다고 생각해요. 점심때 주문을 받느라 음식이 늦게 나가거든요. 어르신들은 제가 옆에서 도와드리면 될 것 같아요.
      - 우리 가게에는 기계가 안 맞는 것 같아요. 단골이 대부분 어르신이잖아요. 주문이 어려우면 그분들이 안 오실 것 같아요.
    translation:
      title: Should we get a kiosk?
      prompt: The owner of the snack bar where you work asks about installing an ordering kiosk. Give your opinion and a reason, and say how it would be for older customers.
      opening_line: I'm thinking of getting a kiosk. From working here, do you think we need one?
      model_answers:
        - I think we need one. At lunch, taking orders holds up the food. I could help the older customers with it.
        - I don't think a machine suits us, because most regulars are elderly. If ordering is hard, I think they'll stop coming.

  - id: ko-b1-work-new-hire-training
    transfer_of: ko-b1-work-package-design
    title: 신입 교육 방식
    icon: school
    register: formal
    partner: 교육 담당 이사
    prompt: 이사님이 신입 사원 교육을 온라인으로 할지 현장에서 할지 묻습니다. 격식 있게 의견과 이유를 말하고, 알맞은 교육 기간도 말하세요.
    opening_line: 올해 신입 사원 교육은 온라인과 현장 중 어느 쪽이 좋겠습니까?
    objectives:
      - label: { en: Choose a format, ko: 방식 고르기 }
        phrases: [온라인, 현장, 대면, 직접]
        follow_up: 어느 방식이 낫습니까?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 이유는 무엇입니까?
      - label: { en: Suggest a length, ko: 기간 말하기 }
        phrases: [$duration, 기간]
        follow_up: 기간은 어느 정도가 적당하겠습니까?
    model_answers:
      - 저는 현장 교육이 더 효과적이라고 생각합니다. 모르는 것을 선배에게 바로 물어볼 수 있기 때문입니다. 기간은 삼 주 정도가 적당할 것 같습니다.
      - 제 생각에는 온라인이 낫습니다. 어려운 부분을 여러 번 다시 볼 수 있기 때문입니다. 기간은 일주일이면 충분하다고 봅니다.
    translation:
      title: How to train new staff
      prompt: A director asks whether new staff should be trained online or on site. Formally give your opinion and a reason, and say how long training should last.
      opening_line: Should we train this year's new staff online or on site?
      model_answers:
        - I think on-site training is more effective, because you can ask senior staff right away. Three weeks seems about right.
        - In my view online is better, because you can replay the hard parts. I think a week would be enough.
