from datetime import UTC, datetime, timedelta

from sqlalchemy import text

from malmun.core.clock import get_next_local_midnight

ONE_DAY = timedelta(days=1)


async def get_loop_counts(learner):
    """Monday to Sunday. Tests start on Wednesday."""
    return [day["loopsCompleted"] for day in (await learner.get("/home"))["week"]]


async def test_only_the_loop_that_reaches_the_target_announces_it(learner):
    await learner.update_profile(dailyTarget=2)

    results = [(await learner.complete_loop())["live"]["result"] for _ in range(3)]

    assert [result["isDailyTargetJustMet"] for result in results] == [False, True, False]


async def test_the_count_resets_at_local_midnight(learner, clock):
    clock.set_time(datetime.fromisoformat("2027-03-10T23:50+09:00"))
    await learner.complete_loop()

    clock.advance_time(timedelta(minutes=10))

    today = (await learner.get("/home"))["today"]
    assert (today["date"], today["loopsCompleted"]) == ("2027-03-11", 0)


async def test_a_queued_live_counts_on_the_day_it_is_answered(learner, clock):
    attempt = await learner.reach_live()
    clock.advance_time(ONE_DAY)

    await learner.answer_step(attempt, "live")

    assert await get_loop_counts(learner) == [0, 0, 0, 1, 0, 0, 0]


async def test_a_late_upload_counts_on_the_day_it_was_recorded(learner, clock):
    attempt = await learner.reach_live()
    recorded_at = clock.get_time().isoformat()
    clock.advance_time(2 * ONE_DAY)

    await learner.send_recording(attempt, "live", recordedAt=recorded_at)

    assert await get_loop_counts(learner) == [0, 0, 1, 0, 0, 0, 0]


async def test_a_wrong_device_clock_cannot_move_a_loop(learner):
    for recorded_at in ("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"):
        await learner.answer_step(await learner.reach_live(), "live", recordedAt=recorded_at)

    assert await get_loop_counts(learner) == [0, 0, 2, 0, 0, 0, 0]


async def test_a_past_day_keeps_the_target_that_it_had(learner, clock):
    await learner.update_profile(dailyTarget=1)
    await learner.complete_loop()
    clock.advance_time(ONE_DAY)

    await learner.update_profile(dailyTarget=5)

    home = await learner.get("/home")
    assert home["week"][2]["isTargetMet"]
    assert home["today"]["dailyTarget"] == 5


async def test_a_day_keeps_a_target_that_was_changed_after_its_last_loop(learner, clock):
    await learner.complete_loop()
    await learner.update_profile(dailyTarget=1)

    clock.advance_time(ONE_DAY)

    assert (await learner.get("/home"))["week"][2]["isTargetMet"]


async def test_a_late_upload_keeps_the_target_of_its_day(learner, clock):
    await learner.update_profile(dailyTarget=2)
    await learner.complete_loop()
    attempt = await learner.reach_live()
    recorded_at = clock.get_time().isoformat()
    clock.advance_time(ONE_DAY)
    await learner.update_profile(dailyTarget=5)

    await learner.send_recording(attempt, "live", recordedAt=recorded_at)

    day = (await learner.get("/home"))["week"][2]
    assert (day["loopsCompleted"], day["dailyTarget"]) == (2, 2)


async def test_only_a_pass_is_a_successful_reuse(learner, ai_provider, connection):
    await learner.complete_loop()
    ai_provider.score = 40
    await learner.complete_loop()

    row = connection.execute(text("SELECT loops_completed, successful_reuses FROM daily_logs"))

    assert row.one() == (2, 1)


def test_the_next_midnight_allows_for_daylight_saving():
    # Clocks in Los Angeles go forward at 02:00 on this day.
    instant = datetime.fromisoformat("2027-03-14T01:00-08:00")

    midnight = get_next_local_midnight(instant, "America/Los_Angeles")

    assert midnight == datetime(2027, 3, 15, 7, tzinfo=UTC)
