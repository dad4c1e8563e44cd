from fastapi import APIRouter

from dulang.contributions.review import count_waiting_contributions
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.overview.schemas import StaffOverview
from dulang.payments.refunds import count_failing_refunds
from dulang.registrations.queries import count_registrations_awaiting_staff
from dulang.reports.service import count_open_reports
from dulang.restaurants.staff_queries import count_due_certificates

router = APIRouter(tags=["overview"])


@router.get("/overview")
async def get_staff_overview(session: DatabaseSession, now: CurrentTime) -> StaffOverview:
    return StaffOverview(
        contribution_count=await count_waiting_contributions(session),
        report_count=await count_open_reports(session),
        registration_count=await count_registrations_awaiting_staff(session),
        due_certificate_count=await count_due_certificates(session, now=now),
        failing_refund_count=await count_failing_refunds(session),
    )
