skill: en-a1-routines
goal: daily
situations:
  - id: en-a1-daily-roommate-morning
    title: One bathroom, two people
    icon: alarm
    register: casual
    partner: New roommate
    prompt: You share a bathroom with a new roommate. Say when you get up. Say when you take a shower.
    opening_line: What's your morning like?
    objectives:
      - label: { en: Say when you get up, ko: 일어나는 시간 말하기 }
        phrases: [get|wake|am up]
        follow_up: What time do you get up?
      - label: { en: Say when you shower, ko: 샤워하는 시간 말하기 }
        phrases: [shower|bath|wash]
        follow_up: When do you take a shower?
    model_answers:
      - I get up at six and take a shower at seven.
      - I usually wake up at eight. I shower at night.
    translation:
      title: 욕실은 하나, 사람은 둘
      prompt: 새 룸메이트와 욕실을 같이 써요. 몇 시에 일어나는지, 언제 샤워하는지 말하세요.
      opening_line: 넌 아침에 보통 뭐 해?
      model_answers:
        - 6시에 일어나서 7시에 샤워해.
        - 보통 8시에 일어나. 샤워는 밤에 해.

  - id: en-a1-daily-gym-first-day
    title: First day at the gym
    icon: barbell
    register: polite
    partner: Gym trainer
    prompt: It is your first day at a gym. Tell the trainer what exercise you do. Say how often.
    opening_line: Welcome! Do you usually exercise?
    objectives:
      - label: { en: Say what exercise you do, ko: 무슨 운동을 하는지 말하기 }
        phrases:
          - i $verb & i run|jog|swim|walk|hike|cycle|dance|stretch|exercise|climb|ride
          - i go|do|play|take|practice|like $sport|walking|pilates|dancing|weight
          - i go to gym|pool
          - work out
          - lift weight
          - go for walk|run
        follow_up: What kind of exercise do you do?
      - label: { en: Say how often, ko: 횟수 말하기 }
        phrases:
          - i run|jog|swim|walk|hike|cycle|dance|stretch|exercise|climb|ride|lift|play|do|go|work|like|take|practice & $frequency
          - on $weekday & $sport|walk|dance
        follow_up: How often do you do it?
    model_answers:
      - Yes, I run in the park every morning.
      - I go swimming twice a week.
    translation:
      title: 헬스장 첫날
      prompt: 헬스장에 처음 왔어요. 트레이너에게 평소 어떤 운동을 하는지, 얼마나 자주 하는지 말하세요.
      opening_line: 어서 오세요! 평소에 운동하세요?
      model_answers:
        - 네, 매일 아침 공원에서 달리기를 해요.
        - 일주일에 두 번 수영하러 가요.

  - id: en-a1-daily-dog-sitter
    title: Your dog's day
    icon: paw
    register: polite
    partner: Dog sitter
    prompt: A sitter will look after your dog, Coco. Say when Coco eats. Say when you walk her.
    opening_line: She's so cute! Tell me about her day.
    objectives:
      - label: { en: Say when she eats, ko: 밥 먹는 시간 말하기 }
        phrases: [eat|feed|food|breakfast|dinner|meal]
        follow_up: When does she eat?
      - label: { en: Say when you walk her, ko: 산책하는 시간 말하기 }
        phrases: [walk, take her out]
        follow_up: When do you walk her?
    model_answers:
      - Coco eats at eight. I walk her every evening.
      - I walk her in the morning, and I feed her at six.
    translation:
      title: 강아지의 하루
      prompt: 펫시터가 강아지 코코를 돌봐 줄 거예요. 코코가 언제 밥을 먹는지, 언제 산책시키는지 말하세요.
      opening_line: 정말 귀엽네요! 하루 일과를 알려 주세요.
      model_answers:
        - 코코는 8시에 밥을 먹어요. 산책은 매일 저녁에 시켜요.
        - 아침에 산책시키고 밥은 6시에 줘요.

  - id: en-a1-daily-doctor-sleep
    transfer_of: en-a1-daily-roommate-morning
    title: Always tired
    icon: moon
    register: polite
    partner: Doctor
    prompt: You are always tired, so you see a doctor. Say when you go to bed. Say when you drink coffee.
    opening_line: So, you're always tired. When do you go to bed? Do you drink coffee?
    objectives:
      - label: { en: Say when you go to bed, ko: 자는 시간 말하기 }
        phrases: [i ... bed|sleep|asleep & $time|$number, bed|sleep at|around|after|late|early, bedtime]
        follow_up: What time do you go to bed?
      - label: { en: Say when you drink coffee, ko: 커피 마시는 시간 말하기 }
        phrases: [i ... coffee, coffee ... i drink|have, i drink|have it|one|two|three]
        follow_up: When do you drink coffee?
    model_answers:
      - I go to bed at one. I drink coffee after dinner.
      - I have coffee every afternoon, and I usually go to bed at midnight.
    translation:
      title: 늘 피곤해요
      prompt: 늘 피곤해서 병원에 갔어요. 몇 시에 자는지, 언제 커피를 마시는지 말하세요.
      opening_line: 늘 피곤하시다고요. 몇 시에 주무세요? 커피는 드시나요?
      model_answers:
        - 새벽 1시에 자요. 저녁 먹고 커피를 마셔요.
        - 매일 오후에 커피를 마시고, 보통 자정에 자요.

  - id: en-a1-daily-supermarket-survey
    transfer_of: en-a1-daily-gym-first-day
    title: A quick store survey
    icon: cart
    register: polite
    partner: Store employee
    prompt: A worker at the supermarket has two questions. Say how often you shop here. Say what you usually buy.
    opening_line: Excuse me, do you shop here often?
    objectives:
      - label: { en: Say how often you shop, ko: 장 보는 횟수 말하기 }
        phrases:
          - shop|come here & $frequency|$weekday
          - i shop|come|visit ... $frequency|$weekday
          - once|twice a week|month
          - $number times a week|month
          - yes ... $frequency
        follow_up: How often do you shop here?
      - label: { en: Say what you buy, ko: 주로 사는 물건 말하기 }
        phrases: [i buy|get ... $food|$drink|grocery]
        follow_up: What do you usually buy?
    model_answers:
      - I come here every Saturday. I usually buy milk and eggs.
      - I shop here twice a week. I always get fruit.
    translation:
      title: 마트 설문 조사
      prompt: 마트 직원이 두 가지를 물어요. 얼마나 자주 장을 보는지, 보통 무엇을 사는지 말하세요.
      opening_line: 실례합니다, 여기서 자주 장을 보세요?
      model_answers:
        - 토요일마다 와요. 보통 우유하고 달걀을 사요.
        - 일주일에 두 번 여기서 장을 봐요. 과일은 꼭 사요.

  - id: en-a1-daily-weekend-chores
    transfer_of: en-a1-daily-dog-sitter
    title: Cleaning and laundry
    icon: sparkles
    register: casual
    partner: Friend
    prompt: A friend visits your home. Tell him which day you clean. Say when you wash your clothes.
    opening_line: Wow, your place is so clean! When do you do your housework?
    objectives:
      - label: { en: Say when you clean, ko: 청소하는 날 말하기 }
        phrases: [clean|vacuum|tidy]
        follow_up: Which day do you clean?
      - label: { en: Say when you do laundry, ko: 언제 빨래하는지 말하기 }
        phrases: [wash|laundry]
        follow_up: When do you wash your clothes?
    model_answers:
      - I clean every Saturday. I wash my clothes on Sundays.
      - I usually do laundry at night, and I clean on Fridays.
    translation:
      title: 청소와 빨래
      prompt: 친구가 집에 놀러 왔어요. 무슨 요일에 청소하는지, 빨래는 언제 하는지 말하세요.
      opening_line: 와, 집이 정말 깨끗하다! 집안일은 언제 해?
      model_answers:
        - 토요일마다 청소해. 빨래는 일요일에 하고.
        - 빨래는 보통 밤에 하고, 청소는 금요일에 해.
