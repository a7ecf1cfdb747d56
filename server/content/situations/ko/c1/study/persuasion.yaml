skill: ko-c1-persuasion
goal: study
situations:
  - id: ko-c1-study-change-topic
    title: 논문 주제를 바꾸려면
    icon: git-branch
    register: formal
    partner: 지도 교수
    prompt: 일 년 준비한 논문 주제를 이주 노동자의 언어 학습으로 바꾸고 싶습니다. 지도 교수님은 졸업이 늦어진다며 반대하십니다. 그 우려를 인정하고, 기존 작업이 헛되지 않음을 들어 반박하고, 새 주제의 가치를 들어 격식 있게 설득하세요.
    opening_line: 일 년을 버리겠다는 겁니까? 논문은 하고 싶은 것보다 끝낼 수 있는 것을 써야 합니다.
    objectives:
      - label: { en: Concede the concern, ko: 우려 인정하기 }
        phrases: [$acknowledgement, 걱정, 늦어지다]
        follow_up: 졸업이 늦어져도 괜찮습니까?
      - label: { en: Show the work carries over, ko: 기존 작업의 쓸모 설명하기 }
        phrases: [이론, 방법, 기존, 그대로, 활용, 선행, 자료, 문헌, 헛되다, 바탕, 지금까지]
        follow_up: 그동안 한 것은 어떻게 합니까?
      - label: { en: Argue the new topic's value, ko: 새 주제의 가치로 설득하기 }
        phrases: [이주, 노동자, 현장, 공백, 기여, 드물다, 사회, 의미, 가치, 필요, 중요]
        follow_up: 그 주제여야 하는 이유가 있습니까?
    model_answers:
      - 끝낼 수 있어야 한다는 말씀에 전적으로 동의합니다. 졸업이 한 학기쯤 늦어질 수 있는 것도 사실입니다. 그렇다고 일 년을 버리는 것은 아닙니다. 이론과 분석 방법은 그대로 쓰고 대상만 바뀝니다. 새 주제는 선행 연구가 드물어 가치가 크고, 참여자도 이미 확보해서 오히려 완성할 가능성이 높습니다.
      - 물론 지금 바꾸면 졸업이 늦어질 위험이 있습니다. 그러나 기존 주제는 비슷한 논문이 잇따라 나와, 설령 제때 끝내더라도 새로 보탤 것이 적습니다. 정리해 둔 선행 연구는 대부분 활용할 수 있습니다. 이주 노동자 한국어 교실에서 삼 년간 봉사해 온 만큼, 새 주제야말로 제가 기여할 수 있는 분야입니다.
    translation:
      title: Changing your thesis topic
      prompt: After a year's work you want to change your thesis to migrant workers' language learning. Your supervisor objects that it will delay graduation. Formally concede the concern, show the work carries over and argue the new topic's value.
      opening_line: You'd throw away a year? Write the thesis you can finish, not the one you fancy.
      model_answers:
        - I fully agree that it must be one I can finish, and it's true I may graduate a term late. But it isn't throwing away a year. The theory and method stay; only the subjects change. The new topic is valuable because it's so little studied, and as I already have participants, I'm actually likelier to finish.
        - Changing now risks delaying graduation, of course. But with similar papers appearing, my old topic would add little even if finished on time. Most of my literature review carries over. After three years volunteering at Korean classes for migrant workers, the new topic is where I can really contribute.

  - id: ko-c1-study-basic-science
    title: 기초 과학에 세금을?
    icon: planet
    register: formal
    partner: 상대 팀 토론자
    prompt: 토론 대회의 최종 발언입니다. 상대는 당장 쓸모없는 기초 과학 대신 복지에 예산을 써야 한다고 주장합니다. 상대의 가장 강한 논점을 인정하고, 사례를 들어 반박하고, 청중에게 남길 결론으로 격식 있게 설득하세요.
    opening_line: 오늘 끼니를 걱정하는 국민 앞에서 블랙홀 연구가 무슨 의미가 있습니까?
    objectives:
      - label: { en: Concede their best point, ko: 강한 논점 인정하기 }
        phrases: [$acknowledgement, 절박, 시급, 복지 중요]
        follow_up: 복지가 급하다는 것을 부정하십니까?
      - label: { en: Rebut with an example, ko: 사례로 반박하기 }
        phrases: [백신, 인터넷, 반도체, 전기, 내비게이션, GPS, 항생제, $example, 기술, 발견, 발명, 엑스레이, 의학, 치료, 스마트폰, 레이저]
        follow_up: 기초 과학이 누구를 먹여 살렸습니까?
      - label: { en: Close persuasively, ko: 결론으로 설득하기 }
        phrases: [미래, 다음 세대, 내일, 투자, 장기, 씨앗, 앞날, 후손, 포기, 결국, 발전, 국가]
        follow_up: 그래서 결론이 무엇입니까?
    model_answers:
      - 물론 당장의 끼니보다 절박한 문제는 없습니다. 그렇다고 해서 둘 중 하나를 버려야 하는 것은 아닙니다. 수많은 생명을 구한 백신도 수십 년간 쓸모없다는 말을 듣던 연구에서 나왔습니다. 기초 과학이야말로 아직 목소리를 낼 수 없는 다음 세대를 위한 복지입니다.
      - 당장 생계가 급한 국민을 도와야 한다는 점은 인정합니다. 그러나 기초 과학은 성과가 더디기 때문에 기업이 아닌 국가가 맡아야 합니다. 지금 복지 재원을 뒷받침하는 반도체도 처음에는 순수한 호기심의 산물이었습니다. 아무리 배가 고프더라도 내년에 뿌릴 씨앗까지 먹어 버릴 수는 없습니다.
    translation:
      title: Taxes for basic science?
      prompt: It is your closing speech in a debate. Your opponents want money moved from "useless" basic science to welfare. Formally concede their best point, rebut with an example and close persuasively.
      opening_line: What does black hole research mean to citizens worried about their next meal?
      model_answers:
        - Of course nothing is more urgent than the next meal. That doesn't mean we must give up one for the other. Vaccines that saved countless lives came from research called useless for decades. Basic science is welfare for a generation that has no voice yet.
        - I accept that we must help people in urgent need. But basic science is slow to pay off, so the state, not business, must support it. The semiconductors that fund our welfare began as pure curiosity. However hungry we are, we cannot eat next year's seed.

  - id: ko-c1-study-back-to-school
    title: 직장을 그만두고 대학원으로
    icon: school
    register: polite
    partner: 걱정하는 멘토
    prompt: 안정된 직장을 그만두고 한국학 대학원에 가려는데, 추천서를 부탁드린 멘토가 돈도 안 되는 공부라며 말려요. 현실적인 지적을 인정하고, 준비한 대책으로 반박하고, 지금이어야 하는 이유로 설득하세요.
    opening_line: 학위를 받아도 자리가 없어요. 아끼는 후배라서 추천서는 선뜻 못 써 주겠네요.
    objectives:
      - label: { en: Concede the realities, ko: 현실 인정하기 }
        phrases: [$acknowledgement, 현실, 걱정하시|걱정해]
        follow_up: 전망이 어두운 건 알아요?
      - label: { en: Rebut with your plan, ko: 대책으로 반박하기 }
        phrases: [장학금, 저축, 모으다, 번역, 생활비, 복귀, 경력, 계획, 준비, 적금, 아르바이트, 자금]
        follow_up: 먹고사는 건 어떻게 하려고요?
      - label: { en: Say why now, ko: 지금이어야 하는 이유 말하기 }
        phrases: [후회, 나중, 늦다, 늦추다, 미루다, 시기, 기회, 나이, 꿈, 젊다, 지금이|지금밖에|지금부터, 지금 아니다|안|해야|시작]
        follow_up: 꼭 지금이어야 해요?
    model_answers:
      - 교수 자리가 드물고 수입이 줄어드는 건 사실이에요. 그렇다고 대책 없이 뛰어드는 건 아니에요. 2년 치 생활비를 모았고 번역 일도 이어 갈 거예요. 부양할 가족이 없는 지금이야말로 실패해도 감당할 수 있는 때예요. 믿고 한 번만 힘을 실어 주세요.
      - 저를 아껴서 하시는 말씀인 거 알아요. 일리도 있고요. 하지만 장학금을 받지 못하면 가지 않겠다는 기준을 세웠고, 설령 학계에 못 남더라도 전문성을 살려서 다시 취업할 수 있어요. 오 년을 미뤘는데도 마음이 그대로예요. 더 늦추면 오히려 잃을 것만 많아질 거예요.
    translation:
      title: Leaving work for graduate school
      prompt: You plan to leave a secure job for Korean studies, and the mentor you asked for a reference says it will never pay. Concede the realities, rebut with your plan and persuade them that now is the time.
      opening_line: There are no posts even with a degree. I care about you too much to write that letter.
      model_answers:
        - It's true posts are scarce and I'll earn less. But I'm not leaping without a plan. I've saved two years' living costs and will keep translating. Now, with no dependants, is exactly when I can afford to fail. Please trust me and back me this once.
        - I know you say it because you care, and you have a point. But I've resolved not to go without a scholarship, and even outside academia I could use the expertise to find another job. Five years' delay hasn't changed my mind, and waiting will only raise the stakes.

  - id: ko-c1-study-dialect-archive
    transfer_of: ko-c1-study-change-topic
    title: 사투리를 기록할 이유
    icon: mic
    register: formal
    partner: 연구비 심사 위원
    prompt: 사라져 가는 제주어를 기록하려고 연구비 심사를 받고 있습니다. 위원은 어차피 없어질 말에 돈을 쓸 이유가 없다고 합니다. 소멸을 막기 어렵다는 점을 인정하고, 기록의 가치로 반박하고, 시급성을 들어 격식 있게 설득하세요.
    opening_line: 녹음해 둔다고 젊은 사람들이 다시 쓰겠습니까? 실용성이 없어 보입니다.
    objectives:
      - label: { en: Concede the decline, ko: 소멸의 현실 인정하기 }
        phrases: [$acknowledgement, 사라지다, 어렵다]
        follow_up: 되살릴 수 있다고 보십니까?
      - label: { en: Argue the record's value, ko: 기록의 가치로 반박하기 }
        phrases: [지식, 문화, 역사, 옛, 중세, 교육, 자산, 해녀, 가치, 유산, 언어학, 정체성, 후손, 연구 자료]
        follow_up: 기록해서 어디에 씁니까?
      - label: { en: Stress the urgency, ko: 시급성 강조하기 }
        phrases: [고령, 여든, 팔십, 마지막, 지금, 돌아가시, 늦다, 시급, 노인, 어르신, 시간 없다, 세대]
        follow_up: 왜 올해여야 합니까?
    model_answers:
      - 물론 녹음만으로 일상의 언어를 되살리기는 어렵습니다. 그렇다고 기록할 가치까지 없는 것은 아닙니다. 제주어에는 옛 한국어의 흔적과 바다에 관한 해녀들의 지식이 담겨 있습니다. 화자 대부분이 여든을 넘긴 만큼, 다른 연구는 내년에도 할 수 있지만 이 연구는 그럴 수 없습니다.
      - 기록만으로 소멸을 막기 어렵다는 지적은 인정합니다. 그러나 사라질 말이기에 오히려 기록해야 합니다. 자료가 남아 있으면 훗날 교육에든 복원에든 쓸 수 있지만, 없으면 아무리 큰 예산으로도 되찾을 수 없습니다. 제주어를 온전히 구사하는 어르신들이 살아 계신 지금이야말로 마지막 기회입니다.
    translation:
      title: Why record a dialect?
      prompt: You seek a grant to record the vanishing Jeju language. A panellist sees no point funding what will die anyway. Formally concede the decline, rebut with the record's value and stress the urgency.
      opening_line: Will recording it make the young speak it again? I see no practical use.
      model_answers:
        - Of course recordings alone can hardly revive everyday speech. That doesn't make them worthless. Jeju speech holds traces of old Korean and the divers' knowledge of the sea. With most speakers over eighty, other studies can wait a year; this one can't.
        - I admit that records alone can hardly stop it dying out. But it's because it will vanish that we must record it. With records we can teach or restore it one day; without them no budget can. Now, while fluent older speakers are still alive, is our last chance.

  - id: ko-c1-study-recorded-lectures
    transfer_of: ko-c1-study-basic-science
    title: 강의 녹화 건의
    icon: videocam
    register: formal
    partner: 학과장
    prompt: 학생 대표로서 전공 강의의 녹화 영상 제공을 건의합니다. 학과장은 출석률이 떨어질 것이라며 반대합니다. 그 우려를 인정하고, 방지책을 들어 반박하고, 혜택을 볼 학생들을 내세워 격식 있게 설득하세요.
    opening_line: 영상이 있는데 누가 강의실에 오겠습니까? 교육은 얼굴을 보고 하는 것입니다.
    objectives:
      - label: { en: Concede the concern, ko: 우려 인정하기 }
        phrases: [$acknowledgement, 걱정, 우려]
        follow_up: 출석이 줄지 않겠습니까?
      - label: { en: Offer a safeguard, ko: 방지책 제시하기 }
        phrases: [출석, 기간, 제한, 일주일, 공개, 권한, 조건, 퀴즈, 점수, 로그인, 비밀번호]
        follow_up: 결석이 느는 것은 어떻게 막겠습니까?
      - label: { en: Show who benefits, ko: 혜택을 볼 학생 언급하기 }
        phrases: [유학생, 장애, 복습, 아프다, 외국인, 청각, 결석, 아르바이트, 도움, 이해]
        follow_up: 누구에게 그렇게 필요합니까?
    model_answers:
      - 대면 수업을 영상이 대신할 수 없다는 말씀에 동의하며, 악용하는 학생도 물론 있을 것입니다. 그러나 출석한 학생에게만 일주일간 공개하면 그 문제는 막을 수 있습니다. 한 번에 알아듣기 어려운 유학생들에게는 녹화 영상이야말로 수업을 따라가는 데 가장 큰 도움이 됩니다.
      - 충분히 일리 있는 우려입니다. 그렇다고 일부의 결석 때문에 성실한 다수의 복습 기회까지 막을 일은 아니라고 생각합니다. 결석은 출석 점수의 비중을 높이면 줄일 수 있습니다. 받아 적는 부담이 줄면 학생들이 오히려 고개를 들고 질문하게 될 것입니다. 한 과목만이라도 시범적으로 운영해 주십시오.
    translation:
      title: The case for recorded lectures
      prompt: As student representative you ask for lectures to be recorded. The department head fears attendance will fall. Formally concede the concern, rebut with a safeguard and persuade by showing who benefits.
      opening_line: Who will come if there's a video? Teaching is done face to face.
      model_answers:
        - I agree video can't replace the classroom, and some will abuse it. But releasing it for a week, only to those who attended, prevents that. For international students who can't catch everything first time, recordings are the biggest help in keeping up.
        - It's a fair concern. But a few absences shouldn't deny the diligent majority a chance to review. Giving attendance more weight in the grade would reduce absences. Freed from constant note-taking, students will actually look up and ask questions. Please try it in just one course.

  - id: ko-c1-study-why-learn-languages
    transfer_of: ko-c1-study-back-to-school
    title: 번역기가 있는데 왜
    icon: language
    register: casual
    partner: 회의적인 친구
    prompt: 친한 친구가 인공 지능이 다 통역해 주는데 한국어를 몇 년씩 배우는 건 낭비라고 해요. 기술의 장점을 시원하게 인정하고, 그것이 대신할 수 없는 것으로 반박하고, 내 경험을 들어 반말로 설득하세요.
    opening_line: 이어폰만 끼면 다 통역되는 세상이야. 그 시간에 차라리 딴 걸 배우지 그래?
    objectives:
      - label: { en: Concede what technology does, ko: 기술의 장점 인정하기 }
        phrases: [$acknowledgement, 편하다, 빠르다, 정확]
        follow_up: 번역기가 더 정확하지 않아?
      - label: { en: Say what it cannot replace, ko: 대신할 수 없는 것 말하기 }
        phrases: [관계, 마음, 농담, 문화, 감정, 사고, 신뢰, 눈치, 정, 사람, 친해지다, 뉘앙스, 느낌, 소통, 진심]
        follow_up: 기계가 못 하는 게 뭔데?
      - label: { en: Draw on your experience, ko: 경험을 예로 들기 }
        phrases: [적 있다, 처음, 지난, 그때, 할머니, 예전, 작년, 더라, 경험, 나는, 내가, 배우고 나다]
        follow_up: 넌 배워서 뭐가 달라졌는데?
    model_answers:
      - 물론 길 묻고 계약서 읽는 건 기계가 나보다 나아. 그렇다고 관계까지 대신 맺어 주는 건 아니잖아. 예전에 하숙집 할머니가 내 서툰 한국어를 듣고서야 살아온 얘기를 꺼내시더라. 누구나 통역기를 쓰는 세상일수록 직접 배운 말에서 오히려 진심이 더 느껴지는 거야.
      - 효율만 따지면 네 말이 맞아. 그건 인정해. 하지만 차가 있다고 걷는 게 쓸모없어지지는 않잖아. 처음으로 친구들 농담을 바로 알아듣고 같이 웃었을 때, 드디어 나도 손님이 아니라 진짜 친구가 된 것 같았어. 그런 기분이야말로 기계가 못 주는 거야.
    translation:
      title: Why learn when AI translates?
      prompt: A close friend says years of Korean are wasted now that AI interprets everything. Freely concede what technology does, rebut with what it cannot replace and persuade from your experience. Use casual speech (반말).
      opening_line: You just put in earbuds and it's all translated. Why not learn something else?
      model_answers:
        - Sure, a machine beats me at directions and contracts. But it doesn't build relationships for you. My old landlady only told me her life story once she heard my clumsy Korean. The more everyone uses translators, the more the effort of learning shows you mean it.
        - On efficiency you're right, I admit. But cars don't make walking useless. The first time I got my friends' joke and laughed along with them, I finally felt like a real friend rather than a guest. That feeling is what no machine can give.
