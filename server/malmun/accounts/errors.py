from malmun.core.errors import DomainError


class InvalidTokenError(DomainError):
    status_code = 401
    code = "invalid_token"


class WrongCredentialsError(DomainError):
    status_code = 401
    code = "wrong_credentials"


class AdultsOnlyError(DomainError):
    status_code = 403
    code = "adults_only"


class EmailTakenError(DomainError):
    status_code = 409
    code = "email_taken"


class OnboardingIncompleteError(DomainError):
    status_code = 409
    code = "onboarding_incomplete"


class TermsNotAcceptedError(DomainError):
    status_code = 422
    code = "terms_not_accepted"


class WrongPasswordError(DomainError):
    """Not 401, because the token is valid."""

    status_code = 403
    code = "wrong_password"


class InvalidCodeError(DomainError):
    status_code = 422
    code = "invalid_code"
