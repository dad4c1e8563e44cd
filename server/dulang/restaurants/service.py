import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import NotFoundError
from dulang.restaurants.models import Restaurant


async def get_restaurant(
    session: AsyncSession, *, restaurant_id: uuid.UUID, for_update: bool = False
) -> Restaurant:
    """Return the restaurant, also if it is archived. `for_update` locks and re-reads the row."""
    restaurant = await session.get(
        Restaurant,
        restaurant_id,
        # FOR NO KEY UPDATE does not block inserts that reference the restaurant.
        with_for_update={"key_share": True} if for_update else None,
        populate_existing=for_update,
    )
    if restaurant is None:
        raise NotFoundError(
            code="restaurant_not_found",
            message="We couldn't find this restaurant.",
            detail=f"no restaurant with id={restaurant_id}",
        )
    return restaurant
