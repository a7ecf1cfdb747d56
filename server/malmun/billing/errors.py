from malmun.core.errors import DomainError


class PurchasesUnavailableError(DomainError):
    status_code = 503
    code = "purchases_unavailable"


class PurchaseInUseError(DomainError):
    status_code = 409
    code = "purchase_in_use"
