"""Follows Home's recommendations through the shipped content, with the real AI provider."""

import pytest
from sqlalchemy import text

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.rule_provider import RuleAiProvider
from malmun.core.content_files import CONTENT_DIRECTORY
from malmun.core.vocabulary import GOALS, LANGUAGES, LEVELS
from malmun.curriculum.content_loader import load_curriculum
from malmun.progress.rules import MIN_TRANSFER_SUCCESSES
from tests.support.databases import create_template_database


@pytest.fixture(scope="module")
def template_database_url():
    with create_template_database(CONTENT_DIRECTORY) as url:
        yield url


@pytest.fixture(scope="module")
def model_answers():
    situations = load_curriculum(CONTENT_DIRECTORY).situations
    return {each.content.id: each.content.model_answers for each in situations}


@pytest.fixture
def ai_provider():
    return RuleAiProvider(SampleSpeechRecognizer())


async def complete_loop(learner, situation_id, model_answers):
    say_text, rebuild_text = model_answers[situation_id]
    attempt = await learner.reach_think(situation_id, say_text)
    await learner.answer_step(attempt, "rebuild", rebuild_text)
    transfer = (await learner.post(f"/attempts/{attempt['id']}/live"))["live"]["situation"]
    await learner.answer_step(attempt, "live", model_answers[transfer["id"]][0])


@pytest.mark.parametrize("level", LEVELS)
@pytest.mark.parametrize("goal", GOALS)
@pytest.mark.parametrize("language", LANGUAGES)
async def test_three_recommended_loops_achieve_a_can_do(
    learner, connection, model_answers, language, goal, level
):
    await learner.update_profile(targetLang=language, goal=goal)
    await learner.post("/placement/skip")
    connection.execute(
        text("UPDATE placement_results SET overall_level = :level"), {"level": level}
    )

    situations = []
    for _ in range(MIN_TRANSFER_SUCCESSES):
        recommendation = (await learner.get("/home"))["recommendation"]
        assert recommendation, f"no situation for {language} {goal} {level}"
        situations.append(recommendation["situation"])
        await complete_loop(learner, situations[-1]["id"], model_answers)

    assert {(each["lang"], each["goal"], each["level"]) for each in situations} == {
        (language, goal, level)
    }
    assert len({each["id"] for each in situations}) == MIN_TRANSFER_SUCCESSES
    assert (await learner.get("/home"))["canDos"][0]["achievedAt"] is not None
