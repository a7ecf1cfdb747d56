skill: en-b2-disagree-politely
goal: work
situations:
  - id: en-b2-work-skip-the-testing
    title: Launch now, test later?
    icon: bug
    register: polite
    partner: Product director
    prompt: Your director wants to skip the last two weeks of testing to launch before a competitor. You know that payments still fail for one user in twenty. Acknowledge her reasoning, push back with your own argument, and offer an alternative.
    opening_line: If we wait, they'll beat us to it. I say we launch on Monday.
    objectives:
      - label: { en: Acknowledge her reasoning, ko: 일리 있는 점 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You do see why speed matters, don't you?
      - label: { en: Give your counter-argument, ko: 반론 제시하기 }
        phrases: [payment|bug|fail|failure, one in twenty, five percent]
        follow_up: What's the worst that could happen?
      - label: { en: Offer an alternative, ko: 대안 제시하기 }
        phrases: [beta|pilot|announce|limited|soft, small group, one|another|extra week, fix ... first|before, few days]
        follow_up: What would you do instead?
    model_answers:
      - I understand why you want to be first, but I'm not convinced it's worth the risk. Payments still fail for one user in twenty, and those people won't come back. Could we release a beta to a small group on Monday instead?
      - That's a fair point about the competition. My concern is that the payment bug would earn us terrible reviews on day one, which is exactly what our competitor wants. What if we just announced the product on Monday and took a week to fix the bug?
    translation:
      title: 일단 출시하자고요?
      prompt: 이사님이 경쟁사보다 먼저 출시하려고 마지막 2주 테스트를 건너뛰자고 해요. 아직 스무 명 중 한 명은 결제에 실패해요. 이사님 말에도 일리가 있음을 인정하고, 근거를 들어 반대하고, 대안을 제시하세요.
      opening_line: 기다리면 선수를 뺏겨요. 월요일에 출시합시다.
      model_answers:
        - 먼저 내놓고 싶으신 건 이해하지만 위험을 감수할 만한지는 모르겠습니다. 아직 스무 명 중 한 명은 결제에 실패하고 그분들은 돌아오지 않을 거예요. 대신 월요일에 소수에게 베타로 공개하면 어떨까요?
        - 경쟁사에 대해서는 맞는 말씀입니다. 제가 걱정하는 건 결제 오류 때문에 첫날부터 악평을 받는 건데, 그게 바로 경쟁사가 바라는 일이죠. 월요일에는 발표만 하고 일주일 동안 오류를 고치면 어떨까요?

  - id: en-b2-work-cut-prices
    title: Twenty percent off everything
    icon: pricetag
    register: polite
    partner: Sales colleague
    prompt: A colleague proposes cutting all prices by 20 percent to win customers back. Your survey shows that they left because of slow delivery, not price. Acknowledge what is sensible in his idea, explain why you disagree, and propose something else.
    opening_line: It's simple. Lower the prices and they'll come back.
    objectives:
      - label: { en: Acknowledge his point, ko: 일리 있는 점 인정하기 }
        phrases: [$acknowledgement]
        follow_up: Everyone loves a discount, don't they?
      - label: { en: Explain why you disagree, ko: 반대 이유 설명하기 }
        phrases: [survey|slow|margin|profit, not ... price]
        follow_up: Is there any reason it wouldn't work?
      - label: { en: Propose something else, ko: 다른 안 제안하기 }
        phrases: [faster|speed|improve|invest|courier|express|fix|spend|focus|try & delivery|shipping|courier|logistics]
        follow_up: So what's your plan?
    model_answers:
      - You're right that a discount would get attention, but I'm not sure it solves the real problem. In our survey, most people said they left because delivery was slow. Wouldn't it be better to spend that money on faster shipping?
      - I agree that we need to act, but I see it a bit differently. Our survey shows that people left because of slow delivery, so a discount would just cut our profit. I'd rather keep prices where they are and try next-day delivery for three months.
    translation:
      title: 전 품목 20퍼센트 할인
      prompt: 동료가 고객을 되찾기 위해 전 품목 가격을 20퍼센트 내리자고 해요. 설문에 따르면 고객이 떠난 이유는 가격이 아니라 느린 배송이에요. 일리 있는 부분을 인정하고, 반대하는 이유를 설명하고, 다른 안을 내세요.
      opening_line: 간단해요. 가격을 내리면 돌아올 거예요.
      model_answers:
        - 할인이 눈길을 끈다는 건 맞지만 진짜 문제를 해결할지는 모르겠어요. 설문에서 대부분은 배송이 느려서 떠났다고 했거든요. 그 돈을 배송 속도를 높이는 데 쓰는 게 낫지 않을까요?
        - 뭔가 해야 한다는 데는 동의하지만 저는 조금 다르게 봐요. 설문을 보면 배송이 느려서 떠난 거라 할인해 봤자 이익만 줄어요. 가격은 그대로 두고 석 달간 익일 배송을 해 보는 게 좋겠어요.

  - id: en-b2-work-five-days-in-office
    title: Back to the office full-time
    icon: business
    register: polite
    partner: Department head
    prompt: Your department head wants everyone in the office five days a week to improve teamwork. Your team's output rose 15 percent with remote work, and two people would probably quit. Show that you understand his goal, argue against the plan, and suggest a compromise.
    opening_line: People just collaborate better in person. Surely you agree?
    objectives:
      - label: { en: Show that you understand, ko: 취지에 공감하기 }
        phrases: [$acknowledgement]
        follow_up: Don't you think teamwork has suffered?
      - label: { en: Argue against the plan, ko: 반론 펴기 }
        phrases: [fifteen|output|productivity|productive|quit|resign, lose ... people|staff|member]
        follow_up: What harm could it do?
      - label: { en: Suggest a compromise, ko: 절충안 제안하기 }
        phrases: [hybrid, two|three|fixed|certain|set days, twice a week]
        follow_up: What would you suggest, then?
    model_answers:
      - I agree that some conversations work better in person, but I'm not sure five days is the answer. Our output has risen fifteen percent since we went remote, and we could lose two good people. How about two fixed days together each week?
      - I can see where you're coming from, especially for new staff. However, the team has actually been more productive at home, and I worry that some would quit. A hybrid schedule might give you the teamwork without that cost.
    translation:
      title: 주 5일 출근 복귀
      prompt: 부서장이 팀워크를 위해 주 5일 출근을 원해요. 우리 팀은 재택근무로 성과가 15퍼센트 올랐고, 매일 출근하게 되면 두 명은 퇴사할 가능성이 커요. 취지를 이해한다고 밝히고, 반론을 펴고, 절충안을 제안하세요.
      opening_line: 얼굴을 봐야 협업이 잘되죠. 그렇게 생각하지 않아요?
      model_answers:
        - 직접 만나야 잘되는 대화가 있다는 데는 동의하지만 주 5일이 답인지는 모르겠습니다. 재택근무를 시작한 뒤 성과가 15퍼센트 올랐고, 자칫하면 좋은 인재 두 명을 잃을 수도 있어요. 매주 이틀을 정해 함께 출근하면 어떨까요?
        - 특히 신입 직원을 생각하면 무슨 말씀인지 압니다. 하지만 팀은 실제로 집에서 생산성이 더 높았고 그만두는 사람이 나올까 걱정돼요. 재택과 출근을 병행하면 그런 손실 없이 팀워크를 살릴 수 있을 겁니다.

  - id: en-b2-work-chatbot-for-phones
    transfer_of: en-b2-work-skip-the-testing
    title: Replacing the phone line
    icon: call
    register: polite
    partner: Clinic manager
    prompt: You work at a clinic's front desk. To save money, the manager wants to replace phone bookings with a chatbot. Over half of the patients are elderly. Acknowledge what is valid in her plan, explain your objection, and put forward another option.
    opening_line: The chatbot costs almost nothing, so we're dropping the phone line next month.
    objectives:
      - label: { en: Acknowledge what is valid, ko: 타당한 점 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You know how tight our budget is, don't you?
      - label: { en: Explain your objection, ko: 반대 이유 설명하기 }
        phrases: [elderly|older|senior|seventy, old people|patient]
        follow_up: Do you see any problem with it?
      - label: { en: Put forward another option, ko: 다른 방안 내기 }
        phrases: [keep ... phone|line, both|alongside|trial|gradually|morning]
        follow_up: What else can we do?
    model_answers:
      - I realize we need to cut costs, and younger patients would probably love the chatbot. But more than half of our patients are elderly, and I doubt they'd be able to use it. Could we keep the phone line open in the mornings at least?
      - It makes sense financially, but I'm afraid we'd lose more than we save. Many older people don't even have a smartphone, so they'd just go to another clinic. Why don't we run both for a few months and see who uses what?
    translation:
      title: 전화 대신 챗봇?
      prompt: 병원 접수처에서 일해요. 실장님이 비용을 아끼려고 전화 예약을 챗봇으로 바꾸려 해요. 환자의 절반 이상이 고령이에요. 타당한 점을 인정하고, 반대 이유를 설명하고, 다른 방안을 내세요.
      opening_line: 챗봇은 비용이 거의 안 드니까 전화는 다음 달에 없앨 거예요.
      model_answers:
        - 비용을 줄여야 하는 건 저도 알아요. 젊은 환자들은 좋아할 거고요. 하지만 환자 절반 이상이 고령이라 쓰실 수 있을지 의문이에요. 적어도 오전에는 전화 예약을 받으면 안 될까요?
        - 비용만 보면 맞는 말씀이지만 아끼는 것보다 잃는 게 많을까 봐 걱정돼요. 스마트폰조차 없는 어르신이 많아서 그냥 다른 병원으로 가실 거예요. 몇 달간 둘 다 운영해 보고 누가 뭘 쓰는지 보면 어떨까요?

  - id: en-b2-work-crowded-homepage
    transfer_of: en-b2-work-cut-prices
    title: Everything on the home page
    icon: desktop
    register: polite
    partner: Client
    prompt: You are a web designer. Your client wants all forty products on the home page so that nothing is missed. You know that the page would load slowly and overwhelm visitors. Acknowledge his aim, explain why you disagree, and suggest a better layout.
    opening_line: If people can't see a product, they won't buy it. Put them all on the home page.
    objectives:
      - label: { en: Acknowledge his aim, ko: 의도 존중하기 }
        phrases: [$acknowledgement]
        follow_up: You understand why I want people to see them all, don't you?
      - label: { en: Give your reasons, ko: 반대 이유 말하기 }
        phrases: [slow|slowly|load|overwhelm|confuse|cluttered|crowded, too many|much]
        follow_up: What's wrong with showing everything?
      - label: { en: Suggest a better layout, ko: 더 나은 구성 제안하기 }
        phrases: [bestseller|category|feature|menu|highlight|rotate|popular, top|best $number]
        follow_up: What would you put there?
    model_answers:
      - I completely understand that you want every product to be seen. The trouble is that forty photos would load slowly, and most visitors leave after a few seconds. I'd suggest featuring your six bestsellers, with clear categories underneath for everything else.
      - That's true up to a point, but I'm not sure more choice means more sales. When people feel overwhelmed, they tend to buy nothing at all. What if we highlighted a few items and rotated them every week?
    translation:
      title: 첫 화면에 전부 다
      prompt: 나는 웹 디자이너예요. 고객이 하나도 빠짐없이 보이도록 제품 마흔 개를 모두 첫 화면에 넣어 달래요. 그러면 로딩이 느리고 방문자가 질려 버려요. 의도를 존중하되 이유를 들어 반대하고 더 나은 구성을 제안하세요.
      opening_line: 안 보이면 안 사잖아요. 첫 화면에 전부 넣어 주세요.
      model_answers:
        - 모든 제품을 보여 주고 싶으신 마음은 충분히 이해합니다. 문제는 사진 마흔 장이면 로딩이 느리고 방문자 대부분이 몇 초 만에 나간다는 거예요. 인기 상품 여섯 개를 내세우고 나머지는 그 아래 카테고리로 정리하길 권해 드려요.
        - 어느 정도는 맞는 말씀이지만 선택지가 많다고 매출이 느는지는 모르겠어요. 너무 많다고 느끼면 아예 아무것도 안 사는 경향이 있거든요. 몇 개만 돋보이게 하고 매주 바꿔 주면 어떨까요?

  - id: en-b2-work-ranking-on-the-wall
    transfer_of: en-b2-work-five-days-in-office
    title: A leaderboard on the wall
    icon: podium
    register: polite
    partner: Fellow team leader
    prompt: Another team leader wants to post everyone's sales ranking on the wall to motivate them. You think that it would embarrass beginners and stop people from helping each other. Give her idea some credit, make your case against it, and offer another way to motivate the staff.
    opening_line: A little competition never hurt anyone. Are you with me?
    objectives:
      - label: { en: Give her idea some credit, ko: 좋은 점 인정하기 }
        phrases: [$acknowledgement]
        follow_up: Don't you think it would push people to sell more?
      - label: { en: Make your case against it, ko: 반대 근거 대기 }
        phrases: [embarrass|embarrassing|beginner|bottom|discourage|humiliate|morale, stop ... help|share, each other]
        follow_up: Where's the harm?
      - label: { en: Offer another way, ko: 다른 방법 제안하기 }
        phrases: [reward|bonus|prize|privately|praise|celebrate, team goal|target, top three|five]
        follow_up: How would you motivate them?
    model_answers:
      - I take your point that competition can be motivating, but I think it could backfire. Beginners would be embarrassed every day, and the top sellers would stop sharing tips. What about setting a team target, with a bonus for everyone if we hit it?
      - It might work for the top performers, and I like the idea of recognizing them. I just don't think anyone sells more after seeing their name at the bottom. I'd rather celebrate the top three and coach the others privately.
    translation:
      title: 벽에 붙인 실적 순위
      prompt: 다른 팀장이 동기 부여를 위해 전 직원의 판매 순위를 벽에 붙이자고 해요. 신입은 창피해하고 서로 돕지도 않게 될 것 같아요. 좋은 점을 인정하고, 반대 근거를 대고, 다른 동기 부여 방법을 제안하세요.
      opening_line: 경쟁 좀 한다고 해될 건 없잖아요. 찬성하죠?
      model_answers:
        - 경쟁이 동기가 될 수 있다는 건 알겠는데 역효과가 날 것 같아요. 신입들은 매일 창피할 거고 잘하는 사람들은 요령을 알려 주지 않을 거예요. 팀 목표를 세우고 달성하면 모두에게 보너스를 주는 건 어때요?
        - 잘하는 사람들에겐 통할 수 있고 성과를 인정해 주자는 건 좋아요. 다만 맨 아래에 있는 자기 이름을 보고 더 잘 파는 사람은 없을 것 같아요. 상위 세 명은 축하해 주고 나머지는 따로 지도하는 게 낫겠어요.
