import dataclasses
import uuid

import pytest

from dulang.core.countries import Country
from tests.menus.builders import create_menu_item
from tests.orders.builders import create_order_api, create_partner_restaurant
from tests.payments.builders import add_idempotency_key


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"country": Country.MY, "is_partner": False, "accepting_orders": False},
        {"is_partner": False},
        {"accepting_orders": False},
        {"is_archived": True},
    ],
)
async def test_only_an_accepting_singapore_partner_takes_orders(
    client, session, customer_headers, overrides
):
    api = await create_order_api(client, session, customer_headers, **overrides)

    assert get_error(await api.post_order()) == (409, "not_accepting_orders")


@pytest.mark.parametrize(
    "pickup_at",
    [
        "2027-01-15T04:15:00Z",
        "2027-01-15T04:31:00Z",
        "2027-01-15T07:15:00Z",
        "0001-01-01T00:00:00+14:00",
    ],
)
async def test_pickup_time_must_be_on_offer(api, pickup_at):
    assert get_error(await api.post_order(pickupAt=pickup_at)) == (409, "slot_unavailable")


async def test_pickup_time_may_have_any_utc_offset(api):
    order = await api.create_order(pickupAt="2027-01-15T12:30:00+08:00")

    assert order["pickupAt"] == "2027-01-15T04:30:00Z"


@pytest.mark.parametrize(
    ("quantities", "expected_status"),
    [([], 422), ([0], 422), ([1.5], 422), ([20], 201), ([21], 422), ([10, 11], 422)],
)
async def test_one_menu_item_is_limited_to_twenty(api, quantities, expected_status):
    response = await api.post_order(items=[api.build_line(qty=qty) for qty in quantities])

    assert response.status_code == expected_status


@pytest.mark.parametrize(("qty", "expected_status"), [(10, 201), (11, 422)])
async def test_an_order_is_limited_to_thirty_items(api, session, qty, expected_status):
    drink = await create_menu_item(session, api.restaurant, name="Teh tarik")
    lines = [api.build_line(qty=20), api.build_line(menuItemId=str(drink.id), qty=qty)]

    assert (await api.post_order(items=lines)).status_code == expected_status


async def test_sold_out_item_is_named(api, session):
    api.item.available = False
    await session.commit()

    response = await api.post_order()

    assert get_error(response) == (409, "item_unavailable")
    assert response.json()["message"] == "Nasi lemak ayam has sold out."


async def test_another_restaurants_item_is_refused(api, session):
    item = await create_menu_item(session, await create_partner_restaurant(session))

    response = await api.post_order(items=[api.build_line(menuItemId=str(item.id))])

    assert get_error(response) == (409, "item_unavailable")


async def test_changed_total_is_refused_with_the_new_total(api):
    response = await api.post_order(expectedTotalCents=1200)

    assert get_error(response) == (409, "total_changed")
    assert "S$13.00" in response.json()["message"]


async def test_lines_outlive_the_menu_item(api, client):
    order = await api.create_order(items=[api.build_line(note="Less sambal")])

    await client.delete(f"/partner/menu/items/{api.item.id}", headers=api.partner_headers)

    expected_line = api.build_line(name="Nasi lemak ayam", unitPriceCents=650, note="Less sambal")
    assert (await api.get_order(order))["items"] == [expected_line]


async def test_repeated_request_returns_its_order_after_the_slot_has_passed(api, clock):
    headers = add_idempotency_key(api.customer_headers)
    first_response = await api.post_order(headers=headers)
    clock.advance(minutes=5)

    assert (await api.post_order(headers=headers)).json() == first_response.json()


async def test_idempotency_key_cannot_be_reused_for_another_cart(api):
    headers = add_idempotency_key(api.customer_headers)
    await api.post_order(headers=headers)

    response = await api.post_order(headers=headers, items=[api.build_line(qty=3)])

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_unknown_restaurant_is_not_found(api):
    assert (await api.post_order(restaurantId=str(uuid.uuid4()))).status_code == 404


async def test_orders_are_refused_without_a_payment_provider(api, shared_app, context):
    shared_app.state.context = dataclasses.replace(context, payment_provider=None)

    assert get_error(await api.post_order()) == (503, "payments_unavailable")
