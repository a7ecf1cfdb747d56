skill: ko-a2-comparisons
goal: interview
situations:
  - id: ko-a2-interview-choose-branch
    title: 어느 지점이 좋아요?
    icon: storefront
    register: polite
    partner: 커피 회사 채용 담당자
    prompt: 일할 지점을 고를 수 있어요. 강남점은 집에서 한 시간 거리이고 손님이 많아요. 마포점은 십 분 거리이고 조용해요. 거리와 분위기를 비교하고 한 곳을 고르세요.
    opening_line: 두 지점 중에서 어디에서 일하고 싶어요?
    objectives:
      - label: { en: Compare the distance, ko: 거리 비교하기 }
        phrases: [가깝다|멀다|가까워|걸리다|거리 & 강남|마포]
        follow_up: 어디가 집에서 가까워요?
      - label: { en: Compare the atmosphere, ko: 분위기 비교하기 }
        phrases: [조용|손님|바쁘다|복잡|한가|사람|분위기 & 강남|마포]
        follow_up: 분위기는 어디가 더 마음에 들어요?
      - label: { en: Choose a branch, ko: 지점 고르기 }
        phrases: [강남|마포 ... 일하다|싶다|할게|좋다|고르다|하겠]
        follow_up: 그럼 어디로 할까요?
    model_answers:
      - 마포점이 강남점보다 더 가깝고 조용해요. 마포점에서 일하고 싶어요.
      - 강남점이 더 멀지만 손님이 많아서 더 재미있을 것 같아요. 강남점으로 할게요.
    translation:
      title: Which branch?
      prompt: You can choose your branch. Gangnam is an hour from home and busy. Mapo is ten minutes away and quiet. Compare distance and atmosphere, and choose one.
      opening_line: Which of the two branches would you like to work at?
      model_answers:
        - Mapo is closer and quieter than Gangnam. I'd like to work at Mapo.
        - Gangnam is further, but with more customers I think it would be more fun. I'll take Gangnam.

  - id: ko-a2-interview-team-or-alone
    title: 혼자 일하기, 함께 일하기
    icon: people
    register: formal
    partner: 면접관
    prompt: 면접관이 일하는 방식을 묻습니다. 혼자 하는 일과 팀으로 하는 일을 비교하세요. 각각 어떤 점이 좋은지 말하고 하나를 고르세요. '-습니다'를 쓰세요.
    opening_line: 혼자 일하는 것과 팀으로 일하는 것 중에 어느 쪽이 좋습니까?
    objectives:
      - label: { en: Say what is good about working alone, ko: 혼자 하는 일의 좋은 점 말하기 }
        phrases: [혼자 & 편하다|빠르다|빨리|집중|조용|자유|쉽다]
        follow_up: 혼자 일하면 무엇이 좋습니까?
      - label: { en: Say what is good about a team, ko: 팀으로 하는 일의 좋은 점 말하기 }
        phrases: [팀|함께|같이 & 재미있다|즐겁다|배우다|돕다|도움|도와|아이디어|생각|빠르다|쉽다|결과]
        follow_up: 팀으로 일하면 무엇이 좋습니까?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [혼자|팀|함께|같이 ... 좋다|좋아하다|맞다|싶다|선호|고르다]
        follow_up: 그러면 어느 쪽이 더 잘 맞습니까?
    model_answers:
      - 혼자 일하면 편하지만 팀으로 일하면 더 많이 배웁니다. 저는 팀이 더 좋습니다.
      - 함께 일하는 것이 더 즐겁지만 혼자 할 때 더 빠릅니다. 저는 혼자 일하는 것이 더 잘 맞습니다.
    translation:
      title: Alone or in a team
      prompt: The interviewer asks how you like to work. Compare working alone with working in a team. Say what is good about each, and choose one. Use formal -습니다 endings.
      opening_line: Which do you prefer, working alone or in a team?
      model_answers:
        - Working alone is comfortable, but I learn more in a team. I prefer a team.
        - Working together is more enjoyable, but I am faster alone. Working alone suits me better.

  - id: ko-a2-interview-day-or-night-pay
    title: 낮 근무와 밤 근무
    icon: moon
    register: polite
    partner: 물류 센터 팀장
    prompt: 물류 센터 면접이에요. 낮 근무는 한 시간에 만 천 원, 밤 근무는 만 오천 원이에요. 돈은 어느 쪽이 많은지, 몸은 어느 쪽이 힘든지 비교하고 하나를 고르세요.
    opening_line: 낮 근무하고 밤 근무 모두 자리가 있어요. 어느 쪽이 좋아요?
    objectives:
      - label: { en: Compare the pay, ko: 시급 비교하기 }
        phrases: [돈|시급|월급|벌다|받다|$price & 낮|밤|야간]
        follow_up: 낮하고 밤은 시급이 달라요. 알고 있어요?
      - label: { en: Compare how tiring they are, ko: 힘든 정도 비교하기 }
        phrases: [힘들다|피곤|편하다|건강|졸리다|잠|쉽다 & 낮|밤|야간]
        follow_up: 밤에 일하면 힘들지 않겠어요?
      - label: { en: Choose a shift, ko: 근무 시간 고르기 }
        phrases: [낮|밤|야간 ... 할게|할래|싶다|좋다|하겠|고르다|일할]
        follow_up: 어느 쪽으로 할래요?
    model_answers:
      - 밤 근무가 돈은 더 많이 받지만 낮보다 피곤해요. 낮 근무로 할게요.
      - 낮 근무가 더 편하지만 밤 근무 시급이 훨씬 높아요. 밤에 일하고 싶어요.
    translation:
      title: Days or nights
      prompt: This is an interview at a distribution centre. Days pay 11,000 won an hour and nights 15,000. Compare the pay and how tiring they are, and choose one.
      opening_line: We have openings on both days and nights. Which do you prefer?
      model_answers:
        - Nights pay more, but they're more tiring than days. I'll take days.
        - Days are easier, but the night rate is much higher. I'd like to work nights.

  - id: ko-a2-interview-dormitory-or-allowance
    transfer_of: ko-a2-interview-choose-branch
    title: 기숙사와 원룸
    icon: business
    register: polite
    partner: 인사팀 직원
    prompt: 최종 면접에서 숙소에 대한 질문을 받았어요. 회사 기숙사는 무료이고 두 명이 한방을 써요. 원룸은 한 달에 삼십만 원이고 혼자 써요. 비용은 어떤지, 살기에는 어떤지 비교하고 하나를 고르세요.
    opening_line: 기숙사와 원룸 중에 어디가 더 좋으세요?
    objectives:
      - label: { en: Compare the cost, ko: 비용 비교하기 }
        phrases: [$price|월세]
        follow_up: 원룸은 월세를 내야 해요. 알고 계세요?
      - label: { en: Compare the comfort, ko: 어디가 편한지 비교하기 }
        phrases: [혼자|편하다|불편|조용|같이|자유|룸메이트|넓다|좁다]
        follow_up: 기숙사는 두 명이 같이 쓰는데 괜찮으세요?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [기숙사|원룸 ... 할게|할래|싶다|좋다|살다|하겠|고르다]
        follow_up: 어디로 신청해 드릴까요?
    model_answers:
      - 원룸이 기숙사보다 비싸지만 혼자 써서 더 편해요. 원룸으로 할게요.
      - 기숙사는 조금 불편하지만 원룸보다 훨씬 싸요. 기숙사에서 살고 싶어요.
    translation:
      title: Dormitory or studio
      prompt: At your final interview you are asked about housing. The company dormitory is free, with two to a room. A studio costs 300,000 won a month and is all yours. Compare cost and comfort, and choose one.
      opening_line: Which would you prefer, the dormitory or a studio?
      model_answers:
        - The studio costs more than the dormitory, but it's more comfortable on my own. I'll take the studio.
        - The dormitory is a bit less comfortable, but much cheaper than a studio. I'd like to live in the dormitory.

  - id: ko-a2-interview-big-or-small-firm
    transfer_of: ko-a2-interview-team-or-alone
    title: 큰 회사, 작은 회사
    icon: podium
    register: formal
    partner: 스타트업 대표
    prompt: 직원이 열 명인 회사의 면접입니다. 큰 회사와 작은 회사의 좋은 점을 하나씩 들어 비교하고, 어디에서 일하고 싶은지 '-습니다'로 말하세요.
    opening_line: 큰 회사도 많은데 왜 저희 회사에 지원하셨습니까?
    objectives:
      - label: { en: Name a good point of big firms, ko: 큰 회사의 좋은 점 말하기 }
        phrases: [큰 회사|곳 ... 월급|돈|안정|유명|복지|연봉|많다|높다|좋다, 대기업]
        follow_up: 큰 회사에도 좋은 점이 있지 않습니까?
      - label: { en: Name a good point of small firms, ko: 작은 회사의 좋은 점 말하기 }
        phrases: [작은|스타트업 & 배우다|다양|가깝다|분위기|자유|빠르다|경험|친하다|기회|가족|재미있다]
        follow_up: 작은 회사는 어떤 점이 좋습니까?
      - label: { en: Say which you choose, ko: 일하고 싶은 곳 말하기 }
        phrases: [작은|큰|여기|이곳|스타트업 ... 싶다|좋다|맞다|지원|고르다]
        follow_up: 어디에서 일하고 싶습니까?
    model_answers:
      - 큰 회사는 월급이 더 많지만 작은 회사에서는 더 빨리 배웁니다. 그래서 여기에서 일하고 싶습니다.
      - 대기업이 더 유명하지만 작은 회사는 분위기가 더 자유롭습니다. 저는 작은 회사가 더 좋습니다.
    translation:
      title: Big firm or small
      prompt: This is an interview at a company of ten people. With formal -습니다 endings, compare one good point each of big and small companies, and say which you want to work for.
      opening_line: There are plenty of big companies. Why did you apply to us?
      model_answers:
        - Big companies pay more, but you learn faster in a small one. That is why I want to work here.
        - Large firms are better known, but small ones have a freer atmosphere. I prefer a small company.

  - id: ko-a2-interview-next-interview-format
    transfer_of: ko-a2-interview-day-or-night-pay
    title: 2차 면접 방법
    icon: videocam
    register: polite
    partner: 채용 담당자
    prompt: 2차 면접은 온라인으로 봐도 되고 회사에 가서 봐도 돼요. 회사까지는 두 시간 걸려요. 어느 쪽이 시간이 덜 드는지, 이야기하기 좋은지 비교하고 하나를 고르세요.
    opening_line: 1차 합격을 축하드려요. 다음 면접은 어떻게 보시겠어요?
    objectives:
      - label: { en: Compare the time, ko: 시간 비교하기 }
        phrases: [시간|멀다|걸리다|빠르다|편하다]
        follow_up: 회사까지 오래 걸리지 않으세요?
      - label: { en: Compare how easy it is to talk, ko: 어느 쪽이 이야기하기 편한지 비교하기 }
        phrases: [이야기|말하다|대화|얼굴|듣다|들리다|소통|이해]
        follow_up: 이야기하기는 어느 쪽이 편하세요?
      - label: { en: Choose one, ko: 하나 고르기 }
        phrases: [온라인|화상|직접|회사 ... 할게|볼게|갈게|싶다|하겠|가겠|보겠|부탁|좋다]
        follow_up: 어느 쪽으로 잡아 드릴까요?
    model_answers:
      - 온라인이 시간은 덜 걸리지만 직접 만나면 이야기하기 더 좋아요. 회사로 갈게요.
      - 만나서 이야기하는 게 더 편하지만 회사가 너무 멀어요. 온라인으로 할게요.
    translation:
      title: The second interview
      prompt: Your second interview can be online or at the office, which is two hours away. Compare which takes less time and which is better for talking, and choose one.
      opening_line: Congratulations on passing the first round. How would you like to do the next interview?
      model_answers:
        - Online takes less time, but it's easier to talk in person. I'll come to the office.
        - Talking face to face is easier, but the office is too far. I'll do it online.
