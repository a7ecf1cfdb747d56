from typing import get_args

import httpx
import pytest
from lxml import html

from malmun.legal.schemas import DocumentName
from tests.support.learner import PASSWORD, get_body


@pytest.fixture
async def visitor(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://test") as client:
        yield client


@pytest.fixture
async def submit_form(visitor, learner):
    [form] = html.fromstring((await visitor.get("/delete-account")).text).forms
    values = {
        "csrf_token": form.fields["csrf_token"],
        "email": (await learner.get("/me"))["email"],
        "password": PASSWORD,
        "confirmation": "on",
    }
    return lambda **fields: visitor.post(form.action, data=values | fields)


async def has_account(learner):
    return (await learner.request("GET", "/me")).is_success


@pytest.mark.parametrize("language", ["en", "ko"])
@pytest.mark.parametrize("name", get_args(DocumentName))
async def test_a_legal_page_has_the_text_that_the_app_shows(visitor, name, language):
    document = get_body(await visitor.get(f"/legal/{name}?lang={language}"))

    page = html.fromstring((await visitor.get(f"/policies/{name}?lang={language}")).text)

    paragraphs = [text for section in document["sections"] for text in section["paragraphs"]]
    assert page.get("lang") == language
    assert page.xpath("//section/p/text()") == paragraphs
    assert "help@example.com" in " ".join(paragraphs)


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("/policies/UNKNOWN", "Page not found"),
        ("/policies/terms/old", "Page not found"),
        ("/policies/?lang=ko", "페이지를 찾을 수 없어요"),
    ],
)
async def test_an_unknown_policy_is_a_404_page_that_links_to_the_others(
    visitor, url, expected_title
):
    response = await visitor.get(url)

    page = html.fromstring(response.text)
    assert (response.status_code, page.xpath("//h1/text()")) == (404, [expected_title])
    assert len(page.xpath("//a[starts-with(@href, '/policies/')]")) == len(get_args(DocumentName))


async def test_the_browser_language_is_the_default(visitor):
    response = await visitor.get("/delete-account", headers={"Accept-Language": "ko-KR,en;q=0.8"})

    assert html.fromstring(response.text).xpath("//h1/text()") == ["계정 삭제"]


async def test_the_operator_is_published(visitor):
    assert get_body(await visitor.get("/operator")) == {
        "operatorName": "Magpie & Co",
        "supportEmail": "help@example.com",
    }


async def test_the_form_deletes_the_account(submit_form, learner):
    response = await submit_form()

    assert "Your account is deleted" in response.text
    assert not await has_account(learner)


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"password": "wrong"}, 401),
        ({"email": "nobody@example.com"}, 401),
        ({"email": "not an address"}, 401),
        ({"confirmation": ""}, 422),
        ({"csrf_token": "잘못된 값"}, 403),
    ],
)
async def test_a_refused_form_deletes_nothing(submit_form, learner, fields, expected_status):
    assert (await submit_form(**fields)).status_code == expected_status
    assert await has_account(learner)


async def test_the_form_needs_its_cookie(submit_form, visitor):
    visitor.cookies.clear()

    assert (await submit_form()).status_code == 403


async def test_the_form_has_the_rate_limit_of_sign_in(submit_form, learner):
    for _ in range(10):
        await submit_form(password="wrong")

    assert (await submit_form()).status_code == 429
    assert await has_account(learner)


async def test_a_typed_email_stays_text(submit_form):
    email = '"><b>mina</b>'

    [form] = html.fromstring((await submit_form(email=email)).text).forms

    assert form.fields["email"] == email
