"""Data stored under an earlier revision is whole and searchable after the upgrade."""

import asyncio
import uuid

import pytest
from alembic import command
from alembic.config import Config
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.database import ALEMBIC_CONFIG_PATH, create_database, drop_database, replace_database_name
from dev.seed.restaurants import generate_restaurants
from dev.settings import DevSettings
from dulang.core.database import create_database_engine, open_transaction
from dulang.restaurants.storage import upsert_restaurants
from tests.builders import build_test_app
from tests.fakes import START_TIME
from tests.restaurants.builders import build_restaurant_values, search_names

FIRST_RELEASE_REVISION = "0006"


@pytest.fixture
async def database_url():
    database_name = f"dulang_test_migrations_{uuid.uuid4().hex[:8]}"
    database_url = replace_database_name(DevSettings().database_url, database_name)
    await create_database(database_url, revision=FIRST_RELEASE_REVISION)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def app(database_url):
    app = build_test_app(database_url)
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


async def store_restaurants(database_url, rows):
    engine = create_database_engine(database_url)
    async with open_transaction(engine) as session:
        await upsert_restaurants(session, rows=list(rows))
    await engine.dispose()


async def read_table(database_url, table_name):
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        rows = sorted(await connection.scalars(text(f"SELECT t::text FROM {table_name} AS t")))
    await engine.dispose()
    return rows


async def test_upgrade_keeps_every_restaurant_unchanged(database_url):
    await store_restaurants(database_url, generate_restaurants(count=300, now=START_TIME))
    expected_rows = await read_table(database_url, "restaurants")

    await create_database(database_url)

    assert await read_table(database_url, "restaurants") == expected_rows


async def test_upgrade_indexes_a_frequent_word_for_the_list(database_url, client):
    names = ["Nasi Lemak"] * 1100 + ["Ayam Nasi", "Nasi"]
    await store_restaurants(database_url, (build_restaurant_values(name=name) for name in names))

    await create_database(database_url)

    assert await search_names(client, q="nasi", limit=3) == ["Nasi", "Ayam Nasi", "Nasi Lemak"]


async def test_upgrade_indexes_a_frequent_word_for_the_map(database_url, client):
    archived_row = build_restaurant_values(is_archived=True)
    await store_restaurants(database_url, [*[build_restaurant_values()] * 1100, archived_row])

    await create_database(database_url)

    viewport = {"south": 1, "west": 103, "north": 2, "east": 104}
    response = await client.get("/restaurants/map", params=viewport | {"q": "nasi"})
    assert [cluster["count"] for cluster in response.json()["clusters"]] == [1100]


async def test_downgrade_restores_the_search_tables(database_url):
    await store_restaurants(database_url, generate_restaurants(count=300, now=START_TIME))
    table_names = ("name_postings", "term_counts", "map_cells", "cuisine_counts")
    expected_tables = [await read_table(database_url, name) for name in table_names]
    await create_database(database_url)

    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    await asyncio.to_thread(command.downgrade, config, FIRST_RELEASE_REVISION)

    assert [await read_table(database_url, name) for name in table_names] == expected_tables
