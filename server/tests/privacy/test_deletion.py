from unittest.mock import patch

import pytest
from sqlalchemy import Text, cast, select, text

from malmun.privacy.tables import list_exported_tables
from malmun.realtime.events import CloseCode
from malmun.tables import metadata
from tests.support.chat import start_chat
from tests.support.learner import get_error, register_learner


def read_rows(connection, table):
    return connection.scalars(select(cast(table.table_valued(), Text))).all()


def find_tables_holding(connection, *values):
    return [
        table.name
        for table in metadata.sorted_tables
        if any(value in row for row in read_rows(connection, table) for value in values)
    ]


async def test_no_table_keeps_the_id_or_the_email(active_players, first, connection):
    profile = await first.learner.delete_account()

    assert find_tables_holding(connection, profile["id"], profile["email"]) == []


async def test_only_reports_remain_when_both_partners_are_deleted(
    active_players, first, second, connection
):
    for player in (first, second):
        await player.learner.delete_account()

    names = [table.name for table in list_exported_tables() if read_rows(connection, table)]
    assert names == ["reports"]


async def test_the_partner_keeps_their_records(active_players, first, second):
    await first.learner.delete_account()

    assert (await second.get_session())["evidence"]["status"] == "evaluated"


async def test_every_token_is_revoked(first, add_device):
    other_device = await add_device(first)

    await first.learner.delete_account()

    for player in (first, other_device):
        assert get_error(await player.learner.request("GET", "/me")) == (401, "invalid_token")


async def test_reports_are_anonymised(active_players, first, connection):
    await first.learner.delete_account()

    query = "SELECT reporter_id IS NULL, reported_id IS NULL, note FROM reports ORDER BY note"
    assert connection.execute(text(query)).all() == [
        (False, True, ""),
        (True, False, "note by first"),
    ]


async def test_a_report_after_the_deletion_keeps_no_note(live_call, first, second, connection):
    await first.learner.delete_account()

    await second.post_control("/reports", reason="harassment", note="Her name is Mina.")

    assert connection.scalar(text("SELECT note FROM reports")) == ""


async def test_kept_audio_is_deleted(active_players, first, file_store):
    await first.learner.delete_account()

    assert list(file_store.files.values()) == [b"RIFF second"]


async def test_the_worker_retries_a_failed_file_deletion(
    active_players, first, file_store, advance_time
):
    with patch.object(file_store, "delete_file", side_effect=OSError):
        await first.learner.delete_account()
    assert len(file_store.files) == 2

    await advance_time(seconds=30)

    assert list(file_store.files.values()) == [b"RIFF second"]


async def test_a_call_ends_for_the_partner(live_call, first, second):
    await first.learner.delete_account()

    await second.socket.expect_event("partnerLeft")
    assert (await second.get_session())["state"] == "aborted"


async def test_a_queued_learner_leaves_the_queue(first, second):
    await first.join_queue()

    await first.learner.delete_account()

    assert (await second.join_queue())["type"] == "queued"


async def test_the_socket_of_a_chat_closes_as_revoked(first):
    await start_chat(first.learner, first.socket)

    await first.learner.delete_account()

    assert await first.socket.receive_close_code() == CloseCode.SESSION_REVOKED


async def test_the_same_email_starts_empty(client, learner):
    await learner.complete_loop()
    email = (await learner.delete_account())["email"]

    profile = await (await register_learner(client, email=email)).get("/me")

    assert [profile[name] for name in ("targetLang", "level", "suspendedUntil")] == [None] * 3


@pytest.mark.parametrize(("days", "is_suspended"), [(6, True), (8, False)])
async def test_a_suspension_outlives_the_account_until_it_ends(
    client, learner, connection, advance_time, days, is_suspended
):
    connection.execute(text("UPDATE users SET suspended_until = created_at + interval '7 days'"))
    email = (await learner.delete_account())["email"]
    assert find_tables_holding(connection, email) == []
    await advance_time(days=days)

    profile = await (await register_learner(client, email=email.upper())).get("/me")

    assert (profile["suspendedUntil"] is not None) == is_suspended
