skill: en-b2-speculate-past
goal: interview
situations:
  - id: en-b2-interview-failed-launch
    title: The launch that flopped
    icon: sad
    register: polite
    partner: Hiring manager
    prompt: You once led the launch of a fitness app that few people used. You spent a year building it without showing it to any users. Say why you think it failed, what you should have done, and how things might have turned out.
    opening_line: Looking back on that app, what would you have done differently?
    objectives:
      - label: { en: Say why you think it failed, ko: 실패 원인 추측하기 }
        phrases:
          - assume|assumption|complicated|feature|guess|misjudge|misunderstood
          - without ... user|feedback|test
          - not ... need|want
        follow_up: Why do you think it didn't catch on?
      - label: { en: Say what you should have done, ko: 했어야 할 일 말하기 }
        phrases: [$regret|$unreal_result & test|prototype|feedback|user|research|interview]
        follow_up: What do you think you should have done?
      - label: { en: Imagine the other outcome, ko: 다른 결과 상상하기 }
        phrases:
          - would|could|might have saved|found|discovered|learned|built|succeeded|realized|avoided|noticed|changed|made|been|known|seen
        follow_up: How might things have turned out differently?
    model_answers:
      - We must have misjudged what people wanted, because they found the app far too complicated. I should have tested a simple prototype in the first month. If we'd done that, we would have discovered the problem early and might have saved a year's work.
      - In hindsight, we built it on our own assumptions. I wish I had interviewed even ten users before we started. They would probably have told us to drop half the features, and we could have built something people actually opened every day.
    translation:
      title: 실패한 출시
      prompt: 예전에 피트니스 앱 출시를 이끌었는데 쓰는 사람이 거의 없었어요. 사용자에게 한 번도 보여 주지 않고 1년을 개발했어요. 왜 실패했다고 보는지, 어떻게 했어야 했는지, 그랬다면 어땠을지 말하세요.
      opening_line: 그 앱을 만들던 때로 돌아간다면 무엇을 다르게 하시겠어요?
      model_answers:
        - 사람들이 너무 복잡하다고 느낀 걸 보면 저희가 사용자의 요구를 잘못 판단한 게 틀림없습니다. 첫 달에 간단한 시제품을 테스트했어야 했어요. 그랬다면 문제를 일찍 발견하고 1년을 허비하지 않았을지도 모릅니다.
        - 돌이켜 보면 저희 짐작만으로 만들었습니다. 시작하기 전에 사용자 열 명이라도 인터뷰할 걸 그랬어요. 기능 절반은 빼라고 했을 테고, 그러면 사람들이 정말 매일 쓰는 앱을 만들 수 있었을 겁니다.

  - id: en-b2-interview-road-not-taken
    title: One decision you'd change
    icon: return-up-back
    register: polite
    partner: Interviewer
    open_question: true
    prompt: The interviewer asks about a career or study decision that you regret. Say what you wish you had done, how your life might have been different, and what you took from it.
    opening_line: If you could go back and change one decision, what would it be?
    objectives:
      - label: { en: Say what you wish you had done, ko: 후회되는 점 말하기 }
        phrases: [$regret, my biggest mistake]
        follow_up: What do you wish you'd done?
      - label: { en: Imagine the difference, ko: 어떻게 달라졌을지 상상하기 }
        phrases:
          - would|could|might have
          - would|could|might not|never have
          - if i had & would|could|might & different|now|today|life|career
          - i would|might|could be ... now|today
        follow_up: How would things have been different?
      - label: { en: Say what you took from it, ko: 얻은 것 말하기 }
        phrases: [$lesson, that is why]
        follow_up: What did it teach you?
    model_answers:
      - I wish I had accepted an offer to work abroad in my twenties. I turned it down because I was worried about my English. If I'd gone, I would have grown much faster. It taught me to say yes before I feel completely ready.
      - I should have left my first company sooner. I stayed six years because it was comfortable, and I could have spent that time building new skills. I might have been leading a team by now. These days, I review my goals every year.
    translation:
      title: 되돌리고 싶은 결정
      prompt: 면접관이 후회되는 진로나 학업 결정에 대해 물어요. 어떻게 했으면 좋았을지, 그랬다면 삶이 어떻게 달랐을지, 거기서 무엇을 얻었는지 말하세요.
      opening_line: 과거로 돌아가 결정 하나를 바꿀 수 있다면 무엇을 바꾸시겠어요?
      model_answers:
        - 20대에 해외 근무 제안을 받아들일걸 하는 후회가 있습니다. 영어가 걱정돼서 거절했거든요. 갔더라면 훨씬 빨리 성장했을 거예요. 그 일로 준비가 덜 됐다고 느껴져도 도전하는 법을 배웠습니다.
        - 첫 회사를 더 일찍 떠났어야 했습니다. 편하다는 이유로 6년을 있었는데 그 시간에 새 역량을 쌓을 수 있었을 거예요. 지금쯤 팀을 이끌고 있었을지도 모르죠. 요즘은 해마다 목표를 점검합니다.

  - id: en-b2-interview-vanished-customer
    title: The customer who went quiet
    icon: help-circle
    register: polite
    partner: Sales director
    prompt: "The interviewer gives you a case: a loyal customer left without a word, soon after a price increase and a change of account manager. Speculate about what may have happened, say what the company should have done, and judge whether that would have kept them."
    opening_line: They were with us for eight years, and then the orders just stopped. What do you think went wrong?
    objectives:
      - label: { en: Speculate about what happened, ko: 있었던 일 추측하기 }
        phrases: [$past_guess|think & price|manager|competitor|ignored|neglected]
        follow_up: What might have driven them away?
      - label: { en: Say what should have been done, ko: 했어야 할 일 말하기 }
        phrases: [$regret|$unreal_result & call|visit|explain|introduce|handover|warn|contact|meet|talk]
        follow_up: What should we have done?
      - label: { en: Judge whether it would have helped, ko: 효과 판단하기 }
        phrases: [stayed|kept|retained|saved|remained, not have left|lost|gone]
        follow_up: If we'd handled it better, would they still be with us?
    model_answers:
      - They might have accepted the price increase from someone they trusted, but hearing it from a stranger must have felt cold. The previous account manager should have introduced the new one in person. If that had happened, I think they would have stayed.
      - A competitor may have approached them just when they were feeling neglected. Someone should have called to explain the increase before the invoice arrived. You might not have kept the whole account, but at least you would have had a chance to negotiate.
    translation:
      title: 연락이 끊긴 고객
      prompt: 면접관이 사례를 제시해요. 가격 인상과 담당자 교체 직후 단골 고객이 말없이 떠났어요. 무슨 일이 있었을지 추측하고, 회사가 어떻게 했어야 했는지, 그랬다면 붙잡을 수 있었을지 말하세요.
      opening_line: 8년을 거래했는데 주문이 뚝 끊겼어요. 무엇이 잘못됐다고 보세요?
      model_answers:
        - 믿는 사람이 전했다면 가격 인상도 받아들였을지 모르지만 낯선 사람에게 들으니 차갑게 느껴졌을 겁니다. 전임자가 후임자를 직접 소개했어야 했어요. 그랬다면 남았을 거라고 생각합니다.
        - 소홀히 대접받는다고 느끼던 차에 경쟁사가 접근했을 수 있습니다. 청구서가 가기 전에 누군가 전화해 가격 인상을 설명했어야 했어요. 거래 전부를 지키지는 못했더라도 적어도 협상할 기회는 있었을 겁니다.

  - id: en-b2-interview-half-empty-conference
    transfer_of: en-b2-interview-failed-launch
    title: The half-empty hall
    icon: easel
    register: polite
    partner: Events director
    prompt: A conference that you organized drew only half the expected audience. It took place just before a long weekend, and you began advertising only three weeks ahead. Reflect on the likely reasons, what you should have done, and what difference it would have made.
    opening_line: You mentioned an event that disappointed you. Looking back, what went wrong?
    objectives:
      - label: { en: Give the likely reason, ko: 짐작되는 이유 말하기 }
        phrases: [weekend|holiday|date|timing]
        follow_up: Why do you think people stayed away?
      - label: { en: Say what you should have done, ko: 했어야 할 일 말하기 }
        phrases: [$regret|$unreal_result & advertise|promote|marketing|promotion|earlier|calendar|sooner]
        follow_up: What should you have done?
      - label: { en: Say what difference it would have made, ko: 결과가 어땠을지 말하기 }
        phrases: [would|could|might ... fill|full|double|attend|attendance|come|came|audience|sold|attract]
        follow_up: What difference would better planning have made?
    model_answers:
      - It was just before a long weekend, so a lot of people must have had other plans. I should have checked the calendar, and I should have started advertising months earlier. If I had, I believe we would have filled the hall, because the people who came loved it.
      - Holding it just before a long weekend probably hurt us most, though some people may never have heard about it at all. I regret leaving the promotion so late. With two more months, companies could have budgeted for tickets, and we might have doubled the attendance.
    translation:
      title: 절반이 빈 행사장
      prompt: 내가 기획한 콘퍼런스에 예상 인원의 절반만 왔어요. 연휴 직전이었고 홍보는 3주 전에야 시작했어요. 이유가 무엇이었을지, 어떻게 했어야 했는지, 그랬다면 무엇이 달랐을지 돌아보세요.
      opening_line: 아쉬웠던 행사가 있다고 하셨죠. 돌아보면 무엇이 문제였나요?
      model_answers:
        - 연휴 직전이라 다른 계획이 있는 분이 많았던 게 틀림없습니다. 달력을 확인했어야 했고 홍보도 몇 달 일찍 시작했어야 했어요. 오신 분들의 반응은 아주 좋았으니 그랬다면 행사장을 채웠을 거라고 봅니다.
        - 아마 연휴 직전에 연 것이 가장 타격이 컸을 테고 행사를 아예 몰랐던 분도 있었을 겁니다. 홍보를 그렇게 늦춘 게 후회됩니다. 두 달만 더 있었다면 기업들이 참가비 예산을 잡을 수 있었을 테고 참석자가 두 배였을지도 모릅니다.

  - id: en-b2-interview-best-employee-quit
    transfer_of: en-b2-interview-road-not-taken
    title: When your best person quit
    icon: person-remove
    register: polite
    partner: Senior manager
    prompt: Your best team member resigned suddenly last year. She had gone quiet in meetings, and you kept postponing your one-on-ones. Say how she may have been feeling, what you regret, and whether she might have stayed.
    opening_line: You mentioned that your best team member quit last year. Could you have kept her?
    objectives:
      - label: { en: Say how she may have felt, ko: 마음 추측하기 }
        phrases:
          - ignored|undervalued|bored|unappreciated|overlooked|frustrated|unhappy|neglected|overworked|stuck|invisible
          - burned|burnt out
          - have felt
        follow_up: How do you think she was feeling at the time?
      - label: { en: Say what you regret, ko: 후회되는 점 말하기 }
        phrases: [$regret & one-on-one|meeting|notice|sign|postpone|ask|listen|talk]
        follow_up: What do you wish you'd done differently?
      - label: { en: Say whether she might have stayed, ko: 남았을지 판단하기 }
        phrases: [stayed|kept|remained, have left|quit|gone]
        follow_up: Do you think she might have stayed?
    model_answers:
      - Possibly. She must have felt ignored, because I kept postponing our one-on-ones. I should have noticed when she went quiet in meetings. If I'd asked what was wrong, I could have offered her a new project, and she might have stayed.
      - I still ask myself that. She may have been bored for months, and I assumed silence meant she was fine. I wish I'd made time to listen. She might have left anyway, but it wouldn't have come as a surprise.
    translation:
      title: 에이스가 떠났을 때
      prompt: 작년에 가장 뛰어난 팀원이 갑자기 사직했어요. 그 팀원은 회의에서 말수가 줄었는데 나는 면담을 계속 미뤘어요. 그 팀원의 마음이 어땠을지, 무엇이 후회되는지, 붙잡을 수 있었을지 말하세요.
      opening_line: 작년에 가장 뛰어난 팀원이 그만뒀다고 하셨죠. 붙잡을 수 있었을까요?
      model_answers:
        - 어쩌면요. 제가 면담을 계속 미뤘으니 무시당한다고 느꼈을 겁니다. 회의에서 조용해졌을 때 알아챘어야 했어요. 무슨 일인지 물었다면 새 프로젝트를 제안할 수 있었을 테고, 그 팀원도 남았을지 모릅니다.
        - 저도 아직 그 생각을 합니다. 몇 달째 일이 지루했을 수도 있는데 저는 말이 없으니 괜찮은 줄 알았습니다. 시간을 내서 들어 볼 걸 그랬어요. 그래도 떠났을지 모르지만 그렇게 갑작스럽지는 않았을 겁니다.

  - id: en-b2-interview-closed-restaurant-case
    transfer_of: en-b2-interview-vanished-customer
    title: Why did the restaurant close?
    icon: restaurant
    register: polite
    partner: Bank loan officer
    prompt: "You are interviewing at a bank. The case: a popular restaurant borrowed heavily to open three new locations in one year, and then went bankrupt. Speculate on what went wrong, say what the owner should have done, and imagine how it could have ended."
    opening_line: There was a line out the door two years ago. What do you suppose happened?
    objectives:
      - label: { en: Speculate on what went wrong, ko: 원인 추측하기 }
        phrases: [$past_guess|think & cash|quality|debt|loan|interest|expand|staff|borrow]
        follow_up: What's your best guess?
      - label: { en: Say what the owner should have done, ko: 했어야 할 일 말하기 }
        phrases: [one|single branch|location, one at|by, slowly|gradually|waited, borrowed less]
        follow_up: What should the owner have done?
      - label: { en: Imagine how it could have ended, ko: 다른 결말 상상하기 }
        phrases: [would|could|might ... survive|succeed|successful|business|open|profitable|bankruptcy|chain|thriving]
        follow_up: How could things have turned out differently?
    model_answers:
      - They must have run out of cash, since new restaurants take time to make a profit and loans don't wait. The owner should have opened just one location and tested it first. If he had, the business would probably have survived a slow year.
      - The quality may have slipped once the chef was split between four kitchens, and regulars might have stopped coming. It would have been wiser to grow gradually, using profits instead of debt. They could have become a successful chain by now.
    translation:
      title: 그 식당은 왜 망했을까
      prompt: 은행 면접이에요. 인기 식당이 큰 빚을 내서 1년 사이에 지점 세 곳을 열었다가 파산한 사례예요. 무엇이 잘못됐을지 추측하고, 사장이 어떻게 했어야 했는지, 그랬다면 어떻게 됐을지 말하세요.
      opening_line: 2년 전엔 손님들이 문밖까지 줄을 섰어요. 무슨 일이 있었을까요?
      model_answers:
        - 새 지점은 이익이 나기까지 시간이 걸리는데 대출은 기다려 주지 않으니 현금이 바닥난 게 틀림없습니다. 한 곳만 열어 먼저 검증했어야 했어요. 그랬다면 부진한 해도 버텼을 겁니다.
        - 요리사가 주방 네 곳을 오가면서 품질이 떨어지고 단골이 발길을 끊었을 수 있습니다. 빚 대신 이익으로 차근차근 키우는 게 더 현명했을 거예요. 지금쯤 성공한 체인이 됐을 수도 있습니다.
