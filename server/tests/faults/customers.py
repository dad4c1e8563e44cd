"""Customers who follow a scenario for each order, and retry as the app and the provider do."""

import asyncio
import contextlib
from dataclasses import dataclass, field
from random import Random

from httpx2 import TransportError

from dev.payments import build_event, sign_event
from tests.faults.cluster import Cluster
from tests.faults.processes import WAIT_TIMEOUT_SECONDS
from tests.orders.builders import OrderApi
from tests.payments.builders import add_idempotency_key

# The states in which each scenario's order may end, once every deadline has passed.
EXPECTED_STATES = {
    "collect": {"collected"},
    "reject": {"rejected"},
    "cancel": {"cancelled"},
    "cancel_after_accept": {"cancelled"},
    "accept_against_cancel": {"accepted", "cancelled"},
    "ignore": {"expired"},
    "pay_twice": {"accepted"},
    "pay_late": {"cancelled"},
    "abandon": {"cancelled"},
}


@dataclass
class RetryingClient:
    """A load balancer: it picks a process at random, and retries a lost response or a 503."""

    cluster: Cluster
    random: Random
    retry_count: int = 0

    async def request(self, method, url, **arguments):
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                client = self.random.choice(self.cluster.processes).client
                with contextlib.suppress(TransportError):
                    response = await client.request(method, url, **arguments)
                    if response.status_code != 503:
                        assert not response.is_server_error, f"{url}: {response.text}"
                        return response
                self.retry_count += 1
                await asyncio.sleep(0.05)

    async def get(self, url, **arguments):
        return await self.request("GET", url, **arguments)

    async def post(self, url, **arguments):
        return await self.request("POST", url, **arguments)

    async def deliver_events(self, *events):
        """Deliver each event twice, concurrently and in random order."""
        webhooks = [sign_event(event) for event in events] * 2
        self.random.shuffle(webhooks)
        responses = await asyncio.gather(
            *(
                self.post("/payments/webhook", content=item.body, headers=item.headers)
                for item in webhooks
            )
        )
        assert {response.status_code for response in responses} == {204}


@dataclass
class PlacedOrder:
    id: str
    scenario: str
    paid_intent_ids: list[str] = field(default_factory=list)
    # The events that the provider delivers only after the payment deadline.
    delayed_events: list = field(default_factory=list)


async def place_order(api: OrderApi, scenario):
    response = await api.post_order(headers=add_idempotency_key(api.customer_headers))
    assert response.status_code == 201, response.text
    order = response.json()
    placed_order = PlacedOrder(order["id"], scenario)
    intents = [await api.create_intent(order)]
    if scenario == "abandon":
        return placed_order

    failure = build_event(intents[0]["id"], is_successful=False)
    if scenario == "pay_twice":
        # The provider reports a failure, and later takes the money all the same.
        await api.client.deliver_events(failure)
        intents.append(await api.create_intent(order))
    for intent in intents:
        api.client.cluster.ledger.record_payment(intent)
        placed_order.paid_intent_ids.append(intent["id"])
    events = [build_event(intent["id"], is_successful=True) for intent in intents]
    if scenario == "pay_late":
        placed_order.delayed_events = events
        return placed_order

    await api.client.deliver_events(failure, *events)
    await _handle_paid_order(api, order, scenario)
    return placed_order


async def _handle_paid_order(api, order, scenario):
    """Responses go unchecked: the retry of a change that had committed is a 409."""
    match scenario:
        case "collect":
            order = await api.get_order(order)
            for action in ["accept", "ready", "collect"]:
                await api.post_action(order, action)
        case "reject":
            await api.post_action(order, "reject")
        case "cancel":
            await api.cancel_order(order)
        case "cancel_after_accept":
            await api.post_action(order, "accept")
            await api.post_action(order, "cancel")
        case "accept_against_cancel":
            await asyncio.gather(api.post_action(order, "accept"), api.cancel_order(order))
        case "pay_twice":
            await api.post_action(order, "accept")
