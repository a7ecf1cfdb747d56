"""Alembic's entry point."""

import sys
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from malmun.core.database import open_connection
from malmun.core.models import TypedJson
from malmun.core.settings import DatabaseSettings, StartupError, load_settings
from malmun.tables import metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Writes TypedJson as plain JSONB, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, TypedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    with open_connection(database_url) as connection:
        context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


try:
    run_migrations()
except StartupError as error:
    sys.exit(str(error))
