"""Holds every table of the metadata to the rules of export and deletion."""

import re

import pytest

from malmun.privacy.tables import (
    MISSION_SESSIONS,
    UNOWNED_TABLES,
    get_owner_column,
    list_exported_columns,
    list_exported_tables,
)
from malmun.tables import metadata

SECRET_COLUMN_PATTERN = re.compile("hash|digest|secret|token|seed|receipt|connection_id|device_id")
ANONYMISED_COLUMNS = {"reports.reporter_id", "reports.reported_id"}
OWNED_TABLE_NAMES = {table.name for table in list_exported_tables()} - {"users", MISSION_SESSIONS}


def list_user_keys(table):
    return [key for key in table.foreign_keys if key.column.table.name == "users"]


@pytest.mark.parametrize("name", sorted(OWNED_TABLE_NAMES))
def test_an_owned_table_names_its_owner_by_a_foreign_key(name):
    table = metadata.tables[name]

    assert get_owner_column(table).references(metadata.tables["users"].c.id)


@pytest.mark.parametrize("name", sorted(UNOWNED_TABLES))
def test_an_unowned_table_references_no_owned_table(name):
    referenced_names = {key.column.table.name for key in metadata.tables[name].foreign_keys}

    assert referenced_names <= UNOWNED_TABLES


@pytest.mark.parametrize("name", metadata.tables)
def test_a_reference_to_a_user_is_deleted_or_anonymised(name):
    keys = list_user_keys(metadata.tables[name])

    assert [key.ondelete for key in keys] == [
        "SET NULL" if str(key.parent) in ANONYMISED_COLUMNS else "CASCADE" for key in keys
    ]


def test_no_exported_column_is_named_like_a_secret():
    columns = [each for table in list_exported_tables() for each in list_exported_columns(table)]

    assert [str(each) for each in columns if SECRET_COLUMN_PATTERN.search(each.name)] == []
