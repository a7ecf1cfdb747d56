"""Labels clause starts and the head words of subjects."""

from itertools import pairwise

from malmun.ai.rules.english.tokens import Token

MAX_NOUN_PHRASE_LENGTH = 5
MAX_POSTMODIFIER_LENGTH = 5
MOOD_WINDOW = 5
SINGULAR_DETERMINERS = ("this", "every", "each")
PLURAL_DETERMINERS = ("these", "those", "many", "some", "most", "other", "all", "both", "several")
SUBJECT_DETERMINERS = ("POSSESSIVE", "the", "NUMBER", *SINGULAR_DETERMINERS, *PLURAL_DETERMINERS)
LISTED_SINGULAR_LABELS = ("COUNT_NOUN", "VARIABLE_NOUN", "MASS", "SINGULAR_ONLY", "ABSTRACT")


def get_token(tokens: list[Token], index: int) -> Token:
    """An index out of range gives the STOP token at that end."""
    return tokens[max(0, min(index, len(tokens) - 1))]


def skip_adverbs(tokens: list[Token], index: int) -> int:
    """Return the index after up to two adverbs."""
    for _ in range(2):
        index += get_token(tokens, index).has_label("ADVERB", "here", "there")
    return index


def follows_fronted_phrase(tokens: list[Token], index: int) -> bool:
    """True for a possible subject after an opening phrase such as "on weekends"."""
    if not tokens[index].has_label("it", "POSSESSIVE", "the", "people"):
        return False
    if not tokens[index - 1].has_label("NOMINAL", "me", "us") or tokens[index - 1].has_label(
        "GERUND", "COMMON_ADJECTIVE"
    ):
        return False
    for distance in range(2, MAX_NOUN_PHRASE_LENGTH):
        token = get_token(tokens, index - distance)
        if token.has_label("in", "at", "on", "for", "of", "during", "every", "these"):
            return token.has_label("CLAUSE_START")
        if not token.has_label("DETERMINER", "COMMON_ADJECTIVE"):
            break
    return False


def is_clause_start(tokens: list[Token], index: int) -> bool:
    previous, earlier = tokens[index - 1], get_token(tokens, index - 2)
    if previous.has_label("STOP", "COMMA", "SUBORDINATOR", "FRONTED_TIME_END"):
        return True
    if previous.has_label("and"):
        return earlier.has_label("STOP")
    if previous.has_label("OPENER"):
        return previous.has_label("CLAUSE_START")
    if previous.has_label("that"):
        return earlier.has_label("REPORTING_VERB", "sure") or (
            earlier.has_label("is") and get_token(tokens, index - 3).has_label("NOUN")
        )
    if previous.has_label("how") and earlier.has_label("~like", "~love", "~know"):
        return True
    if previous.has_label("sure") or follows_fronted_phrase(tokens, index):
        return True
    is_reported = previous.has_label("~think", "~hope", "~guess", "~believe", "~suppose")
    return is_reported and earlier.has_label("SUBJECT_PRONOUN", "NEGATIVE_DO", "ADVERB")


def follows_modified_noun(tokens: list[Token], and_index: int) -> bool:
    """True for "and" in "my friend from work and his wife", where no verb has come yet."""
    preceding = tokens[max(0, and_index - MAX_POSTMODIFIER_LENGTH) : and_index]
    return any(
        noun.has_label("INITIAL_NOUN")
        and not noun.has_label("SUBJECT")
        and following.has_label("PREPOSITION")
        for noun, following in pairwise(preceding)
    )


def is_clause_after_and(tokens: list[Token], index: int, head: Token) -> bool:
    """False where "and" may join two subjects, as in "my brother and my sister"."""
    if not tokens[index - 1].has_label("and") or follows_modified_noun(tokens, index - 1):
        return False
    left = get_token(tokens, index - 2)
    if left.has_label("COMMA"):
        left = get_token(tokens, index - 3)
    # In "his name is Omar and he teaches", the name ends the first clause.
    if head.has_label("he", "she") and get_token(tokens, index - 3).has_label("is", "from", "in"):
        return True
    if left.has_label("SUBJECT_PRONOUN", "INITIAL_NOUN", "NAME", "UNKNOWN", "GIVEN_NAME", "me"):
        return False
    if head.has_label("PERSON_NOUNS"):
        return True
    if head.has_label("PERSON_NOUN", "SUBJECT_PRONOUN"):
        return not left.has_label("PERSON_NOUN", "PERSON_NOUNS", "family")
    return left.has_label("COMMON_ADJECTIVE") or not left.has_label("NOMINAL", "GERUND")


def is_predicate(tokens: list[Token], head_index: int) -> bool:
    """True if the word after a noun is its verb and not the rest of a compound noun."""
    verb_index = skip_adverbs(tokens, head_index + 1)
    verb, following = get_token(tokens, verb_index), get_token(tokens, verb_index + 1)
    if verb.has_label("AUXILIARY", "OVERREGULARISED"):
        return True
    if not verb.has_label("COMMON_VERB") or verb.has_label("GERUND"):
        return False
    if verb.has_label("PAST"):
        return True
    if following.has_label("BE", "MODAL", "NEGATIVE_DO", "has", "of") and not verb.has_label(
        "~think"
    ):
        return False
    if tokens[head_index].has_label("PERSON_NOUN", "PERSON_NOUNS", "GIVEN_NAME"):
        is_compound = verb.has_label("NOUN") and following.has_label("NOUN", "PLURAL")
        has_later_verb = get_token(tokens, verb_index + 2).has_label("AUXILIARY")
        return not (is_compound and (has_later_verb or following.has_label("PAST")))
    if following.has_label("me", "him", "us", "them", "POSSESSIVE", "the", "a", "an"):
        # A later finite verb makes it a compound: "the phone call my boss made was short".
        is_relative_clause = get_token(tokens, verb_index + 3).has_label("PAST", "AUXILIARY")
        return not (is_relative_clause and verb.has_label("NOUN", "PLURAL"))
    if following.has_label("very"):
        return True
    if verb.has_label("INFINITIVE_VERB") and following.has_label("to"):
        return not verb.has_label("plan", "plans", "promise", "offer", "wish", "hope")
    if verb.has_label("~talk", "~tell") and following.has_label("about"):
        return tokens[head_index].has_label("NARRATIVE", "movie", "series")
    if verb.has_label("THING_VERB"):
        return not following.has_label("NOMINAL") or following.has_label("ADJECTIVE", "one", "MEAL")
    return not verb.has_label("NOUN", "PLURAL", "ADJECTIVE")


def find_postmodifier(tokens: list[Token], head_index: int) -> list[Token]:
    """Return the words between a noun and its verb in "the prices in this shop are", if any."""
    start_index = head_index + 1
    if tokens[head_index].has_label("PARTITIVE_NOUN", "PARTITIVE_NOUNS"):
        return []
    if not tokens[start_index].has_label("of", "in", "at", "from", "on", "near", "for", "with"):
        return []
    first_index = start_index + 1 + tokens[start_index + 1].has_label("DETERMINER")
    for index in range(first_index, start_index + MAX_POSTMODIFIER_LENGTH):
        noun = get_token(tokens, index)
        if noun.has_label("AUXILIARY", "GERUND") or not noun.has_label("NOMINAL", "ADJECTIVE"):
            break
        if noun.has_label("NOMINAL") and starts_with_clear_verb(tokens, index + 1):
            return tokens[start_index : index + 1]
        if noun.has_label("PLURAL", "PERSON_NOUN"):
            break
    return []


def starts_with_clear_verb(tokens: list[Token], index: int) -> bool:
    """False for a word that can end a compound noun, as in "reports on customer needs"."""
    verb_index = skip_adverbs(tokens, index)
    verb, following = get_token(tokens, verb_index), get_token(tokens, verb_index + 1)
    has_object = following.has_label("me", "him", "us", "them", "a", "an", "very")
    is_clear = has_object or not verb.has_label("NOUN", "PLURAL", "ADJECTIVE")
    return verb.has_label("AUXILIARY") or (is_clear and is_predicate(tokens, index - 1))


def has_predicate(tokens: list[Token], head_index: int) -> bool:
    return is_predicate(tokens, head_index) or bool(find_postmodifier(tokens, head_index))


def is_bare_subject_start(tokens: list[Token], index: int) -> bool:
    """True for a noun phrase without a determiner that is no command, address or list item."""
    first, previous = tokens[index], tokens[index - 1]
    if previous.has_label("and", "COMMA", "but", "then") or not first.has_label("CLAUSE_START"):
        return False
    if first.has_label("COMMON_VERB", "GERUND", "PERSON_NOUN", "NAME", "UNKNOWN", "TIME_UNIT"):
        return False
    return first.has_label("NOUN", "PLURAL", "COMMON_ADJECTIVE", "online", "social")


def find_bare_head_index(tokens: list[Token], index: int) -> int | None:
    """Return the head of "technology makes" or "horror movies are"."""
    for head_index in (index, index + 1):
        head = get_token(tokens, head_index)
        is_head = head.has_label("COUNT_NOUNS", "VARIABLE_NOUNS", "MASS", "ABSTRACT", "PLACE_NAME")
        if is_head and is_predicate(tokens, head_index):
            return head_index
        if head.has_label("PLURAL"):
            break
    return None


def find_head_index(tokens: list[Token], index: int) -> int | None:
    """Return the head of the noun phrase at `index` if a verb follows it."""
    first = tokens[index]
    if first.has_label("GIVEN_NAME", "PERSON_NOUNS", "things"):
        return index if has_predicate(tokens, index) else None
    if not first.has_label(*SUBJECT_DETERMINERS):
        return find_bare_head_index(tokens, index) if is_bare_subject_start(tokens, index) else None
    has_two_determiners = first.has_label("all", "both", "POSSESSIVE", "the", "these") and (
        tokens[index + 1].has_label("POSSESSIVE", "the", "NUMBER")
    )
    for head_index in range(index + 1 + has_two_determiners, index + MAX_NOUN_PHRASE_LENGTH):
        head = get_token(tokens, head_index)
        if head.has_label("AUXILIARY") or not head.has_label("NOMINAL", "ADJECTIVE", "SUPERLATIVE"):
            return None
        if head.has_label("NOUN", "PLURAL"):
            head.labels.add("INITIAL_NOUN")
            if has_predicate(tokens, head_index):
                return head_index
            if head.has_label("PLURAL", "PERSON_NOUN"):
                return None
    return None


def get_noun_number(first: Token, head: Token) -> str | None:
    """None for nouns that take either verb form, such as "staff" or "ten dollars"."""
    if head.has_label("MEASURE", "TIME_UNITS", "VARIABLE_NUMBER"):
        return None
    if head.has_label("PLURAL"):
        # "Two rooms sounds good" names one amount.
        is_amount = first.has_label("NUMBER") and not head.has_label("PERSON_NOUNS")
        return None if is_amount or first.has_label(*SINGULAR_DETERMINERS) else "PLURAL_SUBJECT"
    # An adjective used as a noun can be plural: "the rich".
    is_known_singular = head.has_label(*LISTED_SINGULAR_LABELS, "GIVEN_NAME", "WORK_PART") or not (
        head.text.endswith("s") or head.has_label("ADJECTIVE", "COMPARATIVE", "VERB")
    )
    is_plural_determiner = first.has_label("NUMBER", *PLURAL_DETERMINERS)
    return "SINGULAR_SUBJECT" if is_known_singular and not is_plural_determiner else None


def is_pronoun_subject(tokens: list[Token], index: int) -> bool:
    pronoun, previous = tokens[index], tokens[index - 1]
    if pronoun.has_label("i", "he", "she", "we", "they"):
        return not previous.has_label("AUXILIARY")
    if pronoun.has_label("it", "you") and previous.has_label("WH_WORD"):
        return True
    return pronoun.has_label("CLAUSE_START") or is_clause_after_and(tokens, index, pronoun)


def label_pronoun(tokens: list[Token], index: int) -> None:
    pronoun = tokens[index]
    is_coordinated = tokens[index - 1].has_label("and", "or", "nor") and not (
        pronoun.has_label("CLAUSE_START") or is_clause_after_and(tokens, index, pronoun)
    )
    pronoun.labels.add("SUBJECT")
    # In "the tools we need come from Japan", the next verb belongs to the main clause.
    previous = tokens[index - 1]
    if previous.has_label("INITIAL_NOUN") or previous.labels >= {"CLAUSE_START", "PLURAL"}:
        pronoun.labels.add("RELATIVE_SUBJECT")
    if pronoun.has_label("we", "they", "you"):
        pronoun.labels.add("PLURAL_SUBJECT")
    elif not is_coordinated:
        pronoun.labels.add("FIRST_PERSON_SUBJECT" if pronoun.has_label("i") else "SINGULAR_SUBJECT")


def label_subject(tokens: list[Token], index: int) -> Token | None:
    """Label and return the head of the subject that starts at `index`, if there is one."""
    first = tokens[index]
    if first.has_label("SUBJECT_PRONOUN"):
        if not is_pronoun_subject(tokens, index):
            return None
        label_pronoun(tokens, index)
        return first
    if not first.has_label("CLAUSE_START") and not tokens[index - 1].has_label("and"):
        return None
    head_index = find_head_index(tokens, index)
    if head_index is None:
        return None
    head = tokens[head_index]
    if not first.has_label("CLAUSE_START") and not is_clause_after_and(tokens, index, head):
        return None
    head.labels |= {"SUBJECT", get_noun_number(first, head) or "SUBJECT"}
    first.labels.add("SUBJECT_START")
    for token in find_postmodifier(tokens, head_index):
        token.labels -= {"BASE", "THIRD_PERSON"}
        token.labels.add("POSTMODIFIER")
    return head


def label_subjects(tokens: list[Token]) -> None:
    for index in range(1, len(tokens) - 1):
        if is_clause_start(tokens, index):
            tokens[index].labels.add("CLAUSE_START")
        if head := label_subject(tokens, index):
            preceding = tokens[max(0, index - MOOD_WINDOW) : index]
            if tokens[index - 1].has_label("STOP"):
                continue
            if any(token.has_label("MANDATIVE") for token in preceding):
                head.labels.add("SUBJUNCTIVE_SUBJECT")
            if any(token.has_label("IRREALIS") for token in preceding):
                head.labels.add("IRREALIS_SUBJECT")
