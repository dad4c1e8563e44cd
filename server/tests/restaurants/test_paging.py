"""Many matches are read from sorted indexes and few are sorted, so most tests try both."""

import itertools
import uuid
from datetime import date

import pytest

from dulang.restaurants.search.query import MAX_RARE_MATCH_COUNT
from dulang.restaurants.search.results import MAX_COUNT, MAX_NEAREST_SCAN_COUNT
from tests.restaurants.builders import (
    build_certificate,
    create_restaurant,
    create_restaurants,
    edit_restaurant,
    search_names,
)

FREQUENT_COUNT = MAX_RARE_MATCH_COUNT + 1
# The names in relevance order for the queries below.
TIER_NAMES = [["Nasi Ayam"], ["Ayam Nasi", "Warung Nasi Ayam"], ["Nasihah Nasir Ayam"], ["A Stall"]]
CERTIFICATES = [build_certificate(), build_certificate(date(2020, 1, 1)), {}]


async def create_directory(session, count):
    """Store restaurants with many ties in name, status and position."""
    combinations = itertools.product(itertools.chain(*TIER_NAMES), CERTIFICATES)
    rows = [
        {
            "id": uuid.uuid4(),
            "name": name,
            "address": "Jalan Nasi Ayam",
            "lat": 1.3 + index % 7 / 100,
        }
        | certificate
        for index, (name, certificate) in zip(range(count), itertools.cycle(combinations))
    ]
    await create_restaurants(session, *rows)
    return rows


async def fetch_all_ids(client, **parameters):
    ids = []
    parameters |= {"country": "SG", "limit": 47}
    while True:
        body = (await client.get("/restaurants", params=parameters)).json()
        ids += [uuid.UUID(item["id"]) for item in body["items"]]
        if body["nextCursor"] is None:
            return ids
        parameters["cursor"] = body["nextCursor"]


def is_certified(row):
    return "certifier" in row and row["cert_expiry"] is None


def sort_ids(rows, get_score):
    return [
        row["id"] for row in sorted(rows, key=lambda row: (get_score(row), row["name"], row["id"]))
    ]


@pytest.mark.parametrize("count", [100, FREQUENT_COUNT])
@pytest.mark.parametrize(
    ("query", "tiers"),
    [
        ("nasi ayam", [0, 1, 2, 3]),
        ("nasi", [1, 1, 2, 3]),
        ("na", [2, 2, 2, 3]),
        ("n", [2, 2, 2, 3]),
        ("jalan", [3, 3, 3, 3]),
        ("", [3, 3, 3, 3]),
    ],
)
async def test_pages_follow_the_relevance_order(client, session, count, query, tiers):
    rows = await create_directory(session, count)
    tier_by_name = {
        name: tier for tier, names in zip(tiers, TIER_NAMES, strict=True) for name in names
    }

    expected_ids = sort_ids(rows, lambda row: (tier_by_name[row["name"]], not is_certified(row)))
    assert await fetch_all_ids(client, q=query) == expected_ids


@pytest.mark.parametrize("count", [100, FREQUENT_COUNT])
async def test_pages_follow_the_distance_order(client, session, count):
    rows = await create_directory(session, count)

    expected_ids = sort_ids(rows, lambda row: row["lat"])
    assert await fetch_all_ids(client, q="nasi", lat=1.2, lng=103.859) == expected_ids


async def test_frequent_word_is_found_beyond_many_nearer_restaurants(client, session):
    await create_restaurants(
        session,
        *({"name": "Satay", "lat": 1.3 + index / 1e6} for index in range(MAX_NEAREST_SCAN_COUNT)),
        *[{"name": "Nasi Far", "lat": 1.5}] * FREQUENT_COUNT,
        {"name": "Nasi Near", "lat": 1.4},
    )

    names = await search_names(client, q="nasi", country="SG", lat=1.3, lng=103.859, limit=2)

    assert names == ["Nasi Near", "Nasi Far"]


async def test_filtered_pages_continue_beyond_many_nearer_restaurants(client, session):
    rows = [
        {"id": uuid.uuid4(), "lat": 1.4 + index / 1e4, **build_certificate()}
        for index in range(MAX_COUNT + 1)
    ]
    nearer_rows = ({"lat": 1.3 + index / 1e6} for index in range(MAX_NEAREST_SCAN_COUNT))
    await create_restaurants(session, *rows, *nearer_rows)

    ids = await fetch_all_ids(client, halalType="certified", lat=1.3, lng=103.859)

    assert ids == [row["id"] for row in rows]


async def test_radius_limits_the_count_of_a_frequent_word(client, session):
    rows = await create_directory(session, FREQUENT_COUNT)
    parameters = {"q": "nasi", "country": "SG", "lat": 1.3, "lng": 103.859, "radius": 1}

    body = (await client.get("/restaurants", params=parameters)).json()

    assert body["totalCount"] == sum(row["lat"] == 1.3 for row in rows)


async def test_filter_applies_to_a_frequent_word(client, session):
    rows = await create_directory(session, FREQUENT_COUNT)

    ids = await fetch_all_ids(client, q="nasi", halalType="muslim_friendly")

    assert sorted(ids) == sorted(row["id"] for row in rows if "certifier" not in row)


async def test_edit_changes_the_order_for_a_frequent_word(client, session):
    await create_directory(session, FREQUENT_COUNT)
    restaurant = await create_restaurant(session, name="Zam Nasi")
    await edit_restaurant(session, restaurant, name="Abang Nasi", **build_certificate())

    assert await search_names(client, q="nasi", limit=2) == ["Abang Nasi", "Ayam Nasi"]


async def test_pages_continue_through_many_branches_with_the_exact_name(client, session):
    rows = [{"id": uuid.uuid4(), "name": "Ayam Penyet"} for _ in range(FREQUENT_COUNT)]
    await create_restaurants(session, *rows)

    assert await fetch_all_ids(client, q="ayam penyet") == sorted(row["id"] for row in rows)


async def test_frequent_words_that_are_rare_together_are_counted_exactly(client, session):
    names = ["Nasi Lemak", "Ayam Penyet"] * FREQUENT_COUNT + ["Nasi Ayam Hainan"] * 3
    await create_restaurants(session, *({"name": name} for name in names))

    response = await client.get("/restaurants", params={"q": "nasi ayam", "country": "SG"})

    assert response.json()["totalCount"] == 3


@pytest.mark.parametrize(
    ("halal_type", "expected_names"),
    [("certified", ["Valid"]), ("muslim_friendly", ["Uncertified"])],
)
async def test_distance_order_applies_the_halal_type(client, session, halal_type, expected_names):
    await create_restaurants(
        session,
        {"name": "Valid", **build_certificate()},
        {"name": "Expired", **build_certificate(date(2020, 1, 1))},
        {"name": "Uncertified"},
    )

    names = await search_names(client, halalType=halal_type, country="SG", lat=1.3, lng=103.8)

    assert names == expected_names


async def test_pages_merge_the_countries(client, session):
    await create_restaurants(
        session, {"name": "B"}, {"name": "A", "country": "US"}, {"name": "C", "country": "MY"}
    )

    cursor = (await client.get("/restaurants", params={"limit": 1})).json()["nextCursor"]

    assert await search_names(client, cursor=cursor) == ["B", "C"]


@pytest.mark.parametrize(("count", "is_capped"), [(MAX_COUNT, False), (MAX_COUNT + 1, True)])
async def test_total_count_is_capped(client, session, count, is_capped):
    await create_directory(session, count)

    body = (await client.get("/restaurants")).json()

    assert (body["totalCount"], body["isTotalCountCapped"]) == (MAX_COUNT, is_capped)
