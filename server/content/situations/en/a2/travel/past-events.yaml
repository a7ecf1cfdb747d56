skill: en-a2-past-events
goal: travel
situations:
  - id: en-a2-travel-hostel-breakfast
    title: Yesterday in Paris
    icon: sunny
    register: casual
    partner: Another guest
    prompt: You are staying at a hostel in Paris. At breakfast, another guest asks about yesterday. Say where you went, what you ate and how the day was.
    opening_line: Morning! What did you do yesterday?
    objectives:
      - label: { en: Say where you went, ko: 간 곳 말하기 }
        phrases: [went|visited|saw|walked|climbed, eiffel|louvre|seine|museum|tower|dame|montmartre]
        follow_up: Where did you go?
      - label: { en: Say what you ate, ko: 먹은 것 말하기 }
        phrases: [ate|tried|$food|baguette|crepe|macaron|snail]
        follow_up: What did you eat?
      - label: { en: Say how it was, ko: 어땠는지 말하기 }
        phrases: [$evaluation]
        follow_up: Did you have a good day?
    model_answers:
      - I went to the Eiffel Tower, and then I ate onion soup. It was a wonderful day.
      - We visited the Louvre and had croissants at a café. I was tired, but I loved it.
    translation:
      title: 파리에서 보낸 하루
      prompt: 파리의 호스텔에 묵고 있어요. 아침을 먹는데 다른 투숙객이 어제 뭘 했는지 물어요. 어디에 갔는지, 무엇을 먹었는지, 어땠는지 말하세요.
      opening_line: 좋은 아침이에요! 어제 뭐 했어요?
      model_answers:
        - 에펠탑에 갔다가 양파 수프를 먹었어요. 멋진 하루였어요.
        - 루브르에 갔다가 카페에서 크루아상을 먹었어요. 피곤했지만 정말 좋았어요.

  - id: en-a2-travel-stolen-wallet
    title: At the police station
    icon: wallet
    register: polite
    partner: Police officer
    prompt: This morning, on the subway, a man took your wallet. Report it to the police. Say what happened, when and where it happened, and what was inside.
    opening_line: Please sit down and tell me what happened.
    objectives:
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [wallet|purse]
        follow_up: Was something stolen?
      - label: { en: Say when and where, ko: 시간과 장소 말하기 }
        phrases: [subway|train|morning]
        follow_up: When and where was this?
      - label: { en: Say what was inside, ko: 안에 든 것 말하기 }
        phrases: [card|cash|money|dollar|euro|id|license|passport|won]
        follow_up: What was in it?
    model_answers:
      - A man took my wallet on the subway this morning. I had fifty dollars and two cards in it.
      - This morning I was on the subway, and someone stole my wallet. My credit card was inside.
    translation:
      title: 경찰서에서
      prompt: 오늘 아침 지하철에서 어떤 남자가 지갑을 가져갔어요. 경찰에 신고하세요. 무슨 일이 있었는지, 언제 어디서였는지, 안에 무엇이 있었는지 말하세요.
      opening_line: 앉으셔서 무슨 일이 있었는지 말씀해 주세요.
      model_answers:
        - 오늘 아침 지하철에서 어떤 남자가 제 지갑을 가져갔어요. 안에 50달러와 카드 두 장이 있었어요.
        - 오늘 아침 지하철을 타고 있었는데 누가 지갑을 훔쳐 갔어요. 안에 신용카드가 있었어요.

  - id: en-a2-travel-late-check-in
    title: Arriving at midnight
    icon: moon
    register: polite
    partner: Guesthouse host
    prompt: You reach your guesthouse four hours late. There was a storm, your flight left late, and you came by taxi. Tell your host about the weather, the flight and how you got here.
    opening_line: There you are! I was worried. What happened?
    objectives:
      - label: { en: Talk about the weather, ko: 날씨 이야기하기 }
        phrases: [storm|weather|rain|wind|snow]
        follow_up: Was the weather bad?
      - label: { en: Talk about the flight, ko: 비행기 이야기하기 }
        phrases: [flight|plane]
        follow_up: Was your flight on time?
      - label: { en: Say how you got here, ko: 어떻게 왔는지 말하기 }
        phrases: [taxi]
        follow_up: How did you get here from the airport?
    model_answers:
      - Sorry! There was a big storm, so my flight left late. Then I took a taxi here.
      - The weather was terrible, and we waited four hours for the plane. After that, I came by taxi.
    translation:
      title: 자정에 도착했어요
      prompt: 게스트하우스에 네 시간 늦게 도착했어요. 폭풍이 와서 비행기가 늦게 떴고, 택시를 타고 왔어요. 주인에게 날씨, 비행기, 여기까지 온 방법을 이야기하세요.
      opening_line: 오셨군요! 걱정했어요. 무슨 일이 있었어요?
      model_answers:
        - 죄송해요! 큰 폭풍이 와서 비행기가 늦게 떴어요. 그러고 나서 택시를 타고 왔어요.
        - 날씨가 너무 나빠서 비행기를 네 시간 기다렸어요. 그다음에 택시로 왔어요.

  - id: en-a2-travel-taxi-to-airport
    transfer_of: en-a2-travel-hostel-breakfast
    title: Your week in Hawaii
    icon: car-sport
    register: polite
    partner: Taxi driver
    prompt: Your week in Hawaii is over. On the way to the airport, the driver asks about it. Tell him one thing you did, something you bought and what the weather was like.
    opening_line: Going home already? How was your vacation?
    objectives:
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [went|visited|saw|swam|surf|snorkel|hike|beach|relaxed|played|tried|volcano|ocean|dive]
        follow_up: What did you do here?
      - label: { en: Say what you bought, ko: 산 것 말하기 }
        phrases: [buy|souvenir|gift|shopping, got]
        follow_up: Did you buy anything?
      - label: { en: Describe the weather, ko: 날씨 말하기 }
        phrases: [$weather, sun]
        follow_up: How was the weather?
    model_answers:
      - It was great! I swam every day, and I bought some local coffee. The weather was warm and sunny.
      - I went surfing for the first time, and I bought a shirt. It only rained once.
    translation:
      title: 하와이에서의 일주일
      prompt: 하와이에서의 일주일이 끝났어요. 공항 가는 길에 기사님이 물어봐요. 무엇을 했는지, 무엇을 샀는지, 날씨가 어땠는지 말하세요.
      opening_line: 벌써 돌아가세요? 휴가는 어땠어요?
      model_answers:
        - 아주 좋았어요! 매일 수영을 했어요. 현지 커피도 좀 샀고요. 날씨는 따뜻하고 맑았어요.
        - 처음으로 서핑을 해 봤고 셔츠도 샀어요. 비는 한 번밖에 안 왔어요.

  - id: en-a2-travel-ski-clinic
    transfer_of: en-a2-travel-stolen-wallet
    title: A fall in the snow
    icon: bandage
    register: polite
    partner: Doctor at the ski resort
    prompt: An hour ago, you had a fall while skiing, and now your knee hurts. Tell the doctor what happened, when it happened and which part of your body you hurt.
    opening_line: Come in and sit down. How did this happen?
    objectives:
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [fall|slip|crash|ski]
        follow_up: What were you doing?
      - label: { en: Say when, ko: 언제였는지 말하기 }
        phrases: [ago, hour, $past_time, $clock_time]
        follow_up: When did it happen?
      - label: { en: Say what you hurt, ko: 다친 곳 말하기 }
        phrases: [knee|leg]
        follow_up: Where does it hurt?
    model_answers:
      - I fell when I was skiing about an hour ago, and I hurt my left knee.
      - An hour ago, I was skiing too fast and fell. I hit my knee on the ice.
    translation:
      title: 눈밭에서 넘어졌어요
      prompt: 한 시간 전에 스키를 타다 넘어져서 무릎이 아파요. 의사에게 무슨 일이 있었는지, 언제였는지, 어디를 다쳤는지 말하세요.
      opening_line: 들어와서 앉으세요. 어쩌다 이렇게 됐어요?
      model_answers:
        - 한 시간쯤 전에 스키를 타다가 넘어져서 왼쪽 무릎을 다쳤어요.
        - 한 시간 전에 스키를 너무 빨리 타다가 넘어졌어요. 얼음에 무릎을 부딪혔어요.

  - id: en-a2-travel-lost-on-tour
    transfer_of: en-a2-travel-late-check-in
    title: Back with the group
    icon: footsteps
    register: polite
    partner: Tour guide
    prompt: "You stopped for photos, lost your tour group and found the bus with help from a shop owner. Tell your guide the story: why you stopped, what went wrong and who helped."
    opening_line: We looked for you everywhere! Where were you?
    objectives:
      - label: { en: Say why you stopped, ko: 멈춘 이유 말하기 }
        phrases: [photo]
        follow_up: Did you stop somewhere?
      - label: { en: Say what went wrong, ko: 무슨 문제가 생겼는지 말하기 }
        phrases: [lose|lost|miss|gone, not find|see]
        follow_up: And then what happened?
      - label: { en: Say who helped, ko: 도와준 사람 말하기 }
        phrases: [owner|shop|shopkeeper]
        follow_up: How did you find us?
    model_answers:
      - I'm sorry. I stopped to take photos and lost the group. A shop owner showed me the way.
      - I took some pictures, and then I couldn't see you. Luckily, a kind shop owner helped me.
    translation:
      title: 일행을 다시 만났어요
      prompt: 사진을 찍으려고 멈췄다가 일행을 놓쳤고, 가게 주인의 도움으로 버스를 찾았어요. 가이드에게 왜 멈췄는지, 무슨 문제가 생겼는지, 누가 도와줬는지 이야기하세요.
      opening_line: 여기저기 찾아다녔어요! 어디 계셨어요?
      model_answers:
        - 죄송해요. 사진을 찍으려고 멈췄다가 일행을 놓쳤어요. 가게 주인이 길을 알려 줬어요.
        - 사진을 좀 찍고 나니 일행이 안 보였어요. 다행히 친절한 가게 주인이 도와줬어요.
