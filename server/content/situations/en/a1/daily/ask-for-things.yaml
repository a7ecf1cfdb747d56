skill: en-a1-ask-for-things
goal: daily
situations:
  - id: en-a1-daily-fruit-stand
    title: At the fruit stand
    icon: nutrition
    register: polite
    partner: Fruit seller
    prompt: You are at the market. Choose a fruit and say how many you want. Ask for a bag, too.
    opening_line: Fresh fruit today! What would you like?
    objectives:
      - label: { en: Ask for fruit, ko: 과일 달라고 하기 }
        phrases: [$fruit]
        follow_up: What fruit would you like?
      - label: { en: Ask for a bag, ko: 봉투 요청하기 }
        phrases: [bag]
        follow_up: Do you need a bag?
    model_answers:
      - Can I have five apples and a bag, please?
      - I'd like three oranges. Do you have a bag?
    translation:
      title: 과일 가게에서
      prompt: 시장에 왔어요. 과일을 골라 몇 개 살지 말하고 봉투도 달라고 하세요.
      opening_line: 오늘 과일이 싱싱해요! 뭘 드릴까요?
      model_answers:
        - 사과 다섯 개하고 봉투 하나 주시겠어요?
        - 오렌지 세 개 주세요. 봉투 있나요?

  - id: en-a1-daily-pharmacy-headache
    title: Something for a headache
    icon: medkit
    register: polite
    partner: Pharmacist
    prompt: Your head hurts. You go to a pharmacy. Say what hurts and ask for medicine.
    opening_line: Hello. What can I do for you?
    objectives:
      - label: { en: Say what hurts, ko: 아픈 곳 말하기 }
        phrases: [head|headache]
        follow_up: Where does it hurt?
      - label: { en: Ask for medicine, ko: 약 달라고 하기 }
        phrases: [medicine|pill|painkiller|tablet|aspirin|tylenol, something|anything for]
        follow_up: What can I get you for the pain?
    model_answers:
      - I have a headache. Can I have some medicine, please?
      - Do you have anything for a headache?
    translation:
      title: 두통약 사기
      prompt: 머리가 아파서 약국에 갔어요. 어디가 아픈지 말하고 약을 달라고 하세요.
      opening_line: 안녕하세요. 뭘 도와드릴까요?
      model_answers:
        - 머리가 아파요. 약 좀 주시겠어요?
        - 두통약 있나요?

  - id: en-a1-daily-neighbor-eggs
    title: Eggs from next door
    icon: egg
    register: casual
    partner: Neighbor
    prompt: You are making a cake, but you have no eggs. Go next door. Ask for two eggs and say why.
    opening_line: Oh, hi! Is everything okay?
    objectives:
      - label: { en: Ask for eggs, ko: 달걀 부탁하기 }
        phrases: [egg]
        follow_up: What do you need?
      - label: { en: Say why, ko: 이유 말하기 }
        phrases: [cake|bake]
        follow_up: What are you making?
    model_answers:
      - Hi! I'm making a cake. Can I have two eggs?
      - Could I borrow two eggs, please? They're for a cake.
    translation:
      title: 옆집에서 달걀 얻기
      prompt: 케이크를 만드는데 달걀이 없어요. 옆집에 가서 달걀 두 개만 달라고 부탁하고 이유를 말하세요.
      opening_line: 어, 안녕하세요! 무슨 일 있어요?
      model_answers:
        - 안녕하세요! 케이크를 만들고 있는데요. 달걀 두 개만 얻을 수 있을까요?
        - 달걀 두 개만 빌릴 수 있을까요? 케이크에 쓰려고요.

  - id: en-a1-daily-flower-shop
    transfer_of: en-a1-daily-fruit-stand
    title: Flowers for Mom
    icon: flower
    register: polite
    partner: Florist
    prompt: It is your mother's birthday. Ask for flowers at the flower shop. Ask for a card, too.
    opening_line: Welcome! What can I get for you today?
    objectives:
      - label: { en: Ask for flowers, ko: 꽃 달라고 하기 }
        phrases: [flower|rose|tulip|lily|carnation|sunflower|bouquet]
        follow_up: Which flowers would you like?
      - label: { en: Ask for a card, ko: 카드 요청하기 }
        phrases: [card]
        follow_up: Anything else? Do you need a card?
    model_answers:
      - I'd like ten roses and a birthday card, please.
      - Can I get some pink flowers? I need a card, too.
    translation:
      title: 엄마에게 드릴 꽃
      prompt: 어머니 생신이에요. 꽃집에서 꽃을 달라고 하고 카드도 달라고 하세요.
      opening_line: 어서 오세요! 오늘은 뭘 드릴까요?
      model_answers:
        - 장미 열 송이하고 생일 카드 한 장 주세요.
        - 분홍색 꽃 좀 주시겠어요? 카드도 필요해요.

  - id: en-a1-daily-post-office-box
    transfer_of: en-a1-daily-pharmacy-headache
    title: A box at the post office
    icon: cube
    register: polite
    partner: Post office clerk
    prompt: You want to send books to Korea. Ask the clerk for a box. Say what it is for.
    opening_line: Next, please. How can I help?
    objectives:
      - label: { en: Ask for a box, ko: 상자 요청하기 }
        phrases: [box]
        follow_up: What do you need?
      - label: { en: Say what it is for, ko: 용도 말하기 }
        phrases: [book|korea]
        follow_up: What are you sending?
    model_answers:
      - Can I have a box for these books, please?
      - I need a big box. I'm sending books to Korea.
    translation:
      title: 우체국에서 상자 사기
      prompt: 한국에 책을 보내려고 해요. 직원에게 상자를 달라고 하고 어디에 쓸 건지 말하세요.
      opening_line: 다음 분이요. 뭘 도와드릴까요?
      model_answers:
        - 이 책들을 담을 상자 하나 주시겠어요?
        - 큰 상자가 필요해요. 한국에 책을 보내려고요.

  - id: en-a1-daily-dropped-fork
    transfer_of: en-a1-daily-neighbor-eggs
    title: Your fork is on the floor
    icon: restaurant
    register: polite
    partner: Server
    prompt: You are eating out. Your fork falls on the floor. Ask the server for a new one. Ask for more water.
    opening_line: Is everything all right here?
    objectives:
      - label: { en: Ask for a new fork, ko: 새 포크 요청하기 }
        phrases: [fork]
        follow_up: What can I bring you?
      - label: { en: Ask for more water, ko: 물 더 달라고 하기 }
        phrases: [water]
        follow_up: Your glass is empty. What would you like to drink?
    model_answers:
      - Sorry, can I have a new fork and some more water?
      - Could you bring me another fork? More water too, please.
    translation:
      title: 포크를 떨어뜨렸어요
      prompt: 외식 중에 포크를 바닥에 떨어뜨렸어요. 종업원에게 새 포크를 달라고 하고 물도 더 달라고 하세요.
      opening_line: 불편한 점은 없으세요?
      model_answers:
        - 죄송한데 새 포크하고 물 좀 더 주시겠어요?
        - 포크 하나 더 가져다주시겠어요? 물도 더 부탁드려요.
