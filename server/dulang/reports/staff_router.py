import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.reports import service
from dulang.reports.models import ReportState
from dulang.reports.schemas import ReportListParameters, ReportResponse

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def list_reports(
    parameters: Annotated[ReportListParameters, Query()], session: DatabaseSession, now: CurrentTime
) -> Page[ReportResponse]:
    """List open reports oldest first, or closed ones newest first."""
    page = await service.list_reports(session, parameters=parameters)
    return page.convert_rows(lambda report: ReportResponse.from_report(report, now))


@router.get("/{report_id}")
async def get_report(
    report_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> ReportResponse:
    return ReportResponse.from_report(await service.get_report(session, report_id=report_id), now)


@router.post("/{report_id}/resolve")
async def resolve_report(
    report_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> ReportResponse:
    report = await service.close_report(
        session, report_id=report_id, state=ReportState.RESOLVED, now=now
    )
    return ReportResponse.from_report(report, now)


@router.post("/{report_id}/dismiss")
async def dismiss_report(
    report_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> ReportResponse:
    report = await service.close_report(
        session, report_id=report_id, state=ReportState.DISMISSED, now=now
    )
    return ReportResponse.from_report(report, now)
