"""Positions that need an -ing form."""

from malmun.ai.rules.english.error_classes.verb_pattern import (
    AMBIGUOUS_VERB,
    OBJECT_START,
    PLAIN_VERB,
)
from malmun.ai.rules.english.rule import Rule

RULES = [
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
            "first=~enjoy [watch|play|read|make|take|meet|eat|learn|listen|travel|spend] "
            "PLURAL|NOUN|to|with|new -> {original:gerund}",
            "hobby first=is [BASE&ACTIVITY_VERB|~collect] !STOP -> {original:gerund}",
            "first=~spend a? lot? of? much|more? time [to verb=BASE&ACTIVITY_VERB] "
            "-> {verb:gerund}",
            "SUBJECT ADVERB* first=~keep [to verb=forget|make|lose|get|think|try|go] "
            "-> {verb:gerund}",
            "SUBJECT|to|MODAL|NEGATIVE_DO&!RELATIVE_SUBJECT ADVERB* "
            "first=~enjoy|~avoid|~miss|~finish|~stop|~quit "
            "[CLEAR_VERB&!PAST|AUXILIARY|talk|drive] -> {original:gerund}",
            "first=~spend a|POSSESSIVE|the? lot|lots|most? of? POSSESSIVE|the|much|more? free? "
            "time|day|hours [CLEAR_VERB&!PAST|AUXILIARY] -> {original:gerund}",
            "is|it's|not|really first=worth [to verb=BASE] STOP -> {verb:gerund}",
            "to|MODAL|SUBJECT_MODAL first=keep [to verb=practice|study|learn|try|go|work|"
            "improve] -> {verb:gerund}",
            "first=~quit [to verb=smoke|drink] -> {verb:gerund}",
            "first=~spend too|so much|many time [to verb=BASE&ACTIVITY_VERB] -> {verb:gerund}",
            "first=~succeed [to verb=BASE&COMMON_VERB] -> in {verb:gerund}",
            "first=~insist [to verb=BASE&COMMON_VERB] -> on {verb:gerund}",
        ],
        "After “{first}”, use the -ing form: “{corrected}”.",
        "“{first}” 뒤에는 -ing형을 써요. “{corrected}”처럼요.",
        ambiguous_contexts=(
            # Without punctuation, thanks can follow: "we can stop thank you".
            "[thank]",
        ),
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
            "sorry|~apologize|~thank|thanks|responsible|famous|grateful you? first=for "
            "[CLEAR_VERB&!PAST] -> {original:gerund}",
            "how|what|~think first=about|of [go|eat|buy|take] to|out|DETERMINER|home "
            "-> {original:gerund}",
            "~think first=about|of [change|move|quit|study] jobs|to|my|abroad -> {original:gerund}",
            "instead|tired|afraid|sick first=of [go|stay|eat|wait|be|do] "
            "out|at|home|in|for|alone|DETERMINER -> {original:gerund}",
            "first=by|without|before|after [listen|watch|make] "
            "to|at|DETERMINER|tv|movies&!that|this -> {original:gerund}",
            "!DETERMINER|kind|sort|WH_WORD first=by|without|of "
            "[CLEAR_VERB&!PAST|hand|VARIABLE_NOUN|COUNT_NOUN] "
            "DETERMINER|OBJECT_PRONOUN|REFLEXIVE|PLURAL|home|inside|outside|out|at|to&!that -> "
            "{original:gerund}",
            "good|bad|useful|important|sorry|thanks|you|way|place first=for "
            "[CLEAR_VERB&!PAST|AUXILIARY|go] DETERMINER|OBJECT_PRONOUN|REFLEXIVE|PLURAL -> "
            "{original:gerund}",
            "~thank|thanks you? first=for [ask|share|tell|understand] BOUNDARY|me -> "
            "{original:gerund}",
            "first=by|without|about [play|watch|stay|wear|go|get|do|have|be] "
            "DETERMINER|PLURAL|home|out|at|to|SPORT|tv -> {original:gerund}",
            "tired|afraid|sick|instead|scared|way|risk|chance|idea|habit|fear first=of "
            "[CLEAR_VERB&!PAST|AUXILIARY] !STOP -> {original:gerund}",
            "BE|SUBJECT_BE|~get ADVERB|not? first=used to [CLEAR_VERB&!PAST|make|get|keep|do] "
            "at|home|masks|alone|inside|in -> {original:gerund}",
            "SUBJECT|NEGATIVE_DO ADVERB? ~feel first=like [go|eat|do|watch|stay] -> "
            "{original:gerund}",
            "first=before|after [graduate|swim|arrive|retire|wake|marry] BOUNDARY&!of|and|or "
            "-> {original:gerund}",
            "first=before|after|without [BASE&ACTIVITY_VERB|~see|~tell|~ask&!PAST|work|call] "
            "him|them|anyone|anybody|anything -> {original:gerund}",
            "good|bad first=at [CLEAR_VERB|make&!PAST] PLURAL|MASS -> {original:gerund}",
        ],
        "A verb after “{first}” takes the -ing form here: “{corrected}”.",
        "여기서 “{first}” 다음에 오는 동사는 -ing형으로 써요. “{corrected}”처럼요.",
        ambiguous_contexts=(
            # The error can be "for" in place of "to": "I learned how for plan a trip".
            "how for [BASE]",
            "~ask|~want|~need|~tell you for [BASE]",
            # Without punctuation, the word can be a noun: "without sleep your mind slows".
            "of|without [work|sleep|help|rest|love|change|experience|practice|exercise] "
            "DETERMINER|it",
        ),
    ),
    Rule(
        "gerund_subject",
        [
            "STOP [learn|study|speak] LANGUAGE is|was ADVERB|DEGREE|not* ADJECTIVE "
            "-> {original:gerund}",
            "STOP [watch|play|read|make|eat] PLURAL|SPORT|tv is|was ADVERB|DEGREE|not* "
            "ADJECTIVE|my -> {original:gerund}",
            "STOP|think|because [CLEAR_VERB&VERB_WHEN_BARE&!PAST|AUXILIARY|REPORTING_VERB|~tell|"
            "~ask|~see|~find|~look] to|at|with? a|an|the|my? NOUN|PLURAL|online|alone&!UNKNOWN "
            "is "
            "ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|my|a -> {original:gerund}",
            "STOP|think|because [shop|work|study] online|abroad|alone is -> {original:gerund}",
            "STOP [swim|cook|read|sing|learn|listen|speak|write] is ADVERB|DEGREE|so|not* "
            "COMMON_ADJECTIVE|fun|my -> {original:gerund}",
            "STOP [live|stay] in|with|at a|my? COMMON_ADJECTIVE? PLACE_NAME|NOUN|PLURAL is "
            "ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|fun -> {original:gerund}",
            "STOP [learn|make|meet|find|buy|have] a? COMMON_ADJECTIVE&!sure NOUN|PLURAL is "
            "ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|fun STOP|for|but|because -> {original:gerund}",
            "STOP [travel|live|eat] alone is -> {original:gerund}",
        ],
        "A verb that is the subject takes the -ing form: “{corrected}”.",
        "동사를 주어로 쓸 때는 -ing형으로 바꿔요. “{corrected}”처럼요.",
    ),
    Rule(
        "parallel_verbs",
        [
            "~like|~love|~enjoy|~prefer|~miss first=GERUND&COMMON_VERB COMPLEMENT&!VERB* and|or "
            "[VERB_WHEN_BARE&BASE&!PAST|AUXILIARY|~think|~know|~find|~feel|~try|~go|~spend] "
            "to|PLURAL|SPORT|tv !too|every|on -> {original:gerund}",
            "MODAL|SUBJECT_MODAL ADVERB? first=CLEAR_VERB&!be|GERUND_VERB|~go|~start|~stop|"
            "~spend|~try COMPLEMENT&!GERUND|PREPOSITION* and [GERUND&VERB_WHEN_BARE] "
            "DETERMINER|PLURAL|tv|fun|to -> {original:base}",
            "~want|~need|~like|~love to first=CLEAR_VERB&!be|GERUND_VERB|~go|~start|~stop|"
            "~spend|~try COMPLEMENT&!GERUND|PREPOSITION* and [GERUND&VERB_WHEN_BARE] "
            "DETERMINER|PLURAL|tv|fun|to -> {original:base}",
        ],
        "Verbs joined by “and” or “or” share one form: “{first}” and “{corrected}”.",
        "“and”나 “or”로 이은 동사는 형태를 맞춰요. “{first}”, “{corrected}”처럼요.",
    ),
]
