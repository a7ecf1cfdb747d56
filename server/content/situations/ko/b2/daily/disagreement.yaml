skill: ko-b2-disagreement
goal: daily
situations:
  - id: ko-b2-daily-borrow-to-invest
    title: 빚내서 투자하겠다고?
    icon: stats-chart
    register: casual
    partner: 오랜 친구
    prompt: 오랜 친구가 대출을 받아 한 회사의 주식에 전부 넣겠대요. 돈을 모으고 싶은 마음은 인정하되 반말로 반대하세요. 위험을 설명하고 다른 방법을 권하세요.
    opening_line: 월급만 모아서 언제 집을 사? 이번엔 진짜 확실하대.
    objectives:
      - label: { en: Acknowledge the feeling, ko: 마음 알아주기 }
        phrases: [$acknowledgement, 모으고 싶다]
        follow_up: 너도 답답하지 않아?
      - label: { en: Explain the risk, ko: 위험 설명하기 }
        phrases: [빚, 이자, 떨어지다, 손해, 위험, 망하다, 폭락, 갚다, 날리다, 대출 ... 남다|갚다|투자|주식, 돈|다|전부|원금 잃다, 잃으면|잃을]
        follow_up: 설마 잘못될 일이 있겠어?
      - label: { en: Suggest another way, ko: 다른 방법 권하기 }
        phrases: [$alternative, 적금, 여윳돈, 조금씩, 나누다, 분산, 저축, 펀드, 소액, 예금, 적은 돈]
        follow_up: 이거 말고 돈 모을 방법이 있어?
    model_answers:
      - 월급만으로는 답답한 건 나도 이해해. 그래도 주식에 확실한 게 어디 있어? 떨어지면 돈은 없어지고 빚만 남잖아. 차라리 여윳돈으로 조금씩 해 보는 게 낫지 않을까?
      - 집값 생각하면 네 말도 맞긴 한데 난 반대야. 주가가 어떻게 되든 이자는 매달 나가잖아. 대출을 받기보다는 있는 돈을 여러 군데에 나눠서 넣어 봐.
    translation:
      title: Borrowing to invest
      prompt: An old friend plans to take a loan and put it all into one stock. Acknowledge the wish to get ahead but disagree. Explain the risk and suggest another way. Use casual speech (반말).
      opening_line: When will I ever buy a home on a salary? They say this one's a sure thing.
      model_answers:
        - I get how frustrating it is to rely on a salary alone. But what stock is ever sure? If it falls, you're left with just debt. Wouldn't it be better to start small with spare money?
        - Given house prices you have a point, but I'm against it. Interest is due monthly whatever the shares do. Rather than borrow, spread what you have.

  - id: ko-b2-daily-playground-parking
    title: 놀이터를 주차장으로
    icon: car
    register: formal
    partner: 입주자 대표
    prompt: 아파트 주민 회의에서 놀이터를 없애고 주차장을 만들자는 안이 나왔습니다. 주차 문제는 인정하면서 격식 있게 반대하고, 근거와 대안을 말하세요.
    opening_line: 주차난이 심각하니 놀이터 자리에 주차장을 만들자는 안입니다. 다른 의견 있으십니까?
    objectives:
      - label: { en: Acknowledge the problem, ko: 문제 인정하기 }
        phrases: [$acknowledgement, 주차 어렵다|불편|부족]
        follow_up: 주차가 불편하지 않으십니까?
      - label: { en: Give a counter-argument, ko: 반대 근거 대기 }
        phrases: [아이, 어린이, 안전, 놀다, 집값, 공간, 가족, 주민]
        follow_up: 놀이터가 꼭 있어야 합니까?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 공영, 빌리다, 등록, 제한, 지하, 공터, 근처, 유료, 이중]
        follow_up: 그럼 차는 어디에 댑니까?
    model_answers:
      - 주차 문제가 심각하다는 데에는 저도 공감합니다. 하지만 놀이터가 없어지면 아이들이 찻길에서 놀게 되지 않겠습니까? 차라리 옆 상가 주차장을 야간에 빌리는 것이 어떻겠습니까?
      - 저도 밤마다 자리를 찾느라 고생해서 그 취지는 이해합니다. 그렇지만 겨우 열 대를 더 대려고 어린이 공간을 없애는 것은 반대입니다. 우선 외부 차량부터 제한했으면 합니다.
    translation:
      title: Playground or car park?
      prompt: A residents' meeting proposes replacing the playground with parking. Accept that parking is a problem, disagree formally, and give a reason and an alternative.
      opening_line: The parking shortage is severe, so the motion is to turn the playground into a car park. Any other views?
      model_answers:
        - I agree parking is a serious problem. But without the playground, won't children end up playing in the road? How about renting the shops' car park at night instead?
        - I hunt for a space every night, so I understand the aim. But I oppose removing the children's area for just ten cars. I'd like to restrict outside vehicles first.

  - id: ko-b2-daily-more-academies
    title: 학원을 더 보내자고?
    icon: school
    register: casual
    partner: 배우자
    prompt: 배우자가 여덟 살 아이를 학원 두 곳에 더 보내자고 해요. 걱정하는 마음은 인정하되 반말로 반대하세요. 이유를 대고 대안을 제안하세요.
    opening_line: 다른 애들은 다 다닌대. 우리 애만 뒤처지면 어떡해?
    objectives:
      - label: { en: Acknowledge the worry, ko: 걱정 인정하기 }
        phrases: [$acknowledgement, 걱정 되다]
        follow_up: 당신은 걱정도 안 돼?
      - label: { en: Give a counter-argument, ko: 반대 이유 대기 }
        phrases: [지치다, 피곤, 스트레스, 놀다, 싫어하다, 흥미, 학원비, 어리다, 힘들다, 부담, 쉬다, 잠, 돈]
        follow_up: 두 군데 더 보낸다고 무슨 문제 있겠어?
      - label: { en: Offer an alternative, ko: 대안 제안하기 }
        phrases: [집에서, 물어보다, 도서관, 하나만, 원하다, 나중, 학습지, 차라리|대신|보다는|우선|일단|어때|어떨까|낫다, -자, -면 좋겠]
        follow_up: 그럼 그냥 두자고?
    model_answers:
      - 불안한 마음은 나도 이해해. 그런데 지금도 피곤해하는데 더 보내면 오히려 공부를 싫어하게 되지 않을까? 차라리 저녁마다 우리가 집에서 같이 책을 읽어 주자.
      - 당신이 걱정하는 것도 이해하지만 이제 겨우 여덟 살이잖아. 학원을 더 다니면 놀 시간도 없어. 우리끼리 정하기보다는 뭘 배우고 싶은지 애한테 먼저 물어보자.
    translation:
      title: Yet more after-school classes
      prompt: Your spouse wants to send your eight-year-old to two more after-school academies. Acknowledge the worry but disagree. Give a reason and offer an alternative. Use casual speech (반말).
      opening_line: All the other children go. What if ours falls behind?
      model_answers:
        - I understand the anxiety. But she's tired already, so wouldn't more just put her off studying? Let's read with her at home each evening instead.
        - I understand why you're worried, but he's only eight. With more classes he'll have no time to play. Rather than decide for him, let's ask what he wants to learn.

  - id: ko-b2-daily-one-meal-diet
    transfer_of: ko-b2-daily-borrow-to-invest
    title: 하루 한 끼 다이어트
    icon: nutrition
    register: polite
    partner: 운동 모임 회원
    prompt: 운동 모임 회원이 한 달 동안 하루에 고구마 하나만 먹겠대요. 목표는 인정하면서 정중하게 반대하고, 걱정되는 점과 더 나은 방법을 말하세요.
    opening_line: 결혼식까지 십 킬로 빼야 해요. 굶는 게 제일 빠르잖아요.
    objectives:
      - label: { en: Acknowledge the goal, ko: 목표 인정하기 }
        phrases: [$acknowledgement, 빼고 싶다]
        follow_up: 제가 왜 이렇게 급한지 아시죠?
      - label: { en: Say what worries you, ko: 걱정되는 점 말하기 }
        phrases: [건강, 근육, 요요, 쓰러지다, 영양, 어지럽다, 다시 찌다, 몸, 위험, 해롭다, 기운, 병]
        follow_up: 한 달인데 무슨 일 있겠어요?
      - label: { en: Suggest a better way, ko: 더 나은 방법 권하기 }
        phrases: [$alternative, 단백질, 세 끼, 식단, 줄이다, 운동, 골고루, 천천히, 채소]
        follow_up: 그럼 어떻게 빼요?
    model_answers:
      - 결혼식을 앞두고 마음이 급한 건 이해해요. 하지만 그렇게 굶으면 근육부터 빠지고 식 당일에 쓰러지지 않을까요? 차라리 세 끼를 조금씩 드시면서 저랑 같이 운동해요.
      - 빨리 빼고 싶은 마음은 알겠어요. 그렇지만 영양이 부족하면 피부도 상하고 금방 요요가 와요. 무조건 굶기보다는 야식을 끊고 단백질 위주로 식단을 짜 보세요.
    translation:
      title: The one-meal diet
      prompt: Someone in your exercise group plans to eat one sweet potato a day for a month. Acknowledge the goal but disagree politely, and say what worries you and what would work better.
      opening_line: I have to lose ten kilos before my wedding. Starving myself is the quickest way.
      model_answers:
        - I understand the hurry. But starve like that and you'll lose muscle first, and what if you faint on the day? Eat three small meals and exercise with me instead.
        - I can see why you want to lose it fast. But poor nutrition harms your skin and the weight soon returns. Rather than starve, cut late snacks and build meals round protein.

  - id: ko-b2-daily-no-kids-zone
    transfer_of: ko-b2-daily-playground-parking
    title: 노키즈존 논쟁
    icon: hand-left
    register: polite
    partner: 독서 모임 회원
    prompt: 독서 모임 회원이 모든 카페가 아이의 출입을 금지해야 한다고 주장해요. 그 불편은 인정하면서 정중하게 반대하고, 근거와 다른 해결책을 말하세요.
    opening_line: 어제도 애들이 뛰어다녀서 한 줄도 못 읽었어요. 카페는 다 노키즈존이어야 해요.
    objectives:
      - label: { en: Acknowledge the annoyance, ko: 불편 인정하기 }
        phrases: [$acknowledgement, 시끄럽다]
        follow_up: 시끄러운 건 사실이잖아요?
      - label: { en: Give a counter-argument, ko: 반대 근거 대기 }
        phrases: [차별, 부모, 모든 아이, 일부, 어른, 배우다, 갈 곳, 권리, 가족, 불공평, 조용한 아이]
        follow_up: 노키즈존으로 해도 문제 될 건 없잖아요?
      - label: { en: Offer another solution, ko: 다른 해결책 말하기 }
        phrases: [$alternative, 공간, 구역, 규칙, 시간대, 주의, 따로, 안내, 매너, 일부 카페]
        follow_up: 그럼 어떻게 해결해요?
    model_answers:
      - 책 읽을 때 시끄러우면 짜증 나는 건 저도 공감해요. 하지만 일부 때문에 모든 아이를 막는 건 차별 아닐까요? 차라리 조용한 구역을 따로 만드는 게 좋겠어요.
      - 그 말씀도 일리가 있지만 제 생각은 좀 달라요. 큰 소리로 통화하는 어른도 많고, 부모들은 갈 곳이 없어지잖아요. 나이로 막기보다는 누구든 떠들지 못하게 규칙을 정하면 어떨까요?
    translation:
      title: Child-free cafés
      prompt: A book club member says all cafés should ban children. Acknowledge the annoyance but disagree politely, and give a reason and another solution.
      opening_line: Children ran about yesterday and I couldn't read a line. Every café should be child-free.
      model_answers:
        - I do sympathise; noise is irritating when you read. But isn't it discrimination to bar all children because of a few? A separate quiet area would be better.
        - You have a point, but I see it differently. Plenty of adults shout into phones, and parents would have nowhere to go. Rather than ban by age, why not make a rule against noise for everyone?

  - id: ko-b2-daily-move-to-country
    transfer_of: ko-b2-daily-more-academies
    title: 당장 시골로 가겠다는 형
    icon: leaf
    register: casual
    partner: 친형
    prompt: 형이 회사를 그만두고 전 재산으로 시골에 땅을 사서 농사를 짓겠대요. 지친 마음은 인정하되 반말로 반대하고, 현실적인 문제와 대안을 말하세요.
    opening_line: 도시 생활 지긋지긋해. 다음 달에 바로 내려갈 거야.
    objectives:
      - label: { en: Acknowledge the feeling, ko: 마음 알아주기 }
        phrases: [$acknowledgement, 지치다]
        follow_up: 내가 얼마나 지쳤는지 알지?
      - label: { en: Name the practical problem, ko: 현실적인 문제 말하기 }
        phrases: [농사, 수입, 경험, 재산, 돈, 실패, 힘들다, 위험, 생활비, 어렵다]
        follow_up: 농사가 뭐 그렇게 어렵겠어?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 주말농장, 휴직, 한 달 살기, 빌리다, 체험, 교육, 배우다, 천천히, 준비]
        follow_up: 그럼 계속 이렇게 살라고?
    model_answers:
      - 형이 많이 지친 건 알아. 그래도 농사를 한 번도 안 지어 봤는데 전 재산을 거는 건 무리 아닐까? 차라리 휴직하고 몇 달만 살아 보는 게 어때?
      - 지쳐서 떠나고 싶은 마음은 이해하지만 농사는 처음 몇 년 동안 수입이 거의 없대. 쉬러 갔다가 오히려 더 고생할까 봐 걱정돼. 땅을 사기보다는 작은 밭을 빌려서 시작해 봐.
    translation:
      title: Your brother's country dream
      prompt: Your older brother wants to quit and spend all his savings on farmland. Acknowledge his exhaustion but disagree, and give a practical problem and an alternative. Use casual speech (반말).
      opening_line: I'm sick of the city. I'm moving down next month.
      model_answers:
        - I know you're worn out. But you've never farmed, so isn't staking everything too much? Why not take leave and live there a few months instead?
        - I understand you're tired and want to get away, but they say farming brings in hardly any income for the first few years. I worry you'll go there to rest and end up having a harder time. Start by renting a small plot rather than buying land.
