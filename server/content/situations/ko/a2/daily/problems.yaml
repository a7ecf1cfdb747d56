skill: ko-a2-problems
goal: daily
situations:
  - id: ko-a2-daily-no-hot-water
    title: 찬물만 나와요
    icon: water
    register: polite
    partner: 집주인
    prompt: 어젯밤부터 집에 따뜻한 물이 안 나와요. 보일러 문제 같아요. 집주인에게 전화해서 뭐가 문제인지, 언제부터 그랬는지 말하고 수리를 부탁하세요.
    opening_line: 여보세요. 202호지요? 무슨 일이에요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [보일러, 온수, 찬물, 따뜻한|뜨거운 물]
        follow_up: 뭐가 안 돼요?
      - label: { en: Say when it started, ko: 언제부터인지 말하기 }
        phrases: [어제, 어젯밤, 밤 부터]
        follow_up: 언제부터 그랬어요?
      - label: { en: Ask for a repair, ko: 수리 부탁하기 }
        phrases: [$repair, 기사, 와 주다]
        follow_up: 제가 어떻게 해 드리면 될까요?
    model_answers:
      - 어젯밤부터 보일러가 안 돼서 찬물만 나와요. 오늘 고쳐 주실 수 있어요?
      - 보일러가 고장 난 것 같아요. 어제부터 샤워를 못 했어요. 좀 봐 주시겠어요?
    translation:
      title: Only cold water
      prompt: You have had no hot water since last night. It seems to be the boiler. Call your landlord, say what is wrong and when it started, and ask for a repair.
      opening_line: Hello. That's flat 202, isn't it? What's the matter?
      model_answers:
        - The boiler hasn't worked since last night, so there's only cold water. Could you fix it today?
        - I think the boiler is broken. I haven't been able to shower since yesterday. Would you take a look?

  - id: ko-a2-daily-tight-trainers
    title: 운동화가 안 맞아요
    icon: footsteps
    register: polite
    partner: 신발 가게 직원
    prompt: 어제 산 운동화를 집에서 신어 보니까 발이 아파요. 한 사이즈 큰 것이 필요해요. 가게에서 언제 샀는지, 뭐가 문제인지 말하고 교환을 부탁하세요.
    opening_line: 어서 오세요. 뭘 도와드릴까요?
    objectives:
      - label: { en: Say when you bought them, ko: 언제 샀는지 말하기 }
        phrases: [어제]
        follow_up: 언제 사셨어요?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [작다|아프다|맞다|불편|끼다]
        follow_up: 신발에 문제가 있나요?
      - label: { en: Ask for an exchange, ko: 교환 부탁하기 }
        phrases: [$exchange, 큰 사이즈|것|거|걸로]
        follow_up: 교환해 드릴까요, 환불해 드릴까요?
    model_answers:
      - 어제 이 운동화를 샀는데 너무 작아요. 큰 사이즈로 바꿔 주시겠어요?
      - 어제 산 신발이 안 맞아서 발이 아파요. 교환할 수 있을까요?
    translation:
      title: Trainers that pinch
      prompt: You tried on the trainers you bought yesterday and they hurt your feet. You need one size up. At the shop, say when you bought them and what is wrong, and ask to exchange them.
      opening_line: Welcome. How can I help?
      model_answers:
        - I bought these trainers yesterday, but they're too small. Would you change them for a bigger size?
        - The shoes I bought yesterday don't fit and my feet hurt. Could I exchange them?

  - id: ko-a2-daily-upstairs-noise
    title: 윗집 피아노 소리
    icon: volume-high
    register: polite
    partner: 윗집 이웃
    prompt: 윗집에서 밤 열한 시에도 피아노를 쳐요. 윗집 이웃을 만났어요. 무슨 소리가 문제인지, 그래서 뭐가 힘든지 말하고 정중하게 부탁하세요.
    opening_line: 아, 아랫집 분이시죠? 안녕하세요.
    objectives:
      - label: { en: Name the noise, ko: 무슨 소리인지 말하기 }
        phrases: [피아노]
        follow_up: 혹시 저희 집에서 무슨 소리가 나요?
      - label: { en: Say how it affects you, ko: 힘든 점 말하기 }
        phrases: [잠, 자다, 시끄럽다, 시끄러워, 피곤, 쉬다, 깨다]
        follow_up: 아, 죄송해요. 많이 불편하셨어요?
      - label: { en: Make a request, ko: 부탁하기 }
        phrases: [조용히, 작게, 낮에, 줄이다, 말다, 까지만, 일찍, 전에, 조심]
        follow_up: 제가 어떻게 하면 될까요?
    model_answers:
      - 밤에 피아노 소리가 커서 잠을 못 자요. 낮에 쳐 주실 수 있어요?
      - 죄송하지만 피아노 소리가 시끄러워서 쉬기가 힘들어요. 밤에는 조용히 해 주시겠어요?
    translation:
      title: The piano upstairs
      prompt: Your upstairs neighbour plays the piano as late as eleven at night. You run into her. Say what noise is the problem and how it affects you, and make a polite request.
      opening_line: Oh, you live downstairs, don't you? Hello.
      model_answers:
        - The piano is so loud at night that I can't sleep. Could you play during the day?
        - I'm sorry, but the piano is so noisy that it's hard to rest. Would you keep it down at night?

  - id: ko-a2-daily-cracked-phone
    transfer_of: ko-a2-daily-no-hot-water
    title: 떨어뜨린 휴대폰
    icon: phone-portrait
    register: polite
    partner: 서비스 센터 기사
    prompt: 오늘 아침에 휴대폰을 떨어뜨린 후로 화면이 안 켜져요. 서비스 센터에서 문제와 그렇게 된 이유를 말하고 수리를 부탁하세요.
    opening_line: 12번 고객님, 어떤 문제로 오셨어요?
    objectives:
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [화면|휴대폰|액정 & $broken|까맣다|까매]
        follow_up: 휴대폰에 어떤 문제가 있나요?
      - label: { en: Say how it happened, ko: 고장 난 이유 말하기 }
        phrases: [떨어뜨리다, 떨어지다, 떨어트리다]
        follow_up: 어쩌다가 그렇게 됐어요?
      - label: { en: Ask for a repair, ko: 수리 부탁하기 }
        phrases: [$repair, 교체, 바꾸다]
        follow_up: 수리를 맡기시겠어요?
    model_answers:
      - 아침에 휴대폰을 떨어뜨렸는데 화면이 안 나와요. 고쳐 주실 수 있어요?
      - 휴대폰이 바닥에 떨어졌어요. 화면이 깨져서 안 켜져요. 오늘 수리 좀 부탁드려요.
    translation:
      title: A dropped phone
      prompt: Your phone screen has been black since you dropped it this morning. At the service centre, explain the problem and how it happened, and ask for a repair.
      opening_line: Number twelve, please. What seems to be the problem?
      model_answers:
        - I dropped my phone this morning and the screen is blank. Could you fix it?
        - My phone fell on the floor. The screen is cracked and won't turn on. I'd like it repaired today, please.

  - id: ko-a2-daily-missing-cola
    transfer_of: ko-a2-daily-tight-trainers
    title: 빠진 콜라
    icon: fast-food
    register: polite
    partner: 치킨집 사장
    prompt: 치킨과 콜라를 배달시켰는데 봉투에 치킨만 있어요. 집 주소는 행복빌라 301호예요. 가게에 전화해서 주소와 문제를 말하고 해결해 달라고 하세요.
    opening_line: 네, 바삭치킨입니다.
    objectives:
      - label: { en: Give your address, ko: 주소 말하기 }
        phrases: [행복, 빌라, $number 호]
        follow_up: 주소가 어떻게 되세요?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [콜라 & 안|없다|빠지다|못|않다, 치킨만]
        follow_up: 주문에 무슨 문제가 있나요?
      - label: { en: Ask them to put it right, ko: 해결해 달라고 하기 }
        phrases: [보내다, 갖다 주다, 가져다, 배달해, 환불, 다시, 확인, 콜라 주세요|부탁]
        follow_up: 어떻게 해 드릴까요?
    model_answers:
      - 행복빌라 301호인데요, 콜라가 안 왔어요. 지금 보내 주시겠어요?
      - 방금 치킨을 받았는데 콜라가 없어요. 행복빌라 301호로 갖다주실 수 있어요?
    translation:
      title: The missing cola
      prompt: You ordered fried chicken and cola, but there is only chicken in the bag. You live in Flat 301, Haengbok Villa. Call the shop, give your address, explain the problem and ask them to put it right.
      opening_line: Hello, Basak Chicken.
      model_answers:
        - This is Flat 301, Haengbok Villa. The cola didn't come. Would you send it over now?
        - I've just got the chicken, but there's no cola. Could you bring it to Flat 301, Haengbok Villa?

  - id: ko-a2-daily-atm-card
    transfer_of: ko-a2-daily-upstairs-noise
    title: 카드가 안 나와요
    icon: card
    register: polite
    partner: 은행 직원
    prompt: 은행 기계에서 돈을 찾았는데 카드가 기계 안에 그대로 있어요. 오늘 그 카드가 꼭 필요해요. 직원에게 뭘 하고 있었는지, 뭐가 문제인지 말하고 도움을 요청하세요.
    opening_line: 고객님, 기계에 문제가 있나요?
    objectives:
      - label: { en: Say what you were doing, ko: 하던 일 말하기 }
        phrases: [돈|현금 & 찾다|뽑다|빼다, 출금]
        follow_up: 돈을 찾고 계셨어요?
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [카드 & $broken|안|기계]
        follow_up: 카드가 어떻게 됐어요?
      - label: { en: Ask for help, ko: 도움 요청하기 }
        phrases: [꺼내다, 빼다, 열다, 도와, 확인, 찾아 주다]
        follow_up: 제가 어떻게 도와드릴까요?
    model_answers:
      - 돈을 찾았는데 카드가 안 나와요. 좀 꺼내 주실 수 있어요?
      - 현금을 뽑은 후에 기계가 멈췄어요. 카드가 안에 있는데 도와주시겠어요?
    translation:
      title: The machine kept my card
      prompt: You took out money at a cash machine, but your card is still inside. You really need it today. Tell the clerk what you were doing and what is wrong, and ask for help.
      opening_line: Is there a problem with the machine?
      model_answers:
        - I took out some money, but my card won't come out. Could you get it out for me?
        - The machine froze after I withdrew cash. My card is inside. Would you help me?
