"""Indexes English text for phrase matching."""

import re
from collections.abc import Sequence
from functools import lru_cache
from itertools import groupby, pairwise, product

from malmun.ai.scoring.restarts import list_fluent_indexes
from malmun.ai.scoring.term_index import ContentWord, KeySequence, TermIndex, WordIndex
from malmun.ai.scoring.word_lists import ENGLISH
from malmun.language.english import (
    CONTRACTION_READINGS,
    WORD_CACHE_SIZE,
    get_lemmas,
    get_tags,
    spell_number,
    split_words,
)

MAX_GAP_WORDS = 12
MIN_ENUMERATION_LENGTH = 4
MAX_SUBJECT_LENGTH = 3

NUMBER_WORDS = "|".join(sorted(ENGLISH.numbers))
SYMBOL_READINGS = (
    (re.compile(r"\$\s?(\d+(?:[.,]\d+)*)"), r"\1 dollars"),
    (re.compile(r"£\s?(\d+(?:[.,]\d+)*)"), r"\1 pounds"),
    (re.compile(r"€\s?(\d+(?:[.,]\d+)*)"), r"\1 euros"),
    (re.compile("%"), " percent"),
    # "A hundred and thirty" is read as the digits 130 are.
    (re.compile(r"\ba (hundred|thousand)\b", re.IGNORECASE), r"one \1"),
    (re.compile(rf"\b(hundred|thousand) and (?=(?:{NUMBER_WORDS})\b)", re.IGNORECASE), r"\1 "),
    (re.compile(r"(?<![a-z])([ap])\.m\b", re.IGNORECASE), r"\1m"),
)
CLASS_KEYS_BY_TAG = {
    "NN": "$noun",
    "NNS": "$noun",
    "VB": "$verb",
    "JJ": "$adjective",
    "VBD": "$past",
    "VBN": "$participle",
    "VBG": "$ing",
    "JJR": "$comparative",
    "RBR": "$comparative",
    "JJS": "$superlative",
}
# A root keeps at least five letters, so that "station" and "state" stay apart.
DERIVATION_PATTERN = re.compile(
    r"(.{5,}?)(?:ation|ate|ion|ment|[ae]nc[ey]|[ae]nt|ity|ness|i?al|ive|ful|able|ous|ly|y|e)?"
)
CLASS_KEYS = frozenset({"$number", "$name", *CLASS_KEYS_BY_TAG.values()})

PRONOUNS = ENGLISH.subject_pronouns | ENGLISH.object_pronouns
FINITE_VERBS = ENGLISH.modals | ENGLISH.auxiliaries
CLAUSE_WORDS = ENGLISH.subject_pronouns | ENGLISH.auxiliaries
LINKING_WORDS = ENGLISH.prepositions | ENGLISH.conjunctions
FUNCTION_WORDS = ENGLISH.articles | PRONOUNS | FINITE_VERBS | LINKING_WORDS
NON_CONTENT_WORDS = FUNCTION_WORDS | ENGLISH.skippable | ENGLISH.generic | ENGLISH.numbers
END_OF_TEXT = ""
BOUNDARY_CLASSES = ("BOUNDARY", "BOUNDARY")
CLOSED_CLASSES = {
    "ARTICLE": ENGLISH.articles,
    "SUBJECT": ENGLISH.subject_pronouns,
    "OBJECT": ENGLISH.object_pronouns,
    "MODAL": ENGLISH.modals,
    "AUXILIARY": ENGLISH.auxiliaries,
    "PREPOSITION": (ENGLISH.prepositions | {"in", "on", "by", "about"}) - {"to"},
    "CONJUNCTION": ENGLISH.conjunctions,
}


def index_text(text: str) -> TermIndex:
    readings = list_readings(text)
    index = TermIndex(MAX_GAP_WORDS, words=[alternatives[0] for alternatives in readings])
    for offset, alternatives in enumerate(readings):
        word = alternatives[0]
        lemmas = frozenset().union(*map(list_lemmas, alternatives))
        for key in lemmas | list_class_keys(word):
            index.ranges_by_key[key].add((offset, offset + 1))
        # An ambiguous 's may be a possessive.
        if word in ENGLISH.skippable or alternatives == CONTRACTION_READINGS["'s"]:
            index.skippable_ranges[offset] = offset + 1
        if not lemmas & NON_CONTENT_WORDS:
            index.content_words.append(ContentWord(lemmas, offset))
            for root in set().union(*map(list_roots, lemmas)):
                index.ranges_by_key[root].add((offset, offset + 1))
    ordered_words = undo_inversions(shorten_enumerations(index.words))
    index.bare_word_count = count_bare_words(index) - (len(index.words) - len(ordered_words))
    index.has_clause = has_subject_with_verb(ordered_words)
    add_compounds(index)
    index.unit_counts.update(index.words)
    index.order_violation_count = count_order_violations(index.words)
    classes = [BOUNDARY_CLASSES, *map(classify_word, ordered_words), BOUNDARY_CLASSES]
    index.class_pairs = [
        ((left[0], right[0]), (left[1], right[1])) for left, right in pairwise(classes)
    ]
    return index


def index_words(texts: Sequence[str]) -> list[WordIndex]:
    return list(map(index_text, texts))


def parse_term(term: str) -> set[KeySequence]:
    """Return the spellings of one term of a phrase: "wi-fi" is also "wifi"."""
    sequences = set(product(*list_readings(term)))
    if "-" in term:
        sequences.add((term.replace("-", "").lower(),))
    if is_dictionary_form(term):
        sequences |= {(root,) for root in list_roots(term)}
    return sequences - {()}


def is_dictionary_form(term: str) -> bool:
    """Whether `term` is an uninflected noun, verb or adjective that carries topic."""
    parts_of_speech = get_lemmas(term).keys()
    is_uninflected = list_lemmas(term) == {term} and bool(parts_of_speech - {"ADV"})
    return is_uninflected and term not in NON_CONTENT_WORDS


def list_roots(lemma: str) -> set[str]:
    """Return the key that `lemma` shares with its derivatives: promote and promotion."""
    match = DERIVATION_PATTERN.fullmatch(lemma)
    return {f"{match.group(1)}~"} if match else set()


def list_readings(text: str) -> list[tuple[str, ...]]:
    """Return the words of `text` in full, each with the readings that it can have."""
    for pattern, replacement in SYMBOL_READINGS:
        text = pattern.sub(replacement, text)
    readings = [reading for word in split_words(text) for reading in expand_word(word.text)]
    # A repeated number is part of a longer one, so its key is its unique offset.
    keys = [
        offset if alternatives[0] in ENGLISH.numbers else alternatives[0]
        for offset, alternatives in enumerate(readings)
    ]
    return [readings[offset] for offset in list_fluent_indexes(keys)]


def expand_word(word: str) -> list[tuple[str, ...]]:
    if word[0].isdecimal():
        return [(part,) for part in spell_number(word)]
    if word in ENGLISH.expansions:
        return [(part,) for part in ENGLISH.expansions[word].split()]
    if "'" not in word:
        return [(word,)]
    for suffix, readings in CONTRACTION_READINGS.items():
        if word.endswith(suffix) and word != suffix:
            return [(word.removesuffix(suffix),), readings]
    return [(word,)]


def list_lemmas(word: str) -> set[str]:
    # The lexicon treats would and could as forms of will and can, whose use differs.
    if word in ENGLISH.modals:
        return {word}
    lemmas = {lemma for lemmas in get_lemmas(word).values() for lemma in lemmas}
    if not lemmas and word not in NON_CONTENT_WORDS:
        return {word, word.removesuffix("s")}
    return {word, *lemmas}


def list_class_keys(word: str) -> set[str]:
    if word in ENGLISH.numbers:
        return {"$number"}
    if word in FUNCTION_WORDS and word not in ENGLISH.auxiliaries:
        return set()
    tags = get_tags(word)
    # A word that the lexicon lacks is most often a name or a loanword.
    if not get_lemmas(word) and word not in NON_CONTENT_WORDS:
        return {"$noun", "$name"}
    return {CLASS_KEYS_BY_TAG[tag] for tag in tags if tag in CLASS_KEYS_BY_TAG}


@lru_cache(maxsize=WORD_CACHE_SIZE)
def classify_word(word: str) -> tuple[str, str]:
    """Return the coarse and the fine grammatical class of `word`."""
    if word in ENGLISH.numbers:
        return "NUMBER", "NUMBER"
    for name, members in CLOSED_CLASSES.items():
        if word in members:
            return name, word
    tag_class = "+".join(sorted(get_tags(word) - {"VBP"}))
    if word in NON_CONTENT_WORDS:
        return tag_class or word, word
    # A word that the lexicon lacks is most often a name or a loanword.
    return tag_class or "NN", tag_class or "NAME"


def add_compounds(index: TermIndex) -> None:
    """Let "check out" match "checkout", and "twenty five" be one $number."""
    number_start = 0
    for offset, (first, second) in enumerate(pairwise(index.words)):
        if first not in FUNCTION_WORDS:
            index.ranges_by_key[first + second].add((offset, offset + 2))
        if first in ENGLISH.numbers and second in ENGLISH.numbers:
            index.ranges_by_key["$number"].add((number_start, offset + 2))
        else:
            number_start = offset + 1


def shorten_enumerations(words: list[str]) -> list[str]:
    """Keep only the first and last of a clause's run of nouns: "I like apples pears figs plums"."""
    shortened: list[str] = []
    for is_noun_run, group in groupby(words, key=is_content_noun):
        run = list(group)
        is_long = is_noun_run and len(run) >= MIN_ENUMERATION_LENGTH
        is_enumeration = is_long and not CLAUSE_WORDS.isdisjoint(shortened[-2:])
        shortened += [run[0], run[-1]] if is_enumeration else run
    return shortened


def undo_inversions(words: list[str]) -> list[str]:
    """Let a question share the counts of its statement: "am I late" becomes "I am late"."""
    ordered = list(words)
    for offset, (verb, subject) in enumerate(pairwise(words)):
        is_inverted = verb in FINITE_VERBS and subject in ENGLISH.subject_pronouns
        # In "if I can I will", the verb has its subject already.
        if is_inverted and ENGLISH.subject_pronouns.isdisjoint(words[offset - 1 : offset]):
            ordered[offset : offset + 2] = subject, verb
    return ordered


def is_content_noun(word: str) -> bool:
    if word in NON_CONTENT_WORDS:
        return False
    is_noun = "NOUN" in get_lemmas(word) or not get_lemmas(word)
    return is_noun and not list_lemmas(word) & NON_CONTENT_WORDS


def count_bare_words(index: TermIndex) -> int:
    """Count the content words that no number precedes: "two coffees" is a phrase."""
    previous_words = [END_OF_TEXT, *index.words]
    return sum(previous_words[word.offset] not in ENGLISH.numbers for word in index.content_words)


def has_subject_with_verb(words: list[str]) -> bool:
    """A noun counts as a subject only at the start of `words`."""
    return any(map(is_pronoun_with_verb, words, words[1:])) or any(
        map(is_noun_with_verb, words[:MAX_SUBJECT_LENGTH], words[1:])
    )


def is_pronoun_with_verb(word: str, following: str) -> bool:
    return word in ENGLISH.subject_pronouns and (
        following in FINITE_VERBS or "VERB" in get_lemmas(following)
    )


def is_noun_with_verb(word: str, following: str) -> bool:
    """One of the two must be inflected, since most base forms are both noun and verb."""
    tags, following_tags = get_tags(word), get_tags(following)
    if "VB" in following_tags:
        return "NNS" in tags and "NN" not in tags
    return bool(tags & {"NN", "NNS"} and following_tags & {"VBZ", "VBD"})


def count_order_violations(words: list[str]) -> int:
    padded = [END_OF_TEXT, *words, END_OF_TEXT]
    return sum(map(is_order_violation, padded, padded[1:], padded[2:]))


def is_order_violation(previous: str, word: str, following: str) -> bool:
    """Whether `following` cannot come after `word`, even in a learner's faulty sentence."""
    if word in ENGLISH.articles:
        return following in FUNCTION_WORDS or following in (END_OF_TEXT, "you", "it", "not")
    if word in ENGLISH.subject_pronouns and previous not in FINITE_VERBS | {"and"}:
        is_noun = get_lemmas(following).keys() == {"NOUN"}
        return is_noun or following in (FUNCTION_WORDS - FINITE_VERBS - {"and"}) | {END_OF_TEXT}
    if word in ENGLISH.prepositions:
        return following in ENGLISH.modals | ENGLISH.subject_pronouns | ENGLISH.prepositions
    if word in ENGLISH.modals:
        return following in ENGLISH.modals | ENGLISH.prepositions | ENGLISH.object_pronouns
    if word in ENGLISH.conjunctions:
        return following in ("and", "but", "or", END_OF_TEXT)
    return False
