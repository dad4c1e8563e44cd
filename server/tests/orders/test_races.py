"""Concurrent requests and jobs, each on a database connection of its own."""

import asyncio
import dataclasses

import pytest
from sqlalchemy import func, select

from dulang.orders.jobs import expire_unaccepted_orders
from dulang.orders.models import Order
from dulang.payments.jobs import send_due_refunds
from tests.fakes import FixedClock
from tests.orders.builders import list_refunds, list_timeline_states
from tests.payments.builders import add_idempotency_key, send_webhook


@pytest.fixture
def late_context(context):
    """The context of a process whose clock has reached the accept deadline."""
    clock = FixedClock()
    clock.advance(minutes=15)
    return dataclasses.replace(context, clock=clock)


@pytest.mark.parametrize("is_accept_first", [True, False])
async def test_accept_against_cancel_has_one_winner(api, run_contending, is_accept_first):
    order = await api.create_order("paid")
    requests = [api.post_action(order, "accept"), api.cancel_order(order)]

    responses = await run_contending(
        order["id"], *(requests if is_accept_first else requests[::-1])
    )

    assert [response.status_code for response in responses] == [200, 409]
    order = await api.get_order(order)
    assert list_timeline_states(order)[2:] == ["accepted" if is_accept_first else "cancelled"]
    assert list_refunds(order) == ([] if is_accept_first else [(1300, "pending")])


@pytest.mark.parametrize("job_delay_milliseconds", [0, 2, 5, 10, 20, 50])
async def test_accept_against_expiry_has_one_winner(api, late_context, job_delay_milliseconds):
    order = await api.create_order("paid")

    async def run_expiry():
        await asyncio.sleep(job_delay_milliseconds / 1000)
        await expire_unaccepted_orders(late_context)

    response, *_ = await asyncio.gather(
        api.post_action(order, "accept"), run_expiry(), run_expiry()
    )

    order = await api.get_order(order)
    outcome = (response.status_code, list_timeline_states(order)[2:], list_refunds(order))
    assert outcome in [(200, ["accepted"], []), (409, ["expired"], [(1300, "pending")])]


async def test_doubled_checkout_creates_one_order(api, session):
    headers = add_idempotency_key(api.customer_headers)

    responses = await asyncio.gather(*(api.post_order(headers=headers) for _ in range(2)))

    assert [response.status_code for response in responses] == [201, 201]
    assert responses[0].json() == responses[1].json()
    assert await session.scalar(select(func.count()).select_from(Order)) == 1


async def test_doubled_intent_request_creates_one_intent(api, run_contending):
    order = await api.create_order()

    intents = await run_contending(order["id"], api.create_intent(order), api.create_intent(order))

    assert intents[0] == intents[1]


async def test_tripled_webhook_pays_once(api, client, run_contending, run_jobs, mailer):
    order = await api.create_order()
    intent = await api.create_intent(order)

    webhooks = [send_webhook(client, intent, id="event-1") for _ in range(3)]
    responses = await run_contending(order["id"], *webhooks)
    await run_jobs()

    assert [response.status_code for response in responses] == [204, 204, 204]
    order = await api.get_order(order)
    assert (list_timeline_states(order), list_refunds(order)) == (["pending_payment", "paid"], [])
    assert sum("receipt" in email.subject for email in mailer.sent_emails) == 1


async def test_concurrent_jobs_send_a_refund_once(api, context, payment_provider):
    await api.cancel_order(await api.create_order("paid"))

    await asyncio.gather(*(send_due_refunds(context) for _ in range(3)))

    assert payment_provider.refund_call_count == 1


@pytest.mark.parametrize("is_webhook_first", [True, False])
async def test_webhook_against_account_deletion_refunds_once(
    api, client, run_contending, run_jobs, payment_provider, is_webhook_first
):
    order = await api.create_order()
    intent = await api.create_intent(order)
    requests = [send_webhook(client, intent), client.delete("/me", headers=api.customer_headers)]

    responses = await run_contending(
        order["id"], *(requests if is_webhook_first else requests[::-1])
    )
    await run_jobs()

    assert [response.status_code for response in responses] == [204, 204]
    assert list(payment_provider.refunded_cents.values()) == [1300]


async def test_accept_that_overtakes_account_deletion_blocks_it(api, client, run_contending):
    order = await api.create_order("paid")

    responses = await run_contending(
        order["id"],
        api.post_action(order, "accept"),
        client.delete("/me", headers=api.customer_headers),
    )

    assert [response.status_code for response in responses] == [200, 409]


async def test_doubled_account_deletion_deletes_once(api, client, run_contending):
    order = await api.create_order("paid")
    requests = [client.delete("/me", headers=api.customer_headers) for _ in range(2)]

    responses = await run_contending(order["id"], *requests)

    assert [response.status_code for response in responses] == [204, 404]


async def test_profile_edit_that_loses_to_account_deletion_is_a_conflict(
    api, client, run_contending
):
    order = await api.create_order("paid")

    responses = await run_contending(
        order["id"],
        client.delete("/me", headers=api.customer_headers),
        client.patch("/me", json={"displayName": "Maryam"}, headers=api.customer_headers),
    )

    assert [response.status_code for response in responses] == [204, 409]


async def test_checkout_that_loses_to_account_deletion_creates_nothing(
    api, client, session, run_contending
):
    order = await api.create_order("paid")

    responses = await run_contending(
        order["id"], client.delete("/me", headers=api.customer_headers), api.post_order()
    )

    assert [response.status_code for response in responses] == [204, 409]
    assert await session.scalar(select(func.count()).select_from(Order)) == 1
