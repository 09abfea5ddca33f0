from typing import ClassVar


class ApiError(Exception):
    """A refusal. `code` is stable for clients; `message` is shown to the user unchanged."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors: dict[str, str] | None = None
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "Please sign in again.")


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    """`field` is the camelCase request field beside which the app shows `message`."""

    status_code = 422

    def __init__(self, code: str, message: str, *, field: str) -> None:
        super().__init__(code, message)
        self.field_errors = {field: message}


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
