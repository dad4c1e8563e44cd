from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.accounts.schemas import DeletionNotice
from dulang.core.errors import ConflictError
from dulang.core.media import MediaStorage
from dulang.orders.models import (
    PICKUP_GRACE_PERIOD,
    CancellationCause,
    Order,
    OrderLine,
    OrderState,
)
from dulang.orders.queries import IS_ACTIVE, SELECT_ORDERS
from dulang.orders.transitions import cancel_by_customer, cancel_unpaid_order
from dulang.payments.money import format_money


async def list_deletion_notices(
    session: AsyncSession, *, user: User, now: datetime
) -> list[DeletionNotice]:
    return [_build_notice(order, now) for order in await _list_active_orders(session, user)]


async def remove_user_data(
    session: AsyncSession, *, user: User, media_storage: MediaStorage, now: datetime
) -> None:
    """The caller has locked the user's invoices."""
    for order in await _list_active_orders(session, user):
        # The restaurant may have accepted the order since the notices were checked.
        if (notice := _build_notice(order, now)).is_blocking:
            raise ConflictError(
                code="deletion_blocked",
                message=notice.message,
                detail=f"order id={order.id} has state={order.state}",
            )
        if order.state is OrderState.PAID:
            await cancel_by_customer(session, order=order, now=now)
        elif order.state is OrderState.PENDING_PAYMENT:
            cause = CancellationCause.CUSTOMER
            await cancel_unpaid_order(session, order=order, cause=cause, now=now)

    order_ids = select(Order.id).filter_by(user_id=user.id)
    await session.execute(
        update(OrderLine).where(OrderLine.order_id.in_(order_ids)).values(note="")
    )


async def _list_active_orders(session: AsyncSession, user: User) -> Sequence[Order]:
    statement = SELECT_ORDERS.where(Order.user_id == user.id, IS_ACTIVE).order_by(Order.created_at)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


def _build_notice(order: Order, now: datetime) -> DeletionNotice:
    title = f"{order.invoice.title} from {order.restaurant.name}"
    if order.state is OrderState.PENDING_PAYMENT:
        return DeletionNotice(message=f"{title} is unpaid and will be cancelled.")
    if order.state is OrderState.PAID:
        amount = format_money(order.invoice.amount_cents)
        return DeletionNotice(message=f"{title} will be cancelled and {amount} refunded.")
    if now < order.pickup_at + PICKUP_GRACE_PERIOD:
        message = f"{title} is in progress. Collect it before you delete your account."
        return DeletionNotice(message=message, is_blocking=True)
    return DeletionNotice(message=f"{title} was not collected. You will lose its pickup code.")
