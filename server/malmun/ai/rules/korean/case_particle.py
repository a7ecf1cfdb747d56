"""이/가 against 을/를, and the particles that single verbs govern."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.clause import Clause, build_particle_finding, list_clauses
from malmun.ai.rules.korean.inflection import attach_particle
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

SUBJECT_PARTICLE = Rule("subject_particle", "particle_choice")
OBJECT_PARTICLE = Rule("object_particle", "particle_choice")
GOVERNED_PARTICLE = Rule("governed_particle", "particle_choice")
COMPANION_PARTICLE = Rule("companion_particle", "particle_choice")

OBJECT_PARTICLES = ("을", "를")
SUBJECT_PARTICLES = ("이", "가")
WEATHER_NOUNS = ("비", "눈")


def find_case_particle_errors(answer: Answer) -> Iterator[Finding]:
    for clause in list_clauses(answer):
        particle = clause.noun.particle
        if not clause.noun.text.endswith(particle):
            continue
        if expected := get_governed_particle(clause):
            yield build_particle_finding(GOVERNED_PARTICLE, clause, expected)
        elif particle in OBJECT_PARTICLES and is_subject(clause):
            yield build_particle_finding(SUBJECT_PARTICLE, clause, "이")
        elif particle in SUBJECT_PARTICLES and is_object(clause):
            yield build_particle_finding(OBJECT_PARTICLE, clause, "을")
        elif not particle and is_companion(clause):
            noun = clause.noun
            yield COMPANION_PARTICLE.build_finding(
                noun.start_index,
                noun.end_index,
                attach_particle(noun.text, "과"),
                alternative=noun.text + "하고",
                noun=noun.text,
                adverb=clause.between[0].text,
            )


def is_subject(clause: Clause) -> bool:
    predicate, noun = clause.predicate, clause.noun.noun
    if not clause.is_adjacent or predicate.has_ending("게", "도록", "어도"):
        return False
    if noun in get_words("duration_nouns") and predicate.stem in ("있", "걸리"):
        return noun == "시간" and not any(word.tag in ("MM", "NR") for word in clause.preceding[:1])
    if not takes_subject(clause):
        return False
    if clause.is_main:
        return True
    # 돈을 없어서 못 사요: the clause gives a reason or a condition and takes no object.
    is_linked = predicate.last_ending in ("어서", "면", "으면", "고")
    is_existence = predicate.stem in ("있", "없", "필요하", "많", "아프", "고프")
    has_other_object = any(word.particle in OBJECT_PARTICLES for word in clause.following)
    return (is_linked and is_existence and predicate.stem != "필요하") or (
        is_linked and has_other_object
    )


def takes_subject(clause: Clause) -> bool:
    predicate, noun = clause.predicate, clause.noun.noun
    stem = predicate.stem
    if stem == "되":
        return noun in get_words("roles")
    if stem == "오":
        return noun in WEATHER_NOUNS
    if stem == "나":
        return noun in get_words("symptoms")
    if stem == "들":
        return any(word.text in ("마음에", "맘에") for word in clause.between)
    if stem in get_words("subject_predicate_homographs"):
        return False
    if stem in get_words("subject_predicates", "intransitive_verbs"):
        return True
    return stem in get_words("VA", "VA-I") and predicate.is_adjective


def is_object(clause: Clause) -> bool:
    predicate, noun = clause.predicate, clause.noun.noun
    stem = predicate.stem
    # 들어요 is ambiguous, but with these nouns it can only be a form of 듣다.
    if stem == "들" and noun in ("수업", "강의", "음악", "노래", "라디오"):
        stem = "듣" if not clause.between else stem
    if stem not in get_words("transitive_verbs") or not clause.is_adjacent or not clause.is_main:
        return False
    # 커피가 마시고 싶어요 is standard.
    if clause.has_following_stem("싶") or any(word.noun == "수" for word in clause.following):
        return False
    if any(word.particle in OBJECT_PARTICLES for word in clause.preceding[:3]):
        return False
    if stem == "듣":
        return noun in get_words("things") - get_words("drinks") - {"약"}
    if stem == "하":
        return noun in get_words("hada_objects")
    if stem == "타":
        return noun in get_words("vehicles")
    if noun in get_words("things"):
        return stem != "받" or not clause.between
    # 저는 친구가 좋아해요 has no other object, unlike 김치는 친구가 좋아해요.
    has_speaker_topic = any(word.text in ("저는", "나는") for word in clause.preceding)
    if noun in ("것", "거", "", *get_words("places", "activity_nouns")) and stem in (
        "좋아하",
        "싫어하",
    ):
        return True
    return stem in ("좋아하", "싫어하", "사랑하") and has_speaker_topic


def get_governed_particle(clause: Clause) -> str | None:
    """Return the particle that the predicate requires, if the noun has a different one."""
    noun, particle, stem = clause.noun.noun, clause.noun.particle, clause.predicate.stem
    is_person = noun in get_words("people")
    if stem == "들" and particle in OBJECT_PARTICLES and clause.is_main:
        return "이" if [word.text for word in clause.between[-1:]] == ["마음에"] else None
    if not clause.is_adjacent or not (clause.is_main or clause.predicate.last_ending == "어서"):
        return None
    if particle in OBJECT_PARTICLES:
        if is_person and stem in ("전화하", "연락하", "인사하", "질문하"):
            return "에게"
        if is_person and stem in ("결혼하", "싸우", "헤어지", "데이트하"):
            return "과"
        if noun in get_words("places") and stem in ("도착하", "살", "입학하", "취직하"):
            return "에"
        if noun in get_words("vehicles") - {"차", "배"} and stem == "내리":
            return "에서"
        if noun in ("의자", "소파", "자리") and stem == "앉":
            return "에"
    if (
        particle in ("에", "에게", "한테")
        and is_person
        and stem in get_words("direct_object_verbs")
    ):
        has_object = any(word.particle in OBJECT_PARTICLES for word in clause.preceding[:3])
        return None if has_object or clause.between else "을"
    return None


def is_companion(clause: Clause) -> bool:
    """친구 같이 가요 lacks "with", a particle that speakers do not drop."""
    if clause.noun.noun not in get_words("companions") or not clause.between:
        return False
    if any(
        word.noun in get_words("people") and word.particle not in ("는", "은", "가")
        for word in clause.preceding[:1]
    ):
        return False
    is_shared_action = clause.predicate.stem in get_words("action_verbs", "motion_verbs")
    return clause.between[0].text == "같이" and is_shared_action
