skill: ko-c1-mediation
goal: travel
situations:
  - id: ko-c1-travel-tip-offence
    title: 팁 때문에 생긴 오해
    icon: cash
    register: polite
    partner: 국밥집 주인
    prompt: 외국에서 온 친구가 식탁에 팁을 두고 나오자 국밥집 주인이 동정받았다고 여겨 언짢아해요. 주인의 기분을 헤아리고, 친구의 본뜻과 문화 차이를 설명하고, 양쪽 다 민망하지 않을 마무리를 제안하세요.
    opening_line: 가게가 허름하다고 불쌍해 보였어요? 이 돈 도로 가져가라고 해요.
    objectives:
      - label: { en: Recognise the owner's feelings, ko: 주인의 기분 헤아리기 }
        phrases: [$empathy, 죄송]
        follow_up: 내가 기분 나쁜 게 이상해요?
      - label: { en: Explain the friend's intent, ko: 친구의 본뜻 설명하기 }
        phrases: [문화, 나라, 감사, 맛있다, 예의, 칭찬, 관습, 팁, 고맙다, 습관, 만족]
        follow_up: 대체 돈은 왜 두고 간 거래요?
      - label: { en: Propose a graceful ending, ko: 마무리 제안하기 }
        phrases: [돌려, 도로, 포장, 다시 오다, 내일, 사다, 대신, 가져가다, 받아, 음료, 인사]
        follow_up: 이 돈은 어떡해요?
    model_answers:
      - 사장님 입장에서는 충분히 언짢으실 만해요. 그런데 가게를 얕본 게 아니라, 이 친구 나라에서는 맛있게 먹었다는 인사를 그렇게 하거든요. 그냥 받기 불편하시면 이 돈만큼 수육을 포장해 주시겠어요?
      - 기분 상하게 해 드려 죄송해요. 문화가 달라서 생긴 오해예요. 동정이라기보다는 한국에서 먹은 것 중 최고였다는 칭찬이었어요. 사장님은 정성껏 차려 주셨고 친구는 그 정성에 보답하고 싶었던 거죠. 이건 도로 넣고 내일 아침에 한 그릇 더 먹으러 올게요.
    translation:
      title: A tip taken badly
      prompt: Your visiting friend left a tip, and the soup-shop owner is offended, taking it as pity. Recognise the owner's feelings, explain your friend's intent and the cultural gap, and propose an ending that embarrasses no one.
      opening_line: Did you feel sorry for me because my place is shabby? Tell your friend to take this back.
      model_answers:
        - From your side it's quite natural to be offended. But it wasn't looking down on you; in my friend's country that's how you say you enjoyed a meal. If you'd rather not just take the money, could we spend it on some boiled pork to take away?
        - I'm sorry we upset you. It's a cultural misunderstanding. It was less pity than praise for the best meal in Korea. You served us with warmth and my friend wanted to return it. We'll take this back and come for another bowl tomorrow.

  - id: ko-c1-travel-planner-and-drifter
    title: 계획파와 즉흥파
    icon: git-compare
    register: casual
    partner: 여행을 계획한 친구
    prompt: 셋이 여행하는 중에 민수가 "이게 훈련이지 여행이냐"라고 해서 일정을 짠 지현이가 화가 났어요. 반말로 지현이의 마음을 알아주고, 민수의 말뜻을 풀어 주고, 내일 일정의 절충안을 내세요.
    opening_line: 내가 일주일 밤새워 짠 건데 훈련이래. 그냥 각자 다니자고 해.
    objectives:
      - label: { en: Recognise her feelings, ko: 마음 알아주기 }
        phrases: [$empathy, 열심히, 준비]
        follow_up: 내가 예민한 거야?
      - label: { en: Reframe his remark, ko: 민수의 말뜻 풀어 주기 }
        phrases: [피곤, 지치다, 쉬다, 힘들다, 체력, 여유, 빡빡, 농담, 천천히]
        follow_up: 걔는 대체 왜 말을 그렇게 해?
      - label: { en: Propose a compromise, ko: 절충안 내기 }
        phrases: [오전, 오후, 내일, 자유, 반반, 절반, 줄이다, 여유, 조정, 카페]
        follow_up: 내일은 어쩌자고?
    model_answers:
      - 그렇게 공들였는데 그런 말을 들으면 나라도 서운하지. 근데 네 계획이 싫다는 뜻이 아니라 발이 아파서 좀 쉬고 싶다는 말이 삐딱하게 나온 것 같아. 둘 다 재밌게 놀고 싶은 거잖아. 내일 오전은 계획대로 하고 오후는 비워 두자.
      - 네가 속상한 건 당연해. 말은 민수가 심했어. 그런데 걔 입장에서는 야근하다 겨우 온 휴가라 여유가 간절했나 봐. 너를 탓했다기보다는 지쳐서 투정한 거지. 내일은 꼭 갈 데 두 곳만 네가 고르고 나머지는 걔한테 맡겨 보면 어때?
    translation:
      title: The planner and the free spirit
      prompt: On a trip for three, Minsu said "This is boot camp, not a holiday", angering Jihyeon, who planned it. Recognise her feelings, reframe what he meant and propose a compromise for tomorrow. Use casual speech (반말).
      opening_line: I stayed up late for a week planning this and he calls it boot camp. Tell him we'll go our own ways.
      model_answers:
        - After all that work I'd be hurt too. But I don't think he meant he hates your plan; his feet hurt, he wanted a rest and it came out wrong. You both want a good time. Let's follow the plan tomorrow morning and leave the afternoon free.
        - Of course you're upset; he went too far. But for him this is a hard-won break from overtime and he's desperate to slow down. He was grumbling from tiredness rather than blaming you. Why not pick two must-sees tomorrow and leave the rest to him?

  - id: ko-c1-travel-temple-photo
    title: 법당에서 찍은 사진
    icon: camera
    register: formal
    partner: 사찰 종무소 직원
    prompt: 인솔하던 여행객이 예불 중에 사진을 찍어 사찰 측이 일행 모두 나가 달라고 합니다. 그 여행객은 한글 안내문을 읽지 못했습니다. 사찰의 입장을 존중하고, 고의가 아니었음을 설명하고, 수습 방안을 격식 있게 제안하세요.
    opening_line: 여기는 관광지이기 전에 수행하는 곳입니다. 이렇게 무시하시면 곤란합니다.
    objectives:
      - label: { en: Respect the temple's position, ko: 사찰의 입장 존중하기 }
        phrases: [$empathy, $apology, 존중, 수행]
        follow_up: 저희가 지나치다고 보십니까?
      - label: { en: Explain the misunderstanding, ko: 고의가 아니었음을 설명하기 }
        phrases: [안내문, 한글, 읽다, 모르다, 고의, 표지, 몰랐, 한국어, 실수, 일부러]
        follow_up: 금지라고 쓰여 있지 않습니까?
      - label: { en: Propose a remedy, ko: 수습 방안 제안하기 }
        phrases: [지우다, 삭제, 맡기다, 번역, 영어, 가방, 직접 사과, 주의, 조용히, 약속, 다시는, 교육]
        follow_up: 이미 찍은 사진은 어떻게 하시겠습니까?
    model_answers:
      - 예불에 방해가 되었으니 불쾌하신 것이 당연합니다. 다만 이곳을 가볍게 여긴 것이 아니라 한글 안내문을 읽지 못해 생긴 일입니다. 미리 알리지 못한 제 불찰입니다. 사진은 보시는 앞에서 지우고 카메라를 모두 맡긴 뒤 조용히 참배해도 되겠습니까?
      - 먼저 인솔자로서 사과드립니다. 그분은 의식에 깊이 감동해서 그 순간을 간직하려던 것이지 무시할 의도는 없었고, 한글 안내문을 읽지 못해 금지인 줄도 몰랐습니다. 이곳을 귀하게 여기는 마음은 서로 같다고 생각합니다. 사진을 삭제하고, 허락하신다면 안내문도 영어로 번역해 드리겠습니다.
    translation:
      title: Photos in the prayer hall
      prompt: A tourist in your group took photos during a service, and the temple asks you all to leave. He could not read the Korean sign. Formally respect the temple's position, explain it was unintended and propose a remedy.
      opening_line: This is a place of worship first and a tourist site second. We cannot accept such disrespect.
      model_answers:
        - Your service was disturbed, so of course you're displeased. But he wasn't making light of this place; he couldn't read the Korean sign. I should have told him. May we delete the photos in front of you, hand in our cameras and pay our respects quietly?
        - As group leader, I apologise. He was deeply moved and wanted a keepsake; he meant no disrespect and, unable to read the Korean sign, didn't know it was forbidden. I believe we all treasure this place. We'll delete the photos and, if you allow, I'll translate the sign into English.

  - id: ko-c1-travel-reclined-seat
    transfer_of: ko-c1-travel-tip-offence
    title: 젖힌 의자와 뒷사람
    icon: bus
    register: polite
    partner: 화가 난 승객
    prompt: 고속버스에서 앞자리 외국인이 의자를 끝까지 젖히자 뒷자리 승객이 항의했는데, 그 외국인은 못 알아듣고 웃기만 했어요. 알고 보니 허리를 다쳤대요. 뒷자리 승객의 불편을 인정하고, 웃은 이유와 사정을 설명하고, 해결책을 내세요.
    opening_line: 좀 올려 달라니까 실실 웃기만 하잖아요. 사람 놀리는 거예요, 뭐예요?
    objectives:
      - label: { en: Recognise the discomfort, ko: 불편 인정하기 }
        phrases: [$empathy, 좁다]
        follow_up: 제가 화낼 만하지 않아요?
      - label: { en: Explain the smile and the injury, ko: 웃은 이유와 사정 설명하기 }
        phrases: [못 알아듣다, 알아듣다, 한국어, 허리, 당황, 민망, 다치다, 이해 못, 외국, 아프다]
        follow_up: 저 사람은 대체 왜 웃기만 하는 거예요?
      - label: { en: Offer a solution, ko: 해결책 내기 }
        phrases: [절반, 반만, 자리, 바꾸다, 옮기다, 조금만, 세우다, 올리다, 부탁, 말해, 통역]
        follow_up: 저는 계속 이러고 가라고요?
    model_answers:
      - 무릎이 닿을 정도인데 웃기까지 하니 화나실 만해요. 제가 물어보니까 놀리려던 게 아니라 한국어를 못 알아들어서 당황한 거래요. 허리를 다쳐서 젖혔다는데 불편하신 줄은 몰랐대요. 절반만 세우는 걸로 서로 조금씩 양보하시면 어떨까요?
      - 많이 답답하셨죠. 그런데 오해가 좀 있었던 것 같아요. 저분은 비웃었다기보다는 무슨 말인지 몰라 민망해서 웃은 거고, 허리가 아파 똑바로 앉기가 어렵대요. 두 분 다 편하게 가셔야 하니까 비어 있는 제 옆자리로 옮기시겠어요?
    translation:
      title: The reclined seat
      prompt: On a coach, a foreigner reclined fully and only smiled when the passenger behind protested, not understanding. He has a back injury. Recognise the passenger's discomfort, explain the smile and the injury, and offer a solution.
      opening_line: I ask him to put it up and he just grins. Is he mocking me or what?
      model_answers:
        - With the seat against your knees and him smiling, no wonder you're angry. I asked, and he wasn't mocking; he didn't understand and was flustered. He reclined because he's hurt his back, and didn't realise it bothered you. Could you meet halfway, with the seat half up?
        - That must have been frustrating, but I think there's a misunderstanding. He smiled from embarrassment rather than scorn, and his back makes sitting upright hard. You both deserve a comfortable ride, so would you like the empty seat beside me?

  - id: ko-c1-travel-splitting-costs
    transfer_of: ko-c1-travel-planner-and-drifter
    title: 여행 경비 정산
    icon: calculator
    register: casual
    partner: 운전을 맡았던 친구
    prompt: 여행 내내 운전한 태호가 기름값까지 똑같이 나눈 정산표를 보고 서운해해요. 표를 만든 수진이는 공평하게 하려던 것뿐이에요. 태호에게 반말로 공감하고, 수진이의 의도를 설명하고, 새 정산 방법을 제안하세요.
    opening_line: 돈이 문제가 아니야. 내가 기사야? 수진이는 고맙다는 말도 없이 계산기부터 두드리더라.
    objectives:
      - label: { en: Recognise his feelings, ko: 마음 알아주기 }
        phrases: [$empathy, 운전]
        follow_up: 내가 속이 좁은 거야?
      - label: { en: Explain her intent, ko: 수진이의 의도 설명하기 }
        phrases: [공평, 깔끔, 정확, 똑같이, 꼼꼼, 뒷말, 손해, 나쁜 뜻, 계산, 몰랐, 생각 못]
        follow_up: 걔는 날 뭘로 본 건데?
      - label: { en: Propose a new split, ko: 새 정산 방법 제안하기 }
        phrases: [기름값, 빼다, 나머지, 우리 내다, 세차, 다시 계산|정산, 밥 사다, 빼 주다, 덜 내다, 정산]
        follow_up: 이제 와서 어쩌자고?
    model_answers:
      - 사흘 내내 혼자 운전했는데 서운할 만하지. 나도 미처 못 챙겨서 미안해. 근데 수진이는 네 수고를 무시한 게 아니라 누구도 손해 안 보게 하려다 숫자만 본 거야. 기름값은 너 빼고 우리끼리 내는 걸로 내가 얘기할게.
      - 네가 바란 건 돈이 아니라 고생했다는 한마디였잖아. 그 마음 알아. 수진이 입장에서는 빨리 깔끔하게 정리하는 게 배려였을 거야. 뭐가 공평한지 서로 기준이 달랐던 거지. 운전도 비용으로 쳐서 다시 정산하자. 세차는 우리가 맡을게.
    translation:
      title: Splitting the trip's costs
      prompt: Taeho drove the whole trip and is hurt that even fuel was split equally. Sujin, who did the sums, only meant to be fair. Sympathise with him, explain her intent and propose a new split. Use casual speech (반말).
      opening_line: It's not the money. Am I the chauffeur? Sujin got out the calculator without a word of thanks.
      model_answers:
        - After driving three days, no wonder you're hurt. I'm sorry I missed it too. But Sujin wasn't ignoring your effort; she was so keen no one lost out that she saw only numbers. I'll suggest the rest of us pay for the fuel.
        - What you wanted was a word of thanks, not money. I get that. For Sujin, settling up promptly was being considerate. You just had different ideas of fair. Let's redo it counting the driving as a cost, and we'll get the car washed.

  - id: ko-c1-travel-two-per-portion
    transfer_of: ko-c1-travel-temple-photo
    title: 2인분부터라는 말
    icon: restaurant
    register: polite
    partner: 기분이 상한 여행자
    prompt: 숙소에서 만난 여행자가 식당에서 외국인이라 쫓겨났다며 고발 글을 올리겠대요. 내가 알아보니 그 집 전골은 2인분부터라 혼자 온 손님은 누구든 받지 않아요. 기분을 헤아리고, 식당의 사정을 설명하고, 오해를 풀 방법을 제안하세요.
    opening_line: 빈자리가 많은데 저를 보자마자 손을 내젓더라고요. 이게 차별이 아니면 뭐예요?
    objectives:
      - label: { en: Recognise the hurt, ko: 기분 헤아리기 }
        phrases: [$empathy, 기분]
        follow_up: 그런 일을 당하면 기분 나쁘지 않겠어요?
      - label: { en: Explain the restaurant's rule, ko: 식당의 사정 설명하기 }
        phrases: [2인분, 이 인분, 혼자, 두 명, 전골, 1인, 규칙, 메뉴, 누구나, 최소]
        follow_up: 차별이 아니면 왜 저를 안 받았겠어요?
      - label: { en: Propose a way forward, ko: 오해를 풀 방법 제안하기 }
        phrases: [같이, 함께, 안내문, 저랑, 말씀드리다, 건의, 다시 가다, 주인, 물어보다, 다른 식당]
        follow_up: 그냥 넘어가라고요?
    model_answers:
      - 설명도 없이 손부터 내저었으니 그렇게 느끼실 만해요. 그런데 외국인이라서가 아니라 전골이 2인분부터라 혼자는 안 된다는 뜻이었대요. 한국 사람도 혼자 오면 못 받는다고 하더라고요. 글을 올리시기 전에 오늘 저녁에 저랑 같이 가 보실래요?
      - 배고픈데 문 앞에서 거절당하면 누구라도 속상하죠. 다만 차별하려던 게 아니라 두 명부터 받는다는 뜻이었는데, 주인이 말이 안 통할 줄 알고 손짓만 한 것 같아요. 설명이 부족했던 건 분명하니까, 입구에 안내문을 붙여 달라고 함께 건의해 보면 어떨까요?
    translation:
      title: Turned away for dining alone
      prompt: A traveller at your hostel says a restaurant turned them away for being foreign and plans to post about it. You learn its hotpot starts at two portions, so it takes no solo diners. Recognise the hurt, explain and propose a way forward.
      opening_line: There were plenty of tables, and they waved me off on sight. What's that if not discrimination?
      model_answers:
        - They waved you off without explanation, so of course you felt that way. But it wasn't because you're foreign; they meant the hotpot is for two or more. Koreans who come alone get turned away too. Before you post, would you go with me tonight?
        - Anyone would be upset, refused at the door when hungry. But it wasn't discrimination; they only serve two or more, and I think the owner just gestured, assuming you wouldn't understand Korean. They clearly should have explained, so why don't we suggest a sign at the entrance together?
