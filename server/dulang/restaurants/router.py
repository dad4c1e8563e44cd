import uuid

from fastapi import APIRouter

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.restaurants import service
from dulang.restaurants.schemas import RestaurantResponse

public_router = APIRouter(tags=["restaurants"])


@public_router.get("/restaurants/{restaurant_id}")
async def get_restaurant(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> RestaurantResponse:
    """Return a restaurant. One that has closed is returned too, with `isArchived`."""
    restaurant = await service.get_restaurant(session, restaurant_id=restaurant_id)
    return RestaurantResponse.from_restaurant(restaurant, now)
