from fastapi import APIRouter

from malmun.core.vocabulary import Language
from malmun.legal import service
from malmun.legal.schemas import DocumentName, LegalDocument

router = APIRouter(tags=["legal"])


@router.get("/legal/{name}")
async def get_legal_document(name: DocumentName, lang: Language = "en") -> LegalDocument:
    """Needs no token."""
    return service.load_document(name, lang)
