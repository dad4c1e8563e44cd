import uuid

import pytest

from tests.restaurants.builders import (
    build_certificate,
    create_restaurant,
    create_restaurants,
    search_names,
)

KAMPONG_GLAM = {"lat": 1.3021, "lng": 103.8590}
JURONG = {"lat": 1.3329, "lng": 103.7436}


async def test_country_filter(client, session):
    await create_restaurants(session, {"name": "Nasi SG"}, {"name": "Nasi MY", "country": "MY"})

    assert await search_names(client, q="nasi", country="MY") == ["Nasi MY"]


async def test_halal_type_filter(client, session):
    await create_restaurants(session, {"name": "A"} | build_certificate(), {"name": "B"})

    assert await search_names(client, halalType="certified") == ["A"]
    assert await search_names(client, halalType="muslim_friendly") == ["B"]


async def test_cuisine_filter_matches_the_whole_cuisine_in_any_spelling(client, session):
    await create_restaurants(
        session,
        {"name": "A", "cuisines": ["Grill", "Middle Eastern"]},
        {"name": "Middle Eastern", "cuisines": ["Middle Eastern Fusion"]},
    )

    assert await search_names(client, cuisine="middle_eastern") == ["A"]


async def test_pre_order_filter_needs_an_accepting_partner_in_singapore(client, session):
    partner = {"is_partner": True, "accepting_orders": True}
    await create_restaurants(
        session,
        partner | {"name": "Accepting"},
        partner | {"accepting_orders": False},
        partner | {"is_partner": False},
        partner | {"country": "JP"},
    )

    assert await search_names(client, acceptsPreOrders=True) == ["Accepting"]


async def test_location_orders_by_distance(client, session):
    await create_restaurants(session, {"name": "Nasi"} | JURONG, {"name": "Warung Nasi"})

    response = await client.get("/restaurants", params={"q": "nasi"} | KAMPONG_GLAM)

    distances = [(item["name"], item["distanceKm"]) for item in response.json()["items"]]
    assert distances == [("Warung Nasi", 0), ("Nasi", pytest.approx(13.28, abs=0.01))]


@pytest.mark.parametrize(("radius", "expected_names"), [(13.2, []), (13.3, ["A"]), (20000, ["A"])])
async def test_radius_is_in_kilometres(client, session, radius, expected_names):
    await create_restaurant(session, name="A", **JURONG)

    assert await search_names(client, radius=radius, **KAMPONG_GLAM) == expected_names


async def test_archived_restaurant_is_not_listed(client, session):
    await create_restaurant(session, is_archived=True)

    assert await search_names(client) == []


async def test_detail_says_that_a_restaurant_is_archived(client, session):
    restaurant = await create_restaurant(session, is_archived=True)

    assert (await client.get(f"/restaurants/{restaurant.id}")).json()["isArchived"] is True


async def test_unknown_restaurant_is_not_found(client):
    assert (await client.get(f"/restaurants/{uuid.uuid4()}")).status_code == 404


async def test_list_item_is_the_whole_detail(client, session):
    restaurant = await create_restaurant(
        session, photo_id=uuid.uuid4(), hours={"mon": [["11:00", "14:30"]]}, **build_certificate()
    )

    detail = (await client.get(f"/restaurants/{restaurant.id}")).json()

    assert (await client.get("/restaurants")).json()["items"] == [detail]
    assert detail["photoUrl"] == f"/photos/{restaurant.photo_id}"


@pytest.mark.parametrize(
    ("parameters", "expected_name"),
    [
        ({"q": "a\0b"}, "query.q"),
        ({"q": "a" * 101}, "query.q"),
        ({"country": "FR"}, "country"),
        ({"halalType": "maybe"}, "halalType"),
        ({"lat": 1.3}, "lng"),
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": 0, "lng": "nan"}, "lng"),
        ({"radius": 5}, "radius"),
        ({"radius": 0} | JURONG, "radius"),
        ({"south": 1}, "north"),
        ({"south": 2, "north": 1, "west": 0, "east": 1}, "south"),
        ({"limit": 51}, "limit"),
        ({"cursor": "abc"}, "cursor"),
    ],
)
async def test_bad_parameter_is_named(client, parameters, expected_name):
    response = await client.get("/restaurants", params=parameters)

    assert response.status_code == 422
    assert expected_name in response.json()["detail"]


async def test_cuisines_of_a_country_are_listed_by_frequency(client, session):
    await create_restaurants(
        session,
        {"cuisines": ["Malay", "Indian"]},
        {"cuisines": ["Malay"]},
        {"cuisines": ["Thai"], "is_archived": True},
        {"cuisines": ["Ramen"], "country": "JP"},
    )

    response = await client.get("/restaurants/cuisines", params={"country": "SG"})

    assert response.json()["items"] == [
        {"cuisine": "Malay", "restaurantCount": 2},
        {"cuisine": "Indian", "restaurantCount": 1},
    ]


@pytest.mark.parametrize(("lat", "expected_country"), [(1.31, "SG"), (2.38, "MY"), (2.4, None)])
async def test_nearest_country_is_within_100_km(client, session, lat, expected_country):
    await create_restaurants(session, {}, {"country": "MY", "lat": 1.49})

    response = await client.get("/restaurants/nearest-country", params=KAMPONG_GLAM | {"lat": lat})

    assert response.json() == {"country": expected_country}
