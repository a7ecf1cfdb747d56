"""Detection of a truncated file, which FFmpeg would decode up to the cut without an error."""

WAV_SIGNATURE = b"RIFF"
WEBM_SIGNATURE = b"\x1a\x45\xdf\xa3"
# A streaming WAV writer leaves a size near 2^31 or 2^32 in the header.
MIN_WAV_PLACEHOLDER_SIZE = 0x7FFF_0000


def is_truncated(audio: bytes) -> bool:
    """Tell whether the sizes that a WAV, WebM or M4A file declares exceed its length."""
    if audio.startswith(WAV_SIGNATURE):
        declared_length = _read_wav_length(audio)
    elif audio.startswith(WEBM_SIGNATURE):
        declared_length = _read_webm_length(audio)
    else:
        declared_length = _read_m4a_length(audio)
    return declared_length > len(audio)


def _read_wav_length(audio: bytes) -> int:
    size = int.from_bytes(audio[4:8], "little")
    return len(audio) if size >= MIN_WAV_PLACEHOLDER_SIZE else 8 + size


def _read_m4a_length(audio: bytes) -> int:
    offset = 0
    while offset < len(audio):
        box_size = int.from_bytes(audio[offset : offset + 4])
        # Size 1 announces a 64-bit size, and size 0 a box that extends to the end of the file.
        if box_size == 1:
            box_size = int.from_bytes(audio[offset + 8 : offset + 16])
        if box_size == 0:
            return len(audio)
        offset += box_size
    return offset


def _read_webm_length(audio: bytes) -> int:
    offset = 0
    while offset < len(audio):
        offset += _read_integer_width(audio, offset)
        width = _read_integer_width(audio, offset)
        unknown_size = (1 << 7 * width) - 1
        size = int.from_bytes(audio[offset : offset + width]) & unknown_size
        offset += width
        # Browsers write segments and clusters of unknown size, whose children follow directly.
        if size != unknown_size:
            offset += size
    return offset


def _read_integer_width(audio: bytes, offset: int) -> int:
    """Return the byte count of an EBML integer: one more than its leading zero bits."""
    return 9 - int.from_bytes(audio[offset : offset + 1]).bit_length()
