"""A learner's can-dos, as responses show them."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.database import convert_to_dicts, fetch_rows
from malmun.core.models import extract_ui_text
from malmun.core.vocabulary import Language
from malmun.curriculum.models import Situation, Skill
from malmun.curriculum.schemas import SituationSummary
from malmun.curriculum.service import SUMMARY_COLUMNS, get_summary_fields
from malmun.progress.models import CanDo
from malmun.progress.rules import compute_transfer_rate, count_required_successes
from malmun.progress.schemas import CanDoProgress
from malmun.progress.service import CanDoCounts

CAN_DOS_QUERY = (
    select(
        # The retry is a situation of the can-do's skill.
        *SUMMARY_COLUMNS,
        Skill.tag,
        extract_ui_text(Skill.statement).label("statement"),
        CanDo.last_tried_at,
        CanDo.retry_situation_id,
        CanDo.evidence_count,
        CanDo.transfer_successes,
        CanDo.transfer_tries,
        CanDo.achieved_at,
    )
    .select_from(CanDo)
    .join(CanDo.skill)
    .outerjoin(CanDo.retry_situation.and_(~Situation.is_retired))
    .where(CanDo.user_id == bindparam("user_id"), Skill.lang == bindparam("lang"))
    .order_by(
        CanDo.achieved_at.desc().nulls_last(),
        CanDo.transfer_successes.desc(),
        CanDo.last_tried_at.desc(),
    )
)


class CanDoEntry(NamedTuple):
    progress: CanDoProgress
    last_tried_at: datetime
    is_last_try_failed: bool
    # None also when the situation is retired.
    retry_situation: SituationSummary | None


async def list_can_dos(database: AsyncSession, caller: Caller) -> list[CanDoEntry]:
    """Achieved first, then the nearest."""
    rows = await fetch_rows(database, CAN_DOS_QUERY, caller.get_query_parameters())
    return list(map(build_entry, convert_to_dicts(rows)))


def build_entry(row: Mapping[str, Any]) -> CanDoEntry:
    progress = build_progress_from_values(
        skill_tag=row["tag"],
        skill_name=row["skill_name"],
        statement=row["statement"],
        evidence_count=row["evidence_count"],
        transfer_successes=row["transfer_successes"],
        transfer_tries=row["transfer_tries"],
        achieved_at=row["achieved_at"],
    )
    retry_situation = SituationSummary(**get_summary_fields(row)) if row["situation_id"] else None
    return CanDoEntry(
        progress,
        row["last_tried_at"],
        is_last_try_failed=row["retry_situation_id"] is not None,
        retry_situation=retry_situation,
    )


def build_can_do_progress(counts: CanDoCounts, skill: Skill, ui_lang: Language) -> CanDoProgress:
    name, statement = skill.name.get_text(ui_lang), skill.statement.get_text(ui_lang)
    return build_progress_from_values(skill.tag, name, statement, **vars(counts))


def build_progress_from_values(
    skill_tag: str,
    skill_name: str,
    statement: str,
    evidence_count: int,
    transfer_successes: int,
    transfer_tries: int,
    achieved_at: datetime | None,
) -> CanDoProgress:
    required_successes = count_required_successes(transfer_successes, transfer_tries)
    if achieved_at:
        # An achieved can-do stays achieved, whatever fails later.
        required_successes = min(required_successes, transfer_successes)
    return CanDoProgress(
        skill_tag=skill_tag,
        skill_name=skill_name,
        statement=statement,
        evidence_count=evidence_count,
        transfer_successes=transfer_successes,
        transfer_tries=transfer_tries,
        transfer_rate=compute_transfer_rate(transfer_successes, transfer_tries),
        required_successes=required_successes,
        achieved_at=achieved_at,
    )
