import pytest

from dev.history import LOOP_COUNTS_BY_DAY
from dev.logins import HISTORY_LOGINS, PASSWORD, add_history_login
from malmun.ai.errors import FeedbackUnavailableError
from malmun.core.runtime import get_runtime
from tests.support.learner import Learner, get_body

LOGIN = HISTORY_LOGINS[0]


async def sign_in(client):
    response = await client.post("/auth/login", json={"email": LOGIN.email, "password": PASSWORD})
    return Learner(client, get_body(response)["token"])


async def test_the_history_login_has_30_days_and_open_work_after_two_starts(app, client):
    for _ in range(2):
        await add_history_login(get_runtime(app), LOGIN)

    learner = await sign_in(client)
    days, home = (await learner.get("/cando"))["days"], await learner.get("/home")

    assert tuple(day["loopsCompleted"] for day in days) == LOOP_COUNTS_BY_DAY
    assert (len(home["drafts"]), len(home["queuedLives"])) == (1, 1)
    assert home["dueReviewCount"] > 0


async def test_an_interrupted_history_starts_again(app, client, ai_provider):
    ai_provider.error = FeedbackUnavailableError("interrupted")
    with pytest.raises(FeedbackUnavailableError):
        await add_history_login(get_runtime(app), LOGIN)
    ai_provider.error = None

    await add_history_login(get_runtime(app), LOGIN)

    progress = await (await sign_in(client)).get("/cando")
    assert progress["loopCount"] == sum(LOOP_COUNTS_BY_DAY)
