import uuid

import pytest

from dev.payments import SIGNATURE_HEADER, build_event, sign_event
from tests.orders.builders import list_refunds
from tests.payments.builders import send_webhook


@pytest.fixture
async def order(api):
    return await api.create_order()


@pytest.fixture
async def intent(api, order):
    return await api.create_intent(order)


async def get_states(api, order):
    order = await api.get_order(order)
    return order["state"], order["payment"]["state"]


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}])
async def test_webhook_without_a_valid_signature_is_refused(api, client, order, intent, headers):
    webhook = sign_event(build_event(intent["id"], is_successful=True))

    response = await client.post("/payments/webhook", content=webhook.body, headers=headers)

    assert response.status_code == 401
    assert await get_states(api, order) == ("pending_payment", "pending")


async def test_webhook_for_an_unknown_payment_is_not_acknowledged(client, intent):
    assert (await send_webhook(client, intent, payment_id=uuid.uuid4())).status_code == 404


async def test_decline_is_retried_on_the_same_order(api, client, order, intent):
    await send_webhook(client, intent, is_successful=False)
    assert await get_states(api, order) == ("pending_payment", "declined")

    next_intent = await api.create_intent(order)
    assert await get_states(api, order) == ("pending_payment", "pending")
    await send_webhook(client, next_intent)

    assert next_intent["id"] != intent["id"]
    assert await get_states(api, order) == ("paid", "succeeded")


async def test_failure_that_arrives_last_cannot_undo_a_success(api, client, order, intent):
    await send_webhook(client, await api.create_intent(order))

    await send_webhook(client, intent, is_successful=False)

    assert await get_states(api, order) == ("paid", "succeeded")


async def test_failure_of_an_earlier_attempt_leaves_the_order_paid(api, client, order, intent):
    await send_webhook(client, intent, is_successful=False)
    await send_webhook(client, await api.create_intent(order))

    await send_webhook(client, intent, is_successful=False)

    assert await get_states(api, order) == ("paid", "succeeded")


async def test_second_payment_is_refunded_and_the_order_stays_paid(api, client, order, intent):
    await send_webhook(client, intent, is_successful=False)
    await send_webhook(client, await api.create_intent(order))

    await send_webhook(client, intent)
    await send_webhook(client, intent)

    order = await api.get_order(order)
    assert (order["state"], list_refunds(order)) == ("paid", [(1300, "pending")])
    assert order["payment"]["refunds"][0]["reason"] == "duplicate_payment"


@pytest.mark.parametrize("has_job_run", [True, False])
async def test_late_success_is_refunded_and_never_shown_to_the_partner(
    api, client, order, intent, clock, run_jobs, has_job_run
):
    clock.advance(minutes=10)
    if has_job_run:
        await run_jobs()

    await send_webhook(client, intent)
    await run_jobs()

    order = await api.get_order(order)
    assert (order["state"], order["pickupCode"]) == ("cancelled", None)
    assert list_refunds(order) == [(1300, "succeeded")]
    assert await api.list_partner_orders() == []


@pytest.mark.parametrize(
    ("amount_cents", "currency"), [(1299, "SGD"), (1301, "SGD"), (1300, "USD")]
)
async def test_wrong_amount_is_refunded_as_received(
    api, client, order, intent, amount_cents, currency
):
    await send_webhook(client, intent, amount_cents=amount_cents, currency=currency)

    [refund] = (await api.get_order(order))["payment"]["refunds"]
    assert (refund["amountCents"], refund["currency"]) == (amount_cents, currency)
    assert await get_states(api, order) == ("pending_payment", "declined")


async def test_webhook_that_precedes_the_intent_response_pays(
    api, client, order, payment_provider, monkeypatch
):
    create_intent = payment_provider.create_intent

    async def create_and_confirm_intent(**arguments):
        intent = await create_intent(**arguments)
        await send_webhook(client, {"id": intent.id})
        return intent

    monkeypatch.setattr(payment_provider, "create_intent", create_and_confirm_intent)

    await api.create_intent(order)

    assert await get_states(api, order) == ("paid", "succeeded")
