import asyncio

import pytest
from typer.testing import CliRunner

from dulang.__main__ import cli
from tests.products.builders import (
    BARCODE,
    create_product,
    fetch_product,
    fetch_product_history,
    put_product,
)

HEADER = "barcode,name,brand,ingredients"


@pytest.fixture
def run_import(context, tmp_path):
    async def run_import(*rows, header=HEADER, options=()):
        path = tmp_path / "products.csv"
        path.write_text("\n".join([header, *rows]), encoding="utf-8")
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            ["import-products", str(path), *options],
            env={"DATABASE_URL": context.settings.database_url},
            catch_exceptions=False,
        )

    return run_import


async def test_import_never_sets_a_status(client, run_import):
    result = await run_import(
        f'{BARCODE},Oats,Ceria,"Oats, salt",certified', header=f"{HEADER},status"
    )

    product = await fetch_product(client)
    assert result.exit_code == 0
    assert (product["status"], product["ingredients"]) == ("unknown", ["Oats", "salt"])


async def test_second_import_changes_nothing(client, run_import):
    await run_import(f"{BARCODE},Oats,,Oats")
    first_product = await fetch_product(client)

    result = await run_import(f"{BARCODE},Oats,,Oats")

    assert "0 created, 0 updated, 1 unchanged" in result.output
    assert await fetch_product(client) == first_product


async def test_blank_cell_keeps_the_stored_value(client, session, run_import):
    await create_product(session)

    await run_import(f"{BARCODE},,New Brand,")

    product = await fetch_product(client)
    assert (product["name"], product["brand"]) == ("Fruit Gummies", "New Brand")
    assert len(product["ingredients"]) == 4


@pytest.mark.parametrize(
    ("row", "expected_issue"),
    [
        ("12345678,Tea,,", "column 'barcode': barcode has a wrong check digit: '12345678'"),
        (",Tea,,", "column 'barcode': barcode must have 8, 12 or 13 digits"),
        ("8.88E+12,Tea,,", "column 'barcode': a spreadsheet rounded the barcode to '8.88E+12'"),
        ("36000291452,Tea,,", "column 'barcode': a spreadsheet probably removed the leading zeros"),
        ("0000096385074,Tea,,", "column 'barcode': '0000096385074' is the same product as line 2"),
        (f"{BARCODE},,Ceria,", "column 'name': required for a new product"),
        (f"{BARCODE},Tea,,{'x' * 10_001}", "column 'ingredients': String should have at most"),
    ],
    ids=["check-digit", "blank", "rounded", "shortened", "repeated", "no-name", "too-long"],
)
async def test_invalid_row_is_reported_and_valid_rows_are_stored(
    client, run_import, row, expected_issue
):
    result = await run_import("96385074,Oats,,", row)

    assert result.exit_code == 1
    assert f"rejected: line 3, {expected_issue}" in result.output
    assert (await fetch_product(client, "96385074"))["name"] == "Oats"


async def test_dry_run_stores_nothing(client, run_import):
    result = await run_import(f"{BARCODE},Oats,,", options=["--dry-run"])

    assert "1 created" in result.output
    assert (await client.get(f"/products/{BARCODE}")).status_code == 404


async def test_reviewed_product_is_skipped(client, staff_headers, run_import):
    await put_product(client, staff_headers)

    result = await run_import(f"{BARCODE},Other name,,")

    assert "skipped: line 2" in result.output
    assert (await fetch_product(client))["name"] == "Fruit Gummies"


async def test_overwritten_ingredients_remove_the_review(client, staff_headers, run_import):
    await put_product(client, staff_headers, status="certified", certifier="MUIS")

    await run_import(f'{BARCODE},,,"Sugar, pork gelatine"', options=["--overwrite"])

    product = await fetch_product(client)
    assert (product["status"], product["certifier"], product["reasons"]) == ("unknown", None, [])
    assert product["automaticCheck"]["flags"]
    assert (await fetch_product_history(client, staff_headers))[0]["source"] == "import"


async def test_overwritten_name_keeps_the_review(client, staff_headers, run_import):
    await put_product(client, staff_headers)

    await run_import(f"{BARCODE},Other name,,", options=["--overwrite"])

    product = await fetch_product(client)
    assert (product["name"], product["status"]) == ("Other name", "doubtful")


async def test_imported_change_makes_an_open_edit_stale(client, session, staff_headers, run_import):
    await create_product(session)

    await run_import(f"{BARCODE},,,Lard")

    assert (await put_product(client, staff_headers, version=1)).status_code == 409
