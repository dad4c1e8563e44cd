import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql.base import PGDialect

import dulang.application  # noqa: F401  (imports every model)
from dulang.core.database import Base, create_database_engine
from dulang.core.settings import DatabaseSettings
from dulang.restaurants.models import Cube

# Autogeneration reflects the existing columns, and SQLAlchemy does not know this extension's type.
PGDialect.ischema_names["cube"] = Cube


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
asyncio.run(migrate_database(database_url))
