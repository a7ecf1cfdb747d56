"""Rules for the English errors of Korean speakers."""

from malmun.ai.feedback import ErrorClass, Finding, Span
from malmun.core.vocabulary import LocalizedText, Register
from malmun.language.english import split_words

CHECKED_ERROR_CLASSES: tuple[ErrorClass, ...] = ("agreement",)
THIRD_PERSON_FORMS = {"go": "goes", "have": "has", "like": "likes", "want": "wants"}


def find_errors(text: str, register: Register | None) -> list[Finding]:
    words = split_words(text)[:2]
    if len(words) < 2 or words[0].text not in ("he", "she"):
        return []
    subject, verb = words
    if not (form := THIRD_PERSON_FORMS.get(verb.text)):
        return []
    reason = LocalizedText(
        en=f"After “{subject.text}”, use “{form}”.",
        ko=f"“{subject.text}” 뒤에는 “{form}” 형태를 써요.",
    )
    span = Span(verb.start_index, verb.end_index)
    return [Finding("agreement", "agreement", "form", span, form, reason, 0.9)]
