from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.context import AppContext


async def seed_products(session: AsyncSession, context: AppContext) -> None:
    return None
