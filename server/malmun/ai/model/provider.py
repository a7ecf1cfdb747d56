"""Feedback from the rules and from the operator's language model."""

from collections.abc import AsyncGenerator
from contextlib import aclosing

from malmun.ai import scoring
from malmun.ai.analysis import build_analysis
from malmun.ai.conversation.request import ReplyRequest
from malmun.ai.errors import FeedbackUnavailableError
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.model import reply
from malmun.ai.model.chat_client import ChatClient
from malmun.ai.model.output import ModelOutput
from malmun.ai.model.prompt import build_messages
from malmun.ai.model.review import build_review
from malmun.ai.rubric import Rubric
from malmun.ai.rule_provider import RuleAiProvider
from malmun.ai.speech.recognizer import SpeechRecognizer
from malmun.language.executor import run_analysis

MAX_OUTPUT_TOKENS = 1_500


class ModelAiProvider(RuleAiProvider):
    """The model adds to the analysis. It never produces a score."""

    is_chat_guided = False

    def __init__(self, speech_recognizer: SpeechRecognizer, chat_client: ChatClient) -> None:
        super().__init__(speech_recognizer)
        self._chat_client = chat_client

    async def analyse_transcript(self, transcript: Transcript, rubric: Rubric | None) -> Analysis:
        if not scoring.is_target_language(transcript.text, transcript.language):
            return await super().analyse_transcript(transcript, rubric)
        messages = build_messages(transcript, rubric)
        output = await self._chat_client.complete_json(messages, ModelOutput, MAX_OUTPUT_TOKENS)
        review = await run_analysis(build_review, output, transcript, rubric)
        return await run_analysis(build_analysis, transcript, rubric, review)

    async def stream_reply(self, request: ReplyRequest) -> AsyncGenerator[str]:
        """A sentence in another language is dropped. Closing the stream stops the generation."""
        messages = reply.build_reply_messages(request)
        sentences: list[str] = []
        async with (
            aclosing(self._chat_client.stream_text(messages, reply.MAX_REPLY_TOKENS)) as fragments,
            aclosing(reply.split_sentences(fragments)) as stream,
        ):
            async for sentence in stream:
                if reply.is_speakable(sentence, request.rubric.language):
                    sentences.append(sentence)
                    yield sentence
                if reply.is_reply_complete(sentences):
                    break
        if not sentences:
            raise FeedbackUnavailableError("The language model gave no usable reply.")

    async def close(self) -> None:
        await super().close()
        await self._chat_client.close()
