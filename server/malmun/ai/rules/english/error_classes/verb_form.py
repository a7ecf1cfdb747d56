"""The form of a verb after a modal, do, be or have."""

from malmun.ai.rules.english.rule import Rule

INFLECTED = "PAST|THIRD_PERSON|GERUND&!BASE"
FINITE_INFLECTED = "PAST|THIRD_PERSON&!BASE"
# Excludes a clause that ends at its modal: "I did all I could to help".
MAIN_SUBJECT = (
    "!all|WH_WORD|INDEFINITE_PRONOUN|best|as|COUNT_NOUN|COUNT_NOUNS|VARIABLE_NOUN|MASS|that SUBJECT"
)
PERSONAL_BE = "i'm|we're|you're|they're"
STATE = (
    "like|love|hate|want|need|know|believe|understand|agree|disagree|prefer|have|think|remember|"
    "hope"
)
# "It is like a dream" and "it is love" are correct.
SAFE_STATE = f"{STATE}&!like|love|hope"

RULES = [
    Rule(
        "after_modal",
        [
            f"{MAIN_SUBJECT} ADVERB? modal=MODAL ADVERB|not* [{INFLECTED}] -> {{original:base}}",
            f"modal=SUBJECT_MODAL|let's ADVERB|not* [{INFLECTED}] -> {{original:base}}",
            "BREAK|WH_WORD modal=MODAL SUBJECT_PRONOUN please|ADVERB? "
            f"[{INFLECTED}&!PERSON_NOUNS] -> {{original:base}}",
            "SUBJECT&SUBJECT_PRONOUN modal=MODAL not? [am|is|are] !SUBJECT_PRONOUN|there|that|this "
            "COMPLEMENT|PARTICIPLE* STOP -> be",
            f"{MAIN_SUBJECT} [modal=MODAL negation=not? to] BASE -> {{modal}} {{negation}}",
            "BREAK|WH_WORD modal=MODAL [subject=SUBJECT_PRONOUN to] BASE -> {subject}",
            "had|SUBJECT_WOULD [modal=better to] BASE -> better",
            f"INDEFINITE_PRONOUN&CLAUSE_START modal=MODAL ADVERB* [{FINITE_INFLECTED}] "
            "-> {original:base}",
            f"REPORTING_VERB that SUBJECT_PRONOUN modal=MODAL ADVERB|not* [{FINITE_INFLECTED}] "
            "-> {original:base}",
        ],
        "After “{modal}”, use the plain verb, with no ending and no “to”.",
        "“{modal}” 뒤에는 “to”나 어미 없이 동사 원형을 써요.",
        ambiguous_contexts=(
            # Without punctuation, the verb can start a reply: "yes we can sounds good".
            "SUBJECT MODAL [sounds|looks|seems] good|great|fine|nice|perfect STOP",
        ),
    ),
    Rule(
        "after_do",
        [
            f"auxiliary=NEGATIVE_DO ADVERB* [{FINITE_INFLECTED}] -> {{original:base}}",
            f"auxiliary=DO not ADVERB* [{FINITE_INFLECTED}&!PLURAL] -> {{original:base}}",
            "auxiliary=DO not [THIRD_PERSON&COMMON_VERB] -> {original:base}",
            "auxiliary=DO|NEGATIVE_DO SUBJECT_PRONOUN&!SUBJECT|it ADVERB* "
            f"[{FINITE_INFLECTED}&!PERSON_NOUNS|COMMON_ADJECTIVE] -> {{original:base}}",
            "BREAK|WH_WORD|much|long|time auxiliary=does|did|doesn't|didn't it|this|that "
            f"[{FINITE_INFLECTED}&THING_VERB|STATIVE_VERB|~work|~include|~happen|~rain] "
            "-> {original:base}",
            "BREAK|WH_WORD|time auxiliary=does|did POSSESSIVE|the|this COUNT_NOUN|VARIABLE_NOUN "
            f"[{FINITE_INFLECTED}&COMMON_VERB] COMPLEMENT&!BASE* QUESTION_END -> {{original:base}}",
            "BREAK|CONJUNCTION SUBJECT auxiliary=did [PAST&COMMON_VERB&!BASE|ADJECTIVE] "
            "-> {original:base}",
        ],
        "“{auxiliary}” already shows the tense and person, so use the plain verb “{corrected}”.",
        "“{auxiliary}”에 이미 시제와 인칭이 담겨 있어서 뒤에는 동사 원형 “{corrected}” 형태를 "
        "써요.",
        ambiguous_contexts=(
            # The error can be in "do": "I don't went" (didn't go).
            "don't|doesn't ADVERB* [PAST]",
            "do|does SUBJECT_PRONOUN ADVERB* [PAST]",
        ),
    ),
    Rule(
        "be_with_state_verb",
        [
            f"SUBJECT&SUBJECT_PRONOUN [am|are adverb=ADVERB* verb={SAFE_STATE}] -> {{adverb}} "
            "{verb}",
            f"[subject={PERSONAL_BE} adverb=ADVERB* verb={SAFE_STATE}] -> {{subject:subject}} "
            "{adverb} {verb}",
            f"SUBJECT&he|she|it [is adverb=ADVERB* verb={SAFE_STATE}] -> {{adverb}} "
            "{verb:third_person}",
            "SUBJECT&SUBJECT_PRONOUN [is verb=depend|depends|seem|seems|belong|belongs|looks|"
            "sounds|feels|tastes|means|has|likes|wants] -> {verb:third_person}",
            "[subject=it's|that's "
            "verb=depend|depends|seem|seems|looks|sounds|feels|tastes|means] "
            "-> {subject:subject} {verb:third_person}",
            f"SUBJECT [be=BE not verb={SAFE_STATE}] -> {{be:negative_do}} {{verb}}",
            f"SUBJECT [be=isn't|aren't|wasn't|weren't verb={SAFE_STATE}] -> {{be:negative_do}} "
            "{verb}",
            f"[subject={PERSONAL_BE}|he's|she's not verb={SAFE_STATE}] -> {{subject:subject}} "
            "{subject:negative_do} {verb}",
            f"BREAK|WH_WORD [be=are|is] you|they|he|she verb={SAFE_STATE} -> {{be:do_form}}",
            "SUBJECT [am|are verb=live|love] in|with|near|alone|OBJECT_PRONOUN -> {verb}",
            "[i'm verb=live|love] in|with|near|alone|OBJECT_PRONOUN -> I {verb}",
            "SUBJECT [am verb=like] GERUND|to|SPORT|ORDER_ITEM -> like",
            "SUBJECT&PERSON_NOUN [is verb=likes|wants|has|works|lives|loves] !and|or -> {verb}",
            "SUBJECT&he|she [is verb=works|lives|loves|goes] -> {verb}",
            "BREAK|WH_WORD [be=are] you verb=like ORDER_ITEM|SPORT|GERUND|to|music|movies -> do",
            "SUBJECT [am|are verb=work] at|for|as|in -> work",
            "[i'm verb=work] at|for|as|in -> I work",
            "SUBJECT&SUBJECT_PRONOUN [am|are adverb=ADVERB? verb=BASE&ACTIVITY_VERB&!PARTICIPLE] "
            "COMPLEMENT* every|everyday -> {adverb} {verb}",
            "SUBJECT&SUBJECT_PRONOUN [am|are adverb=usually|often|sometimes "
            "verb=BASE&ACTIVITY_VERB&!PARTICIPLE] -> {adverb} {verb}",
            "SUBJECT&i|he|she|we|they [be=BE not verb=like] "
            "ORDER_ITEM|SPORT|GERUND|to|fish|meat|spicy|it -> {be:negative_do} like",
            "[subject=i'm|he's|she's not verb=like] "
            "ORDER_ITEM|SPORT|GERUND|to|fish|meat|spicy|it -> {subject:subject} "
            "{subject:negative_do} like",
            "SUBJECT|GERUND [is verb=feel|look|seem|sound] ADVERB|DEGREE|so* "
            "COMMON_ADJECTIVE|weird -> {verb:third_person}",
            "[subject=i'm adverb=ADVERB? verb=BASE&ACTIVITY_VERB&!PARTICIPLE] COMPLEMENT* "
            "every|everyday -> I {adverb} {verb}",
            "SUBJECT&it|he|she [is verb=make|help|give|take|keep|allow] me|us|you|them -> "
            "{verb:third_person}",
            "[subject=it's|that's verb=make|makes|help|helps|give|gives|takes|keeps] "
            "me|us|you|them -> {subject:subject} {verb:third_person}",
            "[subject=it's|that's verb=sound|look|seem] ADVERB|DEGREE|so* "
            "COMMON_ADJECTIVE|like|fun -> {subject:subject} {verb:third_person}",
            "SUBJECT|this|that [is verb=THIRD_PERSON&COMMON_VERB&!PLURAL|NOUN|AUXILIARY] -> {verb}",
            "SUBJECT&i [am verb=feel|miss|enjoy] -> {verb}",
            "[i'm verb=feel|miss|enjoy] -> I {verb}",
            "SUBJECT [am|are verb=come] from -> come",
            "[i'm verb=come] from -> I come",
            "where [be=are] you verb=come from -> do",
            "MODAL [be verb=care|agree|depend|belong] about|with|on|to -> {verb}",
            "SUBJECT&he|she|PERSON_NOUN [is verb=work|live] at|for|as|in -> {verb:third_person}",
            "SUBJECT&i [am also verb=like|love] it|GERUND|to|SPORT|ORDER_ITEM -> also {verb}",
            "can|will|should|must [be verb=speak|go|come|eat|drive|swim|buy|learn] "
            "COMPLEMENT|STOP -> {verb}",
        ],
        "“{verb:base}” is already a verb, so it needs no “be”. Say “{corrected}”.",
        "“{verb:base}” 자체가 동사라서 be동사가 필요 없어요. “{corrected}”처럼 말해요.",
    ),
    Rule(
        "be_with_intransitive",
        [
            "SUBJECT|what [was|were|is verb=INTRANSITIVE_VERB&PAST] -> {verb}",
            "SUBJECT [was|were|am verb=went|came|ate|saw|took|became|graduated] -> {verb}",
            "[subject=i'm verb=went|came|ate|saw|took|became] -> I {verb}",
            "SUBJECT&i|we [was|were|am verb=watched|liked|loved|enjoyed|played|visited|bought|"
            "tried|started|finished] it|a|an|the|this|that|my -> {verb}",
            "that|which|it|this|something|accident [was|is verb=happened|occurred] -> {verb}",
            "NAME|it|this [is|was verb=became] -> became",
            "SUBJECT&SUBJECT_PRONOUN&!it [was|were verb=stayed|lived|traveled|travelled|slept|"
            "grew|fell] at|in|to|up|down|there|with|as -> {verb}",
            "SUBJECT&i|we|he|she [was|were verb=enjoy|want|need|know|agree|decide|forget] "
            "-> {verb:past}",
            "SUBJECT&i|he|she [was verb=quit] POSSESSIVE -> quit",
            "SUBJECT&i|we|he|she [was|were|am verb=agreed] with -> agreed",
        ],
        "The past tense is “{corrected}” on its own, with no “be” before it.",
        "과거형은 be동사 없이 “{corrected}” 형태로만 써요.",
    ),
    Rule(
        "progressive",
        [
            "SUBJECT&SUBJECT_PRONOUN|PERSON_NOUN|PERSON_NOUNS&!it be=BE ADVERB|not* "
            "[BASE&ACTIVITY_VERB&!PARTICIPLE|live|get] !and|or -> {original:gerund}",
            f"be={PERSONAL_BE}|he's|she's ADVERB|not* [BASE&ACTIVITY_VERB&!PARTICIPLE|live] "
            "-> {original:gerund}",
            "BREAK|WH_WORD be=are|were|is you|they|he|she|we "
            "[BASE&ACTIVITY_VERB&!PARTICIPLE|live] -> {original:gerund}",
            "be=been [BASE&ACTIVITY_VERB&!PARTICIPLE|work] -> {original:gerund}",
            "be=been [work] here|at|as|in|for|there -> working",
            "be=it's|is [rain|snow] now|outside|today|heavily|a -> {original:gerund}",
            f"be={PERSONAL_BE} ADVERB|not* "
            "[BASE&COMMON_VERB&!PARTICIPLE|ADJECTIVE|STATIVE_VERB|PASSIVE_VERB|suppose] "
            "online|to|at|DETERMINER|OBJECT_PRONOUN -> {original:gerund}",
            "SUBJECT&i|we|they|he|she HAVE be=been [CLEAR_VERB&!PARTICIPLE|PASSIVE_VERB] -> "
            "{original:gerund}",
        ],
        "For an action in progress, “{be}” is followed by the -ing form: “{corrected}”.",
        "진행 중인 동작은 “{be}” 뒤에 -ing형을 써요. “{corrected}”처럼요.",
        ambiguous_contexts=(
            # The error can be "be": "I was go to the market and bought fish" (went).
            "was|were ADVERB* [go|come|buy|get|take|meet|visit|leave|call] COMPLEMENT* "
            "STOP|and|but",
            "[BASE] COMPLEMENT* weekends|saturdays|sundays|sometimes|often",
            # The word can be a noun: "They are work friends", "I am cook" (a cook).
            "[work|study|travel] PERSON_NOUN|PERSON_NOUNS",
            "[cook] STOP|here|at|in",
        ),
    ),
    Rule(
        "state_in_progressive",
        [
            "SUBJECT&SUBJECT_PRONOUN [am|are verb=NON_PROGRESSIVE_VERB&GERUND] -> {verb:base}",
            "SUBJECT [is verb=knowing|belonging|preferring] -> {verb:third_person}",
            f"[subject={PERSONAL_BE} verb=knowing|belonging|preferring] -> {{subject:subject}} "
            "{verb:base}",
            "SUBJECT [am|are verb=having] NUMBER|a|one "
            "brother|sister|brothers|sisters|car|question BOUNDARY -> have",
        ],
        "“{verb:base}” describes a state, so it takes no -ing. Say “{corrected}”.",
        "“{verb:base}” 동사는 상태를 나타내서 진행형으로 쓰지 않아요. “{corrected}”처럼 말해요.",
    ),
    Rule(
        "participle",
        [
            "SUBJECT auxiliary=have|has ADVERB* [BASE&COMMON_VERB|be&!PARTICIPLE|NOUN|ADJECTIVE] "
            "-> {original:participle}",
            "SUBJECT auxiliary=have|has never|already|just [BASE&COMMON_VERB&!PARTICIPLE] "
            "-> {original:participle}",
            "SUBJECT auxiliary=have|has [live|work|study|finish|visit] "
            "here|there|for|DETERMINER|LANGUAGE&!this|that COMPLEMENT* for|since|already|before "
            "NUMBER|YEAR|STOP -> {original:participle}",
            "auxiliary=SUBJECT_HAVE|NEGATIVE_HAVE ADVERB* [BASE&COMMON_VERB|be&!PARTICIPLE] "
            "-> {original:participle}",
            "BREAK auxiliary=have|has SUBJECT_PRONOUN ever|already [BASE&!PARTICIPLE] "
            "-> {original:participle}",
            "BREAK auxiliary=have you [BASE&COMMON_VERB&!PARTICIPLE] !BREAK|to "
            "-> {original:participle}",
            "SUBJECT auxiliary=was|were|is|are [PASSIVE_VERB&BASE&!make|call|design|film|use|"
            "stress|concern|force|direct|limit|produce|release] PREPOSITION|STOP -> "
            "{original:participle}",
            "auxiliary=BE|it's [base|make] on|of|in|from|by -> {original:participle}",
            "SUBJECT auxiliary=have|has ADVERB* [BASE&COMMON_VERB&!PARTICIPLE] him|them|me|it "
            "!AUXILIARY|PAST|THIRD_PERSON -> {original:participle}",
            "SUBJECT auxiliary=have|has [change] a lot -> changed",
            "auxiliary=is|it's [call] NAME|the -> called",
            "auxiliary=BE|i'm [use] to GERUND|it|this|that -> used",
            "auxiliary=BE|i'm [suppose] to -> supposed",
            "SUBJECT auxiliary=have|has ADVERB* [CLEAR_VERB&!PARTICIPLE|go|stay|do|be|wear|take|"
            "keep|wait|make|pay|buy|get|have] it|this|that|the|a|many|some|all|my|our|me -> "
            "{original:participle}",
            "SUBJECT auxiliary=have|has ADVERB* [change|increase|improve] "
            "so|a|very|my|since|because|completely|drastically -> {original:participle}",
            "SUBJECT|this|that auxiliary=was|were|is|are|been ADVERB|fully|not* "
            "[PASSIVE_VERB&BASE&!PARTICIPLE|ADJECTIVE|NOUN] BOUNDARY -> {original:participle}",
            "auxiliary=was|were|been ADVERB|not* [PASSIVE_VERB&BASE&!PARTICIPLE|film|design|use|"
            "stress|concern] by|in|on -> {original:participle}",
            "auxiliary=i'm|we're|am|~get ADVERB|fully|not* "
            "[PASSIVE_VERB&BASE&!PARTICIPLE|ADJECTIVE|NOUN] BOUNDARY -> {original:participle}",
            "company|business|school|university auxiliary=was [found] in YEAR -> founded",
        ],
        "After “{auxiliary}”, you need the past participle here: “{corrected}”.",
        "여기서는 “{auxiliary}” 뒤에 과거분사 “{corrected}” 형태를 써요.",
        ambiguous_contexts=(
            # The error can be a missing "to": "I have leave tomorrow".
            "SUBJECT have|has [BASE] STOP",
            "SUBJECT have|has [BASE] COMPLEMENT* tomorrow|tonight|next|soon",
            # Without punctuation, the word can be a noun: "i have change it is in my bag".
            "have|has [NOUN] it BE",
        ),
    ),
]
