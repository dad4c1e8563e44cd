"""The part of an import that is the same for every kind of record."""

from collections.abc import Awaitable, Callable, Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import track
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.commands import exit_with_error, run_in_transaction
from dulang.tabular.reader import TableColumns, TableRow, open_table
from dulang.tabular.report import ImportReport, IssueKind
from dulang.tabular.sheets import TableError

BATCH_ROW_COUNT = 2000
IMPORT_LOCK_ID = 1

FileArgument = Annotated[Path, typer.Argument(metavar="FILE", help="A CSV UTF-8 or .xlsx file.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the report; store nothing.")]
OverwriteOption = Annotated[
    bool, typer.Option("--overwrite", help="Also update records that were edited in the app.")
]

# Validates and stores the batches of rows, and records each row's outcome in the report.
Importer = Callable[[AsyncSession, Iterable[list[TableRow]], ImportReport], Awaitable[None]]


async def import_file(
    session: AsyncSession, *, path: Path, columns: TableColumns, importer: Importer
) -> ImportReport:
    """Pass the rows of `path` to `importer`, with a progress bar on a terminal."""
    report = ImportReport()
    console = Console(stderr=True)
    with open_table(path, columns, report) as table:
        # Two concurrent imports would both create the records that neither finds.
        await session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_ID)))
        rows = track(
            table.rows,
            description="Importing",
            total=table.estimated_row_count or None,
            console=console,
            transient=True,
            disable=not console.is_terminal,
        )
        await importer(session, _split_into_batches(iter(rows)), report)
    return report


def _split_into_batches(rows: Iterator[TableRow]) -> Iterator[list[TableRow]]:
    while batch := list(islice(rows, BATCH_ROW_COUNT)):
        yield batch


def run_import_command(
    *, path: Path, columns: TableColumns, importer: Importer, is_dry_run: bool
) -> None:
    """Import in one transaction and print the report. A rejected row exits with status 1."""

    async def import_in_transaction(session: AsyncSession) -> ImportReport:
        report = await import_file(session, path=path, columns=columns, importer=importer)
        if is_dry_run:
            await session.rollback()
        return report

    try:
        report = run_in_transaction(import_in_transaction)
    except TableError as error:
        exit_with_error(f"{path}: {error}. Nothing was imported.")

    prefix = "Dry run, nothing was stored: " if is_dry_run else ""
    typer.echo("\n".join([*report.format_issues(), f"{prefix}{report.format_summary()}."]))
    if report.count_rows(IssueKind.REJECTED):
        raise typer.Exit(1)
