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
from malmun.language.english import get_lemmas, get_tags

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
        "NOUN": "COUNT_NOUN MASS",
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


def get_number_labels(word: str) -> set[str]:
    if not word[-1].isdecimal():
        return {"ORDINAL"}
    if ":" in word:
        return {"CLOCK_TIME"}
    if YEAR_PATTERN.fullmatch(word):
        return {"YEAR"}
    return {"one"} if word == "1" else {"NUMBER"}


def get_dictionary_labels(word: str) -> set[str]:
    tags = get_tags(word)
    labels = {TAG_LABELS[tag] for tag in tags if tag in TAG_LABELS}
    if "NNS" in tags and get_lemma(word, "NOUN") != word:
        labels.add("NOUN" if word in WORD_GROUPS["UNCHANGED_PLURAL"] else "PLURAL")
    if word in WORD_GROUPS["PAST_HOMOGRAPH"]:
        labels -= {"BASE", "NOUN"}
    if word == "got":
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


@lru_cache(maxsize=20_000)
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
