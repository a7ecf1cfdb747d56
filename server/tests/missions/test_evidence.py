import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, patch
from uuid import uuid4

import pytest

from malmun.ai.errors import FeedbackUnavailableError, NoSpeechError
from malmun.integrations.file_store import StorageUnavailableError
from tests.support.learner import get_body, get_error
from tests.support.missions import run_jobs

pytestmark = pytest.mark.usefixtures("finished_call")

OUTAGE = FeedbackUnavailableError("scripted failure")


async def get_evidence(player):
    return (await player.get_session())["evidence"]


async def test_the_result_reveals_the_solution_and_the_partner_s_facts(first, second):
    result = get_body(await first.send_typed_evidence())["evidence"]["result"]

    assert (result["evalScore"], result["isPassed"]) == (85, True)
    assert result["solution"]["option"] == "Park Lodge"
    partner_role = second.matched_event["session"]["role"]
    assert result["solution"]["partnerInfo"] == partner_role["privateInfo"]


async def test_the_partner_s_evaluation_reveals_nothing(first, second):
    await first.send_typed_evidence()

    assert await get_evidence(second) is None


async def test_the_session_is_evaluated_when_both_statements_are(first, second):
    states = [get_body(await each.send_typed_evidence())["state"] for each in (first, second)]

    assert states == ["ended", "evaluated"]


async def test_the_lobby_points_to_the_call_until_its_evidence_is_submitted(first):
    before = await first.learner.get("/missions")
    await first.send_typed_evidence()
    after = await first.learner.get("/missions")

    assert before["evidenceDueSessionId"] == first.session_id
    assert after["evidenceDueSessionId"] is None


async def test_a_statement_over_500_characters_is_refused(first):
    assert get_error(await first.send_typed_evidence("a" * 501)) == (422, "invalid_request")


async def test_evaluated_evidence_cannot_be_replaced(first):
    await first.send_typed_evidence()

    assert get_error(await first.send_typed_evidence()) == (409, "evidence_not_due")


async def test_simultaneous_repeats_store_one_recording(first, file_store):
    fields = {"id": str(uuid4()), "keepAudio": "true"}

    responses = await asyncio.gather(*(first.send_recorded_evidence(**fields) for _ in range(3)))

    assert len({get_body(response)["evidence"]["id"] for response in responses}) == 1
    assert len(file_store.files) == 1


async def test_audio_is_deleted_right_after_evaluation_by_default(first, file_store):
    evidence = get_body(await first.send_recorded_evidence())["evidence"]

    assert (evidence["status"], evidence["audioPath"]) == ("evaluated", None)
    assert file_store.files == {}


async def test_kept_audio_is_listed_and_played_days_later(first, advance_time):
    await first.send_recorded_evidence(b"RIFF kept", keepAudio="true")
    await advance_time(days=2)

    [item] = (await first.learner.get("/missions/audio"))["items"]
    response = await first.learner.request("GET", item["audioPath"])

    assert (response.content, response.headers["content-type"]) == (b"RIFF kept", "audio/wav")


async def test_deleting_kept_audio_removes_the_file_and_keeps_the_result(first, file_store):
    evidence = get_body(await first.send_recorded_evidence(keepAudio="true"))["evidence"]

    await first.learner.request("DELETE", evidence["audioPath"])

    assert file_store.files == {}
    assert (await get_evidence(first))["result"] == evidence["result"]


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_the_partner_cannot_reach_kept_audio(first, second, method):
    evidence = get_body(await first.send_recorded_evidence(keepAudio="true"))["evidence"]

    response = await second.learner.request(method, evidence["audioPath"])

    assert get_error(response) == (404, "not_found")


async def test_a_silent_recording_stores_nothing(first, ai_provider, file_store):
    ai_provider.error = NoSpeechError("silence")

    response = await first.send_recorded_evidence(keepAudio="true")

    assert get_error(response) == (422, "no_speech")
    assert (await get_evidence(first), file_store.files) == (None, {})


async def test_a_full_disk_is_a_clear_error_and_stores_no_evidence(first, file_store):
    file_store.save_file = AsyncMock(side_effect=StorageUnavailableError("disk is full"))

    assert get_error(await first.send_recorded_evidence()) == (507, "storage_unavailable")
    assert await get_evidence(first) is None


async def test_the_worker_retries_a_failed_evaluation(first, ai_provider, file_store, advance_time):
    ai_provider.error = OUTAGE
    pending = get_body(await first.send_recorded_evidence())["evidence"]
    ai_provider.error = None

    await advance_time(minutes=1)

    assert (pending["status"], pending["result"]) == ("pending", None)
    assert (await get_evidence(first))["status"] == "evaluated"
    assert file_store.files == {}


async def test_two_workers_evaluate_evidence_once(app, other_app, first, ai_provider, clock):
    ai_provider.error = OUTAGE
    await first.send_typed_evidence()
    ai_provider.error, ai_provider.delay_seconds = None, 0.1
    ai_provider.score_evidence = AsyncMock(wraps=ai_provider.score_evidence)
    clock.advance_time(timedelta(minutes=1))

    await asyncio.gather(run_jobs(app), run_jobs(other_app))

    ai_provider.score_evidence.assert_awaited_once()


async def test_the_worker_retries_a_failed_deletion(first, file_store, advance_time):
    with patch.object(file_store, "delete_file", side_effect=OSError):
        await first.send_recorded_evidence()
    assert len(file_store.files) == 1

    await advance_time(seconds=30)

    assert file_store.files == {}


async def test_unkept_audio_does_not_outlive_a_day_of_failures(
    first, ai_provider, file_store, advance_time
):
    ai_provider.error = OUTAGE
    await first.send_recorded_evidence()

    await advance_time(hours=23, minutes=30)

    evidence = await get_evidence(first)
    assert (evidence["status"], evidence["audioPath"], file_store.files) == ("failed", None, {})


async def test_failed_evidence_can_be_submitted_again(first, ai_provider, advance_time):
    ai_provider.error = OUTAGE
    await first.send_recorded_evidence()
    ai_provider.error = NoSpeechError("silence")
    await advance_time(minutes=1)
    ai_provider.error = None

    assert get_body(await first.send_typed_evidence())["evidence"]["status"] == "evaluated"
