"""The feedback after a chat, and saving and reporting its items."""

import time
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.ai.feedback import Analysis, Transcript
from malmun.chat import scenes
from malmun.chat.lifecycle import end_chat
from malmun.chat.models import ChatLine, ChatSession, LineFeedback, LineFeedbackItem
from malmun.chat.responses import build_cards
from malmun.chat.service import enforce_chat_limit, get_chat, lock_chat
from malmun.core.errors import NotFoundError
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.core.vocabulary import Language
from malmun.curriculum.service import build_situation_rubric
from malmun.language.executor import run_analysis
from malmun.moderation.schemas import AiReportRequest
from malmun.moderation.service import (
    AiOutput,
    describe_feedback_item,
    enforce_report_limit,
    store_ai_report,
)
from malmun.practice.evaluation import limit_ai_calls
from malmun.review.card import Card

# A request starts no further analysis after this time, so that a slow model shows its progress.
BATCH_SECONDS = 5


async def summarise_chat(
    database: AsyncSession, caller: Caller, services: Services, settings: Settings, chat_id: UUID
) -> ChatSession:
    """Each line's feedback is committed separately, so that a retry continues after a failure."""
    chat = await lock_chat(database, caller, chat_id)
    await end_chat(database, chat, "learner", caller.now)
    await enforce_chat_limit(database, caller)
    deadline = time.monotonic() + BATCH_SECONDS
    while (lines := chat.list_unanalysed_lines()) and time.monotonic() < deadline:
        chat = await analyse_line(database, caller, services, settings, chat, lines[0])
    return chat


async def analyse_line(
    database: AsyncSession,
    caller: Caller,
    services: Services,
    settings: Settings,
    chat: ChatSession,
    line: ChatLine,
) -> ChatSession:
    index = line.scene_index
    situation = await scenes.load_situation(database, chat.scenes[index].situation_id)
    await database.commit()
    transcript = Transcript(line.text, chat.lang, line.is_typed, line.uncertain_spans)
    async with limit_ai_calls(settings.feedback_timeout_seconds):
        analysis = await services.ai_provider.analyse_transcript(
            transcript, build_situation_rubric(situation)
        )
    # The chat's last line may have had no reply, so its objectives are not matched yet.
    scene = await run_analysis(scenes.match_scene, chat, index, situation)

    chat = await lock_chat(database, caller, chat.id)
    stored_line = chat.lines[line.position]
    if stored_line.feedback is None:
        stored_line.feedback = build_line_feedback(analysis)
        chat.scenes = (*chat.scenes[:index], scene, *chat.scenes[index + 1 :])
    await database.commit()
    return chat


def build_line_feedback(analysis: Analysis) -> LineFeedback:
    """Objectives are judged over the whole scene, so one line's missed objectives are dropped."""
    items = tuple(
        LineFeedbackItem(**vars(item)) for item in analysis.items if item.error_class != "objective"
    )
    return LineFeedback(items, analysis.checked_error_classes)


async def get_card(database: AsyncSession, caller: Caller, chat_id: UUID, item_id: UUID) -> Card:
    card = build_cards(await get_chat(database, caller, chat_id)).get(item_id)
    if card is None:
        raise NotFoundError(f"chat item {item_id} does not exist")
    return card


async def report_item(
    database: AsyncSession, caller: Caller, chat_id: UUID, item_id: UUID, request: AiReportRequest
) -> None:
    await enforce_report_limit(database, caller)
    chat = await lock_chat(database, caller, chat_id)
    output = get_ai_output(chat, item_id, caller.user.ui_lang)
    await store_ai_report(database, caller, output, request)
    if item_id not in chat.reported_ids:
        chat.reported_ids = (*chat.reported_ids, item_id)


def get_ai_output(chat: ChatSession, item_id: UUID, ui_lang: Language) -> AiOutput:
    """`item_id` names a partner's line or a feedback item."""
    learner_text = ""
    for line in chat.lines:
        if line.speaker == "learner":
            learner_text = line.text
        elif line.id == item_id:
            return AiOutput("chatReply", item_id, chat.lang, learner_text, line.text)
        for item in line.items:
            if item.id == item_id:
                output_text = describe_feedback_item(item, ui_lang)
                return AiOutput("feedbackItem", item_id, chat.lang, line.text, output_text)
    raise NotFoundError(f"chat item {item_id} does not exist")
