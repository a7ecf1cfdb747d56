"""Voice activity detection.

WebRTC's detector depends on the level and accepts loud noise and tones. A frame therefore counts
as voiced only if it is also above the noise floor, periodic, and part of a moving pitch contour.
"""

from dataclasses import dataclass

import numpy as np
import webrtcvad
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from malmun.ai.speech.decoding import SAMPLE_RATE_HZ, Samples

Floats = NDArray[np.floating]
Flags = NDArray[np.bool_]

FRAME_SECONDS = 0.01
FRAME_LENGTH = round(FRAME_SECONDS * SAMPLE_RATE_HZ)
WINDOW_LENGTH = 768
# The spectra of a whole 60 s recording need about 100 MB, which malloc then keeps for each thread.
BLOCK_FRAME_COUNT = 50
WINDOW = np.hanning(WINDOW_LENGTH).astype(np.float32)
# At least WINDOW_LENGTH + MAX_PITCH_LAG, so that the autocorrelation does not wrap around.
FFT_LENGTH = 1024
FREQUENCIES_HZ = np.fft.rfftfreq(FFT_LENGTH, 1 / SAMPLE_RATE_HZ)
SPEECH_BAND = (FREQUENCIES_HZ >= 150) & (FREQUENCIES_HZ <= 3_500)
MIN_PITCH_LAG = SAMPLE_RATE_HZ // 500
MAX_PITCH_LAG = SAMPLE_RATE_HZ // 65
# The window attenuates long lags, and so the periodicity of low voices, by these factors.
LAG_ATTENUATION = np.correlate(WINDOW, WINDOW, "full")[WINDOW_LENGTH - 1 :] / (WINDOW @ WINDOW)

NOISE_FLOOR_PERCENTILE = 10
# 6 dB.
MIN_SIGNAL_TO_NOISE_RATIO = 4
MIN_PERIODICITY = 0.35
# The main lobe of a sinusoid under the Hann window, on each side of its peak.
TONE_HALF_WIDTH_BINS = 5
MAX_TONE_POWER_SHARE = 0.98
MAX_PITCH_STEP = 0.1
MIN_PITCH_RANGE = 0.02
MIN_RUN_FRAMES = 6
# One short syllable.
MIN_SPEECH_SECONDS = 0.08

WEBRTC_AGGRESSIVENESS = 1
WEBRTC_PEAK_AMPLITUDE = 30_000


@dataclass(frozen=True)
class VoiceActivity:
    # One flag per FRAME_SECONDS of the recording.
    voiced_frames: Flags

    def has_speech(self, start_seconds: float = 0, end_seconds: float | None = None) -> bool:
        start_index = max(0, round(start_seconds / FRAME_SECONDS))
        end_index = None if end_seconds is None else round(end_seconds / FRAME_SECONDS)
        frame_count = int(self.voiced_frames[start_index:end_index].sum())
        return frame_count * FRAME_SECONDS >= MIN_SPEECH_SECONDS


def detect_voice_activity(samples: Samples) -> VoiceActivity:
    if len(samples) < WINDOW_LENGTH or not samples.any():
        return VoiceActivity(np.zeros(0, dtype=np.bool_))
    windows = sliding_window_view(samples, WINDOW_LENGTH)[::FRAME_LENGTH]
    power, is_pitched, pitch_lags = map(
        np.concatenate, zip(*map(_measure_windows, _split_blocks(windows)), strict=True)
    )
    candidates = (
        _run_webrtc_detector(samples)[: len(windows)] & _exceeds_noise_floor(power) & is_pitched
    )
    return VoiceActivity(_keep_pitch_contours(candidates, pitch_lags))


def _split_blocks(frames: Samples) -> list[Samples]:
    return np.split(frames, range(BLOCK_FRAME_COUNT, len(frames), BLOCK_FRAME_COUNT))


def _measure_windows(windows: Samples) -> tuple[Floats, Flags, NDArray[np.intp]]:
    """Return each window's power, whether it is periodic but no pure tone, and its pitch lag."""
    spectra = _compute_power_spectra(windows)
    periodicity, pitch_lags = _estimate_pitch(spectra)
    is_pitched = (periodicity >= MIN_PERIODICITY) & ~_is_pure_tone(spectra)
    return spectra.sum(axis=1), is_pitched, pitch_lags


def _compute_power_spectra(windows: Samples) -> Floats:
    spectra = np.fft.rfft(windows * WINDOW, FFT_LENGTH)
    power: Floats = np.abs(spectra) ** 2 * SPEECH_BAND
    return power


def _run_webrtc_detector(samples: Samples) -> Flags:
    gain = WEBRTC_PEAK_AMPLITUDE / max(int(samples.max()), -int(samples.min()))
    detector = webrtcvad.Vad(WEBRTC_AGGRESSIVENESS)
    frames = sliding_window_view(samples, FRAME_LENGTH)[::FRAME_LENGTH]
    normalised_blocks = ((block * gain).astype(np.int16) for block in _split_blocks(frames))
    return np.array(
        [
            detector.is_speech(frame.tobytes(), SAMPLE_RATE_HZ)
            for block in normalised_blocks
            for frame in block
        ]
    )


def _exceeds_noise_floor(power: Floats) -> Flags:
    noise_floor = np.percentile(power, NOISE_FLOOR_PERCENTILE)
    return np.asarray(power > MIN_SIGNAL_TO_NOISE_RATIO * noise_floor)


def _estimate_pitch(spectra: Floats) -> tuple[Floats, NDArray[np.intp]]:
    """Return each frame's highest normalised autocorrelation and its lag in samples."""
    # The square root flattens formants and coloured noise, which otherwise look periodic.
    autocorrelation = np.fft.irfft(np.sqrt(spectra))
    lags = autocorrelation[:, MIN_PITCH_LAG:MAX_PITCH_LAG].argmax(axis=1) + MIN_PITCH_LAG
    peaks = autocorrelation[np.arange(len(lags)), lags] / LAG_ATTENUATION[lags]
    return peaks / np.maximum(autocorrelation[:, 0], 1e-9), lags


def _is_pure_tone(spectra: Floats) -> Flags:
    peak_bins = spectra.argmax(axis=1, keepdims=True)
    is_near_peak = np.abs(np.arange(spectra.shape[1]) - peak_bins) <= TONE_HALF_WIDTH_BINS
    peak_power = spectra.sum(axis=1, where=is_near_peak)
    return np.asarray(peak_power > MAX_TONE_POWER_SHARE * spectra.sum(axis=1))


def _keep_pitch_contours(candidates: Flags, pitch_lags: NDArray[np.intp]) -> Flags:
    """Keep runs whose pitch glides. The pitch of noise jumps, and that of a buzzer is constant."""
    log_lags = np.log(pitch_lags)
    is_continuous = candidates[:-1] & candidates[1:] & (np.abs(np.diff(log_lags)) < MAX_PITCH_STEP)
    voiced_frames = np.zeros_like(candidates)
    for run in np.split(np.arange(len(candidates)), np.flatnonzero(~is_continuous) + 1):
        if len(run) >= MIN_RUN_FRAMES and np.ptp(log_lags[run]) >= MIN_PITCH_RANGE:
            voiced_frames[run] = True
    return voiced_frames
