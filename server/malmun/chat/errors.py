from malmun.core.errors import DomainError


class ChatEndedError(DomainError):
    status_code = 409
    code = "chat_ended"
