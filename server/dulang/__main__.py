"""Operator commands: `python -m dulang --help`."""

import typer

from dulang.accounts import commands as accounts
from dulang.products import commands as products
from dulang.restaurants import commands as restaurants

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
    cli(prog_name="python -m dulang")
