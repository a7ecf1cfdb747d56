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
LINKING_ENDINGS = ("어서", "면", "으면", "고", "거나")
TIME_CONJUNCTIONS = ("후에", "뒤에", "다음에")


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
        elif is_companion(clause):
            yield build_particle_finding(COMPANION_PARTICLE, clause, "과", alternative="하고")


def is_other_persons_liking(clause: Clause) -> bool:
    """좋다 states the speaker's feeling, so 동생은 커피를 좋아요 needs 좋아하다, not 이/가."""
    if clause.predicate.stem not in ("좋", "싫") or not clause.predicate.is_final:
        return False
    subjects = [word for word in clause.preceding if word.is_subject and word.tag != "NP"]
    return clause.is_adjacent and contains_noun(subjects, "people")


def is_subject(clause: Clause) -> bool:
    predicate = clause.predicate
    if not takes_subject(clause) or not clause.is_adjacent or predicate.has_ending("게", "도록"):
        return False
    if clause.is_main:
        return True
    # Only a body part hurts, so 학교를 아파서 못 갔어요 has the object of a later verb.
    if predicate.stem in ("아프", "고프"):
        return clause.noun.is_listed("body_parts") and predicate.last_ending in LINKING_ENDINGS
    if predicate.text == "끝난" and contains_text(clause.following[:1], *TIME_CONJUNCTIONS):
        return not has_later_object_verb(clause)
    is_closed = predicate.is_listed("existence_verbs") or not has_later_object_verb(clause)
    return predicate.last_ending in LINKING_ENDINGS and is_closed


def has_later_object_verb(clause: Clause) -> bool:
    """True for 옷을 예뻐서 샀어요, where a later verb can take the noun as its object."""
    following = clause.following
    if any(
        word.is_object or (word.particle == "만" and word.is_listed("things")) for word in following
    ):
        return False
    # 가다 takes a place or an activity as its object: 여행을 바빠서 못 가요.
    has_destination = any(word.particle == "에" for word in following)
    is_motion_objectless = has_destination or clause.noun.is_listed("people", "animals")
    return any(
        word.can_take_object
        and not word.is_listed("objectless_verbs")
        and not (is_motion_objectless and word.is_listed("motion_verbs"))
        for word in following
    )


def takes_subject(clause: Clause) -> bool:
    noun, predicate = clause.noun, clause.predicate
    # 한 시간을 있었어요 gives a duration.
    if noun.is_listed("duration_nouns") and predicate.stem == "있":
        is_counted = any(word.tag in ("MM", "NR") for word in clause.preceding[:1])
        return noun.noun == "시간" and not is_counted
    if predicate.stem == "되" or predicate.is_change:
        return True
    if predicate.stem == "오":
        return noun.noun in WEATHER_NOUNS or noun.is_listed("people")
    if predicate.stem == "나":
        return noun.is_listed("symptoms")
    if predicate.is_listed("subject_predicate_homographs"):
        return False
    is_adjective = predicate.is_adjective and predicate.is_listed("VA", "VA-I")
    return is_adjective or predicate.is_listed("subject_predicates", "intransitive_verbs")


def is_object(clause: Clause) -> bool:
    if not takes_object(clause) or not clause.is_adjacent or contains_object(clause.preceding[:3]):
        return False
    # 커피가 마시고 싶어요 is standard, and 수 있다 also takes the ability as a subject.
    if clause.has_following_stem("싶") or contains_text(clause.following, "수", "수가"):
        return False
    # The noun is the subject of what the speaker finds: 김치가 먹어 보니까 맛있어요.
    if any(word.stem == "보" and word.has_ending("니까", "니") for word in clause.following[:1]):
        return False
    if clause.is_main:
        return True
    # Before -면 the verb is as often the error: 물이 끓이면, meant as 끓으면.
    is_linked = clause.predicate.last_ending in ("어서", "고", "거나")
    return is_linked and not has_later_subject_verb(clause)


def has_later_subject_verb(clause: Clause) -> bool:
    """True for 가방이 사고 나서 고장났어요, where the noun is a later predicate's subject."""
    if clause.predicate.stem in LIKING_STEMS:
        return False
    for word in clause.following:
        if word.is_predicate:
            return not ((word.is_action and word.is_final) or word.is_listed("feelings"))
        if word.is_subject or word.is_object:
            break
    return False


def takes_object(clause: Clause) -> bool:
    noun, predicate, stem = clause.noun, clause.predicate, clause.predicate.stem
    # 들어요 is a form of both.
    if stem in ("듣", "들"):
        return noun.is_listed("heard_nouns")
    if stem == "하":
        return noun.is_listed("hada_objects")
    if stem == "타":
        return noun.is_listed("vehicles", "ridden_for_sport") and noun.noun not in ("차", "배")
    if stem in LIKING_STEMS:
        is_inanimate = noun.noun in ("것", "거", "") or noun.is_listed(
            "things", "concepts", "activity_nouns", "time_parts", "vehicles"
        )
        # 저는 친구가 좋아해요 has no other object, unlike 김치는 친구가 좋아해요.
        return is_inanimate or contains_text(clause.preceding[:3], "저는", "나는")
    if not predicate.is_listed("transitive_verbs"):
        return False
    return noun.is_listed("things") or (
        noun.is_listed("concepts") and not predicate.is_listed("causing_verbs")
    )


@cache
def load_governed_particles() -> dict[str, list[GovernedParticle]]:
    """Map each stem to its entries."""
    entries_by_stem: dict[str, list[GovernedParticle]] = {}
    for entry in read_rule_data("ko", "governed_particles", list[GovernedParticle]):
        for stem in entry.stems.split():
            entries_by_stem.setdefault(stem, []).append(entry)
    return entries_by_stem


def get_governed_particle(clause: Clause) -> str | None:
    """Return the particle that the predicate requires, if the noun has a different one."""
    noun, predicate = clause.noun, clause.predicate
    if predicate.stem == "들" and noun.is_object and contains_text(clause.between[-1:], "마음에"):
        return "이" if is_governing(clause) else None
    for entry in load_governed_particles().get(predicate.stem, ()):
        if noun.particle in entry.wrong.split() and noun.is_listed(*entry.noun_list.split()):
            is_governed = is_governing(clause) and clause.is_adjacent
            if is_governed and not contains_object(clause.preceding[:3]):
                return entry.expected
    return None


def is_governing(clause: Clause) -> bool:
    """True when the predicate, and not a later one, decides the noun's particle."""
    return clause.is_main or clause.predicate.last_ending == "어서"


def is_companion(clause: Clause) -> bool:
    """친구 같이 가요 lacks "with", a particle that speakers do not drop."""
    noun, predicate = clause.noun, clause.predicate
    if not contains_text(clause.between[:1], "같이", "함께"):
        return False
    # The noun is the object in 친구를 같이 기다려요, but not in 친구를 같이 놀아요.
    if noun.is_object and noun.is_listed("people", "animals") and clause.is_main:
        is_objectless = predicate.is_listed("objectless_verbs", "motion_verbs")
        has_object = contains_object(clause.between) and predicate.is_listed("action_verbs")
        return is_objectless or has_object
    if noun.particle or not noun.is_listed("companions"):
        return False
    # In 우리 가족 같이 가요 and 저하고 친구 같이 가요, the noun is the subject.
    previous = [word for word in clause.preceding[:1] if not word.is_subject]
    is_subject_phrase = contains_noun(previous, "people") and not contains_text(previous, "제")
    return not is_subject_phrase and predicate.is_listed("action_verbs", "motion_verbs")
