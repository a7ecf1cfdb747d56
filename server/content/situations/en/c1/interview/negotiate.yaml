skill: en-c1-negotiate
goal: interview
situations:
  - id: en-c1-interview-offer-below-range
    title: An offer below your range
    icon: cash
    register: polite
    partner: Hiring manager
    prompt: You are offered $78,000 for a job that you want. Comparable roles pay around $88,000, and you would bring a network of Korean clients. Justify a higher figure, name it, and show where you could be flexible in exchange.
    opening_line: We'd love to have you, and we can offer seventy-eight thousand.
    objectives:
      - label: { en: Justify a higher figure, ko: 근거 대기 }
        phrases: [market|comparable|similar|network|client, benchmark|contacts|connections|research|revenue]
        follow_up: We think that's a fair offer. Is there a reason it should be higher?
      - label: { en: Name your figure, ko: 금액 제시하기 }
        phrases: [eighty|ninety, mid-eighties]
        follow_up: What number did you have in mind?
      - label: { en: Show flexibility, ko: 조정 여지 보이기 }
        phrases:
          - bonus|review|equity|holiday|flexible|commission|stock
          - six months
          - start earlier|sooner|immediately
          - sign today
          - signing|benefits|package|performance|remote
        follow_up: And if we can't get all the way there?
    model_answers:
      - Thank you, I'm delighted, and I'd like to make this work. Comparable roles pay closer to eighty-eight, and I'd be bringing Korean clients you don't currently reach. If the base can't stretch that far, I'd be open to eighty-four, provided that we add a bonus tied to the business I bring in.
      - I'm excited about the role, though the figure is somewhat below market rate, particularly given my network in Korea. Is there any room to move toward eighty-seven? I'd be prepared to meet you halfway for now, in exchange for a guaranteed review after six months, by which time you'll have seen the results.
    translation:
      title: 기대보다 낮은 연봉 제안
      prompt: 원하던 자리에서 7만 8천 달러를 제안받았어요. 비슷한 직무는 8만 8천 달러 정도이고 나는 한국 고객 인맥도 있어요. 더 높은 금액의 근거를 대고, 금액을 제시하고, 대신 유연하게 조정할 수 있는 부분을 밝히세요.
      opening_line: 꼭 모시고 싶습니다. 7만 8천 달러를 드릴 수 있어요.
      model_answers:
        - 감사합니다. 정말 기쁘고 꼭 성사시키고 싶습니다. 비슷한 직무는 8만 8천에 가깝고, 저는 지금 귀사에 없는 한국 고객을 데려올 수 있습니다. 기본급이 거기까지 어렵다면 제가 따낸 계약에 연동된 보너스를 더하는 조건으로 8만 4천도 가능합니다.
        - 직무는 기대되지만 금액은 시장 수준보다 다소 낮습니다. 제 한국 인맥을 고려하면 더 그렇고요. 8만 7천 쪽으로 조정할 여지가 있을까요? 6개월 뒤 연봉 재검토를 보장해 주시면 우선은 중간에서 맞출 용의가 있습니다. 그때쯤이면 성과를 보셨을 테니까요.

  - id: en-c1-interview-remote-days-deal
    title: Two days from home
    icon: home
    register: polite
    partner: Department director
    prompt: The offer requires five days a week in the office, but you need two at home because you care for a parent. You could be on site full-time at first and accept a trial period. State what you need, address her worry about teamwork, and offer a concession.
    opening_line: You asked about working from home, but we're an in-person team. I'd worry about you being out of the loop.
    objectives:
      - label: { en: State what you need, ko: 필요한 것 밝히기 }
        phrases: [two ... home|remote|remotely, hybrid|caregiving|parent|mother|father]
        follow_up: What exactly are you asking for?
      - label: { en: Address her worry, ko: 우려에 답하기 }
        phrases:
          - meeting|reachable|available|loop|online|call|workshop
          - collaboration|communication|visible|responsive|slack
        follow_up: How would you stay connected?
      - label: { en: Offer a concession, ko: 양보안 내기 }
        phrases: [trial|review|probation|revisit, first ... month|weeks, initially|onboarding|pilot|reassess]
        follow_up: What could you offer in return?
    model_answers:
      - That's a reasonable worry. I do need two days at home, as I help care for my father, but I'm flexible about which ones, and I'd always come in for key meetings. I'd also be willing to be here full-time for the first two months, provided that I can start the remote days afterward.
      - I value that culture, but I need two remote days to look after my mother. Suppose we treated it as a three-month trial. In return, you could pick the days, and I'd come in for every team meeting. If you feel collaboration has suffered by the end of it, we can revisit the arrangement, with no argument from me.
    translation:
      title: 주 2일 재택 협상
      prompt: 입사 조건은 주 5일 출근이지만 부모님을 돌봐야 해서 이틀은 재택이 필요해요. 초기에는 매일 출근하고 시범 기간도 받아들일 수 있어요. 필요한 것을 밝히고, 팀워크에 대한 우려에 답하고, 양보안을 내세요.
      opening_line: 재택근무를 문의하셨는데, 우리는 대면으로 일하는 팀이에요. 팀 돌아가는 상황을 놓치실까 봐 걱정돼요.
      model_answers:
        - 걱정하실 만합니다. 아버지를 돌봐야 해서 이틀은 재택이 꼭 필요하지만 요일은 조정할 수 있고 중요한 회의에는 항상 나오겠습니다. 나중에 재택을 시작할 수 있다면 처음 두 달은 매일 출근할 용의도 있습니다.
        - 저도 그런 문화가 좋지만 어머니를 돌봐야 해서 주 2일은 재택이 필요합니다. 석 달간 시범으로 해 보면 어떨까요? 대신 요일은 정해 주시는 대로 따르고 팀 회의에는 빠짐없이 나오겠습니다. 그 뒤에 협업에 지장이 있었다고 느끼시면 이의 없이 다시 논의하겠습니다.

  - id: en-c1-interview-start-in-two-weeks
    title: They want you in two weeks
    icon: calendar
    register: polite
    partner: Recruiter
    prompt: The company wants you to start in two weeks. Leaving that soon would mean abandoning a project and losing a $5,000 bonus that is due in six weeks. Explain your position, propose a date, and offer an alternative that would bridge the gap.
    opening_line: The team is desperate. Can you be here two weeks from Monday?
    objectives:
      - label: { en: Explain your position, ko: 사정 설명하기 }
        phrases: [project|bonus|handover, transition|commitment|obligation|lurch]
        follow_up: Is anything stopping you from starting that soon?
      - label: { en: Propose a date, ko: 날짜 제안하기 }
        phrases: [four|five|six|seven weeks, month, realistic & date]
        follow_up: When could you start?
      - label: { en: Offer an alternative, ko: 대안 내기 }
        phrases:
          - signing|sign-on|onboarding|evening|part-time|meantime|compensate|match|cover
          - remotely|advance|buyout|documentation|interim
        follow_up: Is there any way we could meet in the middle?
    model_answers:
      - I'm eager to start, but leaving that soon means walking out on a project and forfeiting a five-thousand-dollar bonus. Six weeks would let me leave cleanly. If the date really is critical, I could wrap things up in four, provided that you offered a signing bonus to cover what I'd lose. Which would you prefer?
      - I understand the urgency, but I'm in the middle of a project, and I doubt you'd want someone who drops things halfway through. Would you consider a start date six weeks from now? In return, I'd be happy to do my onboarding in the evenings and join your planning calls, so that I'm productive from the very first morning.
    translation:
      title: 2주 안에 출근하라면
      prompt: 회사가 2주 뒤 출근을 원해요. 그렇게 빨리 나가면 프로젝트를 중간에 놓고 6주 뒤 받을 보너스 5,000달러도 잃어요. 사정을 설명하고, 날짜를 제안하고, 입장 차이를 좁힐 대안을 내세요.
      opening_line: 팀이 급해요. 2주 뒤 월요일부터 출근하실 수 있나요?
      model_answers:
        - 빨리 시작하고 싶지만 그렇게 일찍 나가면 프로젝트를 중간에 놓아야 하고 보너스 5,000달러도 포기해야 합니다. 6주면 깔끔하게 마무리할 수 있어요. 날짜가 정말 중요하다면, 잃는 금액을 입사 보너스로 보전해 주시는 조건으로 4주 안에 인계할 수 있습니다. 어느 쪽이 좋으신가요?
        - 급하신 건 이해하지만 지금 진행 중인 프로젝트가 있고, 일을 중간에 놓는 사람을 원하시진 않을 겁니다. 6주 뒤 입사는 어떠실까요? 대신 저녁에 입사 교육을 받고 기획 회의에도 참여해서 첫날 아침부터 바로 일할 수 있게 하겠습니다.

  - id: en-c1-interview-equity-for-salary
    transfer_of: en-c1-interview-offer-below-range
    title: Shares instead of salary
    icon: pie-chart
    register: polite
    partner: Startup founder
    prompt: A founder offers 30 percent less than you earn now, plus half a percent of the company. You believe in the product but have a mortgage. Explain your constraint, make a counteroffer on the shares, and link your salary to a future milestone.
    opening_line: Cash is tight, but those shares could be worth a fortune one day.
    objectives:
      - label: { en: Explain your constraint, ko: 내 사정 설명하기 }
        phrases: [mortgage|bills, pay|percent cut, obligations|expenses|commitments|loan]
        follow_up: Is there a reason the lower salary wouldn't work for you?
      - label: { en: Make a counteroffer on shares, ko: 지분 역제안하기 }
        phrases:
          - equity|stake|shares & one|two|double|more|increase|larger|bigger
          - percent & equity|stake|ownership|shares
        follow_up: What stake are you looking for?
      - label: { en: Link salary to a milestone, ko: 연봉을 목표와 연결하기 }
        phrases:
          - funding|round|milestone|series|profitable|investment
          - profitability|raise|target|fundraising|trigger
          - revenue & salary|pay|hit|reach
        follow_up: I can't pay more today. At what point would you expect a raise?
    model_answers:
      - I believe they could, but my mortgage is due monthly either way. If I'm taking on that much risk, the upside has to reflect it. I'd be prepared to accept the salary in exchange for one and a half percent equity, on the understanding that my pay returns to market rate after your next funding round.
      - I wouldn't be here if I didn't think so. Still, with a mortgage, a thirty percent cut is more than I can manage for long. What if you doubled the stake, and we agreed now that my salary steps up once revenue passes a million? That way, you only pay more when the company can afford it.
    translation:
      title: 연봉 대신 지분
      prompt: 창업자가 현재보다 30퍼센트 낮은 연봉에 지분 0.5퍼센트를 제안해요. 제품에는 확신이 있지만 주택 대출이 있어요. 내 사정을 설명하고, 원하는 지분율을 제시하고, 연봉을 앞으로의 목표 달성과 연결하세요.
      opening_line: 현금은 빠듯하지만 그 지분이 언젠가 큰돈이 될 수 있어요.
      model_answers:
        - 그럴 수 있다고 믿지만 대출금은 어쨌든 매달 나갑니다. 그만한 위험을 진다면 보상도 그에 맞아야죠. 지분을 1.5퍼센트로 올려 주시고 다음 투자 유치 후에 연봉을 시장 수준으로 맞춰 주신다면 지금 제안하신 연봉을 받아들일 용의가 있습니다.
        - 그렇게 생각하지 않았다면 여기 오지도 않았을 겁니다. 그래도 주택 대출이 있어서 30퍼센트 삭감은 오래 감당하기 어렵습니다. 지분을 두 배로 하고, 매출이 100만 달러를 넘으면 연봉을 올리기로 지금 합의하면 어떨까요? 그러면 회사가 여력이 있을 때만 더 주시면 됩니다.

  - id: en-c1-interview-relocation-package
    transfer_of: en-c1-interview-remote-days-deal
    title: Who pays for the move?
    icon: airplane
    register: formal
    partner: HR director
    prompt: You have been offered a position in Berlin with no relocation support. Moving your family will cost about $15,000, and the company fears paying for people who soon leave. Set out the obstacle, ask for specific support, and offer a commitment that addresses their concern.
    opening_line: We stopped funding relocation after two hires left within a year.
    objectives:
      - label: { en: Set out the obstacle, ko: 걸림돌 밝히기 }
        phrases:
          - fifteen|pocket
          - expense|burden|costly|expensive
          - move|moving|relocating ... family
          - not afford|fund|manage|cover
        follow_up: Would paying for the move yourself be a problem?
      - label: { en: Ask for specific support, ko: 구체적 지원 요청하기 }
        phrases:
          - cover|fund|contribute|reimburse|allowance|housing|flight|shipping
          - stipend|package|assistance|accommodation|half
        follow_up: What would you need from us?
      - label: { en: Offer a commitment, ko: 약속 제시하기 }
        phrases: [repay|clawback|refund, pay ... back, two|three years, reimburse|prorated|minimum|retention]
        follow_up: How do we know that you'll stay?
    model_answers:
      - I can understand the caution. For me, though, moving a family means fifteen thousand dollars out of pocket before my first paycheck. If you were willing to cover that, I'd be happy to agree in writing to repay it in full should I leave within two years. That way, the risk sits with me.
      - That must have been expensive, and I wouldn't ask you to take that risk again. Still, the cost of moving my family is the one thing standing between me and a yes. Would you consider funding the flights and three months of housing, while I pay for the shipping? In return, I'd commit to three years, in writing.
    translation:
      title: 이주 비용은 누가?
      prompt: 이주 지원 없이 베를린 근무를 제안받았어요. 가족이 옮기는 데 1만 5천 달러쯤 들고, 회사는 금방 나갈 사람에게 돈을 쓸까 봐 꺼려요. 걸림돌을 밝히고, 구체적인 지원을 요청하고, 그 우려를 덜어 줄 약속을 하세요.
      opening_line: 두 명이 1년도 안 돼 나간 뒤로 이주 지원은 중단했습니다.
      model_answers:
        - 신중하신 건 이해합니다. 하지만 가족과 함께 옮기려면 첫 월급도 받기 전에 1만 5천 달러를 써야 합니다. 그 비용을 부담해 주신다면 2년 안에 퇴사할 경우 전액 상환하겠다고 기꺼이 서면으로 약속하겠습니다. 그러면 위험은 제가 지게 됩니다.
        - 손해가 크셨겠습니다. 그런 일을 또 겪으시라는 건 아닙니다. 다만 가족의 이주 비용 문제만 풀리면 바로 수락하겠습니다. 이삿짐 운송비는 제가 낼 테니 항공료와 석 달 치 주거비를 지원해 주시겠습니까? 대신 3년 근무를 서면으로 약속하겠습니다.

  - id: en-c1-interview-unpaid-trial-project
    transfer_of: en-c1-interview-start-in-two-weeks
    title: A week's work as a test
    icon: document-attach
    register: polite
    partner: Agency creative director
    prompt: As the final interview stage, an agency wants a full campaign for one of its real clients, unpaid. It would take a week. You want the job. Point out the imbalance, propose a smaller test, and name the terms on which you would do the whole thing.
    opening_line: All our finalists do it. We need to see how you really think.
    objectives:
      - label: { en: Point out the imbalance, ko: 과한 요구임을 짚기 }
        phrases: [week|unpaid|billable, real|live|paying client, free|substantial|commercial|speculative]
        follow_up: Is there a problem with the task?
      - label: { en: Propose a smaller test, ko: 작은 과제 제안하기 }
        phrases:
          - outline|concept|hour|workshop|portfolio|fictional|sketch|shorter|smaller
          - hypothetical|pitch|exercise|presentation|scaled
        follow_up: How else could we assess you?
      - label: { en: Name terms for the whole job, ko: 전체 작업의 조건 밝히기 }
        phrases:
          - fee|rate|freelance|rights|ownership|compensated|compensation
          - be|is|were paid
          - consulting|invoice|payment|contract
        follow_up: And if we want the full campaign?
    model_answers:
      - Of course, and I'm eager to show you. A full campaign for a live client is a week's work, though, which goes beyond an audition. What if I presented one concept and talked you through my reasoning? Alternatively, I'd gladly deliver the whole thing, provided that it's paid at my freelance rate.
      - I'm all for being tested, but five unpaid days is a lot to ask of someone with a job. I'd be happy to spend three hours workshopping the brief with your team, which would reveal far more. If you do need finished work, could we agree on a modest fee, with the rights staying mine unless I'm hired?
    translation:
      title: 과제라기엔 너무 큰 일
      prompt: 최종 전형으로 광고 회사가 실제 고객사의 캠페인 전체를 무보수로 요구해요. 일주일은 걸려요. 그래도 입사는 하고 싶어요. 요구가 과하다는 점을 짚고, 더 작은 과제를 제안하고, 전체를 한다면 어떤 조건인지 밝히세요.
      opening_line: 최종 후보는 다들 해요. 실제로 어떻게 사고하는지 봐야 하니까요.
      model_answers:
        - 당연히 보셔야 하고 저도 보여 드리고 싶습니다. 다만 실제 고객사의 캠페인 전체는 일주일 치 일이라 심사의 범위를 넘습니다. 콘셉트 하나를 발표하고 사고 과정을 설명드리면 어떨까요? 아니면 제 프리랜서 단가로 보수를 주시는 조건으로 전체 작업도 기꺼이 하겠습니다.
        - 평가받는 건 찬성이지만 직장이 있는 사람에게 무보수 닷새는 과한 요구입니다. 팀과 세 시간 동안 과제를 함께 풀어 보는 건 기꺼이 하겠고 그편이 훨씬 많은 걸 보여 줄 겁니다. 완성본이 꼭 필요하시면 소정의 보수를 정하고, 채용되지 않으면 권리는 제게 남는 것으로 할 수 있을까요?
