skill: ko-a2-past-events
goal: work
situations:
  - id: ko-a2-work-daegu-trip-report
    title: 대구 출장 보고
    icon: briefcase
    register: formal
    partner: 부장
    prompt: 어제 대구 출장을 다녀왔습니다. 일정은 공장 방문과 고객 미팅이었습니다. 부장님께 어디에 갔는지, 누구를 만났는지, 어땠는지 '-습니다'로 보고하세요.
    opening_line: 출장은 잘 다녀왔습니까? 간단히 보고해 주세요.
    objectives:
      - label: { en: Say where you went, ko: 간 곳 말하기 }
        phrases: [공장, 대구]
        follow_up: 대구에서는 어디에 갔습니까?
      - label: { en: Say who you met, ko: 만난 사람 말하기 }
        phrases: [고객, 사장님|담당자|직원|거래처 & 만나다|회의]
        follow_up: 누구를 만났습니까?
      - label: { en: Say how it went, ko: 어땠는지 말하기 }
        phrases: [$impression, 잘 되다|끝나다|끝내다, 좋아하다, 성공, 계약, 문제 없다]
        follow_up: 미팅은 어땠습니까?
    model_answers:
      - 오전에 대구 공장을 둘러보고 오후에 고객을 만났습니다. 회의는 잘 끝났습니다.
      - 어제 공장에 가서 고객과 이야기했습니다. 고객이 새 제품을 아주 좋아했습니다.
    translation:
      title: Back from Daegu
      prompt: You were in Daegu on business yesterday for a factory visit and a client meeting. With formal -습니다 endings, tell your department head where you went, who you met and how it went.
      opening_line: How was the trip? Give me a short report.
      model_answers:
        - I toured the Daegu factory in the morning and met the client in the afternoon. The meeting went well.
        - Yesterday I went to the factory and talked with the client. They liked the new product very much.

  - id: ko-a2-work-late-this-morning
    title: 지각한 아침
    icon: alarm
    register: polite
    partner: 팀장
    prompt: 오늘 아침에 지하철 고장으로 삼십 분 늦었어요. 팀장님께 사과하고, 무슨 일이 있었는지, 회사까지 어떻게 왔는지 이야기하세요.
    opening_line: 이제 왔어요? 오는 길에 무슨 일 있었어요?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 삼십 분이나 늦었네요. 다들 기다렸어요.
      - label: { en: Say what happened, ko: 무슨 일이 있었는지 말하기 }
        phrases: [지하철 & $broken|서다|늦다|안]
        follow_up: 왜 늦었어요?
      - label: { en: Say how you got to work, ko: 어떻게 왔는지 말하기 }
        phrases: [택시, 버스, 걸어, 걷다, 뛰다, 갈아타다, 다음 지하철|열차, 자전거 타다, 자전거로, 기다렸]
        follow_up: 그래서 어떻게 왔어요?
    model_answers:
      - 늦어서 죄송합니다. 지하철이 고장 나서 중간에 내렸어요. 거기에서 택시를 타고 왔어요.
      - 죄송합니다. 지하철이 갑자기 멈췄어요. 그래서 버스로 갈아타고 왔어요.
    translation:
      title: Late for work
      prompt: A subway breakdown made you thirty minutes late this morning. Apologise to your team leader, and say what happened and how you got to the office.
      opening_line: You're only just in? Did something happen on the way?
      model_answers:
        - I'm sorry I'm late. The subway broke down, so I got off halfway. I took a taxi from there.
        - I'm sorry. The subway suddenly stopped. So I changed to a bus.

  - id: ko-a2-work-team-dinner
    title: 어제 회식
    icon: beer
    register: polite
    partner: 회식에 못 온 동료
    prompt: 어제 팀 회식이 있었어요. 1차는 고깃집, 2차는 노래방이었어요. 못 온 동료에게 뭘 먹었는지, 그다음에 뭘 했는지, 어땠는지 이야기하세요.
    opening_line: 어제 못 가서 아쉬워요. 회식 어땠어요?
    objectives:
      - label: { en: Say what you ate, ko: 먹은 것 말하기 }
        phrases: [고기|삼겹살|갈비|소고기|돼지고기|불고기|고깃집]
        follow_up: 뭐 드셨어요?
      - label: { en: Say what you did next, ko: 그다음에 한 일 말하기 }
        phrases: [노래방, 노래]
        follow_up: 저녁 먹고 어디에 갔어요?
      - label: { en: Say how it was, ko: 어땠는지 말하기 }
        phrases: [$impression]
        follow_up: 재미있었어요?
    model_answers:
      - 삼겹살을 먹고 다 같이 노래방에 갔어요. 정말 재미있었어요.
      - 먼저 갈비를 먹었는데 아주 맛있었어요. 그다음에 노래방에서 노래를 불렀어요.
    translation:
      title: Last night's team dinner
      prompt: "There was a team dinner yesterday: first a barbecue restaurant, then karaoke. Tell a colleague who missed it what you ate, what you did next and how it was."
      opening_line: I'm sorry I missed it. How was the team dinner?
      model_answers:
        - We had pork belly and then all went to karaoke. It was great fun.
        - First we had ribs, which were delicious. Then we sang at karaoke.

  - id: ko-a2-work-shift-handover
    transfer_of: ko-a2-work-daegu-trip-report
    title: 근무 교대
    icon: swap-horizontal
    register: polite
    partner: 저녁 근무자
    prompt: 편의점 낮 근무가 끝났어요. 오늘 한 일은 우유 정리와 바닥 청소예요. 다음 근무자에게 한 일 두 가지를 말하고, 손님이 많았는지도 알려 주세요.
    opening_line: 수고하셨어요. 낮에 별일 없었어요?
    objectives:
      - label: { en: Say you stocked the milk, ko: 우유를 정리했다고 말하기 }
        phrases: [우유]
        follow_up: 우유 정리는 하셨어요?
      - label: { en: Say you cleaned, ko: 청소했다고 말하기 }
        phrases: [청소, 바닥]
        follow_up: 청소는 하셨어요?
      - label: { en: Say how busy it was, ko: 손님이 많았는지 말하기 }
        phrases: [손님|사람 & 많다|적다|없다|많이|별로, 바쁘다, 한가]
        follow_up: 손님은 많았어요?
    model_answers:
      - 오전에 우유를 정리하고 바닥도 청소했어요. 점심때 손님이 아주 많았어요.
      - 오늘은 손님이 별로 없었어요. 그래서 청소도 하고 우유 정리도 다 끝냈어요.
    translation:
      title: Handing over a shift
      prompt: Your day shift at the convenience store is over. Today's jobs were stocking the milk and cleaning the floor. Tell the next worker the two things you did and whether it was busy.
      opening_line: Thanks for your hard work. Anything happen during the day?
      model_answers:
        - I stocked the milk this morning and cleaned the floor too. It was very busy at lunchtime.
        - There weren't many customers today. So I did the cleaning and finished stocking the milk.

  - id: ko-a2-work-laptop-coffee
    transfer_of: ko-a2-work-late-this-morning
    title: 노트북과 커피
    icon: laptop
    register: polite
    partner: 전산팀 직원
    prompt: 커피 때문에 회사 노트북이 꺼졌어요. 전산팀 직원에게 언제 그랬는지, 무슨 일이 있었는지, 그다음에 뭘 했는지 이야기하세요.
    opening_line: 노트북이 젖었네요. 어떻게 된 거예요?
    objectives:
      - label: { en: Say when it happened, ko: 언제였는지 말하기 }
        phrases: [$past_time|오늘 & 커피|노트북|쏟다]
        follow_up: 언제 그랬어요?
      - label: { en: Say what happened, ko: 무슨 일이 있었는지 말하기 }
        phrases: [커피 & 쏟다|흘리다|엎다|떨어지다|떨어뜨리다|들어가다|넘어지다|노트북]
        follow_up: 뭘 쏟으셨어요?
      - label: { en: Say what you did next, ko: 그다음에 한 일 말하기 }
        phrases: [닦다, 끄다, 말리다, 켜다, 가져오다, 가지고 오다, 전화, 수건|휴지]
        follow_up: 그다음에 어떻게 하셨어요?
    model_answers:
      - 오늘 아침에 노트북에 커피를 쏟았어요. 그래서 바로 휴지로 닦았어요.
      - 아까 회의할 때 커피를 흘렸어요. 화면이 꺼져서 수건으로 닦고 가져왔어요.
    translation:
      title: Coffee and a laptop
      prompt: Your work laptop shut down after a coffee spill. Tell the IT technician when it happened, what happened and what you did next.
      opening_line: This laptop is wet. What happened?
      model_answers:
        - I spilled coffee on the laptop this morning. So I wiped it with tissues straight away.
        - I spilled coffee in a meeting earlier. The screen went off, so I wiped it with a towel and brought it here.

  - id: ko-a2-work-safety-training
    transfer_of: ko-a2-work-team-dinner
    title: 안전 교육 후기
    icon: shield-checkmark
    register: formal
    partner: 인사팀 과장
    prompt: 지난주에 회사 안전 교육이 있었습니다. 내용은 소화기 사용법이었습니다. 인사팀 과장님께 교육을 언제 들었는지, 무엇을 배웠는지, 어땠는지 '-습니다'로 말하세요.
    opening_line: 안전 교육에 참석하셨습니까? 소감을 듣고 싶습니다.
    objectives:
      - label: { en: Say when you attended, ko: 언제 들었는지 말하기 }
        phrases: [$past_time]
        follow_up: 교육을 언제 들으셨습니까?
      - label: { en: Say what you learned, ko: 배운 것 말하기 }
        phrases: [소화기, 불 끄다]
        follow_up: 무엇을 배우셨습니까?
      - label: { en: Say how it was, ko: 어땠는지 말하기 }
        phrases: [$impression]
        follow_up: 교육은 어땠습니까?
    model_answers:
      - 네, 지난주 화요일에 교육을 받았습니다. 소화기 쓰는 방법을 배웠는데 도움이 많이 됐습니다.
      - 네, 지난 금요일에 참석했습니다. 소화기로 불을 꺼 봤습니다. 생각보다 쉬웠습니다.
    translation:
      title: After safety training
      prompt: There was safety training at work last week on how to use a fire extinguisher. With formal -습니다 endings, tell the HR manager when you attended, what you learned and how it was.
      opening_line: Did you attend the safety training? I'd like to hear what you thought.
      model_answers:
        - Yes, I had the training last Tuesday. I learned how to use an extinguisher, and it was very helpful.
        - Yes, I attended last Friday. I tried putting out a fire with an extinguisher. It was easier than I expected.
