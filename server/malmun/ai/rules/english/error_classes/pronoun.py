"""Pronoun case, possessives and relative pronouns."""

from malmun.ai.rules.english.rule import Rule

RULES = [
    Rule(
        "repeated_subject",
        [
            "STOP POSSESSIVE|the subject=COUNT_NOUN|VARIABLE_NOUN|MASS|SINGULAR_ONLY [it's] "
            "about|ADVERB|DEGREE|COMMON_ADJECTIVE COMPLEMENT* STOP -> is",
            "STOP|because|think POSSESSIVE|the ADJECTIVE+ "
            "subject=COUNT_NOUN|VARIABLE_NOUN|MASS|SINGULAR_ONLY&!thing|day|time|way|reason "
            "[it's] -> is",
            "STOP my subject=RELATIVE_NOUN|boss|teacher GIVEN_NAME|NAME? [he|she "
            "verb=is|was|THIRD_PERSON] -> {verb}",
        ],
        "“{subject}” is already the subject, so say “{corrected}”, not “{original}”.",
        "이미 주어(“{subject}”)가 있으니 “{original}” 대신 “{corrected}”만 써요.",
    ),
    Rule(
        "pronoun_case",
        [
            "with|to|at|from|about [he|she|they|we] STOP|TIME_ADVERB -> {original:object}",
            "~like|~love|~call|~help|~meet|~tell|~ask|~miss&!GERUND [he|she|they|we|i] "
            "STOP|very|tomorrow|yesterday -> {original:object}",
        ],
        "After a verb or a preposition, use “{corrected}”, not “{original}”.",
        "동사나 전치사 뒤에는 “{original}” 대신 목적격 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "possessive",
        [
            "is|are [me] noun=COUNT_NOUN&!PERSON_NOUN|VERB STOP -> my",
            "is [me] noun=book|phone|seat|name BOUNDARY|NAME -> my",
            "STOP [me] noun=name is -> my",
            "~like|~love|of [he|him] noun=COUNT_NOUNS|MASS&PHRASE_END STOP -> his",
            "~like|~love|of [they] noun=COUNT_NOUNS|MASS&PHRASE_END STOP -> their",
            "~understand|for|~answer [you] noun=question|help|advice|email|message|answer STOP "
            "-> your",
            "~lose|with|~visit|~help|~miss|for [they] noun=RELATIVE_NOUNS|children|family|jobs "
            "BOUNDARY -> their",
            "a noun=friend|colleague|coworker|classmate of [me] -> mine",
            "STOP|PREPOSITION|~visit POSSESSIVE [RELATIVE_NOUN|boss|teacher|neighbor|colleague|"
            "coworker] noun=house|wedding|birthday|name|wife|husband|car|room|apartment|"
            "job&PHRASE_END !LIST_SEPARATOR -> {original}'s",
            "STOP [pronoun=he|she|they] noun=name|hair|job|RELATIVE_NOUN is "
            "-> {pronoun:possessive}",
        ],
        "To show whose “{noun}” it is, use “{corrected}”.",
        "누구의 것(“{noun}”)인지 말할 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "relative_pronoun",
        [
            "noun=everything|all|something|anything [what] i|we|you|they BASE|PAST -> that",
            "!of|for|with noun=person|someone|man|woman [which] "
            "THIRD_PERSON|BASE|AUXILIARY&!means !why|how|what -> who",
            "!of|for|with noun=people|RELATIVE_NOUNS [which] BASE|are|were|have|don't|can -> who",
            "about|are NUMBER|some|many noun=people|RELATIVE_NOUNS [which] PAST -> who",
            "BE|SUBJECT_BE a|the ADJECTIVE* noun=GENERIC|dish|soup|food|drink|app|gift [what] "
            "i|we|they ADVERB? BASE|PAST -> that",
            "the noun=place|city|town|country [which] i|he|she|we was|were born STOP -> where",
        ],
        "After “{noun}”, connect the clause with “{corrected}”, not “{original}”.",
        "“{noun}” 뒤에 절을 이을 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "subject_pronoun",
        [
            "STOP [me] ADVERB? love|think|want|am|was|have|don't -> I",
            "STOP [me] ADVERB like -> I",
            "STOP [him] is|was|has|likes -> he",
            "STOP [her] is|was|has -> she",
        ],
        "The subject of a sentence is “{corrected}”, not “{original}”.",
        "주어 자리에는 “{original}” 대신 주격 “{corrected}” 형태를 써요.",
    ),
]
