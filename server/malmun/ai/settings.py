"""Addresses and timeout of the operator's model servers."""

from pydantic import HttpUrl
from pydantic_settings import SettingsConfigDict

from malmun.core.settings import FeedbackSettings


class AiSettings(FeedbackSettings):
    """Each address is a server's base URL, without `/v1`."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    speech_server_url: HttpUrl | None = None
    language_model_url: HttpUrl | None = None
