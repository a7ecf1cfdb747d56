"""Labels a word with every class that it can belong to, whatever its context."""

import re
from collections import defaultdict
from functools import lru_cache

from malmun.ai.rules.data_files import read_word_lists
from malmun.ai.rules.english.forms import (
    REPLACEMENTS,
    WORD_GROUPS,
    find_overregularised_lemma,
    get_lemma,
    inflect_lemma,
    select_article,
)
from malmun.language.english import WORD_CACHE_SIZE, get_inflections, get_lemmas, get_tags

FUNCTION_WORDS = read_word_lists("en", "function_words")
NOUN_LISTS = read_word_lists("en", "nouns")
VERB_LISTS = read_word_lists("en", "verbs")
ADJECTIVE_LISTS = read_word_lists("en", "adjectives")

TAG_LABELS = {
    "VB": "BASE",
    "VBZ": "THIRD_PERSON",
    "VBD": "PAST",
    "VBN": "PARTICIPLE",
    "VBG": "GERUND",
    "NN": "NOUN",
    "JJ": "ADJECTIVE",
    "JJR": "COMPARATIVE",
    "JJS": "SUPERLATIVE",
    "RB": "ANY_ADVERB",
}
# A word has the label on the left if it has any label on the right. Applied in order.
UNION_LABELS = {
    label: frozenset(members.split())
    for label, members in {
        "COUNT_NOUN": "PERSON_NOUN",
        "COUNT_NOUNS": "PERSON_NOUNS",
        "NOUN": "COUNT_NOUN MASS ABSTRACT",
        "PLURAL": "COUNT_NOUNS VARIABLE_NOUNS",
        "ADJECTIVE": "COMMON_ADJECTIVE CAUSE_ADJECTIVE FEELING_ADJECTIVE",
        "NOMINAL": "NOUN PLURAL UNKNOWN",
        "VERB": "BASE THIRD_PERSON PAST PARTICIPLE GERUND",
        "AUXILIARY": "BE MODAL DO HAVE NEGATIVE_DO NEGATIVE_HAVE",
        "CONTRACTION": "SUBJECT_BE SUBJECT_HAVE SUBJECT_MODAL SUBJECT_WOULD",
        "BOUNDARY": "PREPOSITION CONJUNCTION WH_WORD TIME_ADVERB CONTRACTION i he she we they "
        "please here there every last next",
    }.items()
}
YEAR_PATTERN = re.compile(r"(19|20)\d\d")


def index_word_lists() -> dict[str, set[str]]:
    labels = defaultdict(set)
    tables = {name.upper(): table for name, table in REPLACEMENTS.items() if "irregular" in name}
    for word_lists in (FUNCTION_WORDS, WORD_GROUPS, NOUN_LISTS, ADJECTIVE_LISTS, tables):
        for name, words in word_lists.items():
            for word in words:
                labels[word].add(name)
                if name.endswith("_NOUN") and (plural := inflect_lemma(word, "NNS")):
                    labels[plural].add(f"{name}S")
    return dict(labels)


LISTED_LABELS = index_word_lists()
# These lists override the countability that the dictionary gives their words.
COUNTABILITY_LABELS = frozenset(
    {"COUNT_NOUN", "PERSON_NOUN", "VARIABLE_NOUN", "MASS", "VARIABLE_NUMBER", "IDIOMATIC"}
    | {"UNCHANGED_PLURAL", "PAST_HOMOGRAPH", "MEASURE", "PLACE_NAME", "GIVEN_NAME", "LANGUAGE"}
    | {"WEEKDAY", "MONTH", "SEASON"}
)
LISTED_NOUNS = {word for word, labels in LISTED_LABELS.items() if labels & COUNTABILITY_LABELS}


def get_number_labels(word: str) -> set[str]:
    if not word[-1].isdecimal():
        return {"ORDINAL"}
    if ":" in word:
        return {"CLOCK_TIME"}
    if YEAR_PATTERN.fullmatch(word):
        return {"YEAR"}
    return {"one"} if word == "1" else {"NUMBER"}


def get_countability_labels(word: str) -> set[str]:
    """The dictionary lists a noun among its own plurals if it has an uncountable sense."""
    lemma = get_lemma(word, "NOUN")
    if not lemma or lemma in LISTED_NOUNS or word in LISTED_NOUNS:
        return set()
    parts_of_speech = get_lemmas(word).keys()
    if not parts_of_speech <= {"NOUN", "VERB"} or get_tags(word) & {"VBG", "VBN"}:
        return set()
    plurals = get_inflections(lemma).get("NNS", (lemma,))
    if word != lemma:
        return {"VARIABLE_NOUNS"} if word in plurals and "VERB" not in parts_of_speech else set()
    # Not COUNT_NOUN: the dictionary omits the uncountable sense of nouns such as "pasta".
    return set() if lemma in plurals else {"VARIABLE_NOUN"}


def get_unambiguous_labels(word: str) -> set[str]:
    """A word with one part of speech is as safe to match as a listed word."""
    verb_lemma = get_lemma(word, "VERB")
    if verb_lemma and get_lemmas(verb_lemma).keys() == {"VERB"}:
        return {"COMMON_VERB"}
    if get_lemmas(word).keys() == {"ADJ"} and not word.endswith(("ed", "ing")):
        return set() if word in WORD_GROUPS["LIMITING_ADJECTIVE"] else {"COMMON_ADJECTIVE"}
    return set()


def get_dictionary_labels(word: str) -> set[str]:
    tags = get_tags(word)
    labels = {TAG_LABELS[tag] for tag in tags if tag in TAG_LABELS}
    labels |= get_countability_labels(word) | get_unambiguous_labels(word)
    if "NNS" in tags and get_lemma(word, "NOUN") != word:
        labels.add("NOUN" if word in WORD_GROUPS["UNCHANGED_PLURAL"] else "PLURAL")
    if word in WORD_GROUPS["PAST_HOMOGRAPH"]:
        labels -= {"BASE", "NOUN"}
    # The dictionary gives "smell" only the participle "smelt".
    if word == "got" or ("PAST" in labels and word.endswith("ed")):
        labels.add("PARTICIPLE")
    if word in WORD_GROUPS["NOT_VERB"]:
        labels -= {"BASE", "THIRD_PERSON"}
    elif lemma := get_lemma(word, "VERB"):
        labels.add(f"~{lemma}")
        labels |= {name for name, verbs in VERB_LISTS.items() if lemma in verbs}
    if word == "people":
        labels.discard("NOUN")
    if not get_lemmas(word):
        labels.add("OVERREGULARISED" if find_overregularised_lemma(word) else "UNKNOWN")
    return labels


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_word_labels(word: str) -> frozenset[str]:
    """Return `word` itself, `~LEMMA` if it can be a verb, and its classes in upper case."""
    labels = {word, *LISTED_LABELS.get(word, ())}
    if word[0].isdecimal():
        labels |= get_number_labels(word)
    elif not labels.isdisjoint(FUNCTION_WORDS):
        labels.add("FUNCTION_WORD")
    elif "NUMBER" not in labels:
        labels |= get_dictionary_labels(word)
    for label, members in UNION_LABELS.items():
        if not labels.isdisjoint(members):
            labels.add(label)
    labels.add("VOWEL_SOUND" if select_article(word) == "an" else "CONSONANT_SOUND")
    return frozenset(labels)
