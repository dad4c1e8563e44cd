import uuid
from typing import Annotated, Self

from pydantic import Field, model_validator

from dulang.core.countries import Country
from dulang.core.pagination import Page, PageParameters
from dulang.core.schemas import RequestModel, ResponseModel
from dulang.restaurants.certificates import HalalStatus
from dulang.restaurants.models import HalalType
from dulang.restaurants.schemas import RestaurantResponse

MAX_QUERY_LENGTH = 100
MAX_RADIUS_KM = 20_000

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Bounds(ResponseModel):
    """A rectangle in WGS-84 degrees. `west` exceeds `east` if it crosses the antimeridian."""

    south: float
    west: float
    north: float
    east: float


class Location(RequestModel):
    lat: Latitude
    lng: Longitude


class FilterParameters(RequestModel):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    country: Country | None = None
    halal_type: HalalType | None = Field(
        default=None, description="An expired certificate matches neither value."
    )
    cuisine: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    open_now: bool = False
    accepts_pre_orders: bool = False
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius: float | None = Field(default=None, gt=0, le=MAX_RADIUS_KM, description="In km.")
    south: Latitude | None = None
    west: Longitude | None = None
    north: Latitude | None = None
    east: Longitude | None = None

    @model_validator(mode="after")
    def check_location(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if self.radius is not None and self.lat is None:
            raise ValueError("radius requires lat and lng")
        return self

    @model_validator(mode="after")
    def check_viewport(self) -> Self:
        if [self.south, self.west, self.north, self.east].count(None) not in (0, 4):
            raise ValueError("south, west, north and east must be given together")
        if self.south is not None and self.north is not None and self.south > self.north:
            raise ValueError("south must not exceed north")
        return self

    @property
    def countries(self) -> list[Country]:
        return [self.country] if self.country else list(Country)

    @property
    def location(self) -> Location | None:
        if self.lat is None or self.lng is None:
            return None
        return Location(lat=self.lat, lng=self.lng)

    @property
    def viewport(self) -> Bounds | None:
        return None if self.south is None else Bounds.model_validate(self)


class RestaurantSearchParameters(FilterParameters, PageParameters):
    pass


class MapParameters(FilterParameters):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude


class RestaurantPage(Page[RestaurantResponse]):
    total_count: int = Field(description="The number of matches on all pages.")
    is_total_count_capped: bool = Field(description="There are more matches than `totalCount`.")
    corrected_query: str | None = Field(description="The text searched, if `q` had a typo.")


class MapPin(ResponseModel):
    id: uuid.UUID
    name: str
    country: Country
    halal_status: HalalStatus
    lat: float
    lng: float


class MapCluster(ResponseModel):
    """Two or more restaurants. To list them, pass `bounds` to GET /restaurants."""

    count: int
    lat: float
    lng: float
    bounds: Bounds


class MapResponse(ResponseModel):
    pins: list[MapPin]
    clusters: list[MapCluster]


class MatchBoundsResponse(ResponseModel):
    bounds: Bounds | None = Field(description="Null if nothing matches.")


class CuisineResponse(ResponseModel):
    cuisine: str
    restaurant_count: int


class CuisineListResponse(ResponseModel):
    items: list[CuisineResponse]


class NearestCountryResponse(ResponseModel):
    country: Country | None
