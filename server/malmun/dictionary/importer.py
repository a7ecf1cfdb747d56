"""Loads krdict export files into `imported_entries`."""

from collections.abc import Callable, Iterable
from itertools import chain
from pathlib import Path
from typing import cast

import psycopg

from malmun.core.database import open_connection
from malmun.dictionary.krdict import read_entries
from malmun.dictionary.krdict_rows import EntryRow, build_english_rows, build_korean_rows

COLUMNS = ", ".join(EntryRow._fields)
# COPY cannot update existing rows, so it fills a temporary table that is then merged.
CREATE_STAGING_TABLE = "CREATE TEMPORARY TABLE staged_entries (LIKE imported_entries)"
COPY_TO_STAGING_TABLE = f"COPY staged_entries ({COLUMNS}) FROM STDIN"
MERGE_STAGING_TABLE = f"""
    INSERT INTO imported_entries ({COLUMNS})
    SELECT DISTINCT ON (lang, lookup_key, source_key) {COLUMNS}
    FROM staged_entries
    ORDER BY lang, lookup_key, source_key, rank, gloss
    ON CONFLICT (lang, lookup_key, source_key) DO UPDATE
    SET headword = excluded.headword, gloss = excluded.gloss,
        example = excluded.example, rank = excluded.rank
"""


def import_files(
    database_url: str,
    paths: Iterable[Path],
    report_progress: Callable[[int], None],
    should_replace: bool = False,
) -> int:
    """Adds or updates the entries of `paths` in one transaction, and returns how many were read.

    `should_replace` also deletes the imported entries that `paths` lack.
    """
    entry_count = 0
    with open_connection(database_url) as connection, connection.begin():
        connection.exec_driver_sql(CREATE_STAGING_TABLE)
        driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
        with driver_connection.cursor() as cursor, cursor.copy(COPY_TO_STAGING_TABLE) as copy:
            for entry in chain.from_iterable(read_entries(path, report_progress) for path in paths):
                entry_count += 1
                for row in chain(build_korean_rows(entry), build_english_rows(entry)):
                    copy.write_row(row)
        if should_replace:
            connection.exec_driver_sql("DELETE FROM imported_entries")
        connection.exec_driver_sql(MERGE_STAGING_TABLE)
    return entry_count
