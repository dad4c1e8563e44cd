"""Weekly opening hours, in the restaurant's time zone.

Opening is inclusive and closing exclusive. A closing time at or before the opening time is on
the next day, so ["00:00", "00:00"] is the whole day. A day without intervals is closed.
"""

from collections.abc import Iterator
from datetime import datetime
from functools import cache, lru_cache
from typing import Annotated, Literal, get_args
from zoneinfo import ZoneInfo

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
MAX_DAILY_INTERVAL_COUNT = 6

Weekday = Literal["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
WEEKDAYS: tuple[Weekday, ...] = get_args(Weekday)

MinuteRange = tuple[int, int]

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
OpeningInterval = Annotated[list[ClockTime], Field(min_length=2, max_length=2)]
DailyHours = Annotated[
    list[OpeningInterval], Field(default_factory=list, max_length=MAX_DAILY_INTERVAL_COUNT)
]


@with_config(ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True))
class WeeklyHours(TypedDict):
    """The [opening, closing] times of each day. An omitted day is closed."""

    mon: DailyHours
    tue: DailyHours
    wed: DailyHours
    thu: DailyHours
    fri: DailyHours
    sat: DailyHours
    sun: DailyHours


@cache
def get_zone(timezone: str) -> ZoneInfo:
    """Keep every zone. ZoneInfo itself keeps eight, and reads the others from disk again."""
    return ZoneInfo(timezone)


def is_open_at(hours: WeeklyHours | None, timezone: str, instant: datetime) -> bool:
    """Return whether the restaurant is open at `instant`. Unknown hours count as closed."""
    local_time = instant.astimezone(get_zone(timezone))
    minute = local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
    return any(start <= minute < end for start, end in iterate_open_minutes(hours))


def iterate_open_minutes(hours: WeeklyHours | None) -> Iterator[MinuteRange]:
    """Yield the half-open ranges of `hours`, in minutes since Monday 00:00."""
    if hours is None:
        return
    for day_index, weekday in enumerate(WEEKDAYS):
        for opening_time, closing_time in hours.get(weekday, ()):
            yield from _convert_interval(day_index, opening_time, closing_time)


def get_utc_offset_minutes(timezone: str, instant: datetime) -> int:
    offset = instant.astimezone(get_zone(timezone)).utcoffset()
    assert offset is not None
    return int(offset.total_seconds()) // 60


@lru_cache(maxsize=4096)
def _convert_interval(
    day_index: int, opening_time: str, closing_time: str
) -> tuple[MinuteRange, ...]:
    """Return one range, or two when the interval runs from Sunday into Monday."""
    start = day_index * MINUTES_PER_DAY + _parse_minutes(opening_time)
    end = day_index * MINUTES_PER_DAY + _parse_minutes(closing_time)
    if end <= start:
        end += MINUTES_PER_DAY
    if end > MINUTES_PER_WEEK:
        return (start, MINUTES_PER_WEEK), (0, end - MINUTES_PER_WEEK)
    return ((start, end),)


def _parse_minutes(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])
