import asyncio
from datetime import datetime

from tests.support.feedback import build_item, get_say_items
from tests.support.learner import get_error


def get_save_path(attempt, index=0):
    return f"/feedback/{get_say_items(attempt)[index]['id']}/save"


async def list_sides(learner):
    return sorted((item["front"], item["back"]) for item in await learner.list_review_items())


async def test_saved_items_are_due_the_next_local_day(learner, clock):
    attempt = await learner.reach_think()
    await learner.put(get_save_path(attempt, 0))
    await learner.put(get_save_path(attempt, 1))

    clock.set_time(datetime.fromisoformat("2027-03-10T23:58+09:00"))
    count_today = (await learner.get("/home"))["dueReviewCount"]
    clock.set_time(datetime.fromisoformat("2027-03-11T00:00+09:00"))

    assert (count_today, (await learner.get("/home"))["dueReviewCount"]) == (0, 2)


async def test_a_double_tap_saves_one_new_item(learner):
    path = get_save_path(await learner.reach_think())

    attempt, _ = await asyncio.gather(learner.put(path), learner.put(path))

    [item] = await learner.list_review_items()
    assert (item["intervalDays"], item["ease"]) == (1, 2.5)
    assert [each["isSaved"] for each in get_say_items(attempt)] == [True, False]


async def test_a_card_has_one_sentence_and_one_mistake(learner, ai_provider):
    text = "Hello. He want a apple. Thanks."
    ai_provider.items = (build_item(text, "want", "wants"), build_item(text, "a apple", "an apple"))
    attempt = await learner.reach_think(text=text)

    await learner.put(get_save_path(attempt, 0))
    await learner.put(get_save_path(attempt, 1))

    assert await list_sides(learner) == [
        ("He want an apple.", "He wants an apple."),
        ("He wants a apple.", "He wants an apple."),
    ]


async def test_the_card_of_a_missed_objective_is_cued_by_its_label(learner, ai_provider):
    reason = "Missing: “Ask the price”."
    ai_provider.items = (build_item("Hello", "Hello", "How much?", 0.5, "objective", reason),)

    await learner.put(get_save_path(await learner.reach_think(text="Hello")))

    assert await list_sides(learner) == [("한국어 Ask the price", "How much?")]


async def test_completing_a_loop_saves_confirmed_items_only(learner):
    attempt = await learner.reach_think()

    finished = await learner.finish_loop(attempt)

    assert [item["willAutoSave"] for item in get_say_items(attempt)] == [True, False]
    assert [item["isSaved"] for item in get_say_items(finished)] == [True, False]


async def test_a_mistake_that_recurs_is_saved_once(learner):
    await learner.complete_loop("ask-1")
    await learner.complete_loop("ask-2")

    assert len(await learner.list_review_items()) == 1


async def test_the_same_edit_for_different_words_is_saved_for_each(learner, ai_provider):
    ai_provider.items = (build_item("a egg", "a", "an", reason="Before egg"),)
    attempt = await learner.reach_think(text="a egg")
    ai_provider.items = (build_item("a onion", "a", "an", reason="Before onion"),)
    await learner.answer_step(attempt, "rebuild", "a onion")
    ai_provider.items = ()

    await learner.answer_step(await learner.post(f"/attempts/{attempt['id']}/live"), "live")

    assert await list_sides(learner) == [("a egg", "an egg"), ("a onion", "an onion")]


async def test_a_removed_item_is_not_saved_even_when_it_recurs(learner):
    attempt = await learner.reach_think()
    await learner.put(get_save_path(attempt))
    await learner.delete(get_save_path(attempt))
    await learner.answer_step(attempt, "say")

    await learner.finish_loop(attempt)

    assert await learner.list_review_items() == []


async def test_items_of_a_misheard_answer_are_not_saved(learner, ai_provider):
    attempt = await learner.reach_think()
    ai_provider.items = ()
    await learner.answer_step(attempt, "say", "What I said")

    await learner.finish_loop(attempt)

    assert await learner.list_review_items() == []


async def test_a_model_answer_is_saved_with_its_translation_as_the_cue(learner):
    attempt = await learner.reach_think()

    attempt = await learner.put(f"/attempts/{attempt['id']}/model-answers/say-1/save")

    assert [each["isSaved"] for each in attempt["think"]["guide"]["modelAnswers"]] == [False, True]
    assert await list_sides(learner) == [("번역 답안 2 ask-1", "Model answer 2 of ask-1.")]


async def test_a_model_answer_can_be_unsaved(learner):
    path = f"/attempts/{(await learner.complete_loop())['id']}/model-answers/live-0/save"
    await learner.put(path)

    await learner.delete(path)

    assert [item["kind"] for item in await learner.list_review_items()] == ["correction"]


async def test_a_hidden_model_answer_cannot_be_saved(learner):
    attempt = await learner.reach_live()

    response = await learner.request("PUT", f"/attempts/{attempt['id']}/model-answers/live-0/save")

    assert get_error(response) == (409, "step_out_of_order")


async def test_saving_a_word_again_returns_the_same_item(learner):
    first = await learner.post("/review", front="사과", back="apple")

    assert await learner.post("/review", front=" 사과", back="Apple.") == first


async def test_items_belong_to_their_language(learner):
    await learner.post("/review", front="apple", back="사과", lang="ko")

    assert await learner.list_review_items() == []


async def test_only_its_owner_can_delete_an_item(learner, other_learner):
    path = f"/review/{(await learner.post('/review', front='사과', back='apple'))['id']}"

    assert get_error(await other_learner.request("DELETE", path)) == (404, "not_found")
    assert (await learner.request("DELETE", path)).status_code == 204
    assert await learner.list_review_items() == []
