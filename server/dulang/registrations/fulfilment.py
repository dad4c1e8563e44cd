"""The steps that staff record after payment: scheduled, performed and distributed."""

import uuid
from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import InvalidInputError
from dulang.core.media import MediaStorage
from dulang.offerings.season import get_singapore_date
from dulang.payments.invoices import build_not_found_error
from dulang.registrations.account_deletion import remove_personal_data
from dulang.registrations.emails import queue_state_email
from dulang.registrations.models import Registration, RegistrationState
from dulang.registrations.proof import check_has_proof
from dulang.registrations.queries import lock_registration, lock_registrations
from dulang.registrations.schemas import AdvanceRequest
from dulang.registrations.transitions import build_state_error, change_state


async def advance_registrations(
    session: AsyncSession, *, request: AdvanceRequest, media_storage: MediaStorage, now: datetime
) -> None:
    """Move every registration of `request` to its state. If one cannot move, none does."""
    registrations = await lock_registrations(session, Registration.id.in_(request.ids))
    if missing_ids := set(request.ids) - {registration.id for registration in registrations}:
        raise build_not_found_error(missing_ids.pop())

    state = RegistrationState(request.state)
    for registration in registrations:
        await change_state(session, registration=registration, state=state, now=now)
        if state is RegistrationState.SCHEDULED:
            _set_scheduled_date(registration, request.scheduled_date)
        if state is RegistrationState.PERFORMED:
            notes = filter(None, [registration.proof_note, request.proof_note])
            registration.proof_note = "\n\n".join(notes) or None
            check_has_proof(registration)
            # The names of a deleted account were kept only for the rite.
            if registration.user is None:
                remove_personal_data(
                    session, registration=registration, media_storage=media_storage
                )
        queue_state_email(session, registration=registration, now=now)


async def reschedule_registration(
    session: AsyncSession, *, registration_id: uuid.UUID, scheduled_date: date, now: datetime
) -> Registration:
    registration = await lock_registration(session, registration_id=registration_id)
    if registration.state is not RegistrationState.SCHEDULED:
        raise build_state_error(registration, action="given a new date")
    if scheduled_date != registration.scheduled_date:
        _set_scheduled_date(registration, scheduled_date)
        queue_state_email(session, registration=registration, now=now)
    return registration


def _set_scheduled_date(registration: Registration, scheduled_date: date | None) -> None:
    registration_date = get_singapore_date(registration.created_at)
    if scheduled_date is None or scheduled_date < registration_date:
        raise InvalidInputError(
            code="invalid_scheduled_date",
            message="Choose a date on or after the day of registration.",
            detail=f"body.scheduledDate={scheduled_date} must be {registration_date} or later",
        )
    registration.scheduled_date = scheduled_date
