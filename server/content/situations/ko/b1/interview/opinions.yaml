skill: ko-b1-opinions
goal: interview
situations:
  - id: ko-b1-interview-good-service
    title: 좋은 서비스란
    icon: happy
    register: formal
    partner: 호텔 지배인
    prompt: 호텔 면접입니다. 좋은 서비스에서 가장 중요한 것이 무엇인지 의견을 말하세요. 이유를 대고, 호텔에서의 예도 하나 드세요. 격식 있게 답하세요.
    opening_line: 좋은 서비스란 무엇이라고 생각하십니까?
    objectives:
      - label: { en: Say what matters most, ko: 중요한 것 말하기 }
        phrases: [서비스, 친절, 배려, 미소, 경청, 중요, 웃다, 마음, 진심]
        follow_up: 가장 중요한 한 가지는 무엇입니까?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각하십니까?
      - label: { en: Give a hotel example, ko: 호텔에서의 예 들기 }
        phrases: [손님, 객실, 체크인, 짐, 호텔, 고객, 투숙객]
        follow_up: 호텔 업무를 예로 들어 설명해 주시겠습니까?
    model_answers:
      - 저는 손님을 먼저 살피는 태도가 가장 중요하다고 생각합니다. 불편해도 말하지 않는 손님이 많기 때문입니다. 예를 들어 짐이 많은 손님께는 먼저 다가가야 합니다.
      - 좋은 서비스는 빠른 서비스라고 봅니다. 여행 온 손님은 피곤하기 때문입니다. 체크인만 빨라도 첫인상이 좋아진다고 생각합니다.
    translation:
      title: What good service means
      prompt: At a hotel interview, say formally what matters most in good service. Give a reason and one example from hotel work.
      opening_line: What do you think good service is?
      model_answers:
        - I think anticipating needs matters most, because many guests don't mention problems. For example, if they have a lot of luggage, we should go over and offer to help.
        - I see good service as quick service, because travellers are tired. I think even a fast check-in improves the first impression.

  - id: ko-b1-interview-speed-or-accuracy
    title: 속도와 정확성
    icon: speedometer
    register: formal
    partner: 물류 회사 면접관
    prompt: 물류 회사 면접에서 속도와 정확성 중 무엇이 더 중요한지 묻습니다. 하나를 골라 이유를 말하고, 그것이 고객에게 어떤 영향을 주는지 격식 있게 설명하세요.
    opening_line: 빨리 하는 것과 정확하게 하는 것, 어느 쪽이 더 중요합니까?
    objectives:
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [속도, 정확, 빠르다, 빨리]
        follow_up: 하나만 고른다면 어느 쪽입니까?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 이유가 무엇입니까?
      - label: { en: Mention the customer, ko: 고객에게 주는 영향 말하기 }
        phrases: [고객, 소비자, 신뢰, 반품]
        follow_up: 고객 입장에서는 어떨 것 같습니까?
    model_answers:
      - 저는 정확성이 더 중요하다고 생각합니다. 잘못 보내면 시간이 두 배로 들기 때문입니다. 고객도 실수가 없는 회사를 믿습니다.
      - 물류에서는 속도가 먼저라고 봅니다. 신선 식품은 하루만 늦어도 상하기 때문입니다. 배송이 늦으면 고객이 다시 주문하지 않을 것 같습니다.
    translation:
      title: Speed or accuracy
      prompt: A logistics interviewer asks whether speed or accuracy matters more. Formally choose one, give a reason and explain the effect on customers.
      opening_line: Which matters more, doing it fast or doing it right?
      model_answers:
        - I think accuracy matters more, because a wrong shipment takes twice the time. Customers also trust a firm that makes no mistakes.
        - In logistics I'd put speed first, because fresh food spoils if it is even a day late. If delivery is late, I doubt customers will order again.

  - id: ko-b1-interview-our-app
    title: 우리 앱을 써 보니
    icon: apps
    register: polite
    partner: 스타트업 대표
    prompt: 배달 앱 회사의 대표와 편한 분위기에서 면접을 봐요. 앱의 좋은 점과 아쉬운 점에 대한 의견을 말하고, 그렇게 생각하는 이유도 말하세요.
    opening_line: 저희 앱 써 보셨죠? 솔직히 어땠어요?
    objectives:
      - label: { en: Name a strength, ko: 좋은 점 말하기 }
        phrases: [편하다, 쉽다, 빠르다, 깔끔, 간단, 디자인, 좋다, 마음에 들다, 다양, 장점 & 앱|주문|메뉴|배달]
        follow_up: 뭐가 제일 좋았어요?
      - label: { en: Name a weakness, ko: 아쉬운 점 말하기 }
        phrases: [아쉽다, 불편, 어렵다, 부족, 느리다, 복잡, 비싸다, 단점, 오류, 개선]
        follow_up: 아쉬운 점은 없었어요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason & 앱|주문|메뉴|배달|결제|화면|검색|광고|음식|가게|식당|쿠폰|리뷰]
        follow_up: 왜 그렇게 느꼈어요?
    model_answers:
      - 주문이 간단한 게 장점이라고 생각해요. 세 번만 누르면 끝나거든요. 그런데 영어 메뉴가 없어서 외국인에게는 좀 불편할 것 같아요.
      - 사진이 커서 메뉴를 고르기 쉬운 것 같아요. 그런데 검색 기능은 좀 아쉬웠어요. 광고가 너무 많이 나오거든요.
    translation:
      title: What do you think of our app?
      prompt: You have a relaxed interview with the head of a delivery app. Give your opinion of its strengths and weaknesses, with reasons.
      opening_line: You've used our app, right? Honestly, how was it?
      model_answers:
        - I think simple ordering is its strength. It takes just three taps. But with no English menu, it's probably awkward for foreigners.
        - The big photos make it easy to choose. The search was a bit of a let-down, though. It shows too many ads.

  - id: ko-b1-interview-good-teacher
    transfer_of: ko-b1-interview-good-service
    title: 좋은 선생님의 조건
    icon: school
    register: formal
    partner: 어학원 원장
    prompt: 어린이 어학원 면접입니다. 좋은 선생님에게 가장 필요한 것이 무엇인지 격식 있게 의견을 말하세요. 이유와 수업에서의 예도 말하세요.
    opening_line: 아이들에게 좋은 선생님은 어떤 사람이라고 생각하십니까?
    objectives:
      - label: { en: Name the key quality, ko: 필요한 것 말하기 }
        phrases: [선생님, 교사, 인내, 칭찬, 사랑, 재미, 기다리다]
        follow_up: 선생님에게 가장 필요한 것은 무엇입니까?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각하십니까?
      - label: { en: Give a classroom example, ko: 수업에서의 예 들기 }
        phrases: [수업, 게임, 노래, 틀리다, 교실, $example]
        follow_up: 수업에서는 어떻게 하시겠습니까?
    model_answers:
      - 기다려 주는 선생님이 좋은 선생님이라고 생각합니다. 아이마다 배우는 속도가 다르기 때문입니다. 수업 시간에 아이가 대답을 빨리 못 해도 재촉하면 안 됩니다.
      - 저는 재미가 가장 중요하다고 봅니다. 아이들은 즐거워야 기억하기 때문입니다. 예를 들어 단어도 노래나 게임으로 배우면 오래 기억합니다.
    translation:
      title: What makes a good teacher
      prompt: At a children's language school interview, say formally what a good teacher needs most. Give a reason and a classroom example.
      opening_line: What do you think makes a good teacher for children?
      model_answers:
        - I think a good teacher is one who is patient, because each child learns at a different pace. You mustn't rush a child who is slow to answer in class.
        - I consider fun most important, because children remember what they enjoy. For example, words learned through songs or games stick.

  - id: ko-b1-interview-taste-or-price
    transfer_of: ko-b1-interview-speed-or-accuracy
    title: 맛과 가격
    icon: pricetag
    register: formal
    partner: 식품 회사 면접관
    prompt: 식품 회사 면접입니다. 편의점 도시락에서 맛과 가격 중 무엇이 더 중요한지 격식 있게 말하세요. 이유를 대고, 주로 누가 사는지도 말하세요.
    opening_line: 도시락은 맛과 가격 중에 무엇이 더 중요하다고 보십니까?
    objectives:
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [맛, 가격]
        follow_up: 하나만 고른다면 어느 쪽입니까?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 그렇게 생각하는 이유는 무엇입니까?
      - label: { en: Say who buys them, ko: 구매자 언급하기 }
        phrases: [학생, 직장인, 회사원, 혼자, 젊다, 고객]
        follow_up: 주로 어떤 고객이 산다고 보십니까?
    model_answers:
      - 저는 가격이 더 중요하다고 생각합니다. 도시락은 주로 학생들이 식비를 아끼려고 사기 때문입니다. 오천 원이 넘으면 안 팔릴 것 같습니다.
      - 제 생각에는 맛이 먼저입니다. 주요 고객인 직장인들은 조금 비싸도 맛있는 것을 고르기 때문입니다. 맛이 없으면 다시 사지 않습니다.
    translation:
      title: Taste or price
      prompt: At a food company interview, say formally whether taste or price matters more for convenience-store lunches. Give a reason and mention who buys them.
      opening_line: Which do you think matters more in a lunch box, taste or price?
      model_answers:
        - I think price matters more, because it's mostly students saving on meals who buy them. Above 5,000 won I doubt they'd sell.
        - In my view taste comes first, because office workers, the main customers, choose what's tasty even if it costs a bit more. Nobody buys a bad one twice.

  - id: ko-b1-interview-bookshop-future
    transfer_of: ko-b1-interview-our-app
    title: 동네 서점의 미래
    icon: book
    register: polite
    partner: 서점 주인
    prompt: 동네 서점 아르바이트 면접이에요. 온라인 시대에도 동네 서점이 필요한지 의견과 이유를 말하고, 이 서점에서 하면 좋을 행사도 말하세요.
    opening_line: 다들 인터넷으로 책을 사는데, 이런 서점이 필요할까요?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [서점, 책방, 필요]
        follow_up: 동네 서점이 앞으로도 필요하다고 생각해요?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [$reason]
        follow_up: 왜 그렇게 생각해요?
      - label: { en: Suggest an event, ko: 행사 제안하기 }
        phrases: [모임, 행사, 작가, 낭독, 강연, 이벤트, 전시]
        follow_up: 우리 가게에서는 어떤 행사를 해 보면 좋을까요?
    model_answers:
      - 동네 서점은 꼭 필요하다고 생각해요. 몰랐던 책을 우연히 만날 수 있거든요. 주말에 독서 모임을 열면 좋을 것 같아요.
      - 저는 앞으로 더 필요할 것 같아요. 인터넷에서는 사람을 직접 만날 수 없잖아요. 작가를 초대하는 행사도 하면 좋겠어요.
    translation:
      title: Do we still need bookshops?
      prompt: You are interviewing at a local bookshop. Say whether such shops are still needed and why, and suggest an event it could hold.
      opening_line: Everyone buys books online. Do we still need shops like this?
      model_answers:
        - I think local bookshops are essential. You stumble on books you've never heard of. A weekend book club would be good.
        - I think they'll be needed even more, because you can't meet people in person when you shop online. It would be good to invite authors too.
