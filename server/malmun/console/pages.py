"""Rendering, the cookie and CSRF protection of the console."""

import hmac
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import Form, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from malmun.accounts.models import PERMANENT_SUSPENSION_END
from malmun.console.accounts import SESSION_LIFETIME
from malmun.core.digests import compute_digest
from malmun.core.settings import Settings

CONSOLE_PATH = "/console"
STATIC_DIRECTORY = Path(__file__).parent / "static"
# Before sign-in it holds a random value, which binds the sign-in form's CSRF token.
COOKIE_NAME = "malmun_console"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

FormText = Annotated[str, Form()]


def format_time(instant: datetime) -> str:
    instant = instant.astimezone(UTC)
    return f"{instant.day} {instant:%b %Y, %H:%M} UTC"


templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters["format_time"] = format_time
templates.globals["PERMANENT_SUSPENSION_END"] = PERMANENT_SUSPENSION_END


def get_token(request: Request) -> str:
    return request.cookies.get(COOKIE_NAME, "")


def set_token(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=CONSOLE_PATH,
        secure=settings.is_cookie_secure,
        httponly=True,
        samesite="lax",
    )


def build_csrf_token(settings: Settings, token: str) -> str:
    return compute_digest(settings, "csrf", token)


def is_csrf_token_valid(settings: Settings, token: str, csrf_token: str) -> bool:
    expected = build_csrf_token(settings, token)
    return bool(token) and hmac.compare_digest(csrf_token.encode(), expected.encode())


def render_page(name: str, status_code: int = HTTPStatus.OK, /, **context: object) -> HTMLResponse:
    return HTMLResponse(templates.get_template(name).render(context), status_code, SECURITY_HEADERS)


def redirect_to(path: str) -> RedirectResponse:
    return RedirectResponse(CONSOLE_PATH + path, HTTPStatus.SEE_OTHER, SECURITY_HEADERS)
