language: en
level: A1
skills:
  - tag: en-a1-ask-for-things
    name: { en: Ask for things, ko: 필요한 것 요청하기 }
    statement:
      en: I can ask for what I need politely
      ko: 필요한 것을 정중하게 요청할 수 있어요
    explanation:
      en: Start with "Can I have" or "I'd like", then name the thing. Add "please" at the end. "Give me" sounds like an order.
      ko: "\"Can I have\"나 \"I'd like\"로 시작하고 필요한 것을 말해요. 끝에 \"please\"를 붙이면 더 정중해요. \"Give me\"는 명령처럼 들려요."
    examples:
      - Can I have a map, please?
      - I'd like a tea.
      - Do you have a pen?
    patterns:
      - can|could|may i|we have|get|borrow|use|take|order|buy|try|see|rent|grab|ask
      - i|we would like|love
      - please
      - i|we will have|take|get
      - i|we need
      - do you have|sell
      - have you got
      - would you have
      - can|could|would|will you give|bring|get|send|lend|pass|show|make|print|share|email|put|cut|order|hand|spare|add
      - is it possible to get|have|borrow
      - is it okay ... borrow|use|take|have
      - do|would you mind
      - let me get|have|borrow
      - i|we want to order|buy|borrow|rent|get
      - i am looking for
      - is|are there any|extra|spare
    error_classes: [politeness]

  - tag: en-a1-ask-for-information
    name: { en: Ask where and when, ko: 장소·시간·가격 묻기 }
    statement:
      en: I can ask where, when and how much
      ko: 장소와 시간, 가격을 물어볼 수 있어요
    explanation:
      en: "Put the question word first, then \"is\" or \"does\": \"Where is…?\", \"What time does it…?\", \"How much is…?\". Say \"Excuse me\" first to someone you don't know."
      ko: 의문사를 먼저 말하고 "is"나 "does"를 이어요. 장소는 "Where is…?", 시간은 "What time does it…?", 가격은 "How much is…?"로 물어요. 모르는 사람에게는 먼저 "Excuse me"라고 해요.
    examples:
      - Where is the bus stop?
      - What time does it open?
      - How much is this?
    patterns:
      - where is|are|do|does|can|should|will
      - when is|are|do|does|can|should|will
      - what time|day|date|floor|room|platform|gate
      - which room|floor|way|platform|gate|building|day|bus
      - how much|long|far|many|late
      - how do|can i|we
      - what is|are ... price|cost|fee|fare|time|date|hours|deadline|address
      - is|are there
      - do you know where|when|what|how
      - tell|show me where|when|what|how
      - tell|show me the
      - like|want|need to know
      - i am looking for
      - does it cost
      - is it free|near|far|open
    error_classes: [question_order]

  - tag: en-a1-introduce
    name: { en: Introduce people, ko: 소개하기 }
    statement:
      en: I can introduce myself and other people
      ko: 자기소개를 하고 다른 사람도 소개할 수 있어요
    explanation:
      en: "Give your name with \"I'm\" or \"My name is\", then add where you are from or what you do. A job needs \"a\" or \"an\": \"I'm a nurse.\" For another person, start with \"This is\"."
      ko: "\"I'm\"이나 \"My name is\"로 이름을 말하고 출신이나 하는 일을 덧붙여요. 직업 앞에는 \"I'm a nurse\"처럼 \"a\"나 \"an\"이 필요해요. 다른 사람은 \"This is\"로 소개해요."
    examples:
      - Hi, I'm Mina. I'm from Korea.
      - My name is Jun. I'm a nurse.
      - This is my friend Tom.
    patterns:
      - $my_name
      - his|her name
      - i|he|she am|is from
      - i|he|she come from
      - i|he|she am|is a|an $job
      - i|he|she am|is a|an|the|our|your ... $job
      - i|he|she am|is new
      - i am a|the|your new
      - this|that|here|he|she is my|our
      - this is ... he|she
      - this is ... from
      - meet my|our
      - introduce
      - nice|glad|pleased|happy|good to meet
      - nice meeting
      - i|he|she live in
      - i|he|she work as|for
      - i|he|she work in|on ... team|department
      - i am in|on|with ... team|department|class
      - he|she works|studies|teaches
      - my major
      - i am korean
      - years old
      - i am here for
      - i am $noun from|in|with|at
    error_classes: [agreement]

  - tag: en-a1-likes-and-wants
    name: { en: Likes and wants, ko: 취향 말하기 }
    statement:
      en: I can say what I like and what I want
      ko: 좋아하는 것과 원하는 것을 말할 수 있어요
    explanation:
      en: "Use \"I like\" with a thing or an -ing word: \"I like swimming.\" The opposite is \"I don't like\". For a wish, say \"I want to\" and a verb."
      ko: "\"I like\" 뒤에는 명사나 \"swimming\" 같은 -ing 형태가 와요. 반대말은 \"I don't like\"예요. 하고 싶은 일은 \"I want to\" 뒤에 동사를 붙여 말해요."
    examples:
      - I like spicy food.
      - I don't like running.
      - I want to see the sea.
    patterns:
      - i|we like|love|enjoy|prefer|hate|dislike|adore
      - i|we really|also|just like|love|enjoy|want
      - i|we do not like|love|enjoy|want
      - i do not really like|enjoy|want
      - i|we want|wanna
      - i would like|love|prefer to
      - i would love|rather
      - favourite
      - i am ... fan
      - i am interested|into|keen|fond
      - my hobby|dream is
      - i hope to
      - he|she likes|loves|wants|enjoys
    error_classes: [verb_form]

  - tag: en-a1-routines
    name: { en: Talk about routines, ko: 하루 일과 말하기 }
    statement:
      en: I can say what I do and when I do it
      ko: 언제 무엇을 하는지 말할 수 있어요
    explanation:
      en: 'Use the simple present for things you do again and again: "I start at nine." Say "at" with a time, "on" with a day and "in" with the morning or evening. After "he" or "she", the verb ends in -s.'
      ko: 반복하는 일은 "I start at nine"처럼 현재형으로 말해요. 시각에는 "at", 요일에는 "on", 아침이나 저녁에는 "in"을 써요. 주어가 "he"나 "she"이면 동사에 -s를 붙여요.
    examples:
      - I get up at seven.
      - I usually cook on Sundays.
      - She starts work at nine.
    patterns:
      - i|we|he|she|they|it always|usually|often|sometimes|never|normally
      - usually|normally
      - every|each day|morning|afternoon|evening|night|week|weekend|month|$weekday
      - everyday
      - once|twice a day|week|month
      - $number times|days a week|day|month
      - i|we|he|she|it $routine_verb ... at|from|around|until $number
      - i|we|he|she|it $routine_verb ... noon|midnight
      - $noun $routine_verb at|from|until|around $number
      - $clock_time ... i|we|he|she $routine_verb
      - i|we|he|she $routine_verb ... on $weekday|weekends|weekdays
      - i work|come|go|clean|shop|run|swim $weekday
      - i|we am|are ... on $weekday and|i
      - are|is open|closed
      - on $weekday|weekends|weekdays ... i|we|he|she $routine_verb
      - $routine_verb ... in the morning|afternoon|evening
      - in the morning|afternoon|evening ... i|we|he|she $routine_verb
      - $routine_verb ... at night|noon
      - $routine_verb ... after|before work|lunch|dinner|breakfast|bed
      - $weekday to|through $weekday
      - is|are at|from $number
      - morning|afternoon|evening|night|$weekday i|we|he|she $routine_verb
    error_classes: [agreement, preposition]

  - tag: en-a1-abilities
    name: { en: Say what you can do, ko: 할 수 있는 일 말하기 }
    statement:
      en: I can say what I can and cannot do
      ko: 할 수 있는 일과 못 하는 일을 말할 수 있어요
    explanation:
      en: "Put \"can\" or \"can't\" before the plain verb, with no \"to\": \"I can drive.\" Join the two with \"but\". Add \"well\" or \"a little\" to say how good you are."
      ko: "\"I can drive\"처럼 \"can\"이나 \"can't\" 뒤에 \"to\" 없이 동사 원형을 써요. 두 가지는 \"but\"으로 이어요. 얼마나 잘하는지는 \"well\"이나 \"a little\"로 말해요."
    examples:
      - I can drive.
      - I can swim, but I can't dive.
      - I can speak a little English.
    patterns:
      - i|we can
      - i|we can not
      - i am able|unable
      - i am not able
      - good|great|bad|terrible at|with
      - know how to
      - i speak
      - i do not speak|drive|swim|cook|sing|dance|understand
      - i $verb ... well
      - i am a good|great|fast|bad
      - i am free|available
      - i am not free|available
    error_classes: [verb_form]
