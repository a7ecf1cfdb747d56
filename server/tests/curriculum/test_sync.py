import pytest

from malmun.core.content_files import ContentError
from malmun.curriculum.sync import SyncResult, sync_content_directory
from tests.support.content import SKILLS, write_test_content
from tests.support.learner import get_error


async def remove_first_skill(settings, directory):
    return await sync_content_directory(settings, write_test_content(directory, SKILLS[1:]))


async def test_syncing_again_changes_nothing(settings, learner, tmp_path):
    situations = await learner.get("/situations")

    result = await sync_content_directory(settings, write_test_content(tmp_path))

    assert result == SyncResult(skill_count=5, situation_count=30, mission_count=3, retired_count=0)
    assert await learner.get("/situations") == situations


async def test_an_edit_reaches_the_api(settings, learner, tmp_path):
    path = write_test_content(tmp_path) / "situations" / "ask.yaml"
    path.write_bytes(path.read_bytes().replace(b"Clerk", b"Driver"))

    await sync_content_directory(settings, tmp_path)

    assert (await learner.get("/situations/ask-1"))["partner"] == "Driver"


async def test_a_removed_situation_is_no_longer_offered(settings, learner, tmp_path):
    result = await remove_first_skill(settings, tmp_path)

    assert result.retired_count == 6
    assert (await learner.get("/home"))["recommendation"]["situation"]["id"] == "order-1"
    assert get_error(await learner.request("GET", "/situations/ask-1")) == (404, "not_found")


async def test_a_draft_on_a_removed_situation_can_be_finished(settings, learner, tmp_path):
    attempt = await learner.reach_think("ask-1")

    await remove_first_skill(settings, tmp_path)

    assert (await learner.finish_loop(attempt))["step"] == "done"


async def test_a_restored_situation_is_offered_again(settings, learner, tmp_path):
    await remove_first_skill(settings, tmp_path)

    await sync_content_directory(settings, write_test_content(tmp_path))

    assert (await learner.get("/situations/ask-1"))["id"] == "ask-1"


async def test_an_empty_directory_retires_nothing(settings, learner, tmp_path):
    with pytest.raises(ContentError, match="no situation file"):
        await sync_content_directory(settings, tmp_path)

    assert (await learner.get("/situations"))["items"]
