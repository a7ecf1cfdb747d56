import hmac
from base64 import b64encode
from datetime import timedelta

import pytest
from pydantic import SecretStr

pytestmark = pytest.mark.usefixtures("live_call")

TURN_SECRET = "fedcba9876543210" * 2
LEARNER_ADDRESS = "198.51.100.7"
RELAY = f"candidate:1 1 udp 4 203.0.113.1 50000 typ relay raddr {LEARNER_ADDRESS} rport 6 ufrag a"
FILTERED_RELAY = "candidate:1 1 udp 4 203.0.113.1 50000 typ relay raddr 0.0.0.0 rport 0 ufrag a"
HOST = f"candidate:2 1 udp 9 {LEARNER_ADDRESS} 6 typ host"
REFLEXIVE = f"candidate:3 1 udp 9 {LEARNER_ADDRESS} 6 typ srflx raddr 10.0.0.2 rport 6"
AUDIO_SECTION = "m=audio 9 UDP/TLS/RTP/SAVPF 111"
SDP_LINES = [
    "v=0",
    f"o=- 1 2 IN IP4 {LEARNER_ADDRESS}",
    AUDIO_SECTION,
    f"c=IN IP4 {LEARNER_ADDRESS}",
    f"a=rtcp:9 IN IP4 {LEARNER_ADDRESS}",
    *(f"a={candidate}" for candidate in (HOST, REFLEXIVE, RELAY)),
]


@pytest.fixture
def settings(settings):
    turn = {"turn_url": "turn:turn.test, turns:turn.test", "turn_secret": SecretStr(TURN_SECRET)}
    return settings.model_copy(update=turn)


def send_offer(player, lines):
    player.send_call_event("signal", description={"type": "offer", "sdp": "\r\n".join(lines)})


async def test_the_call_is_relay_only_with_coturn_credentials(first):
    configuration = first.matched_event["rtcConfiguration"]
    [server] = configuration["iceServers"]

    digest = hmac.digest(TURN_SECRET.encode(), server["username"].encode(), "sha1")
    assert configuration["iceTransportPolicy"] == "relay"
    assert server["urls"] == ["turn:turn.test", "turns:turn.test"]
    assert server["credential"] == b64encode(digest).decode()


async def test_the_credentials_expire_soon_after_the_mission(first, clock):
    [server] = first.matched_event["rtcConfiguration"]["iceServers"]

    lifetime = int(server["username"].split(":")[0]) - clock.get_time().timestamp()

    assert timedelta(minutes=8) < timedelta(seconds=lifetime) < timedelta(minutes=10)


async def test_only_relay_candidates_are_forwarded(first, second):
    for candidate in (HOST, REFLEXIVE, f"{HOST} typ relay", f"{RELAY}\r\na={HOST}", RELAY):
        first.send_call_event("signal", candidate={"candidate": candidate, "sdpMLineIndex": 0})

    assert (await second.socket.expect_event("signal"))["candidate"] == {
        "candidate": FILTERED_RELAY,
        "sdpMid": None,
        "sdpMLineIndex": 0,
    }


async def test_a_forwarded_description_has_no_address_of_the_learner(first, second):
    send_offer(first, SDP_LINES)

    sdp = (await second.socket.expect_event("signal"))["description"]["sdp"]

    assert LEARNER_ADDRESS not in sdp
    assert sdp.endswith(f"a={FILTERED_RELAY}\r\n")


@pytest.mark.parametrize(
    "lines",
    [[AUDIO_SECTION, "m=video 9 RTP 96"], [f"{AUDIO_SECTION}\n M=video"], ["m=application 9"], []],
)
async def test_a_description_that_is_not_audio_only_is_refused(first, lines):
    send_offer(first, lines)

    assert (await first.socket.expect_event("error"))["code"] == "invalid_request"


async def test_a_description_too_large_to_forward_is_refused(first):
    send_offer(first, [AUDIO_SECTION, "a=" + "x" * 9000])

    assert (await first.socket.expect_event("error"))["code"] == "payload_too_large"


async def test_an_outsider_cannot_signal(first, create_player):
    outsider = await create_player()
    outsider.matched_event = first.matched_event

    send_offer(outsider, SDP_LINES)

    assert (await outsider.socket.expect_event("error"))["code"] == "not_found"
