import pytest

from dulang.payments.jobs import send_due_refunds
from dulang.payments.refunds import count_failing_refunds
from tests.orders.builders import list_refunds


@pytest.fixture
async def failing_order(api, payment_provider, clock, run_jobs):
    """A cancelled order whose refund has failed three times."""
    order = await api.create_order("paid")
    await api.cancel_order(order)
    payment_provider.is_failing = True
    for _ in range(3):
        clock.advance(hours=1)
        await run_jobs()
    return await api.get_order(order)


async def retry_refund(client, order, headers):
    refund_id = order["payment"]["refunds"][0]["id"]
    return (await client.post(f"/staff/refunds/{refund_id}/retry", headers=headers)).json()


async def test_failed_refund_waits_before_the_next_attempt(
    failing_order, payment_provider, run_jobs
):
    await run_jobs()

    assert payment_provider.refund_call_count == 3


async def test_refund_is_retried_until_it_succeeds(
    api, failing_order, payment_provider, clock, run_jobs
):
    assert list_refunds(failing_order) == [(1300, "pending")]
    payment_provider.is_failing = False

    clock.advance(minutes=1)
    await run_jobs()

    assert list_refunds(await api.get_order(failing_order)) == [(1300, "succeeded")]


async def test_staff_see_only_the_refunds_that_keep_failing(
    api, client, session, failing_order, payment_provider, staff_headers
):
    payment_provider.is_failing = False
    await api.cancel_order(await api.create_order("paid", pickupAt="2027-01-15T08:00:00Z"))

    [refund] = (await client.get("/staff/refunds/failing", headers=staff_headers)).json()["items"]

    expected_purchase = {
        "id": failing_order["id"],
        "kind": "order",
        "number": failing_order["number"],
    }
    assert refund["purchase"] == expected_purchase
    assert (refund["failureCount"], refund["lastError"]) == (3, "is_failing=True")
    assert await count_failing_refunds(session) == 1


async def test_failed_staff_retry_is_counted(client, failing_order, staff_headers):
    refund = await retry_refund(client, failing_order, staff_headers)

    assert (refund["state"], refund["failureCount"]) == ("pending", 4)


async def test_staff_retry_sends_a_refund_once(
    client, failing_order, payment_provider, staff_headers
):
    payment_provider.is_failing = False

    refunds = [await retry_refund(client, failing_order, staff_headers) for _ in range(2)]

    assert [refund["state"] for refund in refunds] == ["succeeded", "succeeded"]
    assert payment_provider.refund_call_count == 4


async def test_refund_in_a_slow_backlog_is_dated_when_it_is_sent(
    api, context, payment_provider, clock
):
    orders = [await api.create_order("paid") for _ in range(2)]
    for order in orders:
        await api.cancel_order(order)

    async def send_slow_refund(**_):
        clock.advance(seconds=7)

    payment_provider.send_refund = send_slow_refund
    await send_due_refunds(context)

    refunds = [(await api.get_order(order))["payment"]["refunds"][0] for order in orders]
    assert {refund["refundedAt"] for refund in refunds} == {
        "2027-01-15T04:07:00Z",
        "2027-01-15T04:07:07Z",
    }
