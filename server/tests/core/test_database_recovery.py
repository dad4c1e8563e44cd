import asyncio

import pytest
from sqlalchemy import text

from dulang.core.database import create_database_engine

# The timeout makes the call wait until the backend has exited.
TERMINATE_OTHER_BACKENDS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user"
)


@pytest.mark.parametrize("path", ["/health", "/restaurants"])
async def test_request_succeeds_after_idle_connections_are_cut(client, session, path):
    await session.connection()
    await client.get(path)
    assert (await session.scalars(TERMINATE_OTHER_BACKENDS)).all()

    assert (await client.get(path)).status_code == 200


async def test_locks_of_an_idle_transaction_are_released(context, session):
    engine = create_database_engine(context.settings.database_url, idle_transaction_timeout="1s")
    statement = text("LOCK TABLE invoices")
    async with engine.connect() as idle_connection:
        await idle_connection.execute(statement)

        async with asyncio.timeout(30):
            await session.execute(statement)

        await idle_connection.invalidate()
    await engine.dispose()
