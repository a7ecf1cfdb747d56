"""A learner's line and the partner's reply. No connection is held during an AI call."""

from contextlib import aclosing
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.ai.conversation.request import Line, ReplyRequest
from malmun.ai.feedback import Transcript
from malmun.chat import scenes
from malmun.chat.errors import ChatEndedError
from malmun.chat.events import ChatSentenceEvent, ChatStateEvent, ChatTurnEvent
from malmun.chat.models import ChatSession, Scene
from malmun.chat.responses import build_chat_response
from malmun.chat.schemas import RecordedTurnRequest
from malmun.chat.service import add_line, add_partner_line, enforce_chat_limit, lock_chat
from malmun.core.errors import InvalidRequestError
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.curriculum.models import Situation
from malmun.curriculum.service import build_situation_rubric
from malmun.language.executor import run_analysis
from malmun.practice.evaluation import MAX_AUDIO_SECONDS, limit_ai_calls, transcribe_answer
from malmun.realtime.registry import EventContext


async def store_recorded_turn(
    database: AsyncSession,
    caller: Caller,
    services: Services,
    settings: Settings,
    chat_id: UUID,
    request: RecordedTurnRequest,
) -> ChatSession:
    """A recording that arrives before the end is stored, even if the chat ends meanwhile."""
    chat = await lock_chat(database, caller, chat_id)
    if chat.find_line(request.turn_id):
        return chat
    if chat.ended_at:
        raise ChatEndedError(f"chat {chat_id} has ended")
    await enforce_chat_limit(database, caller)
    async with limit_ai_calls(settings.feedback_timeout_seconds):
        transcript = await transcribe_answer(
            services.ai_provider, await request.audio.read(), chat.lang, MAX_AUDIO_SECONDS
        )
    chat = await lock_chat(database, caller, chat_id)
    if not chat.find_line(request.turn_id):
        add_line(chat, request.turn_id, "learner", transcript, caller.now)
    return chat


async def resume_chat(context: EventContext, chat_id: UUID) -> None:
    await send_state(context, await attach_socket(context, chat_id))


async def take_turn(context: EventContext, event: ChatTurnEvent) -> None:
    await enforce_chat_limit(context.database, context.caller)
    chat = await attach_socket(context, event.chat_id)
    if chat.ended_at is None and not chat.find_line(event.turn_id):
        if event.text is None:
            raise InvalidRequestError(f"text: required, because turn {event.turn_id} is not stored")
        transcript = Transcript(event.text, chat.lang)
        add_line(chat, event.turn_id, "learner", transcript, context.caller.now)
    if is_reply_due(chat, event.turn_id):
        chat = await reply_to_turn(context, chat, event.turn_id)
    await send_state(context, chat)


async def attach_socket(context: EventContext, chat_id: UUID) -> ChatSession:
    chat = await lock_chat(context.database, context.caller, chat_id)
    # A closed socket's queued event must not take the chat from the socket that resumed it.
    if chat.ended_at is None and not context.connection.is_closed:
        chat.connection_id, chat.disconnected_at = context.connection.id, None
    return chat


async def send_state(context: EventContext, chat: ChatSession) -> None:
    response = await build_chat_response(context.database, context.caller, chat)
    await context.database.commit()
    context.connection.send_event(ChatStateEvent(chat=response))


def is_reply_due(chat: ChatSession, turn_id: UUID) -> bool:
    last_line = chat.lines[-1]
    return chat.ended_at is None and last_line.id == turn_id and last_line.speaker == "learner"


async def reply_to_turn(context: EventContext, chat: ChatSession, turn_id: UUID) -> ChatSession:
    """The learner's line is committed first, so that it outlives a failure of the provider."""
    database, runtime = context.database, context.runtime
    situation = await scenes.load_situation(database, chat.scenes[-1].situation_id)
    await database.commit()

    scene = await run_analysis(scenes.match_scene, chat, len(chat.scenes) - 1, situation)
    next_situation = None
    if chat.is_guided and scenes.is_scene_finished(scene):
        next_situation = await scenes.find_related_situation(database, chat, situation)
        await database.commit()
    request = build_reply_request(chat, scene, situation, next_situation is not None)
    reply_text = await stream_reply(context, turn_id, request)
    next_scenes = [await run_analysis(scenes.build_scene, next_situation)] if next_situation else []

    chat = await lock_chat(database, context.caller, chat.id)
    # A socket that resumed meanwhile requests its own reply, which is the one the learner hears.
    if is_reply_due(chat, turn_id) and chat.connection_id in (None, context.connection.id):
        now = runtime.services.clock.get_time()
        add_partner_line(chat, reply_text, now)
        chat.scenes = (*chat.scenes[:-1], scene, *next_scenes)
        if next_situation:
            add_partner_line(chat, next_situation.content.opening_line, now)
    return chat


def build_reply_request(
    chat: ChatSession, scene: Scene, situation: Situation, is_scene_ending: bool
) -> ReplyRequest:
    rubric = build_situation_rubric(situation)
    met_labels = {objective.label for objective in scene.objectives if objective.is_met}
    scene_lines = [line for line in chat.lines if line.scene_index == len(chat.scenes) - 1]
    return ReplyRequest(
        rubric=rubric,
        role=scene.role,
        learner_level=chat.learner_level,
        lines=tuple(Line(line.speaker, line.text) for line in scene_lines),
        partner_texts=tuple(line.text for line in chat.lines if line.speaker == "partner"),
        objectives_met=tuple(objective.label in met_labels for objective in rubric.objectives),
        has_new_objective=scene.stalled_turn_count == 0,
        is_scene_ending=is_scene_ending,
    )


async def stream_reply(context: EventContext, turn_id: UUID, request: ReplyRequest) -> str:
    """Sends each sentence as it arrives, and returns the whole reply."""
    runtime = context.runtime
    sentences = []
    async with (
        limit_ai_calls(runtime.settings.feedback_timeout_seconds),
        aclosing(runtime.services.ai_provider.stream_reply(request)) as stream,
    ):
        async for sentence in stream:
            sentences.append(sentence)
            context.connection.send_event(ChatSentenceEvent(turn_id=turn_id, text=sentence))
    return " ".join(sentences)
