skill: en-a1-abilities
goal: interview
situations:
  - id: en-a1-interview-hotel-languages
    title: Languages for the front desk
    icon: language
    register: polite
    partner: Hotel manager
    prompt: You want a job at a hotel front desk. Name a language you can speak. Name one you can't.
    opening_line: Our guests come from many countries. What languages can you speak?
    objectives:
      - label: { en: Name a language you speak, ko: 할 수 있는 언어 말하기 }
        phrases: [$language]
        follow_up: Which languages can you speak?
      - label: { en: Name one you can't speak, ko: 못하는 언어 말하기 }
        phrases: [$inability & $language]
        follow_up: Can you speak Chinese or French?
    model_answers:
      - I can speak Korean and English, but I can't speak Chinese.
      - I speak a little Japanese. I can't speak French.
    translation:
      title: 프런트에 필요한 외국어
      prompt: 호텔 프런트에 지원했어요. 할 수 있는 언어와 못하는 언어를 하나씩 말하세요.
      opening_line: 저희 호텔에는 여러 나라 손님이 오세요. 어떤 언어를 할 수 있나요?
      model_answers:
        - 한국어와 영어는 할 수 있지만 중국어는 못해요.
        - 일본어를 조금 해요. 프랑스어는 못해요.

  - id: en-a1-interview-delivery-job
    title: Can you drive?
    icon: car
    register: polite
    partner: Delivery manager
    prompt: You want a delivery job. You know how to drive a car, but not a truck. Say what you can and can't drive.
    opening_line: We have cars and trucks. Can you drive?
    objectives:
      - label: { en: Say what you can drive, ko: 운전할 수 있는 것 말하기 }
        phrases: [car]
        follow_up: What can you drive?
      - label: { en: Say what you can't drive, ko: 운전할 수 없는 것 말하기 }
        phrases: [$inability & truck]
        follow_up: How about a truck?
    model_answers:
      - I can drive a car, but I can't drive a truck.
      - Yes, I can drive cars. I can't drive trucks, sorry.
    translation:
      title: 운전할 수 있나요?
      prompt: 배달 일에 지원했어요. 승용차는 몰 줄 알지만 트럭은 몰 줄 몰라요. 운전할 수 있는 차와 운전할 수 없는 차를 말하세요.
      opening_line: 저희는 승용차와 트럭이 있어요. 운전할 수 있나요?
      model_answers:
        - 승용차는 운전할 수 있지만 트럭은 못 몰아요.
        - 네, 승용차는 몰 수 있어요. 트럭은 못 몰아요, 죄송해요.

  - id: en-a1-interview-weekend-shifts
    title: Days you can work
    icon: calendar
    register: polite
    partner: Store manager
    prompt: The manager is making the work schedule. Say which days you can work. Name one day you can't.
    opening_line: We're open every day. When can you work?
    objectives:
      - label: { en: Say when you can work, ko: 가능한 요일 말하기 }
        phrases: [work|free|available|come & $day]
        follow_up: Which days are good for you?
      - label: { en: Say when you can't, ko: 안 되는 요일 말하기 }
        phrases: [$inability|busy|except & $day]
        follow_up: Is there a day you can't work?
    model_answers:
      - I can work on weekdays, but I can't work on Sundays.
      - I'm free on Mondays and Tuesdays. I can't come on Fridays.
    translation:
      title: 일할 수 있는 요일
      prompt: 매니저가 근무표를 짜고 있어요. 일할 수 있는 요일과 일할 수 없는 요일 하나를 말하세요.
      opening_line: 저희 매장은 매일 문을 열어요. 언제 일할 수 있나요?
      model_answers:
        - 평일에는 일할 수 있지만 일요일에는 못 해요.
        - 월요일과 화요일은 괜찮아요. 금요일에는 못 와요.

  - id: en-a1-interview-office-software
    transfer_of: en-a1-interview-hotel-languages
    title: Computer skills
    icon: laptop
    register: formal
    partner: Office manager
    prompt: This office uses Excel and Photoshop. You only know Excel. Say what you can use and what you can't.
    opening_line: Are you good with computers?
    objectives:
      - label: { en: Say what you can use, ko: 쓸 수 있는 것 말하기 }
        phrases: [excel]
        follow_up: Which program can you use?
      - label: { en: Say what you can't use, ko: 쓸 수 없는 것 말하기 }
        phrases: [$inability & photoshop]
        follow_up: What about Photoshop?
    model_answers:
      - I can use Excel well, but I can't use Photoshop.
      - I'm good at Excel. I don't know how to use Photoshop.
    translation:
      title: 컴퓨터 활용 능력
      prompt: 이 회사는 엑셀과 포토샵을 써요. 그중 엑셀만 다룰 줄 알아요. 쓸 수 있는 것과 쓸 수 없는 것을 말하세요.
      opening_line: 컴퓨터는 잘 다루십니까?
      model_answers:
        - 엑셀은 잘 다루지만 포토샵은 못 씁니다.
        - 엑셀은 잘합니다. 포토샵은 쓸 줄 모릅니다.

  - id: en-a1-interview-kitchen-helper
    transfer_of: en-a1-interview-delivery-job
    title: A job in the kitchen
    icon: flame
    register: polite
    partner: Head chef
    prompt: You want to work in a kitchen. Tell the chef one dish you can make. Name one thing you can't make.
    opening_line: So, can you cook?
    objectives:
      - label: { en: Name a dish you can make, ko: 만들 수 있는 요리 말하기 }
        phrases: [$food]
        follow_up: What can you make?
      - label: { en: Say what you can't make, ko: 못 만드는 것 말하기 }
        phrases: [$inability & make|cook|bake|$food]
        follow_up: Is there anything you can't make?
    model_answers:
      - Yes, I can make pasta. I can't bake bread.
      - I can cook bulgogi very well, but I can't make desserts.
    translation:
      title: 주방 일자리
      prompt: 주방에서 일하고 싶어요. 주방장에게 만들 수 있는 요리와 만들 수 없는 요리를 하나씩 말하세요.
      opening_line: 자, 요리는 할 줄 알아요?
      model_answers:
        - 네, 파스타를 만들 수 있어요. 빵은 못 구워요.
        - 불고기는 아주 잘 만드는데 디저트는 못 만들어요.

  - id: en-a1-interview-start-date
    transfer_of: en-a1-interview-weekend-shifts
    title: When can you start?
    icon: today
    register: polite
    partner: Farm owner
    prompt: A farm owner wants you to start tomorrow. Tell her that you can't. Say which day you can start.
    opening_line: The job is yours! Can you start tomorrow?
    objectives:
      - label: { en: Say you can't start tomorrow, ko: 내일은 안 된다고 말하기 }
        phrases: [not|busy|impossible & tomorrow, sorry|no ... can not]
        follow_up: So, is tomorrow okay?
      - label: { en: Say when you can start, ko: 시작할 수 있는 날 말하기 }
        phrases:
          - start|begin|work|come ... $weekday
          - start|begin|work|come next week|month
          - can start|begin|work in $duration
          - after tomorrow
          - $weekday is okay|fine|good|possible
          - free|available|about ... $weekday
        follow_up: Which day can you start?
    model_answers:
      - Sorry, I can't start tomorrow. I can start on Monday.
      - Thank you! I can come on Friday, but not tomorrow.
    translation:
      title: 언제부터 일할 수 있나요?
      prompt: 농장 주인이 내일부터 일해 달래요. 내일은 안 된다고 하고 무슨 요일에 시작할 수 있는지 말하세요.
      opening_line: 합격이에요! 내일부터 일할 수 있어요?
      model_answers:
        - 죄송하지만 내일은 안 돼요. 월요일에 시작할 수 있어요.
        - 감사합니다! 금요일에는 올 수 있는데 내일은 안 돼요.
