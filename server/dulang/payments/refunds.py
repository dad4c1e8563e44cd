"""Sends the refunds that are owed, and finds those that keep failing."""

import logging
import uuid
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dulang.core.backoff import get_retry_delay
from dulang.core.errors import NotFoundError
from dulang.core.pagination import PageParameters, RowPage, fetch_page
from dulang.events.publishing import publish_change
from dulang.payments.invoices import lock_invoice
from dulang.payments.models import Payment, Refund, RefundReason, RefundState
from dulang.payments.payables import PAYABLES
from dulang.payments.provider import PaymentProvider, PaymentProviderError, call_with_timeout

logger = logging.getLogger(__name__)

MIN_REPORTED_FAILURE_COUNT = 3

IS_PENDING = Refund.state == RefundState.PENDING
IS_FAILING = IS_PENDING & (Refund.failure_count >= MIN_REPORTED_FAILURE_COUNT)


async def claim_due_refund(session: AsyncSession, *, now: datetime) -> Refund | None:
    """Schedule a due refund's next attempt in advance, so that a crash only delays it."""
    refund = await session.scalar(
        select(Refund)
        .where(IS_PENDING, Refund.next_attempt_at <= now)
        .order_by(Refund.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if refund:
        refund.next_attempt_at = now + get_retry_delay(refund.failure_count + 1)
    return refund


async def attempt_refund(
    session: AsyncSession, *, refund: Refund, provider: PaymentProvider, now: datetime
) -> None:
    """Send `refund` and record the outcome. This commits `session` before the provider call."""
    payment = await session.get_one(Payment, refund.payment_id)
    await session.commit()
    error_text = await _send_refund(provider, refund=refund, intent_id=str(payment.intent_id))

    # This reads `refund` again: a concurrent attempt may have completed it.
    invoice = await lock_invoice(session, invoice_id=payment.invoice_id)
    if refund.state is RefundState.SUCCEEDED:
        return
    if error_text is not None:
        refund.failure_count += 1
        refund.last_error = error_text
        return
    refund.state = RefundState.SUCCEEDED
    refund.refunded_at = now
    if refund.reason is RefundReason.CANCELLED:
        await PAYABLES[invoice.kind].handle_refund(session, invoice=invoice, now=now)
    await publish_change(session, invoice=invoice)


async def _send_refund(provider: PaymentProvider, *, refund: Refund, intent_id: str) -> str | None:
    """Return the provider's error text, or None on success."""
    try:
        await call_with_timeout(
            provider.send_refund(
                refund_id=refund.id,
                intent_id=intent_id,
                amount_cents=refund.amount_cents,
                currency=refund.currency,
            )
        )
    except PaymentProviderError as error:
        logger.warning("send_refund failed for refund id=%s: %s", refund.id, error)
        return str(error)
    return None


async def retry_refund(
    session: AsyncSession, *, refund_id: uuid.UUID, provider: PaymentProvider, now: datetime
) -> Refund:
    refund = await session.get(Refund, refund_id)
    if refund is None:
        raise NotFoundError(
            code="refund_not_found",
            message="We couldn't find that refund.",
            detail=f"no refund with id={refund_id}",
        )
    if refund.state is RefundState.PENDING:
        await attempt_refund(session, refund=refund, provider=provider, now=now)
    return refund


async def list_failing_refunds(
    session: AsyncSession, *, parameters: PageParameters
) -> RowPage[Refund]:
    load_invoice = joinedload(Refund.payment).joinedload(Payment.invoice).raiseload("*")
    return await fetch_page(
        session,
        select(Refund).where(IS_FAILING).options(load_invoice),
        sort_columns=[Refund.created_at, Refund.id],
        is_descending=False,
        parameters=parameters,
    )


async def count_failing_refunds(session: AsyncSession) -> int:
    return (await session.scalars(select(func.count()).where(IS_FAILING))).one()
