import pytest

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.rule_provider import RuleAiProvider
from malmun.chat.scenes import MAX_STALLED_TURN_COUNT


@pytest.fixture
def ai_provider():
    return RuleAiProvider(SampleSpeechRecognizer())


def list_flags(state):
    return [objective["isMet"] for objective in state["scenes"][0]["objectives"]]


async def test_an_objective_stays_met_in_later_turns(chat):
    await chat.take_turn("I need a ticket.")

    state = await chat.take_turn("My dog likes pizza.")

    assert state["isGuided"]
    assert list_flags(state) == [True, False]


async def test_meeting_every_objective_opens_a_related_situation(chat):
    await chat.take_turn("I need a ticket.")

    state = await chat.take_turn("How much is it?")

    assert [scene["situationId"] for scene in state["scenes"]] == ["ask-1", "ask-2"]
    assert [line["sceneIndex"] for line in state["transcript"][-2:]] == [0, 1]


async def test_a_stalled_scene_is_left_incomplete(chat):
    for _ in range(MAX_STALLED_TURN_COUNT):
        state = await chat.take_turn("My dog likes pizza.")

    assert len(state["scenes"]) == 2
    assert list_flags(state) == [False, False]


async def test_corrections_appear_only_in_the_summary(chat):
    state = await chat.take_turn("She go to the station for a ticket.")

    summary = await chat.request_summary()

    assert state["transcript"][1]["items"] == []
    items = summary["transcript"][1]["items"]
    assert [(item["corrected"], item["confirmed"]) for item in items] == [("goes", True)]
