"""Takes a placement check through the API, with the bank's answer keys."""

from uuid import uuid4

from malmun.core.vocabulary import LANGUAGES
from malmun.placement.bank import PLACEMENT_SKILLS, load_items
from tests.support.learner import get_body

ITEMS_BY_ID = {
    item.id: item
    for language in LANGUAGES
    for skill in PLACEMENT_SKILLS
    for items in load_items(language, skill).values()
    for item in items
}


async def start_check(learner):
    return await learner.post("/placement/checks", id=str(uuid4()))


def list_choices(item, correct_count):
    """The first `correct_count` questions get the key, and the others a distractor."""
    keys = [question.answer for question in ITEMS_BY_ID[item["id"]].questions]
    return [
        (question["options"].index(key) + (index >= correct_count)) % 4
        for index, (question, key) in enumerate(zip(item["questions"], keys, strict=True))
    ]


async def send_answer(learner, placement, kind, **fields):
    path = f"/placement/checks/{placement['checkId']}/answers/{kind}"
    body = {"itemId": placement["item"]["id"], **fields}
    if kind == "spoken":
        audio = body.pop("audio", b"audio")
        return await learner.request("POST", path, data=body, files={"audio": ("a.m4a", audio)})
    return await learner.request("POST", path, json=body)


async def answer_item(learner, placement, correct_count=2):
    """The AI provider decides the score of a writing or speaking item."""
    item = placement["item"]
    if item["skill"] == "writing":
        response = await send_answer(learner, placement, "written", text="My answer.")
    elif item["skill"] == "speaking":
        response = await send_answer(learner, placement, "spoken")
    else:
        choices = list_choices(item, correct_count)
        response = await send_answer(learner, placement, "chosen", choices=choices)
    return get_body(response)


async def advance_to_skill(learner, skill, correct_count=2):
    placement = await start_check(learner)
    while placement["item"]["skill"] != skill:
        placement = await answer_item(learner, placement, correct_count)
    return placement


async def complete_check(learner, correct_counts=(2, 2)):
    """`correct_counts` is for the first and second item of a skill. Returns every response."""
    placements = [await start_check(learner)]
    while item := placements[-1]["item"]:
        correct_count = correct_counts[(item["number"] - 1) % 2]
        placements.append(await answer_item(learner, placements[-1], correct_count))
    return placements
