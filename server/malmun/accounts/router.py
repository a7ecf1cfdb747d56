from http import HTTPStatus

from fastapi import APIRouter

from malmun.accounts import service, sessions
from malmun.accounts.dependencies import CurrentCaller
from malmun.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    Profile,
    ProfileUpdate,
    RegisterRequest,
)
from malmun.core.dependencies import AppServices, AppSettings, ClientAddress, Database

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
async def register_account(
    body: RegisterRequest,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
) -> AuthResponse:
    """Errors: 403 adults_only, 409 email_taken, 422 terms_not_accepted, 429 rate_limited."""
    now = services.clock.get_time()
    return await service.register_account(database, settings, body, client_address, now)


@router.post("/auth/login")
async def log_in(
    body: LoginRequest,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
) -> AuthResponse:
    """Errors: 401 wrong_credentials, 429 rate_limited."""
    now = services.clock.get_time()
    return await service.log_in(database, settings, body, client_address, now)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(database: Database, caller: CurrentCaller) -> None:
    await sessions.revoke_session(database, caller.session_id)


@router.get("/me")
async def get_profile(caller: CurrentCaller) -> Profile:
    return service.build_profile(caller.user, caller.level, caller.now)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, database: Database, caller: CurrentCaller) -> Profile:
    return await service.update_profile(database, caller, body)
