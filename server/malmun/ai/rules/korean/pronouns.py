"""The form of 저 and 나 for their role: 저가, 저 이름은, 제 좋아하는 음식."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import SUBJECT_FORMS
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule

SUBJECT_PRONOUN = Rule("subject_pronoun", "particle_form")
POSSESSIVE_PRONOUN = Rule("possessive_pronoun", "particle_choice")
CLAUSE_SUBJECT = Rule("clause_subject", "particle_choice")

TOPIC_PARTICLES = ("은", "는")
# The speaker is the subject of these in 저는 떠난 이유는 몰라요.
REASON_VERBS = ("알", "모르", "있", "없", "말하", "묻", "밝히", "설명하")


def find_pronoun_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if word.text in ("저가", "누구가") and word.tag == "NP":
            rule, corrected = SUBJECT_PRONOUN, SUBJECT_FORMS[word.noun]
        elif word.text == "저" and is_possessor(answer, index):
            rule, corrected = POSSESSIVE_PRONOUN, "제"
        elif word.text in ("저는", "제") and is_clause_subject(answer, index):
            rule, corrected = CLAUSE_SUBJECT, "제가"
        else:
            continue
        yield rule.build_finding(word.start_index, word.end_index, corrected, original=word.text)


def is_possessor(answer: Answer, index: int) -> bool:
    """저 is also "that" and "I", so it must open a statement about a personal attribute."""
    following, predicate = answer.get_word(index + 1), answer.get_next_predicate(index)
    is_topic = following.particle in TOPIC_PARTICLES and following.is_listed("personal_attributes")
    # 저 이름은 일본 이름이에요 is about another name.
    return is_topic and is_copula_statement(predicate) and predicate.noun != following.noun


def is_clause_subject(answer: Answer, index: int) -> bool:
    """True for 저는 좋아하는 음식은 김치예요, where the pronoun has no role in the main clause."""
    verb_index = answer.find_predicate_index(index)
    verb, head = answer.get_word(verb_index), answer.get_word(verb_index + 1)
    if not verb.has_tag("ETM") or not verb.is_action or head.particle not in TOPIC_PARTICLES:
        return False
    between = answer.words[index + 1 : verb_index]
    # 제 is the possessor of a following noun: 제 친구가 좋아하는 음식.
    if answer.words[index].text == "제" and any(word.tag != "MAG" for word in between):
        return False
    if any(word.is_subject for word in between):
        return False
    predicate = answer.get_next_predicate(verb_index)
    if head.noun == "이유":
        return predicate.stem not in REASON_VERBS
    is_preference = verb.stem in ("좋아하", "싫어하") and head.tag == "NNG"
    return is_preference and is_copula_statement(predicate)


def is_copula_statement(predicate: Word) -> bool:
    return (
        predicate.has_tag("VCP")
        and predicate.is_final
        and not predicate.is_listed("question_words")
    )
