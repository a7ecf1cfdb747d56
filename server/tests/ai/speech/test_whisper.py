import socket

import numpy as np
import pytest

from malmun.ai.errors import FeedbackUnavailableError, NoSpeechError
from malmun.ai.speech.decoding import SAMPLE_RATE_HZ, decode_audio
from malmun.ai.speech.transcription import transcribe_upload
from malmun.ai.speech.whisper import WhisperSpeechRecognizer
from tests.ai.closing import close_on_exit
from tests.ai.http_stand_in import run_http_stand_in
from tests.ai.speech.signals import create_noise, create_silence, create_speech, encode_audio

SHORT_ANSWER = encode_audio(create_speech(1))


@pytest.fixture
async def server():
    async with run_http_stand_in() as stand_in:
        stand_in.body = {"segments": [{"text": " 안녕하세요", "start": 0, "end": 1}]}
        yield stand_in


async def transcribe_recording(url, audio=SHORT_ANSWER, **options):
    async with close_on_exit(WhisperSpeechRecognizer(url, **options)) as recognizer:
        return await transcribe_upload(recognizer, audio, "ko", 65)


def get_form_field(request_body, name):
    part = request_body.split(f'; name="{name}"'.encode())[1]
    return part.split(b"\r\n\r\n", 1)[1].split(b"\r\n--")[0]


async def test_a_recording_becomes_a_spoken_transcript(server):
    transcript = await transcribe_recording(server.url)

    assert (transcript.text, transcript.is_typed) == ("안녕하세요", False)
    assert server.request_paths == ["/v1/audio/transcriptions"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("language", b"ko"),
        ("temperature", b"0"),
        ("response_format", b"verbose_json"),
        ("no_language_probabilities", b"true"),
        ("split_on_word", b"true"),
    ],
)
async def test_the_request_overrides_the_server_defaults(server, name, expected):
    await transcribe_recording(server.url)

    assert get_form_field(server.request_bodies[0], name) == expected


async def test_a_full_minute_with_a_long_pause_is_sent_and_transcribed(server):
    signal = np.concatenate([create_speech(5), create_silence(50), create_speech(5)])
    server.body = {
        "segments": [
            {"text": " 처음이에요.", "start": 0, "end": 5},
            {"text": " 끝이에요.", "start": 55, "end": 60},
        ]
    }

    transcript = await transcribe_recording(server.url, encode_audio(signal))

    sent_samples = decode_audio(get_form_field(server.request_bodies[0], "file"), 65)
    assert len(sent_samples) == 60 * SAMPLE_RATE_HZ
    assert transcript.text == "처음이에요. 끝이에요."


async def test_noise_never_reaches_the_server(server):
    with pytest.raises(NoSpeechError):
        await transcribe_recording(server.url, encode_audio(create_noise(1, 2)))

    assert server.request_paths == []


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (200, {"error": "failed to process audio"}),
        (200, {"text": "not verbose"}),
        (200, b"<html>"),
        (404, b"File Not Found"),
        (500, {"error": "failed to process audio"}),
        (503, {"status": "loading model"}),
    ],
)
async def test_an_unusable_response_makes_feedback_unavailable(server, status_code, body):
    server.status_code, server.body = status_code, body

    with pytest.raises(FeedbackUnavailableError):
        await transcribe_recording(server.url)


async def test_an_interrupted_response_makes_feedback_unavailable(server):
    server.is_interrupted = True

    with pytest.raises(FeedbackUnavailableError):
        await transcribe_recording(server.url)


async def test_a_busy_server_times_out(server):
    server.is_stalled = True

    with pytest.raises(FeedbackUnavailableError, match="no response"):
        await transcribe_recording(server.url, timeout_seconds=0.2)


async def test_a_refused_connection_makes_feedback_unavailable():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))

        with pytest.raises(FeedbackUnavailableError):
            await transcribe_recording(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")
