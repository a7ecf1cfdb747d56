import pytest

from dev.sample_speech_recognizer import SAMPLE_SENTENCES, SampleSpeechRecognizer
from malmun.ai.errors import NoSpeechError
from malmun.ai.feedback import Transcript
from malmun.ai.rubric import PASS_SCORE
from malmun.ai.rule_provider import RuleAiProvider
from tests.ai.cafe_rubric import CAFE_RUBRIC
from tests.ai.speech.signals import create_silence, create_speech, encode_audio

provider = RuleAiProvider(SampleSpeechRecognizer())


async def test_an_english_error_is_corrected_in_a_whole_sentence():
    analysis = await provider.analyse_transcript(Transcript("She have a dog.", "en"), None)

    assert [item.alternative for item in analysis.items] == ["She has a dog."]


async def test_a_korean_error_is_corrected_in_a_whole_sentence():
    analysis = await provider.analyse_transcript(Transcript("기차을 타요.", "ko"), None)

    assert [item.alternative for item in analysis.items] == ["기차를 타요."]


@pytest.mark.parametrize(("is_typed", "expected_count"), [(True, 1), (False, 0)])
async def test_spelling_is_corrected_only_in_a_typed_answer(is_typed, expected_count):
    transcript = Transcript("저는 학생이예요.", "ko", is_typed=is_typed)

    analysis = await provider.analyse_transcript(transcript, None)

    assert len(analysis.items) == expected_count


async def test_a_correct_answer_has_no_items_and_passes():
    transcript = Transcript("Could I have a coffee, please? How much is that?", "en")

    analysis = await provider.analyse_transcript(transcript, CAFE_RUBRIC)
    score = await provider.score_answer(transcript, CAFE_RUBRIC, analysis)

    assert analysis.items == ()
    assert "agreement" in analysis.checked_error_classes
    assert score.total >= PASS_SCORE


async def test_no_language_rule_runs_on_an_answer_in_the_wrong_language():
    transcript = Transcript("She have 커피 한 잔 주세요. 얼마예요?", "en")

    analysis = await provider.analyse_transcript(transcript, CAFE_RUBRIC)

    assert {item.error_class for item in analysis.items} == {"objective"}
    assert analysis.checked_error_classes == ()


@pytest.mark.parametrize(
    ("text", "expected_index"),
    [
        ("Can I have coffee? How much?", 0),
        ("can i have a cup of coffee please how much is it", 1),
    ],
)
async def test_the_alternative_is_the_nearest_model_answer_that_differs(text, expected_index):
    analysis = await provider.analyse_transcript(Transcript(text, "en"), CAFE_RUBRIC)

    assert analysis.alternative == CAFE_RUBRIC.model_answers[expected_index]


async def test_without_a_rubric_there_are_no_objectives_and_no_alternative():
    analysis = await provider.analyse_transcript(Transcript("Good morning.", "en"), None)

    assert (analysis.objectives_met, analysis.alternative) == ((), None)


async def test_speech_reaches_the_recognizer():
    transcript = await provider.transcribe_audio(encode_audio(create_speech(1)), "ko", 65)

    assert transcript.text == SAMPLE_SENTENCES["ko"]


async def test_silence_does_not_reach_the_recognizer():
    with pytest.raises(NoSpeechError):
        await provider.transcribe_audio(encode_audio(create_silence(1)), "ko", 65)
