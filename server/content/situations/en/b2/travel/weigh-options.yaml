skill: en-b2-weigh-options
goal: travel
situations:
  - id: en-b2-travel-old-town-or-beach
    title: Old town or beach?
    icon: bed
    register: casual
    partner: Travel companion
    prompt: You and a friend are booking four nights in Lisbon. The hotel in the old town is within walking distance of everything but noisy. The beach apartment is half the price but forty minutes away by train. Weigh each option, then say which you would choose.
    opening_line: I've got both tabs open and I can't decide. Talk me through it.
    objectives:
      - label: { en: Evaluate the hotel, ko: 호텔 따져 보기 }
        phrases: [walk|noisy|noise|loud|central|location|convenient & hotel|town]
        follow_up: What do you think of the hotel?
      - label: { en: Evaluate the apartment, ko: 아파트 따져 보기 }
        phrases: [half|cheap|train|forty|far|save & apartment|beach]
        follow_up: And the place by the beach?
      - label: { en: Give your conclusion, ko: 결론 말하기 }
        phrases: [$verdict]
        follow_up: So which one do I book?
    model_answers:
      - The big advantage of the hotel is that we could walk everywhere, although it might be noisy at night. The apartment is half the price, but we'd spend ages on the train. On balance, I'd go for the hotel and pack earplugs.
      - Staying in the old town is convenient, whereas the beach would be quieter and much cheaper. The downside is the forty-minute ride, but I think the savings outweigh that. Let's take the apartment and spend the difference on food.
    translation:
      title: 구시가지냐 해변이냐
      prompt: 친구와 리스본에서 4박 할 숙소를 예약 중이에요. 구시가지 호텔은 어디든 걸어갈 수 있지만 시끄럽고, 해변 아파트는 반값이지만 기차로 40분 걸려요. 각각의 장단점을 따져 보고 결론을 말하세요.
      opening_line: 두 곳 다 띄워 놨는데 못 고르겠어. 정리 좀 해 줘.
      model_answers:
        - 호텔은 밤에 시끄러울 수 있지만 어디든 걸어 다닐 수 있다는 게 큰 장점이야. 아파트는 반값이지만 기차에서 시간을 한참 보내겠지. 나라면 호텔로 하고 귀마개를 챙기겠어.
        - 구시가지는 편리한 반면 해변은 더 조용하고 훨씬 싸. 40분 이동이 단점이지만 돈을 아끼는 게 더 이득이라고 봐. 아파트로 하고 차액은 먹는 데 쓰자.

  - id: en-b2-travel-package-for-parents
    title: A package tour with Mom?
    icon: people
    register: polite
    partner: Travel agent
    prompt: You are taking your seventy-year-old mother to Italy. A package tour would handle all the transportation but moves fast. Traveling independently means freedom but also a lot of planning. Talk through both with the agent and say which suits you better.
    opening_line: I can arrange either. What are your thoughts so far?
    objectives:
      - label: { en: Evaluate the package, ko: 패키지 따져 보기 }
        phrases:
          - package|tour & transport|transportation|fast|pace|rushed|tiring|schedule|arranged|organised|convenient|care
        follow_up: How do you feel about the package?
      - label: { en: Evaluate going on your own, ko: 자유 여행 따져 보기 }
        phrases: [freedom|flexible|flexibility|planning|independent|independently|ourselves, own pace, on our own]
        follow_up: And going on your own?
      - label: { en: Say which suits you, ko: 더 맞는 쪽 말하기 }
        phrases: [$verdict, suit]
        follow_up: Which way are you leaning?
    model_answers:
      - With a package, all the transportation is taken care of, which is a real plus. The drawback is the pace, since my mother tires easily. Going on our own means more planning for me, but overall I think the freedom is worth it.
      - Traveling independently would let us rest whenever we like. On the other hand, I'd be dragging two suitcases through train stations. The tour may feel rushed, but everything's organized, so I'm leaning toward that if you have a slower one.
    translation:
      title: 어머니와 패키지여행?
      prompt: 일흔이신 어머니를 모시고 이탈리아에 가요. 패키지는 교통편을 다 해결해 주지만 일정이 빠듯하고, 자유 여행은 자유롭지만 준비할 게 많아요. 여행사 직원과 양쪽을 따져 보고 어느 쪽이 더 맞는지 말하세요.
      opening_line: 어느 쪽이든 준비해 드릴 수 있어요. 생각해 보신 건 있으세요?
      model_answers:
        - 패키지는 교통편이 다 해결된다는 게 정말 장점이에요. 단점은 빠듯한 일정이에요. 어머니가 쉽게 지치시거든요. 자유 여행은 제가 준비할 게 많지만 마음대로 다닐 수 있으니 그 정도 수고는 할 만한 것 같아요.
        - 자유 여행은 쉬고 싶을 때 쉴 수 있겠죠. 반면에 제가 가방 두 개를 끌고 기차역을 다녀야 해요. 투어는 빠듯할 수 있어도 다 준비돼 있으니, 좀 여유로운 상품이 있다면 그쪽으로 기울어요.

  - id: en-b2-travel-bumped-for-voucher
    title: Give up your seat for $600?
    icon: airplane
    register: casual
    partner: Your partner
    prompt: You are traveling with your partner, and your flight is overbooked. The airline is offering each of you a $600 voucher and a hotel room to fly tomorrow, but you would lose a day of vacation and a prepaid boat trip. Lay out what you would gain and what you would lose, and make a recommendation.
    opening_line: They need two volunteers in the next five minutes. Should we?
    objectives:
      - label: { en: Say what you would gain, ko: 얻는 것 말하기 }
        phrases:
          - six|twelve hundred
          - free hotel|night|room|flight
          - voucher|hotel|money & gain|get|offer|nice|great|good|tempting|plus|next|another|future|lot|pay|extra & voucher|money
        follow_up: What's in it for us?
      - label: { en: Say what you would lose, ko: 잃는 것 말하기 }
        phrases: [boat, lose|miss|waste|cost ... day]
        follow_up: What would we be giving up?
      - label: { en: Make a recommendation, ko: 제안하기 }
        phrases:
          - overall|recommend|outweigh|ultimately
          - on balance
          - on the whole
          - things considered
          - i|we would|will go|take|stay|keep|say|rather|pass|accept|stick|prefer
          - let us
          - we|you should
          - i think|vote|say|prefer
          - worth it
          - turn ... down
        follow_up: So do we volunteer or not?
    model_answers:
      - On the one hand, twelve hundred dollars in vouchers would pay for our next trip. On the other, we'd lose a whole day and miss the boat tour we've already paid for. All things considered, I'd say we take the offer.
      - The vouchers are tempting, and a free hotel isn't bad either. The catch is that we only have five days off, and the boat trip is what I've been looking forward to most. I don't think it's worth it.
    translation:
      title: 600달러에 좌석 양보?
      prompt: 배우자와 함께 탈 항공편이 초과 예약됐어요. 내일 출발하면 1인당 600달러 바우처와 호텔을 주지만, 휴가 하루와 미리 결제한 보트 투어를 날려요. 얻는 것과 잃는 것을 따져 보고 어떻게 할지 제안하세요.
      opening_line: 5분 안에 자원자 두 명이 필요하대. 우리가 할까?
      model_answers:
        - 바우처 1,200달러면 다음 여행 비용이 나와. 반면에 하루를 통째로 날리고 이미 결제한 보트 투어도 놓치지. 이것저것 따져 보면 제안을 받아들이는 게 좋겠어.
        - 바우처는 솔깃하고 공짜 호텔도 나쁘지 않아. 문제는 휴가가 닷새뿐이고 내가 제일 기대한 게 보트 투어라는 거야. 그럴 가치는 없는 것 같아.

  - id: en-b2-travel-camper-van-iceland
    transfer_of: en-b2-travel-old-town-or-beach
    title: Iceland by camper van
    icon: bonfire
    register: casual
    partner: Friend
    prompt: A friend wants to tour Iceland in a camper van. You could stop anywhere and skip hotel bills, but it would be cold and cramped, with no shower. Go through the pros and cons, and tell her whether you are in.
    opening_line: Ten days, one van, total freedom. What do you say?
    objectives:
      - label: { en: Give the pros, ko: 장점 말하기 }
        phrases: [anywhere|wherever|freedom|flexible|flexibility, save|skip|no|without ... hotel|accommodation]
        follow_up: You can see the appeal, can't you?
      - label: { en: Give the cons, ko: 단점 말하기 }
        phrases: [cold|cramped|shower|freezing|uncomfortable|tiny]
        follow_up: Is anything putting you off?
      - label: { en: Say whether you are in, ko: 함께할지 말하기 }
        phrases: [$verdict, i am in, count me]
        follow_up: So are you in?
    model_answers:
      - I can see the appeal. We could stop wherever we liked and save a fortune on hotels. The downside is that we'd be cold and cramped, with nowhere to shower. Still, on balance I'm in, as long as we spend one night in a hotel halfway through.
      - The freedom is definitely the best part, especially if the northern lights come out. But ten freezing nights without a shower is a pretty big drawback. For me, the discomfort outweighs the savings, so I'd rather stay in guesthouses.
    translation:
      title: 캠핑카로 아이슬란드
      prompt: 친구가 캠핑카로 아이슬란드를 돌자고 해요. 어디서든 멈출 수 있고 숙박비도 안 들지만, 춥고 비좁고 샤워실도 없어요. 장단점을 짚어 보고 함께할지 말하세요.
      opening_line: 열흘, 캠핑카 한 대, 완전한 자유. 어때?
      model_answers:
        - 끌리긴 해. 아무 데서나 멈출 수 있고 숙박비도 엄청 아끼잖아. 단점은 춥고 비좁고 씻을 데가 없다는 거지. 그래도 중간에 하루만 호텔에서 잔다면 난 갈게.
        - 자유롭다는 게 확실히 제일 좋은 점이지. 오로라라도 뜨면 더 그렇고. 그런데 샤워도 못 하고 열흘 밤을 떠는 건 꽤 큰 단점이야. 난 아끼는 돈보다 불편함이 커서 게스트하우스가 낫겠어.

  - id: en-b2-travel-jeju-in-winter
    transfer_of: en-b2-travel-package-for-parents
    title: Jeju in the off-season
    icon: partly-sunny
    register: polite
    partner: Colleague from abroad
    prompt: A colleague is considering Jeju in January instead of August. Winter means low prices and no crowds, but strong winds can cancel flights and it is too cold to swim. Give him a balanced picture and your overall recommendation.
    opening_line: Is January a smart move or a terrible idea?
    objectives:
      - label: { en: Give the advantages of winter, ko: 겨울의 장점 말하기 }
        phrases: [cheap|price|crowd|crowded|quiet|peaceful|tourist]
        follow_up: What's good about going then?
      - label: { en: Give the disadvantages, ko: 단점 말하기 }
        phrases: [wind|windy|cancel|cold|swim|weather]
        follow_up: Is there a catch?
      - label: { en: Give your recommendation, ko: 추천하기 }
        phrases: [$verdict, if you ... go]
        follow_up: What would you do?
    model_answers:
      - There are pros and cons. In January, hotels are far cheaper and you'll have the trails to yourself. However, it's too cold to swim, and the wind sometimes grounds flights. Overall, I'd go in winter, but leave an extra day at the end.
      - The main benefit is that you avoid the summer crowds and prices. The trade-off is the weather, since your flight could be canceled and the beaches will be freezing. If swimming matters to you, August is the better choice. Otherwise, I'd go in January.
    translation:
      title: 비수기의 제주
      prompt: 외국인 동료가 8월 대신 1월에 제주에 갈까 고민해요. 겨울엔 싸고 한적하지만 강풍으로 결항될 수 있고 수영하기엔 너무 추워요. 양쪽을 균형 있게 설명하고 어느 쪽이 나은지 추천하세요.
      opening_line: 1월에 가는 게 잘하는 걸까요, 괜한 짓일까요?
      model_answers:
        - 장단점이 있어요. 1월엔 호텔이 훨씬 싸고 산책로도 독차지할 수 있어요. 하지만 수영하기엔 너무 춥고 바람 때문에 비행기가 못 뜰 때도 있어요. 그래도 저라면 겨울에 가되 마지막에 하루 여유를 두겠어요.
        - 가장 큰 이점은 여름의 인파와 물가를 피한다는 거예요. 대신 날씨를 감수해야 해요. 결항될 수도 있고 해변은 몹시 추울 테니까요. 수영이 중요하다면 8월이 더 나아요. 그게 아니라면 저는 1월에 가겠어요.

  - id: en-b2-travel-long-layover
    transfer_of: en-b2-travel-bumped-for-voucher
    title: Seven hours in Istanbul
    icon: time
    register: casual
    partner: Friend on your flight
    prompt: You have a seven-hour layover in Istanbul. Going into the city means seeing the old mosques, but traffic could make you miss your connection. The lounge is safe and restful but boring. Weigh the two and decide.
    opening_line: City or lounge? We need to choose before passport control.
    objectives:
      - label: { en: Evaluate going into the city, ko: 시내 관광 따져 보기 }
        phrases: [mosque|traffic|sightseeing|connection, miss flight]
        follow_up: What about going into town?
      - label: { en: Evaluate staying in the lounge, ko: 라운지 이용 따져 보기 }
        phrases: [lounge|airport & safe|rest|restful|relax|sleep|dull|boring|shower|comfortable]
        follow_up: And if we stay here?
      - label: { en: Make a decision, ko: 결정하기 }
        phrases: [$verdict]
        follow_up: So what are we doing?
    model_answers:
      - Seeing the mosques would be amazing, but with the traffic there's a real risk of missing our connection. The lounge is boring, but the upside is that we could shower and sleep. On balance, I think we should stay here.
      - The lounge is the safer option, whereas the city is something we'd actually remember. Traffic is the obvious drawback, but we could get around that by taking the metro. When will we be here again? Let's go for it.
    translation:
      title: 이스탄불에서 일곱 시간
      prompt: 이스탄불에서 일곱 시간 경유해요. 시내에 나가면 오래된 모스크를 볼 수 있지만 길이 막히면 연결편을 놓칠 수 있어요. 라운지는 안전하고 편하지만 지루해요. 둘을 따져 보고 결정하세요.
      opening_line: 시내야, 라운지야? 입국 심사 전에 정해야 해.
      model_answers:
        - 모스크를 보면 정말 좋겠지만 길이 막혀서 연결편을 놓칠 위험이 커. 라운지는 지루해도 씻고 잘 수 있다는 게 장점이지. 아무래도 여기 있는 게 좋겠어.
        - 라운지가 더 안전한 선택인 반면 시내는 정말 기억에 남을 거야. 교통 체증이 분명 단점이지만 지하철을 타면 피할 수 있어. 언제 또 여길 오겠어? 가 보자.
