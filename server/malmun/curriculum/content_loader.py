"""Reads and cross-checks the skills and situations of a content directory."""

from dataclasses import dataclass
from pathlib import Path

from malmun.ai.rubric import Objective, Rubric
from malmun.ai.scoring.phrases import PhraseError, parse_phrase
from malmun.core.content_files import ContentError, read_content_file
from malmun.core.vocabulary import Goal, Language, Level
from malmun.curriculum.content_schema import (
    SituationContent,
    SituationFile,
    SkillContent,
    SkillFile,
)


@dataclass(frozen=True)
class LoadedSkill:
    language: Language
    level: Level
    content: SkillContent


@dataclass(frozen=True)
class LoadedSituation:
    skill: LoadedSkill
    goal: Goal
    content: SituationContent
    path: Path


@dataclass(frozen=True)
class Curriculum:
    """Skills and situations in teaching order: by file name, then by position in the file."""

    skills: tuple[LoadedSkill, ...]
    situations: tuple[LoadedSituation, ...]


def load_curriculum(content_directory: Path) -> Curriculum:
    """Raises ContentError, which names the file and field, on the first error."""
    skills: dict[str, LoadedSkill] = {}
    for path in sorted(content_directory.glob("skills/**/*.yaml")):
        add_skills(skills, path)
    situations: dict[str, LoadedSituation] = {}
    for path in sorted(content_directory.glob("situations/**/*.yaml")):
        add_situations(situations, skills, path)
    return Curriculum(tuple(skills.values()), tuple(situations.values()))


def add_skills(skills: dict[str, LoadedSkill], path: Path) -> None:
    skill_file = read_content_file(path, SkillFile)
    for index, skill in enumerate(skill_file.skills):
        if skill.tag in skills:
            raise ContentError(path, f"skills.{index}.tag", f"{skill.tag!r} is already defined")
        check_phrases(skill.patterns, skill_file.language, path, f"skills.{index}.patterns")
        skills[skill.tag] = LoadedSkill(skill_file.language, skill_file.level, skill)


def add_situations(
    situations: dict[str, LoadedSituation], skills: dict[str, LoadedSkill], path: Path
) -> None:
    situation_file = read_content_file(path, SituationFile)
    if situation_file.skill not in skills:
        raise ContentError(path, "skill", f"no skill has the tag {situation_file.skill!r}")
    skill = skills[situation_file.skill]
    base_ids = {each.id for each in situation_file.situations if each.transfer_of is None}
    if len(base_ids) == len(situation_file.situations):
        raise ContentError(path, "situations", "at least one situation must have transfer_of")

    for index, situation in enumerate(situation_file.situations):
        if situation.id in situations:
            message = f"{situation.id!r} is already defined"
            raise ContentError(path, f"situations.{index}.id", message)
        if situation.transfer_of is not None and situation.transfer_of not in base_ids:
            message = f"{situation.transfer_of!r} is not a base situation of this file"
            raise ContentError(path, f"situations.{index}.transfer_of", message)
        for objective_index, objective in enumerate(situation.objectives):
            field = f"situations.{index}.objectives.{objective_index}.phrases"
            check_phrases(objective.phrases, skill.language, path, field)
        situations[situation.id] = LoadedSituation(skill, situation_file.goal, situation, path)


def check_phrases(phrases: tuple[str, ...], language: Language, path: Path, field: str) -> None:
    for phrase in phrases:
        try:
            parse_phrase(phrase, language)
        except PhraseError as error:
            raise ContentError(path, field, str(error)) from error


def build_rubric(situation: LoadedSituation) -> Rubric:
    content, skill = situation.content, situation.skill
    return Rubric(
        language=skill.language,
        level=skill.level,
        register=content.speech_register,
        title=content.title,
        prompt=content.prompt,
        opening_line=content.opening_line,
        objectives=tuple(
            Objective(objective.label, objective.phrases, objective.follow_up)
            for objective in content.objectives
        ),
        model_answers=content.model_answers,
        is_open_question=content.open_question,
        skill_statement=skill.content.statement,
        skill_patterns=skill.content.patterns,
        skill_error_classes=skill.content.error_classes,
    )
