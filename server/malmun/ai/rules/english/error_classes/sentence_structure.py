"""Missing subjects, misplaced words and double negatives."""

from malmun.ai.rules.english.rule import Rule

PREDICATE = "ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|better|fun|a|an"
# A main clause, in which no earlier noun or question word can be the verb's object.
MAIN_SUBJECT = "STOP|OPENER|but|and COMMA? i|i've|i'll|i'd|we"

RULES = [
    Rule(
        "missing_subject",
        [
            "BREAK|CONJUNCTION|OPENER FIRST_PERSON_SUBJECT think [is] ADVERB|DEGREE|so|not* "
            "COMMON_ADJECTIVE|better|a COMPLEMENT* BREAK|CONJUNCTION -> it's",
            "because [is] ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|better|a -> it's",
            "because [was] ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|better|a -> it was",
            "STOP [is] ADVERB|DEGREE|so+ COMMON_ADJECTIVE|better BOUNDARY|that -> it's",
            "STOP [am] ADVERB|DEGREE|so|not* GERUND|COMMON_ADJECTIVE -> I'm",
            "BREAK so [is] ADVERB|DEGREE|so|not+ COMMON_ADJECTIVE BOUNDARY -> it's",
            "because [am] ADVERB|not* GERUND|COMMON_ADJECTIVE|a|home|at -> I'm",
            "STOP yes|no|yeah COMMA? [is] ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|a COMPLEMENT* "
            "STOP&!QUESTION_MARK -> it's",
            "BREAK|CONJUNCTION|OPENER FIRST_PERSON_SUBJECT think [was] the|a|really|very|so "
            "COMPLEMENT* BREAK|CONJUNCTION -> it was",
            "BREAK|CONJUNCTION|OPENER FIRST_PERSON_SUBJECT think|believe [is] ADVERB|not? "
            "possible|necessary|important|better to -> it's",
            "BREAK for me COMMA? [is] ADVERB|DEGREE|so|not* COMMON_ADJECTIVE|better -> it's",
            "STOP in|of fact|course COMMA? [is] a|an|DEGREE|ADVERB -> it's",
            "STOP [is] ADVERB|not? a|an|COMMON_ADJECTIVE|better COMPLEMENT* STOP&!QUESTION_END "
            "-> it's",
            "yes|yeah|no COMMA? [am] not? GERUND|COMMON_ADJECTIVE -> I'm",
            "BREAK|CONJUNCTION|OPENER FIRST_PERSON_SUBJECT ADVERB|don't? "
            f"think|guess|know|believe|agree|hope [is] {PREDICATE} -> it's",
            "BREAK|but|and sometimes|maybe|actually|honestly|also|usually|well|unfortunately|"
            f"personally|definitely COMMA? [is] {PREDICATE} COMPLEMENT* "
            "BREAK|CONJUNCTION&!QUESTION_MARK -> it's",
            f"if|although [is] {PREDICATE} -> it's",
            f"BREAK|it cause [is] {PREDICATE} -> it's",
            "when [is] DEGREE? cold|hot|sunny|possible|necessary|raining -> it's",
            f"STOP|COMMA but [is] {PREDICATE} COMPLEMENT* STOP&!QUESTION_MARK -> it's",
            f"SUBJECT&i|we ADVERB? ~like|~love it COMMA [is] {PREDICATE} COMPLEMENT* "
            "STOP&!QUESTION_MARK -> it's",
            "i|we PAST it COMMA? and|but [was] DEGREE|so|really? "
            "amazing|great|awesome|good|boring|delicious|fun|terrible STOP -> it was",
            "STOP|that|now|today|think|when|if|sometimes|actually|so [am] ADVERB|DEGREE|so|not* "
            "GERUND|COMMON_ADJECTIVE|home|a -> I'm",
            "STOP [was] ADVERB|DEGREE|so+ COMMON_ADJECTIVE BREAK|CONJUNCTION&!QUESTION_MARK -> "
            "it was",
            "STOP yes|no|yeah COMMA? [is] ADVERB|DEGREE|so|not+ COMMON_ADJECTIVE|better|fun "
            "to|for|when|because|but|COMMA -> it's",
            "BREAK|CONJUNCTION|OPENER FIRST_PERSON_SUBJECT ADVERB|don't? think|guess|believe "
            "[is] ADVERB|DEGREE|so|not* ADJECTIVE to|because -> it's",
            "because|and|but [is] raining|snowing -> it's",
            "because [is] online|near|close|too|free|far -> it's",
            "STOP [is] possible|okay|ok to|if COMPLEMENT|SUBJECT* QUESTION_MARK -> is it",
            "STOP [is] about a|an COMMON_ADJECTIVE* PERSON_NOUN|family who|that -> it's",
        ],
        "An English sentence needs a subject: “{corrected}”, not just “{original}”.",
        "영어 문장에는 주어가 꼭 필요해요. “{original}” 대신 “{corrected}”처럼 말해요.",
        ambiguous_contexts=(
            # Without punctuation, the words can be a question: "but is a car necessary".
            "[is] a|an NOUN&!ADJECTIVE COMMON_ADJECTIVE|COMPARATIVE",
            # The verb can share the first clause's subject: "It is cheap, but is very small".
            "is|it's|THIRD_PERSON COMPLEMENT* COMMA? but|so [is]",
        ),
    ),
    Rule(
        "double_negative",
        [
            "SUBJECT NEGATIVE_DO|can't|couldn't BASE&COMMON_VERB&!say|mean|think|do|believe "
            "[nothing|nobody|nowhere] BOUNDARY -> {original:negative_polarity}",
            "SUBJECT NEGATIVE_DO have|need|want [no] NOUN|PLURAL -> any",
        ],
        "The verb is already negative, so use “{corrected}”, not “{original}”.",
        "동사가 이미 부정형이라서 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "degree",
        [
            "SUBJECT [very verb=like|love|want|enjoy|miss|likes|liked|enjoyed] -> really {verb}",
            "BE|SUBJECT_BE [degree=too|so much verb=COMMON_ADJECTIVE&!NOUN|different] STOP|to "
            "-> {degree} {verb}",
            "[a so verb=COMMON_ADJECTIVE] NOUN&PHRASE_END -> such {verb:article} {verb}",
        ],
        "“{original}” doesn't work in English. To make “{verb}” stronger, say “{corrected}”.",
        "“{original}” 표현은 어색해요. 강조하려면 “{corrected}”처럼 말해요.",
    ),
    Rule(
        "quantifier",
        [
            "[most of] noun=PERSON_NOUNS|koreans|americans&PHRASE_END -> most",
            "[almost] noun=PERSON_NOUNS|koreans|americans -> most",
            "[almost] LANGUAGE|young|old noun=PERSON_NOUNS -> most",
        ],
        "For the majority of a group, say “most {noun}”.",
        "대부분을 뜻할 때는 “most {noun}”처럼 말해요.",
        ambiguous_contexts=(
            # With a modifier, "most of the people in my office" is as plausible.
            "[most of] PLURAL in|at|from|who|that|here|there",
        ),
    ),
    Rule(
        "age",
        [
            "SUBJECT&i [have number=NUMBER+ years old] -> am {number} years old",
            "SUBJECT&he|she [has number=NUMBER+ years old] -> is {number} years old",
            "SUBJECT&i [have number=NUMBER+ years] COMMA? and? i|i'm live|from "
            "-> am {number} years old",
            "SUBJECT&RELATIVE_NOUN [has number=NUMBER+ years old] -> is {number} years old",
            "SUBJECT&RELATIVE_NOUN [has number=NUMBER+ years] COMMA? and? he|she|he's|she's "
            "-> is {number} years old",
        ],
        "Age uses “be”, not “have”: “{corrected}”.",
        "나이는 “have”가 아니라 be동사로 말해요. “{corrected}”처럼요.",
    ),
    Rule(
        "missing_object",
        [
            "STOP|COMMA|OPENER|but i ADVERB|don't|didn't* "
            "[verb=~like|~love|~enjoy|~hate|~recommend&!GERUND] very|so much STOP -> {verb} it",
            "STOP|but i ADVERB|don't|didn't+ [verb=~like|~love|~enjoy|~hate&!GERUND] STOP "
            "-> {verb} it",
            "STOP|COMMA|OPENER|and do|did you [verb=like|enjoy] QUESTION_MARK -> {verb} it",
            f"{MAIN_SUBJECT} ADVERB* [verb=~like|~love|~enjoy&!GERUND] a lot "
            "STOP|COMMA|because -> {verb} it",
            f"{MAIN_SUBJECT} have|haven't|not|ADVERB+ [verb=seen|watched] yet|before? STOP -> "
            "{verb} it",
            f"{MAIN_SUBJECT} have|haven't|not|ADVERB+ heard [verb=of|about] STOP -> {{verb}} it",
            f"{MAIN_SUBJECT} will|would|ADVERB* [verb=recommend|enjoy|appreciate|deserve] STOP "
            "-> {verb} it",
            f"{MAIN_SUBJECT} will|ADVERB* [verb=watch|watched] "
            "later|soon|twice|again|yesterday STOP -> {verb} it",
            "STOP|COMMA|and have you ever|already? [verb=seen|watched] QUESTION_MARK -> {verb} it",
            "STOP|COMMA|and what do you think [verb=about|of] QUESTION_MARK -> {verb} it",
            "think|hope|sure you|you'll will|would? [verb=like|love|enjoy] STOP -> {verb} it",
            "STOP|COMMA never heard [verb=of|about] STOP -> {verb} it",
            "SUBJECT&i|we&CLAUSE_START ADVERB* [verb=enjoyed] a lot STOP -> enjoyed it",
            "STOP|but|and|so it is|was ADVERB|not* [verb=worth] STOP -> worth it",
            "STOP|but|and|so it's ADVERB|not* [verb=worth] STOP -> worth it",
            "i think GERUND|it COMPLEMENT* is|was ADVERB|not* [verb=worth] STOP -> worth it",
        ],
        "“{verb}” needs an object: “{corrected}”.",
        "“{verb}” 뒤에는 목적어가 필요해요. “{corrected}”처럼요.",
    ),
    Rule(
        "adverb_position",
        [
            "SUBJECT&SUBJECT_PRONOUN [verb=BASE|THIRD_PERSON&ACTIVITY_VERB|~like&!AUXILIARY "
            "adverb=always|usually|never] DETERMINER|to|NOMINAL -> {adverb} {verb}",
            "SUBJECT&SUBJECT_PRONOUN [verb=like|love|likes|loves adverb=also] "
            "DETERMINER|to|NOMINAL -> {adverb} {verb}",
            "SUBJECT [verb=like|love|likes|loves very|so much "
            "object=NOUN|PLURAL|PLACE_NAME|it&PHRASE_END&!GERUND] STOP -> {verb} {object} very "
            "much",
            "SUBJECT&SUBJECT_PRONOUN [verb=visit|watch|eat|drink|buy|play|read|use "
            "adverb=often|sometimes] PLURAL|MASS|SPORT|POSSESSIVE -> {adverb} {verb}",
            "SUPERLATIVE NOUN that? i [adverb=ever verb=have] PARTICIPLE -> have ever",
            "~pick|~wake|~cheer [particle=up object=me|him|them|us] BOUNDARY -> {object} up",
            "~try [particle=on object=it|them] STOP -> {object} on",
            "SUBJECT BE not? [enough adjective=COMMON_ADJECTIVE] to|for|STOP -> {adjective} enough",
            "i'm|it's|he's|she's not? [enough adjective=COMMON_ADJECTIVE] to|for|STOP "
            "-> {adjective} enough",
            "~throw|~turn|~drop [particle=away|off object=it|them|me] STOP -> {object} {particle}",
            "SUBJECT&SUBJECT_PRONOUN [verb=go|goes|come|comes adverb=always|usually] "
            "there|here|home -> {adverb} {verb}",
        ],
        "These words are in the wrong order. Say “{corrected}”, not “{original}”.",
        "어순이 어색해요. “{original}” 대신 “{corrected}” 순서로 말해요.",
    ),
    Rule(
        "other_word",
        [
            "each [others] BOUNDARY -> other",
            "HAVE|~want|~need [other] question|one|chance STOP -> another",
            "let me introduce [me] STOP -> myself",
            "SUBJECT&i see [me] as|working|in -> myself",
            "POSSESSIVE LANGUAGE|pronunciation is not? DEGREE|so? [well] "
            "STOP|CONJUNCTION|COMMA|enough -> good",
            "~fall [sleep] BOUNDARY -> asleep",
        ],
        "The form here is “{corrected}”, not “{original}”.",
        "여기서는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "negative_addition",
        [
            "BREAK|CONJUNCTION i NEGATIVE_DO|can't|haven't COMPLEMENT&!to+ [too] STOP -> either",
        ],
        "After a negative verb, “also” is “{corrected}”, not “{original}”.",
        "부정문에서 “역시”는 “{original}” 대신 “{corrected}”로 말해요.",
    ),
    Rule(
        "negative_subject",
        [
            "subject=nobody|nothing&CLAUSE_START [don't|doesn't verb=BASE] -> {verb:third_person}",
            "subject=nobody|nothing&CLAUSE_START [didn't verb=BASE] -> {verb:past}",
        ],
        "“{subject}” is already negative, so the verb is “{corrected}”.",
        "“{subject}”에 이미 부정의 뜻이 있어서 동사는 “{corrected}” 형태로 써요.",
    ),
    Rule(
        "redundant_word",
        [
            "STOP|COMMA even? although|though SUBJECT|CONTRACTION|DETERMINER "
            "COMPLEMENT|SUBJECT|AUXILIARY|VERB+ COMMA? [word=but "
            "subject=SUBJECT_PRONOUN|CONTRACTION] -> {subject}",
            "NEGATIVE_DO [verb=think word=so] that SUBJECT_PRONOUN|CONTRACTION -> think",
            "SUBJECT&i [verb=feel|felt word=myself] ADVERB|DEGREE|much|so* "
            "better|good|bad|tired|happy|sad|comfortable|lonely|sick BOUNDARY -> {verb}",
            "the|POSSESSIVE&CLAUSE_START GENERIC|ORDER_ITEM|food|phone|shoes|clothes|car "
            "that|which i|we [verb=bought|watched|read|ordered|ate|saw|made|lost word=it|them] "
            "-> {verb}",
            "SUBJECT came|moved|started|arrived|graduated COMPLEMENT&!PARTICIPLE|GERUND* "
            "[word=since|before amount=NUMBER] TIME_UNITS ago -> {amount}",
            "[word=in all] over|around the world -> all",
        ],
        "This sentence is complete without “{word}”, so leave it out.",
        "이 문장에서는 “{word}” 없이 말해요.",
    ),
]
