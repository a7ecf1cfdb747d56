import pytest
from pydantic import ValidationError

from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.scoring import score_evidence
from malmun.core.content_files import CONTENT_DIRECTORY, read_content_file
from malmun.core.vocabulary import GOALS, LEVELS
from malmun.curriculum.content_loader import load_curriculum
from malmun.missions.content import (
    CheckedMissionContent,
    MissionContent,
    MissionFile,
    load_missions,
)
from tests.support.content import build_mission

MISSIONS = [
    mission
    for path in sorted(CONTENT_DIRECTORY.glob("missions/**/*.yaml"))
    for mission in read_content_file(path, MissionFile).missions
]
NO_FINDINGS = Analysis(items=(), objectives_met=(), checked_error_classes=(), alternative=None)

each_mission = pytest.mark.parametrize("mission", MISSIONS, ids=lambda mission: mission.id)


def get_verdict(mission, text):
    return score_evidence(Transcript(text, "en"), mission.build_solution_key(), NO_FINDINGS).verdict


def test_twenty_missions_cover_every_goal_and_level():
    curriculum = load_curriculum(CONTENT_DIRECTORY)
    levels = {skill.content.tag: skill.level for skill in curriculum.skills}

    missions = load_missions(CONTENT_DIRECTORY, curriculum)

    assert len(missions) == 20
    assert {mission.goal for mission in missions} == set(GOALS)
    assert {levels[mission.skill] for mission in missions} == set(LEVELS)


@each_mission
def test_the_explanation_passes_as_evidence(mission):
    assert get_verdict(mission, mission.explanation) == "solved"


@each_mission
def test_only_the_solution_passes_with_a_reason(mission):
    reason = mission.clues[0].phrases[0].split("|")[0]

    verdicts = {
        name: get_verdict(mission, f"We chose {name} because of the {reason}.")
        for name in mission.options
    }

    assert verdicts == dict.fromkeys(mission.options, "wrongOption") | {mission.solution: "solved"}


@each_mission
def test_the_solution_s_name_is_not_a_reason(mission):
    assert get_verdict(mission, f"We chose {mission.solution}.") == "noReason"


@each_mission
def test_listing_every_option_fails(mission):
    others = [name for name in mission.options if name != mission.solution]
    names = ", ".join([mission.solution, *others])

    assert get_verdict(mission, f"We chose {names}.") == "severalOptions"


@pytest.mark.parametrize(
    ("second_clue", "expected_message"),
    [
        ({"excludes": []}, "the clues leave"),
        ({"excludes": ["Harbour Inn", "Park Lodge"]}, "the clues leave"),
        ({"excludes": ["Harbour Inn", "Ritz"]}, "not options"),
        ({"facts": {"pilot": "A fact."}}, "two roles"),
        ({"facts": {"finder": "A fact."}, "excludes": ["Harbour Inn", "City Hotel"]}, "alone"),
    ],
)
def test_a_mission_with_faulty_logic_is_refused(second_clue, expected_message):
    mission = build_mission("hotel", "ask")
    mission["clues"][1] |= second_clue

    with pytest.raises(ValidationError, match=expected_message):
        CheckedMissionContent.model_validate(mission)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [({"options": {}}, "at least 3 items"), ({"option_names": ["Ritz"]}, "derived from options")],
)
def test_a_mission_with_invalid_options_is_refused(fields, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        CheckedMissionContent.model_validate(build_mission("hotel", "ask") | fields)


def test_a_mission_that_was_stored_without_option_names_lists_its_options():
    stored_content = build_mission("hotel", "ask")

    mission = MissionContent.model_validate(stored_content)

    assert mission.option_names == tuple(stored_content["options"])
