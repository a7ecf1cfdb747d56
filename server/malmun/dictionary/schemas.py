from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from malmun.core.schemas import Schema
from malmun.core.vocabulary import Language
from malmun.dictionary.entry import PartOfSpeech

MAX_CONTEXT_LENGTH = 5000


class LookupRequest(Schema):
    lang: Language
    # Neither trimmed nor normalised, because that would move `index`.
    text: str = Field(min_length=1, max_length=MAX_CONTEXT_LENGTH)
    index: int = Field(ge=0, description="Of any character of the word, in code points.")

    @model_validator(mode="after")
    def check_index(self) -> Self:
        if self.index >= len(self.text):
            raise ValueError(f"index {self.index} is past the end of text ({len(self.text)})")
        return self


class Attribution(Schema):
    source: str
    licence: str


class AffixResponse(Schema):
    headword: str
    part_of_speech: PartOfSpeech
    gloss: str


class EntryResponse(AffixResponse):
    example: str | None
    attribution: Attribution | None = Field(description="Set for an imported entry.")
    review_item_id: UUID | None = Field(
        description="Set once saved by POST /review with the gloss as front, the headword as back."
    )


class LookupResponse(Schema):
    tapped_form: str
    entries: list[EntryResponse] = Field(description="The best first. Empty for an unknown word.")
    affixes: list[AffixResponse] = Field(description="Particles, endings and contracted words.")
