"""Finds orders, each with everything that its responses need."""

import uuid
from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from dulang.core.pagination import RowPage, fetch_page
from dulang.orders.models import ACTIVE_STATES, PICKUP_GRACE_PERIOD, Order, OrderState
from dulang.orders.request_schemas import (
    ConsoleGroup,
    OrderListParameters,
    PartnerOrderListParameters,
    StaffOrderListParameters,
)
from dulang.orders.schemas import ConsoleSummary
from dulang.payments.invoices import build_not_found_error, lock_invoice
from dulang.payments.models import Invoice
from dulang.restaurants.models import Restaurant

SELECT_ORDERS = select(Order).options(
    joinedload(Order.invoice, innerjoin=True),
    joinedload(Order.restaurant, innerjoin=True),
    joinedload(Order.user),
    selectinload(Order.items),
    selectinload(Order.timeline),
)
IS_ACTIVE = Order.state.in_(ACTIVE_STATES)
CONSOLE_CONDITIONS = {
    ConsoleGroup.NEW: Order.state == OrderState.PAID,
    ConsoleGroup.PREPARING: Order.state == OrderState.ACCEPTED,
    ConsoleGroup.READY: Order.state == OrderState.READY,
    ConsoleGroup.DONE: ~IS_ACTIVE,
}
TAKINGS_STATES = (OrderState.ACCEPTED, OrderState.READY, OrderState.COLLECTED)


def build_partner_condition(restaurant_id: uuid.UUID) -> ColumnElement[bool]:
    """Match the orders that a partner may see, which excludes those that were never paid."""
    return (Order.restaurant_id == restaurant_id) & Order.paid_at.is_not(None)


async def get_order(
    session: AsyncSession, *conditions: ColumnElement[bool], order_id: uuid.UUID
) -> Order:
    statement = SELECT_ORDERS.where(Order.id == order_id, *conditions)
    order = await session.scalar(statement.execution_options(populate_existing=True))
    if order is None:
        raise build_not_found_error(order_id)
    return order


async def lock_order(
    session: AsyncSession, *conditions: ColumnElement[bool], order_id: uuid.UUID
) -> Order:
    await lock_invoice(session, invoice_id=order_id)
    return await get_order(session, *conditions, order_id=order_id)


async def list_customer_orders(
    session: AsyncSession, *, user_id: uuid.UUID, parameters: OrderListParameters
) -> RowPage[Order]:
    statement = SELECT_ORDERS.where(Order.user_id == user_id)
    if parameters.group:
        statement = statement.where(IS_ACTIVE if parameters.group == "active" else ~IS_ACTIVE)
    return await fetch_page(
        session,
        statement,
        sort_columns=[Order.created_at, Order.id],
        is_descending=True,
        parameters=parameters,
    )


async def list_partner_orders(
    session: AsyncSession, *, restaurant_id: uuid.UUID, parameters: PartnerOrderListParameters
) -> RowPage[Order]:
    group = parameters.group
    statement = SELECT_ORDERS.where(build_partner_condition(restaurant_id))
    if group:
        statement = statement.where(CONSOLE_CONDITIONS[group])
    is_sorted_by_pickup = group in (ConsoleGroup.PREPARING, ConsoleGroup.READY)
    return await fetch_page(
        session,
        statement,
        sort_columns=[Order.pickup_at if is_sorted_by_pickup else Order.paid_at, Order.id],
        # An uncollected order stays ready indefinitely, and must not precede today's.
        is_descending=group not in (ConsoleGroup.NEW, ConsoleGroup.PREPARING),
        parameters=parameters,
    )


async def search_orders(
    session: AsyncSession, *, parameters: StaffOrderListParameters
) -> RowPage[Order]:
    statement = SELECT_ORDERS
    if parameters.number is not None:
        statement = statement.where(Order.invoice.has(Invoice.number == parameters.number))
    return await fetch_page(
        session,
        statement,
        sort_columns=[Order.created_at, Order.id],
        is_descending=True,
        parameters=parameters,
    )


async def get_console_summary(
    session: AsyncSession, *, restaurant: Restaurant, now: datetime
) -> ConsoleSummary:
    zone = ZoneInfo(restaurant.timezone)
    midnight = datetime.combine(now.astimezone(zone).date(), time.min, zone)
    is_ready = CONSOLE_CONDITIONS[ConsoleGroup.READY]
    counts = await session.execute(
        select(
            func.count().filter(CONSOLE_CONDITIONS[ConsoleGroup.NEW]),
            func.count().filter(CONSOLE_CONDITIONS[ConsoleGroup.PREPARING]),
            func.count().filter(is_ready),
            func.count().filter(is_ready, Order.pickup_at <= now - PICKUP_GRACE_PERIOD),
        ).where(Order.restaurant_id == restaurant.id, IS_ACTIVE)
    )
    takings = await session.execute(
        select(func.count(), func.coalesce(func.sum(Invoice.amount_cents), 0))
        .join_from(Order, Invoice)
        .where(
            Order.restaurant_id == restaurant.id,
            Order.paid_at >= midnight,
            Order.state.in_(TAKINGS_STATES),
        )
    )
    new_count, preparing_count, ready_count, overdue_count = counts.one()
    today_order_count, today_takings_cents = takings.one()
    return ConsoleSummary(
        new_count=new_count,
        preparing_count=preparing_count,
        ready_count=ready_count,
        overdue_count=overdue_count,
        today_order_count=today_order_count,
        today_takings_cents=today_takings_cents,
        server_time=now,
    )
