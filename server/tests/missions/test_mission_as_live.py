from datetime import timedelta
from unittest.mock import patch

import pytest
from alembic import command

from malmun.core.migrations import create_alembic_config, migrate_database
from tests.support.learner import get_body
from tests.support.missions import finish_call, start_call


@pytest.fixture
async def attempt(first, second):
    """A loop whose Live step was a mission that now awaits evidence."""
    attempt = await first.learner.reach_live("ask-1")
    await start_call(first, second, attemptId=attempt["id"])
    await finish_call(first, second)
    return attempt


def read_counts(connection):
    can_dos = "SELECT evidence_count, transfer_successes, transfer_tries FROM can_dos"
    loop_count = connection.exec_driver_sql("SELECT sum(loops_completed) FROM daily_logs").scalar()
    return loop_count, connection.exec_driver_sql(can_dos).all()


async def test_only_situations_of_a_skill_with_a_mission_are_mission_capable(learner):
    attempts = [await learner.start_attempt(each) for each in ("ask-1", "order-1")]

    assert [each["situation"]["missionCapable"] for each in attempts] == [True, False]


async def test_the_mission_has_the_skill_of_the_loop(attempt, first):
    assert first.matched_event["session"]["mission"]["skillTag"] == "ask"


async def test_evaluated_evidence_completes_the_loop(attempt, first):
    result = get_body(await first.send_typed_evidence())["evidence"]["result"]

    completed = await first.learner.get_attempt(attempt)
    assert result["isLoopCompleted"]
    assert (completed["step"], completed["missionSessionId"]) == ("done", first.session_id)


async def test_a_pass_adds_evidence_and_no_transfer(attempt, first, connection):
    await first.send_typed_evidence()

    assert read_counts(connection) == (1, [(1, 0, 0)])
    assert (await first.learner.request("GET", "/home")).status_code == 200


async def test_a_fail_completes_the_loop_without_evidence(attempt, first, ai_provider, connection):
    ai_provider.score = 69

    await first.send_typed_evidence()

    assert read_counts(connection) == (1, [])


async def test_a_loop_that_was_finished_meanwhile_counts_once(attempt, first, connection):
    await first.learner.answer_step(attempt, "live")

    await first.send_typed_evidence()

    assert read_counts(connection)[0] == 1


async def test_live_stays_queued_without_a_partner(first, advance_time):
    attempt = await first.learner.reach_live("ask-1")
    await first.join_queue(attemptId=attempt["id"])

    await advance_time(seconds=120)

    assert (await first.learner.get_attempt(attempt))["step"] == "live"


async def test_a_loop_before_live_cannot_queue(first):
    attempt = await first.learner.reach_think("ask-1")

    assert await first.get_queue_error(attemptId=attempt["id"]) == "step_out_of_order"


async def test_another_learner_s_loop_cannot_queue(first, learner):
    attempt = await learner.reach_live("ask-1")

    assert await first.get_queue_error(attemptId=attempt["id"]) == "not_found"


async def test_a_passed_statement_is_listed_as_evidence_of_the_skill(attempt, first):
    evidence = get_body(await first.send_typed_evidence())["evidence"]

    (item,) = (await first.learner.get("/cando/ask/evidence"))["items"]

    assert (item["source"], item["title"]) == ("mission", "Title of ask-mission")
    assert (item["text"], item["score"]) == (evidence["text"], 85)


@pytest.mark.parametrize(("daily_target", "is_reached"), [(1, True), (2, False)])
async def test_the_result_has_the_day_whose_target_the_loop_reached(
    attempt, first, daily_target, is_reached
):
    await first.learner.update_profile(dailyTarget=daily_target)

    result = get_body(await first.send_typed_evidence())["evidence"]["result"]

    assert (result["targetDay"] is not None) is is_reached


async def get_call_day(player):
    """The call is on a Wednesday."""
    return (await player.learner.get("/home"))["week"][2]


async def test_late_evidence_counts_on_the_day_it_was_recorded(attempt, first, clock):
    recorded_at = clock.get_time().isoformat()
    clock.advance_time(timedelta(days=1))

    await first.send_recorded_evidence(recordedAt=recorded_at)

    assert (await get_call_day(first))["loopsCompleted"] == 1


@pytest.mark.parametrize("recorded_at", ["2001-01-01T00:00:00Z", "2099-01-01T00:00:00Z"])
async def test_a_wrong_device_clock_cannot_move_the_loop(attempt, first, recorded_at):
    await first.send_typed_evidence(recordedAt=recorded_at)

    assert (await get_call_day(first))["loopsCompleted"] == 1


async def test_an_evaluation_on_a_later_day_keeps_the_target_of_its_day(
    attempt, first, ai_provider, clock, advance_time
):
    await first.learner.complete_loop("ask-2")
    with patch.object(ai_provider, "score_evidence", side_effect=TimeoutError):
        await first.send_typed_evidence()
    clock.advance_time(timedelta(hours=13))
    await first.learner.update_profile(dailyTarget=5)

    await advance_time()

    day = await get_call_day(first)
    assert (day["loopsCompleted"], day["dailyTarget"]) == (2, 3)


async def test_the_migration_dates_stored_evidence_at_its_submission(
    attempt, first, database_url, connection
):
    await first.send_typed_evidence()
    command.downgrade(create_alembic_config(database_url), "0011")

    migrate_database(database_url)

    query = "SELECT answered_at = submitted_at FROM mission_evidence"
    assert connection.exec_driver_sql(query).scalar()
