from datetime import timedelta

from sqlalchemy import select

from dulang.core.context import AppContext
from dulang.core.database import open_transaction
from dulang.core.scheduler import Job
from dulang.orders.models import ACCEPT_TIMEOUT, Order, OrderState
from dulang.orders.queries import get_order
from dulang.orders.transitions import expire_order
from dulang.payments.models import Invoice


async def expire_unaccepted_orders(context: AppContext) -> None:
    now = context.clock.get_time()
    next_order_id = (
        select(Invoice.id)
        .join(Order)
        .where(Order.state == OrderState.PAID, Order.paid_at <= now - ACCEPT_TIMEOUT)
        .limit(1)
        .with_for_update(of=Invoice, skip_locked=True)
    )
    while True:
        async with open_transaction(context.engine) as session:
            order_id = await session.scalar(next_order_id)
            if order_id is None:
                return
            # The query saw the order as it was before the lock was taken.
            order = await get_order(session, order_id=order_id)
            if order.has_missed_accept_deadline(now):
                await expire_order(session, order=order, now=now)


JOBS = [Job(expire_unaccepted_orders, timedelta(seconds=5))]
