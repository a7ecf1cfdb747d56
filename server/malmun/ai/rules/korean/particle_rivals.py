"""Detects a corrected particle that its clause does not support: 베란다를 for 베란다을 뒀어요."""

from dataclasses import dataclass

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import CONSONANT_FORMS, select_particle
from malmun.ai.rules.korean.morphology import Word, contains_noun, contains_object, contains_text
from malmun.ai.rules.korean.word_lists import get_words

FORM_RULE_IDS = ("particle_after_vowel", "particle_after_consonant", "particle_after_rieul")
# The other particles that a written one can be an error for. 가 and 과 differ by one letter.
RIVAL_PARTICLES = {
    "을": ("이", "에", "에서", "으로"),
    "이": ("을", "에", "과", "으로"),
    "과": ("이", "을", "에"),
    "은": (),
    "으로": ("을", "이", "에", "에서"),
}
# The log probability by which a rival must exceed the correction.
RIVAL_MARGIN = 1.0


@dataclass(frozen=True)
class Phrase:
    """A noun and the rest of its sentence. Unlike in `Clause`, the predicate can be the copula."""

    noun: str
    # The words up to the first of `predicates`.
    between: list[Word]
    predicates: list[Word]
    previous: Word

    @property
    def has_other_object(self) -> bool:
        return contains_object([self.previous, *self.between])

    def is_listed(self, *list_names: str) -> bool:
        return self.noun in get_words(*list_names)


def is_unsupported_particle(answer: Answer, finding: Finding) -> bool:
    """Judge by the word lists where they decide, and otherwise by the language model."""
    if finding.rule_id not in (*FORM_RULE_IDS, "subject_particle"):
        return False
    form = max(filter(finding.corrected.endswith, CONSONANT_FORMS), key=len)
    noun, particle = finding.corrected.removesuffix(form), CONSONANT_FORMS[form]
    if particle not in RIVAL_PARTICLES:
        return False
    phrase = find_phrase(answer, finding, noun)
    if phrase and has_listed_role(phrase, particle):
        return False
    if phrase and lacks_role(phrase, particle):
        return True
    # `subject_particle` has excluded an object, but not a location: 바닥을 떨어졌어요.
    rivals = RIVAL_PARTICLES[particle] if finding.rule_id in FORM_RULE_IDS else ("에",)
    return has_rival(answer, finding, noun, rivals)


def find_phrase(answer: Answer, finding: Finding, noun: str) -> Phrase | None:
    """Return None without a later predicate, or if the analysis runs past the wrong particle."""
    end_index = finding.span.end_index
    last_index = answer.get_word_index(end_index - 1)
    following = [word for _, word in answer.iterate_following(last_index)]
    predicates = [word for word in following if word.is_predicate]
    if not predicates or answer.words[last_index].end_index > end_index:
        return None
    between = following[: following.index(predicates[0])]
    previous = answer.get_word(answer.get_word_index(finding.span.start_index) - 1)
    return Phrase(noun.removesuffix("들"), between, predicates, previous)


def has_listed_role(phrase: Phrase, particle: str) -> bool:
    """True when the word lists show that the noun takes `particle` in its clause."""
    predicate, between = phrase.predicates[0], phrase.between
    if particle == "을" and not phrase.has_other_object:
        if phrase.is_listed("places") and predicate.is_listed("place_object_verbs"):
            return True
        return phrase.is_listed("things", "concepts") and predicate.is_listed("transitive_verbs")
    if particle == "이" and not between:
        if predicate.is_listed("existence_verbs"):
            return phrase.is_listed("things", "people")
        return predicate.is_listed("subject_predicates")
    if particle == "과":
        if contains_text(between[:1], "같이", "함께"):
            return True
        if phrase.is_listed("people"):
            return predicate.is_listed("action_verbs", "motion_verbs", "reciprocal_predicates")
        return phrase.is_listed("things") and contains_noun(between[:1], "things")
    is_route = phrase.is_listed("vehicles", "places", "positions")
    return particle == "으로" and is_route and predicate.is_listed("motion_verbs")


def lacks_role(phrase: Phrase, particle: str) -> bool:
    """True when no later word of the sentence is likely to govern the noun with `particle`."""
    predicate, between = phrase.predicates[0], phrase.between
    if particle == "을":
        return not can_be_object(phrase)
    if particle == "이":
        lacks_object = predicate.is_listed("transitive_verbs") and not phrase.has_other_object
        return lacks_object and not (phrase.is_listed("people", "animals") or predicate.is_modifier)
    if particle == "과":
        has_partner = any(word.noun for word in between) or contains_text(between, "같이", "함께")
        is_reciprocal = predicate.is_listed("reciprocal_predicates")
        return not (has_partner or is_reciprocal or predicate.is_modifier)
    # After the topic, an adjective's subject takes 이/가: 이 노래는 가사가 좋아요.
    is_second_topic = particle == "은" and phrase.previous.particle in ("은", "는")
    return is_second_topic and predicate.is_adjective and not between


def can_be_object(phrase: Phrase) -> bool:
    if phrase.is_listed("places", "positions", "time_parts"):
        is_governed = phrase.predicates[0].is_listed("transitive_verbs", "place_object_verbs")
        return is_governed and not phrase.has_other_object
    if phrase.has_other_object and len(phrase.predicates) == 1:
        return False
    return any(word.can_take_object and not word.is_adjective for word in phrase.predicates)


def has_rival(answer: Answer, finding: Finding, noun: str, rivals: tuple[str, ...]) -> bool:
    """True when `noun` with one of `rivals` reads better than `finding.corrected`."""

    def measure_gain(particle: str) -> float:
        span = finding.span.start_index + len(noun), finding.span.end_index
        return answer.analyse_replacement(*span, particle).score_gain

    expected = finding.corrected.removeprefix(noun)
    return any(
        measure_gain(select_particle(noun, rival)) > measure_gain(expected) + RIVAL_MARGIN
        for rival in rivals
    )
