"""What a mission's evidence statement is judged against, and the resulting score."""

from dataclasses import dataclass
from typing import Literal

Verdict = Literal[
    "solved", "noReason", "wrongFact", "wrongOption", "severalOptions", "noOption", "wrongLanguage"
]


@dataclass(frozen=True)
class SolutionKey:
    """Phrases are in the phrase language of docs/content.md, in English."""

    # For each option, the phrases that name it.
    option_phrases: tuple[tuple[str, ...], ...]
    solution_index: int
    # For each clue, the phrases that cite it.
    reason_phrases: tuple[tuple[str, ...], ...]
    # Statements about the solution that are false, unless they hold one of `true_values`.
    claim_phrases: tuple[str, ...] = ()
    true_values: tuple[str, ...] = ()


@dataclass(frozen=True)
class EvidenceScore:
    total: int
    verdict: Verdict
