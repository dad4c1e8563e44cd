import asyncio
import dataclasses
import re
import signal
from collections import Counter
from random import Random

from tests.accounts.builders import create_headers, create_user
from tests.faults.customers import EXPECTED_STATES, RetryingClient, place_order
from tests.faults.processes import wait_until
from tests.orders.builders import create_order_api

SEED = 1
RESTAURANT_COUNT = 5
CUSTOMER_COUNT = 50
ORDERS_PER_CUSTOMER = 20
ORDER_COUNT = CUSTOMER_COUNT * ORDERS_PER_CUSTOMER
TOTAL_CENTS = 1300
LOAD_TIMEOUT_SECONDS = 600


async def create_customer_apis(client, session):
    restaurant_apis = [await create_order_api(client, session, {}) for _ in range(RESTAURANT_COUNT)]
    return [
        dataclasses.replace(
            restaurant_apis[index % RESTAURANT_COUNT],
            customer_headers=await create_headers(session, await create_user(session)),
        )
        for index in range(CUSTOMER_COUNT)
    ]


async def restart_process(process):
    await process.stop(signal.SIGKILL)
    await process.start()


async def inject_faults(cluster, orders):
    """Cut the connections every 50 orders, kill each process once, and fail refunds for a while."""
    failure_modes = {100: "refuse", 300: None, 500: "lose_response", 700: None}
    killed_processes = {200: cluster.processes[0], 600: cluster.processes[1]}
    async with asyncio.TaskGroup() as group:
        for order_count in range(50, ORDER_COUNT, 50):
            while len(orders) < order_count:  # noqa: ASYNC110
                await asyncio.sleep(0.05)
            await cluster.cut_database_connections()
            if order_count in failure_modes:
                cluster.ledger.failure_mode = failure_modes[order_count]
            if order_count in killed_processes:
                group.create_task(restart_process(killed_processes[order_count]))


async def place_orders_during_faults(cluster, apis, random):
    orders = []

    async def run_customer(api, scenarios):
        for scenario in scenarios:
            orders.append(await place_order(api, scenario))

    async with asyncio.timeout(LOAD_TIMEOUT_SECONDS), asyncio.TaskGroup() as group:
        group.create_task(inject_faults(cluster, orders))
        for api in apis:
            scenarios = random.choices(list(EXPECTED_STATES), k=ORDERS_PER_CUSTOMER)
            group.create_task(run_customer(api, scenarios))
    return orders


async def pass_deadline(cluster, *, state, minutes):
    """Reach the deadline of the orders in `state`, and kill a process while jobs end them."""
    statement = f"SELECT id FROM orders WHERE state = '{state}'"
    initial_count = len(await cluster.execute_sql(statement))
    assert initial_count > 0

    async def has_job_started():
        return len(await cluster.execute_sql(statement)) < initial_count

    cluster.advance_clock(minutes=minutes)
    await wait_until(has_job_started)
    await cluster.cut_database_connections()
    await restart_process(cluster.processes[0])
    await cluster.wait_until_no_rows(statement)


async def drain_queues(cluster):
    # A refund that was claimed when its process was killed is due again after its retry delay.
    async def are_queues_empty():
        cluster.advance_clock(seconds=5)
        return not await cluster.execute_sql(
            "SELECT id FROM refunds WHERE state = 'pending' UNION SELECT id FROM queued_emails"
        )

    await wait_until(are_queues_empty)


async def check_states(cluster, orders):
    rows = await cluster.execute_sql("SELECT id::text, state FROM orders")
    states = dict(rows)
    assert len(states) == len(orders) == ORDER_COUNT
    assert [
        order for order in orders if states[order.id] not in EXPECTED_STATES[order.scenario]
    ] == []
    assert not await cluster.execute_sql(
        "SELECT order_id FROM order_transitions GROUP BY order_id, state HAVING count(*) > 1"
    )
    return states


def check_money_kept(ledger, orders, states):
    """By the provider's ledger, a fulfilled order cost its total and any other cost nothing."""
    refunded_cents = ledger.get_refunded_cents()
    assert set(refunded_cents.values()) == {TOTAL_CENTS}
    for order in orders:
        kept_cents = sum(
            ledger.received_cents[intent_id] - refunded_cents.get(intent_id, 0)
            for intent_id in order.paid_intent_ids
        )
        is_fulfilled = states[order.id] in ("accepted", "collected")
        assert kept_cents == (TOTAL_CENTS if is_fulfilled else 0), order


async def check_database_against_ledger(cluster):
    payments = await cluster.execute_sql(
        "SELECT intent_id, amount_cents FROM payments WHERE state = 'succeeded'"
    )
    refunds = await cluster.execute_sql(
        "SELECT intent_id, refunds.amount_cents FROM refunds "
        "JOIN payments ON payments.id = payment_id WHERE refunds.state = 'succeeded'"
    )
    assert dict(payments) == cluster.ledger.received_cents
    assert dict(refunds) == cluster.ledger.get_refunded_cents()


async def check_receipts(cluster):
    rows = await cluster.execute_sql(
        "SELECT number FROM invoices JOIN orders USING (id) WHERE paid_at IS NOT NULL"
    )
    subjects = "\n".join(message["Subject"] for message in cluster.smtp_server.messages)
    receipt_numbers = re.findall(r"Order (\d+): your receipt", subjects)
    assert set(receipt_numbers) == {str(row.number) for row in rows}


async def test_every_payment_is_kept_or_refunded_exactly_once(cluster, session):
    random = Random(SEED)
    client = RetryingClient(cluster, Random(SEED))
    apis = await create_customer_apis(client, session)

    orders = await place_orders_during_faults(cluster, apis, random)
    await pass_deadline(cluster, state="pending_payment", minutes=10)
    for order in orders:
        if order.delayed_events:
            await client.deliver_events(*order.delayed_events)
    await pass_deadline(cluster, state="paid", minutes=5)
    await drain_queues(cluster)

    states = await check_states(cluster, orders)
    check_money_kept(cluster.ledger, orders, states)
    await check_database_against_ledger(cluster)
    await check_receipts(cluster)
    assert client.retry_count > 0
    assert cluster.ledger.failed_call_count > 0
    assert [await process.is_healthy() for process in cluster.processes] == [True, True]
    logs = cluster.read_logs()
    assert "Traceback" not in logs
    assert "sqlstate=40P01" not in logs, "a deadlock was detected"
    print(
        f"\n{dict(Counter(states.values()))}, {len(cluster.ledger.received_cents)} payments, "
        f"{len(cluster.ledger.refunds)} refunds, {client.retry_count} retried requests"
    )
