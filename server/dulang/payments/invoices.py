"""What a feature calls to charge for something, and to cancel the charge.

The lock order is the user, then the invoice. Call lock_invoice before reading an order or a
registration in order to change it; neither needs a lock of its own.
"""

import hashlib
import uuid
from dataclasses import dataclass
from datetime import datetime

from pydantic import BaseModel
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.core.errors import ConflictError, NotFoundError
from dulang.core.mailer import Email
from dulang.core.outbox import queue_email
from dulang.payments.models import (
    IdempotencyRecord,
    Invoice,
    InvoiceKind,
    InvoiceState,
    Payment,
    Refund,
    RefundReason,
)
from dulang.payments.money import format_money


@dataclass(frozen=True)
class PurchaseRequest:
    kind: InvoiceKind
    user_id: uuid.UUID
    idempotency_key: str
    body: BaseModel

    def compute_hash(self) -> str:
        return hashlib.sha256(f"{self.kind}:{self.body.model_dump_json()}".encode()).hexdigest()


async def find_replayed_invoice_id(
    session: AsyncSession, *, request: PurchaseRequest
) -> uuid.UUID | None:
    """Return the id that an earlier copy of `request` created. Call it before create_invoice."""
    # The lock makes a concurrent copy wait until the first has committed.
    await session.execute(
        select(User.id).filter_by(id=request.user_id).with_for_update(key_share=True)
    )
    record = await session.get(IdempotencyRecord, (request.user_id, request.idempotency_key))
    if record is None:
        return None
    if record.request_hash != request.compute_hash():
        raise ConflictError(
            code="idempotency_key_reused",
            message="This was already sent with other details. Please start again.",
            detail="header Idempotency-Key was already used with a different request body",
        )
    return record.invoice_id


async def create_invoice(
    session: AsyncSession, *, request: PurchaseRequest, amount_cents: int, due_at: datetime
) -> Invoice:
    invoice = Invoice(
        kind=request.kind,
        user_id=request.user_id,
        amount_cents=amount_cents,
        due_at=due_at,
        payments=[],
    )
    session.add(invoice)
    await session.flush()
    session.add(
        IdempotencyRecord(
            user_id=request.user_id,
            key=request.idempotency_key,
            request_hash=request.compute_hash(),
            invoice_id=invoice.id,
        )
    )
    return invoice


async def lock_invoice(session: AsyncSession, *, invoice_id: uuid.UUID) -> Invoice:
    """Lock the invoice, and read it and its payments again."""
    invoice = await session.get(Invoice, invoice_id, with_for_update=True, populate_existing=True)
    if invoice is None:
        raise build_not_found_error(invoice_id)
    return invoice


async def lock_invoices(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Lock the matching invoices, in id order so that two callers cannot deadlock."""
    await session.execute(
        select(Invoice.id).where(condition).order_by(Invoice.id).with_for_update()
    )


def build_not_found_error(invoice_id: uuid.UUID) -> NotFoundError:
    """Build the one error for a missing row and another user's, so they are indistinguishable."""
    return NotFoundError(
        code="purchase_not_found",
        message="We couldn't find this order or registration.",
        detail=f"no order or registration with id={invoice_id} is visible to the caller",
    )


async def close_invoice(
    session: AsyncSession, *, invoice: Invoice, explanation: str, now: datetime
) -> None:
    """Stop the locked `invoice` from being paid, and refund it in full if it was paid.

    `explanation` is the first paragraph of the refund email.
    """
    payment = invoice.applied_payment
    invoice.state = InvoiceState.CLOSED
    if payment and payment.refund is None:
        await create_refund(
            session,
            invoice=invoice,
            payment=payment,
            reason=RefundReason.CANCELLED,
            explanation=explanation,
            now=now,
        )


async def create_refund(
    session: AsyncSession,
    *,
    invoice: Invoice,
    payment: Payment,
    reason: RefundReason,
    explanation: str,
    now: datetime,
) -> None:
    """Record `payment` as owed and tell the payer. A job sends the refund after the commit."""
    payment.refund = Refund(
        reason=reason,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        next_attempt_at=now,
        created_at=now,
    )
    if recipient := await get_payer_email(session, invoice=invoice):
        amount = format_money(payment.amount_cents, payment.currency)
        email = Email(
            recipient=recipient,
            subject=f"{invoice.title}: your refund of {amount}",
            heading=f"We're refunding {amount}",
            paragraphs=[explanation, "The money goes back to the way you paid."],
            rows=[(invoice.title, amount)],
        )
        queue_email(session, email=email, now=now)


async def get_payer_email(session: AsyncSession, *, invoice: Invoice) -> str | None:
    """Return None once the payer's account is deleted."""
    return await session.scalar(select(User.email).filter_by(id=invoice.user_id))
