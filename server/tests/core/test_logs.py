import logging

import pytest
from sqlalchemy import Integer, Text, cast, literal, select
from sqlalchemy.exc import DBAPIError


def test_access_log_omits_the_query_and_the_client_address(shared_app, caplog):
    caplog.set_level(logging.INFO, "uvicorn.access")
    arguments = ("127.0.0.1:5000", "GET", "/restaurants?q=nasi&lat=1.3", "1.1", 200)

    logging.getLogger("uvicorn.access").info('%s - "%s %s HTTP/%s" %d', *arguments)

    assert caplog.messages == ['- - "GET /restaurants HTTP/1.1" 200']


def test_websocket_log_omits_the_query_and_the_client_address(shared_app, caplog):
    caplog.set_level(logging.INFO, "uvicorn.error")

    logging.getLogger("uvicorn.error").info(
        '%s - "WebSocket %s" 403', "127.0.0.1:5000", "/events?q=1"
    )

    assert caplog.messages == ['- - "WebSocket /events" 403']


async def test_traceback_names_a_database_error_without_its_values(session, caplog):
    email = "aisyah@example.com"

    with pytest.raises(DBAPIError, match=email) as exception_info:
        await session.execute(select(cast(literal(email, Text), Integer)))
    logging.getLogger("uvicorn.error").error("failed", exc_info=exception_info.value)

    assert "sqlstate=22P02" in caplog.text
    assert "test_logs.py" in caplog.text
    assert email not in caplog.text
