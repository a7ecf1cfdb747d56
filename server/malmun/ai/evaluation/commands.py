"""The work behind `evaluate-feedback` and `measure-rules`."""

import json
import sys
from contextlib import AsyncExitStack
from pathlib import Path

import typer

from malmun.ai.analysis import RULE_SETS
from malmun.ai.errors import FeedbackUnavailableError
from malmun.ai.evaluation.metrics import Metrics, compute_metrics
from malmun.ai.evaluation.rows import Row, read_cases, read_rows
from malmun.ai.evaluation.rule_precision import measure_precisions, write_precisions
from malmun.ai.factory import create_ai_provider
from malmun.ai.feedback import FeedbackItem, Transcript
from malmun.ai.provider import AiProvider
from malmun.ai.rules.confidence import PRECISION_FILE_NAME
from malmun.ai.rules.data_files import get_data_path
from malmun.ai.settings import AiSettings
from malmun.ai.speech.recognizer import Recording
from malmun.core.vocabulary import Language

Prediction = tuple[Row, tuple[FeedbackItem, ...]]


class TextOnlyRecognizer:
    """Evaluation rows are text, so the provider needs no speech server."""

    async def recognize_speech(self, recording: Recording, language: Language) -> Transcript:
        raise FeedbackUnavailableError("Evaluation does not transcribe audio")

    async def close(self) -> None:
        """Holds no resources."""


async def predict_items(provider: AiProvider, row: Row) -> Prediction:
    transcript = Transcript(row.source_text, row.language)
    try:
        analysis = await provider.analyse_transcript(transcript, None)
    except FeedbackUnavailableError as error:
        raise FeedbackUnavailableError(f"Row {row.id}: {error.message}") from error
    return row, analysis.items


def format_prediction(prediction: Prediction) -> str:
    row, items = prediction
    entries = [
        {
            "start_index": item.span.start_index,
            "end_index": item.span.end_index,
            "corrected_text": item.corrected,
            "category": item.category,
            "confirmed": item.is_confirmed,
        }
        for item in items
    ]
    return json.dumps({"id": row.id, "items": entries}, ensure_ascii=False) + "\n"


async def evaluate_file(
    ai_settings: AiSettings, input_path: Path, predictions_path: Path | None
) -> Metrics:
    """Raises InvalidRowError before anything is written."""
    rows = read_rows(input_path)
    predictions = []
    async with AsyncExitStack() as stack:
        provider = create_ai_provider(ai_settings, TextOnlyRecognizer())
        stack.push_async_callback(provider.close)
        output = predictions_path and stack.enter_context(
            predictions_path.open("w", encoding="utf-8")
        )
        progress = typer.progressbar(rows, file=sys.stderr, hidden=not sys.stderr.isatty())
        for row in stack.enter_context(progress):
            predictions.append(await predict_items(provider, row))
            if output:
                output.write(format_prediction(predictions[-1]))
    return compute_metrics(
        (row, [item for item in items if item.is_confirmed]) for row, items in predictions
    )


def update_precision_file(
    language: Language, public_paths: list[Path], cases_directory: Path
) -> Path:
    rows = [row for path in public_paths for row in read_rows(path) if row.language == language]
    cases = read_cases(cases_directory, (language,))
    output_path = get_data_path(language, PRECISION_FILE_NAME)
    write_precisions(output_path, measure_precisions(RULE_SETS[language].find_errors, rows, cases))
    return output_path
