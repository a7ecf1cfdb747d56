"""The path from an upload to a transcript."""

import asyncio

from malmun.ai.errors import NoSpeechError
from malmun.ai.feedback import Transcript
from malmun.ai.speech.decoding import decode_audio
from malmun.ai.speech.recognizer import Recording, SpeechRecognizer
from malmun.ai.speech.voice_activity import detect_voice_activity
from malmun.core.vocabulary import Language


def load_recording(audio: bytes, max_duration_seconds: int) -> Recording:
    samples = decode_audio(audio, max_duration_seconds)
    voice_activity = detect_voice_activity(samples)
    if not voice_activity.has_speech():
        raise NoSpeechError("The recording contains no speech.")
    return Recording(samples, voice_activity)


async def transcribe_upload(
    speech_recognizer: SpeechRecognizer, audio: bytes, language: Language, max_duration_seconds: int
) -> Transcript:
    recording = await asyncio.to_thread(load_recording, audio, max_duration_seconds)
    return await speech_recognizer.recognize_speech(recording, language)
