from fastapi import APIRouter

from dulang.accounts.dependencies import PartnerRestaurantId
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.restaurants import editing, service
from dulang.restaurants.editing_schemas import AcceptingOrdersUpdate, HoursUpdate
from dulang.restaurants.schemas import RestaurantResponse

router = APIRouter(tags=["restaurants"])


@router.get("/restaurant")
async def get_partner_restaurant(
    restaurant_id: PartnerRestaurantId, session: DatabaseSession, now: CurrentTime
) -> RestaurantResponse:
    restaurant = await service.get_restaurant(session, restaurant_id=restaurant_id)
    return RestaurantResponse.from_restaurant(restaurant, now)


@router.put("/restaurant/accepting-orders")
async def set_accepting_orders(
    body: AcceptingOrdersUpdate,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    now: CurrentTime,
) -> RestaurantResponse:
    restaurant = await editing.set_accepting_orders(
        session, restaurant_id=restaurant_id, accepting_orders=body.accepting_orders
    )
    return RestaurantResponse.from_restaurant(restaurant, now)


@router.put("/restaurant/hours")
async def set_partner_hours(
    body: HoursUpdate,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    now: CurrentTime,
) -> RestaurantResponse:
    restaurant = await editing.set_hours(
        session, restaurant_id=restaurant_id, hours=body.hours, now=now
    )
    return RestaurantResponse.from_restaurant(restaurant, now)
