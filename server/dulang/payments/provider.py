from typing import Protocol


class PaymentProvider(Protocol):
    """Creates payment intents, verifies webhooks and sends refunds."""
