from uuid import uuid4

import pytest
from sqlalchemy import text

from malmun.ai.errors import FeedbackUnavailableError
from tests.support.learner import get_error
from tests.support.queries import MAX_QUERIES_PER_READ, record_statements


@pytest.fixture
async def summary(chat):
    await chat.take_turn("I want ticket")
    return await chat.request_summary()


def get_items(state):
    return state["transcript"][1]["items"]


async def test_an_item_of_confidence_one_half_is_uncertain_and_nothing_is_saved(chat, summary):
    assert [item["confirmed"] for item in get_items(summary)] == [True, False]
    assert await chat.learner.list_review_items() == []


async def test_a_repeated_summary_keeps_its_items(chat, summary):
    assert await chat.request_summary() == summary


async def test_a_failed_summary_ends_the_chat_and_can_be_retried(chat, ai_provider):
    await chat.take_turn("I want ticket")
    ai_provider.error = FeedbackUnavailableError("failure")
    response = await chat.learner.request("POST", f"{chat.path}/summary")
    state = await chat.get_state()
    ai_provider.error = None

    summary = await chat.request_summary()

    assert get_error(response) == (503, "feedback_unavailable")
    assert (state["endReason"], state["unanalysedTurnCount"]) == ("learner", 1)
    assert summary["unanalysedTurnCount"] == 0


async def test_a_turn_without_a_reply_counts_towards_the_objectives(chat, ai_provider):
    ai_provider.transcript_text = "I need a ticket."
    await chat.send_recording(str(uuid4()))

    summary = await chat.request_summary()

    assert [each["isMet"] for each in summary["scenes"][0]["objectives"]] == [True, False]


async def test_a_saved_item_is_in_review_once(chat, summary):
    for _ in range(2):
        await chat.learner.request("PUT", f"{chat.path}/items/{get_items(summary)[0]['id']}/save")

    cards = await chat.learner.list_review_items()

    assert [(card["front"], card["back"]) for card in cards] == [
        ("I want ticket", "Excuse me, I want ticket")
    ]
    assert get_items(await chat.get_state())[0]["isSaved"]


async def test_unsaving_an_example_removes_it_from_review(chat, summary):
    path = f"{chat.path}/items/{summary['scenes'][0]['objectives'][1]['id']}/save"
    await chat.learner.request("PUT", path)
    saved_cards = await chat.learner.list_review_items()

    await chat.learner.request("DELETE", path)

    assert len(saved_cards) == 1
    assert await chat.learner.list_review_items() == []


async def test_a_reported_reply_reaches_the_moderators(chat, summary, connection):
    reply = summary["transcript"][2]

    await chat.learner.request(
        "POST", f"{chat.path}/items/{reply['id']}/report", json={"reason": "offensive"}
    )

    query = text("SELECT output_kind, learner_text, output_text FROM ai_reports")
    assert connection.execute(query).all() == [("chatReply", "I want ticket", reply["text"])]
    assert (await chat.get_state())["transcript"][2]["isReported"]


async def test_a_feedback_item_can_be_reported(chat, summary):
    path = f"{chat.path}/items/{get_items(summary)[0]['id']}/report"

    await chat.learner.request("POST", path, json={"reason": "wrong"})

    assert get_items(await chat.get_state())[0]["isReported"]


async def test_the_list_omits_a_chat_without_a_turn(chat, summary):
    await chat.learner.post("/chat", id=str(uuid4()), situationId="ask-2")

    assert [each["id"] for each in (await chat.learner.get("/chat"))["items"]] == [chat.id]


async def test_deleting_a_chat_removes_its_lines_and_keeps_saved_items(chat, summary, connection):
    await chat.learner.request("PUT", f"{chat.path}/items/{get_items(summary)[0]['id']}/save")

    await chat.learner.request("DELETE", chat.path)

    assert connection.scalar(text("SELECT count(*) FROM chat_lines")) == 0
    assert len(await chat.learner.list_review_items()) == 1


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/summary")])
async def test_another_learners_chat_is_not_found(chat, other_learner, method, suffix):
    assert get_error(await other_learner.request(method, chat.path + suffix)) == (404, "not_found")


async def test_another_learners_chat_id_starts_nothing(chat, other_learner):
    body = {"id": chat.id, "situationId": "ask-1"}

    assert get_error(await other_learner.request("POST", "/chat", json=body)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/chat", "/chat/{id}"])
async def test_a_read_takes_a_bounded_number_of_queries(app, chat, summary, path):
    # Without a socket, the process runs no timer queries.
    await chat.socket.close()
    statements = record_statements(app)

    await chat.learner.get(path.format(id=chat.id))

    assert 1 <= len(statements) <= MAX_QUERIES_PER_READ
