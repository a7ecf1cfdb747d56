"""Which rows and columns of each table are a user's to export. See docs/privacy.md."""

from uuid import UUID

from sqlalchemy import Column, ColumnElement, Table, select

from malmun.missions.models import Participant
from malmun.tables import metadata

DEFAULT_OWNER_COLUMN = "user_id"
# The tables in which another column names the owner.
OWNER_COLUMNS = {
    "users": "id",
    "ai_reports": "reporter_id",
    "blocks": "blocker_id",
    "reports": "reporter_id",
}
# It has no owner column: a row belongs to each of its participants.
MISSION_SESSIONS = "mission_sessions"
# The tables in which no row belongs to an account.
UNOWNED_TABLES = frozenset(
    {
        "file_deletions",
        "imported_entries",
        "missions",
        "moderator_sessions",
        "moderators",
        "rate_limit_counters",
        "retained_suspensions",
        "situations",
        "skills",
        "socket_leases",
    }
)
PERSON_TABLES = frozenset({"users", "moderators"})


def list_exported_tables() -> list[Table]:
    return [table for table in metadata.sorted_tables if table.name not in UNOWNED_TABLES]


def get_owner_column(table: Table) -> Column[UUID]:
    """Raises KeyError for a table that has no `user_id` and is in no list of this module."""
    return table.c[OWNER_COLUMNS.get(table.name, DEFAULT_OWNER_COLUMN)]


def build_owner_filter(table: Table, user_id: UUID) -> ColumnElement[bool]:
    if table.name == MISSION_SESSIONS:
        return table.c.id.in_(select(Participant.session_id).where(Participant.user_id == user_id))
    return get_owner_column(table) == user_id


def list_exported_columns(table: Table) -> list[Column[object]]:
    """Leaves out the columns marked NOT_EXPORTED, and every reference to a person."""
    return [
        column
        for column in table.columns
        if column.info.get("is_exported", True)
        and not any(key.column.table.name in PERSON_TABLES for key in column.foreign_keys)
    ]
