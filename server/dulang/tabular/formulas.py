"""A reversible escape that keeps a spreadsheet from evaluating CSV text as a formula."""

import re

# A spreadsheet whose locale splits on semicolons also starts a cell in the middle of ours.
CELL_START = r"(?:^|(?<=[;\t\r\n]))"
FORMULA_START = r"(?=['\" ]*[=+\-@＝＋－＠])"

FORMULA_PATTERN = re.compile(CELL_START + FORMULA_START)
ESCAPED_FORMULA_PATTERN = re.compile(CELL_START + "'" + FORMULA_START)


def escape_formulas(text: str) -> str:
    return FORMULA_PATTERN.sub("'", text)


def unescape_formulas(text: str) -> str:
    return ESCAPED_FORMULA_PATTERN.sub("", text) if "'" in text else text
