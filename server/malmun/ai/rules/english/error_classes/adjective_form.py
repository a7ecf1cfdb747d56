"""Adjectives in -ed and -ing, and adjectives used as adverbs."""

from malmun.ai.rules.english.rule import Rule

INTENSIFIER = "ADVERB|DEGREE|so|a|little|bit|pretty*"
NO_OBJECT = "STOP|COMMA|CONJUNCTION|TIME_ADVERB|about|with|by|at|in|to|when|after|during"

RULES = [
    Rule(
        "feeling",
        [
            f"i'm|am {INTENSIFIER} [annoying] with|at|by -> annoyed",
            "BREAK are you [boring|tiring] STOP|now -> {original:participle}",
            "i|we ~get [FEELING_CAUSE_ADJECTIVE] easily|quickly -> {original:participle}",
            f"i|we am|are|was|were|~feel|~get {INTENSIFIER} [FEELING_CAUSE_ADJECTIVE] {NO_OBJECT} "
            "-> {original:participle}",
            f"i'm|we're {INTENSIFIER} [FEELING_CAUSE_ADJECTIVE] {NO_OBJECT} "
            "-> {original:participle}",
            f"SUBJECT&SUBJECT_PRONOUN|PERSON_NOUN|PERSON_NOUNS&!it BE not? {INTENSIFIER} "
            "[interesting] in -> interested",
            f"i'm|we're|he's|she's|they're|you're not? {INTENSIFIER} [interesting] in "
            "-> interested",
            f"are|were you {INTENSIFIER} [interesting|exciting] in|about "
            "-> {original:participle}",
            f"he|she|they|PERSON_NOUN|PERSON_NOUNS BE {INTENSIFIER} "
            "[exciting|surprising|disappointing|satisfying|confusing|shocking] about|by|with|at "
            "-> {original:participle}",
            f"~make me|us {INTENSIFIER} [FEELING_CAUSE_ADJECTIVE] {NO_OBJECT} "
            "-> {original:participle}",
            f"i|we feel|felt {INTENSIFIER} [relaxing] {NO_OBJECT} -> relaxed",
            f"i|we was|were|am|are {INTENSIFIER} [impressive] by|with -> impressed",
        ],
        "“{original}” describes what causes a feeling. The person who has the feeling is "
        "“{corrected}”.",
        "“{original}” 형태는 감정을 일으키는 대상에 써요. 감정을 느끼는 사람에게는 “{corrected}” "
        "형태를 써요.",
    ),
    Rule(
        "cause",
        [
            f"SUBJECT&EXPERIENCE BE {INTENSIFIER} [FEELING_ADJECTIVE&!relaxed|confused] "
            "BOUNDARY&!in|by -> {original:gerund}",
            f"SUBJECT&EXPERIENCE BE {INTENSIFIER} [confused] STOP -> confusing",
            f"SUBJECT&it BE|~sound {INTENSIFIER} "
            "[bored|excited|interested|disappointed|embarrassed|frustrated|surprised|amazed] "
            "BOUNDARY&!in|by -> {original:gerund}",
            f"it's|that's {INTENSIFIER} "
            "[bored|excited|interested|disappointed|embarrassed|frustrated|surprised|amazed] "
            "BOUNDARY&!in|by -> {original:gerund}",
            "a|an very|really? [tired] day|week|trip|job&PHRASE_END -> tiring",
            "it's|that's|is|was|sounds very|so|really [interest|excite|relax|amaze] "
            f"{NO_OBJECT} -> {{original:gerund}}",
            "a|an|very|really|most [bored|excited|interested|amazed|disappointed] "
            "EXPERIENCE&!class|party -> {original:gerund}",
            f"STOP GERUND&ACTIVITY_VERB at? home|tv|alone|LANGUAGE? is|was {INTENSIFIER} "
            "[bored|excited|interested|tired] BOUNDARY -> {original:gerund}",
            "SUBJECT&EXPERIENCE|it BE so [bored|excited|interested|tired] that "
            "-> {original:gerund}",
            "a|very|really [stressed] job|day|week|situation&PHRASE_END -> stressful",
        ],
        "“{original}” is how a person feels. The thing that causes the feeling is “{corrected}”.",
        "“{original}” 형태는 사람이 느끼는 감정에 써요. 그 감정을 일으키는 대상에는 "
        "“{corrected}” 형태를 써요.",
    ),
    Rule(
        "missing_ed",
        [
            f"~get|~feel|am|are|i'm|we're {INTENSIFIER} [bore] BOUNDARY|easily -> bored",
            f"i'm|we're {INTENSIFIER} [worry|tire|excite|confuse|surprise|disappoint|satisfy|"
            "interest|scare|marry|stress|embarrass] BOUNDARY -> {original:participle}",
            f"i|we|he|she|they BE {INTENSIFIER} [worry|tire|excite|confuse|surprise|disappoint|"
            "satisfy|interest|scare|marry|stress|embarrass|shock] BOUNDARY "
            "-> {original:participle}",
            "~get [marry|tire|confuse|excite] BOUNDARY -> {original:participle}",
            f"~feel {INTENSIFIER} [relax|depress|tire|excite|confuse|frustrate|embarrass|"
            "exhaust|scare|overwhelm|isolate|disappoint|annoy] BOUNDARY -> "
            "{original:participle}",
            "~feel|am|i'm ADVERB? very|so|too [stress|worry|concern|surprise|shock] BOUNDARY -> "
            "{original:participle}",
            f"~get|am|i'm {INTENSIFIER} [depress|frustrate|scare|annoy|addict|concern|"
            "relax] BOUNDARY|easily -> {original:participle}",
            "stores|shops|schools|restaurants|cinemas|theaters|gyms|borders|everything BE "
            "still|all? [close] STOP|now|because|due -> closed",
            "BE|SUBJECT_BE ADVERB? very|so|too|always|really [crowd] BOUNDARY -> crowded",
            "BE|SUBJECT_BE ADVERB? [unemploy] -> unemployed",
        ],
        "To describe a state, use “{corrected}”, not “{original}”.",
        "상태를 말할 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "adverb",
        [
            "verb=~speak LANGUAGE? DEGREE|so|really* [MANNER_ADJECTIVE] STOP|CONJUNCTION&!and|or "
            "-> {original:adverb}",
            "verb=~sing|~drive|~cook|~dance|~swim|~play|~sleep|~listen&!GERUND SPORT? "
            "DEGREE|so|really* [good|careful|beautiful] STOP|but|PAST_TIME -> {original:adverb}",
            "MODAL [easy|quick] verb=CLEAR_VERB -> {original:adverb}",
            "verb=~change|~agree [complete|total] STOP -> {original:adverb}",
            "verb=~speak|~learn|~cook|~drive|~sing&!GERUND very|so "
            "[natural|quick|good|careful|fluent] BREAK|and|but -> {original:adverb}",
            "verb=VERB DEGREE|so|really* [fastly] -> fast",
        ],
        "To describe the action “{verb}”, use the adverb “{corrected}”.",
        "동작(“{verb}”)을 꾸밀 때는 부사 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "part_of_speech",
        [
            "BE|SUBJECT_BE|~feel ADVERB|not? very|so|too|quite [QUALITY&PHRASE_END] BOUNDARY -> "
            "{original:adjective}",
            "is|was|it's much? more [convenience|safety|importance|danger&PHRASE_END] BOUNDARY "
            "-> {original:adjective}",
            "~stay|~keep [health|safety&PHRASE_END] STOP|COMMA|and|because -> {original:adjective}",
            "~feel [safety] STOP|at|when -> safe",
            "for|of|about|~protect|~improve|~change|in my|our|your|their own? "
            "[healthy|confident|live] STOP|COMMA|because|is -> {original:noun}",
            "SUBJECT&!PERSON_NOUN|i|he|she|we|they|you is|was ADVERB? very|so|too [stress] "
            "BOUNDARY -> stressful",
            "i'm|am ADVERB|DEGREE|so* [hunger] STOP -> hungry",
            "~look|~sound|~taste|~smell DEGREE|so|really* "
            "[beautifully|deliciously|nicely|strangely] STOP -> {original:adjective}",
            "it|this|food ~taste DEGREE|so|really* [well] STOP -> good",
            "~eat|~like|~love|~cook|~try|of [korea|japan|china|italy|mexico|thailand|india|"
            "vietnam] food|culture|people BOUNDARY -> {original:nationality}",
            "~speak|~learn [korea|japan|china|france|germany|spain] STOP|well|very|for|and "
            "-> {original:nationality}",
            "i'm|am [korea|japan|china] STOP|and -> {original:nationality}",
            "i'm|am|~come from [korean|japanese|chinese] STOP|and -> {original:country}",
        ],
        "“{original}” is the wrong part of speech here. Use “{corrected}”.",
        "여기에는 “{original}”의 품사가 맞지 않아요. “{corrected}” 형태를 써요.",
    ),
]
