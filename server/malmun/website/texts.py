"""The wording of the public pages."""

from functools import cache

from pydantic import BaseModel

from malmun.core.content_files import CONTENT_DIRECTORY, read_content_file
from malmun.core.vocabulary import Language


class PageTexts(BaseModel):
    brand: str
    effective_date: str
    deletion_title: str
    deletion_lead: str
    deletion_facts: list[str]
    billing_note: str
    email: str
    password: str
    confirmation: str
    submit: str
    help: str
    deleted_title: str
    deleted_lead: str
    not_found_title: str
    not_found_lead: str
    problems: dict[str, str]


@cache
def load_texts(language: Language) -> PageTexts:
    return read_content_file(CONTENT_DIRECTORY / "legal" / f"website.{language}.yaml", PageTexts)
