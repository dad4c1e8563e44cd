from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.context import AppContext


async def seed_offerings(session: AsyncSession, context: AppContext) -> None:
    return None
