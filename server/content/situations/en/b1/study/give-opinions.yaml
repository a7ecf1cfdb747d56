skill: en-b1-give-opinions
goal: study
situations:
  - id: en-b1-study-laptops-in-lectures
    title: Laptops in class
    icon: laptop
    register: polite
    partner: Lecturer
    prompt: Your lecturer is thinking of banning laptops in class and asks the students first. Give your opinion, explain it with a reason, and suggest a rule that would be fair to everyone.
    opening_line: I see a lot of screens and not many faces. Should I ban laptops?
    objectives:
      - label: { en: Give your opinion, ko: 의견 말하기 }
        phrases: [$viewpoint|should]
        follow_up: Are you for a ban or against it?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|note|distract|concentrate|focus|dictionary]
        follow_up: Why do you think that?
      - label: { en: Suggest a fair rule, ko: 공평한 규칙 제안하기 }
        phrases: [rule|allow|row|close|permission, only for|when|during, turn off]
        follow_up: What would be fair to everyone?
    model_answers:
      - I don't think you should ban laptops, because many of us need them to take notes. A fair rule would be to close them during discussions.
      - I agree with a ban, since other people's screens really distract me. Maybe students who need a laptop could ask for permission and sit in the back row.
    translation:
      title: 수업 중 노트북
      prompt: 강사가 수업 중 노트북 금지를 고민하며 학생들에게 먼저 물어요. 의견과 이유를 말하고, 모두에게 공평한 규칙을 제안하세요.
      opening_line: 화면만 보이고 얼굴은 잘 안 보이네요. 노트북을 금지할까요?
      model_answers:
        - 필기하는 데 필요한 학생이 많아서 노트북을 금지하지 않으셨으면 좋겠어요. 토론할 때는 덮기로 하면 공평할 것 같아요.
        - 다른 사람 화면 때문에 정말 산만해져서 금지에 찬성해요. 노트북이 필요한 학생은 허락을 받고 뒷줄에 앉으면 될 것 같아요.

  - id: en-b1-study-exam-or-project
    title: Final exam or group project
    icon: create
    register: polite
    partner: Professor
    prompt: Your professor is letting the class choose between a final exam and a group project. Say which you think is the better way to grade students, give a reason, and mention a problem with the other option.
    opening_line: Before we vote, would anyone like to share an opinion?
    objectives:
      - label: { en: Say which is better, ko: 나은 쪽 말하기 }
        phrases: [$viewpoint|better & exam|project]
        follow_up: Which would you vote for?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|fair|practical|teamwork]
        follow_up: Why is it better?
      - label: { en: Name the other option's downside, ko: 다른 쪽의 문제점 말하기 }
        phrases: [memorise|forget|stress|stressful|unfair|nothing|lazy|cram|nervous|schedule|problem, all the work]
        follow_up: What's wrong with the other option?
    model_answers:
      - I think a project is better, because we can use what we've learned in a practical way. For exams, we just memorize things and forget them a week later.
      - In my opinion, an exam is fairer, since everyone gets their own grade. The problem with group projects is that one person often does all the work.
    translation:
      title: 기말시험과 조별 과제
      prompt: 교수님이 기말시험과 조별 과제 중에 고르라고 하셨어요. 어느 쪽이 더 나은 평가 방법인지와 그 이유, 다른 쪽의 문제점을 말하세요.
      opening_line: 투표하기 전에 의견을 말해 볼 사람 있나요?
      model_answers:
        - 배운 것을 실제로 활용해 볼 수 있어서 조별 과제가 낫다고 생각해요. 시험은 그냥 외웠다가 일주일 뒤면 잊어버리잖아요.
        - 각자 자기 점수를 받으니까 시험이 더 공정하다고 생각해요. 조별 과제는 한 사람이 다 하는 경우가 많은 게 문제예요.

  - id: en-b1-study-best-age-for-english
    title: The best age to start
    icon: language
    register: polite
    partner: English teacher
    prompt: Today's discussion topic is whether children should start learning a foreign language before they go to school. Give your opinion, support it with a reason, and add an example from your own life.
    opening_line: Is four years old too young to learn English? What's your view?
    objectives:
      - label: { en: Give your opinion, ko: 의견 말하기 }
        phrases: [$viewpoint|should]
        follow_up: So is earlier better?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|pronunciation|naturally|stress|pressure]
        follow_up: Why do you think so?
      - label: { en: Add your own example, ko: 내 경험을 예로 들기 }
        phrases: [$example, i started|began|learned, my niece|nephew|son|daughter|cousin|case|friend]
        follow_up: When did you start, and how did it go?
    model_answers:
      - I think it's good to start early, because young children copy sounds naturally. For example, I started at four, and pronunciation has always been easy for me.
      - Personally, I feel four is too young, since lessons can cause stress. I started at five and hated English for years. I only began to enjoy it when I chose to study it myself.
    translation:
      title: 시작하기 좋은 나이
      prompt: 오늘 토론 주제는 아이가 학교에 입학하기 전에 외국어를 배우기 시작해야 하는지예요. 의견과 이유를 말하고, 내 경험을 예로 들어 보세요.
      opening_line: 네 살은 영어를 배우기에 너무 어릴까요? 어떻게 생각해요?
      model_answers:
        - 어린아이는 소리를 자연스럽게 따라 하니까 일찍 시작하는 게 좋다고 생각해요. 예를 들어 저는 네 살에 시작해서 발음이 어려웠던 적이 없어요.
        - 수업이 스트레스가 될 수 있어서 개인적으로 네 살은 너무 어린 것 같아요. 저는 다섯 살에 시작해서 몇 년이나 영어를 싫어했어요. 스스로 공부하기로 마음먹고 나서야 재미있어졌죠.

  - id: en-b1-study-library-all-night
    transfer_of: en-b1-study-laptops-in-lectures
    title: A library that never closes
    icon: library
    register: polite
    partner: Student reporter
    prompt: A reporter from the campus newspaper asks whether the library should stay open all night. Tell her what you think, why, and what the university should do about safety or cost.
    opening_line: Can I get a quote? Should the library be open twenty-four hours?
    objectives:
      - label: { en: Say what you think, ko: 생각 말하기 }
        phrases: [$viewpoint|should|idea & open|library|it|yes|no|student]
        follow_up: So are you for it or against it?
      - label: { en: Say why, ko: 이유 말하기 }
        phrases: [because|since|reason|quiet|sleep|dorm|job]
        follow_up: What's your main reason?
      - label: { en: Comment on safety or cost, ko: 안전이나 비용에 대해 말하기 }
        phrases:
          - guard|security|safe|safety|camera|bus|card
          - one floor|room
          - money|cost|budget|fee|expensive|afford|electricity|staff|volunteer
        follow_up: What about safety and cost?
    model_answers:
      - I think it should stay open, because some students with jobs can only study late at night. The university could save money by opening just one floor with a security guard.
      - I don't believe we need it open all night, since students should get some sleep. It would be better to spend the money on a late-night bus to get students home safely.
    translation:
      title: 24시간 도서관
      prompt: 학보사 기자가 도서관을 밤새 열어야 하는지 물어요. 내 생각과 이유, 안전이나 비용에 대해 학교가 무엇을 해야 할지 말하세요.
      opening_line: 한마디 해 주실래요? 도서관을 24시간 열어야 할까요?
      model_answers:
        - 일하느라 밤늦게만 공부할 수 있는 학생도 있으니까 열어야 한다고 생각해요. 경비원을 두고 한 층만 열면 학교도 비용을 아낄 수 있어요.
        - 학생도 잠은 자야 하니까 밤새 열 필요는 없다고 봐요. 그 돈은 안전한 심야 귀가 버스에 쓰는 게 나아요.

  - id: en-b1-study-online-or-classroom
    transfer_of: en-b1-study-exam-or-project
    title: Next term, online or here?
    icon: videocam
    register: polite
    partner: Course coordinator
    prompt: Your evening design course may move online next term. Tell the coordinator whether you think online or classroom lessons work better for adults, why, and what the downside of the other option is.
    opening_line: We're collecting feedback. Which works better, online or in person?
    objectives:
      - label: { en: Say which works better, ko: 나은 쪽 말하기 }
        phrases: [online|classroom|offline, in person, face to face]
        follow_up: Which would you sign up for?
      - label: { en: Say why, ko: 이유 말하기 }
        phrases: [because|since|reason|feedback|recording|convenient|flexible]
        follow_up: What do you like about it?
      - label: { en: Name the other option's downside, ko: 다른 쪽의 단점 말하기 }
        phrases: [commute|travel|traffic|distract|concentrate|focus|lonely|connection|tired|late|boring]
        follow_up: What's the problem with the other option?
    model_answers:
      - For me, classroom lessons work better, because the teacher can look at my work and give feedback right away. At home, I find it really hard to concentrate.
      - I think online is best for adults, since we can watch the recordings anytime. Coming here after work takes an hour, and I often arrive late and tired.
    translation:
      title: 다음 학기는 온라인?
      prompt: 저녁 디자인 강좌가 다음 학기에 온라인으로 바뀔 수도 있어요. 성인에게는 온라인과 대면 중 어느 쪽이 나은지, 그 이유와 다른 쪽의 단점을 담당자에게 말하세요.
      opening_line: 의견을 모으고 있어요. 온라인과 대면 중 어느 쪽이 나아요?
      model_answers:
        - 선생님이 작업을 보고 바로 피드백을 주실 수 있어서 저는 대면 수업이 나아요. 집에서는 집중하기가 정말 어렵더라고요.
        - 녹화 영상을 언제든 볼 수 있으니까 성인에게는 온라인이 제일 좋다고 생각해요. 퇴근하고 여기 오려면 한 시간이 걸려서 지친 채로 늦게 도착할 때가 많아요.

  - id: en-b1-study-money-and-happiness
    transfer_of: en-b1-study-best-age-for-english
    title: Can money buy happiness?
    icon: wallet
    register: casual
    partner: Conversation club host
    prompt: Your conversation club is discussing whether money makes people happy. It is your turn. Say what you believe, give a reason, and back it up with an example from your own life or from someone you know.
    opening_line: We haven't heard from you yet. Does money buy happiness?
    objectives:
      - label: { en: Say what you believe, ko: 생각 말하기 }
        phrases: [money & happy|happiness|happier|help|important]
        follow_up: So what's your answer?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|worry|freedom|health|relationship]
        follow_up: Why do you say that?
      - label: { en: Give an example, ko: 예 들기 }
        phrases:
          - $example
          - my uncle|aunt|friend|boss|father|mother|cousin|sister|brother|parent|grandmother is|has|was|had|$past
        follow_up: Can you think of an example?
    model_answers:
      - I don't think money makes you happy, because you also need time to enjoy life. My uncle, for example, is rich, but he works every weekend and never sees his family.
      - I believe money helps a lot, since it takes away so many worries. When I lost my job last year, I couldn't enjoy anything, even time with my friends.
    translation:
      title: 돈으로 행복을 살 수 있을까
      prompt: 회화 모임에서 돈이 있으면 행복해지는지 토론 중이고 내 차례예요. 생각과 이유를 말하고, 아는 사람이나 내가 겪은 일을 예로 들어 보세요.
      opening_line: 아직 의견을 못 들었네요. 돈으로 행복을 살 수 있을까요?
      model_answers:
        - 돈이 있다고 행복해지는 건 아닌 것 같아요. 삶을 즐길 시간도 있어야 하니까요. 예를 들어 저희 삼촌은 부자인데 주말마다 일해서 가족을 못 봐요.
        - 걱정을 많이 덜어 주니까 돈이 큰 도움이 된다고 생각해요. 작년에 실직했을 때는 친구들과 보내는 시간조차 즐길 수가 없었어요.
