"""The photos and the note that prove a rite was performed."""

import uuid
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import Role, User
from dulang.core.errors import ConflictError, InvalidInputError, NotFoundError
from dulang.core.media import MediaStorage, Visibility
from dulang.registrations.models import Registration, RegistrationState
from dulang.registrations.queries import get_registration, lock_registration
from dulang.registrations.transitions import build_state_error

MAX_PROOF_PHOTO_COUNT = 10


async def check_photo_access(
    session: AsyncSession, *, registration_id: uuid.UUID, photo_id: uuid.UUID, user: User
) -> None:
    """Allow staff, and the registrant once the rite is performed."""
    is_staff = user.role is Role.STAFF
    registration = await get_registration(
        session, registration_id=registration_id, owner=None if is_staff else user
    )
    if photo_id not in registration.proof_photo_ids or not (is_staff or registration.is_performed):
        raise _build_photo_error(registration, photo_id)


async def add_photos(
    session: AsyncSession,
    *,
    registration_id: uuid.UUID,
    photos: Sequence[bytes],
    media_storage: MediaStorage,
) -> Registration:
    registration = await _lock_for_proof(session, registration_id)
    photo_count = len(registration.proof_photo_ids) + len(photos)
    if photo_count > MAX_PROOF_PHOTO_COUNT:
        raise InvalidInputError(
            code="too_many_photos",
            message=f"A registration holds at most {MAX_PROOF_PHOTO_COUNT} photos.",
            detail=f"photo count={photo_count} exceeds {MAX_PROOF_PHOTO_COUNT}",
        )
    new_ids = [
        await media_storage.save_photo(session, photo, Visibility.PRIVATE) for photo in photos
    ]
    registration.proof_photo_ids = [*registration.proof_photo_ids, *new_ids]
    return registration


async def remove_photo(
    session: AsyncSession,
    *,
    registration_id: uuid.UUID,
    photo_id: uuid.UUID,
    media_storage: MediaStorage,
) -> Registration:
    registration = await _lock_for_proof(session, registration_id)
    if photo_id not in registration.proof_photo_ids:
        raise _build_photo_error(registration, photo_id)
    registration.proof_photo_ids = [id_ for id_ in registration.proof_photo_ids if id_ != photo_id]
    check_has_proof(registration)
    media_storage.delete_photo(session, photo_id, Visibility.PRIVATE)
    return registration


async def set_note(session: AsyncSession, *, registration_id: uuid.UUID, note: str) -> Registration:
    registration = await _lock_for_proof(session, registration_id)
    registration.proof_note = note or None
    check_has_proof(registration)
    return registration


def check_has_proof(registration: Registration) -> None:
    if registration.is_performed and not registration.has_proof:
        raise InvalidInputError(
            code="proof_required",
            message=f"{registration.invoice.title} needs a photo or a note as proof.",
            detail=f"registration id={registration.id} needs proof in state={registration.state}",
        )


async def _lock_for_proof(session: AsyncSession, registration_id: uuid.UUID) -> Registration:
    registration = await lock_registration(session, registration_id=registration_id)
    if registration.state is not RegistrationState.SCHEDULED and not registration.is_performed:
        raise build_state_error(registration, action="given proof")
    if registration.is_performed and registration.user is None:
        raise ConflictError(
            code="account_deleted",
            message="The registrant deleted their account, so no proof is kept.",
            detail=f"registration id={registration.id} is anonymised",
        )
    return registration


def _build_photo_error(registration: Registration, photo_id: uuid.UUID) -> NotFoundError:
    return NotFoundError(
        code="photo_not_found",
        message="This photo is no longer available.",
        detail=f"registration id={registration.id} has no visible photo with id={photo_id}",
    )
