skill: en-a2-compare-and-choose
goal: interview
situations:
  - id: en-a2-interview-day-or-night-shift
    title: Day shift or night shift?
    icon: moon
    register: polite
    partner: Warehouse manager
    prompt: The day shift pays $16 an hour and is busy. The night shift pays $20 and is quiet. Compare the pay and how busy they are. Tell the manager which shift you prefer.
    opening_line: We have openings on both shifts. Which suits you better?
    objectives:
      - label: { en: Compare the pay, ko: 급여 비교하기 }
        phrases: [pay|money|earn|salary|wage|dollar]
        follow_up: Is the pay important to you?
      - label: { en: Compare how busy they are, ko: 바쁜 정도 비교하기 }
        phrases: [busy|quiet|calm|relaxed|stressful]
        follow_up: Do you like it busy or quiet?
      - label: { en: Choose a shift, ko: 근무조 고르기 }
        phrases: [$choice & day|night]
        follow_up: So, days or nights?
    model_answers:
      - I prefer the night shift. It pays more than the day shift, and it's quieter.
      - The day shift is busier and the pay is lower, but it's better for my family. I'll take days.
    translation:
      title: 주간 근무와 야간 근무
      prompt: 주간 근무는 시급 16달러이고 바빠요. 야간 근무는 20달러이고 한가해요. 급여와 바쁜 정도를 비교하고 관리자에게 어느 쪽이 좋은지 말하세요.
      opening_line: 두 근무조 모두 자리가 있어요. 어느 쪽이 더 맞으세요?
      model_answers:
        - 야간 근무가 더 좋아요. 주간보다 급여가 많고 더 한가하니까요.
        - 주간이 더 바쁘고 급여도 낮지만 가족을 생각하면 더 나아요. 주간으로 할게요.

  - id: en-a2-interview-big-or-small-company
    title: Big company or small?
    icon: business
    register: formal
    partner: Interviewer
    prompt: The interviewer wants to know what size of company suits you. Compare big and small companies. Talk about the people and the chance to learn, then say which you prefer.
    opening_line: Would you rather work for a big company or a small one?
    objectives:
      - label: { en: Compare the people, ko: 동료 관계 비교하기 }
        phrases: [people|team|coworker|friendly|close|everyone|staff|employee]
        follow_up: What about the people you would work with?
      - label: { en: Compare the chance to learn, ko: 배울 기회 비교하기 }
        phrases: [learn|training|grow|experience|opportunity|chance]
        follow_up: Where can you learn more?
      - label: { en: Say which you prefer, ko: 더 좋은 쪽 말하기 }
        phrases: [$choice & big|small & company|one]
        follow_up: So which do you prefer?
    model_answers:
      - I prefer a small company. People know each other better, and I can learn faster than in a big one.
      - A big company is better for me. I can meet more people, and the training is better.
    translation:
      title: 대기업과 작은 회사
      prompt: 면접관이 어떤 규모의 회사가 맞는지 궁금해해요. 큰 회사와 작은 회사를 비교하세요. 동료 관계와 배울 기회를 중심으로 이야기하고 어느 쪽이 좋은지 말하세요.
      opening_line: 큰 회사와 작은 회사 중 어디에서 일하고 싶으십니까?
      model_answers:
        - 작은 회사가 더 좋습니다. 직원들이 서로를 더 잘 알고, 큰 회사보다 빨리 배울 수 있습니다.
        - 저에게는 큰 회사가 더 맞습니다. 더 많은 사람을 만날 수 있고 교육도 더 좋습니다.

  - id: en-a2-interview-two-branches
    title: Which branch?
    icon: location
    register: polite
    partner: Bank recruiter
    prompt: You can work at one of two branches. The airport branch is large and 50 minutes from home. The park branch is small and 10 minutes away. Compare their size and travel time, and choose.
    opening_line: Both branches need someone. Where would you like to work?
    objectives:
      - label: { en: Compare the size, ko: 규모 비교하기 }
        phrases: [big|small|size]
        follow_up: Does the size matter to you?
      - label: { en: Compare the travel time, ko: 통근 시간 비교하기 }
        phrases: [close|near|far|farther|further|commute|minute|long|short]
        follow_up: What about getting there?
      - label: { en: Choose a branch, ko: 지점 고르기 }
        phrases: [$choice & airport|park]
        follow_up: So which branch do you prefer?
    model_answers:
      - The airport branch is bigger, but the park branch is closer to my home. I prefer the park branch.
      - I'd choose the airport branch. The trip is longer, but the branch is larger, so I can learn more.
    translation:
      title: 어느 지점에서?
      prompt: 두 지점 중 한 곳에서 일할 수 있어요. 공항 지점은 크고 집에서 50분, 공원 지점은 작고 10분 거리예요. 규모와 통근 시간을 비교하고 고르세요.
      opening_line: 두 지점 모두 사람이 필요해요. 어디서 일하고 싶으세요?
      model_answers:
        - 공항 지점이 더 크지만 공원 지점이 집에서 더 가까워요. 공원 지점이 더 좋아요.
        - 공항 지점으로 할게요. 출퇴근은 더 오래 걸리지만 규모가 커서 더 많이 배울 수 있으니까요.

  - id: en-a2-interview-server-or-kitchen
    transfer_of: en-a2-interview-day-or-night-shift
    title: Serving or cooking?
    icon: restaurant
    register: polite
    partner: Restaurant owner
    prompt: A server earns $18 an hour and finishes at eleven. A kitchen helper earns $15 and finishes at nine. Compare the pay and the hours, and tell the owner which job you want.
    opening_line: I can offer you two jobs. Which one is better for you?
    objectives:
      - label: { en: Compare the pay, ko: 급여 비교하기 }
        phrases: [pay|money|earn|salary|wage|dollar]
        follow_up: What do you think about the pay?
      - label: { en: Compare the hours, ko: 근무 시간 비교하기 }
        phrases: [early|late|finish|hours|nine|eleven]
        follow_up: And what about the hours?
      - label: { en: Choose a job, ko: 일 고르기 }
        phrases: [$choice & server|serving|kitchen|helper|waiter|waitress]
        follow_up: So which job would you like?
    model_answers:
      - A server earns more, but a kitchen helper finishes earlier. I'd like the kitchen job, please.
      - I prefer the server job. It finishes later, but the pay is higher than in the kitchen.
    translation:
      title: 홀이냐 주방이냐
      prompt: 홀 직원은 시급 18달러에 11시 퇴근, 주방 보조는 15달러에 9시 퇴근이에요. 급여와 근무 시간을 비교하고 사장님께 어느 일을 원하는지 말하세요.
      opening_line: 두 자리 중 하나를 드릴 수 있어요. 어느 쪽이 더 나아요?
      model_answers:
        - 홀 직원이 더 많이 벌지만 주방 보조가 더 일찍 끝나네요. 주방 일을 하고 싶어요.
        - 홀 일이 더 좋아요. 더 늦게 끝나지만 주방보다 급여가 높으니까요.

  - id: en-a2-interview-office-or-remote
    transfer_of: en-a2-interview-big-or-small-company
    title: At home or at the office?
    icon: desktop
    register: formal
    partner: Department manager
    prompt: This job can be done at home or at the office. Compare the two. Say where it is easier to focus and where it is easier to talk to your team. Then make your choice.
    opening_line: We let people choose where they work. What's best for you?
    objectives:
      - label: { en: Say where you focus better, ko: 집중이 더 잘되는 곳 말하기 }
        phrases: [focus|concentrate|quiet|distraction|productive]
        follow_up: Where do you focus better?
      - label: { en: Say where talking is easier, ko: 소통이 더 쉬운 곳 말하기 }
        phrases: [talk|team|communicate|communication|coworker|ask|speak]
        follow_up: And what about talking to your team?
      - label: { en: Make your choice, ko: 하나 고르기 }
        phrases: [$choice & home|office|remote|remotely]
        follow_up: So where would you like to work?
    model_answers:
      - I focus better at home, but talking to the team is easier at the office. I prefer the office.
      - I'd rather work at home. The office is better for talking to coworkers, but my home is quieter.
    translation:
      title: 재택근무와 사무실 근무
      prompt: 이 일은 집에서도, 사무실에서도 할 수 있어요. 둘을 비교하세요. 어디서 집중이 더 잘되는지, 어디서 팀과 이야기하기 더 쉬운지 말하고 하나를 고르세요.
      opening_line: 저희 회사에서는 근무 장소를 직접 고를 수 있습니다. 어느 쪽이 더 좋으십니까?
      model_answers:
        - 집중은 집에서 더 잘되지만 팀과 이야기하기는 사무실이 더 쉽습니다. 사무실이 더 좋습니다.
        - 재택근무를 하고 싶습니다. 동료와 이야기하기에는 사무실이 낫지만 집이 더 조용합니다.

  - id: en-a2-interview-two-offers
    transfer_of: en-a2-interview-two-branches
    title: Two job offers
    icon: git-compare
    register: polite
    partner: Career adviser
    prompt: You have two offers. The hotel job has a high salary and 10 vacation days. The museum job has a lower salary and 25 days. Compare salary and vacation for your adviser, and pick one.
    opening_line: Two offers! Well done. How do they compare?
    objectives:
      - label: { en: Compare the salary, ko: 급여 비교하기 }
        phrases: [salary|pay|money|earn]
        follow_up: Which one pays more?
      - label: { en: Compare the vacation, ko: 휴가 비교하기 }
        phrases: [vacation, day|time off, free time]
        follow_up: And the time off?
      - label: { en: Pick one, ko: 하나 고르기 }
        phrases: [$choice|accept & hotel|museum]
        follow_up: Which one will you accept?
    model_answers:
      - The hotel pays better, but the museum gives more vacation days. I'll take the museum job.
      - I prefer the hotel job. It has fewer vacation days than the museum job, but the salary is higher.
    translation:
      title: 두 곳의 합격 통보
      prompt: 두 곳에 합격했어요. 호텔은 급여가 높고 휴가가 10일, 박물관은 급여가 더 낮고 휴가가 25일이에요. 상담사에게 급여와 휴가를 비교해 말하고 하나를 고르세요.
      opening_line: 두 군데나요! 잘했어요. 비교해 보니 어때요?
      model_answers:
        - 급여는 호텔이 더 높지만 휴가는 박물관이 더 길어요. 박물관으로 할래요.
        - 호텔 일이 더 좋아요. 박물관보다 휴가는 적지만 급여가 더 높거든요.
