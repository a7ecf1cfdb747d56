skill: ko-a1-routines
goal: work
situations:
  - id: ko-a1-work-office-hours
    title: 출근과 퇴근
    icon: time
    register: polite
    partner: 새 인턴
    prompt: 새 인턴이 회사 생활을 물어봐요. 보통 몇 시에 출근하고 몇 시에 퇴근해요? 인턴에게 알려 주세요.
    opening_line: 선배님은 보통 몇 시에 오세요?
    objectives:
      - label: { en: Say when you start, ko: 출근 시간 말하기 }
        phrases: [$clock_time ... 출근|오다|시작|부터, 출근 ... $clock_time]
        follow_up: 아침에는 몇 시에 출근하세요?
      - label: { en: Say when you finish, ko: 퇴근 시간 말하기 }
        phrases: [$clock_time ... 퇴근|가다|끝나다|까지, 퇴근 ... $clock_time]
        follow_up: 집에는 몇 시에 가세요?
    model_answers:
      - 저는 아홉 시에 출근해요. 여섯 시에 퇴근해요.
      - 보통 여덟 시부터 다섯 시까지 일해요.
    translation:
      title: Starting and finishing
      prompt: A new intern asks about life at the company. Tell them what time you start and finish work.
      opening_line: What time do you usually come in?
      model_answers:
        - I start work at nine. I leave at six.
        - I usually work from eight to five.

  - id: ko-a1-work-weekly-meeting
    title: 우리 팀 회의
    icon: calendar
    register: polite
    partner: 다른 팀 과장
    prompt: 우리 팀은 매주 회의를 해요. 다른 팀 과장님도 회의실을 써요. 회의 요일과 시간을 말하세요.
    opening_line: 그쪽 팀은 회의실을 언제 써요?
    objectives:
      - label: { en: Say the day of the meeting, ko: 회의 요일 말하기 }
        phrases:
          - $weekday & 회의하다|회의해요|매주|마다|써요|사용
          - $weekday & $clock_time|$time_of_day & 해요|합니다|있어요|예요|이에요|까지
          - $weekday 해요|이에요
        follow_up: 무슨 요일에 회의를 해요?
      - label: { en: Say the time, ko: 시간 말하기 }
        phrases: [$clock_time & 회의하다|회의해요|매주|마다|써요|사용|해요|합니다|있어요|예요|이에요|까지]
        follow_up: 회의는 몇 시에 시작해요?
    model_answers:
      - 저희는 월요일 오전 열 시에 회의를 해요.
      - 매주 목요일에 회의실을 써요. 두 시부터 세 시까지예요.
    translation:
      title: Our team meeting
      prompt: Your team has a meeting every week. A manager from another team also uses the room. Tell her the day and time of your meeting.
      opening_line: When does your team use the meeting room?
      model_answers:
        - We have our meeting at ten on Monday mornings.
        - We use the room every Thursday. It's from two to three.

  - id: ko-a1-work-lunch-habit
    title: 점심시간
    icon: restaurant
    register: polite
    partner: 옆자리 동료
    prompt: 옆자리 동료가 같이 점심을 먹고 싶어 해요. 보통 몇 시에 먹어요? 어디에서 먹어요? 동료에게 말하세요.
    opening_line: 점심은 보통 언제 드세요?
    objectives:
      - label: { en: Say when you have lunch, ko: 점심 먹는 시간 말하기 }
        phrases: [$clock_time ... 먹어요|먹습니다|먹고|식사해요, 점심은|점심을|점심시간 ... $clock_time 에, 점심 $clock_time 에]
        follow_up: 보통 몇 시에 드세요?
      - label: { en: Say where you eat, ko: 먹는 곳 말하기 }
        phrases: [$place|자리|밖|근처 에서 & 먹다|점심|식사, $clock_time & 식당]
        follow_up: 점심은 어디에서 드세요?
    model_answers:
      - 보통 열두 시에 회사 식당에서 먹어요.
      - 한 시에 점심을 먹어요. 매일 사무실에서 도시락을 먹어요.
    translation:
      title: Lunchtime
      prompt: The colleague next to you would like to have lunch together. Say when and where you usually have lunch.
      opening_line: When do you usually have lunch?
      model_answers:
        - I usually eat at twelve in the company cafeteria.
        - I have lunch at one. I eat a packed lunch in the office every day.

  - id: ko-a1-work-bakery-hours
    transfer_of: ko-a1-work-office-hours
    title: 빵집 영업시간
    icon: storefront
    register: polite
    partner: 손님
    prompt: 빵집에서 일해요. 손님이 영업시간을 물어요. 문 여는 시간과 닫는 시간을 말하세요.
    opening_line: 여기 빵이 참 맛있어요. 아침에도 해요?
    objectives:
      - label: { en: Say when you open, ko: 여는 시간 말하기 }
        phrases: [$clock_time ... 열다|오픈, $clock_time 부터|시작 & 까지|닫다|문|가게]
        follow_up: 몇 시에 문을 열어요?
      - label: { en: Say when you close, ko: 닫는 시간 말하기 }
        phrases: [$clock_time ... 닫다|까지|끝나다 & 열다|부터|시작|오픈|저녁|밤|오후]
        follow_up: 저녁에는 몇 시까지 해요?
    model_answers:
      - 네, 아침 일곱 시에 열고 밤 아홉 시에 닫아요.
      - 네, 매일 아침 여덟 시부터 저녁 여덟 시까지 해요.
    translation:
      title: Hours at the bakery
      prompt: You work at a bakery. A customer asks about the shop's hours. Say when you open and close.
      opening_line: The bread here is so good. Are you open in the morning too?
      model_answers:
        - Yes, we open at seven in the morning and close at nine at night.
        - Yes, we're open every day from eight in the morning until eight in the evening.

  - id: ko-a1-work-working-from-home
    transfer_of: ko-a1-work-weekly-meeting
    title: 집에서 일하는 날
    icon: laptop
    register: polite
    partner: 새 팀장
    prompt: 회사에서도 일하고 집에서도 일해요. 새 팀장님께 회사에 오는 요일과 집에서 일하는 요일을 말하세요.
    opening_line: 매일 사무실에 나와요?
    objectives:
      - label: { en: Say which days you come in, ko: 회사에 오는 요일 말하기 }
        phrases: [$weekday & 회사|사무실 & 집|재택|일하다|와요|가요, $weekday ... 출근|나와요]
        follow_up: 회사에는 무슨 요일에 와요?
      - label: { en: Say which days you work from home, ko: 집에서 일하는 요일 말하기 }
        phrases: [집 & 일하다|일|근무, 재택]
        follow_up: 집에서는 언제 일해요?
    model_answers:
      - 아니요, 월요일부터 목요일까지 회사에 와요. 금요일에는 집에서 일해요.
      - 아니요, 화요일에만 출근해요. 다른 날은 집에서 일해요.
    translation:
      title: Days at home
      prompt: You work both at the office and at home. Tell your new team leader which days you come in and which days you work from home.
      opening_line: Do you come to the office every day?
      model_answers:
        - No, I come to the office from Monday to Thursday. On Fridays I work from home.
        - No, I only come in on Tuesdays. On the other days I work from home.

  - id: ko-a1-work-morning-commute
    transfer_of: ko-a1-work-lunch-habit
    title: 출근길
    icon: subway
    register: polite
    partner: 엘리베이터에서 만난 동료
    prompt: 아침에 엘리베이터에서 동료를 만났어요. 매일 몇 시에 집에서 나와요? 뭘 타고 와요? 동료에게 말하세요.
    opening_line: 항상 일찍 오시네요. 집이 가까우세요?
    objectives:
      - label: { en: Say when you leave home, ko: 집에서 나오는 시간 말하기 }
        phrases: [$clock_time & 나와요|나옵니다|나가요|나와서|출발해요|집|타요]
        follow_up: 집에서 몇 시에 나오세요?
      - label: { en: Say how you get to work, ko: 교통수단 말하기 }
        phrases: [$transport ... 타요|탑니다|와요|옵니다|가요|출근|다니다|해요, 걸어요]
        follow_up: 뭘 타고 오세요?
    model_answers:
      - 아니요, 일곱 시에 집에서 나와요. 지하철을 타요.
      - 네, 가까워요. 매일 여덟 시에 출발해요. 버스로 와요.
    translation:
      title: The way to work
      prompt: You meet a colleague in the lift one morning. What time do you leave home each day? How do you get to work? Tell your colleague.
      opening_line: You're always early. Do you live nearby?
      model_answers:
        - No, I leave home at seven. I take the subway.
        - Yes, it's close. I set off at eight every day. I come by bus.
