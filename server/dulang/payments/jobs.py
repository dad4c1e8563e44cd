from datetime import timedelta

from sqlalchemy import select

from dulang.core.context import AppContext
from dulang.core.database import open_transaction
from dulang.core.scheduler import Job
from dulang.payments.models import Invoice, InvoiceState
from dulang.payments.payables import PAYABLES
from dulang.payments.refunds import attempt_refund, claim_due_refund


async def close_overdue_invoices(context: AppContext) -> None:
    now = context.clock.get_time()
    next_invoice = (
        select(Invoice)
        .where(Invoice.state == InvoiceState.OPEN, Invoice.due_at <= now)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with open_transaction(context.engine) as session:
            invoice = await session.scalar(next_invoice)
            if invoice is None:
                return
            invoice.state = InvoiceState.CLOSED
            await PAYABLES[invoice.kind].handle_payment_timeout(session, invoice=invoice, now=now)


async def send_due_refunds(context: AppContext) -> None:
    while provider := context.payment_provider:
        # Provider calls take seconds, so one reading for a backlog would date claims in the past.
        now = context.clock.get_time()
        async with open_transaction(context.engine) as session:
            refund = await claim_due_refund(session, now=now)
            if refund is None:
                return
            await attempt_refund(session, refund=refund, provider=provider, now=now)


JOBS = [
    Job(close_overdue_invoices, timedelta(seconds=5)),
    Job(send_due_refunds, timedelta(seconds=2)),
]
