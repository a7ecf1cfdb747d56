import pytest

from tests.support.learner import get_error


def look_up(learner, text="I went home.", index=2):
    return learner.post("/dictionary/lookup", lang="en", text=text, index=index)


async def save_first_entry(learner):
    entry = (await look_up(learner))["entries"][0]
    return await learner.post("/review", front=entry["gloss"], back=entry["headword"], lang="en")


async def test_a_fresh_database_answers_from_the_glossary(learner):
    result = await look_up(learner)

    assert result == {
        "tappedForm": "went",
        "entries": [
            {
                "headword": "go",
                "partOfSpeech": "verb",
                "gloss": "가다",
                "example": "I go to work by bus.",
                "attribution": None,
                "reviewItemId": None,
            }
        ],
        "affixes": [],
    }


async def test_an_unknown_word_is_a_normal_result(learner):
    result = await look_up(learner, "A kombucha")

    assert result == {"tappedForm": "kombucha", "entries": [], "affixes": []}


async def test_another_form_of_a_saved_word_has_its_review_item(learner):
    item = await save_first_entry(learner)

    result = await look_up(learner, "He goes home.", 3)

    assert result["entries"][0]["reviewItemId"] == item["id"]


async def test_the_saved_state_belongs_to_the_caller(learner, other_learner):
    await save_first_entry(learner)

    result = await look_up(other_learner)

    assert result["entries"][0]["reviewItemId"] is None


@pytest.mark.parametrize("language", ["en", "ko"])
async def test_a_nul_character_beside_the_word_is_ignored(learner, language):
    result = await learner.post("/dictionary/lookup", lang=language, text="학교\0 go", index=0)

    assert result["tappedForm"] == "학교"


@pytest.mark.parametrize(("text", "index"), [("", 0), ("go", 2), ("go", -1), ("a" * 5001, 0)])
async def test_an_invalid_text_or_index_is_refused(learner, text, index):
    body = {"lang": "en", "text": text, "index": index}

    response = await learner.request("POST", "/dictionary/lookup", json=body)

    assert get_error(response) == (422, "invalid_request")
