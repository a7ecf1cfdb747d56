"""Failures of transcription and analysis."""

from malmun.core.errors import DomainError


class InvalidAudioError(DomainError):
    status_code = 422
    code = "invalid_audio"


class AudioTooLongError(DomainError):
    status_code = 413
    code = "audio_too_long"


class NoSpeechError(DomainError):
    status_code = 422
    code = "no_speech"


class FeedbackUnavailableError(DomainError):
    status_code = 503
    code = "feedback_unavailable"
