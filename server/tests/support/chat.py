"""A client of one AI Chat."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support.learner import Learner
from tests.support.sockets import Socket


@dataclass
class ChatClient:
    learner: Learner
    socket: Socket
    id: str

    @property
    def path(self):
        return f"/chat/{self.id}"

    async def resume_on_socket(self, socket):
        self.socket = socket
        socket.send_event("chat.resume", chatId=self.id)
        return await self.receive_state()

    def send_turn(self, text=None, turn_id=None):
        turn_id = turn_id or str(uuid4())
        self.socket.send_event("chat.turn", chatId=self.id, turnId=turn_id, text=text)
        return turn_id

    async def receive_state(self):
        event = await self.socket.receive_event(("ping", "chat.sentence"))
        assert event["type"] == "chat.state", event
        return event["chat"]

    async def take_turn(self, text=None, turn_id=None):
        self.send_turn(text, turn_id)
        return await self.receive_state()

    async def send_recording(self, turn_id, audio=b"audio"):
        return await self.learner.request(
            "POST",
            f"{self.path}/recordings",
            data={"turnId": turn_id},
            files={"audio": ("turn.m4a", audio, "audio/mp4")},
        )

    async def get_state(self):
        return await self.learner.get(self.path)

    async def request_summary(self):
        return await self.learner.post(f"{self.path}/summary")


async def start_chat(learner, socket, situation_id="ask-1"):
    state = await learner.post("/chat", id=str(uuid4()), situationId=situation_id)
    chat = ChatClient(learner, socket, state["id"])
    await chat.resume_on_socket(socket)
    return chat


def list_speakers(state):
    return [line["speaker"] for line in state["transcript"]]
