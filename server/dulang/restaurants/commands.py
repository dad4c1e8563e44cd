import io
import sys
from functools import partial

import typer

from dulang.core.clock import SystemClock
from dulang.core.commands import run_in_transaction
from dulang.tabular.importing import (
    DryRunOption,
    FileArgument,
    OverwriteOption,
    run_import_command,
)
from dulang.tabular.writer import CSV_ENCODING

commands = typer.Typer()


@commands.command()
def import_restaurants(
    path: FileArgument, is_dry_run: DryRunOption = False, should_overwrite: OverwriteOption = False
) -> None:
    """Create and update restaurants from FILE. Exits with status 1 if a row is rejected."""
    from dulang.restaurants.import_rows import RESTAURANT_COLUMNS
    from dulang.restaurants.importer import import_restaurant_rows

    importer = partial(
        import_restaurant_rows, should_overwrite=should_overwrite, now=SystemClock().get_time()
    )
    run_import_command(
        path=path, columns=RESTAURANT_COLUMNS, importer=importer, is_dry_run=is_dry_run
    )


@commands.command()
def export_restaurants() -> None:
    """Write the restaurants that are not archived to standard output, as CSV."""
    from dulang.restaurants.exporter import write_restaurants

    output = io.TextIOWrapper(sys.stdout.buffer, encoding=CSV_ENCODING, newline="")
    try:
        run_in_transaction(partial(write_restaurants, output=output))
    finally:
        # Flushes, and keeps the wrapper from closing standard output.
        output.detach()
