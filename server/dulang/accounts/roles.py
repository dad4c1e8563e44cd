"""Role changes, and the rule that one staff account always remains."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import Role, User
from dulang.accounts.schemas import RoleAssignment
from dulang.accounts.service import get_user
from dulang.core.errors import ConflictError, InvalidInputError
from dulang.history.models import RecordType
from dulang.history.service import ChangeOrigin, RecordChange, record_changes
from dulang.restaurants.models import Restaurant

LAST_STAFF_MESSAGE = "This is the only staff account. Make someone else staff first."


async def is_last_staff_user(session: AsyncSession, *, user_id: uuid.UUID) -> bool:
    """Lock all staff rows, so that two concurrent removals cannot both pass this check."""
    staff_ids = await session.scalars(
        select(User.id).filter_by(role=Role.STAFF).order_by(User.id).with_for_update(key_share=True)
    )
    return staff_ids.all() == [user_id]


async def assign_role(
    session: AsyncSession,
    *,
    user_id: uuid.UUID,
    assignment: RoleAssignment,
    origin: ChangeOrigin,
    now: datetime,
) -> User:
    if await is_last_staff_user(session, user_id=user_id) and assignment.role is not Role.STAFF:
        raise ConflictError(
            code="last_staff_account",
            message=LAST_STAFF_MESSAGE,
            detail=f"user id={user_id} is the only user with role=staff",
        )
    restaurant = None
    if assignment.role is Role.PARTNER:
        restaurant = await _get_partner_restaurant(session, assignment.partner_restaurant_id)

    user = await get_user(session, user_id=user_id, for_update=True)
    old_values = _get_audited_values(user)
    user.role = assignment.role
    user.partner_restaurant = restaurant
    await session.flush()
    await record_changes(
        session,
        record_type=RecordType.USER,
        changes=[RecordChange(str(user.id), old_values, _get_audited_values(user))],
        origin=origin,
        now=now,
    )
    return user


async def _get_partner_restaurant(
    session: AsyncSession, restaurant_id: uuid.UUID | None
) -> Restaurant:
    restaurant = await session.scalar(
        select(Restaurant).filter_by(id=restaurant_id, is_partner=True, is_archived=False)
    )
    if restaurant is None:
        raise InvalidInputError(
            code="not_a_partner_restaurant",
            message="Choose a restaurant that is a pre-order partner.",
            detail=f"role=partner needs a partner restaurant, but restaurant id={restaurant_id}",
        )
    return restaurant


def _get_audited_values(user: User) -> dict[str, object]:
    restaurant = user.partner_restaurant
    return {"role": user.role, "partner_restaurant": restaurant.name if restaurant else None}
