import random
from uuid import uuid4

import pytest

from tests.support.disk import limit_file_size
from tests.support.learner import get_body, get_error

FREE_BYTE_COUNT = 500_000
# Random, so that an export cannot compress it.
AUDIO = random.Random(0).randbytes(2 * FREE_BYTE_COUNT)
STORAGE_ERROR = (507, "storage_unavailable")

# capsys keeps the logs in memory, where the file size limit does not apply.
pytestmark = pytest.mark.usefixtures("capsys", "finished_call")


async def test_refused_evidence_leaves_no_file_and_its_retry_is_stored(first, audio_directory):
    fields = {"id": str(uuid4()), "keepAudio": "true"}
    with limit_file_size(FREE_BYTE_COUNT):
        refusal = await first.send_recorded_evidence(AUDIO, **fields)
    assert get_error(refusal) == STORAGE_ERROR
    assert list(audio_directory.iterdir()) == []

    evidence = get_body(await first.send_recorded_evidence(AUDIO, **fields))["evidence"]

    assert (await first.learner.request("GET", evidence["audioPath"])).content == AUDIO


async def test_practice_and_typed_evidence_need_no_disk(first):
    attempt = await first.learner.start_attempt()

    with limit_file_size(FREE_BYTE_COUNT):
        answer_response = await first.learner.send_recording(attempt, "say", AUDIO * 2)
        evidence_response = await first.send_typed_evidence()

    assert (answer_response.status_code, evidence_response.status_code) == (200, 200)


async def test_an_export_is_refused_and_its_retry_succeeds(first):
    await first.send_recorded_evidence(AUDIO, keepAudio="true")

    with limit_file_size(FREE_BYTE_COUNT):
        refusal = await first.learner.request("GET", "/me/export")

    assert get_error(refusal) == STORAGE_ERROR
    assert (await first.learner.request("GET", "/me/export")).status_code == 200
