"""Keeps search text, coordinates and client addresses out of uvicorn's access log."""

import logging


def redact_access_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        _, method, url, http_version, status_code = record.args
        record.args = ("-", method, str(url).partition("?")[0], http_version, status_code)
    return True


def configure_access_log() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
