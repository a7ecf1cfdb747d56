"""The queue of push messages. A lock screen shows them, so they name no score or decision."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import User
from malmun.core.clock import Clock
from malmun.core.vocabulary import Language, LocalizedText
from malmun.integrations.push_sender import PushError, PushMessage, PushSender
from malmun.notifications.models import PendingPush, PushKind

PUSH_LIFETIME = timedelta(days=1)
RETRY_DELAY = timedelta(minutes=5)
TITLES: dict[PushKind, LocalizedText] = {
    "evidenceEvaluated": LocalizedText(en="Your mission result is in", ko="미션 결과가 나왔어요"),
    "reportHandled": LocalizedText(en="We reviewed your report", ko="신고를 검토했어요"),
}
BODIES: dict[PushKind, LocalizedText] = {
    "evidenceEvaluated": LocalizedText(
        en="See your score and the solution.", ko="점수와 정답을 확인해 보세요."
    ),
    "reportHandled": LocalizedText(
        en="Thank you for helping to look after Malmun.",
        ko="더 나은 말문을 만드는 데 도움을 주셔서 고마워요.",
    ),
}

logger = structlog.get_logger()


def enqueue_push(
    database: AsyncSession, user_id: UUID, kind: PushKind, path: str, now: datetime
) -> None:
    expires_at = now + PUSH_LIFETIME
    database.add(
        PendingPush(
            user_id=user_id, kind=kind, path=path, next_attempt_at=now, expires_at=expires_at
        )
    )


async def send_due_pushes(database: AsyncSession, sender: PushSender | None, clock: Clock) -> None:
    """Discards the messages if `sender` is None."""
    while claim := await claim_push(database, clock.get_time()):
        push, language = claim
        title, body = TITLES[push.kind].get_text(language), BODIES[push.kind].get_text(language)
        try:
            if sender:
                await sender.send_message(PushMessage(push.user_id, title, body, push.path))
        except PushError:
            logger.exception("push_failed", kind=push.kind)
        else:
            await database.execute(delete(PendingPush).where(PendingPush.id == push.id))
            await database.commit()


async def claim_push(database: AsyncSession, now: datetime) -> tuple[PendingPush, Language] | None:
    """Postpones the next attempt and commits, so that no row is locked while it is sent."""
    result = await database.execute(
        select(PendingPush, User.ui_lang)
        .join(User)
        .where(PendingPush.next_attempt_at <= now, PendingPush.expires_at > now)
        .order_by(PendingPush.next_attempt_at)
        .limit(1)
        .with_for_update(of=PendingPush, skip_locked=True)
    )
    row = result.first()
    if row is None:
        return None
    push, language = row
    push.next_attempt_at = now + RETRY_DELAY
    await database.commit()
    return push, language
