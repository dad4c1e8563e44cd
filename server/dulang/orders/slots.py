from datetime import datetime, timedelta

from dulang.restaurants.hours import is_open_at
from dulang.restaurants.models import Restaurant

SLOT_INTERVAL = timedelta(minutes=15)
MIN_LEAD_TIME = timedelta(minutes=20)
MAX_LEAD_TIME = timedelta(hours=3)


def list_pickup_slots(restaurant: Restaurant, now: datetime) -> list[datetime]:
    """Return the quarter-hours within the lead times, inclusive, at which it is open."""
    if not restaurant.accepts_pre_orders:
        return []
    slots = []
    slot = now.replace(minute=0, second=0, microsecond=0)
    while slot <= now + MAX_LEAD_TIME:
        if slot >= now + MIN_LEAD_TIME and is_open_at(restaurant.hours, restaurant.timezone, slot):
            slots.append(slot)
        slot += SLOT_INTERVAL
    return slots
