"""Validates EAN-13, EAN-8 and UPC-A barcodes, and gives each product one key."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator

from dulang.core.errors import FieldValueError

BARCODE_LENGTHS = (8, 12, 13)
EAN_8_PADDING = "00000"

_SEPARATOR_PATTERN = re.compile(r"[\s-]")
_DIGITS_PATTERN = re.compile(r"[0-9]+")


def compute_check_digit(payload: str) -> str:
    """Return the GS1 check digit that follows the digits of `payload`."""
    total = 3 * sum(map(int, payload[::-2])) + sum(map(int, payload[-2::-2]))
    return str(-total % 10)


def normalize_barcode(text: str) -> str:
    """Return the product's key: 8 digits for an EAN-8, however it is padded, and otherwise 13."""
    digits = _SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    if not _DIGITS_PATTERN.fullmatch(digits) or len(digits) not in BARCODE_LENGTHS:
        raise _build_barcode_error("must have 8, 12 or 13 digits")
    if int(digits) == 0:
        raise _build_barcode_error("must not be all zeros")
    if digits[-1] != compute_check_digit(digits[:-1]):
        raise _build_barcode_error("has a wrong check digit")
    return digits.zfill(13).removeprefix(EAN_8_PADDING)


def _build_barcode_error(problem: str) -> FieldValueError:
    return FieldValueError(message="Invalid barcode", detail=f"barcode {problem}")


Barcode = Annotated[str, AfterValidator(normalize_barcode)]
