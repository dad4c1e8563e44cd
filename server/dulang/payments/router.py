from http import HTTPStatus

from fastapi import APIRouter, Request

from dulang.accounts.dependencies import CurrentUser
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.errors import UnauthorizedError
from dulang.payments import intents, webhooks
from dulang.payments.dependencies import Provider
from dulang.payments.provider import InvalidWebhookError
from dulang.payments.schemas import IntentRequest, IntentResponse

public_router = APIRouter(tags=["payments"])
signed_in_router = APIRouter(tags=["payments"])


@signed_in_router.post("/payments/intents", status_code=HTTPStatus.CREATED)
async def create_payment_intent(
    body: IntentRequest,
    user: CurrentUser,
    provider: Provider,
    session: DatabaseSession,
    now: CurrentTime,
) -> IntentResponse:
    """Start a payment attempt. While one is pending, its intent is returned again."""
    kind, invoice_id = body.get_target()
    payment = await intents.start_payment(
        session, kind=kind, invoice_id=invoice_id, user_id=user.id, provider=provider, now=now
    )
    return IntentResponse.model_validate(payment)


@public_router.post("/payments/webhook", status_code=HTTPStatus.NO_CONTENT)
async def receive_payment_webhook(
    request: Request, provider: Provider, session: DatabaseSession, now: CurrentTime
) -> None:
    """Receive the outcome of a payment attempt from the provider."""
    try:
        event = provider.verify_webhook(body=await request.body(), headers=request.headers)
    except InvalidWebhookError as error:
        raise UnauthorizedError(
            code="invalid_webhook", message="We couldn't verify that.", detail=str(error)
        ) from error
    await webhooks.process_event(session, event=event, now=now)
