from datetime import date
from typing import Literal

from malmun.core.schemas import Schema

DocumentName = Literal["terms", "privacy", "community"]


class LegalSection(Schema):
    heading: str
    paragraphs: list[str]


class LegalDocument(Schema):
    title: str
    effective_date: date
    sections: list[LegalSection]


class Operator(Schema):
    operator_name: str
    support_email: str
