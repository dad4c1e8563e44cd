"""A contributor's side of contributions."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from dulang.accounts.models import Role, User
from dulang.contributions.models import (
    Contribution,
    ContributionPhoto,
    ContributionState,
    PhotoLabel,
)
from dulang.contributions.schemas import ContributionCreation
from dulang.core.errors import ConflictError, InvalidInputError, NotFoundError
from dulang.core.media import MediaStorage, Visibility
from dulang.core.pagination import PageParameters, RowPage, fetch_page
from dulang.core.rate_limits import RateLimit

MAX_PHOTO_COUNT = 5

# A contribution takes two requests, so this allows 60 contributions an hour.
UPLOAD_RATE_LIMIT = RateLimit(
    name="contribution_requests_per_user",
    max_request_count=120,
    window=timedelta(hours=1),
    message="You've sent a lot of photos in the last hour. Please try again later.",
)


def build_contribution_query() -> Select[Contribution]:
    return select(Contribution).options(
        selectinload(Contribution.photos), joinedload(Contribution.product)
    )


def build_not_found_error(contribution_id: uuid.UUID) -> NotFoundError:
    return NotFoundError(
        code="contribution_not_found",
        message="This contribution is no longer here.",
        detail=f"no contribution with id={contribution_id}",
    )


async def lock_contribution(session: AsyncSession, *, contribution_id: uuid.UUID) -> Contribution:
    contribution = await session.scalar(
        build_contribution_query()
        .where(Contribution.id == contribution_id)
        .with_for_update(of=Contribution)
    )
    if contribution is None:
        raise build_not_found_error(contribution_id)
    return contribution


async def _lock_own_contribution(
    session: AsyncSession, *, contribution_id: uuid.UUID, user: User
) -> Contribution:
    contribution = await lock_contribution(session, contribution_id=contribution_id)
    if contribution.user_id != user.id:
        raise build_not_found_error(contribution_id)
    return contribution


async def create_draft(
    session: AsyncSession, *, creation: ContributionCreation, user: User, now: datetime
) -> Contribution:
    """Create a draft, or return the contribution that an earlier request with this id created."""
    await session.execute(
        insert(Contribution)
        .values(
            id=creation.id,
            user_id=user.id,
            barcode=creation.barcode,
            state=ContributionState.DRAFT,
            submitted_at=now,
        )
        .on_conflict_do_nothing()
    )
    contribution = await _lock_own_contribution(session, contribution_id=creation.id, user=user)
    if contribution.barcode != creation.barcode:
        raise ConflictError(
            code="barcode_mismatch",
            message="These photos were already sent for another barcode.",
            detail=f"contribution id={creation.id} has barcode={contribution.barcode}",
        )
    return contribution


def check_photo_set(*, photo_count: int, labels: Sequence[PhotoLabel]) -> None:
    if not 1 <= photo_count <= MAX_PHOTO_COUNT:
        message = f"Add 1 to {MAX_PHOTO_COUNT} photos."
    elif len(labels) != photo_count:
        message = "Each photo needs a label."
    elif PhotoLabel.FRONT not in labels:
        message = "Add a photo of the front of the pack."
    else:
        return
    raise InvalidInputError(
        code="invalid_photo_set",
        message=message,
        detail=(
            f"expected 1 to {MAX_PHOTO_COUNT} photos with one label each, one of them 'front'; "
            f"received photo_count={photo_count}, label_count={len(labels)}"
        ),
    )


async def attach_photos(
    session: AsyncSession,
    *,
    contribution_id: uuid.UUID,
    labelled_photos: Sequence[tuple[PhotoLabel, bytes]],
    user: User,
    media_storage: MediaStorage,
    now: datetime,
) -> Contribution:
    """Store a draft's photos and queue it for review. A repeated call changes nothing."""
    contribution = await _lock_own_contribution(session, contribution_id=contribution_id, user=user)
    if contribution.state is not ContributionState.DRAFT:
        return contribution

    for position, (label, content) in enumerate(labelled_photos):
        photo_id = await media_storage.save_photo(session, content, Visibility.PRIVATE)
        contribution.photos.append(ContributionPhoto(id=photo_id, position=position, label=label))
    contribution.state = ContributionState.UPLOADED
    contribution.submitted_at = now
    contribution.hints_due_at = now
    return contribution


async def list_own_contributions(
    session: AsyncSession, *, user: User, parameters: PageParameters
) -> RowPage[Contribution]:
    return await fetch_page(
        session,
        build_contribution_query().where(
            Contribution.user_id == user.id, Contribution.state != ContributionState.DRAFT
        ),
        sort_columns=[Contribution.submitted_at, Contribution.id],
        is_descending=True,
        parameters=parameters,
    )


async def delete_pending_contribution(
    session: AsyncSession,
    *,
    contribution_id: uuid.UUID,
    user: User,
    media_storage: MediaStorage,
    now: datetime,
) -> None:
    contribution = await _lock_own_contribution(session, contribution_id=contribution_id, user=user)
    state = contribution.get_state(now)
    if state not in (ContributionState.DRAFT, ContributionState.UPLOADED):
        raise ConflictError(
            code="contribution_not_pending",
            message="Our team has already opened these photos, so they can't be deleted.",
            detail=f"contribution id={contribution_id} has state={state}",
        )
    await delete_contribution(session, contribution=contribution, media_storage=media_storage)


async def delete_contribution(
    session: AsyncSession, *, contribution: Contribution, media_storage: MediaStorage
) -> None:
    for photo in contribution.photos:
        media_storage.delete_photo(session, photo.id, Visibility.PRIVATE)
    await session.delete(contribution)


async def check_photo_access(
    session: AsyncSession, *, contribution_id: uuid.UUID, photo_id: uuid.UUID, user: User
) -> None:
    """Raise NotFoundError unless the photo exists and `user` is its owner or staff."""
    owner_id = await session.scalar(
        select(Contribution.user_id)
        .join(Contribution.photos)
        .where(Contribution.id == contribution_id, ContributionPhoto.id == photo_id)
    )
    if owner_id is None or (owner_id != user.id and user.role is not Role.STAFF):
        raise build_not_found_error(contribution_id)
