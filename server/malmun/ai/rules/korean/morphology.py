"""Groups the analyser's morphemes into words. Tags are those of the Sejong tag set."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from kiwipiepy import PretokenizedToken

from malmun.ai.rules.korean.word_lists import get_words
from malmun.language.korean import DEPENDENT_TAGS, get_analyser

NOUN_TAGS = ("NN", "NP", "NR", "XSN", "SL")
STEM_TAGS = ("VV", "VA", "VX", "VV-I", "VA-I")
PREDICATE_TAGS = ("VV", "VA", "VX", "VCN", "XSV", "XSA")
# The analyser splits 재미있다 and 좋아하다, which take other particles than their parts.
EXISTENCE_COMPOUND_NOUNS = frozenset({"재미", "맛", "멋", "필요", "상관"})
# Honorific verbs that the analyser can take for nouns or for the adjective 드세다.
HONORIFIC_VERB_PATTERN = re.compile(r"(계|주무|(?<=[을를])드)세요")
# The analyser can take 제 성함 for a name.
HONORIFIC_NOUN_PATTERN = re.compile(r"(?<=제)성함(?=[은이])")


@dataclass(frozen=True)
class Morpheme:
    form: str
    tag: str
    start_index: int
    end_index: int
    is_unknown: bool

    @property
    def is_noun(self) -> bool:
        return self.tag.startswith(NOUN_TAGS)

    @property
    def is_predicate(self) -> bool:
        return self.tag.startswith(PREDICATE_TAGS)

    @property
    def is_fragment(self) -> bool:
        """True for what the analyser makes of a misspelt word, next to which no rule is safe."""
        is_rare_syllable = len(self.form) == 1 and self.form not in get_words(
            "one_syllable_nouns", "things", "people", "places", "activity_nouns"
        )
        return self.is_unknown or (self.tag in ("NNG", "NNP") and is_rare_syllable)


@dataclass(frozen=True)
class Word:
    """A content morpheme with its affixes, particles and endings."""

    morphemes: tuple[Morpheme, ...]
    text: str
    start_index: int
    end_index: int

    @cached_property
    def tag(self) -> str:
        return self.morphemes[0].tag

    @cached_property
    def stem(self) -> str:
        """The predicate without 다, such as 공부하. Empty for other words and for the copula."""
        indexes = [index for index, item in enumerate(self.morphemes) if item.is_predicate]
        if not indexes:
            return ""
        stem = "".join(item.form for item in self.morphemes[: indexes[-1] + 1])
        return stem.replace("좋어", "좋아")

    @property
    def lemma(self) -> str:
        return self.stem + "다"

    @cached_property
    def noun(self) -> str:
        """The noun without the plural 들. Empty for a predicate."""
        if self.stem or not self.morphemes[0].tag.startswith((*NOUN_TAGS, "XPN")):
            return ""
        parts = [item.form for item in self.morphemes if item.is_noun or item.tag == "XPN"]
        return parts[0] + "".join(part for part in parts[1:] if part != "들")

    @cached_property
    def particle(self) -> str:
        return "".join(item.form for item in self.morphemes if item.tag.startswith("J"))

    @cached_property
    def endings(self) -> tuple[Morpheme, ...]:
        return tuple(item for item in self.morphemes if item.tag.startswith("E"))

    @property
    def last_ending(self) -> str:
        return self.endings[-1].form if self.endings else ""

    @cached_property
    def is_predicate(self) -> bool:
        return bool(self.stem or self.endings)

    @property
    def is_modifier(self) -> bool:
        return self.has_tag("ETM") or self.has_tag("ETN")

    @property
    def is_adjective(self) -> bool:
        tags = [item.tag for item in self.morphemes if item.is_predicate]
        return bool(tags) and tags[-1].startswith(("VA", "XSA", "VCN"))

    @property
    def is_attribute(self) -> bool:
        """True for an adjective that modifies the next word: 맛있는, 조용하게."""
        is_adjective = self.is_adjective and self.stem not in ("있", "없")
        return is_adjective and self.last_ending in ("ㄴ", "은", "는", "게")

    @cached_property
    def is_final(self) -> bool:
        return self.has_tag("EF")

    @property
    def is_subject(self) -> bool:
        """True for a subject or a topic."""
        return self.particle in ("이", "가", "은", "는")

    @property
    def is_object(self) -> bool:
        return self.particle in ("을", "를")

    @property
    def is_punctuation(self) -> bool:
        return self.tag.startswith("S") and self.tag not in ("SL", "SH", "SN")

    @property
    def text_before_particle(self) -> str:
        return self.text.removesuffix(self.particle)

    def is_listed(self, *list_names: str) -> bool:
        """True when the word's stem, or else its noun, is in one of the named word lists."""
        return (self.stem or self.noun) in get_words(*list_names)

    def has_tag(self, tag: str) -> bool:
        return any(item.tag.startswith(tag) for item in self.morphemes)

    def has_ending(self, *forms: str) -> bool:
        return any(item.form in forms for item in self.endings)


def contains_noun(words: Iterable[Word], *list_names: str) -> bool:
    return any(word.noun in get_words(*list_names) for word in words)


def contains_text(words: Iterable[Word], *texts: str) -> bool:
    return any(word.text in texts for word in words)


def contains_object(words: Iterable[Word]) -> bool:
    return any(word.is_object for word in words)


def analyse_morphemes(text: str, offset: int = 0) -> tuple[list[Morpheme], float]:
    """Return the morphemes of `text`, indexed from `offset`, and its log probability."""
    fixed_spans = list(map(build_honorific_span, HONORIFIC_VERB_PATTERN.finditer(text)))
    fixed_spans += map(build_noun_span, HONORIFIC_NOUN_PATTERN.finditer(text))
    tokens, score = get_analyser().analyze(
        text, z_coda=False, compatible_jamo=True, pretokenized=fixed_spans or None
    )[0]
    morphemes = [
        Morpheme(token.form, token.tag, token.start + offset, token.end + offset, token.oov)
        for token in tokens
    ]
    return morphemes, score


def build_honorific_span(match: re.Match[str]) -> tuple[int, int, list[PretokenizedToken]]:
    length = len(match.group())
    stem = PretokenizedToken(match[1] + "시", "VV", 0, length - 1)
    return *match.span(), [stem, PretokenizedToken("어요", "EF", length - 1, length)]


def build_noun_span(match: re.Match[str]) -> tuple[int, int, list[PretokenizedToken]]:
    return *match.span(), [PretokenizedToken(match.group(), "NNG", 0, len(match.group()))]


def group_words(text: str, morphemes: list[Morpheme]) -> list[Word]:
    groups: list[list[Morpheme]] = []
    for morpheme in morphemes:
        if groups and is_same_word(groups[-1], morpheme):
            groups[-1].append(morpheme)
        else:
            groups.append([morpheme])
    bounds = [(group[0].start_index, max(item.end_index for item in group)) for group in groups]
    return [
        Word(tuple(group), text[start_index:end_index], start_index, end_index)
        for group, (start_index, end_index) in zip(groups, bounds, strict=True)
    ]


def is_same_word(group: list[Morpheme], morpheme: Morpheme) -> bool:
    previous = group[-1]
    if previous.tag in ("SF", "SP") or morpheme.tag in ("SF", "SP"):
        return False
    if morpheme.tag.startswith(DEPENDENT_TAGS) or previous.tag == "XPN":
        return True
    # A contracted or elided morpheme has no syllable of its own.
    if morpheme.start_index < previous.end_index or morpheme.start_index == morpheme.end_index:
        return True
    if not morpheme.is_predicate:
        return False
    if morpheme.form in ("있", "없"):
        return previous.form in EXISTENCE_COMPOUND_NOUNS
    if morpheme.form in ("하", "지") and previous.form == "어":
        return group[0].tag.startswith("VA")
    return morpheme.form == "하" and previous.tag in ("NNG", "XR")
