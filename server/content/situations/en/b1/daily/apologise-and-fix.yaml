skill: en-b1-apologise-and-fix
goal: daily
situations:
  - id: en-b1-daily-borrowed-book
    title: The book you borrowed
    icon: book
    register: casual
    partner: Friend
    prompt: You borrowed a friend's novel and left it by an open window. The rain ruined it. Now she wants it back. Apologize, tell her what happened, and offer to make up for it.
    opening_line: Have you finished my book? My sister wants to read it next.
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: It's my favorite book, you know.
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [rain|wet|window|soaked]
        follow_up: What happened to my book?
      - label: { en: Offer to make up for it, ko: 보상 제안하기 }
        phrases: [buy|order|replace|pay, new|another copy|one|book]
        follow_up: So what do I tell my sister?
    model_answers:
      - I'm really sorry, but I left it by the window, and it got wet in the rain. I'll buy you a new copy and bring it over this weekend.
      - I feel terrible about this. I forgot to close the window, and the rain ruined your book. Let me order another one today. Shall I send it straight to your sister?
    translation:
      title: 빌린 책
      prompt: 친구에게 빌린 소설책을 열린 창문 옆에 뒀는데 비에 젖어 못 쓰게 됐어요. 친구가 돌려 달라고 해요. 사과하고, 무슨 일이 있었는지 말하고, 보상하겠다고 하세요.
      opening_line: 내 책 다 읽었어? 다음엔 동생이 읽고 싶대.
      model_answers:
        - 정말 미안한데, 창가에 뒀더니 비에 젖어 버렸어. 새 책 사서 이번 주말에 가져다줄게.
        - 너무 미안해. 창문 닫는 걸 깜빡해서 책이 비에 다 젖었어. 오늘 새로 주문할게. 동생한테 바로 보내 줄까?

  - id: en-b1-daily-scratched-car
    title: A scratch on his car
    icon: car-sport
    register: polite
    partner: Neighbor
    prompt: While you were parking, you scratched the door of your neighbor's car. You knock on his door to tell him. Apologize, explain what you did, and say how you will deal with the cost.
    opening_line: Oh, hello. Is something the matter?
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: Oh no. That car is almost new.
      - label: { en: Explain what you did, ko: 한 일 설명하기 }
        phrases: [scratch|scrape|hit|bump|damage]
        follow_up: What exactly happened?
      - label: { en: Say how you will pay, ko: 비용 처리 방법 말하기 }
        phrases: [pay|insurance|cover|bill|cost]
        follow_up: Who's going to pay for it?
    model_answers:
      - I'm very sorry, but I scratched your car door while I was parking. It was completely my fault. I'll call my insurance company today, so it won't cost you anything.
      - I've come to apologize. I parked too close and left a scratch on your car door. Could you get it repaired and send me the bill? I'll pay for everything.
    translation:
      title: 이웃 차에 낸 흠집
      prompt: 주차하다가 이웃집 차 문을 긁었어요. 이 사실을 알리러 이웃집에 찾아갔어요. 사과하고, 어떻게 된 일인지 설명하고, 비용을 어떻게 처리할지 말하세요.
      opening_line: 아, 안녕하세요. 무슨 일 있으세요?
      model_answers:
        - 정말 죄송한데 주차하다가 차 문을 긁었어요. 전적으로 제 잘못이에요. 오늘 보험사에 연락해서 비용 부담 없으시게 할게요.
        - 사과드리러 왔어요. 너무 바짝 대다가 차 문에 흠집을 냈어요. 수리하시고 청구서를 보내 주시겠어요? 제가 다 낼게요.

  - id: en-b1-daily-forgot-birthday-dinner
    title: The dinner you forgot
    icon: gift
    register: casual
    partner: Close friend
    prompt: You worked late yesterday and completely forgot your friend's birthday dinner. Now she is calling you. Apologize, give her the honest reason, and suggest another way to celebrate.
    opening_line: We saved you a seat all evening. What happened?
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: I was really hurt, to be honest.
      - label: { en: Give the honest reason, ko: 솔직한 이유 말하기 }
        phrases: [work late|overtime, at work, office|forgot, slip mind]
        follow_up: Why didn't you come?
      - label: { en: Suggest another way to celebrate, ko: 축하 방법 제안하기 }
        phrases: [celebrate|treat|cook|brunch|cake, take you, buy you, on me]
        follow_up: So how are you going to make it up to me?
    model_answers:
      - I'm so sorry for missing your birthday. I was working late, and I completely forgot. Let me make it up to you. Can I take you out on Saturday?
      - I feel awful, and there's no excuse. I got stuck at the office and it slipped my mind. How about celebrating this weekend? I'll cook your favorite meal.
    translation:
      title: 깜빡한 생일 모임
      prompt: 어제 야근하느라 친구의 생일 저녁 모임을 까맣게 잊었어요. 친구에게서 전화가 왔어요. 사과하고, 이유를 솔직히 말하고, 따로 축하할 방법을 제안하세요.
      opening_line: 저녁 내내 네 자리 비워 뒀는데. 어떻게 된 거야?
      model_answers:
        - 생일에 못 가서 정말 미안해. 야근하다가 완전히 잊어버렸어. 만회할 기회를 줘. 토요일에 내가 밥 사도 될까?
        - 너무 미안해. 뭐라 할 말이 없다. 사무실에 붙잡혀 있다가 깜빡했어. 이번 주말에 축하하는 건 어때? 네가 제일 좋아하는 요리 해 줄게.

  - id: en-b1-daily-dead-houseplants
    transfer_of: en-b1-daily-borrowed-book
    title: The plants you forgot
    icon: leaf
    register: polite
    partner: Neighbor
    prompt: You agreed to water your neighbor's plants while she was away. You forgot the ones on the balcony, and they died. She has just come home. Apologize, explain what went wrong, and offer a solution.
    opening_line: Thanks so much for helping! Were the plants any trouble?
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: Oh no. I really loved those plants.
      - label: { en: Explain what went wrong, ko: 경위 설명하기 }
        phrases: [balcony|die|dead|dry]
        follow_up: What happened to them?
      - label: { en: Offer a solution, ko: 해결책 제안하기 }
        phrases: [buy|replace|pay, new plant|one]
        follow_up: What a shame. My balcony will look so empty now.
    model_answers:
      - Actually, I owe you an apology. I forgot to water the plants on the balcony, and they died. I'd like to buy you some new ones this weekend.
      - I'm so sorry. The ones inside are fine, but I didn't check the balcony, and the plants out there died. Please let me replace them. We could choose them together.
    translation:
      title: 깜빡한 화분
      prompt: 이웃이 집을 비운 동안 화분에 물을 주기로 했어요. 그런데 발코니 화분을 깜빡하는 바람에 식물이 다 죽었어요. 이웃이 막 돌아왔어요. 사과하고, 무엇이 잘못됐는지 설명하고, 해결책을 제안하세요.
      opening_line: 도와줘서 정말 고마워요! 화분 때문에 힘들진 않았어요?
      model_answers:
        - 사실 사과드릴 일이 있어요. 발코니 화분에 물 주는 걸 깜빡해서 식물이 죽었어요. 이번 주말에 새로 사 드리고 싶어요.
        - 정말 죄송해요. 안에 있는 건 괜찮은데 발코니를 확인하지 않아서 거기 있던 식물은 죽어 버렸어요. 제가 새로 사 드릴게요. 같이 골라도 좋고요.

  - id: en-b1-daily-kids-running-upstairs
    transfer_of: en-b1-daily-scratched-car
    title: A complaint from downstairs
    icon: footsteps
    register: polite
    partner: Downstairs neighbor
    prompt: Your young nephews are staying with you this week, and they keep running around at night. The woman downstairs comes up to complain. Apologize, explain where the noise is coming from, and say what you will do about it.
    opening_line: It's the third night in a row. I can't sleep with all that noise.
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: I have to get up at five, you know.
      - label: { en: Explain the noise, ko: 소음의 원인 설명하기 }
        phrases: [nephew|child|boy]
        follow_up: What's going on up here?
      - label: { en: Say what you will do, ko: 대책 말하기 }
        phrases: [mat|rug|carpet|slipper|bed|quiet|quietly|stop|playground, not run, not to run]
        follow_up: So what are you going to do about it?
    model_answers:
      - I'm so sorry for keeping you awake. My nephews are staying this week, and they love running around. I'll put down some mats and get them to bed by nine.
      - I apologize. I didn't realize it was so loud. My sister's kids are visiting until Sunday. I'll make sure they play quietly in the evening, starting right now.
    translation:
      title: 아래층의 항의
      prompt: 이번 주에 어린 조카들이 와 있는데 밤마다 뛰어다녀요. 아래층 이웃이 항의하러 올라왔어요. 사과하고, 소음의 원인을 설명하고, 어떻게 할지 말하세요.
      opening_line: 사흘째예요. 시끄러워서 잠을 잘 수가 없어요.
      model_answers:
        - 잠을 못 주무시게 해서 정말 죄송해요. 이번 주에 조카들이 와 있는데 뛰어다니는 걸 좋아해서요. 매트를 깔고 9시까지는 재울게요.
        - 죄송합니다. 그렇게 시끄러운 줄 몰랐어요. 언니네 아이들이 일요일까지 와 있어요. 지금부터 저녁에는 꼭 조용히 놀게 할게요.

  - id: en-b1-daily-cannot-help-move
    transfer_of: en-b1-daily-forgot-birthday-dinner
    title: You can't help with the move
    icon: cube
    register: casual
    partner: Friend
    prompt: You promised to help a friend move tomorrow, but you have hurt your back and can't lift anything. You can still drive, and your brother is free. Apologize, explain the problem, and offer another kind of help.
    opening_line: So I'll see you at eight tomorrow? The sofa goes first!
    objectives:
      - label: { en: Apologize, ko: 사과하기 }
        phrases: [$apology]
        follow_up: Oh no, I was really counting on you.
      - label: { en: Explain the problem, ko: 사정 설명하기 }
        phrases: [hurt|injure|pain|lift|carry]
        follow_up: What's wrong?
      - label: { en: Offer other help, ko: 다른 도움 제안하기 }
        phrases: [brother|drive]
        follow_up: How am I going to manage?
    model_answers:
      - I'm really sorry to let you down, but I've hurt my back and can't lift anything. I can still drive, though, and I'll ask my brother to help.
      - Sorry for telling you so late. I injured my back yesterday, so I can't carry the sofa. How about I bring my brother? He's free, and he's stronger than me.
    translation:
      title: 이사를 못 돕게 됐어요
      prompt: 내일 친구 이사를 돕기로 했는데 허리를 다쳐 아무것도 들 수 없어요. 운전은 할 수 있고 남동생도 시간이 돼요. 사과하고, 사정을 설명하고, 다른 도움을 제안하세요.
      opening_line: 그럼 내일 8시에 보는 거지? 소파부터 옮기자!
      model_answers:
        - 약속 못 지켜서 정말 미안한데 허리를 다쳐서 아무것도 못 들어. 그래도 운전은 할 수 있고, 동생한테 도와 달라고 할게.
        - 이렇게 늦게 말해서 미안해. 어제 허리를 다쳐서 소파는 못 들어. 동생을 데려가면 어때? 시간도 되고 나보다 힘도 세.
