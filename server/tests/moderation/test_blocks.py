import asyncio

import pytest
from sqlalchemy import text

from tests.support.learner import get_error
from tests.support.missions import grant_premium, leave_call, match_players


@pytest.fixture(autouse=True)
def premium_call(live_call, connection):
    grant_premium(connection)


@pytest.fixture
async def ended_call(premium_call, first, second):
    await leave_call(second, first)


async def is_matched_again(first, second):
    await first.join_queue()
    second.socket.send_event("queue")
    return (await second.socket.receive_event())["type"] == "matched"


async def unblock_partner(player):
    [block] = (await player.learner.get("/blocks"))["items"]
    await player.learner.request("DELETE", f"/blocks/{block['id']}")


async def test_a_block_ends_the_call_and_looks_like_leaving(first, second):
    await first.post_control("/blocks")

    assert (await second.socket.expect_event("partnerLeft"))["reason"] == "partnerLeft"
    assert not (await second.get_session())["partner"]["isBlocked"]


async def test_declining_a_rematch_leaves_the_call_live(first):
    await first.post_control("/no-rematches")

    session = await first.get_session()
    assert (session["state"], session["partner"]["isRematchDeclined"]) == ("live", True)


async def test_a_repeated_block_is_listed_once_by_alias(first, second):
    for _ in range(2):
        await first.post_control("/blocks")

    blocks = (await first.learner.get("/blocks"))["items"]
    assert [block["alias"] for block in blocks] == [second.matched_event["session"]["alias"]]


async def test_the_blocked_learner_cannot_remove_the_block(first, second):
    await first.post_control("/blocks")
    [block] = (await first.learner.get("/blocks"))["items"]

    response = await second.learner.request("DELETE", f"/blocks/{block['id']}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/blocks", "/no-rematches", "/reports"])
async def test_an_outsider_has_no_controls_over_a_call(first, learner, path):
    body = {"sessionId": first.session_id, "reason": "other"}

    assert get_error(await learner.request("POST", path, json=body)) == (404, "not_found")


async def test_partners_without_a_block_can_be_matched_again(ended_call, first, second):
    assert await is_matched_again(first, second)


@pytest.mark.parametrize("path", ["/blocks", "/no-rematches"])
@pytest.mark.parametrize("actor_index", [0, 1])
async def test_an_excluded_pair_is_not_matched(ended_call, first, second, path, actor_index):
    await (first, second)[actor_index].post_control(path)

    assert not await is_matched_again(first, second)


async def test_a_standing_block_outlasts_30_days(ended_call, first, second, advance_time):
    await first.post_control("/blocks")

    await advance_time(days=31)

    assert not await is_matched_again(first, second)


@pytest.mark.parametrize(("days", "is_expected"), [(29, False), (30, True)])
async def test_an_unblocked_pair_is_excluded_for_30_days(
    ended_call, first, second, advance_time, days, is_expected
):
    await first.post_control("/blocks")
    await unblock_partner(first)

    await advance_time(days=days)

    assert await is_matched_again(first, second) == is_expected


async def test_a_blocked_pair_gets_other_partners(ended_call, first, second, create_player):
    await first.post_control("/blocks")
    third = await create_player()

    await match_players(first, third)

    assert (await second.join_queue())["type"] == "queued"


async def test_a_block_that_races_a_match_leaves_no_call(ended_call, first, second, connection):
    await first.join_queue()

    second.socket.send_event("queue")
    await asyncio.gather(first.post_control("/blocks"), second.socket.receive_event())

    assert not connection.scalar(
        text("SELECT count(*) FROM mission_sessions WHERE ended_at IS NULL")
    )


async def test_a_block_from_an_earlier_call_ends_the_current_one(ended_call, first, second):
    earlier_session_id = first.session_id
    await match_players(first, second)

    await first.post_control("/blocks", sessionId=earlier_session_id)

    assert (await second.socket.expect_event("partnerLeft"))["sessionId"] == second.session_id
