import uuid

from fastapi import APIRouter

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.menus import service
from dulang.menus.schemas import MenuResponse
from dulang.restaurants.service import get_restaurant

public_router = APIRouter(tags=["menus"])


@public_router.get("/restaurants/{restaurant_id}/menu")
async def get_menu(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> MenuResponse:
    """Return the menu by category. It is empty unless the restaurant is a current partner."""
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id)
    has_menu = restaurant.is_partner and not restaurant.is_archived
    items = await service.list_items(session, restaurant_id=restaurant_id) if has_menu else []
    return MenuResponse.from_items(restaurant, items, now)
