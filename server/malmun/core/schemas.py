"""The base of every request and response body, and the text types that they share."""

import unicodedata
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from malmun.core.errors import ErrorCode

MAX_TEXT_LENGTH = 1000


class Schema(BaseModel):
    """camelCase in JSON and snake_case in Python."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


def normalize_text(value: object) -> object:
    """Returns a string in NFC. Other types are left for pydantic to refuse."""
    if not isinstance(value, str):
        return value
    if "\0" in value:
        raise ValueError("text must not contain NUL")
    return unicodedata.normalize("NFC", value)


def trim_text(value: object) -> object:
    return normalize_text(value.strip()) if isinstance(value, str) else value


# These run before the length check, so a limit counts composed characters.
NORMALIZED = BeforeValidator(normalize_text)
TRIMMED = BeforeValidator(trim_text)

Text = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), TRIMMED]
Note = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), TRIMMED]
