"""FastAPI dependencies that every feature uses.

They are coroutines because FastAPI runs a plain function in a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dulang.core.context import AppContext
from dulang.core.database import open_transaction


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with open_transaction(context.engine) as session:
        yield session


async def get_read_connection(context: Context) -> AsyncIterator[AsyncConnection]:
    """Yield a connection without a transaction, which saves a read the BEGIN and the COMMIT."""
    async with context.engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


async def get_current_time(context: Context) -> datetime:
    return context.clock.get_time()


async def get_client_address(request: Request) -> str:
    """Return the peer address. uvicorn reads X-Forwarded-For only from trusted proxies."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    # An IPv6 subscriber can use any address of a /64 network.
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


# With scope="function" the commit precedes the response, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(get_database_session, scope="function")]
ReadConnection = Annotated[AsyncConnection, Depends(get_read_connection, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
ClientAddress = Annotated[str, Depends(get_client_address)]
