from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import func, inspect, select, text

from malmun.__main__ import OPENAPI_PATH
from malmun.api import render_openapi
from malmun.core.migrations import create_alembic_config
from malmun.tables import metadata
from tests.support.feedback import get_say_items

USER_TABLES = [
    table
    for table in metadata.sorted_tables
    if any(key.column.table.name == "users" for key in table.foreign_keys)
]


def count_rows(connection):
    return {
        table.name: connection.scalar(select(func.count()).select_from(table))
        for table in USER_TABLES
    }


def test_the_migrations_match_the_models(connection):
    assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_the_migrations_can_be_reverted(database_url, connection):
    command.downgrade(create_alembic_config(database_url), "base")

    assert inspect(connection).get_table_names() == ["alembic_version"]


def test_the_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


async def test_deleting_a_user_deletes_all_of_their_rows(learner, connection):
    item = get_say_items(await learner.complete_loop())[0]
    await learner.request("POST", f"/feedback/{item['id']}/report", json={"reason": "wrong"})
    assert count_rows(connection)["ai_reports"] == 1

    connection.execute(text("DELETE FROM users"))

    assert not any(count_rows(connection).values())
