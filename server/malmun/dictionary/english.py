"""Lemmas, contractions and expressions of a tapped English word."""

from malmun.dictionary.analysis import (
    Analysis,
    Candidate,
    Segment,
    find_clause,
    find_span_index,
    list_expression_slices,
)
from malmun.dictionary.english_context import OBJECT_PRONOUNS, rank_parts_of_speech
from malmun.dictionary.entry import PartOfSpeech
from malmun.language.english import APOSTROPHES, CONTRACTION_READINGS, WORD_PATTERN, get_lemmas

IRREGULAR_NEGATIVES = {"can't": "can", "won't": "will", "shan't": "shall", "ain't": "be"}
LEXICON_TAGS: dict[PartOfSpeech, str] = {
    "noun": "NOUN",
    "verb": "VERB",
    "adjective": "ADJ",
    "adverb": "ADV",
}


def split_contraction(word: str) -> tuple[str, str | None]:
    """Returns the base and the contracted part: "don't" gives ("do", "n't")."""
    for suffix in CONTRACTION_READINGS:
        if word.endswith(suffix) and word not in (suffix, "let's"):
            return IRREGULAR_NEGATIVES.get(word, word.removesuffix(suffix)), suffix
    return word, None


def expand_contractions(words: list[str]) -> list[str]:
    expanded: list[str] = []
    for base, suffix in map(split_contraction, words):
        expanded += [base, CONTRACTION_READINGS[suffix][0]] if suffix else [base]
    return expanded


def list_lemmas(word: str, part_of_speech: PartOfSpeech) -> list[str]:
    lemmas = list(get_lemmas(word).get(LEXICON_TAGS.get(part_of_speech, ""), ()))
    if part_of_speech == "verb":
        # The lexicon's first lemma is the commonest one: "find" for "found".
        return list(dict.fromkeys([*lemmas, word]))
    if part_of_speech in ("noun", "name") and "AUX" not in get_lemmas(word):
        # The lexicon lacks some plurals, such as "Mondays". "Does" is not the plural of "doe".
        lemmas.append(word.removesuffix("s"))
    return list(dict.fromkeys([word, *lemmas]))


def list_expression_keys(words: list[str], word_index: int) -> list[str]:
    keys = []
    for expression_slice in list_expression_slices(word_index, len(words)):
        first, *rest = words[expression_slice]
        if len(rest) == 2 and rest[0] in OBJECT_PRONOUNS:
            # A phrasal verb around its object: "pick it up".
            keys += [f"{lemma} {rest[1]}" for lemma in list_lemmas(first, "verb")]
        keys += [" ".join([form, *rest]) for form in [first, *list_lemmas(first, "verb")]]
        keys += [" ".join([first, *rest[:-1], form]) for form in list_lemmas(rest[-1], "noun")]
    return list(dict.fromkeys(keys))


def analyse_word(text: str, index: int) -> Analysis:
    # Not `split_words`, which drops the fillers that a learner may also tap.
    matches = list(WORD_PATTERN.finditer(text.translate(APOSTROPHES)))
    spans = [match.span() for match in matches]
    span_index = find_span_index(spans, index)
    if span_index is None:
        return Analysis("")

    tapped_form = text[slice(*spans[span_index])]
    words = [match.group().lower() for match in matches]
    clause = find_clause(text, spans, span_index)
    previous_words = expand_contractions(words[clause.start : span_index])
    clause_words = expand_contractions(words[clause])
    word, suffix = split_contraction(words[span_index])

    is_capitalised = tapped_form[0].isupper()
    candidates = [
        Candidate(lemma, (part_of_speech,))
        for part_of_speech in rank_parts_of_speech(
            clause_words, len(previous_words), is_capitalised
        )
        for lemma in list_lemmas(word, part_of_speech)
    ]
    segments = [Segment(tuple(candidates))]
    if suffix:
        segments.append(Segment((Candidate(suffix, ("suffix",)),), is_affix=True))
    keys = list_expression_keys(clause_words, len(previous_words))
    if suffix:
        keys += list_expression_keys(clause_words, len(previous_words) + 1)
    return Analysis(tapped_form, tuple(segments), tuple(dict.fromkeys(keys)))
