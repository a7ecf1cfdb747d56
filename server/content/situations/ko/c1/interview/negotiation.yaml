skill: ko-c1-negotiation
goal: interview
situations:
  - id: ko-c1-interview-salary-offer
    title: 연봉 협상
    icon: cash
    register: formal
    partner: 인사 담당 임원
    prompt: 최종 합격한 회사가 연봉 5,500만 원을 제시했습니다. 기대한 금액은 6,200만 원입니다. 입사 의지를 밝히면서 희망 금액의 근거를 대고, 기본급이 어려울 경우 맞바꿀 조건을 격식 있게 제안하세요.
    opening_line: 내부 형평성 때문에 오천오백 이상은 쉽지 않습니다.
    objectives:
      - label: { en: Show you want the job, ko: 입사 의지 밝히기 }
        phrases: [합류, 입사, 함께, 일하고 싶다, $appreciation, 기쁘다, 관심, 기대]
        follow_up: 저희와 일할 생각은 있으십니까?
      - label: { en: Justify your figure, ko: 희망 금액의 근거 대기 }
        phrases: [경력, 성과, 시장, 시세, 업계, 실적, 경험, 능력, 역량, 기여, 평균, 전문, 이전 연봉]
        follow_up: 얼마를 생각하셨고, 그 근거는 무엇입니까?
      - label: { en: Propose a trade-off, ko: 맞바꿀 조건 제안하기 }
        phrases: [성과급, 보너스, 재협상, 재검토, 재택, 휴가, 인센티브, 상여, 스톡, 다시 논의, 복지, 인상, 교육비, 수당, 유연, 조정]
        follow_up: 기본급이 안 된다면 어떻게 하시겠습니까?
    model_answers:
      - 제안에 감사드리며, 합류하고 싶은 마음은 분명합니다. 다만 칠 년의 경력과 업계 수준을 고려하면 육천이백만 원이 적정하다고 봅니다. 한 번에 맞춰 주시기 어렵다면 오천팔백으로 시작하되 여섯 달 뒤 성과를 보고 재협상하는 조건은 어떻겠습니까?
      - 기존 직원과의 형평성은 존중합니다. 저 역시 이곳에서 오래 함께하고 싶습니다. 그러나 해외 매출을 두 배로 키운 실적을 고려하면 육천이백만 원은 되어야 한다고 봅니다. 제시하신 기본급을 수용하는 대신 차액을 목표 달성 시 성과급으로 보장해 주신다면 오늘 서명할 의향이 있습니다.
    translation:
      title: Negotiating the salary
      prompt: You are offered 55 million won; you expected 62 million. Formally show that you want the job, justify your figure and propose a trade-off in case base pay cannot move.
      opening_line: To be fair to our current staff, we can't easily go above fifty-five million.
      model_answers:
        - Thank you for the offer; I certainly want to join. But given seven years' experience and industry levels, I consider sixty-two fair. If you can't get there in one step, could we start at fifty-eight and renegotiate in six months based on my results?
        - I respect fairness to existing staff, and I too want a long future here. But given my record of doubling overseas sales, I believe it should be sixty-two million. If, in return for my accepting the base, you guarantee the difference as a bonus for meeting targets, I'm willing to sign today.

  - id: ko-c1-interview-start-date
    title: 입사일 줄다리기
    icon: calendar
    register: formal
    partner: 채용 부서장
    prompt: 새 회사는 2주 뒤 출근을 원하지만 지금 직장의 인수인계에 6주가 필요합니다. 그 시간이 필요한 이유를 설명하고, 절충할 날짜를 제시하고, 기다려 주는 대가로 할 수 있는 일을 격식 있게 제안하세요.
    opening_line: 프로젝트가 곧 시작됩니다. 2주 안에 못 오시면 저희도 곤란합니다.
    objectives:
      - label: { en: Explain why you need time, ko: 시간이 필요한 이유 설명하기 }
        phrases: [인수인계, 후임, 마무리, 책임, 지금 회사|직장, 인계, 업무, 동료, 프로젝트, 넘기다, 맡은 일]
        follow_up: 바로 오시기 어려운 사정이라도 있습니까?
      - label: { en: Propose a date, ko: 절충 날짜 제시하기 }
        phrases: [$number 주|개월|달, 주 뒤|후, 다음 달, 월말, 입사일, 출근일, $month, 한 달, 날짜, 절충, 사 주, 삼 주, 4주, 3주]
        follow_up: 가장 빠른 날이 언제입니까?
      - label: { en: Offer something in return, ko: 대신 할 수 있는 일 제안하기 }
        phrases: [자료, 회의, 미리, 주말, 원격, 온라인, 참석, 퇴근 후, 공부, 준비, 메일, 파악]
        follow_up: 그동안의 공백은 어떻게 합니까?
    model_answers:
      - 급한 사정은 잘 알겠습니다. 다만 지금 직장에서 인수인계를 마칠 시간이 필요합니다. 뒷정리도 없이 떠나는 사람이라면 귀사도 믿기 어려우실 것입니다. 제가 남은 휴가를 포기할 테니 한 달 뒤로 절충하면 어떻겠습니까? 그 대신 자료는 미리 받아 첫날부터 실무에 들어가겠습니다.
      - 후임을 정해 인수인계까지 마치려면 2주로는 현실적으로 어렵습니다. 입사일을 5주 뒤로 잡아 주신다면, 현 직장의 양해를 얻어 착수 회의와 주요 회의에는 원격으로 참석할 용의가 있습니다. 정리가 일찍 끝나면 그만큼 앞당겨 출근하겠습니다.
    translation:
      title: A tug of war over the start date
      prompt: Your new employer wants you in two weeks, but your handover needs six. Formally explain why, propose a compromise date and offer something in return for the wait.
      opening_line: The project starts soon. If you can't come within two weeks, we have a problem.
      model_answers:
        - I understand the urgency. But I need time to finish the handover at my current job. You could hardly trust someone who left loose ends. I'll give up my remaining leave, so could we settle on a month from now? In return I'll study the materials beforehand and start real work on day one.
        - With a successor to find and brief, two weeks isn't realistic. If you set it five weeks out, I'm prepared, with my employer's consent, to join the kick-off and key meetings remotely. And if I finish early, I'll come that much sooner.

  - id: ko-c1-interview-startup-equity
    title: 연봉 대신 지분
    icon: pie-chart
    register: polite
    partner: 스타트업 대표
    prompt: 스타트업 대표가 연봉을 30% 낮추는 대신 스톡옵션을 주겠다고 해요. 회사의 가능성은 믿지만 생활비가 필요해요. 감수할 수 있는 삭감 폭을 밝히고, 지분 조건을 요구하고, 투자 유치 뒤의 조정을 협상하세요.
    opening_line: 지금은 현금이 빠듯해요. 대신 회사가 크면 같이 크는 거죠.
    objectives:
      - label: { en: State the cut you can take, ko: 감수할 삭감 폭 밝히기 }
        phrases: [삭감, 생활비, 연봉, 낮추다, 깎다, 퍼센트, 월급, 급여]
        follow_up: 연봉은 어디까지 양보하실 수 있어요?
      - label: { en: Set equity terms, ko: 지분 조건 요구하기 }
        phrases: [지분, 스톡옵션, 행사, 주식, 옵션, 베스팅]
        follow_up: 스톡옵션은 어느 정도 생각하세요?
      - label: { en: Negotiate a later adjustment, ko: 이후의 조정 협상하기 }
        phrases: [투자, 유치, 회복, 원래, 복구, 인상, 재협상, 올리다, 펀딩]
        follow_up: 다음 투자를 받은 뒤에도 연봉은 이대로 괜찮으세요?
    model_answers:
      - 가능성을 믿으니까 위험도 나눌 생각이 있어요. 다만 생활비를 따져 보면 십오 퍼센트 삭감이 한계예요. 그만큼 양보하는 대신 지분은 일 퍼센트를 받고 싶어요. 그리고 다음 투자를 유치하면 연봉을 원래 수준으로 되돌린다는 조건을 계약서에 넣었으면 해요.
      - 삼십 퍼센트 삭감은 받아들이되 기간을 일 년으로 한정하면 어떨까요? 제가 현금을 양보하는 만큼 스톡옵션은 두 배로 늘려 주시고 행사 시기도 앞당겨 주세요. 그 전에 투자가 들어오면 그 시점에 바로 다시 조율하는 걸로 하고요.
    translation:
      title: Equity instead of pay
      prompt: A start-up founder offers stock options in place of 30% of your salary. You believe in the firm but have living costs to cover. State the cut you can take, set equity terms and negotiate an adjustment after the next funding round.
      opening_line: Cash is tight just now. But as the company grows, so do you.
      model_answers:
        - I believe in it, so I'm ready to share the risk. But given living costs, a fifteen percent cut is my limit. In return for that, I'd like a one percent stake. And I'd like the contract to restore my salary once you raise the next round.
        - What if I accept the thirty percent cut but only for a year? As I'm conceding cash, double the options and bring the vesting forward. And if funding arrives sooner, we renegotiate right then.

  - id: ko-c1-interview-lecture-fee
    transfer_of: ko-c1-interview-salary-offer
    title: 강의료와 교재
    icon: easel
    register: formal
    partner: 기업 교육 담당자
    prompt: 기업 출강 면접에서 담당자가 시간당 5만 원이라는 낮은 금액에 맞춤 교재 제작까지 요구합니다. 평소 받는 강의료를 근거와 함께 밝히고, 교재 조건을 조율하고, 강의 횟수 보장과 맞바꾸는 안을 격식 있게 제시하세요.
    opening_line: 예산이 정해져 있어서요. 시간당 오만 원에 교재도 저희 업무에 맞게 만들어 주셨으면 합니다.
    objectives:
      - label: { en: State and justify your rate, ko: 기준과 근거 밝히기 }
        phrases: [시간당, 강의료, 평소, 통상, 경력, 단가, 만 원, 보통, 강사료, 기준]
        follow_up: 보통 얼마를 받으십니까?
      - label: { en: Negotiate the materials, ko: 교재 조건 조율하기 }
        phrases: [교재, 자료, 제작, 맞춤, 별도]
        follow_up: 교재는 포함되는 겁니까?
      - label: { en: Trade price for guaranteed sessions, ko: 횟수 보장과 맞바꾸기 }
        phrases: [보장, 횟수, 연속, 장기, 두 반, 정기, 학기, 계약, $number 회|개월|번 이상|넘다|정도|맡기다, $number 회]
        follow_up: 단가를 낮출 방법은 없습니까?
    model_answers:
      - 준비 시간을 포함해 통상 시간당 칠만 원을 받고 있습니다. 다만 여섯 달 동안 주 두 차례 강의를 보장해 주신다면 육만 원까지 조정할 의향이 있습니다. 교재는 기존 것을 쓰되 귀사의 사례를 일부 넣는 선에서 추가 비용 없이 해 드리겠습니다.
      - 예산 사정은 이해합니다만 수업 준비에 시간이 많이 들어 평소에는 시간당 칠만 원을 받습니다. 하루 두 반씩 총 사십 회를 보장해 주시는 조건이라면 오만 원을 수용하겠습니다. 그 대신 맞춤 교재는 별도 항목으로 한 번만 제작비를 책정해 주십시오.
    translation:
      title: A trainer's fee
      prompt: At an interview for corporate teaching, you are offered a low 50,000 won an hour with custom materials expected. Formally state and justify your rate, negotiate the materials and trade price against guaranteed sessions.
      opening_line: The budget is fixed. We'd like 50,000 an hour, with materials tailored to our work.
      model_answers:
        - Including preparation I normally charge 70,000. But if you guarantee twice a week for six months, I'm willing to go to 60,000. I'd use my existing materials, adding some examples from your company at no extra cost.
        - I understand the budget, but preparation takes a lot of time, so I normally charge 70,000 an hour. If you guarantee forty sessions, two classes a day, I'll accept 50,000. In return, please budget a separate one-off fee for the custom materials.

  - id: ko-c1-interview-lower-title
    transfer_of: ko-c1-interview-start-date
    title: 한 단계 낮은 직급
    icon: podium
    register: formal
    partner: 사업 본부장
    prompt: 팀장으로 지원했는데 회사는 한국 시장 경험이 없다며 우선 팀원으로 시작하라고 합니다. 받아들일 수 있는 범위를 밝히고, 필요한 권한을 요구하고, 승진 심사의 시기와 기준을 격식 있게 협상하세요.
    opening_line: 역량은 인정합니다만, 처음부터 팀장을 맡기기에는 부담이 있습니다.
    objectives:
      - label: { en: Say what you can accept, ko: 수용 범위 밝히기 }
        phrases: [직급, 직함, 팀원, 직책, 대행, 시작, 수용, 받아들이다]
        follow_up: 팀원으로 시작해도 괜찮겠습니까?
      - label: { en: Ask for authority, ko: 권한 요구하기 }
        phrases: [권한, 결정권, 주도, 책임자, 보고, 맡기다, 참여, 재량, 리드, 예산|책임 ... 주시|주십|맡겨]
        follow_up: 업무 권한은 다른 팀원과 같아도 괜찮겠습니까?
      - label: { en: Agree on review timing and criteria, ko: 심사 시기와 기준 정하기 }
        phrases: [심사, 평가, 승진, 기준, 목표, 개월, 성과, 검토, 일 년]
        follow_up: 팀장 승진은 언제쯤 다시 이야기하면 되겠습니까?
    model_answers:
      - 검증이 필요하다는 판단은 이해하며 직함은 양보할 수 있습니다. 다만 성과를 보여 드리려면 프로젝트 하나는 제가 주도할 권한이 있어야 합니다. 여섯 달 뒤 미리 합의한 기준으로 승진을 심사한다는 점을 명시해 주신다면 기꺼이 받아들이겠습니다.
      - 서로 부담을 더는 차원에서 팀장 대행으로 시작하면 어떻겠습니까? 처우는 제시하신 수준에 맞추되 예산과 인력에 대한 결정권은 주셨으면 합니다. 연말까지 매출 목표를 달성하면 정식 팀장이 되고, 미치지 못하면 팀원으로 남는 조건입니다.
    translation:
      title: A step down in title
      prompt: You applied to lead a team, but lacking Korean market experience you are asked to start as an ordinary team member. Formally say what you can accept, ask for the authority you need and negotiate when and how promotion is reviewed.
      opening_line: We recognise your ability, but making you team leader from the start is a risk.
      model_answers:
        - I understand you need proof, and I can concede the title. But to show results I need authority to lead one project. If you put in writing a promotion review in six months against agreed criteria, I'll gladly accept.
        - To lower the risk for us both, what if I start as acting leader? Keep the pay as offered, but give me control over budget and staff. If I hit the sales target by year end I'm confirmed; if not, I stay a team member.

  - id: ko-c1-interview-remote-days
    transfer_of: ko-c1-interview-startup-equity
    title: 재택 이틀의 조건
    icon: home
    register: polite
    partner: 채용 팀장
    prompt: 입사 제안을 받았지만 회사는 매일 출근이 원칙이에요. 그런데 아이 하원 때문에 주 이틀은 재택근무가 필요해요. 필요한 조건과 이유를 밝히고, 회사의 걱정을 덜어 줄 양보안을 내놓고, 시범 기간을 제안하세요.
    opening_line: 한 분만 예외로 해 드리면 다른 팀원들이 뭐라고 하겠어요?
    objectives:
      - label: { en: State your need and reason, ko: 조건과 이유 밝히기 }
        phrases: [아이, 하원, 육아, 어린이집, 아들, 딸, 유치원, 데리러]
        follow_up: 재택이 왜 꼭 필요하세요?
      - label: { en: Offer a concession, ko: 양보안 제시하기 }
        phrases: [회의, 일찍, 보고, 출근, 당번, 연봉, 공유, 연락, 성과, 메신저, 언제든, 응답]
        follow_up: 협업에 지장은 없을까요?
      - label: { en: Propose a trial, ko: 시범 기간 제안하기 }
        phrases: [시범, 시험, 수습, 석 달, 개월, 해 보고, 평가, 한 달, 기간, 테스트, 일단]
        follow_up: 해 봤다가 안 맞으면요?
    model_answers:
      - 형평성을 걱정하시는 건 당연해요. 아이 하원 때문에 주 이틀은 재택이 필요한데, 그 대신 다들 꺼리는 아침 고객 대응을 제가 맡을게요. 중요한 회의가 있으면 재택하는 날이라도 나오고요. 석 달만 시범 삼아 해 보고 지장이 있으면 다시 조율하는 조건이면 어떨까요?
      - 아이 하원 문제만 풀리면 바로 입사하고 싶어요. 첫 달은 매일 출근해서 손발을 맞추되 그 뒤로 화요일과 목요일만 집에서 일하게 해 주세요. 그렇게 해 주신다면 진행 상황을 매일 공유할게요. 수습 기간에 시범으로 해 보고, 계속할지는 팀원들의 평가에 따를게요.
    translation:
      title: Two days at home
      prompt: You have an offer from a firm where everyone comes in daily, but you need two days at home for the nursery pickup. State your need and reason, offer a concession that eases their worry and propose a trial.
      opening_line: If we make an exception for you, what will the rest of the team say?
      model_answers:
        - It's natural to worry about fairness. I need two days for the pickup, but in return I'll take the early customer shift nobody wants, and come in for key meetings regardless. What about a three-month trial, to be revisited if it causes trouble?
        - If the nursery pickup can be worked out, I'd like to join at once. I'll come in daily the first month to settle in, but then please let me work at home on Tuesdays and Thursdays. If you agree, I'll share progress daily. We can trial it during probation, and I'll let the team decide whether it continues.
