"""Feedback from the rules and from the operator's language model."""

import asyncio

from malmun.ai import scoring
from malmun.ai.analysis import build_analysis
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.model.chat_client import ChatClient
from malmun.ai.model.output import ModelOutput
from malmun.ai.model.prompt import build_messages
from malmun.ai.model.review import build_review
from malmun.ai.rubric import Rubric
from malmun.ai.rule_provider import RuleAiProvider
from malmun.ai.speech.recognizer import SpeechRecognizer

MAX_OUTPUT_TOKENS = 1_500


class ModelAiProvider(RuleAiProvider):
    """The model adds to the analysis. It never produces a score."""

    def __init__(self, speech_recognizer: SpeechRecognizer, chat_client: ChatClient) -> None:
        super().__init__(speech_recognizer)
        self._chat_client = chat_client

    async def analyse_transcript(self, transcript: Transcript, rubric: Rubric | None) -> Analysis:
        if not scoring.is_target_language(transcript.text, transcript.language):
            return await super().analyse_transcript(transcript, rubric)
        messages = build_messages(transcript, rubric)
        output = await self._chat_client.complete_json(messages, ModelOutput, MAX_OUTPUT_TOKENS)
        review = await asyncio.to_thread(build_review, output, transcript, rubric)
        return await asyncio.to_thread(build_analysis, transcript, rubric, review)

    async def close(self) -> None:
        await super().close()
        await self._chat_client.close()
