from datetime import timedelta

from sqlalchemy import delete

from dulang.accounts.models import SignInCode, UserSession
from dulang.core.context import AppContext
from dulang.core.database import open_transaction
from dulang.core.scheduler import Job


async def purge_expired_credentials(context: AppContext) -> None:
    now = context.clock.get_time()
    async with open_transaction(context.engine) as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(delete(UserSession).where(UserSession.expires_at <= now))


JOBS = [Job(purge_expired_credentials, timedelta(hours=1))]
