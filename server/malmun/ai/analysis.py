"""Assembly of an analysis from the language rules, the rubric and a language model's review."""

from collections.abc import Sequence

from rapidfuzz import fuzz

from malmun.ai import scoring
from malmun.ai.edits import apply_findings, normalize_wording
from malmun.ai.evidence import ModelReview, check_findings, check_objectives
from malmun.ai.feedback import Analysis, ErrorClass, Finding, Transcript
from malmun.ai.rubric import Rubric
from malmun.ai.rules import english, korean
from malmun.ai.scoring.phrase_sets import get_phrase_sets
from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.word_statistics import get_word_statistics
from malmun.core.vocabulary import Language

RULE_SETS = {"en": english, "ko": korean}
WARM_UP_TEXTS = {"en": "She buy 2 ticket yesterday.", "ko": "어제 표을 2장 사요."}
# From this similarity (0 to 100), an alternative only repeats the learner's answer.
SAME_WORDING_SIMILARITY = 90


def load_language_data(language: Language) -> None:
    """Trigger the lazy loading of the analyser, the lexicon, the rule data and the phrase sets."""
    RULE_SETS[language].find_errors(WARM_UP_TEXTS[language], "polite")
    get_matcher(WARM_UP_TEXTS[language], language)
    get_phrase_sets(language)
    get_word_statistics(language)


def build_analysis(
    transcript: Transcript, rubric: Rubric | None, review: ModelReview | None = None
) -> Analysis:
    rule_findings: list[Finding] = []
    checked_error_classes: tuple[ErrorClass, ...] = ()
    if scoring.is_target_language(transcript.text, transcript.language):
        if rubric:
            scoring.prefetch_indexes(transcript.text, rubric)
        rule_set = RULE_SETS[transcript.language]
        rule_findings = rule_set.find_errors(transcript.text, rubric.register if rubric else None)
        checked_error_classes = rule_set.CHECKED_ERROR_CLASSES
    review = review or ModelReview()
    items = check_findings(transcript, rubric, rule_findings, review.findings)
    objectives_met, objective_items = check_objectives(transcript, rubric, review)

    # A model's rewording of an incomplete answer would be incomplete too.
    rewordings = [review.alternative] if review.alternative and all(objectives_met) else []
    model_answers = rubric.model_answers if rubric else ()
    corrected_text = apply_findings(transcript.text, rule_findings)
    own_texts = (transcript.text, corrected_text)
    return Analysis(
        items=(*items, *objective_items),
        objectives_met=objectives_met,
        checked_error_classes=checked_error_classes,
        alternative=_choose_alternative(rewordings, own_texts)
        or _choose_alternative(model_answers, own_texts),
    )


def _choose_alternative(candidates: Sequence[str], own_texts: Sequence[str]) -> str | None:
    """Return the candidate that is nearest to `own_texts` without repeating one of them."""

    def measure_similarity(candidate: str) -> float:
        wording = normalize_wording(candidate)
        return max(fuzz.ratio(wording, normalize_wording(text)) for text in own_texts)

    distinct_candidates = [
        candidate
        for candidate in candidates
        if measure_similarity(candidate) < SAME_WORDING_SIMILARITY
    ]
    return max(distinct_candidates, key=measure_similarity, default=None)
