"""Groups the analyser's morphemes into words. Tags are those of the Sejong tag set."""

import re
from collections.abc import Iterable
from typing import NamedTuple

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


class Morpheme(NamedTuple):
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


class Word(NamedTuple):
    """A content morpheme with its affixes, particles and endings."""

    morphemes: tuple[Morpheme, ...]
    text: str
    start_index: int
    end_index: int
    # The tag of the first morpheme.
    tag: str
    # The predicate without 다, such as 공부하. Empty for other words and for the copula.
    stem: str
    # The noun without the plural 들. Empty for a predicate.
    noun: str
    particle: str
    endings: tuple[Morpheme, ...]

    @property
    def lemma(self) -> str:
        return self.stem + "다"

    @property
    def tense_endings(self) -> list[tuple[str, str]]:
        """The forms and tags of the pre-final endings: -었-, -겠- and -시-."""
        return [(item.form, item.tag) for item in self.endings if item.tag == "EP"]

    @property
    def last_ending(self) -> str:
        return self.endings[-1].form if self.endings else ""

    @property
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

    @property
    def is_action(self) -> bool:
        """True for a listed verb whose subject is a person."""
        return bool(self.stem) and self.is_listed(
            "action_verbs", "transitive_verbs", "motion_verbs"
        )

    @property
    def can_take_object(self) -> bool:
        """False for the copula, an adjective and a listed intransitive verb."""
        if self.is_listed("subject_predicate_homographs"):
            return True
        is_intransitive = self.is_listed("subject_predicates", "intransitive_verbs")
        return bool(self.stem) and not (self.is_adjective or self.is_change or is_intransitive)

    @property
    def is_change(self) -> bool:
        """True for an adjective with -어지다, "become": 좋아지다."""
        return self.stem.endswith("어지") and (self.has_tag("VA") or self.has_tag("XSA"))

    @property
    def is_final(self) -> bool:
        return bool(self.endings) and self.has_tag("EF")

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
    return [build_word(text, tuple(group)) for group in groups]


def build_word(text: str, morphemes: tuple[Morpheme, ...]) -> Word:
    start_index, end_index = morphemes[0].start_index, max(item.end_index for item in morphemes)
    stem = join_stem(morphemes)
    return Word(
        morphemes,
        text[start_index:end_index],
        start_index,
        end_index,
        tag=morphemes[0].tag,
        stem=stem,
        noun="" if stem else join_noun(morphemes),
        particle="".join(item.form for item in morphemes if item.tag.startswith("J")),
        endings=tuple(item for item in morphemes if item.tag.startswith("E")),
    )


def join_stem(morphemes: tuple[Morpheme, ...]) -> str:
    indexes = [index for index, item in enumerate(morphemes) if item.is_predicate]
    if not indexes:
        return ""
    stem = "".join(item.form for item in morphemes[: indexes[-1] + 1])
    return stem.replace("좋어", "좋아")


def join_noun(morphemes: tuple[Morpheme, ...]) -> str:
    if not morphemes[0].tag.startswith((*NOUN_TAGS, "XPN")):
        return ""
    parts = [item.form for item in morphemes if item.is_noun or item.tag == "XPN"]
    return parts[0] + "".join(part for part in parts[1:] if part != "들")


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
        return group[0].tag.startswith("VA") or any(item.tag == "XSA" for item in group)
    return morpheme.form == "하" and previous.tag in ("NNG", "XR")
