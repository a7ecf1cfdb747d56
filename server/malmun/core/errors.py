"""The base of every error that reaches a client as `{code, message}`."""

from typing import Literal

from typing_extensions import TypeAliasType

# A named alias becomes a schema of its own in openapi.json, which the app's translations follow.
ErrorCode = TypeAliasType(
    "ErrorCode",
    Literal[
        "account_suspended",
        "adults_only",
        "already_in_call",
        "audio_too_long",
        "chat_ended",
        "email_taken",
        "evidence_not_due",
        "feedback_unavailable",
        "ground_rules_not_accepted",
        "invalid_audio",
        "invalid_code",
        "invalid_receipt",
        "invalid_request",
        "invalid_token",
        "method_not_allowed",
        "mission_quota_exceeded",
        "missions_english_only",
        "no_speech",
        "not_found",
        "onboarding_incomplete",
        "payload_too_large",
        "purchase_in_use",
        "purchases_unavailable",
        "rate_limited",
        "retry_unavailable",
        "server_error",
        "service_unavailable",
        "step_out_of_order",
        "storage_unavailable",
        "store_unreachable",
        "terms_not_accepted",
        "wrong_credentials",
        "wrong_password",
    ],
)


class DomainError(Exception):
    """Subclasses set `status_code` and `code`; the app translates `code`."""

    status_code: int
    code: ErrorCode

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class NotFoundError(DomainError):
    """Also raised for a record of another user."""

    status_code = 404
    code = "not_found"


class InvalidRequestError(DomainError):
    status_code = 422
    code = "invalid_request"


class ServerError(DomainError):
    """Stands in for an unexpected exception, whose message may quote learner text."""

    status_code = 500
    code = "server_error"

    def __init__(self) -> None:
        super().__init__("unexpected server error")


class DatabaseUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
