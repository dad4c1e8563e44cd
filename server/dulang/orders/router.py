import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from dulang.accounts.dependencies import CurrentUser
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.orders import checkout, queries, slots, transitions
from dulang.orders.models import Order
from dulang.orders.request_schemas import OrderCreation, OrderListParameters
from dulang.orders.schemas import OrderResponse, PickupSlotsResponse
from dulang.payments.dependencies import IdempotencyKey, require_payment_provider
from dulang.restaurants.hours import get_utc_offset_minutes
from dulang.restaurants.service import get_restaurant

public_router = APIRouter(tags=["orders"])
signed_in_router = APIRouter(prefix="/orders", tags=["orders"])


@public_router.get("/restaurants/{restaurant_id}/pickup-slots")
async def list_pickup_slots(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> PickupSlotsResponse:
    """List the slots on offer now. There are none unless the restaurant accepts pre-orders."""
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id)
    return PickupSlotsResponse(
        slots=slots.list_pickup_slots(restaurant, now),
        utc_offset_minutes=get_utc_offset_minutes(restaurant.timezone, now),
    )


@signed_in_router.post(
    "", status_code=HTTPStatus.CREATED, dependencies=[Depends(require_payment_provider)]
)
async def create_order(
    body: OrderCreation,
    idempotency_key: IdempotencyKey,
    user: CurrentUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> OrderResponse:
    """Create an unpaid order.

    A 409's code is `not_accepting_orders`, `slot_unavailable`, `item_unavailable` or
    `total_changed`; fetch the menu and the slots again to show what changed. A key that was
    used with another body gives `idempotency_key_reused`.
    """
    order = await checkout.create_order(
        session, user_id=user.id, creation=body, idempotency_key=idempotency_key, now=now
    )
    return OrderResponse.from_order(order, now)


@signed_in_router.get("")
async def list_orders(
    parameters: Annotated[OrderListParameters, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[OrderResponse]:
    page = await queries.list_customer_orders(session, user_id=user.id, parameters=parameters)
    return page.convert_rows(lambda order: OrderResponse.from_order(order, now))


@signed_in_router.get("/{order_id}")
async def get_order(
    order_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> OrderResponse:
    order = await queries.get_order(session, Order.user_id == user.id, order_id=order_id)
    return OrderResponse.from_order(order, now)


@signed_in_router.post("/{order_id}/cancel")
async def cancel_order(
    order_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> OrderResponse:
    """Cancel and refund an order that is paid and not yet accepted."""
    order = await queries.lock_order(session, Order.user_id == user.id, order_id=order_id)
    await transitions.cancel_by_customer(session, order=order, now=now)
    return OrderResponse.from_order(order, now)
