import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from dulang.accounts.dependencies import StaffUser
from dulang.contributions import review
from dulang.contributions.schemas import (
    ContributionApproval,
    ContributionRejection,
    ContributionReview,
    ReviewDecisionResponse,
    ReviewQueueItem,
)
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page, PageParameters
from dulang.products.responses import build_staff_product_response

router = APIRouter(prefix="/contributions", tags=["contributions"])


async def get_next_contribution_id(
    contribution_id: uuid.UUID, reviewer: StaffUser, session: DatabaseSession, now: CurrentTime
) -> uuid.UUID | None:
    return await review.find_next_contribution_id(
        session, current_id=contribution_id, reviewer_id=reviewer.id, now=now
    )


NextContributionId = Annotated[uuid.UUID | None, Depends(get_next_contribution_id)]


@router.get("")
async def list_review_queue(
    parameters: Annotated[PageParameters, Query()],
    reviewer: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[ReviewQueueItem]:
    """List the contributions that await a decision, oldest first."""
    page = await review.list_waiting_contributions(session, parameters=parameters)
    return page.convert_rows(
        lambda row: ReviewQueueItem.from_contribution(
            row, now, is_claimed_by_other=row.is_claimed_by_other(reviewer.id, now)
        )
    )


@router.post("/{contribution_id}/claim")
async def claim_contribution(
    contribution_id: uuid.UUID,
    next_contribution_id: NextContributionId,
    reviewer: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> ContributionReview:
    """Open a contribution and claim it for 30 minutes. A repeated call renews the claim."""
    contribution = await review.claim_contribution(
        session, contribution_id=contribution_id, reviewer_id=reviewer.id, now=now
    )
    product = contribution.product
    return ContributionReview.from_contribution(
        contribution,
        now,
        hints_state=contribution.get_hints_state(),
        machine_hints=contribution.machine_hints,
        product=build_staff_product_response(product, now) if product else None,
        next_contribution_id=next_contribution_id,
    )


@router.post("/{contribution_id}/approve")
async def approve_contribution(
    contribution_id: uuid.UUID,
    body: ContributionApproval,
    next_contribution_id: NextContributionId,
    reviewer: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> ReviewDecisionResponse:
    """Accept the contribution and save its product, in one transaction."""
    await review.approve_contribution(
        session, contribution_id=contribution_id, approval=body, reviewer_id=reviewer.id, now=now
    )
    return ReviewDecisionResponse(next_contribution_id=next_contribution_id)


@router.post("/{contribution_id}/reject")
async def reject_contribution(
    contribution_id: uuid.UUID,
    body: ContributionRejection,
    next_contribution_id: NextContributionId,
    reviewer: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> ReviewDecisionResponse:
    await review.reject_contribution(
        session, contribution_id=contribution_id, note=body.note, reviewer_id=reviewer.id, now=now
    )
    return ReviewDecisionResponse(next_contribution_id=next_contribution_id)
