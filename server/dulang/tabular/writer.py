"""Writes CSV that is safe to open in a spreadsheet and that reader.py reads back unchanged."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date
from typing import TextIO

from dulang.tabular.formulas import escape_formulas

# Excel decodes CSV as UTF-8 only after a byte-order mark.
CSV_ENCODING = "utf-8-sig"

CellValue = str | int | float | bool | date | None


class CsvWriter:
    """Writes the header at once. Open `output` with CSV_ENCODING and newline=""."""

    def __init__(self, output: TextIO, columns: Sequence[str]) -> None:
        self._writer = csv.writer(output)
        self._writer.writerow(columns)

    def write_rows(self, rows: Iterable[Iterable[CellValue]]) -> None:
        self._writer.writerows([_format_cell(value) for value in row] for row in rows)


def _format_cell(value: CellValue) -> str | int | float | None:
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, date):
        return value.isoformat()
    return escape_formulas(value) if isinstance(value, str) else value
