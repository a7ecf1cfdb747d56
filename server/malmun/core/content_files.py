"""Reads the YAML files that teachers edit."""

from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ValidationError

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"

Model = TypeVar("Model", bound=BaseModel)


class ContentError(Exception):
    def __init__(self, path: Path, field: str, message: str) -> None:
        super().__init__(f"{path}: {field}: {message}")


def read_content_file(path: Path, model: type[Model]) -> Model:
    """Raises ContentError, which names the field or the line, if the file does not fit `model`."""
    try:
        with path.open("rb") as file:
            # The base loader keeps every scalar a string, so `no` and `7:30` stay as written.
            return model.model_validate(yaml.load(file, yaml.CBaseLoader))
    except yaml.YAMLError as error:
        raise ContentError(path, "YAML syntax", " ".join(str(error).split())) from error
    except ValidationError as error:
        detail = error.errors()[0]
        field = ".".join(map(str, detail["loc"])) or "top level"
        raise ContentError(path, field, detail["msg"]) from error
