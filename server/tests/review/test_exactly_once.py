import asyncio
from datetime import timedelta
from functools import reduce
from random import Random
from uuid import uuid4

from sqlalchemy import text

from malmun.review.scheduling import INITIAL_SCHEDULE, Schedule, apply_grade
from tests.support.review import grade_item, save_word

SEED = 20270310
GRADE_COUNT = 1000
ITEM_COUNT = 100


async def send_with_repeats(learner, requests, random):
    """Sends in order, with concurrent duplicates and late repeats of earlier requests."""
    for index, request in enumerate(requests):
        batch = [request]
        if random.random() < 0.15:
            batch.append(request)
        if random.random() < 0.15:
            batch.append(requests[random.randint(0, index)])
        await asyncio.gather(*(grade_item(learner, **each) for each in batch))


async def test_1000_grades_from_two_devices_apply_exactly_once(learner, clock, connection):
    random = Random(SEED)
    items = [await save_word(learner, f"word {index}") for index in range(ITEM_COUNT)]
    start_time = clock.get_time()
    requests = [
        {
            "item": random.choice(items),
            "grade": random.choice(["gotIt", "gotIt", "again"]),
            "id": str(uuid4()),
            "gradedAt": (start_time + timedelta(hours=index)).isoformat(),
        }
        for index in range(GRADE_COUNT)
    ]
    clock.set_time(start_time + timedelta(hours=GRADE_COUNT))
    device_requests = [[], []]
    for request in requests:
        # The second device has fewer grades, so it runs ahead and the first one's arrive late.
        device_requests[random.random() < 0.3].append(request)

    await asyncio.gather(
        *(send_with_repeats(learner, each, Random(SEED)) for each in device_requests)
    )

    stored_items = (await learner.get("/review/changes"))["items"]
    assert connection.scalar(text("SELECT count(*) FROM review_grades")) == GRADE_COUNT
    assert {item["id"]: Schedule(item["intervalDays"], item["ease"]) for item in stored_items} == {
        item["id"]: reduce(
            apply_grade,
            [request["grade"] for request in requests if request["item"] is item],
            INITIAL_SCHEDULE,
        )
        for item in items
    }
