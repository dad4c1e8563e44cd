"""The test logins. The partner's is seeded with its restaurant."""

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import Role, User
from dulang.core.context import AppContext

CUSTOMER_EMAIL = "customer@dulang.test"
STAFF_EMAIL = "staff@dulang.test"


async def seed_accounts(session: AsyncSession, context: AppContext) -> None:
    now = context.clock.get_time()
    session.add(User(email=CUSTOMER_EMAIL, display_name="Aisyah", created_at=now))
    session.add(User(email=STAFF_EMAIL, display_name="Farid", role=Role.STAFF, created_at=now))
    await session.flush()
