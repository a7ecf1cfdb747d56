"""Generated audio, as floats from -1 to 1 at 16 kHz."""

import io
from fractions import Fraction
from pathlib import Path

import av
import numpy as np

from malmun.ai.speech.decoding import SAMPLE_RATE_HZ

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
CODECS = {"mp4": ("aac", 44_100), "webm": ("libopus", 48_000), "wav": ("pcm_s16le", 22_050)}


def create_times(seconds):
    return np.arange(round(seconds * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ


def create_silence(seconds):
    return np.zeros_like(create_times(seconds))


def create_harmonics(pitch_hz, harmonic_count):
    """`pitch_hz` has one value per sample."""
    phase = 2 * np.pi * np.cumsum(pitch_hz) / SAMPLE_RATE_HZ
    return sum(np.sin(number * phase) / number for number in range(1, harmonic_count + 1)) / 2


def create_tone(frequency_hz, seconds, harmonic_count=1):
    return create_harmonics(np.full_like(create_times(seconds), frequency_hz), harmonic_count)


def create_speech(seconds, pitch_hz=140):
    """Return three vowels a second on a rising and falling pitch."""
    times = create_times(seconds)
    envelope = np.maximum(0, np.sin(2 * np.pi * 3 * times)) ** 0.5
    return envelope * create_harmonics(pitch_hz * (1 + 0.1 * np.sin(2 * np.pi * 2 * times)), 20)


def create_noise(spectral_exponent, seconds):
    """Exponent 0 is white noise, 1 pink and 2 brown."""
    spectrum = np.fft.rfft(np.random.default_rng(0).normal(size=len(create_times(seconds))))
    noise = np.fft.irfft(spectrum / np.arange(1, len(spectrum) + 1) ** (spectral_exponent / 2))
    return noise / np.abs(noise).max()


def convert_to_samples(signal):
    return (signal * 32_767).astype(np.int16)


def encode_audio(signal, container_format="wav", codec=None, options=None):
    default_codec, sample_rate_hz = CODECS.get(container_format, (None, 48_000))
    frame = av.AudioFrame.from_ndarray(
        convert_to_samples(signal)[np.newaxis], format="s16", layout="mono"
    )
    frame.sample_rate = SAMPLE_RATE_HZ
    frame.time_base = Fraction(1, SAMPLE_RATE_HZ)
    frame.pts = 0
    output = io.BytesIO()
    with av.open(output, "w", format=container_format, options=options or {}) as container:
        stream = container.add_stream(codec or default_codec, rate=sample_rate_hz, layout="stereo")
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
