"""Measures how much of an answer belongs to its situation's scene."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from functools import lru_cache

from malmun.ai.rubric import Rubric
from malmun.ai.scoring.phrase_sets import SET_NAME_PATTERN, get_phrase_sets
from malmun.ai.scoring.phrases import INDEXERS, PhraseMatcher
from malmun.ai.scoring.references import RUBRIC_CACHE_SIZE, get_references
from malmun.ai.scoring.word_statistics import get_word_statistics
from malmun.core.vocabulary import Language, Level

# A model answer is one of many ways to answer, so its words are weaker evidence than the prompt's.
MODEL_ANSWER_WEIGHT = 0.5
UNRELATED_WORD_PENALTY = 0.2
# An answer that meets every objective may bring a name or a detail of its own at no cost.
FREE_UNRELATED_WORD_COUNT = 1
# The two values below are multiplied by the share of the objectives that an answer misses.
INCOMPLETE_UNRELATED_WORD_PENALTY = 0.3
# An A1 answer has few words to give evidence, and a C1 answer paraphrases most of them.
INCOMPLETE_MIN_EVIDENCE: dict[Level, float] = {"A1": 0, "A2": 2, "B1": 2, "B2": 2, "C1": 1}

KOREAN_DICTIONARY_ENDING_PATTERN = re.compile("(?<=..)하다$|(?<=.)다$")


@dataclass(frozen=True)
class TopicKeys:
    # From the title, the prompt, the opening line and the objectives' own phrases.
    scene_keys: frozenset[str]
    # From the model answers and the follow-up questions.
    answer_keys: frozenset[str]


@dataclass(frozen=True)
class TopicMatch:
    # The summed specificity of the distinct content words that the situation uses too.
    evidence: float
    # Distinct content words that neither the situation's texts nor its phrases account for.
    unrelated_count: int


def is_on_topic(matcher: PhraseMatcher, rubric: Rubric, missed_share: float = 0) -> bool:
    """`missed_share` is 0 to 1. An answer that misses objectives needs more evidence."""
    if rubric.is_open_question and not missed_share:
        return True
    match = match_topic(matcher, rubric)
    if not missed_share:
        unrelated_count = match.unrelated_count - FREE_UNRELATED_WORD_COUNT
        return match.evidence >= UNRELATED_WORD_PENALTY * unrelated_count
    penalty = UNRELATED_WORD_PENALTY + INCOMPLETE_UNRELATED_WORD_PENALTY * missed_share
    min_evidence = INCOMPLETE_MIN_EVIDENCE[rubric.level] * missed_share
    return match.evidence - penalty * match.unrelated_count >= min_evidence


def match_topic(matcher: PhraseMatcher, rubric: Rubric) -> TopicMatch:
    topic_keys, statistics = get_topic_keys(rubric), get_word_statistics(rubric.language)
    # Only the ends of a match count: a gap in between holds arbitrary words.
    matched_offsets = {
        offset
        for objective in rubric.objectives
        for start, end in matcher.find_all(objective.phrases)
        for offset in (start, end - 1)
    }
    content_words = matcher.index.content_words
    matched_lemmas = {word.lemmas for word in content_words if word.offset in matched_offsets}
    evidence, unrelated_count = 0.0, 0
    for lemmas in dict.fromkeys(word.lemmas for word in content_words):
        keys = add_roots(lemmas, rubric.language)
        if keys & topic_keys.scene_keys:
            evidence += statistics.get_specificity(lemmas)
        elif keys & topic_keys.answer_keys:
            evidence += statistics.get_specificity(lemmas) * MODEL_ANSWER_WEIGHT
        elif lemmas not in matched_lemmas:
            unrelated_count += 1
    return TopicMatch(evidence, unrelated_count)


@lru_cache(maxsize=RUBRIC_CACHE_SIZE)
def get_topic_keys(rubric: Rubric) -> TopicKeys:
    references, language = get_references(rubric), rubric.language
    phrases = " ".join(phrase for objective in rubric.objectives for phrase in objective.phrases)
    phrase_words = re.findall(r"\w+", SET_NAME_PATTERN.sub("", phrases))
    scene_lemmas = references.shown_lemmas | set(map(remove_dictionary_ending, phrase_words))
    return TopicKeys(
        scene_keys=add_roots(add_synonyms(scene_lemmas, language), language),
        answer_keys=add_roots(add_synonyms(references.answer_lemmas, language), language),
    )


def add_roots(lemmas: Collection[str], language: Language) -> frozenset[str]:
    return frozenset(lemmas).union(*map(INDEXERS[language].list_roots, lemmas))


def add_synonyms(lemmas: Collection[str], language: Language) -> set[str]:
    # A Korean lemma is a noun or a bare stem, and the synonym groups hold dictionary forms.
    endings = ("", "다", "하다") if language == "ko" else ("",)
    return set(lemmas) | {
        remove_dictionary_ending(synonym)
        for lemma in lemmas
        for ending in endings
        for synonym in get_phrase_sets(language).synonyms_by_word.get(lemma + ending, ())
    }


def remove_dictionary_ending(word: str) -> str:
    return KOREAN_DICTIONARY_ENDING_PATTERN.sub("", word)
