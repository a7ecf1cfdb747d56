from typing import Literal

# `matching` lasts from the match until both learners' audio is connected.
SessionState = Literal["matching", "live", "ended", "evaluated", "aborted"]
# One learner's view. Only `timeUp` and `finished` lead to evidence.
EndReason = Literal[
    "timeUp",
    "finished",
    "left",
    "dropped",
    "suspended",
    "partnerLeft",
    "partnerDropped",
    "connectionFailed",
]
QueueEndReason = Literal["timeout", "cancelled", "suspended"]
EvidenceStatus = Literal["pending", "evaluated", "failed"]
