from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.accounts.schemas import DeletionNotice
from dulang.contributions.models import Contribution
from dulang.contributions.review import IS_WAITING
from dulang.contributions.service import build_contribution_query, delete_contribution
from dulang.core.media import MediaStorage


async def list_deletion_notices(
    session: AsyncSession, *, user: User, now: datetime
) -> list[DeletionNotice]:
    waiting_count = await session.scalar(
        select(func.count()).where(IS_WAITING, Contribution.user_id == user.id)
    )
    if not waiting_count:
        return []
    subject = "1 contribution" if waiting_count == 1 else f"{waiting_count} contributions"
    return [DeletionNotice(message=f"{subject} waiting for review will be deleted.")]


async def remove_user_data(
    session: AsyncSession, *, user: User, media_storage: MediaStorage, now: datetime
) -> None:
    """Delete the user's contributions and their files. The products that they led to stay."""
    contributions = await session.scalars(
        build_contribution_query()
        .where(Contribution.user_id == user.id)
        .with_for_update(of=Contribution)
    )
    for contribution in contributions:
        await delete_contribution(session, contribution=contribution, media_storage=media_storage)
    await session.flush()
