"""Requests to the review routes. The `send_` functions return the response."""

from uuid import uuid4

from tests.support.learner import get_body


async def save_word(learner, back="apple"):
    return await learner.post("/review", front="사과", back=back)


async def send_grade(learner, item, grade, **fields):
    body = {"id": str(uuid4()), "grade": grade, **fields}
    return await learner.request("POST", f"/review/{item['id']}/grades", json=body)


async def grade_item(learner, item, grade, **fields):
    return get_body(await send_grade(learner, item, grade, **fields))


async def send_edit(learner, item, back, **fields):
    body = {"id": str(uuid4()), "front": item["front"], "back": back, **fields}
    return await learner.request("PATCH", f"/review/{item['id']}", json=body)


async def edit_item(learner, item, back, **fields):
    return get_body(await send_edit(learner, item, back, **fields))


async def send_deletion(learner, item):
    return await learner.request("DELETE", f"/review/{item['id']}")
