"""Turns every expected failure into `{code, message}`."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from malmun.core.errors import (
    DatabaseUnavailableError,
    DomainError,
    ErrorCode,
    InvalidRequestError,
    NotFoundError,
)
from malmun.core.rate_limits import RateLimitedError

# A failed connection, and a timeout while waiting for the pool.
DATABASE_ERRORS = (exc.OperationalError, exc.TimeoutError)
HTTP_ERROR_CODES: dict[int, ErrorCode] = {
    404: NotFoundError.code,
    405: "method_not_allowed",
    413: "payload_too_large",
}

logger = structlog.get_logger()


def build_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def convert_database_error(error: Exception) -> DatabaseUnavailableError:
    """Also logs the type of `error`, which is one of DATABASE_ERRORS."""
    logger.error("database_unavailable", error_type=type(error).__name__)
    return DatabaseUnavailableError("database is unavailable")


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    match error:
        case RateLimitedError():
            headers = {"Retry-After": str(error.retry_after_seconds)}
            return build_error_response(error.status_code, error.code, error.message, headers)
        case DomainError():
            return build_error_response(error.status_code, error.code, error.message)
        case RequestValidationError():
            # The submitted value is left out because it may be a password.
            detail = error.errors()[0]
            field = ".".join(map(str, detail["loc"][1:] or detail["loc"]))
            invalid = InvalidRequestError(f"{field}: {detail['msg']}")
            return build_error_response(invalid.status_code, invalid.code, invalid.message)
        case HTTPException():
            code = HTTP_ERROR_CODES.get(error.status_code, InvalidRequestError.code)
            return build_error_response(error.status_code, code, error.detail, error.headers)
        case _:
            return await handle_error(request, convert_database_error(error))


def add_error_handlers(app: FastAPI) -> None:
    for error_class in (DomainError, RequestValidationError, HTTPException, *DATABASE_ERRORS):
        app.add_exception_handler(error_class, handle_error)
