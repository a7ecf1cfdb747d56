"""Clauses that lack a form of be, do or have, or use the wrong one."""

from malmun.ai.rules.english.rule import Rule

PREDICATE = "ADVERB|DEGREE|so|not* COMMON_ADJECTIVE&!VERB|little|pretty|kind|sure|long|bad BOUNDARY"

RULES = [
    Rule(
        "missing_be",
        [
            f"!than|as|and [subject=SUBJECT&SUBJECT_PRONOUN&!you] {PREDICATE} -> {{subject}} "
            "{subject:be_form}",
            "!than|as|and [subject=SUBJECT&SUBJECT_PRONOUN&!you] ADVERB|DEGREE|so* "
            "interested|afraid|allergic|ready in|of|to -> {subject} {subject:be_form}",
            "!than|as|and [subject=SUBJECT&i|he|she|we|they] DEGREE|so "
            "tired|excited|bored|worried|busy|cold|kind|late BOUNDARY -> {subject} "
            "{subject:be_form}",
            "!than|as|and [subject=SUBJECT&i|he|she|we|they] tired|busy|late|free "
            "STOP|TIME_ADVERB -> {subject} {subject:be_form}",
            "!than|as|and [subject=SUBJECT&i|he|she] a|an ADJECTIVE* NOUN? PERSON_NOUN "
            "-> {subject} {subject:be_form}",
            "!than|as|and [subject=SUBJECT&i|he|she] NUMBER+ years old -> {subject} "
            "{subject:be_form}",
            "!than|as|and [subject=SUBJECT&i|he|she|we|they] from PLACE_NAME|NAME -> {subject} "
            "{subject:be_form}",
            "!than|as|and|WH_WORD [subject=SUBJECT&i|he|she|we|they] not? "
            "going|looking|waiting|trying|planning|coming|calling -> {subject} {subject:be_form}",
            "!than|as|and|WH_WORD [subject=SUBJECT&SUBJECT_PRONOUN&!you] still|not? "
            "GERUND&COMMON_VERB COMPLEMENT* now|moment|today|outside -> {subject} "
            "{subject:be_form}",
            "[subject=SUBJECT&i] born in|on -> I was",
            "STOP POSSESSIVE|the|this [subject=COUNT_NOUN|VARIABLE_NOUN|MASS|SINGULAR_ONLY] "
            "DEGREE|so|really COMMON_ADJECTIVE STOP|TIME_ADVERB -> {subject} is",
            f"SUBJECT [subject=MODAL] {PREDICATE} -> {{subject}} be",
            f"[subject=SUBJECT_MODAL] {PREDICATE} -> {{subject}} be",
            "STOP POSSESSIVE|the [subject=NOUN&!VERB] still the same -> {subject} is",
            "STOP [subject=POSSESSIVE noun=name] NAME|GIVEN_NAME -> {subject} {noun} is",
            "STOP [subject=there] many|NUMBER PLURAL -> there are",
            "STOP [subject=this] my|our ADJECTIVE? NOUN STOP&!QUESTION_MARK -> this is",
            "STOP [subject=it] DEGREE|so|really ADJECTIVE&!VERB|ANY_ADVERB BOUNDARY -> it is",
            "STOP [subject=it] DEGREE|so|really interesting|boring|exciting|good BOUNDARY -> it is",
            "STOP [subject=what|where] your|the ADJECTIVE|favorite? "
            "name|hobby|job|movie|food|color|restroom|station QUESTION_END -> {subject} is",
            "STOP my favorite [subject=color|food|movie|sport|season] "
            "NAME|blue|red|green|SPORT|SEASON|ORDER_ITEM STOP -> {subject} is",
            "!than|as|and|WH_WORD [subject=SUBJECT&i|he|she|we|they] still GERUND&ACTIVITY_VERB "
            "-> {subject} {subject:be_form}",
            "!than|as|and|WH_WORD [subject=SUBJECT&i|he|she|we|they] not|still "
            "a|an|at|on|here|sure|ready -> {subject} {subject:be_form}",
            "that|STOP [subject=NAME|GIVEN_NAME] still a|an COMMON_ADJECTIVE? PERSON_NOUN "
            "-> {subject} is",
            "[subject=that&CLAUSE_START] true|right|great|awesome|amazing|good|interesting|"
            "cool|nice STOP&!QUESTION_MARK -> that's",
            "[subject=this|that|it&CLAUSE_START] ADVERB|not? a|an COMMON_ADJECTIVE|very "
            "NOUN|ADJECTIVE COMPLEMENT* STOP&!QUESTION_MARK -> {subject} is",
            "[subject=it&CLAUSE_START] about a|an|the|how -> it is",
            "[subject=you&CLAUSE_START] ADVERB|so? right|welcome "
            "STOP|COMMA|about&!QUESTION_MARK -> you are",
            "BREAK|OPENER [subject=i] fine|okay|ok|good|sorry|sure BREAK|and|thanks -> I am",
            "STOP my favorite|favourite [subject=COUNT_NOUN|VARIABLE_NOUN] NAME NAME* "
            "STOP&!QUESTION_MARK -> {subject} is",
            "SUBJECT|NEGATIVE_DO ADVERB? ~want|~need|~try|HAVE [subject=to] more|very? "
            "COMMON_ADJECTIVE&!VERB|NOUN BOUNDARY -> to be",
            "SUBJECT|NEGATIVE_DO ADVERB? ~want|~hope [subject=to] a|an COMMON_ADJECTIVE? "
            "PERSON_NOUN BOUNDARY -> to be",
            "SUBJECT [subject=MODAL] ADVERB|not? a|an|able !little|bit|lot|few -> {subject} be",
            "SUBJECT&SUBJECT_PRONOUN [subject=MODAL] more|less "
            "COMMON_ADJECTIVE&!VERB|ANY_ADVERB -> {subject} be",
            "STOP POSSESSIVE|the|this [subject=COUNT_NOUN|VARIABLE_NOUN|MASS|"
            "SINGULAR_ONLY|family&!VERB] DEGREE|so|still COMMON_ADJECTIVE&!VERB "
            "BOUNDARY&!COMMA -> {subject} is",
            "STOP POSSESSIVE|the [subject=COUNT_NOUN|school|university|hometown] located "
            "in|on|near|at COMPLEMENT* STOP -> {subject} is",
            "STOP POSSESSIVE|these [subject=COUNT_NOUNS] DEGREE|so COMMON_ADJECTIVE STOP "
            "-> {subject} are",
            "SUBJECT&i|we [subject=will] there|here|back|home soon|at|in|by|STOP -> will be",
            "SUBJECT&it [subject=will] fun|okay|ok|fine BOUNDARY -> will be",
            "STOP this|the|POSSESSIVE [subject=house|building|temple|bridge|palace] built in "
            "YEAR STOP -> {subject} was",
        ],
        "This sentence needs a form of “be” after “{subject}”: “{corrected}”.",
        "“{subject}” 뒤에 be동사가 빠졌어요. “{corrected}”처럼 말해요.",
    ),
    Rule(
        "bare_gerund",
        [
            "!than|as|and|WH_WORD [subject=SUBJECT&i|he|she|we|they] ADVERB|not* "
            "verb=GERUND&ACTIVITY_VERB -> {subject} {subject:be_form}",
        ],
        "“{verb}” can't be the only verb. Say “{corrected} {verb}” for now, or use the simple "
        "present for a habit.",
        "“{verb}” 형태는 혼자 동사로 쓸 수 없어요. 지금 하는 일이면 “{corrected} {verb}”처럼, "
        "습관이면 현재형으로 말해요.",
        is_doubtful=True,
    ),
    Rule(
        "missing_have",
        [
            "!WH_WORD|than|as [subject=SUBJECT&i|we|they] ADVERB? verb=been -> {subject} have",
            "!WH_WORD|than|as [subject=SUBJECT&he|she|it] ADVERB? verb=been -> {subject} has",
            "!WH_WORD|than|as [subject=SUBJECT&i|we|they] never verb=seen|eaten|done|gone -> "
            "{subject} have",
        ],
        "“{verb}” needs a form of “have” before it: “{corrected}”.",
        "“{verb}” 앞에는 have 동사가 필요해요. “{corrected}”처럼 말해요.",
    ),
    Rule(
        "missing_do",
        [
            "SUBJECT&SUBJECT_PRONOUN&!SINGULAR_SUBJECT|SUBJUNCTIVE_SUBJECT [not|no] "
            "verb=BASE&COMMON_VERB -> don't",
            "SINGULAR_SUBJECT&SUBJECT_PRONOUN&!SUBJUNCTIVE_SUBJECT [not|no] "
            "verb=BASE&COMMON_VERB -> doesn't",
        ],
        "To make “{verb}” negative, put “{corrected}” before it.",
        "“{verb}” 같은 일반동사의 부정은 앞에 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "wrong_auxiliary",
        [
            "BREAK|WH_WORD [auxiliary=do|does] subject=SUBJECT_PRONOUN DEGREE|so? "
            "COMMON_ADJECTIVE&!VERB|ANY_ADVERB STOP|TIME_ADVERB -> {subject:be_form}",
            "BREAK [auxiliary=do|did] subject=you ever? been|seen|eaten|gone -> have",
            "BREAK [auxiliary=do subject=you have] been|seen|watched|tried|heard|ever "
            "DETERMINER|to|it|PARTICIPLE|about -> have you",
            "BREAK [auxiliary=do subject=you can] BASE -> can you",
            "SUBJECT&i [auxiliary=don't] hungry|sure|ready|interested|happy|tired|busy|good "
            "BOUNDARY -> am not",
            "SUBJECT [auxiliary=don't|doesn't can] BASE -> can't",
            "SUBJECT [auxiliary=will can] BASE -> will be able to",
            "SUBJECT&i|we|they [auxiliary=don't] seen|been|eaten|done -> haven't",
            "SUBJECT&i [auxiliary=have] afraid|hungry|thirsty|sure|lucky BOUNDARY -> am",
            "BREAK|and [auxiliary=are] you ever? seen|been|watched DETERMINER|to|it|NAME -> have",
            "BREAK|and [auxiliary=do] you a|an COMMON_ADJECTIVE? PERSON_NOUN STOP|of -> are",
            "BREAK|and [auxiliary=are] you like it QUESTION_MARK -> do",
            "SUBJECT&i [auxiliary=have] ADVERB|DEGREE|so+ afraid|hungry|thirsty|sleepy BOUNDARY "
            "-> am",
            "BREAK|and [auxiliary=do] you married|tired|bored|interested STOP|in -> are",
            "BREAK|and [auxiliary=are] you like sports|dogs|cats|animals|books QUESTION_END -> do",
        ],
        "The helping verb here is “{corrected}”, not “{original}”.",
        "여기서는 “{original}” 대신 “{corrected}” 형태를 써야 해요.",
    ),
    Rule(
        "existential",
        [
            "STOP in|near POSSESSIVE NOUN COMMA? [have|has] a|an "
            "COMMON_ADJECTIVE|LANGUAGE* COUNT_NOUN&!PERSON_NOUN|look|drink|seat|snack|meal "
            "COMPLEMENT* STOP&!QUESTION_MARK -> there is",
            "STOP in|near POSSESSIVE|this? NOUN|PLACE_NAME COMMA? [have|has] many "
            "ADJECTIVE* PLURAL -> there are",
            "STOP in|near POSSESSIVE|this? NOUN|PLACE_NAME COMMA? [have|has] a lot of ADJECTIVE* "
            "PLURAL -> there are",
        ],
        "To say what exists in a place, use “{corrected}”, not “{original}”.",
        "어떤 곳에 무엇이 있다고 말할 때는 “{original}” 대신 “{corrected}”처럼 말해요.",
    ),
]
