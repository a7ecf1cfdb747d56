"""Account deletion. Foreign keys remove the user's rows, and with the sessions, their sockets."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import User
from malmun.accounts.suspensions import retain_suspension
from malmun.core.settings import Settings
from malmun.files.service import schedule_deletion, try_deletion
from malmun.integrations.file_store import FileStore
from malmun.missions.models import Evidence, MissionSession, Participant
from malmun.missions.sessions import lock_queue, remove_from_missions
from malmun.moderation.models import Report


async def delete_account(
    database: AsyncSession, settings: Settings, store: FileStore, user_id: UUID, now: datetime
) -> None:
    """Commits, then deletes the user's files. The worker retries a file that remains."""
    await lock_queue(database)
    # This lock makes every insert that references the user wait, so no file is missed.
    user = await database.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        return
    await remove_from_missions(database, user_id, now, is_suspended=False)
    await retain_suspension(database, settings, user, now)
    # `remove_audio` locks the evidence before it schedules a deletion, so this order must match.
    audio_paths = await database.scalars(
        select(Evidence.audio_path).where(Evidence.user_id == user_id).with_for_update()
    )
    file_keys = [key for key in audio_paths if key]
    for key in file_keys:
        await schedule_deletion(database, key, now)
    # A note about the user may name them.
    await database.execute(update(Report).where(Report.reported_id == user_id).values(note=""))
    await delete_unshared_sessions(database, user_id)
    await database.execute(delete(User).where(User.id == user_id))
    await database.commit()
    for key in file_keys:
        await try_deletion(database, store, key)


async def delete_unshared_sessions(database: AsyncSession, user_id: UUID) -> None:
    """Deletes the user's mission sessions whose partner was deleted earlier."""
    await database.execute(
        delete(MissionSession).where(
            MissionSession.id.in_(
                select(Participant.session_id).where(Participant.user_id == user_id)
            ),
            ~MissionSession.participants.any(Participant.user_id != user_id),
        )
    )
