skill: en-b2-weigh-options
goal: interview
situations:
  - id: en-b2-interview-promote-or-hire
    title: Promote or hire from outside?
    icon: git-branch
    register: polite
    partner: HR director
    prompt: You are interviewing for an HR role. The director asks whether it is better to promote managers from within or to recruit them from outside. Weigh each approach, and say which you would generally favor.
    opening_line: We have a management position to fill. Do we promote or hire from outside? Talk me through it.
    objectives:
      - label: { en: Evaluate promoting, ko: 내부 승진 따져 보기 }
        phrases:
          - promote|internal|internally|within|insider & know|culture|motivate|loyalty|morale|trust|cheap|familiar|understand
        follow_up: What's the case for someone internal?
      - label: { en: Evaluate recruiting, ko: 외부 채용 따져 보기 }
        phrases: [outside|external|outsider|externally & fresh|new|perspective|skill|risk|cost|expensive|adapt|time]
        follow_up: What about hiring from outside?
      - label: { en: Say which you favor, ko: 선호하는 쪽 말하기 }
        phrases: [$verdict, favour]
        follow_up: Which would you go with?
    model_answers:
      - The advantage of promoting from within is that the person already knows the culture, and it motivates everyone else. An outsider brings fresh ideas, but costs more and takes months to settle in. On balance, I'd look inside first unless the team needs real change.
      - Internal candidates have the team's trust, although managing former peers can be awkward. External hires, on the other hand, offer skills you may lack, but there's a higher risk of a poor fit. Overall, I favor promoting from within, because it keeps good people from leaving.
    translation:
      title: 내부 승진, 외부 채용
      prompt: 인사 직무 면접이에요. 이사가 관리자를 내부에서 승진시키는 것과 외부에서 뽑는 것 중 무엇이 나은지 물어요. 각 방식의 장단점을 따져 보고 대체로 어느 쪽을 선호하는지 말하세요.
      opening_line: 관리자 자리가 하나 비었어요. 내부 승진이 나을까요, 외부 채용이 나을까요? 설명해 보세요.
      model_answers:
        - 내부 승진의 장점은 그 사람이 이미 조직 문화를 알고 있고 다른 직원에게도 동기 부여가 된다는 점입니다. 외부 인재는 새로운 아이디어를 가져오지만 비용이 더 들고 적응에 몇 달이 걸립니다. 따져 보면 팀에 큰 변화가 필요하지 않은 한 내부부터 보겠습니다.
        - 내부 후보는 팀의 신뢰를 받지만 동료였던 사람을 관리하기가 껄끄러울 수 있습니다. 반면 외부 채용은 부족한 역량을 채워 주되 맞지 않을 위험이 더 큽니다. 전체적으로는 인재 이탈을 막아 주는 내부 승진을 선호합니다.

  - id: en-b2-interview-startup-risk
    title: Leaving a safe job
    icon: rocket
    register: polite
    partner: Startup founder
    prompt: You work at a large bank and are interviewing at a ten-person startup. The founder wants to know that you have thought it through. Describe what you would gain, what you would give up, and why you have concluded that the move is right.
    opening_line: We can't match what a bank pays. Have you really thought this through?
    objectives:
      - label: { en: Say what you would gain, ko: 얻는 것 말하기 }
        phrases: [responsibility|learn|growth|grow|impact|ownership|decision|influence|build]
        follow_up: What would you gain by joining us?
      - label: { en: Say what you would give up, ko: 포기하는 것 말하기 }
        phrases: [salary|security|stability|stable|pension|paycheck|secure, lower|less pay, pay cut]
        follow_up: And what would you be giving up?
      - label: { en: Give your conclusion, ko: 결론 말하기 }
        phrases: [$verdict, right move|time|choice|decision, matter more]
        follow_up: So why is this the right move for you?
    model_answers:
      - I have. The downside is obvious. I'd be giving up a good salary and job security. On the other hand, I'd have real responsibility here and see the impact of my work. At this stage of my career, that outweighs the risk.
      - The bank offers stability, whereas a startup could be gone in two years. But in my current role, I've stopped learning, and that's a risk too. Here I'd help build something from scratch, so all things considered, it's worth the pay cut.
    translation:
      title: 안정된 직장을 떠나는 이유
      prompt: 대형 은행에 다니면서 열 명 규모 스타트업 면접을 보고 있어요. 창업자는 충분히 고민했는지 알고 싶어 해요. 얻는 것과 포기하는 것, 그래도 옮기는 게 맞다고 결론 내린 이유를 말하세요.
      opening_line: 저희는 은행만큼 못 드려요. 정말 충분히 생각해 보셨어요?
      model_answers:
        - 네. 좋은 연봉과 고용 안정을 포기하니 단점은 분명합니다. 반면 여기서는 책임 있는 일을 맡고 제 일의 성과를 직접 볼 수 있습니다. 지금 제 경력에서는 위험보다 얻는 것이 더 큽니다.
        - 은행은 안정적인 반면 스타트업은 2년 뒤 없어질 수도 있죠. 하지만 지금 자리에서는 더 배우는 게 없고 그것도 위험입니다. 여기서는 처음부터 함께 만들 수 있으니 모든 걸 고려하면 연봉이 줄어도 옮길 가치가 있습니다.

  - id: en-b2-interview-ai-in-support
    title: AI in customer support
    icon: hardware-chip
    register: polite
    partner: Head of customer service
    prompt: In an interview for a job as a support team lead, you are asked about using AI to answer customers. Set out the main benefits and the main risks, then give your overall position.
    opening_line: Everyone's pushing us to automate. What are the pros and cons, as you see them?
    objectives:
      - label: { en: Set out the benefits, ko: 이점 말하기 }
        phrases:
          - instant|instantly|quick|quickly|cost|cheap|efficient|efficiency|routine|repetitive
          - twenty four
          - around the clock
        follow_up: What would we gain?
      - label: { en: Set out the risks, ko: 위험 말하기 }
        phrases: [wrong|mistake|empathy|frustrate|impersonal|inaccurate|privacy|upset|complex|complicated]
        follow_up: What could go wrong?
      - label: { en: Give your position, ko: 입장 말하기 }
        phrases: [$verdict, i would use|combine|automate, combination|mix]
        follow_up: So would you use it?
    model_answers:
      - The biggest benefit is that customers get instant answers, even at night. The drawback is that AI can be confidently wrong, and it has no empathy when someone's upset. On balance, I'd use it for simple questions and make it easy to reach a real person.
      - On the plus side, it takes repetitive work off the team and cuts costs. However, it struggles with complicated cases, and one bad experience can cost you a loyal customer. Overall, I think it's worth doing, provided that people review what it says.
    translation:
      title: 고객 상담에 AI를?
      prompt: 고객 지원 팀장 면접에서 AI로 고객을 응대하는 것에 대한 질문을 받았어요. 주요 이점과 위험을 짚고 종합적인 입장을 말하세요.
      opening_line: 다들 자동화하라고 해요. 장단점이 뭐라고 보세요?
      model_answers:
        - 가장 큰 이점은 밤에도 고객이 즉시 답을 받는다는 것입니다. 단점은 AI가 틀린 답도 자신 있게 내놓고 속상한 고객에게 공감하지 못한다는 점이죠. 그래서 저라면 간단한 질문에만 쓰고 상담원 연결은 쉽게 하겠습니다.
        - 좋은 점은 팀의 반복 업무를 덜고 비용을 줄인다는 것입니다. 하지만 복잡한 사안에는 약하고 응대 한 번 잘못하면 단골을 잃을 수 있습니다. 전체적으로 사람이 답변을 검토한다면 할 만하다고 봅니다.

  - id: en-b2-interview-one-supplier-or-several
    transfer_of: en-b2-interview-promote-or-hire
    title: One supplier or several
    icon: git-network
    register: polite
    partner: Purchasing director
    prompt: You are applying to be a buyer for a bakery chain. The director asks whether the company should get all its flour from one supplier or from several. Weigh both strategies and make a recommendation.
    opening_line: One supplier is offering us a big discount if we buy all our flour from them. What do you think?
    objectives:
      - label: { en: Evaluate using one supplier, ko: 단일 공급처 따져 보기 }
        phrases: [one|single supplier & discount|price|cheap|simple|consistent|depend|dependent|risk|relationship]
        follow_up: What are the pros and cons of having just one?
      - label: { en: Evaluate using several, ko: 복수 공급처 따져 보기 }
        phrases:
          - several|multiple|two|three|more|second & backup|safe|safer|competition|paperwork|manage|flexible|flexibility|risk|protect|complex
        follow_up: And what about using several?
      - label: { en: Make a recommendation, ko: 제안하기 }
        phrases: [$verdict, i would give|split|use|suggest]
        follow_up: What would you recommend?
    model_answers:
      - A single supplier means a better price and consistent quality, but the downside is that one strike could stop every oven. Using several is safer, although it's more work to manage. On balance, I'd give this supplier most of our business and keep a backup.
      - The discount is a clear advantage, but once we depend on one supplier, we lose our bargaining power. With two or three, there's more paperwork, yet competition keeps them honest. For something as essential as flour, I'd recommend splitting the order.
    translation:
      title: 공급처는 하나? 여럿?
      prompt: 베이커리 체인의 구매 담당자에 지원했어요. 이사가 밀가루를 한 업체에서 다 살지 여러 업체에서 살지 물어요. 두 전략을 따져 보고 어느 쪽이 좋을지 제안하세요.
      opening_line: 한 업체가 밀가루를 전부 자기네한테서 사면 크게 할인해 주겠대요. 어떻게 보세요?
      model_answers:
        - 한 업체와 거래하면 가격이 좋고 품질이 일정하지만 파업 한 번에 모든 오븐이 멈출 수 있다는 게 단점입니다. 여러 곳은 관리가 번거로워도 더 안전합니다. 그래서 저라면 그 업체에 물량 대부분을 주되 예비 업체를 두겠습니다.
        - 할인은 분명한 장점이지만 한 업체에 의존하면 협상력을 잃습니다. 두세 곳이면 서류 작업은 늘어도 경쟁 때문에 업체들이 긴장을 늦추지 않죠. 밀가루처럼 필수적인 품목이라면 주문을 나누길 권합니다.

  - id: en-b2-interview-specialist-or-manager
    transfer_of: en-b2-interview-startup-risk
    title: Expert track or manager track
    icon: trail-sign
    register: polite
    partner: Engineering director
    prompt: "The company offers two career paths: staying a technical specialist or managing people. The interviewer asks how you see them. Discuss what is attractive and unattractive about each, and say which suits you."
    opening_line: In three years, you'd have to choose a track. How do they compare for you?
    objectives:
      - label: { en: Evaluate the specialist path, ko: 전문가의 길 따져 보기 }
        phrases: [specialist|technical|expert|expertise & deep|problem|narrow|skill|focus|hands-on|limited|influence]
        follow_up: What about staying technical?
      - label: { en: Evaluate management, ko: 관리자의 길 따져 보기 }
        phrases: [manage|manager|management & people|team|meeting|influence|impact|lead|stress|responsibility]
        follow_up: And how do you feel about managing people?
      - label: { en: Say which suits you, ko: 맞는 쪽 말하기 }
        phrases: [$verdict, suit, see myself]
        follow_up: Which one suits you better?
    model_answers:
      - As a specialist, I'd keep solving hard problems, which I love, though my influence might be limited. Management has the advantage of shaping a whole team, but it means more meetings and less hands-on work. Overall, I think the technical track suits me better.
      - The appeal of being an expert is the depth, while the drawback is that your skills can become narrow. Managing people is more stressful, and I'd miss coding. Then again, I enjoy helping junior engineers grow, so I'm leaning toward management.
    translation:
      title: 전문가 트랙, 관리자 트랙
      prompt: 회사에는 기술 전문가로 남는 길과 관리자가 되는 길이 있어요. 면접관이 어떻게 보는지 물어요. 각각의 매력과 아쉬운 점을 짚고 어느 쪽이 나에게 맞는지 말하세요.
      opening_line: 3년 뒤에는 트랙을 골라야 해요. 비교해 보면 어떠세요?
      model_answers:
        - 전문가라면 제가 좋아하는 어려운 문제를 계속 풀 수 있지만 영향력은 제한될 수 있습니다. 관리직은 팀 전체를 이끈다는 장점이 있지만 회의는 늘고 실무는 줄죠. 전체적으로 기술 트랙이 더 맞는 것 같습니다.
        - 전문가의 매력은 깊이이고 단점은 역량이 좁아질 수 있다는 점입니다. 사람을 관리하는 건 스트레스가 더 크고 코딩도 그리울 겁니다. 그래도 후배의 성장을 돕는 게 좋아서 관리직 쪽으로 기웁니다.

  - id: en-b2-interview-four-day-week
    transfer_of: en-b2-interview-ai-in-support
    title: The four-day week
    icon: calendar-number
    register: polite
    partner: Consulting partner
    prompt: "A consulting firm tests your reasoning with a case: a small factory is considering a four-day week at the same pay. Outline the advantages and the disadvantages for the business, and give your verdict."
    opening_line: The owner wants a balanced view and then a straight answer. Go ahead.
    objectives:
      - label: { en: Outline the advantages, ko: 장점 정리하기 }
        phrases: [rested|morale|recruit|attract|retain|turnover|motivated|happier|burnout|sick|retention]
        follow_up: What might the factory gain?
      - label: { en: Outline the disadvantages, ko: 단점 정리하기 }
        phrases: [output|production|machine|cost|deadline|overtime|produce|order]
        follow_up: And what might it lose?
      - label: { en: Give your verdict, ko: 결론 내리기 }
        phrases: [$verdict, trial|pilot]
        follow_up: So should they do it?
    model_answers:
      - The main advantage is that it would attract skilled workers and reduce turnover. The disadvantage is that machines don't run faster just because people are rested, so output could fall. On balance, I'd recommend a three-month trial on one production line before committing.
      - On the one hand, morale would improve and there'd be fewer sick days. On the other, labor costs per hour would jump by a quarter, which is a lot for a small firm. For now, I'd say the risks outweigh the benefits.
    translation:
      title: 주 4일 근무
      prompt: 컨설팅 회사가 사례로 사고력을 평가해요. 작은 공장이 임금은 그대로 두고 주 4일 근무를 검토 중이에요. 회사 입장에서의 장단점을 정리하고 결론을 내리세요.
      opening_line: 사장은 균형 잡힌 분석과 분명한 답을 원해요. 시작하세요.
      model_answers:
        - 가장 큰 장점은 숙련공을 끌어오고 이직을 줄인다는 것입니다. 단점은 사람이 쉰다고 기계가 빨라지지는 않아 생산량이 줄 수 있다는 점이죠. 그래서 확정하기 전에 한 라인에서 석 달간 시범 운영하길 권합니다.
        - 한편으로는 사기가 오르고 병가가 줄 겁니다. 다른 한편으로는 시간당 인건비가 4분의 1이나 뛰는데 작은 회사에는 큰 부담입니다. 지금으로서는 위험이 이점보다 크다고 봅니다.
