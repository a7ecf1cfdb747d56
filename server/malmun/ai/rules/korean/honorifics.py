"""Honorifics that the speaker uses of themselves: 저는 가세요, 제 성함."""

import re
from collections.abc import Iterator
from functools import cache

from pydantic import BaseModel

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import attach_particle, join_morphemes, replace_noun
from malmun.ai.rules.korean.morphology import Word, contains_noun, contains_object, contains_text
from malmun.ai.rules.korean.rule import Rule

SELF_HONORIFIC = Rule("self_honorific", "honorific", "tone")
SELF_HONORIFIC_NOUN = Rule("self_honorific_noun", "honorific", "tone")

SPEAKER_SUBJECTS = ("저는", "제가", "나는", "내가", "저도", "나도")
SPEAKER_POSSESSIVES = ("제", "내", "저의", "나의")
HONORIFIC_INFIXES = ("시", "으시")
HONORIFIC_ENDINGS = ("세요", "으세요")
OWN_NAME_PATTERN = re.compile(r"(?:저는|제이름은)([가-힣]{1,5}?)(씨예요|씨입니다)")


class Honorifics(BaseModel):
    verbs: dict[str, str]
    nouns: dict[str, str]


@cache
def load_honorifics() -> Honorifics:
    return read_rule_data("ko", "honorifics", Honorifics)


def find_honorific_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if word.text in SPEAKER_SUBJECTS and (finding := check_predicate(answer, index)):
            yield finding
        if word.text in (*SPEAKER_POSSESSIVES, "저는") and (finding := check_noun(answer, index)):
            yield finding
    for match in OWN_NAME_PATTERN.finditer(answer.text):
        name = match[1]
        # 저는 김 씨예요 gives a family name, and 아저씨 is one word.
        if len(name) > 1 and answer.get_morpheme(match.start(2)).form == "씨":
            corrected = attach_particle(name, "이에요" if match[2] == "씨예요" else "입니다")
            yield SELF_HONORIFIC_NOUN.build_finding(
                match.start(1), match.end(), corrected, original="씨"
            )


def check_noun(answer: Answer, index: int) -> Finding | None:
    word = answer.get_word(index + 1)
    plain = load_honorifics().nouns.get(word.noun)
    # 저는 성함이 존이에요 is about the speaker; 저는 성함이 궁금해요 is not.
    is_stated = word.is_subject and answer.get_next_predicate(index).has_tag("VCP")
    if plain is None or not (answer.words[index].text in SPEAKER_POSSESSIVES or is_stated):
        return None
    return SELF_HONORIFIC_NOUN.build_finding(
        word.start_index, word.end_index, replace_noun(word, plain), original=word.noun
    )


def check_predicate(answer: Answer, subject_index: int) -> Finding | None:
    index = answer.find_predicate_index(subject_index)
    word, following = answer.get_word(index), answer.get_word(index + 1)
    subject, between = answer.words[subject_index], answer.words[subject_index + 1 : index]
    # An auxiliary has the same subject: 저는 책을 읽고 계세요.
    if word.last_ending in ("고", "지") and following.stem in ("계시", "싶", "않", "있"):
        word = following
    is_future = word.last_ending == "ㄹ" and following.text in ("거예요", "겁니다")
    if not (word.is_final or is_future) or has_other_subject(subject, word, between):
        return None
    corrected = build_plain_form(word, between)
    if corrected is None:
        return None
    return SELF_HONORIFIC.build_finding(
        word.start_index, word.end_index, corrected, original=word.text
    )


def has_other_subject(subject: Word, predicate: Word, between: list[Word]) -> bool:
    """True for 저는 어머니가 계세요 and for an order such as 저는 커피 주세요."""
    if predicate.is_listed("request_verbs") or predicate.text.endswith("시오"):
        return True
    if contains_text(between, "좀", ","):
        return True
    # In 제가 보이세요? and 제가 싫으세요? the listener is the one who sees or feels.
    if subject.particle == "가" and (predicate.is_adjective or predicate.stem in ("보이", "들리")):
        return True
    # A bare noun before the copula is part of the predicate: 저는 영어 선생님이세요.
    subject_particles = ("이", "가", "은", "는", "도", "께서", "께서는")
    return any(
        word.particle in subject_particles or not (word.particle or predicate.has_tag("VCP"))
        for word in between
        if word.is_listed("people") or word.noun.endswith(("님", "분"))
    )


def select_plain_stem(word: Word, between: list[Word]) -> str | None:
    """Return the stem and tag that replace an honorific verb, such as 먹/VV for 드시."""
    is_honorific = word.has_ending(*HONORIFIC_INFIXES, *HONORIFIC_ENDINGS)
    # 사세요 and 드셨어요 are also forms of 살다 and 드시다.
    if word.stem == "사" and is_honorific and not contains_object(between):
        return "살/VV" if contains_noun(between, "places") else None
    is_meal = word.stem == "들" and is_honorific and contains_noun(between, "things", "time_parts")
    if word.stem == "드시" or is_meal:
        return "마시/VV" if contains_noun(between, "drinks") else "먹/VV"
    return load_honorifics().verbs.get(word.stem)


def build_plain_form(word: Word, between: list[Word]) -> str | None:
    """Return `word` without its honorific, or None if it has none."""
    endings = [
        ("어요" if item.form in HONORIFIC_ENDINGS else item.form, item.tag)
        for item in word.endings
        if item.form not in HONORIFIC_INFIXES
    ]
    if plain_stem := select_plain_stem(word, between):
        form, _, tag = plain_stem.partition("/")
        return join_morphemes([(form, tag), *endings])
    if not word.has_ending(*HONORIFIC_INFIXES, *HONORIFIC_ENDINGS):
        return None
    if word.has_tag("VCP") and endings == [("어요", "EF")]:
        return (
            attach_particle(word.noun, "이에요")
            if word.is_listed("people", "roles", "copula_nouns")
            else None
        )
    morphemes = [(item.form, item.tag) for item in word.morphemes if item not in word.endings]
    return join_morphemes([*morphemes, *endings])
