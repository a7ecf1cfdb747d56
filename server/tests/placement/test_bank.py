from collections import Counter

import pytest

from malmun.ai.scoring.phrases import parse_phrase
from malmun.core.vocabulary import LANGUAGES
from malmun.placement.bank import PLACEMENT_SKILLS, load_items

pytestmark = pytest.mark.parametrize("language", LANGUAGES)


def list_items(language, skills):
    return [
        item for skill in skills for items in load_items(language, skill).values() for item in items
    ]


def list_questions(language):
    items = list_items(language, ("listening", "reading"))
    return [question for item in items for question in item.questions]


def test_item_ids_are_unique(language):
    id_counts = Counter(item.id for item in list_items(language, PLACEMENT_SKILLS))

    assert set(id_counts.values()) == {1}


@pytest.mark.parametrize("skill", ["listening", "reading"])
def test_only_the_harder_item_has_two_questions(language, skill):
    question_counts = {
        branch: {len(item.questions) for item in items}
        for branch, items in load_items(language, skill).items()
    }

    assert question_counts == {"first": {1}, "easier": {1}, "harder": {2}}


def test_a_question_has_four_different_options(language):
    for question in list_questions(language):
        assert len({question.answer, *question.distractors}) == 4, question.question


@pytest.mark.parametrize("select_length", [max, min])
def test_choosing_by_length_is_near_chance(language, select_length):
    questions = list_questions(language)
    expected_correct_count = 0
    for question in questions:
        lengths = [len(option) for option in (question.answer, *question.distractors)]
        if lengths[0] == select_length(lengths):
            expected_correct_count += 1 / lengths.count(lengths[0])

    assert 0.15 <= expected_correct_count / len(questions) <= 0.35


def test_every_phrase_of_an_open_item_is_valid(language):
    for item in list_items(language, ("writing", "speaking")):
        for phrases in (item.topic, *item.points):
            assert all(parse_phrase(phrase, language) for phrase in phrases)
