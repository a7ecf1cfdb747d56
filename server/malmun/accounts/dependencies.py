"""The dependency of every signed-in route."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from malmun.accounts import sessions
from malmun.accounts.caller import Caller
from malmun.accounts.errors import InvalidTokenError
from malmun.core.dependencies import Database, get_client_address

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(request: Request, credentials: Credentials, database: Database) -> Caller:
    if credentials is None:
        raise InvalidTokenError("Authorization header with a bearer token is required")
    state = request.app.state
    return await sessions.authenticate_token(
        database,
        state.settings,
        credentials.credentials,
        await get_client_address(request),
        state.services.clock.get_time(),
    )


CurrentCaller = Annotated[Caller, Depends(get_caller)]
