"""Word order in direct and indirect questions."""

from malmun.ai.rules.english.rule import Rule

QUESTION_WORD = "STOP|COMMA|OPENER|so|and|but word=what|where|why|how|who&!REPORTED else?"
QUESTION_PHRASE = (
    "STOP|COMMA|OPENER|so|and|but word=what|how|which&!REPORTED other? time|much|long|often|old|"
    "many|far|kind|kinds|type|types|sort|one|size|color|bus|train|line|floor|food|sport|GENERIC|"
    "movies|books|games|music|genre of? NOUN|PLURAL&!AUXILIARY?"
)
WHEN = "STOP word=when"
INVERTIBLE = "BE|MODAL|NEGATIVE_DO"
REMAINDER = "COMPLEMENT|do|have|that* QUESTION_END"
INDIRECT = "~know|~wonder|~ask|~remember|~understand|sure|idea|~tell|~show me|us?"
NOUN_PHRASE = (
    "determiner=the|POSSESSIVE|this modifier=ADJECTIVE|SUPERLATIVE|NOUN* "
    "noun=NOUN|PLURAL&PHRASE_END"
)

RULES = [
    Rule(
        "inversion",
        [
            f"{QUESTION_WORD} [subject=SUBJECT_PRONOUN verb={INVERTIBLE}] {REMAINDER} -> {{verb}} "
            "{subject}",
            f"{QUESTION_PHRASE} [subject=SUBJECT_PRONOUN verb={INVERTIBLE}] {REMAINDER} "
            "-> {verb} {subject}",
            f"{WHEN} [subject=SUBJECT_PRONOUN verb=will|can|should] {REMAINDER} -> {{verb}} "
            "{subject}",
            f"{WHEN} [subject=SUBJECT_PRONOUN verb=BE] GERUND|free COMPLEMENT* QUESTION_MARK "
            "-> {verb} {subject}",
            f"{QUESTION_WORD} [subject=SUBJECT_PRONOUN verb=did|have|has] BASE|PARTICIPLE "
            f"{REMAINDER} -> {{verb}} {{subject}}",
            f"{QUESTION_PHRASE} [subject=SUBJECT_PRONOUN verb=did|have|has] BASE|PARTICIPLE "
            f"{REMAINDER} -> {{verb}} {{subject}}",
            f"{QUESTION_WORD} [{NOUN_PHRASE} verb=is|are] QUESTION_END -> {{verb}} {{determiner}} "
            "{modifier} {noun}",
            f"{QUESTION_PHRASE} [subject=this|that verb=is] QUESTION_END -> is {{subject}}",
            f"{QUESTION_WORD} [you're] {REMAINDER} -> are you",
            f"{QUESTION_PHRASE} [there verb=is|are] {REMAINDER} -> {{verb}} there",
            "word=what|where else [subject=we|i verb=can|should] BASE QUESTION_MARK -> {verb} "
            "{subject}",
        ],
        "In a question with “{word}”, the verb comes before the subject: “{corrected}”.",
        "의문사(“{word}”)로 묻는 문장에서는 동사가 주어 앞에 와요. “{corrected}”처럼요.",
    ),
    Rule(
        "missing_auxiliary",
        [
            f"{QUESTION_WORD} [subject=you|they|we|he|she] GERUND {REMAINDER} "
            "-> {subject:be_form} {subject}",
            f"{QUESTION_WORD} [subject=you|they|he|she] from|so|COMMON_ADJECTIVE&!VERB "
            f"{REMAINDER} -> {{subject:be_form}} {{subject}}",
            *(
                rewrite
                for opening in (QUESTION_WORD, QUESTION_PHRASE)
                for rewrite in (
                    f"{opening} [subject=you] ADVERB? BASE&COMMON_VERB&!PAST {REMAINDER} -> do you",
                    f"{opening} [subject=they|we|i] ADVERB? BASE&COMMON_VERB&!PAST COMPLEMENT* "
                    "QUESTION_MARK -> do {subject}",
                    f"{opening} [subject=he|she|it|this|that verb=BASE&COMMON_VERB&!PAST] "
                    f"{REMAINDER} -> does {{subject}} {{verb}}",
                    f"{opening} [subject=SUBJECT_PRONOUN|this "
                    f"verb=THIRD_PERSON|PAST&COMMON_VERB&!BASE|does] {REMAINDER} "
                    "-> {verb:as_do} {subject} {verb:base}",
                    f"{opening} [determiner=the|your|this noun=COUNT_NOUN|VARIABLE_NOUN "
                    "verb=THIRD_PERSON|BASE&THING_VERB|~live|~work|~mean&!PAST] COMPLEMENT* "
                    "QUESTION_END -> does {determiner} {noun} {verb:base}",
                )
            ),
            f"{WHEN} [determiner=the|your noun=NOUN verb=THIRD_PERSON&THING_VERB] QUESTION_MARK "
            "-> does {determiner} {noun} {verb:base}",
            f"{WHEN} [subject=you|they|we] BASE&COMMON_VERB&!PAST COMPLEMENT* QUESTION_MARK -> do "
            "{subject}",
            f"{WHEN} [subject=SUBJECT_PRONOUN verb=THIRD_PERSON|PAST&COMMON_VERB&!BASE] "
            "COMPLEMENT* QUESTION_MARK -> {verb:as_do} {subject} {verb:base}",
            "STOP word=what [means phrase=this|that|it noun=word?] QUESTION_END -> does {phrase} "
            "{noun} mean",
            "STOP word=how [to] say|get|go|spell|use COMPLEMENT* QUESTION_MARK -> do I",
            "STOP word=how much [verb=cost|costs determiner=the|this|a "
            "noun=COUNT_NOUN|VARIABLE_NOUN] QUESTION_END -> does {determiner} {noun} cost",
            "STOP word=how long [subject=you|they] been -> have {subject}",
        ],
        "A question with “{word}” needs a helping verb before the subject: “{corrected}”.",
        "의문사(“{word}”)로 물을 때는 주어 앞에 조동사나 be동사가 필요해요. “{corrected}”처럼요.",
    ),
    Rule(
        "indirect_question",
        [
            f"{INDIRECT} word=where|when [verb=is|are|was {NOUN_PHRASE}] BOUNDARY "
            "-> {determiner} {modifier} {noun} {verb}",
            f"{INDIRECT} word=what|who [verb=is|was determiner=POSSESSIVE noun=NOUN] STOP "
            "-> {determiner} {noun} {verb}",
            f"{INDIRECT} word=WH_WORD time|much|long|old|far? [verb=BE|can|should|will|could "
            "subject=i|he|she|we|they|you] -> {subject} {verb}",
            f"{INDIRECT} word=WH_WORD time|much|long|old|far? [verb=is|was subject=it|this|that] "
            "STOP -> {subject} {verb}",
            f"{INDIRECT} word=WH_WORD time|much|long? [does subject=he|she|it|this|that "
            "verb=BASE] -> {subject} {verb:third_person}",
            f"{INDIRECT} word=WH_WORD time|much|long? [does "
            f"{NOUN_PHRASE.removesuffix('&PHRASE_END')} verb=BASE&THING_VERB] -> {{determiner}} "
            "{modifier} {noun} {verb:third_person}",
            f"{INDIRECT} word=WH_WORD time|much|long? [did subject=SUBJECT_PRONOUN verb=BASE] "
            "-> {subject} {verb:past}",
            f"{INDIRECT} word=WH_WORD time|much|long? [do subject=i|we|they|you] BASE "
            "-> {subject}",
            "NEGATIVE_DO|you know|remember|tell me|us? word=what [verb=is|are determiner=the "
            "modifier=NOUN&!ADJECTIVE? noun=NOUN|PLURAL&!matter|ADJECTIVE|SUPERLATIVE] STOP "
            "-> the {modifier} {noun} {verb}",
        ],
        "Inside a longer sentence, the part after “{word}” keeps statement order: “{corrected}”.",
        "문장 안에 들어간 의문문은 “{word}” 뒤에서 주어, 동사 순서로 말해요. “{corrected}”처럼요.",
    ),
]
