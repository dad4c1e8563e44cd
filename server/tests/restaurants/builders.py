from dulang.core.countries import Country
from dulang.restaurants.models import HalalType, Restaurant
from dulang.restaurants.storage import save_restaurant, upsert_restaurants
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


async def create_restaurants(session, *overrides):
    """Store one restaurant for each dictionary of attributes."""
    await upsert_restaurants(session, rows=[build_restaurant_values(**item) for item in overrides])
    await session.commit()


async def edit_restaurant(session, restaurant, **changes):
    for name, value in changes.items():
        setattr(restaurant, name, value)
    await save_restaurant(session, restaurant=restaurant)
    await session.commit()


def build_certificate(expiry=None):
    return {"halal_type": HalalType.CERTIFIED, "certifier": "MUIS", "cert_expiry": expiry}


async def search_names(client, **parameters):
    response = await client.get("/restaurants", params=parameters)
    assert response.status_code == 200, response.text
    return [item["name"] for item in response.json()["items"]]
