from dulang.core.countries import Country
from dulang.restaurants.models import HalalType, Restaurant
from tests.fakes import START_TIME


async def create_restaurant(session, **overrides):
    """Store a Singapore restaurant. `overrides` are Restaurant attributes."""
    values = {
        "name": "Nasi Lemak Daun Pandan",
        "country": Country.SG,
        "lat": 1.3021,
        "lng": 103.8590,
        "timezone": "Asia/Singapore",
        "halal_type": HalalType.MUSLIM_FRIENDLY,
        "updated_at": START_TIME,
    }
    restaurant = Restaurant(**values | overrides)
    session.add(restaurant)
    await session.commit()
    return restaurant
