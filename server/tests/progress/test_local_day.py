from datetime import datetime

import pytest

LOS_ANGELES = "America/Los_Angeles"


async def complete_loop_at(learner, clock, time):
    clock.set_time(datetime.fromisoformat(time))
    await learner.complete_loop()


async def get_loop_counts(learner):
    days = (await learner.get("/cando"))["days"]
    return {day["date"]: day["loopsCompleted"] for day in days if day["loopsCompleted"]}


@pytest.mark.parametrize(
    ("first_date", "first_offset", "second_date", "second_offset"),
    [
        ("2027-03-13", "-08:00", "2027-03-14", "-07:00"),
        ("2027-11-06", "-07:00", "2027-11-07", "-08:00"),
    ],
)
async def test_a_loop_at_23_59_counts_on_its_day_across_daylight_saving(
    learner, clock, first_date, first_offset, second_date, second_offset
):
    await learner.update_profile(timeZone=LOS_ANGELES)

    await complete_loop_at(learner, clock, f"{first_date}T23:59{first_offset}")
    await complete_loop_at(learner, clock, f"{second_date}T23:59{second_offset}")

    assert await get_loop_counts(learner) == {first_date: 1, second_date: 1}


async def test_a_loop_at_23_59_counts_on_its_day_across_a_move(learner, clock):
    await complete_loop_at(learner, clock, "2027-03-12T23:59+09:00")

    await learner.update_profile(timeZone=LOS_ANGELES)
    await complete_loop_at(learner, clock, "2027-03-13T23:59-08:00")
    await complete_loop_at(learner, clock, "2027-03-14T23:59-07:00")

    assert await get_loop_counts(learner) == {"2027-03-12": 1, "2027-03-13": 1, "2027-03-14": 1}


async def test_a_date_that_repeats_after_a_move_keeps_its_loops(learner, clock):
    await complete_loop_at(learner, clock, "2027-03-12T23:59+09:00")

    await learner.update_profile(timeZone=LOS_ANGELES)
    await complete_loop_at(learner, clock, "2027-03-12T23:59-08:00")

    assert await get_loop_counts(learner) == {"2027-03-12": 2}


@pytest.mark.parametrize(
    ("midnight", "expected_hours"), [("2027-03-14T00:00-08:00", 23), ("2027-11-07T00:00-07:00", 25)]
)
async def test_home_gives_the_length_of_a_daylight_saving_day(
    learner, clock, midnight, expected_hours
):
    await learner.update_profile(timeZone=LOS_ANGELES)
    clock.set_time(datetime.fromisoformat(midnight))

    home = await learner.get("/home")

    assert round(home["secondsUntilNextDay"] / 3600) == expected_hours


@pytest.mark.parametrize(
    ("time_zone", "utc_offset"),
    [("GMT+1", "+01:00"), ("GMT+05:30", "+05:30"), ("GMT-0330", "-03:30")],
)
async def test_a_device_may_name_its_zone_by_an_offset(learner, clock, time_zone, utc_offset):
    await learner.update_profile(timeZone=time_zone)
    clock.set_time(datetime.fromisoformat(f"2027-03-12T23:00{utc_offset}"))

    home = await learner.get("/home")

    assert (home["today"]["date"], round(home["secondsUntilNextDay"] / 60)) == ("2027-03-12", 60)
