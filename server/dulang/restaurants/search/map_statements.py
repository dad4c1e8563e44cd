"""The statements that aggregate matches into grid cells, and that look up single pins."""

from functools import lru_cache
from typing import Any

from sqlalchemy import (
    CTE,
    CompoundSelect,
    Double,
    Integer,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from dulang.restaurants.models import Restaurant
from dulang.restaurants.search import filters
from dulang.restaurants.search.filters import (
    COUNTRY,
    EAST,
    NORTH,
    SOUTH,
    WEST,
    Conditions,
    bind_parameter,
)
from dulang.restaurants.search.models import ROOT_CELL_ID, MapCell, TermCount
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

# A part is a set of matches within one grid cell: its count, its two coordinate sums, its bounds.
Parts = Select[*tuple[Any, ...]]

TREE_TERM_STATEMENT = (
    select(TermCount.term)
    .where(
        TermCount.has_map_cells,
        TermCount.country == COUNTRY,
        TermCount.term == any_(bindparam("terms", type_=ARRAY(Text))),
    )
    .order_by(TermCount.restaurant_count.desc())
    .limit(1)
)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_grid_statement(conditions: Conditions, index_conditions: Conditions) -> Parts:
    """Read every match, and return the fields of one Group for each grid cell."""
    return _group_parts(union_all(_select_match_parts(conditions, index_conditions)))


@lru_cache(STATEMENT_CACHE_SIZE)
def build_tree_statement(remainder_conditions: Conditions | None) -> Parts:
    """Like the grid statement, but add up a term's MapCell rows instead of its restaurants.

    `remainder_conditions` select the matches that lack the term, if there can be any.
    """
    cells = _walk_tree()
    cell_parts = select(
        *cells.c["restaurant_count", "lat_sum", "lng_sum", "south", "west", "north", "east"]
    ).where(cells.c.is_part)

    points = (
        select(*map(func.unnest, cells.c["point_counts", "point_lats", "point_lngs"]))
        .where(~cells.c.is_part)
        .subquery()
    )
    count, lat, lng = points.c
    point_parts = select(count, count * lat, count * lng, *_label_bounds(lat, lng)).where(
        lat.between(SOUTH, NORTH), lng.between(WEST, EAST)
    )

    parts: list[Parts] = [cell_parts, point_parts]
    if remainder_conditions:
        parts.append(_select_match_parts(remainder_conditions, (filters.HAS_COUNTRY_TERMS,)))
    return _group_parts(union_all(*parts))


@lru_cache(STATEMENT_CACHE_SIZE)
def build_pin_statement(conditions: Conditions) -> Select[Any]:
    """Look up the one match at each of the given positions."""
    coordinates = [bindparam(name, type_=ARRAY(Double)) for name in ("pin_lats", "pin_lngs")]
    positions = func.unnest(*coordinates).table_valued("lat", "lng").render_derived()
    pin = (
        select(*PIN_COLUMNS)
        .where(
            Restaurant.lat == positions.c.lat,
            Restaurant.lng == positions.c.lng,
            filters.combine_as_row_filter(conditions),
        )
        .limit(1)
        .lateral()
    )
    return select(pin).join_from(positions, pin, true())


def _select_match_parts(conditions: Conditions, index_conditions: Conditions) -> Parts:
    lat, lng = Restaurant.lat, Restaurant.lng
    count = literal_column("1", Integer).label("count")
    return select(count, lat, lng, *_label_bounds(lat, lng)).where(
        filters.combine_for_lookup(conditions, index_conditions)
    )


def _label_bounds(lat: Any, lng: Any) -> list[Any]:
    return [lat.label("south"), lng.label("west"), lat.label("north"), lng.label("east")]


def _walk_tree() -> CTE:
    """Descend into the visible cells that the viewport's edge or a grid line divides."""
    is_part = and_(
        MapCell.south >= SOUTH,
        MapCell.west >= WEST,
        MapCell.north <= NORTH,
        MapCell.east <= EAST,
        func.floor(MapCell.south / CELL_SIZE) == func.floor(MapCell.north / CELL_SIZE),
        func.floor(MapCell.west / CELL_SIZE) == func.floor(MapCell.east / CELL_SIZE),
    )
    visible_cells = select(MapCell, is_part.label("is_part")).where(
        MapCell.country == COUNTRY,
        MapCell.term == bind_parameter("tree_term", Text()),
        MapCell.north >= SOUTH,
        MapCell.east >= WEST,
        MapCell.south <= NORTH,
        MapCell.west <= EAST,
    )
    top_cells = visible_cells.where(MapCell.parent_id == literal_column(str(ROOT_CELL_ID)))
    cells = top_cells.cte("cells", recursive=True)
    # OFFSET 0 keeps this an index lookup for each parent.
    children = (
        visible_cells.where(MapCell.parent_id == cells.c.id)
        .correlate(cells)
        .offset(literal_column("0"))
        .lateral()
    )
    is_divided_branch = and_(~cells.c.is_part, cells.c.point_counts.is_(None))
    return cells.union_all(
        select(children).join_from(cells, children, true()).where(is_divided_branch)
    )


def _group_parts(parts: CompoundSelect[*tuple[Any, ...]]) -> Parts:
    count, lat_sum, lng_sum, south, west, north, east = parts.subquery().c
    return select(
        cast(func.sum(count), Integer),
        func.sum(lat_sum, type_=Double) / func.sum(count),
        func.sum(lng_sum, type_=Double) / func.sum(count),
        func.min(south),
        func.min(west),
        func.max(north),
        func.max(east),
    ).group_by(func.floor(south / CELL_SIZE), func.floor(west / CELL_SIZE))
