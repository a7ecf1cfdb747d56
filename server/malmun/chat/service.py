"""Starting, reading and deleting chats."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.accounts.service import lock_account
from malmun.ai.conversation.request import Speaker
from malmun.ai.feedback import Transcript
from malmun.ai.provider import AiProvider
from malmun.chat.lifecycle import TIME_LIMIT, end_chat, end_if_expired
from malmun.chat.models import ChatLine, ChatSession
from malmun.chat.scenes import SITUATIONS_WITH_CONTENT, build_scene
from malmun.chat.schemas import StartChatRequest
from malmun.core.errors import NotFoundError
from malmun.core.pagination import PageRequest, fetch_page, order_newest_first
from malmun.core.rate_limits import RateLimit
from malmun.curriculum.models import Situation
from malmun.curriculum.service import IS_ACTIVE_BASE_SITUATION
from malmun.language.executor import run_analysis

# A spoken turn counts twice: for its transcription and for its reply.
CHAT_LIMIT = RateLimit("chat", timedelta(minutes=10), max_per_account=240, max_per_address=4800)
NEWEST_FIRST = order_newest_first(ChatSession.started_at, ChatSession.id)
CHAT_QUERY = (
    select(ChatSession)
    .where(ChatSession.id == bindparam("chat_id"), ChatSession.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
LOCKED_CHAT_QUERY = CHAT_QUERY.with_for_update()
LINES_QUERY = (
    select(ChatLine)
    .where(ChatLine.chat_id == bindparam("chat_id"))
    .order_by(ChatLine.position)
    .execution_options(populate_existing=True)
)


async def enforce_chat_limit(database: AsyncSession, caller: Caller) -> None:
    """Commits, which returns the connection to the pool for the length of an AI call."""
    await enforce_caller_limit(database, CHAT_LIMIT, caller)


async def start_chat(
    database: AsyncSession, caller: Caller, provider: AiProvider, request: StartChatRequest
) -> ChatSession:
    plan = caller.get_plan()
    situation = await database.scalar(
        SITUATIONS_WITH_CONTENT.where(
            IS_ACTIVE_BASE_SITUATION,
            Situation.id == request.situation_id,
            Situation.lang == plan.language,
        )
    )
    if situation is None:
        raise NotFoundError(f"situation {request.situation_id} does not exist")
    await enforce_chat_limit(database, caller)
    scene = await run_analysis(build_scene, situation)
    await lock_account(database, caller)
    await database.execute(
        insert(ChatSession)
        .values(
            id=request.id,
            user_id=caller.user.id,
            situation_id=situation.id,
            lang=plan.language,
            learner_level=plan.level,
            is_guided=provider.is_chat_guided,
            scenes=(scene,),
            turn_count=0,
            reported_ids=(),
            disconnected_at=caller.now,
            started_at=caller.now,
            ends_at=caller.now + TIME_LIMIT,
        )
        .on_conflict_do_nothing()
    )
    chat = await lock_chat(database, caller, request.id)
    if not chat.lines:
        add_partner_line(chat, situation.content.opening_line, caller.now)
    return chat


async def get_chat(
    database: AsyncSession, caller: Caller, chat_id: UUID, query: Select[ChatSession] = CHAT_QUERY
) -> ChatSession:
    chat = await database.scalar(query, {"chat_id": chat_id, "user_id": caller.user.id})
    if chat is None:
        raise NotFoundError(f"chat {chat_id} does not exist")
    # selectinload would build its statement again for each of a spoken turn's four reads.
    lines = await database.scalars(LINES_QUERY, {"chat_id": chat_id})
    set_committed_value(chat, "lines", lines.all())
    return chat


async def lock_chat(database: AsyncSession, caller: Caller, chat_id: UUID) -> ChatSession:
    """Also ends an expired chat, so that no write depends on the timers' delay."""
    # Account deletion locks the account and then its chats, and a new line references the account.
    await lock_account(database, caller)
    chat = await get_chat(database, caller, chat_id, LOCKED_CHAT_QUERY)
    await end_if_expired(database, chat, caller.now)
    return chat


async def list_chats(
    database: AsyncSession, caller: Caller, page: PageRequest
) -> tuple[list[ChatSession], str | None]:
    query = select(ChatSession).where(
        ChatSession.user_id == caller.user.id,
        ChatSession.lang == caller.get_target_language(),
        ChatSession.turn_count > 0,
    )
    return await fetch_page(database, query, NEWEST_FIRST, page)


async def delete_chat(database: AsyncSession, caller: Caller, chat_id: UUID) -> None:
    await end_chat(database, await lock_chat(database, caller, chat_id), "learner", caller.now)
    await database.execute(delete(ChatSession).where(ChatSession.id == chat_id))


def add_partner_line(chat: ChatSession, text: str, now: datetime) -> None:
    add_line(chat, uuid4(), "partner", Transcript(text, chat.lang, is_typed=False), now)


def add_line(
    chat: ChatSession, line_id: UUID, speaker: Speaker, transcript: Transcript, now: datetime
) -> None:
    """Appends to the current scene. The caller has locked `chat`."""
    chat.turn_count += speaker == "learner"
    chat.lines.append(
        ChatLine(
            position=len(chat.lines),
            id=line_id,
            user_id=chat.user_id,
            scene_index=len(chat.scenes) - 1,
            speaker=speaker,
            text=transcript.text,
            is_typed=transcript.is_typed,
            uncertain_spans=transcript.uncertain_spans,
            feedback=None,
            created_at=now,
        )
    )
