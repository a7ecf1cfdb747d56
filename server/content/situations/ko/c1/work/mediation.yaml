skill: ko-c1-mediation
goal: work
situations:
  - id: ko-c1-work-sales-vs-dev
    title: 영업팀과 개발팀 사이
    icon: git-merge
    register: formal
    partner: 영업 팀장
    prompt: 개발팀이 고객 요청에 "불가능합니다"라고만 답해 영업 팀장이 격분했습니다. 실은 이달 안에 전부는 어렵다는 뜻이었습니다. 영업팀의 처지를 인정하고, 그 답의 본뜻을 설명하고, 양쪽이 받아들일 방안을 격식 있게 제안하세요.
    opening_line: 우리는 밖에서 고개 숙여 계약을 따 오는데, 개발팀은 일할 생각이 없는 겁니까?
    objectives:
      - label: { en: Recognise the sales team's position, ko: 영업팀의 처지 인정하기 }
        phrases: [$empathy, 고객, 노력]
        follow_up: 제가 화내는 게 지나칩니까?
      - label: { en: Clarify what was meant, ko: 본뜻 설명하기 }
        phrases: [이달, 이번 달, 일정, 전부, 기한, 한꺼번에, 시간, 일부, 당장, 모두]
        follow_up: 불가능하다는 건 안 하겠다는 말 아닙니까?
      - label: { en: Propose a joint way forward, ko: 방안 제안하기 }
        phrases: [단계, 핵심, 우선순위, 나누다, 함께, 같이, 동석, 회의, 조율, 먼저, 일정표, 협의]
        follow_up: 그럼 고객에게는 뭐라고 합니까?
    model_answers:
      - 고객을 직접 상대하시는 입장에서는 화가 나실 만합니다. 다만 확인해 보니 안 하겠다는 뜻이 아니라 이달 안에 전부는 어렵다는 말이었습니다. 결국 양쪽 다 고객과의 약속을 지키고 싶은 것입니다. 핵심 기능부터 단계적으로 내놓는 일정을 함께 짜 보시면 어떻겠습니까?
      - 한 줄짜리 답을 받고 얼마나 답답하셨을지 이해합니다. 개발팀은 비협조적이라기보다 이달 안에 전부 끝내겠다고 약속했다가 영업팀이 곤란해질까 봐 걱정한 것입니다. 표현이 서툴러 생긴 오해입니다. 다음 고객 미팅에는 개발자가 동석해서 우선순위를 그 자리에서 정하도록 하겠습니다.
    translation:
      title: Between sales and engineering
      prompt: Engineering answered a client request with just "Impossible", enraging the sales lead. They meant not all of it this month. Formally recognise the sales team's position, clarify the meaning and propose something both can accept.
      opening_line: We bow and scrape to win contracts. Does engineering even want to work?
      model_answers:
        - As the one facing the client, you've reason to be angry. But I checked, and they didn't mean they won't, only that all of it this month is too much. Both sides want to keep their word to the client. Shall we plan a phased release together, core features first?
        - I understand how frustrating a one-line reply was. They weren't being unhelpful so much as worried that promising it all this month would land you in trouble. It was clumsy wording. I'll have a developer join the next client meeting to set priorities on the spot.

  - id: ko-c1-work-leaving-on-time
    title: 칼퇴근하는 신입
    icon: time
    register: polite
    partner: 고참 차장
    prompt: 고참 차장님은 정시에 퇴근하는 신입이 팀을 무시한다고 여겨요. 신입은 일을 제시간에 끝내는 것이 성실함이라고 믿고, 남은 일이 있는 줄도 몰랐대요. 차장님의 마음을 헤아리고, 신입의 생각을 풀어 설명하고, 접점을 제안하세요.
    opening_line: 선배들이 다 남아 있는데 여섯 시 땡 하면 가요. 우리를 우습게 보는 거 아니에요?
    objectives:
      - label: { en: Recognise his feelings, ko: 마음 헤아리기 }
        phrases: [$empathy]
        follow_up: 내가 꼰대라는 거예요?
      - label: { en: Explain the newcomer's view, ko: 신입의 생각 설명하기 }
        phrases: [성실, 제시간, 모르다, 효율, 시간 안, 기준, 책임, 몰랐, 일 끝내다, 세대, 무시]
        follow_up: 그 친구는 무슨 생각이래요?
      - label: { en: Propose common ground, ko: 접점 제안하기 }
        phrases: [공유, 미리, 나누다, 점검, 요청, 다섯 시, 규칙, 말씀해, 이야기, 대화, 알려, 부탁]
        follow_up: 그럼 바쁠 때는 어떡해요?
    model_answers:
      - 늘 끝까지 남아 팀을 챙기신 차장님 입장에서는 서운하실 만해요. 그런데 그 친구는 선배를 무시하는 게 아니라 제시간에 끝내는 게 성실한 거라고 생각하더라고요. 두 분 다 책임감이 강한 건 마찬가지예요. 오후에 남은 일을 미리 공유하고 나누면 어떨까요?
      - 그렇게 느끼시는 것도 이해해요. 제가 얘기해 보니 나 몰라라 했다기보다는 다들 바쁜 줄 정말 몰랐고, 말씀해 주셨으면 도와드렸을 거래요. 눈치로 아는 세대와 말해 줘야 아는 세대의 차이 같아요. 손이 필요한 날은 다섯 시 전에 요청하는 걸로 정해 보시죠.
    translation:
      title: The new hire who leaves at six
      prompt: A senior manager thinks a new hire who leaves on time is snubbing the team. The newcomer sees finishing on time as diligence and did not know work remained. Recognise his feelings, explain the newcomer's view and propose common ground.
      opening_line: Everyone senior to him is still here and he's off on the stroke of six. Does he think we're a joke?
      model_answers:
        - Having always stayed to look after the team, you've reason to feel hurt. But he isn't snubbing anyone; he believes that finishing on time is diligence. You're both conscientious. What if we share and divide remaining work each afternoon?
        - "I understand the feeling. I spoke to him, and it's not indifference: he truly didn't know and would have helped if asked. I think it's the gap between a generation that reads the room and one that needs to be told. Let's agree to ask before five when we need a hand."

  - id: ko-c1-work-we-will-review
    title: 검토해 보겠다는 말
    icon: mail
    register: formal
    partner: 한국 협력사 이사
    prompt: 협력사 이사님은 "검토해 보겠습니다"로 완곡히 거절했는데, 우리 회사의 해외 본사는 이를 승낙으로 알고 일정을 공지했습니다. 이사님의 당혹감을 인정하고, 본사가 그렇게 이해한 까닭을 설명하고, 수습책을 격식 있게 제안하세요.
    opening_line: 저희는 동의한 적이 없습니다. 이렇게 기정사실로 만들어 압박하시는 겁니까?
    objectives:
      - label: { en: Recognise the dismay, ko: 당혹감 인정하기 }
        phrases: [$empathy, $apology]
        follow_up: 저희가 얼마나 놀랐는지 아십니까?
      - label: { en: Explain the misreading, ko: 오해의 까닭 설명하기 }
        phrases: [검토, 긍정, 승낙, 문화, 직역, 번역, 표현, 동의, 수락, 거절, 문자 그대로, 받아들이다]
        follow_up: 본사는 왜 그렇게 받아들였습니까?
      - label: { en: Propose a remedy, ko: 수습책 제안하기 }
        phrases: [정정, 철회, 취소, 서면, 문서, 다시 논의, 바로잡다, 회의, 공지, 수정, 설명, 사과, 명확]
        follow_up: 이미 나간 공지는 어떻게 합니까?
    model_answers:
      - 이사님 입장에서는 충분히 당혹스러우셨을 것입니다. 압박하려는 의도는 전혀 없었고, 본사가 검토라는 말을 글자 그대로 긍정적인 신호로 받아들인 것입니다. 예의를 갖추신 표현이 다르게 전달된 셈입니다. 공지는 오늘 철회하고, 앞으로 결론은 서면으로 확인하겠습니다.
      - 많이 당황하셨을 텐데, 중간에서 말씀의 속뜻을 제대로 전하지 못해 죄송합니다. 본사가 밀어붙였다기보다는 거절을 분명히 말하는 문화에 익숙하다 보니 승낙으로 오해한 것입니다. 양쪽 모두 이 관계를 중요하게 여기는 만큼, 먼저 공지를 정정한 뒤 우려하시는 점을 듣는 자리를 마련하면 어떻겠습니까?
    translation:
      title: What "we'll review it" meant
      prompt: A Korean partner's director declined politely with "We'll review it", but your overseas head office took it as a yes and announced a schedule. Formally recognise the dismay, explain the misreading and propose a remedy.
      opening_line: We never agreed. Are you pressuring us with a fait accompli?
      model_answers:
        - From your side it must have been a real shock. No pressure was intended; head office took "review" literally, as a positive sign. Your courtesy came across differently. We'll withdraw the notice today and confirm conclusions in writing from now on.
        - You must have been taken aback, and I'm sorry I failed to convey the nuance. They weren't pushing; in their culture refusals are explicit, so they mistook it for a yes. As both sides value this relationship, may we correct the notice and then meet to hear your concerns?

  - id: ko-c1-work-kitchen-vs-floor
    transfer_of: ko-c1-work-sales-vs-dev
    title: 주방과 홀의 다툼
    icon: restaurant
    register: polite
    partner: 주방장
    prompt: 홀 매니저가 손님이 남긴 접시를 들고 와 "간 좀 보세요"라고 하자 주방장이 그만두겠대요. 매니저는 손님의 항의를 급히 전하려던 것이었어요. 점장으로서 주방장의 자존심을 헤아리고, 매니저의 의도를 설명하고, 앞으로의 방식을 제안하세요.
    opening_line: 이십 년 요리한 사람한테 막내들 앞에서 간을 보라니요. 저 사람하고는 일 못 합니다.
    objectives:
      - label: { en: Recognise the hurt pride, ko: 자존심 헤아리기 }
        phrases: [$empathy, 자존심, 경력]
        follow_up: 제가 참아야 합니까?
      - label: { en: Explain the manager's intent, ko: 매니저의 의도 설명하기 }
        phrases: [손님, 항의, 급하다, 전하다, 전달, 불만, 컴플레인, 알리다, 바쁘다]
        follow_up: 그게 무시가 아니면 뭡니까?
      - label: { en: Propose a new practice, ko: 앞으로의 방식 제안하기 }
        phrases: [따로, 앞으로, 저를 통해, 마감 후, 메모, 셋이, 영업 끝나다, 사과, 조용히, 규칙, 다음부터, 대화]
        follow_up: 또 이러면 어떡합니까?
    model_answers:
      - 후배들 앞이었으니 자존심이 상하신 게 당연해요. 다만 매니저는 실력을 의심한 게 아니라 손님 항의에 마음이 급해서 말이 거칠게 나온 거래요. 두 분 다 가게 평판을 지키려던 거잖아요. 앞으로 음식에 대한 이야기는 저를 통해 따로 전하게 할게요.
      - 저라도 그 자리에서는 불쾌했을 거예요. 방식은 분명히 잘못됐어요. 그런데 매니저 입장에서는 다음 접시가 나가기 전에 손님 반응을 알려야 한다는 생각뿐이었대요. 주방장님이면 금방 바로잡아 주실 거라고 믿은 거죠. 마감 후에 셋이 앉아서 전달 방법을 정해 봐요.
    translation:
      title: Kitchen versus front of house
      prompt: The floor manager brought back a plate and said "Check the seasoning", and the chef is threatening to quit. The manager was hurrying to relay a complaint. As general manager, recognise the chef's pride, explain the intent and propose a new practice.
      opening_line: Telling a cook with twenty years' experience to check his seasoning, in front of the juniors! I can't work with that man.
      model_answers:
        - In front of your juniors, of course it stung. But he wasn't doubting your skill; the complaint had him rushed and he was curt. You were both protecting our name. From now on, comments on food will come through me, privately.
        - I'd have been offended too, and it was the wrong way to say it. But all he was thinking of was telling you before the next plate went out. He trusted you to fix it at once. After closing, let's sit down, the three of us, and agree how to pass things on.

  - id: ko-c1-work-stolen-credit
    transfer_of: ko-c1-work-leaving-on-time
    title: 빼앗긴 아이디어?
    icon: bulb
    register: casual
    partner: 친한 입사 동기
    prompt: 친한 동기가 임원 보고에서 선배에게 아이디어를 빼앗겼다며 분개해요. 하지만 나는 선배가 보고서에 동기의 이름을 넣었고 발표 시간이 갑자기 줄었다는 걸 알아요. 반말로 공감하고, 빠진 맥락을 알려 주고, 오해를 풀 방법을 제안하세요.
    opening_line: 내 이름은 한 번도 안 나왔어. 나 지금 인사팀에 메일 쓸 거야.
    objectives:
      - label: { en: Recognise the anger, ko: 마음 알아주기 }
        phrases: [$empathy]
        follow_up: 너 같으면 화 안 나?
      - label: { en: Supply the missing context, ko: 빠진 맥락 알려 주기 }
        phrases: [보고서, 시간, 줄다, 표지, 적히다, 이름, 짧아지다, 생략, 빠뜨리다]
        follow_up: 일부러 내 이름을 뺀 게 아니면 뭐겠어?
      - label: { en: Propose a next step, ko: 오해를 풀 방법 제안하기 }
        phrases: [직접, 먼저, 만나다, 커피, 이야기, 다음 보고|발표, 자리, 물어보다, 대화, 말해, 확인]
        follow_up: 그럼 가만히 있으라고?
    model_answers:
      - 몇 주를 매달린 건데 억울한 게 당연하지. 근데 선배가 가로채려던 건 아닌 것 같아. 보고서 첫 장에 네 이름이 제안자로 적혀 있고, 발표가 갑자기 오 분으로 줄어서 앞부분을 통째로 건너뛴 거래. 메일 보내기 전에 선배랑 직접 얘기해 봐. 내가 자리 만들게.
      - 네 입장에서는 그렇게 보일 수밖에 없었겠다. 나라도 속상해. 그런데 선배는 숨겼다기보다 시간에 쫓겨서 놓친 거야. 임원들이 받은 보고서에는 네가 기획했다고 돼 있거든. 서운했다고 먼저 말하고, 다음 발표는 네가 하겠다고 해 보는 게 어때?
    translation:
      title: A stolen idea?
      prompt: A close colleague is furious that a senior colleague took credit for their idea before the executives. You know that person named them in the report and the slot was suddenly cut. Sympathise, supply the context and propose a next step. Use casual speech (반말).
      opening_line: My name never came up once. I'm writing to HR right now.
      model_answers:
        - After weeks of work, of course you feel wronged. But I don't think he meant to steal it. You're named as proposer on page one, and he skipped the opening when his slot was cut to five minutes. Talk to him before you send that. I'll set it up.
        - From where you sat it could only look that way. I'd be upset too. But he missed it in the rush rather than hid it. The report the executives got says you devised it. Why not tell him it hurt, and ask to give the next presentation?

  - id: ko-c1-work-designer-and-client
    transfer_of: ko-c1-work-we-will-review
    title: 시장 간판처럼?
    icon: brush
    register: polite
    partner: 외주 디자이너
    prompt: 의뢰인이 시안을 보고 "좀 더 눈에 띄게, 시장 간판처럼"이라고 하자 디자이너가 모욕으로 받아들였어요. 의뢰인의 고객은 대부분 노인이라 작은 글씨를 못 읽어요. 디자이너의 기분을 헤아리고, 요구의 본뜻을 풀어 주고, 절충안을 내세요.
    opening_line: 시장 간판이라니요. 제 작업을 그렇게 볼 거면 다른 사람 쓰라고 하세요.
    objectives:
      - label: { en: Recognise the hurt feelings, ko: 기분 헤아리기 }
        phrases: [$empathy]
        follow_up: 이런 말까지 들어야 해요?
      - label: { en: Reframe the request, ko: 요구의 본뜻 설명하기 }
        phrases: [노인, 어르신, 글씨, 읽다, 가독성, 연세, 고객, 글자, 잘 보이다, 나이]
        follow_up: 그분은 대체 뭘 원하는 거예요?
      - label: { en: Propose a compromise, ko: 절충안 내기 }
        phrases: [유지, 살리다, 키우다, 대비, 두 가지, 크기, 그대로, 크게, 수정, 조정, 폰트, 굵게]
        follow_up: 제 디자인을 다 버리라고요?
    model_answers:
      - 공들인 시안을 두고 그런 말을 들으셨으니 불쾌하실 만해요. 그런데 촌스럽게 만들라는 뜻이 아니라 어르신들이 멀리서도 읽을 수 있어야 한다는 얘기였어요. 디자인 용어를 몰라서 나온 표현이에요. 지금의 구도는 살리되 글자 크기와 대비만 높여 보면 어떨까요?
      - 속상하신 마음 충분히 이해해요. 사실 그분도 분위기는 마음에 든다고 하셨어요. 취향의 문제라기보다 고객 대부분이 어르신이라 작은 글씨가 걱정이신 거예요. 두 분 다 잘 전달되는 디자인을 원하시잖아요. 색은 그대로 두고 제목만 키운 안을 하나 더 보여 드리면 어떨까요?
    translation:
      title: Like a market sign?
      prompt: A client asked for something "bolder, like a market sign", and the designer took it as an insult. The client's customers are mostly elderly and cannot read small type. Recognise the hurt feelings, reframe the request and propose a compromise.
      opening_line: A market sign? If that's how they see my work, tell them to hire someone else.
      model_answers:
        - Hearing that about careful work, no wonder you're offended. But they didn't mean make it tacky, only that older people must read it from a distance. They just lack the vocabulary. What if you keep the layout and raise only the type size and contrast?
        - I quite understand. In fact they said they like the mood. It's not about taste; they're worried about small type, as most customers are elderly. You both want a design that communicates. Why not show one more version with the same colours and a larger heading?
