"""The interface to a payment provider."""

import asyncio
import uuid
from collections.abc import Awaitable, Mapping
from dataclasses import dataclass
from typing import Protocol, TypeVar

# Below the app's 10 s request timeout, so that the app shows the server's message.
PROVIDER_TIMEOUT_SECONDS = 8

Result = TypeVar("Result")


class PaymentProviderError(Exception):
    """A provider call failed or its outcome is unknown. The text is logged and shown to staff."""


class InvalidWebhookError(Exception):
    """A webhook's signature or body is invalid."""


@dataclass(frozen=True)
class ProviderIntent:
    id: str
    checkout_url: str


@dataclass(frozen=True)
class PaymentEvent:
    """The outcome of a payment attempt. `payment_id` is the one given to create_intent."""

    id: str
    payment_id: uuid.UUID
    intent_id: str
    is_successful: bool
    amount_cents: int
    currency: str


class PaymentProvider(Protocol):
    async def create_intent(
        self, *, payment_id: uuid.UUID, amount_cents: int, currency: str, description: str
    ) -> ProviderIntent:
        """Create an intent, with `payment_id` as both its idempotency key and its metadata."""

    def verify_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> PaymentEvent:
        """Return the event in `body`, or raise InvalidWebhookError."""

    async def send_refund(
        self, *, refund_id: uuid.UUID, intent_id: str, amount_cents: int, currency: str
    ) -> None:
        """Return once the refund has succeeded. `refund_id` is its idempotency key."""


async def call_with_timeout(provider_call: Awaitable[Result]) -> Result:
    """Raise every failure as PaymentProviderError, so that a failing refund is always counted."""
    try:
        return await asyncio.wait_for(provider_call, PROVIDER_TIMEOUT_SECONDS)
    except PaymentProviderError:
        raise
    except Exception as error:
        raise PaymentProviderError(f"the call failed with {type(error).__name__}") from error
