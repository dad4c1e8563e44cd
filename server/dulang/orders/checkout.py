"""Creates an order, after checking the cart against the restaurant's current state."""

import secrets
import uuid
from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import ConflictError
from dulang.menus.service import list_items
from dulang.orders.models import PAYMENT_TIMEOUT, Order, OrderLine, OrderState, OrderTransition
from dulang.orders.queries import get_order
from dulang.orders.request_schemas import OrderCreation
from dulang.orders.slots import list_pickup_slots
from dulang.payments.invoices import PurchaseRequest, create_invoice, find_replayed_invoice_id
from dulang.payments.models import InvoiceKind
from dulang.payments.money import format_money
from dulang.restaurants.models import Restaurant
from dulang.restaurants.service import get_restaurant


async def create_order(
    session: AsyncSession,
    *,
    user_id: uuid.UUID,
    creation: OrderCreation,
    idempotency_key: str,
    now: datetime,
) -> Order:
    request = PurchaseRequest(InvoiceKind.ORDER, user_id, idempotency_key, creation)
    if order_id := await find_replayed_invoice_id(session, request=request):
        return await get_order(session, order_id=order_id)

    restaurant = await get_restaurant(session, restaurant_id=creation.restaurant_id)
    _check_pickup(restaurant, creation.pickup_at, now)
    lines = await _build_lines(session, creation)
    total_cents = sum(line.total_cents for line in lines)
    _check_total(total_cents, creation.expected_total_cents)

    invoice = await create_invoice(
        session, request=request, amount_cents=total_cents, due_at=now + PAYMENT_TIMEOUT
    )
    order = Order(
        id=invoice.id,
        user_id=user_id,
        restaurant_id=restaurant.id,
        state=OrderState.PENDING_PAYMENT,
        pickup_at=creation.pickup_at.astimezone(UTC),
        pickup_code=f"{secrets.randbelow(1_000_000):06d}",
        created_at=now,
        items=lines,
        timeline=[OrderTransition(position=0, state=OrderState.PENDING_PAYMENT, created_at=now)],
    )
    session.add(order)
    return await get_order(session, order_id=order.id)


def _check_pickup(restaurant: Restaurant, pickup_at: datetime, now: datetime) -> None:
    if not restaurant.accepts_pre_orders:
        raise ConflictError(
            code="not_accepting_orders",
            message=f"{restaurant.name} isn't taking orders right now.",
            detail=f"restaurant id={restaurant.id} has accepts_pre_orders=False",
        )
    if pickup_at not in list_pickup_slots(restaurant, now):
        raise ConflictError(
            code="slot_unavailable",
            message="Pick another time",
            detail=f"pickupAt={pickup_at.isoformat()} is not on offer at {now.isoformat()}",
        )


async def _build_lines(session: AsyncSession, creation: OrderCreation) -> list[OrderLine]:
    menu_items = await list_items(session, restaurant_id=creation.restaurant_id)
    items_by_id = {item.id: item for item in menu_items}
    lines = []
    for position, line in enumerate(creation.items):
        item = items_by_id.get(line.menu_item_id)
        if item is None or not item.available:
            raise ConflictError(
                code="item_unavailable",
                message=f"{item.name} has sold out." if item else "An item is no longer offered.",
                detail=f"menuItemId={line.menu_item_id} is sold out or not on this menu",
            )
        lines.append(
            OrderLine(
                position=position,
                name=item.name,
                unit_price_cents=item.price_cents,
                **line.model_dump(),
            )
        )
    return lines


def _check_total(total_cents: int, expected_total_cents: int | None) -> None:
    if expected_total_cents not in (None, total_cents):
        raise ConflictError(
            code="total_changed",
            message=f"Prices have changed. Your total is now {format_money(total_cents)}.",
            detail=f"expectedTotalCents={expected_total_cents}, but the total is {total_cents}",
        )
