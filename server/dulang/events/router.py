"""The WebSocket that tells a client when to refetch an order or a registration.

The client's first message is {"token": ...}, which keeps the token out of URLs and logs. It then
receives {"type": "ready"} and {"type": "order" | "registration", "id": ...}.
"""

import asyncio
import contextlib
import uuid
from collections.abc import AsyncIterator

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from dulang.accounts.sessions import authenticate_token
from dulang.core.context import AppContext
from dulang.core.database import open_transaction
from dulang.core.dependencies import Context
from dulang.core.errors import UnauthorizedError
from dulang.events.hub import EventHub, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 1000
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(BaseModel):
    token: str


@contextlib.asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub(app.state.context.settings.database_url)
    task = asyncio.create_task(hub.listen_forever())
    yield
    task.cancel()
    await asyncio.wait([task])


public_router = APIRouter(tags=["events"], lifespan=run_event_hub)


@public_router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with contextlib.suppress(WebSocketDisconnect):
        try:
            await _serve_client(websocket, context)
        except (UnauthorizedError, ValidationError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (OSError, SQLAlchemyError):
            # The first message timed out or the database is unreachable.
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_client(websocket: WebSocket, context: AppContext) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = AuthenticationMessage.model_validate_json(await _receive_text(websocket)).token
    hub: EventHub = websocket.app.state.event_hub
    with hub.subscribe(await _get_audience_ids(context, token)) as subscription:
        tasks = [
            asyncio.create_task(_forward_messages(websocket, context, token, subscription)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def _forward_messages(
    websocket: WebSocket, context: AppContext, token: str, subscription: Subscription
) -> None:
    while True:
        message = await subscription.messages.get()
        # A revoked session or role takes effect at once, as it does for requests.
        audience_ids = await _get_audience_ids(context, token)
        if audience_ids == subscription.audience_ids:
            await websocket.send_json(message)
        else:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    with contextlib.suppress(WebSocketDisconnect):
        while True:
            await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" for a binary one, on which receive_text raises KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    if len(message.get("text") or message.get("bytes") or "") > MAX_MESSAGE_LENGTH:
        await websocket.close(status.WS_1009_MESSAGE_TOO_BIG)
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _get_audience_ids(context: AppContext, token: str) -> set[uuid.UUID]:
    async with open_transaction(context.engine) as session:
        user_session = await authenticate_token(
            session,
            token=token,
            secret_key=context.settings.secret_key,
            now=context.clock.get_time(),
        )
    user = user_session.user
    return {id_ for id_ in (user.id, user.partner_restaurant_id) if id_}
