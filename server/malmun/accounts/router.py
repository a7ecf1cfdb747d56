from http import HTTPStatus

from fastapi import APIRouter

from malmun.accounts import password_changes, service, sessions
from malmun.accounts.dependencies import CurrentCaller
from malmun.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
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


@router.post("/auth/password-reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetRequest,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
) -> None:
    """The response is the same for an unknown address. Errors: 429 rate_limited."""
    now = services.clock.get_time()
    await password_changes.request_reset(database, settings, body.email, client_address, now)


@router.post("/auth/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
) -> AuthResponse:
    """Revokes every earlier token. Errors: 422 invalid_code, 429 rate_limited."""
    now = services.clock.get_time()
    return await password_changes.confirm_reset(database, settings, body, client_address, now)


@router.post("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChange, database: Database, settings: AppSettings, caller: CurrentCaller
) -> None:
    """Revokes every other token. Errors: 403 wrong_password, 429 rate_limited."""
    await password_changes.change_password(database, settings, caller, body)


@router.get("/me")
async def get_profile(caller: CurrentCaller) -> Profile:
    return service.build_profile(caller.user, caller.level, caller.now)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, database: Database, caller: CurrentCaller) -> Profile:
    return await service.update_profile(database, caller, body)
