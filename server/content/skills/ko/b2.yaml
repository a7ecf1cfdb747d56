language: ko
level: B2
skills:
  - tag: ko-b2-disagreement
    name: { en: Disagree politely, ko: 정중하게 반대하기 }
    statement: { en: I can disagree politely and give a counter-argument, ko: 근거를 들어 정중하게 반대할 수 있어요 }
    explanation:
      en: Acknowledge the other view first with 그 말씀도 맞지만 or -기는 하지만. Then put your objection as a question or a worry, with -지 않을까요? or -(으)ㄹ까 봐 걱정이에요, and offer an alternative with 차라리.
      ko: 먼저 "그 말씀도 맞지만"이나 "-기는 하지만"으로 상대의 의견을 받아 줘요. 반대 의견은 "-지 않을까요?", "-(으)ㄹ까 봐 걱정이에요"로 부드럽게 말하고 "차라리"로 대안을 내요.
    examples: [그 말씀도 맞지만 제 생각은 조금 달라요., "싸기는 하지만 금방 고장 나지 않을까요?"]
    patterns: [-지만, 하지만, 그렇지만, 그래도, 그런데, 근데, 그러나, 다만, 오히려, 차라리, 반대, 글쎄, 일리, 생각|의견 ... 다르다, 다르게 보다|생각, 동의 ... 어렵다|힘들다|않다|못, 않을까, 아닐까, 걱정, 우려, 기는|긴 하다, 맞는데|알겠는데|좋은데|이해하는데|이해는, 보다는, 무리, 생각|의견|말씀|뜻|아이디어|취지 ... 인데|신데|은데|지만, -ㄴ데|-는데 ... 어때|어떠세요|어떨까|어떻겠, 대신, 안 될 것|거, 어렵다|힘들다 ... 같다]

  - tag: ko-b2-pros-and-cons
    name: { en: Weigh pros and cons, ko: 장단점 따져 보기 }
    statement: { en: I can weigh advantages and disadvantages, ko: 장단점을 따져 보고 결론을 내릴 수 있어요 }
    explanation:
      en: Set one side against the other with -(으)ㄴ/는 반면에, or show a trade-off with -(으)ㄴ/는 대신에. Name each point with -다는 장점이 있어요 or -다는 게 단점이에요, then conclude with -을/를 고려하면.
      ko: 두 면은 "-(으)ㄴ/는 반면에"나 "-(으)ㄴ/는 대신에"로 대비해요. "-다는 장점이 있어요", "-다는 게 단점이에요"로 하나씩 짚고 "-을/를 고려하면"으로 결론을 내려요.
    examples: [월세가 싼 대신에 역에서 멀어요., 빠르다는 장점이 있는 반면에 비용이 많이 들어요.]
    patterns: [장점, 단점, 장단점, 반면, 대신, 한편, 반대로, 비해, 이점, 유리하다, 불리하다, 일장일단, 좋은|나쁜|아쉬운|불편한 점, 따지다, 고려하다, -지만, 하지만, 그렇지만, 그러나, 다만, 기는|긴 하다, $adjective -ㄴ데|-는데, 그런데|근데 & 좋다|낫다]

  - tag: ko-b2-complaints
    name: { en: Make a complaint, ko: 항의하고 요구하기 }
    statement: { en: I can complain and ask for a remedy, ko: 문제에 대해 항의하고 조치를 요구할 수 있어요 }
    explanation:
      en: Contrast the promise with what happened, using -다고 하셨는데 or -와/과 달리, and add a second problem with -(으)ㄴ/는 데다가. Then name the remedy firmly but politely with -아/어 주셨으면 합니다.
      ko: 약속과 실제의 차이는 "-다고 하셨는데"나 "-와/과 달리"로 짚고, 다른 문제는 "-(으)ㄴ/는 데다가"로 덧붙여요. 원하는 조치는 "-아/어 주셨으면 합니다"로 정중하고 분명하게 요구해요.
    examples: [오늘 온다고 하셨는데 아직 연락도 없어요., 광고와 달리 소음이 심하니 환불해 주셨으면 합니다.]
    patterns: [주세요, 주십시오, 주시겠, 주실, 주시면, 주셨으면, 주셔야, 주시기, 주시거나, 주시든지, 주시죠, 부탁, 요청, 요구, 환불, 보상, 배상, 조치, 항의, 납득, 해지|교환|취소|변상|수리 ... 싶다|원하다, 바랍니다, 책임지다, 받고 싶다, 받아야, 받을 수 있을까요|있나요]

  - tag: ko-b2-reporting
    name: { en: Report and sum up, ko: 전달하고 요약하기 }
    statement: { en: I can report and summarise what others said, ko: 다른 사람의 말을 전하고 요약할 수 있어요 }
    explanation:
      en: Report statements with -다고 해요, requests with -(으)라고 or -아/어 달라고, and proposals with -자고. In conversation these shorten to -대요, -래요 and -재요. Name a source with -에 따르면 and sum up with 정리하면.
      ko: 서술은 "-다고", 요청은 "-(으)라고"나 "-아/어 달라고", 제안은 "-자고"로 전해요. 대화에서는 "-대요, -래요, -재요"로 줄여요. 출처는 "-에 따르면", 요약은 "정리하면"으로 말해요.
    examples: [부장님이 회의를 미루자고 하셨어요., 기사에 따르면 내년부터 요금이 오른대요.]
    patterns: [다고|라고|자고|냐고|달라고 하다|하셨|했|합니다|해요|말|들었|전하다|부탁|요청|제안|묻다|그러다|주장|설명|강조|지적|밝히다, 달라고, 자고, 냐고, -대, -래, -재, 대요, 래요, 재요, 답니다, 랍니다, 다는|라는|자는 의견|말|내용|이야기|지적|요청|불만|결과|거|것|평, 따르면, 의하면, 요약, 정리하면|정리하자면, 한마디로, 기로 했, 라셨|다셨|자셨]

  - tag: ko-b2-cause-and-effect
    name: { en: Explain causes, ko: 원인과 결과 설명하기 }
    statement: { en: I can explain causes and their effects, ko: 원인과 결과를 설명할 수 있어요 }
    explanation:
      en: Name a cause with -(으)로 인해, a bad one with -(으)ㄴ/는 탓에 and a good one with 덕분에. Lead on to the effect with 그 결과, -다 보니 or -(으)로 이어졌어요.
      ko: 원인은 "-(으)로 인해", 나쁜 원인은 "-(으)ㄴ/는 탓에", 좋은 원인은 "덕분에"로 말해요. 결과는 "그 결과", "-다 보니", "-(으)로 이어졌어요"로 이어요.
    examples: [폭설로 인해 배송이 늦어졌습니다., 광고를 줄인 탓에 주문이 줄었고 그 결과 재고가 쌓였어요.]
    patterns: [인해, 인한, 인하여, 탓, 덕분, 때문, 바람에, 원인, 요인, 이유, 결과, 영향, 이어지다, 초래, 따라서, 그래서, 그러므로, 결국, 다 보니, 더니, -느라, -어서 ... -게 되다, -어서 ... 줄다|늘다|떨어지다|오르다|생기다|-어지다, 면서 ... 줄다|늘다|떨어지다|오르다|생기다|되다]

  - tag: ko-b2-regrets
    name: { en: What might have been, ko: 후회하고 가정하기 }
    statement: { en: I can speculate about the past and express regret, ko: 지난 일을 추측하고 후회를 말할 수 있어요 }
    explanation:
      en: Express regret with -(으)ㄹ 걸 그랬어요 or -았/었어야 했는데. Imagine a different past with -았/었더라면 … -았/었을 텐데, and guess what happened with -았/었나 봐요.
      ko: 후회는 "-(으)ㄹ 걸 그랬어요"나 "-았/었어야 했는데"로 말해요. 다른 과거는 "-았/었더라면 … -았/었을 텐데"로 가정하고, 지난 일은 "-았/었나 봐요"로 추측해요.
    examples: [미리 예약할 걸 그랬어요., 조금만 일찍 나왔더라면 안 놓쳤을 텐데.]
    patterns: [걸 그랬, -ㄹ걸, -ㄹ 걸, 더라면, -었 -다면, -었 -면 ... 좋았|-었|텐데, -었 -겠, -었 -어야, 했어야|었어야|았어야, 텐데, 후회, 아쉽다, 아쉬움, 뻔하다, -었 -ㄹ 거|것|겁니다|지도|수도, 나 봐|봐요|봅니다, 모양이, 돌아간다면|돌아가면, 알았으면|알았다면]
    error_classes: [tense]
