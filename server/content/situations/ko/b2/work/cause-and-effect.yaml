skill: ko-b2-cause-and-effect
goal: work
situations:
  - id: ko-b2-work-sales-drop
    title: 매출이 떨어진 이유
    icon: trending-down
    register: formal
    partner: 본사 지역 관리자
    prompt: 맡고 있는 매장의 매출이 30% 줄었습니다. 가게 앞 도로 공사와 긴 장마가 원인이고 재고도 쌓였습니다. 본사에 원인과 그 영향을 격식 있게 설명하고 대책을 말하세요.
    opening_line: 지난달 매출이 왜 이렇게 떨어졌습니까?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [공사, 장마, 비]
        follow_up: 원인이 무엇입니까?
      - label: { en: Explain the effects, ko: 영향 설명하기 }
        phrases: [재고, 손님|매출|방문객 ... 줄다|떨어지다|끊기다, 감소, 하락, 쌓이다, 접근]
        follow_up: 어떤 영향이 있었습니까?
      - label: { en: Say what you will do about it, ko: 대책 말하기 }
        phrases: [할인, 배달, 배송, 온라인, 행사, 홍보, 안내판, 대책, 이벤트, 계획, 마케팅, 쿠폰, 세일]
        follow_up: 대책은 있습니까?
    model_answers:
      - 매장 앞 도로 공사로 인해 입구가 가려진 데다가 장마까지 길었습니다. 그 결과 손님이 크게 줄었고 여름 상품 재고도 쌓였습니다. 이번 달에는 할인 행사로 만회하겠습니다.
      - 가장 큰 원인은 공사입니다. 주차가 불가능해진 탓에 단골의 발길이 끊겼고, 삼 주 내내 비가 오면서 매출이 더 떨어졌습니다. 남은 재고는 온라인으로 판매할 계획입니다.
    translation:
      title: Why sales fell
      prompt: Sales at your shop fell 30% because of roadworks outside and a long rainy season, and stock has piled up. Formally explain the causes and effects to head office, and give a remedy.
      opening_line: Why did sales fall so much last month?
      model_answers:
        - Roadworks hid our entrance, and the rainy season dragged on too. As a result, customer numbers fell sharply and summer stock piled up. We'll make it up with a sale this month.
        - The main cause is the roadworks. With no parking, regulars stopped coming, and three weeks of rain pushed sales lower. We plan to sell the remaining stock online.

  - id: ko-b2-work-site-outage
    title: 멈춰 버린 쇼핑몰
    icon: server
    register: polite
    partner: 고객 지원 팀장
    prompt: 어제 할인 행사에 접속자가 몰려 서버가 두 시간 멈췄고 주문 삼백 건이 취소됐어요. 고객 지원 팀장에게 원인과 결과를 설명하고, 재발을 막을 방법을 말하세요.
    opening_line: 고객들한테 설명해야 하는데, 어제 대체 왜 그런 거예요?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [접속, 몰리다, 할인, 트래픽, 사용자, 방문자, 과부하, 폭주, 세일, 사람 ... 많이]
        follow_up: 왜 멈춘 거예요?
      - label: { en: Explain the effect, ko: 결과 설명하기 }
        phrases: [주문, 취소, 두 시간, 결제, 다운, 멈추다, 피해]
        follow_up: 피해는 어느 정도예요?
      - label: { en: Say how to prevent it, ko: 재발 방지책 말하기 }
        phrases: [늘리다, 증설, 용량, 점검, 대기, 테스트, 미리, 추가, 확장, 대비, 모니터링, 보강]
        follow_up: 또 이러면 어떡해요?
    model_answers:
      - 할인 행사 때문에 평소의 열 배가 넘는 접속자가 몰렸어요. 그로 인해 서버가 두 시간 멈췄고 결국 주문 삼백 건이 취소됐어요. 다음 행사 전에는 서버 용량을 늘릴게요.
      - 쿠폰 문자를 한꺼번에 보낸 게 원인이에요. 모두 동시에 접속하는 바람에 결제가 막혔고, 그게 대량 취소로 이어졌어요. 앞으로는 문자를 나눠 보내고 미리 점검도 할게요.
    translation:
      title: The day the site went down
      prompt: Yesterday a sale drew so many visitors that the server stopped for two hours and 300 orders were cancelled. Explain cause and effect to the support lead, and how to prevent a repeat.
      opening_line: I have to explain this to customers. What on earth happened?
      model_answers:
        - The sale brought over ten times the usual traffic. That stopped the server for two hours, and 300 orders were cancelled. We'll add capacity before the next sale.
        - The cause was sending all the coupon texts at once. Everyone logged on together, payments jammed, and that led to mass cancellations. We'll stagger the texts and test beforehand.

  - id: ko-b2-work-staff-turnover
    title: 신입이 자꾸 그만둬요
    icon: exit
    register: polite
    partner: 인사팀장
    prompt: 올해 신입 사원 다섯 명 중 세 명이 그만뒀어요. 교육 부족과 잦은 야근 때문인 것 같아요. 원인과 남은 팀원에게 미친 영향을 설명하고 개선책을 말하세요.
    opening_line: 그 팀만 유독 퇴사가 많은데, 왜 그런 것 같아요?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [교육, 야근, 가르치다, 업무량, 초과 근무, 적응]
        follow_up: 신입들이 뭘 힘들어했어요?
      - label: { en: Explain the effect on the team, ko: 팀에 미친 영향 설명하기 }
        phrases: [남다, 팀원, 기존, 부담, 분위기, 지치다, 일 늘다|많아지다, 사기, 힘들다]
        follow_up: 팀에는 어떤 영향이 있어요?
      - label: { en: Suggest an improvement, ko: 개선책 말하기 }
        phrases: [멘토, 채용, 뽑다, 줄이다, 늘리다, 필요, 개선, 마련, 도입, 제도, 프로그램, 강화]
        follow_up: 뭘 바꾸면 될까요?
    model_answers:
      - 교육도 없이 바로 실무에 투입한 탓이 커요. 일이 서툴다 보니 야근이 잦아지고 결국 퇴사로 이어져요. 남은 팀원들의 부담도 커졌고요. 신입마다 멘토를 정해 주면 좋겠어요.
      - 잦은 야근이 근본적인 원인이라고 봐요. 선배들도 바빠서 가르칠 틈이 없고요. 세 명이 나간 탓에 기존 직원들까지 지쳐 가고 있어요. 경력자를 먼저 뽑아야 해요.
    translation:
      title: Why new hires keep leaving
      prompt: Three of five new hires quit this year. You put it down to poor training and frequent overtime. Explain the causes and the effect on those who remain, and suggest an improvement.
      opening_line: Your team loses far more people than others. Why do you think that is?
      model_answers:
        - It's largely because they start real work untrained. They're new to the job, so they work late and end up quitting. The rest of us carry more too. I'd give each a mentor.
        - I see constant overtime as the root cause. And senior staff are too busy to teach. With three gone, existing staff are burning out too. We need to hire someone experienced first.

  - id: ko-b2-work-viral-bread
    transfer_of: ko-b2-work-sales-drop
    title: 갑자기 늘어난 주문
    icon: trending-up
    register: polite
    partner: 지역 신문 기자
    prompt: 운영하는 떡집이 손님이 올린 영상 하나로 유명해졌어요. 기자에게 인기의 원인, 가게에 생긴 변화, 동네에 미친 영향을 설명하세요.
    opening_line: 아침부터 줄이 대단하네요. 어떻게 된 일인가요?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [영상, 유튜브, SNS, 인스타, 입소문, 동영상, 틱톡, 유명]
        follow_up: 계기가 있었나요?
      - label: { en: Explain the effect on the shop, ko: 가게의 변화 설명하기 }
        phrases: [주문, 매출, 직원, 품절, 팔리다, 새벽, 손님, 바쁘다, 줄]
        follow_up: 가게는 어떻게 달라졌나요?
      - label: { en: Explain the local effect, ko: 동네에 미친 영향 설명하기 }
        phrases: [동네, 시장, 골목, 주변, 이웃, 옆 가게, 상권, 관광객, 근처, 지역]
        follow_up: 주변에도 영향이 있나요?
    model_answers:
      - 한 손님이 올린 떡 만드는 영상 덕분이에요. 그게 퍼지면서 주문이 다섯 배로 늘었고 그 결과 직원도 두 명 더 뽑았어요. 골목에 사람이 많아져서 옆 가게 사장님들도 좋아하세요.
      - 짧은 영상 하나 덕분에 입소문이 났어요. 전국에서 찾아오시다 보니 오전이면 떡이 다 팔려요. 시장에는 활기가 생겼지만 그로 인해 동네 주차 문제도 심해졌어요.
    translation:
      title: A sudden rush of orders
      prompt: Your rice-cake shop became famous through one customer's video. Explain to a reporter the cause, the changes at the shop and the effect on the neighbourhood.
      opening_line: That's quite a queue so early. How did this happen?
      model_answers:
        - It's thanks to a customer's video of us at work. As it spread, orders rose fivefold, so we hired two more staff. The alley is busier, so the shopkeepers next door are happy too.
        - Word spread thanks to one short video. With people coming from all over, we sell out by noon. The market is livelier, but it has also worsened local parking.

  - id: ko-b2-work-construction-delay
    transfer_of: ko-b2-work-site-outage
    title: 늦어진 공사
    icon: construct
    register: formal
    partner: 건물주
    prompt: 사무실 공사가 2주 늦어졌습니다. 항구 파업으로 타일이 늦게 들어와 가구 설치까지 밀렸습니다. 건물주에게 원인과 연쇄적인 영향을 격식 있게 설명하고 새 일정을 말하세요.
    opening_line: 오늘까지 끝낸다던 공사가 왜 아직도 안 끝났습니까?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [파업, 항구, 타일, 자재, 배송, 수입]
        follow_up: 무엇 때문에 늦어졌습니까?
      - label: { en: Explain the knock-on effect, ko: 이어진 영향 설명하기 }
        phrases: [가구, 설치, 밀리다, 작업, 지연, 공정]
        follow_up: 다른 작업에도 차질이 있습니까?
      - label: { en: Give the new schedule, ko: 새 일정 말하기 }
        phrases: [$day, $duration, 완료, 마무리, 끝내다]
        follow_up: 그럼 언제 끝납니까?
    model_answers:
      - 항구 파업으로 인해 수입 타일이 열흘 늦게 들어왔습니다. 바닥이 끝나야 다음 작업을 할 수 있기 때문에 가구 설치도 함께 밀렸습니다. 이달 말까지는 반드시 마무리하겠습니다.
      - 직접적인 원인은 자재 공급 문제입니다. 파업 탓에 배가 묶이면서 바닥 공사가 멈췄고, 그 결과 가구 업체의 일정까지 다시 잡아야 했습니다. 보름 뒤에는 입주하실 수 있습니다.
    translation:
      title: The delayed renovation
      prompt: An office renovation is two weeks late. A port strike held up the tiles, which delayed the furniture. Formally explain the cause and knock-on effects to the owner, and give a new date.
      opening_line: The work was due to be finished by today. Why isn't it?
      model_answers:
        - Owing to a port strike, the imported tiles came ten days late. As the floor must be done first, the furniture was pushed back too. We will finish by the end of the month.
        - The direct cause is the supply of materials. The strike held the ship, flooring stopped, and as a result we had to rebook the furniture firm. You can move in two weeks from now.

  - id: ko-b2-work-apple-prices
    transfer_of: ko-b2-work-staff-turnover
    title: 사과값이 오른 까닭
    icon: nutrition
    register: polite
    partner: 단골 카페 사장
    prompt: 과일 도매상에서 일해요. 봄 서리와 여름 폭염으로 사과 수확이 줄어 값이 두 배가 됐어요. 단골 거래처에 원인과 결과를 설명하고, 대신 쓸 과일이나 앞으로의 전망을 말하세요.
    opening_line: 사과값이 작년의 두 배예요. 너무한 거 아니에요?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [서리, 폭염, 날씨, 더위, 기후, 덥다, 춥다, 기온]
        follow_up: 왜 이렇게 오른 거예요?
      - label: { en: Explain the effect, ko: 결과 설명하기 }
        phrases: [수확, 생산, 물량, 공급, 흉작, 부족, 줄다, 열매]
        follow_up: 올해 수확량은 어떤데요?
      - label: { en: Give an option or outlook, ko: 대안이나 전망 말하기 }
        phrases: [대신, 귤, 배, 내년, 당분간, 내리다, 딸기, $fruit, 전망, 가을]
        follow_up: 그럼 저희는 어떡해요?
    model_answers:
      - 봄에 서리가 내린 탓에 꽃이 많이 얼어 죽었고 여름 폭염까지 겹쳤어요. 그 결과 수확량이 크게 줄어서 도매가부터 올랐어요. 당분간은 사과 대신 귤을 써 보시면 어떨까요?
      - 저희가 더 남기는 게 아니라 이상 기후 때문이에요. 더위로 인해 상한 사과가 많다 보니 물량이 부족하고, 그게 가격 상승으로 이어졌어요. 내년 가을은 돼야 내릴 거예요.
    translation:
      title: Why apples cost more
      prompt: You work for a fruit wholesaler. Spring frost and summer heat cut the apple harvest and doubled prices. Explain cause and effect to a regular client, and give an alternative or an outlook.
      opening_line: Apples are twice last year's price. Isn't that a bit much?
      model_answers:
        - Spring frost killed much of the blossom, and then came the heatwave. As a result the harvest shrank and wholesale prices rose. How about tangerines for now?
        - We're not making more profit; it's the freak weather. Heat spoiled so many apples that supply is short, which pushed prices up. They won't fall until next autumn.
