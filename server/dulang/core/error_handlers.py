"""Turns every exception into the API's one error format."""

import logging
from http import HTTPStatus

from asyncpg import ForeignKeyViolationError, UniqueViolationError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from dulang.core.database import is_transient_database_error
from dulang.core.errors import ApiError, FieldValueError
from dulang.core.logs import describe_error
from dulang.core.schemas import ResponseModel

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 10
RACE_SQLSTATES = (ForeignKeyViolationError.sqlstate, UniqueViolationError.sqlstate)
RETRY_MESSAGE = "Something went wrong on our side. Please try again."


class ErrorResponse(ResponseModel):
    code: str
    message: str
    detail: str


def build_error_response(status_code: int, *, code: str, message: str, detail: str) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, detail=detail)
    return JSONResponse(body.model_dump(), status_code)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    for error_class in (exc.DBAPIError, exc.TimeoutError, StaleDataError, ConnectionError):
        app.exception_handler(error_class)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return build_error_response(
        error.status_code, code=error.code, message=error.message, detail=error.detail
    )


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    errors = error.errors()[:MAX_REPORTED_ERROR_COUNT]
    causes = [item.get("ctx", {}).get("error") for item in errors]
    messages = [cause.message for cause in causes if isinstance(cause, FieldValueError)]
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        code="invalid_input",
        message=messages[0] if messages else "Some details aren't right. Check them and try again.",
        detail="; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in errors),
    )


async def _handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    is_too_large = status is HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    return build_error_response(
        status,
        code=status.name.lower(),
        message="That is too large to send." if is_too_large else "We couldn't do that.",
        detail=error.detail,
    )


async def _handle_database_error(_: Request, error: Exception) -> JSONResponse:
    """Handle a lost race or an outage. Any other error is a defect, and becomes a logged 500."""
    if _is_lost_race(error):
        detail = f"a concurrent transaction changed the row: {describe_error(error)}"
        logger.warning(detail)
        return build_error_response(
            HTTPStatus.CONFLICT,
            code="concurrent_change",
            message="That changed just now. Please try again.",
            detail=detail,
        )
    if not is_transient_database_error(error):
        raise error
    detail = f"database is unavailable: {describe_error(error.__cause__ or error)}"
    logger.error(detail)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, code="database_error", message=RETRY_MESSAGE, detail=detail
    )


def _is_lost_race(error: Exception) -> bool:
    """Match, for example, an insert or an update whose user was deleted concurrently."""
    if isinstance(error, exc.IntegrityError):
        return getattr(error.orig, "sqlstate", None) in RACE_SQLSTATES
    return isinstance(error, StaleDataError)


async def _handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        code="internal_error",
        message=RETRY_MESSAGE,
        detail=f"unhandled {type(error).__name__}",
    )
