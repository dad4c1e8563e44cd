import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page, PageParameters
from dulang.payments import refunds
from dulang.payments.dependencies import Provider
from dulang.payments.schemas import FailingRefundResponse, StaffRefundResponse

router = APIRouter(tags=["payments"])


@router.get("/refunds/failing")
async def list_failing_refunds(
    parameters: Annotated[PageParameters, Query()], session: DatabaseSession
) -> Page[FailingRefundResponse]:
    """List the refunds of orders and registrations that keep failing, oldest first."""
    page = await refunds.list_failing_refunds(session, parameters=parameters)
    return page.convert_rows(FailingRefundResponse.model_validate)


@router.post("/refunds/{refund_id}/retry")
async def retry_refund(
    refund_id: uuid.UUID, provider: Provider, session: DatabaseSession, now: CurrentTime
) -> StaffRefundResponse:
    """Attempt a refund now. If it fails again, its `state` is still `pending`."""
    refund = await refunds.retry_refund(session, refund_id=refund_id, provider=provider, now=now)
    return StaffRefundResponse.model_validate(refund)
