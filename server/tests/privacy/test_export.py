import pytest
from sqlalchemy import func, select, text

from malmun.privacy import export
from malmun.privacy.tables import build_owner_filter, list_exported_tables
from tests.support.export import download_files, read_records
from tests.support.learner import get_error


@pytest.fixture
async def files(active_players, first):
    return await download_files(first.learner)


async def test_every_owned_row_of_every_table_is_exported(files, first, connection):
    user_id = (await first.learner.get("/me"))["id"]

    for table in list_exported_tables():
        query = select(func.count()).select_from(table).where(build_owner_filter(table, user_id))
        assert len(read_records(files, table.name)) == connection.scalar(query), table.name


async def test_only_the_kept_audio_of_the_user_is_exported(files):
    [evidence] = read_records(files, "mission_evidence")

    audio_files = {name: content for name, content in files.items() if name.startswith("audio/")}
    assert audio_files == {f"audio/{evidence['id']}.wav": b"RIFF first"}


async def test_nothing_private_of_the_partner_is_exported(files, second):
    partner = await second.learner.get("/me")
    content = b"".join(files.values()).decode()

    assert "note by first" in content
    assert "line by first" in content
    for private_text in (partner["id"], partner["email"], "note by second", "line by second"):
        assert private_text not in content


async def test_no_secret_or_answer_key_is_exported(files, connection):
    secrets = connection.scalars(
        text(
            "SELECT password_hash FROM users UNION SELECT id::text FROM sessions "
            "UNION SELECT seed::text FROM placement_checks "
            "UNION SELECT email_digest FROM password_resets "
            "UNION SELECT content->>'explanation' FROM mission_sessions"
        )
    ).all()
    content = b"".join(files.values()).decode()

    assert len(secrets) == 9
    assert [secret for secret in secrets if secret in content] == []


async def test_text_survives_across_batches(learner, monkeypatch):
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 2)
    phrases = ['say "hi"', "back\\slash", "줄\n바꿈", "=1+1", "🙂 smile"]
    for phrase in phrases:
        await learner.post("/review", front="meaning", back=phrase)

    records = read_records(await download_files(learner), "review_items")

    assert sorted(record["back"] for record in records) == sorted(phrases)


async def test_a_missing_audio_file_does_not_stop_the_export(active_players, first, file_store):
    file_store.files.clear()

    assert len(read_records(await download_files(first.learner), "mission_evidence")) == 1


async def test_the_sixth_export_in_an_hour_is_refused(learner):
    for _ in range(5):
        await download_files(learner)

    assert get_error(await learner.request("GET", "/me/export")) == (429, "rate_limited")
