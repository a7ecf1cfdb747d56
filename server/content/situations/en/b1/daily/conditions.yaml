skill: en-b1-conditions
goal: daily
situations:
  - id: en-b1-daily-maybe-friday-concert
    title: Maybe on Friday
    icon: musical-notes
    register: casual
    partner: Friend
    prompt: A friend invites you to a concert on Friday at seven. You can go only if your meeting ends by six. Otherwise, you could meet her for a drink afterward. Explain the condition, give your backup plan, and say when you will know.
    opening_line: I need to know about Friday. Are you in or not?
    objectives:
      - label: { en: Explain the condition, ko: 조건 설명하기 }
        phrases: [meeting]
        follow_up: Are you busy on Friday evening?
      - label: { en: Give your backup plan, ko: 차선책 말하기 }
        phrases: [drink|afterward|afterwards|beer|bar, after concert|show]
        follow_up: And if you can't make it?
      - label: { en: Say when you will know, ko: 언제 알 수 있는지 말하기 }
        phrases: [know|text|tell|call|message|confirm]
        follow_up: When can you tell me for sure?
    model_answers:
      - I'll come if my meeting ends by six. If it runs late, I can meet you for a drink afterward. I'll let you know by five on Friday.
      - It depends on a meeting at work. I should be there unless it goes past six. If it does, let's get a beer after the show. I'll text you on Friday afternoon.
    translation:
      title: 금요일에 갈 수 있을까
      prompt: 친구가 금요일 7시 콘서트에 가자고 해요. 회의가 6시까지 끝나야 갈 수 있고, 못 가면 공연 후에 한잔하러 만날 수 있어요. 조건과 차선책, 언제 알 수 있는지 말하세요.
      opening_line: 금요일 어떻게 할지 알려 줘. 갈 거야, 말 거야?
      model_answers:
        - 회의가 6시까지 끝나면 갈게. 늦어지면 공연 끝나고 한잔하러 만나면 되고. 금요일 5시까지는 알려 줄게.
        - 회사 회의에 달렸어. 6시만 안 넘기면 갈 수 있을 거야. 넘기면 공연 끝나고 맥주 마시자. 금요일 오후에 문자 할게.

  - id: en-b1-daily-babysitter-notes
    title: Notes for the babysitter
    icon: happy
    register: polite
    partner: Babysitter
    prompt: You are going out, and your son has a slight cold. He can have a banana if he is hungry, and a story helps if he wakes up. You want a call if he gets a fever. Tell the babysitter what to do in each case.
    opening_line: Is there anything I should know before you leave?
    objectives:
      - label: { en: Say what to do if he is hungry, ko: 배고플 때 할 일 말하기 }
        phrases: [banana|hungry]
        follow_up: Can he have a snack?
      - label: { en: Say what to do if he wakes up, ko: 깼을 때 할 일 말하기 }
        phrases: [story|book|read]
        follow_up: What if he wakes up?
      - label: { en: Say when to call, ko: 언제 전화할지 말하기 }
        phrases: [fever|temperature]
        follow_up: When should I call you?
    model_answers:
      - If he gets hungry, you can give him a banana. If he wakes up, a story will usually help. He has a cold, so please call me if he gets a fever.
      - He might wake up because of his cold. In that case, just read to him. There are bananas in case he's hungry. You don't need to call unless his temperature goes up.
    translation:
      title: 베이비시터에게 남기는 당부
      prompt: 외출하려는데 아들이 가벼운 감기에 걸렸어요. 배고프면 바나나를 줘도 되고, 깨면 책을 읽어 주면 돼요. 열이 나면 전화해 줬으면 해요. 베이비시터에게 각 경우에 할 일을 말하세요.
      opening_line: 나가시기 전에 제가 알아 둘 게 있을까요?
      model_answers:
        - 배고파하면 바나나를 주셔도 돼요. 깨면 보통 책을 읽어 주면 괜찮아져요. 감기에 걸렸으니까 열이 나면 전화 주세요.
        - 감기 때문에 깰 수도 있어요. 그러면 그냥 책을 읽어 주세요. 배고파할 수도 있어서 바나나도 준비해 뒀어요. 열이 오르지 않으면 전화 안 하셔도 돼요.

  - id: en-b1-daily-lottery-daydream
    title: If you won the lottery
    icon: ticket
    register: casual
    partner: Friend
    prompt: You and a friend have just bought lottery tickets for fun. Imagine winning. Say what you would buy first, whether you would keep working, and who you would share the money with.
    opening_line: Ten million dollars! What would you do if you won?
    objectives:
      - label: { en: Say what you would buy, ko: 살 것 말하기 }
        phrases: [buy|house|apartment|car|van|boat]
        follow_up: What would you get first?
      - label: { en: Say if you would keep working, ko: 일을 계속할지 말하기 }
        phrases: [quit|retire|job, keep|stop|continue|still work]
        follow_up: Would you go to work on Monday?
      - label: { en: Say who you would share with, ko: 나눌 사람 말하기 }
        phrases: [share|donate|charity, give|rest|half|some ... $family|friend|you]
        follow_up: Would you share it with anyone?
    model_answers:
      - If I won, I'd buy a house by the ocean. I wouldn't quit my job, because I'd get bored. And I'd give half of the money to my parents.
      - I'd stop working the next day if I had that much! First I'd get a camper van, and then I'd share the rest with my sisters. You might get some, too.
    translation:
      title: 복권에 당첨된다면
      prompt: 친구와 재미로 복권을 샀어요. 당첨됐다고 상상해 보세요. 무엇을 가장 먼저 살지, 일을 계속할지, 누구와 돈을 나눌지 말하세요.
      opening_line: 천만 달러래! 당첨되면 뭐 할 거야?
      model_answers:
        - 당첨되면 바닷가에 집을 살 거야. 심심할 테니까 일은 안 그만두고, 돈의 절반은 부모님께 드릴래.
        - 그만큼 있으면 다음 날 바로 일 그만두지! 먼저 캠핑카를 사고 나머지는 언니들이랑 나눌 거야. 너한테도 좀 줄지도 몰라.

  - id: en-b1-daily-renew-the-lease
    transfer_of: en-b1-daily-maybe-friday-concert
    title: Staying another year?
    icon: key
    register: polite
    partner: Landlord
    prompt: Your landlord asks whether you will renew your lease. You will stay if the rent doesn't go up, but your company may move you to another city. Explain the two things your decision depends on, and say when you can give an answer.
    opening_line: Your lease ends in May. Are you planning to stay?
    objectives:
      - label: { en: Give the condition about rent, ko: 월세 조건 말하기 }
        phrases: [rent|price]
        follow_up: Is the rent a concern?
      - label: { en: Mention the possible move, ko: 발령 가능성 말하기 }
        phrases: [company|transfer|job|city|office]
        follow_up: Is there any other reason you might leave?
      - label: { en: Say when you can answer, ko: 언제 답할지 말하기 }
        phrases: [know|answer|tell|decide|confirm & $month|week|month|$weekday|soon]
        follow_up: When will you know?
    model_answers:
      - I'll stay if the rent doesn't go up. But my company might send me to another city, and then I'd have to leave. I can give you an answer next month.
      - I'd love to, as long as the rent stays the same. It also depends on my job, because I may be transferred. I should know by the end of March.
    translation:
      title: 1년 더 사실 건가요?
      prompt: 집주인이 재계약할지 물어요. 월세가 오르지 않으면 계속 살 생각이지만 회사에서 다른 도시로 발령을 낼 수도 있어요. 두 가지 조건을 설명하고 언제 답할 수 있는지 말하세요.
      opening_line: 계약이 5월에 끝나는데 계속 사실 건가요?
      model_answers:
        - 월세가 안 오르면 계속 살 거예요. 그런데 회사에서 다른 도시로 보낼 수도 있고, 그러면 나가야 해요. 다음 달에 답을 드릴 수 있어요.
        - 월세만 그대로라면 그러고 싶어요. 전근 갈 수도 있어서 회사 사정에도 달려 있어요. 3월 말까지는 알게 될 거예요.

  - id: en-b1-daily-lend-your-car
    transfer_of: en-b1-daily-babysitter-notes
    title: Yes, on two conditions
    icon: speedometer
    register: casual
    partner: Younger cousin
    prompt: Your cousin wants to borrow your car on Saturday. You don't mind, but you need it back by six and you want the tank filled. Give him your conditions, and tell him what to do if he has an accident.
    opening_line: Please? It's only for one day, and I'll be really careful.
    objectives:
      - label: { en: Say when you need it back, ko: 반납 시간 말하기 }
        phrases: [six]
        follow_up: Can I keep it until late?
      - label: { en: Give the condition about fuel, ko: 주유 조건 말하기 }
        phrases: [tank|gas|fuel|fill|petrol]
        follow_up: What about gas?
      - label: { en: Say what to do in an accident, ko: 사고 시 할 일 말하기 }
        phrases: [accident|crash|police, call ... insurance, anything|something happen]
        follow_up: What if something goes wrong?
    model_answers:
      - You can take it as long as you bring it back by six and fill the tank. If you have an accident, call me first, and I'll contact the insurance company.
      - Okay, but only if you're back by six. And I won't lend it to you again unless you put gas in it. If anything happens, stop and call me immediately.
    translation:
      title: 조건 두 가지
      prompt: 사촌 동생이 토요일에 차를 빌려 달래요. 빌려주는 건 괜찮지만 6시까지 돌려받아야 하고 기름도 채워 왔으면 해요. 조건을 말하고, 사고가 나면 어떻게 할지 알려 주세요.
      opening_line: 제발, 응? 딱 하루만. 진짜 조심할게.
      model_answers:
        - 6시까지 가져오고 기름만 채워 오면 가져가도 돼. 사고가 나면 나한테 먼저 전화해. 내가 보험사에 연락할게.
        - 좋아, 대신 6시까지는 돌아와야 해. 기름 안 넣어 오면 다시는 안 빌려줄 거야. 무슨 일 생기면 차 세우고 바로 전화해.

  - id: en-b1-daily-life-in-the-country
    transfer_of: en-b1-daily-lottery-daydream
    title: Life in the countryside
    icon: flower
    register: casual
    partner: Friend
    prompt: You and a friend are driving past some beautiful farms. Imagine living there. Say what you would do every day, what you would miss about the city, and what it would take for you to really move.
    opening_line: Look at that farmhouse. Could you ever live out here?
    objectives:
      - label: { en: Say what you would do, ko: 매일 할 일 말하기 }
        phrases: [grow|garden|vegetable|farm|chicken|walk|plant|animal|dog|fishing|hike]
        follow_up: How would you spend your days?
      - label: { en: Say what you would miss, ko: 무엇이 그리울지 말하기 }
        phrases: [miss]
        follow_up: Wouldn't you miss anything?
      - label: { en: Give your condition for moving, ko: 이사 조건 말하기 }
        phrases: [move & $condition, remote|remotely|retire|internet, work from home]
        follow_up: What would make you actually do it?
    model_answers:
      - If I lived here, I'd grow my own vegetables and go for a walk every morning. I'd miss food delivery, though. I'd only move if I could work from home.
      - I'd probably keep chickens and spend all day in the garden, but I'd miss my friends. I wouldn't move unless there was a good hospital nearby.
    translation:
      title: 시골에 산다면
      prompt: 친구와 차를 타고 아름다운 농장 옆을 지나고 있어요. 그곳에 산다고 상상해 보세요. 매일 무엇을 할지, 도시 생활에서 무엇이 그리울지, 어떤 조건이면 정말 이사할지 말하세요.
      opening_line: 저 농가 좀 봐. 이런 데서 살 수 있겠어?
      model_answers:
        - 여기 살면 채소를 직접 기르고 매일 아침 산책할 거야. 배달 음식은 그립겠지만. 이사는 재택근무가 돼야 할 수 있을 것 같아.
        - 아마 닭을 키우고 하루 종일 텃밭에 있겠지. 그래도 친구들은 보고 싶을 거야. 근처에 좋은 병원이 없으면 이사는 안 할래.
