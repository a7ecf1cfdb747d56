"""The moderator console's pages. See docs/moderation.md."""

import secrets
from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import AwareDatetime, ValidationError

from malmun.accounts.errors import InvalidTokenError, WrongCredentialsError
from malmun.accounts.schemas import LoginRequest
from malmun.console import accounts, pages
from malmun.console.pages import FormText
from malmun.core.dependencies import AppServices, AppSettings, ClientAddress, Database
from malmun.core.errors import InvalidRequestError, NotFoundError
from malmun.core.rate_limits import RateLimitedError
from malmun.core.settings import Settings
from malmun.moderation import decisions, report_queue
from malmun.moderation.models import AiDecision, Moderator, PartnerDecision

Outcome = Literal[PartnerDecision, AiDecision, "alreadyDecided"]
LiftOutcome = Literal["lifted", "alreadyOver"]


class CsrfError(Exception):
    pass


class ConsoleRoute(APIRoute):
    """Answers a refused request with a page, where the API answers with JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except InvalidTokenError:
                return pages.redirect_to("/sign-in")
            except CsrfError:
                return pages.render_page("error.html", HTTPStatus.FORBIDDEN, problem="csrf")
            except NotFoundError:
                return pages.render_page("error.html", HTTPStatus.NOT_FOUND, problem="notFound")
            except (InvalidRequestError, RequestValidationError):
                return pages.render_page("error.html", HTTPStatus.BAD_REQUEST, problem="invalid")

        return handle_page_request


@dataclass(frozen=True)
class Visit:
    moderator: Moderator
    csrf_token: str
    now: datetime


async def get_visit(
    request: Request, database: Database, settings: AppSettings, services: AppServices
) -> Visit:
    token, now = pages.get_token(request), services.clock.get_time()
    moderator = await accounts.find_moderator(database, token, now)
    if moderator is None:
        raise InvalidTokenError("the console cookie names no session")
    return Visit(moderator, pages.build_csrf_token(settings, token), now)


CurrentVisit = Annotated[Visit, Depends(get_visit)]


async def get_form_visit(
    request: Request, visit: CurrentVisit, settings: AppSettings, csrf_token: FormText = ""
) -> Visit:
    if not pages.is_csrf_token_valid(settings, pages.get_token(request), csrf_token):
        raise CsrfError
    return visit


FormVisit = Annotated[Visit, Depends(get_form_visit)]

router = APIRouter(prefix=pages.CONSOLE_PATH, route_class=ConsoleRoute, include_in_schema=False)


def render_sign_in(
    request: Request, settings: Settings, status_code: int = HTTPStatus.OK, **context: object
) -> Response:
    token = pages.get_token(request) or secrets.token_urlsafe()
    context["csrf_token"] = pages.build_csrf_token(settings, token)
    response = pages.render_page("sign_in.html", status_code, **context)
    pages.set_token(response, settings, token)
    return response


@router.get("/sign-in")
async def show_sign_in(request: Request, settings: AppSettings) -> Response:
    return render_sign_in(request, settings)


@router.post("/sign-in")
async def sign_in(
    request: Request,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
    email: FormText = "",
    password: FormText = "",
    csrf_token: FormText = "",
) -> Response:
    if not pages.is_csrf_token_valid(settings, pages.get_token(request), csrf_token):
        return render_sign_in(request, settings, HTTPStatus.FORBIDDEN, email=email, problem="csrf")
    try:
        login = LoginRequest(email=email, password=password)
        now = services.clock.get_time()
        token = await accounts.sign_in(database, settings, login, client_address, now)
    except (ValidationError, WrongCredentialsError):
        status = HTTPStatus.UNAUTHORIZED
        return render_sign_in(request, settings, status, email=email, problem="credentials")
    except RateLimitedError as error:
        minutes = error.retry_after_minutes
        return render_sign_in(
            request, settings, error.status_code, email=email, problem="limit", minutes=minutes
        )
    response = pages.redirect_to("")
    pages.set_token(response, settings, token)
    return response


@router.post("/sign-out")
async def sign_out(request: Request, visit: FormVisit, database: Database) -> Response:
    await accounts.sign_out(database, pages.get_token(request))
    response = pages.redirect_to("/sign-in")
    response.delete_cookie(pages.COOKIE_NAME, pages.CONSOLE_PATH)
    return response


async def render_tab(name: str, visit: Visit, database: Database, **context: object) -> Response:
    counts = await report_queue.count_open_reports(database)
    return pages.render_page(name, visit=visit, counts=counts, **context)


@router.get("")
async def show_reports(
    visit: CurrentVisit, database: Database, outcome: Outcome | None = None
) -> Response:
    entries = await report_queue.list_open_reports(database)
    return await render_tab("reports.html", visit, database, entries=entries, outcome=outcome)


@router.get("/ai-reports")
async def show_ai_reports(
    visit: CurrentVisit, database: Database, outcome: Outcome | None = None
) -> Response:
    reports = await report_queue.list_open_ai_reports(database)
    return await render_tab("ai_reports.html", visit, database, reports=reports, outcome=outcome)


@router.get("/history")
async def show_history(
    visit: CurrentVisit,
    database: Database,
    before: AwareDatetime | None = None,
    outcome: LiftOutcome | None = None,
) -> Response:
    history = await report_queue.list_history(database, before)
    return await render_tab("history.html", visit, database, history=history, outcome=outcome)


@router.post("/reports/{report_id}")
async def decide_report(
    report_id: UUID,
    decision: Annotated[PartnerDecision, Form()],
    visit: FormVisit,
    database: Database,
) -> Response:
    is_applied = await decisions.decide_report(
        database, visit.moderator, report_id, decision, visit.now
    )
    return pages.redirect_to(f"?outcome={decision if is_applied else 'alreadyDecided'}")


@router.post("/reports/{report_id}/lift")
async def lift_suspension(report_id: UUID, visit: FormVisit, database: Database) -> Response:
    is_lifted = await decisions.lift_suspension(database, visit.moderator, report_id, visit.now)
    return redirect_after_lift(is_lifted)


@router.post("/inherited-suspensions/{user_id}/lift")
async def lift_inherited_suspension(
    user_id: UUID, visit: FormVisit, database: Database, settings: AppSettings
) -> Response:
    is_lifted = await decisions.lift_inherited_suspension(
        database, settings, visit.moderator, user_id, visit.now
    )
    return redirect_after_lift(is_lifted)


def redirect_after_lift(is_lifted: bool) -> Response:
    return pages.redirect_to(f"/history?outcome={'lifted' if is_lifted else 'alreadyOver'}")


@router.post("/ai-reports/{report_id}")
async def decide_ai_report(
    report_id: UUID, decision: Annotated[AiDecision, Form()], visit: FormVisit, database: Database
) -> Response:
    is_applied = await decisions.decide_ai_report(
        database, visit.moderator, report_id, decision, visit.now
    )
    return pages.redirect_to(f"/ai-reports?outcome={decision if is_applied else 'alreadyDecided'}")
