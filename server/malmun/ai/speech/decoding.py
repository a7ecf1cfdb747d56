"""Decoding of an uploaded recording to 16 kHz mono."""

import io
from collections.abc import Iterator

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from malmun.ai.errors import AudioTooLongError, InvalidAudioError
from malmun.ai.speech.truncation import is_truncated

# Mono PCM at SAMPLE_RATE_HZ.
Samples = NDArray[np.int16]

SAMPLE_RATE_HZ = 16_000
# FFmpeg also has playlist formats, which would open the files and URLs that an upload names.
DEMUXER_OPTIONS = {
    "format_whitelist": "mov,matroska,wav",
    "codec_whitelist": "aac,opus,libopus,vorbis,pcm_u8,pcm_s16le,pcm_s24le,pcm_s32le,pcm_f32le",
}


def decode_audio(audio: bytes, max_duration_seconds: int) -> Samples:
    """Decode M4A, WebM or WAV, stopping as soon as `max_duration_seconds` is exceeded."""
    try:
        with av.open(io.BytesIO(audio), "r", options=DEMUXER_OPTIONS) as container:
            chunks = list(_decode_chunks(container, max_duration_seconds))
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("The upload is not valid M4A, WebM or WAV audio.") from error
    if not chunks:
        raise InvalidAudioError("The recording has no samples.")
    if is_truncated(audio):
        raise InvalidAudioError("The recording is truncated.")
    return np.concatenate(chunks)


def _decode_chunks(container: InputContainer, max_duration_seconds: int) -> Iterator[Samples]:
    if not container.streams.audio:
        raise InvalidAudioError("The upload has no audio stream.")
    # By default, each resampler starts a thread for each core, and resampling uses none of them.
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ, threads=1)
    # A browser's WebM declares no duration, and a declared one can be wrong.
    sample_count = 0
    for frame in container.decode(audio=0):
        sample_count += frame.samples
        if sample_count > max_duration_seconds * frame.sample_rate:
            raise AudioTooLongError(f"The recording exceeds {max_duration_seconds} s.")
        yield from map(_get_samples, resampler.resample(frame))
    yield from map(_get_samples, resampler.resample(None))


def _get_samples(frame: av.AudioFrame) -> Samples:
    return np.asarray(frame.to_ndarray()[0], dtype=np.int16)
