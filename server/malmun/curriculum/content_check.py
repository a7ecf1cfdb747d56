"""Checks that each situation's rubric passes its model answers and refuses other texts."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

from rapidfuzz import fuzz, process, utils

from malmun.ai.analysis import build_analysis
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.rubric import PASS_SCORE, Rubric, Score
from malmun.ai.scoring import score_answer
from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.recitation import is_relevant
from malmun.curriculum.content_loader import LoadedSituation, build_rubric

MIN_MODEL_ANSWER_SCORE = 85
# From this similarity (0 to 100), two prompts are near-duplicates.
DUPLICATE_PROMPT_SIMILARITY = 85


def evaluate_text(text: str, rubric: Rubric) -> tuple[Analysis, Score]:
    transcript = Transcript(text, rubric.language)
    analysis = build_analysis(transcript, rubric)
    return analysis, score_answer(transcript, rubric, analysis)


def find_model_answer_problems(situations: Sequence[LoadedSituation]) -> Iterator[str]:
    for situation in situations:
        rubric = build_rubric(situation)
        for index, answer in enumerate(rubric.model_answers):
            analysis, score = evaluate_text(answer, rubric)
            prefix = f"{situation.content.id}: model_answers.{index}"
            if score.cap_reason:
                yield f"{prefix} is capped as {score.cap_reason}"
            elif score.total < MIN_MODEL_ANSWER_SCORE:
                yield f"{prefix} scores {score.total}"
            for objective, is_met in zip(rubric.objectives, analysis.objectives_met, strict=True):
                if not is_met:
                    yield f"{prefix} misses the objective {objective.label.en!r}"
            for item in analysis.items:
                if item.is_confirmed:
                    yield f"{prefix} is corrected: {item.original!r} to {item.corrected!r}"


def find_passing_prompts(situations: Sequence[LoadedSituation]) -> Iterator[str]:
    for situation in situations:
        rubric = build_rubric(situation)
        if evaluate_text(rubric.prompt, rubric)[1].total >= PASS_SCORE:
            yield f"{situation.content.id}: the prompt passes as an answer"


def find_passing_foreign_answers(
    situations: Sequence[LoadedSituation], all_situations: Sequence[LoadedSituation]
) -> Iterator[str]:
    """Report each of `situations` that passes a model answer written for another skill."""
    rubrics_by_skill = defaultdict(list)
    for situation in situations:
        rubric = build_rubric(situation)
        rubrics_by_skill[situation.skill].append((situation.content.id, rubric))

    languages = {skill.language for skill in rubrics_by_skill}
    answers = [
        (other, index, answer, get_matcher(answer, other.skill.language))
        for other in all_situations
        if other.skill.language in languages
        for index, answer in enumerate(other.content.model_answers)
    ]
    # One skill at a time, because the scoring caches hold only some of the rubrics.
    for skill, rubrics in rubrics_by_skill.items():
        for other, index, answer, matcher in answers:
            if skill == other.skill or skill.language != other.skill.language:
                continue
            # Most pairs lack the skill or the objectives, and need no analysis to fail.
            if not matcher.has_any(skill.content.patterns):
                continue
            for situation_id, rubric in rubrics:
                if (
                    is_relevant(matcher, rubric)
                    and evaluate_text(answer, rubric)[1].total >= PASS_SCORE
                ):
                    yield f"{situation_id}: passes model_answers.{index} of {other.content.id}"


def find_duplicate_prompts(
    situations: Sequence[LoadedSituation], all_situations: Sequence[LoadedSituation]
) -> Iterator[str]:
    prompts_by_id = {each.content.id: each.content.prompt for each in all_situations}
    for situation in situations:
        matches = process.extract(
            situation.content.prompt,
            prompts_by_id,
            scorer=fuzz.token_sort_ratio,
            processor=utils.default_process,
            score_cutoff=DUPLICATE_PROMPT_SIMILARITY,
        )
        for _, _, other_id in matches:
            if other_id != situation.content.id:
                yield f"{situation.content.id}: the prompt nearly repeats that of {other_id}"


def find_problems(
    situations: Sequence[LoadedSituation], all_situations: Sequence[LoadedSituation]
) -> Iterator[str]:
    yield from find_model_answer_problems(situations)
    yield from find_passing_prompts(situations)
    yield from find_duplicate_prompts(situations, all_situations)
    yield from find_passing_foreign_answers(situations, all_situations)
