"""Which item a check shows next, and what an answer to it scores."""

from dataclasses import dataclass
from random import Random

from malmun.core.errors import InvalidRequestError
from malmun.placement.bank import (
    PLACEMENT_SKILLS,
    Branch,
    ChoiceItem,
    Item,
    PlacementSkill,
    Question,
    load_items,
)
from malmun.placement.models import PlacementCheck

ITEMS_PER_SKILL = 2
ITEM_COUNT = ITEMS_PER_SKILL * len(PLACEMENT_SKILLS)
# From this score on a skill's first item, the second item is the harder one.
HARDER_BRANCH_SCORE = 0.5
# The easier item alone shows A2, the first item alone B1.
MAX_SCORES: dict[Branch, float] = {"easier": 0.6, "first": 1, "harder": 1}


@dataclass(frozen=True)
class CurrentItem:
    skill: PlacementSkill
    branch: Branch
    content: Item

    @property
    def questions(self) -> tuple[Question, ...]:
        return self.content.questions if isinstance(self.content, ChoiceItem) else ()


def get_current_item(check: PlacementCheck) -> CurrentItem | None:
    """An unseen alternative, else the least recently seen one. None once the check is complete."""
    if len(check.answers) == ITEM_COUNT:
        return None
    skill_index, item_index = divmod(len(check.answers), ITEMS_PER_SKILL)
    skill = PLACEMENT_SKILLS[skill_index]
    branch: Branch = "first"
    if item_index:
        branch = "harder" if check.answers[-1].score >= HARDER_BRANCH_SCORE else "easier"
    alternatives = load_items(check.lang, skill)[branch]
    shuffled = Random(f"{check.seed}:{skill}:{branch}").sample(alternatives, len(alternatives))
    recency = {item_id: index for index, item_id in enumerate(check.seen_item_ids)}
    return CurrentItem(skill, branch, min(shuffled, key=lambda item: recency.get(item.id, -1)))


def list_options(check: PlacementCheck, question: Question) -> list[str]:
    """The order is stable within a check, and depends on a seed that the app never receives."""
    options = [question.answer, *question.distractors]
    Random(f"{check.seed}:{question.question}:{question.answer}").shuffle(options)
    return options


def score_choices(check: PlacementCheck, item: CurrentItem, choices: list[int | None]) -> float:
    """The questions of an item share its maximum score equally."""
    questions = item.questions
    if len(choices) != len(questions):
        raise InvalidRequestError(f"choices must have {len(questions)} entries")
    correct_count = sum(
        choice == list_options(check, question).index(question.answer)
        for choice, question in zip(choices, questions, strict=True)
    )
    return MAX_SCORES[item.branch] * correct_count / len(questions)
