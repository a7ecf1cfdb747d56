import asyncio

from tests.support.feedback import get_say_items
from tests.support.review import edit_item, grade_item, save_word, send_deletion


async def get_cursor(learner):
    return (await learner.get("/review/changes"))["cursor"]


async def test_only_changes_after_the_cursor_are_listed(learner):
    graded, edited, deleted, _ = [await save_word(learner, word) for word in "abcd"]
    cursor = await get_cursor(learner)
    expected_items = [
        await grade_item(learner, graded, "gotIt"),
        await edit_item(learner, edited, "e"),
    ]
    await send_deletion(learner, deleted)

    changes = await learner.get("/review/changes", after=cursor)

    assert (changes["items"], changes["deletedIds"]) == (expected_items, [deleted["id"]])


async def test_the_cursor_stays_when_nothing_changed(learner):
    await save_word(learner)
    cursor = await get_cursor(learner)

    changes = await learner.get("/review/changes", after=cursor)

    assert changes == {"items": [], "deletedIds": [], "cursor": cursor, "hasMore": False}


async def test_unsaving_a_feedback_item_is_listed_as_a_deletion(learner):
    path = f"/feedback/{get_say_items(await learner.reach_think())[0]['id']}/save"
    await learner.put(path)
    [item] = await learner.list_review_items()

    await learner.delete(path)

    assert (await learner.get("/review/changes"))["deletedIds"] == [item["id"]]


async def test_changes_include_both_languages(learner):
    await learner.post("/review", front="apple", back="사과", lang="ko")
    await save_word(learner)

    assert [item["lang"] for item in (await learner.get("/review/changes"))["items"]] == [
        "ko",
        "en",
    ]


async def test_changes_of_another_user_are_not_listed(learner, other_learner):
    await save_word(learner, "apple")
    await send_deletion(learner, await save_word(learner, "pear"))

    changes = await other_learner.get("/review/changes")

    assert (changes["items"], changes["deletedIds"]) == ([], [])


async def test_paging_during_concurrent_saves_skips_no_item(learner):
    saving = asyncio.gather(*(save_word(learner, f"word {index}") for index in range(40)))
    listed_ids, cursor, is_finished = [], 0, False

    while not is_finished:
        were_saves_done = saving.done()
        changes = await learner.get("/review/changes", after=cursor, limit=3)
        listed_ids += [item["id"] for item in changes["items"]]
        cursor, is_finished = changes["cursor"], were_saves_done and not changes["hasMore"]

    assert sorted(listed_ids) == sorted(item["id"] for item in await saving)
