"""The statements that fetch a page of matches. docs/search.md explains when each one runs."""

from enum import IntEnum
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    and_,
    case,
    func,
    literal_column,
    select,
    true,
    tuple_,
)

from dulang.restaurants.models import Restaurant
from dulang.restaurants.schemas import RESPONSE_COLUMNS
from dulang.restaurants.search import filters
from dulang.restaurants.search.filters import (
    Condition,
    Conditions,
    bind_parameter,
    combine_as_row_filter,
)
from dulang.restaurants.search.models import NamePosting
from dulang.restaurants.search.tsquery import get_indexed_terms, match_terms

STATEMENT_CACHE_SIZE = 256
# The leading fields of every result row.
RESULT_FIELD_NAMES = ("score", "sort_name", *(column.name for column in RESPONSE_COLUMNS))


class Tier(IntEnum):
    """Where the query matched, best first."""

    EXACT_NAME = 0
    NAME_WORDS = 1
    NAME_PREFIXES = 2
    OTHER_FIELDS = 3


class Ordering(IntEnum):
    DISTANCE = 0
    RELEVANCE = 1
    # The relevance order of a search without text, in which all matches have one tier.
    NAME = 2


def get_rank(tier: Tier, *, is_certified: bool) -> int:
    """Return the first sort key of the relevance order: the tier, then a valid certificate."""
    return 2 * tier + (not is_certified)


def _inline(value: int) -> ColumnElement[int]:
    return literal_column(str(int(value)), Integer)


def _hide_limit(value: int) -> ColumnElement[int]:
    """The planner takes an unknown limit for a tenth of the rows, so it reads an index in order."""
    return select(_inline(value)).scalar_subquery()


TIER = case(
    (match_terms(Restaurant.name_terms, "exact_name"), _inline(Tier.EXACT_NAME)),
    (match_terms(Restaurant.name_terms, "name_words"), _inline(Tier.NAME_WORDS)),
    (match_terms(Restaurant.name_terms, "name_prefixes"), _inline(Tier.NAME_PREFIXES)),
    else_=_inline(Tier.OTHER_FIELDS),
)
IS_IN_TIER = bind_parameter("tier", Integer()) == TIER
# Selects the candidates of a tier from the GIN index.
HAS_TIER_TERMS = match_terms(get_indexed_terms(Restaurant.name_terms), "tier_terms")
_certificate_rank = case((filters.IS_CERTIFIED, _inline(0)), else_=_inline(1))

# Every order is (score, sort_name, id), where the score is a distance or a rank.
SCORES: dict[Ordering, ColumnElement[Any]] = {
    Ordering.DISTANCE: filters.DISTANCE,
    Ordering.RELEVANCE: _inline(2) * TIER + _certificate_rank,
    Ordering.NAME: _inline(2 * Tier.OTHER_FIELDS) + _certificate_rank,
}
LAST_SCORE = bind_parameter("last_score", Double())
LAST_NAME = bind_parameter("last_name", Text())
LAST_ID = bind_parameter("last_id", Uuid())
LAST_KEY = tuple_(LAST_SCORE, LAST_NAME, LAST_ID)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_sorting_statement(
    conditions: Conditions,
    index_conditions: Conditions,
    ordering: Ordering,
    limit: int,
    max_match_count: int | None,
) -> Select[Any]:
    """Count the matches and sort them, but stop counting above `max_match_count`.

    It then sorts none, unless they came from the position index and so are the nearest. With no
    restaurant to return, the result is one row that has only `match_count`.
    """
    lookup = select(SCORES[ordering].label("score"), Restaurant.sort_name, Restaurant.id).where(
        filters.combine_for_lookup(conditions, index_conditions)
    )
    is_nearest_first = filters.POSITION_CONDITIONS.issuperset(index_conditions)
    if max_match_count:
        if is_nearest_first:
            lookup = lookup.order_by(filters.DISTANCE)
        elif set(index_conditions) == set(filters.BASE_CONDITIONS):
            # Selects the name index. A table scan is slow for a country with few restaurants.
            lookup = lookup.order_by(Restaurant.sort_name)
        lookup = lookup.fetch(_hide_limit(max_match_count + 1), with_ties=is_nearest_first)
    matches = lookup.cte("matches")
    total = select(func.count().label("match_count")).select_from(matches).subquery()
    is_complete: Condition = true()
    if max_match_count and not is_nearest_first:
        is_complete = total.c.match_count <= _inline(max_match_count)
    page = (
        select(matches)
        .where(is_complete, tuple_(*matches.c) > LAST_KEY)
        .order_by(*matches.c)
        .limit(_inline(limit))
        .lateral()
    )
    return (
        _select_results(page.c.score)
        .add_columns(total.c.match_count)
        .select_from(
            total.outerjoin(page, true()).outerjoin(Restaurant, Restaurant.id == page.c.id)
        )
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def build_nearest_statement(conditions: Conditions, limit: int, max_scan_count: int) -> Select[Any]:
    """Read the position index outwards until `limit` rows match or `max_scan_count` are read."""
    is_after_cursor = tuple_(filters.DISTANCE, Restaurant.sort_name, Restaurant.id) > LAST_KEY
    is_match = combine_as_row_filter((*conditions, is_after_cursor))
    # The index orders by distance only, so ties are kept until the outer query has sorted them.
    scan = (
        _select_results(filters.DISTANCE)
        .add_columns(is_match.label("is_match"))
        .where(*(item for item in conditions if item in filters.POSITION_CONDITIONS))
        .order_by(filters.DISTANCE)
        .fetch(_hide_limit(max_scan_count), with_ties=True)
        .subquery()
    )
    nearest = (
        select(scan)
        .where(scan.c.is_match)
        .order_by(scan.c.score)
        .fetch(_inline(limit), with_ties=True)
        .subquery()
    )
    sort_key = (nearest.c.score, nearest.c.sort_name, nearest.c.id)
    return select(nearest).order_by(*sort_key).limit(_inline(limit))


@lru_cache(STATEMENT_CACHE_SIZE)
def build_name_scan_statement(
    conditions: Conditions, ordering: Ordering, is_certified: bool, limit: int
) -> Select[Any]:
    """Read the country's restaurants in name order until `limit` rows have the cursor's rank."""
    return (
        _select_results(SCORES[ordering])
        .where(
            filters.IS_IN_COUNTRY,
            tuple_(Restaurant.sort_name, Restaurant.id) > tuple_(LAST_NAME, LAST_ID),
            _match_certificate(Restaurant.certified_until, is_certified),
            combine_as_row_filter((*conditions, SCORES[ordering] == LAST_SCORE)),
        )
        .order_by(Restaurant.sort_name, Restaurant.id)
        .limit(_inline(limit))
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def build_posting_scan_statement(
    conditions: Conditions, is_certified: bool, limit: int
) -> Select[Any]:
    """Like the name scan, but read only the restaurants with a name term in a given range."""
    first_term = bind_parameter("first_term", Text())
    sort_key = (NamePosting.sort_name, NamePosting.restaurant_id)
    postings = (
        select(*sort_key)
        .distinct()
        .where(
            NamePosting.country == filters.COUNTRY,
            NamePosting.bucket == func.left(first_term, _inline(2)),
            NamePosting.term.between(first_term, bind_parameter("last_term", Text())),
            tuple_(*sort_key) > tuple_(LAST_NAME, LAST_ID),
            _match_certificate(NamePosting.certified_until, is_certified),
        )
        .order_by(*sort_key)
        .subquery()
    )
    score = SCORES[Ordering.RELEVANCE]
    return (
        _select_results(score)
        .join_from(postings, Restaurant, Restaurant.id == postings.c.restaurant_id)
        .where(combine_as_row_filter((*conditions, score == LAST_SCORE)))
        .order_by(*postings.c)
        .limit(_inline(limit))
    )


def _select_results(score: ColumnElement[Any]) -> Select[Any]:
    return select(score.label("score"), Restaurant.sort_name, *RESPONSE_COLUMNS)


def _match_certificate(certified_until: Any, is_certified: bool) -> ColumnElement[bool]:
    return and_(certified_until > filters.NOW if is_certified else certified_until <= filters.NOW)
