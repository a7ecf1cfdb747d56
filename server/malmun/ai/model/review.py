"""Verification of the language model's output against the transcript."""

import re
import unicodedata

from malmun.ai import scoring
from malmun.ai.evidence import ModelReview
from malmun.ai.feedback import Category, ErrorClass, Finding, Span, Transcript
from malmun.ai.model.output import Correction, ModelOutput, ObjectiveJudgement
from malmun.ai.model.spelling import is_spelling_edit
from malmun.ai.rubric import Rubric
from malmun.ai.scoring.phrases import get_matcher
from malmun.core.vocabulary import Language, LocalizedText
from malmun.language.english import APOSTROPHES

ERROR_CLASSES: dict[Category, ErrorClass] = {
    "form": "other",
    "meaning": "other",
    "wordChoice": "word_choice",
    "tone": "politeness",
}
# JSON can encode control characters, and PostgreSQL refuses NUL.
BLANK_PATTERN = re.compile(r"[\s\x00-\x1f]+")


def build_review(output: ModelOutput, transcript: Transcript, rubric: Rubric | None) -> ModelReview:
    findings = (_create_finding(correction, transcript) for correction in output.corrections)
    return ModelReview(
        findings=tuple(finding for finding in findings if finding),
        met_objectives=_find_met_objectives(output.objectives, transcript, rubric),
        missed_objectives=frozenset(
            judgement.number - 1 for judgement in output.objectives if not judgement.is_met
        ),
        alternative=_clean_wording(output.alternative, transcript.language),
    )


def find_quotation(quotation: str, text: str) -> list[Span]:
    """Return each occurrence of `quotation` as whole words, in any case and spacing."""
    words = _clean_text(quotation).translate(APOSTROPHES).split()
    if not words:
        return []
    pattern = r"(?<!\w)(?<!\w')" + r"\s*".join(map(re.escape, words)) + r"(?!'?\w)"
    matches = re.finditer(pattern, text.translate(APOSTROPHES), re.IGNORECASE)
    return [Span(*match.span()) for match in matches]


def _create_finding(correction: Correction, transcript: Transcript) -> Finding | None:
    spans = find_quotation(correction.original, transcript.text)
    corrected = _clean_wording(correction.corrected, transcript.language)
    reason_en, reason_ko = _clean_text(correction.reason_en), _clean_text(correction.reason_ko)
    # A quotation that occurs twice does not say which occurrence is wrong.
    if len(spans) != 1 or not (corrected and reason_en and reason_ko):
        return None
    if correction.category == "spelling" or is_spelling_edit(
        correction.original, corrected, transcript.language
    ):
        return None
    return Finding(
        rule_id="language_model",
        error_class=ERROR_CLASSES[correction.category],
        category=correction.category,
        span=spans[0],
        corrected=corrected,
        reason=LocalizedText(en=reason_en, ko=reason_ko),
        confidence=correction.confidence / 100,
        alternative=_clean_wording(correction.alternative, transcript.language),
    )


def _find_met_objectives(
    judgements: list[ObjectiveJudgement], transcript: Transcript, rubric: Rubric | None
) -> frozenset[int]:
    """Return the objectives that have a relevant quotation of their own."""
    spans_by_index: dict[int, Span] = {}
    for judgement in judgements:
        index = judgement.number - 1
        spans = find_quotation(judgement.quotation, transcript.text)
        if not (rubric and judgement.is_met and spans and index < len(rubric.objectives)):
            continue
        is_reused = any(spans[0].overlaps(span) for span in spans_by_index.values())
        if not is_reused and _is_relevant(judgement.quotation, rubric, index):
            spans_by_index[index] = spans[0]
    return frozenset(spans_by_index)


def _is_relevant(quotation: str, rubric: Rubric, objective_index: int) -> bool:
    """Tell whether `quotation` shares a content word with the objective and meets no other."""
    objective = rubric.objectives[objective_index]
    matcher = get_matcher(quotation, rubric.language)
    if any(matcher.has_any(other.phrases) for other in rubric.objectives if other != objective):
        return False
    authored_texts = (
        objective.label.get_text(rubric.language),
        objective.follow_up,
        scoring.find_example_sentence(rubric, objective_index),
    )
    authored_lemmas = _list_content_lemmas(". ".join(authored_texts), rubric.language)
    return not authored_lemmas.isdisjoint(_list_content_lemmas(quotation, rubric.language))


def _list_content_lemmas(text: str, language: Language) -> set[str]:
    content_words = get_matcher(text, language).index.content_words
    return {lemma for word in content_words for lemma in word.lemmas}


def _clean_wording(text: str, language: Language) -> str | None:
    """Return `text` as something for the learner to say, or None if it is not in `language`."""
    wording = _clean_text(text)
    return wording if wording and scoring.is_target_language(wording, language) else None


def _clean_text(text: str) -> str:
    return BLANK_PATTERN.sub(" ", unicodedata.normalize("NFC", text)).strip()
