from datetime import timedelta

import pytest
from alembic import command

from malmun.core.migrations import create_alembic_config
from tests.support.console import MODERATOR_EMAIL
from tests.support.export import download_files, read_records
from tests.support.missions import grant_premium


@pytest.fixture
async def lift_form(console, report):
    """`second` is suspended permanently."""
    await console.decide_report("suspendPermanently")
    return await console.get_report_form("/history")


async def count_lift_forms(console):
    return len((await console.get_page("/history")).xpath("//tbody//form"))


async def test_a_lifted_learner_can_queue_again(console, lift_form, second, connection):
    grant_premium(connection)
    await second.socket.expect_event("ended")

    await console.submit_form(lift_form)

    assert (await second.join_queue())["type"] == "queued"


async def test_the_history_keeps_the_decision_and_names_who_lifted_it(console, lift_form):
    await console.submit_form(lift_form)

    [row] = await console.list_rows("/history")
    assert "Suspended permanently, then lifted" in row
    assert f"Lifted by {MODERATOR_EMAIL}" in row


async def test_a_later_report_shows_the_suspension_as_lifted(console, lift_form, first):
    await console.submit_form(lift_form)

    await first.post_control("/reports", reason="other")

    [row] = await console.list_rows()
    assert "Suspended permanently, then lifted" in row


async def test_the_suspension_of_another_report_remains(console, report, first, second):
    await console.decide_report("suspend7Days")
    expected_suspension = await second.get_suspension()
    await first.post_control("/reports", reason="other")
    await console.decide_report("suspendPermanently")

    await console.submit_form(await console.get_report_form("/history"))

    assert await second.get_suspension() == expected_suspension


async def test_only_the_first_of_two_lifts_applies(console, lift_form):
    responses = [await console.submit_form(lift_form) for _ in range(2)]

    pages = [await console.client.get(each.headers["location"]) for each in responses]

    assert "Suspension lifted" in pages[0].text
    assert "already over" in pages[1].text


async def test_a_lift_without_the_csrf_token_changes_nothing(console, lift_form, second):
    response = await console.submit_form(lift_form, csrf_token="forged")

    assert (response.status_code, await second.get_suspension()) == (403, {"until": None})


@pytest.mark.parametrize("decision", ["dismiss", "suspend1Day"])
async def test_a_report_without_a_current_suspension_offers_no_lift(
    console, report, clock, decision
):
    await console.decide_report(decision)
    clock.advance_time(timedelta(days=1))
    await console.sign_in()

    assert await count_lift_forms(console) == 0


async def test_a_deleted_account_offers_no_lift(console, lift_form, second):
    await second.learner.delete_account()

    assert await count_lift_forms(console) == 0


async def test_the_export_of_the_reporter_does_not_reveal_the_lift(console, lift_form, first):
    await console.submit_form(lift_form)

    [record] = read_records(await download_files(first.learner), "reports")

    assert not {"liftedAt", "liftedById"} & record.keys()


async def test_a_suspension_from_before_the_migration_can_be_lifted(
    console, lift_form, second, database_url
):
    config = create_alembic_config(database_url)
    command.downgrade(config, "0009")
    command.upgrade(config, "head")

    await console.submit_form(lift_form)

    assert await second.get_suspension() is None
