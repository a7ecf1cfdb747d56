skill: en-c1-mediate
goal: travel
situations:
  - id: en-c1-travel-planner-and-wanderer
    title: The planner and the wanderer
    icon: map
    register: casual
    partner: Your friend Nora
    prompt: "Two friends on your trip have stopped speaking. Nora spent weeks on the itinerary and feels unappreciated. Theo called it \"boot camp,\" but he is simply exhausted. Talk to Nora: reinterpret his remark, point out what they both want, and propose a plan for tomorrow."
    opening_line: Boot camp! Fine. He can plan the rest of the trip himself.
    objectives:
      - label: { en: Reinterpret his remark, ko: 말의 속뜻 전하기 }
        phrases: [exhausted|tired|exhaustion|pace, worn out, keep up, drained|shattered|fatigue|breather|overwhelmed]
        follow_up: What else could he have meant?
      - label: { en: Point out what both want, ko: 둘 다 원하는 것 짚기 }
        phrases: [both|everyone ... want|enjoy|care|came, same thing|goal, we all, enjoy ... together]
        follow_up: We clearly want different vacations.
      - label: { en: Propose a plan, ko: 계획 제안하기 }
        phrases:
          - morning|afternoon|split
          - free time|day
          - sleep in
          - meet ... dinner|lunch
          - downtime|slower|relaxed|optional|lighter|rest
        follow_up: So what happens tomorrow?
    model_answers:
      - It was a clumsy thing to say, but I don't think he meant it as a dig at your planning. He's exhausted and too proud to admit he can't keep up. You both want this trip to be memorable. What if we followed your itinerary in the morning and left the afternoon open?
      - I can see why that stung, after all the work you've put in. To me, though, it sounded less like criticism and more like exhaustion. We all came here to enjoy each other's company. Why don't we let him sleep in tomorrow, do the museum ourselves, and meet for lunch?
    translation:
      title: 계획파와 즉흥파
      prompt: 함께 여행 중인 두 친구가 말을 안 해요. 노라는 몇 주 동안 일정을 짰는데 인정받지 못한다고 느끼고, 테오는 "극기 훈련"이라고 했지만 그저 지쳤을 뿐이에요. 노라에게 그 말의 속뜻과 둘 다 원하는 것을 짚어 주고 내일 계획을 제안하세요.
      opening_line: 극기 훈련이래! 좋아. 남은 일정은 자기가 짜라고 해.
      model_answers:
        - 말을 잘못하긴 했지만 네 계획을 비꼬려던 건 아닐 거야. 지쳤는데 자존심 때문에 못 따라가겠다는 말을 못 하는 거지. 너희 둘 다 이번 여행이 기억에 남길 바라잖아. 오전엔 네 일정대로 하고 오후는 비워 두면 어때?
        - 그렇게 공을 들였으니 속상한 게 당연해. 그런데 나한텐 네 계획이 싫다기보다 자기가 너무 피곤하다는 말로 들렸어. 우리 다 같이 즐겁게 지내려고 온 거잖아. 내일 걔는 늦잠 자게 두고 박물관은 우리끼리 갔다가 점심때 만나면 어때?

  - id: en-c1-travel-father-and-the-waiter
    title: He wasn't being rude
    icon: restaurant
    register: polite
    partner: Offended waiter
    prompt: In a restaurant abroad, your father called loudly across the room for service and then left no tip, both of which are normal in Korea. The waiter is visibly offended. Clear up the misunderstanding about each, convey what your father really thought of the meal, and put things right.
    opening_line: Was something wrong with my service? The gentleman seemed very displeased.
    objectives:
      - label: { en: Explain the custom, ko: 관습 설명하기 }
        phrases: [korea|korean|custom|culture|cultural, back home, customary|etiquette|norm]
        follow_up: It's just that he called to me across the room, and then there was no tip.
      - label: { en: Convey what he really thought, ko: 진짜 생각 전하기 }
        phrases:
          - loved|enjoyed|delighted|impressed|wonderful|excellent|praising|best|delicious|pleased
          - adored|impeccable|superb|fantastic|thrilled|attentive|happy
        follow_up: So he did enjoy his meal?
      - label: { en: Put things right, ko: 바로잡기 }
        phrases: [add|leave|accept|take|give ... tip|this|percent|gratuity, let me|us ... tip, gratuity, here is|you]
        follow_up: I see. Will there be anything else before I close out the check?
    model_answers:
      - Not at all, and I think something's been lost in translation. In Korea, calling out to a server is perfectly polite, and tipping doesn't exist, so he had no idea how it came across. He's actually been praising you all evening. Please let me add the tip that you've more than earned.
      - I can see why you'd think so, but it's purely a misunderstanding. Back home in Korea, you're expected to call the staff over, and service is always included in the price. He meant no disrespect. In fact, he said it was the best meal of our trip. Please accept this tip from both of us, with our thanks.
    translation:
      title: 나쁜 뜻은 없으셨어요
      prompt: 해외 식당에서 아버지가 큰 소리로 종업원을 부르고 팁도 남기지 않았어요. 둘 다 한국에서는 흔한 일이에요. 종업원은 기분이 상한 기색이에요. 두 가지 오해를 각각 풀고, 아버지가 식사를 실제로 어떻게 생각했는지 전하고, 상황을 바로잡으세요.
      opening_line: 제 서비스에 문제가 있었나요? 저 손님께서 아주 언짢아 보이시던데요.
      model_answers:
        - 전혀요, 문화 차이로 뜻이 잘못 전해진 것 같아요. 한국에서는 종업원을 소리 내어 부르는 게 전혀 실례가 아니고 팁도 없어서 아버지는 어떻게 비쳤는지 전혀 모르세요. 사실 저녁 내내 칭찬하셨어요. 팁은 당연히 받으셔야 하니 제가 드릴게요.
        - 그렇게 생각하실 만하지만 순전히 오해예요. 한국에서는 직원을 불러야 하고 봉사료는 늘 가격에 포함돼 있거든요. 무례하게 굴 뜻은 없으셨어요. 오히려 이번 여행 최고의 식사였다고 하셨어요. 감사의 뜻으로 저희 둘이 드리는 팁이니 받아 주세요.

  - id: en-c1-travel-reclining-seat-row
    title: The battle of the reclining seat
    icon: airplane
    register: polite
    partner: Passenger beside you
    prompt: "On a night flight, the man beside you is arguing with the woman in front, who has reclined her seat. She has a bad back, and he has to finish some work on his laptop. Neither has heard the other's reason. Defuse it: explain what each side needs and suggest a compromise."
    opening_line: You saw that, didn't you? She's doing it on purpose now!
    objectives:
      - label: { en: Explain what she needs, ko: 여자의 사정 설명하기 }
        phrases: [pain|spine, bad|sore back, back problem|hurt|trouble, her back, ache|uncomfortable|backache]
        follow_up: Why else would she put her seat so far back?
      - label: { en: Explain what he needs, ko: 남자의 사정 정리하기 }
        phrases: [laptop|deadline, finish|do|get ... work, need to work, computer|screen|tray]
        follow_up: And what about me? Doesn't anyone see my problem here?
      - label: { en: Suggest a compromise, ko: 절충안 내기 }
        phrases: [halfway|hour|swap|switch|partway|until, half way, upright|partially|middle|turns]
        follow_up: So what am I supposed to do?
    model_answers:
      - I honestly don't think she's trying to provoke you. I heard her tell the crew she has a bad back, and I doubt she realizes you can't open your laptop. You both just want to get through the flight. What if she raised her seat halfway for an hour, just until you're done?
      - If I may, I think you two are talking at cross purposes. She has a bad back, which you couldn't have known, and she has no idea that you have a deadline. Neither of you is being unreasonable. The seat in front of me is upright, so why don't you and I swap?
    translation:
      title: 좌석 등받이 전쟁
      prompt: 야간 비행 중 옆자리 남자가 등받이를 젖힌 앞자리 여자와 다퉈요. 여자는 허리가 아프고 남자는 노트북으로 일을 끝내야 해요. 서로 상대의 사정은 듣지 못했어요. 양쪽 입장을 정리해 주고 절충안을 내서 상황을 가라앉히세요.
      opening_line: 보셨죠? 이제 일부러 저러는 거예요!
      model_answers:
        - 일부러 약 올리려는 건 정말 아닐 거예요. 승무원에게 허리가 아프다고 하는 걸 들었고, 선생님이 노트북을 못 여신다는 건 모르는 것 같아요. 두 분 다 비행을 무사히 버티고 싶으신 거잖아요. 일을 마치실 때까지 한 시간만 등받이를 반쯤 세워 달라고 하면 어떨까요?
        - 끼어들어서 죄송하지만 두 분 말이 서로 엇갈리는 것 같아요. 모르셨겠지만 저분은 허리가 아프세요. 선생님께 마감이 있는 줄은 전혀 모르시고요. 어느 쪽도 억지를 부리는 게 아니에요. 제 앞 좌석은 세워져 있으니 저랑 자리를 바꾸시겠어요?

  - id: en-c1-travel-splitting-the-trip-bill
    transfer_of: en-c1-travel-planner-and-wanderer
    title: Who owes what
    icon: receipt
    register: casual
    partner: Your friend Sam
    prompt: "On the last night of a group trip, Mia asked to split the costs item by item, and Sam feels accused of freeloading. You know that Mia skipped the wine and the diving because money is tight. Talk to Sam: correct his impression, reframe the issue, and suggest a fair method."
    opening_line: A spreadsheet? After ten years of friendship, she thinks I'm ripping her off?
    objectives:
      - label: { en: Correct his impression, ko: 오해 바로잡기 }
        phrases:
          - accuse|accusation|personal|trust|freeloading|cheating
          - not ... about|at you
          - nothing to do
          - blame|dig|attack|doubt
        follow_up: What else am I supposed to think?
      - label: { en: Reframe the issue, ko: 문제 새롭게 정리하기 }
        phrases: [tight|budget|afford|skipped|wine|diving, short of|on, finances|cash|struggling|broke|embarrassed]
        follow_up: Then what's this really about?
      - label: { en: Suggest a fair method, ko: 공평한 방법 제안하기 }
        phrases:
          - split|divide|share ... evenly|equally|house|rent|car|shared|basics|accommodation
          - own extras
          - separately|individually|communal|itemize
        follow_up: So how should we settle up?
    model_answers:
      - I really don't think she's accusing you of anything. You may have noticed that she skipped the wine and the diving all week. I suspect it's less about trust than about sticking to a budget, and that's awkward to say out loud. Why don't we split the house and car evenly and each cover our own extras?
      - I can see how it came across that way, but this isn't about you at all. She's been careful with every cent, and an equal share would mean paying for things she went without. Nobody wants a friend to go home broke. Let's divide the shared costs, and the rest of us can cover the wine and the diving.
    translation:
      title: 여행 경비 정산
      prompt: 단체 여행 마지막 밤에 미아가 항목별로 정산하자고 하자 샘은 얻어먹는 사람 취급을 받았다고 느껴요. 미아는 형편이 빠듯해서 와인도 다이빙도 마다했어요. 샘의 오해를 바로잡고, 문제를 새롭게 정리하고, 공평한 방법을 제안하세요.
      opening_line: 엑셀 표라니? 10년 친구인데 내가 자기를 등쳐 먹는다고 생각하는 거야?
      model_answers:
        - 너를 비난하는 건 정말 아닐 거야. 일주일 내내 와인도 안 마시고 다이빙도 안 했잖아. 널 못 믿어서가 아니라 예산에 맞추려고 그러는 것 같은데 그걸 입 밖에 내기는 민망하잖아. 숙소랑 차는 똑같이 나누고 나머지는 각자 내면 어때?
        - 그렇게 들렸을 수 있지만 너 때문에 그러는 게 전혀 아니야. 미아는 한 푼까지 아껴 썼는데 똑같이 나누면 자기는 하지도 않은 것까지 내야 하잖아. 친구가 돈에 쪼들려 돌아가길 바라는 사람은 없지. 공동 경비만 다 같이 나누고 와인이랑 다이빙 값은 우리끼리 내자.

  - id: en-c1-travel-compliment-gone-wrong
    transfer_of: en-c1-travel-father-and-the-waiter
    title: That came out wrong
    icon: chatbubble-ellipses
    register: polite
    partner: Local host
    prompt: You told your host that her village feels "frozen in time." You meant it as praise for its traditions, but she heard "backward" and has turned cold. Acknowledge how it sounded, clarify what you meant, and invite her own view of the place.
    opening_line: We do have the internet, you know. We're not a museum for tourists.
    objectives:
      - label: { en: Acknowledge how it sounded, ko: 어떻게 들렸을지 인정하기 }
        phrases:
          - backward|patronizing|condescending|sounded|clumsy
          - came out|across
          - choice of words
          - offensive|insulting|rude|thoughtless|dismissive
        follow_up: Do you know how that sounds to someone who lives here?
      - label: { en: Clarify what you meant, ko: 본뜻 밝히기 }
        phrases:
          - tradition|preserve|heritage|admire|community|compliment|craft
          - charm|authentic|praise|culture|character|customs
        follow_up: What exactly did you mean by "frozen in time"?
      - label: { en: Invite her view, ko: 상대의 생각 묻기 }
        phrases: [tell me, hear how|what|about|your, how do|would you, show me, perspective, what is ... like]
        follow_up: You've only been here two days. There's a lot I could tell you about this village.
    model_answers:
      - You're right, and that came out badly. I can hear how patronizing it must have sounded. What I meant was that you've kept traditions alive that my own city lost years ago, and I envy that. But I've only seen the surface, so I'd love to hear how the village has been changing.
      - I'm sorry, that was a poor choice of words, and I certainly didn't mean backward. I was trying to say how much I admire a community where people still know their neighbors and bake their own bread. Clearly there's far more going on than a visitor sees. How would you describe it yourself?
    translation:
      title: 그런 뜻이 아니었어요
      prompt: 집주인에게 마을이 "시간이 멈춘 듯하다"고 했어요. 전통을 칭찬한 말이었는데 집주인은 "낙후됐다"로 듣고 싸늘해졌어요. 어떻게 들렸을지 인정하고, 본뜻을 밝히고, 마을에 대한 집주인의 생각을 물어보세요.
      opening_line: 여기도 인터넷 돼요. 관광객 보라고 있는 박물관이 아니라고요.
      model_answers:
        - 맞아요, 제가 말을 잘못했어요. 얼마나 깔보는 말처럼 들렸을지 알겠어요. 제 말은 제가 사는 도시에서는 오래전에 사라진 전통을 이곳은 지켜 왔고 그게 부럽다는 뜻이었어요. 그래도 저는 겉만 봤으니 마을이 어떻게 변해 왔는지 듣고 싶어요.
        - 죄송해요, 표현을 잘못 골랐어요. 낙후됐다는 뜻은 결코 아니었어요. 아직 이웃을 알고 지내고 빵을 직접 굽는 공동체가 얼마나 멋진지 말하려던 거예요. 방문객 눈에 보이는 것보다 훨씬 다양한 모습이 있겠죠. 여기 사시는 분이 보기엔 어떤 곳인가요?

  - id: en-c1-travel-summit-or-turn-back
    transfer_of: en-c1-travel-reclining-seat-row
    title: The guide wants to turn back
    icon: trail-sign
    register: casual
    partner: Fellow trekker
    prompt: Your guide says that the group will "maybe try the summit another time." A fellow trekker thinks he is lazy and wants a refund. You realize that he is indirectly warning of a storm. Explain what he is really saying, acknowledge her disappointment, and propose a way forward.
    opening_line: "\"Maybe another time\"? I paid for the summit. He just wants an early night."
    objectives:
      - label: { en: Explain what he means, ko: 진짜 뜻 설명하기 }
        phrases: [storm|weather|dangerous|unsafe|cloud|danger, risk|lightning|safety|conditions]
        follow_up: What other reason could he have?
      - label: { en: Acknowledge her disappointment, ko: 실망한 마음 알아주기 }
        phrases:
          - disappointed|disappointing|disappointment|frustrating|frustrated|gutted|trained
          - mean to you
          - come ... way
          - upset|letdown|dream|forward
        follow_up: Do you know how long I've waited for this?
      - label: { en: Propose a way forward, ko: 방법 제안하기 }
        phrases:
          - tomorrow|dawn|forecast|sunrise
          - ask him
          - extra|another day
          - talk to him
          - wait|reschedule|attempt|window
        follow_up: So I just give up?
    model_answers:
      - I know how disappointing this is after months of training, but I think you may be misreading him. He's been watching those clouds for an hour, and "maybe" is his polite way of saying that a storm is coming. You both want to reach the top and get down safely. Let's ask him about trying at dawn.
      - I know you're disappointed, and so am I. But people here rarely give a client a flat no, so what he's actually saying is that the weather's getting dangerous up there. It's not about saving himself the effort. Before anyone mentions refunds, why don't we go over the forecast with him and see whether tomorrow looks any better?
    translation:
      title: 하산하자는 가이드
      prompt: 가이드가 "정상은 다음에 가 보든지 하죠"라고 해요. 다른 등반객은 가이드가 게으르다며 환불을 요구하려 해요. 나는 가이드가 폭풍을 에둘러 경고하고 있다는 걸 알아챘어요. 진짜 뜻을 설명하고, 실망한 마음을 알아주고, 앞으로 어떻게 할지 제안하세요.
      opening_line: "다음에 가 보든지 하자고? 난 정상 가려고 돈 냈어. 그냥 일찍 쉬고 싶은 거잖아."
      model_answers:
        - 몇 달을 훈련했으니 얼마나 실망스러운지 알아. 그런데 가이드 말을 오해한 것 같아. 한 시간째 저 구름을 보고 있고, "다음에"라는 건 폭풍이 온다는 걸 돌려 말하는 거야. 둘 다 정상에 올랐다가 무사히 내려오고 싶은 거잖아. 새벽에 시도할 수 있는지 물어보자.
        - 실망한 거 알아. 나도 그래. 그런데 여기 사람들은 손님한테 딱 잘라 안 된다고 잘 안 하니까, 사실은 정상 쪽 날씨가 위험해지고 있다는 말이야. 수고를 덜려는 게 아니고. 환불 얘기를 꺼내기 전에 같이 예보를 보고 내일은 나을지 알아보는 게 어때?
