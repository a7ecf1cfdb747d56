"""The routes of the API, independent of settings and services."""

import json

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.types import Lifespan

from malmun.accounts.router import router as accounts_router
from malmun.billing.router import router as billing_router
from malmun.catalog.router import router as catalog_router
from malmun.chat.event_handlers import event_router as chat_event_router
from malmun.chat.router import router as chat_router
from malmun.console.pages import CONSOLE_PATH, STATIC_DIRECTORY
from malmun.console.router import router as console_router
from malmun.core.health import router as health_router
from malmun.core.schemas import ErrorResponse
from malmun.curriculum.router import router as curriculum_router
from malmun.dictionary.router import router as dictionary_router
from malmun.home.router import router as home_router
from malmun.legal.router import router as legal_router
from malmun.missions.event_handlers import event_router as missions_event_router
from malmun.missions.router import router as missions_router
from malmun.moderation.router import router as moderation_router
from malmun.placement.router import router as placement_router
from malmun.practice.router import router as practice_router
from malmun.privacy.router import router as privacy_router
from malmun.progress.router import router as progress_router
from malmun.realtime.registry import build_event_schemas, combine_routers
from malmun.realtime.router import router as realtime_router
from malmun.review.router import router as review_router
from malmun.website.router import router as website_router

ROUTERS = (
    health_router,
    home_router,
    accounts_router,
    privacy_router,
    legal_router,
    placement_router,
    curriculum_router,
    catalog_router,
    practice_router,
    dictionary_router,
    review_router,
    progress_router,
    missions_router,
    chat_router,
    moderation_router,
    billing_router,
    realtime_router,
    console_router,
    website_router,
)
EVENT_ROUTERS = (missions_event_router, chat_event_router)
EVENT_ROUTER = combine_routers(EVENT_ROUTERS)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Malmun",
        lifespan=lifespan,
        # The schema is published as the file openapi.json.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    api.mount(f"{CONSOLE_PATH}/static", StaticFiles(directory=STATIC_DIRECTORY))
    return api


def render_openapi() -> str:
    document = create_api().openapi()
    components = document["components"]
    components["schemas"] = build_event_schemas(EVENT_ROUTER) | components["schemas"]
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"
