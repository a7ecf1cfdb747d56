skill: en-b2-cause-and-effect
goal: interview
situations:
  - id: en-b2-interview-halved-complaints
    title: Behind the number on your résumé
    icon: analytics
    register: polite
    partner: Operations director
    prompt: Your résumé says that you halved customer complaints. You found that most came from people not knowing where their order was, so you introduced tracking texts. Explain the root cause, your change and its effects.
    opening_line: Complaints down fifty percent. What actually caused that?
    objectives:
      - label: { en: Explain the root cause, ko: 근본 원인 설명하기 }
        phrases: [where ... order|package|parcel|delivery, uncertainty|information|status]
        follow_up: Why were people complaining?
      - label: { en: Describe your change, ko: 바꾼 점 설명하기 }
        phrases: [tracking|text|message|notification|sms]
        follow_up: What did you change?
      - label: { en: Explain the effects, ko: 효과 설명하기 }
        phrases: [$fall|half & complaint|call]
        follow_up: And what did that lead to?
    model_answers:
      - I found that most complaints were caused by customers not knowing where their order was. So I introduced automatic tracking texts. As a result, complaints fell by half, which in turn freed the team to deal with the serious cases faster.
      - The real problem wasn't slow delivery but a lack of information. Because people were left guessing, they got anxious and called us. Sending a message at each stage removed that worry, and it led to fifty percent fewer complaints within three months.
    translation:
      title: 이력서 속 숫자의 배경
      prompt: 이력서에 고객 불만을 절반으로 줄였다고 적었어요. 대부분 배송 상황을 몰라서 생긴 불만임을 알아내고 배송 조회 문자를 도입했어요. 근본 원인과 바꾼 점, 그 효과를 설명하세요.
      opening_line: 고객 불만이 50퍼센트 줄었네요. 실제로 어떤 요인 덕분이었나요?
      model_answers:
        - 불만 대부분이 고객이 배송 상황을 모르는 데서 생긴다는 걸 알아냈습니다. 그래서 자동 배송 조회 문자를 도입했어요. 그 결과 불만이 절반으로 줄었고 덕분에 팀이 심각한 건을 더 빨리 처리하게 됐습니다.
        - 진짜 문제는 느린 배송이 아니라 정보 부족이었습니다. 알 길이 없으니 불안해서 전화를 했던 거죠. 단계마다 메시지를 보내자 그 걱정이 사라졌고 석 달 만에 불만이 50퍼센트 줄었습니다.

  - id: en-b2-interview-why-laid-off
    title: Why your last job ended
    icon: document-text
    register: polite
    partner: Recruiter
    prompt: Your last employer lost its biggest client, which made up 60 percent of its income, and closed your department. You used the time off to earn a certificate in data analysis. Explain what caused the layoff, what followed from it, and how it has affected your career.
    opening_line: You left after only fourteen months. What was behind that?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [biggest|main|largest|major|key|one client, lose ... client|contract|account, sixty percent]
        follow_up: Did something change at the company?
      - label: { en: Say what followed, ko: 이어진 일 말하기 }
        phrases: [department|layoff|redundant|restructuring, laid off, let go]
        follow_up: How did that affect your position?
      - label: { en: Say how it affected your career, ko: 경력에 미친 영향 말하기 }
        phrases: [certificate|certification|data|qualification]
        follow_up: What have you done since?
    model_answers:
      - The company lost its biggest client, which accounted for sixty percent of revenue. As a result, my whole department was closed. It was a shock, but it gave me time to earn a certificate in data analysis, which is why I'm applying here.
      - The firm depended heavily on one client, and when that contract ended, it had to cut costs. As a result, twelve of us were laid off, regardless of performance. One positive effect is that it pushed me to get certified in data analysis.
    translation:
      title: 전 직장을 떠난 이유
      prompt: 전 직장이 매출의 60퍼센트를 차지하던 최대 고객을 잃고 내 부서를 없앴어요. 쉬는 동안 데이터 분석 자격증을 땄어요. 퇴직의 원인과 그 뒤에 벌어진 일, 경력에 미친 영향을 설명하세요.
      opening_line: 14개월 만에 나오셨네요. 어떤 사정이 있었나요?
      model_answers:
        - 회사가 매출의 60퍼센트를 차지하던 최대 고객을 잃었습니다. 그 일로 저희 부서 전체가 없어졌어요. 충격이었지만 데이터 분석 자격증을 딸 시간이 생겼고 그래서 이곳에 지원하게 됐습니다.
        - 회사가 한 고객에게 크게 의존했는데 그 계약이 끝나자 비용을 줄여야 했습니다. 그 결과 성과와 무관하게 열두 명이 해고됐어요. 그래도 그 일이 데이터 분석 자격증을 따는 좋은 계기가 됐습니다.

  - id: en-b2-interview-single-households
    title: More people living alone
    icon: person
    register: polite
    partner: Head of product planning
    prompt: "In an interview at a food company, you are asked about a market trend: more and more people live alone. Explain what is driving the trend, how it changes the way people eat and shop, and what that means for the company."
    opening_line: Why are so many people living alone, and why should we care?
    objectives:
      - label: { en: Explain what drives it, ko: 원인 설명하기 }
        phrases: [marry|marriage|aging|ageing|housing|divorce|independence|career, live longer, move ... work|job]
        follow_up: What's causing it?
      - label: { en: Explain the effect on eating, ko: 식생활에 미치는 영향 설명하기 }
        phrases: [cook|delivery|convenience|waste|ready-made|takeout|eat]
        follow_up: How does it change the way they eat and shop?
      - label: { en: Say what it means for the company, ko: 회사에 주는 의미 말하기 }
        phrases: [portion|package|pack|packaging|single-serving|product|kit|size]
        follow_up: What should we do about it?
    model_answers:
      - It's largely because people marry later and move to cities for work. Since cooking for one leads to a lot of waste, they rely on delivery and convenience stores. That means there's growing demand for healthy products in single portions.
      - The two main factors are high housing costs, which delay marriage, and an aging population. As a result, fewer people buy a week's groceries at once or cook from scratch. That means sales of family-size packs will keep declining, so I'd invest in small meal kits.
    translation:
      title: 1인 가구의 증가
      prompt: 식품 회사 면접에서 1인 가구 증가라는 시장 흐름에 대해 물어요. 그 원인과 식생활 및 소비에 미치는 영향, 회사에 주는 의미를 설명하세요.
      opening_line: 왜 이렇게 혼자 사는 사람이 많고, 우리가 왜 신경 써야 하죠?
      model_answers:
        - 주로 결혼이 늦어지고 일자리를 찾아 도시로 오기 때문입니다. 혼자 해 먹으면 버리는 게 많다 보니 배달과 편의점에 의존하죠. 그만큼 건강한 1인분 제품 수요가 커지고 있다는 뜻입니다.
        - 주된 요인은 두 가지입니다. 집값이 비싸 결혼이 늦어지고, 인구가 고령화되고 있죠. 그 결과 일주일 치 장을 보거나 재료부터 요리하는 사람이 줄었어요. 따라서 대용량 제품 판매는 계속 줄어들 테니 소용량 밀키트에 투자하겠습니다.

  - id: en-b2-interview-factory-accidents
    transfer_of: en-b2-interview-halved-complaints
    title: A year with no accidents
    icon: shield-checkmark
    register: polite
    partner: Plant manager
    prompt: At your last factory, you noticed that most accidents happened at the end of long shifts, when people were tired. You added short breaks, and injuries fell to zero. Explain the cause, what you changed and the effects.
    opening_line: Your safety record is impressive. Was it luck?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [tired|tiredness|fatigue|exhausted|concentration, long shifts]
        follow_up: Why were accidents happening?
      - label: { en: Say what you changed, ko: 바꾼 점 말하기 }
        phrases: [break|rest]
        follow_up: What did you do about it?
      - label: { en: Explain the effects, ko: 효과 설명하기 }
        phrases: [zero, no|single injury|accident, injury|accident ... $fall|stop]
        follow_up: What was the outcome?
    model_answers:
      - I don't think so. The records showed that most accidents were caused by fatigue in the last two hours of a shift. I added short breaks every ninety minutes, and as a result injuries dropped to zero. It even led to fewer defects.
      - People blamed carelessness, but the real reason was long shifts. Tired workers lose concentration, which leads to mistakes around the machines. Thanks to two extra ten-minute breaks, they stayed alert, and we went a full year without a single accident.
    translation:
      title: 무사고 1년
      prompt: 전 공장에서 사고 대부분이 긴 근무 막바지에 피로 때문에 난다는 걸 발견했어요. 짧은 휴식을 넣자 부상이 0건이 됐어요. 원인과 바꾼 점, 효과를 설명하세요.
      opening_line: 안전 기록이 인상적이네요. 운이 좋았던 건가요?
      model_answers:
        - 그렇지 않다고 생각합니다. 기록을 보니 사고 대부분이 근무 마지막 두 시간의 피로 때문이었어요. 90분마다 짧은 휴식을 넣었고 그 결과 부상이 0건으로 줄었습니다. 불량까지 줄었고요.
        - 다들 부주의를 탓했지만 진짜 이유는 긴 근무였습니다. 지친 작업자는 집중력을 잃고 그게 기계 앞에서의 실수로 이어지죠. 10분 휴식 두 번을 더한 덕분에 집중력을 유지했고 1년 내내 사고가 한 건도 없었습니다.

  - id: en-b2-interview-dip-in-grades
    transfer_of: en-b2-interview-why-laid-off
    title: The dip in your grades
    icon: school
    register: formal
    partner: Graduate admissions professor
    prompt: Your grades dropped in your second year because your father fell ill and you ran the family shop. The experience made you far better at managing time, and your grades recovered. Explain the cause, its effect on your studies, and its lasting effect on you.
    opening_line: Your transcript is strong, apart from your second year. Could you tell us what happened?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [father|illness|shop]
        follow_up: Was there a particular reason for the drop?
      - label: { en: Explain the effect on your studies, ko: 학업에 미친 영향 설명하기 }
        phrases: [grade|class|lecture|marks|studies & $fall|miss|suffer|affect|slip]
        follow_up: How did that affect your coursework?
      - label: { en: Describe the lasting effect, ko: 나에게 생긴 변화 말하기 }
        phrases:
          - manage|organise|plan time|week|hour
          - time management
          - disciplined|efficient|efficiently|prioritise|organised
        follow_up: How has that experience changed you?
    model_answers:
      - Certainly. It was because of my father's illness. I had to run our family shop, which meant missing many lectures, and my grades suffered. However, it forced me to manage my time carefully, and that's why my final two years were my best.
      - My father was in the hospital that year, so the shop became my responsibility. Working forty hours a week had a serious impact on my studies, and my grades fell. In the long run, though, it made me far more disciplined, and my grades recovered as a result.
    translation:
      title: 성적이 떨어진 학기
      prompt: 2학년 때 아버지가 편찮으셔서 가게를 맡느라 성적이 떨어졌어요. 그 경험으로 시간 관리를 훨씬 잘하게 됐고 성적도 회복했어요. 원인과 학업에 미친 영향, 나에게 생긴 변화를 설명하세요.
      opening_line: 2학년만 빼면 성적이 우수하군요. 무슨 일이 있었는지 말씀해 주시겠습니까?
      model_answers:
        - 네. 아버지의 병환 때문이었습니다. 제가 가게를 맡아야 해서 강의에 많이 빠졌고 성적이 떨어졌습니다. 하지만 그 때문에 시간을 철저히 관리하게 됐고, 그래서 마지막 2년의 성적이 가장 좋습니다.
        - 그해 아버지가 입원하셔서 제가 가게를 맡게 됐습니다. 주 40시간을 일하니 학업에 큰 지장이 있었고 성적이 떨어졌습니다. 하지만 길게 보면 자기 관리를 훨씬 잘하게 됐고 그 결과 성적도 회복했습니다.

  - id: en-b2-interview-tourism-boom-town
    transfer_of: en-b2-interview-single-households
    title: When a town gets too popular
    icon: camera
    register: polite
    partner: City tourism officer
    prompt: You are interviewing at a city tourism office. A quiet old neighborhood has suddenly filled with visitors after appearing in a TV drama. Explain why such booms happen, how they affect residents, and what the city could do.
    opening_line: Visitor numbers are up, but residents are furious. How did we get here?
    objectives:
      - label: { en: Explain why it happened, ko: 원인 설명하기 }
        phrases: [drama|tv|instagram|viral|series, social media]
        follow_up: What started it?
      - label: { en: Explain the effect on residents, ko: 주민에게 미치는 영향 설명하기 }
        phrases: [rent|noise|trash|privacy|traffic|litter|price, move|push|force out]
        follow_up: Why are local people so unhappy?
      - label: { en: Say what the city could do, ko: 시의 대책 말하기 }
        phrases: [limit|restrict|tax|fee|regulate|route|cap|spread, visiting|quiet hours]
        follow_up: What could we do about it?
    model_answers:
      - The drama triggered it, and social media multiplied the effect. More visitors mean more cafés, which pushes up rents, and as a result long-term residents are forced out. The city could limit visiting hours and use a small tourist tax to support those residents.
      - Because fans all want the same photo from the TV series, they crowd into a few narrow streets. That leads to noise and litter right outside people's bedrooms, while the profits go elsewhere. Promoting other walking routes would help ease the pressure.
    translation:
      title: 관광객이 몰린 마을
      prompt: 시 관광과 면접이에요. 조용한 옛 동네가 드라마에 나온 뒤 갑자기 관광객으로 붐벼요. 왜 이런 현상이 생기는지, 주민에게 어떤 영향을 주는지, 시가 무엇을 할 수 있는지 설명하세요.
      opening_line: 방문객은 늘었는데 주민들은 화가 났어요. 어쩌다 이렇게 됐을까요?
      model_answers:
        - 드라마가 계기였고 SNS가 그 효과를 키웠습니다. 방문객이 늘면 카페가 늘고 그러면 임대료가 올라 결국 오래 산 주민이 밀려납니다. 시는 방문 시간을 제한하고 소액의 관광세로 주민을 지원할 수 있습니다.
        - 팬들이 모두 드라마 장면과 똑같은 사진을 찍으려다 보니 좁은 골목 몇 곳에 몰립니다. 그래서 주민들은 바로 집 앞에서 소음과 쓰레기에 시달리는데 수익은 다른 데로 가죠. 다른 도보 코스를 알리면 부담을 더는 데 도움이 될 겁니다.
