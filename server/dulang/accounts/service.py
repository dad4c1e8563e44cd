import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dulang.accounts.models import Role, User
from dulang.accounts.schemas import ProfileUpdate, UserSearchParameters
from dulang.core.errors import NotFoundError
from dulang.core.pagination import RowPage, fetch_page


async def get_or_create_user(session: AsyncSession, *, email: str, now: datetime) -> User:
    await session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return (await session.scalars(select(User).filter_by(email=email))).one()


def update_profile(user: User, update: ProfileUpdate) -> None:
    user.display_name = update.display_name or user.display_name
    user.default_country = update.default_country or user.default_country


async def get_user(session: AsyncSession, *, user_id: uuid.UUID, for_update: bool = False) -> User:
    """Return the user with `partner_restaurant` loaded.

    The lock is FOR NO KEY UPDATE. FOR UPDATE would also block foreign key checks, which other
    transactions make while they hold an invoice's lock, and so deadlock with account deletion.
    """
    user = await session.get(
        User,
        user_id,
        options=[joinedload(User.partner_restaurant)],
        populate_existing=True,
        with_for_update={"of": User, "key_share": True} if for_update else None,
    )
    if user is None:
        raise NotFoundError(
            code="user_not_found",
            message="This account no longer exists.",
            detail=f"no user with id={user_id}",
        )
    return user


async def search_users(session: AsyncSession, *, parameters: UserSearchParameters) -> RowPage[User]:
    if parameters.q:
        condition = User.email.contains(parameters.q.lower(), autoescape=True)
    else:
        condition = User.role.in_([Role.PARTNER, Role.STAFF])
    statement = select(User).where(condition).options(joinedload(User.partner_restaurant))
    return await fetch_page(
        session, statement, sort_columns=[User.email], is_descending=False, parameters=parameters
    )
