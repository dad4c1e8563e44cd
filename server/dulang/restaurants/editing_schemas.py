"""Requests and responses of the staff and partner routes."""

import uuid
from typing import Literal

from pydantic import ConfigDict, Field

from dulang.core.countries import Country
from dulang.core.pagination import PageParameters
from dulang.core.schemas import RequestModel, ResponseModel, Version
from dulang.restaurants.fields import OpeningHours, RestaurantCreation
from dulang.restaurants.schemas import RestaurantResponse


class RestaurantUpdate(RestaurantCreation):
    version: Version


class StaffRestaurantResponse(RestaurantResponse):
    source_id: str | None
    version: int


class StaffRestaurantParameters(PageParameters):
    q: str = Field(default="", max_length=200, description="Words of the name, cuisine or address.")
    country: Country | None = None
    is_partner: bool | None = None
    is_archived: bool | None = None
    certificates: Literal["due"] | None = Field(
        default=None,
        description="`due`: expired or expiring within 30 days and not archived, earliest first.",
    )


class DuplicateParameters(RequestModel):
    name: str = Field(max_length=200)
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    exclude_id: uuid.UUID | None = Field(default=None, description="The restaurant being edited.")


class TimezoneResponse(ResponseModel):
    timezone: str
    region: str
    utc_offset_minutes: int


class PartnerRequestModel(RequestModel):
    # A partner who sends a Halal field gets an error, not a success that ignored it.
    model_config = ConfigDict(extra="forbid")


class AcceptingOrdersUpdate(PartnerRequestModel):
    accepting_orders: bool


class HoursUpdate(PartnerRequestModel):
    hours: OpeningHours
