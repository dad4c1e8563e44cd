import asyncio
import uuid
from datetime import date

import pytest

from dulang.restaurants.models import HalalType
from dulang.restaurants.staff_queries import MIN_MATCH_COUNT_FOR_SCAN, count_due_certificates
from tests.core.builders import build_photo, list_media_files
from tests.fakes import START_TIME
from tests.restaurants.builders import create_restaurant, create_restaurants

PATH = "/staff/restaurants"
TOKYO = {"country": "JP", "lat": 35.71, "lng": 139.79}
CERTIFICATE = {"halalType": "certified", "certifier": "MUIS", "certExpiry": "2028-01-31"}


def build_body(**overrides):
    unknown_fields = [
        *("localName", "city", "address", "phone", "hours", "timezone", "dataSource"),
        *("certifier", "certificateNumber", "certExpiry"),
        *("muslimOwned", "servesAlcohol", "wholeMenuHalal"),
    ]
    return {
        **dict.fromkeys(unknown_fields),
        "name": "Warung Selasih",
        "country": "SG",
        "lat": 1.3021,
        "lng": 103.859,
        "cuisines": [],
        "halalType": "muslim_friendly",
        "isPartner": False,
    } | overrides


@pytest.fixture
def staff_client(client, staff_headers):
    client.headers.update(staff_headers)
    return client


async def list_names(client, path=PATH, **parameters):
    response = await client.get(path, params=parameters)
    return [item["name"] for item in response.json()["items"]]


async def test_created_restaurant_is_normalised_and_can_be_read(staff_client):
    body = build_body(name=" Warung \n Selasih ", city=" ", cuisines=["middle_eastern"])
    response = await staff_client.post(PATH, json=body)

    assert response.status_code == 201
    restaurant = (await staff_client.get(f"{PATH}/{response.json()['id']}")).json()
    assert (restaurant["name"], restaurant["city"]) == ("Warung Selasih", None)
    assert (restaurant["cuisines"], restaurant["version"]) == (["Middle Eastern"], 1)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"name": " "}, "Enter the restaurant's name"),
        ({"halalType": "certified"}, "Enter who certified this restaurant"),
        ({"lat": 35.7}, "The pin is outside Singapore. Move it or change the country."),
        ({"timezone": "Asia/Tokyo"}, "Choose a time zone in Singapore"),
        ({"phone": "call us"}, "Enter one phone number, such as +65 6123 4567"),
        (TOKYO | {"isPartner": True}, "Only a restaurant in Singapore can be a pre-order partner"),
        (
            {"country": "ID", "hours": {"mon": [["10:00", "20:00"]]}},
            "Choose the time zone that these hours are in",
        ),
        (
            {"hours": {"mon": [["10:00", "15:00"], ["14:00", "20:00"]]}},
            "Opening times on the same day can't overlap",
        ),
    ],
)
async def test_invalid_field_is_explained_to_the_user(staff_client, overrides, expected_message):
    response = await staff_client.post(PATH, json=build_body(**overrides))
    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_nul_character_is_rejected(staff_client):
    response = await staff_client.post(PATH, json=build_body(cuisines=["a\0"]))
    assert response.status_code == 422


async def test_customer_cannot_create_a_restaurant(client, customer_headers):
    response = await client.post(PATH, json=build_body(), headers=customer_headers)
    assert response.status_code == 403


async def test_unknown_restaurant_is_404(staff_client):
    assert (await staff_client.post(f"{PATH}/{uuid.uuid4()}/verify")).status_code == 404


async def test_status_change_is_recorded_with_its_author(staff_client, session):
    restaurant = await create_restaurant(session)
    await staff_client.put(f"{PATH}/{restaurant.id}", json=build_body(version=1, **CERTIFICATE))

    parameters = {"recordType": "restaurant", "recordId": str(restaurant.id)}
    [entry] = (await staff_client.get("/staff/history", params=parameters)).json()["items"]
    assert entry["author"]["email"] == "staff@example.com"
    assert {"field": "certifier", "oldValue": None, "newValue": "MUIS"} in entry["changes"]


async def test_edit_protects_the_restaurant_from_imports(staff_client, session):
    restaurant = await create_restaurant(session)
    await staff_client.put(f"{PATH}/{restaurant.id}", json=build_body(version=1))

    await session.refresh(restaurant)
    assert restaurant.is_edited_in_app


async def test_muslim_friendly_restaurant_keeps_no_certificate(staff_client):
    body = build_body(**CERTIFICATE | {"halalType": "muslim_friendly"})
    restaurant = (await staff_client.post(PATH, json=body)).json()
    assert (restaurant["certifier"], restaurant["certExpiry"]) == (None, None)


async def test_one_of_two_concurrent_edits_is_409(staff_client, session):
    path = f"{PATH}/{(await create_restaurant(session)).id}"

    responses = await asyncio.gather(
        *(staff_client.put(path, json=build_body(name=name, version=1)) for name in "AB")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_removing_the_partner_flag_stops_orders(staff_client, session):
    restaurant = await create_restaurant(session, is_partner=True, accepting_orders=True)
    response = await staff_client.put(f"{PATH}/{restaurant.id}", json=build_body(version=1))
    assert response.json()["acceptingOrders"] is False


async def test_restored_restaurant_stays_paused(staff_client, session):
    restaurant = await create_restaurant(session, is_partner=True, accepting_orders=True)

    archived = (await staff_client.post(f"{PATH}/{restaurant.id}/archive")).json()
    restored = (await staff_client.post(f"{PATH}/{restaurant.id}/restore")).json()

    assert (archived["isArchived"], restored["isArchived"]) == (True, False)
    assert restored["acceptsPreOrders"] is False


async def test_verifying_stores_the_current_time(staff_client, session):
    restaurant = await create_restaurant(session)
    response = await staff_client.post(f"{PATH}/{restaurant.id}/verify")
    assert response.json()["verifiedAt"] == "2027-01-15T04:07:00Z"


async def test_new_photo_replaces_the_stored_file(staff_client, session, media_directory):
    path = f"{PATH}/{(await create_restaurant(session)).id}/photo"
    await staff_client.put(path, files={"photo": build_photo()})

    response = await staff_client.put(path, files={"photo": build_photo(color="red")})

    assert (await staff_client.get(response.json()["photoUrl"])).status_code == 200
    assert len(list_media_files(media_directory)) == 1


async def test_removing_the_photo_deletes_its_file(staff_client, session, media_directory):
    path = f"{PATH}/{(await create_restaurant(session)).id}/photo"
    await staff_client.put(path, files={"photo": build_photo()})

    assert (await staff_client.delete(path)).json()["photoUrl"] is None
    assert list_media_files(media_directory) == []


async def test_search_finds_archived_restaurants_by_prefix(staff_client, session):
    await create_restaurant(session, name="Phở Hương Sen", is_archived=True)
    await create_restaurant(session, name="Satay Bayu")
    assert await list_names(staff_client, q="huo' & pho:*") == ["Phở Hương Sen"]


async def test_search_for_a_frequent_address_word_lists_only_its_matches(staff_client, session):
    rows = [{"name": "Satay", "address": "Jalan Besar"}] * MIN_MATCH_COUNT_FOR_SCAN
    await create_restaurants(session, *rows, {"name": "Ayam"}, {"name": "Jalan Kopi"})

    assert await list_names(staff_client, q="jal", limit=2) == ["Jalan Kopi", "Satay"]


async def test_due_certificates_are_paged_earliest_first(staff_client, session):
    certificate = {"halal_type": HalalType.CERTIFIED, "certifier": "MUIS"}
    for name, values in {
        "Day 30": {"cert_expiry": date(2027, 2, 14)},
        "Day 31": {"cert_expiry": date(2027, 2, 15)},
        "Expired": {"cert_expiry": date(2026, 1, 1)},
        "Archived": {"cert_expiry": date(2026, 1, 1), "is_archived": True},
        "No expiry": {},
    }.items():
        await create_restaurant(session, name=name, **certificate, **values)

    page = (await staff_client.get(PATH, params={"certificates": "due", "limit": 1})).json()

    assert [item["name"] for item in page["items"]] == ["Expired"]
    assert await list_names(staff_client, certificates="due", cursor=page["nextCursor"]) == [
        "Day 30"
    ]
    assert await count_due_certificates(session, now=START_TIME) == 2


async def test_duplicates_are_nearby_and_similarly_named(staff_client, session):
    edited = await create_restaurant(session, name="Warung Selasih")
    await create_restaurant(session, name="Warong Selasih", lat=1.3025, is_archived=True)
    await create_restaurant(session, name="Satay Bayu")
    await create_restaurant(session, name="Warung Selasih Bedok", lat=1.32)

    names = await list_names(
        staff_client,
        f"{PATH}/duplicates",
        name=edited.name,
        lat=edited.lat,
        lng=edited.lng,
        excludeId=str(edited.id),
    )

    assert names == ["Warong Selasih"]


async def test_timezones_are_those_of_the_country(staff_client):
    items = (await staff_client.get("/staff/timezones", params={"country": "ID"})).json()["items"]
    offsets = {item["timezone"]: item["utcOffsetMinutes"] for item in items}
    assert (offsets["Asia/Makassar"], set(offsets.values())) == (480, {420, 480, 540})
