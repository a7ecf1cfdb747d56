"""Adds the labels that depend on a word's neighbours."""

from datetime import date
from itertools import pairwise

from malmun.ai.rules.english.subjects import get_token, label_subjects
from malmun.ai.rules.english.tokens import Token, split_tokens

FINITE_LABELS = {"BASE", "THIRD_PERSON", "MODAL", "AUXILIARY"}
# After these, a time phrase modifies a noun or a comparison and does not date the verb.
TIME_MODIFIER_LABELS = ("PREPOSITION", "DETERMINER", "like", "or", "BE", "SUBJECT_BE")
DURATION_LABELS = ("NUMBER", "one", "a", "an", "few", "couple", "of", "several", "many", "long")
OBJECT_START_LABELS = ("a", "an", "the", "POSSESSIVE", "me", "him", "us", "them", "it", "REFLEXIVE")
EMBEDDING_VERBS = ("~tell", "~say", "~ask", "~explain", "~know", "~wonder", "~describe")
# The words after "and" that hold a subject and its modal verb.
CONSEQUENCE_WINDOW = 4
MAX_DURATION_LENGTH = 4


def find_ago_start(tokens: list[Token], ago_index: int) -> int:
    """Return the first index of a phrase such as "about a few days ago"."""
    index = ago_index - 1
    while ago_index - index <= MAX_DURATION_LENGTH and get_token(tokens, index - 1).has_label(
        *DURATION_LABELS, "about"
    ):
        index -= 1
    return index


def find_time_phrase(tokens: list[Token], index: int) -> tuple[str, int, int] | None:
    """Return the label, first index and last index of the time phrase keyed at `index`."""
    token, following = tokens[index], tokens[index + 1]
    if token.has_label("yesterday", "tomorrow"):
        label = "PAST_TIME" if token.has_label("yesterday") else "FUTURE_TIME"
        is_two_days_away = [word.text for word in tokens[max(0, index - 3) : index]] in (
            ["the", "day", "before"],
            ["the", "day", "after"],
        )
        return label, index - 3 * is_two_days_away, index + following.has_label("DAY_PART", "night")
    if token.has_label("last", "next") and following.has_label(
        "PERIOD", "WEEKDAY", "MONTH", "SEASON"
    ):
        return "PAST_TIME" if token.has_label("last") else "FUTURE_TIME", index, index + 1
    if token.has_label("ago") and tokens[index - 1].text:
        return "PAST_TIME", find_ago_start(tokens, index), index
    if (
        token.has_label("in")
        and following.has_label("YEAR")
        and int(following.text) < date.today().year
    ):
        return "PAST_TIME", index, index + 1
    return None


def label_time_phrases(tokens: list[Token]) -> None:
    """Label a phrase that ends a clause on its first word, and one that opens it on its last."""
    for index in range(1, len(tokens) - 1):
        if not (phrase := find_time_phrase(tokens, index)):
            continue
        label, first_index, last_index = phrase
        previous, following = tokens[first_index - 1], tokens[last_index + 1]
        is_particle = previous.has_label("up", "out", "off") or (
            previous.has_label("in") and tokens[first_index - 2].has_label("~check", "~move")
        )
        is_modifier = previous.has_label(*TIME_MODIFIER_LABELS) and not previous.has_label("her")
        if is_modifier and not is_particle:
            continue
        starts_clause = following.has_label("SUBJECT_PRONOUN", "CONTRACTION", "POSSESSIVE", "the")
        if previous.has_label("STOP", "CONJUNCTION", "OPENER", "COMMA") or starts_clause:
            if previous.has_label("BREAK", "CONJUNCTION", "OPENER"):
                tokens[last_index].labels.add(f"FRONTED_{label}")
            tokens[last_index].labels.add("FRONTED_TIME_END")
        elif not following.has_label("AUXILIARY", "PAST"):
            tokens[first_index].labels.add(label)


def label_noun_phrases(tokens: list[Token]) -> None:
    for token, following in pairwise(tokens):
        if token.has_label("a", "an", "the", "my", "your", "our", "their") and following.has_label(
            "NOMINAL", "ADJECTIVE", "can", "will"
        ):
            following.labels -= FINITE_LABELS
        continues_phrase = following.has_label("NOMINAL", "GERUND", "SYMBOL", "NUMBER")
        if following.has_label("BOUNDARY", "right") or not continues_phrase:
            token.labels.add("PHRASE_END")
        if token.has_label("this") and following.has_label("DAY_PART", "PERIOD"):
            token.labels.add("BOUNDARY")


def label_list_separators(tokens: list[Token]) -> None:
    """LIST_SEPARATOR marks a comma, "and" or "or" that can join nouns under one determiner."""
    for token, following in pairwise(tokens):
        starts_clause = following.has_label("SUBJECT_PRONOUN", "CONTRACTION", "SUBORDINATOR") or (
            is_past_form(following) and not following.has_label("PARTICIPLE", "NOMINAL")
        )
        if token.has_label("COMMA", "and", "or") and not starts_clause:
            token.labels.add("LIST_SEPARATOR")


def label_complements(tokens: list[Token]) -> None:
    """COMPLEMENT marks a word that can follow a verb without starting another clause."""
    for token in tokens:
        is_finite = token.has_label("PAST", "THIRD_PERSON") and not token.has_label(
            "PLURAL", "COMMON_ADJECTIVE"
        )
        is_finite |= token.labels >= {"THIRD_PERSON", "COMMON_VERB"} and not token.has_label(
            "COUNT_NOUNS"
        )
        if not is_finite and not token.has_label(
            "BREAK", "AUXILIARY", "CONTRACTION", "CONJUNCTION", "WH_WORD", "SUBJECT", "that"
        ):
            token.labels.add("COMPLEMENT")


def label_verb_uses(tokens: list[Token]) -> None:
    """CLEAR_VERB marks a base form that cannot be read as a noun or an adjective."""
    for token, following in pairwise(tokens):
        if not token.has_label("BASE", "be"):
            continue
        has_object = following.has_label(*OBJECT_START_LABELS)
        is_verb_only = not token.has_label("NOUN", "ADJECTIVE", "ANY_ADVERB")
        is_common_verb = token.has_label("COMMON_VERB") and not token.has_label("like")
        if token.has_label("VERB_WHEN_BARE") or (is_common_verb and (has_object or is_verb_only)):
            token.labels.add("CLEAR_VERB")


def is_past_form(token: Token) -> bool:
    return token.has_label("PAST", "was", "were", "didn't") and not token.has_label("BASE")


def label_reported_words(tokens: list[Token]) -> None:
    """REPORTED marks the rest of a sentence after a verb that can embed several questions."""
    is_reported = False
    for token in tokens:
        if is_reported:
            token.labels.add("REPORTED")
        is_reported = token.has_label(*EMBEDDING_VERBS) or (
            is_reported and not token.has_label("STOP")
        )


def label_past_context(tokens: list[Token]) -> None:
    """AFTER_PAST marks the rest of a sentence after a subject with a verb in the simple past."""
    is_past = False
    for previous, token in pairwise(tokens):
        if is_past:
            token.labels.add("AFTER_PAST")
        is_past_verb = previous.has_label("SUBJECT") and is_past_form(token)
        is_past = is_past_verb or (is_past and not token.has_label("STOP"))


def is_modal_word(token: Token) -> bool:
    return token.has_label("MODAL", "won't") or token.text.endswith(("'ll", "'d"))


def has_consequence(sentence: list[Token]) -> bool:
    """True for "give me a month, and I could finish", where the imperative is a condition."""
    return any(
        conjunction.has_label("and")
        and any(map(is_modal_word, sentence[index + 1 : index + 1 + CONSEQUENCE_WINDOW]))
        and not sentence[index + 1].has_label("MODAL")
        and not any(word.has_label("like") for word in sentence[index + 2 : index + 4])
        for index, conjunction in enumerate(sentence[:-1])
    )


def label_softened_sentences(tokens: list[Token]) -> None:
    """SOFTENED marks each word of a sentence with "please" or a conditional imperative."""
    start_index = 0
    for index, token in enumerate(tokens):
        if token.has_label("STOP"):
            sentence = tokens[start_index:index]
            if any(word.has_label("please") for word in sentence) or has_consequence(sentence):
                for word in sentence:
                    word.labels.add("SOFTENED")
            start_index = index


def label_tokens(source: str) -> list[Token]:
    tokens = split_tokens(source)
    label_noun_phrases(tokens)
    label_list_separators(tokens)
    label_time_phrases(tokens)
    label_subjects(tokens)
    label_complements(tokens)
    label_verb_uses(tokens)
    label_reported_words(tokens)
    label_past_context(tokens)
    label_softened_sentences(tokens)
    return tokens
