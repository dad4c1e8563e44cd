"""Applies a provider's verified events. Nothing else marks an invoice as paid."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import NotFoundError
from dulang.events.publishing import publish_change
from dulang.payments.invoices import create_refund, lock_invoice
from dulang.payments.models import (
    Invoice,
    InvoiceState,
    Payment,
    PaymentState,
    RefundReason,
    WebhookEvent,
)
from dulang.payments.money import CURRENCY
from dulang.payments.payables import PAYABLES
from dulang.payments.provider import PaymentEvent

REFUND_EXPLANATIONS = {
    RefundReason.DUPLICATE_PAYMENT: "We received a second payment, so we're returning it.",
    RefundReason.LATE_PAYMENT: "Your payment arrived after the time to pay had ended.",
    RefundReason.WRONG_AMOUNT: "Your payment didn't match the total, so we couldn't accept it.",
}


async def process_event(session: AsyncSession, *, event: PaymentEvent, now: datetime) -> None:
    invoice_id = await session.scalar(select(Payment.invoice_id).filter_by(id=event.payment_id))
    if invoice_id is None:
        # The event stays unrecorded, so the provider delivers it again and reports the failure.
        raise NotFoundError(
            code="payment_not_found",
            message="We couldn't find that payment.",
            detail=f"no payment with id={event.payment_id}",
        )
    invoice = await lock_invoice(session, invoice_id=invoice_id)
    payment = next(payment for payment in invoice.payments if payment.id == event.payment_id)
    is_new_event = await _record_event(session, event=event, now=now)
    if not is_new_event or payment.state is PaymentState.SUCCEEDED:
        return

    payment.intent_id = event.intent_id
    if event.is_successful:
        payment.state = PaymentState.SUCCEEDED
        payment.amount_cents = event.amount_cents
        payment.currency = event.currency
        await _apply_or_refund_payment(session, invoice=invoice, payment=payment, now=now)
    else:
        payment.state = PaymentState.DECLINED
    await publish_change(session, invoice=invoice)


async def _record_event(session: AsyncSession, *, event: PaymentEvent, now: datetime) -> bool:
    """Return False if `event` was recorded before."""
    event_id = await session.scalar(
        insert(WebhookEvent)
        .values(id=event.id, payment_id=event.payment_id, received_at=now)
        .on_conflict_do_nothing()
        .returning(WebhookEvent.id)
    )
    return event_id is not None


async def _apply_or_refund_payment(
    session: AsyncSession, *, invoice: Invoice, payment: Payment, now: datetime
) -> None:
    if reason := _get_refund_reason(invoice, payment, now):
        await create_refund(
            session,
            invoice=invoice,
            payment=payment,
            reason=reason,
            explanation=REFUND_EXPLANATIONS[reason],
            now=now,
        )
        return
    payment.is_applied = True
    invoice.state = InvoiceState.PAID
    await PAYABLES[invoice.kind].handle_payment(session, invoice=invoice, now=now)


def _get_refund_reason(invoice: Invoice, payment: Payment, now: datetime) -> RefundReason | None:
    if invoice.applied_payment:
        return RefundReason.DUPLICATE_PAYMENT
    if not invoice.is_payable(now):
        return RefundReason.LATE_PAYMENT
    if (payment.amount_cents, payment.currency) != (invoice.amount_cents, CURRENCY):
        return RefundReason.WRONG_AMOUNT
    return None
