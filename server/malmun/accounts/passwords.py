"""Password hashing, in a thread because bcrypt takes about 250 ms."""

import asyncio
import logging
from functools import cache

from passlib.context import CryptContext

from malmun.core.settings import PasswordSettings

# passlib logs a harmless traceback when it cannot read the version of bcrypt 4.1 or later.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)


@cache
def get_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes, which is 24 Hangul syllables.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


async def hash_password(settings: PasswordSettings, password: str) -> str:
    return await asyncio.to_thread(get_context(settings.password_hash_rounds).hash, password)


async def verify_password(
    settings: PasswordSettings, password: str, password_hash: str | None
) -> bool:
    """Returns False for a `password_hash` of None, in the time that a wrong password takes."""
    context = get_context(settings.password_hash_rounds)
    return await asyncio.to_thread(context.verify, password, password_hash)
