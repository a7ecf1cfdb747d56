"""The route that load balancers and the app's connection check call."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from malmun.core.dependencies import Database
from malmun.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


# NetInfo probes with HEAD by default.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(database: Database) -> Health:
    """503 while PostgreSQL is unreachable."""
    await database.execute(select(1))
    return Health(status="ok")
