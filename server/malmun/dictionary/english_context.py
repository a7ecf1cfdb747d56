"""Ranks the parts of speech of an English word by its neighbours."""

from malmun.dictionary.entry import PartOfSpeech
from malmun.language.english import get_lemmas, get_tags

DETERMINERS = frozenset(
    {"a", "an", "the", "my", "your", "his", "its", "our", "their", "every", "any", "some", "no"}
    | {"another", "each", "many", "much"}
)
OBJECT_PRONOUNS = frozenset({"me", "you", "him", "her", "it", "us", "them", "this", "that"})
VERB_CUES = frozenset(
    {"i", "you", "he", "she", "we", "they", "who", "please", "let's", "to", "can", "could"}
    | {"will", "would", "shall", "should", "may", "might", "must", "do", "does", "did"}
)
ADJECTIVE_CUES = frozenset(
    {"am", "is", "are", "was", "were", "be", "been", "very", "too", "so", "quite", "how"}
    | {"feel", "feels", "felt", "look", "looks", "sound", "sounds", "seem", "seems"}
)
PERFECT_CUES = frozenset({"have", "has", "had"})
PREPOSITIONS = frozenset({"at", "in", "on", "of", "for", "from", "with", "by", "after", "before"})
# "To" after one of these is a preposition: "go to work".
MOTION_WORDS = frozenset({"go", "goes", "going", "went", "come", "came", "get", "walk", "back"})
# These can stand between a cue and its word: "I really like", "is not open".
SKIPPED_ADVERBS = frozenset(
    {"not", "really", "also", "just", "always", "usually", "often", "never", "still", "already"}
)
DEFAULT_ORDER: tuple[PartOfSpeech, ...] = (
    "auxiliary",
    "determiner",
    "pronoun",
    "preposition",
    "conjunction",
    "numeral",
    "adverb",
    "adjective",
    "noun",
    "verb",
    "interjection",
    "expression",
    "name",
)


def predict_parts_of_speech(words: list[str], index: int) -> tuple[PartOfSpeech, ...]:
    previous_words = [word for word in words[:index] if word not in SKIPPED_ADVERBS]
    second_previous, previous = ["", "", *previous_words][-2:]
    following = words[index + 1] if index + 1 < len(words) else ""
    tags = get_tags(words[index])

    if previous in DETERMINERS:
        is_before_noun = "NOUN" in get_lemmas(following) and following not in ADJECTIVE_CUES
        return ("adjective", "noun") if is_before_noun else ("noun", "adjective")
    if previous == "to" and second_previous in MOTION_WORDS and second_previous != "going":
        return ("noun",)
    if previous in VERB_CUES or (previous in PERFECT_CUES and "VBN" in tags):
        return ("auxiliary", "verb")
    if previous in ADJECTIVE_CUES:
        return ("adjective", "verb") if tags & {"VBG", "VBN"} else ("adjective",)
    if previous in PREPOSITIONS:
        return ("determiner", "pronoun", "numeral", "adjective", "noun")
    if following in DETERMINERS or following in OBJECT_PRONOUNS:
        return ("auxiliary", "preposition", "conjunction", "verb")
    if "VBD" in tags and "VB" not in tags:
        return ("auxiliary", "verb")
    if not previous and not following:
        return ("interjection",)
    return (
        ("noun",) if "ADJ" in get_lemmas(previous) and "ADV" not in get_lemmas(words[index]) else ()
    )


def rank_parts_of_speech(words: list[str], index: int, is_capitalised: bool) -> list[PartOfSpeech]:
    """The parts of speech that `words[index]` can have in its clause, the most probable first."""
    names: tuple[PartOfSpeech, ...] = ("name",) if is_capitalised and index > 0 else ()
    ranked = list(dict.fromkeys([*names, *predict_parts_of_speech(words, index), *DEFAULT_ORDER]))
    tags = get_tags(words[index])
    if index > 0 and words[index - 1] in DETERMINERS and {"NN", "VBD"} <= tags:
        # "A saw" is not a form of "see", even where the noun has no entry.
        ranked.remove("verb")
    return ranked
