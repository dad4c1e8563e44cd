"""Writes the directory as a CSV file that imports again unchanged."""

from collections.abc import Mapping
from typing import Any, TextIO

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.restaurants.hours import get_zone
from dulang.restaurants.import_rows import COLUMN_NAMES, get_stated_timezone
from dulang.restaurants.models import Restaurant
from dulang.restaurants.osm_hours import format_osm_hours
from dulang.tabular.writer import CellValue, CsvWriter

FETCH_ROW_COUNT = 2000


async def write_restaurants(session: AsyncSession, *, output: TextIO) -> None:
    """Leave out archived restaurants, which an import elsewhere would list as open."""
    writer = CsvWriter(output, COLUMN_NAMES)
    result = await session.stream(
        select(*(Restaurant.__table__.c[name] for name in COLUMN_NAMES))
        .where(~Restaurant.is_archived)
        .order_by(Restaurant.country, Restaurant.sort_name, Restaurant.id)
    )
    async for rows in result.mappings().partitions(FETCH_ROW_COUNT):
        writer.write_rows(_format_row(dict(row)) for row in rows)


def _format_row(values: Mapping[str, Any]) -> list[CellValue]:
    hours, verified_at = values["hours"], values["verified_at"]
    cells = {
        **values,
        "cuisines": "; ".join(values["cuisines"]),
        "hours": hours and format_osm_hours(hours),
        "timezone": get_stated_timezone(values),
        "verified_at": verified_at and verified_at.astimezone(get_zone(values["timezone"])).date(),
    }
    return [cells[name] for name in COLUMN_NAMES]
