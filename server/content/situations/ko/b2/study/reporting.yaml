skill: ko-b2-reporting
goal: study
situations:
  - id: ko-b2-study-exam-announcement
    title: 결석한 친구에게
    icon: create
    register: casual
    partner: 결석한 친구
    prompt: 친한 친구가 수업에 빠졌어요. 교수님 말씀은 "시험은 5장까지입니다. 계산기를 가져오세요. 다음 주에는 박물관에서 만납시다."였어요. 세 가지를 반말로 전하세요.
    opening_line: 오늘 교수님이 중요한 얘기 하셨어?
    objectives:
      - label: { en: Report what the exam covers, ko: 시험 범위 전하기 }
        phrases: [5장, 오 장, 범위]
        follow_up: 시험은 어디까지래?
      - label: { en: Report what to bring, ko: 준비물 전하기 }
        phrases: [계산기]
        follow_up: 뭐 가져오래?
      - label: { en: Report next week's plan, ko: 다음 주 계획 전하기 }
        phrases: [박물관]
        follow_up: 다음 주 수업은?
    model_answers:
      - 응, 시험 범위는 오 장까지라고 하셨어. 계산 문제가 나오니까 계산기를 꼭 가져오래. 그리고 다음 주에는 강의실 말고 박물관에서 만나자고 하셨으니까 헷갈리지 마.
      - 정리하면 세 가지야. 우선 시험에는 오 장까지만 나온대. 그날 계산기를 각자 챙겨 오라고 하셨고, 다음 주 수업은 박물관에서 한다고 하시더라. 필기는 이따 보내 줄게.
    translation:
      title: For a friend who was absent
      prompt: "A close friend missed class. The professor said: \"The exam covers up to chapter 5. Bring a calculator. Let's meet at the museum next week.\" Pass on all three. Use casual speech (반말)."
      opening_line: Did the professor say anything important today?
      model_answers:
        - Yes, she said the exam goes up to chapter five. There'll be calculations, so she said to bring a calculator. And she said to meet at the museum next week, not the classroom, so don't mix it up.
        - Three things, in short. The exam only goes to chapter five. We were told to bring our own calculators, and next week's class is at the museum. I'll send my notes later.

  - id: ko-b2-study-sleep-article
    title: 수면 기사 요약
    icon: newspaper
    register: formal
    partner: 세미나 담당 교수
    prompt: 읽어 온 기사를 발표합니다. 한국 청소년은 평균 여섯 시간을 자고, 연구진은 수면 부족이 기억력을 떨어뜨린다고 보며, 등교 시간을 늦출 것을 제안했습니다. 격식 있게 요약해 전하세요.
    opening_line: 읽어 온 기사의 핵심을 소개해 주시겠습니까?
    objectives:
      - label: { en: Report the figure, ko: 수치 전하기 }
        phrases: [여섯 시간, 평균]
        follow_up: 청소년은 얼마나 잔다고 합니까?
      - label: { en: Report the finding, ko: 연구 결과 전하기 }
        phrases: [기억]
        follow_up: 잠이 부족하면 어떤 문제가 생긴다고 합니까?
      - label: { en: Report the proposal, ko: 제안 전하기 }
        phrases: [등교, 늦추다, 수업 시작]
        follow_up: 어떤 제안을 했습니까?
    model_answers:
      - 기사에 따르면 한국 청소년은 하루 평균 여섯 시간밖에 자지 않는다고 합니다. 연구진은 수면 부족이 기억력을 떨어뜨린다고 지적하면서 등교 시간을 늦추자고 제안했습니다.
      - 한마디로 잠을 줄여 공부하면 오히려 손해라는 내용입니다. 청소년의 수면 시간은 여섯 시간에 그치는데, 그러면 배운 것을 기억하기 어렵다고 합니다. 그래서 연구진은 학교가 등교 시간을 늦춰야 한다고 주장합니다.
    translation:
      title: Summarising an article
      prompt: "You present an article: Korean teenagers sleep six hours on average, researchers find this harms memory, and they propose later school starts. Summarise it formally."
      opening_line: Would you give us the gist of the article you read?
      model_answers:
        - According to the article, Korean teenagers sleep only six hours a day. The researchers point out that this harms memory and propose starting school later.
        - In a word, it says cutting sleep to study backfires. Teenagers get just six hours, which makes it hard to remember what they learn. So the researchers argue schools should start later.

  - id: ko-b2-study-advisor-feedback
    title: 지도 교수님의 의견
    icon: chatbox-ellipses
    register: polite
    partner: 공동 연구자
    prompt: 혼자 지도 교수님을 뵙고 왔어요. "주제는 흥미롭네요. 사례를 세 개 더 찾으세요. 초안은 언제 볼 수 있나요?" 함께 연구하는 동료에게 평가, 지시, 질문을 전하세요.
    opening_line: 면담 어땠어요? 교수님이 뭐라고 하세요?
    objectives:
      - label: { en: Report the assessment, ko: 평가 전하기 }
        phrases: [주제, 흥미]
        follow_up: 주제는 괜찮대요?
      - label: { en: Report the instruction, ko: 지시 전하기 }
        phrases: [사례, 세 개]
        follow_up: 보완하라고 하신 건 없어요?
      - label: { en: Report the question, ko: 질문 전하기 }
        phrases: [초안]
        follow_up: 일정 얘기는 안 하셨어요?
    model_answers:
      - 생각보다 분위기가 좋았어요. 주제는 흥미롭다고 하셨어요. 다만 근거가 약하니까 사례를 세 개 더 찾으라고 하시더라고요. 초안은 언제 볼 수 있냐고 물으셔서 상의해 보겠다고 했어요.
      - 요약하면 방향은 맞는데 자료가 부족하다는 말씀이었어요. 주제 자체는 재미있대요. 사례를 세 가지 추가하래요. 그리고 초안이 언제쯤 나오냐고 하셨는데, 이달 말이면 될까요?
    translation:
      title: What the supervisor said
      prompt: "You saw your supervisor alone: \"The topic is interesting. Find three more cases. When can I see a draft?\" Pass the assessment, instruction and question on to your research partner."
      opening_line: How was the meeting? What did the professor say?
      model_answers:
        - Better than expected. She said the topic's interesting. But the evidence is thin, so she told us to find three more cases. She asked when she could see a draft, and I said we'd discuss it.
        - In short, the direction's right but we lack material. He finds the topic interesting and wants three more cases. He also asked when the draft will be ready. Would the end of the month work?

  - id: ko-b2-study-career-talk
    transfer_of: ko-b2-study-exam-announcement
    title: 선배의 취업 특강
    icon: mic
    register: polite
    partner: 특강을 놓친 후배
    prompt: 졸업생의 취업 특강을 들었어요. 강연자는 학점보다 경험이 중요하다고 했고, 자기소개서는 구체적으로 쓰라고 했고, 궁금한 것은 이메일로 물어보라고 했어요. 못 온 후배에게 요약해 주세요.
    opening_line: 아르바이트 때문에 못 갔는데, 그 선배님이 뭐라고 하셨어요?
    objectives:
      - label: { en: Report the main point, ko: 핵심 전하기 }
        phrases: [경험, 학점]
        follow_up: 뭐가 제일 중요하대요?
      - label: { en: Report the writing advice, ko: 자기소개서 조언 전하기 }
        phrases: [자기소개서, 자소서, 구체]
        follow_up: 서류 얘기도 하셨어요?
      - label: { en: Say how to send questions, ko: 질문 방법 전하기 }
        phrases: [이메일]
        follow_up: 따로 질문할 수 있을까요?
    model_answers:
      - 핵심은 학점보다 경험이 중요하다는 얘기였어요. 자기소개서에는 성실하다는 말 대신 실제로 한 일을 구체적으로 쓰라고 하셨어요. 궁금한 게 있으면 이메일로 물어보래요.
      - 그 선배님 말씀으로는 회사는 성적보다 뭘 해 봤는지를 본대요. 아르바이트도 좋은 경험이라고 하셨어요. 자소서는 숫자를 넣어서 구체적으로 쓰라고 하셨고, 질문은 메일로 보내 달라고 하셨어요.
    translation:
      title: The careers talk
      prompt: At a careers talk, a graduate said experience beats grades, advised being specific in applications and invited questions by email. Summarise it for a younger student who missed it.
      opening_line: I couldn't go because of work. What did the speaker say?
      model_answers:
        - The key point was that experience matters more than grades. She said to write what you actually did instead of calling yourself diligent. She said to email any questions.
        - According to him, firms look at what you've done more than marks. He said part-time jobs count too. He advised making applications specific, with numbers, and asked for questions by email.

  - id: ko-b2-study-market-interviews
    transfer_of: ko-b2-study-sleep-article
    title: 시장 상인 인터뷰
    icon: storefront
    register: formal
    partner: 사회학 교수
    prompt: 과제로 전통 시장 상인들을 인터뷰했습니다. 상인들은 젊은 손님이 줄었다고 했고, 주차장을 만들어 주기를 원했으며, 상인회장은 야시장을 제안했습니다. 수업에서 격식 있게 전하세요.
    opening_line: 현장에서 상인들은 어떤 이야기를 했습니까?
    objectives:
      - label: { en: Report their difficulty, ko: 어려움 전하기 }
        phrases: [젊다, 손님, 청년]
        follow_up: 무엇이 가장 힘들다고 합니까?
      - label: { en: Report their request, ko: 요청 전하기 }
        phrases: [주차]
        follow_up: 바라는 것은 무엇입니까?
      - label: { en: Report the proposal, ko: 제안 전하기 }
        phrases: [야시장]
        follow_up: 상인회에서 내놓은 방안은 없습니까?
    model_answers:
      - 상인들은 하나같이 젊은 손님이 줄었다고 했습니다. 차를 댈 곳이 없으니 주차장을 만들어 달라는 요청도 많았습니다. 상인회장님은 주말마다 야시장을 열자고 제안하셨습니다.
      - 인터뷰를 요약하면 시장에 올 이유를 만들어야 한다는 것입니다. 상인들에 따르면 청년들은 주차가 불편해서 마트로 간다고 합니다. 그래서 상인들은 주차 시설을 원했고, 회장님은 야시장이 해법이라고 강조하셨습니다.
    translation:
      title: What the traders told you
      prompt: You interviewed market traders. They said they have fewer young customers and would like a car park built, and their chairman proposed a night market. Report this formally in class.
      opening_line: What did the traders tell you?
      model_answers:
        - They all said they have fewer young customers. Many asked for a car park, as there's nowhere to leave a car. The chairman proposed a night market every weekend.
        - To sum up, people need a reason to come. According to the traders, the young go to supermarkets because parking is hard. So they want parking, and the chairman stressed a night market as the answer.

  - id: ko-b2-study-dorm-meeting
    transfer_of: ko-b2-study-advisor-feedback
    title: 기숙사 설명회
    icon: home
    register: casual
    partner: 기숙사 룸메이트
    prompt: 친한 룸메이트 대신 기숙사 설명회에 다녀왔어요. "다음 학기에 기숙사비가 오릅니다. 방학에는 짐을 빼 주세요. 연장 신청은 20일까지 하세요." 들은 내용을 반말로 전하세요.
    opening_line: 설명회에서 뭐래? 내가 알아야 되는 거 있어?
    objectives:
      - label: { en: Report the fee news, ko: 비용 소식 전하기 }
        phrases: [기숙사비, 오르다, 인상, 비싸지다]
        follow_up: 돈 얘기도 했어?
      - label: { en: Report the vacation rule, ko: 방학 규칙 전하기 }
        phrases: [짐, 방학]
        follow_up: 방학 때는 어떻게 하래?
      - label: { en: Report the deadline, ko: 신청 기한 전하기 }
        phrases: [20일, 이십 일, 연장]
        follow_up: 계속 살려면 어떡해?
    model_answers:
      - 안 좋은 소식부터 말하면 다음 학기에 기숙사비가 오른대. 그리고 방학에는 방을 비워야 하니까 짐을 다 빼 달라고 하더라. 계속 살 사람은 이십 일까지 신청하래.
      - 제일 급한 건 연장 신청인데 이십 일까지 하라고 했어. 사감 선생님 말로는 다음 학기부터 기숙사비가 인상된대. 방학 동안 짐을 두고 가는 것도 안 된대.
    translation:
      title: News from the dorm meeting
      prompt: "You attended the dorm meeting for your roommate: \"Fees rise next term. Clear your things out for the vacation. Apply to extend by the 20th.\" Pass it on. Use casual speech (반말)."
      opening_line: What did they say? Anything I need to know?
      model_answers:
        - "Bad news first: fees go up next term. They also asked us to clear everything out for the vacation. Anyone staying on has to apply by the twentieth."
        - The urgent thing is the extension, which they said to do by the twentieth. According to the warden, fees rise next term. And we can't leave things over the vacation.
