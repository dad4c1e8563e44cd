"""`target` is `orderId=...` or `registrationId=...`."""

import dataclasses
import uuid

from dev.payments import build_event, sign_event


def add_idempotency_key(headers):
    return headers | {"Idempotency-Key": str(uuid.uuid4())}


async def create_intent(client, headers, **target):
    response = await client.post("/payments/intents", json=target, headers=headers)
    assert response.status_code == 201, response.text
    return response.json()


async def send_webhook(client, intent, *, is_successful=True, **overrides):
    """Deliver a signed event for `intent`. `overrides` are PaymentEvent fields."""
    event = build_event(intent["id"], is_successful=is_successful)
    webhook = sign_event(dataclasses.replace(event, **overrides))
    return await client.post("/payments/webhook", content=webhook.body, headers=webhook.headers)


async def pay_invoice(client, headers, **target):
    intent = await create_intent(client, headers, **target)
    response = await send_webhook(client, intent)
    assert response.status_code == 204, response.text
    return intent
