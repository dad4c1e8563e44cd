"""Keeps users' values out of the logs: queries, client addresses and exception messages."""

import logging
import traceback

from sqlalchemy.exc import DBAPIError

WEBSOCKET_RECORD_PREFIX = '%s - "WebSocket %s"'


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(redact_exception)
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s", handlers=[handler])
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
    logging.getLogger("uvicorn.error").addFilter(redact_websocket_record)
    logging.getLogger("uvicorn.error").addFilter(redact_exception)
    # It warns whenever a job is still working through a backlog at its next interval.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)


def redact_access_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        _, method, url, *remaining_arguments = record.args
        record.args = ("-", method, _remove_query(url), *remaining_arguments)
    return True


def redact_websocket_record(record: logging.LogRecord) -> bool:
    if str(record.msg).startswith(WEBSOCKET_RECORD_PREFIX) and isinstance(record.args, tuple):
        _, url, *remaining_arguments = record.args
        record.args = ("-", _remove_query(url), *remaining_arguments)
    return True


def redact_exception(record: logging.LogRecord) -> bool:
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = _format_traceback(error)
        record.exc_info = None
    return True


def describe_error(error: BaseException) -> str:
    """Name `error` without its message, which can quote a row or a request."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    name = type(cause).__name__
    if sqlstate := getattr(cause, "sqlstate", None):
        return f"{name}, sqlstate={sqlstate}"
    if isinstance(cause, OSError) and cause.errno:
        return f"{name}, errno={cause.errno}"
    return name


def _format_traceback(error: BaseException) -> str:
    """Format the stack frames of `error` and of its causes, earliest cause first."""
    errors = [error]
    while (cause := errors[-1].__cause__ or errors[-1].__context__) and cause not in errors:
        errors.append(cause)
    return "\n\n".join(
        "Traceback (most recent call last):\n"
        + "".join(traceback.format_tb(item.__traceback__))
        + describe_error(item)
        for item in reversed(errors)
    )


def _remove_query(url: object) -> str:
    return str(url).partition("?")[0]
