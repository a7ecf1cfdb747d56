skill: ko-b1-apologies
goal: daily
situations:
  - id: ko-b1-daily-missed-birthday
    title: 잊어버린 생일
    icon: balloon
    register: casual
    partner: 단짝 친구
    prompt: 어제가 단짝 친구 생일이었는데 일이 바빠서 잊어버렸어요. 반말로 사과하고 이유를 설명하세요. 어떻게 축하해 줄지도 제안하세요.
    opening_line: 어제 무슨 날이었는지 진짜 몰랐어?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 나 좀 서운했어.
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [바쁘다, 야근, 정신 없다, 잊다, 깜빡]
        follow_up: 어떻게 그걸 잊어?
      - label: { en: Offer to celebrate, ko: 축하 방법 제안하기 }
        phrases: [선물, 케이크, 저녁, 밥, 파티, 축하, 맛있는]
        follow_up: 그래서 어떻게 할 건데?
    model_answers:
      - 정말 미안해. 요즘 매일 야근하느라 네 생일을 깜빡했어. 이번 토요일에 내가 맛있는 저녁 살게. 시간 괜찮아?
      - 생일을 못 챙겨서 미안해. 일이 너무 바빠서 날짜 가는 줄도 몰랐어. 오늘 퇴근하고 케이크 들고 너희 집으로 갈게.
    translation:
      title: A forgotten birthday
      prompt: You were so busy that you forgot that yesterday was your best friend's birthday. In casual speech, apologise, explain why, and offer a way to celebrate.
      opening_line: Did you really not know what day it was yesterday?
      model_answers:
        - I'm so sorry. I've been working late every day and your birthday slipped my mind. I'll buy you a nice dinner on Saturday. Are you free?
        - Sorry I missed your birthday. I was so busy I lost track of the date. I'll come round with a cake after work today.

  - id: ko-b1-daily-scratched-car
    title: 주차장에서 긁은 차
    icon: car
    register: polite
    partner: 이웃 주민
    prompt: 아파트 주차장에서 주차하다가 이웃의 차를 긁었어요. 전화로 사과하고, 무슨 일이 있었는지 설명하고, 수리를 어떻게 할지 제안하세요.
    opening_line: 네, 그 흰색 차가 제 차인데요. 무슨 일이세요?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 산 지 얼마 안 된 차인데 속상하네요.
      - label: { en: Explain what happened, ko: 상황 설명하기 }
        phrases: [긁다, 긁히다, 주차, 부딪히다, 흠집]
        follow_up: 어떻게 된 일이에요?
      - label: { en: Offer to arrange the repair, ko: 수리 방법 제안하기 }
        phrases: [보험, 수리, 비용, 고치다, 물어 드리다, 보상]
        follow_up: 수리는 어떻게 하실 거예요?
    model_answers:
      - 정말 죄송합니다. 제가 주차하다가 차 뒷문을 조금 긁었어요. 바로 보험 회사에 연락해서 수리해 드릴게요.
      - 옆 동에 사는 사람인데요, 후진하다가 부딪혀서 흠집을 냈어요. 죄송해요. 수리비는 제가 다 낼게요. 잠깐 내려와서 봐 주시겠어요?
    translation:
      title: A scratch in the car park
      prompt: You scratched a neighbour's car while parking. Phone to apologise, explain what happened and offer to arrange the repair.
      opening_line: Yes, the white car is mine. What's this about?
      model_answers:
        - I'm very sorry. I scratched your rear door a little while parking. I'll call my insurer right away and have it repaired.
        - I live in the next block. I bumped your car while reversing and left a mark. I'm sorry. I'll pay for the whole repair. Could you come down and take a look?

  - id: ko-b1-daily-opened-parcel
    title: 잘못 뜯은 택배
    icon: cube
    register: polite
    partner: 옆집 사람
    prompt: 옆집 택배를 내 것인 줄 알고 뜯었어요. 안에 있던 귤도 몇 개 먹었어요. 사과하고, 상황을 설명하고, 해결 방법을 제안하세요.
    opening_line: 혹시 저희 집 귤 상자가 여기로 잘못 왔나요?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 상자가 뜯겨 있네요. 좀 당황스러운데요.
      - label: { en: Explain the mix-up, ko: 상황 설명하기 }
        phrases: [뜯다, 열다, 줄 알다, 착각, 먹다]
        follow_up: 어쩌다 뜯으신 거예요?
      - label: { en: Offer a solution, ko: 해결 방법 제안하기 }
        phrases: [새로, 새것, 주문, 사다, 돈, 값, 한 상자]
        follow_up: 그럼 이 귤은 어떡하죠?
    model_answers:
      - 정말 죄송해요. 제 택배인 줄 알고 뜯어서 몇 개 먹었어요. 똑같은 걸로 한 상자 새로 주문해 드릴게요.
      - 네, 이름을 확인하지 않고 열어 버렸어요. 벌써 조금 먹었는데 죄송해서 어쩌죠? 괜찮으시면 귤값을 바로 보내 드릴게요.
    translation:
      title: Opening the wrong parcel
      prompt: You opened next door's parcel thinking it was yours, and ate a few of the tangerines inside. Apologise, explain and offer a solution.
      opening_line: Did our box of tangerines come to you, by any chance?
      model_answers:
        - I'm so sorry. I thought it was mine, opened it and ate a few. I'll order you a new box of the same kind.
        - Yes, I opened it without checking the name. I've already eaten some, and I'm so sorry. If it's all right, I'll send you the money now.

  - id: ko-b1-daily-shrunken-sweater
    transfer_of: ko-b1-daily-missed-birthday
    title: 줄어든 스웨터
    icon: shirt
    register: casual
    partner: 룸메이트
    prompt: 친한 룸메이트의 스웨터를 건조기에 넣었더니 작아졌어요. 반말로 사과하고, 어떻게 된 일인지 설명하고, 해결 방법을 제안하세요.
    opening_line: 내 스웨터가 왜 이렇게 작아졌지?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 이거 내가 제일 아끼는 옷이야.
      - label: { en: Explain what happened, ko: 상황 설명하기 }
        phrases: [건조기, 빨래, 세탁, 돌리다]
        follow_up: 뭘 어떻게 한 거야?
      - label: { en: Offer a solution, ko: 해결 방법 제안하기 }
        phrases: [사다, 새로, 새것, 세탁소, 돈, 주문, 물어 주다]
        follow_up: 이제 못 입잖아. 어떡해?
    model_answers:
      - 미안해, 내 잘못이야. 내 빨래랑 같이 건조기에 넣는 바람에 줄어들었어. 어디서 샀는지 알려 주면 똑같은 걸로 사 줄게.
      - 진짜 미안. 네 옷이 있는 줄 모르고 건조기를 돌렸어. 내일 세탁소에 가져가 보고, 안 되면 새로 주문해 줄게.
    translation:
      title: The shrunken jumper
      prompt: You put your flatmate's jumper in the dryer and it shrank. In casual speech, apologise, explain what happened and offer a solution.
      opening_line: Why is my jumper suddenly so small?
      model_answers:
        - Sorry, it's my fault. I put it in the dryer with my washing and it shrank. Tell me where you got it and I'll buy you the same one.
        - I'm really sorry. I ran the dryer without knowing it was in there. I'll take it to the cleaner's tomorrow, and order a new one if that fails.

  - id: ko-b1-daily-balcony-leak
    transfer_of: ko-b1-daily-scratched-car
    title: 아랫집에 샌 물
    icon: water
    register: polite
    partner: 아랫집 주민
    prompt: 세탁기 호스가 빠져서 아랫집 천장에 물이 샜어요. 찾아온 이웃에게 사과하고, 원인을 설명하고, 어떻게 책임질지 말하세요.
    opening_line: 저희 집 천장에서 물이 떨어져요. 벽지도 다 젖었어요.
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 갑자기 물이 떨어져서 얼마나 놀랐는지 몰라요.
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [세탁기, 호스]
        follow_up: 어디서 새는 거예요?
      - label: { en: Offer to put it right, ko: 책임질 방법 말하기 }
        phrases: [벽지, 도배, 수리, 비용, 닦다, 기사, 보상, 청소]
        follow_up: 젖은 벽지는 어떡해요?
    model_answers:
      - 정말 죄송해요. 세탁기 호스가 빠진 걸 몰랐어요. 물은 방금 잠갔고요, 젖은 벽지는 제가 새로 해 드릴게요.
      - 놀라게 해 드려서 죄송합니다. 호스가 빠지는 바람에 물이 넘쳤어요. 지금 내려가서 닦아 드리고 수리 비용도 낼게요.
    translation:
      title: A leak downstairs
      prompt: Your washing machine hose came off and water leaked into the flat below. Apologise to the neighbour, explain the cause and say how you will put it right.
      opening_line: Water's dripping from our ceiling. The wallpaper is soaked.
      model_answers:
        - I'm so sorry. I didn't know the washing machine hose had come off. I've just shut off the water, and I'll replace the wallpaper.
        - I'm sorry to have given you a fright. The hose came off and the water went everywhere. I'll come down now to mop up, and I'll pay for the repair.

  - id: ko-b1-daily-secondhand-no-show
    transfer_of: ko-b1-daily-opened-parcel
    title: 못 지킨 중고 거래 약속
    icon: bicycle
    register: polite
    partner: 중고 거래 구매자
    prompt: 중고 자전거를 팔기로 했는데 회의가 길어져서 약속 장소에 못 갔어요. 구매자에게 사과하고 이유를 말한 뒤, 새 약속이나 할인을 제안하세요.
    opening_line: 역 앞에서 삼십 분째 기다리고 있는데 안 오세요?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 연락이라도 주셨어야죠.
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [회의, 회사]
        follow_up: 무슨 일 있으세요?
      - label: { en: Offer a new time or a discount, ko: 새 약속이나 할인 제안하기 }
        phrases: [깎다, 할인, 내일, 가져다, 댁, 저녁, 싸게, 다시 만나다]
        follow_up: 그럼 자전거는 언제 받아요?
    model_answers:
      - 기다리게 해서 정말 죄송해요. 회의가 길어지는 바람에 못 나갔어요. 오늘 저녁에 자전거를 댁 앞까지 가져다드릴게요.
      - 죄송합니다. 회의가 안 끝나서 연락도 못 드렸어요. 내일 같은 시간에 만날 수 있을까요? 대신 만 원 깎아 드릴게요.
    translation:
      title: Keeping a buyer waiting
      prompt: You agreed to sell a used bike, but a meeting overran and you did not turn up. Apologise to the buyer, explain, and offer a new arrangement or a discount.
      opening_line: I've been waiting outside the station for half an hour. Aren't you coming?
      model_answers:
        - I'm so sorry to keep you waiting. My meeting overran and I couldn't leave. I'll bring the bike to your door this evening.
        - I'm sorry. My meeting dragged on and I couldn't even call. Could we meet at the same time tomorrow? I'll take 10,000 won off.
