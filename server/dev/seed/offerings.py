from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.context import AppContext
from dulang.offerings.models import Animal, ServiceOffering, ServiceType
from dulang.offerings.season import get_singapore_date

DESCRIPTIONS = {
    Animal.GOAT: "One goat, raised free-range.",
    Animal.SHEEP: "One sheep, raised free-range.",
    Animal.COW_SHARE: "One seventh of a cow, raised free-range.",
}
PRICES_IN_CENTS = {Animal.GOAT: 24_000, Animal.SHEEP: 26_000, Animal.COW_SHARE: 22_000}
# The first and last day of each season, relative to today. The cow's has not started.
QURBAN_SEASON_DAY_OFFSETS = {
    Animal.GOAT: (-14, 60),
    Animal.SHEEP: (-14, 60),
    Animal.COW_SHARE: (30, 60),
}


async def seed_offerings(session: AsyncSession, context: AppContext) -> None:
    today = get_singapore_date(context.clock.get_time())
    for service_type in ServiceType:
        for animal in Animal:
            offering = ServiceOffering(
                type=service_type,
                animal=animal,
                description=DESCRIPTIONS[animal],
                price_cents=PRICES_IN_CENTS[animal],
                active=True,
            )
            if service_type is ServiceType.QURBAN:
                start_offset, end_offset = QURBAN_SEASON_DAY_OFFSETS[animal]
                offering.season_start = today + timedelta(days=start_offset)
                offering.season_end = today + timedelta(days=end_offset)
            session.add(offering)
    await session.flush()
