"""The Review Queue."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.contributions.models import Contribution, ContributionState
from dulang.contributions.schemas import ContributionApproval
from dulang.contributions.service import (
    build_contribution_query,
    build_not_found_error,
    lock_contribution,
)
from dulang.core.errors import ConflictError
from dulang.core.pagination import PageParameters, RowPage, fetch_page
from dulang.products.service import save_product

CLAIM_DURATION = timedelta(minutes=30)
IS_WAITING = Contribution.state == ContributionState.UPLOADED


async def count_waiting_contributions(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).where(IS_WAITING))).scalar_one()


async def list_waiting_contributions(
    session: AsyncSession, *, parameters: PageParameters
) -> RowPage[Contribution]:
    return await fetch_page(
        session,
        build_contribution_query().where(IS_WAITING),
        sort_columns=[Contribution.submitted_at, Contribution.id],
        is_descending=False,
        parameters=parameters,
    )


async def find_next_contribution_id(
    session: AsyncSession, *, current_id: uuid.UUID, reviewer_id: uuid.UUID, now: datetime
) -> uuid.UUID | None:
    """Return the oldest other waiting contribution that `reviewer_id` can claim."""
    is_claimable = or_(
        Contribution.claim_expires_at.is_(None),
        Contribution.claim_expires_at <= now,
        Contribution.reviewer_id == reviewer_id,
    )
    return await session.scalar(
        select(Contribution.id)
        .where(IS_WAITING, is_claimable, Contribution.id != current_id)
        .order_by(Contribution.submitted_at, Contribution.id)
        .limit(1)
    )


async def claim_contribution(
    session: AsyncSession, *, contribution_id: uuid.UUID, reviewer_id: uuid.UUID, now: datetime
) -> Contribution:
    """Lock a waiting contribution, and take or renew its claim."""
    contribution = await lock_contribution(session, contribution_id=contribution_id)
    if contribution.state is ContributionState.DRAFT:
        raise build_not_found_error(contribution_id)
    if contribution.state is not ContributionState.UPLOADED:
        raise ConflictError(
            code="contribution_already_reviewed",
            message="This contribution has already been reviewed.",
            detail=f"contribution id={contribution_id} has state={contribution.state}",
        )
    if contribution.is_claimed_by_other(reviewer_id, now):
        raise ConflictError(
            code="contribution_claimed",
            message="Someone else is reviewing this contribution.",
            detail=f"another reviewer's claim expires at {contribution.claim_expires_at}",
        )
    contribution.reviewer_id = reviewer_id
    contribution.claim_expires_at = now + CLAIM_DURATION
    return contribution


async def approve_contribution(
    session: AsyncSession,
    *,
    contribution_id: uuid.UUID,
    approval: ContributionApproval,
    reviewer_id: uuid.UUID,
    now: datetime,
) -> None:
    contribution = await claim_contribution(
        session, contribution_id=contribution_id, reviewer_id=reviewer_id, now=now
    )
    await save_product(
        session, barcode=contribution.barcode, edit=approval.product, author_id=reviewer_id, now=now
    )
    _record_decision(contribution, ContributionState.ACCEPTED, approval.note)


async def reject_contribution(
    session: AsyncSession,
    *,
    contribution_id: uuid.UUID,
    note: str,
    reviewer_id: uuid.UUID,
    now: datetime,
) -> None:
    contribution = await claim_contribution(
        session, contribution_id=contribution_id, reviewer_id=reviewer_id, now=now
    )
    _record_decision(contribution, ContributionState.REJECTED, note)


def _record_decision(
    contribution: Contribution, state: ContributionState, note: str | None
) -> None:
    contribution.state = state
    contribution.reviewer_note = note or None
    contribution.claim_expires_at = None
    contribution.hints_due_at = None
