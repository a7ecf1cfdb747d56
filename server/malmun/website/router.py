"""The public pages that the stores link to: the legal texts and account deletion."""

import secrets
from http import HTTPStatus
from typing import Annotated, get_args

from fastapi import APIRouter, Depends, Header, Request, Response
from pydantic import ValidationError

from malmun.accounts.errors import WrongCredentialsError
from malmun.accounts.schemas import LoginRequest
from malmun.accounts.service import verify_credentials
from malmun.console import pages
from malmun.console.pages import FormText
from malmun.core.dependencies import AppServices, AppSettings, ClientAddress, Database
from malmun.core.rate_limits import RateLimitedError
from malmun.core.settings import Settings
from malmun.core.vocabulary import Language
from malmun.legal.schemas import DocumentName
from malmun.legal.service import build_document, load_template
from malmun.privacy.deletion import delete_account
from malmun.website.texts import load_texts

DELETION_PATH = "/delete-account"
# Holds a random value, which binds the form's CSRF token to this browser.
COOKIE_NAME = "malmun_deletion"
DOCUMENT_NAMES: tuple[DocumentName, ...] = get_args(DocumentName)

router = APIRouter(include_in_schema=False)


async def get_language(lang: str = "", accept_language: Annotated[str, Header()] = "") -> Language:
    return "ko" if (lang or accept_language).lower().startswith("ko") else "en"


PageLanguage = Annotated[Language, Depends(get_language)]


def render_page(
    name: str,
    settings: Settings,
    language: Language,
    status_code: int = HTTPStatus.OK,
    **context: object,
) -> Response:
    return pages.render_page(
        f"website/{name}",
        status_code,
        language=language,
        texts=load_texts(language),
        titles={each: load_template(each, language).title for each in DOCUMENT_NAMES},
        operator_name=settings.operator_name,
        support_email=settings.support_email,
        **context,
    )


@router.get("/policies/{name:path}")
async def show_document(name: str, settings: AppSettings, language: PageLanguage) -> Response:
    if name not in DOCUMENT_NAMES:
        return render_page("not_found.html", settings, language, HTTPStatus.NOT_FOUND)
    document = build_document(settings, name, language)
    return render_page("document.html", settings, language, document=document)


@router.get(DELETION_PATH)
async def show_deletion_form(
    request: Request, settings: AppSettings, language: PageLanguage
) -> Response:
    return render_form(request, settings, language, HTTPStatus.OK)


def render_form(
    request: Request, settings: Settings, language: Language, status_code: int, **context: object
) -> Response:
    token = request.cookies.get(COOKIE_NAME) or secrets.token_urlsafe()
    context["csrf_token"] = pages.build_csrf_token(settings, token)
    response = render_page("delete_account.html", settings, language, status_code, **context)
    response.set_cookie(
        COOKIE_NAME, token, path=DELETION_PATH, secure=settings.is_cookie_secure, httponly=True
    )
    return response


@router.post(DELETION_PATH)
async def submit_deletion_form(
    request: Request,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
    language: PageLanguage,
    email: FormText = "",
    password: FormText = "",
    confirmation: FormText = "",
    csrf_token: FormText = "",
) -> Response:
    def render_problem(status_code: int, problem: str, minutes: int = 0) -> Response:
        message = load_texts(language).problems[problem].format(minutes=minutes)
        return render_form(request, settings, language, status_code, email=email, problem=message)

    if not pages.is_csrf_token_valid(settings, request.cookies.get(COOKIE_NAME, ""), csrf_token):
        return render_problem(HTTPStatus.FORBIDDEN, "csrf")
    if not confirmation:
        return render_problem(HTTPStatus.UNPROCESSABLE_ENTITY, "confirmation")
    now = services.clock.get_time()
    try:
        login = LoginRequest(email=email, password=password)
        user, _ = await verify_credentials(database, settings, login, client_address, now)
    except (ValidationError, WrongCredentialsError):
        return render_problem(HTTPStatus.UNAUTHORIZED, "credentials")
    except RateLimitedError as error:
        return render_problem(error.status_code, "limit", error.retry_after_minutes)
    await delete_account(database, settings, services.file_store, user.id, now)
    return render_page("deleted.html", settings, language)
