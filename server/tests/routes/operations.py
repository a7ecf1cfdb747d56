"""Builds a valid request for each operation of the OpenAPI schema."""

import json
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

from malmun.api import render_openapi
from tests.support.learner import PASSWORD, build_registration

DOCUMENT = json.loads(render_openapi())
SPEECH = "my private sentence"
# By parameter or field name. The `records` fixture adds the ids of stored records.
SAMPLE_VALUES = build_registration() | {
    "audio": b"RIFF audio",
    "back": SPEECH,
    "choices": [0, 0],
    "code": "000000",
    "currentPassword": PASSWORD,
    "front": "cue",
    "grade": "again",
    "index": 0,
    "lang": "en",
    "name": "terms",
    "newPassword": PASSWORD,
    "receipt": "receipt",
    "receipts": ["receipt"],
    "situation_id": "ask-1",
    "situationId": "ask-1",
    "skill_tag": "ask",
    "solvedClaim": True,
    "step": "rebuild",
    "store": "appStore",
    "text": SPEECH,
}
GENERATED_ID_NAMES = ("id", "turnId")


def resolve_references(node):
    if isinstance(node, list):
        return [resolve_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return resolve_references(DOCUMENT["components"]["schemas"][node["$ref"].split("/")[-1]])
    return {key: resolve_references(value) for key, value in node.items()}


@dataclass(frozen=True)
class Input:
    # path, query, or the media type of the body.
    location: str
    schema: dict
    is_required: bool


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    inputs: dict[str, Input]

    @property
    def name(self):
        return f"{self.method} {self.path}"

    def build_values(self, records):
        samples = SAMPLE_VALUES | records | {name: str(uuid4()) for name in GENERATED_ID_NAMES}
        return {
            name: samples[name] if name in samples else each.schema["enum"][0]
            for name, each in self.inputs.items()
            if each.is_required
        }

    def select_values(self, values, location):
        return {
            name: value for name, value in values.items() if self.inputs[name].location == location
        }

    async def send_request(self, client, token, values):
        """Encodes every value itself, because httpx refuses a lone surrogate."""
        path_values = self.select_values(values, "path")
        url = self.path.format_map({name: quote_value(each) for name, each in path_values.items()})
        query = self.select_values(values, "query")
        url += "?" + "&".join(f"{name}={quote_value(each)}" for name, each in query.items())
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        content = None
        if body := self.select_values(values, "application/json"):
            content = json.dumps(body)
            headers["Content-Type"] = "application/json"
        files = {
            name: ("audio.m4a" if isinstance(value, bytes) else None, encode_value(value))
            for name, value in self.select_values(values, "multipart/form-data").items()
        }
        return await client.request(self.method, url, headers=headers, content=content, files=files)


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def quote_value(value):
    return quote(encode_value(value), safe="")


def build_operation(method, path, definition):
    inputs = {
        each["name"]: Input(each["in"], resolve_references(each["schema"]), each["required"])
        for each in definition.get("parameters", ())
    }
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        body = resolve_references(content["schema"])
        for name, schema in body["properties"].items():
            inputs[name] = Input(media_type, schema, name in body.get("required", ()))
    return Operation(method.upper(), path, inputs)


def get_destructiveness(operation):
    """Sorts an operation after those that need the record or the token that it removes."""
    is_revoking = operation.name in ("POST /auth/logout", "DELETE /me")
    is_deleting = operation.method == "DELETE"
    return is_revoking, is_deleting, is_deleting and -len(operation.path)


OPERATIONS = sorted(
    (
        build_operation(method, path, definition)
        for path, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
    ),
    key=get_destructiveness,
)
