skill: ko-c1-persuasion
goal: interview
situations:
  - id: ko-c1-interview-no-industry-experience
    title: 업계 경험이 없는데요
    icon: swap-horizontal
    register: formal
    partner: 제약 회사 임원
    prompt: 호텔에서 십 년 일하다가 제약 회사의 고객 관리직에 지원했습니다. 업계 경험이 없다는 지적을 솔직히 인정한 뒤, 그것이 결격 사유는 아니라고 반박하고, 구체적인 근거로 격식 있게 설득하세요.
    opening_line: 제약 경력자도 줄을 섰는데, 호텔에 계시던 분을 뽑을 이유가 있습니까?
    objectives:
      - label: { en: Concede the gap, ko: 부족함 인정하기 }
        phrases: [$acknowledgement, 부족, 경험 없다, 모르다]
        follow_up: 업계를 모르는 건 사실이지요?
      - label: { en: Turn it into a strength, ko: 강점으로 뒤집기 }
        phrases: [고객, 시각, 관점, 서비스, 신뢰, 응대, 호텔, 사람, 관리]
        follow_up: 호텔 경력이 여기서 무슨 도움이 됩니까?
      - label: { en: Give concrete evidence, ko: 구체적인 근거 대기 }
        phrases: [재방문, 퍼센트, 자격, 공부, 불만, $number 년|배|개월, 예를 들다, $example, 만족도, 수상, VIP, 성과|실적 & 호텔|고객]
        follow_up: 증명할 수 있습니까?
    model_answers:
      - 물론 제약 지식이 경력자보다 부족한 것은 사실입니다. 그렇다고 해서 고객의 마음을 얻는 일까지 서툰 것은 아닙니다. 저는 불만 고객의 재방문율을 두 배로 올린 경험이 있습니다. 제품은 몇 달이면 배우지만, 신뢰를 쌓는 감각이야말로 단기간에 얻을 수 없는 자산입니다.
      - 타당한 지적이고 초기에 배울 것이 많다는 점도 인정합니다. 그러나 비슷한 경력자만 모이면 비슷한 답만 나옵니다. 업계의 관행을 모르기에 오히려 고객의 시각에서 불편한 점을 찾아낼 수 있습니다. 십 년간 까다로운 손님을 상대했고, 약사법 공부도 이미 시작했습니다.
    translation:
      title: No industry experience
      prompt: After ten years in hotels you apply for customer relations at a drug company. Formally concede that you lack industry experience, rebut the idea that it disqualifies you and persuade with concrete evidence.
      opening_line: Pharma veterans are queuing up. Why hire someone from hotels?
      model_answers:
        - It's true I know less about pharmaceuticals. That doesn't make me a novice at winning customers. I doubled the return rate of guests who had complained. Products can be learned in months; a feel for building trust is what can't be had quickly.
        - A fair point, and I admit I'll have much to learn. But similar careers give similar answers. Not knowing the industry's habits, I can see problems as customers do. I've handled demanding guests for ten years and have begun studying pharmaceutical law.

  - id: ko-c1-interview-overqualified
    title: 경력이 너무 화려해서
    icon: ribbon
    register: formal
    partner: 중소기업 대표
    prompt: 대기업에서 부장까지 지낸 뒤 작은 회사의 실무직에 지원했습니다. 대표는 금방 싫증 내고 떠날 것이라고 봅니다. 그 우려가 타당함을 인정하고, 지원 동기로 반박하고, 회사가 얻을 이익을 들어 격식 있게 설득하세요.
    opening_line: 부장까지 하신 분이 직접 복사하고 전화 돌리는 일을 견디시겠습니까?
    objectives:
      - label: { en: Concede the concern, ko: 우려 인정하기 }
        phrases: [$acknowledgement, 당연, 걱정, 우려]
        follow_up: 제 걱정이 지나칩니까?
      - label: { en: Rebut with your motive, ko: 동기로 반박하기 }
        phrases: [실무, 현장, 직접, 관리, 선택, 원하다, 보람, 하고 싶다, 좋아하다]
        follow_up: 왜 굳이 직급을 낮춰서 오시려는 겁니까?
      - label: { en: Show what the company gains, ko: 회사의 이익 보여 주기 }
        phrases: [시행착오, 노하우, 경험, 체계, 거래처, 후배, 성장, 인맥, 기여, 도움, 네트워크, 전문, 시스템, 배우다, 적용, 대기업]
        follow_up: 우리 회사에는 어떤 도움이 됩니까?
    model_answers:
      - 그렇게 우려하시는 것은 당연하고, 실제로 그런 사례가 많다는 것도 압니다. 하지만 저는 밀려나서 온 것이 아니라 결재만 하는 자리가 싫어 현장을 선택했습니다. 회사가 커질 때 겪는 시행착오를 미리 경험한 사람을 실무자 한 명의 비용으로 쓰시는 셈입니다.
      - 물론 금방 떠날까 봐 걱정되실 만합니다. 하지만 직함이 일의 보람을 정하는 것은 아닙니다. 돌아보면 직접 고객을 만나던 때가 가장 즐거웠습니다. 이미 올라가 보았기에 오히려 자리에 미련이 없고, 이십 년간 쌓은 거래처와 노하우를 온전히 이곳에 쏟을 수 있습니다.
    translation:
      title: Overqualified
      prompt: Once a department head at a conglomerate, you apply for a hands-on job at a small firm. The CEO expects you to get bored and leave. Formally concede the concern, rebut it with your motive and show what the firm gains.
      opening_line: Could a former department head put up with photocopying and cold calls?
      model_answers:
        - It's a natural concern, and I know it often happens. But I wasn't pushed; I chose the front line because I didn't like a job that was all signing things off. For one staff salary you get someone who has already been through a growing firm's mistakes.
        - Of course you have reason to worry that I'll soon leave. But a title doesn't decide how rewarding work is. I was happiest meeting customers myself. Having already climbed the ladder, I don't miss the rank, and can put twenty years of contacts and know-how into this firm.

  - id: ko-c1-interview-investor-doubt
    title: 대기업이 따라 하면요?
    icon: rocket
    register: formal
    partner: 투자 심사역
    prompt: 노인 식사 배달 사업의 투자 심사 면접입니다. 심사역은 대기업이 뛰어들면 끝이라고 봅니다. 그 위험을 인정한 뒤, 쉽게 따라 할 수 없는 점으로 반박하고, 수치를 들어 격식 있게 설득하세요.
    opening_line: 대형 배달 앱이 내일 같은 서비스를 내놓으면 버틸 수 있습니까?
    objectives:
      - label: { en: Concede the risk, ko: 위험 인정하기 }
        phrases: [$acknowledgement, 위협, 위험]
        follow_up: 자본으로는 상대가 안 되지 않습니까?
      - label: { en: Say what cannot be copied, ko: 따라 할 수 없는 점 말하기 }
        phrases: [신뢰, 관계, 식단, 안부, 복지관, 맞춤, 돌봄, 병원, 노인, 어르신, 전문, 건강, 지역, 노하우]
        follow_up: 대기업이 따라 할 수 없는 점이 무엇입니까?
      - label: { en: Cite figures, ko: 수치 들기 }
        phrases: [퍼센트, 재구매, 유지율, $number 명|곳|년|배, $number 원, 고객 수, 이용자, 성장률, 매출 ... $number]
        follow_up: 숫자로 보여 줄 수 있습니까?
    model_answers:
      - 물론 자본과 속도로는 상대가 되지 않습니다. 그러나 저희가 파는 것은 배달이 아니라 매일 같은 사람이 안부를 확인한다는 신뢰입니다. 효율을 좇는 대기업일수록 오히려 따라 하기 어렵습니다. 더 싼 경쟁 상품이 나온 뒤에도 재구매율이 구십 퍼센트라는 점이 그 증거입니다.
      - 현실적인 위협이라는 점은 인정합니다. 하지만 설령 내일 진출하더라도 질환별 맞춤 식단을 개발하고 복지관 사십 곳과 관계를 쌓는 일은 하루아침에 되지 않습니다. 저희도 삼 년이 걸렸습니다. 대기업이 관심을 보인다면 그것이야말로 시장이 크다는 뜻이고, 그들에게는 경쟁보다 제휴가 빠른 길일 것입니다.
    translation:
      title: What if a giant copies you?
      prompt: You are pitching a meal service for the elderly. The investor thinks a big company's entry would finish you. Formally concede the risk, rebut with what cannot be copied and persuade with figures.
      opening_line: If a major delivery app launched the same thing tomorrow, could you survive?
      model_answers:
        - Of course we can't match their capital or speed. But what we sell isn't delivery; it's the trust that comes from the same person checking in daily, which is hardest for efficiency-driven giants to copy. Our ninety percent reorder rate, even after cheaper rivals appeared, is the proof.
        - I admit it's a real threat. But even if they entered tomorrow, they couldn't build menus for each medical condition and ties with forty welfare centres overnight. It took us three years. Their interest would prove the market is big, and partnering would be quicker than competing.

  - id: ko-c1-interview-job-hopping
    transfer_of: ko-c1-interview-no-industry-experience
    title: 잦은 이직
    icon: shuffle
    register: formal
    partner: 인사 부장
    prompt: 육 년 동안 회사를 네 번 옮긴 이력을 면접관이 문제 삼습니다. 그렇게 보일 수 있음을 인정하고, 이직에 일관된 이유가 있었다고 반박하고, 이번에는 왜 다른지 격식 있게 설득하세요.
    opening_line: 이력서만 보면 끈기가 없어 보입니다. 우리 회사도 거쳐 가는 곳 아닙니까?
    objectives:
      - label: { en: Concede how it looks, ko: 그렇게 보일 수 있음을 인정하기 }
        phrases: [$acknowledgement, 당연, 보이다, 보실 수, 우려]
        follow_up: 이직이 잦은 건 사실이지요?
      - label: { en: Show the consistent thread, ko: 일관된 이유 보여 주기 }
        phrases: [일관, 폐업, 프로젝트, 방향, 계약직, 역량, 목표, 성장, 경력, 선택, 이유, 분야|전문|배우다|성장 & 이직|옮겼|옮긴|옮길|매번|모두|그동안, 매번, -려고 옮기다]
        follow_up: 왜 그렇게 자주 옮겼습니까?
      - label: { en: Say why this time is different, ko: 이번에는 왜 다른지 말하기 }
        phrases: [이번, 귀사, 이곳, 이제, 정착, 장기, 이 회사, 오래, 여기]
        follow_up: 이번에는 무엇이 다릅니까?
    model_answers:
      - 횟수만 보면 그렇게 판단하시는 것도 일리가 있습니다. 그러나 회사는 바뀌었어도 물류라는 분야를 벗어난 적은 없고, 맡은 프로젝트를 도중에 놓은 적도 없습니다. 창고부터 배송까지 차례로 익힌 셈입니다. 그 전 과정을 한곳에서 다루는 귀사야말로 제가 정착할 곳입니다.
      - 이직이 잦았다는 점은 부인하지 않겠습니다. 한 번은 제 판단이 성급했던 것도 사실입니다. 다만 데이터 분석 분야에서 전문성을 키우겠다는 목표는 한결같았습니다. 여러 곳을 겪었기에 오히려 제게 맞는 조직을 분명히 알고, 이번에는 일 년을 기다려 이곳에만 지원했습니다.
    translation:
      title: Frequent job changes
      prompt: The interviewer questions your four job changes in six years. Formally concede how it looks, rebut by showing a consistent thread and persuade them that this time is different.
      opening_line: On paper you lack staying power. Aren't we just another stop?
      model_answers:
        - By the count alone, that's a fair reading. But though employers changed, I never left logistics or dropped a project midway. I learned each stage from warehouse to delivery. Your firm, handling the whole chain, is exactly where I mean to settle.
        - I won't deny I've moved often, and once I was hasty. But my goal was always to deepen my expertise in data analysis. Having seen several firms, I know what suits me, and I waited a year to apply only here.

  - id: ko-c1-interview-non-native-writer
    transfer_of: ko-c1-interview-overqualified
    title: 원어민이 아닌 편집자
    icon: create
    register: polite
    partner: 잡지사 편집장
    prompt: 한국어 잡지의 편집자 면접에서 편집장이 원어민이 아니면 어감을 살리기 어렵다고 해요. 그 한계를 인정하고, 한국어를 외국어로 배운 사람만의 강점으로 반박하고, 실력을 확인할 방법을 제안하며 설득하세요.
    opening_line: 말씀은 정말 잘하시는데, 글맛을 살리는 감각은 타고나야 하는 거 아닐까요?
    objectives:
      - label: { en: Concede the limit, ko: 한계 인정하기 }
        phrases: [$acknowledgement, 원어민, 한계]
        follow_up: 원어민과 차이는 있지 않아요?
      - label: { en: Rebut with your strength, ko: 강점으로 반박하기 }
        phrases: [사전, 낯설다, 독자, 의심, 시선, 정확, 근거, 관점, 외국어, 배우다, 꼼꼼, 객관, 새롭다, 규칙, 문법 & 정확|원어민|강점|따지다|배우다]
        follow_up: 그럼 원어민보다 나은 점은 뭐예요?
      - label: { en: Propose a test, ko: 확인 방법 제안하기 }
        phrases: [원고, 시험, 테스트, 맡기다, 포트폴리오, 과제, 수습, 샘플, 보여, 편집해, 글 ... 주시|보시|고치다|다듬다]
        follow_up: 그걸 제가 어떻게 확인할 수 있을까요?
    model_answers:
      - 물론 사투리나 옛말의 어감은 제가 놓칠 수 있어요. 그렇다고 좋은 편집이 감만으로 되는 건 아니잖아요. 저는 어떤 문장도 당연하게 넘기지 않아서 오히려 모호한 표현을 더 잘 잡아내고, 고친 근거도 설명할 수 있어요. 원고 하나만 맡겨 보시고 결과로 판단해 주세요.
      - 타고난 감각이 중요하다는 말씀에는 일리가 있어요. 하지만 그런 분은 편집부에 이미 많으시잖아요. 익숙한 소재를 낯설게 보는 시선이야말로 새 독자를 찾는 이 잡지에 필요한 것 아닐까요? 이름을 가리고 다른 지원자와 같은 과제로 시험해 보셔도 좋아요.
    translation:
      title: A non-native editor
      prompt: At an interview for a Korean magazine, the editor says non-natives cannot catch nuance. Concede the limit, rebut with the strengths of someone who learned the language, and propose a way to prove it.
      opening_line: You speak beautifully, but isn't a feel for prose something you're born with?
      model_answers:
        - Of course I may miss the flavour of dialect or old words. But good editing isn't instinct alone. I take no sentence for granted, so I catch ambiguity better and can explain each change. Give me one manuscript and judge by the result.
        - It's true that a natural feel matters. But your team already has plenty of people with that. Isn't an eye that sees the familiar afresh just what a magazine seeking new readers needs? You're welcome to test me blind on the same task as the others.

  - id: ko-c1-interview-late-starter
    transfer_of: ko-c1-interview-investor-doubt
    title: 마흔다섯의 신입
    icon: hammer
    register: polite
    partner: 가구 공방 대표
    prompt: 마흔다섯에 가구 공방의 견습생으로 지원했어요. 대표는 체력과 어린 선배들과의 관계를 걱정해요. 나이의 불리함을 인정하고, 두 가지 걱정을 반박하고, 나이가 주는 이점으로 설득하세요.
    opening_line: 솔직히 스무 살짜리도 못 버티고 나가요. 한참 어린 선배한테 혼나면서 배우실 수 있겠어요?
    objectives:
      - label: { en: Concede the drawback, ko: 불리함 인정하기 }
        phrases: [$acknowledgement, 당연, 나이, 늦다, 불리]
        follow_up: 늦은 나이인 건 아시죠?
      - label: { en: Rebut the worries, ko: 걱정 반박하기 }
        phrases: [체력, 선배, 어리다, 스승, 운동, 배우다, 건강, 존중, 자존심, 겸손]
        follow_up: 체력도 그렇고, 어린 선배 밑에서 괜찮으시겠어요?
      - label: { en: Show what age brings, ko: 나이의 이점 보여 주기 }
        phrases: [고객, 영업, 끈기, 각오, 경험, 사회생활, 견적, 절실, 책임감, 인내, 성실, 경력, 성숙]
        follow_up: 젊은 사람보다 나은 게 있어요?
    model_answers:
      - 물론 기술이 느는 속도는 스무 살을 못 따라가겠죠. 그렇다고 버티는 힘까지 약한 건 아니에요. 2년째 주말마다 목재를 나르며 체력을 길렀고, 저보다 잘하면 나이와 상관없이 스승이라고 생각해요. 게다가 영업을 십오 년 해서 고객 상담은 첫날부터 맡기실 수 있어요.
      - 걱정하시는 게 당연하고 늦은 것도 사실이에요. 하지만 전 직장에서도 열 살 어린 팀장 밑에서 잘 배웠고 운동도 매일 해요. 젊은 친구들은 다른 길이 많아서 떠나지만, 저는 다 겪어 보고 고른 길이라 오히려 흔들리지 않아요. 그 절실함이야말로 제 무기예요.
    translation:
      title: An apprentice at forty-five
      prompt: At forty-five you apply to be a furniture maker's apprentice. The owner worries about stamina and working under younger colleagues. Concede the drawback of age, rebut both worries and persuade with what age brings.
      opening_line: Frankly, even twenty-year-olds quit. Can you learn while being told off by someone far younger?
      model_answers:
        - Of course I won't pick up skills as fast as a twenty-year-old. That doesn't mean I lack staying power. I've hauled timber every weekend for two years, and anyone better than me is my teacher. And after fifteen years in sales, I can take client consultations from day one.
        - It's natural to worry, and I am starting late. But I learned well under a boss ten years younger, and I exercise daily. Young people leave because they have other options; I chose this after trying the rest, so I won't waver. That hunger is my real asset.
