"""Creates, migrates and drops development and test databases: `python -m dev.database`."""

import asyncio
from pathlib import Path
from typing import Literal

import asyncpg
import typer
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.settings import DevSettings
from dulang.core.commands import exit_with_error
from dulang.core.database import CONNECT_TIMEOUT_SECONDS

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


async def create_database(database_url: str, *, revision: str = "head") -> None:
    """Create the database if it is missing, and migrate it to `revision`."""
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        await _execute_on_server(
            database_url, "CREATE DATABASE %I ENCODING 'UTF8' TEMPLATE template0"
        )
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    # The migration environment starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, revision)


async def drop_database(database_url: str) -> None:
    # WITH (FORCE) fails while autovacuum is connected, unless the role is a superuser.
    await _execute_on_server(
        database_url,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = %L AND usename = current_user",
    )
    await _execute_on_server(database_url, "DROP DATABASE IF EXISTS %I")


async def _execute_on_server(database_url: str, statement_format: str) -> None:
    """Run `statement_format`, with the quoted database name in place of %I or %L."""
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        statement = await connection.fetchval(
            "SELECT format($1, $2::text)", statement_format, make_url(database_url).database
        )
        await connection.execute(statement)
    finally:
        await connection.close()


def manage_database(action: Literal["create", "recreate", "drop"]) -> None:
    """Apply ACTION to the database at DATABASE_URL."""
    database_url = DevSettings().database_url
    try:
        if action != "create":
            asyncio.run(drop_database(database_url))
        if action != "drop":
            asyncio.run(create_database(database_url))
    except (OSError, asyncpg.PostgresError) as error:
        exit_with_error(
            f"cannot use PostgreSQL at {make_url(database_url)} ({error}). Start PostgreSQL, "
            "or set DATABASE_URL to an address whose role may create databases."
        )


if __name__ == "__main__":
    typer.run(manage_database)
