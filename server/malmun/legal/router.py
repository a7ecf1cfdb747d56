from fastapi import APIRouter

from malmun.core.dependencies import AppSettings
from malmun.core.vocabulary import Language
from malmun.legal import service
from malmun.legal.schemas import DocumentName, LegalDocument, Operator

router = APIRouter(tags=["legal"])


@router.get("/legal/{name}")
async def get_legal_document(
    name: DocumentName, settings: AppSettings, lang: Language = "en"
) -> LegalDocument:
    """Needs no token."""
    return service.build_document(settings, name, lang)


@router.get("/operator")
async def get_operator(settings: AppSettings) -> Operator:
    """Needs no token."""
    return Operator.model_validate(settings)
