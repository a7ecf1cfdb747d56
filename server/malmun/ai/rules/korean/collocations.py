"""A verb that does not go with its noun: 모자를 입다, 피아노를 놀다."""

from collections.abc import Iterator
from functools import cache

from pydantic import BaseModel

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.clause import Clause
from malmun.ai.rules.korean.inflection import replace_stem
from malmun.ai.rules.korean.rule import Rule

VERB_COLLOCATION = Rule("verb_collocation", "word_choice", "wordChoice")

OBJECT_PARTICLES = ("을", "를", "도", "만", "")
SUBJECT_PARTICLES = ("이", "가", "은", "는", "도", "")


class Collocation(BaseModel):
    nouns: str
    wrong: str
    expected: str


@cache
def load_expected_stems() -> dict[tuple[str, str], str]:
    """Map a noun and a wrong stem to the expected stem with its tag."""
    return {
        (noun, stem): entry.expected
        for entry in read_rule_data("ko", "collocations", list[Collocation])
        for noun in entry.nouns.split()
        for stem in entry.wrong.split()
    }


def find_collocation_errors(clauses: list[Clause]) -> Iterator[Finding]:
    for clause in clauses:
        predicate = clause.predicate
        expected = load_expected_stems().get((clause.noun.noun, predicate.stem))
        if expected is None:
            continue
        stem, _, tag = expected.partition("/")
        corrected = replace_stem(predicate, stem, tag)
        # Two verbs can share a form: 들어요.
        if corrected != predicate.text and is_argument(clause, tag):
            yield VERB_COLLOCATION.build_finding(
                predicate.start_index,
                predicate.end_index,
                corrected,
                noun=clause.noun.noun,
                lemma=predicate.lemma,
                expected=stem + "다",
            )


def is_argument(clause: Clause, tag: str) -> bool:
    predicate = clause.predicate
    particles = SUBJECT_PARTICLES if tag.startswith("VA") else OBJECT_PARTICLES
    if clause.noun.particle not in particles or not clause.is_adjacent:
        return False
    # 가지고 있다 is "to have".
    if predicate.stem == "가지" and predicate.last_ending == "고":
        return False
    if predicate.stem in ("입", "신"):
        return True
    # The noun belongs to a later verb in 피아노를 놀면서 배워요 and 커피가 더운 날에 좋아요.
    return clause.is_main or (predicate.last_ending == "고" and predicate.stem == "놀")
