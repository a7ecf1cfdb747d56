"""Two clients from the queue to `partnerLeft`, through FastAPI's TestClient."""

from fastapi.testclient import TestClient

from malmun.application import create_app
from tests.support.learner import build_registration

OFFER = {"type": "offer", "sdp": "v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n"}


def register_learner(client):
    token = client.post("/auth/register", json=build_registration()).json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    client.patch(
        "/me", json={"targetLang": "en", "goal": "work", "dailyTarget": 1}, headers=headers
    )
    client.post("/placement/skip", headers=headers)
    client.put("/missions/ground-rules", headers=headers)
    return headers


def receive_event(socket):
    while (event := socket.receive_json())["type"] == "ping":
        socket.send_json({"type": "pong"})
    return event


def test_two_clients_are_paired_and_signal_until_one_leaves(settings, services):
    with (
        TestClient(create_app(settings, services)) as client,
        client.websocket_connect("/ws", headers=register_learner(client)) as first,
        client.websocket_connect("/ws", headers=register_learner(client)) as second,
    ):
        first.send_json({"type": "queue"})
        assert receive_event(first)["type"] == "queued"
        second.send_json({"type": "queue"})
        session_id = receive_event(first)["session"]["id"]
        assert receive_event(second)["session"]["id"] == session_id

        first.send_json({"type": "signal", "sessionId": session_id, "description": OFFER})
        assert receive_event(second)["description"] == OFFER

        first.send_json({"type": "leave", "sessionId": session_id})
        assert receive_event(second)["type"] == "partnerLeft"
