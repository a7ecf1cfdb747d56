from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.chat import schemas
from malmun.chat.models import ChatLine, ChatSession, Scene
from malmun.core.vocabulary import Language
from malmun.practice.cards import build_sentence_pair, get_objective_cue
from malmun.practice.schemas import FeedbackItemResponse
from malmun.review.card import Card
from malmun.review.service import find_saved_keys


def build_cards(chat: ChatSession) -> dict[UUID, Card]:
    """The review card of each objective's example and each feedback item, by id."""
    cards = {
        each.id: Card(
            chat.lang, "objective", get_objective_cue(each.label, chat.lang), each.example
        )
        for scene in chat.scenes
        for each in scene.objectives
    }
    for line in chat.lines:
        for item in line.items:
            front, back = build_sentence_pair(line.text, line.items, item)
            cards[item.id] = Card(
                chat.lang, "correction", front, back, category=item.category, reason=item.reason
            )
    return cards


def build_list_item(chat: ChatSession) -> schemas.ChatListItem:
    duration = chat.ended_at - chat.started_at if chat.ended_at else None
    return schemas.ChatListItem(
        id=chat.id,
        situation_id=chat.situation_id,
        title=chat.scenes[0].title,
        icon=chat.scenes[0].icon,
        turn_count=chat.turn_count,
        started_at=chat.started_at,
        duration_sec=None if duration is None else round(duration.total_seconds()),
    )


async def build_chat_response(
    database: AsyncSession, caller: Caller, chat: ChatSession
) -> schemas.ChatResponse:
    saved_ids: set[UUID] = set()
    # Only the summary has save buttons, so a turn skips this query.
    if chat.ended_at:
        cards = build_cards(chat)
        saved_keys = await find_saved_keys(database, caller, cards.values())
        saved_ids = {item_id for item_id, card in cards.items() if card.source_key in saved_keys}
    ui_lang = caller.user.ui_lang
    checked_error_classes = dict.fromkeys(
        error_class
        for line in chat.lines
        if line.feedback
        for error_class in line.feedback.checked_error_classes
    )
    return schemas.ChatResponse(
        **dict(build_list_item(chat)),
        lang=chat.lang,
        learner_level=chat.learner_level,
        is_guided=chat.is_guided,
        ends_at=chat.ends_at,
        end_reason=chat.end_reason,
        scenes=[build_scene_response(scene, saved_ids, ui_lang) for scene in chat.scenes],
        transcript=[build_line_response(chat, line, saved_ids, ui_lang) for line in chat.lines],
        unanalysed_turn_count=len(chat.list_unanalysed_lines()),
        checked_error_classes=list(checked_error_classes),
    )


def build_scene_response(
    scene: Scene, saved_ids: set[UUID], ui_lang: Language
) -> schemas.ChatScene:
    objectives = [
        schemas.ChatObjective(
            id=each.id,
            label=each.label.get_text(ui_lang),
            is_met=each.is_met,
            example=each.example,
            is_saved=each.id in saved_ids,
        )
        for each in scene.objectives
    ]
    return schemas.ChatScene.model_validate(vars(scene) | {"objectives": objectives})


def build_line_response(
    chat: ChatSession, line: ChatLine, saved_ids: set[UUID], ui_lang: Language
) -> schemas.TranscriptLine:
    items = [
        FeedbackItemResponse.model_validate(
            vars(item)
            | {
                "reason": item.reason.get_text(ui_lang),
                "confirmed": item.is_confirmed,
                "is_saved": item.id in saved_ids,
                "will_auto_save": False,
                "is_reported": item.id in chat.reported_ids,
            }
        )
        for item in line.items
    ]
    return schemas.TranscriptLine(
        id=line.id,
        speaker=line.speaker,
        text=line.text,
        t=round((line.created_at - chat.started_at).total_seconds()),
        scene_index=line.scene_index,
        is_typed=line.is_typed,
        is_reported=line.id in chat.reported_ids,
        items=items,
    )
