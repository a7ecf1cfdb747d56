"""The evidence check, which decides the items that are shown and their confidence."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from malmun.ai import scoring
from malmun.ai.edits import apply_findings, build_alternative, normalize_wording
from malmun.ai.feedback import CONFIRMED_CONFIDENCE, FeedbackItem, Finding, Span, Transcript
from malmun.ai.rubric import Rubric
from malmun.ai.rules.korean import SPELLING_RULE_IDS
from malmun.ai.rules.overlaps import remove_overlaps
from malmun.core.vocabulary import LocalizedText

# The ceiling for an item without evidence.
UNCERTAIN_CONFIDENCE = 0.5
# The ceiling for a language model's item that the situation's authored text backs.
BACKED_CONFIDENCE = 0.8

MISHEARD_NOTE = LocalizedText(en="We may have misheard you.", ko="저희가 잘못 들었을 수도 있어요.")
# One for each objective of a situation, so that its cards do not repeat a sentence. Each must
# quote the label, by which `Answer.find_objective` identifies the objective.
MISSED_OBJECTIVE_REASONS = (
    LocalizedText(
        en="“{label}” seems to be missing. Try adding it.",
        ko="“{label}” 부분이 빠진 것 같아요. 한번 덧붙여 보세요.",
    ),
    LocalizedText(
        en="Did you cover “{label}”? If not, one more sentence will do.",
        ko="“{label}” 부분도 말했나요? 아직이라면 한 문장만 더해 보세요.",
    ),
    LocalizedText(
        en="“{label}” may not have come across. Try making it clearer.",
        ko="“{label}” 부분이 잘 전달되지 않은 것 같아요. 조금 더 분명하게 말해 보세요.",
    ),
)


@dataclass(frozen=True)
class ModelReview:
    """A language model's claims about an answer, with every quotation located in it."""

    findings: tuple[Finding, ...] = ()
    # Indexes into the rubric's objectives.
    met_objectives: frozenset[int] = frozenset()
    missed_objectives: frozenset[int] = frozenset()
    alternative: str | None = None


def check_findings(
    transcript: Transcript,
    rubric: Rubric | None,
    rule_findings: Sequence[Finding],
    model_findings: Sequence[Finding],
) -> list[FeedbackItem]:
    """Return items in text order. A rule's finding replaces a model's on the same words."""
    text = transcript.text
    limited_findings = [_limit_confidence(finding, text, rubric) for finding in model_findings]
    findings = remove_overlaps(
        finding
        for finding in (*rule_findings, *limited_findings)
        if _changes_wording(finding, text)
        and (transcript.is_typed or finding.rule_id not in SPELLING_RULE_IDS)
    )
    # A model's unsupported correction stays out of the other items' alternatives.
    supported_findings = [
        finding
        for finding in findings
        if finding in rule_findings or finding.confidence >= CONFIRMED_CONFIDENCE
    ]
    items = [
        FeedbackItem(
            error_class=finding.error_class,
            category=finding.category,
            span=finding.span,
            original=text[finding.span.start_index : finding.span.end_index],
            corrected=finding.corrected,
            alternative=build_alternative(text, finding, supported_findings),
            reason=finding.reason,
            confidence=finding.confidence,
        )
        for finding in findings
    ]
    return [_check_recognition(item, transcript) for item in items]


def check_objectives(
    transcript: Transcript, rubric: Rubric | None, review: ModelReview
) -> tuple[tuple[bool, ...], list[FeedbackItem]]:
    """Return one flag per objective, and one item per missed objective."""
    if rubric is None:
        return (), []
    phrase_matches = scoring.match_objectives(transcript, rubric)
    # Without one phrase match, nothing but the model says that the answer is on topic.
    credited_objectives = review.met_objectives if any(phrase_matches) else frozenset()
    objectives_met = tuple(
        is_matched or index in credited_objectives
        for index, is_matched in enumerate(phrase_matches)
    )
    items = [
        _create_objective_item(transcript, rubric, index, index in review.missed_objectives)
        for index, is_met in enumerate(objectives_met)
        if not is_met
    ]
    return objectives_met, [_check_recognition(item, transcript) for item in items]


def _changes_wording(finding: Finding, text: str) -> bool:
    span = finding.span
    if not 0 <= span.start_index < span.end_index <= len(text):
        return False
    original = text[span.start_index : span.end_index]
    return normalize_wording(original) != normalize_wording(finding.corrected)


def _limit_confidence(finding: Finding, text: str, rubric: Rubric | None) -> Finding:
    is_backed = rubric is not None and _is_correction_backed(finding, text, rubric)
    ceiling = BACKED_CONFIDENCE if is_backed else UNCERTAIN_CONFIDENCE
    return replace(finding, confidence=min(finding.confidence, ceiling))


def _is_correction_backed(finding: Finding, text: str, rubric: Rubric) -> bool:
    """Tell whether the authored text has the corrected wording and lacks the learner's.

    Both include a neighbouring word on each side, since "the" alone occurs in any situation.
    """
    span = finding.span
    context = Span(
        text[: span.start_index].rstrip().rfind(" ") + 1,
        len(text) - len(text[span.end_index :].lstrip().partition(" ")[2]),
    )
    corrected = apply_findings(text, [finding], context)
    original = apply_findings(text, [], context)
    return scoring.is_backed_by_rubric(corrected, rubric) and not scoring.is_backed_by_rubric(
        original, rubric
    )


def _create_objective_item(
    transcript: Transcript, rubric: Rubric, objective_index: int, does_model_agree: bool
) -> FeedbackItem:
    label = rubric.objectives[objective_index].label
    reason = MISSED_OBJECTIVE_REASONS[objective_index % len(MISSED_OBJECTIVE_REASONS)]
    example_sentence = scoring.find_example_sentence(rubric, objective_index)
    model_answers = [answer for answer in rubric.model_answers if answer != example_sentence]
    return FeedbackItem(
        error_class="objective",
        category="meaning",
        span=Span(0, len(transcript.text)),
        original=transcript.text,
        corrected=example_sentence,
        alternative=model_answers[-1] if model_answers else example_sentence,
        reason=LocalizedText(
            en=reason.en.format(label=label.en), ko=reason.ko.format(label=label.ko)
        ),
        confidence=BACKED_CONFIDENCE if does_model_agree else UNCERTAIN_CONFIDENCE,
    )


def _check_recognition(item: FeedbackItem, transcript: Transcript) -> FeedbackItem:
    if not any(item.span.overlaps(span) for span in transcript.uncertain_spans):
        return item
    reason = LocalizedText(
        en=f"{item.reason.en} {MISHEARD_NOTE.en}", ko=f"{item.reason.ko} {MISHEARD_NOTE.ko}"
    )
    return replace(item, reason=reason, confidence=min(item.confidence, UNCERTAIN_CONFIDENCE))
