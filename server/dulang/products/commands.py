from functools import partial

import typer

from dulang.core.clock import SystemClock
from dulang.tabular.importing import DryRunOption, FileArgument, OverwriteOption, run_import_command

commands = typer.Typer()


@commands.command("import-products")
def import_product_file(
    path: FileArgument, is_dry_run: DryRunOption = False, should_overwrite: OverwriteOption = False
) -> None:
    """Add or update products by barcode. An import never gives a product a Halal status."""
    from dulang.products.importing import PRODUCT_COLUMNS, import_products

    importer = partial(
        import_products, should_overwrite=should_overwrite, now=SystemClock().get_time()
    )
    run_import_command(path=path, columns=PRODUCT_COLUMNS, importer=importer, is_dry_run=is_dry_run)
