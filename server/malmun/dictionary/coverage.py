"""Measures how many of the words in the situations the built-in glossary resolves."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from malmun.core.vocabulary import Language
from malmun.curriculum.content_loader import Curriculum
from malmun.dictionary.analysis import Analysis
from malmun.dictionary.glossary import get_glossary
from malmun.dictionary.lookup import analyse_word, resolve_word

# Numbers are not counted, but a Korean word that starts with one (3시에) is.
TOKEN_PATTERNS = {
    "en": re.compile(r"(?<!\w)[^\W\d_]+(?:['’][^\W\d_]+)*"),
    "ko": re.compile(r"\d*[^\W\d_]\w*"),
}


@dataclass(frozen=True)
class Coverage:
    token_count: int
    unresolved_words: Counter[str]

    @property
    def resolved_ratio(self) -> float:
        return 1 - self.unresolved_words.total() / self.token_count


def iterate_texts(curriculum: Curriculum, language: Language) -> Iterator[str]:
    for situation in curriculum.situations:
        if situation.skill.language == language:
            content = situation.content
            yield from (content.prompt, content.opening_line, *content.model_answers)


def guess_headword(language: Language, analysis: Analysis) -> str:
    """The headword that an unresolved word lacks, so that its forms are counted together."""
    candidates = analysis.segments[0].candidates if analysis.segments else ()
    if language == "en":
        verbs = [each.key for each in candidates if each.parts_of_speech == ("verb",)]
        nouns = [each.key for each in candidates if each.parts_of_speech == ("noun",)]
        word = analysis.tapped_form.lower()
        is_plural = word.endswith("s") and not word.endswith(("ss", "us", "is"))
        singulars = (noun for noun in nouns if noun != word)
        return next(singulars if is_plural else iter(verbs), word)
    # The first and the last candidate of a Korean word are the whole word.
    return candidates[1].key if candidates else analysis.tapped_form


def measure_coverage(language: Language, texts: Iterable[str]) -> Coverage:
    glossary = get_glossary(language)
    token_count = 0
    unresolved_words: Counter[str] = Counter()
    for text in texts:
        for match in TOKEN_PATTERNS[language].finditer(text):
            token_count += 1
            analysis = analyse_word(language, text, match.start())
            if not resolve_word(analysis, glossary).is_resolved:
                unresolved_words[guess_headword(language, analysis)] += 1
    return Coverage(token_count, unresolved_words)
