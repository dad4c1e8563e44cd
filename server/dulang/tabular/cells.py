"""Parsers for a cell's text. Each raises a ValueError that names the value and the fix."""

import re
import reprlib
import unicodedata
from datetime import date, datetime
from functools import lru_cache

from dateutil import parser as date_parser

DECIMAL_PATTERN = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?", re.IGNORECASE)
CJK_DATE_PATTERN = re.compile(r"(\d{4})\s*[年년.]\s*(\d+)\s*[月월.]\s*(\d+)\s*[日일.]?")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
# Without a four-digit year or a month name, any of the three numbers could be the year.
EXPLICIT_YEAR_PATTERN = re.compile(r"\d{4}|[A-Za-z]{3}")
MAX_DATE_LENGTH = 50
YES_NO_VALUES = {
    **dict.fromkeys(["yes", "y", "true", "1"], True),
    **dict.fromkeys(["no", "n", "false", "0"], False),
    "unknown": None,
}
# dateutil takes a missing part from its default, so parsing with both reveals one.
DEFAULT_DATES = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001

_value_formatter = reprlib.Repr()
_value_formatter.maxstring = 100


def quote_value(text: str) -> str:
    """Return `text` for a report: on one line, without control characters, and shortened."""
    return _value_formatter.repr(text)


def parse_decimal(text: str) -> float:
    """Parse a number with a decimal point or a decimal comma, and no thousands separator."""
    normalized_text = unicodedata.normalize("NFKC", text).replace(",", ".").replace("−", "-")
    if not DECIMAL_PATTERN.fullmatch(normalized_text):
        raise ValueError(f"{quote_value(text)} is not a decimal number such as 103.85")
    return float(normalized_text)


def parse_yes_no(text: str) -> bool | None:
    try:
        return YES_NO_VALUES[unicodedata.normalize("NFKC", text).casefold()]
    except KeyError:
        raise ValueError(f"{quote_value(text)} is not yes, no or unknown") from None


@lru_cache(maxsize=4096)
def parse_date(text: str) -> date:
    """Parse any spelling of a date that has exactly one reading."""
    readings = _list_date_readings(unicodedata.normalize("NFKC", text))
    if not readings:
        raise ValueError(f"{quote_value(text)} is not a complete date; write it as YYYY-MM-DD")
    if len(readings) > 1:
        alternatives = " or ".join(map(str, sorted(readings)))
        raise ValueError(
            f"{quote_value(text)} is ambiguous ({alternatives}); write it as YYYY-MM-DD"
        )
    return readings.pop()


def _list_date_readings(text: str) -> set[date]:
    if len(text) > MAX_DATE_LENGTH or not EXPLICIT_YEAR_PATTERN.search(text):
        return set()
    text = CJK_DATE_PATTERN.sub(r"\1-\2-\3", text)
    readings = set()
    for is_day_first in [False] if YEAR_FIRST_PATTERN.match(text) else [False, True]:
        try:
            dates = {
                date_parser.parse(
                    text, default=default, ignoretz=True, dayfirst=is_day_first
                ).date()
                for default in DEFAULT_DATES
            }
        except (ValueError, OverflowError):
            continue
        if len(dates) == 1:
            readings |= dates
    return readings
