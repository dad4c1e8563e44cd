"""Runs background jobs.

A job reads its deadlines from the database, claims rows with FOR UPDATE SKIP LOCKED and is safe
to run twice, so every API process runs all of them and a restart loses none.
"""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from dulang.core.context import AppContext


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta


def create_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    return scheduler
