skill: ko-c1-delicate-feedback
goal: work
situations:
  - id: ko-c1-work-missed-promotion
    title: 승진에서 빠진 팀원
    icon: trending-down
    register: polite
    partner: 승진을 기대한 팀원
    prompt: 누구보다 열심히 일한 팀원이 승진에서 빠졌어요. 실적은 좋았지만 후배를 이끈 경험이 부족하다는 평가였어요. 기여를 인정하고, 결과와 이유를 조심스럽지만 분명하게 전하고, 앞으로의 지원을 약속하세요.
    opening_line: 팀장님, 결과 나왔죠? 부모님께는 벌써 될 것 같다고 말씀드렸는데요.
    objectives:
      - label: { en: Credit their work, ko: 기여 인정하기 }
        phrases: [실적, 성과, 열심히, 노력, 기여, 애쓰다, 고생, 수고, $appreciation, 잘하다, 훌륭]
        follow_up: 저 올해 정말 열심히 한 거 아시죠?
      - label: { en: Give the result and reason, ko: 결과와 이유 전하기 }
        phrases: [후배, 이끌다, 리더, 명단, 누락, 탈락, 승진 ... 못|어렵다|빠지다|안, 관리 경험, 승진 & 이번|아쉽다|안타깝다]
        follow_up: 그래서 결과는 어떻게 됐어요? 솔직히 말씀해 주세요.
      - label: { en: Promise support, ko: 지원 약속하기 }
        phrases: [다음, 내년, 맡기다, 기회, 돕다, 지원, 멘토, 밀어주다, 앞으로, 교육, 함께, 같이]
        follow_up: 저는 이제 어떻게 해야 하죠?
    model_answers:
      - 기대가 컸던 걸 아니까 마음이 무거운데, 안타깝게도 이번 승진 명단에는 들지 못했어요. 올해 실적에는 누구도 이견이 없었어요. 다만 후배를 이끌어 본 경험이 아직 적다는 의견이 있었어요. 다음 프로젝트 총괄을 맡길 테니 그 부분을 같이 채워 봐요.
      - 이런 소식을 전해서 미안한데, 이번에는 승진이 안 됐어요. 얼마나 애썼는지는 제가 제일 잘 알아요. 능력이 모자라서라기보다 혼자 다 해내다 보니 리더로서의 모습을 보여 줄 자리가 없었던 게 아닌가 싶어요. 거기에는 제 책임도 있으니 내년 심사까지 확실히 도울게요.
    translation:
      title: Passed over for promotion
      prompt: "Your hardest worker was not promoted: results were good, but they lack experience leading juniors. Credit their work, give the result and reason gently but clearly, and promise support."
      opening_line: The results are out, aren't they? I've already told my parents it looks likely.
      model_answers:
        - "I know how much you were hoping for this, so this is hard: sadly you're not on the promotion list. No one questioned your results. But some felt you've had little experience leading juniors. I'll put you in charge of the next project, and we'll fill that gap together."
        - I'm sorry to bring this news, but you weren't promoted this time. I know best how hard you worked. I don't think it's about ability. You did everything yourself, so you had no chance to show leadership. That's partly my doing, so I'll back you fully until next year's review.

  - id: ko-c1-work-boss-slides
    title: 상무님의 발표 자료
    icon: easel
    register: formal
    partner: 상무
    prompt: 상무님이 직접 만든 투자 설명 자료를 자랑스럽게 보여 주십니다. 그런데 예순 장이나 되고 시장 통계는 삼 년 전 것입니다. 좋은 점을 짚은 뒤, 체면이 상하지 않게 문제를 말씀드리고, 도울 방법을 격식 있게 제안하세요.
    opening_line: 주말 내내 만들었습니다. 이대로 내일 발표해도 손색없겠지요?
    objectives:
      - label: { en: Praise what works, ko: 좋은 점 짚기 }
        phrases: [인상, 설득력, 훌륭, 좋다, 비전, 통찰, 공들이다, 탄탄, 알차다, 잘 정리, 멋지다, 풍부, 완성도, 논리]
        follow_up: 전체적으로 어떻습니까?
      - label: { en: Raise the problems, ko: 문제 말씀드리기 }
        phrases: [분량, 예순, 길다, 통계, 수치, 삼 년, 최신, 슬라이드, 많다, 오래되다, 데이터, 예전, 장수]
        follow_up: 걸리는 데라도 있습니까?
      - label: { en: Offer to help, ko: 도울 방법 제안하기 }
        phrases: [부록, 요약, 정리, 추리다, 반영, 다듬다, 오늘, 고치다, 업데이트, 수정, 줄이다, 돕다, 찾아보다, 압축]
        follow_up: 발표가 내일인데 어떻게 하면 좋겠습니까?
    model_answers:
      - 사업의 비전을 보여 주는 도입부가 특히 인상적입니다. 다만 주어진 시간에 비해 분량이 다소 많은 감이 있고, 시장 통계는 그사이 새 자료가 나온 것으로 압니다. 허락하시면 제가 오늘 중으로 최신 수치를 반영하고 세부 내용은 부록으로 옮겨 보겠습니다.
      - 논리가 탄탄해서 저도 많이 배웠습니다. 말씀드리기 조심스럽지만, 투자자들이 삼 년 전 수치를 문제 삼으면 좋은 내용까지 가려지지 않을까 싶습니다. 예순 장을 다 보기도 벅찰 듯합니다. 핵심만 추린 요약본을 제가 따로 준비해 봐도 되겠습니까?
    translation:
      title: The director's slides
      prompt: A director proudly shows you the investor deck he made. It runs to sixty slides and the market figures are three years old. Formally praise what works, raise the problems without embarrassing him and offer help.
      opening_line: I spent all weekend on it. Good enough to present tomorrow as it is?
      model_answers:
        - The opening vision is especially impressive. It does feel a little long for the time, though, and I believe newer market data has come out. With your permission, I'll update the figures today and move the detail to an appendix.
        - The logic is so solid I learned a lot. I hesitate to say it, but if investors query three-year-old figures, it might overshadow the good content. Sixty slides may be a lot too. Could I prepare a summary version?

  - id: ko-c1-work-ending-contract
    title: 오랜 협력사와의 계약 종료
    icon: document-text
    register: formal
    partner: 인쇄소 사장
    prompt: 회사가 종이 카탈로그를 없애기로 해서 십이 년 거래한 인쇄소와 계약을 끝내야 합니다. 그동안의 노고에 감사하고, 결정과 배경을 배려 있게 전하고, 충격을 줄일 방안을 격식 있게 제시하세요.
    opening_line: 내년 물량 때문에 오셨지요? 종이는 미리 넉넉히 잡아 두려고 합니다.
    objectives:
      - label: { en: Thank them, ko: 노고에 감사하기 }
        phrases: [$appreciation, 노고, 십이 년, 오랫동안, 그동안, 함께]
        follow_up: 벌써 십이 년째인데, 그동안 저희 인쇄물은 마음에 드셨습니까?
      - label: { en: Deliver the decision, ko: 결정과 배경 전하기 }
        phrases: [카탈로그, 디지털, 온라인, 종료, 계약, 중단, 거래, 끝내다, 마무리, 없애다, 방침]
        follow_up: 그럼 내년에도 올해만큼 준비하면 되겠습니까?
      - label: { en: Soften the impact, ko: 충격을 줄일 방안 제시하기 }
        phrases: [소개, 추천, 유예, 명함, 상반기, 남은, 정산, 포장, 기간, 마지막, 다른 일|업체, 연결, 보상]
        follow_up: 저희는 당장 어떡합니까?
    model_answers:
      - 그 일로 어려운 말씀을 드리러 왔습니다. 안타깝게도 카탈로그를 온라인으로 전환하면서 내년 하반기부터는 계약을 이어 가지 못하게 되었습니다. 십이 년간 한결같이 도와주셔서 감사할 따름입니다. 상반기 물량은 유지하고, 다른 거래처도 힘닿는 대로 소개하겠습니다.
      - 종이는 주문하지 마시라는 말씀부터 드리게 되어 마음이 무겁습니다. 품질 문제는 전혀 아니고, 회사 방침으로 종이 카탈로그를 없애면서 계약도 종료하게 되었습니다. 급할 때마다 밤새워 주신 노고는 잊지 않겠습니다. 명함과 포장 인쇄만큼은 앞으로 사장님께 맡기자고 회사에 건의해 두었습니다.
    translation:
      title: Ending a long partnership
      prompt: Your company is dropping paper catalogues, so you must end a twelve-year relationship with a printer. Formally thank them, deliver the decision and its background with care, and offer ways to soften the blow.
      opening_line: You've come about next year's volume? I mean to order plenty of paper in advance.
      model_answers:
        - That's the difficult matter I've come about. Sadly the catalogue is going online, so we can't continue beyond the middle of next year. I'm nothing but grateful for twelve years of steady help. We'll keep first-half orders, and I'll introduce other clients where I can.
        - It pains me to begin by asking you not to order paper. It's nothing to do with quality; the company is dropping the printed catalogue, so the contract is ending too. I won't forget the nights you worked for us. I've recommended that we give you our business cards and packaging from now on.

  - id: ko-c1-work-interrupting-star
    transfer_of: ko-c1-work-missed-promotion
    title: 말을 끊는 에이스
    icon: chatbubbles
    register: polite
    partner: 유능한 후배
    prompt: 유능한 후배가 회의마다 남의 말을 끊어서 다른 팀원들이 입을 닫기 시작했어요. 본인은 전혀 몰라요. 강점을 인정하고, 그 행동과 영향을 기죽지 않게 짚어 주고, 구체적인 방법을 제안하세요.
    opening_line: 오늘 회의 좋았죠? 그런데 다들 의견이 너무 없어서 저만 말한 것 같아요.
    objectives:
      - label: { en: Credit their strengths, ko: 강점 인정하기 }
        phrases: [아이디어, 열정, 적극, 빠르다, 능력, 날카롭다, 덕분, 유능, 좋은 의견, 똑똑, 에너지, 실력]
        follow_up: 오늘 제 의견은 어땠어요?
      - label: { en: Name the behaviour and its effect, ko: 행동과 영향 짚기 }
        phrases: [끊다, 끝나다, 중간, 끼어들다, 위축, 말할 틈|기회, 자르다, 가로막다, 말 못, 발언, 조용]
        follow_up: 다들 왜 그렇게 말이 없을까요?
      - label: { en: Suggest a technique, ko: 방법 제안하기 }
        phrases: [메모, 기다리다, 끝까지, 질문, 마지막, 먼저 듣다|묻다, 적다, 경청, 들어 보다, 차례, 순서, 물어보다]
        follow_up: 그럼 어떻게 하면 좋을까요?
    model_answers:
      - 아이디어는 오늘도 단연 좋았어요. 다만 생각이 워낙 빠르다 보니 남의 말이 끝나기 전에 끼어드는 면이 있어요. 그래서 다들 의견이 없다기보다 꺼낼 틈을 못 찾는 것 같아요. 떠오른 건 메모해 뒀다가 한 박자 뒤에 말해 보면 어떨까요?
      - 그 열정은 팀에 큰 힘이 돼요. 더 잘됐으면 해서 하는 말이니까 오해 없이 들어 줘요. 아까 회의에서 민지 씨 말을 두 번 끊었는데, 그 뒤로 민지 씨가 조금 위축된 듯했어요. 다음에는 먼저 질문을 던지고 마지막에 정리하는 역할을 맡아 보면 좋겠어요.
    translation:
      title: The star who interrupts
      prompt: A talented junior interrupts in every meeting, and others have gone quiet. They have no idea. Credit their strengths, name the behaviour and its effect without crushing them, and suggest a technique.
      opening_line: Good meeting, wasn't it? Though nobody had opinions, so I did all the talking.
      model_answers:
        - Your ideas were the best again. It's just that you think so fast you tend to come in before others finish. So it's less that they have no views than that they can't find a gap. What if you jot things down and speak a beat later?
        - Your energy is a real asset to the team. I say this because I want you to do even better, so don't take it the wrong way. You cut Minji off twice in the meeting, and she seemed to withdraw after that. Next time I'd like you to ask questions first and sum up at the end.

  - id: ko-c1-work-friend-logo
    transfer_of: ko-c1-work-boss-slides
    title: 동기가 만든 로고
    icon: color-palette
    register: casual
    partner: 디자이너 동기
    prompt: 친한 동기가 삼 주 걸려 만든 로고가 경쟁사 것과 너무 비슷해요. 베낀 건 아닌 듯하고 내일이 임원 보고예요. 반말로 노력을 인정하고, 의심하는 것처럼 들리지 않게 문제를 알리고, 수습을 돕겠다고 하세요.
    opening_line: 드디어 끝냈다! 내 인생작이야. 너한테 제일 먼저 보여 주는 거다.
    objectives:
      - label: { en: Credit the effort, ko: 노력 인정하기 }
        phrases: [고생, 공들이다, 예쁘다, 멋지다, 노력, 색감, 완성도, 좋다, 열심히, 잘 만들다, 멋있다, 수고]
        follow_up: 어때, 괜찮지?
      - label: { en: Raise the resemblance, ko: 닮은 점 알리기 }
        phrases: [경쟁사, 비슷하다, 닮다, 겹치다, 유사, 똑같다, 다른 회사, 표절, 오해]
        follow_up: 고칠 데는 없어 보여?
      - label: { en: Offer to help, ko: 수습 돕기 }
        phrases: [같이, 돕다, 수정, 바꾸다, 시안, 손보다, 고치다, 함께, 밤새, 변경]
        follow_up: 내일이 보고인데 어떡해?
    model_answers:
      - 고생한 게 한눈에 보인다. 색감도 정말 좋아. 그래서 말 꺼내기가 조심스러운데, 가운데 모양이 경쟁사 새 로고랑 좀 닮아 보여. 우연인 건 내가 알지만 보고 자리에서 그 얘기가 나오면 네가 억울하잖아. 오늘 나도 남을 테니까 그 부분만 같이 손보자.
      - 완성도는 지금까지 한 것 중에 최고야. 다만 내일 다른 사람한테 듣는 것보다 나을 것 같아서 말할게. 이 업계 로고가 워낙 거기서 거기라 그런지 경쟁사 것하고 겹치는 느낌이 있어. 지난주에 보여 준 두 번째 시안을 살려 보면 어떨까? 내가 도울게.
    translation:
      title: Your friend's logo
      prompt: A close colleague's logo, three weeks in the making, looks very like a rival's. It seems accidental, and the board sees it tomorrow. Credit the effort, raise it without sounding accusing and offer help. Use casual speech (반말).
      opening_line: Finished at last! My masterpiece. You're the first to see it.
      model_answers:
        - The work really shows, and the colours are great. So I hate to bring it up, but the central shape looks a bit like our rival's new logo. I know it's a coincidence, but it would be unfair on you if it came up tomorrow. I'll stay late and we'll rework that part.
        - "It's the most polished thing you've done. But better from me than someone else tomorrow: maybe because logos in this trade are all alike, it looks a bit like our rival's. What about reviving the second draft you showed me last week? I'll help."

  - id: ko-c1-work-cancelled-project
    transfer_of: ko-c1-work-ending-contract
    title: 중단된 프로젝트
    icon: stop-circle
    register: formal
    partner: 프로젝트 실무 책임자
    prompt: 팀이 여덟 달 동안 매달린 프로젝트가 예산 삭감으로 출시 직전에 중단됐습니다. 실무 책임자에게 결정과 이유를 배려 있게 전하고, 팀의 성과를 인정하고, 팀원과 결과물이 어떻게 될지 격식 있게 설명하세요.
    opening_line: 본부장님, 최종 점검까지 마쳤습니다. 출시일만 정해 주시면 됩니다.
    objectives:
      - label: { en: Deliver the decision, ko: 결정과 이유 전하기 }
        phrases: [중단, 예산, 취소, 보류, 접다, 멈추다, 종료, 삭감, 무산]
        follow_up: 그럼 출시일은 언제로 잡으면 되겠습니까?
      - label: { en: Credit the team, ko: 성과 인정하기 }
        phrases: [$appreciation, 여덟 달, 헌신, 노고, 성과, 완성도, 고생, 노력, 훌륭, 자랑, 수고]
        follow_up: 저희 결과물이 부족했습니까?
      - label: { en: Say what happens next, ko: 향후 계획 설명하기 }
        phrases: [배치, 활용, 평가, 불이익, 옮기다, 기술, 고용, 희망, 다른 프로젝트|팀|부서, 합류, 보관, 재개, 앞으로]
        follow_up: 팀원들은 어떻게 됩니까?
    model_answers:
      - 여기까지 온 시점에 이런 말을 전하게 되어 마음이 무겁습니다. 전사적인 예산 삭감으로 프로젝트를 중단하게 되었습니다. 팀의 잘못은 결코 아니며, 여덟 달 동안 보여 준 노력과 성과는 훌륭했습니다. 개발한 기술은 차기 제품에 활용하고, 팀원들은 희망 부서에 우선 배치하겠습니다.
      - 끝까지 설득해 보았지만 유감스럽게도 예산 삭감을 막지 못했고, 출시는 취소되었습니다. 완성도만큼은 경영진도 높이 평가했기에 더욱 미안합니다. 결과물은 다른 제품에 활용하고, 팀원들은 불이익 없이 재배치되도록 제가 책임지겠습니다. 이 소식은 내일 팀원들에게 제가 직접 설명하는 것이 도리일 듯합니다.
    translation:
      title: The project is cancelled
      prompt: Budget cuts have killed an eight-month project just before launch. Formally tell the project lead the decision and reason with care, credit the team, and explain what happens to the people and the work.
      opening_line: Final checks are done. We only need a launch date from you.
      model_answers:
        - It weighs on me to say this at such a stage. Company-wide cuts mean the project is being stopped. It is in no way the fault of the team, whose effort and results over eight months were excellent. The technology will go into the next product, and the team will get first choice of department.
        - I argued to the end but regrettably couldn't save the budget, and the launch is off. Management rated the quality highly, which makes me sorrier still. I'll see that the work is used in other products and that everyone is reassigned without penalty. It's only right that I tell the team myself tomorrow.
