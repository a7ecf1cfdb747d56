"""Generates the forms that learners produce by misapplying a conjugation rule to a stem."""

import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache

from malmun.ai.rules.korean.inflection import join_morphemes
from malmun.language.korean import add_final_consonant, get_final_consonant, remove_final_consonant

INFINITIVE_SUFFIXES = ("요", "서", "도", "야", "주", "줘", "보", "봐", "봤", "버")
PAST_SUFFIXES = ("어", "습", "는", "지", "고", "으", "다", "을", "던")
# Each of these begins with 으 after a consonant.
LINKED_ENDINGS = ("면", "세요", "니까", "러", "려고", "셨", "십시", "십니", "시")
RIEUL_SUFFIXES = ("거예요", "거야", "겁니", "수있", "수없", "게요", "까요", "래요", "때")
CONSONANT_ENDINGS = ("고", "지만", "지요", "지않", "지마", "기", "게", "겠")
IRREGULAR_RULE_IDS = {
    "ㅂ": "bieup_irregular",
    "ㄷ": "digeut_irregular",
    "ㅅ": "siot_irregular",
    "ㅎ": "hieut_irregular",
}
# Conjoining jamo, as Unicode normalisation produces them.
A_VOWEL, EO_VOWEL, EU_VOWEL, WA_VOWEL, WO_VOWEL = "ᅡᅥᅳᅪᅯ"
OPPOSITE_VOWELS = str.maketrans(
    A_VOWEL + EO_VOWEL + WA_VOWEL + WO_VOWEL, EO_VOWEL + A_VOWEL + WO_VOWEL + WA_VOWEL
)
# The forms of one stem take about 20 KB.
STEM_CACHE_SIZE = 512


@dataclass(frozen=True, slots=True)
class WrongForm:
    text: str
    corrected: str
    rule_id: str
    stem: str


@dataclass(frozen=True)
class Stem:
    text: str
    tag: str

    @property
    def final(self) -> str:
        return get_final_consonant(self.text[-1])

    @property
    def vowel(self) -> str:
        return unicodedata.normalize("NFD", self.text[-1])[1]

    @property
    def irregular_rule_id(self) -> str | None:
        return IRREGULAR_RULE_IDS.get(self.final) if self.tag.endswith("-I") else None

    def attach_ending(self, ending: str, tag: str = "EC") -> str:
        return join_morphemes([(self.text, self.tag), (ending, tag)])


@lru_cache(STEM_CACHE_SIZE)
def generate_wrong_forms(stem: Stem) -> dict[str, WrongForm]:
    generators = (
        generate_word_class_errors,
        generate_stem_errors,
        generate_formal_errors,
        generate_linking_errors,
        generate_infinitive_errors,
    )
    return {
        text: WrongForm(text, corrected, rule_id, stem.text)
        for generate in generators
        for text, corrected, rule_id in generate(stem)
        if text != corrected
    }


def swap_last_vowel(text: str) -> str:
    jamo = unicodedata.normalize("NFD", text[-1]).translate(OPPOSITE_VOWELS)
    return text[:-1] + unicodedata.normalize("NFC", jamo)


def drop_eu(text: str) -> str:
    """Return `text` with its last vowel ㅡ replaced by ㅓ: 모르 gives 모러."""
    jamo = unicodedata.normalize("NFD", text[-1]).replace(EU_VOWEL, EO_VOWEL)
    return text[:-1] + unicodedata.normalize("NFC", jamo)


def list_wrong_infinitives(stem: Stem, infinitive: str) -> tuple[list[str], str]:
    """Return the wrong 아/어 forms of `stem` and the id of the rule that they break."""
    text = stem.text
    plain = [text + "아", text + "어"]
    if text.endswith("하"):
        return [*plain, infinitive + "어"], "hada_conjugation"
    if stem.irregular_rule_id:
        open_stem = remove_final_consonant(text)
        extra = [open_stem + "어", open_stem + "우어", text + "워"] if stem.final == "ㅂ" else []
        return [*plain, *extra, swap_last_vowel(infinitive)], stem.irregular_rule_id
    if stem.final:
        # The analyser contracts 놓아 to 놔; both are standard.
        return [form for form in plain if not form.endswith("놓아")], "vowel_harmony"
    if stem.vowel == EU_VOWEL:
        dropped = [drop_eu(text), swap_last_vowel(drop_eu(text)), swap_last_vowel(infinitive)]
        if text.endswith("르") and infinitive[:-1] != text[:-1]:
            doubled = infinitive[:-1] + "르"
            return [*plain, *dropped, doubled + "아", doubled + "어"], "reu_irregular"
        # With one syllable, the opposite vowel gives another word: 쓰다, but 싸요.
        if len(text) == 1:
            dropped = []
        return [*plain, *dropped, infinitive + "아", infinitive + "어"], "eu_deletion"
    if stem.vowel in (A_VOWEL, EO_VOWEL):
        return plain, "vowel_contraction"
    # 보아요 and 마시어요 are standard without contraction; 오아요 is not.
    is_bright = unicodedata.normalize("NFD", infinitive[-1])[1] in (A_VOWEL, WA_VOWEL)
    if text.endswith("오"):
        return plain, "vowel_contraction"
    return [text + ("어" if is_bright else "아")], "vowel_harmony"


def generate_infinitive_errors(stem: Stem) -> Iterator[tuple[str, str, str]]:
    infinitive = stem.attach_ending("어")
    past = add_final_consonant(infinitive, "ㅆ")
    wrong_infinitives, rule_id = list_wrong_infinitives(stem, infinitive)
    if stem.final in ("ㅂ", "ㄷ", "ㅅ") and not stem.irregular_rule_id:
        overapplied = Stem(stem.text, stem.tag[:2] + "-I").attach_ending("어")
        yield from attach_infinitive_suffixes(overapplied, infinitive, "regular_stem")
    for wrong in wrong_infinitives:
        yield from attach_infinitive_suffixes(wrong, infinitive, rule_id)
    if rule_id == "vowel_harmony":
        yield from ((wrong + "있", infinitive + "있", rule_id) for wrong in wrong_infinitives)
    bare_rule_id = "hada_conjugation" if stem.text.endswith("하") else "polite_ending"
    yield stem.text + "요", infinitive + "요", bare_rule_id
    if stem.text.endswith("하") or stem.vowel == EU_VOWEL:
        yield stem.text + "서", infinitive + "서", rule_id
    if stem.text.endswith("하"):
        yield add_final_consonant(stem.text, "ㅆ") + "어", past + "어", rule_id
    for suffix in ("아요", "요"):
        yield past + suffix, past + "어요", "past_ending"
    yield past + "읍니", past + "습니", "formal_ending_spelling"
    yield past + "니다", past + "습니다", "formal_ending"


def attach_infinitive_suffixes(
    wrong: str, infinitive: str, rule_id: str
) -> Iterator[tuple[str, str, str]]:
    yield wrong + ".", infinitive + ".", rule_id
    for suffix in INFINITIVE_SUFFIXES:
        yield wrong + suffix, infinitive + suffix, rule_id
    wrong_past, past = add_final_consonant(wrong, "ㅆ"), add_final_consonant(infinitive, "ㅆ")
    for suffix in PAST_SUFFIXES:
        yield wrong_past + suffix, past + suffix, rule_id
    if wrong != infinitive:
        yield wrong_past + "아요", past + "어요", rule_id


def generate_linking_errors(stem: Stem) -> Iterator[tuple[str, str, str]]:
    rule_id = stem.irregular_rule_id or (
        "rieul_deletion" if stem.final == "ㄹ" else "linking_vowel"
    )
    linked = stem.attach_ending("으면").removesuffix("면")
    open_stem = remove_final_consonant(linked)
    for ending in LINKED_ENDINGS:
        corrected = (open_stem if ending[0] in "세니셨십시" else linked) + ending
        yield stem.text + "으" + ending, corrected, rule_id
        if ending != "시":
            yield stem.text + ending, corrected, rule_id
    for suffix in RIEUL_SUFFIXES:
        yield stem.text + "을" + suffix, add_final_consonant(open_stem, "ㄹ") + suffix, rule_id
    if stem.final:
        yield stem.text + "은", add_final_consonant(open_stem, "ㄴ"), rule_id
    if stem.final == "ㄹ":
        is_verb = stem.tag.startswith("VV")
        modifier = open_stem + "는" if is_verb else add_final_consonant(open_stem, "ㄴ")
        yield stem.text + "는", modifier, rule_id
        if is_verb:
            yield stem.text + "는다", add_final_consonant(open_stem, "ㄴ") + "다", rule_id
        yield stem.text + "네요", open_stem + "네요", rule_id


def generate_formal_errors(stem: Stem) -> Iterator[tuple[str, str, str]]:
    corrected = stem.attach_ending("습니다", "EF").removesuffix("다")
    rule_id = "rieul_deletion" if stem.final == "ㄹ" else "formal_ending"
    bases = [stem.attach_ending("어"), stem.attach_ending("으면").removesuffix("면")]
    wrong_forms = [stem.text + "습니", stem.text + "니", bases[0] + "습니"]
    wrong_forms += [
        add_final_consonant(base, "ㅂ") + "니" for base in bases if base != stem.text + "으"
    ]
    for wrong in wrong_forms:
        yield wrong + "다", corrected + "다", rule_id
        if wrong != stem.text + "니":
            yield wrong + "까", corrected + "까", rule_id
    if not corrected.endswith("습니"):
        yield corrected[:-1] + "습니다", corrected + "다", rule_id
    is_sound_alike = corrected == stem.text + "습니" and stem.final in ("ㅆ", "ㅄ", "ㅅ")
    # 감니다 is how 갑니다 is pronounced.
    as_pronounced = add_final_consonant(corrected[:-1], "ㅁ") + "니다"
    yield as_pronounced, corrected + "다", "formal_ending_spelling"
    yield stem.text + "읍니", corrected, "formal_ending_spelling" if is_sound_alike else rule_id


def generate_stem_errors(stem: Stem) -> Iterator[tuple[str, str, str]]:
    """Yield a stem's changed form before an ending that takes the plain stem: 추우고, 달르지만."""
    infinitive = stem.attach_ending("어")
    if stem.irregular_rule_id == "bieup_irregular":
        for ending in CONSONANT_ENDINGS:
            yield (
                remove_final_consonant(stem.text) + "우" + ending,
                stem.text + ending,
                "regular_stem",
            )
    if stem.text.endswith("르"):
        for ending in (*CONSONANT_ENDINGS, "면", "니까", "는", "세요"):
            yield infinitive[:-1] + "르" + ending, stem.text + ending, "reu_irregular"
    for wrong in (infinitive, infinitive + "요", stem.attach_ending("은", "ETM")):
        yield wrong + "지만", stem.text + "지만", "regular_stem"
    yield infinitive + "고싶", stem.text + "고싶", "regular_stem"
    yield infinitive + "지않", stem.text + "지않", "regular_stem"


def generate_word_class_errors(stem: Stem) -> Iterator[tuple[str, str, str]]:
    """Yield an adjective with a verb's ending, or the reverse: 좋는데, 맛있은."""
    if stem.text.endswith(("있", "없")):
        yield stem.text + "은", stem.text + "는", "verb_ending"
    elif stem.tag.startswith(("VA", "XSA")) or stem.text == "싶":
        for suffix in ("져", "졌"):
            yield stem.text + suffix, stem.attach_ending("어") + suffix, "change_ending"
        yield stem.text + "는", stem.attach_ending("은", "ETM"), "adjective_ending"
        if stem.final in ("", "ㄹ"):
            plain = add_final_consonant(remove_final_consonant(stem.text), "ㄴ") + "다"
        else:
            plain = stem.text + "는다"
        yield plain, stem.text + "다", "adjective_ending"
    elif stem.tag.startswith("VV") and stem.final not in ("", "ㄹ"):
        yield stem.text + "은데", stem.text + "는데", "verb_ending"
