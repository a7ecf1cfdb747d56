skill: ko-a1-ask-for-things
goal: daily
situations:
  - id: ko-a1-daily-fruit-stall
    title: 과일 가게
    icon: nutrition
    register: polite
    partner: 과일 가게 주인
    prompt: 집 앞 과일 가게에 왔어요. 사과를 사세요. 가방이 없어요. 봉투도 부탁하세요.
    opening_line: 오늘 사과가 아주 달아요. 좀 드릴까요?
    objectives:
      - label: { en: Buy some apples, ko: 사과 사기 }
        phrases: [사과, $number 개]
        follow_up: 사과는 몇 개 드릴까요?
      - label: { en: Ask for a bag, ko: 봉투 부탁하기 }
        phrases: [봉투, 봉지, 비닐]
        follow_up: 더 필요한 건 없으세요?
    model_answers:
      - 사과 다섯 개 주세요. 봉투도 하나 주세요.
      - 네, 사과 세 개 주세요. 봉투도 필요해요.
    translation:
      title: At the fruit shop
      prompt: You are at the fruit shop near your home. Buy some apples. You have nothing to carry them in. Ask for a bag too.
      opening_line: The apples are very sweet today. Would you like some?
      model_answers:
        - Five apples, please. And a bag, please.
        - Yes, three apples, please. I need a bag too.

  - id: ko-a1-daily-pharmacy-cold
    title: 약국에서
    icon: medkit
    register: polite
    partner: 약사
    prompt: 감기에 걸려서 약국에 갔어요. 감기약을 사세요. 마스크도 사세요.
    opening_line: 어서 오세요. 어디가 불편하세요?
    objectives:
      - label: { en: Buy cold medicine, ko: 감기약 사기 }
        phrases: [감기, 약]
        follow_up: 무슨 약을 드릴까요?
      - label: { en: Buy a mask, ko: 마스크 사기 }
        phrases: [마스크]
        follow_up: 다른 것도 필요하세요?
    model_answers:
      - 감기약 좀 주세요. 마스크도 한 개 주세요.
      - 목이 아파요. 감기약하고 마스크가 필요해요.
    translation:
      title: At the pharmacy
      prompt: You have a cold and go to the pharmacy. Buy some cold medicine. Buy a mask too.
      opening_line: Hello. What seems to be the trouble?
      model_answers:
        - Some cold medicine, please. And one mask, please.
        - My throat hurts. I need cold medicine and a mask.

  - id: ko-a1-daily-taxi-home
    title: 택시 타기
    icon: car
    register: polite
    partner: 택시 기사
    prompt: 택시를 탔어요. 시청에서 약속이 있어요. 기사님께 가는 곳을 말하세요. 차 안이 더워요. 에어컨도 부탁하세요.
    opening_line: 어디로 모실까요?
    objectives:
      - label: { en: Ask to go to City Hall, ko: 시청으로 가 달라고 하기 }
        phrases: [시청]
        follow_up: 어디까지 가세요?
      - label: { en: Ask for the air conditioning, ko: 에어컨 부탁하기 }
        phrases: [에어컨 & 켜다|틀다|틀어|부탁|시청]
        follow_up: 손님, 안 더우세요?
    model_answers:
      - 시청으로 가 주세요. 에어컨도 좀 켜 주세요.
      - 기사님, 시청까지 부탁해요. 더워요. 에어컨 좀 틀어 주세요.
    translation:
      title: Taking a taxi
      prompt: You get into a taxi. You are meeting someone at City Hall. Tell the driver where to go. It is hot in the car. Ask for the air conditioning too.
      opening_line: Where can I take you?
      model_answers:
        - To City Hall, please. And please turn on the air conditioning.
        - To City Hall, please. It's hot. Please put the air conditioning on.

  - id: ko-a1-daily-flower-shop
    transfer_of: ko-a1-daily-fruit-stall
    title: 꽃집에서
    icon: rose
    register: polite
    partner: 꽃집 주인
    prompt: 오늘은 친구 생일이에요. 꽃집에서 장미를 사세요. 생일 카드도 부탁하세요.
    opening_line: 안녕하세요. 어떤 꽃을 찾으세요?
    objectives:
      - label: { en: Buy roses, ko: 장미 사기 }
        phrases: [장미]
        follow_up: 무슨 꽃으로 드릴까요?
      - label: { en: Ask for a card, ko: 카드 부탁하기 }
        phrases: [카드 & 생일|장미|꽃, 카드 주세요|부탁]
        follow_up: 선물이에요? 카드도 넣을까요?
    model_answers:
      - 장미 세 송이 주세요. 생일 카드도 주세요.
      - 빨간 장미하고 카드 한 장 부탁해요.
    translation:
      title: At the florist's
      prompt: It is your friend's birthday today. Buy roses at the florist's. Ask for a birthday card too.
      opening_line: Hello. What flowers are you looking for?
      model_answers:
        - Three roses, please. And a birthday card, please.
        - Red roses and one card, please.

  - id: ko-a1-daily-convenience-store
    transfer_of: ko-a1-daily-pharmacy-cold
    title: 편의점에서
    icon: basket
    register: polite
    partner: 편의점 직원
    prompt: 이사한 첫날이에요. 편의점에 갔어요. 쓰레기봉투를 사세요. 교통카드도 하나 사세요.
    opening_line: 어서 오세요. 찾는 거 있으세요?
    objectives:
      - label: { en: Buy rubbish bags, ko: 쓰레기봉투 사기 }
        phrases: [쓰레기, 종량제, 봉투]
        follow_up: 뭐가 필요하세요?
      - label: { en: Buy a transport card, ko: 교통카드 사기 }
        phrases: [교통, 티머니, 카드 & 봉투|쓰레기]
        follow_up: 더 필요한 건 없으세요?
    model_answers:
      - 쓰레기봉투 열 장하고 교통카드 하나 주세요.
      - 쓰레기봉투가 필요해요. 교통카드도 한 장 부탁해요.
    translation:
      title: At the convenience store
      prompt: It is your first day in a new home. You go to the convenience store. Buy some rubbish bags. Buy a transport card too.
      opening_line: Hello. Are you looking for anything?
      model_answers:
        - Ten rubbish bags and one transport card, please.
        - I need rubbish bags. One transport card too, please.

  - id: ko-a1-daily-hair-salon
    transfer_of: ko-a1-daily-taxi-home
    title: 미용실에서
    icon: cut
    register: polite
    partner: 미용사
    prompt: 머리가 너무 길어요. 미용실에 왔어요. 어떻게 자르고 싶어요? 미용사에게 부탁하세요. 샴푸도 부탁하세요.
    opening_line: 여기 앉으세요. 어떻게 해 드릴까요?
    objectives:
      - label: { en: Ask for a haircut, ko: 머리 잘라 달라고 하기 }
        phrases: [자르다, 짧게, 커트, 다듬다, 깎다]
        follow_up: 얼마나 자를까요?
      - label: { en: Ask for a shampoo, ko: 샴푸 부탁하기 }
        phrases: [샴푸, 감기다, 감다]
        follow_up: 샴푸도 하시겠어요?
    model_answers:
      - 짧게 잘라 주세요. 샴푸도 해 주세요.
      - 머리를 조금만 잘라 주세요. 샴푸도 부탁해요.
    translation:
      title: At the hair salon
      prompt: Your hair is too long. You are at the salon. Say how you would like it cut. Ask for a shampoo too.
      opening_line: Have a seat. What would you like done?
      model_answers:
        - Please cut it short. And a shampoo, please.
        - Just a little trim, please. A shampoo too, please.
