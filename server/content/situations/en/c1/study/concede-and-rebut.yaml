skill: en-c1-concede-and-rebut
goal: study
situations:
  - id: en-c1-study-twelve-interviews
    title: Only twelve interviews?
    icon: mic
    register: formal
    partner: External examiner
    prompt: At your thesis defense, an examiner says that twelve interviews with migrant workers can't support any conclusions. Your aim was depth, and your findings explain a pattern that large surveys have left unexplained. Concede the limitation, defend your method, and assert your contribution.
    opening_line: Twelve people. Isn't this just a collection of anecdotes?
    objectives:
      - label: { en: Concede the limitation, ko: 한계 인정하기 }
        phrases:
          - $acknowledgement
          - generalize|generalise|representative|limitation
          - small|modest|statistical|statistically
        follow_up: You accept that the sample is tiny?
      - label: { en: Defend your method, ko: 연구 방법 옹호하기 }
        phrases: [depth|in-depth|qualitative|deep|detail|hours|rich, saturation|lived|nuance|breadth|narrative]
        follow_up: Why not do a proper survey?
      - label: { en: Assert your contribution, ko: 연구의 의의 밝히기 }
        phrases:
          - explain|explanation|mechanism|reveal|uncover|why & survey|pattern|statistics|studies
          - insight|contribution|unexplained|illuminate
        follow_up: What have we learned that's new?
    model_answers:
      - I readily accept that twelve people can't tell us how widespread anything is, and I make no such claim. But my aim was depth. Large surveys have shown for years that these workers avoid clinics, without ever explaining why. It's precisely because I spent hours with each person that I could uncover the mechanism.
      - Admittedly, the sample isn't representative. It doesn't follow, however, that the findings are anecdotal, since the same themes emerged independently in eleven of the twelve accounts. Qualitative work answers a different kind of question, and mine offers an explanation for a pattern that the statistics could only describe. Others can now test that explanation.
    translation:
      title: 인터뷰가 고작 열두 건?
      prompt: 논문 심사에서 심사 위원이 이주 노동자 열두 명의 인터뷰로는 어떤 결론도 낼 수 없다고 해요. 내 목표는 깊이였고, 연구 결과는 대규모 설문이 설명하지 못한 현상을 설명해요. 한계를 인정하고, 방법을 옹호하고, 연구의 의의를 밝히세요.
      opening_line: 열두 명이라. 그냥 일화 모음 아닙니까?
      model_answers:
        - 열두 명으로는 어떤 현상이 얼마나 퍼져 있는지 알 수 없다는 점을 기꺼이 인정하며 그런 주장은 하지 않았습니다. 하지만 제 목표는 깊이였습니다. 대규모 설문은 이 노동자들이 병원을 피한다는 것을 수년간 보여 주면서도 이유는 설명하지 못했습니다. 한 사람당 몇 시간씩 들였기에 그 기제를 밝힐 수 있었습니다.
        - 표본에 대표성이 없는 것은 사실입니다. 그러나 열두 건 중 열한 건에서 같은 주제가 독립적으로 나타났으므로 결과가 일화에 불과하다고 할 수는 없습니다. 질적 연구는 다른 종류의 질문에 답하며, 제 연구는 통계로는 기술하는 데 그쳤던 현상의 이유를 설명합니다. 이제 다른 연구자들이 이를 검증할 수 있습니다.

  - id: en-c1-study-fund-the-humanities
    title: Why fund philosophy?
    icon: library
    register: formal
    partner: University trustee
    prompt: At a public forum, a trustee argues for closing the philosophy department, because enrollment is low and its graduates earn less at first. You speak for the students. Concede his figures, challenge what he infers from them, and make a positive case.
    opening_line: Thirty majors and the lowest starting salaries on campus. Why keep it?
    objectives:
      - label: { en: Concede his figures, ko: 수치 인정하기 }
        phrases: [$acknowledgement, figures|numbers are right|accurate|correct, enrollment|undeniable|correct|accurate]
        follow_up: Do you dispute the numbers?
      - label: { en: Challenge the inference, ko: 결론에 반박하기 }
        phrases:
          - measure|mid-career|long-term|later|elective|metric
          - other department|major|student
          - catch up
          - over time|career
          - worth|value|reduced|lifetime|earnings|thrive
        follow_up: Don't those numbers show that we should close it?
      - label: { en: Make a positive case, ko: 존치 이유 내세우기 }
        phrases:
          - ethics|ethical|critical|reasoning|reason|ai
          - think clearly|critically
          - judgment|cultivate|citizens|analytical|profession|argument
        follow_up: What does the department actually contribute?
    model_answers:
      - I don't dispute your figures, but they measure the wrong thing. The department may have thirty majors, yet it teaches hundreds of students from other departments, including every future doctor who takes ethics. And at a time when machines can produce answers on demand, training people to question those answers is hardly a luxury.
      - Granted, nobody studies philosophy for the first paycheck. Even so, a starting salary is a snapshot, and philosophy graduates tend to catch up over a career, often in law or management. Employers keep telling us they want people who can reason and write. If anything, that's an argument for promoting the department rather than closing it.
    translation:
      title: 철학과에 왜 돈을 쓰나
      prompt: 공개 토론회에서 이사가 전공생이 적고 졸업생 초봉이 낮다며 철학과 폐지를 주장해요. 나는 학생 대표예요. 수치는 인정하고, 거기서 끌어낸 결론에 반박하고, 존치해야 할 이유를 내세우세요.
      opening_line: 전공생 서른 명에 초봉은 교내 최하위입니다. 왜 유지해야 하죠?
      model_answers:
        - 수치에 이의는 없지만 잣대가 잘못됐습니다. 전공생은 서른 명일지 몰라도 윤리학을 듣는 모든 예비 의사를 포함해 다른 학과 학생 수백 명을 가르칩니다. 그리고 기계가 어떤 답이든 내놓는 시대에 답을 의심하도록 훈련하는 일은 결코 사치가 아닙니다.
        - 첫 월급을 보고 철학을 공부하는 사람이 없다는 건 인정합니다. 그렇더라도 초봉은 한 시점의 수치일 뿐이고, 졸업생들은 주로 법조계나 경영 분야에서 경력을 쌓으며 격차를 좁히는 편입니다. 고용주들은 추론하고 글 쓸 줄 아는 사람을 원한다고 거듭 말합니다. 오히려 폐지가 아니라 육성해야 할 근거입니다.

  - id: en-c1-study-risky-thesis-topic
    title: Too risky for a thesis?
    icon: bulb
    register: polite
    partner: Your advisor
    prompt: You want to write your thesis on webtoon translation. Your advisor prefers an established topic, because there is almost no literature on yours. You already have access to a publisher's archive. Acknowledge the risk, turn her objection around, and show that the project is feasible.
    opening_line: There's next to nothing written on it. You'd be building on sand.
    objectives:
      - label: { en: Acknowledge the risk, ko: 위험 인정하기 }
        phrases: [$acknowledgement, risky|riskier|safer, scarce|sparse|limited|thin]
        follow_up: You do see the risk, don't you?
      - label: { en: Turn the objection around, ko: 반대 논리 뒤집기 }
        phrases: [gap|original|contribution|opportunity|unexplored|first, pioneer|novel|originality|emerging|untapped]
        follow_up: Isn't the lack of research a reason to stay away?
      - label: { en: Show that it is feasible, ko: 실행 가능성 보이기 }
        phrases: [archive|publisher|access|framework, corpus|data|material|timeline|sources]
        follow_up: What would you even work with?
    model_answers:
      - You're right that it's riskier, and a conventional topic would be easier to defend. But that gap is precisely why it's worth doing, since millions read these translations and nobody has studied them. Nor would I be starting from nothing. I can borrow a framework from subtitling research, and a publisher has already opened its archive to me.
      - Admittedly, the literature review would be thin. Then again, on an established topic I'd be the hundredth voice, whereas here even modest findings would be an original contribution. I already have access to five years of a publisher's draft translations, so give me a month to produce a sample chapter, and if it doesn't convince you, I'll switch.
    translation:
      title: 논문 주제로는 너무 위험하다?
      prompt: 웹툰 번역으로 학위 논문을 쓰고 싶어요. 지도 교수는 선행 연구가 거의 없다며 검증된 주제를 권해요. 나는 이미 한 출판사의 자료를 쓸 수 있어요. 위험을 인정하고, 교수님의 반대 논리를 뒤집고, 실행 가능함을 보여 주세요.
      opening_line: 관련 연구가 거의 없어요. 모래 위에 집을 짓는 셈이에요.
      model_answers:
        - 위험이 더 크고, 무난한 주제가 심사를 통과하기 쉽다는 말씀은 맞습니다. 하지만 수백만 명이 이 번역을 읽는데 아무도 연구하지 않았으니 바로 그 공백 때문에 할 가치가 있습니다. 맨땅에서 시작하는 것도 아닙니다. 자막 연구의 틀을 빌릴 수 있고 한 출판사가 이미 자료를 열어 줬습니다.
        - 선행 연구 검토가 빈약해지는 건 인정합니다. 하지만 검증된 주제로는 수많은 논문 중 하나가 될 뿐인 반면 여기서는 소박한 결과도 독창적인 기여가 됩니다. 이미 한 출판사의 5년 치 번역 초고를 볼 수 있으니 한 달만 주시면 한 챕터를 시험 삼아 써 오겠고, 납득이 안 되시면 주제를 바꾸겠습니다.

  - id: en-c1-study-simulation-not-reality
    transfer_of: en-c1-study-twelve-interviews
    title: But it's only a simulation
    icon: hardware-chip
    register: formal
    partner: Senior researcher
    prompt: At a conference, a senior researcher dismisses your flood model because it simplifies the terrain. It does, but it predicted last year's flood to within ten centimeters, and it runs in minutes instead of days. Concede the simplification, rebut with evidence, and argue for its practical value.
    opening_line: Real rivers are far messier than this. Why should anyone trust your model?
    objectives:
      - label: { en: Concede the simplification, ko: 단순화 인정하기 }
        phrases: [$acknowledgement, simplify|simplification, approximation|simplified|abstraction]
        follow_up: You admit that it leaves things out?
      - label: { en: Rebut with evidence, ko: 증거로 반박하기 }
        phrases: [centimeter|centimetre|cm, last year, accuracy|accurate|validated|predicted]
        follow_up: Has it ever been tested against reality?
      - label: { en: Argue for its practical value, ko: 실용적 가치 주장하기 }
        phrases:
          - minutes|evacuate|evacuation|warning|emergency|speed
          - real-time|fast|faster|responders|authorities|lives
        follow_up: Why not use a full model?
    model_answers:
      - You're quite right that it simplifies the terrain, and for designing a dam I'd use something more detailed. Nevertheless, it predicted last year's flood to within ten centimeters, which suggests the details we omit matter less than one might expect. And because it runs in minutes, it gives an answer while there's still time to evacuate.
      - No doubt they are, but every model leaves something out, and the question is whether it's wrong in ways that matter. When we tested it against last year's data, the error was under ten centimeters. A full simulation might shave a little off that, yet it takes three days, and an emergency warning can't wait.
    translation:
      title: 시뮬레이션일 뿐이잖아요
      prompt: 학회에서 원로 연구자가 지형을 단순화했다며 내 홍수 모형을 깎아내려요. 단순화한 건 맞지만 작년 홍수를 오차 10센티미터 이내로 예측했고 계산도 며칠이 아니라 몇 분이면 끝나요. 단순화했다는 점을 인정하고, 증거로 반박하고, 실용적 가치를 주장하세요.
      opening_line: 실제 하천은 이보다 훨씬 복잡합니다. 왜 이 모형을 믿어야 하죠?
      model_answers:
        - 지형을 단순화했다는 말씀은 전적으로 맞고, 댐을 설계한다면 저도 더 정교한 것을 쓰겠습니다. 그럼에도 작년 홍수를 10센티미터 이내로 예측했고, 이는 생략한 세부 요소가 생각보다 덜 중요함을 시사합니다. 또 계산이 몇 분이면 끝나므로 대피할 시간이 남아 있을 때 결과가 나옵니다.
        - 물론 그렇지만 모든 모형은 무언가를 생략하며, 문제는 중요한 지점에서 틀리느냐입니다. 작년 자료로 검증했을 때 오차는 10센티미터 미만이었습니다. 정밀 시뮬레이션을 하면 오차가 조금 줄지 모르지만 사흘이 걸리고, 긴급 경보를 그때까지 미룰 수는 없습니다.

  - id: en-c1-study-space-money-debate
    transfer_of: en-c1-study-fund-the-humanities
    title: Why spend money on space?
    icon: planet
    register: formal
    partner: Debate opponent
    prompt: In a formal debate, your opponent argues that funding space research is indefensible while people live in poverty. It is your turn to rebut. Grant the moral force of her point, expose the flaw in her reasoning, and give a concrete benefit that supports your side.
    opening_line: How can you justify a single rocket while children go hungry?
    objectives:
      - label: { en: Grant her point, ko: 상대 주장 인정하기 }
        phrases: [$acknowledgement, opponent is right, i share, moral|urgent|compassion|tragedy]
        follow_up: Shouldn't ending poverty come first?
      - label: { en: Expose the flaw, ko: 허점 드러내기 }
        phrases:
          - false|choice|fraction|either|assume|tiny|exclusive|percent
          - do|fund both
          - dichotomy|dilemma|zero-sum|flaw|budget
        follow_up: Isn't every dollar spent on space a dollar taken from the hungry?
      - label: { en: Give a concrete benefit, ko: 구체적 이점 제시하기 }
        phrases:
          - satellite|gps|forecast|solar|crop|weather|purification
          - agriculture|disaster|medical|technology|communication|farmer
        follow_up: What has space ever done for the poor?
    model_answers:
      - My opponent is right that hunger is a scandal, and if grounding rockets would end it, I'd change sides. But she's offering a false choice, since space research accounts for a tiny fraction of public spending. What's more, it's satellites that warn farmers of drought and villages of cyclones. Cutting that funding would hurt the very people she's defending.
      - Nobody could hear that question and be unmoved, and I accept that fighting poverty must come first. Yet the question assumes that money saved on research would reach the hungry, which history hardly supports. We can afford to do both. Indeed, weather and crop-monitoring satellites, both products of space programs, already save countless lives each year.
    translation:
      title: 우주에 왜 돈을 쓰나
      prompt: 정식 토론에서 상대가 빈곤이 존재하는 한 우주 연구 지원은 정당화될 수 없다고 주장해요. 내 반론 차례예요. 그 주장이 도덕적으로 설득력 있음을 인정하고, 논리의 허점을 드러내고, 우리 쪽을 뒷받침할 구체적인 이점을 제시하세요.
      opening_line: 아이들이 굶주리는데 로켓을 단 한 대라도 쏘는 게 정당합니까?
      model_answers:
        - 굶주림이 부끄러운 일이라는 상대측 말은 옳고, 로켓을 멈춰서 굶주림이 사라진다면 저도 편을 바꾸겠습니다. 하지만 우주 예산은 공공 지출의 극히 일부이니 둘 중 하나만 골라야 하는 것이 아닙니다. 게다가 농민에게 가뭄을, 마을에 태풍을 미리 알려 주는 것이 바로 위성입니다. 그 예산을 줄이면 상대측이 지키려는 바로 그 사람들이 피해를 봅니다.
        - 그 질문을 듣고 마음이 움직이지 않을 사람은 없으며 빈곤 해결이 우선이어야 한다는 점을 인정합니다. 그러나 그 질문은 연구에서 아낀 돈이 굶주린 이들에게 간다고 전제하는데 역사적으로 그런 예는 거의 없습니다. 우리는 둘 다 할 수 있습니다. 실제로 우주 개발의 산물인 기상 위성과 작황 관측 위성은 이미 해마다 수많은 생명을 구합니다.

  - id: en-c1-study-fieldwork-grant
    transfer_of: en-c1-study-risky-thesis-topic
    title: Couldn't you do it online?
    icon: wallet
    register: formal
    partner: Grant committee chair
    prompt: You have asked for $6,000 to record Jeju's elderly women divers in person. The committee says that video calls would cost nothing. Few of the divers use the internet, and the diving vocabulary you are studying mostly comes up while they work. Concede the cost, rebut the alternative, and convey the urgency.
    opening_line: That sum would fund three other students. Why not use video calls?
    objectives:
      - label: { en: Concede the cost, ko: 비용 인정하기 }
        phrases:
          - $acknowledgement
          - significant|substantial|large|considerable sum|amount|request
          - expensive|costly|cheaper|limited
        follow_up: You realize how much you're asking for?
      - label: { en: Rebut the alternative, ko: 대안 반박하기 }
        phrases:
          - internet|vocabulary|shore|boat|screen
          - at work
          - in person
          - online|dive|context|rapport|technology|naturally
        follow_up: What would a call miss?
      - label: { en: Convey the urgency, ko: 시급함 전하기 }
        phrases:
          - disappear|eighties|seventies|generation|urgent|vanish|forever|dying
          - too late
          - last chance
          - elderly|aging|lost|endangered|extinct
          - running out
        follow_up: Couldn't it wait until next year?
    model_answers:
      - It's a substantial sum, I agree, and for most projects video calls would do. But few of these women use the internet, and the vocabulary I'm after only surfaces on the shore, while they're working. Most are in their eighties, so while other studies can be postponed, this one may soon be impossible at any price.
      - I recognize that you have hard choices to make, and calls would certainly be cheaper. Even so, they'd be a false economy, because few of the divers are online, and many of the words they use only come up at work. It has to be done in person, and soon. When this generation of divers is gone, those words will disappear too.
    translation:
      title: 온라인으로 하면 안 되나요?
      prompt: 제주의 고령 해녀들을 직접 만나 기록하려고 6,000달러를 신청했어요. 위원회는 화상 통화면 돈이 안 든다고 해요. 인터넷을 쓰는 해녀는 드물고, 기록하려는 어휘는 주로 물질할 때 쓰는 말이에요. 비용이 크다는 점을 인정하고, 대안을 반박하고, 시급함을 전하세요.
      opening_line: 그 금액이면 다른 학생 세 명을 지원할 수 있습니다. 화상 통화로 하면 안 됩니까?
      model_answers:
        - 상당한 금액이라는 데 동의하고 대부분의 연구라면 화상 통화로 충분할 겁니다. 하지만 이분들 중 인터넷을 쓰는 분은 드물고, 제가 찾는 어휘는 바닷가에서 일하실 때만 나옵니다. 대부분 80대이셔서, 다른 연구는 미룰 수 있어도 이 연구는 머지않아 얼마를 들여도 불가능해질 수 있습니다.
        - 어려운 선택을 하셔야 한다는 것도, 통화가 더 싸다는 것도 압니다. 그렇더라도 아끼려다 더 큰 것을 잃게 됩니다. 인터넷을 쓰는 해녀가 드물고, 일할 때만 나오는 말이 많으니까요. 직접 만나서, 그것도 하루빨리 해야 합니다. 이 세대의 해녀들이 떠나면 그 말들도 함께 사라집니다.
