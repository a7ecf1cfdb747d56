language: en
level: B2
skills:
  - tag: en-b2-disagree-politely
    name: { en: Disagree politely, ko: 정중하게 반대하기 }
    statement:
      en: I can disagree politely and give a counter-argument
      ko: 정중하게 반대하고 반론을 제시할 수 있어요
    explanation:
      en: Show that you have listened, with "I see your point" or "That's true". Then soften your objection with "I'm not sure that" or "My concern is", and give your own argument. An alternative keeps the conversation moving.
      ko: 먼저 "I see your point"나 "That's true"로 상대의 말을 들었다는 것을 보여 줘요. 그다음 "I'm not sure that"이나 "My concern is"로 부드럽게 반대하고 근거를 말해요. 대안을 내면 대화가 이어져요.
    examples:
      - I see your point, but I'm not sure it would save money.
      - That's true. My concern is that customers won't wait.
      - I see it a little differently.
    patterns:
      - $disagreement
      - $acknowledgement & $contrast
      - $acknowledgement & still|instead|actually
      - but|however ... i think|feel|believe
      - the problem|trouble|thing|risk is
      - have you|we considered|thought
      - sorry but
      - on the other hand
      - not the best|right|good
      - i am against
      - i would rather
      - but|however ... we|you should|could|need|might
      - but|however ... would|will|might|could not
      - but|however & instead|rather|suggest
      - but|however & what|how about
      - but|however & why not|do
      - but|however ... survey|data|most|many
      - backfire
      - but|however|though & let us
      - but|however|though & could|should|maybe|would
    error_classes: [politeness]

  - tag: en-b2-weigh-options
    name: { en: Weigh pros and cons, ko: 장단점 따져 보기 }
    statement:
      en: I can weigh advantages and disadvantages and reach a conclusion
      ko: 장단점을 따져 보고 결론을 내릴 수 있어요
    explanation:
      en: Name each side with "The main advantage is" and "The downside is", or join them with "whereas" or "on the other hand". Then signal your conclusion with "On balance" or "Overall".
      ko: '"The main advantage is"와 "The downside is"로 양쪽을 짚거나 "whereas", "on the other hand"로 이어 말해요. 결론은 "On balance"나 "Overall"로 시작해요.'
    examples:
      - The main advantage is the price, but the downside is the distance.
      - The train is relaxing, whereas flying saves a day.
      - On balance, I think the benefits outweigh the risks.
    patterns:
      - $advantage
      - $drawback
      - whereas|outweigh|weigh
      - on balance
      - things considered
      - all in all
      - then again
      - that said
      - having said that
      - compared to|with
      - in|by contrast|comparison
      - at the cost|expense of
      - $contrast & $verdict
      - $contrast & $comparison
      - $contrast & i think
      - but|although|though ... but|although|though|while|however
      - however
      - i like|love ... but
      - but ... so|risk|cost|lose
    error_classes: [comparative]

  - tag: en-b2-make-a-complaint
    name: { en: Make a complaint, ko: 항의하고 요구하기 }
    statement:
      en: I can make a complaint and ask for a remedy
      ko: 문제에 대해 항의하고 해결을 요구할 수 있어요
    explanation:
      en: Set what was promised against what happened, with "I was told" or "It was supposed to". Say how it affected you, then name the remedy with "I'd like" or "I'd appreciate it if you could". Calm and specific works better than angry.
      ko: '"I was told"나 "It was supposed to"로 약속과 실제를 대비해요. 어떤 불편을 겪었는지 말한 뒤 "I''d like"나 "I''d appreciate it if you could"로 원하는 조치를 밝혀요. 화를 내기보다 차분하고 구체적으로 말하는 편이 효과적이에요.'
    examples:
      - It was supposed to arrive on Monday, and I'm still waiting.
      - I'm afraid that isn't acceptable. I'd like a full refund.
      - I'd appreciate it if you could replace it this week.
    patterns:
      - complain|complaint|unacceptable|disappointed|disappointing|dissatisfied|unhappy|frustrated|frustrating|misleading|unfair
      - not happy|satisfied|acceptable|fair|impressed
      - not good enough
      - not what i|we|was
      - supposed|meant to
      - i|we was|were told|promised|assured|charged
      - i|we have been charged|waiting|overcharged
      - i|we paid|booked|ordered|asked|agreed & but|yet|however|instead
      - promised|advertised|guaranteed
      - i|we expect|insist|demand|deserve
      - i|we would expect|appreciate
      - entitled
      - only fair
      - i|we would like you|it|them|this|that
      - $request & $money_back
      - $request & replace|replacement|fix|remove|waive|discount|exchange|upgrade|correct|redo
      - sort it|this out
      - put it|this right
      - you said|told|charged
      - i|we want|need ... $money_back
      - $request & but|yet|however|still
      - should not have to
      - $request & broken|dirty|wrong|late|never|damaged|nobody
      - has|have not been
      - $request & return|send|repair|reverse|cancel
      - $money_back
    error_classes: []

  - tag: en-b2-report-speech
    name: { en: Report what was said, ko: 들은 내용 전하기 }
    statement:
      en: I can report and summarize what other people said
      ko: 다른 사람이 한 말을 요약해 전할 수 있어요
    explanation:
      en: 'Choose a verb that shows the speaker''s purpose: "warned", "admitted", "suggested" or "pointed out". After a past verb, "will" usually becomes "would" and "is" becomes "was". "Tell" needs a person ("She told me"), but "say" does not.'
      ko: '"warned", "admitted", "suggested", "pointed out"처럼 말한 의도가 드러나는 동사를 골라요. 과거형 뒤에서는 보통 will이 would로, is가 was로 바뀌어요. tell은 "She told me"처럼 듣는 사람이 필요하지만 say는 그렇지 않아요.'
    examples:
      - She said they would decide by Friday.
      - He pointed out that the costs had risen.
      - According to the author, the main problem is sleep.
    patterns:
      - he|she|they|who|most|many|several|others|everyone|someone|few|half $reporting_verb
      - $noun $reporting_verb
      - and|but $reporting_verb that|us|me|to
      - he|she|they|people|most|many|customer|staff|student|user|others say|think|feel|want|like|love|complain|argue|suggest|ask|agree|prefer|believe|find|worry
      - he|she|they would like
      - he|she|they is|are|was|were happy|pleased|worried|concerned|unhappy|impressed|satisfied|asking
      - according to
      - apparently|reportedly
      - i|we was|were told|asked|advised|informed|warned
      - i heard
      - his|her|their point|view|argument|advice|message|concern|opinion|conclusion|suggestion
      - main|key point|message|argument|complaint|idea|concern|takeaway
      - general|overall feeling|view|opinion|message
      - in short|summary
      - to sum|summarise
      - he|she|they love|like|want|will|is|are
    error_classes: [tense]

  - tag: en-b2-cause-and-effect
    name: { en: Cause and effect, ko: 원인과 결과 설명하기 }
    statement:
      en: I can explain causes and their effects
      ko: 원인과 그에 따른 결과를 설명할 수 있어요
    explanation:
      en: Point back to a cause with "due to" or "was caused by" and a noun. Point forward to an effect with "led to", "which meant that" or "as a result". "In turn" adds the next link in a chain.
      ko: 원인은 "due to"나 "was caused by" 뒤에 명사를 붙여 말해요. 결과는 "led to", "which meant that", "as a result"로 이어요. 연쇄적으로 이어지는 결과에는 "in turn"을 써요.
    examples:
      - The delay was caused by a strike at the port.
      - Prices rose, which led to a drop in sales.
      - We slept less, and that in turn affected our work.
    patterns:
      - $cause_link
      - when|once|after|as ... $rise|$fall
      - the more|less ... the
      - made it|them|us|me|people $adjective|$comparative
      - end up
      - knock-on
      - explain why
      - attribute
      - this|that|which|it make|force|push|create|raise|increase|reduce|drive|allow|encourage
      - push|drive up|down
      - leading|causing|making|forcing|resulting
      - so the|that|now
      - which is|was how
      - so my|our|his|her|their $noun
      - $past_verb ... so ... $past_verb
      - which $past_verb
      - then ... $rise|$fall
      - after|when ... $past_verb

  - tag: en-b2-speculate-past
    name: { en: What might have been, ko: 지난 일 추측하고 돌아보기 }
    statement:
      en: I can speculate about the past and say what I would have done differently
      ko: 지난 일을 추측하고 달리 했더라면 어땠을지 말할 수 있어요
    explanation:
      en: 'Guess about the past with "must have" or "might have" and a past participle. Express regret with "should have" or "I wish I had". To imagine a different past, say "If we had left earlier, we would have caught it", with no "would" after "if".'
      ko: 지난 일은 "must have"나 "might have" 뒤에 과거분사를 붙여 추측해요. 후회는 "should have"나 "I wish I had"로 말해요. 다른 과거를 상상할 때는 "If we had left earlier, we would have caught it"처럼 말하고, if 절에는 would를 쓰지 않아요.
    examples:
      - I must have left it on the bus.
      - I wish I had asked for help sooner.
      - If we had booked earlier, we would have paid half.
    patterns:
      - must|might|may|could|would|should have $participle
      - must|might|may|could|would|should|can not|never have
      - must|might|may|could|would|should well|easily|likely have
      - ought to have
      - if ... had $participle
      - if ... had not
      - had i|we|they|it $participle|not
      - i wish
      - if only
      - regret|hindsight|retrospect
      - looking back
      - if i could go|do|turn|start
      - maybe|perhaps i|we|they|someone|it|he|she $past_verb
      - probably $past_verb
      - i guess|suppose|suspect|bet|assume ... $past_verb
      - my guess
    error_classes: [tense, verb_form, irregular_verb]
