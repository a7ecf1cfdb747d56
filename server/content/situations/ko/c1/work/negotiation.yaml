skill: ko-c1-negotiation
goal: work
situations:
  - id: ko-c1-work-unit-price
    title: 납품 단가 협상
    icon: stats-chart
    register: formal
    partner: 대형 마트 구매 팀장
    prompt: 대형 마트가 납품 단가를 10% 내리라고 요구합니다. 원자재 가격이 올라 4%가 한계입니다. 수용할 수 있는 선을 근거와 함께 밝히고, 물량이나 계약 기간을 대가로 요구하고, 대금 지급 조건도 격식 있게 조율하세요.
    opening_line: 십 퍼센트가 안 되면 저희도 다른 업체를 알아볼 수밖에 없습니다.
    objectives:
      - label: { en: State and justify your limit, ko: 한계와 근거 밝히기 }
        phrases: [원자재, 원가, 4 퍼센트|프로, 재료값, 한계, 사 퍼센트, 비용, 적자, 인건비, 최대]
        follow_up: 어디까지 가능하십니까?
      - label: { en: Ask for more volume or a longer term, ko: 물량이나 기간 요구하기 }
        phrases: [물량, 발주, 주문량, 계약 기간, 장기, $number 년, 수량, 주문, 연장, 보장]
        follow_up: 물량과 계약 기간은 지금 그대로 두면 되겠습니까?
      - label: { en: Negotiate payment terms, ko: 지급 조건 조율하기 }
        phrases: [대금, 결제, 지급, 정산, 현금, 선금, 입금, 어음]
        follow_up: 대금 지급 조건은 어떻게 하면 되겠습니까?
    model_answers:
      - 오래 거래해 온 만큼 최대한 맞춰 드리고 싶지만 원자재 가격이 올라 십 퍼센트를 내리면 적자입니다. 연간 물량을 이십 퍼센트 늘려 주신다면 사 퍼센트까지 조정할 의향이 있습니다. 단, 대금 지급을 삼십 일 이내로 앞당겨 주시는 조건입니다.
      - 그 수준에 맞추려면 품질을 낮춰야 하는데, 그것은 귀사도 원하지 않으실 겁니다. 원가를 감안해 사 퍼센트 선에서 절충하되 계약을 2년으로 연장하면 어떻겠습니까? 그렇게 해 주시면 대금 지급 기한도 보름 늘려 드리겠습니다.
    translation:
      title: Negotiating the unit price
      prompt: A supermarket chain demands a 10% price cut; with material costs up, 4% is your limit. Formally state and justify your limit, ask for volume or a longer term in return, and negotiate payment terms.
      opening_line: If ten percent is impossible, we'll have to look at other suppliers.
      model_answers:
        - After so long together I want to accommodate you, but with materials up, ten percent means a loss. If you raise annual volume by a fifth, I'm willing to go to four percent, on condition that you pay within thirty days.
        - To reach that we'd have to lower quality, which you wouldn't want either. Given our costs, could we settle at four percent and extend the contract to two years? Then we'd also give you an extra fifteen days to pay.

  - id: ko-c1-work-scope-creep
    title: 늘어나는 요구 사항
    icon: layers
    register: polite
    partner: 의뢰 업체 담당자
    prompt: 홈페이지 제작이 끝나 가는데 의뢰인이 같은 금액과 일정으로 예약 기능까지 넣어 달라고 해요. 계약 범위를 부드럽게 짚고, 비용이나 일정과 맞바꾸는 안을 내고, 내가 양보할 부분도 제시하세요.
    opening_line: 예약 기능 하나만 더 넣어 주세요. 간단한 거니까 오픈 날짜는 그대로죠?
    objectives:
      - label: { en: Point to the agreed scope, ko: 계약 범위 짚기 }
        phrases: [계약, 범위, 견적, 당초, 처음, 합의, 원래, 포함, 약속, 기존]
        follow_up: 그 정도는 포함된 거 아니에요?
      - label: { en: Ask for more money or time, ko: 비용이나 일정과 맞바꾸기 }
        phrases: [비용, 일정, 미루다, 추가, 연장, 오픈, 빼다, $number 주, 금액, 기간, 날짜, 늦추다, 요금]
        follow_up: 그 기능을 넣으면 비용이나 일정이 달라져요?
      - label: { en: Offer a concession, ko: 양보안 제시하기 }
        phrases: [무료, 무상, 할인, 서비스, 받지 않다, 안 받다, 유지 보수, 그냥, 간단, 깎다, 수정, 저렴]
        follow_up: 조금이라도 양보해 주실 수는 없어요?
    model_answers:
      - 필요하신 기능인 건 알겠는데 당초 계약 범위 밖이고 보기보다 손이 많이 가요. 오픈은 예정대로 하되 예약 기능은 별도 비용으로 2주 뒤에 추가하면 어떨까요? 그렇게 해 주시면 석 달 치 유지 보수는 무상으로 해 드릴게요.
      - 원래 계약에 없던 작업이라 같은 금액과 일정으로 그냥 추가하기는 어려워요. 처음 견적에 있던 게시판을 빼는 조건이라면 같은 일정 안에 예약 기능을 넣을 수 있어요. 작업량은 예약 기능 쪽이 더 많지만 그 차액은 따로 받지 않을게요.
    translation:
      title: The ever-growing brief
      prompt: A website is nearly done when the client wants a booking feature for the same fee and date. Gently point to the agreed scope, offer the feature in exchange for more money or time, and offer a concession of your own.
      opening_line: Just add a booking feature. It's simple, so the launch date stands, right?
      model_answers:
        - I see you need it, but it's outside the contract and more work than it looks. What if we launch on time and add booking two weeks later at extra cost? If you agree, I'll give three months' maintenance free.
        - It wasn't in the original contract, so I can't simply add it for the same fee and date. If we drop the forum from the original quote, I can fit booking into the same schedule. It's more work, but I won't charge the difference.

  - id: ko-c1-work-lend-engineer
    title: 인력을 빌려 달라는 팀
    icon: people
    register: polite
    partner: 옆 팀 팀장
    prompt: 옆 팀 팀장이 우리 팀의 핵심 개발자를 두 달간 빌려 달라고 해요. 우리 팀도 다음 달에 출시가 있어요. 팀의 사정을 밝히고, 지원할 수 있는 범위를 제시하고, 그 대가로 필요한 것을 요구하세요.
    opening_line: 김 선임 두 달만 보내 줘요. 본부장님도 우리 프로젝트가 우선이라고 하셨어요.
    objectives:
      - label: { en: State your own constraint, ko: 팀의 사정 밝히기 }
        phrases: [출시, 다음 달, 마감, 우리 팀, 저희 팀, 일정, 바쁘다, 핵심, 중요]
        follow_up: 그쪽은 여유가 좀 있지 않아요?
      - label: { en: Offer limited support, ko: 지원 범위 제시하기 }
        phrases: [$duration, 오전, 오후, 절반, 파견, 주 $number, 일부, 파트타임, 며칠, 이후, 자문]
        follow_up: 어디까지 도와줄 수 있어요?
      - label: { en: Ask for something back, ko: 대가 요구하기 }
        phrases: [테스트, 인력, 디자이너, 예산, 평가, 한 명, 검수, 지원, 인원, 보내 주다, 도움, 대체]
        follow_up: 우리가 뭘 해 주면 돼요?
    model_answers:
      - 급하신 건 알지만 저희도 다음 달이 출시라 두 달 내내 보내기는 어려워요. 출시 전에는 주 이틀만 지원하되 그 뒤 한 달은 전담으로 붙이면 어떨까요? 그 대신 그쪽 테스트 인력 한 명을 이번 달에 보내 주셨으면 해요.
      - 회사 전체로 보면 도와드리는 게 맞죠. 다만 저희도 다음 달이 출시라, 일정이 밀릴 수 있다는 건 본부장님께 같이 말씀드려 주셔야 해요. 그리고 그쪽에서 낸 성과가 김 선임 평가에 반영된다면 우선 삼 주 동안 파견하고 그때 다시 조율할 의향이 있어요.
    translation:
      title: Lending your best engineer
      prompt: Another team's leader wants your key developer for two months, but you launch next month. State your constraint, offer limited support and ask for what you need in return.
      opening_line: Send me Kim for just two months. The division head says our project comes first.
      model_answers:
        - I know it's urgent, but we launch next month, so I can't release him for the whole two months. What about two days a week until launch, then a month full time? In return I'd like one of your testers this month.
        - For the company as a whole, helping is right. But we launch next month, so I'd need you to join me in telling the division head our schedule may slip. And if the work counts in Kim's appraisal, I'm willing to second him for three weeks and then review.

  - id: ko-c1-work-lease-renewal
    transfer_of: ko-c1-work-unit-price
    title: 가게 임대 재계약
    icon: storefront
    register: formal
    partner: 상가 건물주
    prompt: 오 년째 운영하는 가게의 건물주가 재계약 때 월세를 크게 올리겠다고 합니다. 그동안 쌓은 신뢰를 근거로 삼고, 인상 폭이나 시기를 역제안하고, 장기 계약이나 시설 수리를 대가로 내놓으며 격식 있게 협상하세요.
    opening_line: 주변 시세가 많이 올랐습니다. 월 오십만 원은 더 받아야겠습니다.
    objectives:
      - label: { en: Cite your record, ko: 쌓은 신뢰 내세우기 }
        phrases: [오 년, 밀리다, 연체, 그동안, 성실, 어기다, 5년, 신뢰, 꼬박꼬박, 한 번도, 제때]
        follow_up: 시세대로 받겠다는 게 무리입니까?
      - label: { en: Make a counter-offer, ko: 인상안 역제안하기 }
        phrases: [$number 원, 만 원, 단계, 인상, 절반, 퍼센트, 월세, 내년, 동결, 나누다]
        follow_up: 얼마면 되겠습니까?
      - label: { en: Offer something in return, ko: 대가 제시하기 }
        phrases: [장기, 계약 기간, 수리, 보증금, 공사, 화장실, 연장, $number 년 계약, 계약, 인테리어, 시설, 고치다]
        follow_up: 제게는 무슨 이득이 있습니까?
    model_answers:
      - 시세는 저도 압니다만 오 년 동안 월세가 하루도 밀린 적이 없다는 점을 헤아려 주십시오. 올해 이십만 원, 내년에 십만 원을 단계적으로 올리는 선에서 맞춰 주신다면 삼 년 계약을 하겠습니다. 그동안은 공실 걱정도 없으실 겁니다.
      - 그동안 제 건물처럼 관리해 온 것은 잘 아실 겁니다. 한꺼번에 그만큼 오르면 버티기 어렵습니다. 인상 폭을 절반으로 낮춰 주시는 대신 낡은 화장실 수리를 제 비용으로 하면 어떻겠습니까? 건물 가치에도 보탬이 될 것입니다.
    translation:
      title: Renewing the shop lease
      prompt: "After five years, your shop's landlord wants a steep rent rise. Formally negotiate: cite your record, counter on the size or timing, and offer a long lease or repairs in return."
      opening_line: Local rents have risen a lot. I'll need another 500,000 won a month.
      model_answers:
        - I know the market, but please consider that in five years I've never paid a day late. If you'll accept a rise of 200,000 this year and 100,000 next, I'll sign for three years. You'd be spared any vacancy.
        - You know I've kept the place as if it were mine. I can't survive such a rise at once. What if you halve the increase and in return I renovate the old toilets at my expense? It would add to the building's value.

  - id: ko-c1-work-exclusive-rights
    transfer_of: ko-c1-work-scope-creep
    title: 독점 판매권
    icon: globe
    register: formal
    partner: 해외 유통사 대표
    prompt: 유통사가 우리 회사 화장품의 동남아 전체 독점권을 오 년간 요구합니다. 거래는 원하지만 위험이 큽니다. 지역이나 기간을 좁히고, 최소 판매량 조건을 걸고, 상대에게 줄 혜택을 격식 있게 제시하세요.
    opening_line: 오 년 독점이 보장되지 않으면 저희도 마케팅에 투자할 수 없습니다.
    objectives:
      - label: { en: Narrow the region or term, ko: 지역이나 기간 좁히기 }
        phrases: [$country, $number 년, 지역, 기간, 개국, 국가, 나라, 한정, 시장]
        follow_up: 어느 범위까지 주실 수 있습니까?
      - label: { en: Set a sales condition, ko: 판매 조건 걸기 }
        phrases: [최소, 판매량, 목표, 실적, 물량, 매출, 달성, 수량, 기준, 이상]
        follow_up: 어떤 조건이 붙습니까?
      - label: { en: Offer an incentive, ko: 혜택 제시하기 }
        phrases: [연장, 우선, 공급가, 마케팅, 광고, 분담, 할인, 지원, 혜택, 독점 유지, 마진, 샘플, 교육]
        follow_up: 저희 투자는 어떻게 보호됩니까?
    model_answers:
      - 투자에 보장이 필요하다는 점은 이해합니다. 우선 베트남과 태국에 한해 2년간 독점권을 드리되 연간 최소 십만 개 판매를 조건으로 하고 싶습니다. 이를 달성하시면 계약은 자동으로 연장하고 다른 나라의 우선 협상권도 드리겠습니다.
      - 첫 거래부터 오 년을 보장하는 것은 저희에게 부담이 큽니다. 기간을 삼 년으로 줄이고, 매출 목표에 못 미치면 독점을 푼다는 조항에 동의해 주신다면 저희도 양보하겠습니다. 첫해 광고비의 절반을 분담할 용의가 있습니다.
    translation:
      title: Exclusive rights
      prompt: A distributor wants five years' exclusive rights to your cosmetics across Southeast Asia. You want the deal but the risk is high. Formally narrow the region or term, set minimum sales and offer an incentive.
      opening_line: Without five years guaranteed, we can't invest in marketing.
      model_answers:
        - I understand that investment needs security. We'd grant two years' exclusivity in Vietnam and Thailand, on condition of 100,000 units a year. Meet that and it renews automatically, with first refusal on other countries.
        - Five years is a heavy commitment for a first deal. If you accept three, with exclusivity lapsing when targets are missed, we'll give ground too. We're prepared to cover half the first year's advertising costs.

  - id: ko-c1-work-peak-season-shifts
    transfer_of: ko-c1-work-lend-engineer
    title: 성수기 주말 근무
    icon: calendar
    register: formal
    partner: 물류 센터장
    prompt: 회사가 명절 성수기 한 달 동안 토요일 근무를 요구합니다. 직원 대표로서 협조할 수 있는 범위를 밝히고, 수당이나 휴가를 대가로 요구하고, 사정이 있는 직원을 위한 예외 조건을 격식 있게 협상하세요.
    opening_line: 물량이 두 배입니다. 토요일 네 번 모두 전원이 나와 줘야겠습니다.
    objectives:
      - label: { en: Say how far staff will go, ko: 협조 범위 밝히기 }
        phrases: [격주, 교대, 두 번, 세 번, 토요일, 절반, 주말, 번갈아, 일부, 반나절]
        follow_up: 어디까지 협조할 수 있습니까?
      - label: { en: Ask for pay or leave, ko: 수당이나 휴가 요구하기 }
        phrases: [수당, 휴가, 휴무, 보상, 상여, 임금, 추가 급여, 보너스, 연차]
        follow_up: 그 대신 회사에 바라는 것은 무엇입니까?
      - label: { en: Secure exemptions, ko: 예외 조건 협상하기 }
        phrases: [예외, 제외, 육아, 아이, 건강, 사정, 자원, 빼다, 임산부, 가족, 면제, 선택, 개인]
        follow_up: 한 명도 빠짐없이 나올 수 있는 겁니까?
    model_answers:
      - 회사가 바쁠 때 힘을 보태자는 데에는 직원들도 뜻이 같습니다. 다만 두 조로 나눠 격주로 나오는 선이 한계입니다. 성수기 뒤에 유급 휴가 이틀을 보장하고 육아 중인 직원은 제외해 주신다면 제가 책임지고 동의를 받아 오겠습니다.
      - 네 번 모두 나오되 오후 세 시에 마치는 것으로 절충하면 어떻겠습니까? 그 대신 토요일 수당은 평일의 두 배로 책정해 주십시오. 또한 건강 등의 사정으로 빠지는 직원에게 불이익이 없다는 점을 문서로 남겨 주셨으면 합니다.
    translation:
      title: Weekend shifts at peak season
      prompt: Management wants Saturday work for the month of the holiday rush. As staff representative, formally say how far staff will go, ask for pay or leave in return, and secure exemptions for those who need them.
      opening_line: Volume has doubled. I need everyone in on all four Saturdays.
      model_answers:
        - Staff agree we should pull together. But two teams on alternate weeks is our limit. If you guarantee two days' paid leave afterwards and exempt those with young children, I'll take responsibility for getting their consent.
        - Could we compromise by working all four but finishing at three o'clock? In return, please set Saturday pay at double the weekday rate. And I'd like you to put in writing that no one absent for health or similar reasons is penalised.
