import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dulang.core.countries import Country
from dulang.core.errors import NotFoundError
from dulang.restaurants.models import Restaurant
from dulang.restaurants.search import filters
from dulang.restaurants.search.geometry import convert_km_to_chord, get_unit_vector
from dulang.restaurants.search.models import CuisineCount
from dulang.restaurants.search.schemas import CuisineResponse, Location

MAX_CUISINE_COUNT = 100
MAX_COUNTRY_DISTANCE_KM = 100


async def get_restaurant(
    session: AsyncSession, *, restaurant_id: uuid.UUID, for_update: bool = False
) -> Restaurant:
    """Return the restaurant, also if it is archived. `for_update` locks and re-reads the row."""
    restaurant = await session.get(
        Restaurant,
        restaurant_id,
        # FOR NO KEY UPDATE does not block inserts that reference the restaurant.
        with_for_update={"key_share": True} if for_update else None,
        populate_existing=for_update,
    )
    if restaurant is None:
        raise NotFoundError(
            code="restaurant_not_found",
            message="We couldn't find this restaurant.",
            detail=f"no restaurant with id={restaurant_id}",
        )
    return restaurant


async def list_cuisines(connection: AsyncConnection, *, country: Country) -> list[CuisineResponse]:
    """Return the MAX_CUISINE_COUNT most frequent cuisines of `country`."""
    rows = await connection.execute(
        select(CuisineCount.cuisine, CuisineCount.restaurant_count)
        .where(CuisineCount.country == country)
        .order_by(CuisineCount.restaurant_count.desc(), CuisineCount.cuisine)
        .limit(MAX_CUISINE_COUNT)
    )
    return [CuisineResponse.model_validate(row) for row in rows]


async def find_nearest_country(
    connection: AsyncConnection, *, location: Location
) -> Country | None:
    """Return the country of the nearest restaurant within MAX_COUNTRY_DISTANCE_KM."""
    result = await connection.execute(
        select(Restaurant.country, filters.DISTANCE.label("chord"))
        .where(filters.IS_LISTED)
        .order_by(filters.DISTANCE)
        .limit(1),
        {"origin": get_unit_vector(location)},
    )
    nearest = result.first()
    if nearest is None or nearest.chord > convert_km_to_chord(MAX_COUNTRY_DISTANCE_KM):
        return None
    return Country(nearest.country)
