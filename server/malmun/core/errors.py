"""The base of every error that reaches a client as `{code, message}`."""


class DomainError(Exception):
    """Subclasses set `status_code` and `code`; the app translates `code`."""

    status_code: int
    code: str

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
