"""Learners with sockets, and the steps of a mission."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import text

from malmun.core.runtime import get_runtime
from malmun.jobs import JOBS, run_job
from tests.support.learner import Learner
from tests.support.sockets import Socket

STATEMENT = "We chose Park Lodge because it is cheap."


@dataclass
class Player:
    learner: Learner
    socket: Socket
    matched_event: dict | None = None

    @property
    def session_id(self):
        return self.matched_event["session"]["id"]

    async def join_queue(self, **fields):
        self.socket.send_event("queue", **fields)
        return await self.socket.expect_event("queued")

    async def get_queue_error(self, **fields):
        self.socket.send_event("queue", **fields)
        return (await self.socket.expect_event("error"))["code"]

    async def receive_match(self):
        self.matched_event = await self.socket.expect_event("matched")
        return self.matched_event

    def send_call_event(self, event_type, **fields):
        self.socket.send_event(event_type, sessionId=self.session_id, **fields)

    async def get_session(self):
        return await self.learner.get(f"/missions/sessions/{self.session_id}")

    async def get_remaining_quota(self):
        return (await self.learner.get("/missions"))["quota"]["remaining"]

    async def get_suspension(self):
        return (await self.learner.get("/missions"))["suspension"]

    async def post_control(self, path, **fields):
        body = {"sessionId": self.session_id, **fields}
        response = await self.learner.request("POST", path, json=body)
        assert response.status_code == 204, response.text

    async def send_typed_evidence(self, statement=STATEMENT, **fields):
        body = {"id": str(uuid4()), "text": statement, "solvedClaim": True, **fields}
        path = f"/missions/sessions/{self.session_id}/evidence/typed"
        return await self.learner.request("POST", path, json=body)

    async def send_recorded_evidence(self, audio=b"RIFF audio", **fields):
        return await self.learner.request(
            "POST",
            f"/missions/sessions/{self.session_id}/evidence/recorded",
            data={"id": str(uuid4()), "solvedClaim": "true", **fields},
            files={"audio": ("evidence.wav", audio, "text/html")},
        )


async def match_players(first, second, **fields):
    await first.join_queue(**fields)
    second.socket.send_event("queue")
    for player in (first, second):
        await player.receive_match()


async def start_call(first, second, **fields):
    await match_players(first, second, **fields)
    for player in (first, second):
        player.send_call_event("media", isConnected=True)
    for player in (first, second):
        await player.socket.expect_event("live")


async def finish_call(first, second):
    for player in (first, second):
        player.send_call_event("finish")
    for player in (first, second):
        await player.socket.expect_event("ended")


async def leave_call(leaver, partner):
    leaver.send_call_event("leave")
    await leaver.socket.expect_event("ended")
    await partner.socket.expect_event("partnerLeft")


async def run_jobs(app):
    for job in JOBS:
        await run_job(job, get_runtime(app))


def grant_premium(connection):
    connection.execute(text("UPDATE users SET premium_until = '2100-01-01'"))
