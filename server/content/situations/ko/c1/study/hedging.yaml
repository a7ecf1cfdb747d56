skill: ko-c1-hedging
goal: study
situations:
  - id: ko-c1-study-correlation
    title: 상관관계와 인과 관계
    icon: analytics
    register: formal
    partner: 논문 심사 위원
    prompt: 논문 심사입니다. 대학생 120명을 조사했더니 SNS를 오래 쓸수록 우울감이 높았습니다. 인과 관계를 묻는 질문에 결과가 말해 주는 범위를 한정하고, 다른 해석의 가능성과 연구의 한계를 격식 있게 밝히세요.
    opening_line: 그러니까 SNS가 우울증을 일으킨다는 것이 결론입니까?
    objectives:
      - label: { en: Qualify the finding, ko: 결과의 범위 한정하기 }
        phrases: [상관, 관련, 연관, 인과, 경향, 관계, 원인]
        follow_up: 이 연구가 보여 준 것은 정확히 무엇입니까?
      - label: { en: Offer another reading, ko: 다른 해석 제시하기 }
        phrases: [반대, 거꾸로, 역으로, 수면, 다른 요인|변수, 제삼, 외로움, 우울한 사람|학생, 스트레스, 요인, 변수]
        follow_up: 달리 해석할 수도 있습니까?
      - label: { en: State the study's limits, ko: 연구의 한계 밝히기 }
        phrases: [표본, "120", 대학생, 한 시점, 후속, 추적, 설문, 한계, 인원, 대상, 규모, 추가 연구]
        follow_up: 이 결과를 일반화할 수 있습니까?
    model_answers:
      - 그렇게 단정하기는 어렵습니다. 본 연구가 확인한 것은 둘 사이에 어느 정도 상관이 있다는 점까지입니다. 거꾸로 우울한 학생이 더 오래 접속할 가능성도 배제할 수 없습니다. 표본도 대학생 백이십 명에 그치므로 일반화하려면 장기적인 추적 조사가 필요할 것으로 보입니다.
      - 적어도 이번 조사 대상에 한해서는 사용 시간이 길수록 우울감이 높은 경향이 있었습니다. 다만 수면 부족 같은 다른 요인이 양쪽에 영향을 주었을 수도 있습니다. 한 시점의 설문에 의존했다는 한계가 있어, 인과 관계에 대해서는 판단을 유보하는 것이 타당할 듯합니다.
    translation:
      title: Correlation or cause?
      prompt: "At your thesis defence: among 120 students, longer social media use went with lower mood. Asked about causation, formally say how much the result really shows, and give another reading and the study's limits."
      opening_line: So your conclusion is that social media causes depression?
      model_answers:
        - I can't assert that. The study shows only some correlation. I can't rule out the reverse, that depressed students stay online longer. With just 120 students, generalising would seem to need long-term follow-up.
        - In this sample at least, longer use tended to go with lower mood. But another factor, such as lack of sleep, may affect both. As it relies on a one-off survey, it seems right to reserve judgement on causation.

  - id: ko-c1-study-unsigned-letter
    title: 작자 미상의 편지
    icon: document
    register: formal
    partner: 학회 토론자
    prompt: 학회에서 조선 후기의 한글 편지를 소개했습니다. 문체와 종이로 보아 궁중 여성이 쓴 듯하지만 서명도 날짜도 없습니다. 작성자를 신중하게 추정하고, 그 근거를 들고, 확정할 수 없는 이유를 격식 있게 말하세요.
    opening_line: 발표자께서는 이 편지를 왕비가 썼다고 보시는 겁니까?
    objectives:
      - label: { en: Attribute it cautiously, ko: 작성자 추정하기 }
        phrases: [궁중, 궁녀, 상궁, 왕실, 여성, 왕비, 궁, 신분, 왕족]
        follow_up: 그럼 누가 썼다고 보십니까?
      - label: { en: Give your grounds, ko: 근거 들기 }
        phrases: [문체, 종이, 필체, 어휘, 글씨, 표현, 말투, 재질, 단어, 높임]
        follow_up: 근거는 무엇입니까?
      - label: { en: Say why it is uncertain, ko: 확정할 수 없는 이유 말하기 }
        phrases: [서명, 날짜, 대필, 베끼다, 필사, 기록, 대조, 증거, 이름, 확인, 자료]
        follow_up: 그 정도 근거면 확정해도 되지 않습니까?
    model_answers:
      - 왕비라고까지 특정하기에는 무리가 있습니다. 궁중에서 쓰던 어휘와 고급 종이로 미루어 왕실 주변의 여성이 쓴 것으로 추정할 따름입니다. 서명과 날짜가 없는 데다 상궁이 대필하던 관행도 있어, 다른 자료와 대조하기 전에는 단언하기 어렵습니다.
      - 그럴 가능성도 열어 두고는 있습니다만 아직은 조심스럽습니다. 문체와 글씨가 궁중 여성의 편지와 상당히 닮은 것은 분명해 보입니다. 그러나 후대에 누군가 베껴 쓴 것일 수도 있고 작성자를 알려 주는 기록도 없으므로, 현재로서는 하나의 가설로 받아들여 주시기 바랍니다.
    translation:
      title: An unsigned letter
      prompt: At a conference you present a late Joseon letter in Hangul. Style and paper suggest a court woman, but it has no signature or date. Formally attribute it with caution, give your grounds and say why you cannot be sure.
      opening_line: Are you saying a queen wrote this letter?
      model_answers:
        - Naming a queen would be a stretch. From the court vocabulary and fine paper I merely infer a woman close to the royal house. With no signature or date, and court ladies often writing for others, I can't be definite before comparing other sources.
        - I leave that open, but I'm still cautious. The style and hand do appear very like court women's letters. But it may be a later copy, and no record names the writer, so for now please take it as a hypothesis.

  - id: ko-c1-study-best-age
    title: 외국어는 어릴수록?
    icon: language
    register: polite
    partner: 특강을 들은 학부모
    prompt: 언어 교육 특강을 마치자 한 학부모가 영어는 다섯 살 전에 시작하지 않으면 늦느냐고 물어요. 연구로 어느 정도 알려진 점을 말하고, 그것이 적용되지 않는 경우를 짚고, 단정하지 않는 조언을 해 주세요.
    opening_line: 전문가시니까 딱 말씀해 주세요. 다섯 살 넘으면 늦은 거 맞죠?
    objectives:
      - label: { en: Say what research suggests, ko: 알려진 점 말하기 }
        phrases: [발음, 연구, 억양, 소리, 일찍, 어리다, 유리]
        follow_up: 일찍 하면 좋은 건 맞죠?
      - label: { en: Note where it does not hold, ko: 적용되지 않는 경우 짚기 }
        phrases: [문법, 어휘, 환경, 노출, 개인차, 아이마다, 늦게, 성인, 어른, 동기, 경우, 방법, 나중, 늦다, 사람마다]
        follow_up: 모든 아이가 그래요?
      - label: { en: Give measured advice, ko: 신중하게 조언하기 }
        phrases: [흥미, 즐기다, 꾸준히, 그림책, 노래, 부담, 놀이, 조급, 재미, 천천히, 좋아하다, 걱정, 자연, 즐겁다, 중요]
        follow_up: 그럼 저는 어떻게 해야 해요?
    model_answers:
      - 늦었다고 단정하기는 어려워요. 일찍 시작하면 발음에 유리한 경향이 있다는 연구는 있지만 대체로 그 언어를 매일 쓰는 환경에서 나온 결과거든요. 일주일에 몇 시간 배우는 경우까지 일반화하기는 힘들어요. 시기보다는 아이가 흥미를 잃지 않는 게 더 중요하지 않을까 싶어요.
      - 적어도 소리를 구별하는 능력에 한해서는 어릴수록 낫다고 볼 여지가 있어요. 하지만 문법이나 어휘는 늦게 시작한 아이가 더 빨리 배우기도 하고 개인차도 커요. 제가 아이를 보지 못해서 조심스럽지만, 조급해하시기보다 그림책으로 가볍게 시작해 보셔도 될 듯해요.
    translation:
      title: Is younger always better?
      prompt: After your talk on language education, a parent asks if English must start before five. Say what research suggests, note where it does not hold and give advice without overclaiming.
      opening_line: You're the expert, so tell me straight. After five it's too late, isn't it?
      model_answers:
        - I wouldn't say too late. Research suggests early starters tend to gain in pronunciation, but mostly where the language is used daily. That's hard to generalise to a few hours a week. I suspect keeping the child interested matters more than timing.
        - For telling sounds apart, at least, younger may be better. But later starters sometimes learn grammar and vocabulary faster, and children vary widely. Not having met yours I'm cautious, but an easy start with picture books should do, with no need to rush.

  - id: ko-c1-study-mouse-study
    transfer_of: ko-c1-study-correlation
    title: 쥐 실험과 신약
    icon: flask
    register: formal
    partner: 과학 담당 기자
    prompt: 우리 연구실에서 개발한 물질이 쥐 스무 마리의 기억력을 개선했습니다. 기자는 치매 치료제가 나왔다고 쓰려 합니다. 성과의 의미를 한정하고, 사람에게 적용할 때의 불확실성을 설명하고, 앞으로 필요한 과정을 격식 있게 말하세요.
    opening_line: 치매 정복이 눈앞이라고 제목을 뽑아도 되겠습니까?
    objectives:
      - label: { en: Qualify the finding, ko: 성과의 의미 한정하기 }
        phrases: [쥐, 동물, 초기, 단서, 실험, 스무 마리, 단계]
        follow_up: 정확히 무엇을 확인하신 겁니까?
      - label: { en: Explain the uncertainty, ko: 불확실성 설명하기 }
        phrases: [사람, 인체, 인간, 부작용, 환자, 안전, 효과, 다르다]
        follow_up: 사람에게도 듣지 않겠습니까?
      - label: { en: Say what still needs to be done, ko: 필요한 과정 말하기 }
        phrases: [임상, 검증, 후속, 재현, 추가, $number 년, 연구, 시험, 확인, 시간]
        follow_up: 언제쯤 약이 나옵니까?
    model_answers:
      - 그렇게 쓰시기에는 너무 이릅니다. 쥐 스무 마리에서 기억력이 다소 개선되는 것으로 보였을 뿐입니다. 동물에게 효과가 있던 물질도 사람에게는 듣지 않는 경우가 많아 장담할 수 없습니다. 임상 시험까지 순조롭게 가더라도 적어도 십 년은 걸릴 것으로 예상합니다.
      - 의미 있는 단서인 것은 맞습니다만 치료제라고 단정하시면 환자와 가족에게 섣부른 기대를 드릴 수 있습니다. 인체에서 예상치 못한 부작용이 나타날 가능성도 배제할 수 없습니다. 다른 연구진이 결과를 재현해야 하는 만큼, 가능성을 엿본 초기 연구 정도로 소개해 주십시오.
    translation:
      title: It worked in mice
      prompt: Your lab's compound improved memory in twenty mice, and a reporter wants to announce a dementia cure. Formally qualify the finding, explain the uncertainty for humans and say what still needs to be done.
      opening_line: May I run the headline "Dementia all but conquered"?
      model_answers:
        - It's far too early. Memory merely appeared to improve somewhat in twenty mice. Compounds that work in animals often fail in people, so I can promise nothing. Even if trials go smoothly, I'd expect at least ten years.
        - It is a meaningful clue, but calling it a cure could give patients and families false hope. We can't rule out unexpected side effects in humans. Others must replicate it, so please present it as early research that hints at a possibility.

  - id: ko-c1-study-poem-reading
    transfer_of: ko-c1-study-unsigned-letter
    title: 시인의 속뜻
    icon: book
    register: polite
    partner: 문학 세미나 교수
    prompt: 문학 세미나에서 교수님이 일제 강점기의 시에 나오는 '님'이 곧 조국이냐고 물으세요. 그 해석의 타당성을 어느 정도 인정하되, 다른 해석의 여지를 제시하고, 하나로 확정하기 어려운 이유를 말하세요.
    opening_line: 여기서 '님'은 당연히 조국이겠지요? 어떻게 읽었어요?
    objectives:
      - label: { en: Weigh the usual reading, ko: 통설의 타당성 따지기 }
        phrases: [조국, 시대, 식민, 독립, 나라, 일제, 민족, 역사, 해석]
        follow_up: 조국으로 읽는 건 어떤가요?
      - label: { en: Offer another reading, ko: 다른 해석 제시하기 }
        phrases: [연인, 사랑, 종교, 절대자, 부처, 진리, 이별, 그리움, 신, 개인, 이상]
        follow_up: 달리 읽을 수도 있나요?
      - label: { en: Say why it stays open, ko: 확정하기 어려운 이유 말하기 }
        phrases: [시인, 작가, 본문, 작품, 상징, 독자, 기록, 다양, 의미, 의도, 모호, 열리다]
        follow_up: 그래도 어느 한쪽으로 정할 수 있지 않을까요?
    model_answers:
      - 시대 상황을 고려하면 조국으로 읽는 것이 어느 정도 설득력이 있다고 생각해요. 다만 이별의 묘사가 워낙 구체적이어서 실제 연인으로 볼 여지도 있는 듯해요. 시인이 직접 뜻을 밝힌 기록이 없는 이상 하나로 단정하면 작품이 오히려 좁아지지 않을까 싶어요.
      - 적어도 마지막 연에 한해서는 독립에 대한 염원이 담긴 것으로 보여요. 그런데 앞부분은 종교적인 절대자를 향한 기도에 가까워서 전체를 조국에 대한 시로 읽기는 조심스러워요. 시가 끝까지 대상을 감추는 걸 보면 여러 뜻이 겹치도록 의도했을 가능성도 있고요.
    translation:
      title: What did the poet mean?
      prompt: In a literature seminar, the professor asks whether "the beloved" in a colonial-era poem simply means the nation. Grant that reading some weight, offer another and say why it cannot be settled.
      opening_line: "\"The beloved\" here is obviously the nation, isn't it? How did you read it?"
      model_answers:
        - Given the times, reading it as the nation is fairly persuasive. But the parting is so concretely described that there seems room for a real lover. With no record of the poet's intent, I suspect fixing one meaning would narrow the work.
        - The last stanza, at least, appears to hold a longing for independence. But the opening is closer to a prayer to the divine, so I'm wary of reading it all as a poem about the nation. As the text hides its object to the end, the layering may be deliberate.

  - id: ko-c1-study-policy-effect
    transfer_of: ko-c1-study-best-age
    title: 정책의 효과
    icon: bar-chart
    register: formal
    partner: 행정학 세미나 교수
    prompt: 어느 군에서 청년 지원금을 준 뒤 청년 인구가 3% 늘었는데, 같은 해에 공장도 들어섰습니다. 세미나에서 정책의 효과를 신중하게 평가하고, 다른 요인을 짚고, 전국 확대에 대한 유보적인 의견을 격식 있게 말하세요.
    opening_line: 인구가 늘었으니 성공한 정책이고, 전국으로 확대하면 되겠지요?
    objectives:
      - label: { en: Assess the effect cautiously, ko: 효과를 신중히 평가하기 }
        phrases: [지원금, 효과, 3 퍼센트, 기여, 정책, 증가, 성공]
        follow_up: 효과가 있었다고 봅니까?
      - label: { en: Name other factors, ko: 다른 요인 짚기 }
        phrases: [공장, 일자리, 주소, 인근, 이웃, 고용, 요인, 취업, 기업]
        follow_up: 인구가 늘어난 다른 이유는 없겠습니까?
      - label: { en: Qualify the case for expansion, ko: 확대에 유보적인 의견 말하기 }
        phrases: [전국, 확대, 다른 지역, 시범, 추가 연구|분석, 신중, 장기, 검증]
        follow_up: 그럼 전국 확대는 어떻게 봅니까?
    model_answers:
      - 지원금이 어느 정도 기여했을 가능성은 있습니다만 성공이라고 단정하기는 이릅니다. 같은 해에 공장이 들어선 터라 일자리가 늘어난 영향과 구분하기 어렵기 때문입니다. 전국 확대는 조건이 비슷한 몇 곳에서 시범 운영을 해 본 뒤에 판단해도 늦지 않을 듯합니다.
      - 적어도 단기적으로는 긍정적인 효과가 있었던 것으로 보입니다. 다만 인근 지역의 청년이 주소만 옮겼을 가능성을 배제할 수 없습니다. 만약 그렇다면 모든 지역이 시행할 때는 효과가 상쇄될 수도 있으므로, 한 해의 수치를 전국에 일반화하는 데에는 신중해야 한다고 봅니다.
    translation:
      title: Did the policy work?
      prompt: A county's young population rose 3% after it paid a youth grant, but a factory opened the same year. In a seminar, formally assess the effect with caution, name other factors and qualify the case for national rollout.
      opening_line: The population rose, so it's a success and should go nationwide, yes?
      model_answers:
        - The grant may have contributed somewhat, but it's too early to declare success. A factory opened that year, so it's hard to separate from the effect of jobs. A decision on going nationwide can probably wait until after pilots in a few similar places.
        - In the short term at least, there appears to be a positive effect. But we can't rule out young people from nearby areas merely changing their address. If so, it might cancel out once everyone does it, so we should be careful generalising one year's figure.
