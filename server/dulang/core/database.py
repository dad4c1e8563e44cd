"""The declarative base, the engine and the transaction boundary."""

import enum
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from asyncpg import PostgresError
from pydantic_core import from_json
from sqlalchemy import DateTime, Dialect, Enum, MetaData, Text, event, exc
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 20
PREPARED_STATEMENT_CACHE_SIZE = 300
# Connection failures, a read-only standby, an idle transaction's timeout, deadlocks, exhausted
# resources and shutdowns: https://www.postgresql.org/docs/current/errcodes-appendix.html
TRANSIENT_SQLSTATE_PREFIXES = ("08", "25006", "25P03", "40", "53", "57")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(
    database_url: str, *, idle_transaction_timeout: str = "0"
) -> AsyncEngine:
    """`idle_transaction_timeout` is a PostgreSQL duration, and "0" means none."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {
                # JIT compilation takes longer than any of our queries.
                "jit": "off",
                "idle_in_transaction_session_timeout": idle_transaction_timeout,
            },
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
        # Several times as fast as json.loads on small documents, such as opening hours.
        json_deserializer=from_json,
        pool_size=POOL_SIZE,
        max_overflow=0,
        # The most recently used connection has the statements prepared and planned.
        pool_use_lifo=True,
        # Bound parameters hold coordinates and email addresses, which must not reach a log.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "do_connect", _open_connection)
    return engine


def is_transient_database_error(error: Exception) -> bool:
    """Tell an outage or an overload, which a retry can outlast, from a defect in the code."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)
    return isinstance(error, ConnectionError | exc.TimeoutError)


def _open_connection(
    dialect: Dialect, _: ConnectionPoolEntry, arguments: list[Any], parameters: dict[str, Any]
) -> DBAPIConnection:
    """Raise every failure to connect as ConnectionError; the driver raises many types."""
    try:
        return dialect.connect(*arguments, **parameters)
    except (OSError, PostgresError, dialect.loaded_dbapi.Error) as error:
        raise ConnectionError(str(error) or type(error).__name__) from error


def _reject_closed_connection(_: DBAPIConnection, entry: ConnectionPoolEntry, __: object) -> None:
    """Make the pool reconnect if PostgreSQL closed the connection while it was idle.

    The event loop has already seen the socket close, so this needs no ping, which would cost
    every request three round trips.
    """
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise exc.DisconnectionError("the server closed the connection")


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        try:
            yield session
        except BaseException:
            _run_callbacks(session, "after_rollback")
            raise
        # A failed commit runs neither kind of callback, because its outcome is unknown.
        await session.commit()
        _run_callbacks(session, "after_commit")


def call_after_commit(session: AsyncSession, callback: Callable[[], None]) -> None:
    session.info.setdefault("after_commit", []).append(callback)


def call_after_rollback(session: AsyncSession, callback: Callable[[], None]) -> None:
    session.info.setdefault("after_rollback", []).append(callback)


def _run_callbacks(session: AsyncSession, event_name: str) -> None:
    for callback in session.info.get(event_name, []):
        callback()
