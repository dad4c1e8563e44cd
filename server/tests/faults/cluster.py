"""Two API processes on one database and one media directory."""

import asyncio
import contextlib
import os
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.database import create_database, drop_database, replace_database_name
from dev.settings import DevSettings
from dulang.core.database import create_database_engine
from tests.fakes import START_TIME
from tests.faults.processes import HOST, ApiProcess, wait_until
from tests.faults.services import ProviderLedger, SmtpServer

FIRST_API_PORT, SECOND_API_PORT, PROVIDER_PORT, SMTP_PORT, RESTORED_API_PORT = range(8300, 8305)
TERMINATE_OTHER_BACKENDS = (
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user"
)


@dataclass
class Cluster:
    directory: Path
    environment: dict
    engine: AsyncEngine
    processes: list[ApiProcess]
    ledger: ProviderLedger
    smtp_server: SmtpServer
    now: datetime = START_TIME

    def advance_clock(self, **duration):
        self.now += timedelta(**duration)
        path = Path(self.environment["CLOCK_PATH"])
        # A rename is atomic, so that no process reads a partial file.
        path.with_suffix(".new").write_text(self.now.isoformat())
        path.with_suffix(".new").replace(path)

    async def execute_sql(self, statement):
        async with self.engine.begin() as connection:
            result = await connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    async def wait_until_no_rows(self, statement):
        async def has_no_rows():
            return not await self.execute_sql(f"{statement} LIMIT 1")

        await wait_until(has_no_rows)

    async def cut_database_connections(self):
        assert await self.execute_sql(TERMINATE_OTHER_BACKENDS)

    def read_logs(self):
        return "".join(process.log_path.read_text() for process in self.processes)


def build_database_url(suffix):
    return replace_database_name(
        DevSettings().database_url, f"dulang_faults_{os.getpid()}_{suffix}"
    )


@contextlib.asynccontextmanager
async def run_cluster(directory):
    """Only the first process trusts the test's X-Forwarded-For header."""
    database_url = build_database_url("main")
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": DevSettings().secret_key.get_secret_value(),
        "SMTP_URL": f"smtp://{HOST}:{SMTP_PORT}",
        "MAIL_FROM": "Dulang <hello@dulang.test>",
        "MEDIA_DIRECTORY": str(directory / "storage" / "media"),
        "PROVIDER_URL": f"http://{HOST}:{PROVIDER_PORT}",
        "CLOCK_PATH": str(directory / "clock.txt"),
    }
    processes = [
        ApiProcess(
            entry="tests.faults.entry:app",
            port=port,
            environment=environment | {"FORWARDED_ALLOW_IPS": trusted_proxy},
            log_path=directory / f"api-{port}.log",
        )
        for port, trusted_proxy in [(FIRST_API_PORT, HOST), (SECOND_API_PORT, "192.0.2.1")]
    ]
    engine = create_database_engine(database_url)
    cluster = Cluster(
        directory, environment, engine, processes, ProviderLedger(), SmtpServer(SMTP_PORT)
    )
    cluster.advance_clock(seconds=0)

    async with contextlib.AsyncExitStack() as stack:
        stack.push_async_callback(drop_database, database_url)
        stack.push_async_callback(engine.dispose)
        await create_database(database_url)
        await stack.enter_async_context(cluster.ledger.serve(PROVIDER_PORT))
        await cluster.smtp_server.start()
        stack.callback(cluster.smtp_server.stop)
        for process in processes:
            stack.push_async_callback(process.close)
        async with asyncio.TaskGroup() as group:
            for process in processes:
                group.create_task(process.start())
        yield cluster
