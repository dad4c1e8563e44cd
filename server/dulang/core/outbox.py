"""Emails that are stored with a state change and sent later, so SMTP can never fail it."""

import logging
import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.backoff import get_retry_delay
from dulang.core.context import AppContext
from dulang.core.database import Base, open_transaction
from dulang.core.mailer import Email, MailDeliveryError

logger = logging.getLogger(__name__)

# About three days of retries, after which the address is taken to be undeliverable.
MAX_FAILURE_COUNT = 140


class QueuedEmail(Base):
    __tablename__ = "queued_emails"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


def queue_email(session: AsyncSession, *, email: Email, now: datetime) -> None:
    session.add(QueuedEmail(content=email.model_dump(), next_attempt_at=now))


async def send_queued_emails(context: AppContext) -> None:
    while await _send_next_email(context, context.clock.get_time()):
        pass


async def _send_next_email(context: AppContext, now: datetime) -> bool:
    """Attempt the oldest due email. Return False if none is due."""
    async with open_transaction(context.engine) as session:
        queued_email = await session.scalar(
            select(QueuedEmail)
            .where(QueuedEmail.next_attempt_at <= now)
            .order_by(QueuedEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if queued_email is None:
            return False
        try:
            await context.mailer.send_email(Email.model_validate(queued_email.content))
        except MailDeliveryError as error:
            queued_email.failure_count += 1
            queued_email.next_attempt_at = now + get_retry_delay(queued_email.failure_count)
            logger.warning(
                "email id=%s failure_count=%d: %s",
                queued_email.id,
                queued_email.failure_count,
                error,
            )
            if queued_email.failure_count < MAX_FAILURE_COUNT:
                return True
        await session.delete(queued_email)
        return True
