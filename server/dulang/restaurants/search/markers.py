"""Represents every match in a viewport as a pin or as part of a cluster."""

from datetime import datetime
from functools import reduce

from sqlalchemy import Executable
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
    SUMMARY_STATEMENT,
    build_grid_statement,
    build_pin_statement,
)
from dulang.restaurants.search.models import MAP_CELL_SIZE
from dulang.restaurants.search.query import parse_query
from dulang.restaurants.search.schemas import (
    Bounds,
    FilterParameters,
    MapCluster,
    MapParameters,
    MapPin,
    MapResponse,
)

WORLD_CELL_SIZE = 256.0
WORLD_BOUNDS = {"south": -90, "west": -180, "north": 90, "east": 180}
UNFILTERED_CONDITIONS = {
    filters.BASE_CONDITIONS,
    (*filters.BASE_CONDITIONS, filters.IS_IN_LAT_RANGE, filters.IS_IN_LNG_RANGE),
}


async def get_markers(
    connection: AsyncConnection, *, parameters: MapParameters, now: datetime
) -> MapResponse:
    search_filters = await _build_filters(connection, parameters, now)
    spacing = get_marker_spacing(Bounds.model_validate(parameters))
    groups = await _fetch_groups(connection, search_filters, get_cell_size(spacing))
    markers = merge_overlapping_groups(groups, spacing)
    pin_groups = [marker for marker in markers if marker.restaurant_count == 1]
    return MapResponse(
        pins=await _fetch_pins(connection, search_filters, pin_groups, now) if pin_groups else [],
        clusters=[_build_cluster(marker) for marker in markers if marker.restaurant_count > 1],
    )


async def get_match_bounds(
    connection: AsyncConnection, *, parameters: FilterParameters, now: datetime
) -> Bounds | None:
    search_filters = await _build_filters(connection, parameters, now)
    groups = await _fetch_groups(connection, search_filters, WORLD_CELL_SIZE)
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
    connection: AsyncConnection, search_filters: list[SearchFilter], cell_size: float
) -> list[Group]:
    groups: list[Group] = []
    for search_filter in search_filters:
        statement: Executable = build_grid_statement(
            search_filter.conditions, search_filter.index_conditions
        )
        if cell_size >= MAP_CELL_SIZE and search_filter.conditions in UNFILTERED_CONDITIONS:
            statement = SUMMARY_STATEMENT
        rows = await connection.execute(
            statement, WORLD_BOUNDS | search_filter.values | {"cell_size": cell_size}
        )
        groups += map(Group._make, rows)
    return groups


async def _fetch_pins(
    connection: AsyncConnection,
    search_filters: list[SearchFilter],
    groups: list[Group],
    now: datetime,
) -> list[MapPin]:
    edges = {
        f"{edge}_edges": [getattr(group, edge) for group in groups] for edge in Bounds.model_fields
    }
    pins: list[MapPin] = []
    for search_filter in search_filters:
        statement = build_pin_statement(search_filter.conditions)
        for row in await connection.execute(statement, search_filter.values | edges):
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
