"""Connects payments to the features that sell something."""

from datetime import datetime
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.orders import payable as orders
from dulang.payments.models import Invoice, InvoiceKind
from dulang.registrations import payable as registrations


class Payable(Protocol):
    """A feature's `payable` module. Each function runs at most once, with `invoice` locked."""

    async def handle_payment(
        self, session: AsyncSession, *, invoice: Invoice, now: datetime
    ) -> None:
        """React to `invoice` being paid."""

    async def handle_payment_timeout(
        self, session: AsyncSession, *, invoice: Invoice, now: datetime
    ) -> None:
        """React to `invoice` being closed because it was unpaid at `due_at`."""

    async def handle_refund(
        self, session: AsyncSession, *, invoice: Invoice, now: datetime
    ) -> None:
        """React to the success of the refund that close_invoice created."""


PAYABLES: dict[InvoiceKind, Payable] = {
    InvoiceKind.ORDER: orders,
    InvoiceKind.REGISTRATION: registrations,
}
