from functools import cache

from malmun.core.content_files import CONTENT_DIRECTORY, read_content_file
from malmun.core.settings import Settings
from malmun.core.vocabulary import Language
from malmun.legal.schemas import DocumentName, LegalDocument, LegalSection, Operator


@cache
def load_template(name: DocumentName, language: Language) -> LegalDocument:
    return read_content_file(CONTENT_DIRECTORY / "legal" / f"{name}.{language}.yaml", LegalDocument)


def build_document(settings: Settings, name: DocumentName, language: Language) -> LegalDocument:
    """Fills in `{operator_name}` and `{support_email}`."""
    template = load_template(name, language)
    fields = Operator.model_validate(settings).model_dump()
    sections = [
        LegalSection(
            heading=section.heading,
            paragraphs=[paragraph.format_map(fields) for paragraph in section.paragraphs],
        )
        for section in template.sections
    ]
    return template.model_copy(update={"sections": sections})
