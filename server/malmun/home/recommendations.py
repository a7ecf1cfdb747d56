"""What to practise next, and why."""

from collections.abc import Mapping
from dataclasses import dataclass
from itertools import pairwise
from typing import Any

from sqlalchemy import and_, bindparam, case, exists, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, LearningPlan
from malmun.core.database import convert_to_dicts, fetch_rows
from malmun.core.vocabulary import GOALS, LEVELS
from malmun.curriculum.models import Situation, SituationHistory
from malmun.curriculum.schemas import SituationSummary
from malmun.curriculum.service import (
    HISTORY_JOIN,
    IS_ACTIVE_BASE_SITUATION,
    SUMMARY_COLUMNS,
    get_summary_fields,
)
from malmun.home.schemas import Recommendation, RecommendationReason
from malmun.practice.models import IS_UNFINISHED, Attempt
from malmun.practice.schemas import AttemptSummary
from malmun.progress.can_dos import CanDoEntry
from malmun.progress.models import CanDo

NEXT_LEVELS = dict(pairwise(LEVELS))

# The successes of a skill that is not achieved yet. An achieved skill ranks below an untried one.
CAN_DO_NEARNESS = case(
    (CanDo.achieved_at.is_not(None), -1), else_=func.coalesce(CanDo.transfer_successes, 0)
)
# The best situation to start in each goal of the learner's level, and in the next level.
CANDIDATES_QUERY = (
    select(
        *SUMMARY_COLUMNS,
        SituationHistory.last_practised_at.is_(None).label("is_unseen"),
        CAN_DO_NEARNESS.label("nearness"),
    )
    .ext(distinct_on(Situation.level, Situation.goal))
    .join(Situation.skill)
    .outerjoin(SituationHistory, HISTORY_JOIN)
    .outerjoin(
        CanDo, and_(CanDo.skill_tag == Situation.skill_tag, CanDo.user_id == bindparam("user_id"))
    )
    .where(
        IS_ACTIVE_BASE_SITUATION,
        Situation.lang == bindparam("lang"),
        or_(
            Situation.level == bindparam("level"),
            and_(Situation.level == bindparam("next_level"), Situation.goal == bindparam("goal")),
        ),
        ~exists().where(
            Attempt.user_id == bindparam("user_id"),
            Attempt.situation_id == Situation.id,
            IS_UNFINISHED,
        ),
    )
    .order_by(
        Situation.level,
        Situation.goal,
        SituationHistory.last_practised_at.nulls_first(),
        CAN_DO_NEARNESS.desc(),
        Situation.position,
    )
)


@dataclass(frozen=True)
class NewLoops:
    best: Recommendation | None
    # Empty while the learner's goal and level have an unseen situation.
    alternatives: list[Recommendation]


async def recommend_new_loops(database: AsyncSession, caller: Caller) -> NewLoops:
    plan = caller.get_plan()
    rows = await fetch_rows(
        database,
        CANDIDATES_QUERY,
        {
            **caller.get_query_parameters(),
            "goal": plan.goal,
            "level": plan.level,
            "next_level": NEXT_LEVELS.get(plan.level, plan.level),
        },
    )
    candidates = [build_candidate(plan, row) for row in convert_to_dicts(rows)]
    if not candidates:
        return NewLoops(None, [])
    best, *others = sorted(candidates, key=lambda candidate: get_rank(plan, candidate))
    return NewLoops(best, [] if best.reason in ("unseen", "nearCanDo") else others)


def build_candidate(plan: LearningPlan, row: Mapping[str, Any]) -> Recommendation:
    situation = SituationSummary(**get_summary_fields(row))
    reason = get_reason(plan, situation, row["is_unseen"], row["nearness"])
    return Recommendation(reason=reason, situation=situation, attempt_id=None)


def get_reason(
    plan: LearningPlan, situation: SituationSummary, is_unseen: bool, nearness: int
) -> RecommendationReason:
    if situation.level != plan.level:
        return "nextLevel"
    if situation.goal != plan.goal:
        return "otherGoal"
    if not is_unseen:
        return "leastRecent"
    return "nearCanDo" if nearness > 0 else "unseen"


def get_rank(plan: LearningPlan, candidate: Recommendation) -> tuple[bool, bool, int]:
    """The learner's own goal and level first, then the next level, then the other goals."""
    situation = candidate.situation
    return situation.goal != plan.goal, situation.level != plan.level, GOALS.index(situation.goal)


def recommend_retry(
    can_dos: list[CanDoEntry], unfinished_attempts: list[AttemptSummary]
) -> Recommendation | None:
    """The retry of the skill that failed most recently."""
    for can_do in sorted(can_dos, key=lambda can_do: can_do.last_tried_at, reverse=True):
        if situation := can_do.retry_situation:
            attempt_ids = (
                each.id
                for each in unfinished_attempts
                if each.kind == "retry" and each.situation.id == situation.id
            )
            return Recommendation(
                reason="retry",
                situation=situation,
                attempt_id=next(attempt_ids, None),
            )
    return None


def recommend_unfinished(attempts: list[AttemptSummary]) -> Recommendation | None:
    if not attempts:
        return None
    attempt = attempts[0]
    return Recommendation(
        reason="queuedLive" if attempt.step == "live" else "draft",
        situation=attempt.situation,
        attempt_id=attempt.id,
    )
