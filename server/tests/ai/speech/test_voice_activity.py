import tracemalloc

import numpy as np
import pytest

from malmun.ai.speech.decoding import decode_audio
from malmun.ai.speech.voice_activity import detect_voice_activity
from tests.ai.speech.signals import (
    FIXTURE_DIRECTORY,
    convert_to_samples,
    create_harmonics,
    create_noise,
    create_silence,
    create_speech,
    create_times,
    create_tone,
)

TIMES = create_times(3)
NON_SPEECH_SIGNALS = {
    "silence": create_silence(3),
    "white noise": create_noise(0, 3),
    "pink noise": create_noise(1, 3),
    "brown noise": create_noise(2, 3),
    "hum": create_tone(120, 3, harmonic_count=10),
    "tone": create_tone(440, 3),
    "sweep": create_harmonics(200 + 200 * TIMES, 1),
    "clicks": (TIMES % 0.25 < 0.001).astype(float),
}


def detect_speech(signal):
    return detect_voice_activity(convert_to_samples(signal))


@pytest.mark.parametrize("name", NON_SPEECH_SIGNALS)
@pytest.mark.parametrize("gain", [0.002, 0.1, 1])
def test_continuous_non_speech_is_rejected(name, gain):
    assert not detect_speech(NON_SPEECH_SIGNALS[name] * gain).has_speech()


@pytest.mark.parametrize("name", NON_SPEECH_SIGNALS)
def test_intermittent_non_speech_is_rejected(name):
    assert not detect_speech(NON_SPEECH_SIGNALS[name] * (TIMES % 1 < 0.4)).has_speech()


def test_a_recording_shorter_than_one_window_is_rejected():
    assert not detect_speech(create_speech(0.02)).has_speech()


@pytest.mark.parametrize("pitch_hz", [85, 140, 280])
@pytest.mark.parametrize("gain", [0.005, 1])
def test_speech_is_detected_at_any_pitch_and_level(pitch_hz, gain):
    assert detect_speech(create_speech(2, pitch_hz) * gain).has_speech()


def test_speech_is_detected_in_noise():
    assert detect_speech(0.5 * create_speech(3) + 0.3 * create_noise(1, 3)).has_speech()


@pytest.mark.parametrize("name", ["espeak_one_syllable.wav", "espeak_recorded_in_chromium.webm"])
def test_a_short_synthesised_answer_is_detected(name):
    samples = decode_audio((FIXTURE_DIRECTORY / name).read_bytes(), 65)

    assert detect_voice_activity(samples).has_speech()


def test_speech_is_located_between_long_pauses():
    activity = detect_speech(
        np.concatenate([create_silence(20), create_speech(1), create_silence(20)])
    )

    assert not activity.has_speech(0, 19)
    assert activity.has_speech(20, 21)
    assert not activity.has_speech(22, 41)


def test_the_longest_recording_allocates_under_5_megabytes():
    samples = convert_to_samples(create_speech(60))

    tracemalloc.start()
    try:
        detect_voice_activity(samples)
        _, peak_byte_count = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_byte_count < 5_000_000
