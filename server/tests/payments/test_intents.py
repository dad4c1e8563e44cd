import asyncio
import uuid

import pytest
from httpx2 import ASGITransport, AsyncClient

from dev import payments
from dulang.application import create_app
from dulang.payments import provider


async def post_intent(api, **target):
    return await api.client.post("/payments/intents", json=target, headers=api.customer_headers)


async def test_intent_has_the_servers_amount_and_a_checkout_url(api):
    intent = await api.create_intent(await api.create_order())

    assert (intent["amountCents"], intent["currency"]) == (1300, "SGD")
    assert intent["checkoutUrl"].endswith(intent["id"])


async def test_pending_intent_is_returned_again(api):
    order = await api.create_order()

    assert await api.create_intent(order) == await api.create_intent(order)


async def test_paid_order_gets_no_intent(api):
    response = await post_intent(api, orderId=(await api.create_order("paid"))["id"])

    assert (response.status_code, response.json()["code"]) == (409, "already_paid")


async def test_order_past_its_payment_deadline_gets_no_intent(api, clock):
    order = await api.create_order()
    clock.advance(minutes=10)

    response = await post_intent(api, orderId=order["id"])

    assert (response.status_code, response.json()["code"]) == (409, "payment_closed")


@pytest.mark.parametrize("names", [[], ["orderId", "registrationId"]])
async def test_intent_needs_exactly_one_target(api, names):
    response = await post_intent(api, **dict.fromkeys(names, str(uuid.uuid4())))

    assert response.status_code == 422


async def test_provider_failure_can_be_retried(api, payment_provider):
    order = await api.create_order()
    payment_provider.is_failing = True
    assert (await post_intent(api, orderId=order["id"])).status_code == 503
    assert (await api.get_order(order))["payment"]["state"] is None

    payment_provider.is_failing = False

    assert (await post_intent(api, orderId=order["id"])).status_code == 201


async def test_unresponsive_provider_times_out(api, payment_provider, monkeypatch):
    monkeypatch.setattr(provider, "PROVIDER_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(payment_provider, "create_intent", lambda **_: asyncio.Event().wait())

    response = await post_intent(api, orderId=(await api.create_order())["id"])

    assert (response.status_code, response.json()["code"]) == (503, "payment_provider_error")


@pytest.mark.parametrize(
    ("outcomes", "expected_state"),
    [
        (["succeed"], "succeeded"),
        (["decline"], "declined"),
        (["timeout"], "pending"),
        (["timeout", "succeed"], "succeeded"),
    ],
)
async def test_fake_confirms_an_intent_that_another_process_created(
    api, context, outcomes, expected_state
):
    order = await api.create_order()
    intent = await api.create_intent(order)
    app = create_app(
        settings=context.settings,
        clock=context.clock,
        mailer=context.mailer,
        payment_provider=payments.FakePaymentProvider(),
    )
    app.include_router(payments.router)

    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        for outcome in outcomes:
            await client.post(f"/dev/payments/{intent['id']}/confirm", json={"outcome": outcome})
    await app.state.context.engine.dispose()

    assert (await api.get_order(order))["payment"]["state"] == expected_state
