import json

import pytest
from typer.testing import CliRunner

from malmun.__main__ import cli
from malmun.ai.evaluation.metrics import compute_metrics, is_correct_item, split_units
from malmun.ai.evaluation.rows import InvalidRowError, Row, read_rows
from malmun.ai.evaluation.rule_precision import MIN_PUBLIC_MATCH_COUNT, compute_precision
from malmun.ai.feedback import CONFIRMED_CONFIDENCE, Finding, Span
from malmun.ai.rules.overlaps import resolve_overlaps
from malmun.core.vocabulary import LocalizedText

ROW = Row(id="a", language="en", source_text="  He go home", reference_texts=["He goes home."])


def build_finding(start_index, end_index, corrected="goes", confidence=0.9):
    reason = LocalizedText(en="Reason", ko="이유")
    span = Span(start_index, end_index)
    return Finding("rule", "agreement", "form", span, corrected, reason, confidence)


@pytest.fixture
def input_path(tmp_path, monkeypatch):
    monkeypatch.delenv("LANGUAGE_MODEL_URL", raising=False)
    path = tmp_path / "rows.jsonl"
    path.write_text(ROW.model_dump_json() + "\n")
    return path


def test_english_is_compared_as_words_without_case_or_punctuation():
    assert split_units("Yes, I’m OK!", "en") == split_units("yes i'm ok", "en")


def test_korean_is_compared_as_characters_without_spaces():
    assert split_units("안 가요.", "ko") == ["안", "가", "요"]


def test_item_that_keeps_the_edit_distance_is_not_correct():
    assert not is_correct_item(ROW, build_finding(5, 7, "went"))


def test_item_that_approaches_any_reference_is_correct():
    row = ROW.model_copy(update={"reference_texts": ["He goes home.", "He went home."]})

    assert is_correct_item(row, build_finding(5, 7, "went"))


def test_row_that_differs_from_its_reference_only_in_punctuation_is_not_erroneous():
    row = ROW.model_copy(update={"source_text": "he goes home"})

    metrics = compute_metrics([(row, [build_finding(3, 7, "go")]), (ROW, [])])

    assert (metrics.erroneous_row_count, metrics.false_alarm_count) == (1, 1)


def test_cases_are_ignored_when_the_public_data_has_enough_matches():
    precision = compute_precision([False] * MIN_PUBLIC_MATCH_COUNT, [True] * 100)

    assert (precision.correct_count, precision.source) == (0, "public")


def test_one_correct_match_does_not_confirm_a_rule():
    assert compute_precision([], [True]).confidence < CONFIRMED_CONFIDENCE


def test_confirmed_finding_replaces_an_overlapping_doubtful_one():
    doubtful, confirmed = build_finding(0, 5, confidence=0.5), build_finding(3, 8)

    assert resolve_overlaps([doubtful, confirmed]) == [confirmed]


def test_byte_order_mark_crlf_and_blank_lines_are_accepted(input_path):
    input_path.write_bytes(f"\ufeff{ROW.model_dump_json()}\r\n\r\n".encode())

    assert read_rows(input_path) == [ROW]


@pytest.mark.parametrize("line", [b"{", b"[]", b'{"id": "b"}', b"\xff"])
def test_malformed_row_is_reported_with_its_line_number(input_path, line):
    input_path.write_bytes(input_path.read_bytes() + line)

    with pytest.raises(InvalidRowError, match="line 2"):
        read_rows(input_path)


def test_command_prints_the_metrics(input_path):
    result = CliRunner().invoke(cli, ["evaluate-feedback", str(input_path)])

    assert "Precision: 100.0% (1/1)\nSentence recall: 100.0% (1/1)" in result.stdout


def test_predictions_index_the_source_text_as_given(input_path, tmp_path):
    output_path = tmp_path / "predictions.jsonl"

    CliRunner().invoke(
        cli, ["evaluate-feedback", str(input_path), "--predictions", str(output_path)]
    )

    item = {"start_index": 5, "end_index": 7, "corrected_text": "goes", "category": "form"}
    assert json.loads(output_path.read_text()) == {"id": "a", "items": [item | {"confirmed": True}]}


def test_predictions_never_overwrite_the_input(input_path):
    arguments = ["evaluate-feedback", str(input_path), "--predictions", str(input_path)]

    result = CliRunner().invoke(cli, arguments)

    assert result.exit_code == 2
    assert read_rows(input_path) == [ROW]
