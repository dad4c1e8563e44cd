import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.dependencies import get_database_session


@pytest.fixture
async def rollback_client(shared_app, context):
    """A client whose requests are all rolled back, so that each meets the same rows."""

    async def get_rollback_session():
        async with context.engine.connect() as connection:
            await connection.begin()
            async with AsyncSession(
                connection, expire_on_commit=False, join_transaction_mode="rollback_only"
            ) as session:
                yield session
                await session.flush()

    shared_app.dependency_overrides[get_database_session] = get_rollback_session
    transport = ASGITransport(shared_app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as client:
        yield client
    shared_app.dependency_overrides.clear()
