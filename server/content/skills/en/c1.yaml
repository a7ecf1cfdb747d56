language: en
level: C1
skills:
  - tag: en-c1-negotiate
    name: { en: Negotiate terms, ko: 조건 협상하기 }
    statement:
      en: I can negotiate terms and trade one concession for another
      ko: 양보를 주고받으며 조건을 협상할 수 있어요
    explanation:
      en: Tie every concession to a condition, with "provided that" or "in return". Keep offers hypothetical until you agree, as in "If you could move on price, we'd be prepared to sign today". "Is there any flexibility on" opens a point without making a demand.
      ko: 양보에는 "provided that"이나 "in return"으로 늘 조건을 붙여요. 합의 전까지는 "If you could move on price, we'd be prepared to sign today"처럼 가정형으로 제안해요. "Is there any flexibility on"은 요구하지 않고 협상의 여지를 묻는 표현이에요.
    examples:
      - We'd be prepared to sign today, provided that delivery is included.
      - Is there any flexibility on the start date?
      - I can meet you halfway, but in return I'd need payment up front.
    patterns:
      - $bargain
      - alternatively
      - failing that
      - what i|we can|could offer|do|propose
      - i|we can|could offer|accept|agree|commit|stretch
      - i|we propose
      - can|could we agree|settle|say
      - would that|this|it work|be
      - subject to
      - contingent|conditional on
      - have a deal
      - it is a deal
      - make it $number
      - and i am in
      - and i|we will|would|can|could
      - if & would|could|will|can
      - could|can|would you|we & offer|instead|return|cover|agree
      - i|we can|could & but

  - tag: en-c1-hedge-claims
    name: { en: Qualify a claim, ko: 신중하게 주장하기 }
    statement:
      en: I can hedge a claim to show exactly how certain I am
      ko: 확신의 정도가 드러나도록 주장을 조절할 수 있어요
    explanation:
      en: Match your words to your evidence. "Suggests", "tends to" and "may well" claim less than "proves" or "always". Mark the limits with "to some extent" or "I wouldn't go so far as to say", and then state what you can stand behind.
      ko: 근거의 강도에 맞춰 말해요. "suggests", "tends to", "may well"은 "proves"나 "always"보다 조심스러운 표현이에요. "to some extent"나 "I wouldn't go so far as to say"로 한계를 밝힌 뒤 자신 있게 말할 수 있는 부분을 제시해요.
    examples:
      - The figures seem to suggest a link, but it's too early to say.
      - That's true to some extent, at least in larger cities.
      - I wouldn't go so far as to call it a failure.
    patterns:
      - $hedge
      - evidence|data|result|finding|research|figure|study suggest|indicate|point
      - based on
      - in my experience
      - at least in|for|among
      - not sure|certain
      - not prove
      - assuming
      - bear|keep in mind
      - grain|pinch of salt
      - i would say|call|describe|put
      - misleading|premature|overstate|overstatement|exaggeration|promising
      - early promise|days|stage|sign
      - most ... but|although|though

  - tag: en-c1-delicate-feedback
    name: { en: Say the hard thing, ko: 어려운 말 꺼내기 }
    statement:
      en: I can give criticism or bad news clearly and kindly
      ko: 비판이나 나쁜 소식을 분명하면서도 배려 있게 전할 수 있어요
    explanation:
      en: Prepare the listener with sincere credit or a signal such as "This isn't easy to say". Describe the effect rather than the person, with "I've noticed" or "It can come across as". Soften the tone but not the facts, and end with a way forward.
      ko: 진심 어린 인정이나 "This isn't easy to say" 같은 말로 상대가 마음의 준비를 하게 해요. "I've noticed", "It can come across as"로 사람이 아니라 그 영향을 말해요. 어조는 부드럽게 하되 사실은 흐리지 말고, 앞으로의 방법으로 마무리해요.
    examples:
      - I'm sure it isn't intended, but it can come across as dismissive.
      - I wish I had better news. I'm afraid we can't go ahead.
      - The research is excellent. I just wonder whether the argument gets a little lost.
    patterns:
      - $softener
      - $praise & $contrast
      - i am sorry
      - i know|realise|understand & $contrast
      - no reflection
      - not a reflection|criticism
      - can|may|could i be|mention|offer|raise|share
      - i worry
      - i am concerned|worried
      - would you mind|consider
      - would you be open
      - a bit|little|touch $adjective
      - $praise & could|would you
      - $praise & suggest|perhaps|might
      - $gratitude & $contrast
    error_classes: [politeness]

  - tag: en-c1-concede-and-rebut
    name: { en: Concede and persuade, ko: 인정하고 설득하기 }
    statement:
      en: I can concede a point and then rebut it to persuade someone
      ko: 상대의 지적을 인정한 뒤 반박하며 설득할 수 있어요
    explanation:
      en: Grant the strongest part of the objection with "Admittedly" or "I won't deny that". Then turn, with "Even so" or "It doesn't follow that", and give your evidence. "If anything" and "That's precisely why" make the objection work for you.
      ko: '"Admittedly"나 "I won''t deny that"으로 반론의 가장 강한 부분을 인정해요. 이어 "Even so"나 "It doesn''t follow that"으로 방향을 바꾸고 근거를 대요. "If anything"과 "That''s precisely why"는 반론을 내 논거로 바꿔 줘요.'
    examples:
      - Admittedly, it costs more. Even so, it pays for itself within a year.
      - I won't deny the risk, but it doesn't follow that we should do nothing.
      - If anything, that's an argument for starting sooner.
    patterns:
      - $acknowledgement & $contrast
      - $acknowledgement & still|instead|actually|precisely|argue
      - admittedly|granted|concede|nevertheless|nonetheless
      - even so
      - that said
      - having said that
      - be that as it may
      - if anything
      - not follow
      - precisely|exactly why|because|what
      - all the more
      - on the contrary
      - on paper
      - may|might ... but|yet
      - while|although|though it|i|that|you|we|the|my
      - yes|sure|certainly|indeed ... but|yet
      - would argue
      - would counter
      - $acknowledgement & truth|fact|reality
      - but|however|yet ... not|never
      - but|however|yet & i would|believe|think
      - the truth|fact|reality is
      - but|however|yet & because|since|mean|show|why
      - i know & $contrast
      - however|though|yet|whereas
      - no argument|question|doubt

  - tag: en-c1-set-boundaries
    name: { en: Say no gracefully, ko: 품위 있게 거절하기 }
    statement:
      en: I can decline or set a boundary without harming the relationship
      ko: 관계를 해치지 않고 거절하거나 선을 그을 수 있어요
    explanation:
      en: Honor the request first, as in "I'm flattered you thought of me". Then give one clear no, such as "I'm not in a position to" or "I'd rather not", without piling up excuses. Close with "What I can do is" if you have something real to offer.
      ko: 먼저 "I'm flattered you thought of me"처럼 상대의 마음을 존중해요. 그다음 변명을 늘어놓지 말고 "I'm not in a position to"나 "I'd rather not"으로 분명하게 한 번 거절해요. 실제로 해 줄 수 있는 일이 있으면 "What I can do is"로 마무리해요.
    examples:
      - I'm flattered, but I'm not in a position to take that on.
      - I'd rather not go into that, if you don't mind.
      - I'll have to pass. What I can do is introduce you to someone.
    patterns:
      - $turning_down
      - much as i
      - what i can|could do|offer
      - hope you understand
      - hope you will|can understand
      - if you do not mind
      - if it is all the same
      - $gratitude & but|however|though
      - i need you to
      - from now on
      - going forward
      - not be able
      - but|however ... i need|want
      - but|however i have to
      - i need|have to ask
      - $gratitude & instead
      - but|however|though & instead
      - that said
      - having said that
      - switch off
      - unavailable
      - outside office|business|working hours
      - i only $verb
      - i would ask
    error_classes: [politeness]

  - tag: en-c1-mediate
    name: { en: Clear the air, ko: 오해 풀고 중재하기 }
    statement:
      en: I can reframe a disagreement, clear up a misunderstanding and mediate
      ko: 갈등을 새롭게 정리하고 오해를 풀며 중재할 수 있어요
    explanation:
      en: Take the blame out of it with "I think we're talking at cross purposes". Restate the intention behind the words, with "What she meant was" or "It's less about X than about Y". Then name what both sides want, and build a proposal on that.
      ko: '"I think we''re talking at cross purposes"로 어느 쪽도 탓하지 않고 말을 꺼내요. "What she meant was"나 "It''s less about X than about Y"로 말 뒤의 의도를 다시 전해요. 그런 다음 양쪽이 함께 원하는 것을 짚고 그것을 바탕으로 제안해요.'
    examples:
      - I think there's been a misunderstanding. What he meant was that it's too soon.
      - It sounds as though you both want the same thing.
      - This is less about the money than about being asked.
    patterns:
      - $reframing
      - both side|point|way
      - compromise
      - meet ... halfway|middle
      - look|think at|of it|this
      - i see|understand why|how|where & he|she|they
      - i can see|understand why|how|where & he|she|they
      - way of showing|saying
      - cultural difference|thing
      - no offense|offence|disrespect
      - nothing personal
      - to be fair|clear
      - in fairness
      - is|was not the question|issue|point|problem|reason
      - he|she|they is|was|are terrified|frightened|anxious|hurt|stressed|embarrassed|proud
      - not that
      - only because
