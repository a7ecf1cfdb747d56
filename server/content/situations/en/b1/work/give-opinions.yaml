skill: en-b1-give-opinions
goal: work
situations:
  - id: en-b1-work-monday-meeting
    title: Keep the Monday meeting?
    icon: calendar
    register: polite
    partner: Team leader
    prompt: Your team meets for two hours every Monday, mostly to hear updates. Your team leader may replace the meeting with an email. Give your opinion, explain your reason, and say how the team should handle urgent questions.
    opening_line: Be honest. Do we really need the Monday meeting?
    objectives:
      - label: { en: Give your opinion, ko: 의견 말하기 }
        phrases: [$viewpoint|should|better]
        follow_up: So would you keep it or drop it?
      - label: { en: Explain your reason, ko: 이유 설명하기 }
        phrases: [because|since|reason|waste, save time, two hours, too long]
        follow_up: What makes you say that?
      - label: { en: Say how to handle urgent questions, ko: 급한 질문 처리법 말하기 }
        phrases: [urgent|messenger|slack|call|message, in person, group|team chat, by|on|use|in|over chat]
        follow_up: What if something can't wait?
    model_answers:
      - I think an email would be enough, because we spend two hours just listening to updates. If something is urgent, we can always ask in the team chat.
      - In my opinion, we should keep the meeting but make it shorter. The main reason is that people don't read long emails. For urgent questions, a quick call is best.
    translation:
      title: 월요일 회의, 계속할까요?
      prompt: 매주 월요일에 두 시간씩 팀 회의를 하는데 주로 진행 상황만 들어요. 팀장님이 회의를 이메일로 대체할까 고민해요. 의견과 이유를 말하고, 급한 질문은 어떻게 처리하면 좋을지 말하세요.
      opening_line: 솔직히 말해 봐요. 월요일 회의가 정말 필요할까요?
      model_answers:
        - 두 시간 동안 진행 상황만 듣고 있으니 이메일로 충분하다고 생각해요. 급한 일은 언제든 팀 채팅에서 물어보면 되고요.
        - 제 생각엔 회의는 하되 짧게 줄이는 게 좋겠어요. 긴 이메일은 사람들이 안 읽으니까요. 급한 질문은 짧게 통화하는 게 제일 낫고요.

  - id: en-b1-work-two-package-designs
    title: Green box or gold box
    icon: color-palette
    register: polite
    partner: Designer
    prompt: Your company is launching a tea for people in their twenties. The designer shows you a simple green box and a traditional gold one. Say which you think is better, give a reason connected to the customers, and suggest one change.
    opening_line: I've been looking at these for too long. What do you think?
    objectives:
      - label: { en: Say which is better, ko: 나은 쪽 말하기 }
        phrases: [green|gold]
        follow_up: Which one would you choose?
      - label: { en: Give a reason about the customers, ko: 고객 입장에서 이유 말하기 }
        phrases: [young|twenties|20s|customer|target|buyer|generation]
        follow_up: Why do you think our customers would like it?
      - label: { en: Suggest one change, ko: 바꿀 점 제안하기 }
        phrases: [change|add|bigger|larger|smaller|brighter|logo|font|letter|picture|name]
        follow_up: Would you change anything?
    model_answers:
      - I think the green one is better, because young customers like simple designs. I'd make the logo a bit bigger, though, so it's easy to see on the shelf.
      - Personally, I prefer the gold box. Traditional styles are popular with people in their twenties right now, and this one looks like a gift. Maybe you could add a picture of tea leaves.
    translation:
      title: 초록 상자, 금색 상자
      prompt: 회사에서 20대를 겨냥한 티백 차를 출시해요. 디자이너가 심플한 초록 상자와 전통적인 금색 상자를 보여 줘요. 어느 쪽이 나은지 고객 입장에서 이유를 들어 말하고, 바꿀 점도 하나 제안하세요.
      opening_line: 너무 오래 봐서 모르겠어요. 어떻게 생각해요?
      model_answers:
        - 젊은 고객은 심플한 디자인을 좋아하니까 초록색이 낫다고 생각해요. 다만 진열대에서 잘 보이게 로고를 조금 키우겠어요.
        - 개인적으로는 금색 상자가 좋아요. 요즘 20대 사이에서 전통적인 스타일이 인기인 데다 이 상자는 선물처럼 보이거든요. 찻잎 그림을 넣어도 좋겠어요.

  - id: en-b1-work-team-dinner-survey
    title: Team dinner or team lunch
    icon: pizza
    register: polite
    partner: HR manager
    prompt: HR is thinking about moving team dinners to lunchtime. Say what you think of the idea, give a reason, and mention which employees it would affect the most.
    opening_line: We're asking everyone. How do you feel about lunches instead of dinners?
    objectives:
      - label: { en: Say what you think, ko: 생각 말하기 }
        phrases: [$viewpoint|better|idea & lunch|lunchtime|dinner|evening]
        follow_up: Are you for it or against it?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|tired|drink|alcohol|relax, free|personal time]
        follow_up: Why is that?
      - label: { en: Say who it affects most, ko: 영향을 많이 받을 직원 말하기 }
        phrases:
          - parent|child|family|commute
          - live far
          - new|young employee|people|staff|member
          - people|employee|those|staff who
        follow_up: Who do you think it would affect the most?
    model_answers:
      - I think lunch is a great idea, because most of us are tired in the evening. It would especially help parents who have to pick up their children.
      - To me, dinners are better, since it's hard to relax when you only have an hour. New employees would miss out the most, because dinners help them get to know everyone.
    translation:
      title: 저녁 회식, 점심 회식
      prompt: 인사팀이 저녁 회식을 점심으로 옮길까 고민 중이에요. 어떻게 생각하는지와 그 이유를 말하고, 어떤 직원들에게 영향이 가장 클지도 말하세요.
      opening_line: 전 직원에게 의견을 묻고 있어요. 저녁 대신 점심 회식은 어떠세요?
      model_answers:
        - 저녁엔 대부분 피곤하니까 점심 회식이 아주 좋을 것 같아요. 아이를 데리러 가야 하는 부모들에게 특히 도움이 될 거예요.
        - 한 시간밖에 없으면 편하게 즐기기 어려워서 저는 저녁이 나아요. 신입 직원들이 제일 아쉬울 거예요. 저녁 회식 때 사람들과 친해지니까요.

  - id: en-b1-work-sunday-opening
    transfer_of: en-b1-work-monday-meeting
    title: Opening on Sundays
    icon: storefront
    register: polite
    partner: Bakery owner
    prompt: You work at a bakery next to a busy park. The owner is thinking of opening on Sundays, although there are only four employees. Give your opinion, support it with a reason, and say what to do about the staff schedule.
    opening_line: You know our customers. Should we open on Sundays?
    objectives:
      - label: { en: Give your opinion, ko: 의견 말하기 }
        phrases: [$viewpoint|should|idea]
        follow_up: Is that a yes or a no?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|park|sales|tired]
        follow_up: What's your main reason?
      - label: { en: Comment on the staff schedule, ko: 근무표에 대해 말하기 }
        phrases:
          - hire|shift|part-time|staff|employee
          - take turns
          - day off
          - schedule & work|sunday|week|change|new
          - rotate|rota|turns
          - close on $weekday
        follow_up: How would we manage with four people?
    model_answers:
      - I think we should open, because the park is full of families on Sundays. We could close on Mondays instead, so the staff still get a day off.
      - I don't think it's a good idea to open every day, since the four of us are already tired. In my view, you'd need to hire someone for weekends first.
    translation:
      title: 일요일 영업
      prompt: 사람이 많은 공원 옆 빵집에서 일해요. 직원이 넷뿐인데 사장님이 일요일 영업을 고민해요. 의견과 이유를 말하고, 직원 근무표는 어떻게 하면 좋을지 말하세요.
      opening_line: 손님들을 잘 알잖아요. 일요일에도 열어야 할까요?
      model_answers:
        - 일요일엔 공원에 가족 나들이객이 많으니까 여는 게 좋다고 생각해요. 대신 월요일에 쉬면 직원들도 하루는 쉴 수 있어요.
        - 저희 넷이 이미 지쳐 있어서 매일 여는 건 좋은 생각이 아닌 것 같아요. 먼저 주말에 일할 사람을 뽑으셔야 한다고 봐요.

  - id: en-b1-work-pick-a-candidate
    transfer_of: en-b1-work-two-package-designs
    title: Dana or Marcus
    icon: people
    register: polite
    partner: Your manager
    prompt: You helped interview two people for the customer service desk. Dana has five years of experience but seemed cold. Marcus is new to the work but very friendly. Say who you think is the better choice, why, and what support that person will need.
    opening_line: I have to decide today. Who would you hire?
    objectives:
      - label: { en: Say who is better, ko: 더 나은 사람 말하기 }
        phrases: [dana|marcus]
        follow_up: So who's your choice?
      - label: { en: Say why, ko: 이유 말하기 }
        phrases: [friendly|experience|experienced|attitude|personality|warm, five years]
        follow_up: What makes you say that?
      - label: { en: Say what support is needed, ko: 필요한 지원 말하기 }
        phrases: [training|train|teach|mentor|coach|feedback|support|guidance]
        follow_up: Do you think they'd need any support at first?
    model_answers:
      - In my opinion, Marcus is the better choice, because customers want someone friendly. He'll need a few weeks of training, but it's easier to teach skills than attitude.
      - I think we should hire Dana. We're very busy, and with her experience she can start right away. She seemed a bit cold, so she'll need some feedback on that.
    translation:
      title: 데이나와 마커스
      prompt: 고객 서비스 담당자 면접에 참여했어요. 데이나는 경력이 5년이지만 차가워 보였고, 마커스는 경험은 없지만 아주 친절해요. 누가 더 나은지, 왜 그런지, 그 사람에게 어떤 지원이 필요할지 말하세요.
      opening_line: 오늘 결정해야 해요. 누구를 뽑겠어요?
      model_answers:
        - 고객은 친절한 사람을 원하니까 마커스가 더 낫다고 생각해요. 몇 주 교육은 필요하겠지만 태도보다는 업무를 가르치는 게 더 쉬워요.
        - 데이나를 뽑는 게 좋을 것 같아요. 우리가 많이 바쁜데 경력이 있어서 바로 일할 수 있잖아요. 좀 차가워 보였으니까 그 점은 피드백이 필요할 거예요.

  - id: en-b1-work-dogs-at-the-office
    transfer_of: en-b1-work-team-dinner-survey
    title: Dogs at the office
    icon: paw
    register: casual
    partner: Coworker
    prompt: A coworker wants the company to let people bring their dogs to work. She asks what you think before she suggests it. Give your view and a reason, and name a group of people she needs to think about.
    opening_line: Just imagine, dogs in the office every Friday! Good idea?
    objectives:
      - label: { en: Give your view, ko: 의견 말하기 }
        phrases: [$viewpoint|idea]
        follow_up: Would you support it?
      - label: { en: Give a reason, ko: 이유 말하기 }
        phrases: [because|since|reason|stress|bark|noise|concentrate|focus|distract]
        follow_up: Why do you feel that way?
      - label: { en: Name people to think about, ko: 배려할 사람 말하기 }
        phrases: [allergy|allergic|afraid|scared|fear|visitor|client, not like dog|animal]
        follow_up: Would anyone have a problem with it?
    model_answers:
      - I think it's a great idea, because dogs help people feel less stressed. But you should ask first if anyone on our floor is allergic to them.
      - Honestly, I don't think it would work. It's hard to concentrate when dogs are barking. And some people are really afraid of them, so it wouldn't be fair.
    translation:
      title: 사무실에 반려견을?
      prompt: 동료가 회사에 반려견 동반 출근을 건의하려고 해요. 그 전에 내 생각을 물어요. 의견과 이유를 말하고, 배려해야 할 사람들을 짚어 주세요.
      opening_line: 상상해 봐요, 금요일마다 사무실에 강아지라니! 괜찮죠?
      model_answers:
        - 강아지가 있으면 스트레스가 줄어드니까 좋은 생각 같아요. 그래도 우리 층에 알레르기 있는 사람이 있는지 먼저 물어보세요.
        - 솔직히 잘 안 될 것 같아요. 개가 짖으면 집중하기 어렵잖아요. 개를 정말 무서워하는 사람도 있어서 공평하지 않을 거예요.
