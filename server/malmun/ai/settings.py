"""Addresses of the operator's model servers."""

from pydantic import HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict


class AiSettings(BaseSettings):
    """Each address is a server's base URL, without `/v1`."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    speech_server_url: HttpUrl | None = None
    language_model_url: HttpUrl | None = None
