"""Alembic, as entry points and tests use it."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from malmun.core.database import open_connection
from malmun.core.settings import StartupError

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def check_database(database_url: str) -> None:
    """Raises StartupError if the database is unreachable or not at the latest migration."""
    with open_connection(database_url) as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    head = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    if revision != head:
        raise StartupError(
            f"The database is at migration {revision}, and this server needs {head}. "
            "Run `alembic upgrade head` from server/."
        )
