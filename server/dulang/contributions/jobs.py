import asyncio
import logging
import uuid
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, update

from dulang.contributions.models import Contribution, ContributionState
from dulang.contributions.service import build_contribution_query
from dulang.core.context import AppContext
from dulang.core.database import open_transaction
from dulang.core.media import Visibility
from dulang.core.scheduler import Job
from dulang.hints.analysis import analyze_photos
from dulang.hints.schemas import LabelledPhoto

logger = logging.getLogger(__name__)

DRAFT_LIFETIME = timedelta(days=1)
HINTS_BATCH_SIZE = 3
MAX_HINTS_ATTEMPT_COUNT = 3
# An attempt that has stored nothing by then is taken to have crashed.
HINTS_LEASE_DURATION = timedelta(minutes=10)


@dataclass(frozen=True)
class HintsTask:
    contribution_id: uuid.UUID
    photos: list[LabelledPhoto]


async def generate_machine_hints(context: AppContext) -> None:
    for _ in range(HINTS_BATCH_SIZE):
        task = await _lease_hints_task(context)
        if task is None:
            return
        try:
            hints = await asyncio.to_thread(analyze_photos, task.photos)
        except Exception:
            logger.exception("photo analysis failed for contribution id=%s", task.contribution_id)
            continue
        async with open_transaction(context.engine) as session:
            await session.execute(
                update(Contribution)
                .where(Contribution.id == task.contribution_id)
                .values(machine_hints=hints.model_dump(mode="json"), hints_due_at=None)
            )


async def _lease_hints_task(context: AppContext) -> HintsTask | None:
    """Commit a lease on the oldest due contribution, so that OCR needs no lock or connection."""
    now = context.clock.get_time()
    is_due = Contribution.hints_due_at <= now
    has_attempts_left = Contribution.hints_attempt_count < MAX_HINTS_ATTEMPT_COUNT
    async with open_transaction(context.engine) as session:
        await session.execute(
            update(Contribution).where(is_due, ~has_attempts_left).values(hints_due_at=None)
        )
        contribution = await session.scalar(
            build_contribution_query()
            .where(is_due, has_attempts_left)
            .order_by(Contribution.hints_due_at)
            .limit(1)
            .with_for_update(of=Contribution, skip_locked=True)
        )
        if contribution is None:
            return None
        contribution.hints_attempt_count += 1
        contribution.hints_due_at = now + HINTS_LEASE_DURATION
        photos = [
            LabelledPhoto(context.media_storage.get_path(photo.id, Visibility.PRIVATE), photo.label)
            for photo in contribution.photos
        ]
        return HintsTask(contribution.id, photos)


async def purge_old_drafts(context: AppContext) -> None:
    """Delete drafts whose photos never arrived. A draft has no files."""
    async with open_transaction(context.engine) as session:
        await session.execute(
            delete(Contribution).where(
                Contribution.state == ContributionState.DRAFT,
                Contribution.submitted_at <= context.clock.get_time() - DRAFT_LIFETIME,
            )
        )


JOBS = [
    Job(generate_machine_hints, timedelta(seconds=5)),
    Job(purge_old_drafts, timedelta(hours=1)),
]
