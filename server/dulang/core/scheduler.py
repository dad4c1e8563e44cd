"""Runs background jobs.

A job reads its deadlines from the database, claims rows with FOR UPDATE SKIP LOCKED and is safe
to run twice, so every API process runs all of them and a restart loses none.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Coroutine, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from dulang.core.context import AppContext
from dulang.core.database import is_transient_database_error
from dulang.core.logs import describe_error

logger = logging.getLogger(__name__)

# Long enough for an email or a refund in flight to be recorded, so that it is not sent again.
SHUTDOWN_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], Coroutine[None, None, None]]
    interval: timedelta


@asynccontextmanager
async def schedule_jobs(context: AppContext, jobs: Sequence[Job]) -> AsyncIterator[None]:
    """Run `jobs` at their intervals. On exit, wait for the running ones, then cancel them."""
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_tracked_job(job: Job) -> None:
        task = asyncio.create_task(_run_job(job, context))
        running_tasks.add(task)
        await asyncio.wait([task])
        running_tasks.remove(task)

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_tracked_job,
            "interval",
            args=[job],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    yield
    # APScheduler's shutdown cannot wait for a coroutine: it cancels it and logs a traceback.
    scheduler.pause()
    await _finish_tasks(running_tasks)
    scheduler.shutdown()


async def _run_job(job: Job, context: AppContext) -> None:
    try:
        await job.run(context)
    except Exception as error:
        if is_transient_database_error(error):
            logger.warning("job %s will be retried: %s", job.run.__name__, describe_error(error))
        else:
            logger.exception("job %s failed", job.run.__name__)


async def _finish_tasks(running_tasks: set[asyncio.Task[None]]) -> None:
    # This lets a job that was submitted in this iteration of the event loop start.
    await asyncio.sleep(0)
    while running_tasks:
        _, pending_tasks = await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        for task in pending_tasks:
            task.cancel()
