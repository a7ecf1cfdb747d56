language: en
level: A2
skills:
  - tag: en-a2-past-events
    name: { en: Tell what happened, ko: 지난 일 말하기 }
    statement:
      en: I can tell someone what happened
      ko: 있었던 일을 이야기할 수 있어요
    explanation:
      en: 'Use the simple past for finished events. Most verbs add -ed, but common ones change: go becomes went, have becomes had, is becomes was. Put the events in order with "first", "then" and "after that".'
      ko: 끝난 일은 과거형으로 말해요. 동사에는 대부분 -ed를 붙이지만 go는 went, have는 had, is는 was로 바뀌어요. "first", "then", "after that"으로 순서를 이어 보세요.
    examples:
      - I visited my aunt last weekend.
      - We missed the bus, so we walked.
      - It was a great day.
    patterns:
      - i|we|he|she|they $past_verb
      - i|we|he|she|they first|finally|accidentally|mostly|mainly|recently $past_verb
      - it|that|there|everything|everyone was|were
      - it|that took|went|started|stopped|happened|rained|ended|finished
      - $noun was|were
      - $noun came|called|went|said|stopped|arrived|asked|took|fell|broke|left|wanted|liked|loved
      - someone|man|woman|thief|customer|client|boss|owner|bus|flight|coworker $past_verb
      - stole
      - i|we could not
      - yesterday|ago & $past_verb
      - last $period & $past_verb
      - i|we have worked|finished|studied|done|been|completed
    error_classes: [tense, irregular_verb]

  - tag: en-a2-future-plans
    name: { en: Talk about plans, ko: 계획 말하기 }
    statement:
      en: I can talk about my plans
      ko: 앞으로의 계획을 말할 수 있어요
    explanation:
      en: Say "I'm going to" or "I'm planning to" with a plain verb for something you have decided. Use "I'll" when you decide as you speak, and "I hope to" when you are not sure. Add a time such as "next week".
      ko: 이미 정한 일은 "I'm going to"나 "I'm planning to" 뒤에 동사 원형을 붙여 말해요. 말하면서 정한 일에는 "I'll", 확실하지 않은 바람에는 "I hope to"를 써요. "next week" 같은 때도 덧붙여요.
    examples:
      - I'm going to call him tomorrow.
      - We're planning to move in June.
      - I'll finish it tonight.
    patterns:
      - am|is|are going to
      - i|we will
      - i|we will not
      - plan|planning to
      - plan|planning on $ing
      - plan|goal|dream is
      - i|we hope|intend|aim|expect to
      - am|are hoping to
      - am|are thinking of|about
      - i|we am|are $ing & $future_time
      - i|we want to & $future_time|future
      - i|we would like to & $future_time|future
      - i|we leave|start|fly|move|return ... $future_time
      - $noun|he|she|it|they will $verb
      - i|we might
      - decided to
      - in the future
    error_classes: [verb_form]

  - tag: en-a2-explain-a-problem
    name: { en: Explain a problem, ko: 문제 설명하기 }
    statement:
      en: I can explain a problem and ask for help
      ko: 문제를 설명하고 도움을 청할 수 있어요
    explanation:
      en: "Say what is wrong first: \"It doesn't work\", \"I can't find it\" or \"It's too small\". Then ask for what you need with \"Could you…?\" or \"Can I…?\"."
      ko: 먼저 "It doesn't work", "I can't find it", "It's too small"처럼 무엇이 문제인지 말해요. 그런 다음 "Could you…?"나 "Can I…?"로 필요한 것을 부탁해요.
    examples:
      - The light doesn't work. Could you check it?
      - I can't find my key. Can you help me?
      - This is too small. Can I change it?
    patterns:
      - $problem_statement & $help_request
      - not work|working
      - is|are broken|missing|leaking
      - have|having a problem|trouble
      - there is a problem|mistake
      - something is wrong
      - something wrong with
      - could|can|would you help|fix|check|change|explain|replace|move
      - i need help
      - please help|fix|check|change|explain
      - can|could i change|exchange|return|switch|move
    error_classes: [politeness]

  - tag: en-a2-invite-and-suggest
    name: { en: Invite and suggest, ko: 초대하고 제안하기 }
    statement:
      en: I can invite someone and make a suggestion
      ko: 초대하고 제안할 수 있어요
    explanation:
      en: Invite with "Would you like to…?" or "Do you want to…?". Suggest with "Let's", "Why don't we" or "How about". After "How about", the verb ends in -ing.
      ko: 초대할 때는 "Would you like to…?"나 "Do you want to…?"를 써요. 제안은 "Let's", "Why don't we", "How about"으로 해요. "How about" 뒤의 동사는 -ing 형태예요.
    examples:
      - Would you like to come to dinner?
      - Let's meet at six.
      - How about going for a walk?
    patterns:
      - would you like|want|care to
      - do you want to
      - you want to
      - want to come|join
      - let us
      - how|what about
      - why do not we|you
      - why not
      - shall|should we
      - we could|should|can
      - can|could we meet|go|study|play|practice|have|do|watch|see|eat|sell|make|try
      - maybe you can|could
      - are you free|available|interested|up
      - do you have time
      - can|will|could you come|join|make
      - you can|should come|join
      - please come|join
      - come over|with|and|for
      - come to my|our ... dinner|party|barbecue|place|club
      - join me|us
      - invite
      - i suggest
      - what if we
      - do you feel like
      - love you to
      - love to have you
      - hope you can
    error_classes: [verb_form]

  - tag: en-a2-compare-and-choose
    name: { en: Compare and choose, ko: 비교하고 고르기 }
    statement:
      en: I can compare two things and choose one
      ko: 두 가지를 비교하고 하나를 고를 수 있어요
    explanation:
      en: "Add -er to a short adjective and put \"more\" before a long one: \"cheaper\", \"more comfortable\". Use \"than\" for the other thing. Then choose with \"I prefer\" or \"I'll take\"."
      ko: 짧은 형용사에는 "cheaper"처럼 -er을, 긴 형용사에는 "more comfortable"처럼 more를 붙여요. 비교 대상 앞에는 "than"을 써요. 그런 다음 "I prefer"나 "I'll take"로 골라요.
    examples:
      - The bus is cheaper than the train.
      - This one is more comfortable.
      - I prefer the smaller one.
    patterns:
      - $comparison
      - than
      - prefer
      - would rather
      - not as|so ... as
      - the best|cheapest|fastest|easiest|closest
      - compared to|with
      - i choose|chose|pick
      - i will choose|pick
      - i will go with|for
      - but & i will take
      - but & i would like
      - but ... so i
    error_classes: [comparative]

  - tag: en-a2-permission-and-rules
    name: { en: Permission and rules, ko: 허락과 규칙 }
    statement:
      en: I can ask for permission and say what is required
      ko: 허락을 구하고 해야 할 일을 말할 수 있어요
    explanation:
      en: Ask with "Can I", "May I" or "Is it okay if I". Say what is required with "have to" or "must", and what is not allowed with "can't". "Don't have to" means that it is not necessary.
      ko: 허락은 "Can I", "May I", "Is it okay if I"로 구해요. 해야 하는 일은 "have to"나 "must", 하면 안 되는 일은 "can't"로 말해요. "don't have to"는 안 해도 된다는 뜻이에요.
    examples:
      - Is it okay if I leave early?
      - You have to wear a helmet.
      - Do I have to bring my passport?
    patterns:
      - can|could|may i|we
      - is it okay|alright|fine|possible
      - is it all right
      - is that okay|alright|fine
      - would it be okay|alright|fine|possible
      - would it be all right
      - do|would you mind
      - allowed|permitted|permission|required|forbidden
      - have|has|need|needs to
      - have got to
      - must
      - you can not
      - you should
      - should i|we
      - let me $verb
      - wondering if i
      - make sure
      - please do not
      - do not take|use|eat|cook|forget|bring
      - supposed to
    error_classes: [verb_form]
