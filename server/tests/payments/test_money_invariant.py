"""A state machine over the API: money received equals money kept plus money refunded or owed."""

import asyncio
import dataclasses
from datetime import timedelta

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from tests.accounts.builders import create_headers, create_user
from tests.orders.builders import list_refunds
from tests.payments.builders import send_webhook

KEPT_STATES = {"paid", "accepted", "ready", "collected"}


class MoneyMachine(RuleBasedStateMachine):
    """Runs in a worker thread, and sends its requests on the test's event loop."""

    intents = Bundle("intents")

    def __init__(self, *, loop, api, session, context, run_jobs):
        super().__init__()
        self.loop = loop
        self.clock = context.clock
        self.provider = context.payment_provider
        self.run_jobs = run_jobs
        self.provider.is_failing = False
        user = self.run(create_user(session))
        headers = self.run(create_headers(session, user, now=self.clock.now))
        self.api = dataclasses.replace(api, customer_headers=headers)
        self.received_cents = {}

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize(
        target=intents, qty=st.integers(1, 3), start=st.sampled_from(["paid", "unpaid", "overdue"])
    )
    def create_order(self, qty, start):
        pickup_at = self.clock.now.replace(minute=0) + timedelta(hours=2)
        lines = [self.api.build_line(qty=qty)]
        self.order = self.run(self.api.create_order(items=lines, pickupAt=pickup_at.isoformat()))
        intent = self.run(self.api.create_intent(self.order))
        if start == "paid":
            self.report_success(intent, 0)
        elif start == "overdue":
            self.advance_time(minutes=10, are_jobs_run=True, is_failing=False)
        return intent

    @rule(target=intents, intent=intents)
    def report_decline_and_retry(self, intent):
        self.run(send_webhook(self.api.client, intent, is_successful=False))
        response = self.run(
            self.api.client.post(
                "/payments/intents",
                json={"orderId": self.order["id"]},
                headers=self.api.customer_headers,
            )
        )
        assert response.status_code in (201, 409, 503)
        return response.json() if response.is_success else multiple()

    @rule(intent=intents, excess_cents=st.sampled_from([0, 0, 0, -1, 100]))
    def report_success(self, intent, excess_cents):
        # A provider charges an intent once, however often it reports the charge.
        cents = self.received_cents.setdefault(intent["id"], intent["amountCents"] + excess_cents)
        assert self.run(send_webhook(self.api.client, intent, amount_cents=cents)).is_success

    @rule(
        actions=st.lists(
            st.sampled_from(["accept", "ready", "collect", "reject", "cancel"]),
            min_size=1,
            max_size=3,
        )
    )
    def send_partner_actions(self, actions):
        for action in actions:
            response = self.run(self.api.post_action(self.order, action))
            assert response.status_code in (200, 404, 409, 429)

    @rule()
    def cancel_as_customer(self):
        assert self.run(self.api.cancel_order(self.order)).status_code in (200, 409)

    @rule(
        minutes=st.sampled_from([0, 1, 10, 15]),
        are_jobs_run=st.booleans(),
        is_failing=st.booleans(),
    )
    def advance_time(self, minutes, are_jobs_run, is_failing):
        self.provider.is_failing = is_failing
        self.clock.advance(minutes=minutes)
        if are_jobs_run:
            self.run(self.run_jobs())

    @invariant()
    def check_money_is_accounted_for(self):
        self.order = order = self.run(self.api.get_order(self.order))
        kept_cents = order["totalCents"] if order["state"] in KEPT_STATES else 0
        refunds = order["payment"]["refunds"]
        owed_cents = sum(cents for cents, state in list_refunds(order) if state == "pending")
        refund_ids = {refund["id"] for refund in refunds}
        refunded_cents = sum(
            cents for id_, cents in self.provider.refunded_cents.items() if str(id_) in refund_ids
        )
        assert sum(self.received_cents.values()) == kept_cents + refunded_cents + owed_cents


async def test_money_received_equals_money_kept_refunded_or_owed(api, session, context, run_jobs):
    loop = asyncio.get_running_loop()

    @seed(20270115)
    def create_machine():
        return MoneyMachine(loop=loop, api=api, session=session, context=context, run_jobs=run_jobs)

    await asyncio.to_thread(
        run_state_machine_as_test,
        create_machine,
        settings=settings(
            max_examples=30,
            stateful_step_count=12,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
