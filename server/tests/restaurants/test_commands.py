import asyncio
import csv
import io
import os
import subprocess
import sys

import pytest
from sqlalchemy import delete
from typer.testing import CliRunner

from dev.seed.restaurants import generate_restaurants
from dulang.__main__ import cli
from dulang.restaurants.models import Restaurant
from dulang.restaurants.storage import upsert_restaurants
from dulang.tabular import reader
from tests.fakes import START_TIME
from tests.restaurants.builders import create_restaurant
from tests.restaurants.import_builders import build_row, import_path, list_restaurants, write_rows


@pytest.fixture
def run_command(context):
    async def run_command(*arguments):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            [str(argument) for argument in arguments],
            env={"DATABASE_URL": context.settings.database_url},
            catch_exceptions=False,
        )

    return run_command


@pytest.fixture
async def export_path(session, run_command, tmp_path):
    await upsert_restaurants(session, rows=list(generate_restaurants(count=300, now=START_TIME)))
    await create_restaurant(session, name="=1+1", address="'@home", is_edited_in_app=True)
    path = tmp_path / "export.csv"
    path.write_bytes((await run_command("export-restaurants")).stdout_bytes)
    return path


async def test_rejected_row_is_printed_and_exits_with_status_1(session, run_command, tmp_path):
    path = write_rows(tmp_path / "rows.csv", [build_row(), build_row(source_id="2", lat="north")])

    result = await run_command("import-restaurants", path)

    assert result.exit_code == 1
    assert "rejected: line 3, column 'lat': 'north' is not a decimal number" in result.stdout
    assert len(await list_restaurants(session)) == 1


async def test_dry_run_reports_and_stores_nothing(session, run_command, tmp_path):
    path = write_rows(tmp_path / "rows.csv", [build_row()])

    result = await run_command("import-restaurants", path, "--dry-run")

    assert (result.exit_code, "1 created" in result.stdout) == (0, True)
    assert await list_restaurants(session) == []


async def test_unusable_file_gets_one_error_line(run_command, tmp_path, monkeypatch):
    monkeypatch.setattr(reader, "MAX_ROW_COUNT", 1)
    path = write_rows(tmp_path / "rows.csv", [build_row(), build_row(source_id="2")])

    result = await run_command("import-restaurants", path)

    assert result.exit_code == 1
    assert result.output.endswith("row count exceeds 1; split the file. Nothing was imported.\n")


async def test_export_imports_again_unchanged(session, export_path):
    report = await import_path(session, export_path)
    assert (report.unchanged_count, report.issues) == (301, [])


async def test_export_recreates_the_directory_in_an_empty_database(
    session, run_command, export_path
):
    await session.execute(delete(Restaurant))
    await import_path(session, export_path)

    exported_lines = (await run_command("export-restaurants")).stdout_bytes.splitlines()
    assert sorted(exported_lines) == sorted(export_path.read_bytes().splitlines())


async def test_no_exported_text_starts_a_formula(export_path):
    rows = csv.DictReader(io.StringIO(export_path.read_text(encoding="utf-8-sig")))
    texts = [text for row in rows for name, text in row.items() if name not in ("lat", "lng")]
    assert "'=1+1" in texts
    assert not [text for text in texts if text.startswith(("=", "+", "-", "@"))]


async def test_export_leaves_out_archived_restaurants(session, run_command):
    await create_restaurant(session, is_archived=True)
    assert len((await run_command("export-restaurants")).stdout.splitlines()) == 1


def test_csv_import_loads_no_web_or_workbook_library(context, tmp_path):
    path = write_rows(tmp_path / "rows.csv", [build_row()])

    process = subprocess.run(
        [sys.executable, "-X", "importtime", "-m", "dulang", "import-restaurants", path],
        env=os.environ | {"DATABASE_URL": context.settings.database_url},
        capture_output=True,
        text=True,
        check=True,
    )

    module_names = set(process.stderr.split())
    assert "sqlalchemy" in module_names
    assert module_names.isdisjoint({"fastapi", "jinja2", "openpyxl"})
