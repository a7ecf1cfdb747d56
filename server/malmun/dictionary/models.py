from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import Base
from malmun.core.vocabulary import Language
from malmun.dictionary.entry import PartOfSpeech


class ImportedEntry(Base):
    """A krdict entry, or one of its English equivalents with the Korean headword as its gloss."""

    __tablename__ = "imported_entries"

    lang: Mapped[Language] = mapped_column(primary_key=True)
    lookup_key: Mapped[str] = mapped_column(primary_key=True)
    # Identifies the krdict entry. See `KrdictEntry.source_key`.
    source_key: Mapped[str] = mapped_column(primary_key=True)
    headword: Mapped[str]
    part_of_speech: Mapped[PartOfSpeech] = mapped_column(Text)
    gloss: Mapped[str]
    example: Mapped[str | None]
    # Among the rows of one `lookup_key`, the lowest is the most useful to a learner.
    rank: Mapped[int]
