skill: ko-b1-conditions
goal: interview
situations:
  - id: ko-b1-interview-regional-posting
    title: 지방 근무가 가능합니까
    icon: business
    register: formal
    partner: 제조 회사 면접관
    prompt: 면접관이 울산 공장에서 일할 수 있는지 묻습니다. 숙소와 근무 기간에 대한 조건을 말하고, 가족이 함께 갈 가능성도 격식 있게 말하세요.
    opening_line: 합격하면 울산에서 근무하게 될 수도 있습니다. 괜찮으시겠습니까?
    objectives:
      - label: { en: Give a condition about housing, ko: 숙소 조건 말하기 }
        phrases: [숙소, 기숙사, 집, 사택, 월세, 살 곳, 주택]
        follow_up: 숙소와 관련해서 원하시는 조건이 있습니까?
      - label: { en: Say how long you could stay, ko: 기간 조건 말하기 }
        phrases: [$duration, 기간]
        follow_up: 얼마 동안 근무하실 수 있습니까?
      - label: { en: Say if family may come, ko: 가족이 갈 가능성 말하기 }
        phrases: [$family]
        follow_up: 가시게 되면 가족도 함께 가십니까?
    model_answers:
      - 회사에서 숙소를 지원해 주신다면 갈 수 있습니다. 기간은 삼 년 정도면 괜찮습니다. 더 길어지면 가족이 함께 이사할 수도 있습니다.
      - 기숙사가 있으면 문제없습니다. 다만 아내는 직장 때문에 못 갈지도 모릅니다. 그래서 근무 기간이 이 년 이내라면 좋겠습니다.
    translation:
      title: Could you relocate?
      prompt: The interviewer asks if you could work at the Ulsan plant. Formally give conditions on housing and length of stay, and say whether your family might come.
      opening_line: If hired, you may be posted to Ulsan. Is that all right?
      model_answers:
        - I could go if the company helps with housing. About three years would be fine. If it's longer, my family might move too.
        - If there's a dormitory, no problem. My wife might not come because of her job, though, so I'd prefer it to be two years or less.

  - id: ko-b1-interview-missed-deadline-if
    title: 마감을 못 지킨다면
    icon: hourglass
    register: formal
    partner: 출판사 편집장
    prompt: 출판사 면접입니다. 마감을 못 지킬 것 같으면 어떻게 할지 격식 있게 답하세요. 누구에게 알릴지, 무엇부터 할지, 그래도 안 되면 어떻게 할지 말하세요.
    opening_line: 마감이 내일인데 일이 반이나 남았다면 어떻게 하시겠습니까?
    objectives:
      - label: { en: Say who you would tell, ko: 알릴 사람 말하기 }
        phrases: [팀장, 편집장, 상사, 보고, 알리다, 말씀드리다]
        follow_up: 누구에게 먼저 알리시겠습니까?
      - label: { en: Say what comes first, ko: 먼저 할 일 말하기 }
        phrases: [중요하다, 급하다, 우선, 순서, 부터]
        follow_up: 무엇부터 하시겠습니까?
      - label: { en: Give a fallback, ko: 안 될 때의 방법 말하기 }
        phrases: [동료, 도움, 연장, 미루다, 야근, 조정, 부탁]
        follow_up: 그래도 시간이 부족하면 어떻게 하시겠습니까?
    model_answers:
      - 그런 상황이라면 바로 편집장님께 보고하겠습니다. 그리고 중요한 원고부터 끝내겠습니다. 그래도 시간이 부족하면 동료에게 도움을 청하겠습니다.
      - 늦을 가능성이 보이면 먼저 팀장님께 알리겠습니다. 급한 부분을 우선 처리하고, 만약 다 못 하면 하루만 더 달라고 부탁드리겠습니다.
    translation:
      title: If the deadline slips
      prompt: "At a publisher's interview, say formally what you would do if you might miss a deadline: who you would tell, what you would do first and your fallback."
      opening_line: What would you do if the deadline were tomorrow and half the work remained?
      model_answers:
        - In that situation I'd tell the editor at once and finish the key manuscripts first. If time were still short, I'd ask a colleague for help.
        - If I saw I might be late, I'd tell my manager first. I'd do the urgent parts, and if I couldn't finish, I'd ask for one more day.

  - id: ko-b1-interview-start-date-visa
    title: 비자가 나오면
    icon: document
    register: polite
    partner: 채용 담당자
    prompt: 채용 담당자가 출근 가능한 날을 물어요. 비자가 제때 나올 경우의 시작일, 늦어질 가능성, 늦어질 때 할 수 있는 일을 말하세요.
    opening_line: 다음 달 1일부터 나오실 수 있어요?
    objectives:
      - label: { en: Say what your start date depends on, ko: 시작 조건 말하기 }
        phrases: [비자]
        follow_up: 출근 전에 먼저 해결돼야 하는 게 있나요?
      - label: { en: Say it may be delayed, ko: 늦어질 가능성 말하기 }
        phrases: [늦다, 늦어지다, 걸리다, 지연, 안 나오다]
        follow_up: 비자는 제때 나올까요?
      - label: { en: Offer a fallback, ko: 늦어질 때 할 일 말하기 }
        phrases: [연락, 알리다, 미리, 공부, 자료, 온라인, 미루다, 준비]
        follow_up: 늦어지면 어떻게 하죠?
    model_answers:
      - 비자가 이번 달에 나오면 다음 달 초부터 출근할 수 있어요. 그런데 보름쯤 늦어질 수도 있어요. 그러면 바로 연락드릴게요.
      - 비자만 받으면 가능해요. 요즘 신청자가 많아서 오래 걸릴지도 몰라요. 그럴 경우에는 기다리는 동안 업무 자료를 미리 읽어 둘게요.
    translation:
      title: Once the visa comes
      prompt: A recruiter asks when you can start. Say when you could if your visa comes on time, that it may be late, and what you can do if so.
      opening_line: Can you start on the first of next month?
      model_answers:
        - If my visa comes this month, I can start at the beginning of next month. But it could be about two weeks late. If so, I'll contact you right away.
        - I can, as long as I get the visa. With so many applicants it might take a while. In that case I'll read up on the job while I wait.

  - id: ko-b1-interview-weekend-shifts
    transfer_of: ko-b1-interview-regional-posting
    title: 주말에도 일할 수 있어요?
    icon: film
    register: polite
    partner: 영화관 매니저
    prompt: 영화관 아르바이트 면접이에요. 주말 근무와 심야 근무를 할 수 있는 조건을 각각 말하고, 시험 기간에는 어떻게 될 수 있는지도 말하세요.
    opening_line: 주말이랑 심야에 일할 사람이 필요한데 가능해요?
    objectives:
      - label: { en: Give a condition for weekends, ko: 주말 근무 조건 말하기 }
        phrases: [주말, 토요일, 일요일]
        follow_up: 주말은 다 돼요?
      - label: { en: Give a condition for late nights, ko: 심야 근무 조건 말하기 }
        phrases: [심야, 밤, 막차, 택시, 새벽, 늦게]
        follow_up: 늦게 끝나도 괜찮아요?
      - label: { en: Mention exam periods, ko: 시험 기간의 사정 말하기 }
        phrases: [시험]
        follow_up: 시험 기간에도 나올 수 있어요?
    model_answers:
      - 일주일 전에 알려 주시면 주말에도 일할 수 있어요. 심야는 택시비가 나오면 가능해요. 시험 기간에는 못 나올 수도 있어요.
      - 토요일이라면 언제든지 괜찮아요. 밤에도 막차 전에만 끝나면 할 수 있고요. 다만 시험 때는 근무를 줄여야 할지도 몰라요.
    translation:
      title: Can you work weekends?
      prompt: At a cinema job interview, give your conditions for weekend and late-night shifts, and say what might happen during exams.
      opening_line: We need someone for weekends and late nights. Can you do it?
      model_answers:
        - I can work weekends with a week's notice. Late nights are possible if you cover my taxi fare. I may not be able to come during exams.
        - Saturdays are fine any time. Nights too, as long as I finish before the last train. I might have to cut my hours at exam time, though.

  - id: ko-b1-interview-lost-tourist-if
    transfer_of: ko-b1-interview-missed-deadline-if
    title: 손님이 사라진다면
    icon: compass
    register: formal
    partner: 여행사 실장
    prompt: 여행 가이드 면접입니다. 출발 시간에 손님 한 명이 안 오면 어떻게 할지 격식 있게 답하세요. 먼저 할 일, 다른 손님들을 챙길 방법, 끝내 못 찾았을 때 할 일을 말하세요.
    opening_line: 버스가 떠날 시간인데 한 분이 안 보입니다. 어떻게 하시겠습니까?
    objectives:
      - label: { en: Say what you would do first, ko: 먼저 할 일 말하기 }
        phrases: [전화, 연락, 방송, 찾아보다, 찾다]
        follow_up: 가장 먼저 무엇을 하시겠습니까?
      - label: { en: Look after the others, ko: 다른 손님 챙기기 }
        phrases: [다른 손님|분, 나머지, 버스, 양해, 기다리다, 그룹, 일행]
        follow_up: 기다리는 다른 손님들은 어떻게 하시겠습니까?
      - label: { en: Give a last resort, ko: 못 찾을 때의 방법 말하기 }
        phrases: [경찰, 신고, 회사, 사무실, 남다, 안내소, 본사, 호텔]
        follow_up: 끝내 못 찾으면 어떻게 하시겠습니까?
    model_answers:
      - 손님이 안 오시면 먼저 전화를 드리겠습니다. 다른 분들께는 양해를 구하겠습니다. 삼십 분이 지나도 못 찾으면 회사와 경찰에 알리겠습니다.
      - 길을 잃으셨을지도 모르니 안내 방송부터 부탁하겠습니다. 나머지 손님은 버스에서 쉬시게 하고, 만약 계속 연락이 안 되면 경찰에 신고하겠습니다.
    translation:
      title: If a tourist goes missing
      prompt: "At a tour guide interview, say formally what you would do if a guest did not turn up for departure: your first step, how you would look after the others, and your last resort."
      opening_line: The bus is due to leave and one guest is missing. What would you do?
      model_answers:
        - If a guest didn't come, I'd phone first and ask the others to bear with us. If I hadn't found them in half an hour, I'd tell the office and the police.
        - They might be lost, so I'd ask for an announcement. I'd let the rest relax on the bus, and call the police if I still couldn't reach them.

  - id: ko-b1-interview-startup-grant
    transfer_of: ko-b1-interview-start-date-visa
    title: 지원금을 받는다면
    icon: cash
    register: formal
    partner: 창업 지원 심사 위원
    prompt: 작은 공방을 열기 위한 창업 지원금 면접입니다. 지원금을 받으면 어디에 쓸지, 장사가 잘되면 무엇을 할지, 못 받으면 어떻게 할지 격식 있게 말하세요.
    opening_line: 천만 원을 받는다면 어떻게 쓰시겠습니까?
    objectives:
      - label: { en: Say how you would spend it, ko: 쓸 곳 말하기 }
        phrases: [장비, 재료, 임대, 월세, 기계, 홍보, 공방, 작업실, 도구, 가게, 인테리어]
        follow_up: 가장 먼저 어디에 쓰시겠습니까?
      - label: { en: Plan for success, ko: 잘될 때의 계획 말하기 }
        phrases: [잘되다, 직원, 수업, 성공, 넓히다, 확장, 이호점, 매출, 손님 늘다|많다]
        follow_up: 장사가 잘되면 무엇을 하실 계획입니까?
      - label: { en: Plan for being turned down, ko: 못 받을 때의 계획 말하기 }
        phrases: [못 받다, 온라인, 대출, 모으다, 안 되다, 아르바이트, 저축, 다시 지원, 떨어지면|떨어진다면|떨어져도|떨어지더라도]
        follow_up: 선정되지 않으면 어떻게 하시겠습니까?
    model_answers:
      - 지원금을 받으면 장비부터 사겠습니다. 장사가 잘되면 직원도 뽑을 계획입니다. 만약 못 받으면 온라인 판매로 작게 시작하겠습니다.
      - 선정된다면 작업실 월세로 쓰겠습니다. 손님이 늘면 주말 수업을 열 수도 있습니다. 떨어질 경우에는 일 년 더 돈을 모으겠습니다.
    translation:
      title: If you get the grant
      prompt: You are interviewing for a grant to open a craft studio. Say formally how you would spend it, what you would do if business went well, and what you would do if you were turned down.
      opening_line: If you received ten million won, how would you use it?
      model_answers:
        - If I get the grant, I'll buy equipment first. If business is good, I plan to hire someone. If I don't get it, I'll start small online.
        - If selected, I'd use it for studio rent. If I get more customers, I might run weekend classes. If I'm turned down, I'll save for another year.
