"""The orders' implementation of dulang.payments.payables.Payable."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.orders.models import CancellationCause
from dulang.orders.queries import get_order
from dulang.orders.transitions import cancel_unpaid_order, mark_paid
from dulang.payments.models import Invoice


async def handle_payment(session: AsyncSession, *, invoice: Invoice, now: datetime) -> None:
    await mark_paid(session, order=await get_order(session, order_id=invoice.id), now=now)


async def handle_payment_timeout(session: AsyncSession, *, invoice: Invoice, now: datetime) -> None:
    order = await get_order(session, order_id=invoice.id)
    cause = CancellationCause.PAYMENT_TIMEOUT
    await cancel_unpaid_order(session, order=order, cause=cause, now=now)


async def handle_refund(session: AsyncSession, *, invoice: Invoice, now: datetime) -> None:
    """Do nothing: a refunded order keeps the state in which it ended."""
