language: ko
level: B1
skills:
  - tag: ko-b1-opinions
    name: { en: Give an opinion, ko: 의견 말하기 }
    statement: { en: I can give my opinion with reasons, ko: 이유를 들어 의견을 말할 수 있어요 }
    explanation:
      en: State your view with -다고 생각해요, or more softly -는 것 같아요. Back it up with -기 때문이에요 or, in conversation, -거든요.
      ko: 의견은 "-다고 생각해요", 더 부드럽게는 "-는 것 같아요"로 말해요. 이유는 "-기 때문이에요"나 "-거든요"로 덧붙여요.
    examples: [저는 회의가 짧아야 한다고 생각해요., 아침이 나을 것 같아요. 그때 집중이 잘되거든요.]
    patterns: [$opinion, 찬성, 반대, 동의, 때문, 왜냐하면, 거든, 잖아, 다고 봐요|봅니다|믿다, 중요하다, 낫다, -면 좋겠, 더 좋다, 게|것 좋다|맞다, 선호]

  - tag: ko-b1-experiences
    name: { en: Share an experience, ko: 경험 이야기하기 }
    statement: { en: I can describe an experience and what came of it, ko: 경험과 그 결과를 이야기할 수 있어요 }
    explanation:
      en: Introduce an experience with -(으)ㄴ 적이 있어요 or -아/어 봤어요. Say what came of it with -게 됐어요, -았/었더니 or 그 덕분에.
      ko: 경험은 "-(으)ㄴ 적이 있어요"나 "-아/어 봤어요"로 꺼내요. 그 결과는 "-게 됐어요", "-았/었더니", "그 덕분에"로 말해요.
    examples: [식당에서 일한 적이 있어요., 매일 연습했더니 자신 있게 말하게 됐어요.]
    patterns: [적 있다, 봤어|봤는데|봤습니다|봤더니, 경험, -게 되다, 더니, 덕분, 결과, 결국, 그때, 그 후|뒤|이후|다음, 배웠, 깨닫다, 느꼈, 처음 ... -었, -었 ... 지금|이제|요즘|그래서, -었 -는데|-지만, -어지다 -었]
    error_classes: [tense]

  - tag: ko-b1-apologies
    name: { en: Apologise and fix it, ko: 사과하고 해결하기 }
    statement: { en: I can apologise and offer a solution, ko: 사과하고 해결 방법을 제안할 수 있어요 }
    explanation:
      en: Name what went wrong with -아/어서 죄송해요, and an unplanned cause with -는 바람에. Then offer to put it right with -(으)ㄹ게요 or, formally, -아/어 드리겠습니다.
      ko: 잘못은 "-아/어서 죄송해요", 뜻밖의 원인은 "-는 바람에"로 말해요. 이어서 "-(으)ㄹ게요"나 "-아/어 드리겠습니다"로 해결 방법을 제안해요.
    examples: [늦어서 죄송해요. 커피는 제가 살게요., 제 실수입니다. 바로 다시 보내 드리겠습니다.]
    patterns: [죄송, 미안, 사과 드립니다|드려요|드릴게요|드리겠습니다|드리고|할게, 송구, 면목 없다, 제|내|저희 잘못|실수|불찰|탓|책임, 용서, 양해, 실수 ... -ㄹ게|-겠, 잘못 ... -ㄹ게|-겠]

  - tag: ko-b1-advice
    name: { en: Give advice, ko: 조언하고 추천하기 }
    statement: { en: I can give advice and make a recommendation, ko: 조언하고 추천할 수 있어요 }
    explanation:
      en: Advise with -는 게 좋아요, or warn with -지 않는 게 좋겠어요. Recommend something with -아/어 보세요 (to a friend, -아/어 봐), and say it is worth doing with -(으)ㄹ 만해요.
      ko: 조언은 "-는 게 좋아요", "-지 않는 게 좋겠어요"로 해요. 추천할 때는 "-아/어 보세요"나 "-(으)ㄹ 만해요"를 쓰고, 친구에게는 "-아/어 봐"라고 해요.
    examples: [미리 예약하는 게 좋아요., 야시장에 가 보세요. 정말 가 볼 만해요.]
    patterns: [게|것|건|편 ... 좋다|낫다, 보세요, -어 봐, 추천, 권하다, 만하다, 어때, 어떨까, 어떠세요, -지 말다, 지 마, -어야 돼요|해요|돼|됩니다|합니다, 꼭 ... -어야, -면 되다|좋다|돼, -면 안 되다, 도록 하다, 나라면|저라면, 가세요|하세요|타세요|드세요|사세요|쓰세요|입으세요|챙기세요|읽으세요|들으세요, 도움 되다, -어 보다 -면, -면 괜찮다, 꼭 $verb, 꼭 가|먹어|해|타|챙겨|입어, 조심하다, 으세요, -니까 ... 마세요|가요|해요|챙기다]

  - tag: ko-b1-indirect-questions
    name: { en: Ask and confirm, ko: 돌려 묻고 확인하기 }
    statement: { en: I can ask indirectly and check that I understood, ko: 정중하게 돌려 묻고 이해한 내용을 확인할 수 있어요 }
    explanation:
      en: Soften a question by ending it in -는지 and adding 아세요? or 알 수 있을까요? To check what you heard, repeat it with -다는 말씀이세요? or 맞지요?
      ko: 질문을 "-는지 아세요?"나 "-는지 알 수 있을까요?"로 바꾸면 더 정중해요. 들은 내용은 "-다는 말씀이세요?"나 "맞지요?"로 확인해요.
    examples: ["혹시 몇 시에 끝나는지 아세요?", "내일까지 내야 한다는 말씀이세요?"]
    patterns: [-는지, -ㄴ지, -ㄹ지, 인지, 혹시, 궁금, 여쭙다, 맞나요|맞죠|맞지요|맞아요|맞습니까|맞을까요|맞으세요|맞지, 다는|라는 말|말씀|뜻|거|건|것, 다고요|라고요, 다고|라고 하셨|했|들었, 거죠|거지요|건가요|거지, 말씀이, 알 수 있다, 알리다|설명|말씀 ... 주시겠|주실, 이해, 까지요, 있나요|되나요|하나요|인가요, 있을까요|될까요]

  - tag: ko-b1-conditions
    name: { en: Talk about ifs, ko: 조건과 가능성 말하기 }
    statement: { en: I can talk about conditions and possibilities, ko: 조건과 가능성을 말할 수 있어요 }
    explanation:
      en: Use -(으)면 for a real condition and 만약 … -다면 for an imagined one. Say that something might happen with -(으)ㄹ 수도 있어요 or -(으)ㄹ지도 몰라요.
      ko: 실제 조건은 "-(으)면", 상상한 조건은 "만약 … -다면"으로 말해요. 가능성은 "-(으)ㄹ 수도 있어요"나 "-(으)ㄹ지도 몰라요"로 나타내요.
    examples: [비가 오면 일정을 바꿀게요., 길이 막혀서 늦을지도 몰라요.]
    patterns: [$condition, -다면, 수도 있다, 지도 모르다|몰라, 가능성, -더라도, 아마]
