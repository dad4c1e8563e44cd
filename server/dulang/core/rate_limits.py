"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.context import AppContext
from dulang.core.database import Base, open_transaction
from dulang.core.errors import RateLimitError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta
    message: str

    def build_key(self, subject: str) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def enforce_rate_limit(
    session: AsyncSession, *, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one request by `subject`, and raise RateLimitError if it exceeds `limit`.

    This commits `session`, so that a later rollback cannot erase the count. Call it before the
    request's other writes and locks.
    """
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    window_end = now + limit.window
    result = await session.execute(
        insert(counter)
        .values(key=limit.build_key(subject), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count)
    )
    await session.commit()
    if result.scalar_one() > limit.max_request_count:
        raise RateLimitError(
            code="rate_limited",
            message=limit.message,
            detail=f"{limit.name} allows {limit.max_request_count} requests per {limit.window}",
        )


async def reset_rate_limit(session: AsyncSession, *, limit: RateLimit, subject: str) -> None:
    key = limit.build_key(subject)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def purge_expired_counters(context: AppContext) -> None:
    is_expired = RateLimitCounter.expires_at <= context.clock.get_time()
    async with open_transaction(context.engine) as session:
        await session.execute(delete(RateLimitCounter).where(is_expired))
