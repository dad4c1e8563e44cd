from dulang.offerings.models import Animal, ServiceOffering, ServiceType


async def create_offering(session, **overrides):
    values = {
        "type": ServiceType.AQIQAH,
        "animal": Animal.GOAT,
        "description": "One goat.",
        "price_cents": 24_000,
        "active": True,
    }
    offering = ServiceOffering(**values | overrides)
    session.add(offering)
    await session.commit()
    return offering


def build_offering_body(**overrides):
    return {
        "type": "aqiqah",
        "animal": "goat",
        "description": "One goat.",
        "priceCents": 24_000,
        "seasonStart": None,
        "seasonEnd": None,
        "active": True,
    } | overrides
