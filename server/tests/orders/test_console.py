import pytest

from tests.orders.builders import create_order_api


async def get_summary(api):
    return (await api.client.get("/partner/orders/summary", headers=api.partner_headers)).json()


async def test_orders_are_grouped_by_state(api):
    states = {"new": "paid", "preparing": "accepted", "ready": "ready", "done": "collected"}
    expected_ids = {
        group: [(await api.create_order(state))["id"]] for group, state in states.items()
    }

    for group, order_ids in expected_ids.items():
        assert [order["id"] for order in await api.list_partner_orders(group=group)] == order_ids


async def test_new_orders_are_paginated_by_deadline(api, client, clock):
    first_order = await api.create_order("paid")
    clock.advance(minutes=1)
    second_order = await api.create_order("paid")

    url = "/partner/orders?group=new&limit=1"
    page = (await client.get(url, headers=api.partner_headers)).json()
    next_items = await api.list_partner_orders(group="new", cursor=page["nextCursor"])

    listed_ids = [order["id"] for order in page["items"] + next_items]
    assert listed_ids == [first_order["id"], second_order["id"]]


@pytest.mark.parametrize(
    ("state", "group", "expected_times"),
    [("accepted", "preparing", ["04:30", "05:00"]), ("ready", "ready", ["05:00", "04:30"])],
)
async def test_group_is_sorted_by_pickup_time(api, state, group, expected_times):
    await api.create_order(state, pickupAt="2027-01-15T05:00:00Z")
    await api.create_order(state, pickupAt="2027-01-15T04:30:00Z")

    orders = await api.list_partner_orders(group=group)

    assert [order["pickupAt"][11:16] for order in orders] == expected_times


async def test_unpaid_order_is_hidden_from_the_partner(api):
    order = await api.create_order()

    assert await api.list_partner_orders() == []
    assert (await api.post_action(order, "accept")).status_code == 404


async def test_pickup_code_is_in_no_partner_or_staff_response(api, client, staff_headers):
    order = await api.create_order("paid")

    accepted_order = (await api.post_action(order, "accept")).json()
    staff_order = (await client.get(f"/staff/orders/{order['id']}", headers=staff_headers)).json()

    for body in [accepted_order, staff_order, *await api.list_partner_orders()]:
        assert body["id"] == order["id"]
        assert order["pickupCode"] not in body.values()


def build_wrong_code(order):
    return f"{(int(order['pickupCode']) + 1) % 1_000_000:06d}"


async def test_wrong_pickup_code_leaves_the_order_ready(api):
    order = await api.create_order("ready")

    response = await api.post_action(order, "collect", pickupCode=build_wrong_code(order))

    assert (response.status_code, response.json()["code"]) == (422, "wrong_pickup_code")
    assert (await api.get_order(order))["state"] == "ready"


async def test_five_wrong_codes_block_collection_for_five_minutes(api, clock):
    order = await api.create_order("ready")
    for _ in range(5):
        await api.post_action(order, "collect", pickupCode=build_wrong_code(order))

    assert (await api.post_action(order, "collect")).status_code == 429
    clock.advance(minutes=5)
    assert (await api.post_action(order, "collect")).json()["state"] == "collected"


async def test_ready_order_is_flagged_two_hours_after_pickup(api, clock, run_jobs):
    await api.create_order("ready")
    clock.advance(hours=2, minutes=22)
    assert not (await api.list_partner_orders())[0]["isOverdue"]

    clock.advance(minutes=1)
    await run_jobs()

    assert (await api.list_partner_orders(group="ready"))[0]["isOverdue"]
    assert (await get_summary(api))["overdueCount"] == 1


async def test_summary_counts_only_accepted_orders_as_takings(api):
    for state in ["pending_payment", "paid", "accepted", "ready", "collected"]:
        await api.create_order(state)
    await api.post_action(await api.create_order("accepted"), "cancel")

    summary = await get_summary(api)

    assert (summary["newCount"], summary["preparingCount"], summary["readyCount"]) == (1, 1, 1)
    assert (summary["todayOrderCount"], summary["todayTakingsCents"]) == (3, 3900)


async def test_takings_reset_at_the_restaurants_midnight(api, clock):
    await api.create_order("collected")
    clock.advance(hours=11, minutes=52)
    assert (await get_summary(api))["todayTakingsCents"] == 1300

    clock.advance(minutes=1)

    assert (await get_summary(api))["todayTakingsCents"] == 0


async def test_pausing_leaves_paid_orders_alone(api, session):
    order = await api.create_order("paid")
    api.restaurant.accepting_orders = False
    await session.commit()

    assert (await api.post_action(order, "accept")).json()["state"] == "accepted"


@pytest.mark.parametrize(
    ("state", "action"),
    [
        ("paid", "accept"),
        ("paid", "reject"),
        ("accepted", "cancel"),
        ("accepted", "ready"),
        ("ready", "collect"),
    ],
)
async def test_another_partner_can_neither_read_nor_change_an_order(
    api, client, session, state, action
):
    order = await api.create_order(state)
    other_api = await create_order_api(client, session, api.customer_headers)

    assert await other_api.list_partner_orders() == []
    assert (await other_api.post_action(order, action)).status_code == 404
    assert await api.get_order(order) == order


async def test_staff_find_an_order_by_number_with_its_payments(api, client, staff_headers):
    await api.create_order("paid")
    order = await api.create_order("paid")
    await api.cancel_order(order)

    response = await client.get(f"/staff/orders?number={order['number']}", headers=staff_headers)

    [staff_order] = response.json()["items"]
    [payment] = staff_order["payments"]
    assert (staff_order["id"], payment["intentId"]) == (order["id"], order["paymentRef"])
    assert payment["refund"]["amountCents"] == 1300
