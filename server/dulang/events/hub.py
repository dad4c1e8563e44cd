"""Passes PostgreSQL notifications to this process's WebSocket connections."""

import asyncio
import contextlib
import logging
import uuid
from collections.abc import Iterator
from dataclasses import dataclass, field

import asyncpg

from dulang.core.database import CONNECT_TIMEOUT_SECONDS
from dulang.events.publishing import CHANNEL, Change

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 15
MAX_QUEUED_MESSAGE_COUNT = 100

Message = dict[str, str]
# Tells a client to refetch everything, because changes before it may have been missed.
READY_MESSAGE = {"type": "ready"}


@dataclass(eq=False)
class Subscription:
    audience_ids: set[uuid.UUID]
    messages: asyncio.Queue[Message] = field(
        default_factory=lambda: asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
    )

    def add_message(self, message: Message) -> None:
        # A client that has stopped reading catches up by polling.
        with contextlib.suppress(asyncio.QueueFull):
            self.messages.put_nowait(message)


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: set[Subscription] = set()
        self._is_listening = False

    @contextlib.contextmanager
    def subscribe(self, audience_ids: set[uuid.UUID]) -> Iterator[Subscription]:
        subscription = Subscription(audience_ids)
        if self._is_listening:
            subscription.add_message(READY_MESSAGE)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (
                OSError,
                asyncpg.PostgresError,
                asyncpg.InterfaceError,
                asyncpg.InternalClientError,
            ) as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": CHANNEL},
        )
        disconnection = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _: disconnection.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            self._is_listening = True
            for subscription in self._subscriptions:
                subscription.add_message(READY_MESSAGE)
            while not disconnection.is_set():
                # A connection that the network dropped is only noticed when it is used.
                await connection.execute("SELECT 1")
                with contextlib.suppress(TimeoutError):
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await disconnection.wait()
        finally:
            self._is_listening = False
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        change = Change.model_validate_json(payload)
        for subscription in self._subscriptions:
            if subscription.audience_ids.intersection(change.audience_ids):
                subscription.add_message({"type": change.kind, "id": str(change.id)})
