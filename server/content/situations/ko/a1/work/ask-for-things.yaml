skill: ko-a1-ask-for-things
goal: work
situations:
  - id: ko-a1-work-office-supplies
    title: 펜과 공책
    icon: pencil
    register: polite
    partner: 총무팀 직원
    prompt: 새 책상에 아무것도 없어요. 총무팀에 갔어요. 펜과 공책을 부탁하세요. 몇 개 필요한지도 말하세요.
    opening_line: 안녕하세요. 뭐가 필요하세요?
    objectives:
      - label: { en: Ask for pens and notebooks, ko: 펜과 공책 부탁하기 }
        phrases: [펜|볼펜|공책|노트]
        follow_up: 뭘 드릴까요?
      - label: { en: Say how many, ko: 개수 말하기 }
        phrases: [$quantity]
        follow_up: 몇 개 드릴까요?
    model_answers:
      - 펜 두 개하고 공책 한 권 주세요.
      - 볼펜 세 자루가 필요해요. 공책도 하나 부탁해요.
    translation:
      title: A pen and a notebook
      prompt: There is nothing on your new desk. You go to the admin team. Ask for pens and notebooks. Say how many too.
      opening_line: Hello. What do you need?
      model_answers:
        - Two pens and one notebook, please.
        - I need three ballpoint pens. One notebook too, please.

  - id: ko-a1-work-team-coffee
    title: 팀 커피 주문
    icon: cafe
    register: polite
    partner: 사내 카페 직원
    prompt: 회의 전에 팀 커피를 사요. 팀원은 네 명이에요. 커피를 주문하세요. 영수증도 부탁하세요.
    opening_line: 주문하시겠어요?
    objectives:
      - label: { en: Order coffee for four, ko: 커피 네 잔 주문하기 }
        phrases: [커피|아메리카노|라테|카푸치노 & $quantity]
        follow_up: 어떤 커피로 몇 잔 드릴까요?
      - label: { en: Ask for a receipt, ko: 영수증 부탁하기 }
        phrases: [영수증]
        follow_up: 영수증 필요하세요?
    model_answers:
      - 아메리카노 네 잔 주세요. 영수증도 주세요.
      - 커피 네 잔하고 영수증 부탁해요.
    translation:
      title: Coffee for the team
      prompt: You are buying coffee for your team before a meeting. There are four people. Order the coffee. Ask for a receipt too.
      opening_line: Are you ready to order?
      model_answers:
        - Four Americanos, please. And the receipt, please.
        - Four coffees and a receipt, please.

  - id: ko-a1-work-meeting-copies
    title: 복사 부탁
    icon: copy
    register: polite
    partner: 동료 수진 씨
    prompt: 곧 회의가 있어요. 자료가 다섯 장 필요해요. 동료가 복사기 앞에 있어요. 복사를 부탁하세요. 몇 장 필요한지도 말하세요.
    opening_line: 바쁘세요? 제가 도와드릴까요?
    objectives:
      - label: { en: Ask for copies, ko: 복사 부탁하기 }
        phrases: [복사, 인쇄]
        follow_up: 그 자료, 복사가 필요하세요?
      - label: { en: Say how many, ko: 몇 장인지 말하기 }
        phrases: [$number 장|부|개, 다섯]
        follow_up: 몇 장 필요해요?
    model_answers:
      - 고마워요. 이거 다섯 장 복사해 주세요.
      - 네, 복사 좀 부탁해요. 다섯 장 필요해요.
    translation:
      title: Copies for a meeting
      prompt: A meeting starts soon. You need five copies of a handout. A colleague is at the copier. Ask her to make copies and say how many.
      opening_line: Are you busy? Can I help?
      model_answers:
        - Thanks. Please make five copies of this.
        - Yes, could you make some copies? I need five.

  - id: ko-a1-work-warehouse-gloves
    transfer_of: ko-a1-work-office-supplies
    title: 창고에서
    icon: cube
    register: polite
    partner: 창고 반장
    prompt: 오늘은 창고에서 일해요. 장갑과 상자가 없어요. 반장님께 두 가지를 부탁하세요. 상자가 몇 개 필요한지도 말하세요.
    opening_line: 자, 일 시작합시다. 필요한 건 다 있어요?
    objectives:
      - label: { en: Ask for gloves, ko: 장갑 부탁하기 }
        phrases: [장갑]
        follow_up: 장갑은 있어요?
      - label: { en: Say how many boxes, ko: 상자 개수 말하기 }
        phrases: [상자|박스 & $quantity]
        follow_up: 상자는 몇 개 줄까요?
    model_answers:
      - 아니요, 장갑 좀 주세요. 상자도 열 개 주세요.
      - 반장님, 장갑하고 상자 다섯 개가 필요해요.
    translation:
      title: In the warehouse
      prompt: You are working in the warehouse today. You have no gloves or boxes. Ask the foreman for both. Say how many boxes too.
      opening_line: Right, let's get started. Have you got everything?
      model_answers:
        - No. Some gloves, please. And ten boxes, please.
        - I need gloves and five boxes.

  - id: ko-a1-work-overtime-gimbap
    transfer_of: ko-a1-work-team-coffee
    title: 야근과 김밥
    icon: moon
    register: polite
    partner: 분식집 사장
    prompt: 동료들하고 늦게까지 일해요. 분식집에 전화해서 김밥 세 줄을 주문하세요. 젓가락도 부탁하세요.
    opening_line: 네, 행복분식입니다.
    objectives:
      - label: { en: Order three rolls of gimbap, ko: 김밥 세 줄 주문하기 }
        phrases: [김밥]
        follow_up: 어떤 김밥으로 몇 줄 드릴까요?
      - label: { en: Ask for chopsticks, ko: 젓가락 부탁하기 }
        phrases: [젓가락]
        follow_up: 더 필요한 건 없으세요?
    model_answers:
      - 김밥 세 줄 주세요. 젓가락도 세 개 주세요.
      - 여보세요. 참치김밥 세 줄하고 젓가락 부탁해요.
    translation:
      title: Gimbap for a late night
      prompt: You are working late with colleagues. Call the snack bar and order three rolls of gimbap. Ask for chopsticks too.
      opening_line: Hello, Haengbok Snack Bar.
      model_answers:
        - Three rolls of gimbap, please. And three pairs of chopsticks.
        - Hello. Three tuna gimbap rolls and chopsticks, please.

  - id: ko-a1-work-email-photos
    transfer_of: ko-a1-work-meeting-copies
    title: 사진 보내 주세요
    icon: mail
    register: polite
    partner: 홍보팀 민호 씨
    prompt: 어제 행사 사진이 필요해요. 사진은 민호 씨한테 있어요. 사진을 이메일로 받고 싶어요. 민호 씨에게 부탁하세요.
    opening_line: 저를 찾으셨어요? 무슨 일이에요?
    objectives:
      - label: { en: Ask for the photos, ko: 사진 부탁하기 }
        phrases: [사진]
        follow_up: 뭐가 필요하세요?
      - label: { en: Say how to send them, ko: 보내는 방법 말하기 }
        phrases: [이메일]
        follow_up: 어떻게 보내 드릴까요?
    model_answers:
      - 민호 씨, 어제 사진 좀 이메일로 보내 주세요.
      - 행사 사진이 필요해요. 이메일로 부탁해요.
    translation:
      title: Please send the photos
      prompt: You need the photos of yesterday's event. Minho has them. You want them by email. Ask him to send them.
      opening_line: Were you looking for me? What's up?
      model_answers:
        - Minho, please email me yesterday's photos.
        - I need the event photos. By email, please.
