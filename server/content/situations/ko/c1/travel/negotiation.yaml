skill: ko-c1-negotiation
goal: travel
situations:
  - id: ko-c1-travel-month-on-jeju
    title: 제주 한 달 살기
    icon: home
    register: polite
    partner: 독채 민박 주인
    prompt: 비수기에 제주 독채를 한 달 빌리려는데 주인은 공과금 별도로 200만 원을 불러요. 예산은 170만 원이에요. 원하는 금액을 근거와 함께 제시하고, 선불 같은 양보를 제안하고, 공과금 조건도 조율하세요.
    opening_line: 하루씩 받는 것에 비하면 이백도 많이 빼 드린 거예요.
    objectives:
      - label: { en: Name and justify your price, ko: 금액과 근거 제시하기 }
        phrases: ["170", 백칠십, 비수기, 예산, 시세, 만 원, 가격, 겨울, 장기]
        follow_up: 얼마를 생각하셨는데요?
      - label: { en: Offer a concession, ko: 양보안 제시하기 }
        phrases: [선불, 한꺼번에, 미리, 청소, 후기, 현금, 일시불, 입금, 선금, 전액, 깨끗, 관리, 홍보]
        follow_up: 깎아 드리면 저한테는 뭐가 좋은데요?
      - label: { en: Settle the utilities, ko: 공과금 조율하기 }
        phrases: [공과금, 난방비, 전기, 가스, 관리비, 수도, 포함, 요금]
        follow_up: 공과금은 어떻게 하실래요?
    model_answers:
      - 많이 배려해 주신 건 알지만 비수기에 한 달을 통째로 채우는 거잖아요. 백칠십만 원에 맞춰 주신다면 오늘 전액을 선불로 드릴 의향이 있어요. 공과금은 십만 원까지 포함하되 넘는 만큼은 제가 부담하는 걸로 하면 어떨까요?
      - 집은 마음에 쏙 드는데 예산을 조금 넘네요. 손님이 적은 비수기니까 백칠십까지 안 될까요? 그 대신 중간 청소와 침구 교체는 안 해 주셔도 돼요. 공과금은 나가는 날 계량기를 같이 보고 쓴 만큼만 정산하면 좋겠어요.
    translation:
      title: A month on Jeju
      prompt: You want a Jeju cottage for a month off season. The owner asks 2 million won plus utilities; your budget is 1.7 million. Name and justify your price, offer a concession such as prepayment, and settle the utilities.
      opening_line: Compared with the nightly rate, two million is already a big discount.
      model_answers:
        - I know you've been generous, but I'd be filling a whole month off season. If you can do 1.7 million, I'm willing to pay it all today. What if utilities are included up to 100,000 and I cover the excess?
        - I love the house, but it's a little over budget. As it's the quiet off season, could you do 1.7 million? In return, you can skip the cleaning and linen changes. For utilities, I'd like us to read the meters together when I leave and settle only what I've used.

  - id: ko-c1-travel-overbooked-flight
    title: 좌석을 양보하는 조건
    icon: airplane
    register: formal
    partner: 항공사 탑승구 책임자
    prompt: 초과 예약으로 항공사가 내일 편으로 옮길 승객을 찾으며 10만 원짜리 상품권을 제시합니다. 하루 늦어질 때의 손해를 설명하고, 숙박과 보상에 대한 조건을 걸어 격식 있게 협상하세요.
    opening_line: 내일 아침 편으로 옮겨 주시면 십만 원 상품권을 드리겠습니다.
    objectives:
      - label: { en: Explain what it costs you, ko: 손해 설명하기 }
        phrases: [일정, 휴가, 손해, 포기, 회의, 약속, 늦다, 출근, 하루 ... 늦다|날리다|잃다|버리다|미루다, 예약 ... 취소|날리다|놓치다]
        follow_up: 하루 늦어지면 곤란하십니까?
      - label: { en: Set a lodging condition, ko: 숙박 조건 걸기 }
        phrases: [호텔, 숙박, 숙소, 잠자리, 방, 묵다, 식사]
        follow_up: 오늘 밤 묵으실 곳은 있으십니까?
      - label: { en: Bargain over compensation, ko: 보상 협상하기 }
        phrases: [현금, 마일리지, 승급, 비즈니스, 업그레이드, 보상, 상품권, 만 원, 금액, 라운지, 항공권]
        follow_up: 보상은 어느 정도를 생각하십니까?
    model_answers:
      - 협조할 의향은 있습니다만 휴가 하루와 현지 예약을 포기해야 해서 그 정도로는 어렵습니다. 오늘 묵을 호텔을 제공하고 내일 좌석을 비즈니스석으로 올려 주신다면 상품권은 받지 않고 지금 바로 자리를 양보하겠습니다.
      - 사정은 이해합니다. 다만 하루 일정을 통째로 취소해야 하는 손해에 비하면 보상이 다소 부족합니다. 공항 근처 숙박을 해결해 주신다는 전제로, 상품권 대신 현금 삼십만 원 선에서 정리하면 어떻겠습니까? 그 조건이라면 제 일행도 설득해 보겠습니다.
    translation:
      title: The price of your seat
      prompt: An overbooked airline offers a 100,000-won voucher to anyone who will fly tomorrow. Explain what a day's delay costs you, and formally negotiate lodging and compensation.
      opening_line: If you move to tomorrow morning's flight, we'll give you a 100,000-won voucher.
      model_answers:
        - I'm willing to help, but I'd lose a day's holiday and a booking, so that isn't enough. If you provide a hotel tonight and business class tomorrow, I'll forgo the voucher and give up my seat right now.
        - I understand your position, but the offer is rather low when I'd have to cancel a whole day's plans. Provided you arrange a room near the airport, could we settle at 300,000 in cash instead of the voucher? On those terms I'll persuade my companion too.

  - id: ko-c1-travel-antique-chest
    title: 인사동의 반닫이
    icon: cube
    register: polite
    partner: 고가구점 주인
    prompt: 인사동에서 120만 원짜리 반닫이를 발견했는데 경첩이 하나 상했고 해외 배송비도 따로예요. 물건을 깎아내리지 않으면서 흠을 근거로 값을 흥정하고, 배송 조건을 조율하고, 내가 양보할 것도 제시하세요.
    opening_line: 백 년 된 물건이에요. 이런 건 값을 깎는 게 아닙니다.
    objectives:
      - label: { en: Use the flaw to bargain, ko: 흠을 근거로 흥정하기 }
        phrases: [경첩, 수리, 흠, 상하다, 손보다, 깎다, 만 원, 고장, 망가지다, 할인]
        follow_up: 어디 마음에 걸리는 데라도 있으세요?
      - label: { en: Negotiate shipping, ko: 배송 조건 조율하기 }
        phrases: [배송, 운송, 포장, 보내다, 택배, 해외, 운임]
        follow_up: 배송은 어떻게 하시게요?
      - label: { en: Offer something in return, ko: 양보안 제시하기 }
        phrases: [현금, 소반, 같이 사다, 함께 사다, 바로, 오늘, 직접, 소개, 지금, 결제, 구매]
        follow_up: 저만 양보하라는 말씀이세요?
    model_answers:
      - 귀한 물건인 줄 아니까 이렇게 못 떠나고 있죠. 다만 경첩을 손보려면 따로 비용이 들잖아요. 배송비까지 포함해서 백이십에 맞춰 주신다면 더 말씀 안 드리고 이 자리에서 바로 현금으로 계산할게요.
      - 나뭇결이 정말 곱네요. 경첩 수리는 제가 알아서 하는 조건으로 백만 원 선에서 안 될까요? 배송비는 따로 내더라도 포장은 무료로 해 주셨으면 해요. 그렇게 해 주시면 아까 본 저 소반도 같이 살게요.
    translation:
      title: An antique chest in Insadong
      prompt: In Insadong you find a chest for 1.2 million won, with one damaged hinge and shipping extra. Without belittling it, use the flaw to bargain, negotiate shipping and offer something in return.
      opening_line: It's a hundred years old. You don't haggle over a piece like this.
      model_answers:
        - I know it's precious; that's why I can't walk away. But the hinge will cost something to mend. If you make it 1.2 million including shipping, I'll say no more and pay cash on the spot.
        - The grain is beautiful. Could you do around a million if I see to the hinge myself? Even if shipping is extra, I'd like the packing to be free. Do that and I'll take the little table I saw too.

  - id: ko-c1-travel-group-cancellation
    transfer_of: ko-c1-travel-month-on-jeju
    title: 줄어든 단체 예약
    icon: people
    register: formal
    partner: 리조트 예약 실장
    prompt: 동호회 여행 인원이 서른 명에서 스무 명으로 줄었는데 리조트는 취소 객실에 위약금 50%를 요구합니다. 위약금 조정을 요청하고, 식사 이용이나 재방문을 대가로 제시하고, 확정 시한을 격식 있게 제안하세요.
    opening_line: 일주일 전에 취소하시면 규정상 객실 요금의 절반을 부담하셔야 합니다.
    objectives:
      - label: { en: Ask to adjust the penalty, ko: 위약금 조정 요청하기 }
        phrases: [위약금, 수수료, 면제, 취소, 퍼센트, 낮추다, 줄이다, 감면]
        follow_up: 그럼 규정대로 위약금을 청구해도 되겠습니까?
      - label: { en: Offer business in return, ko: 대가 제시하기 }
        phrases: [식사, 저녁, 연회, 재방문, 다음|가을|내년 행사|모임|여행, 조식, 식당, 바비큐, 이용, 다시 오다, 정기]
        follow_up: 저희에게는 어떤 이점이 있습니까?
      - label: { en: Propose a deadline, ko: 확정 시한 제안하기 }
        phrases: [$day, 확정, 결정, 답변, 까지]
        follow_up: 언제까지 결정해 주시겠습니까?
    model_answers:
      - 규정은 충분히 존중합니다. 다만 위약금을 면제해 주신다면 밖에서 하려던 저녁 식사 두 번을 모두 리조트에서 하겠습니다. 매출로 보면 오히려 이득이실 겁니다. 동의해 주시면 최종 명단과 잔금은 내일까지 보내 드리겠습니다.
      - 저희 사정으로 생긴 일이니 전혀 안 내겠다는 것은 아닙니다. 위약금은 내되 그 금액을 가을 행사의 계약금으로 전환해 주시면 어떻겠습니까? 그 조건이라면 금요일까지 다음 날짜를 확정해서 재방문을 약속드릴 용의가 있습니다.
    translation:
      title: A shrinking group booking
      prompt: Your club trip has shrunk from thirty to twenty, and the resort wants a 50% penalty on cancelled rooms. Formally ask to adjust it, offer meals or a return visit in exchange, and propose a deadline.
      opening_line: For cancellations a week ahead, our policy is to charge half the room rate.
      model_answers:
        - I respect your terms. But if you waive the penalty, we'll hold both dinners here instead of eating out, which should earn you more. If you agree, I'll send the final list and balance by tomorrow.
        - This is our doing, so I'm not refusing to pay. What if we pay the penalty but you credit it as the deposit for our autumn event? On those terms I'm prepared to fix a date by Friday and commit to returning.

  - id: ko-c1-travel-day-taxi
    transfer_of: ko-c1-travel-overbooked-flight
    title: 택시 하루 대절
    icon: car
    register: polite
    partner: 관광 택시 기사
    prompt: 남해에서 택시를 하루 대절하려 해요. 기사님은 여덟 시간에 25만 원을 부르지만 나는 해 질 녘까지 다섯 시간만 타면 돼요. 시간과 요금을 협상하고, 기사님께 득이 될 조건도 내놓으세요.
    opening_line: 반나절만 뛰어도 하루 장사는 접는 거라 값은 똑같아요.
    objectives:
      - label: { en: Negotiate the hours, ko: 시간 협상하기 }
        phrases: [다섯 시간, 오후, 일몰, 노을, 해 지다, $clock_time, $number 시간, 해 질, 저녁]
        follow_up: 몇 시부터 몇 시까지 쓰시게요?
      - label: { en: Propose a fare, ko: 요금 제안하기 }
        phrases: [$number 원, 만 원, 요금, 가격, 비용]
        follow_up: 얼마를 생각하세요?
      - label: { en: Offer a benefit, ko: 득이 될 조건 제시하기 }
        phrases: [오전, 주차, 내일, 터미널, 영업, 다른 손님, 저녁값, 통행료, 점심, 식사, 소개, 후기, 현금, 기름값]
        follow_up: 그럼 제가 손해 아닌가요?
    model_answers:
      - 그러면 오전에는 평소대로 영업하시고 두 시부터 일몰까지만 저희와 다니시는 건 어떠세요? 하루를 다 비우시는 게 아니니까 십육만 원 선에서 맞춰 주시면 좋겠어요. 그 대신 주차비는 전부 저희가 따로 낼게요.
      - 기사님 말씀도 이해가 가요. 그래도 실제로 타는 건 오후에 다섯 시간뿐이잖아요. 노을 보고 숙소에 내려 주시는 조건으로 십팔만 원에 해 주신다면, 내일 터미널 갈 때도 다른 차 안 부르고 기사님께 연락드릴게요.
    translation:
      title: A taxi for the day
      prompt: You want a taxi for a day in Namhae. The driver asks 250,000 won for eight hours; you need only five, ending at sunset. Negotiate hours and fare, and offer something that benefits the driver.
      opening_line: Even half a day costs me the day's trade, so the price is the same.
      model_answers:
        - Then how about working as usual in the morning and driving us from two until sunset? As you won't lose the whole day, I'd hope for around 160,000. In return we'll pay all the parking.
        - I see your point, but we'd only ride for five hours in the afternoon. If you'll do 180,000, dropping us at our guesthouse after sunset, I'll call you for the ride to the terminal tomorrow too.

  - id: ko-c1-travel-photo-for-stay
    transfer_of: ko-c1-travel-antique-chest
    title: 사진과 숙박의 교환
    icon: camera
    register: polite
    partner: 한옥 호텔 대표
    prompt: 여행 사진가로 일하는데 한 한옥 호텔이 1박을 제공할 테니 사진 50장과 모든 권리를 달라고 해요. 숙박 일수, 사진 수량, 사용 범위를 놓고 서로 득이 되도록 협상하세요.
    opening_line: 하룻밤 모실 테니 오십 장 정도 찍어서 저작권까지 넘겨주시면 돼요.
    objectives:
      - label: { en: Negotiate the nights, ko: 숙박 일수 협상하기 }
        phrases: [$number 박, 이틀, 사흘, 하룻밤, 숙박, $number 일, 묵다, 밤]
        follow_up: 숙박은 하룻밤이면 되겠죠?
      - label: { en: Negotiate the quantity, ko: 사진 수량 협상하기 }
        phrases: [$number 장, 수량, 장수, 사진 수, 줄이다]
        follow_up: 사진은 몇 장까지 되나요?
      - label: { en: Limit the rights, ko: 사용 범위 정하기 }
        phrases: [저작권, 사용, 권리, 홈페이지, 광고, 출처, 홍보, SNS, 상업, 용도, 라이선스]
        follow_up: 사진은 저희 마음대로 써도 되죠?
    model_answers:
      - 제안은 반갑지만 새벽 풍경과 야경까지 담으려면 이틀 밤은 묵어야 해요. 그렇게 해 주신다면 보정한 사진 서른 장을 드릴게요. 저작권은 제가 갖되 홈페이지에는 기간 제한 없이 쓰시는 걸로 하면 서로 손해가 없을 것 같은데요.
      - 하룻밤 숙박에 권리를 전부 넘기는 건 저한테 손해가 너무 커요. 숙박이 하루뿐이라면 열다섯 장을 일 년간 사용하시는 선이 적당해요. 대신 제 계정에도 호텔을 소개해 드리고, 광고에 쓰실 때만 따로 협의하면 어떨까요?
    translation:
      title: Photos for a stay
      prompt: A hanok hotel offers you, a travel photographer, one night in exchange for fifty photos and all rights. Negotiate nights, quantity and usage so that both sides gain.
      opening_line: We'll host you for a night; just shoot about fifty and sign over the copyright.
      model_answers:
        - I welcome the offer, but to get dawn and night shots I need two nights. If you agree, I'll deliver thirty edited photos. I'd keep the copyright while you use them on your site indefinitely, so neither of us loses.
        - Full rights are too much to trade for one night. If it stays at one, fifteen photos for a year's use is fair. In return I'll feature the hotel on my account, and we'd only renegotiate for advertising.
