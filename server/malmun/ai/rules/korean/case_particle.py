"""이/가 against 을/를, and the particles that single verbs govern."""

from collections.abc import Iterator
from functools import cache

from pydantic import BaseModel

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.clause import Clause, build_particle_finding
from malmun.ai.rules.korean.inflection import replace_stem
from malmun.ai.rules.korean.morphology import contains_noun, contains_object, contains_text
from malmun.ai.rules.korean.rule import Rule

SUBJECT_PARTICLE = Rule("subject_particle", "particle_choice")
OBJECT_PARTICLE = Rule("object_particle", "particle_choice")
GOVERNED_PARTICLE = Rule("governed_particle", "particle_choice")
LIKING_VERB = Rule("liking_verb", "particle_choice")
COMPANION_PARTICLE = Rule("companion_particle", "particle_choice")

WEATHER_NOUNS = ("비", "눈")
LIKING_STEMS = ("좋아하", "싫어하", "사랑하")
# An earlier object cannot skip one of these to reach a later verb: 돈을 없어서 못 사요.
CLAUSE_CLOSING_STEMS = ("있", "없", "많", "아프", "고프")


class GovernedParticle(BaseModel):
    stems: str
    noun_list: str
    wrong: str
    expected: str


def find_case_particle_errors(clauses: list[Clause]) -> Iterator[Finding]:
    for clause in clauses:
        noun = clause.noun
        if not noun.text.endswith(noun.particle):
            continue
        if expected := get_governed_particle(clause):
            yield build_particle_finding(GOVERNED_PARTICLE, clause, expected)
        elif noun.is_object and is_other_persons_liking(clause):
            predicate = clause.predicate
            stem = "좋아하" if predicate.stem == "좋" else "싫어하"
            yield LIKING_VERB.build_finding(
                predicate.start_index,
                predicate.end_index,
                replace_stem(predicate, stem, "VV"),
                noun=noun.text,
                lemma=predicate.lemma,
                expected=stem + "다",
            )
        elif noun.is_object and is_subject(clause):
            yield build_particle_finding(SUBJECT_PARTICLE, clause, "이")
        elif noun.particle in ("이", "가") and is_object(clause):
            yield build_particle_finding(OBJECT_PARTICLE, clause, "을")
        elif not noun.particle and is_companion(clause):
            yield build_particle_finding(COMPANION_PARTICLE, clause, "과", alternative="하고")


def is_other_persons_liking(clause: Clause) -> bool:
    """좋다 states the speaker's feeling, so 동생은 커피를 좋아요 needs 좋아하다, not 이/가."""
    if clause.predicate.stem not in ("좋", "싫") or not clause.predicate.is_final:
        return False
    subjects = [word for word in clause.preceding if word.is_subject and word.tag != "NP"]
    return clause.is_adjacent and contains_noun(subjects, "people")


def is_subject(clause: Clause) -> bool:
    predicate = clause.predicate
    if not clause.is_adjacent or predicate.has_ending("게", "도록") or not takes_subject(clause):
        return False
    if clause.is_main:
        return True
    is_linked = predicate.last_ending in ("어서", "면", "으면", "고")
    is_closed = predicate.stem in CLAUSE_CLOSING_STEMS or contains_object(clause.following)
    return is_linked and (is_closed or is_followed_by_intransitive(clause))


def is_followed_by_intransitive(clause: Clause) -> bool:
    """True for 우유를 필요해서 가게에 갔어요, where no later verb can take the object."""
    later = [word for word in clause.following if word.is_predicate]
    has_destination = any(word.particle == "에" for word in clause.following)
    return all(
        word.is_listed("objectless_verbs") or (has_destination and word.stem in ("가", "오"))
        for word in later
    )


def takes_subject(clause: Clause) -> bool:
    noun, predicate = clause.noun, clause.predicate
    # 한 시간을 있었어요 gives a duration.
    if noun.is_listed("duration_nouns") and predicate.stem == "있":
        is_counted = any(word.tag in ("MM", "NR") for word in clause.preceding[:1])
        return noun.noun == "시간" and not is_counted
    if predicate.stem == "되":
        return noun.is_listed("roles")
    if predicate.stem == "오":
        return noun.noun in WEATHER_NOUNS
    if predicate.stem == "나":
        return noun.is_listed("symptoms")
    if predicate.is_listed("subject_predicate_homographs"):
        return False
    is_adjective = predicate.is_adjective and predicate.is_listed("VA", "VA-I")
    return is_adjective or predicate.is_listed("subject_predicates", "intransitive_verbs")


def is_object(clause: Clause) -> bool:
    noun, stem = clause.noun, clause.predicate.stem
    if not clause.is_adjacent or not clause.is_main or contains_object(clause.preceding[:3]):
        return False
    # 커피가 마시고 싶어요 is standard, and 수 있다 also takes the ability as a subject.
    if clause.has_following_stem("싶") or contains_text(clause.following, "수", "수가"):
        return False
    # 들어요 is a form of both.
    if stem in ("듣", "들"):
        return noun.is_listed("heard_nouns")
    if stem == "하":
        return noun.is_listed("hada_objects")
    if stem == "타":
        return noun.is_listed("vehicles", "ridden_for_sport") and noun.noun not in ("차", "배")
    if stem in LIKING_STEMS:
        is_inanimate = noun.noun in ("것", "거", "") or noun.is_listed("things", "activity_nouns")
        # 저는 친구가 좋아해요 has no other object, unlike 김치는 친구가 좋아해요.
        return is_inanimate or contains_text(clause.preceding[:3], "저는", "나는")
    return clause.predicate.is_listed("transitive_verbs") and noun.is_listed("things")


@cache
def load_governed_particles() -> list[GovernedParticle]:
    return read_rule_data("ko", "governed_particles", list[GovernedParticle])


def get_governed_particle(clause: Clause) -> str | None:
    """Return the particle that the predicate requires, if the noun has a different one."""
    noun, predicate = clause.noun, clause.predicate
    if not clause.is_main and predicate.last_ending != "어서":
        return None
    if predicate.stem == "들" and noun.is_object and contains_text(clause.between[-1:], "마음에"):
        return "이"
    if not clause.is_adjacent or contains_object(clause.preceding[:3]):
        return None
    for entry in load_governed_particles():
        is_wrong = noun.particle in entry.wrong.split() and noun.is_listed(entry.noun_list)
        if is_wrong and predicate.stem in entry.stems.split():
            return entry.expected
    return None


def is_companion(clause: Clause) -> bool:
    """친구 같이 가요 lacks "with", a particle that speakers do not drop."""
    if not clause.noun.is_listed("companions") or not contains_text(clause.between[:1], "같이"):
        return False
    # In 우리 가족 같이 가요 and 저하고 친구 같이 가요, the noun is the subject.
    previous = [word for word in clause.preceding[:1] if not word.is_subject]
    is_subject_phrase = contains_noun(previous, "people") and not contains_text(previous, "제")
    return not is_subject_phrase and clause.predicate.is_listed("action_verbs", "motion_verbs")
