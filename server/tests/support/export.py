"""Reads a learner's data export."""

import json
from io import BytesIO
from zipfile import ZipFile


async def download_files(learner):
    response = await learner.request("GET", "/me/export")
    assert response.headers["content-type"] == "application/zip"
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_records(files, table_name):
    return json.loads(files[f"records/{table_name}.json"])
