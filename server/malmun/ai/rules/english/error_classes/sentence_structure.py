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
            f"if|although|cause [is] {PREDICATE} -> it's",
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
        ],
        "An English sentence needs a subject before “{original}”: “{corrected}”.",
        "영어 문장에는 “{original}” 앞에 주어가 꼭 필요해요. “{corrected}”처럼요.",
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
        ],
        "“{original}” doesn't work in English. To make “{verb}” stronger, say “{corrected}”.",
        "“{original}” 표현은 어색해요. 강조하려면 “{corrected}”처럼 말해요.",
    ),
    Rule(
        "quantifier",
        [
            "[most of] noun=PERSON_NOUNS|koreans|americans&PHRASE_END -> most",
            "[almost] noun=PERSON_NOUNS|koreans|americans -> most",
        ],
        "For the majority of a group, say “most {noun}”.",
        "대부분을 뜻할 때는 “most {noun}”처럼 말해요.",
    ),
    Rule(
        "age",
        [
            "SUBJECT&i [have number=NUMBER+ years old] -> am {number} years old",
            "SUBJECT&he|she [has number=NUMBER+ years old] -> is {number} years old",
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
        ],
        "The adverb is in the wrong position. Say “{corrected}”, not “{original}”.",
        "부사의 위치가 어색해요. “{original}” 대신 “{corrected}” 순서로 말해요.",
    ),
    Rule(
        "repeated_subject",
        [
            "STOP POSSESSIVE|the subject=COUNT_NOUN|VARIABLE_NOUN|MASS|SINGULAR_ONLY [it's] "
            "about|ADVERB|DEGREE|COMMON_ADJECTIVE COMPLEMENT* STOP -> is",
            "STOP|because|think POSSESSIVE|the ADJECTIVE+ "
            "subject=COUNT_NOUN|VARIABLE_NOUN|MASS|SINGULAR_ONLY&!thing|day|time|way|reason "
            "[it's] -> is",
        ],
        "“{subject}” is already the subject, so say “is”, not “it’s”.",
        "이미 주어(“{subject}”)가 있으니 “it’s” 대신 “is”만 써요.",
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
        ],
        "To show whose “{noun}” it is, use “{corrected}”.",
        "누구의 것(“{noun}”)인지 말할 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "relative_pronoun",
        [
            "noun=everything|all|something|anything [what] i|we|you|they BASE|PAST -> that",
            "!of|for|with noun=people|person|someone|man|woman|friends [which] "
            "THIRD_PERSON|BASE|AUXILIARY -> who",
        ],
        "After “{noun}”, connect the clause with “{corrected}”, not “{original}”.",
        "“{noun}” 뒤에 절을 이을 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "other_word",
        [
            "each [others] BOUNDARY -> other",
            "HAVE|~want|~need [other] question|one|chance STOP -> another",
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
        "subject_pronoun",
        [
            "STOP [me] ADVERB? love|think|want|am|was|have|don't -> I",
            "STOP [me] ADVERB like -> I",
            "STOP [him] is|was|has|likes -> he",
        ],
        "The subject of a sentence is “{corrected}”, not “{original}”.",
        "주어 자리에는 “{original}” 대신 주격 “{corrected}” 형태를 써요.",
    ),
]
