skill: ko-a1-routines
goal: daily
situations:
  - id: ko-a1-daily-new-housemate
    title: 같이 사는 첫날
    icon: alarm
    register: polite
    partner: 새 룸메이트
    prompt: 새 룸메이트하고 욕실을 같이 써요. 아침에 일어나는 시간과 샤워하는 시간을 알려 주세요.
    opening_line: 욕실이 하나네요. 아침에 몇 시에 일어나세요?
    objectives:
      - label: { en: Say when you get up, ko: 일어나는 시간 말하기 }
        phrases: [$clock_time & 일어나다|깨다|기상]
        follow_up: 보통 몇 시에 일어나세요?
      - label: { en: Say when you shower, ko: 샤워 시간 말하기 }
        phrases: [샤워, 씻다]
        follow_up: 샤워는 언제 하세요?
    model_answers:
      - 여섯 시 반에 일어나요. 일곱 시에 샤워해요.
      - 보통 여덟 시에 일어나요. 샤워는 밤에 해요.
    translation:
      title: A new housemate
      prompt: You share a bathroom with a new housemate. Tell them when you get up and when you shower.
      opening_line: There's only one bathroom. What time do you get up?
      model_answers:
        - I get up at half past six. I shower at seven.
        - I usually get up at eight. I shower at night.

  - id: ko-a1-daily-gym-schedule
    title: 헬스장 첫 상담
    icon: barbell
    register: polite
    partner: 트레이너
    prompt: 헬스장에 처음 갔어요. 보통 무슨 운동을 해요? 언제 해요? 트레이너에게 말하세요.
    opening_line: 평소에 운동을 좀 하세요?
    objectives:
      - label: { en: Say what exercise you do, ko: 무슨 운동을 하는지 말하기 }
        phrases: [$sport|산책 해요|합니다|하고|쳐요|타요|가요|다녀요|좋아해요|좋아하고, 걸어요|뛰어요|달려요|걷습니다|뜁니다|달립니다]
        follow_up: 무슨 운동을 하세요?
      - label: { en: Say when you do it, ko: 언제 운동하는지 말하기 }
        phrases:
          - $weekday|$time_of_day|$frequency|$clock_time ... 해요|합니다|쳐요|타요|가요|다녀요|걸어요|뛰어요|달려요 & $sport|산책|걷다|뛰다|달리다
        follow_up: 언제 운동하세요?
    model_answers:
      - 네, 화요일하고 목요일 저녁에 수영을 해요.
      - 매일 아침 공원에서 삼십 분 걸어요.
    translation:
      title: First day at the gym
      prompt: It is your first visit to the gym. Tell the trainer what exercise you usually do and when.
      opening_line: Do you normally get any exercise?
      model_answers:
        - Yes, I swim on Tuesday and Thursday evenings.
        - I walk in the park for thirty minutes every morning.

  - id: ko-a1-daily-weekend-chores
    title: 나의 주말
    icon: home
    register: casual
    partner: 친구 하준
    prompt: 친한 친구하고 주말 이야기를 해요. 토요일과 일요일에 보통 뭘 해요? 반말로 말하세요.
    opening_line: 너는 주말에 보통 뭐 해?
    objectives:
      - label: { en: Say what you do on Saturdays, ko: 토요일에 하는 일 말하기 }
        phrases:
          - 토요일에는|토요일은|토요일엔|토요일에도|토요일마다 ... $activity|친구|집|늦잠|교회|장|학원|카페|공원|회사
          - 토요일 ... $activity|친구|집|늦잠|교회|장|학원|카페|공원|회사 & 토요일 & 일요일
          - 토요일에 ... $activity|친구|집|늦잠|교회|장|학원|카페|공원|회사
        follow_up: 토요일에는 뭐 해?
      - label: { en: Say what you do on Sundays, ko: 일요일에 하는 일 말하기 }
        phrases:
          - 일요일에는|일요일은|일요일엔|일요일에도|일요일마다 ... $activity|친구|집|늦잠|교회|장|학원|카페|공원|회사
          - 일요일 ... $activity|친구|집|늦잠|교회|장|학원|카페|공원|회사 & 토요일 & 일요일
          - 일요일에 ... $activity|친구|집|늦잠|교회|장|학원|카페|공원|회사
        follow_up: 일요일에는 뭐 해?
    model_answers:
      - 토요일에는 청소하고 빨래해. 일요일에는 집에서 쉬어.
      - 보통 토요일에 친구를 만나. 일요일 아침에는 등산해.
    translation:
      title: My weekend
      prompt: You are talking about weekends with a close friend. What do you usually do on Saturdays and Sundays? Use casual speech.
      opening_line: What do you usually do at the weekend?
      model_answers:
        - On Saturdays I clean and do laundry. On Sundays I rest at home.
        - I usually meet friends on Saturdays. On Sunday mornings I go hiking.

  - id: ko-a1-daily-doctor-sleep
    transfer_of: ko-a1-daily-new-housemate
    title: 잠은 잘 자요?
    icon: pulse
    register: polite
    partner: 의사
    prompt: 요즘 피곤해서 병원에 갔어요. 의사에게 저녁 먹는 시간과 자는 시간을 말하세요.
    opening_line: 요즘 많이 피곤하세요? 저녁에는 보통 뭘 하세요?
    objectives:
      - label: { en: Say when you have dinner, ko: 저녁 먹는 시간 말하기 }
        phrases: [$clock_time & 저녁|밥|식사 & 먹다|식사]
        follow_up: 저녁은 몇 시에 드세요?
      - label: { en: Say when you go to bed, ko: 자는 시간 말하기 }
        phrases: [$clock_time|새벽|늦게 & 자다|잠]
        follow_up: 몇 시에 주무세요?
    model_answers:
      - 아홉 시에 저녁을 먹어요. 새벽 한 시에 자요.
      - 보통 여덟 시쯤 밥을 먹고 열두 시에 자요.
    translation:
      title: Are you sleeping well?
      prompt: You have been tired lately, so you see a doctor. Tell her when you have dinner and when you go to bed.
      opening_line: Have you been very tired lately? What do you usually do in the evening?
      model_answers:
        - I have dinner at nine. I go to bed at one in the morning.
        - I usually eat at about eight and go to bed at twelve.

  - id: ko-a1-daily-parcel-delivery
    transfer_of: ko-a1-daily-gym-schedule
    title: 택배 받는 시간
    icon: cube
    register: polite
    partner: 택배 기사
    prompt: 택배 기사님이 전화했어요. 그런데 낮에는 집에 사람이 없어요. 매일 몇 시에 나가요? 몇 시에 집에 와요? 기사님께 말하세요.
    opening_line: 택배입니다. 보통 언제 집에 계세요?
    objectives:
      - label: { en: Say when you go out, ko: 나가는 시간 말하기 }
        phrases: [$clock_time ... 나가다|출근|가다|나오다]
        follow_up: 아침에는 몇 시에 나가세요?
      - label: { en: Say when you get home, ko: 집에 오는 시간 말하기 }
        phrases: [$clock_time & 집 & 오다|있다, $clock_time ... 들어오다|돌아오다|퇴근|와요]
        follow_up: 저녁에는 몇 시에 오세요?
    model_answers:
      - 아침 여덟 시에 나가요. 저녁 일곱 시에 집에 와요.
      - 매일 아홉 시에 출근하고 여섯 시에 돌아와요.
    translation:
      title: A parcel delivery
      prompt: A delivery driver calls. But nobody is at home during the day. Say what time you go out and what time you get home each day.
      opening_line: I have a parcel for you. When are you usually at home?
      model_answers:
        - I go out at eight in the morning. I get home at seven in the evening.
        - I go to work at nine every day and come back at six.

  - id: ko-a1-daily-calling-family
    transfer_of: ko-a1-daily-weekend-chores
    title: 가족하고 통화
    icon: call
    register: casual
    partner: 친구 유나
    prompt: 친한 친구하고 가족 이야기를 해요. 가족 중에서 누구에게 자주 전화해요? 언제 해요? 반말로 말하세요.
    opening_line: 가족이 멀리 있지? 전화 자주 해?
    objectives:
      - label: { en: Say who you call, ko: 누구에게 전화하는지 말하기 }
        phrases: [$family]
        follow_up: 누구한테 전화해?
      - label: { en: Say when you call, ko: 언제 전화하는지 말하기 }
        phrases: [$weekday|$time_of_day|$frequency|$clock_time & 전화|통화|연락|$family]
        follow_up: 보통 언제 통화해?
    model_answers:
      - 응, 일요일 밤에 엄마한테 전화해.
      - 매일 아침 여덟 시에 동생하고 통화해.
    translation:
      title: Calling home
      prompt: You are talking about family with a close friend. Who in your family do you often call? When do you call? Use casual speech.
      opening_line: Your family's far away, right? Do you call often?
      model_answers:
        - Yes, I call my mum on Sunday nights.
        - I talk to my younger sister at eight every morning.
