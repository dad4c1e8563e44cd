"""The registration state machine. Callers hold the invoice lock."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import ConflictError
from dulang.events.publishing import publish_change
from dulang.payments.invoices import close_invoice
from dulang.registrations.models import Registration, RegistrationEvent, RegistrationState

NEXT_STATES = {
    RegistrationState.PENDING_PAYMENT: {RegistrationState.PAID, RegistrationState.CANCELLED},
    RegistrationState.PAID: {RegistrationState.SCHEDULED, RegistrationState.CANCELLED},
    RegistrationState.SCHEDULED: {RegistrationState.PERFORMED},
    RegistrationState.PERFORMED: {RegistrationState.DISTRIBUTED},
    RegistrationState.CANCELLED: {RegistrationState.REFUNDED},
}


def is_transition_allowed(registration: Registration, state: RegistrationState) -> bool:
    return state in NEXT_STATES.get(registration.state, set())


def build_state_error(registration: Registration, *, action: str) -> ConflictError:
    """`action` completes the user's sentence "it can't be ..."."""
    is_unpaid = registration.state is RegistrationState.PENDING_PAYMENT
    state_label = "not paid yet" if is_unpaid else registration.state
    return ConflictError(
        code="wrong_registration_state",
        message=f"{registration.invoice.title} is {state_label}, so it can't be {action}.",
        detail=f"registration id={registration.id} with state={registration.state} "
        f"cannot be {action}",
    )


async def change_state(
    session: AsyncSession, *, registration: Registration, state: RegistrationState, now: datetime
) -> None:
    if not is_transition_allowed(registration, state):
        action = "cancelled" if state is RegistrationState.CANCELLED else f"marked as {state}"
        raise build_state_error(registration, action=action)
    registration.state = state
    registration.events.append(RegistrationEvent(state=state, occurred_at=now))
    await publish_change(session, invoice=registration.invoice)


async def cancel_registration(
    session: AsyncSession, *, registration: Registration, reason: str | None, now: datetime
) -> None:
    """Cancel `registration`, and refund it in full if it was paid."""
    await change_state(
        session, registration=registration, state=RegistrationState.CANCELLED, now=now
    )
    registration.cancel_reason = reason
    explanation = f"Your {registration.service_type.capitalize()} registration was cancelled."
    await close_invoice(
        session,
        invoice=registration.invoice,
        explanation=f"{explanation} Reason: {reason}" if reason else explanation,
        now=now,
    )
    # Assigns the refund's id, which the response includes.
    await session.flush()
