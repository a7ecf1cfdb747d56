"""Tense against the time words of the clause."""

from malmun.ai.rules.english.rule import Rule

PRESENT_VERB = "BASE|THIRD_PERSON&!PAST|be"
PRESENT_AUXILIARY = "am|is|are|isn't|aren't|don't|doesn't|can't|cannot"
PRESENT_CONTRACTION = "i'm|he's|she's|it's|we're|they're"
FRONTED_SUBJECT = (
    "FRONTED_PAST_TIME COMMA? POSSESSIVE|SUBJECT_START? ADJECTIVE|INITIAL_NOUN? and? SUBJECT "
    "ADVERB*"
)
# "About" and "of" attach a later time phrase to a noun: "a question about the order last week".
UNTIL_PAST_TIME = (
    "COMPLEMENT&!about|of|from|since|than|after|sorry|grateful|thankful|glad|PARTICIPLE* PAST_TIME"
)
UNTIL_START_TIME = (
    "COMPLEMENT&!first|best|worst|SUPERLATIVE|COMPARATIVE* since "
    "YEAR|last|MONTH|WEEKDAY|yesterday|childhood|high|middle|elementary|college"
)
SINCE_YOUNG = (
    "COMPLEMENT* since i|we was|were a|in? NUMBER|young|little|child|children|kid|kids|school"
)
FOR_YEARS = "COMPLEMENT* for about|almost|over? NUMBER|many years BOUNDARY&!from|starting"
WHEN_YOUNG = (
    "when i|we|he|she was|were a|in? the? "
    "young|little|child|kid|student|younger|school|college|high|middle|elementary|university"
)
WHEN_PAST = (
    "STOP when SUBJECT first? PAST|was|were&!BASE|HAVE|got|said COMPLEMENT&!SUBJECT_PRONOUN* "
    "COMMA? SUBJECT&SUBJECT_PRONOUN&!you"
)
PAST_EVENT = (
    "SUBJECT ADVERB* first=went|came|woke|ate|met|bought|took|visited|arrived|stayed|walked|"
    "watched|cooked|finished|drank|sat|drove|ordered home? COMPLEMENT&!BASE* and then?"
)

RULES = [
    Rule(
        "perfect_with_past_time",
        [
            f"SUBJECT [have|has been] to {UNTIL_PAST_TIME} -> went",
            f"SUBJECT [have|has verb=PARTICIPLE&!been|got] {UNTIL_PAST_TIME} -> {{verb:past}}",
            f"[subject=SUBJECT_HAVE been] to {UNTIL_PAST_TIME} -> {{subject:subject}} went",
            f"[subject=SUBJECT_HAVE verb=PARTICIPLE&!been|got] {UNTIL_PAST_TIME} "
            "-> {subject:subject} {verb:past}",
            f"{FRONTED_SUBJECT} [have|has verb=PARTICIPLE&!been] -> {{verb:past}}",
            f"SUBJECT [have|has verb=PARTICIPLE&!been|got] OBJECT_PRONOUN|there? {WHEN_YOUNG} "
            "-> {verb:past}",
            "SUBJECT&i|he|she [have|has been] in PLACE_NAME PAST_TIME -> was",
        ],
        "With a finished time such as yesterday or last year, use the simple past “{corrected}”, "
        "not “{original}”.",
        "이미 끝난 시점을 말할 때는 현재완료(“{original}”) 대신 과거형 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "past_time",
        [
            f"SUBJECT [will verb=BASE&ACTIVITY_VERB] {UNTIL_PAST_TIME} -> {{verb:past}}",
            f"SUBJECT [am|is|are verb=going] to {UNTIL_PAST_TIME} -> went",
            f"{FRONTED_SUBJECT} [{PRESENT_VERB}&!remember|think|guess|believe|mean|AUXILIARY] "
            "-> {original:past}",
            f"{FRONTED_SUBJECT} [have|has|do|does] !PARTICIPLE|ADVERB|not -> {{original:past}}",
            f"{FRONTED_SUBJECT} [{PRESENT_AUXILIARY}] !think|know|remember|sure|afraid "
            "-> {original:past_auxiliary}",
            f"FRONTED_PAST_TIME COMMA? [{PRESENT_CONTRACTION}] !afraid|sure|sorry|told|PARTICIPLE "
            "-> {original:past_auxiliary}",
            "SUBJECT&!SUBJUNCTIVE_SUBJECT|NARRATIVE ADVERB* "
            f"[{PRESENT_VERB}&!COMMENT_VERB|~stand|~show|~cover] {UNTIL_PAST_TIME} "
            "-> {original:past}",
            f"SUBJECT&!NARRATIVE ADVERB* [~see|~take|~feel|~miss&{PRESENT_VERB}] "
            f"{UNTIL_PAST_TIME} -> {{original:past}}",
            f"SUBJECT ADVERB* [{PRESENT_AUXILIARY}] ADVERB|DEGREE|so|not* ADJECTIVE|BASE|"
            "PREPOSITION|here|there&!COMMENT_VERB|sorry|grateful|thankful|glad|sure|about|from "
            f"{UNTIL_PAST_TIME} -> {{original:past_auxiliary}}",
            f"SUBJECT [don't|doesn't|can't] have|see|take|feel {UNTIL_PAST_TIME} "
            "-> {original:past_auxiliary}",
            "SUBJECT [am|is|are] born in|on -> {original:past_auxiliary}",
            f"[{PRESENT_CONTRACTION}] ADVERB|DEGREE|so|not* COMMON_ADJECTIVE PAST_TIME "
            "-> {original:past_auxiliary}",
            "[i'm] born in|on -> I was",
            f"BREAK|WH_WORD [do|does] SUBJECT_PRONOUN BASE&!COMMENT_VERB {UNTIL_PAST_TIME} -> did",
            f"{WHEN_YOUNG} COMMA? SUBJECT ADVERB* "
            f"[{PRESENT_VERB}&COMMON_VERB&!REPORTING_VERB|remember|have] -> {{original:past}}",
            f"SUBJECT ADVERB* [{PRESENT_VERB}&COMMON_VERB&!REPORTING_VERB|remember|miss|wish] "
            f"COMPLEMENT&!GERUND|about|of|from* {WHEN_YOUNG} -> {{original:past}}",
            f"there [is|are] {UNTIL_PAST_TIME} -> {{original:past_auxiliary}}",
            "FRONTED_PAST_TIME COMMA? there [is|are] -> {original:past_auxiliary}",
            f"SUBJECT ADVERB* [{PRESENT_VERB}&~tell|~talk|~ask|~learn|~read] OBJECT_PRONOUN? "
            "about it|this PAST_TIME -> {original:past}",
            "STOP last time COMMA? SUBJECT "
            f"[{PRESENT_VERB}&COMMON_VERB&!REPORTING_VERB|AUXILIARY] -> {{original:past}}",
            "SUBJECT went|visited|traveled COMPLEMENT* PAST_TIME COMPLEMENT? COMMA? and it [is] "
            "ADVERB|DEGREE|so* fun|amazing|great|wonderful STOP -> was",
            "SUBJECT&i|we ADVERB* [see|watch|read|start|begin&!PAST] "
            "COMPLEMENT&!GERUND|about|of|from* when i|we was|were -> {original:past}",
            "before the? pandemic|covid|lockdown COMMA? SUBJECT [use] to BASE -> used",
            "CLAUSE_START&i|we [use] to CLEAR_VERB COMPLEMENT* before|but|when -> used",
            "SUBJECT [don't|doesn't] sleep|go|eat|work|study well|much|out? PAST_TIME -> "
            "{original:past_auxiliary}",
            "SUBJECT&i|we already [watch|see|finish|try|buy] it|that|this|the -> {original:past}",
            f"BREAK [have] you BASE&COMMON_VERB&!PARTICIPLE {UNTIL_PAST_TIME} -> did",
            "STOP this morning COMMA? SUBJECT&i|we [wake|forget|oversleep|lose] -> {original:past}",
            "SUBJECT&i [grow] up in|with -> grew",
            f"{WHEN_PAST} [{PRESENT_VERB}&COMMON_VERB&!COMMENT_VERB|AUXILIARY] "
            "-> {original:past}",
            f"{WHEN_PAST} [{PRESENT_AUXILIARY}] !think|remember|believe|sure|afraid|mind|know "
            "-> {original:past_auxiliary}",
            f"{WHEN_PAST} [don't] know anybody|anyone|anything|much -> didn't",
            "SUBJECT was|were so ADJECTIVE that i|we [forget|fall|lose] -> {original:past}",
            "SUBJECT was|were walking|driving|sleeping|studying|cooking|watching|eating|playing|"
            "running|riding|sitting COMPLEMENT* when suddenly? a|an|the|my? "
            "NOUN|PLURAL|SUBJECT_PRONOUN|someone suddenly? "
            f"[{PRESENT_VERB}&COMMON_VERB&!AUXILIARY|PLURAL] PREPOSITION|OBJECT_PRONOUN|STOP&!of "
            "-> {original:past}",
            "CLAUSE_START&i|we [use] to live|work|play|go|be|have|like -> used",
            "FRONTED_PAST_TIME&!year|month|YEAR|ago COMMA? SUBJECT&i|we ACTIVITY_VERB "
            "COMPLEMENT&!BASE* and then? [CLEAR_VERB&!PAST|STATIVE_VERB|be] !ADVERB|every "
            "-> {original:past}",
        ],
        "You are talking about the past, so “{original}” becomes “{corrected}”.",
        "지난 일을 말하고 있으니 “{original}” 대신 과거형 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "past_sequence",
        [
            f"{PAST_EVENT} [BASE&COMMON_VERB&!PAST|NOUN|ADJECTIVE|STATIVE_VERB] "
            "-> {original:past}",
            f"{PAST_EVENT} [watch|take|go|buy|play|visit|drink|make|cook|clean|skip] "
            "DETERMINER|to|home|tv|SPORT|MEAL -> {original:past}",
            f"{PAST_EVENT} [talk|walk|sleep|chat|dance|wait] until|around|all|together "
            "-> {original:past}",
            f"{PAST_EVENT} [have] a|some? MEAL|fun|coffee|good|great -> had",
            f"{PAST_EVENT} [brush|wash] POSSESSIVE -> {{original:past}}",
            "SUBJECT first=was|were ADVERB|DEGREE|so* tired|sick|cold|hot|hungry|late|raining|"
            "closed|full COMMA? so i|we [go|stay|take|decide|sleep|buy|leave|eat|order|come] "
            "-> {original:past}",
            "SUBJECT first=was|were late because i|we [miss|forget|oversleep|wake|lose] "
            "-> {original:past}",
        ],
        "The story started in the past with “{first}”, so keep the past: “{corrected}”.",
        "앞에서 과거형(“{first}”)으로 말했으니 이어지는 동사도 “{corrected}” 형태로 맞춰요.",
        ambiguous_contexts=(
            # The second verb can be a habit: "I bought a bike and go to work on it every day".
            "[BASE] COMPLEMENT* every|often|now|everyday|daily|usually|these|sometimes|twice|once",
        ),
    ),
    Rule(
        "future_time",
        [
            "FRONTED_FUTURE_TIME COMMA? SUBJECT "
            "[PAST&COMMON_VERB&!BASE|COMMENT_VERB|INFINITIVE_VERB|had|booked] -> will "
            "{original:base}",
            "SUBJECT&!IRREALIS_SUBJECT|SUBJUNCTIVE_SUBJECT "
            "[went|came|met|visited|ate|saw|played|watched|studied|worked|traveled] "
            "COMPLEMENT&!BASE|GERUND|for|about* FUTURE_TIME -> will {original:base}",
        ],
        "You are talking about the future, so use “{corrected}”, not the past form “{original}”.",
        "앞으로의 일을 말하고 있으니 과거형(“{original}”) 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "since",
        [
            "SUBJECT&!SINGULAR_SUBJECT [live|work|study|know|teach|play|learn] "
            f"{UNTIL_START_TIME} -> have {{original:participle}}",
            f"SINGULAR_SUBJECT [lives|works|studies|knows|teaches|plays] {UNTIL_START_TIME} "
            "-> has {original:participle}",
            f"SUBJECT [am|are] {UNTIL_START_TIME} -> have been",
            f"SINGULAR_SUBJECT&he|she [is] {UNTIL_START_TIME} -> has been",
            f"[i'm] GERUND|here|in {UNTIL_START_TIME} -> I've been",
            "SUBJECT [know] OBJECT_PRONOUN for NUMBER|a|many long? TIME_UNITS|time -> have known",
            "SUBJECT&!SINGULAR_SUBJECT [live|work|study] COMPLEMENT* for NUMBER TIME_UNITS "
            "now|already -> have {original:participle}",
            "SUBJECT&!SINGULAR_SUBJECT [live|work] here for NUMBER years|months -> have "
            "{original:participle}",
            f"SUBJECT&i|we [live|work|study|know|play|learn|love|like] {SINCE_YOUNG} "
            "-> have {original:participle}",
            f"SUBJECT&i|we [am|are] GERUND|friends {SINCE_YOUNG} -> have been",
            f"[i'm] GERUND {SINCE_YOUNG} -> I've been",
            "SUBJECT&i|we [am|are] learning|playing|married|friends|vegetarian|together "
            f"{FOR_YEARS} -> have been",
            f"SUBJECT&i|we [am|are] studying|working|living LANGUAGE|here {FOR_YEARS} -> have been",
            f"[i'm] learning|playing|married {FOR_YEARS} -> I've been",
            f"[i'm] studying|working|living LANGUAGE|here {FOR_YEARS} -> I've been",
            f"SUBJECT&i|we [study|learn] LANGUAGE {FOR_YEARS} SUBJECT|CONTRACTION still "
            "-> have {original:participle}",
            f"SUBJECT&i|we [live|work] in|at|for this {FOR_YEARS} -> have {{original:participle}}",
            "SUBJECT&i|we [am|are] waiting COMPLEMENT* for NUMBER|an minutes|hours|hour "
            "STOP|now|already -> have been",
            "[i'm] waiting COMPLEMENT* for NUMBER|an minutes|hours|hour STOP|now|already "
            "-> I've been",
        ],
        "For something that started in the past and continues now, use “{corrected}”, not "
        "“{original}”.",
        "과거에 시작해 지금까지 이어지는 일은 “{original}” 대신 현재완료 “{corrected}” 형태로 "
        "말해요.",
    ),
    Rule(
        "will_in_time_clause",
        [
            "BREAK if|when|after|before subject=i|we|they&SUBJECT [will verb=BASE&!be] "
            "COMPLEMENT* COMMA|SUBJECT|CONTRACTION -> {verb}",
            "BREAK if|when subject=it|he|she [will verb=BASE&!be|help] COMPLEMENT* "
            "COMMA|SUBJECT|CONTRACTION -> {verb:third_person}",
            "~call|~text OBJECT_PRONOUN when|after subject=i|we [will verb=BASE&!be] -> {verb}",
            "soon as subject=i|we|you|they [will verb=BASE&!be] -> {verb}",
        ],
        "After “if”, “when” and similar words, the present tense expresses the future: "
        "“{subject} {corrected}”.",
        "조건이나 시간을 나타내는 절에서는 미래의 일도 현재형으로 말해요. “{subject} "
        "{corrected}”처럼요.",
    ),
    Rule(
        "would_in_condition",
        [
            "STOP|but|so if subject=i|we|they|he|she [would have] "
            "DETERMINER|more|enough|time|money|NUMBER -> had",
            "STOP|but|so if subject=i|we|they|he|she [would have] PARTICIPLE -> had",
            "STOP|but|so if subject=i [would be] -> were",
        ],
        "In an imagined condition, “would” belongs in the result. After “if {subject}”, say "
        "“{corrected}”.",
        "가정하는 if절에는 “would”를 쓰지 않아요. “if {subject} {corrected}”처럼 말해요.",
    ),
    Rule(
        "wish",
        [
            "SUBJECT&i verb=wish subject=i [can] BASE -> could",
            "SUBJECT&i verb=wish subject=i [have] more|a|an|enough -> had",
            "STOP|but verb=if subject=i [am] you -> were",
        ],
        "For something imagined, use the past form: “{verb} {subject} {corrected}”.",
        "현실과 다른 일을 가정할 때는 과거형을 써요. “{verb} {subject} {corrected}”처럼요.",
    ),
]
