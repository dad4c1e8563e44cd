"""The statements that aggregate matches into grid cells, and that look up single pins."""

from functools import lru_cache
from typing import Any

from sqlalchemy import (
    Double,
    Integer,
    Select,
    Text,
    and_,
    bindparam,
    cast,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from dulang.restaurants.models import Restaurant
from dulang.restaurants.search import filters
from dulang.restaurants.search.filters import EAST, NORTH, SOUTH, WEST, Conditions, bind_parameter
from dulang.restaurants.search.models import MAP_CELL_SIZE, MapCell
from dulang.restaurants.search.schemas import Bounds
from dulang.restaurants.search.statements import STATEMENT_CACHE_SIZE

PIN_COLUMNS = (
    Restaurant.id,
    Restaurant.name,
    Restaurant.country,
    Restaurant.lat,
    Restaurant.lng,
    Restaurant.halal_type,
    Restaurant.cert_expires_at,
)
CELL_SIZE = bind_parameter("cell_size", Double())


@lru_cache(STATEMENT_CACHE_SIZE)
def build_grid_statement(conditions: Conditions, index_conditions: Conditions) -> Select[Any]:
    """Aggregate the matches into the fields of one Group for each grid cell."""
    lat, lng = Restaurant.lat, Restaurant.lng
    return (
        select(
            func.count(),
            func.avg(lat),
            func.avg(lng),
            func.min(lat),
            func.min(lng),
            func.max(lat),
            func.max(lng),
        )
        .where(filters.combine_for_lookup(conditions, index_conditions))
        .group_by(func.floor(lat / CELL_SIZE), func.floor(lng / CELL_SIZE))
    )


def _build_summary_statement() -> Select[*tuple[Any, ...]]:
    """Like the grid statement without filters, but add up the stored MapCell rows.

    Only a cell that the viewport's edge crosses is counted from its restaurants.
    """
    is_candidate = and_(
        MapCell.country == bind_parameter("country", Text()),
        MapCell.lat_index.between(
            cast(func.floor(SOUTH / MAP_CELL_SIZE), Integer),
            cast(func.floor(NORTH / MAP_CELL_SIZE), Integer),
        ),
        MapCell.east >= WEST,
        MapCell.west <= EAST,
    )
    is_inside = and_(
        MapCell.south >= SOUTH, MapCell.west >= WEST, MapCell.north <= NORTH, MapCell.east <= EAST
    )
    lat, lng = Restaurant.lat, Restaurant.lng
    visible_part = (
        select(func.count(), func.min(lat), func.min(lng), func.max(lat), func.max(lng))
        .where(
            *filters.BASE_CONDITIONS,
            lat.between(func.greatest(MapCell.south, SOUTH), func.least(MapCell.north, NORTH)),
            lng.between(func.greatest(MapCell.west, WEST), func.least(MapCell.east, EAST)),
        )
        .having(func.count() > 0)
        .lateral()
    )
    parts = union_all(
        select(
            MapCell.restaurant_count, MapCell.south, MapCell.west, MapCell.north, MapCell.east
        ).where(is_candidate, is_inside),
        select(visible_part)
        .join_from(MapCell, visible_part, true())
        .where(is_candidate, ~is_inside),
    ).subquery()
    count, south, west, north, east = parts.c
    return select(
        cast(func.sum(count), Integer),
        func.sum(count * (south + north), type_=Double) / func.sum(count * 2),
        func.sum(count * (west + east), type_=Double) / func.sum(count * 2),
        func.min(south),
        func.min(west),
        func.max(north),
        func.max(east),
    ).group_by(func.floor(south / CELL_SIZE), func.floor(west / CELL_SIZE))


SUMMARY_STATEMENT = _build_summary_statement()


@lru_cache(STATEMENT_CACHE_SIZE)
def build_pin_statement(conditions: Conditions) -> Select[Any]:
    """Look up the one match inside each of the given rectangles."""
    edges = [bindparam(f"{edge}_edges", type_=ARRAY(Double)) for edge in Bounds.model_fields]
    bounds = func.unnest(*edges).table_valued(*Bounds.model_fields).render_derived()
    pin = (
        select(*PIN_COLUMNS)
        .where(
            *filters.BASE_CONDITIONS,
            Restaurant.lat.between(bounds.c.south, bounds.c.north),
            Restaurant.lng.between(bounds.c.west, bounds.c.east),
            filters.combine_as_row_filter(conditions),
        )
        .limit(1)
        .lateral()
    )
    return select(pin).join_from(bounds, pin, true())
