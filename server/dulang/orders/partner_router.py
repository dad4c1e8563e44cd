import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from dulang.accounts.dependencies import PartnerRestaurantId
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.core.rate_limits import RateLimit, enforce_rate_limit
from dulang.orders import queries, transitions
from dulang.orders.models import Order
from dulang.orders.request_schemas import OrderCollection, OrderRefusal, PartnerOrderListParameters
from dulang.orders.schemas import ConsoleSummary, PartnerOrderResponse
from dulang.restaurants.service import get_restaurant

PICKUP_CODE_LIMIT = RateLimit(
    name="pickup_code",
    max_request_count=5,
    window=timedelta(minutes=5),
    message="Too many wrong codes for this order. Try again in 5 minutes.",
)

router = APIRouter(prefix="/orders", tags=["orders"])


async def lock_partner_order(
    order_id: uuid.UUID, restaurant_id: PartnerRestaurantId, session: DatabaseSession
) -> Order:
    condition = queries.build_partner_condition(restaurant_id)
    return await queries.lock_order(session, condition, order_id=order_id)


LockedOrder = Annotated[Order, Depends(lock_partner_order)]


@router.get("")
async def list_partner_orders(
    parameters: Annotated[PartnerOrderListParameters, Query()],
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[PartnerOrderResponse]:
    """List new and preparing orders with the most urgent first, and others latest first."""
    page = await queries.list_partner_orders(
        session, restaurant_id=restaurant_id, parameters=parameters
    )
    return page.convert_rows(lambda order: PartnerOrderResponse.from_order(order, now))


@router.get("/summary")
async def get_console_summary(
    restaurant_id: PartnerRestaurantId, session: DatabaseSession, now: CurrentTime
) -> ConsoleSummary:
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id)
    return await queries.get_console_summary(session, restaurant=restaurant, now=now)


@router.post("/{order_id}/accept")
async def accept_order(
    order: LockedOrder, session: DatabaseSession, now: CurrentTime
) -> PartnerOrderResponse:
    await transitions.accept_order(session, order=order, now=now)
    return PartnerOrderResponse.from_order(order, now)


@router.post("/{order_id}/reject")
async def reject_order(
    body: OrderRefusal, order: LockedOrder, session: DatabaseSession, now: CurrentTime
) -> PartnerOrderResponse:
    await transitions.reject_order(session, order=order, reason=body.reason, now=now)
    return PartnerOrderResponse.from_order(order, now)


@router.post("/{order_id}/cancel")
async def cancel_accepted_order(
    body: OrderRefusal, order: LockedOrder, session: DatabaseSession, now: CurrentTime
) -> PartnerOrderResponse:
    await transitions.cancel_by_restaurant(session, order=order, reason=body.reason, now=now)
    return PartnerOrderResponse.from_order(order, now)


@router.post("/{order_id}/ready")
async def mark_order_ready(
    order: LockedOrder, session: DatabaseSession, now: CurrentTime
) -> PartnerOrderResponse:
    await transitions.mark_ready(session, order=order, now=now)
    return PartnerOrderResponse.from_order(order, now)


@router.post("/{order_id}/collect")
async def collect_order(
    order_id: uuid.UUID,
    body: OrderCollection,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    now: CurrentTime,
) -> PartnerOrderResponse:
    # With the restaurant in the subject, another partner cannot use up this order's attempts.
    subject = f"{restaurant_id}:{order_id}"
    await enforce_rate_limit(session, limit=PICKUP_CODE_LIMIT, subject=subject, now=now)
    order = await lock_partner_order(order_id, restaurant_id, session)
    await transitions.collect_order(session, order=order, pickup_code=body.pickup_code, now=now)
    return PartnerOrderResponse.from_order(order, now)
