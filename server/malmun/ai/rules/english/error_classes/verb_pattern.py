"""The choice between an infinitive and an -ing form."""

from malmun.ai.rules.english.rule import Rule

PLAIN_VERB = "BASE&COMMON_VERB&!NOUN|ADJECTIVE|PAST"
# Verbs that are also nouns read as verbs before an object or a direction.
AMBIGUOUS_VERB = (
    "BASE&ACTIVITY_VERB|~order|~book|~change|~check|~return|~pay|~have|~ask&!PAST|work|sleep"
)
OBJECT_START = (
    "DETERMINER|OBJECT_PRONOUN|PLACE_NAME|LANGUAGE|SPORT|tv|movies|games|home|abroad|"
    "shopping&!that|every"
)
FINITE_USE = "SUBJECT|NEGATIVE_DO|you|would|SUBJECT_WOULD ADVERB*"
TO_VERB = (
    "~want|~need|~decide|~plan|~hope|~try|~promise|~forget|~like|~love|~prefer|~learn|"
    "~start&!GERUND"
)

RULES = [
    Rule(
        "after_to",
        [
            "first=INFINITIVE_VERB|HAVE|able|how&!~prefer|~agree to "
            "[PAST|THIRD_PERSON&COMMON_VERB&!BASE] -> {original:base}",
            "first=INFINITIVE_VERB|HAVE|able|how|hard|easy|difficult&!~prefer|~agree|~tend|"
            "~offer to [GERUND&COMMON_VERB] -> {original:base}",
            "first=going to [PAST|THIRD_PERSON&COMMON_VERB&!BASE|PLURAL|ADJECTIVE] "
            "-> {original:base}",
            "SUBJECT first=used to [PAST|GERUND&COMMON_VERB&!BASE] -> {original:base}",
            "first=nice|glad|happy to [meeting|met|seeing|saw] you -> {original:base}",
            "SUBJECT ADVERB* first=~love|~like|~want|~need to [GERUND&!COUNT_NOUN] "
            "-> {original:base}",
            "first=there|here|hard|easy|difficult|me|time to "
            "[went|bought|ate|saw|met|took|came|got|studied] -> {original:base}",
        ],
        "After “{first} to”, use the plain verb “{corrected}”.",
        "“{first} to” 뒤에는 동사 원형 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "missing_to",
        [
            f"{FINITE_USE} first={TO_VERB} [{PLAIN_VERB}] -> to {{original}}",
            f"{FINITE_USE} first={TO_VERB} [be|go|buy|take|make|have|do|get] -> to {{original}}",
            f"{FINITE_USE} first={TO_VERB} [{AMBIGUOUS_VERB}] {OBJECT_START} -> to {{original}}",
            f"{FINITE_USE} first=~want|~decide|~need [talk|listen|speak] to|with -> to "
            "{original}",
            f"{FINITE_USE} first=~want|~decide|~hope "
            "[talk|stay|travel|work|study|live|walk|check] PREPOSITION|here|there&!that -> to "
            "{original}",
            f"BE|SUBJECT_BE first=going|planning|trying|able [{PLAIN_VERB}] -> to {{original}}",
            f"BE|SUBJECT_BE first=going|planning|trying|able [{AMBIGUOUS_VERB}] {OBJECT_START} "
            "-> to {original}",
            f"SUBJECT first=~want|~ask|~allow|~advise me|you|him|them|us [{PLAIN_VERB}] -> to "
            "{original}",
            "SUBJECT first=told me|him|them|us [come|go|wait|bring|call|take|study] !PLURAL "
            "-> to {original}",
            "first=~want|~decide|~hope|~promise|~refuse&!GERUND [GERUND&ACTIVITY_VERB&!NOUN] "
            "BOUNDARY|DETERMINER|OBJECT_PRONOUN -> to {original:base}",
            "first=~want|~decide|~hope|~promise|~refuse&!GERUND "
            "[going|buying|eating|studying|learning|visiting|becoming|seeing|taking] -> to "
            "{original:base}",
            "would|i'd first=like [GERUND&ACTIVITY_VERB|ordering|booking] a|an|some -> to "
            "{original:base}",
            "SUBJECT&SUBJECT_PRONOUN first=have|has [go] now|home -> to {original}",
            "SUBJECT first=~want [that person=you] BASE -> you to",
            "SUBJECT first=~want [that person=he|she|they|we verb=BASE|THIRD_PERSON] "
            "-> {person:object} to {verb:base}",
            f"{FINITE_USE} first=~prefer|~try|~start [stay|cook] at|every|home|hard -> to "
            "{original}",
            "can't first=wait [see|go|meet|try|visit|watch|hear] -> to {original}",
            "is|was|it's ADVERB|DEGREE|so|not* first=difficult|hard|easy|important|impossible "
            "[find|get|learn|understand|meet|make|see|be|keep|know|speak|eat|go] "
            "!BOUNDARY|AUXILIARY -> to {original}",
            "HAVE enough|no|more? first=time [go|eat|see|meet|do|learn|finish|cook] "
            "!AUXILIARY|by -> to {original}",
            "is|was|it's ADVERB|DEGREE|so|not* first=difficult|hard|easy|important [for "
            "verb=BASE&ACTIVITY_VERB&!work|sleep] DETERMINER -> to {verb}",
        ],
        "After “{first}”, the next verb takes “to”: “{corrected}”.",
        "“{first}” 다음에 오는 동사는 to부정사로 써요. “{corrected}”처럼요.",
    ),
    Rule(
        "gerund_after_verb",
        [
            "first=~enjoy|~avoid|~dislike&!PARTICIPLE [to verb=BASE] -> {verb:gerund}",
            "SUBJECT ADVERB* first=GERUND_VERB&!~quit|~practice|~keep [to verb=BASE&COMMON_VERB] "
            "-> {verb:gerund}",
            "NEGATIVE_DO|you first=mind [to verb=BASE] -> {verb:gerund}",
            "~give first=up [to verb=smoke|study|learn|drink] -> {verb:gerund}",
            f"first=~enjoy|~finish|~avoid|~keep|~stop&!GERUND [{PLAIN_VERB}] "
            "-> {original:gerund}",
            f"first=~enjoy|~finish|~avoid&!GERUND [{AMBIGUOUS_VERB}] {OBJECT_START} "
            "-> {original:gerund}",
            "first=~enjoy [cook|swim|read|listen|sing|go|hike|run] -> {original:gerund}",
            "NEGATIVE_DO|you first=mind [open|close|wait|help|take|tell|move] -> {original:gerund}",
            "first=~go [to verb=shopping|swimming|hiking|camping|fishing|skiing|jogging|"
            "sightseeing&PHRASE_END] -> {verb}",
            "SUBJECT ADVERB* first=~miss [to verb=BASE&ACTIVITY_VERB] -> {verb:gerund}",
            "SUBJECT ADVERB* first=~miss [go|eat|see|be|meet] -> {original:gerund}",
            "first=~go [for verb=shopping|swimming|hiking|camping|fishing] BOUNDARY -> {verb}",
            "first=~enjoy [watch|play|read|make|take|meet|eat|learn|listen|talk|travel|spend] "
            "PLURAL|NOUN|to|with|new -> {original:gerund}",
            "hobby first=is [BASE&ACTIVITY_VERB|~collect] !STOP -> {original:gerund}",
            "first=~spend a? lot? of? much|more? time [to verb=BASE&ACTIVITY_VERB] "
            "-> {verb:gerund}",
            "SUBJECT ADVERB* first=~keep [to verb=forget|make|lose|get|think|try|go] "
            "-> {verb:gerund}",
        ],
        "After “{first}”, use the -ing form: “{corrected}”.",
        "“{first}” 뒤에는 -ing형을 써요. “{corrected}”처럼요.",
    ),
    Rule(
        "gerund_after_preposition",
        [
            "~look first=forward to [BASE&COMMON_VERB&!NOUN] -> {original:gerund}",
            f"~look first=forward to [BASE&COMMON_VERB] {OBJECT_START} -> {{original:gerund}}",
            "~look first=forward to [work|talk|go] with|to -> {original:gerund}",
            "BE|i'm|~get first=used to [wake|get|live|eat|drive|speak] "
            "up|in|alone|early|spicy|on|LANGUAGE -> {original:gerund}",
            "good|bad|interested|afraid|tired|instead|~think|~thank|thanks|sorry|how|what you? "
            "first=at|in|of|about|for [BASE&ACTIVITY_VERB|~help|~invite&!NOUN|PARTICIPLE|live] "
            "-> {original:gerund}",
            "good|bad|interested|afraid|instead|~think|~thank|thanks|sorry|how you? "
            f"first=at|in|of|about|for [BASE&ACTIVITY_VERB|~help|~invite&!work] {OBJECT_START} "
            "-> {original:gerund}",
            "good|bad first=at [cook|swim|sing|draw|drive] BOUNDARY -> {original:gerund}",
            "~thank|thanks you? first=for [come|wait|listen] -> {original:gerund}",
            "first=before|after|without [go|eat|take|finish|say|ask] !STOP|ahead "
            "-> {original:gerund}",
            "sorry|~apologize|~thank|thanks you? first=for [be] -> being",
            "how|what|~think first=about|of [go|eat|buy|take] to|out|DETERMINER|home "
            "-> {original:gerund}",
            "~think first=about|of [change|move|quit|study] jobs|to|my|abroad -> {original:gerund}",
            "instead|tired|afraid|sick first=of [go|stay|eat|wait|be|do] "
            "out|at|home|in|for|alone|DETERMINER -> {original:gerund}",
            "first=by|without|before|after [listen|watch|make] "
            "to|at|DETERMINER|tv|movies&!that|this -> {original:gerund}",
        ],
        "A verb after “{first}” takes the -ing form here: “{corrected}”.",
        "여기서 “{first}” 다음에 오는 동사는 -ing형으로 써요. “{corrected}”처럼요.",
    ),
    Rule(
        "bare_infinitive",
        [
            "first=~let|~make me|him|her|us|them|you [to verb=BASE&COMMON_VERB&!PARTICIPLE] "
            "-> {verb}",
            "first=let's [to verb=BASE] -> {verb}",
            "first=~let|~make me|him|us|them "
            "[cried|laughed|felt|feeling|goes|went|knows|crying|laughing] -> {original:base}",
        ],
        "After “{first}”, use the plain verb without “to”: “{corrected}”.",
        "“{first}” 뒤에는 “to” 없이 동사 원형을 써요. “{corrected}”처럼요.",
    ),
    Rule(
        "purpose",
        [
            "[for verb=buy|learn|eat|see|meet|improve|get|make|go|relax] !and|or|AUXILIARY -> to "
            "{verb}",
            "MOTION_VERB COMPLEMENT* [for to] verb=BASE&COMMON_VERB -> to",
            "MOTION_VERB here|there|to PLACE_NAME? [for verb=study] LANGUAGE -> to study",
        ],
        "To give a purpose, use “to” with the plain verb: “to {verb}”.",
        "목적을 말할 때는 “to”와 동사 원형을 써요. “to {verb}”처럼요.",
    ),
    Rule(
        "gerund_subject",
        [
            "STOP [learn|study|speak] object=LANGUAGE is|was ADVERB|DEGREE|not* ADJECTIVE "
            "-> {original:gerund}",
            "STOP [watch|play|read|make|eat] object=PLURAL|SPORT|tv is|was ADVERB|DEGREE|not* "
            "ADJECTIVE|my -> {original:gerund}",
        ],
        "A verb that is the subject takes the -ing form: “{corrected} {object}”.",
        "동사를 주어로 쓸 때는 -ing형으로 바꿔요. “{corrected} {object}”처럼요.",
    ),
]
