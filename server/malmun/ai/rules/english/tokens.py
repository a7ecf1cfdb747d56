"""Splits an answer into labelled words and punctuation, without fillers and stutters."""

import re
from dataclasses import dataclass

from malmun.ai.rules.english.lexicon import get_word_labels
from malmun.language.english import Word, split_words

HESITATION_PATTERN = re.compile(r"\.{2,}|…|,?\s*[^\W\d_]+\s*[,-]?")
PUNCTUATION_LABELS = (
    (re.compile(r"\?"), {"BREAK", "BOUNDARY", "STOP", "QUESTION_END", "QUESTION_MARK"}),
    (re.compile(r"[.!;:\n]"), {"BREAK", "BOUNDARY", "STOP"}),
    (re.compile(r","), {"BREAK", "BOUNDARY", "COMMA"}),
    (re.compile(r"[^\s'’]"), {"BREAK", "SYMBOL"}),
)
# Doubled in correct sentences, as in "had had" and "what it is is".
REPEATABLE_WORDS = frozenset({"had", "that", "do", "her", "you", "it", "in", "on"})
NAME_LABELS = frozenset({"PLACE_NAME", "GIVEN_NAME", "LANGUAGE", "WEEKDAY"})
# A capitalised word with one of these labels keeps its classes; any other is part of a name.
CAPITALISED_LABELS = NAME_LABELS | {"FUNCTION_WORD", "MONTH", "christmas"}


@dataclass
class Token:
    # The word as the learner wrote it, without the capital that only starts a sentence.
    text: str
    start_index: int
    end_index: int
    labels: set[str]

    def has_label(self, *labels: str) -> bool:
        return not self.labels.isdisjoint(labels)


def create_word_token(source: str, word: Word, is_initial: bool, has_names: bool) -> Token:
    text = source[word.start_index : word.end_index].replace("’", "'")
    labels = set(get_word_labels(word.text))
    if word.text.partition("'")[0] == "i":
        text = word.text.capitalize()
    elif not has_names or (is_initial and labels.isdisjoint(NAME_LABELS)):
        text = word.text
    elif text[0].isupper() and labels.isdisjoint(CAPITALISED_LABELS):
        labels = {word.text, "NAME", "NOMINAL"} | (labels & {"VOWEL_SOUND", "CONSONANT_SOUND"})
    return Token(text, word.start_index, word.end_index, labels)


def get_punctuation_labels(separator: str) -> set[str] | None:
    """Return the labels of the text between two words, or None if it is only a hesitation."""
    separator = HESITATION_PATTERN.sub("", separator)
    matches = (labels for pattern, labels in PUNCTUATION_LABELS if pattern.search(separator))
    labels = next(matches, None)
    return set(labels) if labels else None


def split_tokens(source: str) -> list[Token]:
    """The first and the last token are always STOP tokens."""
    tokens = [Token("", 0, 0, {"BREAK", "BOUNDARY", "STOP"})]
    has_names = not (source.isupper() or source.istitle())
    for word in split_words(source):
        previous = tokens[-1]
        separator = source[previous.end_index : word.start_index]
        punctuation = get_punctuation_labels(separator) if previous.text else None
        is_repeat = word.text == previous.text.lower() and word.text not in REPEATABLE_WORDS
        if is_repeat and "STOP" not in (punctuation or ()):
            previous.end_index = word.end_index
        elif previous.text and separator in ("-", "/"):
            # A compound such as "two-year" is one modifier that no rule corrects.
            previous.text += separator + source[word.start_index : word.end_index]
            previous.end_index = word.end_index
            previous.labels = {previous.text.lower(), "COMPOUND", "NOMINAL"}
        else:
            if punctuation:
                tokens.append(Token("", previous.end_index, word.start_index, punctuation))
            tokens.append(create_word_token(source, word, tokens[-1].has_label("STOP"), has_names))
    # Without final punctuation, the last sentence may be a question.
    final_labels = get_punctuation_labels(source[tokens[-1].end_index :]) or {"QUESTION_END"}
    final_labels |= {"BREAK", "BOUNDARY", "STOP"}
    return [*tokens, Token("", len(source), len(source), final_labels)]
