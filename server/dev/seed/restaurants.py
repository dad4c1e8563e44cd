from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.context import AppContext


async def seed_restaurants(session: AsyncSession, context: AppContext) -> None:
    return None
