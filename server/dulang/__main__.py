"""Operator commands: `python -m dulang --help`.

Each command imports its implementation when it runs, so that it does not load the others'.
"""

import atexit
import gc
import sys

import typer

from dulang.accounts import commands as accounts
from dulang.products import commands as products
from dulang.restaurants import commands as restaurants

# At the default of 700, collections take about a fifth of the CPU time of an import.
GC_ALLOCATION_THRESHOLD = 200_000
# At the default of 5 ms, an import's worker thread delays every write to the database socket.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005

cli = typer.Typer(
    help="Dulang operator commands. They use the database at DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(accounts.commands)
cli.add_typer(restaurants.commands)
cli.add_typer(products.commands)

if __name__ == "__main__":
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    # The collections at exit take about a fifth of a short command, and skip frozen objects.
    atexit.register(gc.freeze)
    cli(prog_name="python -m dulang")
