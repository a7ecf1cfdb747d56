skill: en-b1-give-advice
goal: study
situations:
  - id: en-b1-study-forgetting-words
    title: Words that won't stick
    icon: albums
    register: casual
    partner: Classmate
    prompt: Your classmate tries to memorize a hundred words every Sunday and forgets them by Wednesday. Advise him on how often to study, recommend a method or tool, and explain why it works.
    opening_line: I learned a hundred words on Sunday, and I've already forgotten them. Any advice?
    objectives:
      - label: { en: Suggest how often to study, ko: 공부 빈도 조언하기 }
        phrases: [daily|everyday|regularly, every|each day|morning|night, a day]
        follow_up: Isn't once a week enough?
      - label: { en: Recommend a method or tool, ko: 방법이나 도구 추천하기 }
        phrases: [app|flashcard|card|sentence|notebook|diary|quiz|aloud|conversation, out loud]
        follow_up: How exactly should I study them?
      - label: { en: Explain why it works, ko: 효과 설명하기 }
        phrases: [remember|memory|stick|forget|brain|repetition]
        follow_up: Why is that better?
    model_answers:
      - You should learn ten words a day instead of a hundred at once. I recommend using a flashcard app, because it shows you each word just before you forget it.
      - If I were you, I'd study a little every morning. Try writing your own sentence with each word. It's much easier to remember something that's about your life.
    translation:
      title: 외워지지 않는 단어
      prompt: 반 친구가 일요일마다 단어 100개를 외우는데 수요일이면 잊어버려요. 얼마나 자주 공부할지 조언하고, 방법이나 도구를 추천하고, 왜 효과가 있는지 설명하세요.
      opening_line: 일요일에 단어를 100개 외웠는데 벌써 다 잊어버렸어. 좋은 방법 없을까?
      model_answers:
        - 한 번에 100개 말고 하루에 열 개씩 외워. 단어 카드 앱을 추천해. 잊어버리기 직전에 단어를 다시 보여 주거든.
        - 나라면 매일 아침 조금씩 하겠어. 단어마다 문장을 직접 써 봐. 자기 생활과 관련된 건 훨씬 기억하기 쉬워.

  - id: en-b1-study-presentation-nerves
    title: Nervous about presenting
    icon: mic
    register: casual
    partner: Friend from class
    prompt: A friend is giving her first presentation on Thursday. She speaks too fast when she is nervous, and her slides are full of text. Advise her on her slides, on how to prepare and on what to do while she is speaking.
    opening_line: I feel sick just thinking about Thursday. Help!
    objectives:
      - label: { en: Advise on her slides, ko: 슬라이드에 대해 조언하기 }
        phrases:
          - text|keyword|picture|image|bullet|font
          - slide & simple|short|less|fewer|word|cut|clean|simplify|reduce
        follow_up: Are my slides okay?
      - label: { en: Suggest how to prepare, ko: 준비 방법 조언하기 }
        phrases: [practise|rehearse|record|mirror]
        follow_up: What should I do before Thursday?
      - label: { en: Advise on speaking, ko: 발표 요령 조언하기 }
        phrases: [slow|slowly|breath|breathe|pause, eye contact]
        follow_up: What if I panic in the middle?
    model_answers:
      - First, you should cut most of the text from your slides. Why don't you practice with me tomorrow? And on Thursday, remember to take a deep breath and speak slowly.
      - I'd use pictures and a few keywords if I were you. I also suggest recording yourself once or twice. When you feel nervous, just pause and have some water.
    translation:
      title: 발표가 떨려요
      prompt: 친구가 목요일에 첫 발표를 해요. 긴장하면 말이 너무 빨라지고 슬라이드는 글로 가득해요. 슬라이드, 준비 방법, 발표 중에 할 일에 대해 조언하세요.
      opening_line: 목요일 생각만 해도 속이 울렁거려. 도와줘!
      model_answers:
        - 먼저 슬라이드에서 글을 대부분 빼. 내일 나랑 연습해 보는 건 어때? 그리고 목요일엔 심호흡하고 천천히 말하는 거 잊지 마.
        - 나라면 그림이랑 키워드 몇 개만 쓰겠어. 한두 번 녹음해 보는 것도 좋아. 긴장되면 잠깐 멈추고 물을 마셔.

  - id: en-b1-study-first-year-timetable
    title: Seven courses is too many
    icon: calendar
    register: casual
    partner: First-year student
    prompt: You are a mentor for new students. One of them plans to take seven courses and also work part-time. You loved Professor Hall's writing class in your first year. Advise him on how many courses to take, recommend a class, and give a reason.
    opening_line: Here's my schedule. Do you think it looks okay?
    objectives:
      - label: { en: Say how many courses to take, ko: 과목 수 조언하기 }
        phrases: [four|five|fewer|drop|reduce, too many|much]
        follow_up: How many should I take?
      - label: { en: Recommend a class, ko: 수업 추천하기 }
        phrases: [writing|hall]
        follow_up: Is there one I shouldn't miss?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|job|part-time|essay|useful|helpful|tired|exhausted]
        follow_up: Why do you say that?
    model_answers:
      - I think you should drop two courses, because you'll be exhausted with a job as well. I really recommend Professor Hall's writing class. It'll help with all your essays.
      - Seven is too many if you're working part-time. If I were you, I'd start with five. Make sure you take Professor Hall's writing class. It taught me so much.
    translation:
      title: 일곱 과목은 무리야
      prompt: 신입생 멘토를 맡고 있어요. 한 학생이 일곱 과목을 들으면서 아르바이트도 하려고 해요. 나는 1학년 때 홀 교수님의 글쓰기 수업이 정말 좋았어요. 과목 수를 조언하고, 수업을 추천하고, 이유를 말하세요.
      opening_line: 제 시간표예요. 괜찮아 보여요?
      model_answers:
        - 아르바이트까지 하면 지칠 테니까 두 과목은 빼는 게 좋겠어. 홀 교수님 글쓰기 수업은 정말 추천해. 리포트 쓸 때마다 도움이 될 거야.
        - 아르바이트를 한다면 일곱 개는 너무 많아. 나라면 다섯 개로 시작하겠어. 홀 교수님 글쓰기 수업은 꼭 들어. 그 수업에서 정말 많이 배웠거든.

  - id: en-b1-study-korean-listening
    transfer_of: en-b1-study-forgetting-words
    title: Koreans speak so fast
    icon: headset
    register: casual
    partner: Language exchange partner
    prompt: Your language partner has studied Korean only from textbooks and can't follow real conversations. Recommend something to watch or listen to, tell her how to practice with it, and say how often.
    opening_line: I can read fine, but I can't understand anyone. What should I do?
    objectives:
      - label: { en: Recommend something, ko: 자료 추천하기 }
        phrases: [drama|podcast|youtube|show|film|radio|vlog|video|song]
        follow_up: What should I listen to?
      - label: { en: Say how to practice, ko: 연습 방법 말하기 }
        phrases: [repeat|subtitle|shadow|copy|pause|replay|again|slow, write down]
        follow_up: Do I just sit and listen?
      - label: { en: Say how often, ko: 빈도 말하기 }
        phrases: [$frequency, a day]
        follow_up: How often should I practice?
    model_answers:
      - I recommend watching family dramas, because they use everyday language. You should pause after each line and repeat it. Try to do that for fifteen minutes every day.
      - Why don't you try Korean vlogs on YouTube? Watch each one with subtitles first and then without them. If I were you, I'd do it four times a week.
    translation:
      title: 한국어가 너무 빨라요
      prompt: 언어 교환 친구가 교재로만 한국어를 공부해서 실제 대화를 못 따라가요. 보거나 들을 것을 추천하고, 그것으로 어떻게 연습할지, 얼마나 자주 할지 말하세요.
      opening_line: 읽는 건 괜찮은데 말은 하나도 못 알아듣겠어. 어떡하지?
      model_answers:
        - 일상적인 말이 나오니까 가족 드라마를 추천해. 대사마다 멈추고 따라 해 봐. 매일 15분씩 해 봐.
        - 유튜브에서 한국 브이로그를 보는 건 어때? 처음엔 자막을 켜고, 그다음엔 끄고 봐. 나라면 일주일에 네 번은 하겠어.

  - id: en-b1-study-all-nighter
    transfer_of: en-b1-study-presentation-nerves
    title: Planning an all-nighter
    icon: moon
    register: casual
    partner: Roommate
    prompt: Your roommate has an exam at nine tomorrow. He plans to stay up all night on energy drinks and read the whole textbook. Advise him on what to study, on sleep, and on what to do in the morning.
    opening_line: Four hundred pages and six energy drinks. I can do this, right?
    objectives:
      - label: { en: Suggest what to study, ko: 공부할 것 조언하기 }
        phrases: [note|summary|key|main|important|focus|chapter, past|old exam|paper|question]
        follow_up: Do you think I need to read the whole book?
      - label: { en: Give advice about sleep, ko: 수면에 대해 조언하기 }
        phrases: [sleep|bed|rest, not stay up]
        follow_up: Do I really need to sleep?
      - label: { en: Give advice for the morning, ko: 아침에 할 일 조언하기 }
        phrases: [breakfast|morning|early|alarm]
        follow_up: What should I do in the morning?
    model_answers:
      - You shouldn't try to read everything. Just focus on your notes, and make sure you get six hours of sleep. In the morning, have breakfast and review your notes once more.
      - I wouldn't do that if I were you. It's better to go through the chapter summaries and be in bed by midnight. Then get up early and test yourself.
    translation:
      title: 밤새우겠다는 친구
      prompt: 룸메이트가 내일 9시에 시험을 봐요. 에너지 음료를 마시며 밤새 교재를 다 읽겠대요. 무엇을 공부할지, 잠은 얼마나 잘지, 아침에 무엇을 할지 조언하세요.
      opening_line: 책 400쪽에 에너지 음료 여섯 캔. 할 수 있겠지?
      model_answers:
        - 다 읽으려고 하지 마. 필기한 것만 집중해서 보고 꼭 여섯 시간은 자. 아침엔 밥 먹고 필기를 한 번 더 훑어봐.
        - 나라면 안 그래. 단원 요약을 훑어보고 자정 전에는 자는 게 나아. 그리고 일찍 일어나서 스스로 문제를 내 봐.

  - id: en-b1-study-wrong-major
    transfer_of: en-b1-study-first-year-timetable
    title: In the wrong major?
    icon: compass
    register: casual
    partner: Younger student
    prompt: A younger student hates accounting and wants to leave college tomorrow to become a designer. She has never taken a design class. Advise her about leaving, suggest a way to test her interest, and say who she should talk to.
    opening_line: I've had enough. I'm dropping out. Do you think I'm crazy?
    objectives:
      - label: { en: Advise her about leaving, ko: 자퇴에 대해 조언하기 }
        phrases:
          - not quit|leave|drop|rush|decide|hurry & yet|tomorrow|now|college|school|first
          - wait|stay
          - finish semester|year|term
          - before ... decide|decision|quit|leave
        follow_up: Should I hand in the form tomorrow?
      - label: { en: Suggest how to test her interest, ko: 적성을 확인할 방법 제안하기 }
        phrases: [class|course|internship|workshop|club]
        follow_up: How do I know if design is right for me?
      - label: { en: Say who to talk to, ko: 상담할 사람 말하기 }
        phrases: [advisor|adviser|professor|counselor|counsellor|parent, talk|speak|ask ... designer|someone|student]
        follow_up: Who could help me decide?
    model_answers:
      - I wouldn't quit yet if I were you. Why don't you take a design class first and see if you like it? You should also talk to your advisor about changing majors.
      - You're not crazy, but my advice is to finish this semester. Try a summer course in design, and ask a real designer what the job is like.
    translation:
      title: 전공이 안 맞는다면
      prompt: 후배가 회계가 싫어서 디자이너가 되겠다며 내일 자퇴하려고 해요. 디자인 수업은 들어 본 적이 없어요. 자퇴에 대해 조언하고, 적성을 확인할 방법과 상담할 사람을 말하세요.
      opening_line: 더는 못 하겠어요. 자퇴할래요. 제가 이상한 걸까요?
      model_answers:
        - 나라면 아직 안 그만둬. 먼저 디자인 수업을 들어 보고 맞는지 보는 게 어때? 전과에 대해 지도 교수님과도 상담해 봐.
        - 이상한 건 아닌데, 이번 학기는 마치는 게 좋겠어. 여름에 디자인 강좌를 들어 보고, 현직 디자이너한테 일이 어떤지 물어봐.
