import asyncio
from datetime import timedelta

from dulang.core import scheduler
from dulang.core.scheduler import Job, schedule_jobs


async def stop_during_job(*, duration_seconds):
    """Stop the scheduler while a job runs, and return whether the job completed."""
    start, completion = asyncio.Event(), asyncio.Event()

    async def run_slow_job(_):
        start.set()
        await asyncio.sleep(duration_seconds)
        completion.set()

    async with schedule_jobs(None, [Job(run_slow_job, timedelta(hours=1))]):
        await start.wait()
    await asyncio.sleep(0.01)
    return completion.is_set()


async def test_shutdown_waits_for_a_running_job(caplog):
    assert await stop_during_job(duration_seconds=0.1)
    assert caplog.messages == []


async def test_shutdown_cancels_a_job_after_the_timeout_without_a_traceback(monkeypatch, caplog):
    monkeypatch.setattr(scheduler, "SHUTDOWN_TIMEOUT_SECONDS", 0.01)

    assert not await stop_during_job(duration_seconds=60)
    assert caplog.messages == []


async def test_failed_job_is_logged_and_runs_again(caplog):
    runs = asyncio.Queue()

    async def run_failing_job(_):
        runs.put_nowait(None)
        raise ValueError

    async with (
        schedule_jobs(None, [Job(run_failing_job, timedelta(milliseconds=10))]),
        asyncio.timeout(30),
    ):
        await runs.get()
        await runs.get()

    assert set(caplog.messages) == {"job run_failing_job failed"}
