"""Konglish and verbs translated word for word from Korean."""

from malmun.ai.rules.english.rule import Rule

RULES = [
    Rule(
        "konglish",
        [
            "[hand phone] -> cell phone -> phone",
            "[handphone] -> cell phone -> phone",
            "[hand phones] -> cell phones -> phones",
            "[eye shopping] -> window shopping",
            "[eye-shopping] -> window shopping",
            "[hand-phone] -> cell phone -> phone",
            "a new? [notebook] for coding|gaming|programming -> laptop",
            "[air con] -> air conditioner -> AC",
            "BE [cunning] on|in|during the|an test|exam -> cheating",
            "is this|it [service] STOP -> free -> on the house",
            "[remocon|remocons] -> remote control -> remote",
            "~charge|~reboot|~restart POSSESSIVE|the [notebook] -> laptop",
            "POSSESSIVE|the [notebook] battery|charger|screen|keyboard -> laptop",
            "[a salary man] -> an office worker",
            "[a salaryman] -> an office worker",
            "~go to [health] BOUNDARY -> the gym",
            "[verb=~do health] BOUNDARY -> {verb:as_work} out",
            "[sel-ca|selca|selka] -> selfie",
            "[self camera] -> selfie",
            "a|the|POSSESSIVE [morning call] -> wake-up call",
            "[skinship] -> physical affection",
            "in a [one room] BOUNDARY -> studio apartment",
            "in a [one-room|oneroom] BOUNDARY -> studio apartment",
            "[an arbeit] -> a part-time job",
            "[arbeit] -> part-time work",
            "~buy|~drive|~rent|~want [an open car] BOUNDARY -> a convertible",
            "[back mirror] -> rearview mirror",
            "[electronic range] -> microwave",
            "[y-shirt] -> dress shirt",
            "a|this|that|POSSESSIVE [one-piece] STOP|for|yesterday -> dress",
            "~wear|~buy a COMMON_ADJECTIVE? [one piece] STOP|for|yesterday|today -> dress",
            "[vinyl bag] -> plastic bag",
            "[ball pen] -> ballpoint pen -> pen",
            "[hotchkiss] -> stapler",
            "[after service] center|centre -> repair",
            "on|use|using [sns] -> social media",
            "[verb=~do cunning] -> {verb:as_cheat}",
            "~need|~have|~get|~put|~write your [sign] here|on|please|STOP -> signature",
            "this|it is [service] STOP -> free -> on the house",
            "the [consent] for|to POSSESSIVE|charge laptop|phone|charger|my -> outlet",
            "[a consent] for|to POSSESSIVE|charge laptop|phone|charger|my -> an outlet",
            "STOP [fighting] STOP&!QUESTION_MARK -> good luck -> you can do it",
            "[ice] americano|latte -> iced",
            "[aircon] -> air conditioner -> AC",
        ],
        "“{original}” is Konglish, and English speakers may not understand it. They say "
        "“{corrected}”.",
        "“{original}” 표현은 콩글리시라서 잘 통하지 않아요. 영어로는 “{corrected}”처럼 말해요.",
    ),
    Rule(
        "promise",
        [
            "HAVE [a promise] with DETERMINER? doctor|dentist|client|professor -> an appointment",
            "HAVE [a promise] with|at|TIME_ADVERB|this|on|STOP -> an appointment -> plans",
            "HAVE a MEAL [promise] -> appointment",
            "HAVE another [promise] with|at|TIME_ADVERB|STOP -> appointment",
            "~make [a promise] with|for DETERMINER? doctor|dentist|tomorrow|WEEKDAY -> an "
            "appointment",
            "~cancel|~reschedule POSSESSIVE|the [promise] -> appointment",
            "doctor's|dentist|dental|hospital [promise] -> appointment",
        ],
        "A “promise” is something you swear to do. A time to meet someone is an “appointment”, "
        "or “plans” with friends.",
        "“promise”는 무언가를 하겠다는 다짐이에요. 만날 약속은 “appointment”, 친구와의 약속은 "
        "“plans”라고 해요.",
    ),
    Rule(
        "collocation",
        [
            "SINGULAR_SUBJECT always|often|usually|never|sometimes [verb=say] "
            "noun=me|him|us|them that|to|the|about|WH_WORD -> tells",
            "[verb=~eat|~drink] DETERMINER? cold? noun=MEDICINE&PHRASE_END -> {verb:as_take}",
            "[verb=~do] a|an|many|some|the lot? of? COMMON_ADJECTIVE|same? "
            "noun=mistake|mistakes|decision|reservation|appointment|effort&PHRASE_END "
            "!AUXILIARY|VERB -> {verb:as_make}",
            "[verb=~make] POSSESSIVE|the? noun=homework|housework|laundry&PHRASE_END BOUNDARY "
            "-> {verb:as_do}",
            "[verb=~make|~do] a|some noun=photo|photos|shower|nap&PHRASE_END BOUNDARY&!of "
            "-> {verb:as_take}",
            "[verb=~do|~make] a noun=party&PHRASE_END STOP|TIME_ADVERB|last|at -> {verb:as_have}",
            "[verb=~see|~look] noun=tv|television|youtube|netflix&PHRASE_END !as|in|everywhere "
            "-> {verb:as_watch}",
            "SUBJECT|to ADVERB? [verb=~see] a|an|the|my noun=exam|test&PHRASE_END "
            "TIME_ADVERB|last|next -> {verb:as_take}",
            "[verb=~see] a noun=dream&PHRASE_END STOP|last|about|yesterday -> {verb:as_have}",
            "[verb=~say|~speak] a noun=lie|joke&PHRASE_END -> {verb:as_tell}",
            "[verb=~say] the noun=truth STOP -> {verb:as_tell}",
            "[verb=~say] noun=me|him|us|them that|to|the|about|WH_WORD|your -> {verb:as_tell}",
            "SUBJECT|can|can't|to|you [verb=~say|~tell|~talk] noun=LANGUAGE "
            "STOP|well|very|fluently -> {verb:as_speak}",
            "[verb=~borrow] noun=me|us DETERMINER|money -> {verb:as_lend}",
            "can|could|may i [verb=lend] your noun=NOUN -> borrow",
            "[verb=~learn] noun=me|us|you|him LANGUAGE|how -> {verb:as_teach}",
            "[verb=~play] noun=yoga|taekwondo|judo|karate|pilates&PHRASE_END -> {verb:as_do}",
            "[verb=~open] the noun=light|lights|tv|radio|heater&PHRASE_END -> {verb:as_turn} on",
            "[verb=~close] the noun=light|lights|tv|radio|heater&PHRASE_END -> {verb:as_turn} off",
            "[verb=~lose] the|my noun=bus|train|flight STOP|TIME_ADVERB|this|so|and "
            "-> {verb:as_miss}",
            "[verb=~receive] a? lot? of? much? noun=stress&PHRASE_END -> {verb:as_feel}",
            "SUBJECT|to ADVERB? [verb=~make] noun=exercise|exercises|sport|sports STOP|every|at "
            "-> {verb:as_do}",
            "SUBJECT ADVERB? [verb=~pass] a? lot? of? more? noun=time with POSSESSIVE "
            "-> {verb:as_spend}",
            "[verb=~make] noun=yoga|pilates|taekwondo&PHRASE_END BOUNDARY -> {verb:as_do}",
            "SUBJECT [verb=~lose] the|my noun=bus|train|flight COMMA -> {verb:as_miss}",
            "SUBJECT [verb=assist|assisted] a|the noun=conference|meeting|concert|wedding|"
            "lecture|seminar&PHRASE_END BOUNDARY -> {verb:as_attend}",
            "it|this|that MODAL? [verb=~let] me|us noun=happy|sad|angry|tired|nervous BOUNDARY "
            "-> {verb:as_make}",
        ],
        "With “{noun}”, English uses “{corrected}”, not “{verb}”.",
        "“{noun}” 앞에는 “{verb}” 대신 “{corrected}” 동사를 써요.",
    ),
    Rule(
        "literal_translation",
        [
            "BREAK [how] do you think about|of -> what",
            "BREAK [how] do you call this|that|it -> what",
            "BREAK [what] do you say this|that|it in LANGUAGE -> how",
            "[verb=~do a? diet] STOP|TIME_ADVERB|these -> {verb:as_go} on a diet",
            "[verb=~play ski|skiing] -> {verb:as_go} skiing",
            "[verb=~go to a? trip] -> {verb:as_go} on a trip",
            "on|for|have|had|take|took a COMMON_ADJECTIVE|business? [travel] BOUNDARY -> trip",
            "[my condition is bad] today -> I don't feel well",
            "[my condition is not good] -> I don't feel well",
            "POSSESSIVE [head is sick] -> head hurts",
            "POSSESSIVE [part=stomach|leg|back|throat|tooth|arm is sick] -> {part} hurts",
            "price is|was DEGREE|so|really* [expensive] -> high",
            "salary is|was DEGREE|so|really* [cheap] -> low",
            "BE|SUBJECT_BE ADVERB|DEGREE|so* [scary] of -> scared",
            "i'm|am not? [convenient] on|tomorrow|today|at -> available",
            "BREAK [how] is|was|are|were DETERMINER NOUN|PLURAL like STOP|when|in|there -> what",
            "RELATIVE_NOUN|he|she|i is|am a|an very? good|great|bad|excellent [cooker] -> cook",
            "~look for a|another new|better? [work] BOUNDARY&!of|by -> job",
            "salary|pay|score is|was DEGREE|so [less] BOUNDARY -> low",
            "i [wish] you have|enjoy|feel|get -> hope",
        ],
        "Here “{original}” follows Korean wording. Natural English uses “{corrected}”.",
        "“{original}” 표현은 직역이라 어색해요. 여기서는 “{corrected}”처럼 말하는 게 자연스러워요.",
    ),
    Rule(
        "funny",
        [
            "trip|party|vacation|game|weekend|holiday was ADVERB|DEGREE|so* [funny] STOP -> fun",
        ],
        "“{original}” means that it made you laugh. If you enjoyed it, say “fun”.",
        "“{original}” 표현은 웃기다는 뜻이에요. 즐거웠다면 “fun”이라고 해요.",
        is_doubtful=True,
    ),
]
