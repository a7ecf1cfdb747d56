import asyncio

import pytest
from sqlalchemy import text

from tests.support.learner import build_registration, get_error


async def register_account(client, **fields):
    return await client.post("/auth/register", json=build_registration(**fields))


async def test_a_new_account_is_free_and_needs_onboarding(client):
    response = await register_account(client, email=" Mina@Example.com ")

    user = response.json()["user"]
    assert response.status_code == 201
    assert (user["email"], user["tier"]) == ("mina@example.com", "free")
    assert [user[field] for field in ("targetLang", "goal", "dailyTarget", "level")] == [None] * 4


@pytest.mark.parametrize("fields", [{"birthYear": 2010}, {"isAdultConfirmed": False}])
async def test_a_minor_is_refused_and_nothing_is_stored(client, connection, fields):
    response = await register_account(client, **fields)

    assert response.status_code == 403
    assert response.json() == {"code": "adults_only", "message": "adults only"}
    assert connection.scalar(text("SELECT count(*) FROM users")) == 0
    assert connection.scalar(text("SELECT count(*) FROM rate_limit_counters")) == 0


async def test_a_birth_year_18_years_ago_is_accepted(client):
    assert (await register_account(client, birthYear=2009)).status_code == 201


async def test_the_terms_must_be_accepted(client):
    response = await register_account(client, hasAcceptedTerms=False)

    assert get_error(response) == (422, "terms_not_accepted")


async def test_an_email_is_taken_whatever_its_case(client):
    await register_account(client, email="mina@example.com")

    assert get_error(await register_account(client, email="MINA@example.com")) == (
        409,
        "email_taken",
    )


async def test_a_curly_apostrophe_in_an_email_is_stored_straight(client):
    response = await register_account(client, email="O’Brien@example.com")

    assert response.json()["user"]["email"] == "o'brien@example.com"


async def test_a_double_tap_creates_one_account(client):
    responses = await asyncio.gather(
        *(register_account(client, email="a@example.com") for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not an address"),
        ("password", "short"),
        ("password", "long enough\0"),
        ("password", "x" * 257),
        ("birthYear", 90),
        ("birthYear", 2090),
        ("timeZone", "Seoul"),
        ("timeZone", "GMT+24:00"),
        ("uiLang", "fr"),
    ],
)
async def test_an_invalid_field_is_named(client, field, value):
    response = await register_account(client, **{field: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{field}:")


@pytest.mark.parametrize("name", ["terms", "privacy"])
async def test_a_legal_document_has_the_same_structure_in_both_languages(client, name):
    english, korean = [
        (await client.get(f"/legal/{name}", params={"lang": lang})).json() for lang in ("en", "ko")
    ]

    assert english["title"] != korean["title"]
    assert english["effectiveDate"] == korean["effectiveDate"]
    assert [len(section["paragraphs"]) for section in english["sections"]] == [
        len(section["paragraphs"]) for section in korean["sections"]
    ]
