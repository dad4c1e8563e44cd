"""The lists that staff use to maintain the directory. They include archived restaurants."""

import math
from datetime import datetime, timedelta
from difflib import SequenceMatcher

from sqlalchemy import ColumnElement, and_, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.countries import Country
from dulang.core.pagination import RowPage, fetch_page
from dulang.restaurants.editing_schemas import DuplicateParameters, StaffRestaurantParameters
from dulang.restaurants.models import HalalType, Restaurant
from dulang.restaurants.search.tsquery import format_tsquery, get_indexed_terms, get_prefix_operand
from dulang.restaurants.text import get_all_query_terms, normalize_text, split_words

# 30 days, and the expiry date itself, through which a certificate is valid.
DUE_CERTIFICATE_PERIOD = timedelta(days=31)
# About 170 m.
DUPLICATE_RADIUS_DEGREES = 0.0015
MIN_NAME_SIMILARITY = 0.75
MAX_CANDIDATE_COUNT = 200
MAX_DUPLICATE_COUNT = 5


async def list_restaurants(
    session: AsyncSession, *, parameters: StaffRestaurantParameters, now: datetime
) -> RowPage[Restaurant]:
    filters = parameters.model_dump(
        include={"country", "is_partner", "is_archived"}, exclude_none=True
    )
    statement = select(Restaurant).filter_by(**filters)
    if words := split_words(parameters.q):
        countries = [parameters.country] if parameters.country else list(Country)
        statement = statement.where(_build_text_condition(words, countries))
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


def _build_text_condition(words: list[str], countries: list[Country]) -> ColumnElement[bool]:
    operands = [get_prefix_operand(term) for term in get_all_query_terms(words)]
    country_query = "|".join(format_tsquery(operands, country=country) for country in countries)
    return and_(
        # Redundant, but it rejects a row far faster when the planner scans in name order.
        Restaurant.search_terms.bool_op("@@")(cast(format_tsquery(operands), TSQUERY)),
        get_indexed_terms(Restaurant.search_terms).bool_op("@@")(cast(country_query, TSQUERY)),
    )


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
