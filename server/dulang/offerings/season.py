"""The registration season: both dates are inclusive, in Singapore time."""

from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from dulang.offerings.models import ServiceOffering

SEASON_TIMEZONE = ZoneInfo("Asia/Singapore")


class SeasonState(StrEnum):
    UPCOMING = "upcoming"
    OPEN = "open"
    ENDED = "ended"


def get_singapore_date(instant: datetime) -> date:
    return instant.astimezone(SEASON_TIMEZONE).date()


def get_season_state(offering: ServiceOffering, now: datetime) -> SeasonState:
    today = get_singapore_date(now)
    if offering.season_start and today < offering.season_start:
        return SeasonState.UPCOMING
    if offering.season_end and today > offering.season_end:
        return SeasonState.ENDED
    return SeasonState.OPEN
