"""Right and wrong statements against the missions that ship under content/."""

from pathlib import Path

from pydantic import RootModel

from malmun.core.content_files import read_content_file
from tests.missions.test_content import each_mission, get_verdict

STATEMENTS = read_content_file(
    Path(__file__).with_name("evidence_statements.yaml"), RootModel[dict[str, dict[str, list[str]]]]
).root


def get_verdicts(mission, kind):
    return {text: get_verdict(mission, text) for text in STATEMENTS[mission.id][kind]}


@each_mission
def test_right_statements_are_solved(mission):
    verdicts = get_verdicts(mission, "right")

    assert verdicts == dict.fromkeys(verdicts, "solved")


@each_mission
def test_statements_that_choose_another_option_are_not_solved(mission):
    assert "solved" not in get_verdicts(mission, "wrong_option").values()


@each_mission
def test_statements_with_a_wrong_fact_are_told_so(mission):
    verdicts = get_verdicts(mission, "wrong_fact")

    assert verdicts == dict.fromkeys(verdicts, "wrongFact")


@each_mission
def test_no_fact_of_the_mission_is_a_wrong_fact(mission):
    facts = [fact for clue in mission.clues for fact in clue.facts.values()]

    verdicts = {get_verdict(mission, f"We chose {mission.solution}. {fact}") for fact in facts}

    assert "wrongFact" not in verdicts
