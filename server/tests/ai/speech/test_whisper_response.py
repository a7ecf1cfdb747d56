import unicodedata

import numpy as np
import pytest

from malmun.ai.errors import NoSpeechError
from malmun.ai.speech.voice_activity import VoiceActivity
from malmun.ai.speech.whisper_response import WhisperResponse, build_transcript

# Speech in the first 5 s of 30 s.
VOICE_ACTIVITY = VoiceActivity(np.arange(3000) < 500)


def create_segment(text, tokens=(), start=0, end=5, **fields):
    words = [{"word": word, "probability": probability} for word, probability in tokens]
    return {"text": text, "start": start, "end": end, "words": words, **fields}


def transcribe_segments(*segments):
    return build_transcript(WhisperResponse(segments=segments), VOICE_ACTIVITY, "en")


def list_uncertain_words(transcript):
    spans = transcript.uncertain_spans
    return [transcript.text[span.start_index : span.end_index] for span in spans]


def test_an_improbable_subword_makes_its_whole_word_uncertain():
    tokens = [(" A", 0.9), (" cro", 0.9), ("issant", 0.3), (" please", 0.9)]

    transcript = transcribe_segments(create_segment(" A croissant please", tokens))

    assert list_uncertain_words(transcript) == ["croissant"]


def test_improbable_punctuation_leaves_its_word_certain():
    transcript = transcribe_segments(create_segment(" Coffee.", [(" Coffee", 0.9), (".", 0.1)]))

    assert transcript.uncertain_spans == ()


def test_tokens_that_split_a_hangul_syllable_are_mapped_to_their_word():
    tokens = [(" 커피", 0.9), (" \ufffd", 0.9), ("\ufffd", 0.2), ("을", 0.9), (" 주세요", 0.9)]

    transcript = transcribe_segments(create_segment(" 커피 컵을 주세요", tokens))

    assert transcript.text == "커피 컵을 주세요"
    assert list_uncertain_words(transcript) == ["컵을"]


def test_spans_index_the_nfc_text():
    first, second = (unicodedata.normalize("NFD", word) for word in (" 기차표", " 주세요"))

    transcript = transcribe_segments(create_segment(first + second, [(first, 0.9), (second, 0.2)]))

    assert list_uncertain_words(transcript) == ["주세요"]


def test_spans_account_for_earlier_segments_and_removed_tags():
    tokens = [(" (clears", 0.2), (" throat)", 0.2), (" two", 0.2), (" please", 0.9)]

    transcript = transcribe_segments(
        create_segment(" Hello."), create_segment(" (clears throat) two please", tokens)
    )

    assert transcript.text == "Hello. two please"
    assert list_uncertain_words(transcript) == ["two"]


def test_unaligned_improbable_tokens_make_the_whole_segment_uncertain():
    transcript = transcribe_segments(create_segment(" Two tickets", [(" Two", 0.2)]))

    assert list_uncertain_words(transcript) == ["Two", "tickets"]


@pytest.mark.parametrize("tag", ["[BLANK_AUDIO]", "(coughs)", "*door closes*", "♪", "[음악]", "-"])
def test_non_speech_tags_are_removed(tag):
    assert (
        transcribe_segments(create_segment(f" {tag} Check-in, please.")).text == "Check-in, please."
    )


@pytest.mark.parametrize("text", [" Thanks for watching!", " 시청해주셔서 감사합니다."])
def test_subtitle_phrases_are_removed(text):
    assert transcribe_segments(create_segment(" Hello."), create_segment(text)).text == "Hello."


def test_thanks_in_the_silence_after_an_answer_is_removed():
    silent_segment = create_segment(" Thank you.", start=5, end=30)

    assert transcribe_segments(create_segment(" Hello."), silent_segment).text == "Hello."


def test_thanks_that_the_learner_said_is_kept():
    assert transcribe_segments(create_segment(" Thank you.")).text == "Thank you."


def test_any_text_far_from_speech_is_removed():
    silent_segment = create_segment(" See the next video.", start=10, end=20)

    assert transcribe_segments(create_segment(" Hello."), silent_segment).text == "Hello."


def test_text_with_a_slightly_late_timestamp_is_kept():
    assert transcribe_segments(create_segment(" To Busan.", start=5.3, end=6)).text == "To Busan."


def test_improbable_text_without_speech_is_removed():
    segment = create_segment(" So", start=5, end=9, no_speech_prob=0.9, avg_logprob=-1.5)

    assert transcribe_segments(create_segment(" Hello."), segment).text == "Hello."


@pytest.mark.parametrize("texts", [[], [""], [" [BLANK_AUDIO]"], [" ..."]])
def test_a_response_without_words_is_no_speech(texts):
    with pytest.raises(NoSpeechError):
        transcribe_segments(*map(create_segment, texts))
