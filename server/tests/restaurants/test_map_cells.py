"""A frequent term's markers come from its stored cells, and must equal those of its matches."""

import asyncio
import random
import uuid

import pytest
from sqlalchemy import select, text

from dulang.core.database import open_transaction
from dulang.restaurants.search.models import MapCell
from dulang.restaurants.storage import upsert_restaurants
from tests.restaurants.builders import build_restaurant_values, create_restaurants

MAX_COUNT_WITHOUT_CELLS = 1000
COUNTRY_VIEWPORT = {"south": 1.1, "west": 103.6, "north": 1.5, "east": 104.1}
DISTRICT_VIEWPORT = {"south": 1.2953, "west": 103.8511, "north": 1.3187, "east": 103.8672}
STREET_VIEWPORT = {"south": 1.2991, "west": 103.8577, "north": 1.3032, "east": 103.8604}
VIEWPORTS = [COUNTRY_VIEWPORT, DISTRICT_VIEWPORT, STREET_VIEWPORT]


def build_rows(name, count, **overrides):
    """Return restaurants around one street, of which some share a position."""
    generator = random.Random(f"{name} {count}")
    return [
        {
            "id": uuid.uuid4(),
            "name": name,
            "lat": round(generator.gauss(1.301, 0.004), 4),
            "lng": round(generator.gauss(103.859, 0.004), 4),
        }
        | overrides
        for _ in range(count)
    ]


def count_rows(rows, viewport):
    return sum(
        viewport["south"] <= row["lat"] <= viewport["north"]
        and viewport["west"] <= row["lng"] <= viewport["east"]
        for row in rows
    )


async def count_markers(client, viewport, **parameters):
    response = await client.get("/restaurants/map", params=viewport | parameters)
    assert response.status_code == 200, response.text
    body = response.json()
    return len(body["pins"]) + sum(cluster["count"] for cluster in body["clusters"])


async def test_term_gets_cells_once_it_is_frequent(session):
    await create_restaurants(session, *build_rows("Nasi", MAX_COUNT_WITHOUT_CELLS))
    await create_restaurants(session, {"name": "Nasi Lemak"})

    assert set(await session.scalars(select(MapCell.term))) == {"*", "nasi"}


@pytest.mark.parametrize("viewport", VIEWPORTS)
async def test_frequent_word_counts_the_matches_stored_before_and_after_its_cells(
    client, session, viewport
):
    batches = [build_rows("Nasi", count) for count in (700, 400, 200)]
    for rows in [*batches, build_rows("Satay", 300)]:
        await create_restaurants(session, *rows)

    expected_count = sum(count_rows(rows, viewport) for rows in batches)
    assert await count_markers(client, viewport, q="nasi") == expected_count


@pytest.mark.parametrize("viewport", VIEWPORTS)
async def test_longer_words_with_the_same_prefix_count_once(client, session, viewport):
    rows = build_rows("Nasi", 1100) + build_rows("Nasir", 200) + build_rows("Nasi Nasir", 100)
    await create_restaurants(session, *rows)

    assert await count_markers(client, viewport, q="nasi") == count_rows(rows, viewport)


async def test_frequent_cuisine_counts_only_its_restaurants(client, session):
    rows = build_rows("Nasi", 1100, cuisines=["Malay"])
    await create_restaurants(session, *rows, *build_rows("Malay Cafe", 100))

    marker_count = await count_markers(client, DISTRICT_VIEWPORT, cuisine="Malay")

    assert marker_count == count_rows(rows, DISTRICT_VIEWPORT)


async def test_filter_applies_to_a_word_that_has_cells(client, session):
    certificate = {"halal_type": "certified", "certifier": "MUIS"}
    await create_restaurants(
        session, *build_rows("Nasi", 1100), *build_rows("Nasi", 7, **certificate)
    )

    assert await count_markers(client, COUNTRY_VIEWPORT, q="nasi", halalType="certified") == 7


@pytest.mark.parametrize("viewport", VIEWPORTS)
@pytest.mark.parametrize("change", [{"name": "Satay"}, {"is_archived": True}, {"lat": 3.1}])
async def test_edited_restaurants_leave_the_cells(client, session, viewport, change):
    rows = build_rows("Nasi", 1200)
    await create_restaurants(session, *rows)
    await create_restaurants(session, *(row | change for row in rows[:500]))

    assert await count_markers(client, viewport, q="nasi") == count_rows(rows[500:], viewport)


async def test_lone_match_of_a_frequent_word_is_a_pin(client, session):
    position = {"lat": 1.45, "lng": 103.65}
    lone_rows = [{"name": "Satay", **position}, {"name": "Nasi Tuas", **position}]
    await create_restaurants(session, *build_rows("Nasi", 1100), *lone_rows)

    response = await client.get("/restaurants/map", params=COUNTRY_VIEWPORT | {"q": "nasi"})

    assert [pin["name"] for pin in response.json()["pins"]] == ["Nasi Tuas"]


async def test_term_without_restaurants_has_no_cells(session):
    rows = build_rows("Nasi", 1100)
    await create_restaurants(session, *rows)
    await create_restaurants(session, *(row | {"is_archived": True} for row in rows))

    assert list(await session.scalars(select(MapCell.term))) == []


async def test_restaurant_committed_while_cells_are_built_counts_once(
    client, context, session, wait_for_blocked_connections
):
    rows = [build_restaurant_values(**row) for row in build_rows("Nasi", 1100)]

    async with open_transaction(context.engine) as import_session:
        await upsert_restaurants(import_session, rows=rows)
        # Builds the cells now, and holds the locks that a commit holds.
        await import_session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        creation = asyncio.create_task(create_restaurants(session, {"name": "Nasi"}))
        await wait_for_blocked_connections(1)
    await creation

    assert await count_markers(client, COUNTRY_VIEWPORT, q="nasi") == 1101
