"""The lists that staff use to maintain the directory. They include archived restaurants."""

import math
from datetime import datetime, timedelta
from difflib import SequenceMatcher

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.countries import Country
from dulang.core.pagination import RowPage, fetch_page
from dulang.restaurants.editing_schemas import DuplicateParameters, StaffRestaurantParameters
from dulang.restaurants.models import HalalType, Restaurant
from dulang.restaurants.search.filters import HAS_COUNTRY_TERMS, HAS_TERMS
from dulang.restaurants.search.query import fetch_frequencies
from dulang.restaurants.search.tsquery import format_tsquery, get_prefix_operand
from dulang.restaurants.text import normalize_text, split_words

# 30 days, and the expiry date itself, through which a certificate is valid.
DUE_CERTIFICATE_PERIOD = timedelta(days=31)
# About 170 m.
DUPLICATE_RADIUS_DEGREES = 0.0015
MIN_NAME_SIMILARITY = 0.75
MAX_CANDIDATE_COUNT = 200
MAX_DUPLICATE_COUNT = 5
MIN_MATCH_COUNT_FOR_SCAN = 2000


async def list_restaurants(
    session: AsyncSession, *, parameters: StaffRestaurantParameters, now: datetime
) -> RowPage[Restaurant]:
    filters = parameters.model_dump(
        include={"country", "is_partner", "is_archived"}, exclude_none=True
    )
    statement = select(Restaurant).filter_by(**filters)
    if words := split_words(parameters.q):
        countries = [parameters.country] if parameters.country else list(Country)
        statement = await _filter_by_words(session, statement, words, countries)
    if parameters.certificates:
        statement = statement.where(_build_due_condition(now))
    return await fetch_page(
        session,
        statement,
        sort_columns=[
            Restaurant.cert_expires_at if parameters.certificates else Restaurant.sort_name,
            Restaurant.id,
        ],
        is_descending=False,
        parameters=parameters,
    )


async def count_due_certificates(session: AsyncSession, *, now: datetime) -> int:
    """Count the listed restaurants whose certificate has expired or expires within 30 days."""
    statement = select(func.count()).select_from(Restaurant).where(_build_due_condition(now))
    return (await session.execute(statement)).scalar_one()


async def _filter_by_words(
    session: AsyncSession, statement: Select[Restaurant], words: list[str], countries: list[Country]
) -> Select[Restaurant]:
    frequencies = await fetch_frequencies(await session.connection(), words, countries)
    operands = [get_prefix_operand(item.term) for item in frequencies]
    statement = statement.where(HAS_TERMS).params(search_terms=format_tsquery(operands))
    # Matches outside the names are spread over the name order, so a scan soon fills a page.
    other_field_count = frequencies[0].max_match_count - frequencies[0].name_prefix_sum
    if len(frequencies) == 1 and other_field_count >= MIN_MATCH_COUNT_FOR_SCAN:
        return statement
    country_terms = "|".join(format_tsquery(operands, country=country) for country in countries)
    return statement.where(HAS_COUNTRY_TERMS).params(country_terms=country_terms)


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    return and_(
        Restaurant.halal_type == HalalType.CERTIFIED,
        ~Restaurant.is_archived,
        Restaurant.cert_expires_at <= now + DUE_CERTIFICATE_PERIOD,
    )


async def list_likely_duplicates(
    session: AsyncSession, *, parameters: DuplicateParameters
) -> list[Restaurant]:
    """Return the nearby restaurants with a similar name, nearest first."""
    lat, lng = parameters.lat, parameters.lng
    lng_radius = DUPLICATE_RADIUS_DEGREES / math.cos(math.radians(lat))
    candidates = await session.scalars(
        select(Restaurant)
        .where(
            Restaurant.lat.between(lat - DUPLICATE_RADIUS_DEGREES, lat + DUPLICATE_RADIUS_DEGREES),
            Restaurant.lng.between(lng - lng_radius, lng + lng_radius),
            Restaurant.id.is_distinct_from(parameters.exclude_id),
        )
        .order_by(func.abs(Restaurant.lat - lat) + func.abs(Restaurant.lng - lng))
        .limit(MAX_CANDIDATE_COUNT)
    )
    name = normalize_text(parameters.name)
    return [
        candidate
        for candidate in candidates
        if _are_names_similar(name, normalize_text(candidate.name))
        or _are_names_similar(name, normalize_text(candidate.local_name or ""))
    ][:MAX_DUPLICATE_COUNT]


def _are_names_similar(name: str, other_name: str) -> bool:
    """Compare normalised names: one has all the other's words, or they differ by a few letters."""
    if not name or not other_name:
        return False
    words, other_words = set(name.split()), set(other_name.split())
    return (
        words <= other_words
        or other_words <= words
        or SequenceMatcher(a=name, b=other_name).ratio() >= MIN_NAME_SIMILARITY
    )
