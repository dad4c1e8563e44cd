"""Responses. Only the customer's has the pickup code."""

import uuid
from datetime import datetime
from typing import Any, Self

from pydantic import AliasPath, Field

from dulang.core.schemas import ResponseModel
from dulang.orders.models import CancellationCause, Order, OrderState
from dulang.payments.money import CURRENCY
from dulang.payments.schemas import (
    PaymentSummary,
    StaffPaymentResponse,
    build_payment_summary,
    get_payment_reference,
)
from dulang.restaurants.hours import get_utc_offset_minutes
from dulang.restaurants.schemas import RestaurantResponse


class PickupSlotsResponse(ResponseModel):
    slots: list[datetime]
    utc_offset_minutes: int


class OrderLineResponse(ResponseModel):
    menu_item_id: uuid.UUID
    name: str
    qty: int
    unit_price_cents: int
    note: str


class OrderTransitionResponse(ResponseModel):
    state: OrderState
    created_at: datetime


class StoredOrderFields(ResponseModel):
    id: uuid.UUID
    number: int = Field(validation_alias=AliasPath("invoice", "number"))
    restaurant_id: uuid.UUID
    state: OrderState
    items: list[OrderLineResponse]
    total_cents: int = Field(validation_alias=AliasPath("invoice", "amount_cents"))
    currency: str = CURRENCY
    pickup_at: datetime
    accept_by: datetime | None = Field(description="While `paid`, the time at which it expires.")
    reject_reason: str | None = Field(description="Why the restaurant rejected or cancelled it.")
    cancellation_cause: CancellationCause | None
    timeline: list[OrderTransitionResponse]
    created_at: datetime


class BaseOrderResponse(StoredOrderFields):
    is_overdue: bool = Field(description="It is still `ready` 2 hours after `pickupAt`.")
    utc_offset_minutes: int = Field(description="The restaurant's UTC offset at `pickupAt`.")

    @classmethod
    def from_values(cls, order: Order, now: datetime, **values: Any) -> Self:
        return cls(
            **dict(StoredOrderFields.model_validate(order)),
            is_overdue=order.is_overdue(now),
            utc_offset_minutes=get_utc_offset_minutes(order.restaurant.timezone, order.pickup_at),
            **values,
        )


class OrderResponse(BaseOrderResponse):
    restaurant: RestaurantResponse
    pickup_code: str | None = Field(description="Null until the order is paid.")
    payment: PaymentSummary
    payment_ref: str | None

    @classmethod
    def from_order(cls, order: Order, now: datetime) -> Self:
        return cls.from_values(
            order,
            now,
            restaurant=RestaurantResponse.from_restaurant(order.restaurant, now),
            pickup_code=order.pickup_code if order.paid_at else None,
            payment=build_payment_summary(order.invoice),
            payment_ref=get_payment_reference(order.invoice),
        )


class PartnerOrderResponse(BaseOrderResponse):
    customer_name: str | None

    @classmethod
    def from_order(cls, order: Order, now: datetime) -> Self:
        customer_name = order.user.display_name if order.user else None
        return cls.from_values(order, now, customer_name=customer_name)


class StaffOrderResponse(BaseOrderResponse):
    restaurant_name: str
    customer_email: str | None = Field(description="Null once the account is deleted.")
    payments: list[StaffPaymentResponse]

    @classmethod
    def from_order(cls, order: Order, now: datetime) -> Self:
        return cls.from_values(
            order,
            now,
            restaurant_name=order.restaurant.name,
            customer_email=order.user.email if order.user else None,
            payments=order.invoice.payments,
        )


class ConsoleSummary(ResponseModel):
    new_count: int
    preparing_count: int
    ready_count: int
    overdue_count: int
    today_order_count: int = Field(description="Orders paid today, accepted and not refunded.")
    today_takings_cents: int
    server_time: datetime = Field(description="For countdowns, since a phone's clock can be wrong.")
