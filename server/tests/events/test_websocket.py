"""Clients connect to a second app instance, while changes are made through the first."""

import asyncio
import contextlib
import json
import socket
import tempfile
from pathlib import Path

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import unix_connect
from websockets.exceptions import ConnectionClosed

from dulang.application import create_app
from dulang.events import router
from dulang.events.publishing import CHANNEL
from tests.accounts.builders import create_headers, create_user
from tests.orders.builders import create_order_api
from tests.payments.builders import send_webhook

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
async def socket_path(context):
    app = create_app(
        settings=context.settings, clock=context.clock, mailer=context.mailer, payment_provider=None
    )
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    # tmp_path can exceed the maximum length of a socket path.
    with tempfile.TemporaryDirectory() as directory, socket.socket(socket.AF_UNIX) as listener:
        path = str(Path(directory, "api.sock"))
        listener.bind(path)
        listener.listen()
        task = asyncio.create_task(server.serve([listener]))
        yield path
        server.should_exit = True
        await task


@pytest.fixture
async def connect(socket_path):
    async with contextlib.AsyncExitStack() as stack:

        async def connect(headers=None):
            websocket = await stack.enter_async_context(
                unix_connect(socket_path, "ws://test/events")
            )
            if headers:
                token = headers["Authorization"].removeprefix("Bearer ")
                await websocket.send(json.dumps({"token": token}))
                assert await receive_message(websocket) == {"type": "ready"}
            return websocket

        yield connect


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        await receive_message(websocket)
    return exception_info.value.rcvd.code


async def test_customer_and_partner_are_told_of_a_change(api, connect):
    order = await api.create_order("paid")
    websockets = [await connect(api.customer_headers), await connect(api.partner_headers)]

    await api.post_action(order, "accept")

    for websocket in websockets:
        assert await receive_message(websocket) == {"type": "order", "id": order["id"]}


async def test_partner_is_told_of_neither_unpaid_nor_other_orders(api, client, session, connect):
    websocket = await connect(api.partner_headers)
    other_headers = await create_headers(session, await create_user(session))
    await (await create_order_api(client, session, other_headers)).create_order("paid")
    intent = await api.create_intent(await api.create_order())
    await send_webhook(client, intent, is_successful=False)

    order = await api.create_order("paid")

    assert await receive_message(websocket) == {"type": "order", "id": order["id"]}


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "text", b"\xff"])
async def test_first_message_must_hold_a_valid_token(connect, message):
    websocket = await connect()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 4401


async def test_silent_client_is_disconnected(connect, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert await receive_close_code(await connect()) == 1013


async def test_revoked_session_receives_nothing_more(api, client, connect):
    order = await api.create_order("paid")
    websocket = await connect(api.customer_headers)

    await client.post("/auth/sign-out", headers=api.customer_headers)
    await api.post_action(order, "accept")

    assert await receive_close_code(websocket) == 4401


async def test_changes_resume_after_the_database_connection_is_cut(api, session, connect):
    order = await api.create_order("paid")
    websocket = await connect(api.customer_headers)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": CHANNEL},
    )

    assert await receive_message(websocket) == {"type": "ready"}
    await api.post_action(order, "accept")
    assert await receive_message(websocket) == {"type": "order", "id": order["id"]}


@pytest.mark.parametrize("is_signed_in", [False, True])
async def test_oversized_message_closes_the_connection(connect, customer_headers, is_signed_in):
    websocket = await connect(customer_headers if is_signed_in else None)

    await websocket.send("a" * (router.MAX_MESSAGE_LENGTH + 1))

    assert await receive_close_code(websocket) == 1009
