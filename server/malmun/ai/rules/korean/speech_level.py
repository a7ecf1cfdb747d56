"""Speech that does not fit the situation's register: 반말 or 나 to a polite listener."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_endings
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

CASUAL_ENDING = Rule("casual_ending", "politeness", "tone")
CASUAL_WORD = Rule("casual_word", "politeness", "tone")
CASUAL_PRONOUN = Rule("casual_pronoun", "politeness", "tone")
POSSIBLE_SELF_TALK = Rule("possible_self_talk", "politeness", "tone", is_hint=True)
FORMAL_HINT = Rule("formal_ending_hint", "politeness", "tone", is_hint=True)
CASUAL_HINT = Rule("casual_ending_hint", "politeness", "tone", is_hint=True)

# 반말 endings that 요 makes polite, and those that 해요체 replaces.
ADDRESSED_ENDINGS = ("어", "ㄹ게", "을게", "ㄹ래", "을래", "거든", "잖아", "대")
REPLACED_ENDINGS = ("야", "자", "니", "냐", "느냐", "으니", "어라", "ㄴ다", "는다", "다")
SELF_TALK_ENDINGS = ("지", "네", "ㄹ까", "을까", "는데", "ㄴ데", "은데")
HUMBLE_PRONOUNS = {"나": "저", "내": "제", "난": "전", "날": "저를"}
POLITE_WORDS = {"응": "네", "안녕": "안녕하세요", "아니": "아니요"}
FORMAL_ALTERNATIVES = {"고맙": "감사합니다", "미안하": "죄송합니다", "반갑": "반갑습니다"}
POLITE_ENDING_SPELLINGS = {"니따": "니다", "니타": "니다", "져": "죠", "여": "요"}
MIN_POLITE_SPELLING_GAIN = 5.0
QUOTATION_PATTERN = re.compile(r"""["“'‘「][^"“”'‘’「」]{1,200}["”'’」]""")
REPORTED_ENDING_PATTERN = re.compile(r"(다|라|냐|자)(고|는|며|면서|던)$")
QUOTATIVE_PATTERN = re.compile(r"[,.?!]*(이?라고|이?라는|하고(?!싶)|하는생각|하면서|싶)")


def find_speech_level_errors(answer: Answer) -> Iterator[Finding]:
    if answer.register is None:
        return
    if answer.register == "casual":
        yield from find_level_hint(answer)
        return
    quoted_indexes = {
        index for match in QUOTATION_PATTERN.finditer(answer.text) for index in range(*match.span())
    }
    for index, word in enumerate(answer.words):
        if word.start_index in quoted_indexes:
            continue
        if QUOTATIVE_PATTERN.match(answer.text, word.end_index):
            continue
        for check in (check_ending, check_pronoun, check_interjection):
            if finding := check(answer, index):
                yield finding
    if answer.register == "formal":
        yield from find_level_hint(answer)


def check_ending(answer: Answer, index: int) -> Finding | None:
    word = answer.words[index]
    if not word.endings or word.text.endswith("요") or not ends_sentence(answer, index):
        return None
    ending = word.last_ending
    if ending not in ADDRESSED_ENDINGS + REPLACED_ENDINGS + SELF_TALK_ENDINGS:
        return None
    if word.morphemes[-1] != word.endings[-1] or word.morphemes[0].tag.startswith("E"):
        return None
    if word.text in ("아냐", "말야", "테니") or is_misspelt_polite_ending(answer, word):
        return None
    # 맛있다! is an exclamation, which speakers use in front of anyone.
    is_exclamation = ending == "다" and not word.has_tag("VCP") and not word.has_ending("었")
    is_self_talk = is_exclamation or (ending in SELF_TALK_ENDINGS and word.stem != "말")
    if any(item.text in ("같이", "우리") for item in answer.iterate_preceding(index)):
        is_self_talk = is_self_talk and not ending.endswith("까")
    polite = build_polite_form(word)
    alternative = FORMAL_ALTERNATIVES.get(word.stem) if len(word.endings) == 1 else None
    if answer.register == "formal" and is_statement(answer, index):
        polite, alternative = build_formal_form(word), alternative or polite
    rule = POSSIBLE_SELF_TALK if is_self_talk else CASUAL_ENDING
    return rule.build_finding(
        word.start_index, word.end_index, polite, alternative=alternative, original=word.text
    )


def is_misspelt_polite_ending(answer: Answer, word: Word) -> bool:
    """True when `word` ends in a polite ending typed as it sounds: 죄송합니따, 있져."""
    return any(
        answer.compare_replacement(word.end_index - len(typed), word.end_index, polite).score_gain
        > MIN_POLITE_SPELLING_GAIN
        for typed, polite in POLITE_ENDING_SPELLINGS.items()
        if answer.text.endswith(typed, 0, word.end_index)
    )


def ends_sentence(answer: Answer, index: int) -> bool:
    word, following = answer.words[index], answer.get_word(index + 1)
    if following.tag == "SF":
        return word.is_final or word.last_ending in ("어", "니", "으니")
    # Without punctuation, -어 and -다 may also join clauses or verbs.
    is_unambiguous = (
        word.last_ending in ("ㄹ게", "을게", "ㄹ래", "을래")
        or (word.last_ending == "어" and word.has_ending("었", "겠"))
        or (word.last_ending == "야" and word.has_tag("VCP"))
        or (word.last_ending == "어" and word.stem in FORMAL_ALTERNATIVES)
    )
    return word.is_final and is_unambiguous and not following.is_predicate


def is_statement(answer: Answer, index: int) -> bool:
    """False for a question, request or proposal, where -습니다 would change the meaning."""
    word = answer.words[index]
    preceding = list(answer.iterate_preceding(index))
    if answer.has_question_mark(word):
        return False
    if any(item.morphemes[0].form in get_words("question_words") for item in [word, *preceding]):
        return False
    if "잖" in word.text or word.last_ending not in (
        "어",
        "어요",
        "야",
        "에요",
        "예요",
        "다",
        "ㄴ다",
        "는다",
    ):
        return False
    is_state = any(map(word.has_tag, ("EP", "VA", "VC", "XSA"))) or word.stem in ("싶", "있")
    return is_state or any(item.noun in ("저", "나") for item in preceding)


def build_polite_form(word: Word) -> str:
    is_request = (
        word.last_ending == "어라"
        or word.stem == "말"
        or (word.text.endswith("줘") and word.stem.endswith("주"))
    )
    if is_request:
        return replace_endings(word, [("세요", "EF")]) if word.stem != "말" else "마세요"
    if word.last_ending not in REPLACED_ENDINGS:
        return word.text + "요"
    tense_endings = word.tense_endings
    if word.has_tag("VC") and not tense_endings:
        if word.stem == "아니":
            return "아니에요"
        noun = word.text.removesuffix(word.last_ending)
        has_copula_syllable = word.morphemes[-2].end_index - word.morphemes[-2].start_index == 1
        return noun + ("에요" if has_copula_syllable and noun.endswith("이") else "예요")
    return replace_endings(word, [*tense_endings, ("어요", "EF")])


def build_formal_form(word: Word) -> str:
    if word.text.startswith("거") and word.has_tag("VCP") and len(word.endings) == 1:
        return "겁니다"
    if word.has_tag("VCP") and len(word.endings) == 1:
        copula = next(item for item in word.morphemes if item.tag == "VCP")
        return word.text[: copula.start_index - word.start_index] + "입니다"
    return replace_endings(word, [*word.tense_endings, ("습니다", "EF")])


def check_pronoun(answer: Answer, index: int) -> Finding | None:
    word = answer.words[index]
    if word.tag != "NP" or word.morphemes[0].form not in ("나", "내"):
        return None
    if word.text[0] not in HUMBLE_PRONOUNS or answer.text.startswith(
        tuple(get_words("plain_pronoun_idioms")), word.start_index
    ):
        return None
    # 내 needs a noun after it. Alone, it is a misspelling of 네.
    if word.text == "내" and answer.get_word(index + 1).is_punctuation:
        return None
    following = [item for _, item in answer.iterate_following(index)]
    if word.particle != "는" and word.text != "난" and any(map(is_reported_clause, following)):
        return None
    corrected = HUMBLE_PRONOUNS[word.text[0]] + word.text[1:]
    return CASUAL_PRONOUN.build_finding(
        word.start_index, word.end_index, corrected, original=word.text
    )


def is_reported_clause(word: Word) -> bool:
    is_thought = word.last_ending in ("나", "ㄹ까", "을까", "구나", "ㄴ가", "어야지", "지", "네")
    is_reported = word.is_predicate and REPORTED_ENDING_PATTERN.search(word.text) is not None
    return is_thought or is_reported or word.has_tag("JKQ")


def check_interjection(answer: Answer, index: int) -> Finding | None:
    word = answer.words[index]
    if word.text not in POLITE_WORDS or answer.get_word(index - 1).tag != "SF":
        return None
    # 아니 also opens a correction of oneself in polite speech: 아니, 그게 아니라.
    if word.text == "아니" and answer.get_word(index + 1).tag != "SF":
        return None
    if answer.text.startswith(("하", "히", "해"), word.end_index):
        return None
    return CASUAL_WORD.build_finding(
        word.start_index, word.end_index, POLITE_WORDS[word.text], original=word.text
    )


def find_level_hint(answer: Answer) -> Iterator[Finding]:
    """Yield at most one hint, for 해요체 to a friend or in an answer that has no 합쇼체."""
    if answer.register == "formal" and "니다" in answer.text:
        return
    for index, word in enumerate(answer.words):
        if not word.stem or word.last_ending != "어요":
            continue
        if answer.register == "casual":
            rule, corrected = CASUAL_HINT, word.text.removesuffix("요")
        elif is_statement(answer, index):
            rule, corrected = FORMAL_HINT, build_formal_form(word)
        else:
            continue
        yield rule.build_finding(word.start_index, word.end_index, corrected, original=word.text)
        return
