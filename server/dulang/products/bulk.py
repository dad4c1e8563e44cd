"""Statements on a batch of products. Array parameters keep each one a single, cached statement."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.bulk import build_bulk_insert
from dulang.products.models import Product
from dulang.products.schemas import ProductImportFields
from dulang.products.search import compute_search_columns


async def lock_products(session: AsyncSession, *, barcodes: Sequence[str]) -> dict[str, Product]:
    products = await session.scalars(
        select(Product)
        .where(Product.barcode == any_(literal(barcodes, ARRAY(Text))))
        .with_for_update(key_share=True)
    )
    return {product.barcode: product for product in products}


async def insert_new_products(
    session: AsyncSession, *, fields_by_barcode: Mapping[str, ProductImportFields], now: datetime
) -> None:
    """Insert unreviewed products. One that staff created in the meantime takes precedence."""
    rows = [
        {"barcode": barcode, "updated_at": now}
        | fields.model_dump()
        | compute_search_columns(name=fields.name, brand=fields.brand)
        for barcode, fields in fields_by_barcode.items()
    ]
    if rows:
        statement = build_bulk_insert(Product, list(rows[0]), rows)
        await session.execute(statement.on_conflict_do_nothing())
