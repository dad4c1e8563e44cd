"""Runs an operator command against the database."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.database import create_database_engine, open_transaction
from dulang.core.errors import ApiError
from dulang.core.settings import DatabaseSettings

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Run `operation` in one transaction on DATABASE_URL. An ApiError exits with status 1."""
    try:
        settings = DatabaseSettings()
    except ValidationError:
        exit_with_error("set DATABASE_URL to a postgresql:// address")
    try:
        return asyncio.run(_run_operation(settings.database_url, operation))
    except ApiError as error:
        exit_with_error(error.detail)


async def _run_operation(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[Result]]
) -> Result:
    engine = create_database_engine(database_url)
    try:
        async with open_transaction(engine) as session:
            try:
                await session.connection()
            except ConnectionError as error:
                exit_with_error(f"cannot connect to DATABASE_URL: {error}")
            return await operation(session)
    finally:
        await engine.dispose()
