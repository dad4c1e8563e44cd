import dataclasses
import socket

import pytest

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
