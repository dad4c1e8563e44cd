from datetime import date, datetime

import pytest

from dulang.offerings.models import Animal, ServiceType
from tests.offerings.builders import build_offering_body, create_offering


async def test_guests_see_only_active_offerings(client, session):
    offering = await create_offering(session)
    await create_offering(session, active=False)

    items = (await client.get("/offerings")).json()["items"]

    assert [item["id"] for item in items] == [str(offering.id)]


async def test_staff_see_inactive_offerings(client, session, staff_headers):
    await create_offering(session, active=False)

    items = (await client.get("/staff/offerings", headers=staff_headers)).json()["items"]

    assert [item["active"] for item in items] == [False]


async def test_list_continues_from_a_cursor(client, session):
    await create_offering(session, animal=Animal.SHEEP)
    await create_offering(session, animal=Animal.GOAT)
    cursor = (await client.get("/offerings", params={"limit": 1})).json()["nextCursor"]

    items = (await client.get("/offerings", params={"cursor": cursor})).json()["items"]

    assert [item["animal"] for item in items] == ["sheep"]


@pytest.mark.parametrize(
    ("instant", "expected_state"),
    [
        ("2027-02-28T15:59:59Z", "upcoming"),
        ("2027-02-28T16:00:00Z", "open"),
        ("2027-05-10T15:59:59Z", "open"),
        ("2027-05-10T16:00:00Z", "ended"),
    ],
)
async def test_season_is_inclusive_in_singapore_time(
    client, session, clock, instant, expected_state
):
    await create_offering(
        session,
        type=ServiceType.QURBAN,
        season_start=date(2027, 3, 1),
        season_end=date(2027, 5, 10),
    )
    clock.now = datetime.fromisoformat(instant)

    [item] = (await client.get("/offerings")).json()["items"]

    assert item["seasonState"] == expected_state


async def test_created_offering_is_listed(client, staff_headers):
    body = build_offering_body(priceCents=26_000)

    await client.post("/staff/offerings", json=body, headers=staff_headers)

    assert (await client.get("/offerings")).json()["items"][0]["priceCents"] == 26_000


async def test_qurban_offering_needs_both_dates(client, staff_headers):
    body = build_offering_body(type="qurban", seasonStart="2027-03-01")

    response = await client.post("/staff/offerings", json=body, headers=staff_headers)

    assert response.json()["message"] == "Qurban needs the first and the last day of its season"


async def test_season_cannot_end_before_it_starts(client, staff_headers):
    body = build_offering_body(seasonStart="2027-03-02", seasonEnd="2027-03-01")

    response = await client.post("/staff/offerings", json=body, headers=staff_headers)

    assert response.json()["message"] == "The season can't end before it starts"


async def test_stale_edit_is_refused(client, session, staff_headers):
    url = f"/staff/offerings/{(await create_offering(session)).id}"
    await client.put(url, json=build_offering_body(version=1), headers=staff_headers)

    response = await client.put(url, json=build_offering_body(version=1), headers=staff_headers)

    assert (response.status_code, response.json()["code"]) == (409, "stale_edit")
