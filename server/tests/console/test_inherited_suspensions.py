from datetime import timedelta

import pytest
from alembic import command

from malmun.core.migrations import create_alembic_config
from tests.support.console import MODERATOR_EMAIL
from tests.support.learner import register_learner


async def register_again(learner):
    email = (await learner.delete_account())["email"]
    return await register_learner(learner.client, email=email)


async def is_suspended(learner):
    return (await learner.get("/me"))["suspendedUntil"] is not None


@pytest.fixture
async def new_learner(console, report, second, clock):
    """`second` is suspended for 7 days, deletes the account and registers again."""
    await console.decide_report("suspend7Days")
    clock.advance_time(timedelta(minutes=1))
    return await register_again(second.learner)


@pytest.fixture
async def lift_form(console, new_learner):
    return await console.get_report_form("/history")


async def test_the_history_lists_the_new_account_apart_from_the_report(console, new_learner):
    email = (await new_learner.get("/me"))["email"]

    inherited_row, report_row = await console.list_rows("/history")

    assert email in inherited_row
    assert "Suspended until" in inherited_row
    assert "Deleted account" in report_row


async def test_a_lift_ends_the_suspension(console, lift_form, new_learner):
    await console.submit_form(lift_form)

    assert not await is_suspended(new_learner)


async def test_the_history_names_who_lifted_it(console, lift_form):
    await console.submit_form(lift_form)

    row, _ = await console.list_rows("/history")
    assert f"then lifted Lifted by {MODERATOR_EMAIL}" in row
    assert "Lift suspension" not in row


async def test_a_lifted_suspension_is_not_inherited_again(console, lift_form, new_learner):
    await console.submit_form(lift_form)

    assert not await is_suspended(await register_again(new_learner))


async def test_a_lift_after_the_account_is_deleted_changes_nothing(console, lift_form, new_learner):
    latest_learner = await register_again(new_learner)

    await console.submit_form(lift_form)

    assert await is_suspended(latest_learner)


async def test_only_the_first_of_two_lifts_applies(console, lift_form):
    responses = [await console.submit_form(lift_form) for _ in range(2)]

    outcomes = [response.headers["location"].partition("=")[2] for response in responses]
    assert outcomes == ["lifted", "alreadyOver"]


async def test_a_lift_without_the_csrf_token_changes_nothing(console, lift_form, new_learner):
    response = await console.submit_form(lift_form, csrf_token="forged")

    assert (response.status_code, await is_suspended(new_learner)) == (403, True)


async def test_an_expired_suspension_offers_no_lift(console, new_learner, clock):
    clock.advance_time(timedelta(days=7))
    await console.sign_in()

    row, _ = await console.list_rows("/history")

    assert "Lift suspension" not in row


async def test_one_inherited_before_the_migration_can_be_lifted(console, new_learner, database_url):
    config = create_alembic_config(database_url)
    command.downgrade(config, "0010")
    command.upgrade(config, "head")

    await console.submit_form(await console.get_report_form("/history"))

    assert not await is_suspended(new_learner)
