skill: en-a1-likes-and-wants
goal: interview
situations:
  - id: en-a1-interview-bookshop-job
    title: Why a bookshop?
    icon: library
    register: polite
    partner: Bookshop owner
    prompt: You have an interview at a bookshop. Say that you like books. Say that you want the job.
    opening_line: Why do you want to work in my shop?
    objectives:
      - label: { en: Say you like books, ko: 책을 좋아한다고 말하기 }
        phrases: [book|read|story|novel]
        follow_up: Do you like books?
      - label: { en: Say you want the job, ko: 일하고 싶다고 말하기 }
        phrases: [want|like|love|hope ... work|job]
        follow_up: So, do you want this job?
    model_answers:
      - I love reading, and I like your shop. I want to work here.
      - I love books, so I really want this job.
    translation:
      title: 왜 서점인가요?
      prompt: 서점에서 면접을 봐요. 책을 좋아한다고 말하고, 이 일을 하고 싶다고 하세요.
      opening_line: 왜 우리 서점에서 일하고 싶어요?
      model_answers:
        - 책 읽는 걸 정말 좋아하고 이 서점도 마음에 들어요. 여기서 일하고 싶어요.
        - 책을 아주 좋아해서 이 일을 꼭 하고 싶어요.

  - id: en-a1-interview-free-time
    title: In your free time
    icon: happy
    register: polite
    partner: Interviewer
    prompt: The interview is almost over. The last question is easy. Name a hobby you like. Say who you like to do it with.
    opening_line: One more thing. What do you like to do in your free time?
    objectives:
      - label: { en: Name a hobby, ko: 취미 말하기 }
        phrases: [$hobby]
        follow_up: Do you have any hobbies?
      - label: { en: Say who you do it with, ko: 함께하는 사람 말하기 }
        phrases: [with $companion, alone, by myself, on my own]
        follow_up: Who do you do it with?
    model_answers:
      - I like hiking with my friends.
      - My hobby is tennis. I love playing with my brother.
    translation:
      title: 여가 시간에는
      prompt: 면접이 거의 끝났어요. 마지막 질문은 쉬워요. 취미가 무엇인지, 누구와 함께 하는 걸 좋아하는지 말하세요.
      opening_line: 하나만 더 여쭤볼게요. 여가 시간에 뭘 하는 걸 좋아하세요?
      model_answers:
        - 친구들과 등산하는 걸 좋아해요.
        - 제 취미는 테니스예요. 형과 치는 걸 정말 좋아해요.

  - id: en-a1-interview-team-or-alone
    title: In a team or alone?
    icon: people
    register: formal
    partner: Team leader
    prompt: Do you like working in a team or alone? Tell the interviewer. Name one thing you want to learn at this company.
    opening_line: How do you like to work?
    objectives:
      - label: { en: Choose team or alone, ko: 팀으로 일할지 혼자 일할지 고르기 }
        phrases: [team|teamwork|alone|together, by myself, with people|others, on my own]
        follow_up: Do you like working in a team or alone?
      - label: { en: Say what you want to learn, ko: 배우고 싶은 것 말하기 }
        phrases: [to learn|study|improve]
        follow_up: What do you want to learn here?
    model_answers:
      - I like working in a team. I want to learn marketing.
      - I prefer to work alone. I'd like to learn about design.
    translation:
      title: 함께, 아니면 혼자?
      prompt: 팀으로 일하는 것과 혼자 일하는 것 중 무엇을 좋아하나요? 면접관에게 말하고, 이 회사에서 배우고 싶은 것도 하나 말하세요.
      opening_line: 어떤 방식으로 일하는 걸 좋아하십니까?
      model_answers:
        - 팀으로 일하는 걸 좋아합니다. 마케팅을 배우고 싶습니다.
        - 혼자 일하는 게 더 좋습니다. 디자인을 배우고 싶습니다.

  - id: en-a1-interview-daycare-job
    transfer_of: en-a1-interview-bookshop-job
    title: Working with children
    icon: balloon
    register: polite
    partner: Daycare director
    prompt: You want a job at a daycare. Say that you like children. Say what you want to do with them.
    opening_line: We have twenty children here. Why do you want this job?
    objectives:
      - label: { en: Say you like children, ko: 아이들을 좋아한다고 말하기 }
        phrases: [child|baby]
        follow_up: Do you like children?
      - label: { en: Name an activity, ko: 함께 하고 싶은 활동 말하기 }
        phrases: [play|sing|read|draw|dance|paint|teach|game|make|help|care]
        follow_up: What do you want to do with them?
    model_answers:
      - I love children. I want to sing and play with them.
      - I really like kids, and I'd like to read to them.
    translation:
      title: 아이들과 함께하는 일
      prompt: 어린이집에 지원했어요. 아이들을 좋아한다고 말하고, 함께 무엇을 하고 싶은지도 말하세요.
      opening_line: 저희 어린이집에는 아이가 스무 명 있어요. 왜 이 일을 하려고 하세요?
      model_answers:
        - 아이들을 정말 좋아해요. 같이 노래하고 놀고 싶어요.
        - 아이들을 참 좋아하고, 책을 읽어 주고 싶어요.

  - id: en-a1-interview-sports-shop
    transfer_of: en-a1-interview-free-time
    title: A job at a sports store
    icon: football
    register: polite
    partner: Store manager
    prompt: "You want a job at a sports store. Tell the manager which sport you like. Say what you want to sell: shoes, clothes or bags."
    opening_line: We all love sports here. Do you?
    objectives:
      - label: { en: Name a sport, ko: 좋아하는 운동 말하기 }
        phrases: [$sport]
        follow_up: Which sport do you like?
      - label: { en: Say what you want to sell, ko: 팔고 싶은 것 말하기 }
        phrases: [shoe|clothes|bag|sneaker]
        follow_up: What do you want to sell?
    model_answers:
      - Yes, I love running. I want to sell shoes.
      - My favorite sport is soccer. I'd like to sell clothes.
    translation:
      title: 스포츠용품점 면접
      prompt: 스포츠용품점에서 일하고 싶어요. 매니저에게 좋아하는 운동을 말하세요. 신발, 옷, 가방 중 무엇을 팔고 싶은지도 말하세요.
      opening_line: 여기 직원들은 다 운동을 좋아해요. 운동 좋아하세요?
      model_answers:
        - 네, 달리기를 정말 좋아해요. 신발을 팔고 싶어요.
        - 제일 좋아하는 운동은 축구예요. 옷을 팔고 싶어요.

  - id: en-a1-interview-job-center
    transfer_of: en-a1-interview-team-or-alone
    title: Inside or outside?
    icon: briefcase
    register: polite
    partner: Job center adviser
    prompt: An adviser is helping you find a job. Say if you like working inside or outside. Say if you want full-time or part-time work.
    opening_line: What kind of work do you want?
    objectives:
      - label: { en: Choose inside or outside, ko: 실내와 야외 중 고르기 }
        phrases: [inside|outside|indoors|outdoors|indoor|outdoor, work|working in office, office work|job]
        follow_up: Do you like working inside or outside?
      - label: { en: Choose full-time or part-time, ko: 근무 형태 고르기 }
        phrases: [full|part time, fulltime|parttime]
        follow_up: Full-time or part-time?
    model_answers:
      - I like working outside. I want a full-time job.
      - I want part-time work, and I prefer to work inside.
    translation:
      title: 실내 일, 야외 일
      prompt: 상담사가 일자리를 찾아 주고 있어요. 실내와 야외 중 어디서 일하는 게 좋은지, 풀타임과 파트타임 중 무엇을 원하는지 말하세요.
      opening_line: 어떤 일을 원하세요?
      model_answers:
        - 밖에서 일하는 걸 좋아해요. 풀타임으로 일하고 싶어요.
        - 파트타임으로 일하고 싶고, 실내에서 일하는 게 더 좋아요.
