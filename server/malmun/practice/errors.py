from malmun.core.errors import DomainError


class StepOutOfOrderError(DomainError):
    status_code = 409
    code = "step_out_of_order"


class RetryUnavailableError(DomainError):
    status_code = 409
    code = "retry_unavailable"
