from tests.support.missions import (
    finish_call,
    grant_premium,
    leave_call,
    match_players,
    start_call,
)


async def test_a_match_uses_no_quota_before_the_call_is_live(first, second):
    await match_players(first, second)

    assert await first.get_remaining_quota() == 1


async def test_a_free_learner_has_one_mission_a_day(finished_call, first):
    assert await first.get_queue_error() == "mission_quota_exceeded"


async def test_a_premium_learner_has_ten_missions_a_day(first, second, connection):
    grant_premium(connection)

    for _ in range(10):
        await start_call(first, second)
        await finish_call(first, second)

    assert await first.get_queue_error() == "mission_quota_exceeded"


async def test_the_quota_is_returned_only_to_the_learner_who_was_left(live_call, first, second):
    await leave_call(first, second)

    assert [await player.get_remaining_quota() for player in (first, second)] == [0, 1]


async def test_the_quota_is_returned_when_the_partner_drops(live_call, first, second, advance_time):
    await first.socket.close()

    await advance_time(seconds=30)

    assert [await player.get_remaining_quota() for player in (first, second)] == [0, 1]


async def test_the_quota_renews_at_local_midnight(finished_call, first, advance_time):
    await advance_time(hours=12)

    assert await first.get_remaining_quota() == 1


async def test_changing_the_time_zone_does_not_renew_the_quota(finished_call, first, advance_time):
    await first.learner.update_profile(timeZone="Pacific/Kiritimati")

    await advance_time(hours=8)

    assert await first.get_remaining_quota() == 0


async def test_a_time_zone_near_midnight_does_not_shorten_the_next_day(
    finished_call, first, second, advance_time
):
    await advance_time(hours=12)
    await first.learner.update_profile(timeZone="Asia/Shanghai")
    await start_call(first, second)
    await finish_call(first, second)

    await advance_time(hours=2)

    assert await first.get_remaining_quota() == 0
