"""The partner of a guided role-play, built from the situation's follow-up questions."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import RootModel

from malmun.ai import scoring
from malmun.ai.conversation.request import ReplyRequest
from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.topic import is_on_topic
from malmun.core.content_files import read_content_file
from malmun.core.vocabulary import Language, Register

LineKind = Literal[
    "statement",
    "question",
    "request",
    "apology",
    "thanks",
    "greeting",
    "no_progress",
    "off_topic",
    "wrong_language",
    "example",
    "closing",
    "farewell",
    "incomplete_closing",
    "transition",
]
# Each is also the name of a phrase set. The first that the learner's line matches is acknowledged.
SPEECH_ACTS: tuple[LineKind, ...] = ("apology", "request", "question", "thanks", "greeting")
# These are acknowledged even when the line meets no objective.
COURTESIES: tuple[LineKind, ...] = ("thanks", "greeting")

StockLines = dict[Register, dict[LineKind, tuple[str, ...]]]


@cache
def load_stock_lines(language: Language) -> StockLines:
    path = Path(__file__).parent / "data" / f"{language}.yaml"
    return read_content_file(path, RootModel[StockLines]).root


def build_guided_reply(request: ReplyRequest) -> list[str]:
    """Return the parts of the reply in speaking order."""
    kind = classify_turn(request)
    objectives = request.rubric.objectives
    open_indexes = [index for index, is_met in enumerate(request.objectives_met) if not is_met]
    if request.is_scene_ending or not open_indexes:
        return [choose_stock_line(request, each) for each in list_closing_kinds(request, kind)]

    previous_text = request.partner_texts[-1]
    asked_indexes = [each for each in open_indexes if objectives[each].follow_up in previous_text]
    unasked_indexes = [each for each in open_indexes if each not in asked_indexes]
    if unasked_indexes and (request.has_new_objective or not asked_indexes):
        return [choose_stock_line(request, kind), objectives[unasked_indexes[0]].follow_up]

    # The follow-up question was not answered, so an example replaces a repetition of it.
    example = scoring.find_example_sentence(request.rubric, asked_indexes[0])
    parts = [choose_stock_line(request, "example"), f"“{example}”"]
    is_acknowledged = request.has_new_objective or kind == "wrong_language"
    return [choose_stock_line(request, kind), *parts] if is_acknowledged else parts


def list_closing_kinds(request: ReplyRequest, kind: LineKind) -> list[LineKind]:
    kinds: list[LineKind]
    if not all(request.objectives_met):
        kinds = ["incomplete_closing"]
    elif kind == "statement":
        kinds = ["closing"]
    else:
        # A closing thanks the learner for information, which does not fit a question or a request.
        kinds = [kind, "farewell"]
    return [*kinds, "transition"] if request.is_scene_ending else kinds


def classify_turn(request: ReplyRequest) -> LineKind:
    text, rubric = request.lines[-1].text, request.rubric
    if not scoring.is_target_language(text, rubric.language):
        return "wrong_language"
    matcher = get_matcher(text, rubric.language)
    acts = SPEECH_ACTS if request.has_new_objective else COURTESIES
    act = next((each for each in acts if matcher.has_any((f"${each}",))), None)
    if request.has_new_objective:
        return act or "statement"
    if act:
        return act
    has_content = bool(matcher.index.content_words)
    return "no_progress" if has_content and is_on_topic(matcher, rubric) else "off_topic"


def choose_stock_line(request: ReplyRequest, kind: LineKind) -> str:
    """Return the least recently used variant. The learner's text breaks ties between chats."""
    variants = load_stock_lines(request.rubric.language)[request.rubric.register][kind]
    offset = len(request.lines[-1].text) % len(variants)

    def find_last_use(variant: str) -> int:
        texts = enumerate(request.partner_texts)
        return max((index for index, text in texts if variant in text), default=-1)

    return min(variants[offset:] + variants[:offset], key=find_last_use)
