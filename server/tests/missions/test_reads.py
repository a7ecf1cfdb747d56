import pytest

from tests.support.missions import leave_call
from tests.support.queries import MAX_QUERIES_PER_READ, record_statements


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


async def test_the_call_history_lists_the_partner_s_alias(live_call, first, second):
    await leave_call(first, second)

    [call] = (await first.learner.get("/missions/sessions"))["items"]

    assert call["partnerAlias"] == second.matched_event["session"]["alias"]


@pytest.mark.parametrize(
    "path",
    ["/missions", "/missions/sessions", "/missions/sessions/{id}", "/missions/audio", "/blocks"],
)
async def test_a_read_takes_a_bounded_number_of_queries(app, finished_call, first, path):
    await first.send_recorded_evidence(keepAudio="true")
    await first.post_control("/blocks")
    # Without a socket, the process runs no timer queries.
    await first.socket.close()
    statements = record_statements(app)

    await first.learner.get(path.format(id=first.session_id))

    assert 1 <= len(statements) <= MAX_QUERIES_PER_READ
