from dulang.core.schemas import ResponseModel


class StaffOverview(ResponseModel):
    """How many items of each kind are waiting for staff."""

    contribution_count: int
    report_count: int
    registration_count: int
    due_certificate_count: int
    failing_refund_count: int
