from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from malmun.ai.edits import normalize_wording
from malmun.ai.feedback import Category
from malmun.core.vocabulary import Language, LocalizedText
from malmun.review.schemas import ReviewKind


@dataclass(frozen=True)
class Card:
    """Something that a learner can save for review."""

    lang: Language
    kind: ReviewKind
    front: str
    back: str
    feedback_item_id: UUID | None = None
    category: Category | None = None
    reason: LocalizedText | None = None

    @property
    def source_key(self) -> str:
        """Equal for cards that differ only in letter case, spacing or punctuation."""
        sides = map(normalize_wording, (self.front, self.back))
        return sha256("|".join((self.lang, *sides)).encode()).hexdigest()
