skill: en-b2-report-speech
goal: study
situations:
  - id: en-b2-study-missed-guest-lecture
    title: The guest lecture in a minute
    icon: mic
    register: casual
    partner: Classmate
    prompt: A classmate missed a guest lecture by an urban planner. She argued that wider roads create more traffic, gave the removal of the highway over Seoul's Cheonggyecheon stream as an example, and urged cities to invest in buses. Summarize her talk.
    opening_line: I overslept and missed the guest lecture, and it's going to be on the exam. What did she say?
    objectives:
      - label: { en: Report her main argument, ko: 핵심 주장 전하기 }
        phrases: [road|lane & traffic|car|congestion|driver]
        follow_up: What was her main point?
      - label: { en: Report her example, ko: 예시 전하기 }
        phrases: [seoul|cheonggyecheon|stream|highway]
        follow_up: Did she give any evidence?
      - label: { en: Report her recommendation, ko: 제안한 내용 전하기 }
        phrases: [bus, public transport|transportation|transit]
        follow_up: What did she say cities should do?
    model_answers:
      - Her main point was that building wider roads actually creates more traffic. She explained that Seoul had torn down a highway to restore a stream, and the chaos everyone expected never came. At the end, she urged cities to spend the money on buses instead.
      - Basically, she argued that extra lanes just attract extra cars. She mentioned Cheonggyecheon as proof that you can remove a major road and end up with a better city. According to her, good public transportation is the only thing that really works.
    translation:
      title: 1분으로 요약하는 특강
      prompt: 친구가 도시 계획가의 특강을 놓쳤어요. 강연자는 도로를 넓히면 교통량이 는다고 주장했고, 고가 도로를 없앤 예로 청계천을 들었고, 버스에 투자하라고 촉구했어요. 강연을 요약해 주세요.
      opening_line: 늦잠 자서 특강을 놓쳤는데 그거 시험에 나온대. 뭐라고 했어?
      model_answers:
        - 핵심은 도로를 넓히면 오히려 교통량이 는다는 거였어. 서울이 하천을 복원하려고 고가 도로를 철거했는데 다들 예상한 혼란은 없었다고 설명했어. 마지막엔 도시들이 그 돈을 버스에 써야 한다고 강조했고.
        - 요컨대 차선을 늘리면 차만 더 몰린다고 주장했어. 큰 도로를 없애고도 더 나은 도시가 될 수 있다는 증거로 청계천을 언급했고. 그분 말로는 정말 효과가 있는 건 좋은 대중교통뿐이래.

  - id: en-b2-study-advisor-feedback-relay
    title: What the professor thought
    icon: chatbox
    register: casual
    partner: Project teammate
    prompt: "You met with the professor on behalf of your group. He told you: \"Your topic is original, but it's too broad. Focus on one country. And send me a new outline by Monday.\" Report his feedback to your teammate."
    opening_line: You were in there for ages. Did he hate it?
    objectives:
      - label: { en: Report his opinion, ko: 평가 전하기 }
        phrases: [original|broad|wide|creative]
        follow_up: What did he think of the topic?
      - label: { en: Report his advice, ko: 조언 전하기 }
        phrases: [one|single country, narrow]
        follow_up: What does he want us to change?
      - label: { en: Report the deadline, ko: 기한 전하기 }
        phrases: [monday|outline]
        follow_up: Do we have to hand anything in?
    model_answers:
      - No, he actually said our topic was original. He just thought it was too broad, so he advised us to focus on one country. He also asked us to send him a new outline by Monday, so there goes our weekend.
      - Not at all. He told me he hadn't seen such a creative idea in a while, but he warned that we were trying to cover too much. He suggested narrowing it down to a single country, and he wants a revised outline by Monday.
    translation:
      title: 교수님의 피드백
      prompt: 조를 대표해 교수님을 만났어요. "주제는 독창적인데 너무 넓어요. 한 나라에 집중하세요. 그리고 월요일까지 새 개요를 보내세요"라고 하셨어요. 조원에게 피드백을 전하세요.
      opening_line: 한참 있다 나오네. 별로래?
      model_answers:
        - 아니, 오히려 주제가 독창적이라고 하셨어. 다만 너무 넓다고 보셔서 한 나라에 집중하라고 조언하셨어. 월요일까지 새 개요도 보내라고 하셨으니 우리 주말은 날아갔네.
        - 전혀. 이렇게 창의적인 아이디어는 오랜만이라고 하셨는데 너무 많이 다루려 한다고 주의를 주셨어. 한 나라로 좁혀 보라고 하셨고 월요일까지 수정한 개요를 보내라고 하셨어.

  - id: en-b2-study-two-authors-on-screens
    title: Two authors, two views
    icon: newspaper
    register: polite
    partner: Seminar instructor
    prompt: You read two articles about social media. Dr. Patel claims that it makes teenagers anxious. Dr. Moore replies that anxious teenagers simply use it more. Both call for better data. Summarize each view and what they agree on.
    opening_line: Could you sum up this week's readings for the group?
    objectives:
      - label: { en: Report the first view, ko: 첫 번째 견해 전하기 }
        phrases: [patel|first & anxious|anxiety]
        follow_up: What does Patel say?
      - label: { en: Report the second view, ko: 두 번째 견해 전하기 }
        phrases: [moore|second|other & already|reverse|opposite|around|more|turn]
        follow_up: And how does Moore respond?
      - label: { en: Report what they agree on, ko: 공통점 전하기 }
        phrases: [data|research|evidence|studies]
        follow_up: Do they agree on anything?
    model_answers:
      - Patel argues that social media is making teenagers more anxious. Moore, however, suggests that it's the other way around, and that teenagers who are already anxious spend more time online. Both admit that we need better data before anyone can be sure.
      - According to Patel, these apps are a direct cause of teenage anxiety. Moore accepts that there's a link but points out that anxious teens may simply turn to their phones. The one thing they agree on is that the current research isn't good enough.
    translation:
      title: 두 저자, 두 견해
      prompt: SNS에 관한 글 두 편을 읽었어요. 파텔 박사는 SNS가 청소년을 불안하게 만든다고 주장하고, 무어 박사는 불안한 청소년이 더 많이 쓸 뿐이라고 반박해요. 둘 다 더 나은 자료가 필요하다고 해요. 각 견해와 공통점을 요약하세요.
      opening_line: 이번 주 읽기 자료를 요약해 주겠어요?
      model_answers:
        - 파텔은 SNS가 청소년을 더 불안하게 만든다고 주장합니다. 하지만 무어는 그 반대로, 이미 불안한 청소년이 온라인에서 더 많은 시간을 보낸다고 봅니다. 둘 다 확신하려면 더 나은 자료가 필요하다고 인정합니다.
        - 파텔에 따르면 이런 앱은 청소년 불안의 직접적 원인입니다. 무어는 관련성은 인정하지만 원래 불안한 청소년이 휴대폰을 찾는 것일 수도 있다고 지적합니다. 둘이 동의하는 한 가지는 현재 연구가 충분하지 않다는 점입니다.

  - id: en-b2-study-market-vendor-interview
    transfer_of: en-b2-study-missed-guest-lecture
    title: Your interview at the market
    icon: storefront
    register: polite
    partner: Sociology lecturer
    prompt: For your fieldwork, you interviewed a woman who has sold vegetables for forty years. She said that supermarkets had taken her younger customers, that her regulars came mainly to chat, and that she didn't want her son to take over. Report back to the class.
    opening_line: Tell us about your interviewee. What did she have to say?
    objectives:
      - label: { en: Report what has changed, ko: 달라진 점 전하기 }
        phrases: [supermarket|younger]
        follow_up: How has her business changed?
      - label: { en: Report why regulars come, ko: 단골이 오는 이유 전하기 }
        phrases: [chat|talk|conversation|company|regulars]
        follow_up: Does she still have regulars? What keeps them coming?
      - label: { en: Report her view of the future, ko: 앞날에 대한 생각 전하기 }
        phrases: [son]
        follow_up: Did she say anything about the future of the business?
    model_answers:
      - She told me that she had lost most of her younger customers to supermarkets. She explained that her regulars came more for a chat than for the vegetables. When I asked about the future, she admitted she didn't want her son to take over.
      - According to her, supermarkets have taken most of her younger customers. She joked that her regulars pay for conversation and get the onions for free. Surprisingly, she insisted that her son should do something else, because the life is too hard.
    translation:
      title: 시장 상인 인터뷰
      prompt: 현장 조사로 40년간 채소를 팔아 온 상인을 인터뷰했어요. 젊은 손님은 마트에 뺏겼고, 단골은 주로 이야기하러 오고, 아들이 물려받는 건 원치 않는다고 했어요. 수업에서 보고하세요.
      opening_line: 인터뷰한 분 이야기를 해 주세요. 뭐라고 하시던가요?
      model_answers:
        - 젊은 손님 대부분을 마트에 뺏겼다고 하셨어요. 단골들은 채소를 사러 온다기보다 이야기를 나누러 온다고 설명하셨고요. 앞날에 대해 여쭙자 아들이 물려받는 건 원치 않는다고 털어놓으셨어요.
        - 그분 말로는 젊은 손님은 대부분 마트에 뺏겼대요. 단골들은 말동무값을 내고 양파는 덤으로 받아 간다고 농담하셨어요. 뜻밖에도 너무 고된 삶이라며 아들은 다른 일을 해야 한다고 강조하셨어요.

  - id: en-b2-study-exchange-briefing
    transfer_of: en-b2-study-advisor-feedback-relay
    title: Notes from the briefing
    icon: airplane
    register: casual
    partner: Friend
    prompt: Your friend missed the exchange program briefing. The coordinator warned that visas take eight weeks, recommended applying for a dorm early, and said that courses are graded pass or fail. Pass on what she said.
    opening_line: I had a shift and couldn't go. Did I miss anything important?
    objectives:
      - label: { en: Report the warning, ko: 주의 사항 전하기 }
        phrases: [visa]
        follow_up: Is there anything urgent?
      - label: { en: Report the recommendation, ko: 권장 사항 전하기 }
        phrases: [dorm|dormitory|housing|accommodation]
        follow_up: Did she mention where we'd live?
      - label: { en: Report the grading rule, ko: 성적 규정 전하기 }
        phrases: [grade|gpa, pass or fail, pass fail]
        follow_up: What about our grades?
    model_answers:
      - Quite a lot. The coordinator warned us that visas could take eight weeks, so we need to start now. She also recommended applying for a dorm as early as possible. The good news is that she said our courses would only be graded pass or fail.
      - The main message was not to wait. Apparently, the visa takes about two months, and we were told that campus housing fills up fast. Someone asked whether the courses would affect our GPA, and the coordinator explained that they're just pass or fail.
    translation:
      title: 교환 학생 설명회
      prompt: 친구가 교환 학생 설명회에 못 왔어요. 담당자는 비자가 8주 걸리니 주의하라고 했고, 기숙사를 일찍 신청하라고 권했고, 성적은 이수 여부로만 반영된다고 했어요. 내용을 전해 주세요.
      opening_line: 알바 때문에 못 갔어. 중요한 얘기 있었어?
      model_answers:
        - 꽤 많아. 담당자가 비자는 8주까지 걸릴 수 있다고 했으니까 지금부터 준비해야 해. 기숙사도 최대한 일찍 신청하라고 권했고. 다행히 성적은 이수 여부로만 반영된대.
        - 요지는 미루지 말라는 거였어. 비자는 두 달쯤 걸린다고 하고 교내 숙소는 금방 찬대. 거기서 듣는 수업이 평점에 영향을 주는지 누가 묻자 담당자가 이수 여부만 나온다고 설명했어.

  - id: en-b2-study-class-rep-report
    transfer_of: en-b2-study-two-authors-on-screens
    title: Speaking for the class
    icon: people
    register: formal
    partner: Department chair
    prompt: As class representative, you collected opinions on a new statistics course. Most students praised the lecturer, many said that the weekly homework takes ten hours, and a few asked for recorded lectures. Summarize their views for the department chair.
    opening_line: Thank you for coming. What are the students saying?
    objectives:
      - label: { en: Report the praise, ko: 칭찬 전하기 }
        phrases: [lecturer|teaching|teacher|professor|instructor]
        follow_up: What do they like about the course?
      - label: { en: Report the concern, ko: 우려 전하기 }
        phrases: [homework|assignment|workload, ten hours]
        follow_up: Do they have any concerns?
      - label: { en: Report the request, ko: 요청 전하기 }
        phrases: [record|recording|video]
        follow_up: Have they asked for anything?
    model_answers:
      - Most of them said that the lecturer explains things very clearly. However, many complained that the homework was taking around ten hours a week, which leaves little time for other courses. A few also asked whether the lectures could be recorded.
      - The general feeling is that the teaching is excellent, and students wanted me to stress that. Their main concern is the workload, and several told me they were falling behind. Some suggested that recordings would help them review the harder topics.
    translation:
      title: 과 대표의 보고
      prompt: 과 대표로서 새 통계학 수업에 대한 의견을 모았어요. 대부분은 강사를 칭찬했고, 많은 학생이 주간 과제에 열 시간이 걸린다고 했고, 몇 명은 강의 녹화를 요청했어요. 학과장에게 요약해 전하세요.
      opening_line: 와 줘서 고마워요. 학생들은 뭐라고 하나요?
      model_answers:
        - 대부분 강사님이 설명을 아주 명쾌하게 하신다고 했습니다. 하지만 많은 학생이 과제에 주당 열 시간쯤 걸려 다른 수업에 쓸 시간이 거의 없다고 했습니다. 몇 명은 강의를 녹화해 주실 수 있는지 물었습니다.
        - 강의는 훌륭하다는 게 전반적인 의견이고 학생들이 그 점을 꼭 전해 달라고 했습니다. 주된 걱정은 과제량이고 여러 명이 뒤처지고 있다고 했습니다. 녹화 영상이 있으면 어려운 주제를 복습하는 데 도움이 되겠다는 제안도 있었습니다.
