"""The format of the files under `content/missions/`. See docs/missions.md."""

from collections.abc import Collection
from pathlib import Path
from typing import Annotated, Self

from pydantic import Field, model_validator

from malmun.ai.solution import SolutionKey
from malmun.core.content_files import ContentError, read_content_file
from malmun.core.vocabulary import Goal
from malmun.curriculum.content_loader import Curriculum, check_phrases
from malmun.curriculum.content_schema import ContentModel, Identifier

DEFAULT_DURATION_SECONDS = 8 * 60

# The limits keep a role card within one `matched` notification.
Line = Annotated[str, Field(max_length=300)]
Phrases = Annotated[tuple[str, ...], Field(min_length=1)]


class RoleContent(ContentModel):
    key: Identifier
    name: Line
    phrases: tuple[Line, ...] = Field(min_length=3, max_length=6)


class ClueContent(ContentModel):
    """Facts, by the key of the role that holds each, which together rule options out."""

    facts: dict[Identifier, Line] = Field(min_length=1)
    # Empty for facts that only look as if they ruled an option out.
    excludes: tuple[str, ...] = ()
    # Words with which evidence cites this clue.
    phrases: Phrases


class MissionContent(ContentModel):
    id: Identifier
    title: Line
    icon: Identifier
    goal: Goal
    skill: Identifier
    duration_sec: int = Field(default=DEFAULT_DURATION_SECONDS, ge=60, le=1800)
    shared_goal: Line
    shared_goal_translation: Line
    # Each option's name, and other phrases with which evidence names it.
    options: dict[Line, Phrases] = Field(min_length=3, max_length=6)
    # The keys of `options` in the file's order, which a JSONB object does not keep.
    option_names: tuple[str, ...] = Field(default_factory=lambda data: tuple(data["options"]))
    roles: tuple[RoleContent, RoleContent]
    clues: tuple[ClueContent, ...] = Field(min_length=2, max_length=6)
    solution: str
    explanation: str
    # Phrases that state a fact about the solution. Each is false unless it holds a true value.
    claims: tuple[str, ...] = ()
    true_values: tuple[str, ...] = ()

    def get_role(self, role_key: str) -> RoleContent:
        return next(role for role in self.roles if role.key == role_key)

    def list_facts(self, role_key: str) -> list[str]:
        return [clue.facts[role_key] for clue in self.clues if role_key in clue.facts]

    def build_solution_key(self) -> SolutionKey:
        return SolutionKey(
            option_phrases=tuple((name, *phrases) for name, phrases in self.options.items()),
            solution_index=list(self.options).index(self.solution),
            reason_phrases=tuple(clue.phrases for clue in self.clues),
            claim_phrases=self.claims,
            true_values=self.true_values,
        )


class CheckedMissionContent(MissionContent):
    """A mission as a file states it. A stored mission has passed this check already."""

    @model_validator(mode="after")
    def check_logic(self) -> Self:
        role_keys = {role.key for role in self.roles}
        if {key for clue in self.clues for key in clue.facts} != role_keys or len(role_keys) < 2:
            raise ValueError(f"the clues' facts must belong to the two roles {sorted(role_keys)}")
        if "option_names" in self.model_fields_set:
            raise ValueError("option_names is derived from options; remove it")
        if unknown := {name for clue in self.clues for name in clue.excludes} - set(self.options):
            raise ValueError(f"excludes names {sorted(unknown)}, which are not options")
        if (remaining := self.list_remaining_options(role_keys)) != [self.solution]:
            raise ValueError(f"the clues leave {remaining}; expected only {self.solution!r}")
        for key in role_keys:
            if len(self.list_remaining_options({key})) == 1:
                raise ValueError(f"role {key!r} reaches the solution alone")
        return self

    def list_remaining_options(self, role_keys: Collection[str]) -> list[str]:
        """The options that the facts of `role_keys` do not rule out."""
        known_clues = [clue for clue in self.clues if all(key in role_keys for key in clue.facts)]
        excluded_names = {name for clue in known_clues for name in clue.excludes}
        return [name for name in self.options if name not in excluded_names]


class MissionFile(ContentModel):
    missions: tuple[CheckedMissionContent, ...]


def load_missions(content_directory: Path, curriculum: Curriculum) -> list[MissionContent]:
    """Raises ContentError, which names the file and field, on the first error."""
    skill_tags = {skill.content.tag for skill in curriculum.skills if skill.language == "en"}
    missions: dict[str, MissionContent] = {}
    for path in sorted(content_directory.glob("missions/**/*.yaml")):
        for index, mission in enumerate(read_content_file(path, MissionFile).missions):
            field = f"missions.{index}"
            if mission.id in missions:
                raise ContentError(path, f"{field}.id", f"{mission.id!r} is already defined")
            if mission.skill not in skill_tags:
                message = f"no English skill has the tag {mission.skill!r}"
                raise ContentError(path, f"{field}.skill", message)
            key = mission.build_solution_key()
            for phrases in (
                *key.option_phrases,
                *key.reason_phrases,
                key.claim_phrases,
                key.true_values,
            ):
                check_phrases(phrases, "en", path, field)
            missions[mission.id] = mission
    return list(missions.values())
