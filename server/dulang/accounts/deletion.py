"""Account deletion. Each feature that stores personal data has an account_deletion module."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import Role, User
from dulang.accounts.roles import LAST_STAFF_MESSAGE, is_last_staff_user
from dulang.accounts.schemas import DeletionNotice
from dulang.accounts.service import get_user
from dulang.contributions import account_deletion as contributions
from dulang.core.errors import ConflictError
from dulang.core.media import MediaStorage
from dulang.history.models import RecordType
from dulang.history.service import delete_entries
from dulang.orders import account_deletion as orders
from dulang.payments.invoices import lock_invoices
from dulang.payments.models import Invoice
from dulang.registrations import account_deletion as registrations


async def list_deletion_notices(
    session: AsyncSession, *, user: User, now: datetime
) -> list[DeletionNotice]:
    notices = [
        *await orders.list_deletion_notices(session, user=user, now=now),
        *await registrations.list_deletion_notices(session, user=user, now=now),
        *await contributions.list_deletion_notices(session, user=user, now=now),
    ]
    if user.role is Role.STAFF and await is_last_staff_user(session, user_id=user.id):
        notices.append(DeletionNotice(message=LAST_STAFF_MESSAGE, is_blocking=True))
    return notices


async def delete_account(
    session: AsyncSession, *, user: User, media_storage: MediaStorage, now: datetime
) -> None:
    for notice in await list_deletion_notices(session, user=user, now=now):
        if notice.is_blocking:
            raise ConflictError(
                code="deletion_blocked",
                message=notice.message,
                detail=f"user id={user.id} has a blocking deletion notice",
            )

    # The user's lock makes a concurrent checkout or registration wait, and then fail.
    await get_user(session, user_id=user.id, for_update=True)
    await lock_invoices(session, Invoice.user_id == user.id)
    await orders.remove_user_data(session, user=user, media_storage=media_storage, now=now)
    await registrations.remove_user_data(session, user=user, media_storage=media_storage, now=now)
    await contributions.remove_user_data(session, user=user, media_storage=media_storage, now=now)
    await delete_entries(session, record_type=RecordType.USER, record_id=str(user.id))
    await session.delete(user)
