from dulang.core.countries import Country
from dulang.restaurants.models import HalalType, Restaurant
from dulang.restaurants.storage import save_restaurant
from tests.fakes import START_TIME


def build_restaurant_values(**overrides):
    """Return the attributes of a Singapore restaurant."""
    return {
        "name": "Nasi Lemak Daun Pandan",
        "country": Country.SG,
        "lat": 1.3021,
        "lng": 103.8590,
        "timezone": "Asia/Singapore",
        "halal_type": HalalType.MUSLIM_FRIENDLY,
        "updated_at": START_TIME,
    } | overrides


async def create_restaurant(session, **overrides):
    """Store a Singapore restaurant. `overrides` are Restaurant attributes."""
    restaurant = Restaurant(**build_restaurant_values(**overrides))
    await save_restaurant(session, restaurant=restaurant)
    await session.commit()
    return restaurant
