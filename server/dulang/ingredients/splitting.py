"""Splits an ingredient list into its top-level items."""

import regex

OPENING_BRACKETS = "([{（［｛【〔"
CLOSING_BRACKETS = ")]}）］｝】〕"

_COMMAS = ",;、，；､،•"
_COMMA_PATTERN = regex.compile(f"[{_COMMAS}]")
_TOKEN_PATTERN = regex.compile(
    rf"""
    (?P<opening>[{regex.escape(OPENING_BRACKETS)}])
    | (?P<closing>[{regex.escape(CLOSING_BRACKETS)}])
    # "4,2%", "4, 2%" and "1,2-diol" are one number, "E471,472" is two, and "单,双甘油" is one name.
    | (?<!\p{{L}}\d{{1,4}}|\d{{3}})(?<=\d),(?:\d|[ ]\d{{1,2}}[ ]?%) | 单[,，、]双 | 單[,，、]雙
    | (?P<separator>[{_COMMAS}。] | (?<=[\p{{L}}%)]{{3}}|[%)\]])\.(?=\s+\p{{Lu}}) | (?<!\d)／)
    | (?P<line_break>\n)
    """,
    regex.VERBOSE,
)


def has_one_item_per_line(text: str) -> bool:
    """Returns whether line breaks separate items. In a list with commas they only wrap lines."""
    return "\n" in text and not _COMMA_PATTERN.search(text)


def split_ingredients(text: str) -> list[str]:
    """Returns the trimmed, non-empty items. A bracket that is never closed encloses nothing."""
    separator_kinds = {"separator", "line_break"} if has_one_item_per_line(text) else {"separator"}
    separator_spans: list[tuple[int, int]] = []
    separator_counts_at_opening: list[int] = []
    for token in _TOKEN_PATTERN.finditer(text):
        if token.lastgroup == "opening":
            separator_counts_at_opening.append(len(separator_spans))
        elif token.lastgroup == "closing" and separator_counts_at_opening:
            del separator_spans[separator_counts_at_opening.pop() :]
        elif token.lastgroup in separator_kinds:
            separator_spans.append(token.span())

    starts = [0, *(end for _, end in separator_spans)]
    ends = [*(start for start, _ in separator_spans), len(text)]
    items = (
        " ".join(text[start:end].split()).rstrip(". ")
        for start, end in zip(starts, ends, strict=True)
    )
    return [item for item in items if item]
