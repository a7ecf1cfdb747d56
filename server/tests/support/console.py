"""A browser on the moderator console."""

from dataclasses import dataclass

import httpx
from lxml import html

from tests.support.learner import PASSWORD

MODERATOR_EMAIL = "moderator@example.com"


@dataclass
class Console:
    client: httpx.AsyncClient

    async def get_page(self, path=""):
        response = await self.client.get(f"/console{path}")
        assert response.status_code == 200
        return html.fromstring(response.text)

    async def list_rows(self, path=""):
        rows = (await self.get_page(path)).xpath("//tbody/tr")
        return [" ".join(row.text_content().split()) for row in rows]

    async def submit_form(self, form, **fields):
        data = {"csrf_token": form.fields["csrf_token"], **fields}
        return await self.client.post(form.action, data=data)

    async def sign_in(self, **fields):
        [form] = (await self.get_page("/sign-in")).forms
        login = {"email": MODERATOR_EMAIL, "password": PASSWORD, **fields}
        return await self.submit_form(form, **login)

    async def get_report_form(self, path=""):
        return (await self.get_page(path)).xpath("//tbody//form")[0]

    async def decide_report(self, decision, path="", **fields):
        return await self.submit_form(await self.get_report_form(path), decision=decision, **fields)
