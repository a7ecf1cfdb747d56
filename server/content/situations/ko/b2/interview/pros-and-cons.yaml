skill: ko-b2-pros-and-cons
goal: interview
situations:
  - id: ko-b2-interview-perfectionism
    title: 꼼꼼한 성격의 양면
    icon: search
    register: formal
    partner: 회계 법인 면접관
    prompt: 자기소개서에 꼼꼼한 성격이라고 썼습니다. 일할 때 드러나는 그 성격의 장점과 단점을 격식 있게 따져 보고, 단점을 어떻게 보완하는지 말하세요.
    opening_line: 꼼꼼하다는 것이 늘 좋기만 할까요? 장단점을 모두 말씀해 보십시오.
    objectives:
      - label: { en: Give the advantage, ko: 장점 말하기 }
        phrases: [실수, 정확, 오류, 신뢰, 믿다, 품질, 완벽, 확인, 놓치다, 정확도]
        follow_up: 일할 때 어떤 도움이 됩니까?
      - label: { en: Give the drawback, ko: 단점 말하기 }
        phrases: [시간, 느리다, 속도, 오래, 스트레스, 늦다, 피곤, 부담, 집착, 예민]
        follow_up: 그 성격 때문에 곤란했던 적은 없습니까?
      - label: { en: Say how you manage it, ko: 보완 방법 말하기 }
        phrases: [우선순위, 마감, 보완, 정하다, 목록, 노력, 체크, 계획, 관리, 기준, 제한, 연습]
        follow_up: 그 점은 어떻게 보완합니까?
    model_answers:
      - 꼼꼼한 성격은 숫자의 오류를 잘 찾아낸다는 장점이 있습니다. 반면에 같은 자료를 여러 번 보느라 속도가 느려지기도 합니다. 그래서 업무마다 검토 시간을 미리 정해 두고 있습니다.
      - 실수가 적어 동료들이 믿고 맡기는 대신, 사소한 부분에 너무 오래 매달린다는 것이 단점입니다. 이를 보완하려고 아침마다 우선순위를 적고 중요한 일에 먼저 집중합니다.
    translation:
      title: Two sides of being thorough
      prompt: Your application says you are meticulous. Formally weigh the advantages and drawbacks of this at work, and say how you manage the drawback.
      opening_line: Is being meticulous always a good thing? Give me both sides.
      model_answers:
        - Being meticulous has the advantage that I catch errors in figures. On the other hand, rechecking can slow me down. So I set a review time for each task in advance.
        - I make few mistakes, so colleagues trust me, but the drawback is dwelling on small things. To offset that, I list priorities each morning and start with what matters.

  - id: ko-b2-interview-ai-translation
    title: AI 번역의 득과 실
    icon: hardware-chip
    register: formal
    partner: 번역 회사 대표
    prompt: 번역 회사 면접입니다. 업무에 인공 지능 번역을 쓰는 것의 장점과 단점을 격식 있게 따져 보고, 어디까지 쓰는 것이 좋을지 결론을 내리세요.
    opening_line: 우리 회사가 인공 지능 번역을 도입해야 할까요?
    objectives:
      - label: { en: Give the advantage, ko: 장점 말하기 }
        phrases: [빠르다, 속도, 비용, 시간, 효율, 싸다, 편리, 생산성, 대량]
        follow_up: 도입하면 어떤 점이 좋습니까?
      - label: { en: Give the drawback, ko: 단점 말하기 }
        phrases: [뉘앙스, 오역, 맥락, 문맥, 보안, 유출, 어색, 틀리다, 오류, 품질, 문화, 부자연, 감정, 정확]
        follow_up: 문제점은 없습니까?
      - label: { en: Say how far to use it, ko: 활용 범위 말하기 }
        phrases: [초안, 초벌, 검토, 검수, 사람, 단순, 설명서, 보조, 도구, 확인, 최종, 수정]
        follow_up: 어느 범위까지 쓰는 것이 좋겠습니까?
    model_answers:
      - 인공 지능은 많은 양을 빠르게 처리한다는 장점이 있습니다. 반면 맥락을 놓쳐서 그럴듯한 오역을 만들기도 합니다. 이 점을 고려하면 초안에만 쓰고 검토는 사람이 해야 합니다.
      - 비용을 줄일 수 있는 대신 고객의 문서가 외부로 유출될 위험이 있습니다. 농담이나 뉘앙스에도 약합니다. 따라서 설명서처럼 단순한 글에만 쓰고 계약서나 문학은 제외하는 것이 좋겠습니다.
    translation:
      title: Machine translation at work
      prompt: At a translation agency interview, formally weigh the advantages and drawbacks of AI translation, and conclude how far it should be used.
      opening_line: Should our company adopt AI translation?
      model_answers:
        - AI has the advantage of handling large volumes fast. On the other hand, it misses context and makes plausible errors. Given that, it should only draft, with people reviewing.
        - It cuts costs, but risks leaking client documents. It's weak on jokes and nuance too. So I'd use it only for simple texts like manuals, not contracts or literature.

  - id: ko-b2-interview-job-rotation
    title: 순환 근무에 대한 생각
    icon: sync
    register: formal
    partner: 공기업 면접관
    prompt: 이 회사는 이 년마다 부서를 옮기는 순환 근무를 합니다. 이 제도의 장점과 단점을 격식 있게 따져 보고, 본인에게 맞는지 결론을 내리세요.
    opening_line: 순환 근무는 호불호가 갈립니다. 지원자는 어떻게 보십니까?
    objectives:
      - label: { en: Give the advantage, ko: 장점 말하기 }
        phrases: [다양, 여러, 전체, 시야, 인맥, 경험, 적성, 배우다, 넓다, 부서|업무 ... 이해]
        follow_up: 어떤 점이 좋습니까?
      - label: { en: Give the drawback, ko: 단점 말하기 }
        phrases: [전문, 적응, 깊이, 인수인계, 익숙, 스트레스, 새로 배우다, 혼란, 효율 & 부서|옮기다]
        follow_up: 문제점은 무엇입니까?
      - label: { en: Say if it suits you, ko: 본인에게 맞는지 말하기 }
        phrases: [저 & 맞다|좋다|기회|도움|긍정|선호, $choice & 순환|제도|부서]
        follow_up: 본인에게는 잘 맞을 것 같습니까?
    model_answers:
      - 여러 부서를 거치며 회사 전체를 이해할 수 있는 반면에 한 분야의 전문성을 쌓기는 어렵습니다. 하지만 저는 새로운 일을 배우는 것을 즐기기 때문에 잘 맞는 제도라고 생각합니다.
      - 익숙해질 만하면 옮겨야 해서 효율이 떨어진다는 단점이 있습니다. 대신 다양한 업무 속에서 적성을 찾을 수 있습니다. 따져 보면 경력이 짧은 저에게는 좋은 기회입니다.
    translation:
      title: Rotating between departments
      prompt: This company moves staff to a new department every two years. Formally weigh the system's advantages and drawbacks, and conclude whether it suits you.
      opening_line: Job rotation divides opinion. How do you see it?
      model_answers:
        - You come to understand the whole company, though it's hard to build expertise. But I enjoy learning new work, so I think it suits me well.
        - The drawback is lost efficiency, as you move just when you've settled. On the other hand, the varied work helps you find what you're good at. On balance it's a good chance for someone as junior as me.

  - id: ko-b2-interview-foreign-background
    transfer_of: ko-b2-interview-perfectionism
    title: 외국인 지원자로서
    icon: globe
    register: formal
    partner: 무역 회사 임원
    prompt: 무역 회사 임원이 외국인 직원으로서의 강점과 약점을 묻습니다. 양쪽을 격식 있게 따져 보고, 그래도 회사에 이득인 이유로 마무리하세요.
    opening_line: 한국인 지원자와 비교해서 유리한 점과 불리한 점이 무엇입니까?
    objectives:
      - label: { en: Give your advantage, ko: 유리한 점 말하기 }
        phrases: [$language, 모국어, 현지, 해외, 문화, 시각, 외국어, 네트워크, 글로벌, 언어]
        follow_up: 어떤 점이 유리합니까?
      - label: { en: Give your disadvantage, ko: 불리한 점 말하기 }
        phrases: [서툴다, 부족, 문서, 보고서, 용어, 비자, 낯설다, 높임말, 존댓말, 한국어, 어렵다, 적응, 소통]
        follow_up: 불리한 점은요?
      - label: { en: Say why it pays off, ko: 회사의 이득 말하기 }
        phrases: [수출, 기여, 도움, 이득, 시장, 보탬, 강점, 필요, 성장, 거래처]
        follow_up: 그래도 뽑아야 할 이유가 있습니까?
    model_answers:
      - 해외 바이어와 모국어로 협상할 수 있다는 것이 장점입니다. 반면 한국어 보고서를 쓰는 속도는 아직 느립니다. 그래도 수출 확대라는 목표를 고려하면 회사에 도움이 되는 면이 더 큽니다.
      - 한국의 업무 관행이 낯설고 비자 절차가 필요하다는 점은 불리합니다. 그 대신 현지 소비자가 무엇을 원하는지 잘 압니다. 관행은 빨리 익히고, 새 시장을 여는 데 기여하겠습니다.
    translation:
      title: Being the foreign candidate
      prompt: A trading company executive asks about your strengths and weaknesses as a foreign employee. Formally weigh both, and end with why the company still gains.
      opening_line: Compared with Korean applicants, what are your advantages and disadvantages?
      model_answers:
        - My advantage is negotiating with overseas buyers in my own language. On the other hand, I'm still slow at Korean reports. But given your export goals, the benefit is greater.
        - Being new to Korean work customs and needing a visa count against me. On the other hand, I know what consumers abroad want. I'll adapt quickly and help open new markets.

  - id: ko-b2-interview-influencer-marketing
    transfer_of: ko-b2-interview-ai-translation
    title: 인플루언서 광고
    icon: megaphone
    register: polite
    partner: 화장품 회사 팀장
    prompt: 화장품 회사 마케팅 면접이에요. 인플루언서 광고의 장점과 단점을 따져 보고, 예산이 적은 이 회사가 어떻게 해야 할지 결론을 내리세요.
    opening_line: 저희 같은 작은 브랜드가 인플루언서한테 돈을 쓰는 게 맞을까요?
    objectives:
      - label: { en: Give the advantage, ko: 장점 말하기 }
        phrases: [알리다, 인지도, 빠르다, 젊다, 팬, 친근, 효과, 홍보, 노출, 팔로워, 영향력, 매출]
        follow_up: 어떤 효과가 있을까요?
      - label: { en: Give the drawback, ko: 단점 말하기 }
        phrases: [논란, 이미지, 비싸다, 신뢰, 위험, 일시적, 비용, 돈, 과장, 부담, 스캔들]
        follow_up: 위험한 점은요?
      - label: { en: Reach a conclusion, ko: 결론 내리기 }
        phrases: [$choice]
        follow_up: 그래서 저희는 어떻게 할까요?
    model_answers:
      - 짧은 시간에 젊은 고객에게 브랜드를 알릴 수 있다는 게 장점이에요. 반면에 그 사람에게 논란이 생기면 회사 이미지도 같이 나빠져요. 예산을 고려하면 작은 채널 여러 곳에 맡기는 게 낫겠어요.
      - 팬들이 믿고 사니까 효과는 빠르지만 비용이 많이 들고 관심도 금방 식어요. 장단점을 따져 보면 유명인 한 명보다는 실제 고객에게 제품을 보내 후기를 받는 쪽을 추천해요.
    translation:
      title: Advertising with influencers
      prompt: At a cosmetics marketing interview, weigh the advantages and drawbacks of influencer advertising, and conclude what this low-budget firm should do.
      opening_line: Is it right for a small brand like ours to spend on influencers?
      model_answers:
        - The advantage is reaching young customers quickly. On the other hand, any scandal drags the company's image down too. Given the budget, several small channels would be better.
        - Fans buy on trust, so it works fast, but it's costly and interest soon fades. On balance I'd recommend sending products to real customers for reviews over one big name.

  - id: ko-b2-interview-commission-pay
    transfer_of: ko-b2-interview-job-rotation
    title: 고정급과 성과급
    icon: cash
    register: formal
    partner: 자동차 대리점 지점장
    prompt: 영업직 면접에서 고정급과 성과급 중 하나를 고르라고 합니다. 각각의 장단점을 격식 있게 비교하고 하나를 선택하세요.
    opening_line: 급여는 고정급과 성과급 중에서 고를 수 있습니다. 어느 쪽이 낫다고 보십니까?
    objectives:
      - label: { en: Weigh up a fixed salary, ko: 고정급 따져 보기 }
        phrases: [고정, 안정, 월급, 기본급, 일정]
        follow_up: 고정급은 어떻게 보십니까?
      - label: { en: Weigh up commission, ko: 성과급 따져 보기 }
        phrases: [성과, 실적, 인센티브, 능력, 판매, 수당]
        follow_up: 성과급은요?
      - label: { en: Make your choice, ko: 선택하기 }
        phrases: [$choice, 로 하겠]
        follow_up: 어느 쪽으로 하시겠습니까?
    model_answers:
      - 고정급은 생활이 안정되는 반면에 더 노력할 동기가 약합니다. 성과급은 수입이 불규칙하지만 일한 만큼 보상받습니다. 저는 영업 경험이 있기 때문에 성과급을 선택하겠습니다.
      - 성과급은 많이 벌 수 있는 대신 실적에 쫓겨 무리하게 팔 위험이 있습니다. 고정급은 액수가 적기는 해도 배우는 데 집중할 수 있습니다. 첫해에는 고정급이 낫다고 생각합니다.
    translation:
      title: Salary or commission?
      prompt: At a sales interview you must pick a fixed salary or commission. Formally compare the pros and cons of each and choose.
      opening_line: You can choose a fixed salary or commission. Which do you think is better?
      model_answers:
        - A fixed salary gives stability, but there's less drive to try harder. Commission is irregular but rewards effort. As I have sales experience, I'll choose commission.
        - Commission can pay well, but chasing targets risks pushy selling. A salary is smaller but lets me focus on learning. For the first year I think a salary is better.
