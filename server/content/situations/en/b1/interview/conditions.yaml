skill: en-b1-conditions
goal: interview
situations:
  - id: en-b1-interview-two-deadlines
    title: Two deadlines, one day
    icon: hourglass
    register: polite
    partner: Office manager
    prompt: "The interviewer describes an imaginary problem: two managers each need a report today, and you only have time for one. Say what you would do first, what your choice would depend on, and what you would do about the other report."
    opening_line: What would you do if you couldn't finish both?
    objectives:
      - label: { en: Say what you would do first, ko: 먼저 할 일 말하기 }
        phrases: [talk|ask|tell|speak|check|explain|discuss & manager|them|both]
        follow_up: What would your first step be?
      - label: { en: Say what it would depend on, ko: 기준 말하기 }
        phrases: [urgent|important|priority|prioritise|client|deadline|urgency]
        follow_up: How would you choose?
      - label: { en: Deal with the other report, ko: 나머지 보고서 처리하기 }
        phrases: [tomorrow|extension|colleague|help|later, more time, next day|morning, stay late]
        follow_up: And what about the other report?
    model_answers:
      - If that happened, I'd talk to both managers first. I'd start with the more urgent report, and I'd ask if the other one could wait until tomorrow morning.
      - First, I'd ask both managers what each report is for. If one was for a client, I'd start with that one. Then I might ask a colleague to help with the second.
    translation:
      title: 같은 날 마감 두 개
      prompt: 면접관이 가상의 상황을 제시해요. 상사 두 명이 오늘까지 보고서를 달라는데 하나밖에 쓸 시간이 없어요. 먼저 무엇을 할지, 무엇을 기준으로 고를지, 나머지 보고서는 어떻게 할지 말하세요.
      opening_line: 둘 다 끝낼 수 없다면 어떻게 하시겠어요?
      model_answers:
        - 그런 일이 생기면 먼저 두 분께 말씀드리겠습니다. 더 급한 보고서부터 하고, 다른 하나는 내일 아침까지 미뤄도 되는지 여쭤보겠어요.
        - 먼저 두 분께 각 보고서의 용도를 여쭤보겠습니다. 하나가 고객용이라면 그것부터 하겠어요. 그리고 두 번째는 동료에게 도움을 청할 수도 있겠죠.

  - id: en-b1-interview-business-travel
    title: Could you travel for work?
    icon: briefcase
    register: polite
    partner: Sales director
    prompt: The job includes business trips. You can travel if you know two weeks in advance and if trips are under five days, because you need to arrange childcare. Give your two conditions, and say what you could do if a sudden trip came up.
    opening_line: This role involves some travel. Would that be a problem?
    objectives:
      - label: { en: Say how much notice you need, ko: 얼마나 미리 알아야 하는지 말하기 }
        phrases: [two weeks, advance|notice|ahead]
        follow_up: How early would you need to know?
      - label: { en: Say how long you can be away, ko: 가능한 기간 말하기 }
        phrases: [five|four|few days, short]
        follow_up: How long could you be away?
      - label: { en: Give a plan for sudden trips, ko: 급한 출장 대책 말하기 }
        phrases: [sudden|suddenly|urgent|emergency|video|online|parent|sister|babysitter, last minute]
        follow_up: What if we needed you to go tomorrow?
    model_answers:
      - I can travel as long as I know two weeks ahead and the trip is under five days. If something urgent came up, I'd ask my parents to look after my daughter.
      - It won't be a problem if the trips are short and I have enough notice to arrange childcare. If a sudden trip came up, I could join the meetings by video instead.
    translation:
      title: 출장 갈 수 있나요?
      prompt: 출장이 있는 직무예요. 아이 맡길 곳을 구해야 해서, 일정을 2주 전에 알 수 있고 기간이 5일 미만이면 갈 수 있어요. 두 조건을 말하고, 갑자기 출장이 생기면 어떻게 할 수 있을지 말하세요.
      opening_line: 이 직무는 출장이 좀 있습니다. 괜찮으시겠어요?
      model_answers:
        - 2주 전에 알려 주시고 기간이 5일 미만이기만 하면 갈 수 있습니다. 급한 일이 생기면 부모님께 딸을 봐 달라고 부탁드리겠어요.
        - 출장이 짧고 아이 맡길 곳을 구할 수 있게 미리 알려 주시면 문제없습니다. 갑자기 출장이 생기면 대신 화상으로 회의에 참여할 수 있어요.

  - id: en-b1-interview-first-month-plan
    title: If we hired you tomorrow
    icon: rocket
    register: polite
    partner: Café owner
    prompt: You are applying to manage a café that is nearly empty in the afternoons. Say what you would do first if you got the job, how you would try to bring people in, and what you would do if that didn't work.
    opening_line: Suppose I gave you the job. How would you fill these tables?
    objectives:
      - label: { en: Say what you would do first, ko: 먼저 할 일 말하기 }
        phrases:
          - ask|talk|survey|watch|observe|check|research|study|look & customer|staff|people|cafe|sales|neighbourhood
        follow_up: Where would you begin?
      - label: { en: Say what you would try, ko: 시도할 것 말하기 }
        phrases: [discount|menu|dessert|cake|event|coupon|promotion|advertise|instagram, happy hour, social media]
        follow_up: How would you bring people in?
      - label: { en: Give a backup plan, ko: 차선책 말하기 }
        phrases: [not work|help, fail|otherwise, if not, still empty|quiet]
        follow_up: And if that didn't work?
    model_answers:
      - If I got the job, I'd start by asking customers what they want. Then I'd offer an afternoon discount on coffee and cake. If that didn't work, I'd try holding small events.
      - First, I'd look at other cafés in the neighborhood. I might add a dessert menu for students. If it was still quiet after a month, I'd invite local book clubs to meet here.
    translation:
      title: 내일 바로 채용된다면
      prompt: 오후에 손님이 거의 없는 카페의 매니저에 지원했어요. 채용되면 먼저 무엇을 할지, 손님을 모으려고 무엇을 시도할지, 효과가 없으면 어떻게 할지 말하세요.
      opening_line: 채용됐다고 생각해 보세요. 이 빈 테이블을 어떻게 채우시겠어요?
      model_answers:
        - 채용된다면 먼저 손님들께 무엇을 원하는지 묻겠습니다. 그리고 오후에 커피와 케이크를 할인하겠어요. 효과가 없으면 작은 행사를 열어 보겠습니다.
        - 먼저 동네 다른 카페들을 살펴보겠습니다. 학생들을 위한 디저트 메뉴를 추가할 수도 있고요. 한 달 뒤에도 한산하면 동네 독서 모임을 이곳으로 초대하겠어요.

  - id: en-b1-interview-tourist-missing
    transfer_of: en-b1-interview-two-deadlines
    title: One tourist short
    icon: flag
    register: polite
    partner: Tour company manager
    prompt: You want to be a tour guide. Imagine that the bus is ready to leave and one tourist hasn't come back. Say what you would do first, what you would do if you couldn't reach him, and how you would look after the rest of the group.
    opening_line: It's time to leave, and one man hasn't come back. What would you do?
    objectives:
      - label: { en: Say what you would do first, ko: 먼저 할 일 말하기 }
        phrases: [call|phone|text|contact|message]
        follow_up: What's the first thing you'd do?
      - label: { en: Say what to do if he doesn't answer, ko: 연락이 안 될 때의 계획 말하기 }
        phrases: [search|police|security|office|announcement, look for, go back, find him]
        follow_up: And if he didn't pick up?
      - label: { en: Look after the group, ko: 일행 챙기기 }
        phrases: [group|others|everyone|passenger|driver, other tourist|people]
        follow_up: What about everyone on the bus?
    model_answers:
      - I'd call him first. If he didn't answer, I'd go back and look for him. I'd explain the delay to the group and ask them to wait with the driver.
      - First I'd try to contact him. If I couldn't reach him in ten minutes, I'd tell the office. The others could go on to lunch while I stayed behind.
    translation:
      title: 관광객 한 명이 없다면
      prompt: 여행 가이드에 지원했어요. 버스가 출발해야 하는데 관광객 한 명이 안 돌아왔다고 상상해 보세요. 먼저 무엇을 할지, 연락이 안 되면 어떻게 할지, 나머지 일행은 어떻게 챙길지 말하세요.
      opening_line: 출발할 시간인데 남자 손님 한 분이 안 돌아왔어요. 어떻게 하시겠어요?
      model_answers:
        - 먼저 전화를 걸겠습니다. 받지 않으면 돌아가서 찾아보겠어요. 일행에게는 늦어지는 이유를 설명하고 기사님과 기다려 달라고 하겠습니다.
        - 우선 연락해 보겠습니다. 10분 안에 연락이 안 되면 사무실에 알리겠어요. 제가 남아 있는 동안 다른 분들은 점심 장소로 이동하시면 됩니다.

  - id: en-b1-interview-visa-and-start
    transfer_of: en-b1-interview-business-travel
    title: It depends on the visa
    icon: document-text
    register: polite
    partner: Recruiter in Toronto
    prompt: A Canadian company asks when you could start. If your visa arrives this month, you can start in March; if not, in May. You could work remotely while you wait. Explain both possibilities and make that offer.
    opening_line: If we made you an offer, how soon could you be here?
    objectives:
      - label: { en: Give the earlier date, ko: 빠른 경우 말하기 }
        phrases: [march]
        follow_up: What's the earliest you could start?
      - label: { en: Give the later date, ko: 늦어지는 경우 말하기 }
        phrases: [in|until|be may, two months]
        follow_up: And if the visa is delayed?
      - label: { en: Offer to work remotely, ko: 원격 근무 제안하기 }
        phrases: [remote|remotely|online, from home|korea|here]
        follow_up: Could you start working before you arrive?
    model_answers:
      - If my visa arrives this month, I can start in March. If not, I'll be there in May. I could work remotely until then if that helps.
      - It depends on my visa. March is possible unless there's a delay. In that case, I might have to wait until May, but I'd be happy to work remotely until then.
    translation:
      title: 비자에 달렸어요
      prompt: 캐나다 회사가 언제 일을 시작할 수 있는지 물어요. 비자가 이번 달에 나오면 3월, 아니면 5월이에요. 기다리는 동안 원격 근무는 가능해요. 두 가능성을 설명하고 원격 근무를 제안하세요.
      opening_line: 합격하시면 언제부터 오실 수 있어요?
      model_answers:
        - 비자가 이번 달에 나오면 3월에 시작할 수 있습니다. 아니면 5월에 가게 돼요. 도움이 된다면 그때까지 원격으로 일할 수 있습니다.
        - 비자에 달려 있습니다. 지연만 없으면 3월에 가능해요. 지연되면 5월까지 기다려야 할 수도 있지만 그동안은 원격으로 일할 수 있습니다.

  - id: en-b1-interview-grant-or-no-grant
    transfer_of: en-b1-interview-first-month-plan
    title: If you got the scholarship
    icon: school
    register: polite
    partner: Scholarship committee chair
    prompt: You study nursing and work nights at a convenience store to pay for it. Tell a scholarship committee what you would stop doing if you won, how you would use the time, and what you will do if you don't get it.
    opening_line: What difference would this scholarship make to you?
    objectives:
      - label: { en: Say what you would stop doing, ko: 그만둘 일 말하기 }
        phrases: [quit|stop|leave|give & job|work|night|store]
        follow_up: Would you keep your job?
      - label: { en: Say how you would use the time, ko: 시간 활용 말하기 }
        phrases: [study|hospital|clinic|volunteer|practise|nursing|internship|research]
        follow_up: What would you do with the extra hours?
      - label: { en: Say what you will do without it, ko: 못 받을 때의 계획 말하기 }
        phrases: [not get|win|receive|chosen, without|otherwise|loan, if not]
        follow_up: And if we choose someone else?
    model_answers:
      - If I got it, I'd quit my night job and spend that time getting experience at the hospital. If I don't get it, I'll keep working and graduate a year later.
      - I could stop working nights if I had this support, so I'd finally have the energy to study properly. Without it, I might take out a loan, but I won't give up.
    translation:
      title: 장학금을 받는다면
      prompt: 간호학을 공부하며 학비를 벌려고 밤에 편의점에서 일해요. 장학 위원회에 장학금을 받으면 무엇을 그만둘지, 그 시간을 어떻게 쓸지, 못 받으면 어떻게 할지 말하세요.
      opening_line: 이 장학금을 받으면 무엇이 달라질까요?
      model_answers:
        - 받게 되면 야간 일을 그만두고 그 시간에 병원에서 실습하겠습니다. 못 받으면 계속 일하면서 1년 늦게 졸업할 겁니다.
        - 이 지원을 받으면 야간 근무를 그만둘 수 있어서 드디어 제대로 공부할 힘이 생길 겁니다. 못 받으면 대출을 받을 수도 있지만 포기하지는 않겠습니다.
