"""Agreement between a subject and its verb."""

from malmun.ai.rules.english.rule import Rule

GERUND_SUBJECT = (
    "subject=GERUND&COMMON_VERB&CLAUSE_START&!CAUSE_ADJECTIVE|following|living|working|running"
)
OBJECT_START = "me|us|you|them|POSSESSIVE|a|an|the"

RULES = [
    Rule(
        "singular_subject",
        [
            "subject=SINGULAR_SUBJECT&!SUBJUNCTIVE_SUBJECT here|POSTMODIFIER* ADVERB* "
            "[BASE&COMMON_VERB&!PAST|need] -> {original:third_person}",
            "subject=SINGULAR_SUBJECT&he|she&!SUBJUNCTIVE_SUBJECT ADVERB* "
            "[BASE&!PAST|ADJECTIVE|ANY_ADVERB|be|need|dare] !BE -> {original:third_person}",
            "subject=SINGULAR_SUBJECT&!SUBJUNCTIVE_SUBJECT ADVERB* [need] !not|ADVERB|be -> needs",
            "subject=SINGULAR_SUBJECT&!parent|hobby here|POSTMODIFIER* ADVERB* "
            "[are|am|aren't|don't|haven't] !you|we|they|i -> {original:singular_verb}",
            "subject=SINGULAR_SUBJECT&!IRREALIS_SUBJECT POSTMODIFIER* ADVERB* [were|weren't] "
            "!you|we|they -> {original:singular_verb}",
            "subject=this|that&CLAUSE_START ADVERB* [sound|look|seem|taste|smell|feel] "
            "ADVERB|DEGREE|so* COMMON_ADJECTIVE|like|fun -> {original:third_person}",
            "subject=this|that&CLAUSE_START [make|mean|depend] OBJECT_PRONOUN|sense|on|that|i "
            "-> {original:third_person}",
            "subject=this|that&CLAUSE_START [don't] BASE -> doesn't",
            "subject=everyone|everybody|everything|nobody&CLAUSE_START ADVERB* [are|were] "
            "-> {original:singular_verb}",
            "subject=everyone|everybody|everything&CLAUSE_START ADVERB* [don't] -> doesn't",
            "subject=everyone|everybody|everything|nobody&CLAUSE_START ADVERB* "
            "[STATIVE_VERB|~look|~enjoy&BASE&!have|remember|think] !at|here|up "
            "-> {original:third_person}",
            "subject=everyone|everybody|nobody&CLAUSE_START [have] POSSESSIVE|to|different -> has",
            "subject=one&CLAUSE_START of POSSESSIVE|the ADJECTIVE* PLURAL [are|were|have] "
            "-> {original:singular_verb}",
            "subject=one&CLAUSE_START of POSSESSIVE|the ADJECTIVE* PERSON_NOUNS "
            "[BASE&COMMON_VERB&!PAST] -> {original:third_person}",
            "a subject=PERSON_NOUN who ADVERB* [BASE&COMMON_VERB&!PAST|AUXILIARY] "
            "-> {original:third_person}",
            "the|of subject=PERSON_NOUN who ADVERB* [BASE&COMMON_VERB&!PAST|AUXILIARY] "
            "-> {original:third_person}",
            "subject=someone|somebody who ADVERB* [BASE&COMMON_VERB&!PAST] "
            "-> {original:third_person}",
            "subject=this|that&CLAUSE_START [are] a|an|my|the|very NOUN|ADJECTIVE STOP -> is",
            "subject=GERUND&ACTIVITY_VERB&CLAUSE_START LANGUAGE|MASS? [make|help] me|us "
            "-> {original:third_person}",
            "STOP subject=MASS|PLACE_NAME|english&CLAUSE_START [are|were] !you|we|they "
            "-> {original:singular_verb}",
            "STOP subject=PLACE_NAME [have] -> has",
            "STOP POSSESSIVE|this subject=company|factory|store|shop|restaurant "
            "[make|sell|produce|offer|provide|serve] -> {original:third_person}",
            "STOP mr|mrs|ms|dr STOP? subject=NAME|UNKNOWN [BASE&COMMON_VERB&!PAST] "
            "-> {original:third_person}",
            "STOP LANGUAGE subject=food [are|were] -> {original:singular_verb}",
            "subject=he|she&SINGULAR_SUBJECT ADVERB* "
            "THIRD_PERSON&ACTIVITY_VERB&!CAUSATIVE_VERB|AUXILIARY|~try|~plan|~learn "
            "COMPLEMENT&!BASE* and then? [go|eat|take|come|have] -> {original:third_person}",
            "!of|and|or a|an ADJECTIVE* subject=COUNT_NOUN&!VARIABLE_NUMBER that|which ADVERB* "
            "[BASE&COMMON_VERB&!PAST] OBJECT_PRONOUN|DETERMINER|COMMON_ADJECTIVE&!that|this|you "
            "-> {original:third_person}",
            "!of|and|or a|an ADJECTIVE* subject=COUNT_NOUN&!VARIABLE_NUMBER that|which ADVERB* "
            "[make|help|give|teach] you -> {original:third_person}",
            "STOP subject=who [want|know|need] DETERMINER|to COMPLEMENT* QUESTION_END "
            "-> {original:third_person}",
            "STOP online? subject=shopping|cooking|swimming|traveling|reading [are] "
            "COMMON_ADJECTIVE|DEGREE -> is",
            f"{GERUND_SUBJECT} the|a|at|to|with? NOUN|PLURAL|online|alone|outside? ADVERB? "
            f"[make|help|give|keep|save|allow] {OBJECT_START}|time|money -> "
            "{original:third_person}",
            f"{GERUND_SUBJECT} at|the? home|online|alone|MASS|LANGUAGE|SPORT [are] -> is",
            "subject=this|that&CLAUSE_START ADVERB* "
            "[help|happen|depend|affect|work|make|give|seem] "
            "me|us|my|our|because|sometimes -> {original:third_person}",
            "subject=this|that&CLAUSE_START ADVERB* [help|happen|affect] a lot -> "
            "{original:third_person}",
            "subject=everything|something|nothing|nobody&CLAUSE_START ADVERB* "
            "[BASE&COMMON_VERB&!PAST|ADJECTIVE|NOUN] -> {original:third_person}",
            "subject=everything|nothing&CLAUSE_START [change|have] -> {original:third_person}",
            "subject=someone|somebody&CLAUSE_START [need|want|have] to -> {original:third_person}",
            "about|of|is|was a|an ADJECTIVE* subject=PERSON_NOUN&!VARIABLE_NUMBER who|that "
            "ADVERB* [CLEAR_VERB&!PAST|be] -> {original:third_person}",
            "!WH_WORD subject=SINGULAR_SUBJECT&!SUBJUNCTIVE_SUBJECT ADVERB* "
            "THIRD_PERSON&COMMON_VERB&!CAUSATIVE_VERB|AUXILIARY|INFINITIVE_VERB|REPORTING_VERB "
            "COMPLEMENT&!BASE|to|PLURAL|you* and then|also? [CLEAR_VERB&!PAST|be] -> "
            "{original:third_person}",
            "SUBJECT&!you ADVERB* ~like|~love|~want|~need a|an|the ADJECTIVE* "
            "subject=COUNT_NOUN that|which [have|are|don't] -> {original:singular_verb}",
            "subject=everyone|everybody|nobody&CLAUSE_START in|at|on POSSESSIVE|the|this NOUN "
            "ADVERB* [STATIVE_VERB|~work|~use|~speak&BASE&!have|remember|think] "
            "-> {original:third_person}",
            "subject=everyone|everybody|nobody&CLAUSE_START in|at|on POSSESSIVE|the|this NOUN "
            "ADVERB* [are|were] -> {original:singular_verb}",
            "STOP|~think subject=GERUND&ACTIVITY_VERB at|in|with|from|for DETERMINER? "
            "NOUN|PLURAL ADVERB? [are|make|help|give] COMMON_ADJECTIVE|DEGREE|ADVERB|me|us|not "
            "-> {original:third_person}",
            "than|as subject=it [look|seem|sound] STOP -> {original:third_person}",
            "the|POSSESSIVE&CLAUSE_START subject=RELATIVE_NOUN|man|woman|person who "
            "lives|works|sits COMPLEMENT* NOMINAL|here [CLEAR_VERB&!PAST|be] COMPLEMENT "
            "-> {original:third_person}",
            "subject=everyone|everybody&CLAUSE_START [have] problems|strengths|dreams -> has",
            "subject=each&CLAUSE_START of us|them [have|are] -> {original:singular_verb}",
            "subject=everyone|everybody|nobody&CLAUSE_START in POSSESSIVE NOUN [have] -> has",
        ],
        "“{subject}” is one person or thing, so the verb is “{corrected}”, not “{original}”.",
        "주어(“{subject}”)가 3인칭 단수라서 동사는 “{original}” 대신 “{corrected}” 형태로 써요.",
        ambiguous_contexts=(
            # The error can be in the noun: "Our friend are all here".
            "NOUN [are|were] all|both",
            # The verb can need the past tense: "We waited but he never come".
            "SINGULAR_SUBJECT ADVERB* [BASE&AFTER_PAST&!STATIVE_VERB]",
            # The error can be in the noun: "The student in my class are kind".
            "COUNT_NOUN POSTMODIFIER* POSTMODIFIER&!PLURAL ADVERB* [are|were|have|don't|aren't]",
            # The verb can agree with its complement: "The best part of my job are the people".
            "POSTMODIFIER [are|were] the|POSSESSIVE",
        ),
    ),
    Rule(
        "plural_subject",
        [
            "subject=PLURAL_SUBJECT here|POSTMODIFIER* ADVERB* "
            "[is|am|was|isn't|wasn't|doesn't|hasn't] !it|he|she|there|i -> {original:plural_verb}",
            "subject=PLURAL_SUBJECT POSTMODIFIER* ADVERB* "
            "[THIRD_PERSON&COMMON_VERB&!PERSON_NOUNS] -> {original:base}",
            "subject=these|those|both&CLAUSE_START [is|was|isn't] !fine|okay|ok|good "
            "-> {original:plural_verb}",
            "STOP POSSESSIVE PERSON_NOUN and subject=i [am|is|was] -> {original:plural_verb}",
            "STOP POSSESSIVE PERSON_NOUN and POSSESSIVE? "
            "subject=PERSON_NOUN&!partner|colleague|friend [is|was|has|doesn't] "
            "-> {original:plural_verb}",
            "BREAK|VERB|many|BE subject=PERSON_NOUNS who ADVERB* [THIRD_PERSON&COMMON_VERB] "
            "-> {original:base}",
            "STOP subject=COUNT_NOUNS|koreans|prices [is|was|doesn't] ADVERB|DEGREE|so* "
            "COMMON_ADJECTIVE|BASE -> {original:plural_verb}",
            "BREAK both|some|many|all|most|two|three of POSSESSIVE|the subject=COUNT_NOUNS "
            "[is|was|doesn't|has] -> {original:plural_verb}",
            "BREAK both|some|many|all|most of POSSESSIVE|the subject=PERSON_NOUNS "
            "[THIRD_PERSON&COMMON_VERB] -> {original:base}",
            "~like|~love|~prefer|~enjoy|are|many ADJECTIVE? subject=COUNT_NOUNS that|which "
            "ADVERB* [THIRD_PERSON&COMMON_VERB] OBJECT_PRONOUN|DETERMINER|COMMON_ADJECTIVE "
            "-> {original:base}",
            "~like|~love|~prefer|~enjoy|are|many ADJECTIVE? subject=COUNT_NOUNS that|which|who "
            "[is|was|doesn't] -> {original:plural_verb}",
            "STOP NOUN|ADJECTIVE|LANGUAGE&!GERUND|COMMON_VERB|one subject=COUNT_NOUNS [is|was] "
            "ADVERB|DEGREE|so* COMMON_ADJECTIVE|my&!fine -> {original:plural_verb}",
            "STOP me and POSSESSIVE subject=PERSON_NOUN [is|was] -> {original:plural_verb}",
            "~like|~love|~prefer|~enjoy|~watch|~know|are|many ADJECTIVE|NOUN? "
            "subject=COUNT_NOUNS|VARIABLE_NOUNS that|which|who ADVERB* "
            "[has|makes|gives|doesn't|isn't] -> {original:plural_verb}",
            "STOP|because|think POSSESSIVE PERSON_NOUN and POSSESSIVE? "
            "subject=PERSON_NOUN&!partner|colleague|friend [THIRD_PERSON&COMMON_VERB&!PLURAL] "
            "-> {original:base}",
            "STOP|because|think POSSESSIVE PERSON_NOUN and subject=i [THIRD_PERSON&COMMON_VERB] "
            "-> {original:base}",
            "STOP|because|think COUNT_NOUNS|VARIABLE_NOUNS and subject=PLURAL&!MEASURE [is|was] "
            "COMMON_ADJECTIVE|DEGREE|a -> {original:plural_verb}",
            "when|because|if|that|and other|many|some|these|those "
            "subject=COUNT_NOUNS|VARIABLE_NOUNS [THIRD_PERSON&COMMON_VERB&!PLURAL] -> "
            "{original:base}",
            "subject=PLURAL_SUBJECT&people there [is|was] ADVERB|DEGREE|so* COMMON_ADJECTIVE "
            "-> {original:plural_verb}",
            "the|POSSESSIVE&CLAUSE_START subject=COUNT_NOUNS that|which|who? i|we PAST&!BASE "
            "online|yesterday|there? [is|was] ADVERB|DEGREE|so|not* COMMON_ADJECTIVE "
            "-> {original:plural_verb}",
            "STOP|but|because a lot of subject=PERSON_NOUNS ADVERB* "
            "[THIRD_PERSON&COMMON_VERB&!PLURAL] -> {original:base}",
            "STOP|but|because a lot of subject=PERSON_NOUNS ADVERB* [is|was|has|doesn't] "
            "-> {original:plural_verb}",
        ],
        "This subject (“{subject}”) takes the plural verb “{corrected}”, not “{original}”.",
        "이 주어(“{subject}”) 뒤에는 “{original}” 대신 복수형 동사 “{corrected}” 형태를 써요.",
        ambiguous_contexts=(
            # The error can be in the noun: "My favorite sports is soccer".
            "PLURAL [is|was] "
            "NAME|UNKNOWN|PLACE_NAME|SPORT|LANGUAGE&!ADJECTIVE|PARTICIPLE|GERUND+ STOP",
            "hobbies [is|was] GERUND COMPLEMENT* STOP",
            "PERSON_NOUNS [is|was] a|an ADJECTIVE* PERSON_NOUN",
            # The subject can be a title: "Friends is funny".
            "BREAK|CONJUNCTION|~think PLURAL_TITLE [is|was]",
            # A number of people can be one amount: "Three guests is enough".
            "NUMBER ADJECTIVE|NOUN* PLURAL POSTMODIFIER* ADVERB* [is|was|isn't|wasn't] "
            "!GERUND|PARTICIPLE|PREPOSITION|here|late|sick|absent",
            "NUMBER ADJECTIVE|NOUN* PLURAL POSTMODIFIER* ADVERB* [sounds|seems|means|makes|feels]",
            # The subject can name one idea: "Long walks is how I relax".
            "[is|was] what|how|why|where",
        ),
    ),
    Rule(
        "first_person",
        [
            "FIRST_PERSON_SUBJECT ADVERB* [is|are|isn't|doesn't|hasn't] "
            "-> {original:first_person_verb}",
            "FIRST_PERSON_SUBJECT&!IRREALIS_SUBJECT [were|weren't] -> {original:first_person_verb}",
            "i&SUBJECT ADVERB* [THIRD_PERSON&COMMON_VERB] -> {original:base}",
        ],
        "After “I”, use “{corrected}”, not “{original}”.",
        "주어가 “I”일 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "inverted_subject",
        [
            "CLAUSE_START&WH_WORD [do|don't|are|have|haven't] subject=he|she "
            "-> {original:singular_verb}",
            "[do|don't|are|have|haven't&CLAUSE_START] subject=he|she -> {original:singular_verb}",
            "[do|don't&CLAUSE_START] subject=it|this|that "
            "STATIVE_VERB|THING_VERB|~work|~include&BASE COMPLEMENT&!by* QUESTION_END "
            "-> {original:singular_verb}",
            "WH_WORD|much|long|time [do] subject=it|this|that THING_VERB|STATIVE_VERB|~work&BASE "
            "-> does",
            "BREAK|WH_WORD|time [do] POSSESSIVE|the|this subject=COUNT_NOUN&!VARIABLE_NUMBER "
            "BASE&COMMON_VERB COMPLEMENT* QUESTION_END -> does",
            "BREAK|WH_WORD|time [does|doesn't|is|was|has|isn't] subject=you|we|they "
            "!AUXILIARY|PAST -> {original:plural_verb}",
            "BREAK|where|how [is|was|does] POSSESSIVE|the|these|those "
            "subject=COUNT_NOUNS&PHRASE_END COMPLEMENT* QUESTION_END -> {original:plural_verb}",
            "STOP|how|where how? much [is] these|those|the subject=PLURAL&PHRASE_END -> are",
            "BREAK [does|is] subject=i -> {original:first_person_verb}",
            "BREAK|and what|who [is|was] your|the favorite|favourite? NOUN? "
            "subject=COUNT_NOUNS|VARIABLE_NOUNS&PHRASE_END QUESTION_END -> "
            "{original:plural_verb}",
            "BREAK|and what|who [are|were] your favorite|favourite "
            "subject=COUNT_NOUN|VARIABLE_NOUN|food&PHRASE_END QUESTION_END -> "
            "{original:singular_verb}",
        ],
        "In a question, the verb still agrees with the subject “{subject}”: use “{corrected}”.",
        "의문문에서도 동사는 주어(“{subject}”)에 맞춰요. “{original}” 대신 “{corrected}” 형태를 "
        "써요.",
    ),
    Rule(
        "existential",
        [
            "there ADVERB? [is|was|isn't|wasn't] so|too? many|several|NUMBER|some|any|no? "
            "ADJECTIVE? noun=PLURAL&PHRASE_END&!MEASURE|TIME_UNITS -> {original:plural_verb}",
            "there ADVERB? [is|was] a? lot|lots|few of? "
            "noun=PLURAL&PHRASE_END&!MEASURE|TIME_UNITS -> {original:plural_verb}",
            "BREAK [is|was] there any|many|some noun=PLURAL&PHRASE_END -> {original:plural_verb}",
            "there [are] a|an COMMON_ADJECTIVE&!little* noun=COUNT_NOUN&PHRASE_END COMPLEMENT* "
            "STOP -> is",
            "there [are|were] too|so? much noun=NOUN -> {original:singular_verb}",
            "BREAK [are] there a|an COMMON_ADJECTIVE* noun=COUNT_NOUN&PHRASE_END -> is",
            "there ADVERB? [is|was] so|too? many|several ADJECTIVE? noun=PLURAL "
            "that|who|to|GERUND -> {original:plural_verb}",
            "there [are|were] a lot of noun=STRICT_MASS&PHRASE_END BOUNDARY&!LIST_SEPARATOR "
            "-> {original:singular_verb}",
        ],
        "With “there”, the verb agrees with the noun that follows (“{noun}”), so use "
        "“{corrected}”.",
        "“there” 구문의 동사는 뒤에 오는 명사(“{noun}”)에 맞춰요. 그래서 “{corrected}” 형태를 "
        "써요.",
    ),
    Rule(
        "there_have",
        [
            "BREAK|CONJUNCTION there [have|has] so|too? many|several|some|NUMBER|lots "
            "!PARTICIPLE -> are",
            "BREAK|CONJUNCTION there [have|has] a lot of COMMON_ADJECTIVE? PLURAL -> are",
            "BREAK|CONJUNCTION there [have|has] a|an COMMON_ADJECTIVE* COUNT_NOUN -> is",
        ],
        "To say that something exists, use “there {corrected}”, not “there {original}”.",
        "무언가가 있다고 말할 때는 “there {original}” 대신 “there {corrected}”처럼 말해요.",
    ),
]
