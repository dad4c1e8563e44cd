"""A clock that can be moved forward, to try deadlines without waiting for them."""

from datetime import UTC, datetime, timedelta

from fastapi import APIRouter
from pydantic import Field

from dulang.core.dependencies import Context
from dulang.core.schemas import RequestModel, ResponseModel
from dulang.jobs import JOBS


class AdjustableClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset


class ClockAdjustment(RequestModel):
    advance_seconds: float = Field(ge=0, le=timedelta(days=3650).total_seconds())


class ClockReading(ResponseModel):
    now: datetime


def create_clock_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter()

    @router.post("/dev/clock")
    async def advance_clock(body: ClockAdjustment, context: Context) -> ClockReading:
        """Move the clock forward, and run every job before answering."""
        clock.offset += timedelta(seconds=body.advance_seconds)
        for job in JOBS:
            await job.run(context)
        return ClockReading(now=clock.get_time())

    return router
