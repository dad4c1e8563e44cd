import pytest

from tests.accounts.builders import create_partner_headers
from tests.restaurants.builders import create_restaurant

PATH = "/partner/restaurant"
HOURS = {"fri": [["11:00", "12:30"], ["14:30", "22:00"]]}


@pytest.fixture
async def restaurant(session, client):
    restaurant = await create_restaurant(session, is_partner=True)
    client.headers.update(await create_partner_headers(session, restaurant))
    return restaurant


async def test_partner_reads_their_own_restaurant(client, session, restaurant):
    await create_restaurant(session, is_partner=True)
    assert (await client.get(PATH)).json()["id"] == str(restaurant.id)


async def test_partner_starts_accepting_orders(client, restaurant):
    response = await client.put(f"{PATH}/accepting-orders", json={"acceptingOrders": True})
    assert response.json()["acceptsPreOrders"] is True


async def test_archived_restaurant_cannot_accept_orders(client, restaurant, staff_headers):
    await client.post(f"/staff/restaurants/{restaurant.id}/archive", headers=staff_headers)
    response = await client.put(f"{PATH}/accepting-orders", json={"acceptingOrders": True})
    assert response.status_code == 409


async def test_new_hours_make_an_open_staff_form_stale(client, session, restaurant):
    await client.put(f"{PATH}/hours", json={"hours": HOURS})

    await session.refresh(restaurant)
    assert (restaurant.hours["fri"], restaurant.hours["sat"]) == (HOURS["fri"], [])
    assert restaurant.version == 2


async def test_partner_cannot_send_a_halal_field(client, restaurant):
    response = await client.put(f"{PATH}/hours", json={"hours": HOURS, "halalType": "certified"})
    assert response.status_code == 422
