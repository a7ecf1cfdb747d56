"""Indefinite and definite articles."""

from malmun.ai.rules.english.rule import Rule

MODIFIERS = "very|really? COMMON_ADJECTIVE&!little|sure|wrong|sorry|glad|afraid+"
SINGULAR = "COUNT_NOUN&PHRASE_END"
PHRASE_END = "BOUNDARY&!and|or|COMMA|of"
OWNER = (
    "!DETERMINER|ADJECTIVE|BE|WH_WORD ACQUIRING_VERB&!GERUND|~take|~make|~become|~get|~book|~order"
)
PERSONAL_BE = "i|he|she|PERSON_NOUN am|is|was ADVERB|not?"
ROLE = (
    "PERSON_NOUN&PHRASE_END&!mom|dad|mum|grandma|grandpa|boss|director|leader|coach|owner|"
    "secretary|man|partner|father|mother"
)
ADD_ARTICLE = "{original:article} {original}"

RULES = [
    Rule(
        "sound",
        [
            "!NUMBERED_THING|plan|vitamin|an|option [a] "
            "word=VOWEL_SOUND&!FUNCTION_WORD|VARIABLE_SOUND|UNKNOWN|NAME|NUMBER|YEAR -> an",
            "!NUMBERED_THING|plan|vitamin|an|option [a] word=americano|espresso|email|app|iphone|"
            "ipad|atm|american|italian|indian|australian|english|asian|extremely|online|update|"
            "other|airbnb -> an",
            "[an] word=CONSONANT_SOUND&NOUN|ADJECTIVE|very|really|european&!VARIABLE_SOUND|NAME "
            "-> a",
            "[an] word=european -> a",
        ],
        "Choose by the first sound of “{word}”: “an” before a vowel sound, “a” before a "
        "consonant sound.",
        "“{word}”의 첫소리에 맞춰요. 모음 소리 앞에는 “an”, 자음 소리 앞에는 “a”를 써요.",
    ),
    Rule(
        "missing_definite",
        [
            "MOTION_VERB|~get|way|~take me|us|back? to [FACILITY_MODIFIER? "
            "FACILITY&PHRASE_END&!bank|exit|store|park] -> the {original}",
            "went|go|goes|walk|way to [FACILITY_MODIFIER? bank|store|park] "
            "BOUNDARY&!here|there|in|near|on -> the {original}",
            "where is|are [FACILITY_MODIFIER? FACILITY&PHRASE_END] -> the {original}",
            "where's [FACILITY_MODIFIER? FACILITY&PHRASE_END] -> the {original}",
            "at|in|from|near [FACILITY_MODIFIER? FACILITY&PHRASE_END&!theater|cinema|office] "
            "BOUNDARY&!to|and|or|COMMA -> the {original}",
            "in [DAY_PART] BOUNDARY&!and|or -> the {original}",
            "on|use|using [internet&PHRASE_END] -> the internet",
            "BE|SUBJECT_BE|at|in|have|has [same] !here|to -> the same",
            "BE|SUBJECT_BE|of [SUPERLATIVE&!best|least] NOUN|in -> the {original}",
            "BE|SUBJECT_BE [best] NOUN&!known|ADJECTIVE|VERB -> the best",
            "BE|SUBJECT_BE [best] COUNT_NOUN|way|part|film|time -> the best",
            "BE|SUBJECT_BE|of [most LONG_ADJECTIVE] COUNT_NOUN|COUNT_NOUNS -> the {original}",
            "most|all of [time] BOUNDARY&!and -> the time",
            "in [world|past] BOUNDARY&!and|or -> the {original}",
            "on [ORDINAL floor] -> the {original}",
            "to|in|from|~visit [usa|uk|philippines|netherlands&PHRASE_END] -> the {original}",
            "to|in|from|~visit [united states|kingdom] BOUNDARY -> the {original}",
            "~open|~close|~lock&!GERUND [door|window] STOP|please|for -> the {original}",
            "during|since|before|after|of|in [pandemic&PHRASE_END] -> the pandemic",
            "since|before|after|when [pandemic] started|began -> the pandemic",
            "at|in [beginning|end] BOUNDARY&!and|or|to -> the {original}",
            "at [moment] BOUNDARY -> the moment",
            "in [middle] of -> the middle",
            "for|BE|SUBJECT_BE [ORDINAL time] BOUNDARY -> the {original}",
            "on [news] BOUNDARY&!and|or|COMMA -> the news",
            "STOP [weather] is|was -> the weather",
            "how is|was [weather] -> the weather",
            "all|around|over [world] BOUNDARY -> the world",
            "~take|~miss [subway] BOUNDARY -> the subway",
            "~miss [bus|train] BOUNDARY -> the {original}",
            "BE|SUBJECT_BE [only] way|thing|person -> the only",
            "~turn on|off [light|heater|radio|computer] STOP|please|when -> the {original}",
            "STOP [sun|moon|sky] is|was|rises -> the {original}",
            "BE|what's [name|price|capital|meaning|purpose|end] of DETERMINER|PLACE_NAME -> the "
            "{original}",
            "is|was|it's [last|next] VEHICLE|stop&PHRASE_END STOP|to|of -> the {original}",
            "to|at [FACILITY_MODIFIER stop|station] BOUNDARY -> the {original}",
            "BE|SUBJECT_BE on [left|right] STOP|side -> the {original}",
        ],
        "Your listener knows which one you mean, so “{original}” needs “the”.",
        "듣는 사람도 어느 것인지 아는 대상이라서 “{original}” 앞에 “the”가 필요해요.",
    ),
    Rule(
        "missing_indefinite",
        [
            f"{OWNER} [{MODIFIERS} {SINGULAR}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"{OWNER} [{SINGULAR}&!company|place|pet|drink|dream|watch|plan|answer|park|train|egg|"
            f"salary|video|skill|uniform] {PHRASE_END} -> {ADD_ARTICLE}",
            f"SUBJECT ADVERB|NEGATIVE_DO? HAVE [{SINGULAR}&!company|skill|egg|tomato] "
            f"STOP|about|with|at|for -> {ADD_ARTICLE}",
            "~make|~book|~order|~become|~ask|~rent|~watch|~see|~read&!GERUND [reservation|"
            "mistake|appointment|table|room|ticket|flight|taxi|question|movie|book|car|"
            "PERSON_NOUN&PHRASE_END&!mom|dad|mum|grandma|grandpa|boss|manager|director|leader|"
            f"partner|mother|father|coach|secretary|man|baby] {PHRASE_END} -> {ADD_ARTICLE}",
            "~take "
            "[taxi|shower|picture|photo|break|walk|nap|trip|test|bus|look|rest|seat&PHRASE_END] "
            f"BOUNDARY&!and|or|COMMA -> {ADD_ARTICLE}",
            "HAVE|~catch [cold] STOP|PAST_TIME|today -> a cold",
            f"HAVE [good|great|nice|wonderful|hard time|day|weekend] BOUNDARY -> {ADD_ARTICLE}",
            f"would|i'd|we'd like [{SINGULAR}&!company|egg|tomato|banana|apple] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            f"{PERSONAL_BE} [{MODIFIERS} PERSON_NOUN&PHRASE_END] -> {ADD_ARTICLE}",
            f"{PERSONAL_BE} [OCCUPATION_MODIFIER? {ROLE}] !of|to|enough -> {ADD_ARTICLE}",
            f"i'm|he's|she's ADVERB|not? [{MODIFIERS} PERSON_NOUN&PHRASE_END] -> {ADD_ARTICLE}",
            f"i'm|he's|she's ADVERB|not? [OCCUPATION_MODIFIER? {ROLE}] !of|to|enough "
            f"-> {ADD_ARTICLE}",
            f"are you [{ROLE}] STOP|here -> {ADD_ARTICLE}",
            f"~work|be as? [OCCUPATION_MODIFIER? {ROLE}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"is|was|it's|that's [{MODIFIERS} {SINGULAR}&!company|PERSON_NOUN] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            f"is|was|it's|that's [{MODIFIERS} day|experience] STOP|today -> {ADD_ARTICLE}",
            f"there is|was [{SINGULAR}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"is there [{SINGULAR}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"~look for [COMMON_ADJECTIVE? {SINGULAR}&!company] {PHRASE_END} -> {ADD_ARTICLE}",
            "~live|~work|~stay in|at|for [COMMON_ADJECTIVE* "
            f"apartment|company|village&PHRASE_END] {PHRASE_END} -> {ADD_ARTICLE}",
            "~give|~buy|~send|~bring OBJECT_PRONOUN&!her|it [COMMON_ADJECTIVE? present|gift|"
            "discount|refund|receipt|ticket|chance|message|call|hand|ride&PHRASE_END] "
            f"{PHRASE_END} -> {ADD_ARTICLE}",
            "ACQUIRING_VERB|~like|~drink|~eat&!GERUND "
            f"[glass|cup|bottle|piece|slice|pair|bowl|can] of -> {ADD_ARTICLE}",
            f"{OWNER} [{MODIFIERS} {SINGULAR}] and a|an|NUMBER|SUBJECT -> {ADD_ARTICLE}",
            f"{OWNER} [{SINGULAR}&!company|egg] and a|an|NUMBER|SUBJECT -> {ADD_ARTICLE}",
            f"~order|~have|~want|~get [burger|hamburger|sandwich] and fries -> {ADD_ARTICLE}",
            f"~order|~book|~rent|~make|~take&!GERUND [{MODIFIERS} {SINGULAR}] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            f"{OWNER} [{MODIFIERS} size|room|color|throat|nose&PHRASE_END] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            f"{OWNER} [OCCUPATION_MODIFIER|credit|birthday|job|bus|train|window|aisle|hotel|phone|"
            f"part-time {SINGULAR}] {PHRASE_END} -> {ADD_ARTICLE}",
            "on|for [business trip] BOUNDARY -> a business trip",
            f"~go for [walk|run|drive] BOUNDARY -> {ADD_ARTICLE}",
            f"~see|~meet|~eat|~watch|~read|~visit|~ride|~use|~wear|~write&!GERUND [{MODIFIERS} "
            f"{SINGULAR}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"it's|that's [problem|mistake|gift|joke|secret|pity|surprise] STOP -> {ADD_ARTICLE}",
            "SUBJECT&it|this is|was [problem|mistake|gift|joke|secret|pity|surprise] STOP "
            f"-> {ADD_ARTICLE}",
            f"BREAK what [{MODIFIERS} day|idea|surprise|place] STOP&!QUESTION_MARK "
            f"-> {ADD_ARTICLE}",
            "~open|~start|~find|~join|~build|~choose&!GERUND [COMMON_ADJECTIVE? "
            f"restaurant|cafe|shop|job|company|club|hotel|house|bakery&PHRASE_END] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            f"is|was|it's|that's [{MODIFIERS} way|place|time|chance|opportunity] to BASE "
            f"-> {ADD_ARTICLE}",
            f"~work in|at [hospital|hotel|restaurant|cafe|factory&PHRASE_END] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            "~find|there [atm] BOUNDARY -> an {original}",
            "as [OCCUPATION_MODIFIER? "
            "nurse|waiter|student|child|kid|engineer|designer|intern&PHRASE_END] STOP|i|for "
            f"-> {ADD_ARTICLE}",
            f"SUBJECT&i ADVERB? am|was|become|became [big|huge|great? fan] of -> {ADD_ARTICLE}",
            f"i'm ADVERB|not? [big|huge|great? fan] of -> {ADD_ARTICLE}",
        ],
        "One countable thing needs “a” or “an” before it: “{corrected}”.",
        "셀 수 있는 명사 하나를 말할 때는 앞에 “a”나 “an”이 필요해요. “{corrected}”처럼요.",
    ),
    Rule(
        "fixed_phrase",
        [
            "VERB|BE|SUBJECT_BE&!GERUND [lot] of -> a lot",
            "for|after|in [few] TIME_UNITS BOUNDARY -> a few",
            "!DETERMINER|very|quite|last|past [few] TIME_UNITS ago|later -> a few",
            "for [long] time BOUNDARY -> a long",
            "once|twice [day|week|month|year] BOUNDARY -> a {original}",
            "~wait [minute|moment] STOP|please|COMMA -> a {original}",
            "BE|SUBJECT_BE [little bit] -> a little bit",
            "are|is [variety] of -> a variety",
            "VERB&!GERUND [couple] of -> a couple",
        ],
        "This expression always has “a”: “{corrected}”, not “{original}”.",
        "이 표현에는 항상 “a”가 들어가요. “{original}” 대신 “{corrected}”처럼 말해요.",
    ),
    Rule(
        "unnecessary",
        [
            "to|in|from|~visit [the noun=PLACE_NAME&PHRASE_END] "
            "STOP|PAST_TIME|FUTURE_TIME|for|with|now -> {noun}",
            "~play [the|a noun=SPORT&PHRASE_END] BOUNDARY -> {noun}",
            "~eat|~skip [a noun=MEAL&PHRASE_END] STOP|at|every|TIME_ADVERB -> {noun}",
            "HAVE [a noun=breakfast] STOP|at|every|TIME_ADVERB -> breakfast",
            "~speak|~study|~learn [the|an|a noun=LANGUAGE&PHRASE_END] "
            "STOP|TIME_ADVERB|every|very|well|for -> {noun}",
            "MOTION_VERB COMPLEMENT* by [a noun=VEHICLE&PHRASE_END] -> {noun}",
            "~go to [the noun=bed] early|late|at -> bed",
            "[a|an|the noun=my|your|our|their] NOMINAL|ADJECTIVE -> {noun}",
            "BE|SUBJECT_BE [a|an "
            "noun=happy|tired|hungry|busy|sick|angry|beautiful|delicious|expensive|difficult] "
            "STOP -> {noun}",
            "of|to|with|get|got|had|before|after [the noun=covid&PHRASE_END] BOUNDARY -> {noun}",
        ],
        "“{noun}” takes no article here. Say just “{corrected}”.",
        "여기서는 “{noun}” 앞에 관사를 쓰지 않아요.",
    ),
]
