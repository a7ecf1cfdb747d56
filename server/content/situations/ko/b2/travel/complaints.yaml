skill: ko-b2-complaints
goal: travel
situations:
  - id: ko-b2-travel-no-sea-view
    title: 바다가 안 보이는 방
    icon: bed
    register: polite
    partner: 호텔 프런트 직원
    prompt: 오만 원을 더 내고 바다 전망 객실을 예약했는데 창밖은 공사장이고 소음도 심해요. 프런트에 예약 내용과 실제의 차이, 겪은 불편을 말하고 조치를 요구하세요.
    opening_line: 네, 프런트입니다. 무엇을 도와드릴까요?
    objectives:
      - label: { en: Say what you booked, ko: 예약 내용 말하기 }
        phrases: [바다, 전망, 오션, 추가 요금, 씨뷰, 오만]
        follow_up: 어떤 객실로 예약하셨습니까?
      - label: { en: Describe the problem, ko: 불편 설명하기 }
        phrases: [공사, 소음, 시끄럽다, 벽, 먼지, 창문]
        follow_up: 어떤 점이 불편하십니까?
      - label: { en: Ask for a remedy, ko: 조치 요구하기 }
        phrases: [바꾸다, 옮기다, 환불, 차액, 돌려주다, 보상, 할인, 변경, 업그레이드]
        follow_up: 어떻게 해 드리면 되겠습니까?
    model_answers:
      - 추가 요금까지 내고 바다 전망으로 예약했는데 창밖으로 공사장만 보여요. 게다가 소음이 심해서 쉴 수가 없네요. 예약한 대로 방을 바꿔 주셨으면 합니다.
      - 바다 전망 객실을 예약했는데 사진과 달리 바다는 전혀 안 보이는 데다가 공사 소리 때문에 창문도 못 열어요. 다른 객실이 없다면 차액 오만 원이라도 환불해 주세요.
    translation:
      title: No sea in the sea view
      prompt: You paid 50,000 won extra for a sea view, but the window faces a noisy building site. Tell reception what you booked and what the problem is, and ask for a remedy.
      opening_line: Reception. How may I help you?
      model_answers:
        - I paid extra for a sea view, but all I can see is a building site. It's also too noisy to rest. I'd like to be moved to the room I booked.
        - I booked a sea-view room, but unlike in the photos there's no sea at all, and the construction noise means I can't open the window. If there's no other room, at least refund the 50,000 won.

  - id: ko-b2-travel-shopping-tour
    title: 쇼핑만 한 관광
    icon: bag-handle
    register: formal
    partner: 여행사 고객 센터 팀장
    prompt: 쇼핑이 없다던 일일 관광에서 인삼 가게에 두 시간이나 머무는 바람에 불국사를 보지 못했습니다. 여행사에 광고와 달랐던 점과 놓친 일정에 대해 격식 있게 항의하고 보상을 요구하세요.
    opening_line: 어제 경주 관광 건으로 연락 주셨다고 들었습니다.
    objectives:
      - label: { en: Say how it differed from the ad, ko: 광고와 다른 점 말하기 }
        phrases: [쇼핑, 인삼, 광고, 가게, 홍보, 상품 설명]
        follow_up: 안내해 드린 내용과 다른 점이 있었습니까?
      - label: { en: Say what you missed, ko: 놓친 일정 말하기 }
        phrases: [불국사, 못 보다|가다, 빠지다, 놓치다, 관광지, 구경, 시간 없다]
        follow_up: 일정에 차질이 있었습니까?
      - label: { en: Ask for compensation, ko: 보상 요구하기 }
        phrases: [환불, 보상, 돌려주다, 배상, 무료, 반환, 책임, 할인]
        follow_up: 저희가 어떻게 해 드리면 되겠습니까?
    model_answers:
      - 광고에는 분명히 쇼핑이 없다고 되어 있었는데 인삼 가게에서 두 시간을 보냈습니다. 그 탓에 가장 기대했던 불국사는 가지도 못했습니다. 요금의 절반을 환불해 주셨으면 합니다.
      - 쇼핑이 없다고 광고해 놓고 인삼 가게에 데려가신 것은 납득하기 어렵습니다. 불국사를 보려고 신청한 상품인데 정작 그곳이 빠졌습니다. 어떻게 보상하실지 이번 주 안으로 답변해 주시기 바랍니다.
    translation:
      title: A tour of the shops
      prompt: A day tour advertised as shopping-free spent two hours in a ginseng shop, so you missed Bulguksa. Complain formally about how it differed from the advert and what you missed, and ask for compensation.
      opening_line: I understand you're calling about yesterday's Gyeongju tour.
      model_answers:
        - The advert clearly said no shopping, yet we spent two hours in a ginseng shop. As a result we never reached Bulguksa, the part I was most looking forward to. I'd like half the fee refunded.
        - Advertising no shopping and then taking us to a ginseng shop is hard to accept. I booked to see Bulguksa, and that was the very thing left out. Please tell me this week how you will compensate me.

  - id: ko-b2-travel-broken-suitcase
    title: 부서져 나온 가방
    icon: briefcase
    register: polite
    partner: 항공사 수하물 담당자
    prompt: 김포공항에서 찾은 가방의 바퀴가 부서져 있어요. 맡길 때는 멀쩡했고 여행은 일주일이나 남았어요. 파손 상태와 그로 인한 불편을 설명하고 보상을 요구하세요.
    opening_line: 바퀴 같은 작은 파손은 보통 저희가 책임지지 않는데요.
    objectives:
      - label: { en: Describe the damage, ko: 파손 상태 설명하기 }
        phrases: [바퀴, 부서지다, 깨지다, 파손, 망가지다, 고장, 빠지다, 손상]
        follow_up: 어느 정도로 파손됐나요?
      - label: { en: Explain the trouble it causes, ko: 불편 설명하기 }
        phrases: [일주일, 여행, 끌다, 들고, 불편, 이동, 무겁다]
        follow_up: 사용은 하실 수 있지 않나요?
      - label: { en: Ask for compensation, ko: 보상 요구하기 }
        phrases: [수리, 보상, 배상, 새 가방, 대체, 교환, 고치다, 변상, 책임, 새것, 물어 주다]
        follow_up: 그럼 어떻게 해 드리면 될까요?
    model_answers:
      - 맡길 때는 멀쩡했는데 바퀴가 완전히 부서져서 나왔어요. 여행이 일주일이나 남았는데 끌 수도 없으니 작은 파손이 아니죠. 수리비를 보상해 주셨으면 합니다.
      - 바퀴가 아예 깨졌어요. 출발 전에 찍은 사진을 보시면 운송 중에 파손된 게 분명해요. 이 무거운 걸 여행 내내 들고 다닐 수는 없잖아요. 오늘 바로 쓸 수 있는 대체 가방을 마련해 주세요.
    translation:
      title: A smashed suitcase
      prompt: Your suitcase came out at Gimpo with a broken wheel. It was fine at check-in and you have a week's travel left. Describe the damage and the trouble it causes, and ask for compensation.
      opening_line: We don't normally cover minor damage such as wheels.
      model_answers:
        - It was fine when I checked it in, and the wheel came out smashed. With a week to go and no way to pull it, that isn't minor. I'd like you to cover the repair.
        - The wheel is completely broken. This photo from before the flight shows it was damaged in transit. I can't carry this heavy thing all trip. Please provide a replacement I can use today.

  - id: ko-b2-travel-dirty-pool-villa
    transfer_of: ko-b2-travel-no-sea-view
    title: 청소 안 된 펜션
    icon: home
    register: polite
    partner: 펜션 사장
    prompt: 수영장 때문에 고른 펜션인데 수영장에는 물이 없고 침구에서는 냄새가 나요. 사장님에게 두 가지 문제에 대해 항의하고, 원하는 조치를 분명히 말하세요.
    opening_line: 입실하셨죠? 뭐 필요한 거 있으세요?
    objectives:
      - label: { en: Complain about the pool, ko: 수영장 문제 말하기 }
        phrases: [수영장, 물 없다, 수영, 풀장]
        follow_up: 시설에 문제가 있나요?
      - label: { en: Complain about the bedding, ko: 침구 문제 말하기 }
        phrases: [침구, 이불, 냄새, 베개, 시트, 침대, 더럽다, 지저분]
        follow_up: 방은 괜찮으시죠?
      - label: { en: Ask for a remedy, ko: 조치 요구하기 }
        phrases: [교체, 환불, 할인, 갈다, 채우다, 청소, 빼 주다, 바꾸다, 보상, 새것, 해결]
        follow_up: 제가 어떻게 해 드릴까요?
    model_answers:
      - 수영장을 쓸 수 있다고 하셔서 예약했는데 물이 하나도 없네요. 이불에서도 냄새가 심하고요. 침구는 당장 교체해 주시고, 수영장을 못 쓰는 만큼 숙박비도 할인해 주세요.
      - 솔직히 많이 실망했어요. 홈페이지와 달리 수영장은 비어 있는 데다가 침구도 안 빤 것 같아요. 한 시간 안에 해결이 안 되면 전액 환불해 주셨으면 합니다.
    translation:
      title: The uncleaned cottage
      prompt: You chose a cottage for its pool, but the pool is empty and the bedding smells. Complain to the owner about both and say clearly what you want done.
      opening_line: You've checked in? Anything you need?
      model_answers:
        - I booked because you said we could use the pool, and there's no water in it. The duvets smell too. Please change the bedding now and reduce the rate, since we can't use the pool.
        - Frankly, I'm very disappointed. Despite what the website shows, the pool is empty, and the bedding seems unwashed. If it isn't fixed in an hour, I'd like a full refund.

  - id: ko-b2-travel-rental-surcharge
    transfer_of: ko-b2-travel-shopping-tour
    title: 렌터카 추가 요금
    icon: car
    register: formal
    partner: 렌터카 지점장
    prompt: 렌터카를 반납한 뒤 연락도 없이 수리비 20만 원이 결제됐습니다. 그 흠집은 빌릴 때부터 있었고 사진도 있습니다. 결제에 대해 격식 있게 항의하고, 증거를 대고, 취소를 요구하세요.
    opening_line: 범퍼에 흠집이 확인돼서 규정대로 청구한 것입니다.
    objectives:
      - label: { en: Object to the charge, ko: 결제에 항의하기 }
        phrases: [결제, 청구, 수리비, 20만, 요금, 돈, 부당, 동의]
        follow_up: 청구 내용에 문제가 있습니까?
      - label: { en: Give your evidence, ko: 증거 대기 }
        phrases: [사진, 원래, 빌릴 때, 증거, 처음부터, 기록, 영상, 이미]
        follow_up: 차를 받으실 때 찍어 두신 사진이 있습니까?
      - label: { en: Ask them to cancel the charge, ko: 취소 요구하기 }
        phrases: [취소, 환불, 돌려주다, 반환, 철회, 환급]
        follow_up: 어떻게 처리해 드리면 되겠습니까?
    model_answers:
      - 그 흠집은 빌릴 때부터 있었고 날짜가 찍힌 사진도 가지고 있습니다. 확인 전화 한 통 없이 이십만 원을 결제하신 것은 부당합니다. 오늘 중으로 취소해 주시기 바랍니다.
      - 반납할 때는 아무 문제가 없다고 하셨는데 이제 와서 수리비를 청구하시니 당황스럽습니다. 차를 받자마자 찍은 사진을 보내 드릴 테니 확인하시고 전액 환불해 주십시오.
    translation:
      title: A surprise rental charge
      prompt: After you returned a hire car, 200,000 won was charged for repairs without notice. The scratch was already there and you have photos. Object formally, give your evidence and ask them to cancel the charge.
      opening_line: We found a scratch on the bumper and charged according to our terms.
      model_answers:
        - That scratch was there when I hired it, and I have dated photos. Charging 200,000 won without so much as a call is unfair. Please cancel it today.
        - You said all was fine when I returned it, so a repair bill now is a shock. I'll send the photos I took at pickup. Please check them and refund me in full.

  - id: ko-b2-travel-early-coach
    transfer_of: ko-b2-travel-broken-suitcase
    title: 먼저 떠난 버스
    icon: bus
    register: polite
    partner: 터미널 매표소 직원
    prompt: 속초행 버스가 예정보다 오 분 일찍 떠나서 놓쳤어요. 그 때문에 예약한 유람선도 못 타게 됐어요. 매표소에 상황과 손해를 설명하고 조치를 요구하세요.
    opening_line: 이미 출발한 버스는 환불이 안 되는데요.
    objectives:
      - label: { en: Say the coach left early, ko: 일찍 떠난 사실 말하기 }
        phrases: [일찍, 먼저, 오 분, 예정, 출발 시간, 정시, 제시간, 시간 전]
        follow_up: 손님이 늦으신 거 아닌가요?
      - label: { en: Explain your loss, ko: 손해 설명하기 }
        phrases: [유람선, 예약, 손해, 배, 일정, 못 타다]
        follow_up: 속초에서 급한 일정이 있으세요?
      - label: { en: Ask for a remedy, ko: 조치 요구하기 }
        phrases: [다음 버스|차, 환불, 보상, 무료, 바꾸다, 책임, 새 표, 배상, 다른 표, 돌려주다, 돈]
        follow_up: 어떻게 해 드릴까요?
    model_answers:
      - 제가 늦은 게 아니라 버스가 오 분 일찍 떠난 거예요. 그 바람에 예약해 둔 유람선까지 못 타게 됐어요. 추가 요금 없이 다음 버스표로 바꿔 주셨으면 합니다.
      - 표에는 열 시 출발이라고 되어 있는데 예정보다 먼저 가 버렸잖아요. 예약해 둔 유람선 요금까지 날리게 생겼어요. 운행 기록을 확인해 보시고 회사에서 보상해 주세요.
    translation:
      title: The coach left early
      prompt: The Sokcho coach left five minutes early, so you missed it and will miss a cruise you booked. Explain what happened and your loss at the ticket office, and ask for a remedy.
      opening_line: We can't refund a coach that has already left.
      model_answers:
        - I wasn't late; the coach left five minutes early. Because of that I'll miss the cruise I booked. I'd like my ticket changed to the next coach free of charge.
        - The ticket says ten o'clock, but it left early. Now I stand to lose the fare for a cruise I booked too. Please check the log and have the company compensate me.
