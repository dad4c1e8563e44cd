import itertools
import random
from datetime import date

import pytest

from tests.restaurants.builders import (
    build_certificate,
    create_restaurant,
    create_restaurants,
    edit_restaurant,
    search_names,
)

VIEWPORT = {"south": 1.2, "west": 103.7, "north": 1.5, "east": 103.9}


async def get_markers(client, **parameters):
    response = await client.get("/restaurants/map", params=VIEWPORT | parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def create_scattered_restaurants(session, count):
    generator = random.Random(1)
    points = [
        {"lat": generator.uniform(1.1, 1.6), "lng": generator.uniform(103.6, 104)}
        for _ in range(count)
    ]
    await create_restaurants(session, *points)
    return points


async def test_single_restaurant_is_a_pin_with_its_effective_status(client, session):
    restaurant = await create_restaurant(session, **build_certificate(date(2020, 1, 1)))

    assert await get_markers(client) == {
        "clusters": [],
        "pins": [
            {
                "id": str(restaurant.id),
                "name": restaurant.name,
                "country": "SG",
                "halalStatus": "certificate_expired",
                "lat": restaurant.lat,
                "lng": restaurant.lng,
            }
        ],
    }


async def test_markers_represent_exactly_the_matches_in_view(client, session):
    points = await create_scattered_restaurants(session, 1000)

    body = await get_markers(client)

    expected_count = sum(1.2 <= p["lat"] <= 1.5 and 103.7 <= p["lng"] <= 103.9 for p in points)
    assert (
        len(body["pins"]) + sum(cluster["count"] for cluster in body["clusters"]) == expected_count
    )


async def test_markers_are_few_and_do_not_overlap_on_a_phone(client, session):
    await create_scattered_restaurants(session, 1000)

    body = await get_markers(client)

    points = [(m["lng"] / 0.2 * 390, m["lat"] / 0.3 * 585) for m in body["pins"] + body["clusters"]]
    assert 20 < len(points) < 100
    for first, second in itertools.combinations(points, 2):
        assert max(abs(first[0] - second[0]), abs(first[1] - second[1])) >= 44


async def test_restaurants_at_one_coordinate_are_listed_by_their_cluster_bounds(client, session):
    await create_restaurants(session, {"name": "A"}, {"name": "B"}, {"name": "C", "lat": 1.45})

    [cluster] = (await get_markers(client))["clusters"]

    assert cluster["bounds"] == {"south": 1.3021, "west": 103.859, "north": 1.3021, "east": 103.859}
    assert await search_names(client, **cluster["bounds"]) == ["A", "B"]


async def test_map_applies_the_filters_and_typo_correction(client, session):
    await create_restaurants(session, {"name": "Satay"}, {"name": "Biryani"})

    body = await get_markers(client, q="biryni")

    assert [pin["name"] for pin in body["pins"]] == ["Biryani"]


async def test_viewport_edge_separates_adjacent_restaurants(client, session):
    await create_restaurants(session, {"name": "Inside", "lng": 103.89999}, {"lng": 103.90001})

    body = await get_markers(client)

    assert ([pin["name"] for pin in body["pins"]], body["clusters"]) == (["Inside"], [])


@pytest.mark.parametrize("change", [{"lat": 3.0}, {"is_archived": True}])
async def test_edited_restaurant_leaves_its_cluster(client, session, change):
    await create_restaurant(session, name="Remaining")
    await edit_restaurant(session, await create_restaurant(session, lat=1.3022), **change)

    body = await get_markers(client)

    assert ([pin["name"] for pin in body["pins"]], body["clusters"]) == (["Remaining"], [])


async def test_viewport_may_cross_the_antimeridian(client, session):
    await create_restaurants(
        session, {"name": "Honolulu", "country": "US", "lat": 21.3, "lng": -157.8}, {}
    )

    body = await get_markers(client, south=0, north=60, west=170, east=-150)

    assert [pin["name"] for pin in body["pins"]] == ["Honolulu"]


async def test_bounds_contain_every_match(client, session):
    await create_restaurants(
        session, {"lat": 1.3, "lng": 103.9}, {"lat": 1.4, "lng": 103.7}, {"name": "Satay", "lat": 2}
    )

    response = await client.get("/restaurants/bounds", params={"q": "nasi"})

    assert response.json()["bounds"] == {"south": 1.3, "west": 103.7, "north": 1.4, "east": 103.9}


async def test_bounds_are_null_without_matches(client):
    assert (await client.get("/restaurants/bounds")).json() == {"bounds": None}


@pytest.mark.parametrize("change", [{"lat": 1.35}, {"is_archived": True}])
async def test_bounds_shrink_when_the_outermost_restaurant_leaves(client, session, change):
    await create_restaurants(session, {"lat": 1.3}, {"lat": 1.4})
    await edit_restaurant(session, await create_restaurant(session, lat=5.4), **change)

    response = await client.get("/restaurants/bounds")

    assert response.json()["bounds"]["north"] == 1.4


async def test_restaurant_whose_country_is_corrected_moves_to_that_map(client, session):
    await edit_restaurant(session, await create_restaurant(session, lat=1.46), country="MY")

    pin_counts = [len((await get_markers(client, country=code))["pins"]) for code in ("SG", "MY")]

    assert pin_counts == [0, 1]


async def test_pin_omits_the_clustered_restaurant_of_another_country_at_its_position(
    client, session
):
    position = {"lat": 1.43, "lng": 103.76}
    await create_restaurants(
        session, position | {"country": "MY"}, position, *[position | {"lat": 1.38}] * 9
    )

    body = await get_markers(client, west=103.5, east=104.5)

    assert [pin["country"] for pin in body["pins"]] == ["MY"]
