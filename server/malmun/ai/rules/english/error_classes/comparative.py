"""Comparative and superlative forms."""

from malmun.ai.rules.english.rule import Rule

RULES = [
    Rule(
        "double_marking",
        [
            "!no|any|some|NUMBER|one [more adjective=COMPARATIVE&PHRASE_END] -> {adjective}",
            "a|an [more adjective=COMPARATIVE] -> {adjective}",
            "[most adjective=best|worst] -> {adjective}",
            "the|POSSESSIVE [most adjective=SUPERLATIVE|favorite|favourite] -> {adjective}",
        ],
        "“{adjective}” already makes the comparison, so drop the word before it.",
        "“{adjective}” 안에 이미 비교의 뜻이 있어서 “more”나 “most” 없이 써요.",
    ),
    Rule(
        "short_adjective",
        [
            "!no|any|some|NUMBER|one|and [more "
            "adjective=SHORT_ADJECTIVE&PHRASE_END&!light|fat|good] BOUNDARY|these&!than "
            "-> {adjective:comparative}",
            "!no [more adjective=SHORT_ADJECTIVE&!light|fat|good] than !SHORT_ADJECTIVE "
            "-> {adjective:comparative}",
            "BE|SUBJECT_BE|~look|~feel|~taste much|even? [more adjective=good|light|fat] "
            "BOUNDARY -> {adjective:comparative}",
            "a [more adjective=SHORT_ADJECTIVE] NOUN -> {adjective:comparative}",
            "the|POSSESSIVE [most adjective=SHORT_ADJECTIVE&!good] -> {adjective:superlative}",
            "the [most adjective=good] NOUN -> best",
            "BE|SUBJECT_BE|~run|~look much|ADVERB? [adjective=SHORT_ADJECTIVE] than "
            "-> {adjective:comparative}",
            "[adjective=IRREGULAR_COMPARISON] -> {adjective:irregular_comparison}",
        ],
        "To compare, say “{corrected}”, not “{original}”.",
        "비교할 때는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "long_adjective",
        [
            "BE|SUBJECT_BE much|ADVERB? [LONG_ADJECTIVE] than -> more {original}",
        ],
        "Before “than”, a long adjective such as “{original}” needs “more”.",
        "“{original}”처럼 긴 형용사는 “than” 앞에서 “more”를 붙여 비교해요.",
    ),
    Rule(
        "comparison_word",
        [
            "BE|SUBJECT_BE much? "
            "first=COMPARATIVE&!closer|nearer|later|earlier|further|farther|easier|harder "
            "[as|then|from] me|him|her|mine|yours|us|them BOUNDARY -> than",
            "the first=same [with|than] mine|yours|his|hers|ours|before -> as",
            "as first=ADJECTIVE&!COMPARATIVE [than] -> as",
            "as [first=COMPARATIVE&!later|earlier] as -> {first:positive}",
            "BE|SUBJECT_BE [very] first=COMPARATIVE&PHRASE_END -> much",
            "the [first=COMPARATIVE&!lower|upper|older|younger] NOUN? in|of the "
            "world|class|city|country -> {first:superlative}",
            "the [first=worse] NOUN i|i've|we|you have? ever -> worst",
            "first=COMPARATIVE|better [that|then] before|ever|usual|me|mine|others -> than",
            "BE|SUBJECT_BE much|even? first=better|worse|cheaper|bigger [that|then] the|this "
            "NOUN|ORDINAL|other|original one? STOP -> than",
            "first=more|less [then] before|ever|usual|NUMBER -> than",
            "the [first=better] NOUN i|i've have? ever -> best",
            "not so first=ADJECTIVE&!COMPARATIVE|different [than] -> as",
            "more first=LONG_ADJECTIVE&!important|interesting|convenient [that] "
            "GERUND|PLACE_NAME|LANGUAGE BOUNDARY -> than",
            "BE|SUBJECT_BE the [first=more] LONG_ADJECTIVE NOUN in PLACE_NAME -> most",
        ],
        "In this comparison, use “{corrected}”, not “{original}”.",
        "이 비교 표현에서는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
    Rule(
        "result_clause",
        [
            "BE|SUBJECT_BE [very] adjective=delicious|spicy|tired|boring|expensive|big|small|"
            "heavy|hot|cold|crowded|difficult|busy|noisy that i|we -> so",
        ],
        "Before a result with “that”, say “so {adjective}”, not “very {adjective}”.",
        "“that”으로 결과를 이어 말할 때는 “very” 대신 “so {adjective}”처럼 말해요.",
    ),
]
