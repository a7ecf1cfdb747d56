import pytest

from tests.support.learner import PASSWORD, get_error, register_learner


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Ｏｎｅ\u3000ｔｉｃｋｅｔ？", id="full width"),
        pytest.param("One \u200bticket?", id="zero-width space"),
        pytest.param("One tick\u00adet?", id="soft hyphen"),
        pytest.param("One tick\u200det?", id="joiner"),
        pytest.param("\ufeff \u202aOne ticket?\u202c", id="byte order and direction marks"),
    ],
)
async def test_an_answer_reaches_the_provider_as_clean_text(learner, text):
    attempt = await learner.reach_think(text=text)

    assert attempt["sayTranscript"] == "One ticket?"


@pytest.mark.parametrize("text", ["좋아요 ㅋㅋ", "We 👩\u200d👩\u200d👧 ❤️", "Hello\nOne ticket"])
async def test_an_answer_keeps_its_jamo_emoji_and_line_breaks(learner, text):
    attempt = await learner.reach_think(text=text)

    assert attempt["sayTranscript"] == text


@pytest.mark.parametrize("text", ["\u200b \u200b", "\u3164"])
async def test_an_answer_without_a_visible_character_is_refused(learner, text):
    response = await learner.send_answer(await learner.start_attempt(), "say", text)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "email", ["Ｍina@example.com", "mina＠example．com", "\u202amina@example.com\u200b"]
)
async def test_login_accepts_a_full_width_or_pasted_email(client, email):
    await register_learner(client, email="mina@example.com")

    response = await client.post("/auth/login", json={"email": email, "password": PASSWORD})

    assert response.status_code == 200
