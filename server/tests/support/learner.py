"""A signed-in API client that takes the steps of a learner."""

from dataclasses import dataclass
from uuid import uuid4

import httpx

PASSWORD = "correct horse battery"
ANSWER_TEXT = "I want ticket"


def build_registration(**fields):
    return {
        "email": f"{uuid4().hex}@example.com",
        "password": PASSWORD,
        "birthYear": 1990,
        "isAdultConfirmed": True,
        "hasAcceptedTerms": True,
        "uiLang": "en",
        "timeZone": "Asia/Seoul",
        **fields,
    }


def get_error(response):
    return response.status_code, response.json().get("code")


def get_body(response):
    assert response.is_success, response.text
    return response.json()


@dataclass
class Learner:
    """`request` and the `send_` methods return the response. The others return a success's body."""

    client: httpx.AsyncClient
    token: str

    async def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def get(self, path, **parameters):
        return get_body(await self.request("GET", path, params=parameters))

    async def post(self, path, **body):
        return get_body(await self.request("POST", path, json=body))

    async def put(self, path):
        return get_body(await self.request("PUT", path))

    async def delete(self, path):
        return get_body(await self.request("DELETE", path))

    async def delete_account(self):
        """Returns the profile that the account had."""
        profile = await self.get("/me")
        response = await self.request("DELETE", "/me")
        assert response.status_code == 204, response.text
        return profile

    async def update_profile(self, **fields):
        return get_body(await self.request("PATCH", "/me", json=fields))

    async def start_attempt(self, situation_id="ask-1"):
        return await self.post("/attempts", id=str(uuid4()), situationId=situation_id)

    async def get_attempt(self, attempt):
        return await self.get(f"/attempts/{attempt['id']}")

    async def send_answer(self, attempt, step, text=ANSWER_TEXT, **fields):
        body = {"id": str(uuid4()), "step": step, "text": text, **fields}
        return await self.request("POST", f"/attempts/{attempt['id']}/answers/typed", json=body)

    async def send_recording(self, attempt, step, audio=b"audio", **fields):
        return await self.request(
            "POST",
            f"/attempts/{attempt['id']}/answers/recorded",
            data={"id": str(uuid4()), "step": step, **fields},
            files={"audio": ("answer.m4a", audio, "audio/mp4")},
        )

    async def answer_step(self, attempt, step, text=ANSWER_TEXT, **fields):
        return get_body(await self.send_answer(attempt, step, text, **fields))

    async def reach_think(self, situation_id="ask-1", text=ANSWER_TEXT):
        return await self.answer_step(await self.start_attempt(situation_id), "say", text)

    async def queue_live(self, attempt):
        await self.answer_step(attempt, "rebuild")
        return await self.post(f"/attempts/{attempt['id']}/live")

    async def reach_live(self, situation_id="ask-1"):
        return await self.queue_live(await self.reach_think(situation_id))

    async def finish_loop(self, attempt):
        return await self.answer_step(await self.queue_live(attempt), "live")

    async def complete_loop(self, situation_id="ask-1"):
        return await self.finish_loop(await self.reach_think(situation_id))

    async def list_review_items(self):
        return (await self.get("/review"))["items"]


async def register_learner(client, **fields):
    response = await client.post("/auth/register", json=build_registration(**fields))
    return Learner(client, get_body(response)["token"])


async def create_learner(client, **fields):
    learner = await register_learner(client, **fields)
    await learner.update_profile(targetLang="en", goal="travel", dailyTarget=3)
    await learner.post("/placement/skip")
    return learner
