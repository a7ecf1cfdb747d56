"""Conversion of whisper-server's `verbose_json` response to a transcript."""

import re
import unicodedata
from dataclasses import dataclass

from pydantic import BaseModel

from malmun.ai.errors import NoSpeechError
from malmun.ai.feedback import Span, Transcript
from malmun.ai.speech.voice_activity import VoiceActivity
from malmun.core.vocabulary import Language

MIN_TOKEN_PROBABILITY = 0.6
# Whisper's own test for a silent segment.
MAX_NO_SPEECH_PROBABILITY = 0.6
MIN_AVERAGE_LOG_PROBABILITY = -1.0
TIMESTAMP_TOLERANCE_SECONDS = 1.0

# The server writes this for an incomplete UTF-8 sequence. Recent versions merge such tokens.
REPLACEMENT_CHARACTER = "\ufffd"
# Tags such as [BLANK_AUDIO], (coughs) and *music*, and the marks of a song or a new speaker.
NON_SPEECH_PATTERN = re.compile(r"\[[^\[\]]*\]|\([^()]*\)|\*[^*]+\*|[♪♫]|>>|(?<!\S)-(?!\S)")
# Whisper learned these from video subtitles and writes them for silence.
SUBTITLE_PATTERN = re.compile(
    r"(thanks|thank you( (so|very) much)?) for watching|subtitles by .*"
    r"|시청 ?해 ?주셔서 (감사|고맙습)합?니다|구독과 좋아요.*|mbc 뉴스 \w+입니다"
)
# Whisper writes these for silence too, but learners also say them.
CLOSING_PATTERN = re.compile(r"thank you( (so|very) much)?|thanks|you|bye|감사합니다|고맙습니다")


class WhisperToken(BaseModel):
    word: str
    probability: float


class WhisperSegment(BaseModel):
    text: str
    start: float
    end: float
    words: list[WhisperToken] = []
    no_speech_prob: float = 0
    # Null when the segment has no tokens.
    avg_logprob: float | None = None


class WhisperResponse(BaseModel):
    segments: list[WhisperSegment]


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    is_uncertain: bool


def build_transcript(
    response: WhisperResponse, voice_activity: VoiceActivity, language: Language
) -> Transcript:
    segments = [
        segment for segment in response.segments if not _is_hallucinated(segment, voice_activity)
    ]
    words = _remove_non_speech([word for segment in segments for word in _split_words(segment)])
    text = " ".join(word.text for word in words)
    if not any(character.isalnum() for character in text):
        raise NoSpeechError("The speech server recognised no words.")
    uncertain_spans = []
    start_index = 0
    for word in words:
        if word.is_uncertain:
            uncertain_spans.append(Span(start_index, start_index + len(word.text)))
        start_index += len(word.text) + 1
    return Transcript(text, language, is_typed=False, uncertain_spans=tuple(uncertain_spans))


def _is_hallucinated(segment: WhisperSegment, voice_activity: VoiceActivity) -> bool:
    text = segment.text.lower().strip(" .!")
    if SUBTITLE_PATTERN.fullmatch(text):
        return True
    is_improbable = (
        segment.no_speech_prob > MAX_NO_SPEECH_PROBABILITY
        and (segment.avg_logprob or 0) < MIN_AVERAGE_LOG_PROBABILITY
    )
    is_suspect = is_improbable or CLOSING_PATTERN.fullmatch(text)
    tolerance = 0 if is_suspect else TIMESTAMP_TOLERANCE_SECONDS
    return not voice_activity.has_speech(segment.start - tolerance, segment.end + tolerance)


def _split_words(segment: WhisperSegment) -> list[RecognizedWord]:
    """Pair the words of `segment.text` with its tokens.

    A token that holds part of a Hangul syllable can lose its bytes but not its spaces, so tokens
    are aligned with words by whitespace. If that fails, one uncertain token marks every word.
    """
    texts = segment.text.split()
    uncertainty_mask = "".join(_mask_token(token) for token in segment.words).split()
    if len(uncertainty_mask) != len(texts):
        uncertainty_mask = ["".join(uncertainty_mask)] * len(texts)
    return [
        RecognizedWord(
            unicodedata.normalize("NFC", text.replace(REPLACEMENT_CHARACTER, "")),
            is_uncertain="?" in mask or REPLACEMENT_CHARACTER in text,
        )
        for text, mask in zip(texts, uncertainty_mask, strict=True)
    ]


def _mask_token(token: WhisperToken) -> str:
    """Replace each character but whitespace with "?" if `token` is uncertain, or else "."."""
    is_spoken = re.search(rf"[\w{REPLACEMENT_CHARACTER}]", token.word) is not None
    is_uncertain = is_spoken and token.probability < MIN_TOKEN_PROBABILITY
    return re.sub(r"\S", "?" if is_uncertain else ".", token.word)


def _remove_non_speech(words: list[RecognizedWord]) -> list[RecognizedWord]:
    # A tag can span words and segments. Its spaces are kept, so that the word count is unchanged.
    text = " ".join(word.text for word in words)
    texts = NON_SPEECH_PATTERN.sub(lambda tag: " " * tag.group().count(" "), text).split(" ")
    return [
        RecognizedWord(text, word.is_uncertain)
        for text, word in zip(texts, words, strict=False)
        if text
    ]
