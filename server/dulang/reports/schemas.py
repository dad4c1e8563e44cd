import uuid
from datetime import date, datetime
from typing import Self

from pydantic import Field, model_validator

from dulang.core.countries import Country
from dulang.core.errors import FieldValueError
from dulang.core.pagination import PageParameters
from dulang.core.schemas import RequestModel, ResponseModel
from dulang.products.barcodes import Barcode
from dulang.products.responses import build_product_summary
from dulang.products.schemas import ProductSummary
from dulang.reports.models import Report, ReportReason, ReportState
from dulang.restaurants.certificates import HalalStatus, get_halal_status
from dulang.restaurants.models import Restaurant

MAX_MESSAGE_LENGTH = 1000
RESTAURANT_REASONS = set(ReportReason) - {ReportReason.WRONG_INGREDIENTS}
PRODUCT_REASONS = set(ReportReason) - {
    ReportReason.CLOSED,
    ReportReason.WRONG_HOURS,
    ReportReason.WRONG_LOCATION,
}


class ReportCreation(RequestModel):
    """Give exactly one of `restaurantId` and `barcode`. The reason `other` needs a `message`."""

    restaurant_id: uuid.UUID | None = None
    barcode: Barcode | None = None
    reason: ReportReason = Field(
        description="closed, wrong_hours and wrong_location are for restaurants only, and "
        "wrong_ingredients is for products only."
    )
    message: str | None = Field(default=None, max_length=MAX_MESSAGE_LENGTH)

    @model_validator(mode="after")
    def check_listing_and_reason(self) -> Self:
        if (self.restaurant_id is None) == (self.barcode is None):
            raise ValueError("exactly one of restaurantId and barcode is required")
        if self.reason not in (PRODUCT_REASONS if self.barcode else RESTAURANT_REASONS):
            raise ValueError(f"reason={self.reason} does not apply to this type of listing")
        if self.reason is ReportReason.OTHER and not self.message:
            raise FieldValueError(
                message="Tell us what is wrong.", detail="message is required when reason=other"
            )
        return self


class ReportReceipt(ResponseModel):
    id: uuid.UUID


class ReportListParameters(PageParameters):
    state: ReportState = ReportState.OPEN


class ReportedRestaurant(ResponseModel):
    id: uuid.UUID
    name: str
    country: Country
    city: str | None
    address: str | None
    halal_status: HalalStatus
    certifier: str | None
    cert_expiry: date | None
    is_archived: bool

    @classmethod
    def from_restaurant(cls, restaurant: Restaurant, now: datetime) -> Self:
        return cls(
            id=restaurant.id,
            name=restaurant.name,
            country=restaurant.country,
            city=restaurant.city,
            address=restaurant.address,
            halal_status=get_halal_status(restaurant.halal_type, restaurant.cert_expires_at, now),
            certifier=restaurant.certifier,
            cert_expiry=restaurant.cert_expiry,
            is_archived=restaurant.is_archived,
        )


class ReportResponse(ResponseModel):
    id: uuid.UUID
    reason: ReportReason
    message: str | None
    state: ReportState
    restaurant: ReportedRestaurant | None
    product: ProductSummary | None
    created_at: datetime
    closed_at: datetime | None

    @classmethod
    def from_report(cls, report: Report, now: datetime) -> Self:
        restaurant, product = report.restaurant, report.product
        return cls(
            id=report.id,
            reason=report.reason,
            message=report.message,
            state=report.state,
            restaurant=ReportedRestaurant.from_restaurant(restaurant, now) if restaurant else None,
            product=build_product_summary(product, now) if product else None,
            created_at=report.created_at,
            closed_at=report.closed_at,
        )
