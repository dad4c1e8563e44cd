from dev.payments import FakePaymentProvider
from dulang.payments.provider import PaymentProviderError


class RecordingPaymentProvider(FakePaymentProvider):
    """The fake provider, which also records refunds and can be made to fail."""

    def __init__(self):
        self.is_failing = False
        self.refund_call_count = 0
        # Keyed by idempotency key, as a real provider would.
        self.refunded_cents = {}

    async def create_intent(self, **arguments):
        self._raise_if_failing()
        return await super().create_intent(**arguments)

    async def send_refund(self, *, refund_id, intent_id, amount_cents, currency):
        self.refund_call_count += 1
        self._raise_if_failing()
        self.refunded_cents[refund_id] = amount_cents

    def _raise_if_failing(self):
        if self.is_failing:
            raise PaymentProviderError("is_failing=True")
