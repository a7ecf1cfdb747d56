skill: en-b2-make-a-complaint
goal: travel
situations:
  - id: en-b2-travel-sea-view-parking-lot
    title: The sea view that wasn't
    icon: eye
    register: polite
    partner: Manager on duty
    prompt: "You paid $40 extra a night for a sea view. Your room faces a construction site, and drilling has woken you up at seven two days in a row. Complain to the manager: say what you booked, how your stay has been affected and what you want done."
    opening_line: I'm the manager on duty. I understand you asked to see me?
    objectives:
      - label: { en: Say what you booked, ko: 예약 내용 말하기 }
        phrases: [sea|ocean view]
        follow_up: What kind of room did you reserve?
      - label: { en: Say how you were affected, ko: 겪은 불편 말하기 }
        phrases: [drill|noise|noisy|wake|sleep|construction]
        follow_up: How has this affected your stay?
      - label: { en: Ask for a remedy, ko: 조치 요구하기 }
        phrases: [$money_back, move|upgrade|switch, another|different room, change room]
        follow_up: What would you like us to do?
    model_answers:
      - Yes, I'm afraid I have a complaint. I paid extra for a sea view, but my room faces a construction site, and the drilling has woken me up two mornings in a row. I'd like to be moved today and have the extra charge refunded.
      - My room was supposed to have a sea view, but all I can see is a crane. With the noise starting at seven, it's hardly been a vacation. I'd appreciate it if you could find me another room and refund the extra forty dollars a night.
    translation:
      title: 바다 전망이라더니
      prompt: 바다 전망 객실이라 1박에 40달러를 더 냈는데 방은 공사장을 향해 있고 이틀째 7시에 드릴 소리에 깼어요. 지배인에게 예약한 내용, 겪은 불편, 원하는 조치를 말하며 항의하세요.
      opening_line: 당직 지배인입니다. 저를 찾으셨다고요?
      model_answers:
        - 네, 불편한 점이 있어서요. 바다 전망 객실이라고 해서 추가 요금을 냈는데 방은 공사장 쪽이고 이틀 연속 드릴 소리에 깼어요. 오늘 방을 옮겨 주시고 추가 요금은 환불해 주셨으면 합니다.
        - 바다 전망 방이어야 하는데 보이는 건 크레인뿐이에요. 7시부터 소음이 시작되니 휴가라고 할 수가 없네요. 다른 방을 찾아 주시고 1박에 40달러씩 더 낸 요금을 돌려주시면 감사하겠습니다.

  - id: en-b2-travel-three-days-no-bag
    title: Three days without your bag
    icon: bag-handle
    register: polite
    partner: Airline agent
    prompt: The airline promised to deliver your delayed suitcase within 24 hours. It has been three days, nobody has called, and you have spent $180 on clothes. Call and make a complaint that covers the broken promise, your expenses and what you now expect.
    opening_line: Thanks for holding. I have your baggage report here. How can I help?
    objectives:
      - label: { en: Point out the broken promise, ko: 어긴 약속 지적하기 }
        phrases: [twenty four, three days, next day]
        follow_up: What were you told at the airport?
      - label: { en: Mention your expenses, ko: 지출 말하기 }
        phrases: [clothes|clothing|eighty|essentials]
        follow_up: Have you had to buy anything in the meantime?
      - label: { en: Say what you expect, ko: 요구 사항 말하기 }
        phrases: [$money_back, deliver|delivered|find|locate ... today|tonight|tomorrow|immediately]
        follow_up: What are you asking us to do?
    model_answers:
      - I was promised my suitcase within twenty-four hours, and three days later nobody has even called. I've had to spend a hundred and eighty dollars on clothes. I expect you to reimburse that and tell me exactly where my bag is.
      - I know it isn't your fault personally, but three days without any news is unacceptable. My suitcase was supposed to arrive the next day. I have receipts for the clothes I've bought, and I'd like compensation, as well as a firm delivery time.
    translation:
      title: 짐 없이 사흘째
      prompt: 항공사가 지연된 가방을 24시간 안에 보내 주겠다고 했어요. 사흘이 지났는데 연락도 없고 옷값으로 180달러를 썼어요. 항공사에 전화해 지켜지지 않은 약속, 지출, 요구 사항을 담아 항의하세요.
      opening_line: 기다려 주셔서 감사합니다. 수하물 신고 내역 확인했습니다. 무엇을 도와드릴까요?
      model_answers:
        - 24시간 안에 가방을 보내 준다고 했는데 사흘이 지나도록 전화 한 통 없었어요. 옷을 사느라 180달러를 써야 했고요. 그 비용을 보상해 주시고 가방이 정확히 어디 있는지 알려 주세요.
        - 상담원님 개인 잘못이 아닌 건 알지만 사흘 동안 소식이 없는 건 받아들일 수 없어요. 가방은 다음 날 오기로 돼 있었잖아요. 옷을 산 영수증이 있으니 보상해 주시고, 확실한 배송 시간도 알려 주세요.

  - id: en-b2-travel-small-group-tour
    title: A small group of forty
    icon: bus
    register: polite
    partner: Tour company manager
    prompt: You booked a "small-group" tour for eight people at most. There were forty, and the guide skipped the castle to spend two hours at a souvenir shop. Complain about both things and say what would make it right.
    opening_line: Welcome back! I hope you enjoyed the tour?
    objectives:
      - label: { en: Complain about the group size, ko: 인원 문제 항의하기 }
        phrases: [forty|eight, small group]
        follow_up: How was your group?
      - label: { en: Complain about the itinerary, ko: 일정 문제 항의하기 }
        phrases: [castle|souvenir]
        follow_up: Did you get to see everything on the itinerary?
      - label: { en: Ask for a remedy, ko: 보상 요구하기 }
        phrases: [$money_back, another|free|private tour]
        follow_up: What can I do to make it up to you?
    model_answers:
      - To be honest, I'm very disappointed. It was advertised as a group of eight, but there were forty of us. We never even saw the castle, because we spent two hours in a souvenir shop. I think a refund of at least half would be fair.
      - I'm afraid it wasn't what I paid for. With forty people, I could barely hear the guide, and he skipped the castle, which was my whole reason for booking. I'd like either my money back or a private tour tomorrow.
    translation:
      title: 소규모라더니 마흔 명
      prompt: 최대 여덟 명이라는 "소규모" 투어를 예약했는데 마흔 명이었고, 가이드는 성을 건너뛰고 기념품점에서 두 시간을 보냈어요. 두 가지에 대해 항의하고 어떻게 보상받고 싶은지 말하세요.
      opening_line: 잘 다녀오셨어요? 투어는 즐거우셨죠?
      model_answers:
        - 솔직히 많이 실망했어요. 여덟 명이라고 광고했는데 마흔 명이었어요. 기념품점에서 두 시간을 보내느라 성은 보지도 못했고요. 적어도 절반은 환불해 주셔야 맞다고 생각해요.
        - 유감이지만 제가 결제한 상품과 달랐어요. 마흔 명이라 가이드 말은 거의 안 들렸고, 성을 보려고 예약한 건데 정작 거기는 건너뛰었어요. 환불해 주시든지 내일 단독 투어를 해 주셨으면 해요.

  - id: en-b2-travel-dirty-rental-flat
    transfer_of: en-b2-travel-sea-view-parking-lot
    title: Not like the photos
    icon: home
    register: polite
    partner: Apartment host
    prompt: You arrive at a vacation rental after paying a $70 cleaning fee. The sheets are dirty, the trash is full, and the advertised washing machine doesn't work. The host calls to see how you are doing. Complain about the cleaning and the machine, and ask for a remedy.
    opening_line: Hi! Did you get in all right? Isn't it a lovely place?
    objectives:
      - label: { en: Complain about the cleaning, ko: 청소 상태 항의하기 }
        phrases: [sheet|trash|dirty|bedding|filthy|bed|bin|mess|towel, not been cleaned, not clean]
        follow_up: Is everything clean and tidy?
      - label: { en: Complain about the machine, ko: 세탁기 고장 항의하기 }
        phrases: [washing|washer|laundry]
        follow_up: Is everything else working?
      - label: { en: Ask for a remedy, ko: 조치 요구하기 }
        phrases: [$money_back, send|arrange ... cleaner|someone, fix|waive]
        follow_up: What would you like me to do?
    model_answers:
      - We got in, but I'm not happy with the state of it. The sheets have been slept in, the trash is full, and the washing machine you advertised doesn't work. Could you send someone to take care of it all today and refund the cleaning fee?
      - I'm afraid it clearly hasn't been cleaned, even though we were charged seventy dollars for that. The washer is broken too, and we chose this place because of it. I expect both to be fixed by tonight, or we'll need our money back.
    translation:
      title: 사진과 다른 숙소
      prompt: 청소비 70달러를 내고 숙소에 도착했는데 침구는 더럽고 쓰레기통은 꽉 차 있고 광고에 있던 세탁기는 고장이에요. 마침 호스트가 안부 전화를 했어요. 청소와 세탁기에 대해 항의하고 조치를 요구하세요.
      opening_line: 안녕하세요! 잘 들어가셨어요? 집 예쁘죠?
      model_answers:
        - 들어오긴 했는데 상태가 마음에 들지 않네요. 침구는 누가 쓴 거고 쓰레기통은 가득 찼고, 숙소 소개에 나온 세탁기는 작동이 안 돼요. 오늘 사람을 보내서 전부 해결해 주시고 청소비는 환불해 주시겠어요?
        - 청소비로 70달러를 냈는데 청소가 안 된 게 분명하네요. 세탁기 때문에 이 집을 골랐는데 그것도 고장이고요. 오늘 밤까지 둘 다 해결해 주세요. 아니면 환불받아야겠어요.

  - id: en-b2-travel-charged-for-a-dent
    transfer_of: en-b2-travel-three-days-no-bag
    title: A dent you didn't make
    icon: car
    register: polite
    partner: Car rental representative
    prompt: A week after your trip, the car rental company charged $350 to your card for a dent, without telling you. Your photos show that the dent was there at pickup. Object to the charge, present your evidence and say what you want, and by when.
    opening_line: According to our records, the vehicle came back damaged.
    objectives:
      - label: { en: Object to the charge, ko: 청구에 이의 제기하기 }
        phrases: [charge|fifty & dent|damage|card|notice|telling, take|charge ... without, unacceptable|dispute|object]
        follow_up: So are you disputing the charge?
      - label: { en: Present your evidence, ko: 증거 제시하기 }
        phrases: [photo|evidence|proof]
        follow_up: Do you have any proof that it wasn't your fault?
      - label: { en: Say what you want, ko: 요구 사항 말하기 }
        phrases: [$money_back, reverse|cancel|remove]
        follow_up: What are you asking for?
    model_answers:
      - That dent was already there when I picked up the car, and I have dated photos to prove it. Charging my card three hundred and fifty dollars without notice is simply not acceptable. I'd like a full refund by Friday, please.
      - Then I'm afraid your records are wrong. I've been charged for damage I didn't cause, and nobody even contacted me. I'll email you the pictures I took at pickup, and I expect the charge to be reversed within a week.
    translation:
      title: 내가 내지 않은 흠집
      prompt: 여행 일주일 뒤 렌터카 회사가 아무 말 없이 흠집 수리비 350달러를 카드로 청구했어요. 인수할 때 찍은 사진에는 이미 그 흠집이 있어요. 청구에 이의를 제기하고, 증거를 대고, 원하는 조치와 기한을 말하세요.
      opening_line: 저희 기록으로는 차량이 파손된 채 반납됐습니다.
      model_answers:
        - 그 흠집은 차를 받을 때 이미 있었고 날짜가 찍힌 사진도 있어요. 통보도 없이 카드에 350달러를 청구한 건 도저히 받아들일 수 없어요. 금요일까지 전액 환불해 주세요.
        - 그렇다면 기록이 잘못됐네요. 제가 낸 흠집도 아닌데 수리비가 청구됐고 연락조차 없었어요. 인수할 때 찍은 사진을 보내 드릴 테니 일주일 안에 결제를 취소해 주세요.

  - id: en-b2-travel-first-class-standing
    transfer_of: en-b2-travel-small-group-tour
    title: First class, standing up
    icon: train
    register: polite
    partner: Railway service agent
    prompt: You paid for a reserved first-class seat, but that car was missing from the train. You stood for three hours, and the conductor refused to help. Complain at the service desk about the seat and the service, and ask for compensation.
    opening_line: Next, please. What can I do for you?
    objectives:
      - label: { en: Complain about the seat, ko: 좌석 문제 항의하기 }
        phrases: [first class, stand|stood]
        follow_up: Was there a problem with your trip?
      - label: { en: Complain about the service, ko: 직원 응대에 항의하기 }
        phrases: [conductor|staff]
        follow_up: Did you speak to anyone on board?
      - label: { en: Ask for compensation, ko: 보상 요구하기 }
        phrases: [$money_back, voucher]
        follow_up: And what would you like us to do?
    model_answers:
      - I'd like to make a complaint. I reserved a first-class seat, but that car wasn't on the train, so I stood for three hours. When I asked the conductor for help, he just walked away. I believe I'm entitled to a full refund.
      - I paid for first class and ended up standing next to the restroom the whole way. What made it worse was that your staff refused to look for another seat. Could you tell me how you're going to compensate me for that?
    translation:
      title: 일등석 표로 서서 가다
      prompt: 일등석 지정 좌석을 샀는데 열차에 그 칸이 아예 없었어요. 세 시간을 서서 왔고 차장은 도와주지 않았어요. 고객 센터에서 좌석과 응대에 대해 항의하고 보상을 요구하세요.
      opening_line: 다음 분이요. 무엇을 도와드릴까요?
      model_answers:
        - 항의하러 왔어요. 일등석을 예약했는데 열차에 그 칸이 없어서 세 시간을 서서 왔어요. 차장에게 도움을 청했더니 그냥 가 버리더군요. 전액 환불해 주셔야 한다고 생각합니다.
        - 일등석 요금을 내고 내내 화장실 옆에 서서 왔어요. 더 화가 나는 건 직원이 다른 자리를 찾아봐 주지도 않았다는 거예요. 어떻게 보상해 주실 건지 말씀해 주시겠어요?
