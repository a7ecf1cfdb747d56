"""안 and 못 in the wrong position, or with a verb that has its own negative: 안 공부해요."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_stem
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words
from malmun.ai.rules.korean.written_spacing import is_written_word_start

NEGATION_ORDER = Rule("negation_order", "negation")
NEGATION_INSIDE_WORD = Rule("negation_inside_word", "negation")
NEGATIVE_WORD = Rule("negative_word", "negation")
MISSING_NEGATION = Rule("missing_negation", "negation")
PROHIBITION = Rule("prohibition", "negation")

NEGATIVE_POLARITY_WORDS = ("전혀", "아무도", "아무것도")
PROHIBITION_ENDINGS = ("으라고", "읍시다", "으십시오", "자고")
NEGATIVE_STEMS = {
    ("안", "있"): ("없", "VA"),
    ("안", "맛있"): ("맛없", "VA"),
    ("안", "재미있"): ("재미없", "VA"),
    ("안", "알"): ("모르", "VV"),
    ("못", "알"): ("모르", "VV"),
}


def find_negation_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if word.stem == "안일하" and is_negated_work(answer, index):
            yield NEGATION_ORDER.build_finding(
                word.start_index,
                word.end_index,
                f"일 안 {word.text[2:]}",
                lemma="일하다",
                adverb="안",
            )
        if finding := check_missing_negation(answer, index) or check_prohibition(answer, index):
            yield finding
        if word.text not in ("안", "못"):
            continue
        previous, predicate = answer.get_word(index - 1), answer.get_word(index + 1)
        # 안 is also the noun "inside": 방 안 청소했어요.
        is_inside = word.text == "안" and previous.text in get_words(
            "places", "containers", "vehicles"
        )
        if (
            is_inside
            or previous.morphemes[-1].is_fragment
            or not predicate.stem
            or not predicate.endings
        ):
            continue
        finding = (
            check_order(word, predicate)
            or check_split_word(previous, word, predicate)
            or check_negative_word(word, predicate, answer.get_word(index + 2))
        )
        if finding:
            yield finding


def is_negated_work(answer: Answer, index: int) -> bool:
    """Without its space, 안 일하다 is the adjective "complacent", which takes no time or place."""
    time_nouns = get_words("past_times", "future_times", "time_parts", "other_times")
    previous = answer.get_word(index - 1)
    has_setting = previous.morphemes[0].form in time_nouns or previous.particle.startswith("에서")
    return (has_setting or previous.text == "저는") and not answer.words[index].is_attribute


def check_order(adverb: Word, predicate: Word) -> Finding | None:
    noun = predicate.stem.removesuffix("하")
    if noun == predicate.stem or noun not in get_words("separable_nouns"):
        return None
    return NEGATION_ORDER.build_finding(
        adverb.start_index,
        predicate.end_index,
        f"{noun} {adverb.text} {predicate.text.removeprefix(noun)}",
        lemma=predicate.lemma,
        adverb=adverb.text,
    )


def check_split_word(previous: Word, adverb: Word, predicate: Word) -> Finding | None:
    stem = previous.text + predicate.stem
    if adverb.text != "안" or stem not in get_words("inseparable_stems"):
        return None
    return NEGATION_INSIDE_WORD.build_finding(
        previous.start_index,
        predicate.end_index,
        f"안 {previous.text}{predicate.text}",
        lemma=stem + "다",
    )


def check_negative_word(adverb: Word, predicate: Word, following: Word) -> Finding | None:
    negative = NEGATIVE_STEMS.get((adverb.text, predicate.stem))
    # 안 알아봤어요 and 못 알아들어요 negate a compound verb; 안 있을 거예요 means "won't stay".
    if negative is None or not (predicate.is_final or predicate.has_ending("어서")):
        return None
    if following.is_predicate and predicate.last_ending == "어":
        return None
    # 안 있으세요 becomes 안 계세요 for a person, and 없으세요 for what the person has.
    if predicate.has_ending("으시", "으세요"):
        return None
    return NEGATIVE_WORD.build_finding(
        adverb.start_index,
        predicate.end_index,
        replace_stem(predicate, *negative),
        lemma=predicate.lemma,
        adverb=adverb.text,
    )


def needs_negation(answer: Answer, index: int) -> bool:
    word = answer.words[index]
    # After a place or a space, 밖에 is "outside": 세 명 밖에 있어요.
    if word.particle == "밖에":
        is_spaced = is_written_word_start(answer.canonical, word.end_index - len(word.particle))
        return (word.tag in ("NNB", "NR") or word.text == "조금밖에") and not is_spaced
    # After a noun, 별로 is "by": 나라별로.
    if word.text == "별로":
        previous = answer.get_word(index - 1)
        return word.tag == "MAG" and previous.text != previous.noun
    return word.text in NEGATIVE_POLARITY_WORDS


def check_missing_negation(answer: Answer, index: int) -> Finding | None:
    """Find 별로 좋아요 and 천 원밖에 있어요, where the next word ends the sentence."""
    predicate = answer.get_word(index + 1)
    if not predicate.is_final or not needs_negation(answer, index):
        return None
    if negative := NEGATIVE_STEMS.get(("안", predicate.stem)):
        corrected = replace_stem(predicate, *negative)
    elif predicate.is_listed("negated_with_an"):
        corrected = f"안 {predicate.text}"
    else:
        return None
    word = answer.words[index]
    return MISSING_NEGATION.build_finding(
        predicate.start_index, predicate.end_index, corrected, word=word.text
    )


def check_prohibition(answer: Answer, index: int) -> Finding | None:
    word = answer.words[index]
    if word.stem != "않" or word.last_ending not in PROHIBITION_ENDINGS:
        return None
    corrected = replace_stem(word, "말", "VX")
    return PROHIBITION.build_finding(
        word.start_index, word.end_index, corrected, original=word.text
    )
