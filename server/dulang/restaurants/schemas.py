import uuid
from datetime import date, datetime
from typing import Any, Self

from pydantic import Field

from dulang.core.countries import Country
from dulang.core.media import get_public_photo_url
from dulang.core.schemas import ResponseModel
from dulang.restaurants.certificates import HalalStatus, get_halal_status
from dulang.restaurants.hours import WeeklyHours, get_utc_offset_minutes
from dulang.restaurants.models import HalalType, Restaurant


class RestaurantResponse(ResponseModel):
    """The whole public record, so that a list item can open its detail without a request."""

    id: uuid.UUID
    name: str
    local_name: str | None
    country: Country
    city: str | None
    address: str | None
    lat: float
    lng: float
    phone: str | None
    cuisines: list[str]
    photo_url: str | None
    hours: WeeklyHours | None
    timezone: str
    utc_offset_minutes: int = Field(description="The current UTC offset of `timezone`.")

    halal_type: HalalType
    halal_status: HalalStatus = Field(description="The status to show, at the time of the request.")
    certifier: str | None
    certificate_number: str | None
    cert_expiry: date | None
    cert_expires_at: datetime | None = Field(description="The first instant after `certExpiry`.")
    muslim_owned: bool | None
    serves_alcohol: bool | None
    whole_menu_halal: bool | None
    verified_at: datetime | None
    data_source: str | None

    is_partner: bool
    accepting_orders: bool
    accepts_pre_orders: bool
    is_archived: bool
    updated_at: datetime
    distance_km: float | None = Field(default=None, description="Set in a search with a location.")

    @classmethod
    def from_restaurant(cls, restaurant: Restaurant, now: datetime) -> Self:
        """Build the response. A subclass's extra fields are read from `restaurant` too."""
        names = {*cls.model_fields, "photo_id"}.intersection(Restaurant.__table__.columns.keys())
        return cls.from_columns({name: getattr(restaurant, name) for name in names}, now)

    @classmethod
    def from_columns(cls, columns: dict[str, Any], now: datetime) -> Self:
        status = get_halal_status(columns["halal_type"], columns["cert_expires_at"], now)
        computed_values = {
            "halal_status": status,
            "photo_url": get_public_photo_url(columns["photo_id"]),
            "utc_offset_minutes": get_utc_offset_minutes(columns["timezone"], now),
        }
        return cls.model_validate(columns | computed_values, by_alias=False, by_name=True)


RESPONSE_COLUMNS = [
    column
    for column in Restaurant.__table__.columns
    if column.name in RestaurantResponse.model_fields or column.name == "photo_id"
]
