from uuid import uuid4

import pytest

from tests.support.chat import start_chat
from tests.support.feedback import get_say_items
from tests.support.mail import send_reset_request


async def add_learning_records(learner):
    item = get_say_items(await learner.complete_loop())[0]
    await learner.request("POST", f"/feedback/{item['id']}/report", json={"reason": "wrong"})
    await learner.post("/placement/checks", id=str(uuid4()))


@pytest.fixture
async def active_players(client, open_socket, finished_call, first, second):
    """Both have practised, chatted, kept audio, and reported and blocked each other."""
    for name, player in (("first", first), ("second", second)):
        await add_learning_records(player.learner)
        chat = await start_chat(player.learner, await open_socket(player.learner))
        await chat.take_turn(f"line by {name}")
        await player.send_recorded_evidence(f"RIFF {name}".encode(), keepAudio="true")
        await player.post_control("/reports", reason="other", note=f"note by {name}")
        await player.post_control("/blocks")
        await send_reset_request(client, (await player.learner.get("/me"))["email"])
