skill: en-a1-routines
goal: work
situations:
  - id: en-a1-work-work-hours
    title: Your work hours
    icon: time
    register: polite
    partner: New teammate
    prompt: A new teammate asks about your day. Say when you start work. Say when you finish.
    opening_line: What hours do you work?
    objectives:
      - label: { en: Say when you start, ko: 시작 시간 말하기 }
        phrases:
          - start|come|arrive|begin at|around|by $number
          - come in|here at|around|by $number
          - start|begin work at|around $number
          - work|hours|usually ... from $number
          - work $number to
          - to work|office at|around|by $number
        follow_up: What time do you start?
      - label: { en: Say when you finish, ko: 마치는 시간 말하기 }
        phrases:
          - finish|end|home|off|stop at|around|about|by $number
          - finish|leave|off work|office at|around $number
          - and|i leave at|around $number & start|come|arrive
          - $number to|until|till $number
          - from $number ... to|until|till $number
        follow_up: And when do you finish?
    model_answers:
      - I start work at nine and finish at six.
      - I usually work from eight to five.
    translation:
      title: 근무 시간
      prompt: 새 팀원이 하루 일과를 물어요. 몇 시에 일을 시작하고 몇 시에 마치는지 말하세요.
      opening_line: 근무 시간이 어떻게 되세요?
      model_answers:
        - 9시에 일을 시작해서 6시에 마쳐요.
        - 보통 8시부터 5시까지 일해요.

  - id: en-a1-work-commute
    title: Getting to work
    icon: subway
    register: casual
    partner: Coworker
    prompt: You meet a coworker in the elevator. Say how you come to work every day. Say when you leave home.
    opening_line: You're always early! How do you get here?
    objectives:
      - label: { en: Say how you get to work, ko: 교통수단 말하기 }
        phrases: [bus|train|subway|taxi|car|bike|walk|drive|cycle|shuttle|scooter|tram, on foot]
        follow_up: Do you drive or take the bus?
      - label: { en: Say when you leave home, ko: 집을 나서는 시간 말하기 }
        phrases: [leave home|house ... $number, leave at|around|about $number, $clock_time & $transport, $number ... leave home|house]
        follow_up: What time do you leave home?
    model_answers:
      - I take the subway. I leave home at seven.
      - I usually leave home at eight and come by bus.
    translation:
      title: 출근길
      prompt: 엘리베이터에서 동료를 만났어요. 매일 어떻게 출근하는지, 몇 시에 집을 나서는지 말하세요.
      opening_line: 늘 일찍 오네요! 뭐 타고 와요?
      model_answers:
        - 지하철을 타요. 7시에 집에서 나와요.
        - 보통 8시에 집을 나서서 버스로 와요.

  - id: en-a1-work-intern-questions
    title: A normal day at your desk
    icon: mail
    register: polite
    partner: Intern
    prompt: An intern wants to learn about your job. Your mornings are for email. Your afternoons are for meetings. Tell her what you do and when.
    opening_line: What do you do every day?
    objectives:
      - label: { en: Name your morning task, ko: 오전 업무 말하기 }
        phrases: [email|mail]
        follow_up: What do you do in the morning?
      - label: { en: Name your afternoon task, ko: 오후 업무 말하기 }
        phrases: [meeting|meet]
        follow_up: What do you do in the afternoon?
    model_answers:
      - I check email in the morning. I have meetings after lunch.
      - I usually answer emails first. In the afternoon, I go to meetings.
    translation:
      title: 사무실에서의 하루
      prompt: 인턴이 내 업무를 궁금해해요. 나는 오전에는 이메일을 처리하고 오후에는 회의를 해요. 언제 무엇을 하는지 알려 주세요.
      opening_line: 매일 어떤 일을 하세요?
      model_answers:
        - 오전에는 이메일을 확인해요. 점심을 먹고 나서는 회의를 해요.
        - 보통 이메일에 먼저 답해요. 오후에는 회의에 들어가요.

  - id: en-a1-work-bakery-shift
    transfer_of: en-a1-work-work-hours
    title: When the bakery is open
    icon: storefront
    register: polite
    partner: Delivery driver
    prompt: You work at a bakery. A new driver asks about your hours. Say when you open and when you close.
    opening_line: Hi, I'm your new delivery driver. When are you open?
    objectives:
      - label: { en: Say when you open, ko: 여는 시간 말하기 }
        phrases: [open ... $number, from $number]
        follow_up: What time do you open?
      - label: { en: Say when you close, ko: 닫는 시간 말하기 }
        phrases: [close ... $number, $number ... to|until|till $number]
        follow_up: What time do you close?
    model_answers:
      - We open at seven and close at eight every day.
      - The bakery opens at six. We usually close at five.
    translation:
      title: 빵집 영업시간
      prompt: 빵집에서 일해요. 새 배달 기사가 영업시간을 알고 싶어 해요. 몇 시에 열고 닫는지 말하세요.
      opening_line: 안녕하세요, 새로 온 배달 기사예요. 영업시간이 어떻게 되나요?
      model_answers:
        - 매일 7시에 열고 8시에 닫아요.
        - 빵집은 6시에 열어요. 보통 5시에 닫아요.

  - id: en-a1-work-lunch-habit
    transfer_of: en-a1-work-commute
    title: Lunch on a workday
    icon: fast-food
    register: polite
    partner: Visitor from Canada
    prompt: A visitor is at your office this week. Tell him what time you eat lunch. Say where you usually eat.
    opening_line: What do you do for lunch here?
    objectives:
      - label: { en: Say when you eat lunch, ko: 점심시간 말하기 }
        phrases: [$clock_time]
        follow_up: What time do you have lunch?
      - label: { en: Say where you eat, ko: 먹는 곳 말하기 }
        phrases: [cafeteria|canteen|restaurant|cafe|desk|kitchen|outside|downstairs|lounge, eat|lunch & $place, eat|go out]
        follow_up: Where do you usually eat?
    model_answers:
      - I have lunch at twelve. I usually eat in the cafeteria.
      - We eat at one. We often go to a restaurant.
    translation:
      title: 평일 점심시간
      prompt: 이번 주에 손님이 사무실에 와 있어요. 몇 시에 점심을 먹는지, 보통 어디서 먹는지 알려 주세요.
      opening_line: 여기서는 점심을 보통 어떻게 드세요?
      model_answers:
        - 12시에 점심을 먹어요. 보통 구내식당에서 먹어요.
        - 1시에 먹어요. 식당에 자주 가요.

  - id: en-a1-work-home-office-days
    transfer_of: en-a1-work-intern-questions
    title: Office days, home days
    icon: home
    register: polite
    partner: New manager
    prompt: You work in the office on some days and at home on others. Tell your new manager which days you are in the office and which days you are at home.
    opening_line: I'm making the team calendar. What is your week like?
    objectives:
      - label: { en: Name your office days, ko: 출근 요일 말하기 }
        phrases: [office & $weekday, come here|in ... $weekday & home]
        follow_up: When do you come to the office?
      - label: { en: Name your days at home, ko: 재택 요일 말하기 }
        phrases: [home|remotely]
        follow_up: When do you work at home?
    model_answers:
      - I come to the office on Mondays. On other days, I work at home.
      - I work from home on Fridays. Monday to Thursday, I'm in the office.
    translation:
      title: 출근하는 날, 재택하는 날
      prompt: 어떤 날은 사무실에서, 어떤 날은 집에서 일해요. 새 팀장님에게 출근하는 요일과 재택하는 요일을 말하세요.
      opening_line: 팀 일정표를 만들고 있어요. 요일별로 어떻게 근무하세요?
      model_answers:
        - 월요일에는 사무실에 나와요. 다른 날은 집에서 일해요.
        - 금요일에는 재택근무를 해요. 월요일부터 목요일까지는 사무실에 있어요.
