"""The implementations that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import TYPE_CHECKING

from malmun.core.clock import Clock
from malmun.integrations.file_store import FileStore
from malmun.integrations.mailer import Mailer
from malmun.integrations.purchase_verifier import PurchaseVerifier
from malmun.integrations.push_sender import PushSender

if TYPE_CHECKING:
    # The factory imports the language libraries, which take seconds to load.
    from malmun.ai.factory import ManagedAiProvider


@dataclass(frozen=True)
class Services:
    ai_provider: "ManagedAiProvider"
    clock: Clock
    file_store: FileStore
    mailer: Mailer
    push_sender: PushSender | None = None
    # Without one, purchases are unavailable and nothing is granted.
    purchase_verifier: PurchaseVerifier | None = None
