import pytest

from tests.support.learner import get_error


def get_ids(page):
    return [item["id"] for item in page["items"]]


async def test_the_list_has_the_base_situations_of_a_goal_and_level(learner):
    page = await learner.get("/situations", goal="travel", level="A2")

    assert get_ids(page) == ["complain-1", "complain-2", "complain-3"]


async def test_pages_cover_the_list_once(learner):
    first = await learner.get("/situations", limit=6)
    second = await learner.get("/situations", limit=6, cursor=first["nextCursor"])

    assert get_ids(first) + get_ids(second) == get_ids(await learner.get("/situations"))
    assert second["nextCursor"] is None


@pytest.mark.parametrize("path", ["/situations", "/attempts"])
@pytest.mark.parametrize("cursor", ["garbage", "한글", "WyJ4Il0="])
async def test_an_invalid_cursor_is_refused(learner, path, cursor):
    response = await learner.request("GET", path, params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_request")


async def test_a_situation_is_completed_only_by_a_finished_loop(learner):
    await learner.complete_loop("ask-2")
    await learner.reach_live("ask-3")

    items = (await learner.get("/situations"))["items"]

    assert [item["id"] for item in items if item["isCompleted"]] == ["ask-2"]


async def test_a_situation_has_no_translation_objective_or_model_answer(learner):
    body = (await learner.request("GET", "/situations/ask-1")).text

    assert "Ask for a ticket and its price." in body
    assert not any(text in body for text in ("번역", "Ask the price", "Model answer"))
