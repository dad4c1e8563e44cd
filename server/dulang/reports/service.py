import uuid
from datetime import datetime, timedelta

from sqlalchemy import Select, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dulang.core.errors import ConflictError, NotFoundError
from dulang.core.pagination import RowPage, fetch_page
from dulang.core.rate_limits import RateLimit
from dulang.products.service import get_product
from dulang.reports.models import Report, ReportState
from dulang.reports.schemas import ReportCreation, ReportListParameters
from dulang.restaurants.service import get_restaurant

REPORT_RATE_LIMIT = RateLimit(
    name="reports_per_client",
    max_request_count=20,
    window=timedelta(hours=1),
    message="You've sent a lot of reports. Please try again in an hour.",
)
IS_OPEN = Report.state == ReportState.OPEN


async def create_report(
    session: AsyncSession, *, creation: ReportCreation, now: datetime
) -> Report:
    report = Report(reason=creation.reason, message=creation.message or None, created_at=now)
    if creation.restaurant_id is not None:
        report.restaurant = await get_restaurant(session, restaurant_id=creation.restaurant_id)
    if creation.barcode is not None:
        report.product = await get_product(session, barcode=creation.barcode)
    session.add(report)
    await session.flush()
    return report


async def count_open_reports(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).where(IS_OPEN))).scalar_one()


def _build_report_query() -> Select[Report]:
    return select(Report).options(joinedload(Report.restaurant), joinedload(Report.product))


async def list_reports(
    session: AsyncSession, *, parameters: ReportListParameters
) -> RowPage[Report]:
    return await fetch_page(
        session,
        _build_report_query().where(Report.state == parameters.state),
        sort_columns=[Report.created_at, Report.id],
        is_descending=parameters.state is not ReportState.OPEN,
        parameters=parameters,
    )


async def get_report(session: AsyncSession, *, report_id: uuid.UUID) -> Report:
    report = await session.scalar(_build_report_query().where(Report.id == report_id))
    if report is None:
        raise NotFoundError(
            code="report_not_found",
            message="We couldn't find this report.",
            detail=f"no report with id={report_id}",
        )
    return report


async def close_report(
    session: AsyncSession, *, report_id: uuid.UUID, state: ReportState, now: datetime
) -> Report:
    """Move an open report to `state`. Repeating the same decision changes nothing."""
    await session.execute(
        update(Report).where(Report.id == report_id, IS_OPEN).values(state=state, closed_at=now)
    )
    report = await get_report(session, report_id=report_id)
    if report.state is not state:
        raise ConflictError(
            code="report_already_closed",
            message=f"This report has already been {report.state}.",
            detail=f"report id={report_id} has state={report.state}",
        )
    return report
