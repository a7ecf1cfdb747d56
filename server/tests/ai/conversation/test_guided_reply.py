from itertools import pairwise
from typing import get_args

import pytest

from malmun.ai.conversation.guided import LineKind, build_guided_reply, load_stock_lines
from malmun.core.vocabulary import LANGUAGES, Register
from tests.ai.conversation.reply_requests import build_reply_request

STOCK_LINES = load_stock_lines("en")["polite"]


@pytest.mark.parametrize("language", LANGUAGES)
@pytest.mark.parametrize("register", get_args(Register))
def test_every_kind_of_line_has_three_variants_or_more(language, register):
    lines = load_stock_lines(language)[register]

    assert [kind for kind in get_args(LineKind) if len(set(lines[kind])) < 3] == []


@pytest.mark.parametrize(
    ("text", "kind"), [("Can I have a coffee?", "request"), ("I drink coffee.", "statement")]
)
def test_a_met_objective_is_acknowledged_and_the_open_one_is_asked(text, kind):
    request = build_reply_request(text, objectives_met=(True, False), has_new_objective=True)

    acknowledgement, question = build_guided_reply(request)

    assert acknowledgement in STOCK_LINES[kind]
    assert question == "Do you want to know the price?"


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("My dog plays football.", "off_topic"),
        ("커피 주세요", "wrong_language"),
        ("Hello!", "greeting"),
    ],
)
def test_a_line_without_an_objective_gets_the_question_in_other_words(text, kind):
    reaction, question = build_guided_reply(build_reply_request(text))

    assert reaction in STOCK_LINES[kind]
    assert question == "Which drink would you like?"


def test_a_polite_korean_partner_does_not_acknowledge_a_statement_like_an_interviewer():
    lines = load_stock_lines("ko")["polite"]["statement"]

    assert [line for line in lines if "잘 들었" in line] == []


def test_an_unanswered_follow_up_gives_way_to_an_example():
    request = build_reply_request("Dogs.", "Which drink would you like?", "Cats.")

    assert build_guided_reply(request)[-1] == "“Can I have a cup of coffee, please?”"


def test_no_sentence_is_repeated_in_the_next_reply():
    texts, replies = [], []
    for _ in range(12):
        texts.append("My dog plays football.")
        replies.append(build_guided_reply(build_reply_request(*texts)))
        texts.append(" ".join(replies[-1]))

    assert all(set(first).isdisjoint(second) for first, second in pairwise(replies))


@pytest.mark.parametrize(
    ("text", "kinds"),
    [
        ("I drink coffee.", ["closing", "transition"]),
        ("How much is it?", ["question", "farewell", "transition"]),
    ],
)
def test_a_complete_scene_is_closed_and_the_next_is_announced(text, kinds):
    request = build_reply_request(
        text, objectives_met=(True, True), has_new_objective=True, is_scene_ending=True
    )

    reply = build_guided_reply(request)

    assert all(part in STOCK_LINES[kind] for part, kind in zip(reply, kinds, strict=True))
