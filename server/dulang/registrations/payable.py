"""How a registration reacts to its payment; implements payments.payables.Payable."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.payments.models import Invoice
from dulang.registrations.emails import queue_state_email
from dulang.registrations.models import RegistrationState
from dulang.registrations.queries import get_registration
from dulang.registrations.transitions import cancel_registration, change_state


async def handle_payment(session: AsyncSession, *, invoice: Invoice, now: datetime) -> None:
    registration = await get_registration(session, registration_id=invoice.id)
    await change_state(session, registration=registration, state=RegistrationState.PAID, now=now)
    queue_state_email(session, registration=registration, now=now)


async def handle_payment_timeout(session: AsyncSession, *, invoice: Invoice, now: datetime) -> None:
    registration = await get_registration(session, registration_id=invoice.id)
    await cancel_registration(
        session, registration=registration, reason="It was not paid in time.", now=now
    )


async def handle_refund(session: AsyncSession, *, invoice: Invoice, now: datetime) -> None:
    registration = await get_registration(session, registration_id=invoice.id)
    await change_state(
        session, registration=registration, state=RegistrationState.REFUNDED, now=now
    )
