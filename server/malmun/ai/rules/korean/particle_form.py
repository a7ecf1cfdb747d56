"""A particle or the copula in the wrong form for the sound before it: 기차을, 학생예요."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer, Comparison
from malmun.ai.rules.korean.inflection import CONSONANT_FORMS, attach_particle, select_particle
from malmun.ai.rules.korean.morphology import Morpheme
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words
from malmun.ai.rules.korean.written_spacing import is_written_word_start
from malmun.language.korean import get_final_consonant

AFTER_VOWEL = Rule("particle_after_vowel", "particle_form")
AFTER_CONSONANT = Rule("particle_after_consonant", "particle_form")
AFTER_RIEUL = Rule("particle_after_rieul", "particle_form")
COPULA_AFTER_VOWEL = Rule("copula_after_vowel", "copula")
COPULA_AFTER_CONSONANT = Rule("copula_after_consonant", "copula")

COPULA_FORMS = ("이에요", "이야", "이었", "이라고", "이라서")
# The copula module checks the first two. The rest are standard after a vowel too: 친구이었다.
UNCHECKED_FORMS = ("이에요", "예요", "이었", "이야", "이라고", "이라서")
PARTICLE_PATTERN = re.compile(
    "(?<=[가-힣])(?=(" + "|".join(sorted(CONSONANT_FORMS, key=len, reverse=True)) + "))"
)
# These are also words: 이 책, 집 가요, 나 왔어요.
WORD_LIKE_FORMS = ("이", "가", "와", "나", "야", "이나")
INDEPENDENT_TAGS = ("MM", "NR", "NP", "VV", "VX", "IC")
MIN_SCORE_GAIN = 2.0
MIN_SCORE_GAIN_OVER_WORD = 6.0


def find_particle_form_errors(answer: Answer) -> Iterator[Finding]:
    for match in PARTICLE_PATTERN.finditer(answer.text):
        index, particle = match.start(), match[1]
        expected = select_particle(answer.text[index - 1], CONSONANT_FORMS[particle])
        if particle == expected or particle in UNCHECKED_FORMS:
            continue
        if not is_candidate(answer, index, particle):
            continue
        end_index = index + len(particle)
        comparison = answer.compare_replacement(index, end_index, expected)
        noun_index = find_noun_index(comparison, index, expected)
        if noun_index is None or not is_more_probable(answer, comparison, index, particle):
            continue
        noun = answer.text[noun_index:index]
        if not has_other_reading(answer, noun, index, particle):
            yield select_rule(noun, particle).build_finding(
                noun_index,
                end_index,
                attach_particle(noun, CONSONANT_FORMS[particle]),
                noun=noun,
                particle=particle,
                expected=expected,
            )


def is_candidate(answer: Answer, index: int, particle: str) -> bool:
    """Exclude, without a second analysis, a syllable of a known word or of a verb ending."""
    morpheme = answer.get_morpheme(index)
    if morpheme.is_unknown:
        return True
    is_longer = morpheme.end_index > index + len(particle)
    if morpheme.start_index < index or (is_longer and morpheme.tag.startswith(("N", "M"))):
        return False
    previous = answer.get_morpheme(index - 1)
    if previous.is_noun or previous.tag == "MAG" or (particle == "은" and previous.tag == "JKB"):
        return True
    nouns = get_words("people", "places", "things", "one_syllable_nouns", "event_nouns")
    is_listed = any(answer.text[max(index - size, 0) : index] in nouns for size in (1, 2, 3))
    return is_listed and not previous.tag.startswith("J")


def find_noun_index(comparison: Comparison, index: int, expected: str) -> int | None:
    """Return where the noun starts, if the corrected text is a known noun and its particle."""
    morphemes = comparison.corrected_morphemes
    before = [item for item in morphemes if item.start_index < index]
    after = [item for item in morphemes if item.end_index > index]
    if not before or not after or after[0].start_index < index - 1:
        return None
    if CONSONANT_FORMS[expected] in COPULA_FORMS:
        before = [item for item in before if item.tag != "VCP"]
        is_particle = any(item.tag == "VCP" and item.start_index <= index for item in morphemes)
        is_particle = is_particle or after[0].tag.startswith(("VCP", "EF", "JKQ", "JX"))
    else:
        is_particle = after[0].tag.startswith("J") and after[0].form.startswith(expected)
    if len(after) > 1 and continues_word(after[1], expected):
        return None
    if not is_particle or not before or before[-1].end_index != index:
        return None
    # The noun may carry a suffix or another particle: 선생님는, 주말에은.
    while len(before) > 1 and before[-1].tag in ("XSN", "JKB"):
        before.pop()
    # No other word has 를 or 는 after a name that ends in a consonant.
    is_marked_name = expected in ("을", "은") and before[-1].tag == "NNP"
    return before[-1].start_index if is_marked_name or is_known_noun(before[-1], index) else None


def continues_word(morpheme: Morpheme, particle: str) -> bool:
    """True when `morpheme` shows that the match began a word: 이거 은으로, 저 은핸에."""
    is_after_case = particle in ("는", "를", "가") and morpheme.tag.startswith(
        ("JKB", "JKS", "JKC")
    )
    return is_after_case or (morpheme.is_fragment and len(morpheme.form) == 1)


def is_known_noun(noun: Morpheme, end_index: int) -> bool:
    if noun.is_unknown or not (noun.is_noun or noun.form in get_words("adverbial_nouns")):
        return False
    return end_index - noun.start_index > 1 or noun.form in get_words("one_syllable_nouns")


def is_more_probable(answer: Answer, comparison: Comparison, index: int, particle: str) -> bool:
    # The analyser reads an opening 저은 as a form of 젓다.
    is_opening = answer.get_word(answer.get_word_index(index - 1) - 1).tag == "SF"
    if comparison.has_same_morphemes or (is_opening and answer.text.startswith("저은", index - 1)):
        return True
    morpheme = answer.get_morpheme(index)
    if morpheme.tag.startswith("J") and answer.get_morpheme(index - 1).is_noun:
        return comparison.score_gain > -MIN_SCORE_GAIN
    is_word = morpheme.tag.startswith(INDEPENDENT_TAGS) or morpheme.end_index > index + len(
        particle
    )
    if is_word and not morpheme.is_unknown:
        return comparison.score_gain > MIN_SCORE_GAIN_OVER_WORD
    return comparison.score_gain > MIN_SCORE_GAIN


def has_other_reading(answer: Answer, noun: str, index: int, particle: str) -> bool:
    following = answer.text[index + len(particle) : index + len(particle) + 4]
    if noun + particle[0] in get_words("particle_lookalikes"):
        return True
    if particle == "이" and following.startswith(("였", "었", "예요", "에요", "입니")):
        return True
    # No particle follows the object particle, so 를는 cannot repair 을는.
    if particle in ("을", "를") and following.startswith("는"):
        return True
    if particle == "나":
        return noun not in get_words("things", "places", "vehicles", "time_parts")
    if particle == "이" and answer.get_morpheme(index).tag == "MM":
        return noun in get_words("address_nouns") and answer.get_morpheme(index + 1).is_noun
    if particle in ("이", "은") and is_name(answer.get_morpheme(index - 1)):
        return not answer.get_morpheme(index).tag.startswith("J")
    if particle == "과":
        # 과 is also the noun for a department or a lesson: 두 번째 과.
        return noun.endswith("째") or following.startswith(tuple(get_words("department_followers")))
    # The 나 of 이나 can be the pronoun: 기계이 나보다.
    if particle == "이나" and is_written_word_start(answer.canonical, index + 1):
        return True
    if particle == "야" and answer.get_morpheme(index).tag == "EF" and noun in get_words("people"):
        return is_written_word_start(answer.canonical, index)
    return particle in WORD_LIKE_FORMS and following.startswith((".", "?", "!", "요."))


def is_name(morpheme: Morpheme) -> bool:
    return morpheme.tag == "NNP" and morpheme.form not in get_words("places", "things")


def select_rule(noun: str, particle: str) -> Rule:
    final = get_final_consonant(noun[-1])
    if CONSONANT_FORMS[particle] in COPULA_FORMS:
        return COPULA_AFTER_CONSONANT if final else COPULA_AFTER_VOWEL
    if particle == "으로" and final:
        return AFTER_RIEUL
    return AFTER_CONSONANT if final else AFTER_VOWEL
