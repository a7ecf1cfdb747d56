"""Builds the word forms that correction templates ask for."""

from malmun.ai.rules.data_files import read_rule_data, read_word_lists
from malmun.language.english import get_inflections, get_lemmas, get_tags, spell_number

WORD_GROUPS = read_word_lists("en", "word_groups")
REPLACEMENTS = read_rule_data("en", "replacements", dict[str, dict[str, str]])

# Each form's part of speech and Penn Treebank tag.
FORM_TAGS = {
    "base": ("VERB", "VB"),
    "third_person": ("VERB", "VBZ"),
    "past": ("VERB", "VBD"),
    "participle": ("VERB", "VBN"),
    "gerund": ("VERB", "VBG"),
    "singular": ("NOUN", "NN"),
    "plural": ("NOUN", "NNS"),
    "positive": ("ADJ", "JJ"),
    "comparative": ("ADJ", "JJR"),
    "superlative": ("ADJ", "JJS"),
}
SAME_FORM_PREFIX = "as_"


def get_lemma(word: str, part_of_speech: str) -> str | None:
    lemmas = get_lemmas(word).get(part_of_speech, ())
    if word in WORD_GROUPS["PAST_HOMOGRAPH"]:
        lemmas = tuple(lemma for lemma in lemmas if lemma != word)
    return next(iter(lemmas), None)


def inflect_lemma(lemma: str, tag: str) -> str | None:
    inflections = get_inflections(lemma)
    forms = inflections.get(tag) or inflections.get("VBD" if tag == "VBN" else tag, ())
    if tag == "NNS":
        return "people" if lemma == "person" else build_plural(lemma, forms)
    return next(iter(forms), None)


def build_plural(noun: str, listed_forms: tuple[str, ...]) -> str:
    """The dictionary lists the singular as a plural of nouns that can be uncountable."""
    return next((form for form in listed_forms if form != noun), f"{noun}s")


def find_overregularised_lemma(word: str) -> str | None:
    """Return the irregular verb of a form such as "goed", "writed" or "swimmed"."""
    is_known = get_lemmas(word) and word not in WORD_GROUPS["OVERREGULARISED"]
    if is_known or not word.endswith("ed"):
        return None
    stems = [word[:-1], word[:-2]]
    if len(word) > 4 and word[-3] == word[-4]:
        stems.append(word[:-3])
    if word.endswith("ied"):
        stems.append(f"{word[:-3]}y")
    for stem in stems:
        lemma = get_lemma(stem, "VERB")
        past_forms = get_inflections(lemma).get("VBD", ()) if lemma else ()
        is_regular = any(form.endswith("ed") and len(form) > 4 for form in past_forms)
        if past_forms and (word in WORD_GROUPS["OVERREGULARISED"] or not is_regular):
            return lemma
    return None


def select_article(word: str) -> str:
    """Return "a" or "an" for the first sound of `word`, which is in lower case."""
    if word[0].isdecimal():
        word = spell_number(word)[0]
    if word.startswith(tuple(WORD_GROUPS["VOWEL_SOUND_PREFIXES"])):
        return "an"
    if word in ("one", "once") or word.startswith(tuple(WORD_GROUPS["CONSONANT_SOUND_PREFIXES"])):
        return "a"
    return "an" if word[0] in "aeiou" else "a"


def build_form(text: str, form: str) -> str | None:
    """Return `text` in `form`, or None if it has no such form.

    `form` is a key of FORM_TAGS, a table of replacements.yaml, `article` (the indefinite article
    for `text`), `mass_noun` (`text` without a wrong plural ending) or
    `as_VERB` (VERB inflected as `text` is).
    """
    word = text.lower()
    if form in REPLACEMENTS:
        return REPLACEMENTS[form].get(word)
    if form == "mass_noun":
        return REPLACEMENTS["irregular_mass"].get(word, word)
    if form == "article":
        return select_article(word.split()[0])
    if form.startswith(SAME_FORM_PREFIX):
        tags = get_tags(word) - ({"VB"} if word in WORD_GROUPS["PAST_HOMOGRAPH"] else set())
        tag = next((tag for tag in ("VB", "VBD", "VBZ", "VBG", "VBN") if tag in tags), "VB")
        return inflect_lemma(form.removeprefix(SAME_FORM_PREFIX), tag)
    part_of_speech, tag = FORM_TAGS[form]
    lemma = find_overregularised_lemma(word) or get_lemma(word, part_of_speech)
    return inflect_lemma(lemma, tag) if lemma else None
