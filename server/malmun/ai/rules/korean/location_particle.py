"""에 against 에서, 에게 and (으)로."""

import re
from collections.abc import Iterator
from itertools import pairwise

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.clause import Clause, build_particle_finding
from malmun.ai.rules.korean.morphology import Word, contains_noun, contains_text
from malmun.ai.rules.korean.rule import Rule

ACTION_LOCATION = Rule("action_location", "particle_choice")
EXISTENCE_LOCATION = Rule("existence_location", "particle_choice")
DESTINATION = Rule("destination", "particle_choice")
PERSON_RECIPIENT = Rule("person_recipient", "particle_choice")
PLACE_RECIPIENT = Rule("place_recipient", "particle_choice")
MEANS_PARTICLE = Rule("means_particle", "particle_choice")
SECOND_OBJECT = Rule("second_object", "particle_choice")

# Verbs that also send or place their object somewhere: 마당에 정원을 만들어요.
PLACING_VERBS = ("만들", "팔", "부르", "치", "찍", "하")
# Forms of 사다 that are also forms of 살다, which takes 에.
LIVING_FORMS = ("사세", "사시", "사셨", "사셔", "사십", "사는", "삽", "사니", "사네", "산")
PLACE_SUFFIX_PATTERN = re.compile(r"..(?:실|역|집|센터|공원|시장|학교|병원|식당|카페|호텔|공항)$")
INDEFINITE_PLACES = ("어디", "곳", "여기", "거기", "저기")


def find_location_particle_errors(clauses: list[Clause]) -> Iterator[Finding]:
    for clause in clauses:
        particle = clause.noun.particle
        if not particle or is_written_as_standing(clause):
            continue
        if particle in ("에", "에는", "에도") and is_action_location(clause):
            yield build_particle_finding(ACTION_LOCATION, clause, "에서" + particle[1:])
        elif particle == "에서" and is_existence_location(clause):
            yield build_particle_finding(EXISTENCE_LOCATION, clause, "에")
        elif particle == "에" and is_misread_as_standing(clause):
            noun = clause.noun.text_before_particle
            span = clause.noun.start_index, clause.predicate.end_index
            yield EXISTENCE_LOCATION.build_finding(*span, noun + "에", noun=noun, lemma="있다")
        elif particle == "에서" and is_destination(clause):
            yield build_particle_finding(DESTINATION, clause, "에")
        elif particle == "에" and is_person_recipient(clause):
            yield build_particle_finding(PERSON_RECIPIENT, clause, "에게", alternative="한테")
        elif particle in ("에게", "한테") and is_place_recipient(clause):
            yield build_particle_finding(PLACE_RECIPIENT, clause, "에")
        elif particle == "에" and is_means(clause):
            yield build_particle_finding(MEANS_PARTICLE, clause, "으로")
        elif clause.noun.is_object and (expected := select_second_object_particle(clause)):
            yield build_particle_finding(SECOND_OBJECT, clause, expected)


def is_place(clause: Clause) -> bool:
    # After a bare noun, 밖에 is the particle "only": 하나밖에.
    if clause.noun.noun == "밖" and any(word.noun == word.text for word in clause.preceding[:1]):
        return contains_noun(clause.preceding[:1], "places", "adverbial_nouns") and (
            clause.preceding[0].text != "하나"
        )
    if clause.noun.is_listed("places") or PLACE_SUFFIX_PATTERN.search(clause.noun.noun):
        return True
    if not clause.noun.is_listed("positions"):
        return False
    # 냉장고 안에 우유 마셨어요 and 냉장고 안에 봐요 say where the object is.
    is_objectless = not any(word.noun for word in clause.between) and clause.predicate.stem != "보"
    return contains_noun(clause.preceding[:1], "places", "public_transport") or (
        is_objectless and contains_noun(clause.preceding[:1], "containers", "people")
    )


def is_action_location(clause: Clause) -> bool:
    is_setting = is_place(clause) or clause.noun.is_listed("public_transport")
    if not is_setting or not is_action(clause):
        return False
    if contains_noun(clause.between, "goal_nouns"):
        return False
    if any(word.particle.startswith("에서") for word in clause.between):
        return False
    # 집에는 아이가 자요 describes the place.
    if clause.noun.particle != "에" and any(word.is_subject for word in clause.between):
        return False
    if clause.is_main:
        return True
    # The place may belong to a later verb: 식당에 밥 먹으러 가요.
    if has_later_relative_clause(clause):
        return False
    later = [word for word in clause.following if word.stem and not word.is_attribute]
    if clause.predicate.last_ending in ("면", "으면", "거나") and has_own_subject(clause.following):
        return True
    return bool(later) and all(
        word.is_listed("action_verbs", "location_neutral_stems") for word in later
    )


def has_later_relative_clause(clause: Clause) -> bool:
    """A clause before 때 does not count: it gives a time and takes no place from outside."""
    return any(
        word.is_modifier
        and not word.is_attribute
        and following.noun != "때"
        and (word is not clause.predicate or word.last_ending in ("ㄹ", "을"))
        for word, following in pairwise([clause.predicate, *clause.following])
    )


def has_own_subject(following: list[Word]) -> bool:
    """True when the next clause is about a thing: 노래방에 노래를 부르면 기분이 좋아요."""
    return any(word.is_subject and word.is_listed("things", "concepts") for word in following[:1])


def is_action(clause: Clause) -> bool:
    predicate = clause.predicate
    if predicate.stem == "타":
        return contains_noun(clause.between, "ridden_for_sport")
    if predicate.stem == "받":
        return contains_noun(clause.between, "things")
    if predicate.stem == "갈아타":
        return clause.noun.is_listed("places")
    if predicate.stem == "팔" and clause.noun.tag == "NNP":
        return False
    if predicate.stem in PLACING_VERBS:
        return contains_noun(clause.between, "things", "activity_nouns")
    # 시장에 보면 means "at the market, you see".
    if predicate.stem == "보" and predicate.has_ending("면", "니", "니까"):
        return False
    # 바닷가에 집을 사요 says where the house is.
    is_living = predicate.stem == "사" and (
        predicate.text.startswith(LIVING_FORMS) or contains_noun(clause.between, "real_estate")
    )
    return predicate.is_listed("action_verbs") and not is_living


def is_existence_location(clause: Clause) -> bool:
    """있다 takes 에서 for an event and for a stay (집에서 있었어요), so both are excluded."""
    predicate = clause.predicate
    if not clause.noun.is_listed("places", "positions", "containers"):
        return False
    if not predicate.is_listed("existence_verbs") or not clause.is_main or clause.has_auxiliary:
        return False
    if can_be_standing(clause) or (predicate.has_ending("었") and not clause.between):
        return False
    if contains_noun(clause.between + clause.preceding, "event_nouns"):
        return False
    if contains_text(
        clause.between, "멀리", "가까이", "떨어져", "제일", "가장", "동안", "계속", "종일"
    ):
        return False
    return all(
        word.is_listed("people", "places", "things", "animals", "containers")
        for word in clause.between
        if word.particle
    )


def can_be_standing(clause: Clause) -> bool:
    """에서 있어요 sounds like 에 서 있어요, "is standing at", which is correct of a person."""
    if clause.between:
        return False
    subjects = [word for word in clause.preceding if word.is_subject]
    is_inanimate = contains_noun(subjects, "places", "things", "containers", "animals")
    return not is_inanimate and clause.noun.is_listed("positions", "standing_places")


def is_written_as_standing(clause: Clause) -> bool:
    """The only use of the learner's spacing: 에 서 있어요 has other words than 에서 있어요."""
    text = clause.answer.canonical.get_source_text(
        clause.noun.start_index, clause.predicate.end_index
    )
    return re.search(r"\S에\s+서(\s*[있계]|$)", text) is not None


def is_misread_as_standing(clause: Clause) -> bool:
    is_standing = clause.predicate.text == "서" and not clause.between
    return (
        is_standing
        and clause.noun.is_listed("places", "positions", "containers")
        and clause.has_following_stem("있", "계시")
        and not can_be_standing(clause)
        and not contains_noun(clause.preceding, "event_nouns")
    )


def is_destination(clause: Clause) -> bool:
    """에서 is also "from", so it is an error only where no starting point is plausible."""
    noun, stem = clause.noun, clause.predicate.stem
    if not clause.is_adjacent or not (clause.is_main or precedes_action(clause)):
        return False
    if stem == "앉":
        return noun.is_listed("seats")
    if stem == "다니":
        return noun.is_listed("attended_places")
    if not is_place(clause) or noun.noun in INDEFINITE_PLACES:
        return False
    has_other_place = contains_noun([word for word in clause.preceding if word.particle], "places")
    if has_other_place or contains_noun(clause.preceding, "vehicles", "deliveries"):
        return False
    is_route = contains_text(clause.between, "바로", "곧장", "직접", "먼저", "어떻게")
    return stem in ("가", "도착하", "들어가") and not is_route


def precedes_action(clause: Clause) -> bool:
    """True for 식당에서 가서 밥을 먹어요, where the action happens after the arrival."""
    later = [word for word in clause.following if word.is_predicate and not word.is_attribute]
    is_action_next = any(word.is_listed("action_verbs") for word in later[:1])
    return clause.predicate.text == "가서" and is_action_next


def is_person_recipient(clause: Clause) -> bool:
    if not clause.noun.is_listed("people") or clause.noun.is_listed("institution_like_people"):
        return False
    if clause.predicate.stem == "하":
        return contains_noun(clause.between, "goal_nouns")
    return clause.predicate.is_listed("recipient_verbs")


def is_place_recipient(clause: Clause) -> bool:
    predicate = clause.predicate
    is_goal = predicate.is_listed("motion_verbs") or predicate.stem in ("전화하", "보내", "연락하")
    return is_goal and is_place(clause) and clause.noun.noun not in INDEFINITE_PLACES


def is_means(clause: Clause) -> bool:
    """차에 가요 is "go to the car", so a destination or a commuting verb is required."""
    if not clause.noun.is_listed("vehicles") or not clause.is_main:
        return False
    if clause.predicate.stem in ("출근하", "퇴근하", "여행하"):
        return True
    goals = [word for word in clause.between + clause.preceding if word.particle in ("에", "까지")]
    return contains_noun(goals, "places") and clause.predicate.is_listed("motion_verbs")


def select_second_object_particle(clause: Clause) -> str | None:
    """Return the particle for a place or a person before the verb's own object."""
    objects = [word for word in clause.between if word.is_object]
    if not contains_noun(objects, "things", "people") or not clause.is_main:
        return None
    # Speakers use two objects in 방을 청소를 했어요 and 식당을 사진을 찍었어요.
    if clause.predicate.stem in ("하", "찍") or contains_text(clause.between, "같이", "함께"):
        return None
    if is_place(clause) and is_action(clause):
        return "에서"
    is_recipient = clause.noun.is_listed("people") and contains_noun(objects, "things")
    return "에게" if is_recipient and clause.predicate.is_listed("recipient_verbs") else None
