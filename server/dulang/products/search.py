"""The staff search for products by name, brand or barcode."""

import re
from contextlib import suppress

from sqlalchemy import ColumnElement, cast, false, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import FieldValueError
from dulang.core.pagination import RowPage, fetch_page
from dulang.products.barcodes import normalize_barcode
from dulang.products.models import Product
from dulang.products.schemas import ProductSearchParameters
from dulang.restaurants.text import format_prefix_query, get_index_terms, split_words

MAX_SORT_NAME_LENGTH = 100
BARCODE_PREFIX_PATTERN = re.compile(r"[0-9]{3,13}")


def compute_search_columns(*, name: str, brand: str | None) -> dict[str, str]:
    name_words = split_words(name)
    return {
        "sort_name": " ".join(name_words)[:MAX_SORT_NAME_LENGTH],
        # Terms hold only letters and digits, so they need no escaping in a tsvector or tsquery.
        "search_terms": " ".join(get_index_terms(name_words + split_words(brand or ""))),
    }


async def search_products(
    session: AsyncSession, *, parameters: ProductSearchParameters
) -> RowPage[Product]:
    statement = select(Product)
    if parameters.q:
        statement = statement.where(
            or_(_build_name_condition(parameters.q), _build_barcode_condition(parameters.q))
        )
    if parameters.unreviewed:
        statement = statement.where(Product.reviewed_at.is_(None))
    return await fetch_page(
        session,
        statement,
        sort_columns=[Product.sort_name, Product.barcode],
        is_descending=False,
        parameters=parameters,
    )


def _build_name_condition(query: str) -> ColumnElement[bool]:
    if not (words := split_words(query)):
        return false()
    return Product.search_terms.bool_op("@@")(cast(format_prefix_query(words), TSQUERY))


def _build_barcode_condition(query: str) -> ColumnElement[bool]:
    conditions: list[ColumnElement[bool]] = []
    with suppress(FieldValueError):
        conditions.append(Product.barcode == normalize_barcode(query))
    if BARCODE_PREFIX_PATTERN.fullmatch(query):
        # A UPC-A is stored with a leading zero that its pack does not show.
        conditions += [Product.barcode.like(f"{query}%"), Product.barcode.like(f"0{query}%")]
    return or_(false(), *conditions)
