skill: en-a2-future-plans
goal: work
situations:
  - id: en-a2-work-morning-check-in
    title: Your plan for today
    icon: list
    register: polite
    partner: Team leader
    prompt: "At the morning meeting, everyone shares a plan. You have two tasks: the budget report and a call to a supplier. Say what you will do with each, and when you will finish."
    opening_line: Your turn. What are you going to do today?
    objectives:
      - label: { en: Talk about the report, ko: 보고서 계획 말하기 }
        phrases: [report|budget]
        follow_up: What about the budget report?
      - label: { en: Talk about the call, ko: 전화 계획 말하기 }
        phrases: [supplier|call|phone]
        follow_up: And what about the supplier?
      - label: { en: Say when you will finish, ko: 언제 끝낼지 말하기 }
        phrases: [$time, end of the day]
        follow_up: When will you finish?
    model_answers:
      - First, I'm going to write the budget report. Then I'll call the supplier. I'll finish by five.
      - I'll phone the supplier this morning, and I plan to finish the report before four o'clock.
    translation:
      title: 오늘의 업무 계획
      prompt: 아침 회의에서 각자 계획을 말해요. 오늘 할 일은 예산 보고서와 공급 업체 전화, 두 가지예요. 각각 어떻게 할지, 언제 끝낼지 말하세요.
      opening_line: 다음 분 차례예요. 오늘은 뭘 할 거예요?
      model_answers:
        - 먼저 예산 보고서를 쓸 거예요. 그다음에 공급 업체에 전화할게요. 5시까지 끝내겠습니다.
        - 오전에 공급 업체에 전화하고, 보고서는 4시 전에 끝낼 계획이에요.

  - id: en-a2-work-singapore-trip
    title: A business trip next week
    icon: airplane
    register: polite
    partner: Office assistant
    prompt: You have a trip to Singapore next week to see a factory. The assistant is booking it. Tell her which day you will leave, how long you will stay and what you will do there.
    opening_line: I'm booking your trip now. What's your plan?
    objectives:
      - label: { en: Say when you will leave, ko: 떠나는 날 말하기 }
        phrases: [$weekday, next week]
        follow_up: Which day are you leaving?
      - label: { en: Say how long you will stay, ko: 머무는 기간 말하기 }
        phrases: [$duration, until|till, back|return ... $weekday]
        follow_up: How long are you going to stay?
      - label: { en: Say what you will do, ko: 할 일 말하기 }
        phrases: [factory]
        follow_up: What are you going to do there?
    model_answers:
      - I'm going to leave on Tuesday and stay for three days. I'll visit the factory there.
      - I'm flying to Singapore next Monday to see the factory. I plan to stay two nights.
    translation:
      title: 다음 주 출장
      prompt: 다음 주에 공장을 보러 싱가포르에 출장을 가요. 사무 담당자가 예약을 하고 있어요. 무슨 요일에 떠날지, 얼마나 머물지, 가서 무엇을 할지 말하세요.
      opening_line: 지금 출장 예약을 하고 있어요. 일정이 어떻게 되세요?
      model_answers:
        - 화요일에 떠나서 사흘 머물 거예요. 거기서 공장을 방문할 거예요.
        - 다음 주 월요일에 공장을 보러 싱가포르에 가요. 2박 할 계획이에요.

  - id: en-a2-work-summer-leave
    title: Summer vacation plans
    icon: sunny
    register: casual
    partner: Coworker
    prompt: Your team is sharing vacation dates over lunch. Tell a coworker when you will take your vacation, where you are going and what you plan to do there.
    opening_line: I'm taking a week off in July. What about you?
    objectives:
      - label: { en: Say when, ko: 휴가 시기 말하기 }
        phrases: [$month, next week|month, $season]
        follow_up: When are you taking time off?
      - label: { en: Say where, ko: 갈 곳 말하기 }
        phrases: [$country, $city, beach|mountain|island|hometown|home|europe|countryside|abroad]
        follow_up: Where are you going?
      - label: { en: Say what you plan to do, ko: 할 일 말하기 }
        phrases: [$hobby, relax|rest|eat|see|sleep|sightseeing|explore|enjoy|spend, visit $family|friend|museum|temple]
        follow_up: What are you going to do there?
    model_answers:
      - I'm going to take my vacation in August. I'll go to Jeju and swim every day.
      - I'm planning to visit Vietnam in September. I'm going to relax and eat lots of noodles.
    translation:
      title: 여름휴가 계획
      prompt: 점심을 먹으며 팀원들과 휴가 일정을 이야기해요. 동료에게 언제 휴가를 낼지, 어디에 갈지, 가서 무엇을 할 계획인지 말하세요.
      opening_line: 저는 7월에 일주일 쉬어요. 휴가 어떻게 하실 거예요?
      model_answers:
        - 8월에 휴가를 낼 거예요. 제주에 가서 매일 수영할 거예요.
        - 9월에 베트남에 갈 계획이에요. 푹 쉬고 국수를 실컷 먹을 거예요.

  - id: en-a2-work-painter-schedule
    transfer_of: en-a2-work-morning-check-in
    title: The painter's schedule
    icon: color-fill
    register: polite
    partner: Homeowner
    prompt: "You are a house painter, and you have two rooms to do: the kitchen and the bedroom. Tell the owner your plan for each room and which day the job will be done."
    opening_line: We need to move the furniture. What's the plan?
    objectives:
      - label: { en: Give the plan for the kitchen, ko: 부엌 작업 계획 말하기 }
        phrases: [kitchen]
        follow_up: When will you do the kitchen?
      - label: { en: Give the plan for the bedroom, ko: 침실 작업 계획 말하기 }
        phrases: [bedroom]
        follow_up: And the bedroom?
      - label: { en: Say when it will be done, ko: 끝나는 날 말하기 }
        phrases: [finish|done|ready|complete|by & $day|$duration]
        follow_up: When will everything be finished?
    model_answers:
      - I'm going to paint the kitchen on Wednesday and the bedroom on Thursday. I'll finish by Friday.
      - I'll start with the bedroom, and then I'll do the kitchen. Everything will be ready by Thursday.
    translation:
      title: 페인트 작업 일정
      prompt: 페인트공으로 일해요. 부엌과 침실, 두 곳을 칠해야 해요. 집주인에게 각 공간의 작업 계획과 일이 끝나는 날을 말하세요.
      opening_line: 가구를 옮겨야 해서요. 일정이 어떻게 되나요?
      model_answers:
        - 수요일에는 부엌, 목요일에는 침실을 칠할 거예요. 금요일까지는 끝낼게요.
        - 침실부터 시작하고 그다음에 부엌을 할게요. 목요일까지는 다 될 거예요.

  - id: en-a2-work-office-move
    transfer_of: en-a2-work-singapore-trip
    title: The office is moving
    icon: cube
    register: polite
    partner: Regular customer
    prompt: Your company is moving to a building near Central Station next month. It will be closed for two days. Tell a customer when you are moving, where to and how long you will be closed.
    opening_line: I see a lot of boxes. What's going on?
    objectives:
      - label: { en: Say when you are moving, ko: 이전 시기 말하기 }
        phrases: [next month, $month]
        follow_up: When are you moving?
      - label: { en: Say where you are moving, ko: 이전 장소 말하기 }
        phrases: [station|central]
        follow_up: Where is the new office?
      - label: { en: Say how long you will be closed, ko: 휴무 기간 말하기 }
        phrases: [two day, close ... $duration]
        follow_up: Will you be open during the move?
    model_answers:
      - We're going to move to a building near Central Station next month. We'll be closed for two days.
      - We're moving next month. Our new office will be near the station, and we plan to close for two days.
    translation:
      title: 사무실 이전
      prompt: 회사가 다음 달에 중앙역 근처 건물로 이전해요. 이틀 동안은 문을 닫아요. 고객에게 언제, 어디로 옮기는지, 얼마 동안 문을 닫는지 말하세요.
      opening_line: 상자가 많네요. 무슨 일이에요?
      model_answers:
        - 다음 달에 중앙역 근처 건물로 이전할 거예요. 이틀 동안 문을 닫습니다.
        - 다음 달에 이사해요. 새 사무실은 역 근처이고 이틀간 쉴 계획이에요.

  - id: en-a2-work-farewell-party
    transfer_of: en-a2-work-summer-leave
    title: A goodbye party for Linda
    icon: balloon
    register: polite
    partner: Department head
    prompt: Linda is retiring, and you are organizing her goodbye party. Your boss wants to hear the plan. Say when and where the party will be, and what gift you are going to buy.
    opening_line: So, what are we doing for Linda?
    objectives:
      - label: { en: Say when, ko: 날짜 말하기 }
        phrases: [$day, $clock_time]
        follow_up: When will the party be?
      - label: { en: Say where, ko: 장소 말하기 }
        phrases: [$place]
        follow_up: Where are we going to have it?
      - label: { en: Say what gift you will buy, ko: 선물 말하기 }
        phrases: [buy|gift|present|flower, give|get her]
        follow_up: And what about a gift?
    model_answers:
      - We're going to have the party on Friday at an Italian restaurant. I'll buy her some flowers.
      - The party will be in the meeting room next Thursday. I'm planning to get her a watch.
    translation:
      title: 린다의 송별회
      prompt: 린다가 퇴직해서 송별회를 준비하고 있어요. 부장님이 계획을 듣고 싶어 해요. 언제, 어디서 할지, 어떤 선물을 살지 말하세요.
      opening_line: 린다 송별회는 어떻게 할 계획이에요?
      model_answers:
        - 금요일에 이탈리아 식당에서 송별회를 할 거예요. 선물로는 꽃을 살 거예요.
        - 송별회는 다음 주 목요일에 회의실에서 해요. 시계를 선물할 계획이에요.
