"""Short-lived credentials for coturn's `use-auth-secret` mode."""

import hmac
import secrets
from base64 import b64encode
from datetime import datetime

from malmun.core.settings import Settings
from malmun.missions.events import IceServer, RtcConfiguration


def build_rtc_configuration(settings: Settings, expires_at: datetime) -> RtcConfiguration:
    """Allows direct connections only without TURN settings, which production requires."""
    if settings.turn_url is None or settings.turn_secret is None:
        return RtcConfiguration(ice_servers=[], ice_transport_policy="all")
    # The random part keeps user ids out of coturn's logs.
    username = f"{int(expires_at.timestamp())}:{secrets.token_hex(8)}"
    key = settings.turn_secret.get_secret_value().encode()
    server = IceServer(
        urls=[url.strip() for url in settings.turn_url.split(",")],
        username=username,
        credential=b64encode(hmac.digest(key, username.encode(), "sha1")).decode(),
    )
    return RtcConfiguration(ice_servers=[server], ice_transport_policy="relay")
