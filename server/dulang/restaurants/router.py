import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.countries import Country
from dulang.core.dependencies import CurrentTime, DatabaseSession, ReadConnection
from dulang.restaurants import service
from dulang.restaurants.schemas import RestaurantResponse
from dulang.restaurants.search import markers, results
from dulang.restaurants.search.schemas import (
    CuisineListResponse,
    FilterParameters,
    Location,
    MapParameters,
    MapResponse,
    MatchBoundsResponse,
    NearestCountryResponse,
    RestaurantPage,
    RestaurantSearchParameters,
)

public_router = APIRouter(tags=["restaurants"])


@public_router.get("/restaurants")
async def search_restaurants(
    parameters: Annotated[RestaurantSearchParameters, Query()],
    connection: ReadConnection,
    now: CurrentTime,
) -> RestaurantPage:
    """List the matches, nearest first if `lat` and `lng` are given, otherwise by relevance."""
    return await results.search_restaurants(connection, parameters=parameters, now=now)


@public_router.get("/restaurants/map")
async def get_map_markers(
    parameters: Annotated[MapParameters, Query()], connection: ReadConnection, now: CurrentTime
) -> MapResponse:
    """Represent every match in the viewport with fewer than 100 pins and clusters."""
    return await markers.get_markers(connection, parameters=parameters, now=now)


@public_router.get("/restaurants/bounds")
async def get_match_bounds(
    parameters: Annotated[FilterParameters, Query()], connection: ReadConnection, now: CurrentTime
) -> MatchBoundsResponse:
    """Return the rectangle that contains every match, for the map's initial viewport."""
    bounds = await markers.get_match_bounds(connection, parameters=parameters, now=now)
    return MatchBoundsResponse(bounds=bounds)


@public_router.get("/restaurants/cuisines")
async def list_cuisines(country: Country, connection: ReadConnection) -> CuisineListResponse:
    """List a country's cuisines, most frequent first."""
    return CuisineListResponse(items=await service.list_cuisines(connection, country=country))


@public_router.get("/restaurants/nearest-country")
async def find_nearest_country(
    location: Annotated[Location, Query()], connection: ReadConnection
) -> NearestCountryResponse:
    """Return the country of the nearest restaurant, or null if none is within 100 km."""
    country = await service.find_nearest_country(connection, location=location)
    return NearestCountryResponse(country=country)


@public_router.get("/restaurants/{restaurant_id}")
async def get_restaurant(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> RestaurantResponse:
    """Return a restaurant. One that has closed is returned too, with `isArchived`."""
    restaurant = await service.get_restaurant(session, restaurant_id=restaurant_id)
    return RestaurantResponse.from_restaurant(restaurant, now)
