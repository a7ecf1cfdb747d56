"""Checks of the curriculum that ships under content/."""

from collections import Counter, defaultdict
from itertools import product
from typing import get_args

import pytest

from malmun.core.content_files import CONTENT_DIRECTORY
from malmun.core.vocabulary import Goal, Language, Level
from malmun.curriculum import content_check
from malmun.curriculum.content_loader import load_curriculum

LANGUAGES, GOALS, LEVELS = get_args(Language), get_args(Goal), get_args(Level)


@pytest.fixture(scope="module")
def curriculum():
    return load_curriculum(CONTENT_DIRECTORY)


@pytest.fixture(scope="module")
def situations(curriculum):
    return curriculum.situations


def test_curriculum_has_900_situations(situations):
    assert len(situations) == 900


def test_each_language_and_level_has_six_skills(curriculum):
    counts = Counter((skill.language, skill.level) for skill in curriculum.skills)

    assert counts == dict.fromkeys(product(LANGUAGES, LEVELS), 6)


def test_each_language_goal_and_level_has_three_skills(situations):
    pairs = {(each.skill, each.goal) for each in situations}

    counts = Counter((skill.language, goal, skill.level) for skill, goal in pairs)

    assert counts == dict.fromkeys(product(LANGUAGES, GOALS, LEVELS), 3)


def test_each_skill_and_goal_has_three_base_and_three_transfer_situations(situations):
    counts = defaultdict(Counter)
    for each in situations:
        counts[each.skill, each.goal]["transfer" if each.content.transfer_of else "base"] += 1

    assert {(count["base"], count["transfer"]) for count in counts.values()} == {(3, 3)}


def test_each_skill_serves_at_least_two_goals(curriculum):
    pairs = {(each.skill, each.goal) for each in curriculum.situations}

    goal_counts = Counter(skill for skill, _ in pairs)

    assert [skill.content.tag for skill in curriculum.skills if goal_counts[skill] < 2] == []


def test_no_prompt_nearly_repeats_another(situations):
    assert list(content_check.find_duplicate_prompts(situations, situations)) == []


def test_model_answers_score_at_least_85_without_a_confirmed_item(situations):
    assert list(content_check.find_model_answer_problems(situations)) == []


def test_no_prompt_passes_as_its_own_answer(situations):
    assert list(content_check.find_passing_prompts(situations)) == []


def test_no_model_answer_passes_a_situation_of_another_skill(situations):
    assert list(content_check.find_passing_foreign_answers(situations, situations)) == []
