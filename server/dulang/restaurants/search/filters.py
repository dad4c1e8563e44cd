"""The search filters as SQL conditions.

Conditions are constants with named parameters, so a statement is built once for each combination
of filters and then reused.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Text,
    and_,
    bindparam,
    cast,
    false,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from dulang.core.countries import Country
from dulang.restaurants.hours import MINUTES_PER_DAY, MINUTES_PER_WEEK
from dulang.restaurants.models import HalalType, Restaurant
from dulang.restaurants.search.geometry import convert_km_to_chord, get_unit_vector
from dulang.restaurants.search.query import TextQuery
from dulang.restaurants.search.schemas import FilterParameters
from dulang.restaurants.search.tsquery import (
    Operand,
    format_tsquery,
    get_indexed_terms,
    has_only_whole_terms,
    match_terms,
)
from dulang.restaurants.text import get_cuisine_term

Condition = ColumnElement[bool]
Conditions = tuple[Condition, ...]

# 1970-01-01 was a Thursday.
EPOCH_MINUTE_OF_WEEK = 3 * MINUTES_PER_DAY
UNMATCHABLE_TERM = "?"
# About 5 km. An area this small holds fewer restaurants than a frequent word matches.
MAX_SMALL_AREA_DEGREES = 0.05


def bind_parameter(name: str, type_: TypeEngine[Any]) -> ColumnElement[Any]:
    """Bind a value inside a subquery, which hides it from the planner.

    The statement's structure then decides the index, whatever the statistics of the value are,
    and PostgreSQL can reuse one plan.
    """
    return select(bindparam(name, type_=type_)).scalar_subquery()


def combine_as_row_filter(conditions: Conditions) -> Condition:
    """Combine `conditions` into one that is checked on each row and never chooses an index."""
    return func.coalesce(and_(true(), *conditions), false())


def _select_partition_key(halal_type: HalalType | ColumnElement[str]) -> ColumnElement[Any]:
    key = func.get_partition_key(bindparam("country", type_=Text), halal_type)
    return select(key).scalar_subquery()


COUNTRY = bind_parameter("country", Text())
NOW = bind_parameter("now", DateTime(timezone=True))
SOUTH, WEST, NORTH, EAST = (
    bind_parameter(name, Double()) for name in ("south", "west", "north", "east")
)
_origin = select(func.cube(bindparam("origin", type_=ARRAY(Double)))).scalar_subquery()
_max_chord = bind_parameter("max_chord", Double())
DISTANCE = Restaurant.position.op("<->", return_type=Double)(_origin)

_local_seconds = func.date_part(literal_column("'epoch'"), func.timezone(Restaurant.timezone, NOW))
_local_minutes = cast(func.floor(_local_seconds), BigInteger) // 60
_minute_of_week = cast((_local_minutes + EPOCH_MINUTE_OF_WEEK) % MINUTES_PER_WEEK, Integer)

IS_LISTED = ~Restaurant.is_archived
IS_IN_COUNTRY = Restaurant.country == COUNTRY
HAS_TERMS = match_terms(Restaurant.search_terms, "search_terms")
IS_CERTIFIED = Restaurant.certified_until > NOW
IS_MUSLIM_FRIENDLY = Restaurant.halal_type == HalalType.MUSLIM_FRIENDLY
IS_OPEN = Restaurant.open_minutes.bool_op("@>")(_minute_of_week)
ACCEPTS_PRE_ORDERS = Restaurant.accepts_pre_orders.expression
IS_IN_RADIUS = _max_chord >= DISTANCE
IS_IN_LAT_RANGE = Restaurant.lat.between(SOUTH, NORTH)
IS_IN_LNG_RANGE = Restaurant.lng.between(WEST, EAST)
IS_IN_WRAPPED_LNG_RANGE = or_(Restaurant.lng >= WEST, Restaurant.lng <= EAST)

# This follows from IS_IN_COUNTRY and HAS_TERMS, in the form that the GIN index can check.
HAS_COUNTRY_TERMS = match_terms(get_indexed_terms(Restaurant.search_terms), "country_terms")
# These follow from the others, in the form that the position index can check.
_partition_key = func.get_partition_key(Restaurant.country, Restaurant.halal_type)
IS_IN_TYPE_PARTITION = _partition_key == _select_partition_key(bindparam("halal_type", type_=Text))
IS_IN_COUNTRY_PARTITIONS = _partition_key.between(
    _select_partition_key(HalalType.CERTIFIED), _select_partition_key(HalalType.MUSLIM_FRIENDLY)
)
HAS_WHOLE_TERMS = match_terms(func.strip(Restaurant.search_terms), "whole_terms")
IS_IN_RADIUS_CUBE = Restaurant.position.bool_op("<@")(
    select(func.cube_enlarge(_origin, _max_chord, literal_column("3"))).scalar_subquery()
)

BASE_CONDITIONS: Conditions = (IS_LISTED, IS_IN_COUNTRY)
TEXT_CONDITIONS = {*BASE_CONDITIONS, HAS_TERMS, IS_IN_COUNTRY_PARTITIONS, HAS_WHOLE_TERMS}
POSITION_CONDITIONS = {
    IS_LISTED,
    IS_IN_TYPE_PARTITION,
    IS_IN_COUNTRY_PARTITIONS,
    HAS_WHOLE_TERMS,
    IS_IN_RADIUS_CUBE,
}


@dataclass(frozen=True)
class SearchFilter:
    """The filters of one search in one country."""

    conditions: Conditions
    # They follow from `conditions`, and choose the index from which all matches are read.
    index_conditions: Conditions
    operands: list[Operand]
    values: dict[str, Any]


def build_filter(
    parameters: FilterParameters, *, query: TextQuery, country: Country, now: datetime
) -> SearchFilter:
    conditions = list(BASE_CONDITIONS)
    halal_type = parameters.halal_type
    values: dict[str, Any] = {"country": country, "halal_type": halal_type, "now": now}
    operands = _get_operands(parameters, query)
    whole_operands = list(filter(has_only_whole_terms, operands))

    index_conditions = BASE_CONDITIONS
    if location := parameters.location:
        conditions.append(IS_IN_TYPE_PARTITION if halal_type else IS_IN_COUNTRY_PARTITIONS)
        values["origin"] = get_unit_vector(location)
        if whole_operands:
            conditions.append(HAS_WHOLE_TERMS)
            values["whole_terms"] = format_tsquery(whole_operands)
        if parameters.radius:
            conditions.append(IS_IN_RADIUS_CUBE)
            values["max_chord"] = convert_km_to_chord(parameters.radius)
        index_conditions = tuple(item for item in conditions if item in POSITION_CONDITIONS)
    is_index_selective = location is not None and whole_operands == operands

    if viewport := parameters.viewport:
        is_wrapped = viewport.west > viewport.east
        ranges = (IS_IN_LAT_RANGE, IS_IN_WRAPPED_LNG_RANGE if is_wrapped else IS_IN_LNG_RANGE)
        conditions += ranges
        values |= viewport.model_dump()
        index_conditions = BASE_CONDITIONS + ranges
        is_index_selective = viewport.north - viewport.south <= MAX_SMALL_AREA_DEGREES
    if operands:
        conditions.append(HAS_TERMS)
        values["search_terms"] = format_tsquery(operands)
        values["country_terms"] = format_tsquery(operands, country=country)
        if query.is_rare or not is_index_selective:
            index_conditions = (HAS_COUNTRY_TERMS,)
    if parameters.accepts_pre_orders:
        conditions.append(ACCEPTS_PRE_ORDERS)
        index_conditions = (IS_IN_COUNTRY, ACCEPTS_PRE_ORDERS)
    if halal_type:
        is_certified = halal_type is HalalType.CERTIFIED
        conditions.append(IS_CERTIFIED if is_certified else IS_MUSLIM_FRIENDLY)
    if parameters.radius:
        conditions.append(IS_IN_RADIUS)
    if parameters.open_now:
        conditions.append(IS_OPEN)
    return SearchFilter(tuple(conditions), index_conditions, operands, values)


def combine_for_lookup(conditions: Conditions, index_conditions: Conditions) -> Condition:
    """Combine `conditions` so that only `index_conditions` can use an index."""
    row_conditions = tuple(item for item in conditions if item not in set(index_conditions))
    return and_(*index_conditions, combine_as_row_filter(row_conditions))


def _get_operands(parameters: FilterParameters, query: TextQuery) -> list[Operand]:
    operands = (query.get_operands() or [[UNMATCHABLE_TERM]]) if parameters.q else []
    return [*operands, [get_cuisine_term(parameters.cuisine)]] if parameters.cuisine else operands
