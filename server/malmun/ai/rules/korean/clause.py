"""Relates a noun to the predicate that governs it."""

from dataclasses import dataclass
from functools import cached_property

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import attach_particle, select_particle
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

# After these endings a clause is complete, so a noun before it rarely belongs to a later verb.
CLAUSE_ENDINGS = ("지만", "는데", "ㄴ데", "은데", "니까", "으니까")
# The auxiliaries that follow each ending.
AUXILIARY_STEMS = {
    "고": ("싶", "있"),
    "지": ("않", "못하", "말"),
    "어": ("주", "보"),
    "어야": ("하", "되"),
    "어도": ("되",),
    "려고": ("하",),
    "으려고": ("하",),
}


@dataclass(frozen=True)
class Clause:
    """A noun, the next predicate, and their context within the sentence."""

    answer: Answer
    noun: Word
    predicate: Word
    between: list[Word]
    noun_index: int

    @cached_property
    def preceding(self) -> list[Word]:
        """The words before the noun, nearest first."""
        return list(self.answer.iterate_preceding(self.noun_index))

    @cached_property
    def following(self) -> list[Word]:
        """The words after the predicate."""
        predicate_index = self.noun_index + len(self.between) + 1
        return [word for _, word in self.answer.iterate_following(predicate_index)]

    @property
    def is_adjacent(self) -> bool:
        """True when only adverbs or a count separate the noun from the predicate."""
        has_number = any(word.tag in ("MM", "NR") for word in self.between)
        return all(
            word.tag in ("MAG", "MM", "NR")
            or word.text in get_words("adverbial_nouns")
            or (has_number and word.text in get_words("native_counters"))
            for word in self.between
        )

    @property
    def is_main(self) -> bool:
        """True when no later predicate can govern the noun."""
        predicate = self.predicate
        if self.is_reason:
            return True
        if predicate.is_modifier and not self.has_auxiliary:
            return False
        later = [word for word in self.following if word.is_predicate]
        return not later or self.has_auxiliary or predicate.has_ending(*CLAUSE_ENDINGS)

    @property
    def is_reason(self) -> bool:
        """True for a clause that ends in -기 때문."""
        return self.predicate.last_ending == "기" and any(
            word.noun == "때문" for word in self.following[:1]
        )

    @property
    def has_auxiliary(self) -> bool:
        """True for 먹고 싶어요, 먹지 않아요, 먹어야 해요, 먹을 거예요 and 먹을 수 있어요."""
        if not self.following:
            return False
        ending, following = self.predicate.last_ending, self.following[0]
        # The analyser splits -는데요 into a modifier and the noun 데.
        if following.text == "데요":
            return True
        if ending in ("ㄹ", "을"):
            if following.noun == "수":
                return not any(word.is_modifier for word in self.following[1:2])
            is_guess = any(word.stem == "같" and word.is_final for word in self.following[1:2])
            return following.noun in ("거", "것") and (following.has_tag("VCP") or is_guess)
        is_last = following.is_final or following.has_ending("어서", *CLAUSE_ENDINGS)
        has_more_predicates = any(word.is_predicate for word in self.following[1:])
        is_auxiliary = following.stem in AUXILIARY_STEMS.get(ending, ())
        return is_auxiliary and (is_last or not has_more_predicates)

    def has_following_stem(self, *stems: str) -> bool:
        return any(word.stem in stems for word in self.following)


def find_clause(answer: Answer, noun_index: int) -> Clause | None:
    """Return the clause of the noun at `noun_index`, or None if no verb or adjective follows."""
    noun = answer.words[noun_index]
    is_nominalised = noun.last_ending == "기" and bool(noun.particle)
    if not is_nominalised and (not noun.noun or noun.is_predicate):
        return None
    predicate_index = answer.find_predicate_index(noun_index)
    # The adjective is skipped in 식당에 맛있는 음식을 먹어요, but governs 학교에 가까운 식당.
    first = answer.get_word(predicate_index)
    if (
        noun.particle.startswith("에")
        and first.is_attribute
        and not first.is_listed("place_adjectives")
    ):
        predicate_index = answer.find_predicate_index(predicate_index)
    predicate = answer.get_word(predicate_index)
    if not predicate.stem or not predicate.endings:
        return None
    between = answer.words[noun_index + 1 : predicate_index]
    if any(word.is_punctuation or word.morphemes[0].is_unknown for word in between):
        return None
    if between and between[0].morphemes[0].is_fragment:
        return None
    return Clause(answer, noun, predicate, between, noun_index)


def list_clauses(answer: Answer) -> list[Clause]:
    clauses = (find_clause(answer, index) for index in range(len(answer.words)))
    return [clause for clause in clauses if clause]


def build_particle_finding(
    rule: Rule, clause: Clause, particle: str, alternative: str | None = None
) -> Finding:
    """Replace the noun's particle with `particle`, given in its form after a consonant."""
    word = clause.noun
    noun = word.text_before_particle
    return rule.build_finding(
        word.start_index,
        word.end_index,
        attach_particle(noun, particle),
        alternative=alternative and attach_particle(noun, alternative),
        noun=noun,
        original=word.text,
        expected=select_particle(noun, particle),
        lemma=clause.predicate.lemma,
    )
