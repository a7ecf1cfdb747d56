skill: en-c1-negotiate
goal: work
situations:
  - id: en-c1-work-supplier-price-rise
    title: A twelve percent increase
    icon: trending-up
    register: polite
    partner: Supplier's account manager
    prompt: Your main supplier announces a 12 percent price increase. You can absorb about 5 percent, and you have the authority to offer a two-year contract or faster payment. Push back on the figure, make a counteroffer, and tie it to a concession.
    opening_line: Our costs have soared. I'm afraid prices are going up twelve percent in January.
    objectives:
      - label: { en: Push back on the figure, ko: 인상 폭에 이의 제기하기 }
        phrases:
          - absorb|margin|steep|afford|tender|justify|unworkable
          - twelve ... more|too|beyond
          - unsustainable|hike|excessive|jump|climate
        follow_up: Surely you can pass it on to your customers?
      - label: { en: Make a counteroffer, ko: 역제안하기 }
        phrases: [four|five|six percent, to|at five, five|phased|gradually|stagger]
        follow_up: What figure could you live with?
      - label: { en: Tie it to a concession, ko: 양보안 함께 내기 }
        phrases:
          - two year
          - contract|payment|invoice
          - pay ... days|faster|sooner
          - commitment|settlement|bills|volume|longer|quicker
        follow_up: And what would we get out of that?
    model_answers:
      - I don't doubt your costs have risen, but twelve percent is more than we can absorb, and it would force me to look elsewhere, which I'd rather not do. If you could hold the increase to five percent, we'd be prepared to sign a two-year contract, giving you guaranteed volume in an uncertain market.
      - We value the relationship, so let's find something we can both defend internally. A jump like that would wipe out our margin. I could accept four percent now, with a review next summer. In return, we'd settle invoices in fifteen days instead of sixty, which should ease your cash flow considerably.
    translation:
      title: 12퍼센트 인상 통보
      prompt: 주 공급 업체가 12퍼센트 인상을 통보해요. 5퍼센트 정도는 감당할 수 있고, 2년 계약이나 더 빠른 대금 지급을 제안할 권한이 있어요. 인상 폭에 이의를 제기하고, 역제안을 하고, 그 대신 양보할 것을 제시하세요.
      opening_line: 원가가 치솟았습니다. 죄송하지만 1월부터 12퍼센트 인상입니다.
      model_answers:
        - 원가가 오른 건 알지만 12퍼센트는 저희가 감당할 수 없고, 그러면 원치 않아도 다른 곳을 알아봐야 합니다. 인상을 5퍼센트로 묶어 주시면 2년 계약을 맺을 용의가 있습니다. 불확실한 시장에서 물량이 보장되는 거죠.
        - 저희도 귀사와의 거래를 소중히 여기니 양쪽 다 내부에서 설득할 수 있는 안을 찾아보죠. 그 정도 인상이면 저희 마진이 사라집니다. 내년 여름에 재검토하는 것으로 하고 지금 4퍼센트는 받아들일 수 있습니다. 대신 대금을 60일이 아닌 15일 안에 치를 테니 자금 흐름이 한결 나아지실 겁니다.

  - id: en-c1-work-more-scope-same-date
    title: More features, same deadline
    icon: layers
    register: polite
    partner: Client
    prompt: Three weeks before launch, a client wants to add a booking system without changing the date or the budget. It is a month's work for one developer. Spell out the constraint, offer two different trade-offs, and steer her toward the one you recommend.
    opening_line: It's only one more feature. I'm sure you can squeeze it in.
    objectives:
      - label: { en: Spell out the constraint, ko: 제약 밝히기 }
        phrases: [month, three|four weeks, substantial|complex|quality|capacity]
        follow_up: How big a job can it be?
      - label: { en: Offer trade-offs, ko: 절충안 내기 }
        phrases:
          - phase|drop|swap|postpone|extend|delay|cut
          - push|move ... date|launch|deadline
          - extra|additional budget|fee|developer
          - scope|simplified|basic|later|remove|resources
        follow_up: What are my options?
      - label: { en: Recommend one, ko: 하나 추천하기 }
        phrases:
          - recommend|recommendation|suggest|advice|advise|safer|lean
          - my preference
          - i would go|choose
          - preferable|sensible|wiser|favour
        follow_up: Which would you choose?
    model_answers:
      - I'd love to build it, but it's a month's work, so something has to give. We could fit it in before launch, provided that we drop the blog and the gallery and put everyone on it. Alternatively, we could launch as planned and add booking as a second phase, at a reduced rate. I'd recommend the latter, since we wouldn't have to rush anything.
      - It looks small from the outside, but it needs four weeks and we have three. If you can stretch the budget to cover an extra developer, I can commit to the original date. Failing that, I'd keep the price the same if we could push back the launch. Honestly, the second is the safer bet.
    translation:
      title: 기능은 추가, 기한은 그대로
      prompt: 출시 3주 전에 고객이 일정과 예산은 그대로 두고 예약 시스템을 추가해 달래요. 개발자 한 명이 하면 한 달이 걸리는 일이에요. 제약을 분명히 하고, 서로 다른 절충안 두 가지를 내고, 추천하는 쪽으로 이끄세요.
      opening_line: 기능 하나 더하는 것뿐이잖아요. 끼워 넣으실 수 있죠?
      model_answers:
        - 저도 만들고 싶지만 한 달짜리 일이라 뭔가는 포기해야 합니다. 블로그와 갤러리를 빼고 전원이 이 일에 매달리면 출시 전에 넣을 수 있어요. 아니면 예정대로 출시하고 예약은 할인된 비용으로 2단계에 추가하는 겁니다. 무리하게 서두르지 않아도 되니 후자를 권합니다.
        - 겉보기엔 작아도 4주가 필요한데 저희에겐 3주뿐입니다. 개발자 한 명을 더 쓸 만큼 예산을 늘려 주시면 원래 날짜를 약속드릴 수 있어요. 그게 어려우면 출시를 미루는 대신 가격은 그대로 두겠습니다. 솔직히 두 번째가 더 안전합니다.

  - id: en-c1-work-lend-your-analyst
    title: Lending your best analyst
    icon: swap-horizontal
    register: polite
    partner: Head of another team
    prompt: Another department head wants your best analyst, Grace, full-time for three months. You have an audit in April, and you have long wanted some of his designer's time. Explain what you need to protect, offer a partial arrangement, and ask for something in return.
    opening_line: It's the CEO's pet project, and I need Grace starting Monday.
    objectives:
      - label: { en: Explain what you must protect, ko: 지켜야 할 것 설명하기 }
        phrases: [audit|april, compliance]
        follow_up: Can't your team cope without her?
      - label: { en: Offer a partial arrangement, ko: 일부 지원 제안하기 }
        phrases: [part-time|half, days a|per week, $number weeks|days|month & her|grace, share|split|mornings]
        follow_up: How much of her time can I have?
      - label: { en: Ask for something in return, ko: 대가 요청하기 }
        phrases: [designer|design, mockup|ux]
        follow_up: And what would you want in return?
    model_answers:
      - I want the project to succeed, but losing Grace entirely would put our April audit at risk. I could spare her three days a week, on the understanding that she comes back full-time for April. In return, I'd like some of your designer's time for our dashboard. Would that work for you?
      - Three months is a nonstarter with the auditors coming, and the audit matters to the CEO too. Here's what I can offer. You get her exclusively for six weeks, while you're setting things up, provided that I can borrow your designer for the same period and we put the return date in writing.
    translation:
      title: 에이스를 빌려 달라는 팀
      prompt: 다른 부서장이 우리 팀 최고의 분석가 그레이스를 석 달간 전담으로 보내 달라고 해요. 우리는 4월에 회계 감사가 있고, 전부터 그 팀 디자이너의 도움을 받고 싶었어요. 지켜야 할 것을 설명하고, 일부만 지원하는 안을 내고, 대신 받을 것을 요청하세요.
      opening_line: 대표님이 아끼는 프로젝트예요. 월요일부터 그레이스가 필요해요.
      model_answers:
        - 프로젝트가 잘되길 바라지만 그레이스가 완전히 빠지면 4월 감사가 위태로워요. 4월에는 완전히 복귀한다는 전제로 주 3일은 내드릴 수 있어요. 대신 저희 대시보드에 그 팀 디자이너의 도움을 좀 받고 싶어요. 괜찮으시겠어요?
        - 회계 감사를 앞두고 석 달은 불가능하고, 감사는 대표님께도 중요해요. 이렇게는 해 드릴 수 있어요. 초기 준비 기간 6주 동안은 전담으로 보내 드릴게요. 같은 기간 그 팀 디자이너를 빌리고 복귀 날짜를 문서로 남긴다는 조건으로요.

  - id: en-c1-work-exclusive-distribution
    transfer_of: en-c1-work-supplier-price-rise
    title: They want exclusivity
    icon: globe
    register: formal
    partner: Overseas distributor
    prompt: A distributor wants five years of exclusive rights to sell your cosmetics in Canada but has promised no sales volume. You could grant two years if there were a minimum order. Voice your concern, propose a shorter term, and attach a condition.
    opening_line: We'll be investing heavily in your brand, so we need five years, exclusive.
    objectives:
      - label: { en: Voice your concern, ko: 우려 밝히기 }
        phrases: [risk|guarantee|locked|tie|commitment|exposed|untested, concern|assurance|unproven]
        follow_up: Do you have any concerns about five years?
      - label: { en: Propose a shorter term, ko: 기간 역제안하기 }
        phrases: [two years, twenty four months, shorter|renewable]
        follow_up: How long would you give us?
      - label: { en: Attach a condition, ko: 조건 붙이기 }
        phrases: [minimum|target|volume|units, quota|threshold|benchmark|performance]
        follow_up: What would you need from our side?
    model_answers:
      - We understand that you need to protect your investment. As it stands, however, we'd be locked in for five years with no guarantee of sales. We'd be prepared to grant exclusivity for two years, subject to a minimum annual order, and to extend it automatically if you exceed that figure.
      - Exclusivity is certainly on the table, but five years with no sales commitment leaves all the risk with us. Suppose we began with two years and agreed on quarterly sales targets. As long as those are met, the market is yours alone, and we'd contribute to your launch campaign. If they aren't, we'd be free to appoint a second partner.
    translation:
      title: 독점권을 달라는 유통사
      prompt: 유통사가 캐나다에서 우리 화장품을 5년간 독점 판매하겠다면서 판매량은 약속하지 않아요. 최소 주문량이 있다면 2년은 줄 수 있어요. 우려를 밝히고, 기간을 역제안하고, 조건을 붙이세요.
      opening_line: 귀사 브랜드에 크게 투자할 예정이라 5년 독점이 필요합니다.
      model_answers:
        - 투자하시는 만큼 안전장치가 필요하시다는 점은 이해합니다. 하지만 현재 안으로는 저희가 판매 보장 없이 5년간 묶이게 됩니다. 연간 최소 주문을 조건으로 2년 독점권을 드리고, 그 수치를 넘기시면 자동 연장할 용의가 있습니다.
        - 독점권은 물론 논의할 수 있지만 판매 약속 없이 5년이면 위험을 저희가 전부 떠안게 됩니다. 2년으로 시작하고 분기별 판매 목표를 정하면 어떻겠습니까? 목표를 달성하시는 한 그 시장은 귀사에만 맡기고 출시 캠페인도 지원하겠습니다. 달성하지 못하면 저희가 두 번째 파트너를 지정할 수 있고요.

  - id: en-c1-work-title-without-raise
    transfer_of: en-c1-work-more-scope-same-date
    title: A bigger job, the same pay
    icon: ribbon
    register: polite
    partner: Your director
    prompt: Your director asks you to lead a second team, but salaries are frozen until July. You are interested, but you won't do it for nothing. Signal your interest, secure a commitment on pay, and ask for something in the meantime.
    opening_line: It's a great opportunity. I just can't do anything about money right now.
    objectives:
      - label: { en: Signal your interest, ko: 관심 표하기 }
        phrases:
          - interested|keen|excited|flattered|appeal
          - glad|happy|like|love|willing|prepared to take|lead|step
          - opportunity|challenge|welcome|appreciate
        follow_up: Do you want the role or not?
      - label: { en: Secure a commitment on pay, ko: 연봉 약속 받기 }
        phrases: [july|backdated|retroactive, in writing, freeze lifts|ends, raise|increase|adjustment|compensation]
        follow_up: What do you need from me on salary?
      - label: { en: Ask for something in the meantime, ko: 그때까지의 보상 요청하기 }
        phrases:
          - title|holiday|training|deputy|assistant|bonus|remote|coaching
          - days|time off
          - extra leave
          - perk|flexible|flexibility|support|budget
        follow_up: And what would you need between now and July?
    model_answers:
      - I'm definitely interested, and I understand that your hands are tied for now. Still, it's effectively two jobs. I'd be willing to start next month, provided that we agree in writing on a raise starting in July. In the meantime, I'd want the title to reflect the role, along with an extra week of vacation.
      - I'd love to take it on, and I realize salaries are frozen for now. If you can commit to a raise in July, retroactive to the day I take over, I can live with the wait. What I'd need in return right away is a deputy for my current team, or both groups will end up shortchanged.
    translation:
      title: 일은 늘고 연봉은 그대로
      prompt: 이사님이 팀을 하나 더 맡아 달라는데 연봉은 7월까지 동결이에요. 관심은 있지만 대가 없이는 싫어요. 관심을 표하고, 연봉에 대한 약속을 받아 내고, 그때까지의 보상을 요청하세요.
      opening_line: 좋은 기회예요. 다만 지금 당장 연봉은 어떻게 해 줄 수가 없어요.
      model_answers:
        - 물론 관심이 있고 지금은 어쩔 수 없으시다는 것도 이해합니다. 그래도 사실상 두 사람 몫이에요. 7월부터 인상한다고 서면으로 합의해 주시면 다음 달에 시작하겠습니다. 그동안은 역할에 맞는 직함과 휴가 일주일을 더 받고 싶습니다.
        - 꼭 맡고 싶고 지금은 연봉이 동결이라는 것도 압니다. 7월에 연봉을 올리고 팀을 맡은 날부터 소급해 주신다고 약속하시면 기다릴 수 있습니다. 대신 당장 필요한 건 지금 팀의 부팀장입니다. 아니면 두 팀 다 소홀해질 거예요.

  - id: en-c1-work-office-lease-renewal
    transfer_of: en-c1-work-lend-your-analyst
    title: Renewing the office lease
    icon: business
    register: polite
    partner: Commercial landlord
    prompt: Your landlord wants a five-year renewal at 8 percent more. Two floors of the building are vacant, and your company may outgrow the space in three years. Use your leverage, propose terms on the rent, and secure a way out.
    opening_line: Five years at eight percent more is very much the going rate.
    objectives:
      - label: { en: Use your leverage, ko: 유리한 점 활용하기 }
        phrases:
          - vacant|empty|vacancy|reliable
          - other building|offer|option
          - on time
          - unoccupied|elsewhere|floors|loyal
        follow_up: I could easily find another tenant at that price, you know.
      - label: { en: Propose terms on the rent, ko: 임대료 조건 제안하기 }
        phrases: [freeze|flat|rent-free, current rent|rate, two|three|four|five percent, unchanged|cap|reduction|hold]
        follow_up: What rent are you proposing?
      - label: { en: Secure a way out, ko: 중도 퇴거 조건 확보하기 }
        phrases:
          - clause|exit|terminate|sublet
          - three years
          - year three
          - third year
          - outgrow|termination|sublease|shorter
        follow_up: And you'd commit to the full five years, with no early exit?
    model_answers:
      - With two floors standing empty, I suspect a reliable tenant is worth more to you than an extra eight percent. We'd be prepared to sign for five years at a three percent increase, provided that there's an option to terminate after year three. And if we do expand, we'd look at your vacant space first.
      - We'd like to stay, but we do have other options, and we've paid on time for six years. If you kept the current rent for the first two years, we could accept modest increases after that. In exchange for the longer term, though, we'd need the right to sublet should we outgrow the place.
    translation:
      title: 사무실 임대 재계약
      prompt: 건물주가 8퍼센트 인상에 5년 재계약을 원해요. 건물은 두 층이 비어 있고 우리 회사는 3년 뒤면 공간이 모자랄 수 있어요. 유리한 점을 활용하고, 임대료 조건을 제안하고, 중도에 나갈 수 있는 조건을 확보하세요.
      opening_line: 5년에 8퍼센트 인상이면 딱 시세입니다.
      model_answers:
        - 두 층이 비어 있는 상황이라면 믿을 만한 임차인이 8퍼센트보다 더 값질 것 같은데요. 3년 뒤에 해지할 수 있다는 조항을 넣는다면 3퍼센트 인상에 5년 계약을 할 용의가 있습니다. 그리고 확장하게 되면 이 건물의 빈 공간부터 보겠습니다.
        - 계속 있고 싶지만 다른 선택지도 있고, 저희는 6년간 제때 임대료를 냈습니다. 처음 2년은 현재 임대료를 유지해 주시면 그 뒤의 완만한 인상은 받아들일 수 있어요. 다만 장기 계약의 대가로, 공간이 모자라게 되면 전대할 권리가 필요합니다.
