import asyncio
import json
from collections import Counter

from sqlalchemy import text

from tests.support.learner import get_error
from tests.support.missions import Player, grant_premium, match_players


def count_calls(connection):
    return connection.scalar(text("SELECT count(*) FROM mission_sessions"))


async def test_partners_get_different_roles_and_one_offers(first, second):
    await match_players(first, second)

    events = [first.matched_event, second.matched_event]
    assert first.session_id == second.session_id
    assert {event["session"]["role"]["roleKey"] for event in events} == {"planner", "finder"}
    assert {event["isOfferer"] for event in events} == {True, False}


async def test_the_options_have_the_order_of_the_content_file(first, second):
    await match_players(first, second)

    # `write_yaml` sorts keys alphabetically, and JSONB sorts them by length.
    assert first.matched_event["session"]["options"] == ["City Hotel", "Harbour Inn", "Park Lodge"]


async def test_a_learner_receives_nothing_private_of_the_partner(first, second):
    await match_players(first, second)
    profile = await second.learner.get("/me")
    secrets = [*second.matched_event["session"]["role"]["privateInfo"], "Only Park Lodge"]

    received = json.dumps(
        [first.matched_event, await first.get_session(), await first.learner.get("/missions")]
    )

    assert not [each for each in (*secrets, profile["id"], profile["email"]) if each in received]


async def test_another_learner_cannot_read_a_session(live_call, first, learner):
    response = await learner.request("GET", f"/missions/sessions/{first.session_id}")

    assert get_error(response) == (404, "not_found")


async def test_any_mission_joins_a_chosen_one(first, second):
    await match_players(first, second, missionId="complain-mission")

    assert second.matched_event["session"]["mission"]["id"] == "complain-mission"


async def test_two_choices_of_any_get_a_mission_of_their_level(first, second):
    await match_players(first, second)

    assert first.matched_event["session"]["mission"]["level"] == "A1"


async def test_a_second_call_of_any_mission_is_an_unplayed_one(
    finished_call, first, second, connection
):
    grant_premium(connection)

    await match_players(first, second)

    assert first.matched_event["session"]["mission"]["id"] == "schedule-mission"


async def test_the_longest_waiting_compatible_learner_is_matched(first, second, create_player):
    await first.join_queue(missionId="ask-mission")
    await second.join_queue(missionId="schedule-mission")
    third = await create_player()

    third.socket.send_event("queue")

    assert (await third.receive_match())["session"]["mission"]["id"] == "ask-mission"


async def test_an_unknown_mission_is_refused(first):
    assert await first.get_queue_error(missionId="nothing") == "not_found"


async def test_a_learner_of_korean_cannot_queue(first):
    await first.learner.update_profile(targetLang="ko")
    await first.learner.post("/placement/skip")

    assert await first.get_queue_error() == "missions_english_only"
    assert (await first.learner.get("/missions"))["unavailableReason"] == "missions_english_only"


async def test_the_ground_rules_come_before_the_first_queue(learner, open_socket):
    player = Player(learner, await open_socket(learner))

    assert await player.get_queue_error() == "ground_rules_not_accepted"


async def test_matching_times_out_after_120_seconds(first, advance_time):
    await first.join_queue()

    await advance_time(seconds=120)

    assert (await first.socket.expect_event("queueEnded"))["reason"] == "timeout"


async def test_a_learner_is_still_matched_before_the_timeout(first, second, advance_time):
    await first.join_queue()
    await advance_time(seconds=100)

    second.socket.send_event("queue")

    assert (await first.receive_match())["session"]["state"] == "matching"


async def test_a_cancelled_learner_is_not_matched(first, second, connection):
    await first.join_queue()
    first.socket.send_event("cancelQueue")
    await first.socket.expect_event("queueEnded")

    await second.join_queue()

    assert count_calls(connection) == 0


async def test_a_cancel_that_crosses_the_match_releases_the_partner(first, second):
    await match_players(first, second)

    first.socket.send_event("cancelQueue")

    assert (await second.socket.expect_event("partnerLeft"))["reason"] == "partnerLeft"


async def test_a_disconnected_learner_is_matched_only_after_resuming(first, second, open_socket):
    await first.join_queue()
    await first.socket.close()
    await second.join_queue()

    first.socket = await open_socket(first.learner)
    first.socket.send_event("resume")

    assert (await first.receive_match())["session"]["partner"]["level"] == "A1"


async def test_resuming_keeps_the_matching_deadline(first, open_socket, advance_time):
    queued = await first.join_queue()
    await first.socket.close()
    await advance_time(seconds=60)

    socket = await open_socket(first.learner)
    socket.send_event("resume")

    assert (await socket.expect_event("queued"))["expiresAt"] == queued["expiresAt"]


async def test_a_second_device_takes_over_the_queue_entry(first, add_device, connection):
    await first.join_queue()

    await (await add_device(first)).join_queue()

    await first.socket.expect_event("replaced")
    assert count_calls(connection) == 0


async def test_a_second_device_cannot_queue_during_a_call(live_call, first, add_device):
    assert await (await add_device(first)).get_queue_error() == "already_in_call"


async def test_simultaneous_queues_from_two_devices_give_one_call_each(
    other_app, create_player, add_device, connection
):
    players = [await create_player(other_app) for _ in range(6)]
    devices = players + [await add_device(player) for player in players]

    for device in devices:
        device.socket.send_event("queue")
    await asyncio.gather(*(device.socket.receive_event() for device in devices))

    user_ids = connection.scalars(text("SELECT user_id FROM mission_participants"))
    assert list(Counter(user_ids).values()) == [1] * len(players)
