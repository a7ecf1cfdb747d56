skill: ko-b2-cause-and-effect
goal: interview
situations:
  - id: ko-b2-interview-career-gap
    title: 일 년의 공백
    icon: pause
    register: formal
    partner: 인사 담당 임원
    prompt: 이력서에 일 년의 공백이 있습니다. 회사가 문을 닫았고 그사이 데이터 분석을 공부했습니다. 공백이 생긴 원인, 그 기간에 한 일, 그로 인한 변화를 격식 있게 설명하세요.
    opening_line: 경력이 일 년 비어 있는데, 어떻게 된 일입니까?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [문 닫다, 폐업, 경영, 부도, 망하다, 파산, 사정, 없어지다]
        follow_up: 왜 그만두게 됐습니까?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [데이터, 분석, 공부, 자격증, 배우다, 강의, 교육]
        follow_up: 그동안 무엇을 했습니까?
      - label: { en: Explain the effect, ko: 변화 설명하기 }
        phrases: [덕분, 결과, -게 되다, 능력, 역량, 계기, 실력, 성장, 자신감, 지원]
        follow_up: 그래서 무엇이 달라졌습니까?
    model_answers:
      - 경기 침체로 인해 다니던 회사가 문을 닫았습니다. 갑작스러웠지만 그 기간에 데이터 분석을 체계적으로 공부했습니다. 그 결과 감이 아니라 숫자를 근거로 판단할 수 있게 되었습니다.
      - 주요 거래처를 잃은 탓에 회사가 폐업하면서 공백이 생겼습니다. 위기를 미리 읽지 못한 것이 아쉬워 분석 자격증을 땄고, 그 덕분에 이 직무에 지원할 역량을 갖추었습니다.
    translation:
      title: A year's gap
      prompt: "Your CV has a one-year gap: your company closed and you studied data analysis. Formally explain the cause, what you did and what changed as a result."
      opening_line: There's a one-year gap in your work history. What happened?
      model_answers:
        - My company closed owing to the downturn. It was sudden, but I used the time to study data analysis properly. As a result I can now judge by numbers, not instinct.
        - The gap arose when the firm lost its main client and folded. Wishing I had seen it coming, I earned an analytics certificate, which equipped me for this role.

  - id: ko-b2-interview-project-success
    title: 성과의 비결
    icon: trophy
    register: formal
    partner: 온라인 쇼핑몰 본부장
    prompt: 전 직장에서 반품률을 절반으로 줄였습니다. 반품의 원인은 부정확한 치수 안내였습니다. 원인과 본인이 취한 조치, 그 결과를 격식 있게 설명하세요.
    opening_line: 반품률을 절반으로 줄였다고요? 어떻게 가능했습니까?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [치수, 사이즈, 크기, 안내, 정보, 맞다]
        follow_up: 반품이 왜 많았습니까?
      - label: { en: Say what you did, ko: 조치 말하기 }
        phrases: [재다, 측정, 사진, 고치다, 바꾸다, 추가, 올리다, 수정, 개선, 정확, 상세, 제공, 표]
        follow_up: 무엇을 바꿨습니까?
      - label: { en: Explain the results, ko: 결과 설명하기 }
        phrases: [절반, 줄다, 비용, 만족, 재구매, 매출, 감소, 불만, 신뢰, 향상]
        follow_up: 어떤 효과가 있었습니까?
    model_answers:
      - 조사해 보니 부정확한 치수 안내가 반품의 주된 원인이었습니다. 그래서 모든 상품을 직접 재서 치수표를 고쳤습니다. 그 결과 반품이 절반으로 줄었고 배송 비용 절감으로도 이어졌습니다.
      - 업체마다 사이즈 기준이 다른 탓에 고객들이 맞지 않는 옷을 받고 있었습니다. 체형별 착용 사진을 추가했더니 잘못된 주문이 줄었고, 그 덕분에 재구매율까지 올랐습니다.
    translation:
      title: What drove the result
      prompt: At your last job you halved returns, which were caused by inaccurate size information. Formally explain the cause, your action and its results.
      opening_line: You halved the return rate? How was that possible?
      model_answers:
        - I found inaccurate sizing was the main cause. So I measured every item and corrected the charts. As a result returns halved, which also cut shipping costs.
        - Because each maker sized differently, customers got clothes that didn't fit. I added photos on different body types, wrong orders fell, and repeat purchases rose too.

  - id: ko-b2-interview-single-households
    title: 1인 가구와 시장
    icon: person
    register: formal
    partner: 유통 회사 면접관
    prompt: 유통 회사 면접입니다. 1인 가구가 늘어나는 원인과 그것이 소비에 미치는 영향을 격식 있게 설명하고, 회사가 할 일을 한 가지 말하세요.
    opening_line: 1인 가구는 왜 늘고 있고, 우리 업계에는 어떤 영향을 줍니까?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [결혼, 고령, 취업, 집값, 독립, 가치관, 비혼, 이혼, 혼자, 개인, 수명, 경제, 직장, 도시]
        follow_up: 왜 늘어난다고 봅니까?
      - label: { en: Explain the effect on spending, ko: 소비에 미친 영향 설명하기 }
        phrases: [소량, 소포장, 간편, 배달, 편의점, 조금씩, 소비, 용량, 작다, 밀키트, 온라인, 혼밥, 구매]
        follow_up: 소비는 어떻게 달라집니까?
      - label: { en: Say what the firm should do, ko: 회사가 할 일 말하기 }
        phrases: [상품, 제품, 매장, 배송, 개발, 서비스, 1인용, 만들다, 출시, 늘리다, 전략]
        follow_up: 우리 회사는 무엇을 해야 합니까?
    model_answers:
      - 결혼이 늦어지고 고령 인구가 많아진 것이 주된 원인입니다. 그로 인해 한 번에 많이 사기보다 조금씩 자주 사는 소비가 늘었습니다. 따라서 소포장 상품을 확대해야 한다고 생각합니다.
      - 취업 때문에 고향을 떠나 혼자 사는 청년이 많아졌습니다. 요리할 여유가 없다 보니 간편식 수요가 커졌고, 이것이 대형 마트의 부진으로 이어졌습니다. 주택가의 작은 매장을 늘릴 때입니다.
    translation:
      title: The rise of living alone
      prompt: At a retail interview, formally explain why one-person households are growing and how this affects spending, and name one thing the company should do.
      opening_line: Why are one-person households growing, and how does it affect our industry?
      model_answers:
        - Later marriage and an ageing population are the main causes. Because of that, people buy little and often. So I think we should expand small-pack products.
        - More young people leave home for work and live alone. With no time to cook, demand for ready meals grew, which hurt big supermarkets. It's time for more small neighbourhood stores.

  - id: ko-b2-interview-career-change
    transfer_of: ko-b2-interview-career-gap
    title: 간호사에서 개발자로
    icon: code-slash
    register: polite
    partner: 의료 스타트업 대표
    prompt: 간호사로 일하다가 불편한 병원 기록 프로그램 때문에 개발자가 됐어요. 그 문제가 현장에 미친 영향, 진로를 바꾼 과정, 그 경력이 지금 도움이 되는 점을 설명하세요.
    opening_line: 간호사에서 개발자라니 특이하네요. 무슨 계기가 있었어요?
    objectives:
      - label: { en: Explain the problem's effect, ko: 문제의 영향 설명하기 }
        phrases: [기록, 프로그램, 시스템, 입력, 불편, 비효율, 환자]
        follow_up: 병원에서 뭐가 문제였어요?
      - label: { en: Explain your change of path, ko: 진로를 바꾼 과정 말하기 }
        phrases: [코딩, 개발, 프로그래밍, 배우다, 공부, 학원, 전향, 진로 바꾸다]
        follow_up: 그래서 어떻게 하셨어요?
      - label: { en: Say how it helps now, ko: 지금 도움이 되는 점 말하기 }
        phrases: [사용자, 의료진, 이해, 덕분, 병원, 간호사, 현장 겪다|알다|이해]
        follow_up: 간호사 경력이 도움이 돼요?
    model_answers:
      - 기록 프로그램이 너무 복잡한 탓에 환자보다 화면을 보는 시간이 더 길었어요. 답답해서 코딩을 배우다 보니 직업까지 바꾸게 됐죠. 간호사로 일한 덕분에 의료진이 뭘 원하는지 바로 알아요.
      - 같은 내용을 세 번씩 입력해야 했고, 그게 야근과 실수로 이어졌어요. 직접 고치고 싶었기 때문에 개발 공부를 시작했어요. 현장을 겪어 본 덕분에 사용자 입장에서 설계하는 습관이 생겼고요.
    translation:
      title: From nurse to developer
      prompt: You were a nurse and became a developer because of clumsy hospital record software. Explain its effect on the ward, how you changed path and how that background helps now.
      opening_line: Nurse to developer is unusual. What prompted it?
      model_answers:
        - The records software was so complex that I spent longer with screens than patients. Out of frustration I learned to code and ended up switching. Having been a nurse, I know what clinicians want.
        - We entered the same thing three times, which led to overtime and errors. I wanted to fix it myself, so I studied programming. Having been on the ward, I design from the user's side.

  - id: ko-b2-interview-failed-launch
    transfer_of: ko-b2-interview-project-success
    title: 실패한 신제품
    icon: alert-circle
    register: formal
    partner: 식품 회사 임원
    prompt: 직접 기획한 음료가 석 달 만에 단종됐습니다. 시장 조사가 부족했고 가격도 높았습니다. 실패의 원인, 회사에 미친 영향, 그 뒤 달라진 업무 방식을 격식 있게 설명하세요.
    opening_line: 그 제품은 왜 실패했다고 분석합니까?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [조사, 가격, 비싸다, 분석, 수요, 소비자]
        follow_up: 가장 큰 원인은 무엇입니까?
      - label: { en: Explain the effect, ko: 영향 설명하기 }
        phrases: [단종, 재고, 손실, 손해, 판매, 적자, 매출, 피해, 비용, 신뢰]
        follow_up: 회사에는 어떤 영향이 있었습니까?
      - label: { en: Say what changed, ko: 달라진 방식 말하기 }
        phrases: [그 후|뒤|이후, 지금은, 이제, 계기, 시음, 반드시, 배우다, 교훈, 철저, 앞으로]
        follow_up: 그 뒤로 무엇이 달라졌습니까?
    model_answers:
      - 출시를 서두르느라 시장 조사를 소홀히 한 것이 원인입니다. 그로 인해 가격을 너무 높게 잡았고 결국 재고만 쌓인 채 단종됐습니다. 그 뒤로는 반드시 소규모 판매부터 해 봅니다.
      - 맛에만 집중한 탓에 경쟁 제품보다 두 배나 비싸졌습니다. 다시 사는 고객이 거의 없었고 이것이 큰 손실로 이어졌습니다. 그 일을 계기로 지금은 고객이 낼 수 있는 금액부터 확인합니다.
    translation:
      title: The launch that failed
      prompt: A drink you planned was withdrawn after three months, owing to thin research and a high price. Formally explain the causes, the effect on the company and how your approach changed.
      opening_line: Why, in your analysis, did that product fail?
      model_answers:
        - In our rush to launch we neglected research. Because of that we priced too high, and it was dropped with stock piled up. Since then I always run a small trial first.
        - Focusing only on taste made it twice the price of rivals. Hardly anyone bought it again, which led to a heavy loss. Since then I start from what customers will pay.

  - id: ko-b2-interview-korean-wave-tourism
    transfer_of: ko-b2-interview-single-households
    title: 한류와 관광
    icon: film
    register: formal
    partner: 관광 공사 면접관
    prompt: 관광 공사 면접입니다. 한국을 찾는 관광객이 늘어난 원인을 설명하고, 그것이 지역에 가져온 좋은 영향과 나쁜 영향을 하나씩 격식 있게 말하세요.
    opening_line: 최근 방한 관광객이 급증한 배경과 그 영향을 설명해 보십시오.
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [드라마, 한류, 케이팝, 콘텐츠, 영화, 환율, SNS, 문화, 음식, 아이돌, 인기, 비자]
        follow_up: 왜 늘었다고 봅니까?
      - label: { en: Give a good effect, ko: 좋은 영향 말하기 }
        phrases: [경제, 매출, 일자리, 상권, 활기, 수입, 소득, 발전, 소비, 활성화]
        follow_up: 긍정적인 영향은 무엇입니까?
      - label: { en: Give a bad effect, ko: 나쁜 영향 말하기 }
        phrases: [소음, 쓰레기, 임대료, 물가, 주민, 혼잡, 교통, 환경, 불편, 붐비다, 오염]
        follow_up: 부작용은 없습니까?
    model_answers:
      - 한국 드라마와 음악이 세계적으로 인기를 얻은 것이 가장 큰 원인입니다. 그 덕분에 촬영지 주변의 상권이 살아났습니다. 반면 주택가까지 사람이 몰린 탓에 주민들이 소음에 시달리고 있습니다.
      - 한류 콘텐츠에 대한 관심이 실제 방문으로 이어졌다고 봅니다. 그 결과 지방에도 숙박이나 관광 안내 분야의 일자리가 늘었습니다. 그러나 임대료 상승으로 인해 오래된 가게들이 밀려나기도 합니다.
    translation:
      title: Dramas and tourism
      prompt: At a tourism agency interview, formally explain why visitors to Korea have increased, and give one good and one bad local effect.
      opening_line: Explain the background to the recent surge in visitors, and its effects.
      model_answers:
        - The main cause is the global popularity of Korean drama and music. Thanks to that, businesses near filming sites have revived. But crowds spill into residential streets, and residents suffer from the noise.
        - I believe interest in Korean content has led to real visits. As a result, regional jobs in lodging and guiding have grown. But rising rents also push out old shops.
