skill: ko-b2-disagreement
goal: study
situations:
  - id: ko-b2-study-online-survey-only
    title: 설문은 친구들한테만?
    icon: clipboard
    register: polite
    partner: 조장
    prompt: 조장이 시간을 아끼려고 설문을 같은 과 친구 스무 명에게만 돌리자고 해요. 그 사정은 인정하되 정중하게 반대하고, 문제점과 대안을 말하세요.
    opening_line: 시간도 없는데 설문은 과 친구들한테만 돌리죠.
    objectives:
      - label: { en: Acknowledge the constraint, ko: 사정 인정하기 }
        phrases: [$acknowledgement, 시간 없다]
        follow_up: 시간이 없는 건 맞잖아요?
      - label: { en: Name the flaw, ko: 문제점 말하기 }
        phrases: [대표, 신뢰, 치우치다, 비슷하다, 적다, 표본, 객관, 결과, 정확, 편향, 다양, 부족, 의미]
        follow_up: 과 친구 스무 명이면 충분하지 않아요?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 게시판, 온라인, 커뮤니티, 식당, 다른 과, SNS, 링크, 더 많이]
        follow_up: 그럼 어떻게 모아요?
    model_answers:
      - 시간이 부족한 건 맞지만 같은 과 학생들은 생각이 비슷해서 결과가 한쪽으로 치우치지 않을까요? 차라리 학교 게시판에 링크를 올리면 하루 만에 백 명은 모일 거예요.
      - 빨리 끝내고 싶은 마음은 이해해요. 그런데 스무 명으로는 교수님이 신뢰하기 어렵다고 하실 것 같아요. 대상을 좁히기보다는 질문 수를 줄이고 학생 식당 앞에서 설문을 받아 보면 어떨까요?
    translation:
      title: Surveying only your friends
      prompt: To save time, your group leader wants to survey just twenty friends in your department. Acknowledge the constraint but disagree politely, and give the flaw and an alternative.
      opening_line: We're short of time, so let's just survey friends in the department.
      model_answers:
        - We are short of time, but students in one department think alike, so won't the results be skewed? Post a link on the campus board and we'd get a hundred in a day.
        - I understand wanting to finish fast. But I think the professor will find twenty unreliable. Rather than narrow the sample, why not use fewer questions and survey people outside the cafeteria?

  - id: ko-b2-study-humanities-cuts
    title: 인문학은 필요 없다?
    icon: library
    register: formal
    partner: 토론 상대
    prompt: 토론에서 상대가 취업률이 낮은 인문 계열 학과를 없애야 한다고 주장합니다. 일부는 인정하면서 격식 있게 반론하세요. 인문학의 가치를 근거로 들고 대안을 제시하세요.
    opening_line: 취업도 안 되는 학과에 등록금을 쓰는 것은 낭비입니다.
    objectives:
      - label: { en: Acknowledge a point, ko: 일부 인정하기 }
        phrases: [$acknowledgement, 취업률]
        follow_up: 취업률이 낮은 것은 사실 아닙니까?
      - label: { en: Argue for their value, ko: 가치를 근거로 들기 }
        phrases: [사고, 비판, 윤리, 인간, 가치, 창의, 학문, 소통, 역사, 철학, 문화, 생각, 사회, 교양]
        follow_up: 인문학이 무슨 쓸모가 있습니까?
      - label: { en: Offer an alternative, ko: 대안 제시하기 }
        phrases: [$alternative, 복수 전공, 융합, 연계, 인턴, 지원, 개편, 프로그램, 결합, 교육 과정]
        follow_up: 그럼 취업 문제는 어떻게 합니까?
    model_answers:
      - 취업률이 낮은 것은 사실입니다. 그러나 기술이 발전할수록 인문학이 길러 주는 윤리적 판단력이 오히려 더 필요합니다. 학과를 없애기보다는 공학과 연계한 과정을 만드는 것이 낫지 않겠습니까?
      - 학생들의 진로를 걱정하시는 점에는 공감하지만 결론에는 동의하기 어렵습니다. 인문학은 어느 직업에나 필요한 비판적 사고를 길러 줍니다. 폐지 대신 복수 전공과 인턴 기회를 늘려야 합니다.
    translation:
      title: Are the humanities useless?
      prompt: Your debate opponent says humanities departments with poor job rates should close. Concede a little, then counter formally. Argue for their value and offer an alternative.
      opening_line: Spending tuition on departments that don't lead to jobs is a waste.
      model_answers:
        - It's true employment rates are low. But as technology advances, the ethical judgement that the humanities teach is needed all the more. Rather than close them, why not create courses linked to engineering?
        - I share your concern for students' careers but can't accept the conclusion. The humanities develop the critical thinking that every job needs. Instead of closure, we should expand double majors and internships.

  - id: ko-b2-study-grammar-useless
    title: 문법은 필요 없다는 친구
    icon: book
    register: casual
    partner: 어학당 친구
    prompt: 친한 어학당 친구가 수업을 그만두고 드라마만 보면서 공부하겠대요. 드라마의 효과는 인정하되 반말로 반대하고, 한계와 더 나은 방법을 말하세요.
    opening_line: 문법은 시간 낭비야. 드라마만 봐도 실력이 늘던데?
    objectives:
      - label: { en: Acknowledge the benefit, ko: 효과 인정하기 }
        phrases: [$acknowledgement, 드라마 & 도움|재미있다]
        follow_up: 드라마가 도움 되는 건 맞지?
      - label: { en: Point out the limits, ko: 한계 말하기 }
        phrases: [글, 틀리다, 고치다, 존댓말, 시험, 격식, 토픽, 정확, 반말, 기초, 문장, 한계, 쓰기 & 문법|드라마|시험]
        follow_up: 드라마만 보면 뭐가 문제야?
      - label: { en: Suggest a better way, ko: 더 나은 방법 말하기 }
        phrases: [둘 다, 병행, 복습, 계속, 수업, 같이 공부|하다, $alternative & 수업|문법|드라마|공부|책|학원]
        follow_up: 그럼 어떻게 하라고?
    model_answers:
      - 드라마가 듣기에 도움이 되는 건 맞아. 그런데 네가 틀리게 말해도 고쳐 줄 사람이 없잖아. 그만두기보다는 수업에서 배운 표현을 드라마에서 찾아보는 게 낫지 않을까?
      - 물론 드라마로 자연스러운 표현을 배울 수 있긴 하지. 그래도 글을 제대로 쓰려면 문법이 필요한데 대사만 들어서는 익히기 어렵거든. 차라리 수업을 일주일에 두 번으로 줄이고 둘 다 해 봐.
    translation:
      title: Who needs grammar?
      prompt: A close classmate wants to quit class and learn only from dramas. Acknowledge their benefit but disagree, and give the limits and a better way. Use casual speech (반말).
      opening_line: Grammar's a waste of time. I improve just by watching dramas.
      model_answers:
        - Dramas do help with listening. But nobody corrects you when you're wrong. Rather than quit, wouldn't it be better to spot what we learn in class in the dramas?
        - Of course you can learn natural expressions from dramas. But you need grammar to write properly, and it's hard to pick up from dialogue alone. Cut class to twice a week and do both.

  - id: ko-b2-study-same-group-grade
    transfer_of: ko-b2-study-online-survey-only
    title: 조원은 모두 같은 점수?
    icon: people
    register: polite
    partner: 교수
    prompt: 교수님이 조별 과제에서 모든 조원에게 같은 점수를 주겠다고 하세요. 그 취지를 인정하면서 정중하게 반대하고, 우려되는 점과 대안을 말씀드리세요.
    opening_line: 협동이 목적이니까 점수는 조별로 똑같이 줄 거예요. 다른 의견 있나요?
    objectives:
      - label: { en: Acknowledge the aim, ko: 취지 인정하기 }
        phrases: [$acknowledgement, 취지, 협동]
        follow_up: 협동이 중요하지 않나요?
      - label: { en: State your concern, ko: 우려 말하기 }
        phrases: [불공평, 공정, 무임승차, 참여, 몇 명, 한두, 안 하다, 억울, 열심히, 불만, 노력, 차이]
        follow_up: 점수를 똑같이 주면 문제가 될까요?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 동료 평가, 기여, 개인, 역할, 개별, 따로, 반영]
        follow_up: 다른 방법이 있을까요?
    model_answers:
      - 협동을 배우게 하시려는 취지는 충분히 이해합니다. 다만 점수가 같으면 오히려 한두 명에게만 일이 몰리지 않을까요? 동료 평가를 이십 퍼센트 정도 반영해 주시면 좋겠어요.
      - 협동이 중요하다는 말씀은 맞지만 참여하지 않은 사람까지 같은 점수를 받는 건 불공평하다고 생각해요. 조 점수만 주시기보다는 각자 한 일에 따라 개인 점수도 주시면 어떨까요?
    translation:
      title: One grade for the whole group
      prompt: Your professor will give all group members the same grade. Acknowledge the aim but disagree politely, and give your concern and an alternative.
      opening_line: The point is cooperation, so each group gets one grade. Any other views?
      model_answers:
        - I fully understand you want us to learn cooperation. But with one grade, won't the work fall on one or two? It would be good if peer assessment counted for twenty percent.
        - You're right that cooperation matters, but I think it's unfair for non-participants to get the same mark. Rather than just a group grade, could you also give individual marks for each person's work?

  - id: ko-b2-study-close-night-library
    transfer_of: ko-b2-study-humanities-cuts
    title: 도서관 야간 폐쇄
    icon: moon
    register: formal
    partner: 도서관장
    prompt: 도서관장이 비용 때문에 열람실의 야간 운영을 없애겠다고 합니다. 학생 간담회에서 그 사정을 인정하면서 격식 있게 반대하고, 근거와 대안을 말하세요.
    opening_line: 운영비 부담이 크고 밤에는 이용자도 적어서 아홉 시에 닫으려고 합니다.
    objectives:
      - label: { en: Acknowledge the cost, ko: 사정 인정하기 }
        phrases: [$acknowledgement, 비용, 예산]
        follow_up: 예산이 빠듯한 사정은 알고 계시지요?
      - label: { en: Give a counter-argument, ko: 반대 근거 대기 }
        phrases: [아르바이트, 시험, 공부할 곳|공간, 직장, 기숙사, 형편, 공부, 필요, 집, 밤]
        follow_up: 꼭 밤에 열어야 합니까?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 한 층, 일부, 근로, 무인, 자원봉사, 예약, 기간만, 연장]
        follow_up: 비용을 줄일 다른 방법이 있습니까?
    model_answers:
      - 운영비가 부담된다는 점은 이해합니다. 하지만 낮에 아르바이트를 하는 학생들은 공부할 시간이 밤밖에 없습니다. 전부 닫기보다는 한 층만 열어 두는 것이 어떻겠습니까?
      - 평소에 이용자가 적은 것은 사실입니다. 그렇지만 시험 기간에는 새벽에도 자리가 모자라고, 카페에 갈 형편이 안 되는 학생도 있습니다. 폐쇄 대신 무인 출입 방식을 검토해 주십시오.
    translation:
      title: Closing the library at night
      prompt: The head librarian plans to end night opening to save money. At a student forum, acknowledge this but disagree formally, and give a reason and an alternative.
      opening_line: Running costs are high and few people come at night, so we intend to close at nine.
      model_answers:
        - I understand the running costs are a burden. But students who work by day can only study at night. Rather than close it all, could one floor stay open?
        - It's true use is normally low. But at exam time seats run out even in the small hours, and some students can't afford cafés. Please consider unstaffed entry instead of closure.

  - id: ko-b2-study-ai-written-essay
    transfer_of: ko-b2-study-grammar-useless
    title: 과제를 AI에 맡기자고?
    icon: hardware-chip
    register: casual
    partner: 같은 조 친구
    prompt: 친한 친구가 공동 보고서를 인공 지능으로 써서 그대로 내자고 해요. 힘든 상황은 인정하되 반말로 반대하고, 문제점과 대안을 말하세요.
    opening_line: 다른 과제도 많은데 그냥 AI로 써서 내자. 아무도 몰라.
    objectives:
      - label: { en: Acknowledge the pressure, ko: 상황 인정하기 }
        phrases: [$acknowledgement, 바쁘다]
        follow_up: 너도 바쁘잖아?
      - label: { en: Name the problem, ko: 문제점 말하기 }
        phrases: [표절, 걸리다, 들키다, 부정, 틀리다, 점수, 질문, 배우다, 가짜, 규정, 정직, 징계, 교수, 실력, 베끼다]
        follow_up: 그대로 내도 별일 없겠지?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 나누다, 직접, 목차, 반씩, 참고, 자료, 초안, 같이, 연장]
        follow_up: 그럼 언제 다 써?
    model_answers:
      - 과제가 밀려서 힘든 건 나도 알아. 그래도 그대로 냈다가 표절로 걸리면 둘 다 낙제하지 않을까? 차라리 목차 잡는 데만 도움을 받고 내용은 반씩 나눠서 쓰자.
      - 물론 우리가 바쁘긴 하지. 근데 인공 지능은 없는 논문을 지어내기도 하고, 발표 때 질문을 받으면 우리가 대답을 못 하잖아. 다 맡기기보다는 분량을 줄이더라도 직접 쓰는 게 좋겠어.
    translation:
      title: Let AI write it?
      prompt: A close friend wants to have AI write your joint report and submit it as is. Acknowledge the pressure but disagree, and give the problem and an alternative. Use casual speech (반말).
      opening_line: We've so much else on. Let's just have AI write it. No one will know.
      model_answers:
        - I know the work's piling up. But if we're caught plagiarising, won't we both fail? Let's just use it for the outline and write half each.
        - Sure, we're busy. But AI invents papers, and we couldn't answer questions at the presentation. Rather than hand it all over, let's write it ourselves, even if it's shorter.
