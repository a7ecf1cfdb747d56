"""Irregular past forms and participles."""

from malmun.ai.rules.english.rule import Rule

RULES = [
    Rule(
        "regular_ending",
        [
            "HAVE|NEGATIVE_HAVE|SUBJECT_HAVE|BE|been SUBJECT_PRONOUN? ADVERB|not* "
            "[OVERREGULARISED] -> {original:participle}",
            "NEGATIVE_DO|MODAL|did|to SUBJECT_PRONOUN? not? [OVERREGULARISED] -> {original:base}",
            "[OVERREGULARISED] -> {original:past}",
            "it|that|this [costed] -> cost",
        ],
        "“{original:base}” is an irregular verb and takes no -ed. Say “{corrected}”.",
        "“{original:base}” 동사는 불규칙 동사라서 -ed를 붙이지 않아요. “{corrected}” 형태로 써요.",
    ),
    Rule(
        "past_for_participle",
        [
            "have|has|NEGATIVE_HAVE|SUBJECT_HAVE ADVERB|not* [PAST&COMMON_VERB&!PARTICIPLE|BASE] "
            "-> {original:participle}",
            "have|has|NEGATIVE_HAVE SUBJECT_PRONOUN&!SUBJECT ADVERB* "
            "[PAST&COMMON_VERB&!PARTICIPLE|BASE] -> {original:participle}",
            "BE|been ADVERB* [stole|wrote|took|gave|chose|ate|drove] -> {original:participle}",
            "SUBJECT&!SUBJECT_PRONOUN|PERSON_NOUN|PERSON_NOUNS is|was [broke] -> broken",
        ],
        "Here you need the past participle “{corrected}”. “{original}” is the simple past.",
        "여기에는 과거형(“{original}”)이 아니라 과거분사 “{corrected}” 형태가 필요해요.",
    ),
    Rule(
        "participle_for_past",
        [
            "!WH_WORD SUBJECT&SUBJECT_PRONOUN&!you ADVERB&!never* "
            "[seen|gone|done|eaten|taken|written|"
            "given|drunk|driven|spoken|forgotten|begun|chosen|swum|sung|known] -> {original:past}",
        ],
        "“{original}” needs “have” before it. On its own, the past form is “{corrected}”.",
        "“{original}” 형태는 “have” 없이 혼자 쓸 수 없어요. 과거형은 “{corrected}” 형태예요.",
    ),
]
