language: en
level: B1
skills:
  - tag: en-b1-give-opinions
    name: { en: Give your opinion, ko: 의견 말하기 }
    statement:
      en: I can give my opinion and back it up with reasons
      ko: 이유를 들어 내 의견을 말할 수 있어요
    explanation:
      en: Put your view first, with "I think" or "In my opinion". Then support it with "because" or "The main reason is that". For a negative view, say "I don't think it's fair" rather than "I think it's not fair".
      ko: '"I think"나 "In my opinion"으로 의견부터 말하고, "because"나 "The main reason is that"으로 이유를 붙여요. 부정적인 의견은 "I think it''s not fair"보다 "I don''t think it''s fair"가 자연스러워요.'
    examples:
      - I think we should wait, because prices are falling.
      - In my opinion, the first design is clearer.
      - I don't think it's fair. The main reason is the cost.
    patterns:
      - i think|believe|feel|guess|suppose|reckon|find|prefer|agree|disagree|support|vote|doubt
      - i do not think|believe|feel|agree|support
      - i am for|against
      - in favour
      - i would say|rather|prefer|choose|pick|go|keep|recommend
      - i choose|pick|recommend|suggest
      - my opinion|view|choice|vote
      - in my experience
      - for|to me
      - personally
      - if you ask me
      - it seems
      - from my point|perspective|experience
      - the way i see
      - as far as i am
      - main|first|one|another reason
      - should & because|since
      - better|best|important & because|since
      - good|great|bad idea & $reason
      - honestly|frankly
      - to be honest
      - i like|love & $reason
      - we|you|they should|need & $reason
      - is|are better|best
      - most important
      - matters more|most
      - good|great|bad idea
      - make sense
      - yes|no ... because|since
      - should|better|best|must & so|but
      - because & would|should|need
      - good|great|bad|nice idea

  - tag: en-b1-describe-experience
    name: { en: Share an experience, ko: 경험 들려주기 }
    statement:
      en: I can describe an experience and what came of it
      ko: 경험과 그 결과를 이야기할 수 있어요
    explanation:
      en: Open with the present perfect ("I've tried it once"), then switch to the simple past for the details. Finish with what came of it, using "in the end", "as a result" or "since then".
      ko: 현재완료("I've tried it once")로 경험을 꺼낸 뒤, 자세한 내용은 과거형으로 말해요. "in the end", "as a result", "since then"으로 결과를 덧붙여 마무리해요.
    examples:
      - I've lived abroad twice.
      - We got lost, but in the end we found a better beach.
      - Since then, I've always checked the date.
    patterns:
      - i|we have $participle
      - i|we have never|once $participle
      - i|we once $past_verb
      - i|we used to
      - when i|we $past_verb
      - i|we was|were $ing
      - i|we had to
      - i|we managed|learned|learnt|realised|discovered
      - i|we $past_verb & $result
      - i|we $past_verb & ago|once|experience
      - i|we $past_verb & last $period|job|time
      - i|we $past_verb & at first
      - i|we $past_verb & so|but|because|then|after
      - it taught me
      - ended up
      - turned out
      - in the end
      - since then
      - ever since
      - i|we $past_verb ... and ... $past_verb
      - i|we $past_verb & for $duration
      - i|we $past_verb & now
      - i|we $past_verb ... i|we|it $past_verb
    error_classes: [tense, irregular_verb]

  - tag: en-b1-apologise-and-fix
    name: { en: Put things right, ko: 사과하고 해결하기 }
    statement:
      en: I can apologize and offer a solution
      ko: 사과하고 해결책을 제안할 수 있어요
    explanation:
      en: Say what you are sorry for, with "I'm sorry for" and an -ing form or "I'm sorry that" and a sentence. Keep the explanation short, then offer a solution with "I'll", "Let me" or "Shall I".
      ko: '"I''m sorry for" 뒤에 -ing를, "I''m sorry that" 뒤에 문장을 붙여 무엇이 미안한지 밝혀요. 설명은 짧게 하고 "I''ll", "Let me", "Shall I"로 해결책을 제안해요.'
    examples:
      - I'm sorry for keeping you waiting. I'll do it right now.
      - That was my fault. Let me pay for it.
      - I apologize for the mistake. Shall I send a new one?
    patterns:
      - sorry & $remedy_offer
      - apologise|apology & $remedy_offer
      - my fault|mistake|bad
      - i feel bad|terrible|awful
      - forgive me
      - sorry for|about|that|i|we|to
      - i|we apologise
      - my|our apologies
      - owe you ... apology
      - i am sorry
      - we are sorry
      - make it up to
      - make up for
      - will not happen again
      - i should have
      - take full|the responsibility
    error_classes: [politeness]

  - tag: en-b1-give-advice
    name: { en: Give advice, ko: 조언하기 }
    statement:
      en: I can give advice and recommend things
      ko: 조언하고 추천할 수 있어요
    explanation:
      en: '"You should" is direct, while "If I were you, I''d" and "Why don''t you" sound softer. After "recommend", use a noun or an -ing form, as in "I recommend booking early". Add why it will help.'
      ko: '"You should"는 직접적이고 "If I were you, I''d"와 "Why don''t you"는 더 부드러워요. "recommend" 뒤에는 "I recommend booking early"처럼 명사나 -ing를 써요. 왜 도움이 되는지도 덧붙여요.'
    examples:
      - If I were you, I'd take the train.
      - I recommend booking early.
      - Why don't you talk to her first?
    patterns:
      - $advice
      - i would go|take|try|start|ask|talk|get|buy|wait|call|tell|avoid|leave|book|check
      - i would not $verb
      - you would better
      - you will want
      - it helps to
      - it might|may|could|would help
      - the trick|key|secret is
      - watch out
      - stay away
      - avoid
      - do not go|take|buy|use|eat|leave|wait|worry|send|pay|click|read|study
      - try
      - start with|by
      - will|could|might|can|may|should help
      - stop $ing
      - put ... away
      - no more
      - you had best
      - good|best|perfect choice|option|place|for
      - go outside|early|to|and
      - bring|take|wear|pack some|warm|proper|good
      - instead
      - bad idea
      - do not $verb
      - at least $number
      - you|we need
      - be better|best
      - go to|with|for & because|and
      - first & then
    error_classes: [verb_form]

  - tag: en-b1-ask-indirectly
    name: { en: Ask and check, ko: 묻고 확인하기 }
    statement:
      en: I can ask indirectly and check that I have understood
      ko: 정중하게 돌려 묻고 제대로 이해했는지 확인할 수 있어요
    explanation:
      en: 'Start with "Could you tell me" or "Do you know", and keep the word order of a statement: "where it is", not "where is it". Use "if" for a yes-or-no question. To check what you heard, say "Do you mean" or "So it''s at six, is that right?"'
      ko: '"Could you tell me"나 "Do you know" 뒤에는 평서문 어순을 써요. "where is it"이 아니라 "where it is"예요. 예/아니요로 답하는 질문에는 "if"를 넣고, 들은 내용은 "Do you mean"이나 "So it''s at six, is that right?"으로 확인해요.'
    examples:
      - Could you tell me where the exit is?
      - I was wondering if lunch is included.
      - Do you mean this Friday or next Friday?
    patterns:
      - $indirect_question
      - $understanding_check
      - would it be possible
      - did not catch|understand|hear|get
      - say that|it again
      - tell me what|when|where|how|which|who|if|whether
      - is not it
      - correct
      - so ... right
      - can|could you say
    error_classes: [question_order]

  - tag: en-b1-conditions
    name: { en: Say what depends, ko: 조건과 가능성 말하기 }
    statement:
      en: I can talk about conditions and possibilities
      ko: 조건과 가능성에 대해 말할 수 있어요
    explanation:
      en: 'For a real possibility, use the present after "if" and "will" or "might" in the other half: "If it rains, we''ll stay in". For something you only imagine, use the past and "would": "If I had time, I''d go". "Unless" means "if not".'
      ko: 실제로 일어날 수 있는 일은 "If it rains, we'll stay in"처럼 if 뒤에 현재형, 나머지 절에 will이나 might를 써요. 상상하는 일은 "If I had time, I'd go"처럼 과거형과 would를 써요. "unless"는 "~하지 않으면"이라는 뜻이에요.
    examples:
      - If the parts arrive today, we'll finish on Friday.
      - I'll come unless I have to work.
      - If I had more time, I'd learn to cook.
    patterns:
      - if ... will|would|can|could|might|may|should|let|please|going|need|have
      - will|would|can|could|might|may|should|let ... if
      - if not|so
      - unless|depend|otherwise|provided|assuming
      - as|so long as
      - in case
      - in that case|situation
      - on condition
      - i|we|it|they might|may
      - there is a chance
      - it is possible that
      - i would $verb & first|then
      - if i|we|you|it|he|she|they|there|something|anything
      - i would $verb
    error_classes: [tense]
