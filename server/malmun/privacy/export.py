"""A user's records and kept audio as one ZIP archive."""

import asyncio
from collections.abc import Iterator
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from sqlalchemy import Table, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.core.rate_limits import RateLimit
from malmun.core.vocabulary import LocalizedText
from malmun.integrations.file_store import FileStore, StorageUnavailableError
from malmun.missions.kept_audio import get_media_type, read_recording, select_recordings
from malmun.missions.models import Evidence
from malmun.privacy.tables import build_owner_filter, list_exported_columns, list_exported_tables

EXPORT_LIMIT = RateLimit("export", timedelta(hours=1), max_per_account=5, max_per_address=50)
BATCH_ROW_COUNT = 1000
CHUNK_BYTE_COUNT = 256 * 1024
AUDIO_EXTENSIONS = {"audio/wav": "wav", "audio/webm": "webm", "audio/mp4": "m4a"}
README = LocalizedText(
    en=(
        "Your Malmun data\n\n"
        "records/ has one JSON file for each kind of record. users.json is your profile,\n"
        "answers.json is what you said and typed, and review_items.json is what you saved.\n"
        "audio/ has the mission recordings that you kept, named by their id in\n"
        "mission_evidence.json.\n\n"
        "Passwords, sign-in keys, answer keys and other people’s details are left out.\n"
    ),
    ko=(
        "나의 말문 데이터\n\n"
        "records/ 폴더에는 기록 종류별 JSON 파일이 있어요. users.json은 프로필,\n"
        "answers.json은 말하거나 입력한 답변, review_items.json은 저장한 표현이에요.\n"
        "audio/ 폴더에는 보관한 미션 녹음이 있어요. 파일 이름은 mission_evidence.json의 id예요.\n\n"
        "비밀번호, 로그인 키, 정답, 다른 사람의 정보는 들어 있지 않아요.\n"
    ),
)


async def create_archive(database: AsyncSession, caller: Caller, store: FileStore) -> IO[bytes]:
    """Returns an unlinked temporary file, so a slow download holds no database connection."""
    await enforce_caller_limit(database, EXPORT_LIMIT, caller)
    # One snapshot for all tables.
    await database.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    try:
        return await write_archive(database, caller, store)
    except OSError as error:
        raise StorageUnavailableError(f"cannot write the archive: {error.strerror}") from error


async def write_archive(database: AsyncSession, caller: Caller, store: FileStore) -> IO[bytes]:
    file = TemporaryFile()  # noqa: SIM115
    try:
        with ZipFile(file, "w", ZIP_DEFLATED) as archive:
            archive.writestr("README.txt", README.get_text(caller.user.ui_lang))
            for table in list_exported_tables():
                await write_table(database, archive, table, caller.user.id)
            await write_recordings(database, archive, caller, store)
    except BaseException:
        file.close()
        raise
    return file


async def write_table(
    database: AsyncSession, archive: ZipFile, table: Table, user_id: UUID
) -> None:
    """PostgreSQL renders the JSON, and a server-side cursor holds the rows."""
    columns = [column.label(to_camel(column.name)) for column in list_exported_columns(table)]
    records = select(*columns).where(build_owner_filter(table, user_id)).subquery()
    lines = await database.stream_scalars(
        select(cast(func.row_to_json(records.table_valued()), Text))
    )
    with archive.open(f"records/{table.name}.json", "w") as entry:
        entry.write(b"[")
        separator = "\n"
        async for batch in lines.partitions(BATCH_ROW_COUNT):
            await asyncio.to_thread(entry.write, (separator + ",\n".join(batch)).encode())
            separator = ",\n"
        entry.write(b"\n]\n")


async def write_recordings(
    database: AsyncSession, archive: ZipFile, caller: Caller, store: FileStore
) -> None:
    for evidence in await database.scalars(select_recordings(caller).where(Evidence.keep_audio)):
        if audio := await read_recording(store, evidence):
            name = f"audio/{evidence.id}.{AUDIO_EXTENSIONS[get_media_type(audio)]}"
            await asyncio.to_thread(archive.writestr, name, audio)


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    """Reads `file` from its start, and closes it."""
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTE_COUNT):
            yield chunk
