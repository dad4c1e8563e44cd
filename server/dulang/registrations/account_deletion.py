from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.accounts.schemas import DeletionNotice
from dulang.core.media import MediaStorage, Visibility
from dulang.registrations.models import Registration, RegistrationState
from dulang.registrations.queries import lock_registrations, select_registrations
from dulang.registrations.transitions import cancel_registration, is_transition_allowed

DELETION_OUTCOMES = {
    RegistrationState.PENDING_PAYMENT: "will be cancelled.",
    RegistrationState.PAID: "will be cancelled and refunded in full.",
    RegistrationState.SCHEDULED: "is scheduled and will go ahead. We keep its names until it is "
    "performed, and you won't receive the proof.",
    RegistrationState.PERFORMED: "has been performed. You won't hear when the meat is "
    "distributed, and its proof will be deleted.",
}


async def list_deletion_notices(
    session: AsyncSession, *, user: User, now: datetime
) -> list[DeletionNotice]:
    registrations = await session.scalars(
        select_registrations(
            Registration.user_id == user.id, Registration.state.in_(DELETION_OUTCOMES)
        ).order_by(Registration.created_at)
    )
    return [
        DeletionNotice(
            message=f"{registration.service_type.capitalize()} registration "
            f"{registration.invoice.number} {DELETION_OUTCOMES[registration.state]}"
        )
        for registration in registrations
    ]


async def remove_user_data(
    session: AsyncSession, *, user: User, media_storage: MediaStorage, now: datetime
) -> None:
    for registration in await lock_registrations(session, Registration.user_id == user.id):
        if is_transition_allowed(registration, RegistrationState.CANCELLED):
            await cancel_registration(session, registration=registration, reason=None, now=now)
        if registration.state is RegistrationState.SCHEDULED:
            registration.intention_note = None
        else:
            remove_personal_data(session, registration=registration, media_storage=media_storage)


def remove_personal_data(
    session: AsyncSession, *, registration: Registration, media_storage: MediaStorage
) -> None:
    for photo_id in registration.proof_photo_ids:
        media_storage.delete_photo(session, photo_id, Visibility.PRIVATE)
    registration.proof_photo_ids = []
    registration.proof_note = None
    registration.on_behalf_of = []
    registration.intention_note = None
    registration.cancel_reason = None
