import logging
import uuid
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import ConflictError, ServiceUnavailableError
from dulang.payments.invoices import build_not_found_error, lock_invoice
from dulang.payments.models import Invoice, InvoiceKind, InvoiceState, Payment, PaymentState
from dulang.payments.money import CURRENCY
from dulang.payments.provider import PaymentProvider, PaymentProviderError, call_with_timeout

logger = logging.getLogger(__name__)


async def start_payment(
    session: AsyncSession,
    *,
    kind: InvoiceKind,
    invoice_id: uuid.UUID,
    user_id: uuid.UUID,
    provider: PaymentProvider,
    now: datetime,
) -> Payment:
    """Return the invoice's pending payment with its intent, creating both if there is none.

    This commits `session` before it calls the provider, so that a webhook always finds the
    payment and no lock is held during the call.
    """
    invoice = await lock_invoice(session, invoice_id=invoice_id)
    if invoice.user_id != user_id or invoice.kind is not kind:
        raise build_not_found_error(invoice_id)
    _check_payable(invoice, now)
    payment = _get_or_add_pending_payment(invoice, now)
    await session.commit()
    if payment.checkout_url is None:
        await _create_intent(provider, payment=payment, description=f"Dulang {invoice.title}")
    return payment


def _check_payable(invoice: Invoice, now: datetime) -> None:
    if invoice.is_payable(now):
        return
    detail = f"invoice id={invoice.id} has state={invoice.state}, due_at={invoice.due_at}"
    if invoice.state is InvoiceState.PAID:
        message = f"This {invoice.kind} has already been paid."
        raise ConflictError(code="already_paid", message=message, detail=detail)
    message = f"This {invoice.kind} can no longer be paid. Please start again."
    raise ConflictError(code="payment_closed", message=message, detail=detail)


def _get_or_add_pending_payment(invoice: Invoice, now: datetime) -> Payment:
    # Reusing a pending intent means that a retry after a timeout cannot charge twice.
    if not invoice.payments or invoice.payments[-1].state is not PaymentState.PENDING:
        payment = Payment(
            attempt_number=len(invoice.payments) + 1,
            amount_cents=invoice.amount_cents,
            currency=CURRENCY,
            created_at=now,
        )
        invoice.payments.append(payment)
    return invoice.payments[-1]


async def _create_intent(provider: PaymentProvider, *, payment: Payment, description: str) -> None:
    try:
        intent = await call_with_timeout(
            provider.create_intent(
                payment_id=payment.id,
                amount_cents=payment.amount_cents,
                currency=payment.currency,
                description=description,
            )
        )
    except PaymentProviderError as error:
        detail = f"create_intent failed for payment id={payment.id}: {error}"
        logger.warning(detail)
        raise ServiceUnavailableError(
            code="payment_provider_error",
            message="We couldn't start the payment. You have not been charged. Please try again.",
            detail=detail,
        ) from error
    payment.intent_id = intent.id
    payment.checkout_url = intent.checkout_url
