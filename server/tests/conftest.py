"""Each test process migrates a database of its own, beside the one at DATABASE_URL."""

import asyncio
import dataclasses
import os
import uuid

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import create_database, drop_database, replace_database_name
from dev.settings import DevSettings
from dulang.accounts.models import Role
from dulang.core.database import Base
from dulang.core.media import MediaStorage
from dulang.jobs import JOBS
from dulang.payments.invoices import lock_invoice
from tests.accounts.builders import create_headers, create_user
from tests.builders import build_test_app
from tests.fakes import FixedClock, RecordingMailer
from tests.payments.fakes import RecordingPaymentProvider

# `npm run test:faults` names this directory explicitly.
collect_ignore = ["faults"]

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture(scope="session")
async def shared_app():
    database_name = f"dulang_test_{os.getpid()}_{uuid.uuid4().hex[:8]}"
    database_url = replace_database_name(DevSettings().database_url, database_name)
    await create_database(database_url)
    app = build_test_app(database_url)
    yield app
    await app.state.context.engine.dispose()
    await drop_database(database_url)


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def payment_provider():
    return RecordingPaymentProvider()


@pytest.fixture
async def context(shared_app, clock, mailer, media_directory, payment_provider):
    """The app's context with this test's fakes, on empty tables."""
    context = shared_app.state.context = dataclasses.replace(
        shared_app.state.context,
        clock=clock,
        mailer=mailer,
        media_storage=MediaStorage(media_directory),
        payment_provider=payment_provider,
    )
    # DELETE is much faster than TRUNCATE on tables this small.
    deletes = "".join(f"DELETE FROM {table};" for table in reversed(Base.metadata.sorted_tables))
    async with context.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    return context


@pytest.fixture
async def client(shared_app, context):
    async with AsyncClient(transport=ASGITransport(shared_app), base_url="http://test") as client:
        yield client


@pytest.fixture
async def session(context):
    """A session for builders and assertions, on a connection separate from the requests'."""
    async with AsyncSession(context.engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def run_jobs(context):
    async def run_jobs():
        for job in JOBS:
            await job.run(context)

    return run_jobs


@pytest.fixture
def wait_for_blocked_connections(context):
    async def wait_for_blocked_connections(expected_count):
        async with asyncio.timeout(30):
            while True:
                async with context.engine.connect() as connection:
                    if await connection.scalar(COUNT_BLOCKED_CONNECTIONS) >= expected_count:
                        return
                await asyncio.sleep(0.01)

    return wait_for_blocked_connections


@pytest.fixture
def run_contending(session, wait_for_blocked_connections):
    async def run_contending(invoice_id, *requests):
        """Queue `requests` on the invoice's lock in the given order, then release them together."""
        await lock_invoice(session, invoice_id=invoice_id)
        tasks = []
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_connections(len(tasks))
        await session.rollback()
        return await asyncio.gather(*tasks)

    return run_contending


@pytest.fixture
async def customer(session):
    return await create_user(session, email="customer@example.com")


@pytest.fixture
async def customer_headers(session, customer):
    return await create_headers(session, customer)


@pytest.fixture
async def staff_user(session):
    return await create_user(session, email="staff@example.com", role=Role.STAFF)


@pytest.fixture
async def staff_headers(session, staff_user):
    return await create_headers(session, staff_user)
