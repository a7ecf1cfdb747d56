skill: en-c1-delicate-feedback
goal: study
situations:
  - id: en-c1-study-flaw-in-friends-thesis
    title: A flaw in her thesis
    icon: alert-circle
    register: casual
    partner: Fellow graduate student
    prompt: Proofreading a friend's thesis two weeks before the deadline, you find that she counted some participants twice, which may weaken her main result. The writing is excellent. Give her credit, break the news without causing panic, and offer a plan.
    opening_line: Please tell me it's just commas. I can't look at it anymore.
    objectives:
      - label: { en: Give her credit, ko: 잘한 점 인정하기 }
        phrases: [$praise, well written, polished|clear|elegant|reads]
        follow_up: Is it any good at all?
      - label: { en: Break the news, ko: 소식 전하기 }
        phrases: [twice|duplicate|double, counting|repeated|duplicated]
        follow_up: So did you find anything serious?
      - label: { en: Offer a plan, ko: 계획 제안하기 }
        phrases:
          - rerun|redo|recalculate|supervisor|advisor
          - numbers|data together
          - run ... again
          - reanalyze|analysis|clean|correct|recheck
        follow_up: So what do I do now?
    model_answers:
      - The writing is excellent, honestly. There's one thing I'd hate for an examiner to spot first, though. I may be misreading the table, but it looks as if some participants were counted twice, which could affect your main result. Two weeks is enough to fix it, so shall we rerun the numbers together tonight?
      - I wish I could. It's an impressive piece of work, but I'm afraid I noticed some duplicate entries in the data, and the effect might be smaller without them. It's an easy slip to make, and the argument may well survive. Let's check how much changes first, and then you can take it to your advisor.
    translation:
      title: 친구 논문의 결함
      prompt: 마감 2주 전 친구의 학위 논문을 교정하다가 일부 참가자가 중복 집계된 걸 발견했어요. 핵심 결과가 약해질 수 있어요. 글은 훌륭해요. 잘한 점을 인정하고, 당황하지 않게 소식을 전하고, 계획을 제안하세요.
      opening_line: 제발 쉼표 문제뿐이라고 해 줘. 더는 못 보겠어.
      model_answers:
        - 글은 정말 훌륭해. 그런데 심사 위원이 먼저 발견하면 안 될 게 하나 있어. 내가 표를 잘못 읽었을 수도 있지만 일부 참가자가 두 번 집계된 것 같고 핵심 결과에 영향이 있을 수 있어. 2주면 고치기 충분하니까 오늘 밤에 같이 분석을 다시 돌려 볼까?
        - 나도 그렇게 말해 주고 싶어. 논문은 정말 인상적이야. 그런데 안타깝게도 자료에 중복 항목이 좀 보였고 그걸 빼면 효과가 작아질 수도 있어. 누구나 하기 쉬운 실수고 논지는 그대로 유지될 가능성이 높아. 먼저 얼마나 달라지는지 확인하고 그다음에 지도 교수님께 말씀드려 봐.

  - id: en-c1-study-hardworking-but-failing
    title: So much effort, a low grade
    icon: document-text
    register: polite
    partner: Undergraduate student
    prompt: As a teaching assistant, you gave a C to a student who clearly worked very hard. His essay summarizes twenty sources but has no argument of its own. He expects an A. Recognize his effort, explain the grade, and show him how to improve.
    opening_line: I spent three weeks on that essay. I'm hoping it's my first A.
    objectives:
      - label: { en: Recognize his effort, ko: 노력 인정하기 }
        phrases: [$praise, work you, research|diligence|extensive|sources]
        follow_up: Could you tell how much I'd read?
      - label: { en: Explain the grade, ko: 점수 설명하기 }
        phrases:
          - summary|summarise|argument|voice
          - own view|position|opinion|idea
          - descriptive|analysis|stance|critical
        follow_up: So what did I get, and why?
      - label: { en: Show how to improve, ko: 개선 방법 알려 주기 }
        phrases:
          - thesis|outline|rewrite|revise|draft|claim
          - office hours
          - next time|essay
          - resubmit|position|question|structure|practise
        follow_up: What should I do differently?
    model_answers:
      - The effort really shows, and your reading is the most thorough in the class. So I know this will be disappointing, but I'm afraid it's a C. You summarize everyone else so carefully that your own argument never appears. That's very fixable. If you bring me a one-sentence thesis for the next essay, we'll build from there.
      - I'm afraid it's a C, and I know that's not the news you were hoping for. You clearly worked hard, and the research is impressive. What I kept waiting for was your own view, and that's what most of the grade is based on. Try using half as many sources to defend one claim, and I'll gladly read a draft.
    translation:
      title: 노력했지만 낮은 점수
      prompt: 나는 조교예요. 정말 열심히 한 학생에게 C를 줬어요. 에세이는 자료 스무 개를 요약했지만 자기 주장이 없어요. 학생은 A를 기대해요. 노력을 인정하고, 점수를 설명하고, 나아질 방법을 알려 주세요.
      opening_line: 그 에세이에 3주를 썼어요. 이번엔 처음으로 A를 받고 싶어요.
      model_answers:
        - 노력한 게 눈에 보이고 자료 조사는 반에서 가장 철저해요. 그만큼 실망이 크겠지만 아쉽게도 C예요. 다른 사람들 말을 워낙 꼼꼼히 요약하다 보니 본인 주장이 끝내 나오지 않아요. 충분히 고칠 수 있어요. 다음 에세이는 한 문장짜리 논지를 가져오면 거기서부터 같이 쌓아 봐요.
        - 아쉽지만 C예요. 바라던 소식이 아니라는 거 알아요. 열심히 한 게 보이고 자료 조사도 인상적이에요. 그런데 아무리 읽어도 본인의 견해가 안 나왔고, 그게 배점이 가장 큰 부분이에요. 자료는 절반만 써서 주장 하나를 뒷받침해 봐요. 초안은 기꺼이 읽어 줄게요.

  - id: en-c1-study-absent-supervisor
    title: Feedback for your supervisor
    icon: hourglass
    register: formal
    partner: Your thesis supervisor
    prompt: Your supervisor's comments are invaluable, but she has had your chapter for two months and canceled three meetings, and your funding ends in June. She asks how things are going. Express appreciation, raise the problem and its consequences respectfully, and propose a workable routine.
    opening_line: How are things going? Are you getting everything you need from me?
    objectives:
      - label: { en: Express appreciation, ko: 감사 표하기 }
        phrases: [$praise|$gratitude, invaluable|helpful|valuable, insightful|guidance|insight]
        follow_up: Have my comments been of any use?
      - label: { en: Raise the problem, ko: 문제 제기하기 }
        phrases: [chapter|funding|june, two months, delay|stalled|canceled|waiting|timeline]
        follow_up: Is something holding you up?
      - label: { en: Propose a routine, ko: 지도 방식 제안하기 }
        phrases:
          - regular|monthly|fortnightly|standing|biweekly|co-supervisor|shorter
          - every ... week|month
          - twenty|fifteen|thirty minute
          - schedule|check-in|turnaround|recurring|slot
        follow_up: What would help?
    model_answers:
      - Your comments are invaluable, which is really why I'd like more of them. I realize how stretched you are, but I've been waiting two months for feedback on my chapter, and with my funding ending in June, I'm getting a little concerned. Would a standing twenty-minute meeting every other week be feasible?
      - When we do meet, it's enormously helpful. If I may be candid, though, we've missed our last three meetings, and I'm hesitant to go further until I know the chapter is on the right track. I wonder whether it would be easier for you if I sent a short section every other week, with two or three specific questions.
    translation:
      title: 지도 교수님께 드리는 말씀
      prompt: 지도 교수님의 조언은 큰 도움이 되지만, 교수님은 내 원고를 두 달째 돌려주지 않으시고 면담도 세 번 취소하셨어요. 연구비는 6월에 끝나요. 교수님이 근황을 물으세요. 감사를 표하고, 문제와 그 영향을 정중히 제기하고, 실행 가능한 지도 방식을 제안하세요.
      opening_line: 요즘 어때요? 지도받는 데 부족한 건 없고요?
      model_answers:
        - 교수님의 조언이 정말 큰 도움이 돼서 사실 더 많이 받고 싶습니다. 얼마나 바쁘신지 알지만 원고 피드백을 두 달째 기다리고 있고 연구비가 6월에 끝나서 조금 걱정이 됩니다. 격주로 20분씩 정기 면담을 하는 게 가능할까요?
        - 뵐 때마다 큰 도움이 됩니다. 다만 솔직히 말씀드리면 최근 면담을 세 번 못 했고, 원고 방향이 맞는지 알기 전에는 더 진행하기가 망설여집니다. 구체적인 질문 두세 개와 함께 원고를 짧게 나눠 격주로 보내 드리면 교수님께 더 수월하실지 여쭙고 싶습니다.

  - id: en-c1-study-too-close-to-the-source
    transfer_of: en-c1-study-flaw-in-friends-thesis
    title: A little too close to the source
    icon: copy
    register: casual
    partner: Project teammate
    prompt: A teammate's section of your joint report contains three paragraphs taken almost word for word from an article, without citation. You think that it was careless rather than dishonest, but you could all fail. Raise it without accusing him, explain the stakes, and propose a fix.
    opening_line: My part's done, a day early! Are we good to submit?
    objectives:
      - label: { en: Raise it without accusing, ko: 몰아세우지 않고 말 꺼내기 }
        phrases:
          - paragraph|wording|passage & article|source|original
          - verbatim|identical|similar|copied|attribution|uncited
        follow_up: Is something wrong with my section?
      - label: { en: Explain the stakes, ko: 불이익 설명하기 }
        phrases: [plagiarism|fail|flag|software|misconduct|zero|penalize, trouble|integrity|penalty|risk|consequences]
        follow_up: What's the worst that could happen if we hand it in as is?
      - label: { en: Propose a fix, ko: 해결책 제안하기 }
        phrases: [cite|citation|paraphrase|rewrite|rephrase|quote|reference, own words, reword|credit|attribute|revise]
        follow_up: What do you want me to do?
    model_answers:
      - Almost, and thanks for being so quick. I noticed that three paragraphs are very close to the original article. I'm sure it's just notes that slipped into the draft, which I've done myself, but the software would flag it, and we could all fail. Could you rephrase them and add citations tonight?
      - This is a bit awkward, and please don't take it the wrong way. Some of the wording seems to have come straight from your source. I don't think for a second that you meant it, but the professor would have to treat it as plagiarism. Since we've got a spare day, let's put it in our own words and add the citation.
    translation:
      title: 원문과 너무 닮은 글
      prompt: 공동 보고서에서 조원이 쓴 부분의 세 문단이 출처 표시 없이 논문을 거의 그대로 옮겼어요. 부정행위라기보다 부주의 같지만 모두 낙제할 수 있어요. 몰아세우지 않고 문제를 꺼내고, 어떤 불이익이 따르는지 설명하고, 해결책을 제안하세요.
      opening_line: 내 부분 끝났어, 하루 일찍! 제출해도 되지?
      model_answers:
        - 거의 다 됐어, 빨리 해 줘서 고마워. 그런데 세 문단이 원래 논문이랑 아주 비슷하더라. 아마 메모가 초안에 섞여 들어갔을 거야. 나도 그런 적 있어. 그래도 검사 프로그램에 걸리면 우리 다 낙제할 수 있어. 오늘 밤에 바꿔 쓰고 출처를 달아 줄래?
        - 좀 민망한 얘긴데 오해하지 말아 줘. 일부 표현이 원문 그대로인 것 같아. 일부러 그랬다고는 조금도 생각하지 않지만 교수님은 표절로 처리하실 수밖에 없을 거야. 하루 여유가 있으니까 같이 우리 표현으로 바꿔 쓰고 출처도 달자.

  - id: en-c1-study-cut-from-debate-team
    transfer_of: en-c1-study-hardworking-but-failing
    title: Not on the team this year
    icon: trophy
    register: casual
    partner: Debate club member
    prompt: As captain, you must tell your most dedicated member that he hasn't made the team for the national tournament. His research is the best in the club, but he freezes under questioning. Deliver the decision, give the honest reason, and offer him a meaningful role or route back.
    opening_line: My parents are already asking about hotels. Is the list final?
    objectives:
      - label: { en: Deliver the decision, ko: 결정 전하기 }
        phrases:
          - not ... team|list|selected|lineup|picked|chosen
          - not make|made|on it
          - miss out
          - gone with
          - another direction
        follow_up: Am I on it or not?
      - label: { en: Give the honest reason, ko: 솔직한 이유 말하기 }
        phrases:
          - freeze|questioning|cross-examination|pressure|rebuttal
          - on your feet
          - on the spot
          - nerves|questions|stumble|hesitate|challenged
        follow_up: What did the decision come down to?
      - label: { en: Offer a role or route back, ko: 역할이나 재도전의 길 제시하기 }
        phrases:
          - researcher|coach|reserve|practise|alternate|drill
          - next year|tournament|season|time
          - lead|head|run research
          - strategist|analyst|mock|training|prep
        follow_up: So where do I go from here?
    model_answers:
      - It is, and I wanted to tell you myself. I'm afraid you're not on the team this time. Nobody prepares a case better, but cross-examination still seems to throw you, and at nationals that decides rounds. I'd love for you to come as our lead researcher, and I'll practice with you every week for the spring tournament.
      - This is hard to say to someone who's given the club so much, but you didn't make the lineup. It came down to thinking on your feet under pressure, and that's a skill you can learn, not a verdict on you. Would you consider coming along as our alternate? With some regular drills, I can see you starting next year.
    translation:
      title: 대표 선발에서 탈락한 부원
      prompt: 나는 토론 팀 주장이에요. 가장 헌신적인 부원에게 전국 대회 대표에 들지 못했다고 알려야 해요. 자료 조사는 동아리 최고지만 질문을 받으면 얼어붙어요. 결정을 전하고, 솔직한 이유를 말하고, 의미 있는 역할이나 재도전할 길을 제시하세요.
      opening_line: 부모님이 벌써 호텔 알아보신대. 명단 확정됐어?
      model_answers:
        - 확정됐고 내가 직접 말하고 싶었어. 안타깝지만 이번엔 대표에 들지 못했어. 논거 준비는 누구보다 잘하는데 교차 질의에서 아직 흔들리는 것 같고 전국 대회에서는 그게 승패를 가르거든. 수석 조사 담당으로 함께 가 줬으면 좋겠고, 봄 대회를 위해 매주 같이 연습할게.
        - 동아리에 그렇게 많은 걸 쏟은 사람한테 하기 힘든 말인데 출전 명단에 못 들었어. 긴장되는 순간의 순발력에서 갈렸는데 그건 연습하면 느는 기술이지 너라는 사람에 대한 평가가 아니야. 예비 선수로 같이 가는 건 어때? 꾸준히 훈련하면 내년엔 주전으로 뛸 거라고 봐.

  - id: en-c1-study-lecturer-too-fast
    transfer_of: en-c1-study-absent-supervisor
    title: Nobody can keep up
    icon: speedometer
    register: formal
    partner: New lecturer
    prompt: An enthusiastic new lecturer asks you privately how her course is going. She clearly loves the subject, but she skips steps and moves so quickly that most of the class is lost and too embarrassed to say so. Tell her what students value, reveal the problem tactfully, and suggest an adjustment.
    opening_line: Nobody ever asks questions, so I assume it's all clear. Should I speed up?
    objectives:
      - label: { en: Say what students value, ko: 좋아하는 점 전하기 }
        phrases: [$praise, passion|passionate|energy, engaging|inspiring|infectious|knowledge]
        follow_up: Are people enjoying it?
      - label: { en: Reveal the problem, ko: 문제 알리기 }
        phrases:
          - lost|struggling|embarrassed|pace|behind|confused
          - keep up
          - too fast
          - follow|skip|quickly|overwhelmed|shy
        follow_up: So everyone's keeping up, then?
      - label: { en: Suggest an adjustment, ko: 조정 방법 제안하기 }
        phrases: [example|anonymous|anonymously|pause|recap|quiz|poll, slow down, slower|summary|check|step|practise]
        follow_up: What would you change?
    model_answers:
      - Your enthusiasm is the reason people keep coming, and I mean that. I'm afraid the silence may be a little misleading, though. Quite a few of us are struggling to keep up and feel embarrassed to admit it. It might help to work through one example in full, including the steps that seem obvious to you.
      - I'm glad you asked, because everyone appreciates how much you care about the subject. To be honest, I'd go the other way. My sense is that many people are too lost to know what to ask. I wonder whether an anonymous poll halfway through each class would give you a truer picture.
    translation:
      title: 아무도 못 따라가는 강의
      prompt: 열정적인 신임 강사가 수업이 어떤지 나에게 따로 물어요. 과목에 대한 애정은 분명하지만 설명 단계를 건너뛰며 너무 빨리 나가서 학생 대부분이 따라가지 못하고 창피해서 말도 못 해요. 학생들이 좋아하는 점을 전하고, 문제를 요령 있게 알리고, 조정 방법을 제안하세요.
      opening_line: 아무도 질문을 안 하니 다 이해한 것 같은데, 속도를 올릴까요?
      model_answers:
        - 선생님의 열정 덕분에 다들 계속 나옵니다. 진심입니다. 다만 질문이 없다고 다 이해한 건 아닌 것 같습니다. 꽤 많은 학생이 따라가기 벅찬데 창피해서 말을 못 하고 있어요. 선생님께는 당연해 보이는 단계까지 포함해 예제 하나를 끝까지 풀어 주시면 도움이 될 것 같습니다.
        - 물어봐 주셔서 다행입니다. 선생님이 이 과목에 쏟으시는 정성을 다들 고맙게 생각하거든요. 솔직히 저라면 오히려 속도를 늦추겠습니다. 제 느낌에는 많은 학생이 뭘 물어야 할지도 모를 만큼 헤매고 있습니다. 수업 중간에 익명 설문을 하시면 실상을 더 정확히 아실 수 있지 않을까 합니다.
