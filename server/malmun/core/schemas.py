"""The base of every request and response body, and the text types that they share."""

import re
import unicodedata
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from malmun.core.errors import ErrorCode

MAX_TEXT_LENGTH = 1000

# The soft hyphen, and the zero-width and direction marks of pasted text. A zero-width joiner that
# follows a symbol is part of an emoji.
INVISIBLE_PATTERN = re.compile(
    r"[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|(?<![^\w\s])\u200d"
)
# Full-width ASCII, the ideographic space and the Hangul filler. NFKC would also rewrite ㅋㅋ.
FULL_WIDTH_TO_ASCII = {code + 0xFEE0: code for code in range(ord("!"), ord("~") + 1)} | {
    ord(blank): ord(" ") for blank in "\u3000\u3164"
}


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


def clean_text(value: object) -> object:
    """`normalize_text` without invisible characters, full-width forms and surrounding spaces."""
    if not isinstance(value, str):
        return value
    return normalize_text(INVISIBLE_PATTERN.sub("", value).translate(FULL_WIDTH_TO_ASCII).strip())


# These run before the length check, so a limit counts composed characters.
NORMALIZED = BeforeValidator(normalize_text)
CLEANED = BeforeValidator(clean_text)

Text = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), CLEANED]
Note = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), CLEANED]
RecordedAt = Annotated[
    AwareDatetime | None, Field(description="When the learner answered, if the upload is late.")
]
