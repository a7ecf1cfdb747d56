from dataclasses import replace

import pytest

from dev.fake_store import FakeStore
from tests.support.chat import start_chat
from tests.support.feedback import get_say_items
from tests.support.learner import get_body
from tests.support.placement import start_check
from tests.support.review import save_word


@pytest.fixture
def services(services, clock):
    return replace(services, purchase_verifier=FakeStore(clock))


@pytest.fixture
async def records(finished_call, first):
    """The ids of one record of each kind that `first` owns, by parameter or field name."""
    learner = first.learner
    chat = await start_chat(learner, first.socket)
    await chat.take_turn("I want ticket")
    chat_item = (await chat.request_summary())["transcript"][1]["items"][0]
    session = get_body(await first.send_recorded_evidence(keepAudio="true"))
    await first.post_control("/blocks")
    await learner.complete_loop("ask-2")
    attempt = await learner.reach_think()
    placement = await start_check(learner)
    return {
        "attempt_id": attempt["id"],
        "block_id": (await learner.get("/blocks"))["items"][0]["id"],
        "chat_id": chat.id,
        "chatId": chat.id,
        "check_id": placement["checkId"],
        "evidence_id": session["evidence"]["id"],
        "feedback_item_id": get_say_items(attempt)[0]["id"],
        "item_id": chat_item["id"],
        "itemId": placement["item"]["id"],
        "model_answer_id": attempt["think"]["guide"]["modelAnswers"][0]["id"],
        "review_item_id": (await save_word(learner))["id"],
        "session_id": first.session_id,
        "sessionId": first.session_id,
    }
