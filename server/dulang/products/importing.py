"""Imports the facts on products' packs. An import never gives a product a status."""

import re
from collections.abc import Iterable, Iterator
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import FieldValueError
from dulang.history.models import ChangeSource, RecordType
from dulang.history.service import ChangeOrigin, RecordChange, record_changes
from dulang.ingredients.splitting import split_ingredients
from dulang.products.barcodes import compute_check_digit, normalize_barcode
from dulang.products.bulk import insert_new_products, lock_products
from dulang.products.models import Product, ProductStatus
from dulang.products.schemas import ProductImportFields
from dulang.products.service import update_product
from dulang.tabular.cells import quote_value
from dulang.tabular.reader import TableColumns, TableRow
from dulang.tabular.report import ImportReport

PRODUCT_COLUMNS = TableColumns(
    required=["barcode"], optional=["name", "brand", "ingredients", "data_source"]
)
COLUMN_BY_FIELD = {
    "name": "name",
    "brand": "brand",
    "ingredient_text": "ingredients",
    "data_source": "data_source",
}
UNREVIEWED_VALUES: dict[str, object] = {
    "status": ProductStatus.UNKNOWN,
    "reasons": [],
    "confidence_note": None,
    "certifier": None,
    "cert_expiry": None,
    "reviewed_at": None,
    "is_edited_in_app": False,
}

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
SHORTENED_BARCODE_PATTERN = re.compile(r"[1-9]([0-9]{3,6}|[0-9]{8,10})")
SPREADSHEET_ADVICE = "format the column as text and enter the barcodes again"


async def import_products(
    session: AsyncSession,
    batches: Iterable[list[TableRow]],
    report: ImportReport,
    *,
    should_overwrite: bool,
    now: datetime,
) -> None:
    line_number_by_barcode: dict[str, int] = {}
    for batch in batches:
        rows = dict(_identify_rows(batch, line_number_by_barcode, report))
        await _import_batch(session, rows, report, should_overwrite=should_overwrite, now=now)


def _identify_rows(
    rows: Iterable[TableRow], line_number_by_barcode: dict[str, int], report: ImportReport
) -> Iterator[tuple[str, TableRow]]:
    """Yield each row that has a valid barcode which no earlier row has."""
    for row in rows:
        text = row.cells.get("barcode", "")
        try:
            barcode = normalize_barcode(text)
        except FieldValueError as error:
            report.reject_row(row.line_number, "barcode", _explain_barcode_error(text, error))
            continue
        first_line_number = line_number_by_barcode.setdefault(barcode, row.line_number)
        if first_line_number == row.line_number:
            yield barcode, row
        else:
            reason = f"{quote_value(text)} is the same product as line {first_line_number}"
            report.reject_row(row.line_number, "barcode", reason)


def _explain_barcode_error(text: str, error: FieldValueError) -> str:
    value = quote_value(text)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return f"a spreadsheet rounded the barcode to {value}; {SPREADSHEET_ADVICE}"
    # Leading zeros do not affect the check digit.
    if SHORTENED_BARCODE_PATTERN.fullmatch(text) and text[-1] == compute_check_digit(text[:-1]):
        return f"a spreadsheet probably removed the leading zeros of {value}; {SPREADSHEET_ADVICE}"
    return f"{error}: {value}"


async def _import_batch(
    session: AsyncSession,
    rows: dict[str, TableRow],
    report: ImportReport,
    *,
    should_overwrite: bool,
    now: datetime,
) -> None:
    stored_products = await lock_products(session, barcodes=list(rows))
    new_rows: dict[str, ProductImportFields] = {}
    changes = []
    for barcode, row in rows.items():
        product = stored_products.get(barcode)
        fields = _validate_row(row, product, report)
        if fields is None:
            continue
        if product is None:
            new_rows[barcode] = fields
            report.created_count += 1
        elif all(getattr(product, name) == value for name, value in fields.model_dump().items()):
            report.unchanged_count += 1
        elif product.is_edited_in_app and not should_overwrite:
            report.skip_edited_row(row.line_number)
        else:
            changes.append(_apply_row(product, fields, row.line_number, report, now))

    await insert_new_products(session, fields_by_barcode=new_rows, now=now)
    await record_changes(
        session,
        record_type=RecordType.PRODUCT,
        changes=changes,
        origin=ChangeOrigin(ChangeSource.IMPORT),
        now=now,
    )
    await session.flush()


def _validate_row(
    row: TableRow, product: Product | None, report: ImportReport
) -> ProductImportFields | None:
    """Return the row's fields, with the stored value for each blank cell."""
    values = {
        field: value
        for field, column in COLUMN_BY_FIELD.items()
        if (value := row.cells.get(column) or (product and getattr(product, field)))
    }
    try:
        return ProductImportFields.model_validate(values, by_alias=False, by_name=True)
    except ValidationError as error:
        for item in error.errors():
            reason = "required for a new product" if item["type"] == "missing" else item["msg"]
            report.reject_row(row.line_number, COLUMN_BY_FIELD[str(item["loc"][0])], reason)
        return None


def _apply_row(
    product: Product,
    fields: ProductImportFields,
    line_number: int,
    report: ImportReport,
    now: datetime,
) -> RecordChange:
    values = fields.model_dump()
    if product.is_edited_in_app and _has_changed_ingredients(product, fields):
        values |= UNREVIEWED_VALUES
        reason = f"the ingredients changed, so the review with status={product.status} was removed"
        report.add_warning(line_number, "ingredients", reason)
    report.updated_count += 1
    return update_product(product, values, now)


def _has_changed_ingredients(product: Product, fields: ProductImportFields) -> bool:
    old_ingredients = split_ingredients(product.ingredient_text or "")
    return old_ingredients != split_ingredients(fields.ingredient_text or "")
