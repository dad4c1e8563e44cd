import pytest

from tests.payments.builders import send_webhook


async def delete_account(api):
    return await api.client.delete("/me", headers=api.customer_headers)


async def test_preview_says_that_a_paid_order_is_refunded(api, client):
    order = await api.create_order("paid")

    response = await client.get("/me/deletion-preview", headers=api.customer_headers)

    [notice] = response.json()["notices"]
    assert notice["message"].startswith(f"Order {order['number']} from Nasi Lemak Daun Pandan")
    assert notice["message"].endswith("S$13.00 refunded.")
    assert not notice["isBlocking"]


@pytest.mark.parametrize("state", ["accepted", "ready"])
async def test_order_in_progress_blocks_deletion_until_two_hours_after_pickup(api, clock, state):
    await api.create_order(state)
    clock.advance(hours=2, minutes=22)
    assert (await delete_account(api)).status_code == 409

    clock.advance(minutes=1)

    assert (await delete_account(api)).status_code == 204


async def test_deletion_cancels_and_refunds_a_paid_order(api, run_jobs, payment_provider):
    await api.create_order("paid")

    await delete_account(api)
    await run_jobs()

    assert (await api.list_partner_orders())[0]["state"] == "cancelled"
    assert list(payment_provider.refunded_cents.values()) == [1300]


async def test_kept_order_has_no_name_or_note(api):
    await api.create_order("collected", items=[api.build_line(note="For Aisyah")])

    await delete_account(api)

    [order] = await api.list_partner_orders()
    assert (order["customerName"], order["items"][0]["note"]) == (None, "")
    assert order["totalCents"] == 1300


async def test_money_that_arrives_after_deletion_is_refunded(api, run_jobs, payment_provider):
    intent = await api.create_intent(await api.create_order())
    await delete_account(api)

    await send_webhook(api.client, intent)
    await run_jobs()

    assert list(payment_provider.refunded_cents.values()) == [1300]
    assert await api.list_partner_orders() == []
