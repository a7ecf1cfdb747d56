skill: en-c1-hedge-claims
goal: study
situations:
  - id: en-c1-study-small-sample-finding
    title: Does it prove anything?
    icon: bar-chart
    register: formal
    partner: Conference attendee
    prompt: Your study of sixty students at one university found that those who walk to campus get higher grades. At a conference, someone asks whether walking makes people smarter. State what the data suggest, note the study's limitations, and offer another possible explanation.
    opening_line: So you've shown that walking makes students smarter?
    objectives:
      - label: { en: State what the data suggest, ko: 자료의 시사점 말하기 }
        phrases:
          - link|correlation|association|associated|relationship|correlate|pattern|connection
          - causation|causal|observed
        follow_up: What did you find, exactly?
      - label: { en: Note the limitations, ko: 한계 짚기 }
        phrases: [sixty|sample, one|single university|campus|institution, participants|limited|generalize|small]
        follow_up: How far can we generalize?
      - label: { en: Offer another explanation, ko: 다른 설명 제시하기 }
        phrases:
          - closer|near|nearby|commute|sleep|income|wealthier|motivated|disciplined|healthier
          - confounding|variable|nearer|lifestyle|factor
        follow_up: Could anything else account for the result?
    model_answers:
      - I wouldn't go quite that far. The data suggest an association between walking and grades, but with sixty students at a single university, I'd be cautious about generalizing. It may simply be that those who walk live closer and therefore get more sleep. At most, I'd say it merits a larger study.
      - That would make a wonderful headline, but all we have is a correlation, and a fairly modest one at that. The sample was small, so the finding should be treated as preliminary. Exercise could well play a part, though it's equally plausible that more disciplined students are just more likely to walk.
    translation:
      title: 그걸로 증명이 되나요?
      prompt: 한 대학의 학생 예순 명을 조사했더니 걸어서 통학하는 학생의 성적이 더 높았어요. 학회에서 누군가 걸으면 똑똑해지는지 물어요. 자료가 시사하는 바와 연구의 한계, 가능한 다른 설명을 말하세요.
      opening_line: 그러니까 걸으면 학생이 똑똑해진다는 걸 밝히신 건가요?
      model_answers:
        - 그렇게까지 말하지는 않겠습니다. 자료는 걷기와 성적 사이의 연관성을 시사하지만 한 대학의 학생 예순 명만 조사한 것이라 일반화는 조심스럽습니다. 걷는 학생이 더 가까이 살아서 잠을 더 자는 것일 수도 있습니다. 지금으로서는 더 큰 규모로 연구를 해 볼 만하다는 정도입니다.
        - 멋진 기사 제목이 되겠지만 저희가 가진 건 상관관계뿐이고 그마저 그리 크지 않습니다. 표본이 작아 예비적인 결과로 보셔야 합니다. 운동이 한몫할 가능성도 있지만 원래 자기 관리가 철저한 학생이 더 많이 걷는다는 설명도 그에 못지않게 그럴듯합니다.

  - id: en-c1-study-unsigned-letter
    title: Who wrote the letter?
    icon: mail
    register: polite
    partner: Thesis supervisor
    prompt: In an archive, you found an unsigned letter that may be by a famous poet. The handwriting and date fit, but it mentions a city that she is not known to have visited. Tell your supervisor how strong the case is, what counts against it, and what would confirm it.
    opening_line: If it's really hers, that's your whole thesis. Is it?
    objectives:
      - label: { en: Say how strong the case is, ko: 근거가 얼마나 확실한지 말하기 }
        phrases: [handwriting|date, script|style|timeline|chronology]
        follow_up: How strong is the evidence that she wrote it?
      - label: { en: Say what counts against it, ko: 반대 증거 말하기 }
        phrases: [city|visit|travel|trip, discrepancy|inconsistency|location|journey]
        follow_up: Is there anything that doesn't fit?
      - label: { en: Say what would confirm it, ko: 확증 방법 말하기 }
        phrases:
          - expert|ink|diary|analysis|specialist|watermark|compare|verify|corroborate
          - forensic|authenticate|records|correspondence|provenance
        follow_up: How could you be sure?
    model_answers:
      - It may well be, but I'd hesitate to claim that yet. The handwriting appears to match, and the date is consistent with what we know. On the other hand, it mentions a city that, as far as I can tell, she never visited. I'd want a specialist to examine it before I put anything in print.
      - On balance, I'd say it's more likely than not, although the evidence is largely circumstantial. People of her generation tended to have very similar handwriting, and the reference to a trip we have no record of troubles me somewhat. If her sister's diary mentions that journey, I'd be considerably more confident.
    translation:
      title: 이 편지는 누가 썼을까
      prompt: 기록 보관소에서 유명 시인이 썼을지도 모를 서명 없는 편지를 찾았어요. 필체와 날짜는 맞지만 시인이 갔다는 기록이 없는 도시가 나와요. 지도 교수에게 근거가 얼마나 확실한지, 반대 증거는 무엇인지, 무엇으로 확증할 수 있을지 말하세요.
      opening_line: 정말 그 시인의 편지라면 그것만으로 학위 논문이 돼요. 그 시인이 쓴 게 맞나요?
      model_answers:
        - 그럴 가능성이 충분하지만 아직 주장하기는 망설여집니다. 필체는 일치하는 듯하고 날짜도 알려진 사실과 맞습니다. 반면 제가 아는 한 시인이 간 적 없는 도시가 언급돼 있어요. 글로 발표하기 전에 전문가의 감정을 받고 싶습니다.
        - 종합하면 맞을 가능성이 더 높다고 보지만 대부분 정황 증거입니다. 그 세대는 필체가 아주 비슷한 편이었고, 기록에 없는 여행이 언급된 점이 다소 마음에 걸립니다. 여동생의 일기에 그 여정이 나온다면 훨씬 확신할 수 있을 겁니다.

  - id: en-c1-study-minimum-wage-question
    title: A simple yes or no
    icon: cash
    register: polite
    partner: First-year student
    prompt: You are a teaching assistant in economics. A student wants to know whether raising the minimum wage destroys jobs. Studies mostly find small effects for modest increases, but results vary by region and industry. Summarize the evidence, say what it depends on, and warn against overstating it.
    opening_line: I just need to know for my essay. Does raising the minimum wage destroy jobs or not?
    objectives:
      - label: { en: Summarize the evidence, ko: 근거 요약하기 }
        phrases: [modest|moderate|small|little|limited & effect|impact|increase|loss, minimal|negligible|mixed|gradual]
        follow_up: What do most studies find?
      - label: { en: Say what it depends on, ko: 좌우하는 요인 말하기 }
        phrases: [region|industry|sector|local|rural, how high|large|fast|much, size|context|economy|location]
        follow_up: Is the effect the same everywhere?
      - label: { en: Warn against overstating it, ko: 과장 경계하기 }
        phrases:
          - overstate|avoid|careful|cautious|wary|sweeping|definitive|settled|oversimplify
          - nuance|nuanced|absolute|blanket|qualify|hedge
        follow_up: So can I write that it's been proven?
    model_answers:
      - I'm afraid the honest answer is that it depends. Most studies suggest that modest increases have fairly small effects on employment, but larger ones may do more harm, particularly in poorer regions or low-margin industries. So in your essay, I'd avoid words like "proves" and specify the conditions you're talking about.
      - Not necessarily. By and large, job losses appear to be limited, at least for the sort of increases that have been tried. Much seems to hinge on how high the wage is relative to local pay. Economists still argue about it, so be wary of any source that presents the matter as settled.
    translation:
      title: 예, 아니요로 답한다면
      prompt: 나는 경제학 조교예요. 학생이 최저 임금을 올리면 일자리가 사라지는지 물어요. 연구들은 대체로 완만한 인상의 영향이 작다고 보지만 지역과 업종에 따라 달라요. 연구 결과를 요약하고, 결과가 무엇에 따라 달라지는지 말하고, 과장하지 않도록 주의를 주세요.
      opening_line: 에세이 때문에 그것만 알면 돼요. 최저 임금을 올리면 일자리가 사라져요, 안 사라져요?
      model_answers:
        - 아쉽지만 솔직한 답은 경우에 따라 다르다는 거예요. 대부분의 연구는 완만한 인상이 고용에 미치는 영향은 크지 않다고 보지만, 큰 폭의 인상은 특히 가난한 지역이나 마진이 낮은 업종에서 더 해로울 수 있어요. 그러니 에세이에서는 "증명한다" 같은 말은 피하고 어떤 조건인지 명시하세요.
        - 꼭 그렇지는 않아요. 대체로, 적어도 지금까지 시도된 정도의 인상에서는 일자리 감소가 제한적인 것으로 보여요. 그 지역 임금에 비해 얼마나 높으냐가 관건인 것 같고요. 경제학자들도 아직 논쟁 중이니 결론이 난 것처럼 말하는 자료는 경계하세요.

  - id: en-c1-study-press-office-headline
    transfer_of: en-c1-study-small-sample-finding
    title: A cure, says the press office
    icon: newspaper
    register: polite
    partner: University press officer
    prompt: A compound from your lab slowed memory loss in mice. The press officer wants to announce a cure for dementia. Human trials are years away, and most such compounds fail. Describe the result accurately, explain why caution is needed, and suggest safer wording.
    opening_line: How about "Local scientists find dementia cure"? That's basically it, right?
    objectives:
      - label: { en: Describe the result accurately, ko: 결과 정확히 설명하기 }
        phrases: [mice|mouse|animal, rodent|slowed|compound]
        follow_up: What did you actually find?
      - label: { en: Explain the need for caution, ko: 신중해야 하는 이유 설명하기 }
        phrases: [human|trial|fail|patient, false hope, clinical|misleading|premature|years|hype]
        follow_up: What's the harm in calling it a cure?
      - label: { en: Suggest safer wording, ko: 안전한 표현 제안하기 }
        phrases:
          - promising|promise|potential|step|clue|avenue
          - could we|you say
          - how|what about
          - early-stage|encouraging|headline|wording
        follow_up: What headline would you suggest?
    model_answers:
      - I'd be very wary of the word "cure." What we've seen is that the compound appears to slow memory loss in mice, which doesn't necessarily tell us much about people. Most drug candidates fail in human trials, and families could be given false hope. Could we say "a promising early step" instead?
      - Not quite, I'm afraid. The results are encouraging, but they're preliminary, they come from animals, and they suggest a slowing rather than a reversal. Even if all goes well, any benefit to patients is probably a decade away. I'd be comfortable with something like "Study may offer new clues about memory loss."
    translation:
      title: 치료제라고 쓰겠다는 홍보팀
      prompt: 우리 연구실의 화합물이 쥐의 기억력 감퇴를 늦췄어요. 홍보 담당자는 치매 치료제라고 발표하고 싶어 해요. 임상 시험은 몇 년 뒤이고 이런 화합물은 대부분 실패해요. 결과를 정확히 설명하고, 신중해야 하는 이유와 더 안전한 표현을 제시하세요.
      opening_line: "\"지역 과학자들, 치매 치료제 발견\" 어때요? 대충 맞죠?"
      model_answers:
        - "\"치료제\"라는 말은 아주 조심스럽습니다. 저희가 본 건 이 화합물이 쥐의 기억력 감퇴를 늦추는 듯하다는 것이고, 사람에게도 그러리라는 보장은 없어요. 후보 물질 대부분이 임상에서 실패하고 가족들에게 헛된 희망을 줄 수 있습니다. 대신 \"유망한 첫걸음\"이라고 하면 어떨까요?"
        - 아쉽지만 그렇지는 않아요. 결과는 고무적이지만 예비 단계이고 동물 실험이며, 증상을 되돌리는 게 아니라 늦추는 정도로 보입니다. 다 잘돼도 환자가 혜택을 보는 건 아마 10년 뒤일 거예요. "기억력 감퇴의 새 단서 찾았나" 정도라면 괜찮겠습니다.

  - id: en-c1-study-ambiguous-ending
    transfer_of: en-c1-study-unsigned-letter
    title: What the ending means
    icon: book
    register: polite
    partner: Literature professor
    prompt: In a seminar, you argue that a novel's narrator only imagines her final reunion with her son. The clocks have stopped in that scene and nobody else speaks to him, but the author never confirmed it. Put forward your reading, support it, and allow for other interpretations.
    opening_line: That's a bold reading. Are you saying the reunion never happens?
    objectives:
      - label: { en: Put forward your reading, ko: 해석 제시하기 }
        phrases:
          - imagine|imaginary|fantasy|dream|imagination
          - her mind|head
          - illusion|hallucination|wishful|unreliable|invented
        follow_up: What do you think is going on?
      - label: { en: Support it, ko: 근거 대기 }
        phrases: [clock, nobody|one ... speak|address|acknowledge|talk, frozen|time|interact|silence]
        follow_up: What in the text supports that?
      - label: { en: Allow for other readings, ko: 다른 해석의 여지 두기 }
        phrases:
          - ambiguous|ambiguity|author|literal|literally|equally
          - other|another|alternative reading|interpretation
          - open|definitive|confirmed|valid|readers
        follow_up: Could it be read any other way?
    model_answers:
      - I'm suggesting it might take place only in the narrator's imagination. The stopped clocks seem to lift the scene out of ordinary time, and it's striking that nobody else speaks to her son. I wouldn't claim that's conclusive, though. A literal reading is perfectly defensible, and the ambiguity may well be the point.
      - "\"Never\" is perhaps too strong, but the text arguably invites us to see it as a fantasy. No one else acknowledges the son, and every clock in the house has stopped. Of course, those details could simply reflect how absorbed she is, and since the author stayed silent, I'd offer it as one possibility among several."
    translation:
      title: 결말의 의미
      prompt: 세미나에서 나는 소설 속 아들과의 마지막 재회가 화자의 상상일 뿐이라고 주장해요. 그 장면에서 시계가 멈춰 있고 화자 말고는 아무도 아들에게 말을 걸지 않지만 작가가 확인해 준 적은 없어요. 해석을 제시하고, 근거를 대고, 다른 해석의 여지를 두세요.
      opening_line: 대담한 해석이군요. 재회가 아예 없었다는 말인가요?
      model_answers:
        - 그 일이 화자의 상상 속에서만 일어났을 수도 있다는 겁니다. 멈춘 시계는 그 장면을 일상의 시간에서 떼어 놓는 듯하고, 화자 말고는 아무도 아들에게 말을 걸지 않는 점도 눈에 띕니다. 다만 결정적이라고 주장하지는 않겠습니다. 문자 그대로 읽는 것도 충분히 타당하고 모호함 자체가 핵심일 수도 있습니다.
        - "\"아예\"는 지나칠지 모르지만 텍스트가 그 장면을 환상으로 보도록 이끈다고 할 수 있습니다. 화자 말고는 아무도 아들을 알은체하지 않고 집 안의 시계가 모두 멈춰 있죠. 물론 그런 세부 묘사는 화자가 그만큼 몰입했음을 보여 주는 것일 수도 있고 작가도 밝힌 바가 없으니, 여러 가능성 중 하나로 제시하겠습니다."

  - id: en-c1-study-is-a-phd-worth-it
    transfer_of: en-c1-study-minimum-wage-question
    title: Will I end up a professor?
    icon: school
    register: casual
    partner: Prospective student
    prompt: At an open house, an applicant asks whether a PhD in your department leads to an academic job. Of the ten graduates you know, three teach at universities and the rest do well in industry. Give her a realistic picture, flag how anecdotal it is, and say what her chances may depend on.
    opening_line: Be straight with me. If I do this, will I end up a professor?
    objectives:
      - label: { en: Give a realistic picture, ko: 현실을 그대로 알려 주기 }
        phrases: [three|third|minority|industry|thirty, academia|faculty|competitive|private]
        follow_up: Where have the graduates you know ended up?
      - label: { en: Flag that it is anecdotal, ko: 개인적 사례임을 밝히기 }
        phrases:
          - anecdotal|sample|representative|official|statistics
          - only ... ten|know
          - happen to know
          - handful|circle|limited|personal
        follow_up: Is that based on official numbers?
      - label: { en: Say what it depends on, ko: 좌우하는 요인 말하기 }
        phrases:
          - supervisor|advisor|publication|publish|field|luck|timing|relocate|topic
          - networking|market|funding|record|mobility
        follow_up: What makes the difference?
    model_answers:
      - You might, but I wouldn't count on it. Roughly a third of the graduates I know teach at universities, and the rest seem pretty happy in industry. That's only ten people, though, so it's hardly representative. As far as I can tell, it tends to come down to your advisor, your publications and a fair amount of luck.
      - It's possible, though the odds probably aren't great. Three of the ten graduates I know managed it, but that's purely anecdotal, and the department may have actual numbers. Those who got there were generally willing to relocate almost anywhere, so I suspect flexibility matters at least as much as talent.
    translation:
      title: 교수가 될 수 있을까
      prompt: 학과 설명회에서 지원자가 이 학과 박사가 교수직으로 이어지는지 물어요. 내가 아는 졸업생 열 명 중 셋은 대학에서 가르치고 나머지는 기업에서 잘 지내요. 현실을 있는 그대로 알려 주고, 개인적 사례일 뿐임을 밝히고, 가능성이 무엇에 달렸을지 말하세요.
      opening_line: 솔직히 말해 주세요. 박사를 하면 교수가 될까요?
      model_answers:
        - 될 수도 있지만 기대하진 않는 게 좋아요. 제가 아는 졸업생의 3분의 1쯤이 대학에서 가르치고 나머지는 기업에서 꽤 만족하는 것 같아요. 그래 봐야 열 명이라 대표성은 거의 없고요. 제가 보기엔 지도 교수와 논문 실적, 그리고 상당한 운에 달린 편이에요.
        - 가능은 하지만 확률이 높진 않을 거예요. 제가 아는 졸업생 열 명 중 셋이 해냈지만 순전히 제 주변 얘기고 학과에 제대로 된 통계가 있을지도 몰라요. 성공한 사람들은 대체로 어디로든 옮길 각오가 있었으니 그런 유연함이 재능 못지않게 중요한 것 같아요.
