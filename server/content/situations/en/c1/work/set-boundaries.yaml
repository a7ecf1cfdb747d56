skill: en-c1-set-boundaries
goal: work
situations:
  - id: en-c1-work-one-more-committee
    title: Flattered, but no
    icon: hand-left
    register: formal
    partner: Vice president
    prompt: A vice president personally invites you to chair a high-profile committee. You are already stretched by a system migration that runs until October. Show that you value the invitation, decline with a reason that she will respect, and offer something smaller.
    opening_line: Your name was the first that came to mind. I hope I can count on you.
    objectives:
      - label: { en: Show appreciation, ko: 제안에 감사하기 }
        phrases: [$gratitude, privilege|confidence|trust]
        follow_up: I don't offer this to just anyone.
      - label: { en: Decline with a reason, ko: 이유를 들어 거절하기 }
        phrases: [migration|october|stretched|capacity|bandwidth, plate|overcommitted|workload|justice]
        follow_up: So is that a yes, or is something standing in the way?
      - label: { en: Offer something smaller, ko: 부담이 덜한 역할 제안하기 }
        phrases:
          - recommend|review|advise|suggest|attend|nominate|input|contribute
          - sounding board
          - sit in
          - advisory|consult|feedback|occasional|member
        follow_up: Is there no way you could be involved?
    model_answers:
      - I'm honored that you thought of me, and in any other year I'd jump at it. With the migration running until October, though, I'm not in a position to give the committee the attention it deserves. What I can do is review its proposals, and I'd warmly recommend Daniel as chair.
      - Thank you, that means a great deal. I'm afraid I have to decline, because taking it on would mean doing two important things badly, and the migration is the one I've already promised you. I'd be glad to act as a sounding board for whoever leads the committee, and to be considered again next year.
    translation:
      title: 영광이지만 사양합니다
      prompt: 부사장님이 주목받는 위원회의 위원장을 맡아 달라고 직접 청해요. 나는 10월까지 이어지는 시스템 이전 작업으로 이미 여력이 없어요. 제안에 감사를 표하고, 납득할 만한 이유로 거절하고, 부담이 덜한 역할을 제안하세요.
      opening_line: 적임자로 제일 먼저 떠올랐어요. 맡아 주리라 믿어요.
      model_answers:
        - 저를 떠올려 주셔서 영광이고 올해만 아니었다면 바로 맡았을 겁니다. 하지만 시스템 이전이 10월까지 이어져 위원회 일에 제대로 힘을 쏟을 형편이 못 됩니다. 대신 위원회의 제안서는 검토할 수 있고 위원장으로는 대니얼을 적극 추천합니다.
        - 감사합니다. 그렇게 말씀해 주시니 큰 힘이 됩니다. 죄송하지만 사양해야겠습니다. 맡게 되면 중요한 두 가지를 다 그르치게 되는데 시스템 이전은 이미 약속드린 일이니까요. 누가 이끌든 기꺼이 의논 상대가 되겠고 내년에 다시 고려해 주시면 좋겠습니다.

  - id: en-c1-work-midnight-messages
    title: Messages at midnight
    icon: moon
    register: polite
    partner: Important client
    prompt: A valued client has started messaging your personal phone late at night and on weekends, and complains when you don't reply. Reassure him that he matters, set a clear limit on your availability, and tell him how to get help in a real emergency.
    opening_line: I texted you at eleven on Saturday and heard nothing until Monday.
    objectives:
      - label: { en: Reassure him, ko: 안심시키기 }
        phrases: [value|priority|important|matter|committed|appreciate, valued|relationship|partnership|seriously]
        follow_up: Is our account not important to you?
      - label: { en: Set a clear limit, ko: 분명히 선 긋기 }
        phrases:
          - weekend|evening|weekday
          - business|office|working hours
          - after $number
          - offline|unavailable|overnight
          - personal phone|number
        follow_up: So when can I reach you?
      - label: { en: Give an emergency contact, ko: 긴급 연락 방법 알리기 }
        phrases: [emergency|urgent|hotline|on-call|critical, helpline|duty|crisis]
        follow_up: And if something really can't wait?
    model_answers:
      - I'm sorry you were left wondering, and I should have been clearer from the start. Your account is a real priority, but I'm not able to respond in the evenings or on weekends. Anything you send will be answered by ten the next business day, and for a genuine emergency, our on-call line is always staffed.
      - I value our work together, and I want you to get my best thinking, which you won't at eleven at night. So I make it a rule to keep client matters to business hours, and I'd ask you to use my work email. If something is truly urgent, the support desk can reach me within minutes.
    translation:
      title: 한밤중의 메시지
      prompt: 중요한 고객이 밤늦게나 주말에 개인 휴대폰으로 메시지를 보내고 답이 없으면 불평해요. 소중한 고객이라고 안심시키고, 응대 가능한 시간에 분명히 선을 긋고, 진짜 긴급 상황을 위한 연락 방법을 알려 주세요.
      opening_line: 토요일 밤 11시에 문자 했는데 월요일까지 답이 없더군요.
      model_answers:
        - 답을 기다리시게 해서 죄송합니다. 처음부터 분명히 말씀드렸어야 했습니다. 저희에게 정말 중요한 고객이시지만 저녁이나 주말에는 답을 드릴 수 없습니다. 보내 주신 내용은 다음 근무일 10시까지 답변드리고, 정말 급한 일은 당직 전화로 언제든 연락하실 수 있습니다.
        - 고객님과의 일이 중요한 만큼 맑은 정신으로 답을 드리고 싶은데 밤 11시에는 그럴 수가 없습니다. 그래서 고객 업무는 근무 시간에만 하는 걸 원칙으로 하고 있으니 회사 메일을 이용해 주셨으면 합니다. 정말 급한 일이면 지원 데스크로 연락해 주세요. 몇 분 안에 제게 전달됩니다.

  - id: en-c1-work-reference-you-cannot-give
    title: A reference you can't give
    icon: document-text
    register: polite
    partner: Former colleague
    prompt: A former colleague asks you to recommend him for a management role. You only worked together briefly and never saw him lead anyone, so you can't honestly vouch for him. Respond warmly, decline to give the reference, and offer help that you can give sincerely.
    opening_line: Just say I'm a natural leader. It'll take you ten minutes.
    objectives:
      - label: { en: Respond warmly, ko: 따뜻하게 답하기 }
        phrases: [$gratitude, congratulations|delighted|exciting|rooting|luck, enjoyed working, pleased|wish|promotion]
        follow_up: It would be a big step up for me. Exciting, isn't it?
      - label: { en: Decline to give a reference, ko: 추천서 거절하기 }
        phrases:
          - vouch|briefly|firsthand
          - never|not ... see|saw|seen ... lead|manage
          - right|best person
          - leadership|credible|endorse|observe|witness
        follow_up: So you'll write it for me?
      - label: { en: Offer other help, ko: 다른 도움 제안하기 }
        phrases:
          - resume|interview|application|confirm|technical|introduce|practise
          - proofread|mock|prepare|connect|linkedin
        follow_up: Is there any other way you could help?
    model_answers:
      - I'm flattered you asked, and I hope you get it. But I don't think I'm the right person, since I never saw you manage anyone, and a vague letter could do you more harm than good. What I can do is go over your résumé or run a practice interview with you.
      - That's an exciting step, and I enjoyed working with you. I'm afraid I wouldn't feel comfortable vouching for your leadership, though, as we overlapped so briefly, and they'd see through it the moment they called me. I'd be happy to confirm the technical work we did together, if that would be of any use.
    translation:
      title: 써 줄 수 없는 추천서
      prompt: 전 동료가 관리직 추천서를 써 달라고 해요. 함께 일한 기간이 짧고 누구를 이끄는 모습은 본 적이 없어 솔직히 보증할 수 없어요. 따뜻하게 답하고, 추천서는 거절하고, 진심으로 해 줄 수 있는 도움을 제안하세요.
      opening_line: 타고난 리더라고만 써 줘요. 10분이면 될 거예요.
      model_answers:
        - 부탁해 줘서 고맙고 꼭 되길 바라요. 그런데 누구를 관리하는 모습을 본 적이 없어서 제가 적임자는 아닌 것 같고, 두루뭉술한 추천서는 오히려 해가 될 수 있어요. 대신 이력서를 봐 드리거나 모의 면접을 해 드릴 수는 있어요.
        - 멋진 도전이네요. 함께 일해서 즐거웠고요. 다만 같이 있던 기간이 너무 짧아 리더십을 보증하기는 조심스럽고, 그쪽에서 제게 전화하는 순간 들통날 거예요. 도움이 된다면 함께 한 기술 업무는 기꺼이 확인해 드릴게요.

  - id: en-c1-work-free-consulting
    transfer_of: en-c1-work-one-more-committee
    title: Can I pick your brain again?
    icon: cafe
    register: polite
    partner: Acquaintance with a startup
    prompt: You are a marketing consultant. An acquaintance has had three free "coffee chats" and now wants you to look over his whole launch strategy as a favor. Show goodwill, draw the line at more unpaid work, and tell him how you could work together.
    opening_line: It's only thirty pages. I'll buy the coffee again, obviously!
    objectives:
      - label: { en: Show goodwill, ko: 호의 보이기 }
        phrases: [$gratitude, enjoyed|rooting|succeed|exciting|useful|promising, pleasure|glad|believe|venture]
        follow_up: You do like the project, don't you?
      - label: { en: Draw the line, ko: 선 긋기 }
        phrases: [favour|unpaid|living, for free, paying clients, charge, professional|billable|informal|consulting]
        follow_up: Couldn't you just take a quick look?
      - label: { en: Say how you could work together, ko: 함께 일할 방법 말하기 }
        phrases: [proposal|quote|rate|package|session|workshop|fee|hire, engagement|retainer|contract|hourly|formal]
        follow_up: So what would it take to get your help?
    model_answers:
      - I've really enjoyed our chats, and I'm rooting for you. A full strategy review is what I do for a living, though, so it's not something I can take on as a favor. If you'd like to do it properly, I'll send you a proposal, and I do have a reduced rate for startups.
      - I've been glad to help so far, and the plan deserves more than a skim over coffee. I have to draw the line at more free advice, though, as it wouldn't be fair to my paying clients. Why don't we book a paid half-day session? And if the budget isn't there yet, no hard feelings at all.
    translation:
      title: 또 공짜 자문 요청
      prompt: 나는 마케팅 컨설턴트예요. 지인이 세 번이나 무료로 "커피 한잔" 자문을 받더니 이번엔 출시 전략 전체를 그냥 봐 달래요. 호의를 보이되 더 이상의 무보수 일에는 선을 긋고, 함께 일할 방법을 알려 주세요.
      opening_line: 30쪽밖에 안 돼요. 커피는 당연히 또 제가 살게요!
      model_answers:
        - 그동안 이야기 즐거웠고 응원하고 있어요. 다만 전략 전체를 검토하는 건 제 생업이라 그냥 해 드릴 수 있는 일이 아니에요. 제대로 해 보고 싶으시면 제안서를 보내 드릴게요. 스타트업에는 할인 요금도 있어요.
        - 그동안 도울 수 있어 좋았고, 그 계획은 커피 마시며 대충 훑어보기엔 아까워요. 다만 비용을 내는 고객들에게 공평하지 않으니 무료 조언은 여기까지만 할게요. 반나절 유료 자문을 잡는 건 어때요? 아직 예산이 안 돼서 못 하셔도 전혀 서운하게 생각하지 않을게요.

  - id: en-c1-work-backdate-the-invoice
    transfer_of: en-c1-work-midnight-messages
    title: Just change the date
    icon: calculator
    register: polite
    partner: Sales manager
    prompt: You work in accounting. A sales manager you get along with asks you to backdate an April contract to March so that his team hits its quarterly target. Show that you understand the pressure, refuse without lecturing him, and suggest a legitimate route.
    opening_line: It's two days. Six people's bonuses depend on it. Who would ever know?
    objectives:
      - label: { en: Show understanding, ko: 이해한다고 말하기 }
        phrases:
          - pressure|understand|sympathize|frustrating|painful|tough|unfair
          - i know|realise
          - empathize|stake|sympathy
          - feel for
        follow_up: Do you know how hard they've worked?
      - label: { en: Refuse clearly, ko: 분명하게 거절하기 }
        phrases: [$turning_down & date|backdate|record|books|april, falsify|fraud|compliance|audit|accurate]
        follow_up: So you'll do it, just this once?
      - label: { en: Suggest a legitimate route, ko: 정당한 방법 제안하기 }
        phrases:
          - exception|director|management|cfo|appeal|memo|note|hr
          - make ... case
          - leadership|escalate|approve|boss
          - next quarter
        follow_up: Is there any other way to get them their bonuses?
    model_answers:
      - I know how hard your team worked, and missing by two days is painful. But changing the date isn't something I can do, and it would leave us both exposed in an audit. What I can do is write a note confirming the deal was essentially complete in March, so you can ask the director for an exception.
      - I sympathize, and I'd help if there were any room for judgment. There isn't, I'm afraid, so it has to go in the books as April. It seems to me the real problem is the bonus rule, and I'd gladly come with you to management and make the case for your people.
    translation:
      title: 날짜만 바꿔 달라고요?
      prompt: 회계팀에서 일해요. 친하게 지내는 영업 팀장이 분기 목표를 채우려고 4월 계약을 3월 날짜로 처리해 달래요. 실적 압박을 이해한다고 말하고, 훈계하지 않으면서 거절하고, 정당한 방법을 제안하세요.
      opening_line: 이틀 차이예요. 여섯 명 보너스가 걸려 있어요. 누가 알겠어요?
      model_answers:
        - 팀이 얼마나 애썼는지 알아요. 이틀 차이로 놓치다니 뼈아프죠. 하지만 날짜를 바꾸는 건 제가 할 수 없는 일이고 감사 때 우리 둘 다 위험해져요. 대신 계약이 3월에 사실상 마무리돼 있었다는 확인서를 써 드릴 테니 이사님께 예외를 요청해 보세요.
        - 마음은 이해하고 재량의 여지가 있다면 도왔을 거예요. 안타깝지만 그럴 수가 없어서 장부에는 4월로 올려야 해요. 진짜 문제는 보너스 규정인 것 같으니 경영진에게 같이 가서 팀원들 입장을 기꺼이 대변할게요.

  - id: en-c1-work-fishing-for-secrets
    transfer_of: en-c1-work-reference-you-cannot-give
    title: Off the record?
    icon: lock-closed
    register: casual
    partner: Close work friend
    prompt: You have recently become a manager and know the details of a confidential reorganization. A close work friend presses you to say whether her team is affected. Acknowledge her anxiety, hold the line without hinting either way, and say what you can do for her.
    opening_line: It's me you're talking to. Just nod if I should start looking.
    objectives:
      - label: { en: Acknowledge her anxiety, ko: 불안한 마음 알아주기 }
        phrases:
          - anxious|worried|stressful|worry|uncertainty|anxiety|unsettling|scary
          - not knowing
          - nerve-racking|limbo|nervous|awful|dark
        follow_up: Do you know what this is doing to me?
      - label: { en: Hold the line, ko: 선 지키기 }
        phrases:
          - confidential|confidence
          - not ... discuss|share|tell|hint|comment|nod|say|talk
          - liberty|sworn|disclose|reveal|secret
        follow_up: Come on, just give me a hint.
      - label: { en: Say what you can do, ko: 해 줄 수 있는 일 말하기 }
        phrases:
          - push|press|announce|announcement|raise
          - as soon as
          - the moment|minute
          - official|officially|listen|support|transparency|update
        follow_up: So I just sit and wait?
    model_answers:
      - I know the uncertainty is horrible, and I hate having to keep things from you. But I can't discuss it, and I'd say exactly the same whether the news was good or bad, so please don't read anything into my expression. What I can do is push for an announcement this week.
      - In your shoes I'd be just as worried, and I'd probably ask too. It's confidential, though, and I need you not to put me in that position, precisely because we're friends. I'll tell the directors how much the silence is hurting people, and the moment it's public, I'm all yours.
    translation:
      title: 우리끼리 얘기인데
      prompt: 얼마 전 관리자가 되어 기밀인 조직 개편 내용을 알고 있어요. 친한 동료가 자기 팀이 해당되는지 말해 달라고 졸라요. 불안한 마음을 알아주고, 어느 쪽으로도 암시하지 않으면서 선을 지키고, 해 줄 수 있는 일을 말하세요.
      opening_line: 우리 사이에 왜 그래. 이직 알아봐야 하면 고개만 끄덕여 줘.
      model_answers:
        - 불확실한 게 얼마나 괴로운지 알고 너한테 숨겨야 하는 것도 싫어. 그래도 말할 수 없고, 좋은 소식이든 나쁜 소식이든 똑같이 말했을 테니까 내 표정 보고 넘겨짚지 마. 대신 이번 주 안에 발표하라고 밀어붙일게.
        - 내가 너였어도 똑같이 걱정하고 아마 물어봤을 거야. 그래도 기밀이고, 우리가 친구니까 더더욱 나를 곤란하게 하지 말아 줬으면 해. 아무 발표가 없어서 사람들이 얼마나 힘든지 임원들에게 말할게. 공개되는 순간 뭐든 다 얘기하자.
