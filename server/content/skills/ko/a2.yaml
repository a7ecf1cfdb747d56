language: ko
level: A2
skills:
  - tag: ko-a2-past-events
    name: { en: Tell what happened, ko: 지난 일 말하기 }
    statement:
      en: I can tell someone what happened
      ko: 지난 일을 순서대로 이야기할 수 있어요
    explanation:
      en: Add -았어요 to a stem whose last vowel is ㅏ or ㅗ and -었어요 to any other; 하다 becomes 했어요. Start with a time such as 어제, and link the events with -고 or 그다음에.
      ko: 어간의 마지막 모음이 "ㅏ, ㅗ"이면 "-았어요", 아니면 "-었어요"를 붙이고 "하다"는 "했어요"가 돼요. "어제" 같은 시간으로 시작하고 "-고"나 "그다음에"로 일을 이어요.
    examples: [어제 친구를 만났어요., 밥을 먹고 영화를 봤어요., 작년에 부산에서 일했습니다.]
    patterns: [-었, -였, 했어, 했습니다, 했는데, 적 있다]
    error_classes: [tense]

  - tag: ko-a2-plans
    name: { en: Talk about plans, ko: 계획 말하기 }
    statement: { en: I can talk about my plans, ko: 앞으로의 계획을 말할 수 있어요 }
    explanation:
      en: Add -(으)ㄹ 거예요 to a verb stem for what you are going to do, or -(으)려고 해요 for what you intend. In formal speech, use -(으)ㄹ 계획입니다 or -(으)ㄹ 예정입니다.
      ko: 앞으로 할 일은 "-(으)ㄹ 거예요", 마음먹은 일은 "-(으)려고 해요"로 말해요. 격식 있는 자리에서는 "-(으)ㄹ 계획입니다"나 "-(으)ㄹ 예정입니다"를 써요.
    examples: [내일 경주에 갈 거예요., 방학에 운전을 배우려고 해요., 삼월에 졸업할 예정입니다.]
    patterns:
      [-ㄹ 거예요|거에요|거야|겁니다|것입니다|거고|건데|거라서, -ㄹ 것|거 이다, -려고, -려, 계획, 예정,
       -ㄹ 생각, -기로 하다, -ㄹ게, -ㄹ래, -ㄹ까 하다|생각하다, $verb -겠, -고 싶다, -고자, 목표,
       내일|모레|내년|다음 ... 가요|갑니다|해요|합니다|떠나요|와요]
    error_classes: [tense]

  - tag: ko-a2-problems
    name: { en: Explain a problem, ko: 문제 설명하기 }
    statement:
      en: I can explain a problem and ask for help
      ko: 문제를 설명하고 도움을 부탁할 수 있어요
    explanation:
      en: Say what is wrong first, often with 안 or 못, and link it to your request with -는데 or -아/어서. Then ask for help with -아/어 주시겠어요? or -아/어 주실 수 있어요?
      ko: 먼저 "안"이나 "못"을 써서 문제를 말하고 "-는데"나 "-아/어서"로 이어요. 그다음 "-아/어 주시겠어요?"나 "-아/어 주실 수 있어요?"로 부탁해요.
    examples: ["문이 안 열리는데 도와주시겠어요?", "옷이 작아서 그러는데 바꿔 주실 수 있어요?"]
    patterns:
      [$request, 주시다, 도와, 도움, $broken, 잃어버리다, 없어지다, 잘못, 어떡해, 어떡하죠,
       어떻게 하다 -어야|-면, 어떻게 해야|하면|하죠, 바꾸다|고치다|환불|옮기다|받다|찾다 ... 싶다|있다|되다|가능,
       -ㄹ 수 있을까요|있나요|없을까요, -ㄹ 수 없다, -지 말다, 지 마세요,
       안|못 ... -어도 되다, 없다 ... -어도 되다]

  - tag: ko-a2-suggestions
    name: { en: Invite and suggest, ko: 초대하고 제안하기 }
    statement:
      en: I can invite someone and make a suggestion
      ko: 다른 사람을 초대하고 제안할 수 있어요
    explanation:
      en: Invite with 같이 and -(으)ㄹ래요? or -(으)ㄹ까요? Suggest a time or place with "…은/는 어때요?" or -는 게 어때요? With a close friend, -자 means "let's".
      ko: 초대할 때는 "같이"와 "-(으)ㄹ래요?", "-(으)ㄹ까요?"를 써요. 시간이나 장소는 "…은/는 어때요?", "-는 게 어때요?"로 제안해요. 친한 친구에게는 "-자"라고 해요.
    examples: ["같이 점심 먹을래요?", "토요일 두 시는 어때요?", 역 앞에서 만나자.]
    patterns:
      [$suggestion, 같이|함께 $verb, 같이|함께 ... 가요|해요|먹어요|봐요|가세요|하세요|드세요|싶다,
       만나요, 오세요, 놀러 와, 초대, 오다|가다 -ㄹ 수 있다, 시겠어요, 시겠습니까, 실래요, 시간 있다|되다|괜찮다,
       어떻겠, 어떨지, -면 좋겠|좋다|되다, 괜찮으세요, 괜찮아요,
       우리 ... 가요|해요|먹어요|봐요|사요]

  - tag: ko-a2-comparisons
    name: { en: Compare and choose, ko: 비교하고 고르기 }
    statement:
      en: I can compare two things and choose one
      ko: 두 가지를 비교하고 하나를 고를 수 있어요
    explanation:
      en: Put 보다 (than) after the thing you compare against and 더 (more) before the adjective, as in "기차가 버스보다 더 빨라요". Contrast two points with -지만, then choose with -(으)로 할게요.
      ko: '"기차가 버스보다 더 빨라요"처럼 비교하는 대상 뒤에 "보다", 형용사 앞에 "더"를 써요. 다른 점은 "-지만"으로 잇고, 고를 때는 "-(으)로 할게요"라고 해요.'
    examples: [기차가 버스보다 더 빨라요., 이 방은 작지만 조용해요., 이걸로 할게요.]
    patterns:
      [$noun 보다 ... $adjective, $noun 보다 더, 것보다, 보다는, 더 $adjective, 더 ... $adjective,
       더 좋아하다|맞다|들다|걸리다|많이|빨리|잘|일찍, 덜, 훨씬, 제일, 가장, 비해, 비교, 낫다, 나아, 반면,
       $adjective -지만, $adjective -ㄴ데, 하지만, 그런데, 근데, 그래도,
       $adjective -고 ... $adjective, 로 할게요|하겠습니다|할래요|할래|하자, 고르다, 쪽이 좋다,
       혼자 & 팀, 중에 ... 좋다]

  - tag: ko-a2-permission
    name: { en: Permission and rules, ko: 허락과 규칙 말하기 }
    statement:
      en: I can ask permission and say what is required
      ko: 허락을 구하고 해야 하는 일을 말할 수 있어요
    explanation:
      en: Ask permission with -아/어도 돼요?, or more gently -아/어도 될까요? Say what must be done with -아/어야 해요, and what is not allowed with -(으)면 안 돼요.
      ko: 허락을 구할 때는 "-아/어도 돼요?", 더 부드럽게는 "-아/어도 될까요?"를 써요. 꼭 할 일은 "-아/어야 해요", 하면 안 되는 일은 "-(으)면 안 돼요"로 말해요.
    examples: ["여기 앉아도 돼요?", 내일까지 내야 해요., 사진을 찍으면 안 돼요.]
    patterns:
      [-어도 되다|괜찮다|좋다, 도 돼요|돼|될까요|되나요|됩니까|됩니다|괜찮, -어야, 야 해|돼|합니다|됩니다|하다|되다,
       -면 안 되다|돼, -면 되다, -지 말다, 지 마세요, -ㄹ 수 있다|없다, 가능, 허락, 금지, 필수, 필요 있다|없다,
       괜찮을까요, 괜찮으세요]
