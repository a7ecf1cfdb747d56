import pytest

from dev.controls import create_control_router
from dev.e2e import get_disposable_url
from dev.fake_store import FakeStore
from dev.logins import LOGINS, PASSWORD, add_logins
from malmun.core.database import open_transaction
from tests.support.learner import Learner


@pytest.fixture
def controls(app, clock, client, services, file_store, mailer):
    app.include_router(create_control_router(services, clock, file_store, mailer, FakeStore(clock)))
    return client


@pytest.mark.parametrize(
    ("name", "expected"), [("malmun_dev", "malmun_dev_e2e"), ("malmun_e2e_80", "malmun_e2e_80")]
)
def test_the_end_to_end_server_drops_only_a_database_named_for_it(name, expected):
    assert get_disposable_url(f"postgresql://app:pw@db/{name}").endswith(f"pw@db/{expected}")


async def test_test_logins_survive_a_second_start_and_reach_home(client, settings, clock):
    for _ in range(2):
        async with open_transaction(settings) as database:
            await add_logins(database, settings, clock.get_time())

    body = {"email": LOGINS[0].email, "password": PASSWORD}
    learner = Learner(client, (await client.post("/auth/login", json=body)).json()["token"])

    assert (await learner.get("/home"))["targetLang"] == "ko"


async def test_the_app_has_no_control_routes_of_its_own(client):
    assert (await client.post("/dev/reset")).status_code == 404


async def test_the_clock_can_be_advanced(controls, learner):
    await controls.post("/dev/clock", json={"advanceSeconds": 86_400})

    assert (await learner.get("/home"))["today"]["date"] == "2027-03-11"


async def test_the_fake_provider_can_be_scripted(controls, learner):
    await controls.post("/dev/ai", json={"score": 41})

    assert (await learner.reach_think())["think"]["answer"]["score"]["total"] == 41


async def test_reset_ends_a_scripted_failure(controls, learner):
    attempt = await learner.start_attempt()
    await controls.post("/dev/ai", json={"error": "feedback_unavailable"})
    failed = await learner.send_answer(attempt, "say")

    await controls.post("/dev/reset")

    assert failed.status_code == 503
    assert (await learner.send_answer(attempt, "say")).status_code == 200
