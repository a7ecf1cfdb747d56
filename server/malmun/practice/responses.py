"""Presents an attempt in the interface language, withholding what its step has not revealed."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.ai.rubric import MAX_ACCURACY_POINTS, MAX_OBJECTIVE_POINTS, MAX_SKILL_POINTS
from malmun.core.vocabulary import Language
from malmun.curriculum.models import Situation
from malmun.curriculum.service import build_prompt
from malmun.practice import schemas
from malmun.practice.cards import (
    MODEL_ANSWER_IDS,
    build_correction_card,
    build_model_answer_cards,
    select_auto_saved_items,
)
from malmun.practice.comparison import find_changed_spans, is_item_fixed
from malmun.practice.models import Answer, Attempt, FeedbackItem
from malmun.practice.vocabulary import AnswerStep, ModelAnswerId
from malmun.progress.can_dos import build_can_do_progress
from malmun.review.card import Card
from malmun.review.service import find_saved_keys


@dataclass(frozen=True)
class Viewer:
    """What differs between two readings of the same attempt."""

    ui_lang: Language
    saved_ids: set[UUID | ModelAnswerId]
    auto_saved_ids: set[UUID]


async def load_viewer(database: AsyncSession, caller: Caller, attempt: Attempt) -> Viewer:
    cards: list[tuple[UUID | ModelAnswerId, Card]] = [
        (item.id, build_correction_card(attempt.lang, answer, item))
        for answer in attempt.current_answers
        for item in answer.items
    ]
    cards.extend(build_model_answer_cards(attempt).items())
    saved_keys = await find_saved_keys(database, caller, (card for _, card in cards))
    auto_saved_items = [] if attempt.step == "done" else select_auto_saved_items(attempt)
    return Viewer(
        ui_lang=caller.user.ui_lang,
        saved_ids={card_id for card_id, card in cards if card.source_key in saved_keys},
        auto_saved_ids={item.id for _, item in auto_saved_items},
    )


async def build_attempt_response(
    database: AsyncSession, caller: Caller, attempt: Attempt
) -> schemas.AttemptResponse:
    viewer = await load_viewer(database, caller, attempt)
    say, rebuild = attempt.get_answer("say"), attempt.get_answer("rebuild")
    return schemas.AttemptResponse(
        id=attempt.id,
        kind=attempt.kind,
        step=attempt.step,
        situation_id=attempt.situation_id,
        situation=build_prompt(attempt.situation, viewer.ui_lang),
        say_transcript=say.transcript if say else None,
        is_typed=say.is_typed if say else False,
        rebuild_transcript=rebuild.transcript if rebuild else None,
        rebuild_score=rebuild.score.total if rebuild else None,
        live_success=attempt.live_success,
        mission_session_id=attempt.mission_session_id,
        created_at=attempt.created_at,
        think=build_think(attempt, viewer),
        rebuild=build_rebuild(say, rebuild, viewer) if rebuild else None,
        live=build_live(attempt, viewer),
    )


def build_think(attempt: Attempt, viewer: Viewer) -> schemas.ThinkResult | None:
    if attempt.kind == "retry" or attempt.step == "say":
        return None
    say = attempt.get_answer("say")
    return schemas.ThinkResult(
        answer=build_answer(say, viewer) if say else None,
        guide=build_guide(attempt.situation, "say", viewer),
    )


def build_rebuild(say: Answer | None, rebuild: Answer, viewer: Viewer) -> schemas.RebuildResult:
    changed_spans = find_changed_spans(say.transcript, rebuild.transcript) if say else []
    return schemas.RebuildResult(
        answer=build_answer(rebuild, viewer),
        first_transcript=say.transcript if say else None,
        first_score=say.score.total if say else None,
        changed_spans=[schemas.TextSpan.model_validate(span) for span in changed_spans],
        points=[
            schemas.RebuildPoint(
                feedback_item_id=item.id,
                category=item.category,
                original=item.original,
                corrected=item.corrected,
                confirmed=item.confirmed,
                is_fixed=is_item_fixed(item, rebuild),
            )
            for item in (say.items if say else [])
        ],
    )


def build_live(attempt: Attempt, viewer: Viewer) -> schemas.LiveStep | None:
    situation = attempt.live_situation
    if situation is None:
        return None
    prompt = build_prompt(situation, viewer.ui_lang)
    answer, change = attempt.get_answer("live"), attempt.progress_change
    if answer is None or change is None:
        misheard_transcript = answer.transcript if answer else None
        return schemas.LiveStep(
            situation=prompt, misheard_transcript=misheard_transcript, result=None
        )
    result = schemas.LiveResult(
        answer=build_answer(answer, viewer),
        guide=build_guide(situation, "live", viewer),
        can_do=build_can_do_progress(change.can_do, situation.skill, viewer.ui_lang),
        is_can_do_just_achieved=change.is_can_do_just_achieved,
        day=change.day,
        is_daily_target_just_met=change.is_daily_target_just_met,
        retry_situation_id=attempt.retry_situation_id,
    )
    return schemas.LiveStep(situation=prompt, misheard_transcript=None, result=result)


def build_answer(answer: Answer, viewer: Viewer) -> schemas.AnswerResponse:
    score = answer.score
    return schemas.AnswerResponse(
        id=answer.client_id,
        transcript=answer.transcript,
        is_typed=answer.is_typed,
        items=[build_item(item, viewer) for item in answer.items],
        checked_error_classes=answer.checked_error_classes,
        alternative=answer.alternative,
        objectives=[
            schemas.ObjectiveResult(label=each.label.get_text(viewer.ui_lang), is_met=each.is_met)
            for each in answer.objectives
        ],
        score=schemas.ScoreResponse(
            total=score.total,
            is_passed=answer.is_passed,
            objectives=schemas.ScorePart(
                points=score.objective_points, max_points=MAX_OBJECTIVE_POINTS
            ),
            skill=schemas.ScorePart(points=score.skill_points, max_points=MAX_SKILL_POINTS),
            accuracy=schemas.ScorePart(
                points=score.accuracy_points, max_points=MAX_ACCURACY_POINTS
            ),
            cap_reason=score.cap_reason,
        ),
    )


def build_item(item: FeedbackItem, viewer: Viewer) -> schemas.FeedbackItemResponse:
    is_saved = item.id in viewer.saved_ids
    return schemas.FeedbackItemResponse(
        id=item.id,
        category=item.category,
        error_class=item.error_class,
        span=schemas.TextSpan.model_validate(item.span),
        original=item.original,
        corrected=item.corrected,
        alternative=item.alternative,
        reason=item.reason.get_text(viewer.ui_lang),
        confidence=item.confidence,
        confirmed=item.confirmed,
        is_saved=is_saved,
        will_auto_save=not is_saved and item.id in viewer.auto_saved_ids,
        is_reported=item.is_reported,
    )


def build_guide(situation: Situation, step: AnswerStep, viewer: Viewer) -> schemas.SituationGuide:
    content, skill = situation.content, situation.skill.content
    translation = content.translation
    return schemas.SituationGuide(
        translation=schemas.SituationTranslation(
            title=translation.title,
            prompt_text=translation.prompt,
            opening_line=translation.opening_line,
        ),
        objective_labels=[each.label.get_text(viewer.ui_lang) for each in content.objectives],
        model_answers=[
            schemas.ModelAnswer(
                id=model_answer_id,
                text=content.model_answers[index],
                translation=translation.model_answers[index],
                is_saved=model_answer_id in viewer.saved_ids,
            )
            for index, model_answer_id in enumerate(MODEL_ANSWER_IDS[step])
        ],
        skill=schemas.SkillGuide(
            name=skill.name.get_text(viewer.ui_lang),
            statement=skill.statement.get_text(viewer.ui_lang),
            explanation=skill.explanation.get_text(viewer.ui_lang),
            examples=list(skill.examples),
        ),
    )
