"""A well-formed ending that does not fit its sentence: 비가 와서 집에 있읍시다, 먹다고 했어요."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_endings
from malmun.ai.rules.korean.morphology import Word, contains_noun, contains_text
from malmun.ai.rules.korean.rule import Rule

REASON_BEFORE_REQUEST = Rule("reason_before_request", "conjugation")
PURPOSE_ENDING = Rule("purpose_ending", "conjugation")
SEQUENCE_ENDING = Rule("sequence_ending", "conjugation")
POSTURE_ENDING = Rule("posture_ending", "conjugation")
DICTIONARY_FORM = Rule("dictionary_form", "conjugation")

PROPOSAL_ENDINGS = ("ㅂ시다", "읍시다", "ㅂ시오", "십시오", "으십시오")
POLITE_SENTENCE_END_PATTERN = re.compile("(요|니다)[.?!]")

Replacement = tuple[Rule, str]


def find_ending_choice_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if not word.stem or len(word.endings) != 1 or word.particle:
            continue
        if replacement := select_ending(answer, index):
            rule, ending = replacement
            corrected = replace_endings(word, [(ending, word.endings[0].tag)])
            yield rule.build_finding(
                word.start_index, word.end_index, corrected, original=word.text
            )


def select_ending(answer: Answer, index: int) -> Replacement | None:
    """Return the rule that the predicate's only ending breaks, and the ending that fits."""
    word, following = answer.words[index], answer.get_word(index + 1)
    ending = word.last_ending
    if ending == "어서" and is_reason_for_request(answer, index):
        return REASON_BEFORE_REQUEST, "으니까"
    if ending in ("러", "으러") and lacks_motion(answer, index):
        return PURPOSE_ENDING, "으려고"
    if word.text == "가고" and is_action_at_destination(answer, index):
        return SEQUENCE_ENDING, "어서"
    if ending == "고" and word.stem in ("앉", "눕") and following.stem in ("있", "계시"):
        return POSTURE_ENDING, "어"
    if ending == "다고" and is_reported_statement(answer, index):
        return DICTIONARY_FORM, "ㄴ다고"
    if ending == "다" and following.text in (".", "!", "?") and is_unconjugated(answer, index):
        is_polite = answer.register in ("polite", "formal") or POLITE_SENTENCE_END_PATTERN.search(
            answer.text
        )
        return DICTIONARY_FORM, "어요" if is_polite else "ㄴ다"
    return None


def list_later_predicates(answer: Answer, index: int) -> list[Word]:
    following = answer.iterate_following(index)
    return [word for _, word in following if word.is_predicate and not word.is_attribute]


def is_reason_for_request(answer: Answer, index: int) -> bool:
    """After a verb, -어서 also joins two actions, which a request can do: 가서 봅시다."""
    word = answer.words[index]
    is_weather = word.stem == "오" and answer.get_word(index - 1).noun in ("비", "눈")
    if not (word.is_adjective or is_weather or word.stem in ("있", "없")):
        return False
    later = list_later_predicates(answer, index)
    if not later or not later[-1].is_final or later[-1].is_adjective:
        return False
    # Only an auxiliary may separate the reason from the request: 닫아 주세요.
    if any(item.last_ending not in ("어", "지") for item in later[:-1]):
        return False
    last = later[-1]
    if last.last_ending in ("ㄹ까요", "을까요"):
        return contains_text((item for _, item in answer.iterate_following(index)), "같이", "우리")
    # -세요 also ends a statement about an honoured person: 할머니가 용돈을 주세요.
    has_person = contains_noun(answer.iterate_preceding(index), "people")
    is_request = last.text == "주세요" and len(later) == 2 and not has_person
    return is_request or last.last_ending in PROPOSAL_ENDINGS


def lacks_motion(answer: Answer, index: int) -> bool:
    # 뭐 하러 is "what for".
    if answer.get_word(index - 1).noun in ("뭐", "뭣", "무엇"):
        return False
    later = [word for word in list_later_predicates(answer, index) if word.tag != "VX"]
    return bool(later) and all(word.is_listed("preparing_verbs") for word in later)


def is_action_at_destination(answer: Answer, index: int) -> bool:
    predicate = answer.get_next_predicate(index)
    is_action = predicate.is_listed("action_verbs") or predicate.stem == "타"
    is_there = answer.get_word(index + 1).text in ("거기에서", "거기서", "그곳에서")
    return is_there and is_action and predicate.is_final


def is_main_verb(answer: Answer, index: int) -> bool:
    """False for a verb that is also an adjective, as auxiliaries are: 예쁘기도 하다, 오나 보다."""
    word, previous = answer.words[index], answer.get_word(index - 1)
    is_auxiliary = previous.is_predicate and word.stem in ("하", "보")
    return word.is_action and not word.is_listed("verb_homographs") and not is_auxiliary


def is_reported_statement(answer: Answer, index: int) -> bool:
    """With a listener, the report may be of an order, which takes -라고: 저에게 오라고 했어요."""
    has_listener = any(
        word.is_listed("people") and word.particle.startswith(("에", "한테", "보고"))
        for word in answer.iterate_preceding(index)
    )
    return is_main_verb(answer, index) and not has_listener


def is_unconjugated(answer: Answer, index: int) -> bool:
    """A title or a cited phrase keeps the dictionary form, but has no topic: 학교에 가다."""
    if answer.words[index].stem == "하" and answer.get_word(index - 1).last_ending == "어야":
        return True
    topics = [word for word in answer.iterate_preceding(index) if word.particle in ("은", "는")]
    return contains_noun(topics, "people") and is_main_verb(answer, index)
