"""Edits by staff and partners.

`version` guards the fields of the staff form. An edit to anything else leaves it unchanged, so
that a new photo or a partner's pause does not make an open form stale.
"""

import uuid
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import ConflictError, check_version
from dulang.core.media import MediaStorage, Visibility
from dulang.history.models import ChangeSource, RecordType
from dulang.history.service import ChangeOrigin, RecordChange, record_changes
from dulang.restaurants.editing_schemas import RestaurantUpdate
from dulang.restaurants.fields import AUDITED_FIELD_NAMES, RestaurantCreation, get_audited_values
from dulang.restaurants.hours import WeeklyHours
from dulang.restaurants.models import Restaurant
from dulang.restaurants.service import get_restaurant
from dulang.restaurants.storage import save_restaurant


async def create_restaurant(
    session: AsyncSession, *, fields: RestaurantCreation, author_id: uuid.UUID, now: datetime
) -> Restaurant:
    restaurant = Restaurant(id=uuid.uuid4(), version=0)
    return await _apply_fields(session, restaurant, fields, author_id, now)


async def update_restaurant(
    session: AsyncSession,
    *,
    restaurant_id: uuid.UUID,
    fields: RestaurantUpdate,
    author_id: uuid.UUID,
    now: datetime,
) -> Restaurant:
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    check_version(stored_version=restaurant.version, expected_version=fields.version)
    return await _apply_fields(session, restaurant, fields, author_id, now)


async def _apply_fields(
    session: AsyncSession,
    restaurant: Restaurant,
    fields: RestaurantCreation,
    author_id: uuid.UUID,
    now: datetime,
) -> Restaurant:
    old_values = {name: getattr(restaurant, name) for name in AUDITED_FIELD_NAMES}
    values = fields.model_dump(exclude={"version"})
    for name, value in values.items():
        setattr(restaurant, name, value)
    if not restaurant.is_partner:
        restaurant.accepting_orders = False
    restaurant.version += 1
    await _save_edit(session, restaurant, now)
    await record_changes(
        session,
        record_type=RecordType.RESTAURANT,
        changes=[RecordChange(str(restaurant.id), old_values, get_audited_values(values))],
        origin=ChangeOrigin(ChangeSource.APP, author_id),
        now=now,
    )
    return restaurant


async def set_photo(
    session: AsyncSession,
    *,
    restaurant_id: uuid.UUID,
    content: bytes | None,
    media_storage: MediaStorage,
    now: datetime,
) -> Restaurant:
    """Replace the photo with the JPEG `content`, or remove it when `content` is None."""
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    if restaurant.photo_id:
        media_storage.delete_photo(session, restaurant.photo_id, Visibility.PUBLIC)
    restaurant.photo_id = (
        await media_storage.save_photo(session, content, Visibility.PUBLIC) if content else None
    )
    return await _save_edit(session, restaurant, now)


async def mark_verified(
    session: AsyncSession, *, restaurant_id: uuid.UUID, now: datetime
) -> Restaurant:
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    restaurant.verified_at = now
    return await _save_edit(session, restaurant, now)


async def set_archived(
    session: AsyncSession, *, restaurant_id: uuid.UUID, is_archived: bool, now: datetime
) -> Restaurant:
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    restaurant.is_archived = is_archived
    if is_archived:
        restaurant.accepting_orders = False
    return await _save_edit(session, restaurant, now)


async def set_hours(
    session: AsyncSession, *, restaurant_id: uuid.UUID, hours: WeeklyHours, now: datetime
) -> Restaurant:
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    restaurant.hours = hours
    restaurant.version += 1
    return await _save_edit(session, restaurant, now)


async def set_accepting_orders(
    session: AsyncSession, *, restaurant_id: uuid.UUID, accepting_orders: bool
) -> Restaurant:
    """Pause or resume orders. This is not an edit of the listing, so imports still update it."""
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    if accepting_orders and (restaurant.is_archived or not restaurant.is_partner):
        raise ConflictError(
            code="not_an_active_partner",
            message="Pre-orders are switched off for this restaurant. Please contact Dulang.",
            detail=f"restaurant id={restaurant_id} has is_partner={restaurant.is_partner}, "
            f"is_archived={restaurant.is_archived}",
        )
    restaurant.accepting_orders = accepting_orders
    await save_restaurant(session, restaurant=restaurant)
    return restaurant


async def _save_edit(session: AsyncSession, restaurant: Restaurant, now: datetime) -> Restaurant:
    restaurant.is_edited_in_app = True
    restaurant.updated_at = now
    await save_restaurant(session, restaurant=restaurant)
    return restaurant
