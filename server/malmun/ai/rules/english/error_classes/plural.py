"""Plurals and mass nouns."""

from malmun.ai.rules.english.rule import Rule

COUNTABLE = "COUNT_NOUN|VARIABLE_NOUN&PHRASE_END"
# "A two hour drive" and "room two" count nothing.
NOT_MODIFIER = "!a|an|the|this|that|POSSESSIVE|NUMBERED_THING|NUMBER|at|MONTH|NAME|SYMBOL|every"

RULES = [
    Rule(
        "irregular",
        [
            "[IRREGULAR_PLURAL&!NAME] -> {original:irregular_plural}",
            "many|some|NUMBER|of|several|few|new|young|old [peoples] !of -> people",
            "STOP|because|other|with|for [peoples] BOUNDARY|AUXILIARY&!of -> people",
            "many|some|NUMBER|several|few [mans] -> men",
            "VERB many|DEGREE? interesting|nice|kind|friendly|good [peoples] BOUNDARY&!of "
            "-> people",
        ],
        "This noun has an irregular plural: “{corrected}”, not “{original}”.",
        "이 명사는 복수형이 불규칙해요. “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "mass_noun",
        [
            "NEGATIVE_DO have [many] noun=experience|money|energy BOUNDARY -> much",
            "~spend|~waste|~take|~need|HAVE too|so [many modifier=free? noun=time&PHRASE_END] "
            "-> much {modifier} time",
            "NEGATIVE_DO have [many modifier=free? noun=time] BOUNDARY -> much {modifier} time",
            "SUBJECT|to|MODAL ADVERB* ~spend|~waste|~need|HAVE "
            "[many modifier=free? noun=time&PHRASE_END] -> a lot of {modifier} time",
            "~do [a|an noun=research|homework|housework&PHRASE_END] -> {noun}",
            "NEGATIVE_DO BASE [many noun=MASS|IRREGULAR_MASS&PHRASE_END] -> much {noun:mass_noun}",
            "!not|too|so|how [many noun=MASS|IRREGULAR_MASS&PHRASE_END] -> a lot of "
            "{noun:mass_noun}",
            "[many noun=MASS|IRREGULAR_MASS&PHRASE_END] -> much {noun:mass_noun}",
            "how [many noun=time] do|does|did SUBJECT_PRONOUN ~take|~need|~have|~spend "
            "-> much time",
            "[a few noun=MASS|IRREGULAR_MASS&PHRASE_END&!water|milk] -> a little {noun:mass_noun}",
            "[number=NUMBER noun=luggage|baggage|furniture|advice|luggages|baggages|furnitures|"
            "advices&PHRASE_END] -> {number} pieces of {noun:mass_noun}",
            "!SUBJECT [noun=IRREGULAR_MASS] -> {noun:mass_noun}",
            "such|what|have|had|BE|SUBJECT_BE|OBJECT_PRONOUN [a|an "
            "adjective=COMMON_ADJECTIVE&!little+ noun=STRICT_MASS&PHRASE_END] -> {adjective} "
            "{noun}",
            "[a|an adjective=COMMON_ADJECTIVE&!little+ noun=STRICT_MASS&PHRASE_END&!fun] "
            "BOUNDARY -> {adjective} {noun}",
            "[a noun=fun] STOP|with|at -> fun",
            "[a|an noun=STRICT_MASS&PHRASE_END&!fun] BOUNDARY&!LIST_SEPARATOR -> some {noun}",
        ],
        "“{noun:mass_noun}” is uncountable: it takes no “a”, “many” or -s. Say “{corrected}”.",
        "“{noun:mass_noun}” 같은 셀 수 없는 명사에는 “a”, “many”, -s를 쓰지 않아요. "
        "“{corrected}”처럼 말해요.",
    ),
    Rule(
        "after_quantity",
        [
            f"{NOT_MODIFIER} NUMBER* quantity=NUMBER more|COMMON_ADJECTIVE? "
            f"[{COUNTABLE}&!second|size|kind] BOUNDARY|AUXILIARY|a|per -> {{original:plural}}",
            "BE|SUBJECT_BE NUMBER* quantity=NUMBER [year] old BOUNDARY -> years",
            "quantity=many|several|few|both|these|those|various COMMON_ADJECTIVE? "
            f"[{COUNTABLE}&!BASE|time] !and|or -> {{original:plural}}",
            f"quantity=many|several|few|various COMMON_ADJECTIVE? [{COUNTABLE}&!dream|plan|time] "
            "BOUNDARY|AUXILIARY&!and|or -> {original:plural}",
            f"VERB|PREPOSITION quantity=these|those [{COUNTABLE}] STOP -> {{original:plural}}",
            "quantity=lot|lots|couple of COMMON_ADJECTIVE? [COUNT_NOUN&PHRASE_END&!company|house|"
            "dog|cat|egg|tomato|banana|apple|skill|game|ball|carrot|chance|salary|video] "
            "BOUNDARY -> {original:plural}",
            "quantity=couple of [TIME_UNIT&PHRASE_END] -> {original:plural}",
            "HAVE|~buy|~meet|~make|~take quantity=some "
            "[friend|question|book|picture|photo|problem|thing|idea|vegetable|flower&PHRASE_END] "
            "BOUNDARY&!of -> {original:plural}",
            "quantity=all POSSESSIVE [PERSON_NOUN&PHRASE_END] STOP|are|were -> {original:plural}",
            "quantity=many|all|several [kind|type] of -> {original:plural}",
            "quantity=all the [COUNT_NOUN&!VARIABLE_NUMBER] are|were -> {original:plural}",
            "quantity=two|three [pair|piece|slice|cup|glass|bottle] of -> {original:plural}",
            "quantity=all|many kinds|types of [COUNT_NOUN&PHRASE_END] STOP -> {original:plural}",
            "quantity=most|some|many|all of POSSESSIVE "
            "[friend|classmate|coworker|colleague|student] BASE|are|were -> {original:plural}",
            "PREPOSITION quantity=these|those [COUNT_NOUN|VARIABLE_NOUN&PHRASE_END&!BASE|kind] "
            "BOUNDARY -> {original:plural}",
            "quantity=lot|lots of COMMON_ADJECTIVE? [show|hour|day|year&PHRASE_END] BOUNDARY "
            "-> {original:plural}",
            "quantity=many|several|few [time] STOP|COMMA|but|and|because|before -> times",
            f"{NOT_MODIFIER} quantity=NUMBER more|COMMON_ADJECTIVE? "
            f"[{COUNTABLE}&!second|size|kind] this|these -> {{original:plural}}",
            "quantity=many|several|few|various|these|those NOUN|ADJECTIVE&!VERB|PERSON_NOUN "
            "[COUNT_NOUN|GENERIC&PHRASE_END&!VERB] BOUNDARY&!and|or -> {original:plural}",
            "quantity=lot|lots of COMMON_ADJECTIVE? NOUN&!VERB? "
            "[GENERIC|activity|restriction|scene|character|benefit&PHRASE_END&!dog|cat|game] "
            "BOUNDARY|this|that -> {original:plural}",
            "there are|were quantity=some|no COMMON_ADJECTIVE? [COUNT_NOUN&PHRASE_END] -> "
            "{original:plural}",
            "~watch|~read|~play|~buy|~know|with quantity=some COMMON_ADJECTIVE? "
            "[GENERIC|friend&PHRASE_END] BOUNDARY|online&!of|WH_WORD -> {original:plural}",
            "with|to|from|about|~help|~meet|~visit|and quantity=other "
            "[PERSON_NOUN|country|thing|city|place&PHRASE_END] BOUNDARY -> {original:plural}",
            "VERB|with|of&!BE quantity=different [kind|type] of -> {original:plural}",
            "~watch|~see|~read|~like|~love quantity=all the|his|her|their "
            "[GENERIC|episode|sequel&PHRASE_END&!movie|film|book|game|video|novel] BOUNDARY -> "
            "{original:plural}",
            "STOP|CONJUNCTION quantity=these|those [day] COMMA|SUBJECT|CONTRACTION -> days",
            "~like|~love|~prefer|~watch|~try quantity=other [COUNT_NOUN&PHRASE_END] too|STOP -> "
            "{original:plural}",
            "quantity=both|many|several|two|three of POSSESSIVE [PERSON_NOUN&PHRASE_END] "
            "-> {original:plural}",
            "quantity=all the|POSSESSIVE [student|teacher|friend|classmate|coworker|colleague|"
            "kid] in|at|from -> {original:plural}",
            "quantity=many|several|few COMMON_ADJECTIVE? [COUNT_NOUN] and|or&!LIST_SEPARATOR "
            "-> {original:plural}",
            "~need|~buy|~give|~have|~bring|~eat|~make|and me|you? quantity=some "
            "[vegetable|souvenir|gift|snack|cookie|tip|example|suggestion|mistake|"
            "sandwich&PHRASE_END] BOUNDARY&!of -> {original:plural}",
            "quantity=lot|lots|many|several|both of? [advantage|disadvantage|side&PHRASE_END] "
            "STOP|to -> {original:plural}",
            "quantity=many|all|different kinds|types of [noodle|vegetable|GENERIC&PHRASE_END] "
            "BOUNDARY -> {original:plural}",
            "quantity=any brothers|sisters or|and [brother|sister] BOUNDARY -> {original:plural}",
        ],
        "After “{quantity}”, the noun is plural: “{corrected}”.",
        "“{quantity}” 뒤에는 복수형 “{corrected}” 형태를 써요.",
        ambiguous_contexts=(
            # The error can be in "other": "We moved to other city" (another city).
            "other [NOUN]",
            # The number can stand alone before a verb: "The other two meet on Fridays".
            "other|these|those|you|we NUMBER [COMMON_VERB&!COUNT_NOUN]",
            "hundred|thousand|million [BASE&!COUNT_NOUN]",
        ),
    ),
    Rule(
        "one_of",
        [
            "one of POSSESSIVE|the most? ADJECTIVE|SUPERLATIVE* "
            f"[{COUNTABLE}&!team|class|company|kind|second] !and|or -> {{original:plural}}",
            "one of POSSESSIVE|the most? ADJECTIVE|SUPERLATIVE* [PERSON_NOUN] "
            "THIRD_PERSON&COMMON_VERB -> {original:plural}",
            "one of the most? ADJECTIVE|SUPERLATIVE+ [company|team] BOUNDARY -> {original:plural}",
            "one of POSSESSIVE [favorite|favourite] STOP|COMMA|too|is|was|because -> {original}s",
            "one of POSSESSIVE|the most? ADJECTIVE|SUPERLATIVE* NOUN&!VERB|PERSON_NOUN [GENERIC] "
            "BOUNDARY|is -> {original:plural}",
        ],
        "“One of” picks one from a group, so the noun is plural: “{corrected}”.",
        "“one of”는 여럿 중 하나라는 뜻이라서 복수형 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "after_singular_word",
        [
            "word=every [COUNT_NOUNS|VARIABLE_NOUNS&PHRASE_END&!people] -> {original:singular}",
            "!PLURAL|we|they|you word=each [COUNT_NOUNS&PHRASE_END&!people|THIRD_PERSON] "
            "-> {original:singular}",
            "!are|were|~like|~love|they're|we're word=a|an COMMON_ADJECTIVE* "
            "[COUNT_NOUNS&PHRASE_END&!people] BOUNDARY&!and|or "
            "-> {original:singular}",
            "HAVE|~need|~want|for|only word=one [COUNT_NOUNS|TIME_UNITS&PHRASE_END&!people] "
            "BOUNDARY -> {original:singular}",
            "word=every|each [people] -> person",
            "VERB|ADJECTIVE|it word=all the [times] STOP -> time",
            "word=most of the [times] BOUNDARY&!WH_WORD|i|we -> time",
            "word=this|that [kinds|types] of MASS|food|COUNT_NOUN&PHRASE_END -> "
            "{original:singular}",
            "word=every [weekends|mornings|evenings|TIME_UNITS] BOUNDARY -> {original:singular}",
        ],
        "After “{word}”, the noun is singular: “{corrected}”.",
        "“{word}” 뒤에는 단수형 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "determiner",
        [
            "!how|very|as|that [much] noun=COUNT_NOUNS&PHRASE_END BOUNDARY|DO|BE -> many",
            "how [much] noun=COUNT_NOUNS|TIME_UNITS do|did|are|does "
            "SUBJECT_PRONOUN|there|DETERMINER -> many",
            "[this] noun=COUNT_NOUNS|days&PHRASE_END&!THIRD_PERSON BOUNDARY|BE -> these",
            "VERB|PREPOSITION [this] noun=COUNT_NOUNS STOP -> these",
            "[this] noun=COUNT_NOUNS are|were -> these",
            "PREPOSITION|many|some|and [others] noun=COUNT_NOUNS|VARIABLE_NOUNS&!THIRD_PERSON "
            "-> other",
            "PREPOSITION|many|some [others] noun=things|movies|people|countries -> other",
            "!one [another] noun=COUNT_NOUNS&PHRASE_END -> other",
            "BREAK how [much] noun=people|times|hours|days|years BE|DO|MODAL -> many",
            "so|too [much] noun=people|things|movies|books -> many",
            "~like|~love|~prefer|~watch|~try|~do|~meet [others] "
            "noun=COUNT_NOUNS|VARIABLE_NOUNS&PHRASE_END -> other",
            "~like|~love|~watch|~hate|of|in|about|with [this] "
            "noun=COUNT_NOUNS|VARIABLE_NOUNS&PHRASE_END STOP|COMMA|because -> these",
            "~like|~love|~watch|~hate|of [that] noun=COUNT_NOUNS&PHRASE_END STOP -> those",
        ],
        "“{noun}” is plural, so use “{corrected}”, not “{original}”.",
        "복수 명사(“{noun}”) 앞에는 “{original}” 대신 “{corrected}” 형태를 써요.",
        ambiguous_contexts=(
            # Without a comma, the noun can be a form of address: "Thank you so much guys".
            "OBJECT_PRONOUN|thanks so|too [much] PERSON_NOUNS",
        ),
    ),
    Rule(
        "round_number",
        [
            "NUMBER [number=hundreds|thousands|millions] PLURAL|won|MEASURE -> {number:singular}",
        ],
        "After a number, “{corrected}” takes no -s.",
        "숫자 뒤의 “{corrected}”에는 -s를 붙이지 않아요.",
    ),
    Rule(
        "generic",
        [
            "SUBJECT ADVERB|don't* verb=~like|~love|~hate "
            "[dog|cat|movie|book|animal|flower|vegetable|song|cookie] STOP|very|and|because "
            "-> {original:plural}",
            "SUBJECT ADVERB* ~like|~love|~enjoy to? verb=~watch|~read [movie|book] BOUNDARY "
            "-> {original:plural}",
            "ADVERB|~like|~love|to verb=~play video|computer|board [game] BOUNDARY -> games",
            "SUBJECT|you ADVERB|don't|do* verb=~like|~love|~hate|~prefer|~enjoy "
            "NOUN|ADJECTIVE|COMPOUND&!GERUND|first|last|second|main|same? [GENERIC&!video] "
            "STOP|COMMA|very|and|because|too|like|but|more -> {original:plural}",
            "~like|~love|~enjoy|~prefer|is|usually|often|always|sometimes to? "
            "verb=~watch|~read|~play NOUN|ADJECTIVE&!GERUND|first|last|second|main|same? "
            "[GENERIC&PHRASE_END] BOUNDARY -> {original:plural}",
            "~like|~love|~enjoy|usually|often to? verb=~listen to NOUN|ADJECTIVE|LANGUAGE? "
            "[song|podcast&PHRASE_END] BOUNDARY -> {original:plural}",
            "~like|~love|~enjoy to? verb=~take [photo|picture] BOUNDARY -> {original:plural}",
            "verb=~make|~meet new [friend] BOUNDARY -> friends",
            "verb=~try|~learn|~do|~visit|~see new|different [thing|place] BOUNDARY -> "
            "{original:plural}",
            "a big|huge? verb=fan of NOUN|ADJECTIVE? [GENERIC&PHRASE_END] BOUNDARY -> "
            "{original:plural}",
            "verb=~hang out with [friend] BOUNDARY -> friends",
            "~like|~love|~prefer|~enjoy verb=COUNT_NOUNS and|or [GENERIC&PHRASE_END] STOP -> "
            "{original:plural}",
            "allergic to [peanut|nut|cat|dog&PHRASE_END] BOUNDARY -> {original:plural}",
            "good|easy|difficult|book|class|course for [beginner&PHRASE_END] BOUNDARY -> beginners",
            "~talk|~speak with|to [foreigner|stranger&PHRASE_END] BOUNDARY -> {original:plural}",
        ],
        "For things in general, use the plural: “{corrected}”, not “{original}”.",
        "어떤 종류 전체를 말할 때는 “{original}” 대신 복수형 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "before_plural_verb",
        [
            "these|those&CLAUSE_START COMMON_ADJECTIVE? [COUNT_NOUN] verb=are|were "
            "-> {original:plural}",
            "POSSESSIVE [parent] verb=are|were -> parents",
            "POSSESSIVE [hobby] verb=are GERUND -> hobbies",
        ],
        "With “{verb}”, the subject is plural: “{corrected}”.",
        "동사가 “{verb}” 형태이니 주어도 복수형 “{corrected}” 형태로 써요.",
    ),
    Rule(
        "portion",
        [
            "~eat|~buy [number=NUMBER noun=breads] -> {number} pieces of bread",
            "HAVE [many noun=works] to -> a lot of work",
            "HAVE a lot of [noun=works] to -> work",
            "~give|HAVE me|us? too|so [many noun=works] BOUNDARY&!of|by|from -> much work",
            "HAVE long|short|curly|straight black|brown|blond|blonde|dark|red? [noun=hairs] "
            "-> hair",
            "~wash|~cut|~dye POSSESSIVE [noun=hairs] -> hair",
            "~learn|~memorize|~study|~know more|new|many? [noun=vocabularies] -> vocabulary",
            "~train|~hire new|more [noun=staffs] -> staff",
        ],
        "In this sense, “{noun:singular}” is uncountable. Say “{corrected}”.",
        "이 뜻의 “{noun:singular}”에는 -s를 붙이지 않아요. “{corrected}”처럼 말해요.",
    ),
    Rule(
        "adjective",
        [
            "[differents|importants|interestings|beautifuls|expensives|difficults] "
            "-> {original:invariable}",
        ],
        "An English adjective has no plural. Say “{corrected}”.",
        "영어 형용사에는 복수형이 없어요. “{corrected}” 형태로 써요.",
    ),
]
