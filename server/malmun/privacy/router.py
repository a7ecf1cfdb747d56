from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import AppServices, AppSettings, Database
from malmun.privacy import deletion, export

router = APIRouter(tags=["privacy"])


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}, "description": "The archive"}},
)
async def export_account(
    database: Database, caller: CurrentCaller, services: AppServices
) -> StreamingResponse:
    """Errors: 429 rate_limited."""
    file = await export.create_archive(database, caller, services.file_store)
    headers = {
        "Content-Disposition": 'attachment; filename="malmun-export.zip"',
        "Content-Length": str(file.tell()),
    }
    return StreamingResponse(
        export.read_chunks(file), media_type="application/zip", headers=headers
    )


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    database: Database, caller: CurrentCaller, settings: AppSettings, services: AppServices
) -> None:
    await deletion.delete_account(
        database, settings, services.file_store, caller.user.id, caller.now
    )
