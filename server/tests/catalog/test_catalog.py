from tests.support.learner import get_error


async def list_skills(learner, goal="travel", level="A1"):
    return (await learner.get("/catalog", goal=goal, level=level))["skills"]


async def test_base_situations_are_grouped_by_skill_in_teaching_order(learner):
    skills = await list_skills(learner)

    assert [
        (skill["canDo"]["skillTag"], [situation["id"] for situation in skill["situations"]])
        for skill in skills
    ] == [("ask", ["ask-1", "ask-2", "ask-3"]), ("order", ["order-1", "order-2", "order-3"])]


async def test_situations_show_what_is_done_and_in_progress(learner):
    await learner.complete_loop("ask-1")
    queued_live = await learner.reach_live("ask-2")

    situations = (await list_skills(learner))[0]["situations"]

    assert [(each["isCompleted"], each["attemptId"]) for each in situations] == [
        (True, None),
        (False, queued_live["id"]),
        (False, None),
    ]


async def test_each_skill_has_its_can_do_progress(learner):
    await learner.complete_loop("ask-1")

    can_dos = [skill["canDo"] for skill in await list_skills(learner)]

    assert [(each["transferSuccesses"], each["requiredSuccesses"]) for each in can_dos] == [
        (1, 3),
        (0, 3),
    ]


async def test_another_learners_practice_changes_nothing(learner, other_learner):
    skills = await list_skills(learner)

    await other_learner.complete_loop("ask-1")
    await other_learner.reach_think("ask-2")

    assert await list_skills(learner) == skills


async def test_a_level_without_content_is_empty(learner):
    assert await list_skills(learner, level="C1") == []


async def test_an_unknown_goal_is_refused(learner):
    response = await learner.request("GET", "/catalog", params={"goal": "fun", "level": "A1"})

    assert get_error(response) == (422, "invalid_request")
