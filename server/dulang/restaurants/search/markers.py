"""Represents every match in a viewport as a pin or as part of a cluster."""

from datetime import datetime
from functools import reduce
from itertools import chain

from sqlalchemy.ext.asyncio import AsyncConnection

from dulang.restaurants.certificates import get_halal_status
from dulang.restaurants.search import filters
from dulang.restaurants.search.clusters import (
    Group,
    get_cell_size,
    get_marker_spacing,
    merge_groups,
    merge_overlapping_groups,
)
from dulang.restaurants.search.filters import SearchFilter
from dulang.restaurants.search.map_statements import (
    TREE_TERM_STATEMENT,
    build_grid_statement,
    build_pin_statement,
    build_tree_statement,
)
from dulang.restaurants.search.models import ALL_RESTAURANTS_TERM
from dulang.restaurants.search.query import parse_query
from dulang.restaurants.search.schemas import (
    Bounds,
    FilterParameters,
    MapCluster,
    MapParameters,
    MapPin,
    MapResponse,
)
from dulang.restaurants.search.tsquery import format_tsquery

WORLD_CELL_SIZE = 256.0
WORLD_BOUNDS = {"south": -90, "west": -180, "north": 90, "east": 180}
TREE_CONDITIONS = {*filters.TEXT_CONDITIONS, filters.IS_IN_LAT_RANGE, filters.IS_IN_LNG_RANGE}


async def get_markers(
    connection: AsyncConnection, *, parameters: MapParameters, now: datetime
) -> MapResponse:
    search_filters = await _build_filters(connection, parameters, now)
    spacing = get_marker_spacing(Bounds.model_validate(parameters))
    cell_size = get_cell_size(spacing)
    country_groups = [await _fetch_groups(connection, item, cell_size) for item in search_filters]
    markers = merge_overlapping_groups(chain.from_iterable(country_groups), spacing)

    # Another country can have a clustered match at a pin's position.
    pin_markers = {marker for marker in markers if marker.restaurant_count == 1}
    pins: list[MapPin] = []
    for search_filter, groups in zip(search_filters, country_groups, strict=True):
        if pin_groups := [group for group in groups if group in pin_markers]:
            pins += await _fetch_pins(connection, search_filter, pin_groups, now)
    return MapResponse(
        pins=pins,
        clusters=[_build_cluster(marker) for marker in markers if marker.restaurant_count > 1],
    )


async def get_match_bounds(
    connection: AsyncConnection, *, parameters: FilterParameters, now: datetime
) -> Bounds | None:
    groups: list[Group] = []
    for search_filter in await _build_filters(connection, parameters, now):
        groups += await _fetch_groups(connection, search_filter, WORLD_CELL_SIZE)
    return Bounds.model_validate(reduce(merge_groups, groups)) if groups else None


async def _build_filters(
    connection: AsyncConnection, parameters: FilterParameters, now: datetime
) -> list[SearchFilter]:
    query = await parse_query(connection, text=parameters.q, countries=parameters.countries)
    return [
        filters.build_filter(parameters, query=query, country=country, now=now)
        for country in parameters.countries
    ]


async def _fetch_groups(
    connection: AsyncConnection, search_filter: SearchFilter, cell_size: float
) -> list[Group]:
    values = WORLD_BOUNDS | search_filter.values | {"cell_size": cell_size}
    if term := await _find_tree_term(connection, search_filter):
        remainder_terms = _format_remainder_terms(search_filter, term)
        statement = build_tree_statement(search_filter.conditions if remainder_terms else None)
        values |= {"tree_term": term, "country_terms": remainder_terms}
    else:
        statement = build_grid_statement(search_filter.conditions, search_filter.index_conditions)
    return list(map(Group._make, await connection.execute(statement, values)))


async def _find_tree_term(connection: AsyncConnection, search_filter: SearchFilter) -> str | None:
    """Return the most frequent term that has map cells and whose restaurants all match."""
    if len(search_filter.operands) > 1 or not TREE_CONDITIONS.issuperset(search_filter.conditions):
        return None
    if not search_filter.operands:
        return ALL_RESTAURANTS_TERM
    values = search_filter.values | {"terms": search_filter.operands[0]}
    return await connection.scalar(TREE_TERM_STATEMENT, values)


def _format_remainder_terms(search_filter: SearchFilter, tree_term: str) -> str | None:
    """Return a tsquery for the matches that lack `tree_term`, such as "nasir" beside "nasi"."""
    terms = [term for operand in search_filter.operands for term in operand if term != tree_term]
    country = search_filter.values["country"]
    return f"{format_tsquery([terms], country=country)}&!{country}{tree_term}" if terms else None


async def _fetch_pins(
    connection: AsyncConnection, search_filter: SearchFilter, groups: list[Group], now: datetime
) -> list[MapPin]:
    positions = {
        "pin_lats": [group.south for group in groups],
        "pin_lngs": [group.west for group in groups],
    }
    statement = build_pin_statement(search_filter.conditions)
    pins: list[MapPin] = []
    for row in await connection.execute(statement, search_filter.values | positions):
        halal_status = get_halal_status(row.halal_type, row.cert_expires_at, now)
        pins.append(MapPin(halal_status=halal_status, **row._asdict()))
    return pins


def _build_cluster(group: Group) -> MapCluster:
    return MapCluster(
        count=group.restaurant_count,
        lat=group.lat,
        lng=group.lng,
        bounds=Bounds.model_validate(group),
    )
