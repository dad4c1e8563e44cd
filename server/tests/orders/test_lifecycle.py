import re

import pytest

from tests.accounts.builders import create_headers, create_user
from tests.orders.builders import list_refunds, list_timeline_states
from tests.payments.builders import send_webhook

ALLOWED_ACTIONS = {
    "paid": {"accept", "reject"},
    "accepted": {"ready", "cancel"},
    "ready": {"collect"},
    "collected": set(),
}
FORBIDDEN_ACTIONS = [
    (state, action)
    for state, allowed_actions in ALLOWED_ACTIONS.items()
    for action in ["accept", "reject", "cancel", "ready", "collect"]
    if action not in allowed_actions
]


async def test_paid_order_has_its_total_and_a_six_digit_pickup_code(api):
    order = await api.create_order("paid")

    assert (order["state"], order["totalCents"], order["currency"]) == ("paid", 1300, "SGD")
    assert re.fullmatch(r"\d{6}", order["pickupCode"])
    assert order["acceptBy"] == "2027-01-15T04:22:00Z"
    assert order["paymentRef"].startswith("fake_")


async def test_unpaid_order_has_no_pickup_code(api):
    assert (await api.create_order())["pickupCode"] is None


async def test_timeline_lists_every_state_up_to_collection(api):
    order = await api.create_order("collected")

    expected_states = ["pending_payment", "paid", "accepted", "ready", "collected"]
    assert list_timeline_states(order) == expected_states
    assert list_refunds(order) == []


@pytest.mark.parametrize(("state", "action"), FORBIDDEN_ACTIONS)
async def test_action_in_the_wrong_state_is_a_conflict(api, state, action):
    order = await api.create_order(state)

    assert (await api.post_action(order, action)).status_code == 409
    assert await api.get_order(order) == order


@pytest.mark.parametrize(
    ("state", "action", "expected_state"),
    [("paid", "reject", "rejected"), ("accepted", "cancel", "cancelled")],
)
async def test_partner_refusal_refunds_in_full(api, run_jobs, state, action, expected_state):
    order = await api.create_order(state)

    await api.post_action(order, action)
    await run_jobs()

    order = await api.get_order(order)
    assert (order["state"], order["rejectReason"]) == (expected_state, "Out of rice")
    assert list_refunds(order) == [(1300, "succeeded")]


async def test_rejection_needs_a_reason(api):
    order = await api.create_order("paid")

    assert (await api.post_action(order, "reject", reason="  ")).status_code == 422


async def test_customer_cancellation_returns_the_owed_refund(api):
    order = (await api.cancel_order(await api.create_order("paid"))).json()

    assert (order["state"], order["cancellationCause"]) == ("cancelled", "customer")
    assert list_refunds(order) == [(1300, "pending")]


@pytest.mark.parametrize("state", ["pending_payment", "accepted", "ready", "collected"])
async def test_customer_can_cancel_only_a_paid_order(api, state):
    assert (await api.cancel_order(await api.create_order(state))).status_code == 409


async def test_unpaid_order_is_cancelled_after_ten_minutes(api, clock, run_jobs):
    order = await api.create_order()
    clock.advance(minutes=9, seconds=59)
    await run_jobs()
    assert (await api.get_order(order))["state"] == "pending_payment"

    clock.advance(seconds=1)
    await run_jobs()

    order = await api.get_order(order)
    assert (order["state"], order["cancellationCause"]) == ("cancelled", "payment_timeout")
    assert list_refunds(order) == []


async def test_order_expires_and_is_refunded_fifteen_minutes_after_payment(api, clock, run_jobs):
    order = await api.create_order()
    clock.advance(minutes=5)
    intent = await api.create_intent(order)
    await send_webhook(api.client, intent)
    clock.advance(minutes=14, seconds=59)
    await run_jobs()
    assert (await api.get_order(order))["state"] == "paid"

    clock.advance(seconds=1)
    await run_jobs()

    order = await api.get_order(order)
    assert order["state"] == "expired"
    assert list_refunds(order) == [(1300, "succeeded")]


async def test_accepting_checks_the_deadline_before_the_job_has_run(api, clock):
    order = await api.create_order("paid")
    clock.advance(minutes=15)

    assert (await api.post_action(order, "accept")).status_code == 409


async def test_orders_are_listed_as_active_or_past_newest_first(api, clock):
    past_order = await api.create_order("collected")
    older_order = await api.create_order("ready")
    clock.advance(seconds=1)
    newer_order = await api.create_order("paid")

    for group, expected_orders in [("active", [newer_order, older_order]), ("past", [past_order])]:
        response = await api.client.get(f"/orders?group={group}", headers=api.customer_headers)
        assert response.json()["items"] == expected_orders


async def test_another_customer_cannot_see_cancel_or_pay_an_order(api, client, session):
    order = await api.create_order("paid")
    headers = await create_headers(session, await create_user(session))

    responses = [
        await client.get(f"/orders/{order['id']}", headers=headers),
        await client.post(f"/orders/{order['id']}/cancel", headers=headers),
        await client.post("/payments/intents", json={"orderId": order["id"]}, headers=headers),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert (await client.get("/orders", headers=headers)).json()["items"] == []


async def test_customer_is_emailed_a_receipt_and_when_ready(api, customer, mailer, run_jobs):
    order = await api.create_order("ready")
    await run_jobs()

    emails = {e.heading: e for e in mailer.sent_emails if e.recipient == customer.email}
    assert emails.keys() == {"Thank you for your order", "Ready to collect"}
    receipt = emails["Thank you for your order"]
    assert receipt.code == order["pickupCode"]
    assert receipt.rows == [("2 × Nasi lemak ayam", "S$13.00"), ("Total paid", "S$13.00")]
    assert "at 12:30 pm on 15 January" in receipt.paragraphs[0]


async def test_partner_is_emailed_a_new_order_without_its_code(api, customer, mailer, run_jobs):
    order = await api.create_order("paid")
    await run_jobs()

    [email] = [email for email in mailer.sent_emails if email.recipient != customer.email]
    assert email.heading == f"New order {order['number']}"
    assert email.code is None


async def test_refund_email_gives_the_restaurants_reason(api, customer, mailer, run_jobs):
    await api.post_action(await api.create_order("paid"), "reject")
    await run_jobs()

    [email] = [email for email in mailer.sent_emails if "refund" in email.subject]
    assert (email.recipient, email.heading) == (customer.email, "We're refunding S$13.00")
    assert "Out of rice" in email.paragraphs[0]
