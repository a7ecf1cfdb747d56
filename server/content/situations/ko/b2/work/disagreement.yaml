skill: ko-b2-disagreement
goal: work
situations:
  - id: ko-b2-work-price-cut
    title: 가격을 내리자는 제안
    icon: pricetags
    register: formal
    partner: 영업 부장
    prompt: 회의에서 부장님이 경쟁사에 맞서 가격을 20% 내리자고 합니다. 그 취지를 인정한 뒤 격식 있게 반대하세요. 예상되는 문제를 들고 대안을 제시하세요.
    opening_line: 경쟁사가 값을 내렸으니 우리도 당장 내려야 하지 않겠습니까?
    objectives:
      - label: { en: Acknowledge the point, ko: 취지 인정하기 }
        phrases: [$acknowledgement, 경쟁 심하다, 대응]
        follow_up: 이대로 보고만 있을 수는 없지 않습니까?
      - label: { en: Name the risk, ko: 문제 지적하기 }
        phrases: [이익, 수익, 이미지, 브랜드, 적자, 품질, 올리다, 손해, 마진, 가격 경쟁, 남다, 매출, 싸구려, 손실, 출혈, 부담]
        follow_up: 내리면 무슨 문제가 있습니까?
      - label: { en: Offer an alternative, ko: 대안 제시하기 }
        phrases: [$alternative, 서비스, 사은품, 보증, 차별화, 품질, 홍보, 마케팅, 쿠폰, 집중, 이벤트]
        follow_up: 그럼 대안이 있습니까?
    model_answers:
      - 대응이 필요하다는 말씀에는 공감합니다. 하지만 한번 내린 가격은 다시 올리기 어렵고 이익도 크게 줄어듭니다. 차라리 무상 보증 기간을 늘리는 것이 낫지 않겠습니까?
      - 부장님 말씀도 일리가 있지만 제 생각은 조금 다릅니다. 갑자기 싸게 팔면 브랜드 이미지가 나빠질까 우려됩니다. 대신 기존 고객에게 한 달 동안 사은품을 드렸으면 합니다.
    translation:
      title: The proposed price cut
      prompt: In a meeting, the sales director proposes a 20% price cut to match a rival. Acknowledge the aim, then disagree formally. Name a likely problem and offer an alternative.
      opening_line: Our rival has cut prices. Surely we must do the same at once?
      model_answers:
        - I agree we need to respond. But a price once cut is hard to raise, and profit would fall sharply. Wouldn't it be better to extend the free warranty?
        - You have a point, but I see it a little differently. I worry that sudden discounts would hurt the brand. I'd rather give existing customers a free gift for a month.

  - id: ko-b2-work-end-remote-work
    title: 재택근무 폐지
    icon: laptop
    register: polite
    partner: 팀장
    prompt: 팀장님이 소통이 안 된다며 재택근무를 없애려고 해요. 그 걱정을 인정하되, 근거를 들어 정중하게 반대하고 절충안을 내세요.
    opening_line: 얼굴을 못 보니 소통이 안 돼요. 다음 달부터 매일 출근하는 걸로 하죠.
    objectives:
      - label: { en: Acknowledge the concern, ko: 걱정 인정하기 }
        phrases: [$acknowledgement, 소통]
        follow_up: 소통이 문제인 건 맞잖아요?
      - label: { en: Give a counter-argument, ko: 반대 근거 대기 }
        phrases: [출퇴근, 통근, 생산성, 그만두다, 시간 아끼다, 육아, 피곤, 효율 & 재택|집|출근|출퇴근, 업무 & 재택|집, 집중|성과|실적 & 재택|집|출근|사무실]
        follow_up: 재택이 꼭 필요한 이유가 있어요?
      - label: { en: Offer a compromise, ko: 절충안 내기 }
        phrases: [$alternative, 일주일에, 이틀, 화상, 요일, 하이브리드, 주 $number, 정기, 번갈아]
        follow_up: 그럼 어떻게 하자는 거예요?
    model_answers:
      - 소통이 줄었다는 데는 저도 동의해요. 그렇지만 재택을 시작하고 나서 팀 실적은 오히려 좋아졌잖아요. 완전히 없애기보다는 일주일에 이틀만 다 같이 나오는 게 어떨까요?
      - 걱정하시는 건 충분히 이해하지만 출퇴근에 세 시간씩 쓰면 업무 효율이 떨어지지 않을까요? 매일 아침 짧게 화상 회의를 하는 방법부터 시도해 봤으면 해요.
    translation:
      title: Ending work from home
      prompt: Your team leader wants to end remote work, citing poor communication. Acknowledge the concern, disagree politely with a reason and offer a compromise.
      opening_line: We can't communicate without seeing each other. From next month, let's all come in daily.
      model_answers:
        - I agree we talk less. But our results have actually improved since we went remote. Rather than scrap it, how about everyone coming in two days a week?
        - I understand the worry, but wouldn't three hours of commuting lower our efficiency? I'd like to try a short video meeting each morning first.

  - id: ko-b2-work-skip-testing
    title: 테스트를 건너뛰자고?
    icon: bug
    register: casual
    partner: 입사 동기
    prompt: 친한 입사 동기가 출시일을 맞추려고 앱의 결제 테스트를 건너뛰자고 해요. 급한 사정은 인정하되 반말로 반대하세요. 위험을 설명하고 다른 방법을 제안하세요.
    opening_line: 시간 없는데 결제 테스트는 빼자. 지난번에도 문제없었잖아.
    objectives:
      - label: { en: Acknowledge the pressure, ko: 사정 인정하기 }
        phrases: [$acknowledgement, 급하다, 촉박, 시간 없다, 출시일]
        follow_up: 너도 시간 없는 거 알잖아?
      - label: { en: Explain the risk, ko: 위험 설명하기 }
        phrases: [오류, 버그, 환불, 돈, 신뢰, 사고, 항의, 위험, 문제 생기다, 장애, 고객, 사용자, 안 되다]
        follow_up: 한 번 뺀다고 무슨 일 나겠어?
      - label: { en: Propose another way, ko: 다른 방법 제안하기 }
        phrases: [$alternative, 미루다, 나누다, 핵심, 야근, 연기, 최소, 간단, 자동]
        follow_up: 그럼 출시일은 어떡해?
    model_answers:
      - 일정이 급한 건 나도 알아. 그래도 결제는 고객 돈이 걸린 문제라 오류가 나면 일이 훨씬 커지지 않을까? 차라리 덜 중요한 기능 하나를 다음으로 미루자.
      - 시간이 없는 건 맞는데 이번에는 코드를 많이 바꿨잖아. 첫날부터 환불 요청이 쏟아질까 봐 걱정돼. 전부 빼는 대신 핵심 항목만 둘이 나눠서 확인하는 게 어때?
    translation:
      title: Skip the testing?
      prompt: A close colleague wants to skip payment testing to hit the launch date. Acknowledge the pressure but disagree. Explain the risk and propose another way. Use casual speech (반말).
      opening_line: We're out of time, so let's skip the payment tests. It was fine last time.
      model_answers:
        - I know it's tight. But a payment bug involves customers' money, so wouldn't that be far worse? Let's postpone a minor feature instead.
        - We are short of time, but we changed a lot of code this time. I'm worried we'll be flooded with refund requests on day one. Instead of dropping it all, why not split the key checks between us?

  - id: ko-b2-work-cheaper-supplier
    transfer_of: ko-b2-work-price-cut
    title: 더 싼 납품 업체
    icon: swap-horizontal
    register: formal
    partner: 구매 담당 이사
    prompt: 이사님이 십 년 거래한 부품 업체를 15% 더 싼 새 업체로 바꾸자고 합니다. 비용 절감의 필요는 인정하면서 격식 있게 반대하고, 위험과 대안을 말하세요.
    opening_line: 같은 부품이 십오 퍼센트나 싼데 안 바꿀 이유가 있습니까?
    objectives:
      - label: { en: Acknowledge the need to save, ko: 비용 절감의 필요성 인정하기 }
        phrases: [$acknowledgement, 매력적, 절감]
        follow_up: 비용을 줄여야 하는 건 알지요?
      - label: { en: Name the risk, ko: 위험 말하기 }
        phrases: [품질, 불량, 납기, 검증, 신뢰, 납품, 믿다, 관계, 안정, 확인, 위험, 공급]
        follow_up: 업체를 바꾸면 문제 될 것이 있습니까?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 일부, 협상, 소량, 시험, 비교, 샘플, 기존, 병행]
        follow_up: 다른 방법이 있습니까?
    model_answers:
      - 비용을 줄여야 한다는 데에는 동의합니다. 다만 새 업체는 품질이 검증되지 않아 불량이 나오면 손해가 더 클 수 있습니다. 우선 일부만 시험 삼아 주문해 보는 것이 어떻겠습니까?
      - 물론 비용 절감은 필요합니다. 하지만 새 업체가 납기를 못 맞추면 생산이 멈출 위험이 있습니다. 바로 바꾸기보다는 그 견적을 근거로 지금 업체와 단가를 다시 협상했으면 합니다.
    translation:
      title: A cheaper supplier
      prompt: A director wants to replace your supplier of ten years with one 15% cheaper. Accept the need to save, disagree formally, and give the risk and an alternative.
      opening_line: The same part for fifteen percent less. Any reason not to switch?
      model_answers:
        - I agree we must cut costs. However, the new firm's quality is unproven, and defects could cost us more. How about a partial trial order first?
        - Of course we need to cut costs. But if the new firm misses a delivery, production could stop. Rather than switch now, I'd like to use that quote to renegotiate with our current supplier.

  - id: ko-b2-work-weekend-hike
    transfer_of: ko-b2-work-end-remote-work
    title: 주말 단합 대회
    icon: footsteps
    register: polite
    partner: 과장
    prompt: 과장님이 팀 분위기를 위해 토요일에 전원 등산을 가자고 해요. 좋은 뜻은 인정하면서 정중하게 반대하세요. 팀원들의 사정을 근거로 들고 다른 방안을 제안하세요.
    opening_line: 다 같이 땀 흘리면 친해지잖아요. 토요일 북한산, 좋죠?
    objectives:
      - label: { en: Acknowledge the aim, ko: 좋은 뜻 인정하기 }
        phrases: [$acknowledgement, 취지, 단합]
        follow_up: 친해질 기회가 필요하지 않아요?
      - label: { en: Cite the team's circumstances, ko: 팀원 사정을 근거로 들기 }
        phrases: [아이, 가족, 육아, 부담, 체력, 무릎, 개인, 주말, 약속, 피곤, 사정, 싫어하다, 일정, 바쁘다, 힘들다, 쉬다 & 주말|팀원|사람|분|다들|싶다]
        follow_up: 다들 토요일에 시간 괜찮겠죠?
      - label: { en: Propose something else, ko: 다른 방안 제안하기 }
        phrases: [$alternative, 평일, 점심, 금요일, 회식, 근무 시간, 희망자, 투표]
        follow_up: 그럼 뭘 하면 좋겠어요?
    model_answers:
      - 친해질 자리를 만들자는 취지는 정말 좋은데요, 주말에는 아이를 돌봐야 하는 분들이 많아서 오히려 부담이 되지 않을까요? 차라리 금요일 오후에 볼링을 치러 가면 어떨까요?
      - 팀 분위기를 생각하시는 마음은 이해해요. 그렇지만 다들 야근으로 지쳐서 주말만큼은 쉬고 싶어 할 것 같아요. 등산 대신 평일 점심에 맛있는 걸 먹으러 가면 좋겠어요.
    translation:
      title: Team bonding on a Saturday
      prompt: Your manager wants the whole team to hike on Saturday for morale. Acknowledge the aim but disagree politely. Cite people's circumstances and propose something else.
      opening_line: Sweating together brings people closer. Bukhansan on Saturday, yes?
      model_answers:
        - Getting us together is a great aim, but many have children to mind at weekends, so wouldn't it be a burden? How about bowling on Friday afternoon instead?
        - I understand you're thinking of team morale. But everyone's worn out from overtime and will want the weekend to rest. I'd prefer a nice weekday lunch to a hike.

  - id: ko-b2-work-double-the-menu
    transfer_of: ko-b2-work-skip-testing
    title: 메뉴를 늘리자는 동업자
    icon: restaurant
    register: casual
    partner: 동업하는 친구
    prompt: 함께 국숫집을 하는 친구가 손님을 더 끌려고 메뉴를 두 배로 늘리자고 해요. 친구의 고민은 인정하되 반말로 반대하고, 생길 문제와 대안을 말하세요.
    opening_line: 국수만 팔아서는 안 되겠어. 돈가스랑 덮밥도 다 하자.
    objectives:
      - label: { en: Acknowledge the worry, ko: 고민 인정하기 }
        phrases: [$acknowledgement, 손님 줄다]
        follow_up: 손님이 줄어든 건 너도 알지?
      - label: { en: Name the problem, ko: 생길 문제 말하기 }
        phrases: [재료, 주방, 맛, 품질, 버리다, 일손, 느리다, 기다리다, 비용, 힘들다, 관리, 전문, 복잡, 재고]
        follow_up: 메뉴가 많아서 나쁠 건 없잖아?
      - label: { en: Offer an alternative, ko: 대안 말하기 }
        phrases: [$alternative, 계절, 배달, 하나만, 홍보, 할인, 집중, 광고, 세트]
        follow_up: 그럼 더 좋은 생각 있어?
    model_answers:
      - 뭔가 바꿔야 한다는 건 나도 동의해. 근데 메뉴가 늘면 버리는 재료도 많아지고 국수 맛까지 떨어지지 않을까? 차라리 계절 메뉴를 하나만 추가해 보자.
      - 매출 때문에 불안한 마음은 이해하지만 그건 무리인 것 같아. 주방에 우리 둘뿐인데 그걸 다 어떻게 만들어? 메뉴를 늘리기보다는 배달을 시작하는 게 어때?
    translation:
      title: Doubling the menu
      prompt: The friend you run a noodle shop with wants to double the menu. Acknowledge the worry but disagree, and give the likely problem and an alternative. Use casual speech (반말).
      opening_line: Noodles alone won't do. Let's add cutlets and rice bowls too.
      model_answers:
        - I agree something has to change. But with more dishes, won't we waste ingredients and let the quality of the noodles slip? Let's just add one seasonal dish instead.
        - I understand being anxious about sales, but it's too much. With two of us in the kitchen, how would we cook it all? Why not start delivering instead?
