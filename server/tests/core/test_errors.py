import dataclasses
import socket

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import text

from dulang.accounts import service
from dulang.core.body_limit import MAX_JSON_BODY_BYTES
from dulang.core.database import create_database_engine

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_uses_the_error_format(client):
    response = await client.get("/missing")

    assert response.status_code == 404
    assert response.json().keys() == {"code", "message", "detail"}


@pytest.mark.parametrize("body", [b"{", b"[]", rb'{"email": "\ud800@example.com"}'])
async def test_malformed_body_is_rejected(client, body):
    response = await client.post("/auth/request-code", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_oversized_body_is_rejected(client):
    response = await client.post("/auth/request-code", json={"email": "a" * MAX_JSON_BODY_BYTES})

    assert (response.status_code, response.json()["message"]) == (413, "That is too large to send.")


async def test_oversized_body_without_a_length_is_rejected(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_JSON_BODY_BYTES // 2)

    response = await client.post(
        "/auth/request-code", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert response.status_code == 413


async def test_unreachable_database_is_reported(client, shared_app, context):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        engine = create_database_engine(f"postgresql://127.0.0.1:{port}/dulang")
        shared_app.state.context = dataclasses.replace(context, engine=engine)

        response = await client.get("/health")

    shared_app.state.context = context
    assert (response.status_code, response.json()["code"]) == (503, "database_error")


@pytest.mark.parametrize(
    ("sqlstate", "expected_status"),
    [
        ("40P01", 503),
        ("57P01", 503),
        ("23505", 409),
        ("23502", 500),
        ("22003", 500),
        ("42703", 500),
    ],
)
async def test_only_outages_and_races_are_reported_as_retryable(
    shared_app, staff_headers, monkeypatch, sqlstate, expected_status
):
    async def raise_database_error(session, **_):
        await session.execute(text(f"DO $$ BEGIN RAISE SQLSTATE '{sqlstate}'; END $$"))

    monkeypatch.setattr(service, "search_users", raise_database_error)
    transport = ASGITransport(shared_app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.get("/staff/users", headers=staff_headers)

    assert response.status_code == expected_status
    assert response.json().keys() == {"code", "message", "detail"}


async def test_file_error_reaches_the_server_log(client, staff_headers, monkeypatch):
    async def raise_file_error(*_, **__):
        raise FileNotFoundError

    monkeypatch.setattr(service, "search_users", raise_file_error)

    with pytest.raises(FileNotFoundError):
        await client.get("/staff/users", headers=staff_headers)
