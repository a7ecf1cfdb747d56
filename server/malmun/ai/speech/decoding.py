"""Decoding of an uploaded recording to 16 kHz mono."""

import io
from collections.abc import Iterator

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from malmun.ai.errors import AudioTooLongError, InvalidAudioError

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
    chunks = []
    sample_count = 0
    try:
        with av.open(io.BytesIO(audio), "r", options=DEMUXER_OPTIONS) as container:
            for chunk in _decode_chunks(container):
                chunks.append(chunk)
                sample_count += len(chunk)
                if sample_count > max_duration_seconds * SAMPLE_RATE_HZ:
                    raise AudioTooLongError(f"The recording exceeds {max_duration_seconds} s.")
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("The upload is not valid M4A, WebM or WAV audio.") from error
    if not chunks:
        raise InvalidAudioError("The recording has no samples.")
    return np.concatenate(chunks)


def _decode_chunks(container: InputContainer) -> Iterator[Samples]:
    if not container.streams.audio:
        raise InvalidAudioError("The upload has no audio stream.")
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    for frame in container.decode(audio=0):
        for resampled in resampler.resample(frame):
            yield np.asarray(resampled.to_ndarray()[0], dtype=np.int16)
