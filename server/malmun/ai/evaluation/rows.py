"""Reads evaluation rows from JSONL files and from model-written case files."""

import re
from pathlib import Path

from pydantic import BaseModel, Field, ValidationError

from malmun.core.vocabulary import LANGUAGES, Language, Register

EDIT_PATTERN = re.compile(r"\[([^\[\]>]*)>([^\[\]>]*)\]")
REGISTER_PREFIXES: dict[str, Register] = {
    "@casual": "casual",
    "@polite": "polite",
    "@formal": "formal",
}


class InvalidRowError(Exception):
    def __init__(self, path: Path, line_number: int, message: str) -> None:
        super().__init__(f"{path}, line {line_number}: {message}")


class Row(BaseModel):
    id: str | int
    language: Language
    source_text: str
    reference_texts: list[str] = Field(min_length=1)


class Case(Row):
    situation_register: Register | None


def read_rows(path: Path) -> list[Row]:
    """Raises InvalidRowError for the first line that is neither blank nor a valid row."""
    rows = []
    for line_number, line in enumerate(path.read_bytes().splitlines(), start=1):
        try:
            if text := line.decode("utf-8-sig").strip():
                rows.append(Row.model_validate_json(text))
        except UnicodeDecodeError as error:
            raise InvalidRowError(path, line_number, "the file must be saved as UTF-8") from error
        except ValidationError as error:
            detail = error.errors()[0]
            field = ".".join(map(str, detail["loc"])) or "expected one JSON object per line"
            raise InvalidRowError(path, line_number, f"{field}: {detail['msg']}") from error
    return rows


def parse_case(line: str, case_id: str, language: Language) -> Case:
    """Parse `[@REGISTER ]text`, where `[wrong>right]` in the text marks an edit."""
    prefix, _, remainder = line.partition(" ")
    register = REGISTER_PREFIXES.get(prefix)
    text = remainder if register else line
    return Case(
        id=case_id,
        language=language,
        source_text=" ".join(EDIT_PATTERN.sub(r"\1", text).split()),
        reference_texts=[" ".join(EDIT_PATTERN.sub(r"\2", text).split())],
        situation_register=register,
    )


def read_cases(cases_directory: Path, languages: tuple[Language, ...] = LANGUAGES) -> list[Case]:
    """Read `LANGUAGE/*.txt` under `cases_directory`: one case per line, `#` starts a comment."""
    return [
        parse_case(line, f"{path.stem}:{line_number}", language)
        for language in languages
        for path in sorted((cases_directory / language).glob("*.txt"))
        for line_number, line in enumerate(path.read_text("utf-8").splitlines(), start=1)
        if line.strip() and not line.startswith("#")
    ]
