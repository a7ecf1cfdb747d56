skill: en-c1-hedge-claims
goal: interview
situations:
  - id: en-c1-interview-guarantee-growth
    title: Can you double our sales?
    icon: trending-up
    register: polite
    partner: Chief executive
    prompt: A chief executive asks whether you can double online sales in a year. You achieved 70 percent growth at your last company, in a booming market, and you haven't seen this company's data. Give a realistic estimate, qualify your past result, and say what you would need to know.
    opening_line: The last candidate promised to double sales in a year. Can you?
    objectives:
      - label: { en: Give a realistic estimate, ko: 현실적인 전망 내놓기 }
        phrases:
          - realistic|plausible|achievable|possible|promise|guarantee|feasible & double|growth|percent|doubling
          - ambitious|estimate|irresponsible|thirty|forty|fifty
        follow_up: So what kind of growth could I realistically expect?
      - label: { en: Qualify your past result, ko: 과거 성과에 단서 달기 }
        phrases: [seventy|booming|boom|market|tailwind, favorable|circumstances|previous|conditions]
        follow_up: You got seventy percent at your last company. Was that all your doing?
      - label: { en: Say what you need to know, ko: 알아야 할 것 말하기 }
        phrases:
          - data|numbers|figures|budget|conversion|margin|retention
          - analytics|traffic|funnel|metrics|audit|baseline
        follow_up: What would it depend on?
    model_answers:
      - I'd be wary of anyone who promises that without seeing your numbers. I did deliver seventy percent growth in my last role, though that was arguably helped by a booming market. Something like forty percent seems plausible here, and possibly more, depending on your budget and how many customers come back.
      - It's not impossible, but I wouldn't go so far as to guarantee it. My best result is seventy percent growth, and conditions were unusually favorable. From the outside, thirty to fifty percent appears more realistic. After a month with your conversion data, I could offer a forecast I'd stand behind.
    translation:
      title: 매출을 두 배로 만들 수 있나요?
      prompt: 대표가 1년 안에 온라인 매출을 두 배로 만들 수 있는지 물어요. 전 회사에서 70퍼센트 성장을 이뤘지만 시장이 호황이었고, 이 회사의 자료는 아직 못 봤어요. 현실적인 전망을 내놓고, 과거 성과에 단서를 달고, 무엇을 알아야 하는지 말하세요.
      opening_line: 앞선 지원자는 1년 안에 두 배를 약속했어요. 할 수 있나요?
      model_answers:
        - 수치를 보지도 않고 그걸 약속하는 사람이 있다면 저는 오히려 경계하겠습니다. 전 직장에서 70퍼센트 성장을 이루긴 했지만 호황의 덕도 있었다고 할 수 있죠. 여기서는 40퍼센트 정도가 현실적으로 보이고, 예산과 재구매 고객 수에 따라 그 이상도 가능할 겁니다.
        - 불가능하지는 않지만 두 배를 보장한다고까지는 말하지 않겠습니다. 제 최고 기록은 70퍼센트 성장인데, 그때는 여건이 유난히 좋았습니다. 밖에서 보기에는 30퍼센트에서 50퍼센트 정도가 더 현실적인 듯합니다. 구매 전환 데이터를 한 달만 보게 해 주시면 책임질 수 있는 전망을 드릴 수 있습니다.

  - id: en-c1-interview-industry-in-ten-years
    title: Will translators still exist?
    icon: telescope
    register: polite
    partner: Head of localization
    prompt: In an interview at a localization firm, you are asked to predict whether AI will have replaced translators in ten years. Say what seems likely, note the exceptions, and be open about the limits of any forecast.
    opening_line: Ten years from now, will there still be work for human translators?
    objectives:
      - label: { en: Say what seems likely, ko: 유력한 전망 말하기 }
        phrases: [routine|manual|automated|machine|editing|edit|reviewing|ai, automation|technical|bulk|shrink|evolve]
        follow_up: What do you expect to happen?
      - label: { en: Note the exceptions, ko: 예외 짚기 }
        phrases:
          - legal|literary|literature|medical|creative|marketing|nuance|humor|cultural|law
          - poetry|diplomacy|high-stakes|sensitive|specialized
        follow_up: Will every kind of translation be affected in the same way?
      - label: { en: Admit the limits of forecasts, ko: 예측의 한계 밝히기 }
        phrases:
          - predict|prediction|forecast|wrong|uncertain|guess|speculative|speculation
          - hard to say|know
          - crystal|foresee|unpredictable|certainty|humility
        follow_up: How confident are you?
    model_answers:
      - I suspect so, though it may look very different. Routine material will in all likelihood be automated, whereas legal and literary work tends to need someone who can be held accountable for a choice. That said, predictions in this field have aged badly, so I'd treat mine as an educated guess.
      - Broadly speaking, the trend seems to be toward fewer people translating and more people editing what machines produce. Medical and legal translation may well hold out longer, because mistakes there are so expensive. But I could easily be wrong about the pace, since hardly anyone foresaw the last five years.
    translation:
      title: 10년 뒤에도 번역가가 있을까
      prompt: 현지화 회사 면접에서 10년 뒤 AI가 번역가를 대체할지 예측해 보래요. 유력해 보이는 전망과 예외를 말하고, 어떤 예측이든 한계가 있음을 솔직히 밝히세요.
      opening_line: 10년 뒤에도 인간 번역가의 일이 남아 있을까요?
      model_answers:
        - 그럴 거라고 봅니다만 모습은 꽤 다를 수 있습니다. 정형화된 문서는 십중팔구 자동화되겠지만 법률과 문학은 번역에 책임질 사람이 필요한 편이죠. 다만 이 분야의 예측은 번번이 빗나갔으니 제 말도 근거 있는 추측 정도로 여겨 주십시오.
        - 대체로 번역하는 사람은 줄고 기계의 결과물을 다듬는 사람은 느는 추세로 보입니다. 의료와 법률 번역은 실수의 대가가 워낙 커서 더 오래 버틸 가능성이 높습니다. 하지만 지난 5년의 변화를 내다본 사람이 거의 없으니 속도에 대한 제 예상은 얼마든지 빗나갈 수 있습니다.

  - id: en-c1-interview-how-much-was-you
    title: How much of that was you?
    icon: pie-chart
    register: polite
    partner: Panel interviewer
    prompt: Staff turnover fell from 30 to 18 percent after you launched a mentoring program, but the company raised salaries in the same year. The interviewer asks whether the credit is yours. Claim what you fairly can, acknowledge the other factor, and cite what evidence you have.
    opening_line: So your program cut turnover by twelve points. Is that what you're claiming?
    objectives:
      - label: { en: Claim a fair share, ko: 정당한 몫 주장하기 }
        phrases:
          - mentoring|programme & part|partly|contribute|role|share|some|helped|half
          - partial|partly|partially|contributed|factor
        follow_up: So did it make a difference or not?
      - label: { en: Acknowledge the other factor, ko: 다른 요인 인정하기 }
        phrases: [salary|pay|raise|wage, compensation|increase]
        follow_up: Did anything else change that year?
      - label: { en: Cite your evidence, ko: 근거 들기 }
        phrases:
          - survey|interview|participant|compared|feedback|mentee|data
          - those who|with
          - exit|cited|retention|anecdotal
        follow_up: Do you have any evidence that it helped?
    model_answers:
      - Not all of it, no. Salaries went up the same year, and it's difficult to separate the two effects. What I can say is that people who had a mentor appeared to stay noticeably longer than those who didn't, even at the same pay. So I'd cautiously credit the program with perhaps half of the drop.
      - I'd hesitate to put it that strongly, because the pay raise almost certainly played a part. Our staff survey does suggest that mentoring contributed, particularly among first-year hires, although people tend to be polite in surveys. It's probably fair to say that the money bought us time, and the program gave people a reason to stay.
    translation:
      title: 그중 본인의 몫은?
      prompt: 멘토링 제도를 도입한 뒤 이직률이 30퍼센트에서 18퍼센트로 떨어졌지만 같은 해에 회사가 연봉도 올렸어요. 면접관이 본인의 공인지 물어요. 정당한 몫을 주장하고, 다른 요인을 인정하고, 근거를 제시하세요.
      opening_line: 그 제도가 이직률을 12퍼센트포인트 낮췄다, 그런 주장인가요?
      model_answers:
        - 전부는 아닙니다. 같은 해에 연봉이 올랐고 두 효과를 분리하기는 어렵습니다. 말씀드릴 수 있는 건 급여가 같아도 멘토가 있던 사람이 없던 사람보다 눈에 띄게 오래 다닌 것으로 보였다는 점입니다. 그래서 조심스럽지만 감소분의 절반쯤은 그 제도의 몫으로 봅니다.
        - 급여 인상이 거의 틀림없이 한몫했으니 그렇게 단정하기는 망설여집니다. 직원 설문을 보면 특히 1년 차에게 멘토링이 기여한 것으로 보입니다. 설문에서는 좋게 답하는 경향이 있긴 하지만요. 급여 인상이 시간을 벌어 줬다면 멘토링은 회사에 남을 이유를 만들어 줬다고 보는 게 맞을 듯합니다.

  - id: en-c1-interview-estimate-on-the-spot
    transfer_of: en-c1-interview-guarantee-growth
    title: How long would it take?
    icon: hourglass
    register: polite
    partner: Chief technology officer
    prompt: After a five-minute description, a CTO asks how long you would need to move the company's twenty-year-old system to the cloud. Similar projects took you nine to fifteen months. Offer a range, state your assumptions, and flag what could throw it off.
    opening_line: I know it's an unfair question, but give me a number. How long?
    objectives:
      - label: { en: Offer a range, ko: 범위 제시하기 }
        phrases: [nine|twelve|fifteen|eighteen ... months, a year, ballpark|range]
        follow_up: Just give me a ballpark. How many months?
      - label: { en: State your assumptions, ko: 전제 밝히기 }
        phrases: [assume|assuming|assumption|provided|similar|comparable, based on, presume|supposing|dedicated|stable]
        follow_up: What assumptions would you be making?
      - label: { en: Flag the risks, ko: 위험 요인 짚기 }
        phrases:
          - undocumented|documentation|legacy|data|dependency|surprise|hidden|integration|unknown
          - complexity|debt|unexpected|compliance|scope
        follow_up: What could make it take longer?
    model_answers:
      - With the caveat that I haven't seen a line of the code, I'd say somewhere between nine and fifteen months. That assumes a dedicated team and no major new features along the way. Systems of that age tend to hide undocumented dependencies, though, so I'd regard the lower end as fairly optimistic.
      - Based on comparable projects, my best guess would be roughly a year, give or take three months, assuming a full-time team. I wouldn't want that to end up in a board report just yet, however. A great deal depends on the state of your data, and if it's as messy as it often is, it could well take longer.
    translation:
      title: 얼마나 걸리겠어요?
      prompt: CTO가 5분간 설명하고는 20년 된 시스템을 클라우드로 옮기는 데 얼마나 걸릴지 물어요. 비슷한 프로젝트는 9개월에서 15개월이 걸렸어요. 범위를 제시하고, 전제를 밝히고, 예상을 어긋나게 할 요인을 짚으세요.
      opening_line: 무리한 질문인 건 알지만 숫자를 말해 봐요. 얼마나 걸리죠?
      model_answers:
        - 코드를 한 줄도 보지 못했다는 점을 감안해 주신다면, 9개월에서 15개월 사이로 봅니다. 전담 팀이 있고 도중에 큰 신규 기능이 없다는 전제입니다. 다만 그 정도로 오래된 시스템에는 문서화되지 않은 의존 관계가 숨어 있기 마련이라 9개월은 꽤 낙관적인 수치라고 봅니다.
        - 비슷한 프로젝트에 비추어 보면 전담 팀이 있다는 전제로 대략 1년, 오차는 앞뒤로 석 달 정도로 봅니다. 하지만 아직 이사회 보고서에 들어가지는 않았으면 합니다. 많은 부분이 데이터 상태에 달려 있고, 흔히 그렇듯 엉망이라면 더 걸릴 가능성이 충분합니다.

  - id: en-c1-interview-speak-for-korea
    transfer_of: en-c1-interview-industry-in-ten-years
    title: What do Koreans want?
    icon: earth
    register: polite
    partner: Global marketing director
    prompt: An interviewer assumes that, being Korean, you can say whether her furniture brand would succeed in Korea. Your experience is limited to young professionals in Seoul. Offer a useful generalization, limit its scope, and recommend how to test it.
    opening_line: You're Korean, so you'd know. Will Koreans buy our furniture?
    objectives:
      - label: { en: Offer a generalization, ko: 일반론 제시하기 }
        phrases:
          - compact|delivery|design|apartment|trend|quality|assembly|minimalist|brand
          - stylish|aesthetic|convenience|space|premium|instagram
        follow_up: What do people there look for?
      - label: { en: Limit its scope, ko: 범위 한정하기 }
        phrases:
          - seoul|young|younger|professional|generalize|generalise
          - speak for
          - urban|rural|demographic|segment|older|circle
        follow_up: And would that be true of the whole country?
      - label: { en: Recommend a test, ko: 검증 방법 권하기 }
        phrases: [pilot|pop-up|research|survey|test|trial, focus group, experiment|validate|launch|interviews]
        follow_up: How could we find out for sure?
    model_answers:
      - I'd be reluctant to speak for fifty million people, but I can offer an impression. Young professionals in Seoul tend to favor compact designs and expect very fast delivery, so if you can offer both, your brand may well appeal to them. Whether that holds for families elsewhere is much less clear, and I'd want to run a pop-up store first.
      - Some of them probably would. By and large, there seems to be an appetite for minimalist brands like yours, although people are generally less enthusiastic about assembling things themselves. Bear in mind that my view is shaped by a fairly narrow, younger crowd, so I'd treat it as a hypothesis and test it with a nationwide survey.
    translation:
      title: 한국 소비자는 뭘 원하죠?
      prompt: 면접관은 내가 한국인이니 자기네 가구 브랜드가 한국에서 성공할지 알 거라고 여겨요. 내 경험은 서울의 젊은 직장인에 한정돼요. 쓸모 있는 일반론을 제시하고, 그 적용 범위를 한정하고, 검증 방법을 권하세요.
      opening_line: 한국인이니까 아시겠죠. 한국 사람들이 우리 가구를 살까요?
      model_answers:
        - 5천만 명을 대변하기는 조심스럽지만 제가 받은 인상은 말씀드릴 수 있습니다. 서울의 젊은 직장인은 공간을 덜 차지하는 디자인을 선호하고 아주 빠른 배송을 기대하는 편이라 이 둘을 갖추시면 귀사 브랜드가 통할 가능성이 있습니다. 다른 지역의 가족 단위 고객도 그럴지는 알기 어려워서 먼저 팝업 매장을 열어 보고 싶습니다.
        - 일부는 아마 살 겁니다. 대체로 귀사처럼 미니멀한 브랜드에 대한 수요는 있어 보이지만 직접 조립하는 건 그리 반기지 않는 편입니다. 제가 겪은 건 일부 젊은 층뿐이니 가설 정도로 보시고 전국 단위 설문으로 검증해 보시면 좋겠습니다.

  - id: en-c1-interview-judge-our-strategy
    transfer_of: en-c1-interview-how-much-was-you
    title: Was our rebrand a mistake?
    icon: help-buoy
    register: polite
    partner: Brand director
    prompt: The interviewer led the company's recent rebrand and asks whether it was a mistake. You have only seen negative comments online and a small rise in app downloads. Give a tentative assessment, point out how limited your evidence is, and say what would settle it.
    opening_line: You've seen the reaction. Did we get it wrong?
    objectives:
      - label: { en: Give a tentative assessment, ko: 잠정 평가하기 }
        phrases: [download|mistake|early|mixed|premature|failure, verdict|judge|encouraging|uptick|jury]
        follow_up: What's your instinct?
      - label: { en: Point out the limited evidence, ko: 근거의 한계 짚기 }
        phrases:
          - comment|vocal|loudest|outside|representative|online|minority
          - social media
          - anecdotal|backlash|limited|snapshot|noise
        follow_up: Don't the comments speak for themselves?
      - label: { en: Say what would settle it, ko: 판단 기준 말하기 }
        phrases:
          - retention|sales|loyalty|revenue|churn|survey|metric|repeat
          - data|conversion|tracking|awareness|engagement
        follow_up: How would you know for certain?
    model_answers:
      - I think it's too early to say. The comments have been harsh, but people who post tend not to be representative, and downloads appear to be up slightly, which might suggest you're reaching a new audience. I'd want to see six months of retention figures before drawing any firm conclusion.
      - I wouldn't necessarily call it a mistake, though it may have moved a little fast for longtime customers. Of course, I'm judging from the outside, on little more than social media, so take that with a grain of salt. The real test is presumably whether repeat sales hold up once the noise dies down.
    translation:
      title: 저희 리브랜딩은 실수였나요?
      prompt: 최근 리브랜딩을 이끈 면접관이 그게 실수였는지 물어요. 내가 본 건 온라인의 부정적 댓글과 소폭 늘어난 앱 다운로드뿐이에요. 잠정적인 평가를 하고, 근거가 얼마나 제한적인지 짚고, 무엇을 보면 판가름 날지 말하세요.
      opening_line: 반응 보셨죠. 저희 판단이 틀렸던 걸까요?
      model_answers:
        - 판단하기엔 너무 이르다고 생각합니다. 댓글은 가혹했지만 글을 올리는 사람이 전체를 대표하지는 않는 편이고, 다운로드는 조금 는 것으로 보여 새로운 고객층이 유입되고 있다는 뜻일 수도 있습니다. 확실한 결론을 내리기 전에 6개월 치 고객 유지율을 보고 싶습니다.
        - 꼭 실수라고 하지는 않겠습니다. 오랜 고객에게는 변화가 조금 빨랐을 수 있지만요. 물론 저는 밖에서 SNS 정도만 보고 판단하는 것이니 감안하고 들어 주십시오. 관건은 아마 소란이 가라앉은 뒤에도 재구매가 유지되느냐일 겁니다.
