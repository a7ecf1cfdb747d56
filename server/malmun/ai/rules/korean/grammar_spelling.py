"""Particles and endings typed as they sound: 저한태, 그레서, 저에 가족."""

import re
from collections.abc import Iterator
from functools import cache

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.rule import Rule

SOUND_SPELLING = Rule("sound_spelling", "other")

MIN_SCORE_GAIN = 4.0
POSSESSIVE_PRONOUNS = ("저에", "나에", "너에")


@cache
def load_spellings() -> dict[str, str]:
    return read_rule_data("ko", "grammar_spellings", dict[str, str])


def find_grammar_spelling_errors(answer: Answer) -> Iterator[Finding]:
    spellings = load_spellings()
    for match in re.finditer("|".join(spellings), answer.text):
        corrected = spellings[match.group()]
        comparison = answer.compare_replacement(*match.span(), corrected)
        # The analyser knows some misspelt endings, such as -ㄹ께요, as variants.
        is_ending = answer.get_morpheme(match.end() - 1).tag == "EF" and match.group().endswith(
            "께"
        )
        if is_ending or comparison.score_gain > MIN_SCORE_GAIN:
            yield SOUND_SPELLING.build_finding(*match.span(), corrected, original=match.group())
    for index, word in enumerate(answer.words):
        if word.text in POSSESSIVE_PRONOUNS and word.tag == "NP" and is_possessor(answer, index):
            yield SOUND_SPELLING.build_finding(
                word.start_index, word.end_index, word.text[0] + "의", original=word.text
            )


def is_possessor(answer: Answer, index: int) -> bool:
    """A pronoun with 에 before a noun stands for 의, or for 에게 in 저에 선물을 줬어요."""
    following = answer.get_word(index + 1)
    if not following.noun or following.is_listed("adverbial_nouns"):
        return False
    return not answer.get_next_predicate(index).is_listed("recipient_verbs")
