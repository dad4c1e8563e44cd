"""Request bodies and query parameters."""

import uuid
from collections import Counter
from enum import StrEnum
from typing import Literal, Self

from pydantic import AwareDatetime, Field, model_validator

from dulang.core.errors import FieldValueError
from dulang.core.pagination import PageParameters
from dulang.core.schemas import MAX_INTEGER, RequestModel

MAX_ITEM_QUANTITY = 20
MAX_ORDER_QUANTITY = 30


class OrderLineRequest(RequestModel):
    menu_item_id: uuid.UUID
    qty: int = Field(ge=1, strict=True)
    note: str = Field(default="", max_length=200)


class OrderCreation(RequestModel):
    restaurant_id: uuid.UUID
    items: list[OrderLineRequest] = Field(min_length=1)
    pickup_at: AwareDatetime
    expected_total_cents: int | None = Field(
        default=None, description="The total that the customer saw. Another total answers 409."
    )

    @model_validator(mode="after")
    def check_quantities(self) -> Self:
        quantities: Counter[uuid.UUID] = Counter()
        for line in self.items:
            quantities[line.menu_item_id] += line.qty
        if max(quantities.values()) > MAX_ITEM_QUANTITY:
            raise FieldValueError(
                message=f"You can order up to {MAX_ITEM_QUANTITY} of each item.",
                detail=f"items: the qty of one menuItemId exceeds {MAX_ITEM_QUANTITY}",
            )
        if quantities.total() > MAX_ORDER_QUANTITY:
            raise FieldValueError(
                message=f"An order can hold up to {MAX_ORDER_QUANTITY} items.",
                detail=f"items: the sum of qty={quantities.total()} exceeds {MAX_ORDER_QUANTITY}",
            )
        return self


class OrderListParameters(PageParameters):
    group: Literal["active", "past"] | None = None


class ConsoleGroup(StrEnum):
    NEW = "new"
    PREPARING = "preparing"
    READY = "ready"
    DONE = "done"


class PartnerOrderListParameters(PageParameters):
    group: ConsoleGroup | None = None


class StaffOrderListParameters(PageParameters):
    number: int | None = Field(default=None, ge=0, le=MAX_INTEGER)


class OrderRefusal(RequestModel):
    reason: str = Field(min_length=1, max_length=200)


class OrderCollection(RequestModel):
    pickup_code: str = Field(pattern=r"^[0-9]{6}$")
