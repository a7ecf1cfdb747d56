"""Keyed digests, which a copy of the database alone cannot reverse by guessing."""

import hmac

from malmun.core.settings import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> str:
    """The HMAC-SHA256 of `value`. `purpose` keeps the digests of different uses apart."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
