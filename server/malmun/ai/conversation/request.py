"""What a provider needs in order to reply in AI Chat."""

from dataclasses import dataclass
from typing import Literal

from malmun.ai.rubric import Rubric
from malmun.core.vocabulary import Level

Speaker = Literal["learner", "partner"]


@dataclass(frozen=True)
class Line:
    speaker: Speaker
    text: str


@dataclass(frozen=True)
class ReplyRequest:
    rubric: Rubric
    role: str
    learner_level: Level
    # The current scene, from its opening line to the learner's line that awaits the reply.
    lines: tuple[Line, ...]
    # The partner's lines of all scenes, oldest first.
    partner_texts: tuple[str, ...]
    # One flag per objective of the rubric, including the learner's last line.
    objectives_met: tuple[bool, ...]
    has_new_objective: bool
    # The opening line of another scene follows the reply. Only a guided conversation sets it.
    is_scene_ending: bool = False
