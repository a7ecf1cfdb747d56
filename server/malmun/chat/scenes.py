"""The situations of a chat and the learner's progress in them."""

from dataclasses import replace

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, undefer

from malmun.ai import scoring
from malmun.ai.feedback import Transcript
from malmun.chat.models import ChatSession, Scene, SceneObjective
from malmun.curriculum.models import Situation, Skill
from malmun.curriculum.service import IS_ACTIVE_BASE_SITUATION, build_situation_rubric

# A phrase may need words of several short answers, so this many are also matched together.
JOINED_TURN_COUNT = 3
# After this many turns in a row without a further objective, a guided chat changes the scene.
MAX_STALLED_TURN_COUNT = 5

SITUATIONS_WITH_CONTENT = select(Situation).options(
    undefer(Situation.content), joinedload(Situation.skill).undefer(Skill.content)
)
SITUATION_QUERY = SITUATIONS_WITH_CONTENT.where(Situation.id == bindparam("situation_id"))


async def load_situation(database: AsyncSession, situation_id: str) -> Situation:
    """Also loads a retired situation, so that a chat on it can finish."""
    return (await database.scalars(SITUATION_QUERY, {"situation_id": situation_id})).one()


async def find_related_situation(
    database: AsyncSession, chat: ChatSession, current: Situation
) -> Situation | None:
    """Never a transfer situation, which must stay unseen until Live."""
    return await database.scalar(
        SITUATIONS_WITH_CONTENT.where(
            IS_ACTIVE_BASE_SITUATION,
            Situation.lang == current.lang,
            Situation.level == current.level,
            Situation.id.not_in([scene.situation_id for scene in chat.scenes]),
        )
        .order_by(
            Situation.goal != current.goal,
            Situation.skill_tag != current.skill_tag,
            Situation.position,
        )
        .limit(1)
    )


def build_scene(situation: Situation) -> Scene:
    rubric = build_situation_rubric(situation)
    return Scene(
        situation_id=situation.id,
        title=situation.title,
        icon=situation.icon,
        role=situation.content.partner,
        prompt_text=situation.prompt_text,
        prompt_translation=situation.content.translation.prompt,
        objectives=tuple(
            SceneObjective(objective.label, scoring.find_example_sentence(rubric, index))
            for index, objective in enumerate(rubric.objectives)
        ),
    )


def match_scene(chat: ChatSession, scene_index: int, situation: Situation) -> Scene:
    """Returns the scene with the objectives that the learner's last lines in it complete."""
    scene, rubric = chat.scenes[scene_index], build_situation_rubric(situation)
    learner_texts = [
        line.text
        for line in chat.lines
        if line.scene_index == scene_index and line.speaker == "learner"
    ]
    met_labels = {
        objective.label
        for text in (learner_texts[-1], " ".join(learner_texts[-JOINED_TURN_COUNT:]))
        for objective, is_met in zip(
            rubric.objectives,
            scoring.match_objectives(Transcript(text, rubric.language), rubric),
            strict=True,
        )
        if is_met
    }
    objectives = tuple(
        replace(each, is_met=each.is_met or each.label in met_labels) for each in scene.objectives
    )
    stalled_turn_count = scene.stalled_turn_count + 1 if objectives == scene.objectives else 0
    return replace(scene, objectives=objectives, stalled_turn_count=stalled_turn_count)


def is_scene_finished(scene: Scene) -> bool:
    is_complete = all(objective.is_met for objective in scene.objectives)
    return is_complete or scene.stalled_turn_count >= MAX_STALLED_TURN_COUNT
