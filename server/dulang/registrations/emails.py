"""The emails that tell a registrant about each step. Payments sends the refund email."""

from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.mailer import Email
from dulang.core.outbox import queue_email
from dulang.offerings.models import ANIMAL_LABELS
from dulang.payments.money import format_money
from dulang.registrations.models import Registration, RegistrationState

# The heading, after "Your Qurban", and the paragraph for each state.
EMAIL_TEXTS = {
    RegistrationState.PAID: (
        "is registered",
        "We have received your payment, and this email is your receipt. We will write again when "
        "a date is set. Until then you can cancel in the Dulang app for a full refund.",
    ),
    RegistrationState.SCHEDULED: (
        "is scheduled",
        "The farm will perform it on the date below. We will write again when it is done.",
    ),
    RegistrationState.PERFORMED: (
        "has been performed",
        "Alhamdulillah. You can see the proof in the Dulang app, under Registrations.",
    ),
    RegistrationState.DISTRIBUTED: (
        "is complete",
        "The meat has been distributed. May Allah accept it from you.",
    ),
}


def queue_state_email(session: AsyncSession, *, registration: Registration, now: datetime) -> None:
    if registration.user is None:
        return
    heading_ending, paragraph = EMAIL_TEXTS[registration.state]
    heading = f"Your {registration.service_type.capitalize()} {heading_ending}"
    rows = [
        ("Registration", str(registration.invoice.number)),
        ("Animal", f"{registration.shares} × {ANIMAL_LABELS[registration.animal]}"),
        ("On behalf of", ", ".join(registration.on_behalf_of)),
        ("Total paid", format_money(registration.invoice.amount_cents)),
    ]
    if registration.state is RegistrationState.SCHEDULED and registration.scheduled_date:
        rows.insert(0, ("Date", _format_date(registration.scheduled_date)))
    email = Email(
        recipient=registration.user.email,
        subject=f"{registration.invoice.title}: {heading}",
        heading=heading,
        paragraphs=[paragraph],
        rows=rows,
    )
    queue_email(session, email=email, now=now)


def _format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"
