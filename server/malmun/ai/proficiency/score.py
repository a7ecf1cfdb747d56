"""Range sets the level of an answer. Task and accuracy can only lower it."""

import math
from functools import cache
from pathlib import Path
from statistics import fmean

from pydantic import BaseModel

from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.proficiency.features import Features, extract_features
from malmun.ai.proficiency.task import OpenTask, ProficiencyScore
from malmun.ai.proficiency.word_order import is_random_order
from malmun.ai.scoring.phrases import PhraseMatcher, get_matcher
from malmun.ai.scoring.recitation import count_copied_words, list_runs
from malmun.ai.scoring.validity import is_target_language
from malmun.core.content_files import read_content_file
from malmun.core.vocabulary import Language

DATA_DIRECTORY = Path(__file__).with_name("data")

MIN_GRAMMAR_SHARE = 0.1
# Of the content words, counted as at least MIN_JUDGED_WORD_COUNT. C1 prose stays near 0.5.
MAX_ADVANCED_SHARE = 0.75
MIN_JUDGED_WORD_COUNT = 8
MIN_KNOWN_SHARE = 0.6
MAX_COPIED_SHARE = 0.6
MIN_DISTINCT_RUN_SHARE = 0.6

VOCABULARY_WEIGHT = 0.4
ADVANCED_WORD_WEIGHT = 0.2
STRUCTURE_WEIGHT = 0.4
# Below 1, so that the first words and structures add more than later ones.
RANGE_EXPONENT = 0.7
# Thirty seconds of speech hold fewer words than a written answer.
SPOKEN_TARGET_SHARE = 0.85

# The share of the range that remains when no point is covered, and when accuracy is 0.
MIN_TASK_FACTOR = 0.7
MIN_ACCURACY_FACTOR = 0.6
OFF_TOPIC_FACTOR = 0.25
RANDOM_ORDER_FACTOR = 0.25
# Accuracy is 0 at one confirmed error in this many words.
WORDS_PER_ERROR = 8


class RangeScale(BaseModel):
    """The counts at which each part of the range is full, and the structures that earn points."""

    content_word_count: int
    advanced_word_count: int
    structure_points: int
    structures_by_points: dict[int, tuple[str, ...]]


@cache
def get_range_scale(language: Language) -> RangeScale:
    return read_content_file(DATA_DIRECTORY / f"{language}.yaml", RangeScale)


def score_proficiency(
    transcript: Transcript, task: OpenTask, analysis: Analysis
) -> ProficiencyScore:
    matcher = get_matcher(transcript.text, task.language)
    features = extract_features(transcript.text, task.language)
    is_in_language = is_target_language(transcript.text, task.language)
    if not (is_in_language and is_own_prose(matcher.index.words, features, task)):
        return ProficiencyScore(total=0, task=0, range=0, accuracy=0)

    is_on_topic = matcher.has_any(task.topic_phrases)
    task_score = fmean(map(matcher.has_any, task.point_phrases)) if is_on_topic else 0
    range_score = measure_range(matcher, features, task)
    error_count = sum(item.is_confirmed for item in analysis.items)
    accuracy = max(0, 1 - error_count * WORDS_PER_ERROR / len(matcher.index.words))

    total = range_score * compute_factor(accuracy, MIN_ACCURACY_FACTOR)
    total *= compute_factor(task_score, MIN_TASK_FACTOR) if is_on_topic else OFF_TOPIC_FACTOR
    if is_random_order(matcher.index, task.language):
        total *= RANDOM_ORDER_FACTOR
    return ProficiencyScore(total, task_score, range_score, accuracy)


def is_own_prose(words: list[str], features: Features, task: OpenTask) -> bool:
    """False for nonsense, a word list, a copy of the prompt and a repeated phrase."""
    runs = list_runs(words)
    prompt_words = get_matcher(task.prompt, task.language).index.words
    content_word_count = max(MIN_JUDGED_WORD_COUNT, len(features.content_words))
    return (
        features.grammar_share >= MIN_GRAMMAR_SHARE
        and len(features.advanced_words) <= MAX_ADVANCED_SHARE * content_word_count
        and features.known_share >= MIN_KNOWN_SHARE
        and count_copied_words(words, prompt_words) <= MAX_COPIED_SHARE * len(words)
        and len(set(runs)) >= MIN_DISTINCT_RUN_SHARE * len(runs)
    )


def measure_range(matcher: PhraseMatcher, features: Features, task: OpenTask) -> float:
    scale = get_range_scale(task.language)
    target_share = SPOKEN_TARGET_SHARE if task.is_spoken else 1
    prompt_words = extract_features(task.prompt, task.language).content_words
    structure_points = sum(
        points
        for points, phrases in scale.structures_by_points.items()
        for phrase in phrases
        if matcher.find_phrase(phrase)
    )
    parts = (
        (VOCABULARY_WEIGHT, len(features.content_words - prompt_words), scale.content_word_count),
        (
            ADVANCED_WORD_WEIGHT,
            len(features.advanced_words - prompt_words),
            scale.advanced_word_count,
        ),
        (STRUCTURE_WEIGHT, structure_points, scale.structure_points),
    )
    share = sum(weight * min(1, count / (target * target_share)) for weight, count, target in parts)
    return math.pow(share, RANGE_EXPONENT)


def compute_factor(score: float, minimum: float) -> float:
    return minimum + (1 - minimum) * score
