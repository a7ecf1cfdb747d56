"""Honorifics that the speaker uses of themselves: 저는 가세요, 제 성함."""

import re
from collections.abc import Iterator
from functools import cache

from pydantic import BaseModel

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import attach_particle, join_morphemes, replace_noun
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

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
    is_own = answer.words[index].text in SPEAKER_POSSESSIVES or (
        word.noun in ("성함", "연세", "생신")
        and word.particle in ("이", "가")
        and answer.get_word(answer.find_predicate_index(index)).has_tag("VCP")
    )
    if plain is None or not is_own:
        return None
    return SELF_HONORIFIC_NOUN.build_finding(
        word.start_index, word.end_index, replace_noun(word, plain), original=word.noun
    )


def check_predicate(answer: Answer, subject_index: int) -> Finding | None:
    index = answer.find_predicate_index(subject_index)
    word = answer.get_word(index)
    # 저는 책을 읽고 계세요: the auxiliary has the same subject.
    if word.last_ending in ("고", "지") and answer.get_word(index + 1).stem in (
        "계시",
        "싶",
        "않",
        "있",
    ):
        word = answer.words[index + 1]
    if not word.is_final or has_other_subject(answer, subject_index, index):
        return None
    corrected = build_plain_form(word, answer.words[subject_index + 1 : index])
    if corrected is None:
        return None
    return SELF_HONORIFIC.build_finding(
        word.start_index, word.end_index, corrected, original=word.text
    )


def has_other_subject(answer: Answer, subject_index: int, predicate_index: int) -> bool:
    """True for 저는 어머니가 계세요, and for an order such as 저는 커피 주세요."""
    predicate = answer.get_word(predicate_index)
    between = answer.words[subject_index + 1 : predicate_index]
    if predicate.stem in get_words("request_verbs") or predicate.last_ending in (
        "ㅂ시오",
        "십시오",
    ):
        return True
    if any(word.is_punctuation or word.text == "좀" for word in between):
        return True
    source_index = answer.canonical.source_spans[predicate.end_index - 1].end_index
    if answer.canonical.source[source_index:].lstrip().startswith("?"):
        return True
    return any(
        word.particle in ("께서", "께서는")
        or (
            word.particle in ("", "이", "가", "은", "는", "도")
            and is_person(word)
            and not (predicate.has_tag("VCP") and not word.particle)
        )
        for word in between
    )


def is_person(word: Word) -> bool:
    return word.noun in get_words("people") or word.noun.endswith(("님", "분"))


def build_plain_form(word: Word, between: list[Word]) -> str | None:
    """Return `word` without its honorific, or None if it has none."""
    stem = word.stem
    is_honorific = word.has_ending(*HONORIFIC_INFIXES, *HONORIFIC_ENDINGS)
    if (
        stem == "들"
        and is_honorific
        and any(item.noun in get_words("things", "time_parts") for item in between)
    ):
        stem = "드시"
    plain = load_honorifics().verbs.get(stem)
    if plain is None and not is_honorific:
        return None
    if (
        stem == "사"
        and any(item.particle == "에" for item in between)
        and not any(item.particle in ("을", "를") for item in between)
    ):
        plain = "살/VV"
    if stem == "드시" and any(item.noun in get_words("drinks") for item in between):
        plain = "마시/VV"
    endings = [
        ("어요" if item.form in HONORIFIC_ENDINGS else item.form, item.tag)
        for item in word.endings
        if item.form not in HONORIFIC_INFIXES
    ]
    if plain:
        form, _, tag = plain.partition("/")
        return join_morphemes([(form, tag), *endings])
    morphemes = [(item.form, item.tag) for item in word.morphemes if not item.tag.startswith("E")]
    if word.has_tag("VCP") and endings == [("어요", "EF")]:
        return attach_particle("".join(form for form, _ in morphemes[:-1]), "이에요")
    return join_morphemes([*morphemes, *endings])
