import pytest
from sqlalchemy import event

from tests.core.test_requests import MAX_QUERIES_PER_READ


async def test_the_lobby_lists_the_learner_s_level_and_goal_first(learner):
    await learner.update_profile(goal="work")

    missions = (await learner.get("/missions"))["missions"]

    assert [(each["id"], each["isRecommended"]) for each in missions] == [
        ("schedule-mission", True),
        ("ask-mission", True),
        ("complain-mission", False),
    ]


async def test_the_lobby_names_the_call_in_progress(live_call, first):
    assert (await first.learner.get("/missions"))["activeSessionId"] == first.session_id


@pytest.mark.parametrize(
    "path",
    ["/missions", "/missions/sessions", "/missions/sessions/{id}", "/missions/audio", "/blocks"],
)
async def test_a_read_takes_a_bounded_number_of_queries(app, finished_call, first, path):
    await first.send_recorded_evidence(keepAudio="true")
    await first.post_control("/blocks")
    # Without a socket, the process runs no timer queries.
    await first.socket.close()
    statements = []
    event.listen(
        app.state.engine.sync_engine, "before_cursor_execute", lambda *call: statements.append(call)
    )

    await first.learner.get(path.format(id=first.session_id))

    assert 1 <= len(statements) <= MAX_QUERIES_PER_READ
