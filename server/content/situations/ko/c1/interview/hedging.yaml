skill: ko-c1-hedging
goal: interview
situations:
  - id: ko-c1-interview-market-forecast
    title: 오 년 뒤의 시장
    icon: telescope
    register: formal
    partner: 증권사 면접관
    prompt: 증권사 면접관이 오 년 뒤 전기차 시장을 한마디로 전망하라고 압박합니다. 단정은 피하면서도 방향을 제시하고, 전망을 바꿀 변수를 짚고, 판단의 근거나 한계를 격식 있게 밝히세요.
    opening_line: 오 년 뒤에 전기차가 대세가 됩니까, 안 됩니까? 둘 중 하나로 답해 보십시오.
    objectives:
      - label: { en: Give a qualified outlook, ko: 신중하게 전망하기 }
        phrases: [성장, 늘다, 확대, 대세, 비중, 둔화, 보급, 커지다, 증가, 많아지다, 주류, 점유율, 전망]
        follow_up: 그래서 어느 쪽입니까?
      - label: { en: Name the variables, ko: 변수 짚기 }
        phrases: [보조금, 배터리, 충전, 정책, 금리, 유가, 변수, 규제, 기술, 정부, 가격, 인프라, 원자재, 경기]
        follow_up: 전망을 바꿀 만한 변수는 무엇입니까?
      - label: { en: State your basis or its limits, ko: 근거나 한계 밝히기 }
        phrases: [자료, 추세, 근거, 한계, 전제, 통계, 데이터, 지표, 판매량, 최근, 현재, 예측, 보고서, 틀리다]
        follow_up: 그렇게 보는 근거는 무엇입니까?
    model_answers:
      - 굳이 고르자면 성장 쪽에 무게를 두겠습니다만 대세가 된다고 단정하기는 이릅니다. 보조금 정책과 배터리 가격에 따라 속도가 크게 달라질 수 있기 때문입니다. 이 역시 최근의 판매 추세가 이어진다는 전제에서 드리는 말씀이라 일시적인 정체 가능성도 배제할 수 없습니다.
      - 적어도 대도시의 신차 시장에 한해서는 비중이 상당히 커질 것으로 보입니다. 다만 충전 시설이 부족한 지역까지 일반화하기는 어렵습니다. 제가 본 것은 공개된 통계뿐이어서 한계가 있고, 유가가 크게 떨어진다면 전망을 낮춰야 할 수도 있습니다.
    translation:
      title: The market in five years
      prompt: An interviewer at a securities firm presses you for a one-word forecast of the electric car market in five years. Formally give a direction without overclaiming, name the variables and state your basis or its limits.
      opening_line: Will electric cars dominate in five years or not? Pick one.
      model_answers:
        - If I must choose, I lean to growth, but it's too early to say they'll dominate. The pace could vary greatly with subsidies and battery prices. Even this assumes recent sales trends continue, so I can't rule out a temporary plateau.
        - At least in big-city new car sales, their share looks set to grow considerably. It's hard to generalise to areas short of chargers. I've seen only public statistics, and if oil fell sharply I might have to lower the forecast.

  - id: ko-c1-interview-own-contribution
    title: 그 성과는 누구 덕입니까
    icon: trophy
    register: formal
    partner: 마케팅 총괄 임원
    prompt: 내가 캠페인을 맡은 해에 매출이 40% 올랐지만 경쟁사의 철수와 호황도 겹쳤습니다. 과장도 지나친 겸손도 없이 내 기여를 한정해 말하고, 다른 요인을 인정하고, 뒷받침할 근거를 격식 있게 제시하세요.
    opening_line: 매출 사십 퍼센트 성장, 전부 본인의 캠페인 덕이라고 봐도 됩니까?
    objectives:
      - label: { en: Qualify your contribution, ko: 기여를 한정해 말하기 }
        phrases: [기여, 캠페인, 제 몫, 제 공, 일부, 역할, 덕분, 혼자, 전부]
        follow_up: 본인의 몫은 얼마나 됩니까?
      - label: { en: Admit other factors, ko: 다른 요인 인정하기 }
        phrases: [경쟁사, 호황, 경기, 철수, 외부, 시장, 요인, 운, 상황, 팀]
        follow_up: 다른 요인은 없었습니까?
      - label: { en: Offer evidence, ko: 근거 제시하기 }
        phrases: [비교, 지역, 신규, 데이터, 유입, 수치, 설문, 지표, 전환율, 클릭, 분석, 조사, 방문]
        follow_up: 그렇게 볼 근거가 있습니까?
    model_answers:
      - 전부 제 공이라고 말씀드리기는 어렵습니다. 마침 경쟁사가 철수했고 경기도 좋았습니다. 다만 캠페인을 진행한 지역이 그렇지 않은 곳보다 성장률이 십오 퍼센트포인트가량 높았던 것을 보면, 적어도 삼분의 일 정도는 기여한 것으로 추정합니다.
      - 호황이 겹친 해라 효과를 정확히 가려내는 데에는 한계가 있습니다. 캠페인이 없었어도 어느 정도는 올랐을 것입니다. 그래도 신규 고객 설문에서 절반이 광고를 보고 왔다고 답한 만큼, 고객 유치에 한해서는 의미 있는 역할을 한 것으로 보입니다.
    translation:
      title: Was it really your doing?
      prompt: Sales rose 40% the year you ran the campaign, but a rival withdrew and the economy boomed. Formally qualify your contribution without boasting or false modesty, admit other factors and offer evidence.
      opening_line: Forty percent growth. May we put it all down to your campaign?
      model_answers:
        - I can hardly claim it all. A rival happened to withdraw and the economy was good. But as regions with the campaign grew some fifteen percentage points more than those without, I estimate it contributed at least a third.
        - In a boom year there are limits to isolating the effect. Sales would have risen somewhat anyway. Still, as half of new customers surveyed cited the advert, it appears to have played a real part, in winning customers at least.

  - id: ko-c1-interview-ten-year-promise
    title: 십 년 뒤에도 한국에?
    icon: hourglass
    register: formal
    partner: 중견 기업 대표
    prompt: 대표가 외국인 직원은 금방 떠난다며 십 년 근속을 약속할 수 있는지 묻습니다. 지킬 수 없는 장담은 피하되, 오래 머물 것으로 보는 근거와 달라질 수 있는 사정, 확실히 약속할 수 있는 범위를 격식 있게 말하세요.
    opening_line: 가르쳐 놓으면 다들 돌아가더군요. 십 년은 있겠다고 약속할 수 있습니까?
    objectives:
      - label: { en: Give grounds for staying, ko: 머물 근거 말하기 }
        phrases: [배우자, 가족, 정착, 영주권, 기반, 집, 결혼, 한국 생활, 오래, 친구, 좋아하다, 계획]
        follow_up: 오래 있을 거라고 어떻게 믿습니까?
      - label: { en: Admit what could change, ko: 달라질 수 있는 사정 인정하기 }
        phrases: [부모, 건강, 비자, 사정, 변수, 예상, 미래, 상황, 인생, 모르다]
        follow_up: 무슨 일이 있어도 떠나지 않겠습니까?
      - label: { en: Say what you can promise, ko: 약속할 범위 말하기 }
        phrases: [적어도, 최소, $number 년, 미리, 인수인계, 최선, 책임, 동안, 약속드리다]
        follow_up: 그럼 무엇을 약속할 수 있습니까?
    model_answers:
      - 십 년 뒤를 장담한다면 오히려 정직하지 못한 답일 것입니다. 부모님의 건강 같은 변수는 저도 배제할 수 없습니다. 다만 배우자의 직장과 생활 기반이 모두 한국에 있어 떠날 가능성은 낮습니다. 적어도 오 년은 이곳에서 성과로 보답하겠습니다.
      - 현재로서는 영주권을 준비할 만큼 정착할 뜻이 분명합니다. 그렇더라도 비자 제도나 집안 사정에 따라 달라질 수 있어 단언하기는 조심스럽습니다. 확실히 말씀드릴 수 있는 것은, 만에 하나 그런 일이 생기면 반년 전에 미리 상의하고 후임을 키워 놓겠다는 점입니다.
    translation:
      title: Will you still be here?
      prompt: The CEO says foreign staff soon leave and asks you to promise ten years. Formally avoid a promise you cannot keep, while giving grounds for staying, what could change and what you can firmly commit to.
      opening_line: We train them and they all go home. Can you promise me ten years?
      model_answers:
        - Guaranteeing ten years would be the dishonest answer. I can't rule out things like my parents' health. But my spouse's job and our whole life are in Korea, so leaving is unlikely. I'll repay you with results for at least five years.
        - For now I'm set on settling, to the point of preparing for permanent residency. Even so, visa rules or family matters could change things, so I hesitate to be absolute. What I can say is that if it ever happened, I'd consult you six months ahead and train a successor.

  - id: ko-c1-interview-diagnose-company
    transfer_of: ko-c1-interview-market-forecast
    title: 우리 회사의 문제는?
    icon: search
    register: formal
    partner: 전략 기획 실장
    prompt: 면접관이 최근 회원 이탈이 늘어난 원인을 진단해 보라고 합니다. 지금까지 본 것은 앱 후기와 기사뿐입니다. 정보의 한계를 밝히고, 조심스럽게 가설을 제시하고, 그것을 검증할 방법을 격식 있게 말하세요.
    opening_line: 밖에서 보기에 우리 회원들이 왜 떠나는 것 같습니까? 딱 잘라 말해 보십시오.
    objectives:
      - label: { en: State the limits of your knowledge, ko: 정보의 한계 밝히기 }
        phrases: [내부, 외부, 밖에서, 후기, 기사, 공개, 정보, 데이터, 제한]
        follow_up: 우리 회사 사정은 얼마나 알고 있습니까?
      - label: { en: Offer a hypothesis, ko: 가설 제시하기 }
        phrases: [요금, 가격, 개편, 경쟁, 불편, 콘텐츠, 배송, 혜택, 서비스, 원인, 오류, 만족, 품질, 광고]
        follow_up: 그래서 원인이 무엇입니까?
      - label: { en: Say how to test it, ko: 검증 방법 말하기 }
        phrases: [검증, 확인, 비교, 분석, 인터뷰, 설문, 조사, 테스트, 데이터, 물어보다, 살펴보다]
        follow_up: 맞는지 어떻게 알 수 있습니까?
    model_answers:
      - 내부 자료를 보지 못한 상태라 단정하기는 조심스럽습니다. 다만 후기만 놓고 보면 요금보다는 앱 개편 뒤의 불편이 더 크게 작용한 것으로 보입니다. 불만이 있는 분들이 주로 글을 남기는 경향이 있으니, 개편 전후의 해지율을 비교해 검증해 보고 싶습니다.
      - 후기와 기사로 접한 것이 전부여서 어디까지나 추측입니다만, 오래된 회원이 받는 혜택이 줄어든 영향이 아닐까 합니다. 물론 업계 전체가 침체된 탓일 가능성도 있습니다. 떠난 회원을 가입 기간별로 나눠 인터뷰해 보면 어느 정도 가려낼 수 있을 듯합니다.
    translation:
      title: What's wrong with our company?
      prompt: The interviewer asks why more members are leaving. You have seen only app reviews and news. Formally state the limits of your knowledge, offer a cautious hypothesis and say how to test it.
      opening_line: As an outsider, why do you think our members leave? Give it to me straight.
      model_answers:
        - Without internal data I hesitate to be definite. But from reviews alone, frustration after the app redesign appears to matter more than price. As it's the dissatisfied who tend to write, I'd test that by comparing cancellations before and after.
        - I know only what's in reviews and the press, so this is conjecture, but it may be the reduced benefits for long-standing members. It could also be an industry-wide slump. Interviewing leavers by length of membership should tell the two apart to some extent.

  - id: ko-c1-interview-delivery-estimate
    transfer_of: ko-c1-interview-own-contribution
    title: 석 달이면 되나요?
    icon: construct
    register: polite
    partner: 기술 책임자
    prompt: 기술 면접에서 낡은 결제 시스템을 석 달 안에 교체할 수 있느냐는 질문을 받았어요. 아직 코드를 보지 못했어요. 기간을 범위로 추정하고, 그 추정을 좌우할 요인을 짚고, 언제쯤 확답할 수 있을지 말하세요.
    opening_line: 다른 지원자는 석 달이면 충분하다던데요. 가능하시죠?
    objectives:
      - label: { en: Estimate a range, ko: 기간을 범위로 추정하기 }
        phrases: [$number 달|개월, 반년, 서너, 석 달, 넉 달, 사이, 정도 걸리다]
        follow_up: 대략 얼마나 걸릴까요?
      - label: { en: Name what it depends on, ko: 좌우할 요인 짚기 }
        phrases: [문서, 데이터, 연동, 상태, 코드, 복잡, 규모, 구조, 시스템, 인력|테스트 ... 따라|달리다|있다면]
        follow_up: 기간은 뭐에 따라 달라지나요?
      - label: { en: Say when you could commit, ko: 확답 시점 말하기 }
        phrases: [확답, 살펴보다, 파악, 분석, 진단, 검토, 보고 나다, 본 뒤|후|다음, 정확 ... 말씀, 확인 후|뒤]
        follow_up: 언제쯤이면 확실히 알 수 있어요?
    model_answers:
      - 코드를 보기 전이라 장담하기는 어렵고, 비슷한 경험으로 미루어 보면 넉 달에서 여섯 달 정도로 예상해요. 테스트가 잘 갖춰져 있다면 석 달도 가능하겠지만 데이터 이전에서 늦어지는 경향이 있거든요. 2주 정도만 살펴보게 해 주시면 훨씬 정확하게 말씀드릴게요.
      - 핵심 기능에 한해서라면 석 달도 불가능하지는 않을 듯해요. 다만 외부 연동이 몇 개인지에 따라 반년까지 늘어날 가능성도 있어요. 돈이 오가는 시스템이라 섣불리 약속드리고 싶지는 않고요. 입사 후 열흘 동안 구조를 파악한 다음에 확답을 드릴게요.
    translation:
      title: Can you do it in three months?
      prompt: In a technical interview you are asked if you can replace an old payment system in three months. You have not seen the code. Estimate a range, name what it depends on and say when you could commit.
      opening_line: Another candidate said three months is plenty. You can do that, right?
      model_answers:
        - I can't guarantee it before seeing the code; from similar work I'd expect four to six months. With good tests three might be possible, but data migration tends to drag. Give me two weeks to look and I'll be far more precise.
        - For the core features alone, three months doesn't seem impossible. But depending on the number of integrations it could stretch to six. It handles money, so I don't want to promise rashly. I'll commit after ten days studying the structure.

  - id: ko-c1-interview-home-market-taste
    transfer_of: ko-c1-interview-ten-year-promise
    title: 그 나라 사람들은 좋아할까
    icon: earth
    register: formal
    partner: 식품 회사 해외 사업부장
    prompt: 면접관이 이 회사의 매운 떡볶이를 내 모국 사람들도 좋아할지 묻습니다. 한 사람이 나라 전체를 대변할 수 없음을 밝히고, 통할 만한 소비층을 한정해 전망하고, 확인할 방법을 격식 있게 제안하세요.
    opening_line: 그 나라 분이니 잘 아시겠지요. 우리 떡볶이, 거기서 통하겠습니까?
    objectives:
      - label: { en: Say you can't speak for everyone, ko: 경험의 한계 밝히기 }
        phrases: [대변, 대표, 일반화, 개인, 제 주변, 제 경험, 지역마다, 사람마다, 모든 사람, 전체, 다양, 입맛]
        follow_up: 그 나라 사람들 입맛은 다 비슷하다고 봐도 되겠습니까?
      - label: { en: Narrow the audience, ko: 소비층 한정하기 }
        phrases: [젊다, 20대, 대도시, 한류, 드라마, 학생, 소비층, 좋아하는 사람, 케이팝, 매운 음식, 청년]
        follow_up: 누가 살 것 같습니까?
      - label: { en: Propose a test, ko: 확인 방법 제안하기 }
        phrases: [시식, 조사, 시범, 팝업, 시험, 설문, 소량, 테스트, 샘플, 반응, 시장 조사]
        follow_up: 어떻게 확인하면 되겠습니까?
    model_answers:
      - 지역마다 입맛이 달라 제 경험만으로 일반화하기는 어렵습니다. 다만 한국 드라마에 익숙한 대도시의 젊은 층에 한해서는 가능성이 충분해 보입니다. 매운맛보다 떡의 식감이 걸림돌이 될 수도 있으니, 본격적인 진출에 앞서 시식 행사로 반응을 살펴보시기를 권합니다.
      - 제가 나라 전체를 대변할 수는 없어 조심스럽습니다만, 학생들은 대체로 새로운 매운 음식에 호기심을 보이는 경향이 있습니다. 그것이 재구매로 이어질지는 아직 단정하기 이릅니다. 맵기를 두 단계로 나눠 온라인에서 소량만 팔아 보면 어느 정도 답이 나올 듯합니다.
    translation:
      title: Will your country like it?
      prompt: The interviewer asks whether people in your country will like the firm's spicy tteokbokki. Formally explain that you cannot speak for a nation, narrow the likely audience and propose a way to find out.
      opening_line: You're from there, so you'll know. Will our tteokbokki sell?
      model_answers:
        - Tastes vary by region, so I can't generalise from my experience. But among young city dwellers who know Korean dramas, prospects look good. The texture may be a bigger hurdle than the heat, so I'd advise tastings before a full launch.
        - I can't speak for the whole country, but students generally tend to be curious about new spicy food. Whether they'd buy again is too early to say. Selling a small batch online in two heat levels should give some answer.
