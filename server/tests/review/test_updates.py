import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.learner import get_error
from tests.support.review import (
    edit_item,
    grade_item,
    save_word,
    send_deletion,
    send_edit,
    send_grade,
)

parse_time = datetime.fromisoformat


@pytest.fixture
async def item(learner, clock):
    """Saved on 10 March. The time is then 12:00 on 13 March in Seoul."""
    item = await save_word(learner)
    clock.set_time(parse_time("2027-03-13T12:00+09:00"))
    return item


def get_schedule(item):
    return item["intervalDays"], item["ease"], parse_time(item["dueAt"])


async def test_an_item_has_the_interval_of_each_grade(item):
    assert item["nextIntervalDays"] == {"gotIt": 3, "again": 1}


@pytest.mark.parametrize(
    ("grade", "expected"),
    [
        ("gotIt", (3, 2.6, parse_time("2027-03-16T00:00+09:00"))),
        ("again", (1, 2.3, parse_time("2027-03-14T00:00+09:00"))),
    ],
)
async def test_a_graded_item_is_due_at_local_midnight(learner, item, grade, expected):
    assert get_schedule(await grade_item(learner, item, grade)) == expected


async def test_an_interval_counts_calendar_days_across_daylight_saving(learner, item):
    await learner.update_profile(timeZone="America/Los_Angeles")

    graded = await grade_item(learner, item, "gotIt", gradedAt="2027-03-12T18:00-08:00")

    assert parse_time(graded["dueAt"]) == parse_time("2027-03-15T00:00-07:00")


@pytest.mark.parametrize(
    ("graded_at", "expected_due_at"),
    [
        ("2027-03-11T23:59+09:00", "2027-03-12T00:00+09:00"),
        ("9999-12-31T23:59Z", "2027-03-14T00:00+09:00"),
        ("0001-01-01T00:00Z", "2027-03-11T00:00+09:00"),
    ],
)
async def test_a_late_grade_counts_between_the_save_and_now(
    learner, item, graded_at, expected_due_at
):
    graded = await grade_item(learner, item, "again", gradedAt=graded_at)

    assert parse_time(graded["dueAt"]) == parse_time(expected_due_at)


async def test_concurrent_repeats_of_a_grade_apply_once(learner, item):
    grade_id = str(uuid4())

    results = await asyncio.gather(
        *(grade_item(learner, item, "gotIt", id=grade_id) for _ in range(5))
    )

    assert [result["intervalDays"] for result in results] == [3] * 5


async def test_grades_of_two_devices_apply_in_the_order_they_were_given(learner, item):
    await grade_item(learner, item, "again", gradedAt="2027-03-13T09:00+09:00")

    graded = await grade_item(learner, item, "gotIt", gradedAt="2027-03-11T09:00+09:00")

    assert get_schedule(graded) == (1, 2.4, parse_time("2027-03-14T00:00+09:00"))


async def test_an_edit_changes_the_text_and_keeps_the_schedule(learner, item):
    edited = await edit_item(learner, item, " an apple ")

    assert (edited["back"], get_schedule(edited)) == ("an apple", get_schedule(item))


async def test_a_repeated_edit_does_not_overwrite_a_later_one(learner, item):
    edit_id = str(uuid4())
    await edit_item(learner, item, "first", id=edit_id)
    await edit_item(learner, item, "second")

    assert (await edit_item(learner, item, "first", id=edit_id))["back"] == "second"


async def test_an_older_edit_that_arrives_last_is_superseded(learner, item):
    await edit_item(learner, item, "newer")

    edited = await edit_item(learner, item, "older", editedAt="2027-03-11T09:00+09:00")

    assert edited["back"] == "newer"


@pytest.mark.parametrize("back", ["  ", "a" * 1001, "a\0"])
async def test_an_edit_with_invalid_text_is_refused(learner, item, back):
    assert get_error(await send_edit(learner, item, back)) == (422, "invalid_request")


async def test_a_repeated_deletion_succeeds(learner, item):
    await send_deletion(learner, item)

    assert (await send_deletion(learner, item)).status_code == 204


async def test_a_grade_does_not_restore_a_deleted_item(learner, item):
    await send_deletion(learner, item)

    assert get_error(await send_grade(learner, item, "gotIt")) == (404, "not_found")


async def test_another_user_cannot_grade_or_edit_an_item(other_learner, item):
    responses = [
        await send_grade(other_learner, item, "gotIt"),
        await send_edit(other_learner, item, "pear"),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 2
