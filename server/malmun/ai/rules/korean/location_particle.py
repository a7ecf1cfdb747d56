"""에 against 에서, 에게 and (으)로."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.clause import Clause, build_particle_finding, list_clauses
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

ACTION_LOCATION = Rule("action_location", "particle_choice")
EXISTENCE_LOCATION = Rule("existence_location", "particle_choice")
DESTINATION = Rule("destination", "particle_choice")
PERSON_RECIPIENT = Rule("person_recipient", "particle_choice")
PLACE_RECIPIENT = Rule("place_recipient", "particle_choice")
MEANS_PARTICLE = Rule("means_particle", "particle_choice")

# Verbs that also place their object somewhere: 마당에 정원을 만들어요.
PLACING_VERBS = ("만들", "팔", "부르", "치", "찍", "하")
INDEFINITE_PLACES = ("어디", "곳", "여기", "거기", "저기")


def find_location_particle_errors(answer: Answer) -> Iterator[Finding]:
    for clause in list_clauses(answer):
        particle = clause.noun.particle
        if particle in ("에", "에는", "에도") and is_action_location(clause):
            yield build_particle_finding(ACTION_LOCATION, clause, "에서" + particle[1:])
        elif particle == "에서" and is_existence_location(clause):
            yield build_particle_finding(EXISTENCE_LOCATION, clause, "에")
        elif particle == "에" and is_misread_as_standing(clause):
            noun = clause.noun.text_before_particle
            yield EXISTENCE_LOCATION.build_finding(
                clause.noun.start_index,
                clause.predicate.end_index,
                noun + "에",
                noun=noun,
                lemma="있다",
            )
        elif particle == "에서" and is_destination(clause):
            yield build_particle_finding(DESTINATION, clause, "에")
        elif particle == "에" and is_person_recipient(clause):
            yield build_particle_finding(PERSON_RECIPIENT, clause, "에게", alternative="한테")
        elif particle in ("에게", "한테") and is_place_recipient(clause):
            yield build_particle_finding(PLACE_RECIPIENT, clause, "에")
        elif particle == "에" and is_means(clause):
            yield build_particle_finding(MEANS_PARTICLE, clause, "으로")


def is_place(clause: Clause) -> bool:
    places = get_words("places")
    if clause.noun.noun in places:
        return True
    is_position = clause.noun.noun in get_words("positions")
    return is_position and bool(clause.preceding) and clause.preceding[0].text in places


def is_action_location(clause: Clause) -> bool:
    predicate = clause.predicate
    if not is_place(clause) or predicate.stem not in get_words("action_verbs"):
        return False
    # 사세요 and 삽니다 are also forms of 살다, which takes 에.
    if predicate.text.startswith(
        ("사세", "사시", "사셨", "사십", "사는", "삽", "사니", "사네", "산")
    ):
        return False
    if any(word.particle.startswith("에서") for word in clause.between):
        return False
    # 수밖에 and 하나밖에 are the particle "only".
    if clause.noun.noun == "밖" and clause.preceding and not clause.preceding[0].particle:
        return False
    if any(word.noun in get_words("goal_nouns") for word in clause.between):
        return False
    if predicate.stem == "팔" and clause.noun.tag == "NNP":
        return False
    if predicate.stem in PLACING_VERBS and not has_activity_object(clause):
        return False
    if predicate.has_ending("면", "으면", "니", "니까") and predicate.stem == "보":
        return False
    if clause.noun.particle != "에" and any(
        word.particle in ("이", "가") for word in clause.between
    ):
        return False
    if clause.is_main:
        return True
    # Before a later verb, the place may belong to that verb: 식당에 밥 먹으러 가요.
    later_stems = [word.stem for word in clause.following if word.stem]
    return bool(later_stems) and set(later_stems) <= get_words(
        "action_verbs", "location_neutral_stems"
    ) - set(PLACING_VERBS[:3])


def has_activity_object(clause: Clause) -> bool:
    return any(word.noun in get_words("things", "activity_nouns") for word in clause.between)


def is_existence_location(clause: Clause) -> bool:
    """있다 takes 에서 for events and for a stay (집에서 있었어요), so both are excluded."""
    predicate = clause.predicate
    is_located = is_place(clause) or clause.noun.noun in get_words("positions", "containers")
    if not is_located or predicate.stem not in (*get_words("existence_verbs"), "많"):
        return False
    if not clause.is_main or clause.has_auxiliary or can_be_standing(clause):
        return False
    nouns = [word.noun for word in clause.between + clause.preceding[:4] if word.noun]
    if any(noun in get_words("event_nouns") for noun in nouns):
        return False
    if any(word.text in ("제일", "가장", "동안", "계속", "종일") for word in clause.between):
        return False
    concrete_nouns = get_words("people", "places", "things", "animals", "containers")
    return all(word.noun in concrete_nouns for word in clause.between if word.particle) and (
        not predicate.has_ending("었") or bool(clause.between)
    )


def can_be_standing(clause: Clause) -> bool:
    """에서 있어요 sounds like 에 서 있어요, "is standing at", which is correct of a person or car."""
    if clause.between or clause.noun.noun in get_words("enclosed_places"):
        return False
    inanimate_nouns = get_words("places", "things", "containers", "animals")
    return not any(
        word.noun in inanimate_nouns and word.particle in ("이", "가", "은", "는")
        for word in clause.preceding
    )


def is_misread_as_standing(clause: Clause) -> bool:
    is_located = clause.noun.noun in get_words("places", "positions", "containers")
    is_standing = clause.predicate.text == "서" and not clause.between
    return (
        is_located
        and is_standing
        and clause.has_following_stem("있", "계시")
        and not can_be_standing(clause)
    )


def is_destination(clause: Clause) -> bool:
    """가다 can also take a starting point, so it counts only where none is plausible."""
    stem = clause.predicate.stem
    if not is_place(clause) or not clause.is_adjacent or not clause.is_main:
        return False
    if clause.noun.noun in INDEFINITE_PLACES:
        return False
    if any(
        word.particle.startswith(("에", "로", "으로", "까지")) and word.noun in get_words("places")
        for word in clause.preceding[:3]
    ):
        return False
    if stem == "다니":
        return clause.noun.noun in get_words("attended_places")
    if stem == "도착하":
        return not any(
            word.noun in get_words("things", "vehicles", "deliveries") for word in clause.preceding
        )
    is_route = any(word.text in ("바로", "곧장", "직접", "먼저") for word in clause.between)
    is_vehicle_subject = any(
        word.noun in get_words("vehicles") and word.particle in ("은", "는", "이", "가")
        for word in clause.preceding
    )
    return stem == "가" and not is_route and not is_vehicle_subject


def is_person_recipient(clause: Clause) -> bool:
    if clause.noun.noun not in get_words("people") - {"우리", "가족", "경찰", "저", "나"}:
        return False
    stem = clause.predicate.stem
    has_goal_noun = any(word.noun in get_words("goal_nouns", "things") for word in clause.between)
    return stem in get_words("recipient_verbs") or (stem == "하" and has_goal_noun)


def is_place_recipient(clause: Clause) -> bool:
    stem = clause.predicate.stem
    is_goal_verb = stem in get_words("motion_verbs") or stem in ("전화하", "보내", "연락하")
    return is_place(clause) and is_goal_verb and clause.noun.noun not in INDEFINITE_PLACES


def is_means(clause: Clause) -> bool:
    """차에 가요 is "go to the car", so a destination or a commuting verb is required."""
    if clause.noun.noun not in get_words("vehicles") or not clause.is_main:
        return False
    if clause.predicate.stem in ("출근하", "퇴근하", "여행하"):
        return True
    has_destination = any(
        word.noun in get_words("places") and word.particle in ("에", "까지")
        for word in clause.between + clause.preceding[:2]
    )
    return has_destination and clause.predicate.stem in get_words("motion_verbs")
