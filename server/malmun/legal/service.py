from functools import cache

from malmun.core.content_files import CONTENT_DIRECTORY, read_content_file
from malmun.core.vocabulary import Language
from malmun.legal.schemas import DocumentName, LegalDocument


@cache
def load_document(name: DocumentName, language: Language) -> LegalDocument:
    return read_content_file(CONTENT_DIRECTORY / "legal" / f"{name}.{language}.yaml", LegalDocument)
