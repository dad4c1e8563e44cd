"""Every change of an order's state. The caller has locked the order's invoice."""

import secrets
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.core.errors import ConflictError, InvalidInputError
from dulang.core.outbox import queue_email
from dulang.events.publishing import publish_change
from dulang.orders.emails import build_new_order_email, build_ready_email, build_receipt_email
from dulang.orders.models import CancellationCause, Order, OrderState, OrderTransition
from dulang.payments.invoices import close_invoice

STATE_MESSAGES = {
    OrderState.PENDING_PAYMENT: "This order hasn't been paid yet.",
    OrderState.PAID: "This order hasn't been accepted yet.",
    OrderState.ACCEPTED: "This order has been accepted and is being prepared.",
    OrderState.REJECTED: "This order has been rejected.",
    OrderState.READY: "This order is already ready to collect.",
    OrderState.COLLECTED: "This order has already been collected.",
    OrderState.CANCELLED: "This order has been cancelled.",
    OrderState.EXPIRED: "This order expired because it wasn't accepted in time.",
}


async def mark_paid(session: AsyncSession, *, order: Order, now: datetime) -> None:
    _check_state(order, OrderState.PENDING_PAYMENT)
    order.paid_at = now
    await _set_state(session, order, OrderState.PAID, now)
    if order.user:
        queue_email(session, email=build_receipt_email(order, recipient=order.user.email), now=now)
    partner_emails = select(User.email).filter_by(partner_restaurant_id=order.restaurant_id)
    for recipient in await session.scalars(partner_emails):
        queue_email(session, email=build_new_order_email(order, recipient=recipient), now=now)


async def accept_order(session: AsyncSession, *, order: Order, now: datetime) -> None:
    _check_state(order, OrderState.PAID)
    if order.has_missed_accept_deadline(now):
        raise ConflictError(
            code="wrong_order_state",
            message=STATE_MESSAGES[OrderState.EXPIRED],
            detail=f"order id={order.id} had to be accepted before {order.accept_by}",
        )
    await _set_state(session, order, OrderState.ACCEPTED, now)


async def mark_ready(session: AsyncSession, *, order: Order, now: datetime) -> None:
    _check_state(order, OrderState.ACCEPTED)
    await _set_state(session, order, OrderState.READY, now)
    if order.user:
        queue_email(session, email=build_ready_email(order, recipient=order.user.email), now=now)


async def collect_order(
    session: AsyncSession, *, order: Order, pickup_code: str, now: datetime
) -> None:
    _check_state(order, OrderState.READY)
    if not secrets.compare_digest(pickup_code, order.pickup_code):
        raise InvalidInputError(
            code="wrong_pickup_code",
            message="That code doesn't match this order.",
            detail=f"pickupCode does not match order id={order.id}",
        )
    await _set_state(session, order, OrderState.COLLECTED, now)


async def reject_order(session: AsyncSession, *, order: Order, reason: str, now: datetime) -> None:
    _check_state(order, OrderState.PAID)
    order.reject_reason = reason
    explanation = f"{order.restaurant.name} couldn't take your order: {reason}"
    await _close_order(session, order, OrderState.REJECTED, explanation, now)


async def expire_order(session: AsyncSession, *, order: Order, now: datetime) -> None:
    _check_state(order, OrderState.PAID)
    explanation = f"{order.restaurant.name} didn't accept your order in time."
    await _close_order(session, order, OrderState.EXPIRED, explanation, now)


async def cancel_by_customer(session: AsyncSession, *, order: Order, now: datetime) -> None:
    _check_state(order, OrderState.PAID)
    order.cancellation_cause = CancellationCause.CUSTOMER
    explanation = f"You cancelled your order from {order.restaurant.name}."
    await _close_order(session, order, OrderState.CANCELLED, explanation, now)


async def cancel_by_restaurant(
    session: AsyncSession, *, order: Order, reason: str, now: datetime
) -> None:
    _check_state(order, OrderState.ACCEPTED)
    order.cancellation_cause = CancellationCause.RESTAURANT
    order.reject_reason = reason
    explanation = f"{order.restaurant.name} had to cancel your order: {reason}"
    await _close_order(session, order, OrderState.CANCELLED, explanation, now)


async def cancel_unpaid_order(
    session: AsyncSession, *, order: Order, cause: CancellationCause, now: datetime
) -> None:
    _check_state(order, OrderState.PENDING_PAYMENT)
    order.cancellation_cause = cause
    await _close_order(session, order, OrderState.CANCELLED, "Your order was cancelled.", now)


def _check_state(order: Order, expected_state: OrderState) -> None:
    if order.state is not expected_state:
        raise ConflictError(
            code="wrong_order_state",
            message=STATE_MESSAGES[order.state],
            detail=f"order id={order.id} has state={order.state}, expected {expected_state}",
        )


async def _close_order(
    session: AsyncSession, order: Order, state: OrderState, explanation: str, now: datetime
) -> None:
    await _set_state(session, order, state, now)
    await close_invoice(session, invoice=order.invoice, explanation=explanation, now=now)


async def _set_state(session: AsyncSession, order: Order, state: OrderState, now: datetime) -> None:
    order.state = state
    order.timeline.append(
        OrderTransition(position=len(order.timeline), state=state, created_at=now)
    )
    restaurant_id = order.restaurant_id if order.paid_at else None
    await publish_change(session, invoice=order.invoice, restaurant_id=restaurant_id)
