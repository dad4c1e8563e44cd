from http import HTTPStatus

from fastapi import APIRouter

from dulang.core.dependencies import ClientAddress, CurrentTime, DatabaseSession
from dulang.core.rate_limits import enforce_rate_limit
from dulang.reports import service
from dulang.reports.schemas import ReportCreation, ReportReceipt

public_router = APIRouter(tags=["reports"])


@public_router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    body: ReportCreation, client_address: ClientAddress, session: DatabaseSession, now: CurrentTime
) -> ReportReceipt:
    """Report an error in one restaurant or one product."""
    await enforce_rate_limit(
        session, limit=service.REPORT_RATE_LIMIT, subject=client_address, now=now
    )
    report = await service.create_report(session, creation=body, now=now)
    return ReportReceipt(id=report.id)
