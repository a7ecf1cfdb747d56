skill: en-b2-cause-and-effect
goal: study
situations:
  - id: en-b2-study-low-birth-rate
    title: Why so few babies?
    icon: people
    register: polite
    partner: Seminar instructor
    prompt: In a sociology seminar, you are asked about Korea's very low birth rate. Explain the main causes, describe one consequence for society, and say what might make a difference.
    opening_line: You know Korea better than we do. What's behind its low birth rate?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [housing|education|house|competition|career|tutoring, working|long hours, cost of living|raising]
        follow_up: Why are people having fewer children?
      - label: { en: Describe a consequence, ko: 결과 설명하기 }
        phrases: [aging|ageing|pension|workforce|worker|elderly|population|shortage, school ... close]
        follow_up: What effect is it having?
      - label: { en: Say what might help, ko: 해결책 말하기 }
        phrases: [childcare|leave|policy|government|affordable|flexible|subsidy|shorter]
        follow_up: What might make a difference?
    model_answers:
      - It's largely due to the cost of housing and education, which leads many couples to put off having children. As a result, the population is aging fast, and fewer workers will have to fund more pensions. Affordable homes would probably help more than cash bonuses.
      - One major factor is long working hours, which force many women to choose between a career and a family. The effects are already visible, with rural schools closing every year. I think things would change if fathers could really take parental leave.
    translation:
      title: 저출생의 원인
      prompt: 사회학 세미나에서 한국의 매우 낮은 출생률에 대한 질문을 받았어요. 주요 원인과 사회에 미치는 영향 한 가지, 도움이 될 만한 대책을 설명하세요.
      opening_line: 한국에 대해서는 우리보다 잘 아시잖아요. 출생률이 낮은 이유가 뭔가요?
      model_answers:
        - 주로 집값과 교육비 때문인데, 그래서 많은 부부가 출산을 미룹니다. 그 결과 인구가 빠르게 고령화되고 더 적은 노동자가 더 많은 연금을 떠받쳐야 합니다. 현금 지원보다 저렴한 주택 공급이 더 도움이 될 겁니다.
        - 큰 요인 하나는 긴 노동 시간입니다. 그 때문에 많은 여성이 일과 가정 중 하나를 택해야 합니다. 해마다 시골 학교가 문을 닫는 등 영향은 이미 나타나고 있습니다. 아버지들이 실제로 육아 휴직을 쓸 수 있다면 달라질 거라고 생각합니다.

  - id: en-b2-study-ruined-experiment
    title: Why the seedlings died
    icon: flask
    register: polite
    partner: Lab instructor
    prompt: Half of the seedlings in your experiment died. Their tray was next to a heater, so the soil dried out, and you can no longer compare the two fertilizers. Explain the cause, the effect on your results, and what you will change.
    opening_line: These results look very odd. Can you account for them?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [heater|heat|dry]
        follow_up: Why did those seedlings die?
      - label: { en: Explain the effect on the results, ko: 결과에 미친 영향 설명하기 }
        phrases: [compare|comparison|unreliable|invalid|fertilizer|fertiliser|conclusion]
        follow_up: What does that mean for your data?
      - label: { en: Say what you will change, ko: 바꿀 점 말하기 }
        phrases: [repeat|redo|rerun|again|move, same temperature|condition|place|shelf, next time]
        follow_up: What will you do now?
    model_answers:
      - I think it was caused by the heater. One tray was right next to it, so the soil dried out and the seedlings died. That means we can't compare the two fertilizers fairly. I'll repeat the experiment with both trays away from the heater.
      - The difference is due to temperature rather than the fertilizer. Extra heat on one side led to dry soil, which in turn killed half the plants. That means the data is unreliable. Next time, I'll check the moisture daily and rotate the trays.
    translation:
      title: 모종이 죽은 이유
      prompt: 실험 모종의 절반이 죽었어요. 그 모종판이 히터 옆에 있어서 흙이 말랐고, 이제 두 비료를 비교할 수 없어요. 원인이 무엇인지, 실험 결과에 어떤 영향을 줬는지, 무엇을 바꿀지 설명하세요.
      opening_line: 결과가 아주 이상하네요. 설명할 수 있나요?
      model_answers:
        - 히터 때문인 것 같습니다. 모종판 하나가 바로 옆에 있어서 흙이 마르고 모종이 죽었어요. 그래서 두 비료를 공정하게 비교할 수 없습니다. 두 모종판을 모두 히터에서 멀리 두고 실험을 다시 하겠습니다.
        - 차이는 비료가 아니라 온도 때문입니다. 한쪽의 열 때문에 흙이 말랐고 그 바람에 모종 절반이 죽었어요. 그래서 데이터를 믿을 수 없습니다. 다음에는 매일 수분을 확인하고 모종판 위치를 바꿔 주겠습니다.

  - id: en-b2-study-hotter-cities
    title: Why cities are hotter
    icon: thermometer
    register: polite
    partner: Student in the audience
    prompt: After your presentation on climate, someone asks why cities are hotter than the countryside. Your notes mention concrete storing heat, few trees, and air conditioners. Explain the causes, the effect on people, and one remedy.
    opening_line: You said cities can be five degrees warmer. Why is that?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [concrete|asphalt|conditioner|conditioning]
        follow_up: Where does the extra heat come from?
      - label: { en: Explain the effect on people, ko: 사람에게 미치는 영향 설명하기 }
        phrases: [sleep|health|illness|elderly|heatstroke|bill|sick|death|electricity]
        follow_up: How does that affect the people who live there?
      - label: { en: Give one remedy, ko: 대책 말하기 }
        phrases: [plant|park|roof|green|paint, more trees]
        follow_up: Can anything be done?
    model_answers:
      - It's mainly because concrete stores heat all day and releases it at night. People then turn up their air conditioners, which in turn heats the streets. This leads to poor sleep and serious health risks for the elderly. Planting trees is the simplest remedy.
      - Asphalt absorbs sunlight, and since there are so few trees, there's little shade to cool things down. As a result, city residents face higher electricity bills and more heatstroke. Simply painting roofs white can make buildings surprisingly cool.
    translation:
      title: 도시가 더 더운 이유
      prompt: 기후에 관한 발표가 끝나고 누군가 도시가 왜 시골보다 더운지 물어요. 메모에는 열을 저장하는 콘크리트, 나무 부족, 에어컨이 적혀 있어요. 원인과 사람에게 미치는 영향, 대책 한 가지를 설명하세요.
      opening_line: 도시 기온이 5도나 더 높을 수 있다고 하셨는데 왜 그런가요?
      model_answers:
        - 주로 콘크리트가 낮 동안 열을 저장했다가 밤에 내뿜기 때문입니다. 그러면 사람들이 에어컨을 더 틀고 그 열기로 거리가 더 뜨거워지죠. 결국 주민들은 잠을 설치고 노인들은 건강이 크게 위협받습니다. 나무 심기가 가장 간단한 대책입니다.
        - 아스팔트는 햇빛을 흡수하는데 나무가 너무 적어 식혀 줄 그늘이 거의 없습니다. 그 결과 도시 주민은 전기 요금이 더 나오고 열사병도 더 많이 겪습니다. 지붕을 흰색으로 칠하기만 해도 건물이 놀랄 만큼 시원해집니다.

  - id: en-b2-study-korean-wave
    transfer_of: en-b2-study-low-birth-rate
    title: How K-dramas went global
    icon: tv
    register: polite
    partner: Media studies lecturer
    prompt: Your media class is studying why Korean dramas and music have spread around the world. Explain what caused the boom, describe its effects on other industries, and mention one negative consequence.
    opening_line: The Korean Wave didn't happen by accident. How would you explain it?
    objectives:
      - label: { en: Explain what caused it, ko: 원인 설명하기 }
        phrases: [streaming|netflix|youtube|subtitle|investment|fan|platform|storytelling, social media]
        follow_up: What made it possible?
      - label: { en: Describe effects on other industries, ko: 다른 산업에 미친 영향 설명하기 }
        phrases: [tourism|tourist|food|cosmetics|beauty|export|fashion|language]
        follow_up: Have any other industries benefited?
      - label: { en: Mention a negative consequence, ko: 부정적 결과 말하기 }
        phrases:
          - pressure|overwork|unrealistic|similar|stereotype|burnout|exploit|hours
          - production cost
          - cost ... $rise
        follow_up: Has there been a downside?
    model_answers:
      - It's largely thanks to streaming, which put subtitled dramas in front of millions overnight. That in turn has boosted tourism and exports of food and cosmetics. On the negative side, fierce competition has led to enormous pressure on young performers.
      - Because the home market is small, companies looked overseas early on, and fans did the marketing on social media. One result is that language schools now have far more students of Korean. However, success has caused production costs to soar, so smaller studios are struggling.
    translation:
      title: 한국 드라마의 세계화
      prompt: 미디어 수업에서 한국 드라마와 음악이 세계로 퍼진 이유를 다루고 있어요. 그 원인과 다른 산업에 미친 영향, 부정적 결과 한 가지를 설명하세요.
      opening_line: 한류는 우연히 생긴 게 아니죠. 어떻게 설명하겠어요?
      model_answers:
        - 자막 달린 드라마를 순식간에 수백만 명에게 선보인 스트리밍 덕이 큽니다. 그 영향으로 관광객이 늘고 식품과 화장품 수출도 늘었습니다. 부정적인 면으로는 치열한 경쟁 때문에 어린 연예인들이 엄청난 압박을 받게 됐습니다.
        - 내수 시장이 작아서 기업들이 일찍부터 해외를 노렸고 팬들이 SNS에서 홍보를 해 줬습니다. 그 결과 어학원에서 한국어를 배우는 사람도 훨씬 늘었습니다. 하지만 성공으로 제작비가 치솟아 작은 제작사는 어려움을 겪고 있습니다.

  - id: en-b2-study-slipping-attendance
    transfer_of: en-b2-study-ruined-experiment
    title: Why you've been absent
    icon: alarm
    register: polite
    partner: Academic advisor
    prompt: Your rent went up, so you took on night shifts. Now you sleep four hours, miss morning classes and have failed a quiz. Explain to your advisor how it started, how it has affected your studies, and what would solve it.
    opening_line: You were one of our strongest students. What's changed?
    objectives:
      - label: { en: Explain how it started, ko: 발단 설명하기 }
        phrases: [rent|shift]
        follow_up: When did things start to slip?
      - label: { en: Explain the effect on your studies, ko: 학업에 미친 영향 설명하기 }
        phrases: [sleep|quiz|oversleep|concentrate|exhausted, miss ... class|lecture]
        follow_up: How is that affecting your classes?
      - label: { en: Say what would solve it, ko: 해결책 말하기 }
        phrases: [scholarship|grant|afternoon|loan|aid|dorm|cheaper, campus|daytime|day|weekend job]
        follow_up: What would help?
    model_answers:
      - It all started when my rent went up, which forced me to take night shifts. As a result, I only sleep four hours, and that's why I've been missing morning classes. A campus job or a small grant would let me quit working nights.
      - It comes down to money. Because of a rent increase, I'm working until four in the morning, and the lack of sleep has affected everything, including last week's quiz. If I could switch to the afternoon section, I think I'd catch up.
    translation:
      title: 결석이 잦아진 이유
      prompt: 월세가 올라 야간 근무를 시작했어요. 이제 네 시간밖에 못 자고 오전 수업에 빠지고 쪽지 시험도 망쳤어요. 지도 교수에게 발단과 학업에 미친 영향, 해결책을 설명하세요.
      opening_line: 가장 뛰어난 학생 중 하나였는데, 무슨 일이 있었나요?
      model_answers:
        - 월세가 오르면서 야간 근무를 할 수밖에 없게 된 게 시작이었어요. 그 결과 네 시간밖에 못 자고 그래서 오전 수업에 빠졌습니다. 교내 일자리나 소액 장학금이 있으면 야간 일을 그만둘 수 있을 거예요.
        - 결국 돈 문제예요. 월세가 올라 새벽 4시까지 일하는데 잠이 부족하니 지난주 쪽지 시험을 포함해 모든 일에 지장이 있었어요. 오후 반으로 옮길 수 있다면 따라잡을 수 있을 것 같습니다.

  - id: en-b2-study-coffee-price-spike
    transfer_of: en-b2-study-hotter-cities
    title: From drought to your latte
    icon: cafe
    register: casual
    partner: Study partner
    prompt: You are preparing for an economics exam. Your study partner doesn't see how a drought in Brazil can raise the price of a latte in Seoul. Explain the effect on supply, how it reaches cafés, and how customers respond.
    opening_line: It doesn't rain in Brazil, and I pay more here? Walk me through it.
    objectives:
      - label: { en: Explain the effect on supply, ko: 공급에 미치는 영향 설명하기 }
        phrases: [harvest|supply|crop|shortage, fewer|less beans|coffee]
        follow_up: So what happens to the coffee when it doesn't rain?
      - label: { en: Explain how it reaches cafés, ko: 카페까지 전해지는 과정 설명하기 }
        phrases: [cafe|shop|roaster|importer & pay|cost|price|pass|charge]
        follow_up: But how does that affect a café in Seoul?
      - label: { en: Explain how customers respond, ko: 소비자의 반응 설명하기 }
        phrases: [demand|switch|tea|home, cut back|down, buy|drink less|fewer]
        follow_up: And what do customers do when the price goes up?
    model_answers:
      - The drought causes a poor harvest, so there are fewer beans on the world market. That pushes up the price cafés pay, and they pass the cost on to you. As a result, some people cut back or make coffee at home.
      - Brazil grows so much coffee that a bad crop there leads to a global shortage. Importers compete for what's left, which means higher costs for every shop in Seoul. In theory, demand then falls, although in your case I doubt it.
    translation:
      title: 가뭄에서 라테까지
      prompt: 경제학 시험을 준비 중이에요. 친구가 브라질의 가뭄이 어떻게 서울의 라테값을 올리는지 모르겠대요. 공급에 미치는 영향, 카페까지 전해지는 과정, 소비자의 반응을 설명하세요.
      opening_line: 브라질에 비가 안 오는데 내가 여기서 돈을 더 낸다고? 설명 좀 해 줘.
      model_answers:
        - 가뭄으로 흉작이 들어서 세계 시장에 원두가 줄어. 그러면 카페가 사 오는 원두값이 오르고 카페는 그 비용을 너한테 넘기지. 그러다 보니 커피를 줄이거나 집에서 내려 마시는 사람도 생겨.
        - 브라질은 커피를 워낙 많이 재배해서 거기가 흉작이면 전 세계적으로 원두가 모자라게 돼. 수입업자들이 남은 물량을 두고 경쟁하니 서울에 있는 카페마다 원가가 오르지. 이론상으론 그러면 수요가 줄어. 네 경우엔 아닐 것 같지만.
