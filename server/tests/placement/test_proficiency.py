import random
from pathlib import Path

import pytest
import yaml

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.feedback import Transcript
from malmun.ai.rule_provider import RuleAiProvider
from malmun.core.vocabulary import LEVELS
from malmun.placement.answers import build_task
from malmun.placement.bank import OpenItem
from malmun.placement.levels import compute_skill_level
from tests.support.placement import ITEMS_BY_ID

SAMPLE_SETS = yaml.safe_load(Path(__file__).with_name("samples.yaml").read_text(encoding="utf-8"))
SAMPLES = SAMPLE_SETS["tuning"] | SAMPLE_SETS["held_out"]
OPEN_ITEM_IDS = [item.id for item in ITEMS_BY_ID.values() if isinstance(item, OpenItem)]
TRIP_ITEM_IDS = ["en-writing-trip", "ko-writing-trip"]


async def score_text(item_id, text):
    language, skill, *_ = item_id.split("-")
    provider = RuleAiProvider(SampleSpeechRecognizer())
    transcript = Transcript(text, language, is_typed=skill == "writing")
    task = build_task(ITEMS_BY_ID[item_id], language, is_spoken=skill == "speaking")
    analysis = await provider.analyse_transcript(transcript, None)
    return (await provider.score_proficiency(transcript, task, analysis)).total


async def rate_text(item_id, text):
    return compute_skill_level([await score_text(item_id, text)])


@pytest.mark.parametrize("item_id", SAMPLES)
async def test_samples_rank_in_the_order_of_their_levels(item_id):
    scores = [await score_text(item_id, text) for text in SAMPLES[item_id].values()]

    assert scores == sorted(set(scores))


@pytest.mark.parametrize("item_id", SAMPLES)
async def test_a_sample_is_rated_within_one_level(item_id):
    for level, text in SAMPLES[item_id].items():
        assert abs(LEVELS.index(await rate_text(item_id, text)) - LEVELS.index(level)) <= 1, level


@pytest.mark.parametrize("item_id", OPEN_ITEM_IDS)
async def test_a_copy_of_the_prompt_scores_0(item_id):
    assert await score_text(item_id, ITEMS_BY_ID[item_id].text) == 0


@pytest.mark.parametrize(
    ("item_id", "text"),
    [
        ("en-writing-trip", "?!"),
        ("en-writing-trip", "asdf qwer zxcv hjkl the of a poiu"),
        ("en-writing-trip", "Fui a la playa con mi familia y fue un viaje muy bonito"),
        ("en-writing-trip", SAMPLES["ko-writing-trip"]["C1"]),
        ("en-writing-trip", "I went on a trip because it was nice. " * 8),
        ("en-writing-trip", "travel nevertheless extraordinary international whereas philosophy"),
        (
            "en-writing-trip",
            "the travel of extraordinary and international responsibility to the environment of "
            "sophisticated infrastructure and the philosophy of magnificent architecture",
        ),
        ("ko-writing-trip", "?!"),
        ("ko-writing-trip", "ㅁㄴㅇㄹ ㅋㅋㅋ"),
        ("ko-writing-trip", "머러 두가 지푸 라노 케미 소다라 무니요 파로가 디루를 하요"),
        ("ko-writing-trip", SAMPLES["en-writing-trip"]["C1"]),
        ("ko-writing-trip", "여행을 가서 정말 좋았어요. " * 8),
        ("ko-writing-trip", "여행 경제성장 국제관계 민주주의 환경오염 세계화 결국 오히려 반면"),
        (
            "ko-writing-trip",
            "여행하다 발전하다 고려하다 추진하다 모색하다 분석하다 비판하다 극복하다",
        ),
    ],
)
async def test_text_that_is_no_answer_scores_0(item_id, text):
    assert await score_text(item_id, text) == 0


@pytest.mark.parametrize("item_id", TRIP_ITEM_IDS)
async def test_repeating_an_answer_adds_nothing(item_id):
    text = SAMPLES[item_id]["A2"]

    assert await score_text(item_id, f"{text} {text}") <= await score_text(item_id, text)


@pytest.mark.parametrize("item_id", TRIP_ITEM_IDS)
async def test_most_shuffles_of_a_c1_answer_are_a1(item_id):
    words = SAMPLES[item_id]["C1"].split()
    texts = [" ".join(random.Random(seed).sample(words, len(words))) for seed in range(10)]

    levels = [await rate_text(item_id, text) for text in texts]

    assert levels.count("A1") >= 8


@pytest.mark.parametrize("language", ["en", "ko"])
async def test_a_c1_answer_on_another_topic_is_a1(language):
    text = SAMPLES[f"{language}-writing-remote-work"]["C1"]

    assert await rate_text(f"{language}-speaking-phones", text) == "A1"


@pytest.mark.parametrize(
    ("item_id", "correct_text", "wrong_text"),
    [("en-writing-trip", "an old woman", "a old woman"), ("ko-writing-trip", "버스를", "버스을")],
)
async def test_an_error_lowers_the_score(item_id, correct_text, wrong_text):
    text = SAMPLES[item_id]["B1"]

    assert await score_text(item_id, text.replace(correct_text, wrong_text)) < await score_text(
        item_id, text
    )


@pytest.mark.parametrize("item_id", TRIP_ITEM_IDS)
async def test_case_and_punctuation_do_not_change_the_score(item_id):
    text = SAMPLES[item_id]["B1"]
    plain_text = text.lower().replace(".", "").replace(",", "")

    assert await score_text(item_id, plain_text) == await score_text(item_id, text)
