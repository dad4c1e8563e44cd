"""Points the suite's `client` and `session`, and so its builders, at real processes."""

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.faults.cluster import run_cluster
from tests.orders.builders import create_order_api


@pytest.fixture
async def cluster(tmp_path):
    async with run_cluster(tmp_path) as cluster:
        yield cluster


@pytest.fixture
def client(cluster):
    return cluster.processes[0].client


@pytest.fixture
def second_client(cluster):
    return cluster.processes[1].client


@pytest.fixture
async def session(cluster):
    async with AsyncSession(cluster.engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
async def api(client, session, customer_headers):
    return await create_order_api(client, session, customer_headers)
