skill: en-b2-cause-and-effect
goal: work
situations:
  - id: en-b2-work-march-sales-dip
    title: Why sales fell in March
    icon: trending-down
    register: polite
    partner: Regional director
    prompt: You manage a store. In March, roadwork closed your parking lot, so fewer people came in and sales fell by 18 percent. Explain the cause to your director, trace its effects, and say what you expect now that the work is finished.
    opening_line: Yours was the only store where sales went down last month. Why?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [roadworks|construction|parking, road work]
        follow_up: What was different about March?
      - label: { en: Trace the effects, ko: 영향 설명하기 }
        phrases: [$fall & customer|people|visitor|shopper|sales|traffic]
        follow_up: How exactly did that hurt sales?
      - label: { en: Say what you expect now, ko: 전망 말하기 }
        phrases: [recover|recovery|rebound|normal|april, pick|go|bounce|come up|back, expect ... $rise]
        follow_up: Should I be worried about April?
    model_answers:
      - It was mainly due to the roadwork outside. Our parking lot was closed for the whole month, which led to far fewer customers, and as a result sales fell by eighteen percent. Now that the work's finished, I expect us to recover in April.
      - The drop was caused by construction on our street. Because nobody could park, we lost the shoppers who buy in bulk, and that had a big impact on our total. The lot reopened on Monday, so things should be back to normal soon.
    translation:
      title: 3월 매출이 떨어진 이유
      prompt: 나는 매장 점장이에요. 3월에 도로 공사로 주차장이 폐쇄돼 방문객이 줄고 매출이 18퍼센트 떨어졌어요. 이사님에게 원인과 그 영향을 설명하고, 공사가 끝난 지금의 전망을 말하세요.
      opening_line: 지난달에 매출이 떨어진 건 그 매장뿐이에요. 왜죠?
      model_answers:
        - 주로 매장 앞 도로 공사 때문이었습니다. 한 달 내내 주차장이 폐쇄돼 고객이 크게 줄었고 그 결과 매출이 18퍼센트 떨어졌어요. 이제 공사가 끝났으니 4월에는 회복할 것으로 봅니다.
        - 매장 앞 도로 공사 때문에 떨어졌습니다. 주차를 할 수 없으니 대량으로 사는 고객을 놓쳤고 그게 총매출에 큰 영향을 줬어요. 월요일에 주차장이 다시 열렸으니 곧 정상으로 돌아올 겁니다.

  - id: en-b2-work-website-outage
    title: Three hours offline
    icon: server
    register: polite
    partner: Head of marketing
    prompt: A discount email went to all customers at once. The sudden traffic overloaded the server, and the site was down for three hours, costing about 400 orders. Explain to a non-technical colleague what caused it, what it led to, and how to prevent it.
    opening_line: In plain English, please. Why did the site go down?
    objectives:
      - label: { en: Explain what caused it, ko: 원인 설명하기 }
        phrases: [email|traffic|overload]
        follow_up: What set it off?
      - label: { en: Say what it led to, ko: 결과 말하기 }
        phrases: [three hours, four hundred, lose|miss|cost ... order|sales]
        follow_up: How much damage did it do?
      - label: { en: Say how to prevent it, ko: 예방법 말하기 }
        phrases: [batch|stage|gradually|stagger|spread|capacity|upgrade|groups|advance, more|bigger|extra server]
        follow_up: How do we keep it from happening again?
    model_answers:
      - The discount email went to everyone at the same moment, which caused a huge rush of visitors. That overloaded the server, and as a result we were offline for three hours and lost about four hundred orders. Next time, let's send the email in batches.
      - Basically, your campaign worked too well. We got more traffic than our server could handle, which caused a crash, and that in turn cost us roughly four hundred orders. If you warn us in advance, we can add extra capacity for the day.
    translation:
      title: 세 시간의 접속 장애
      prompt: 할인 메일이 전 고객에게 한꺼번에 발송됐어요. 접속이 갑자기 몰리면서 서버에 과부하가 걸려 세 시간 동안 사이트가 멈췄고 주문 약 400건을 놓쳤어요. 기술을 잘 모르는 동료에게 원인과 결과, 예방법을 설명하세요.
      opening_line: 쉬운 말로 부탁해요. 사이트가 왜 멈춘 거예요?
      model_answers:
        - 할인 메일이 모두에게 동시에 나가면서 방문자가 한꺼번에 몰렸어요. 그래서 서버에 과부하가 걸렸고 그 결과 세 시간 동안 멈춰 주문을 400건쯤 놓쳤어요. 다음엔 나눠서 보내죠.
        - 쉽게 말해 캠페인이 너무 잘된 거예요. 서버가 감당할 수 있는 것보다 접속이 많아 멈췄고, 그 탓에 주문을 400건가량 놓쳤어요. 미리 알려 주시면 그날은 용량을 늘려 둘 수 있어요.

  - id: en-b2-work-why-nurses-leave
    title: Why people keep leaving
    icon: exit
    register: polite
    partner: Hospital administrator
    prompt: Two nurses on your ward left and were never replaced. The rest now work overtime, are burning out and have started to quit too. Explain how the problem began, how one thing leads to another, and what would break the cycle.
    opening_line: That's five resignations this year. What's going on up there?
    objectives:
      - label: { en: Explain how it began, ko: 발단 설명하기 }
        phrases: [replace|understaffed|shortage|short-staffed|unfilled, two nurses]
        follow_up: When did this start?
      - label: { en: Explain the chain of effects, ko: 악순환 과정 설명하기 }
        phrases: [overtime|burnout|exhausted|exhaustion|workload, burn out, extra shift|hour]
        follow_up: How has that affected the rest of the staff?
      - label: { en: Say what would break the cycle, ko: 해결책 말하기 }
        phrases: [hire|recruit|temporary|agency, fill position|post|vacancy, more staff|nurse]
        follow_up: What do you need from me?
    model_answers:
      - It all started because we never replaced the two nurses who left. That forced everyone else to work overtime, which has led to burnout, and every resignation makes it worse for those who stay. Hiring even two people would break the cycle.
      - The root cause is that we've been understaffed since January. Because people keep covering extra shifts, they're exhausted, and as a result they look for other jobs. Unless we bring in some temporary staff now, I'm afraid more will follow.
    translation:
      title: 퇴사가 이어지는 이유
      prompt: 병동 간호사 두 명이 그만뒀는데 충원되지 않았어요. 남은 사람들은 초과 근무로 지쳐 그만두기 시작했어요. 문제가 어떻게 시작됐고 어떻게 이어지는지, 악순환을 끊을 방법은 무엇인지 설명하세요.
      opening_line: 올해만 다섯 명째 사직이에요. 거기 무슨 일이에요?
      model_answers:
        - 간호사 두 명이 나간 자리를 채우지 않은 게 발단이에요. 그 때문에 나머지가 초과 근무를 해야 했고 번아웃으로 이어졌어요. 한 명이 나갈 때마다 남은 사람은 더 힘들어지고요. 두 명만 뽑아도 악순환이 끊길 거예요.
        - 근본 원인은 1월부터 인력이 부족했다는 거예요. 계속 추가 근무로 빈자리를 메우다 보니 지치고, 그래서 다른 일자리를 찾아요. 지금 임시 인력이라도 들이지 않으면 그만두는 사람이 더 나올까 봐 걱정입니다.

  - id: en-b2-work-sudden-bestseller
    transfer_of: en-b2-work-march-sales-dip
    title: A surprise bestseller
    icon: trending-up
    register: polite
    partner: Company founder
    prompt: A popular singer was seen with your company's water bottle. Orders tripled, stock ran out, and customers now have to wait a month. Tell the founder what triggered the jump, what problems it has created, and what you recommend.
    opening_line: I go away for one week and the chart looks like this? What happened?
    objectives:
      - label: { en: Say what triggered it, ko: 계기 말하기 }
        phrases: [singer|celebrity|star|viral]
        follow_up: Where did all these orders come from?
      - label: { en: Describe the problems, ko: 문제 설명하기 }
        phrases: [stock|wait|backlog|inventory, sell|run out]
        follow_up: Can we keep up with the orders?
      - label: { en: Make a recommendation, ko: 제안하기 }
        phrases: [production|produce|factory|supplier|preorder|pre-order|restock|manufacture, make|order more]
        follow_up: What should we do?
    model_answers:
      - It's all thanks to a singer who was photographed with our bottle. That caused orders to triple overnight, so we ran out of stock, and as a result customers are waiting a month. I'd recommend increasing production before they lose interest.
      - A photo of a pop star holding our bottle went viral, which caused demand to triple. Unfortunately, that's led to a month-long backlog and some angry emails. I think we should find a second supplier, at least for now.
    translation:
      title: 뜻밖의 품절 대란
      prompt: 인기 가수가 우리 회사 물병을 든 모습이 포착됐어요. 주문이 세 배로 늘고 재고가 바닥나 고객이 한 달을 기다려야 해요. 창업자에게 주문이 급증한 계기와 그로 인한 문제를 말하고 대책을 제안하세요.
      opening_line: 일주일 자리를 비웠는데 그래프가 이렇다고요? 무슨 일이에요?
      model_answers:
        - 우리 물병을 들고 사진이 찍힌 가수 덕분이에요. 그 일로 하룻밤 새 주문이 세 배가 돼서 재고가 바닥났고 그 결과 고객들이 한 달을 기다리고 있어요. 관심이 식기 전에 생산을 늘리는 게 좋겠습니다.
        - 팝 스타가 우리 물병을 든 사진이 퍼지면서 수요가 평소의 세 배가 됐어요. 안타깝게도 그 탓에 한 달 치 주문이 밀리고 항의 메일도 와요. 당분간이라도 공급처를 하나 더 찾아야 할 것 같습니다.

  - id: en-b2-work-damaged-deliveries
    transfer_of: en-b2-work-website-outage
    title: Why plates arrive broken
    icon: warning
    register: polite
    partner: Finance manager
    prompt: Your company switched to thinner boxes to save money. Since then, more plates have broken in transit, returns have doubled and reviews have suffered. Explain the cause, its consequences and your proposed fix to the finance manager.
    opening_line: We cut packaging costs, so why are we spending more overall?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [thin|thinner|weak|cheaper|flimsy & box|packaging]
        follow_up: Does it have anything to do with the new boxes?
      - label: { en: Explain the consequences, ko: 결과 설명하기 }
        phrases: [return|review|refund|replacement]
        follow_up: Where is the money going?
      - label: { en: Propose a fix, ko: 해결책 제안하기 }
        phrases: [go|switch|change back, stronger|thicker|padding|sturdier, old|original|previous box|packaging|one]
        follow_up: What do you propose?
    model_answers:
      - Cutting those costs is actually what caused it. The thinner boxes don't protect the plates, so more of them break in transit. That's resulted in twice as many returns, and it's affecting our reviews too. Going back to the old boxes would be cheaper overall.
      - Because the new packaging is so weak, breakage has shot up. Every broken plate means a refund and a bad review, which in turn drives away new buyers. I'd suggest using stronger boxes, at least for the larger orders.
    translation:
      title: 접시가 깨져 도착하는 이유
      prompt: 회사가 비용을 아끼려고 더 얇은 상자로 바꿨어요. 그 뒤로 배송 중 접시 파손이 늘고 반품은 두 배가 되고 후기도 나빠졌어요. 재무 담당자에게 원인과 결과, 해결책을 설명하세요.
      opening_line: 포장비를 줄였는데 왜 전체 지출은 늘었죠?
      model_answers:
        - 사실 포장비를 줄인 게 원인이에요. 얇은 상자가 접시를 보호하지 못해서 배송 중에 더 많이 깨져요. 그 결과 반품이 두 배가 됐고 후기에도 영향을 주고 있어요. 예전 상자로 돌아가는 게 전체적으로 더 쌉니다.
        - 새 포장이 너무 약해서 파손이 급증했어요. 접시가 깨질 때마다 환불과 악평이 따르고 그걸 본 신규 고객까지 발길을 돌려요. 적어도 큰 주문에는 더 튼튼한 상자를 쓰면 좋겠습니다.

  - id: en-b2-work-renovation-behind
    transfer_of: en-b2-work-why-nurses-leave
    title: A month behind schedule
    icon: hammer
    register: polite
    partner: Café owner
    prompt: You are managing a café renovation. The permit came three weeks late, by which time the electrician had taken another job, so the walls can't be closed up. Explain to the owner what started the delay, what other problems that caused, and what it means for her opening date.
    opening_line: I expected to see paint by now. Why is nothing finished?
    objectives:
      - label: { en: Say what started the delay, ko: 발단 말하기 }
        phrases: [permit|permission|approval]
        follow_up: What's causing the delay?
      - label: { en: Explain the chain of effects, ko: 연쇄 영향 설명하기 }
        phrases: [electrician|wiring|wall]
        follow_up: And how did that affect the rest of the work?
      - label: { en: Say what it means for the opening, ko: 개업일에 생기는 차질 말하기 }
        phrases: [open|opening|postpone, push back]
        follow_up: Can I still open on time?
    model_answers:
      - It all started with the permit, which came three weeks late. Because of that, our electrician took another job, and we can't close up the walls until the wiring is done. As a result, I'm afraid the opening will have to be pushed back a month.
      - It's been a chain reaction. The city was slow with the permit, which meant we lost our slot with the electrician, and that in turn has held up the walls and the painting. Realistically, you won't be able to open until next month.
    translation:
      title: 한 달 밀린 공사
      prompt: 카페 리모델링을 관리하고 있어요. 허가가 3주 늦게 나왔고 그사이 전기 기사가 다른 일을 맡아 벽 마감을 못 하고 있어요. 사장님에게 지연의 발단과 연쇄 영향, 개업일에 생기는 차질을 설명하세요.
      opening_line: 지금쯤 페인트칠은 돼 있을 줄 알았는데 왜 끝난 게 없죠?
      model_answers:
        - 허가가 3주 늦게 나온 게 발단이었어요. 그 때문에 전기 기사가 다른 일을 맡았고 배선이 끝나기 전에는 벽을 마감할 수 없어요. 그래서 죄송하지만 개업을 한 달 미뤄야겠습니다.
        - 일이 줄줄이 밀렸어요. 시청 허가가 늦어져 전기 기사 일정을 놓쳤고 그 바람에 벽 마감과 페인트칠까지 늦어졌어요. 현실적으로 다음 달이 돼야 여실 수 있습니다.
