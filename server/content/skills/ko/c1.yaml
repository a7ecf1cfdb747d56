language: ko
level: C1
skills:
  - tag: ko-c1-negotiation
    name: { en: Negotiate terms, ko: 조건 협상하기 }
    statement: { en: I can negotiate terms and trade-offs, ko: 양보와 요구를 주고받으며 조건을 협상할 수 있어요 }
    explanation:
      en: Tie every concession to a return with -는 대신, -는 조건으로 or -아/어 주신다면. Use -되 to accept with a proviso, and signal room to move with -(으)ㄹ 의향이 있습니다 or -는 선에서.
      ko: 양보에는 "-는 대신", "-는 조건으로", "-아/어 주신다면"으로 반드시 대가를 붙여요. 단서를 달 때는 "-되"를, 여지를 보일 때는 "-(으)ㄹ 의향이 있습니다"나 "-는 선에서"를 써요.
    examples: [기간을 늘려 주신다면 단가는 조정할 의향이 있습니다., "금액은 그대로 하되 나눠 내는 조건으로 하면 어떨까요?"]
    patterns: [대신, 조건, 전제, 주신다면, 주시면, 준다면, 주면, -되, 선에서, 의향, 용의, 절충, 양보, 타협, 조율, 협상, 맞추다 주다|드리다, 테니, -다면 ... -겠|-ㄹ게|가능, -면 ... 드리겠|드릴게|수용|받아들이다|어떨까|어떻겠|어떠세요|어떠십니까, 걸로 하다, 것으로 하다]

  - tag: ko-c1-hedging
    name: { en: Qualify a claim, ko: 신중하게 주장하기 }
    statement: { en: I can hedge and qualify my claims, ko: 단정을 피하고 주장의 범위를 한정할 수 있어요 }
    explanation:
      en: Hold back from a verdict with -다고 단정하기는 어렵습니다, and offer a reading with -(으)ㄴ/는 것으로 보입니다. Limit its scope with 적어도 or -에 한해서는, and leave room with -(으)ㄹ 가능성도 배제할 수 없습니다.
      ko: 판단을 유보할 때는 "-다고 단정하기는 어렵습니다", 해석을 내놓을 때는 "-(으)ㄴ/는 것으로 보입니다"를 써요. "적어도", "-에 한해서는"으로 범위를 좁히고 "-(으)ㄹ 가능성도 배제할 수 없습니다"로 여지를 남겨요.
    examples: [효과가 있다고 단정하기는 이릅니다., 적어도 이 자료에 한해서는 관련이 있는 것으로 보입니다.]
    patterns: [단정, 단언, 장담, 속단, 섣불리|섣부르다, 조심스럽다, 가능성, 배제, 여지, 것으로 보이다|추정|예상|판단, 듯하다, 듯싶다, 듯합니다, 경향, 어느 정도, 대체로, 다소, 적어도, 한해, 한정, 일반화, 한계, 아마, 추정, 추측, 짐작, 불확실, 확실하다 -지 않다, 확신|확답 ... 어렵다|없다|못, 수도 있다, 지도 모르다, 기는|기에는|기엔|긴 어렵다|이르다|힘들다|무리, 에 따라 ... 다르다|달라지다, 것은|건 아니다, 것 같다, 않을까]

  - tag: ko-c1-delicate-feedback
    name: { en: Break it gently, ko: 어려운 말 전하기 }
    statement: { en: I can give delicate criticism or bad news, ko: 비판이나 나쁜 소식을 배려하며 전할 수 있어요 }
    explanation:
      en: Prepare the listener with 말씀드리기 조심스럽지만 or 안타깝게도, and credit what deserves it before turning with 다만. Soften criticism with -(으)ㄴ 감이 있어요 or -(으)면 어떨까 싶어요, and present a decision with -게 되었습니다.
      ko: '"말씀드리기 조심스럽지만"이나 "안타깝게도"로 운을 떼고, 인정할 점을 말한 뒤 "다만"으로 넘어가요. 비판은 "-(으)ㄴ 감이 있어요", "-(으)면 어떨까 싶어요"로 누그러뜨리고 결정은 "-게 되었습니다"로 전해요.'
    examples: [구성은 참 좋아요. 다만 결론이 조금 급한 감이 있어요., 안타깝게도 이번에는 함께하지 못하게 되었습니다.]
    patterns: [조심스럽다, 안타깝다, 아쉽다, 유감, 송구, 죄송, 미안, 다만, 마음 무겁다|아프다|쓰이다|걸리다, 감이 있다|없지, 면이 있다, 까 싶다|해서|합니다|해요, 듯하다, 듯싶다, 어떨까, 솔직, 오해 ... 말다|없다|않다, 기분 ... 나쁘다|상하다, 서운하다, 꺼내다, 망설이다, 어려운 말|말씀|이야기, 걱정되다, -면 더 좋다, -지만 ... 조금|좀|다소|약간|같다, 그런데|근데|하지만 ... 조금|좀|다소|약간|같다]

  - tag: ko-c1-persuasion
    name: { en: Concede and rebut, ko: 인정하고 설득하기 }
    statement: { en: I can concede a point and rebut it to persuade, ko: 반론을 인정한 뒤 반박하며 설득할 수 있어요 }
    explanation:
      en: Grant the objection in full with 물론 -(으)ㄴ/는 것은 사실입니다 or 비록 -(으)ㄹ지라도. Then deny the conclusion with 그렇다고 해서 -는 것은 아닙니다, and turn it to your side with 오히려 or -(이)야말로.
      ko: '"물론 -(으)ㄴ/는 것은 사실입니다"나 "비록 -(으)ㄹ지라도"로 반론을 충분히 인정해요. 이어 "그렇다고 해서 -는 것은 아닙니다"로 결론을 막고 "오히려", "-(이)야말로"로 흐름을 돌려요.'
    examples: [물론 비용이 드는 것은 사실입니다. 그렇다고 해서 미룰 일은 아닙니다., 어려운 때일수록 오히려 사람에게 투자해야 합니다.]
    patterns: [물론, 비록, 그렇다고, 그럼에도, 불구하고, 오히려, 야말로, 설령, 더라도, 지라도, 지언정, 일리, 인정, 부인, 사실이지만|사실입니다만|맞지만|맞습니다만, 습니다만, 기는|긴 하다, $acknowledgement & -지만|하지만|그러나|그렇지만|그래도|그런데|다만]

  - tag: ko-c1-declining
    name: { en: Decline with tact, ko: 완곡하게 거절하기 }
    statement: { en: I can decline or set a boundary tactfully, ko: 관계를 지키면서 거절하고 선을 그을 수 있어요 }
    explanation:
      en: Honour the offer first, as in 말씀은 감사하지만 or 마음만 받겠습니다. Refuse without a bare "no" by using 아무래도 어려울 것 같습니다 or -기는 곤란합니다, then say what you can do instead.
      ko: 먼저 "말씀은 감사하지만", "마음만 받겠습니다"로 호의를 받아요. "안 돼요" 대신 "아무래도 어려울 것 같습니다"나 "-기는 곤란합니다"로 거절하고, 대신 할 수 있는 일을 덧붙여요.
    examples: [말씀은 감사하지만 이번에는 아무래도 어려울 것 같습니다., 마음만 감사히 받을게요.]
    patterns: [곤란, 사양, 거절, 마음만, 아무래도, 어렵다|힘들다 ... 같다|듯하다|듯싶다, 어렵겠|힘들겠|어렵습니다|어려워, 무리, 부담스럽다, 여력, 형편, 원칙, 양해, 삼가다, 자제, 감사하지만|고맙지만|죄송하지만|미안하지만|아쉽지만|감사한데|고마운데|죄송한데|미안한데|감사합니다만|죄송합니다만, 못 ... 같다, 안 되겠|될, 않기로, 않으려고, 고 싶지 않다, 않았으면|않으셨으면|말아, 다음 기회]

  - tag: ko-c1-mediation
    name: { en: Reframe and mediate, ko: 오해 풀고 중재하기 }
    statement: { en: I can clear up a misunderstanding and mediate, ko: 오해를 풀고 양쪽을 중재할 수 있어요 }
    explanation:
      en: Reframe what was said with -다는 뜻이 아니라 or -다기보다는, and give each side its due with … 입장에서는. Name the common ground with 결국 두 분 다, then propose a step that both can take.
      ko: '"-다는 뜻이 아니라"나 "-다기보다는"으로 말뜻을 바로잡고 "… 입장에서는"으로 양쪽의 사정을 짚어요. "결국 두 분 다"로 공통점을 찾은 뒤 함께할 수 있는 일을 제안해요.'
    examples: [반대한다기보다는 일정이 걱정된다는 뜻이었을 거예요., 결국 두 분 다 같은 걸 바라시는 거잖아요.]
    patterns: [오해, 뜻이|뜻은|뜻으로|뜻이었|뜻일, 의도, 의미, 게|것 아니라, 기보다, 입장, 두 분 다|모두, 둘 다, 양쪽, 서로, 다시 말해, 말하자면, 절충, 중재, 한발, 관점, 차이, 취지, 엇갈리다, 려던, 려는 게|건|것]
