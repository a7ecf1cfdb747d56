skill: en-b2-disagree-politely
goal: daily
situations:
  - id: en-b2-daily-savings-in-one-stock
    title: All his savings in one stock
    icon: trending-up
    register: casual
    partner: Old friend
    prompt: Your friend wants to put all his savings into one stock that has doubled this year. He needs that money for his wedding next spring. Show that you see the attraction, argue against the plan, and suggest something safer.
    opening_line: This stock just keeps going up. I'd be stupid not to go all in, right?
    objectives:
      - label: { en: Show that you see the attraction, ko: 끌리는 점 인정하기 }
        phrases: [$acknowledgement]
        follow_up: Have you seen how much it's gone up?
      - label: { en: Argue against the plan, ko: 반론 펴기 }
        phrases: [wedding|crash|risky|guarantee|married, lose everything|it|money|savings]
        follow_up: What could possibly go wrong?
      - label: { en: Suggest something safer, ko: 더 안전한 방법 제안하기 }
        phrases: [small|little part|amount|portion, percent|diversify|spread|fund|bank|deposit|tenth, afford to lose]
        follow_up: Well, what would you do with the money?
    model_answers:
      - I can see why you're tempted, but I really don't think it's a good idea. A stock that doubles can fall just as fast, and you need that money for the wedding. Why not invest ten percent and leave the rest alone?
      - I can see the attraction, but I'm not so sure about the timing. If it crashes just before the wedding, you won't have time to wait for it to recover. Only put in what you can afford to lose.
    translation:
      title: 전 재산을 한 종목에
      prompt: 친구가 올해 두 배 오른 주식 하나에 저축을 전부 넣으려 해요. 내년 봄 결혼에 써야 할 돈이에요. 끌리는 마음은 인정하되 반론을 펴고 더 안전한 방법을 제안하세요.
      opening_line: 이 주식 계속 오르기만 해. 전부 안 넣으면 바보지, 안 그래?
      model_answers:
        - 솔깃한 건 알겠는데 아무래도 좋은 생각은 아닌 것 같아. 두 배 오른 주식은 그만큼 빨리 떨어질 수도 있고 그 돈은 결혼에 써야 하잖아. 10퍼센트만 투자하고 나머지는 그냥 두는 게 어때?
        - 끌리는 건 알겠는데 지금이 그럴 때인지는 모르겠어. 결혼 직전에 폭락하면 회복을 기다릴 시간이 없잖아. 잃어도 되는 만큼만 넣어.

  - id: en-b2-daily-garden-into-parking
    title: Pave over the garden?
    icon: leaf
    register: polite
    partner: Chair of the residents' meeting
    prompt: At a residents' meeting, the chair proposes turning the shared garden into parking. Parking really is tight, but the garden is the only place for children to play, and the office next door has empty spaces at night. Acknowledge the problem, object, and offer an alternative.
    opening_line: That gives us twelve more spaces. I assume nobody objects?
    objectives:
      - label: { en: Acknowledge the problem, ko: 문제 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You do know how bad the parking is, don't you?
      - label: { en: Give your objection, ko: 반대 이유 말하기 }
        phrases: [child|play|green]
        follow_up: Is there any reason to keep the garden?
      - label: { en: Offer an alternative, ko: 대안 내기 }
        phrases: [office|rent, next door]
        follow_up: Where else could we put the cars?
    model_answers:
      - Actually, I do have a concern. I agree that parking is a real problem, but the garden is the only safe place our children have to play. The office next door is empty at night, so couldn't we ask about renting their spaces?
      - I understand the frustration. I circle the block looking for a space most evenings myself. Even so, I'm afraid I have to disagree. Once our only green space is gone, we'll never get it back. Before we decide, let's ask the office next door if we can park there at night.
    translation:
      title: 정원을 주차장으로?
      prompt: 입주민 회의에서 회장이 공용 정원을 주차장으로 바꾸자고 해요. 주차난은 사실이지만 정원은 아이들이 놀 유일한 공간이고, 옆 사무실 건물은 밤에 주차장이 비어요. 문제를 인정하고, 반대하고, 대안을 내세요.
      opening_line: 그러면 주차 공간이 열두 자리 늘어납니다. 반대하시는 분 없죠?
      model_answers:
        - 사실 걱정되는 점이 있습니다. 주차가 정말 문제라는 데는 동의하지만 정원은 아이들이 안전하게 놀 수 있는 유일한 곳이에요. 옆 사무실은 밤에 비니까 그쪽 주차장을 빌릴 수 있는지 물어보면 어떨까요?
        - 저도 저녁마다 주차할 자리를 찾아 동네를 빙빙 도니까 답답하신 건 이해합니다. 그래도 반대해야겠어요. 하나뿐인 녹지는 한번 없애면 되찾을 수 없습니다. 결정하기 전에 옆 사무실에 밤에 주차해도 되는지 물어보죠.

  - id: en-b2-daily-fourth-after-school-class
    title: One class too many
    icon: school
    register: casual
    partner: Your spouse
    prompt: Your spouse wants to sign your eight-year-old daughter up for a fourth after-school class, so that she won't fall behind in math. She is already tired and has no time to play. Acknowledge the worry, explain why you disagree, and suggest another approach.
    opening_line: All her friends are going. We can't let her fall behind.
    objectives:
      - label: { en: Acknowledge the worry, ko: 걱정에 공감하기 }
        phrases: [$acknowledgement]
        follow_up: You're worried about her math too, aren't you?
      - label: { en: Explain why you disagree, ko: 반대 이유 설명하기 }
        phrases: [play|stress|pressure, burn out, she|daughter|child ... tired|exhausted, too much, only eight]
        follow_up: What's the harm in one more class?
      - label: { en: Suggest another approach, ko: 다른 방법 제안하기 }
        phrases:
          - home|myself|swap|replace|drop
          - ask|talk ... teacher|her
          - help|teach|study|practise ... her|together|ourselves|weekend
          - tutor|app|game|wait
        follow_up: So what do we do about math?
    model_answers:
      - I know you want the best for her, and so do I. But she's already exhausted, and I'm not sure another class would help if she can't keep her eyes open. What if I did twenty minutes of math with her at home?
      - I understand the worry, but I don't think we should copy the other parents. She's eight, and she needs time to play. If math really is the priority, let's drop one of the other classes instead of adding a fourth.
    translation:
      title: 학원 하나 더?
      prompt: 배우자가 여덟 살 딸이 수학에서 뒤처질까 봐 학원을 하나 더 보내자고 해요. 벌써 네 번째 학원이에요. 아이는 이미 지쳐 있고 놀 시간도 없어요. 걱정에 공감하고, 반대하는 이유를 설명하고, 다른 방법을 제안하세요.
      opening_line: 친구들은 다 다녀. 우리 애만 뒤처지게 할 순 없잖아.
      model_answers:
        - 당신이 아이를 위해서 그러는 거 알아. 나도 그래. 그런데 벌써 지쳐서 꾸벅꾸벅 조는 애한테 학원을 하나 더 보낸다고 도움이 될지 모르겠어. 내가 집에서 20분씩 수학을 봐 주면 어떨까?
        - 걱정은 이해하지만 다른 부모들을 따라 할 필요는 없다고 생각해. 여덟 살이면 놀 시간이 필요해. 정말 수학이 우선이면 학원을 넷으로 늘리지 말고 다른 학원 하나를 빼자.

  - id: en-b2-daily-nothing-but-juice
    transfer_of: en-b2-daily-savings-in-one-stock
    title: A month of nothing but juice
    icon: nutrition
    register: casual
    partner: Friend at the gym
    prompt: After watching a video, a friend plans to live on juice for a month to get healthy. She also trains four times a week. Support her goal, challenge the method with a reason, and suggest a more realistic one.
    opening_line: The guy in the video lost ten kilos. It obviously works!
    objectives:
      - label: { en: Support her goal, ko: 목표 응원하기 }
        phrases: [$acknowledgement, great|good that|you, support|admire]
        follow_up: It's good that I'm doing something about my health, right?
      - label: { en: Challenge the method, ko: 방법에 반대하기 }
        phrases: [protein|muscle|energy|dizzy|nutrient|faint|sugar|dangerous, gain|put ... back]
        follow_up: You don't see anything wrong with it, do you?
      - label: { en: Suggest a realistic method, ko: 현실적인 방법 제안하기 }
        phrases: [balanced|meal|breakfast|dietitian|nutritionist|doctor|snack|portion, cut out|down]
        follow_up: What would you do, then?
    model_answers:
      - It's great that you want to get healthier, but I'm not convinced one video proves much. Juice has almost no protein, so you'd lose muscle and feel dizzy at the gym. Why not just have juice for breakfast and eat normally after that?
      - It's good that you're thinking about your health, and I can see why it's appealing, but I doubt he kept the weight off. You train four times a week, and you need energy for that. Honestly, cutting out late-night snacks would probably do you more good.
    translation:
      title: 한 달 내내 주스만
      prompt: 친구가 영상을 보고 건강을 위해 한 달간 주스만 마시겠대요. 운동도 일주일에 네 번 해요. 목표는 응원하되 이유를 들어 방법에 반대하고, 더 현실적인 방법을 제안하세요.
      opening_line: 영상에 나온 사람은 10킬로 뺐대. 효과는 확실해!
      model_answers:
        - 건강해지려는 건 좋은데 영상 하나로 증명이 되는지는 모르겠어. 주스엔 단백질이 거의 없어서 근육이 빠지고 운동하다 어지러울 거야. 주스는 아침에만 마시고 그 뒤엔 평소처럼 먹는 게 어때?
        - 건강을 챙기는 건 좋고 왜 끌리는지도 알겠는데 그 사람이 그 몸무게를 유지했을지는 의문이야. 넌 일주일에 네 번 운동하니까 에너지가 필요해. 솔직히 야식을 끊는 게 더 도움이 될걸.

  - id: en-b2-daily-feeding-street-cats
    transfer_of: en-b2-daily-garden-into-parking
    title: The cats behind the building
    icon: paw
    register: polite
    partner: Neighbor
    prompt: A neighbor wants to ban feeding street cats because of the mess. You think that hungry cats would tear open the trash bags, and you know that the city has a free neutering program. Acknowledge his complaint, counter his idea, and propose something else.
    opening_line: If people stop feeding them, the cats will leave. Will you sign my petition?
    objectives:
      - label: { en: Acknowledge his complaint, ko: 불만 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You've seen the mess, haven't you?
      - label: { en: Counter his idea, ko: 반론 펴기 }
        phrases: [trash|hungry|bin|starve]
        follow_up: A ban would solve the problem, wouldn't it?
      - label: { en: Propose something else, ko: 다른 방법 제안하기 }
        phrases:
          - neuter|neutering|programme|station|volunteer
          - feeding spot|area|place
          - one|single|fixed place|spot|area
        follow_up: Do you have a better idea?
    model_answers:
      - You're right that it's gotten messy back there, but I don't think a ban would make them leave. Hungry cats would just tear open the trash bags. The city has a free neutering program, so why don't we try that first?
      - I understand why you're fed up, but I'd rather not sign. My worry is that hungry cats would go through our garbage and make things worse. Wouldn't it be better to have one feeding spot, with volunteers who keep it clean?
    translation:
      title: 건물 뒤의 길고양이
      prompt: 이웃이 지저분하다며 길고양이 먹이 주기를 금지하자고 해요. 하지만 배고픈 고양이는 쓰레기봉투를 뜯을 것 같아요. 마침 시에서는 무료 중성화 사업을 하고 있어요. 불만은 인정하되 반론을 펴고 다른 방법을 제안하세요.
      opening_line: 먹이를 끊으면 고양이도 떠나요. 서명해 주시겠어요?
      model_answers:
        - 뒤쪽이 지저분해진 건 맞지만 금지한다고 고양이가 떠날 것 같진 않아요. 배고프면 쓰레기봉투를 뜯을 거예요. 시에서 무료 중성화 사업을 하니까 그것부터 해 보면 어떨까요?
        - 지긋지긋하신 건 이해하지만 서명은 어렵겠어요. 배고픈 고양이들이 쓰레기를 뒤져서 상황이 더 나빠질까 봐 걱정돼요. 급식소를 한 곳만 두고 자원봉사자가 깨끗이 관리하는 게 낫지 않을까요?

  - id: en-b2-daily-surprise-party-for-dad
    transfer_of: en-b2-daily-fourth-after-school-class
    title: A surprise party for Dad
    icon: balloon
    register: casual
    partner: Your sister
    prompt: Your sister wants a surprise party with eighty guests for your father's seventieth birthday. He hates being the center of attention and has always wanted a family trip. Show appreciation for her idea, say why you disagree, and suggest an alternative.
    opening_line: I've found the perfect hall. He's going to love it!
    objectives:
      - label: { en: Show appreciation, ko: 마음 알아주기 }
        phrases: [$acknowledgement, lovely|sweet|thoughtful|generous]
        follow_up: Don't you think he deserves something special?
      - label: { en: Say why you disagree, ko: 반대 이유 말하기 }
        phrases: [attention|embarrassed|uncomfortable|shy|crowd|spotlight|hate]
        follow_up: You do think he'll enjoy it, don't you?
      - label: { en: Suggest an alternative, ko: 대안 제안하기 }
        phrases: [trip|travel|holiday, small|quiet|family dinner]
        follow_up: What would you do instead?
    model_answers:
      - It's a lovely thought, and I know how much work you've put in. I'm just not sure he'd enjoy it, because he hates being the center of attention. He's always talked about a family trip, so how about spending the money on that?
      - I agree that turning seventy deserves something special, but don't you think eighty people would make him uncomfortable? He'd smile all night and secretly want to go home. I'd rather surprise him with tickets for a vacation with all of us.
    translation:
      title: 아버지를 위한 깜짝 파티
      prompt: 여동생이 아버지 칠순에 여든 명을 초대해 깜짝 파티를 열자고 해요. 아버지는 주목받는 걸 싫어하시고 늘 가족 여행을 바라셨어요. 그 마음은 알아주되 반대하는 이유를 말하고 대안을 제안하세요.
      opening_line: 딱 맞는 연회장을 찾았어. 아빠가 정말 좋아하실 거야!
      model_answers:
        - 마음이 참 예쁘고 네가 얼마나 애썼는지도 알아. 다만 아빠는 주목받는 걸 싫어하셔서 좋아하실지 모르겠어. 늘 가족 여행 이야기를 하셨으니까 그 돈을 거기에 쓰면 어때?
        - 칠순이니 특별해야 한다는 데는 동의하는데 여든 명이면 불편해하시지 않을까? 저녁 내내 웃고 계셔도 속으론 집에 가고 싶으실 거야. 차라리 다 같이 가는 여행 티켓으로 놀라게 해 드리고 싶어.
