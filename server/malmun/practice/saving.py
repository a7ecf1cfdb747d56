"""Saving an attempt's feedback items and model answers for review."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.errors import NotFoundError
from malmun.practice.cards import (
    build_correction_card,
    build_model_answer_cards,
    select_auto_saved_items,
)
from malmun.practice.errors import StepOutOfOrderError
from malmun.practice.models import Answer, Attempt, FeedbackItem
from malmun.practice.service import get_attempt, lock_attempt
from malmun.practice.vocabulary import ModelAnswerId
from malmun.review.card import Card
from malmun.review.service import save_card, unsave_card


@dataclass(frozen=True)
class LocatedItem:
    attempt: Attempt
    answer: Answer
    item: FeedbackItem

    def build_card(self) -> Card:
        return build_correction_card(self.attempt.lang, self.answer, self.item)


async def lock_feedback_item(database: AsyncSession, caller: Caller, item_id: UUID) -> LocatedItem:
    """An item of an answer that has been replaced is not found."""
    attempt_id = await database.scalar(
        select(FeedbackItem.attempt_id).where(
            FeedbackItem.id == item_id, FeedbackItem.user_id == caller.user.id
        )
    )
    if attempt_id:
        attempt = await lock_attempt(database, caller, attempt_id)
        for answer in attempt.current_answers:
            for item in answer.items:
                if item.id == item_id:
                    return LocatedItem(attempt, answer, item)
    raise NotFoundError(f"feedback item {item_id} does not exist")


async def save_feedback_item(database: AsyncSession, caller: Caller, item_id: UUID) -> Attempt:
    located = await lock_feedback_item(database, caller, item_id)
    located.item.is_save_decided = True
    await save_card(database, caller, located.build_card())
    return located.attempt


async def unsave_feedback_item(database: AsyncSession, caller: Caller, item_id: UUID) -> Attempt:
    located = await lock_feedback_item(database, caller, item_id)
    located.item.is_save_decided = True
    await unsave_card(database, caller, located.build_card())
    return located.attempt


async def save_model_answer(
    database: AsyncSession, caller: Caller, attempt_id: UUID, model_answer_id: ModelAnswerId
) -> Attempt:
    attempt = await get_attempt(database, caller, attempt_id)
    await save_card(database, caller, get_model_answer_card(attempt, model_answer_id))
    return attempt


async def unsave_model_answer(
    database: AsyncSession, caller: Caller, attempt_id: UUID, model_answer_id: ModelAnswerId
) -> Attempt:
    attempt = await get_attempt(database, caller, attempt_id)
    await unsave_card(database, caller, get_model_answer_card(attempt, model_answer_id))
    return attempt


def get_model_answer_card(attempt: Attempt, model_answer_id: ModelAnswerId) -> Card:
    card = build_model_answer_cards(attempt).get(model_answer_id)
    if card is None:
        raise StepOutOfOrderError(f"model answer {model_answer_id} is hidden at {attempt.step}")
    return card


async def auto_save_items(database: AsyncSession, caller: Caller, attempt: Attempt) -> None:
    for answer, item in select_auto_saved_items(attempt):
        await save_card(database, caller, build_correction_card(attempt.lang, answer, item))
