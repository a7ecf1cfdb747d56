"""Indefinite articles."""

from malmun.ai.rules.english.rule import Rule

MODIFIERS = "very|really? COMMON_ADJECTIVE&!little|sure|wrong|sorry|glad|afraid|different|free+"
SINGULAR = "COUNT_NOUN&PHRASE_END"
PHRASE_END = "BOUNDARY&!LIST_SEPARATOR|of"
OWNER = (
    "!DETERMINER|ADJECTIVE|BE|WH_WORD ACQUIRING_VERB&!GERUND|~take|~make|~become|~get|~book|~order"
)
PERSONAL_BE = "i|he|she|PERSON_NOUN am|is|was ADVERB|not?"
ROLE = (
    "PERSON_NOUN&PHRASE_END&!mom|dad|mum|grandma|grandpa|boss|director|leader|coach|owner|"
    "secretary|man|partner|father|mother"
)
# Countable whenever an adjective describes them after "be".
DESCRIBED = (
    "COUNT_NOUN|choice|situation|film|show|way|day|point|opportunity|"
    "activity|scene|character|subject|series|feeling|challenge&PHRASE_END&!company"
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
        "missing_indefinite",
        [
            "BE|SUBJECT_BE [only child] -> an only child",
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
            f"BOUNDARY&!LIST_SEPARATOR -> {ADD_ARTICLE}",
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
            f"SUBJECT|this|that is|was ADVERB|not? [{MODIFIERS} {DESCRIBED}] {PHRASE_END} "
            f"-> {ADD_ARTICLE}",
            f"it's|that's ADVERB|not? [{MODIFIERS} {DESCRIBED}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"NAME|PLACE_NAME|GERUND|MASS is|was ADVERB|not? [{MODIFIERS} {DESCRIBED}] "
            f"{PHRASE_END} -> {ADD_ARTICLE}",
            f"~be|~become ADVERB? [{MODIFIERS} {DESCRIBED}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"~sound|~look|~seem like [{MODIFIERS} {DESCRIBED}] {PHRASE_END} -> {ADD_ARTICLE}",
            "is|was|it's|that's ADVERB? [masterpiece|blockbuster|pity|shame|pleasure|must] "
            f"STOP|that|to -> {ADD_ARTICLE}",
            "is|was|it's|that's [NOUN&!VERB? movie|film|book|story|novel|game|song] about -> "
            f"{ADD_ARTICLE}",
            f"is|was|it's about [COMMON_ADJECTIVE* PERSON_NOUN] who|that -> {ADD_ARTICLE}",
            f"BE|SUBJECT_BE|HAVE such [COMMON_ADJECTIVE* {DESCRIBED}] BOUNDARY -> {ADD_ARTICLE}",
            f"NEGATIVE_DO|you ADVERB? have [{MODIFIERS} {SINGULAR}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"~recommend|~suggest me? [{MODIFIERS} {DESCRIBED}] {PHRASE_END} -> {ADD_ARTICLE}",
            f"HAVE [{MODIFIERS} life|night|trip|experience|relationship|diet|ending|"
            f"memory&PHRASE_END] STOP|with -> {ADD_ARTICLE}",
            "is|was|it's|that's [action|horror|adventure|war|romantic|animated|science|fantasy|"
            f"comedy|drama fiction? movie|film&PHRASE_END] {PHRASE_END} -> {ADD_ARTICLE}",
            f"~live in [{MODIFIERS} "
            f"city|town|house|country|area|neighborhood|place&PHRASE_END] {PHRASE_END} -> "
            f"{ADD_ARTICLE}",
            f"~see|~watch&!GERUND [{MODIFIERS} film|show&PHRASE_END] PAST_TIME -> {ADD_ARTICLE}",
            "SUBJECT ADVERB|NEGATIVE_DO? HAVE [PERSON_NOUN&PHRASE_END] and COUNT_NOUNS -> "
            f"{ADD_ARTICLE}",
            f"~stay|~live|~work|~move in|at|to [{MODIFIERS} "
            "hotel|hostel|room|apartment|house|office|restaurant|cafe|shop|town|"
            f"city&PHRASE_END] {PHRASE_END} -> {ADD_ARTICLE}",
            "it|that|this is|was [disaster|nightmare|miracle|coincidence] "
            f"STOP|LIST_SEPARATOR|CONJUNCTION&!and -> {ADD_ARTICLE}",
            f"HAVE|~get|~do [master's|bachelor's degree] -> {ADD_ARTICLE}",
            f"BE|SUBJECT_BE ADVERB|not? [good|great|perfect fit|match] BOUNDARY -> {ADD_ARTICLE}",
            f"BE|SUBJECT_BE|~become like? [member] of -> {ADD_ARTICLE}",
            "~work|myself as [NOUN&!VERB? PERSON_NOUN&PHRASE_END&!director|head|secretary] "
            f"STOP|in|at|for -> {ADD_ARTICLE}",
            f"after [long|hard|busy|stressful|tiring day|week] STOP|COMMA|at|of|i -> {ADD_ARTICLE}",
            f"HAVE|~keep [good|better|healthy work-life balance] -> {ADD_ARTICLE}",
            "~get|~do|~win|~receive&!GERUND [promotion|internship|scholarship|prize|award|"
            f"raise&PHRASE_END] BOUNDARY&!LIST_SEPARATOR|of|after -> {ADD_ARTICLE}",
            f"SUBJECT HAVE [big|small|large family] BOUNDARY&!LIST_SEPARATOR -> {ADD_ARTICLE}",
        ],
        "One countable thing needs “a” or “an” before it: “{corrected}”.",
        "셀 수 있는 명사 하나를 말할 때는 앞에 “a”나 “an”이 필요해요. “{corrected}”처럼요.",
        ambiguous_contexts=(
            # The noun can need a plural: "My hobby is taking picture".
            "is|to|~like|~love|~enjoy|ADVERB ~take [picture|photo]",
            # The noun can be a name: "He wants Mum to rest".
            "VERB [mom|mum|dad|grandma|grandpa]",
        ),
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
            "VERB&!GERUND|ADJECTIVE [couple] of -> a couple",
            "it|them|me|you|VERB&!GERUND|NOUN [lot] STOP|more|because -> a lot",
            "CONJUNCTION|with|STOP [lot] of -> a lot",
            "NUMBER|few|several times [day|week|month|year] BOUNDARY -> a {original}",
            "BE|SUBJECT_BE|~feel|~get just? [bit] "
            "COMMON_ADJECTIVE|FEELING_ADJECTIVE|COMPARATIVE|more -> a bit",
            "~feel|~get|just|it [little bit] -> a little bit",
            "been|for|after [while] STOP|COMMA|since|now -> a while",
            "been [long] time -> a long",
            "it|them|there [few] times -> a few",
            "BE|SUBJECT_BE|~feel [little] COMMON_ADJECTIVE|FEELING_ADJECTIVE&!different "
            "STOP|but|because|to|for|about -> a little",
            "~do for [living] QUESTION_END -> a living",
            "BE|SUBJECT_BE ADVERB|not* in [hurry] BOUNDARY -> a hurry",
            "STOP as [result] COMMA|SUBJECT_PRONOUN|of -> a result",
            "~go|BE|SUBJECT_BE on [diet|trip|date&PHRASE_END] BOUNDARY&!LIST_SEPARATOR "
            "-> a {original}",
        ],
        "This expression always has “a”: “{corrected}”, not “{original}”.",
        "이 표현에는 항상 “a”가 들어가요. “{original}” 대신 “{corrected}”처럼 말해요.",
        ambiguous_contexts=(
            # "Lots of" is as plausible as "a lot of".
            "[lot] of",
        ),
    ),
]
