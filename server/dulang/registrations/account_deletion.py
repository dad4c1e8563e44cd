from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.accounts.schemas import DeletionNotice
from dulang.core.media import MediaStorage


async def list_deletion_notices(
    session: AsyncSession, *, user: User, now: datetime
) -> list[DeletionNotice]:
    return []


async def remove_user_data(
    session: AsyncSession, *, user: User, media_storage: MediaStorage, now: datetime
) -> None:
    return None
