import asyncio
import os
from contextlib import contextmanager
from uuid import uuid4

from dev.databases import create_database_if_absent, drop_database, replace_database_name
from malmun.core.migrations import migrate_database
from malmun.core.settings import DatabaseSettings
from malmun.curriculum.sync import sync_content_directory


def create_unique_database_url():
    server_url = os.environ.get("DATABASE_URL") or "postgresql:///postgres"
    return replace_database_name(server_url, f"malmun_test_{uuid4().hex}")


@contextmanager
def create_template_database(content_directory):
    """Yields the URL of a database built by the migrations, with `content_directory` synced."""
    url = create_unique_database_url()
    create_database_if_absent(url)
    try:
        migrate_database(url)
        asyncio.run(sync_content_directory(DatabaseSettings(database_url=url), content_directory))
        yield url
    finally:
        drop_database(url)
