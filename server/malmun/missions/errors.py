from malmun.core.errors import DomainError


class EnglishOnlyError(DomainError):
    status_code = 409
    code = "missions_english_only"


class SuspendedError(DomainError):
    status_code = 403
    code = "account_suspended"


class QuotaExceededError(DomainError):
    status_code = 403
    code = "mission_quota_exceeded"


class GroundRulesNotAcceptedError(DomainError):
    status_code = 409
    code = "ground_rules_not_accepted"


class AlreadyInCallError(DomainError):
    status_code = 409
    code = "already_in_call"


class EvidenceNotDueError(DomainError):
    status_code = 409
    code = "evidence_not_due"
