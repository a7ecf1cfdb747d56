skill: ko-b2-complaints
goal: daily
situations:
  - id: ko-b2-daily-gym-charge
    title: 해지했는데 또 결제
    icon: barbell
    register: polite
    partner: 헬스장 매니저
    prompt: 두 달 전에 헬스장 회원권을 해지했는데 회비가 계속 빠져나갔어요. 이미 한 번 전화했지만 처리되지 않았어요. 문제와 그동안의 경과를 말하고 조치를 요구하세요.
    opening_line: 해지하셨다고요? 전산에는 아직 회원으로 나오는데요.
    objectives:
      - label: { en: State the problem, ko: 문제 말하기 }
        phrases: [회비, 결제, 빠져나가다, 청구, 출금, 돈, 요금, 이체]
        follow_up: 어떤 문제가 있었나요?
      - label: { en: Say what you already did, ko: 경과 말하기 }
        phrases: [전화, 두 달, 지난달, 신청서, 지난번, 연락, 해지, 말씀드리다]
        follow_up: 전에도 말씀하신 적 있으세요?
      - label: { en: Demand action, ko: 조치 요구하기 }
        phrases: [환불, 돌려주다, 취소, 처리, 중단, 입금, 반환]
        follow_up: 어떻게 해 드리면 될까요?
    model_answers:
      - 두 달 전에 해지 신청서를 냈는데 회비가 두 번이나 더 빠져나갔어요. 지난달에 전화했을 때도 바로 해결해 준다고 하셨잖아요. 오늘 안으로 전액 환불해 주셨으면 합니다.
      - 전산에 반영이 안 된 건 그쪽 실수 아닌가요? 전화까지 드렸는데도 또 결제가 돼서 직접 왔어요. 지금 제 앞에서 해지 처리해 주시고 두 달 치도 돌려주세요.
    translation:
      title: Charged after cancelling
      prompt: You cancelled your gym membership two months ago but are still being charged, despite one phone call. State the problem and its history, and demand action.
      opening_line: You cancelled? The system still shows you as a member.
      model_answers:
        - I handed in the form two months ago and have been charged twice since. When I rang last month you said you'd fix it at once. I'd like a full refund today.
        - Isn't it your mistake if the system wasn't updated? I phoned and was charged again, so I've come in person. Please cancel it in front of me and refund both months.

  - id: ko-b2-daily-moving-damage
    title: 찌그러진 냉장고
    icon: cube
    register: formal
    partner: 이삿짐센터 실장
    prompt: 이삿짐센터가 세 시간 늦게 온 데다가 냉장고 문을 찌그러뜨렸습니다. 계약서에는 파손 시 배상한다고 되어 있습니다. 두 가지 문제에 대해 격식 있게 항의하고 배상을 요구하세요.
    opening_line: 이사는 잘 마치셨습니까? 잔금 때문에 연락드렸습니다.
    objectives:
      - label: { en: Complain about the delay, ko: 지각 항의하기 }
        phrases: [늦다, 세 시간, 지각, 지연, 약속 시간]
        follow_up: 저희 직원들은 제시간에 도착했습니까?
      - label: { en: Describe the damage, ko: 파손 설명하기 }
        phrases: [냉장고, 찌그러지다, 파손, 흠집, 망가지다, 손상]
        follow_up: 짐은 모두 이상 없습니까?
      - label: { en: Demand compensation, ko: 배상 요구하기 }
        phrases: [배상, 보상, 수리비, 교체, 빼다, 계약서, 책임, 변상, 물어 주다, 수리]
        follow_up: 저희가 어떻게 해 드리면 되겠습니까?
    model_answers:
      - 잔금을 보내기 전에 말씀드릴 것이 있습니다. 약속보다 세 시간이나 늦게 오신 데다가 냉장고 문까지 찌그러졌습니다. 계약서에 적힌 대로 수리비를 배상해 주시기 바랍니다.
      - 사실 문제가 좀 있었습니다. 연락도 없이 늦으셔서 밤까지 짐을 풀었고, 산 지 일 년도 안 된 냉장고가 파손됐습니다. 문 교체 비용을 잔금에서 빼 주셨으면 합니다.
    translation:
      title: The dented fridge
      prompt: The movers came three hours late and dented your fridge door. The contract promises compensation for damage. Complain formally about both and demand compensation.
      opening_line: Did the move go well? I'm calling about the balance.
      model_answers:
        - Before I pay the balance, there's something I must raise. You came three hours late, and the fridge door was dented. Please pay for the repair as the contract states.
        - Actually, there were problems. You were late without calling, so we unpacked into the night, and a nearly new fridge was damaged. I'd like the cost of a new door taken off the balance.

  - id: ko-b2-daily-mouldy-wall
    title: 고쳐 주지 않는 집주인
    icon: home
    register: polite
    partner: 집주인
    prompt: 벽에서 물이 새서 곰팡이가 생겼어요. 집주인은 한 달 전에 고쳐 준다고 하고는 소식이 없어요. 현재 상태와 지켜지지 않은 약속을 말하고, 기한을 정해 수리를 요구하세요.
    opening_line: 아, 그 벽이요? 환기만 잘하면 괜찮을 텐데요.
    objectives:
      - label: { en: Describe the damage, ko: 상태 설명하기 }
        phrases: [곰팡이, 새다, 누수, 젖다, 벽, 냄새, 물]
        follow_up: 지금 어느 정도인데요?
      - label: { en: Remind them of the promise, ko: 약속 짚기 }
        phrases: [한 달, 지난달, 약속, 하셨, 말씀하시, 소식, 기다리다]
        follow_up: 제가 지난번에 뭐라고 했었죠?
      - label: { en: Demand repair by a date, ko: 기한을 정해 요구하기 }
        phrases: [$day|$duration & 수리|고치다|기사|공사|해결|업체, 수리, 고치다]
        follow_up: 그래서 언제까지 뭘 해 드리면 돼요?
    model_answers:
      - 환기 문제가 아니라 벽에서 물이 새는 거예요. 한 달 전에 고쳐 준다고 하셨는데 그사이 곰팡이가 옷장까지 번졌어요. 이번 주 안으로 수리해 주셨으면 합니다.
      - 매일 창문을 여는데도 곰팡이가 심해져서 기침까지 나요. 지난달 약속만 믿고 기다렸는데 더는 어렵겠어요. 금요일까지 기사를 보내 주시거나 제가 고치고 월세에서 빼게 해 주세요.
    translation:
      title: The landlord won't fix it
      prompt: A leak has made your wall mouldy. The landlord promised a repair a month ago and has gone quiet. Describe the damage, remind the landlord of the promise and demand repair by a set date.
      opening_line: Oh, that wall? It should be fine if you air the room.
      model_answers:
        - It's not ventilation; the wall is leaking. You promised to fix it a month ago, and the mould has since reached the wardrobe. I'd like it repaired this week.
        - I open the windows daily, yet the mould is so bad I'm coughing. I trusted last month's promise but can't wait longer. Send someone by Friday, or let me fix it and deduct it from the rent.

  - id: ko-b2-daily-slow-internet
    transfer_of: ko-b2-daily-gym-charge
    title: 자꾸 끊기는 인터넷
    icon: wifi
    register: polite
    partner: 통신사 상담원
    prompt: 인터넷이 삼 주째 자꾸 끊겨서 재택근무에 지장이 있어요. 기사가 두 번 다녀갔지만 그대로예요. 피해와 그동안의 경과를 말하고, 요금 감면이나 위약금 없는 해지를 요구하세요.
    opening_line: 불편을 드려 죄송합니다. 공유기를 껐다 켜 보셨나요?
    objectives:
      - label: { en: Describe the disruption, ko: 피해 설명하기 }
        phrases: [끊기다, 재택, 화상, 업무, 느리다, 연결, 일 못, 지장]
        follow_up: 어떤 불편을 겪고 계세요?
      - label: { en: Say what has happened so far, ko: 경과 말하기 }
        phrases: [기사, 두 번, 삼 주, 방문, 수리, 점검, 그대로, 여전히]
        follow_up: 점검은 받아 보셨어요?
      - label: { en: Demand a remedy, ko: 조치 요구하기 }
        phrases: [감면, 해지, 위약금, 요금, 환불, 보상, 할인, 깎다, 면제]
        follow_up: 어떤 조치를 원하세요?
    model_answers:
      - 그건 수십 번 해 봤어요. 기사님이 두 번이나 다녀가셨는데도 계속 끊겨서 화상 회의를 할 수가 없어요. 제대로 못 쓴 이번 달 요금은 감면해 주셨으면 합니다.
      - 벌써 삼 주째 같은 안내만 듣고 있어요. 집에서 일하는데 인터넷 때문에 업무에 지장이 커요. 고치지 못하는 건 회사 책임이니까 위약금 없이 해지해 주세요.
    translation:
      title: The internet keeps dropping
      prompt: Your internet has been dropping for three weeks, disrupting your work, and two engineer visits changed nothing. Describe the disruption and what has happened so far, and demand a reduction or penalty-free cancellation.
      opening_line: Sorry for the trouble. Have you tried restarting the router?
      model_answers:
        - Dozens of times. An engineer has been twice and it still drops, so I can't hold video meetings. I'd like this month's bill reduced, as I've barely had service.
        - I've had the same advice for three weeks. I work from home and this is badly disrupting my job. Failing to fix it is your responsibility, so please cancel my contract without a penalty.

  - id: ko-b2-daily-ruined-coat
    transfer_of: ko-b2-daily-moving-damage
    title: 세탁소에서 망가진 코트
    icon: shirt
    register: polite
    partner: 세탁소 주인
    prompt: 40만 원짜리 코트를 세탁소에 맡겼더니 색이 변하고 단추도 없어졌어요. 맡길 때는 이상이 없다고 함께 확인했어요. 손상을 설명하고, 맡길 때의 상태를 짚고, 배상을 요구하세요.
    opening_line: 그 코트는 원래 좀 그랬던 것 같은데요.
    objectives:
      - label: { en: Describe the damage, ko: 손상 설명하기 }
        phrases: [색, 변색, 단추, 얼룩, 망가지다, 바래다, 손상]
        follow_up: 어디가 이상하다는 거예요?
      - label: { en: Point out its earlier condition, ko: 맡길 때 상태 짚기 }
        phrases: [맡기다, 확인, 멀쩡, 접수증, 영수증, 처음, 원래, 문제 없다, 가져오다, 이상 없다]
        follow_up: 처음부터 그랬던 거 아니에요?
      - label: { en: Demand compensation, ko: 배상 요구하기 }
        phrases: [배상, 보상, 물어 주다, 복구, 원래대로, 변상, 책임, 환불, 값]
        follow_up: 그래서 어떻게 해 달라고요?
    model_answers:
      - 맡길 때 사장님도 이상이 없다고 같이 확인하셨잖아요. 그런데 지금은 소매 색이 변한 데다가 단추도 하나 없어요. 원래대로 복구가 안 되면 옷값을 배상해 주셨으면 합니다.
      - 접수증 어디에도 얼룩이 있다는 말은 없어요. 사십만 원 주고 사서 몇 번 입지도 않은 코트가 변색돼서 왔는데 그냥 넘어갈 수는 없죠. 세탁비 환불은 물론이고 보상도 해 주세요.
    translation:
      title: The ruined coat
      prompt: Your 400,000-won coat came back from the cleaner's discoloured and missing a button. You both checked it beforehand. Describe the damage, point out its earlier condition and demand compensation.
      opening_line: I think that coat was a bit like that already.
      model_answers:
        - When I left it, you checked with me that it was fine. Now the sleeves have changed colour and a button's gone. If it can't be restored, I'd like you to pay for the coat.
        - The ticket says nothing about stains. I can't just let it go when a barely worn 400,000-won coat comes back discoloured. I want the fee refunded and compensation too.

  - id: ko-b2-daily-dawn-construction
    transfer_of: ko-b2-daily-mouldy-wall
    title: 새벽 공사 소음
    icon: volume-high
    register: formal
    partner: 구청 민원 담당자
    prompt: 집 옆 공사장이 안내문과 달리 새벽 여섯 시부터 공사를 하고 일요일에도 쉬지 않습니다. 구청에 위반 내용과 생활에서 겪는 피해를 격식 있게 설명하고 조치를 요구하세요.
    opening_line: 구청 환경과입니다. 어떤 일로 전화하셨습니까?
    objectives:
      - label: { en: State the breach, ko: 위반 내용 말하기 }
        phrases: [새벽, 여섯 시, 일요일, 안내문, 주말, 아침 일찍, 규정, 위반]
        follow_up: 공사는 주로 언제 합니까?
      - label: { en: Describe the harm, ko: 피해 설명하기 }
        phrases: [잠, 자다, 깨다, 소음, 스트레스, 먼지, 시끄럽다, 쉬다, 피곤, 수면]
        follow_up: 어떤 피해를 보셨습니까?
      - label: { en: Demand action, ko: 조치 요구하기 }
        phrases: [조치, 단속, 점검, 측정, 중단, 지키다, 현장, 멈추다, 경고, 확인, 조사, 지도]
        follow_up: 어떤 조치를 원하십니까?
    model_answers:
      - 집 옆 공사장이 안내문에는 여덟 시부터라고 해 놓고 새벽 여섯 시부터 작업을 합니다. 소음 때문에 온 가족이 잠을 설치고 있습니다. 현장을 점검하고 조치해 주시기 바랍니다.
      - 집 옆 공사장이 안내문과 달리 일요일에도 공사를 합니다. 업체에 항의해도 그대로이고, 아이가 새벽마다 공사 소리에 놀라서 깹니다. 소음을 측정하고 작업 시간을 지키도록 단속해 주십시오.
    translation:
      title: Building work at dawn
      prompt: Contrary to its notice, the site next door works from six in the morning and on Sundays. Formally tell the district office about the breach and the harm, and demand action.
      opening_line: District environment office. What are you calling about?
      model_answers:
        - The notice says work begins at eight, but the site next door starts at six. My whole family is losing sleep because of the noise. Please inspect the site and take action.
        - Contrary to its notice, the site next door works even on Sundays. Complaining to the firm changed nothing, and the noise startles my child awake every morning. Please measure the noise and enforce the hours.
