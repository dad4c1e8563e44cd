"""Errors that become an API response."""

from http import HTTPStatus


class ApiError(Exception):
    """An error with a stable `code`, a `message` for users and a technical `detail`."""

    status_code: HTTPStatus

    def __init__(self, *, code: str, message: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.message = message
        self.detail = detail


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class FieldValueError(ValueError):
    """Raised by a pydantic validator whose failure has its own `message` for users."""

    def __init__(self, *, message: str, detail: str) -> None:
        super().__init__(detail)
        self.message = message


def check_version(*, stored_version: int, expected_version: int) -> None:
    """Reject an edit that is based on an outdated copy. The caller holds the row lock."""
    if stored_version != expected_version:
        raise ConflictError(
            code="stale_edit",
            message="Someone else changed this while you were editing.",
            detail=f"version={expected_version} does not match stored version={stored_version}",
        )
