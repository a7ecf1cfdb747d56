"""Positions that need an infinitive."""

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
FINITE_USE = "SUBJECT|NEGATIVE_DO|you|would|SUBJECT_WOULD&!RELATIVE_SUBJECT ADVERB*"
TO_VERB = "~want|~need|~decide|~plan|~hope|~try|~promise|~forget|~learn|~choose|~tend&!GERUND"
# After these, "for" takes an -ing form and gives no purpose.
GERUND_HEAD = (
    "thanks|you|me|him|her|them|us|sorry|~apologize|apology|responsible|famous|grateful|good|bad|"
    "useful"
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
            "is|was|it's|be|i'm ADVERB|DEGREE|so|not* "
            "first=good|nice|great|happy|glad|better|possible|impossible|safe|necessary to "
            "[GERUND&COMMON_VERB&!NOUN|ADJECTIVE] -> {original:base}",
            "~go first=out|outside to [GERUND&VERB_WHEN_BARE] -> {original:base}",
            "in first=order to [GERUND|PAST&COMMON_VERB&!BASE] -> {original:base}",
            "HAVE more|no|much|free? first=time to [GERUND&COMMON_VERB] -> {original:base}",
            "can't first=wait to [GERUND&COMMON_VERB] -> {original:base}",
            "SUBJECT first=~start|~begin|~continue to [GERUND&COMMON_VERB] -> {original:base}",
            "BE|SUBJECT_BE ADVERB|not? first=going to [moving|buying|visiting|getting|taking|"
            "staying|having|making|going|seeing|starting] PREPOSITION|DETERMINER|married|home "
            "-> {original:base}",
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
            f"{FINITE_USE} first=~try [stay|cook] at|every|home|hard -> to {{original}}",
            "can't first=wait [see|go|meet|try|visit|watch|hear] -> to {original}",
            "is|was|it's ADVERB|DEGREE|so|not* first=difficult|hard|easy|important|impossible "
            "[find|get|learn|understand|meet|make|see|be|keep|know|speak|eat|go] "
            "!BOUNDARY|AUXILIARY -> to {original}",
            "HAVE enough|no|more? first=time [go|eat|see|meet|do|learn|finish|cook] "
            "!AUXILIARY|by -> to {original}",
            "is|was|it's ADVERB|DEGREE|so|not* first=difficult|hard|easy|important [for "
            "verb=BASE&ACTIVITY_VERB&!work|sleep] DETERMINER -> to {verb}",
            f"{FINITE_USE} first={TO_VERB} [CLEAR_VERB&!PAST] !NOUN|PLURAL -> to {{original}}",
            f"{FINITE_USE} first=~want|~need|~try|~decide [CLEAR_VERB&!PAST|say|pay] -> to "
            "{original}",
            "would|SUBJECT_WOULD ADVERB? first=like|love|prefer [CLEAR_VERB|order|book|travel] "
            "!PLURAL -> to {original}",
            f"{FINITE_USE} first=~want|~need|~try "
            "[travel|work|study|exercise] around|abroad|hard|every -> to "
            "{original}",
            "SUBJECT|NEGATIVE_DO&!RELATIVE_SUBJECT ADVERB* first=have|has|had "
            "[go|stay|do|wear|take|keep|wait|pay|buy|be] "
            "at|home|to|in|for|careful|COUNT_NOUNS|a|the -> to {original}",
            "is|was|it's|be|i'm|am ADVERB|DEGREE|so|not* "
            "first=good|nice|great|happy|glad|important|hard|difficult|easy|easier|better|"
            "necessary|possible|impossible|safe|safer|dangerous "
            "[CLEAR_VERB&!PAST|look|play|talk|walk|run|drive|cook|watch|buy|pay] "
            "!BOUNDARY|AUXILIARY -> to {original}",
            "STOP first=nice|glad|good [meet|hear|know] you|that -> to {original}",
            "~know|~learn|~teach|~show me|us? first=how [CLEAR_VERB&!PAST|AUXILIARY|come] -> to "
            "{original}",
            "SUBJECT&i|we|he|she|they first=used [CLEAR_VERB&!PAST|make] !NOUN|PLURAL -> to "
            "{original}",
            "HAVE enough|no|more|much|free? first=time|chance [CLEAR_VERB&!PAST] !AUXILIARY|by "
            "-> to {original}",
            "SUBJECT ADVERB? first=~want|~allow|~force|~encourage me|him|them|us "
            "[CLEAR_VERB|study|work|save&!PAST] -> to {original}",
            "HAVE enough|no|more|much|free? first=time [read] BOUNDARY|PLURAL -> to read",
            "HAVE|there's|is first=nothing|something|anything [do|eat|say|watch] STOP -> to "
            "{original}",
            "first=something|nothing|anything|place|things|time [for "
            "verb=do|live|watch|say|visit|cook|read] STOP -> to {verb}",
            "BE|SUBJECT_BE first=coming [visit|see|meet] OBJECT_PRONOUN|POSSESSIVE "
            "-> to {original}",
            "would|i'd first=like [knowing|asking|introducing|applying|ordering] "
            "-> to {original:base}",
            "NEGATIVE_DO first=allow|want me|him|them|us [CLEAR_VERB&!PAST] -> to {original}",
            "is|was|it's ADVERB|DEGREE|so|not* first=difficult|hard|easy|impossible "
            "[live|concentrate|focus|choose|decide|say|explain|sleep|study|remember] BOUNDARY "
            "-> to {original}",
            "SUBJECT first=~want [that person=i verb=BASE] -> me to {verb}",
            "am|is|was|i'm|we're ADVERB|not? first=willing|supposed|eager|allowed "
            "[CLEAR_VERB&!PAST] -> to {original}",
            "POSSESSIVE first=dream|goal is [CLEAR_VERB|travel|live|study|open&!PAST|AUXILIARY] "
            "DETERMINER|to|around|in|abroad -> to {original}",
            f"{FINITE_USE} first=~want|~need|~decide|~try [quit|lose|save|change|start|stop] "
            "GERUND|POSSESSIVE|weight|money -> to {original}",
            "SUBJECT first=asked|told me|him|them|us [help|call|check|meet] "
            "him|her|them|POSSESSIVE -> to {original}",
        ],
        "After “{first}”, the next verb takes “to”: “{corrected}”.",
        "“{first}” 다음에 오는 동사는 to부정사로 써요. “{corrected}”처럼요.",
        ambiguous_contexts=(
            # Without punctuation, the verb can start a command: "it is safe go ahead".
            "[go] ahead",
            "many|much SUBJECT_PRONOUN ~want|~need [BASE]",
            "you think is ADJECTIVE|COMPARATIVE [BASE]",
        ),
    ),
    Rule(
        "infinitive_or_gerund",
        [
            f"{FINITE_USE} first=~like|~love|~prefer|~start|~hate&!GERUND [CLEAR_VERB&!PAST] "
            "-> to {original} -> {original:gerund}",
        ],
        "After “{first}”, say “{corrected}” or “{original:gerund}”.",
        "“{first}” 뒤에는 “{corrected}” 또는 “{original:gerund}” 형태를 써요.",
        is_doubtful=True,
    ),
    Rule(
        "bare_infinitive",
        [
            "first=~let|~make me|him|her|us|them|you [to verb=BASE&COMMON_VERB&!PARTICIPLE] "
            "-> {verb}",
            "first=let's [to verb=BASE] -> {verb}",
            "first=~let|~make me|him|us|them "
            "[cried|laughed|felt|feeling|goes|went|knows|crying|laughing] -> {original:base}",
            "first=~help me|us|him|them [GERUND&COMMON_VERB&!NOUN|ADJECTIVE] -> {original:base}",
            "first=~make|~let me|us|him|them [THIRD_PERSON|GERUND&~feel|~think|~laugh|~cry|"
            "~want|~know] -> {original:base}",
            "SUBJECT first=~hope you [to verb=BASE] -> {verb}",
            "first=~let|~make me|him|us|them [to verb=BASE&!PARTICIPLE|ADJECTIVE] "
            "DETERMINER|OBJECT_PRONOUN -> {verb}",
        ],
        "After “{first}”, use the plain verb without “to”: “{corrected}”.",
        "“{first}” 뒤에는 “to” 없이 동사 원형을 써요. “{corrected}”처럼요.",
    ),
    Rule(
        "purpose",
        [
            f"!{GERUND_HEAD} [for verb=buy|learn|eat|see|meet|improve|get|make|go|relax] "
            "!and|or|AUXILIARY -> to {verb}",
            f"NOMINAL|it|here|there&!{GERUND_HEAD} "
            "[for verb=save|earn|spend|find|take|visit|watch|pay|play] "
            "money|DETERMINER|LANGUAGE|SPORT|OBJECT_PRONOUN|tv&!that|this|every|each|it|you "
            "-> to {verb}",
            "MOTION_VERB COMPLEMENT* [for to] verb=BASE&COMMON_VERB -> to",
            "MOTION_VERB here|there|to PLACE_NAME? [for verb=study] LANGUAGE -> to study",
            "NOMINAL|it|here|there [for verb=practice|study] LANGUAGE -> to {verb}",
            f"NOMINAL|it|here|there&!{GERUND_HEAD} [for verb=CLEAR_VERB&!PAST|NOUN|ADJECTIVE|be] "
            "PREPOSITION|DETERMINER|OBJECT_PRONOUN|STOP -> to {verb}",
        ],
        "To give a purpose, use “to” with the plain verb: “to {verb}”.",
        "목적을 말할 때는 “to”와 동사 원형을 써요. “to {verb}”처럼요.",
    ),
    Rule(
        "suggest",
        [
            "first=~suggest [person=me|us|him|her|them to] verb=BASE&COMMON_VERB "
            "-> that {person:nominative}",
        ],
        "“{first}” takes no person with “to”. Say “{first} {corrected} {verb}”.",
        "“{first}” 뒤에는 “사람 + to”를 쓰지 않아요. “{first} {corrected} {verb}”처럼 말해요.",
    ),
]
