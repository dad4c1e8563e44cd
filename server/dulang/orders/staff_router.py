import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.orders import queries
from dulang.orders.request_schemas import StaffOrderListParameters
from dulang.orders.schemas import StaffOrderResponse

router = APIRouter(tags=["orders"])


@router.get("/orders")
async def search_orders(
    parameters: Annotated[StaffOrderListParameters, Query()],
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[StaffOrderResponse]:
    """Find the order with `number`, or list all orders, newest first."""
    page = await queries.search_orders(session, parameters=parameters)
    return page.convert_rows(lambda order: StaffOrderResponse.from_order(order, now))


@router.get("/orders/{order_id}")
async def get_staff_order(
    order_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> StaffOrderResponse:
    return StaffOrderResponse.from_order(await queries.get_order(session, order_id=order_id), now)
