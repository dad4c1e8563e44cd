"""The only way to write restaurants: it keeps the derived columns consistent with the others.

Triggers carry each change on to the tables of dulang.restaurants.search.models.
"""

import uuid
from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from sqlalchemy import Text, cast, literal
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.bulk import build_bulk_insert
from dulang.restaurants.certificates import get_expiry_instant
from dulang.restaurants.hours import iterate_open_minutes
from dulang.restaurants.models import Restaurant
from dulang.restaurants.text import (
    get_cuisine_term,
    get_exact_name_term,
    get_index_terms,
    split_words,
)

BATCH_SIZE = 4000
# Keeps an index entry below PostgreSQL's limit of 2,704 bytes.
MAX_SORT_NAME_LENGTH = 100
DEFAULT_VALUES = {
    "cuisines": [],
    "is_partner": False,
    "accepting_orders": False,
    "is_edited_in_app": False,
    "is_archived": False,
    "version": 1,
}
SOURCE_COLUMN_NAMES = (
    "name",
    "local_name",
    "city",
    "address",
    "cuisines",
    "hours",
    "timezone",
    "cert_expiry",
)
WRITABLE_COLUMN_NAMES = [column.name for column in Restaurant.__table__.c if not column.computed]
# These derived values are in PostgreSQL's text format.
LITERAL_COLUMN_NAMES = ("name_terms", "search_terms", "open_minutes")


async def upsert_restaurants(session: AsyncSession, *, rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, or replace the stored restaurants that have the same `id`.

    A row maps Restaurant attribute names to values and is the whole restaurant: an omitted
    attribute becomes its default or NULL, and an omitted `id` is generated. Ids must be distinct.
    """
    for start in range(0, len(rows), BATCH_SIZE):
        batch = [build_complete_row(row) for row in rows[start : start + BATCH_SIZE]]
        await session.execute(build_restaurant_upsert(batch))


def build_complete_row(row: Mapping[str, Any]) -> dict[str, Any]:
    """Add the defaults and the derived values to a row of `upsert_restaurants`."""
    restaurant_id = row.get("id") or uuid.uuid4()
    return {**DEFAULT_VALUES, **row, **_compute_derived_values(row), "id": restaurant_id}


def build_restaurant_insert(rows: Sequence[Mapping[str, Any]]) -> Insert:
    """Return the statement that stores results of `build_complete_row` as new restaurants."""
    # Ids are random. Rows that arrive sorted by position make the GiST index split unevenly.
    sorted_rows = sorted(rows, key=lambda row: row["id"].int)
    return build_bulk_insert(Restaurant, WRITABLE_COLUMN_NAMES, sorted_rows)


def build_restaurant_upsert(rows: Sequence[Mapping[str, Any]]) -> Insert:
    """Like `build_restaurant_insert`, but a row replaces the restaurant that has its `id`."""
    statement = build_restaurant_insert(rows)
    new_values = {name: statement.excluded[name] for name in WRITABLE_COLUMN_NAMES if name != "id"}
    return statement.on_conflict_do_update(index_elements=["id"], set_=new_values)


async def save_restaurant(session: AsyncSession, *, restaurant: Restaurant) -> None:
    """Flush a new or edited `restaurant`. The caller sets `version` and `updated_at`."""
    row = {name: getattr(restaurant, name) for name in SOURCE_COLUMN_NAMES}
    for name, value in _compute_derived_values(row).items():
        if name in LITERAL_COLUMN_NAMES:
            value = cast(literal(value, Text), Restaurant.__table__.c[name].type)
        setattr(restaurant, name, value)
    session.add(restaurant)
    await session.flush()


def _compute_derived_values(row: Mapping[str, Any]) -> dict[str, Any]:
    name_words = split_words(row["name"])
    local_name_words = split_words(row.get("local_name") or "")
    cuisines = row.get("cuisines") or []
    other_fields = [row.get("city"), row.get("address"), *cuisines]
    other_words = split_words(" ".join(filter(None, other_fields)))

    name_terms = get_index_terms(name_words + local_name_words)
    exact_terms = {get_exact_name_term(words) for words in (name_words, local_name_words) if words}
    search_terms = {*name_terms, *get_index_terms(other_words), *map(get_cuisine_term, cuisines)}
    open_ranges = (f"[{start},{end})" for start, end in iterate_open_minutes(row.get("hours")))
    return {
        "cert_expires_at": get_expiry_instant(row.get("cert_expiry"), row["timezone"]),
        "sort_name": " ".join(name_words)[:MAX_SORT_NAME_LENGTH],
        "name_terms": _format_tsvector(name_terms | exact_terms),
        "search_terms": _format_tsvector(search_terms),
        "open_minutes": "{" + ",".join(open_ranges) + "}",
    }


def _format_tsvector(terms: Iterable[str]) -> str:
    # Terms contain no quote, colon, backslash or space, so they need no escaping.
    return " ".join(terms)
