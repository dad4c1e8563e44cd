"""Fetches one page of restaurants, in distance or relevance order."""

import uuid
from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncConnection

from dulang.core.pagination import decode_cursor, encode_cursor
from dulang.restaurants.models import HalalType
from dulang.restaurants.schemas import RestaurantResponse
from dulang.restaurants.search import statements
from dulang.restaurants.search.filters import TEXT_CONDITIONS, SearchFilter, build_filter
from dulang.restaurants.search.geometry import convert_chord_to_km
from dulang.restaurants.search.query import TextQuery, parse_query
from dulang.restaurants.search.schemas import RestaurantPage, RestaurantSearchParameters
from dulang.restaurants.search.statements import Ordering, Tier, get_rank
from dulang.restaurants.search.tiers import (
    TermRange,
    TierPlan,
    get_tier_values,
    iterate_tier_plans,
)
from dulang.restaurants.search.tsquery import format_tsquery

MAX_COUNT = 200
# Beyond this many of the nearest candidates, the matches are probably in another area.
MAX_NEAREST_SCAN_COUNT = 2000

ResultRow = Row[*tuple[Any, ...]]


class SortKey(NamedTuple):
    last_score: float
    last_name: str = ""
    last_id: uuid.UUID = uuid.UUID(int=0)


FIRST_KEY = SortKey(-1)
# A cursor is a SortKey, and whether its page found more than MAX_COUNT matches.
CURSOR_TYPES = (float, str, uuid.UUID, bool)


async def search_restaurants(
    connection: AsyncConnection, *, parameters: RestaurantSearchParameters, now: datetime
) -> RestaurantPage:
    last_key, was_capped = FIRST_KEY, False
    if parameters.cursor:
        *key_values, was_capped = decode_cursor(parameters.cursor, CURSOR_TYPES)
        last_key = SortKey(*key_values)
    query = await parse_query(connection, text=parameters.q, countries=parameters.countries)

    rows: list[ResultRow] = []
    total_count = 0
    for country in parameters.countries:
        search_filter = build_filter(parameters, query=query, country=country, now=now)
        search = _CountrySearch(connection, parameters, query, search_filter, last_key)
        country_rows, match_count = await search.fetch_rows(was_capped=was_capped)
        rows += country_rows
        total_count += match_count

    rows.sort(key=_get_sort_key)
    page_rows = rows[: parameters.limit]
    is_capped = total_count > MAX_COUNT
    next_cursor = None
    if len(rows) > parameters.limit:
        next_cursor = encode_cursor((*_get_sort_key(page_rows[-1]), is_capped))
    return RestaurantPage(
        items=[_build_item(row, parameters, now) for row in page_rows],
        next_cursor=next_cursor,
        total_count=min(total_count, MAX_COUNT),
        is_total_count_capped=is_capped,
        corrected_query=query.format_correction(),
    )


class _CountrySearch:
    """Sorts the matches if they are few, and otherwise reads an index that is already sorted."""

    def __init__(
        self,
        connection: AsyncConnection,
        parameters: RestaurantSearchParameters,
        query: TextQuery,
        search_filter: SearchFilter,
        last_key: SortKey,
    ) -> None:
        self._connection = connection
        self._query = query
        self._conditions = search_filter.conditions
        self._index_conditions = search_filter.index_conditions
        self._values = search_filter.values | get_tier_values(query.words) | last_key._asdict()
        self._last_key = last_key
        self._parameters = parameters
        self._sorted_tiers: dict[Tier, tuple[list[ResultRow], int]] = {}
        # One extra row shows whether there is a next page.
        self._limit = parameters.limit + 1
        self._ordering = Ordering.RELEVANCE if query.words else Ordering.NAME
        if parameters.lat is not None:
            self._ordering = Ordering.DISTANCE

    async def fetch_rows(self, *, was_capped: bool) -> tuple[list[ResultRow], int]:
        """Return the rows after the cursor, and a match count that is exact up to MAX_COUNT."""
        if self._query.is_rare:
            return await self._sort_matches()
        if self._parameters.country is None or not (was_capped or await self._is_text_frequent()):
            rows, match_count = await self._sort_matches(MAX_COUNT)
            if match_count <= MAX_COUNT or len(rows) == self._limit:
                return rows, match_count
        if self._ordering is Ordering.DISTANCE:
            return await self._scan_nearest(), MAX_COUNT + 1
        return await self._fetch_tiers(), MAX_COUNT + 1

    async def _is_text_frequent(self) -> bool:
        """Whether the stored frequency, or a tier that the page needs, exceeds MAX_COUNT."""
        if self._parameters.cuisine or not TEXT_CONDITIONS.issuperset(self._conditions):
            return False
        if len(self._query.frequencies) == 1:
            return self._query.frequencies[0].min_match_count > MAX_COUNT
        if self._ordering is Ordering.RELEVANCE:
            for plan in iterate_tier_plans(self._query):
                if plan.tier is Tier.NAME_WORDS:
                    _, match_count = await self._sort_tier(plan)
                    return match_count > MAX_COUNT
        return False

    async def _sort_matches(
        self, max_match_count: int | None = None
    ) -> tuple[list[ResultRow], int]:
        statement = statements.build_sorting_statement(
            self._conditions, self._index_conditions, self._ordering, self._limit, max_match_count
        )
        return _split_match_count(await self._connection.execute(statement, self._values))

    async def _scan_nearest(self) -> list[ResultRow]:
        statement = statements.build_nearest_statement(
            self._conditions, self._limit, MAX_NEAREST_SCAN_COUNT
        )
        rows = list(await self._connection.execute(statement, self._values))
        if len(rows) < self._limit:
            rows, _ = await self._sort_matches()
        return rows

    async def _fetch_tiers(self) -> list[ResultRow]:
        rows: list[ResultRow] = []
        for plan in iterate_tier_plans(self._query):
            is_after_cursor = get_rank(plan.tier, is_certified=False) >= self._last_key.last_score
            if is_after_cursor and len(rows) < self._limit:
                rows += await self._fetch_tier(plan, row_count=self._limit - len(rows))
        return rows

    async def _fetch_tier(self, plan: TierPlan, *, row_count: int) -> list[ResultRow]:
        """Return the tier's first `row_count` or more rows after the cursor."""
        if plan.can_be_small:
            rows, match_count = await self._sort_tier(plan)
            if plan.max_sort_count is None or match_count <= plan.max_sort_count:
                return rows
        rows = []
        for is_certified in self._get_certificate_states():
            rank = get_rank(plan.tier, is_certified=is_certified)
            if rank >= self._last_key.last_score and len(rows) < row_count:
                rows += await self._scan_rank(rank, plan.term_range, is_certified)
        return rows

    async def _sort_tier(self, plan: TierPlan) -> tuple[list[ResultRow], int]:
        if plan.tier in self._sorted_tiers:
            return self._sorted_tiers[plan.tier]
        statement = statements.build_sorting_statement(
            (*self._conditions, statements.IS_IN_TIER),
            (statements.HAS_TIER_TERMS,),
            self._ordering,
            self._limit,
            plan.max_sort_count,
        )
        tier_terms = format_tsquery(plan.name_operands, country=self._values["country"])
        values = self._values | {"tier": plan.tier, "tier_terms": tier_terms}
        result = _split_match_count(await self._connection.execute(statement, values))
        self._sorted_tiers[plan.tier] = result
        return result

    async def _scan_rank(
        self, rank: int, term_range: TermRange | None, is_certified: bool
    ) -> list[ResultRow]:
        values = self._values | max(self._last_key, SortKey(rank))._asdict()
        if term_range:
            values["first_term"], values["last_term"] = term_range
            statement = statements.build_posting_scan_statement(
                self._conditions, is_certified, self._limit
            )
        else:
            statement = statements.build_name_scan_statement(
                self._conditions, self._ordering, is_certified, self._limit
            )
        return list(await self._connection.execute(statement, values))

    def _get_certificate_states(self) -> list[bool]:
        halal_type = self._parameters.halal_type
        return [halal_type is HalalType.CERTIFIED] if halal_type else [True, False]


def _split_match_count(result: Iterable[ResultRow]) -> tuple[list[ResultRow], int]:
    rows = list(result)
    return [row for row in rows if row.id is not None], rows[0].match_count


def _get_sort_key(row: ResultRow) -> SortKey:
    return SortKey(row.score, row.sort_name, row.id)


def _build_item(
    row: ResultRow, parameters: RestaurantSearchParameters, now: datetime
) -> RestaurantResponse:
    columns = dict(zip(statements.RESULT_FIELD_NAMES, row, strict=False))
    if parameters.lat is not None:
        columns["distance_km"] = round(convert_chord_to_km(row.score), 3)
    return RestaurantResponse.from_columns(columns, now)
