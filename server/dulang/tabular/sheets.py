"""Opens a CSV or .xlsx file as rows of text, within the size limits."""

import csv
import io
import zipfile
import zlib
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import datetime, time
from functools import partial
from pathlib import Path
from typing import Any

from dulang.tabular.formulas import unescape_formulas

MAX_FILE_BYTES = 50_000_000
MAX_UNCOMPRESSED_BYTES = 500_000_000
# Worksheet XML compresses about 10 times, and a decompression bomb about 1,000 times.
MAX_COMPRESSION_RATIO = 100
CSV_DELIMITERS = ",;\t"
WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    EOFError,
    LookupError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
)

# A one-based line number and the cells that start on that line.
Record = tuple[int, list[str]]


class TableError(Exception):
    """The file as a whole cannot be imported."""


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a CSV file split by one of CSV_DELIMITERS."""

    read_records: Callable[[], Iterator[Record]]
    count_records: Callable[[], int]


@contextmanager
def open_sheets(path: Path) -> Iterator[list[Sheet]]:
    content = _read_content(path)
    if path.suffix.lower() != ".xlsx":
        yield _list_csv_sheets(content)
        return
    with closing(_load_workbook(content)) as workbook:
        yield [
            _build_workbook_sheet(worksheet)
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]


def _read_content(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise TableError(f"cannot read the file: {error.strerror}") from error
    if len(content) > MAX_FILE_BYTES:
        raise TableError(f"file size exceeds {MAX_FILE_BYTES:,} bytes; split the file")
    return content


def _list_csv_sheets(content: bytes) -> list[Sheet]:
    try:
        content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise TableError(
            f"line {line_number} is not UTF-8 text; save the file as CSV UTF-8 or .xlsx"
        ) from error
    return [
        Sheet(
            read_records=partial(_read_csv_records, content, delimiter),
            count_records=partial(_count_csv_records, content, delimiter),
        )
        for delimiter in CSV_DELIMITERS
    ]


def _split_csv(content: bytes, delimiter: str, *, is_strict: bool) -> Iterator[Record]:
    lines = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8-sig", newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 1
    try:
        for cells in reader:
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise TableError(
            f"line {line_number} is not valid CSV ({error}); check its quotation marks"
        ) from error


def _read_csv_records(content: bytes, delimiter: str) -> Iterator[Record]:
    # Not strict, because the header search also tries the delimiters that the file does not use.
    for line_number, cells in _split_csv(content, delimiter, is_strict=False):
        yield line_number, [unescape_formulas(cell) for cell in cells]


def _count_csv_records(content: bytes, delimiter: str) -> int:
    """Count the non-blank records, and reject an unclosed quote, which would swallow rows."""
    return sum(any(cells) for _, cells in _split_csv(content, delimiter, is_strict=True))


def _load_workbook(content: bytes) -> Any:
    # Imported here because it adds about a sixth to start-up, and a CSV file does not need it.
    import openpyxl

    with _translate_workbook_errors():
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            uncompressed_bytes = sum(member.file_size for member in archive.infolist())
        max_bytes = min(len(content) * MAX_COMPRESSION_RATIO, MAX_UNCOMPRESSED_BYTES)
        if uncompressed_bytes > max_bytes:
            raise TableError(
                f"uncompressed size of {uncompressed_bytes:,} bytes exceeds {max_bytes:,}; "
                "split the file or save it as CSV UTF-8"
            )
        return openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)


def _build_workbook_sheet(worksheet: Any) -> Sheet:
    declared_row_count = worksheet.max_row or 0
    # Some writers declare too small a range, and openpyxl would drop the cells outside it.
    worksheet.reset_dimensions()
    return Sheet(partial(_read_worksheet_records, worksheet), lambda: declared_row_count)


def _read_worksheet_records(worksheet: Any) -> Iterator[Record]:
    with _translate_workbook_errors():
        for line_number, values in enumerate(worksheet.iter_rows(values_only=True), start=1):
            yield line_number, [_format_workbook_value(value) for value in values]


def _format_workbook_value(value: object) -> str:
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except (*WORKBOOK_ERRORS, OSError) as error:
        raise TableError(f"not a readable .xlsx workbook: {error}") from error
