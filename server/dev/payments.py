"""A payment provider that moves no money. An intent's id holds all of its state."""

import dataclasses
import hmac
import uuid
from collections.abc import Mapping
from typing import Annotated, Literal

from fastapi import APIRouter, Path, Request, Response
from httpx2 import ASGITransport, AsyncClient
from pydantic import TypeAdapter

from dulang.core.schemas import RequestModel
from dulang.payments.provider import InvalidWebhookError, PaymentEvent, ProviderIntent

WEBHOOK_SECRET = b"development-only-webhook-secret"
SIGNATURE_HEADER = "Fake-Signature"
INTENT_ID_PATTERN = r"^fake_[0-9a-f]{32}_[0-9]{1,9}_[A-Z]{3}$"

event_adapter = TypeAdapter(PaymentEvent)
router = APIRouter()


class FakePaymentProvider:
    async def create_intent(
        self, *, payment_id: uuid.UUID, amount_cents: int, currency: str, description: str
    ) -> ProviderIntent:
        intent_id = f"fake_{payment_id.hex}_{amount_cents}_{currency}"
        return ProviderIntent(id=intent_id, checkout_url=f"https://pay.dulang.test/{intent_id}")

    def verify_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> PaymentEvent:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), _sign_body(body).encode()):
            raise InvalidWebhookError(f"header {SIGNATURE_HEADER} does not match the body")
        return event_adapter.validate_json(body)

    async def send_refund(
        self, *, refund_id: uuid.UUID, intent_id: str, amount_cents: int, currency: str
    ) -> None:
        """Succeed at once."""


@dataclasses.dataclass(frozen=True)
class SignedWebhook:
    body: bytes
    headers: dict[str, str]


def build_event(intent_id: str, *, is_successful: bool) -> PaymentEvent:
    _, payment_id, amount_cents, currency = intent_id.split("_")
    return PaymentEvent(
        id=str(uuid.uuid4()),
        payment_id=uuid.UUID(payment_id),
        intent_id=intent_id,
        is_successful=is_successful,
        amount_cents=int(amount_cents),
        currency=currency,
    )


def sign_event(event: PaymentEvent) -> SignedWebhook:
    body = event_adapter.dump_json(event)
    return SignedWebhook(body, {SIGNATURE_HEADER: _sign_body(body)})


def _sign_body(body: bytes) -> str:
    return hmac.new(WEBHOOK_SECRET, body, "sha256").hexdigest()


class Confirmation(RequestModel):
    outcome: Literal["succeed", "decline", "timeout"]


@router.post("/dev/payments/{intent_id}/confirm")
async def confirm_payment(
    intent_id: Annotated[str, Path(pattern=INTENT_ID_PATTERN)], body: Confirmation, request: Request
) -> Response:
    """Deliver the outcome to the webhook route. After a timeout the intent is still pending."""
    if body.outcome != "timeout":
        webhook = sign_event(build_event(intent_id, is_successful=body.outcome == "succeed"))
        async with AsyncClient(transport=ASGITransport(request.app)) as client:
            response = await client.post(
                "http://dulang.test/payments/webhook", content=webhook.body, headers=webhook.headers
            )
        if response.is_error:
            return Response(response.content, response.status_code, media_type="application/json")
    return Response(body.model_dump_json(), media_type="application/json")
