import io
import wave

import av
import numpy as np
import pytest

from malmun.ai.errors import AudioTooLongError, InvalidAudioError
from malmun.ai.speech.decoding import SAMPLE_RATE_HZ, decode_audio
from malmun.ai.speech.whisper import encode_wav
from tests.ai.speech.signals import CODECS, FIXTURE_DIRECTORY, create_speech, encode_audio

BROWSER_RECORDING = (FIXTURE_DIRECTORY / "espeak_recorded_in_chromium.webm").read_bytes()


def decode_duration_seconds(audio):
    return len(decode_audio(audio, 65)) / SAMPLE_RATE_HZ


def encode_video():
    output = io.BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("mpeg4", rate=1, width=16, height=16)
        frame = av.VideoFrame.from_ndarray(np.zeros((16, 16, 3), np.uint8), format="rgb24")
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


@pytest.mark.parametrize("container_format", CODECS)
def test_decodes_stereo_to_16_khz_mono(container_format):
    audio = encode_audio(create_speech(2), container_format)

    assert decode_duration_seconds(audio) == pytest.approx(2, abs=0.05)


def test_decodes_a_browser_recording_of_unknown_size():
    assert decode_duration_seconds(BROWSER_RECORDING) == pytest.approx(2, abs=0.2)


def test_decodes_a_streamed_wav_with_a_placeholder_size():
    audio = bytearray(encode_wav(np.ones(SAMPLE_RATE_HZ, np.int16)))
    audio[4:8] = audio[40:44] = b"\xff\xff\xff\xff"

    assert decode_duration_seconds(bytes(audio)) == 1


@pytest.mark.parametrize("container_format", CODECS)
def test_refuses_audio_over_the_duration_limit(container_format):
    with pytest.raises(AudioTooLongError):
        decode_audio(encode_audio(create_speech(3), container_format), 2)


def test_refuses_a_small_file_that_lasts_for_hours():
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, 1, 0, "NONE", ""))
        writer.writeframes(bytes(100_000))

    with pytest.raises(AudioTooLongError):
        decode_audio(output.getvalue(), 65)


@pytest.mark.parametrize("container_format", CODECS)
@pytest.mark.parametrize("kept_share", [0.01, 0.5, 0.999])
def test_refuses_a_truncated_file(container_format, kept_share):
    audio = encode_audio(create_speech(2), container_format)

    with pytest.raises(InvalidAudioError):
        decode_audio(audio[: int(len(audio) * kept_share)], 65)


def test_refuses_a_truncated_browser_recording():
    with pytest.raises(InvalidAudioError):
        decode_audio(BROWSER_RECORDING[:-10], 65)


def test_refuses_a_truncated_m4a_whose_index_comes_first():
    options = {"movflags": "empty_moov", "frag_duration": "500000"}
    audio = encode_audio(create_speech(2), "mp4", options=options)

    with pytest.raises(InvalidAudioError):
        decode_audio(audio[: len(audio) * 2 // 3], 65)


@pytest.mark.parametrize(
    "audio",
    [b"", b"plain text", bytes(4096), encode_wav(np.zeros(0, np.int16)), encode_video()],
    ids=["empty", "text", "zeros", "header only", "video only"],
)
def test_refuses_an_upload_without_audio(audio):
    with pytest.raises(InvalidAudioError):
        decode_audio(audio, 65)


def test_refuses_audio_in_another_container():
    with pytest.raises(InvalidAudioError):
        decode_audio(encode_audio(create_speech(1), "ogg", "libopus"), 65)
