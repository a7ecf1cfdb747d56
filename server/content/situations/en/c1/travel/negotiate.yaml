skill: en-c1-negotiate
goal: travel
situations:
  - id: en-c1-travel-month-long-stay
    title: A month at the guesthouse
    icon: home
    register: polite
    partner: Guesthouse owner
    prompt: You want to stay a month at a half-empty guesthouse in the off-season. The owner quotes $60 a night, and your limit is about $40. You could pay up front and do without daily cleaning. Make the case for a lower rate, name your figure, and offer something in exchange.
    opening_line: Sixty is what everyone pays, whether it's one night or thirty.
    objectives:
      - label: { en: Make the case for a lower rate, ko: 할인 근거 대기 }
        phrases:
          - off-season|empty|guaranteed|vacant|occupancy
          - low|quiet|slow season
          - whole|full|entire month
          - thirty nights
          - long-term|occupied|unoccupied|steady
          - long|extended stay
        follow_up: Is there any reason I should charge you less than everyone else?
      - label: { en: Name your figure, ko: 금액 제시하기 }
        phrases: [forty|thousand, thirty five|eight, twelve hundred, nightly & $number]
        follow_up: What did you have in mind?
      - label: { en: Offer something in exchange, ko: 맞바꿀 조건 제안하기 }
        phrases: [upfront|advance|cleaning|housekeeping|cash, up front, prepay|linen|towel|lump]
        follow_up: And what's in it for me?
    model_answers:
      - I understand that, and in the summer I wouldn't dream of asking. But it's the off-season, and I'd be guaranteeing you thirty nights in a room that might otherwise sit empty. If you could come down to forty, I'd be prepared to pay the whole month up front and do without daily cleaning.
      - It's a fair price for a short stay, but a full month is a different proposition, especially when things are quiet. Would you consider twelve hundred in total? In return, I'd settle the bill in advance and take care of my own housekeeping, so I'd cost you next to nothing.
    translation:
      title: 게스트하우스 한 달 살기
      prompt: 비수기라 절반이 빈 게스트하우스에 한 달 묵고 싶어요. 주인은 1박 60달러를 부르고 내 한도는 40달러쯤이에요. 선불로 낼 수 있고 매일 청소도 필요 없어요. 할인의 근거를 대고, 금액을 제시하고, 대신 해 줄 수 있는 것을 제안하세요.
      opening_line: 하루를 묵든 한 달을 묵든 다들 60달러를 내세요.
      model_answers:
        - 그렇죠. 여름이라면 여쭤볼 생각도 안 했을 거예요. 하지만 지금은 비수기고, 비어 있을지도 모를 방을 30일 내내 채워 드리는 거잖아요. 40달러로 낮춰 주시면 한 달 치를 선불로 내고 매일 청소도 받지 않을게요.
        - 짧게 묵는다면 적당한 가격이지만 한 달 내내라면 얘기가 좀 다르죠. 특히 한산할 때는요. 전부 해서 1,200달러는 어떠세요? 대신 미리 정산하고 방 정리도 직접 할 테니 드는 비용이 거의 없으실 거예요.

  - id: en-c1-travel-volunteer-to-be-bumped
    title: Naming your price at the gate
    icon: airplane
    register: polite
    partner: Gate agent
    prompt: The airline urgently needs your seat on an overbooked long-haul flight and offers a $300 voucher. You could fly tomorrow, but you rarely use this airline. Explain why the offer falls short, set out what you would accept, and make clear what you are giving in return.
    opening_line: I can do a three-hundred-dollar voucher. Can I count on you?
    objectives:
      - label: { en: Explain why it falls short, ko: 부족한 이유 설명하기 }
        phrases:
          - voucher & rarely|hardly|seldom|never|use|little|expire|worth|day
          - voucher & useless|frequent|appeal|value|good
        follow_up: Is there any reason the voucher wouldn't work for you?
      - label: { en: Set out your terms, ko: 조건 제시하기 }
        phrases: [cash|hotel|upgrade|business|lounge|meal|accommodation, transfer|dinner|taxi]
        follow_up: What would it take?
      - label: { en: Say what you give in return, ko: 해 줄 일 밝히기 }
        phrases:
          - tomorrow|volunteer
          - give ... seat
          - later|next|morning flight
          - seat is yours
          - rebook|overnight
          - stay behind
        follow_up: If we can agree on terms, will you give up your seat?
    model_answers:
      - I'd like to help, but a voucher isn't worth much to me, since I rarely fly with you, and I'd be losing an entire day. If you could make it five hundred in cash and cover a hotel for tonight, I'd be happy to give up my seat and travel tomorrow.
      - Possibly, though not on those terms, as the voucher would probably expire before I used it. Is there any chance of an upgrade? I'd be willing to take the morning flight, provided that it's in business class and you arrange a hotel. If there's a spare seat, that costs you very little, and it solves your problem right now.
    translation:
      title: 탑승구에서의 협상
      prompt: 초과 예약된 장거리 항공편에서 항공사가 급히 좌석을 양보해 달라며 300달러 바우처를 제안해요. 내일 가도 되지만 이 항공사는 거의 이용하지 않아요. 제안이 왜 부족한지, 어떤 조건이면 받아들일지, 대신 무엇을 해 줄지 밝히세요.
      opening_line: 300달러 바우처를 드릴 수 있습니다. 양보해 주시겠어요?
      model_answers:
        - 도와드리고 싶지만 이 항공사를 거의 안 타서 바우처는 저한테 별 쓸모가 없고, 하루를 통째로 날리게 돼요. 현금 500달러로 해 주시고 오늘 밤 호텔을 잡아 주시면 기꺼이 좌석을 양보하고 내일 가겠습니다.
        - 가능은 한데 그 조건으로는 어렵겠어요. 바우처는 쓰기도 전에 만료될 테니까요. 좌석 승급은 가능할까요? 비즈니스석으로 해 주시고 숙소를 마련해 주신다면 아침 비행기를 타겠습니다. 빈자리만 있다면 항공사는 비용이 거의 안 들고 문제는 당장 해결되잖아요.

  - id: en-c1-travel-handwoven-rugs
    title: Two rugs and the shipping
    icon: pricetags
    register: polite
    partner: Carpet dealer
    prompt: A dealer is asking $900 for a handwoven rug that you love. You have seen comparable ones for $650, and you might take a smaller one too if he shipped both. Challenge the price without insulting the workmanship, make a counteroffer, and use the second rug as leverage.
    opening_line: Six months of work, my friend. At nine hundred, it's a gift.
    objectives:
      - label: { en: Challenge the price, ko: 가격에 이의 제기하기 }
        phrases: [comparable|similar|elsewhere|budget|steep, six ... fifty, overpriced|cheaper|stall, price ... high]
        follow_up: You won't find this quality for less.
      - label: { en: Make a counteroffer, ko: 역제안하기 }
        phrases: [seven|eight|thousand, $number for ... both|pair|two, offer|pay|say $number, counteroffer]
        follow_up: So what is your price?
      - label: { en: Use the second rug as leverage, ko: 두 번째 양탄자 활용하기 }
        phrases: [smaller|second|ship|shipping|pair, small one|rug, both|bundle|delivery]
        follow_up: For just one rug, why should I lower my price?
    model_answers:
      - The workmanship is exquisite, and I don't want to undervalue it. That said, I've seen comparable pieces for around six fifty, so nine hundred is hard to justify. Suppose I took the smaller one as well. Would you consider a thousand for the pair, on the understanding that you cover the shipping?
      - I don't doubt it, and it's the loveliest I've seen all week. Unfortunately, it's well beyond my budget, and similar rugs are going for considerably less. I could stretch to seven hundred. And if you were willing to ship to Seoul for free, I'd take that second one off your hands today, too.
    translation:
      title: 양탄자 두 장과 배송비
      prompt: 상인이 마음에 쏙 드는 수제 양탄자에 900달러를 불러요. 비슷한 것을 650달러에 본 적이 있고, 배송을 해 준다면 작은 것도 하나 더 살 생각이 있어요. 솜씨를 깎아내리지 않으면서 가격에 이의를 제기하고, 역제안을 하고, 두 번째 양탄자를 협상 카드로 쓰세요.
      opening_line: 여섯 달 걸린 작품입니다, 손님. 900달러면 거저예요.
      model_answers:
        - 솜씨는 정말 훌륭하고 그걸 깎아내릴 생각은 없어요. 다만 비슷한 물건을 650달러쯤에 봐서 900달러는 납득하기 어렵네요. 그럼 작은 것도 같이 살 테니 배송을 맡아 주시는 조건으로 두 장에 1,000달러는 어떠세요?
        - 그러시겠죠. 이번 주에 본 것 중 가장 아름다워요. 아쉽게도 제 예산을 훌쩍 넘고 비슷한 양탄자는 훨씬 싸게 팔리더군요. 700달러까지는 낼 수 있어요. 그리고 서울까지 무료로 보내 주신다면 저것도 오늘 같이 살게요.

  - id: en-c1-travel-driver-for-a-week
    transfer_of: en-c1-travel-month-long-stay
    title: Hiring a driver for the week
    icon: car
    register: polite
    partner: Private driver
    prompt: A driver in Sri Lanka quotes $90 a day, with fuel extra and stops at shops that pay him commission. You need him for seven days, two of them only half days. Propose an all-inclusive price, make dropping the shops a condition, and offer him something that makes it worthwhile.
    opening_line: Ninety a day plus fuel, and I'll show you some very nice gem shops.
    objectives:
      - label: { en: Propose an all-inclusive price, ko: 전부 포함한 금액 제안하기 }
        phrases: [fuel|gas|all-inclusive|flat|inclusive, everything included, petrol|total|package]
        follow_up: What price are you thinking of?
      - label: { en: Make skipping the shops a condition, ko: 가게 방문 제외를 조건으로 걸기 }
        phrases: [shop|shopping|commission, gem|detour]
        follow_up: And you're happy to stop at a few shops along the way?
      - label: { en: Make it worthwhile for him, ko: 기사가 얻을 이득 제시하기 }
        phrases:
          - bonus|tip|review|recommend|guaranteed|advance|upfront|deposit
          - half day
          - up front
          - afternoon off
          - referral|meal|steady
        follow_up: And what's in it for me?
    model_answers:
      - I'd much rather agree on one figure and have no surprises. How about six hundred for the week, fuel included, on condition that we skip the shops? I realize that costs you commission, but two of the seven days are only half days, and I'd gladly pay three hundred up front.
      - Let me suggest something that might suit us both. I'd be prepared to pay a flat eighty-five a day, covering everything, as long as there are no shopping stops. In exchange, you get a full week of guaranteed work, plus a bonus and a glowing review if all goes well.
    translation:
      title: 일주일 전용 기사
      prompt: 스리랑카에서 기사가 하루 90달러에 기름값은 별도이고, 자기에게 수수료를 주는 가게에도 들른다고 해요. 7일간 필요하고 그중 이틀은 반나절이에요. 전부 포함한 금액을 제안하고, 가게 방문 제외를 조건으로 걸고, 기사에게도 이득이 될 것을 제시하세요.
      opening_line: 하루 90달러에 기름값 별도고, 아주 좋은 보석 가게도 안내해 드릴게요.
      model_answers:
        - 총액을 미리 정해서 추가 비용이 없는 편이 훨씬 좋겠어요. 가게는 들르지 않는 조건으로 기름값 포함 일주일에 600달러 어때요? 수수료를 놓치시는 건 알지만 7일 중 이틀은 반나절이고 300달러는 기꺼이 미리 드릴게요.
        - 서로에게 좋을 만한 제안을 할게요. 쇼핑하러 들르지만 않는다면 전부 포함해 하루 85달러를 낼 용의가 있어요. 대신 일주일 내내 일이 보장되고, 잘 끝나면 보너스에 좋은 후기까지 드릴게요.

  - id: en-c1-travel-nonrefundable-villa
    transfer_of: en-c1-travel-volunteer-to-be-bumped
    title: A nonrefundable booking
    icon: calendar
    register: polite
    partner: Resort reservations manager
    prompt: A family emergency means that you can't use your nonrefundable five-night booking in peak season. The resort could easily resell the room, and you could come in November instead. Acknowledge the terms, propose a deal, and show what you are willing to give up.
    opening_line: I do sympathize, but the rate you chose is strictly nonrefundable.
    objectives:
      - label: { en: Acknowledge the terms, ko: 규정 인정하기 }
        phrases:
          - policy|terms|nonrefundable|obligation|rule|entitled
          - not asking|expecting ... refund
          - conditions|signed|agreed
        follow_up: You did accept the conditions when you booked, didn't you?
      - label: { en: Propose a deal, ko: 타협안 내기 }
        phrases:
          - november|credit|resell|rebook|reschedule
          - move|change|transfer ... date|booking|stay
          - voucher|postpone|off-peak
        follow_up: What are you proposing?
      - label: { en: Say what you will give up, ko: 양보할 것 밝히기 }
        phrases:
          - fee|forfeit|difference|release
          - four|three nights
          - give up
          - extra|additional night
          - waive|downgrade|shorter|surcharge
        follow_up: How does that benefit us?
    model_answers:
      - I fully accept the terms, and I'm not asking for my money back. But if I release the room today, you'll almost certainly resell it at the peak rate. In return, would you be willing to move my stay to November? I'd happily forfeit the difference in price, so you'd come out ahead.
      - I realize you're under no obligation here. Still, an empty room helps neither of us, so perhaps there's some middle ground. If you could convert the booking into a credit for the low season, I'd be prepared to pay a change fee and settle for four nights instead of five.
    translation:
      title: 환불 불가 예약
      prompt: 집안에 급한 일이 생겨 성수기의 환불 불가 5박 예약을 쓸 수 없어요. 리조트는 그 방을 쉽게 다시 팔 수 있고 나는 11월에 갈 수 있어요. 규정을 인정하고, 타협안을 내고, 무엇을 양보할지 밝히세요.
      opening_line: 사정은 안타깝지만 선택하신 요금은 환불이 전혀 안 됩니다.
      model_answers:
        - 규정은 전적으로 인정하고 돈을 돌려 달라는 것도 아니에요. 다만 제가 오늘 방을 내놓으면 거의 틀림없이 성수기 요금으로 다시 파실 수 있잖아요. 대신 제 숙박을 11월로 옮겨 주시겠어요? 차액은 기꺼이 포기할 테니 리조트가 이득이에요.
        - 해 주실 의무가 없다는 건 알아요. 그래도 방이 비면 서로 득 될 게 없으니 절충할 여지가 있을 것 같아요. 예약을 비수기에 쓸 수 있는 적립금으로 바꿔 주시면 변경 수수료를 내고 5박 대신 4박만 할게요.

  - id: en-c1-travel-private-boat-charter
    transfer_of: en-c1-travel-handwoven-rugs
    title: The whole boat for eight
    icon: boat
    register: polite
    partner: Boat operator
    prompt: You want a private snorkeling trip for eight people. The operator asks $800, the price of twelve seats, and your group can manage $600. You are flexible about the day and could bring your own lunch and gear. State your budget, offer trade-offs, and try to close the deal.
    opening_line: If you want the boat to yourselves, you pay for all twelve seats.
    objectives:
      - label: { en: State your budget, ko: 예산 밝히기 }
        phrases: [six hundred, ceiling|maximum]
        follow_up: What's your budget?
      - label: { en: Offer trade-offs, ko: 맞바꿀 조건 제시하기 }
        phrases: [lunch|gear|equipment|weekday|quietest|flexible|midweek, mask|fins|picnic|food, any day]
        follow_up: How am I supposed to make up the difference?
      - label: { en: Try to close the deal, ko: 거래 매듭짓기 }
        phrases: [deposit|deal|shake|confirm, book|pay ... now|today|spot, cash|upfront|agreed]
        follow_up: If we can agree on a price, can you book today?
    model_answers:
      - That's reasonable on a day when you'd sell out, but six hundred really is our ceiling. What if we went on whichever day is quietest for you and brought our own lunch and gear? That should close most of the gap. If that works, I can leave a deposit right now.
      - I can see the logic, though I doubt you fill every seat midweek. We can manage six hundred between us. In exchange, we'd be happy to go on a weekday, and you wouldn't need to provide any food or equipment. If you can live with that, we have a deal.
    translation:
      title: 여덟 명이 배 한 척을
      prompt: 여덟 명이 단독 스노클링 투어를 하고 싶어요. 업체는 열두 석 값인 800달러를 부르고 일행은 600달러까지 가능해요. 날짜는 조정할 수 있고 점심과 장비도 가져갈 수 있어요. 예산을 밝히고, 맞바꿀 조건을 제시하고, 거래를 매듭지어 보세요.
      opening_line: 배를 단독으로 쓰시려면 열두 석 값을 다 내셔야 해요.
      model_answers:
        - 자리가 다 차는 날이라면 그럴 만하지만 저희는 정말 600달러가 한계예요. 가장 한가한 날에 가고 점심과 장비를 저희가 가져오면 어떨까요? 그러면 차이가 거의 메워질 거예요. 괜찮으시면 지금 바로 계약금을 낼게요.
        - 무슨 말씀인지는 알겠지만 주중에 자리가 다 차지는 않을 것 같은데요. 저희는 다 합쳐 600달러까지 가능해요. 대신 평일에 가도 좋고 음식이나 장비는 준비하지 않으셔도 돼요. 그 조건이 괜찮으시면 바로 계약하죠.
