"""Reads an import file, CSV or .xlsx, as rows keyed by snake_case column name."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from itertools import islice, zip_longest
from pathlib import Path

from dulang.tabular.report import ImportReport
from dulang.tabular.sheets import Record, Sheet, TableError, open_sheets

MAX_ROW_COUNT = 500_000
MAX_COLUMN_COUNT = 500
HEADER_SEARCH_ROW_COUNT = 20
BLANK_PLACEHOLDERS = frozenset({"", "-", "–", "—", "N/A", "n/a", "NULL", "null"})
SPREADSHEET_ERRORS = frozenset({"#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!", "#DIV/0!"})
HEADER_SEPARATOR_PATTERN = re.compile(r"[\W_]+")


@dataclass(frozen=True)
class TableColumns:
    """The columns that the header must have, and the others that the importer reads."""

    required: Sequence[str]
    optional: Sequence[str]
    # For a column name, a pattern of its other titles, in lower case without separators.
    title_patterns: Mapping[str, str] = field(default_factory=dict)

    def find_column_name(self, title: str) -> str | None:
        normalized_title = _normalize_title(title)
        for name in (*self.required, *self.optional):
            pattern = self.title_patterns.get(name)
            if normalized_title == _normalize_title(name) or (
                pattern and re.fullmatch(pattern, normalized_title)
            ):
                return name
        return None


@dataclass(frozen=True, slots=True)
class TableRow:
    line_number: int
    # Trimmed and never empty: a blank cell is absent, like a missing column.
    cells: dict[str, str]


@dataclass(frozen=True)
class Table:
    rows: Iterator[TableRow]
    # For progress only: a workbook can declare no size, or a wrong one.
    estimated_row_count: int


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    record_index: int
    line_number: int
    titles: list[str]
    # For each title, its column name, or None when the importer has no such column.
    column_names: list[str | None]


@contextmanager
def open_table(path: Path, columns: TableColumns, report: ImportReport) -> Iterator[Table]:
    """Raise TableError for an unusable file. Malformed rows go to `report` and are left out."""
    with open_sheets(path) as sheets:
        header = _find_header(sheets, columns)
        preamble = islice(header.sheet.read_records(), header.record_index + 1)
        row_count = header.sheet.count_records() - sum(any(cells) for _, cells in preamble)
        _check_row_count(row_count)
        for title, column_name in zip(header.titles, header.column_names, strict=True):
            if title.strip() and column_name is None:
                report.add_warning(header.line_number, title.strip(), "unknown column is ignored")
        yield Table(_read_rows(header, report), max(row_count, 0))


def _check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TableError(f"row count exceeds {MAX_ROW_COUNT:,}; split the file")


def _normalize_title(title: str) -> str:
    return HEADER_SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", title).casefold())


def _list_header_candidates(sheet: Sheet, columns: TableColumns) -> Iterator[Header]:
    records = islice(sheet.read_records(), HEADER_SEARCH_ROW_COUNT)
    for index, (line_number, titles) in enumerate(records):
        column_names = [columns.find_column_name(title) for title in titles[:MAX_COLUMN_COUNT]]
        yield Header(sheet, index, line_number, titles[:MAX_COLUMN_COUNT], column_names)


def _count_known_columns(header: Header) -> int:
    return len(set(header.column_names) - {None})


def _find_header(sheets: list[Sheet], columns: TableColumns) -> Header:
    candidates = [header for sheet in sheets for header in _list_header_candidates(sheet, columns)]
    header = max(candidates, key=_count_known_columns, default=None)
    if header is None:
        raise TableError("the file is empty")
    if missing_names := [name for name in columns.required if name not in header.column_names]:
        raise TableError(
            f"the header lacks the required columns {', '.join(missing_names)}; it must be in "
            f"the first {HEADER_SEARCH_ROW_COUNT} rows, separated by commas, semicolons or tabs"
        )
    name_counts = Counter(name for name in header.column_names if name)
    if repeated_names := [name for name, count in name_counts.items() if count > 1]:
        raise TableError(
            f"the header on line {header.line_number} repeats {', '.join(repeated_names)}"
        )
    # A header with one title is the same under every CSV delimiter.
    if len(header.titles) > 1 and any(
        other.sheet is not header.sheet and set(columns.required) <= set(other.column_names)
        for other in candidates
    ):
        raise TableError("several worksheets have the required columns; import one at a time")
    return header


def _read_rows(header: Header, report: ImportReport) -> Iterator[TableRow]:
    records = islice(header.sheet.read_records(), header.record_index + 1, None)
    # Concatenated files repeat the header.
    data_records = (record for record in records if any(record[1]) and record[1] != header.titles)
    for row_count, record in enumerate(data_records, start=1):
        _check_row_count(row_count)
        if row := _build_row(record, header, report):
            yield row


def _build_row(record: Record, header: Header, report: ImportReport) -> TableRow | None:
    line_number, values = record
    if any(value.strip() for value in values[len(header.titles) :]):
        reason = f"{len(values)} cells exceed the header's {len(header.titles)}"
        report.reject_row(line_number, None, f"{reason}; quote cells that contain the delimiter")
        return None

    cells = {}
    for column_name, value in zip_longest(header.column_names, values, fillvalue=""):
        text = value.strip()
        if not column_name or text in BLANK_PLACEHOLDERS:
            continue
        if text in SPREADSHEET_ERRORS:
            report.reject_row(line_number, column_name, f"cell holds the spreadsheet error {text}")
            return None
        if "\0" in text:
            report.reject_row(line_number, column_name, "text must not contain U+0000")
            return None
        cells[column_name] = unicodedata.normalize("NFC", text)
    return TableRow(line_number, cells) if cells else None
