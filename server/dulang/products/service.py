import uuid
from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import ConflictError, NotFoundError, check_version
from dulang.history.models import ChangeSource, RecordType
from dulang.history.service import ChangeOrigin, RecordChange, record_changes
from dulang.products.models import Product, ProductStatus
from dulang.products.schemas import ProductEdit
from dulang.products.search import compute_search_columns

NEW_PRODUCT_VERSION = 0
AUDITED_FIELDS = ("status", "certifier", "cert_expiry")


async def get_product(session: AsyncSession, *, barcode: str) -> Product:
    product = await session.get(Product, barcode)
    if product is None:
        raise _build_not_found_error(barcode)
    return product


async def save_product(
    session: AsyncSession, *, barcode: str, edit: ProductEdit, author_id: uuid.UUID, now: datetime
) -> Product:
    """Create the product if `edit.version` is 0, and otherwise replace that version of it."""
    product = await _lock_or_create_product(session, barcode=barcode, version=edit.version)
    # Status unknown is no finding, so shoppers keep seeing the automatic check.
    reviewed_at = None if edit.status is ProductStatus.UNKNOWN else now
    values = edit.model_dump(exclude={"version"})
    change = update_product(
        product, values | {"reviewed_at": reviewed_at, "is_edited_in_app": True}, now
    )
    session.add(product)
    await record_changes(
        session,
        record_type=RecordType.PRODUCT,
        changes=[change],
        origin=ChangeOrigin(ChangeSource.APP, author_id),
        now=now,
    )
    await session.flush()
    return product


def update_product(product: Product, values: Mapping[str, object], now: datetime) -> RecordChange:
    """Assign `values` and the columns that follow from them. The caller holds the row lock."""
    old_values = _get_audited_values(product)
    for name, value in values.items():
        setattr(product, name, value)
    for name, value in compute_search_columns(name=product.name, brand=product.brand).items():
        setattr(product, name, value)
    product.version += 1
    product.updated_at = now
    return RecordChange(product.barcode, old_values, _get_audited_values(product))


async def _lock_or_create_product(session: AsyncSession, *, barcode: str, version: int) -> Product:
    product = await session.get(
        Product, barcode, with_for_update={"key_share": True}, populate_existing=True
    )
    if product is None:
        if version != NEW_PRODUCT_VERSION:
            raise _build_not_found_error(barcode)
        return Product(barcode=barcode, version=NEW_PRODUCT_VERSION)
    if version == NEW_PRODUCT_VERSION:
        raise ConflictError(
            code="stale_edit",
            message="A product with this barcode has already been added.",
            detail=f"version=0 creates a product, but barcode={barcode} exists",
        )
    check_version(stored_version=product.version, expected_version=version)
    return product


def _get_audited_values(product: Product) -> dict[str, object]:
    return {name: getattr(product, name) for name in AUDITED_FIELDS}


def _build_not_found_error(barcode: str) -> NotFoundError:
    return NotFoundError(
        code="product_not_found",
        message="Not in database yet",
        detail=f"no product with barcode={barcode}",
    )
