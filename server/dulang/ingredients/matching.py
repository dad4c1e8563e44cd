"""Finds the substance names and additive numbers in normalized text, without regard to context."""

from bisect import bisect_right
from collections.abc import Iterator

import regex

from dulang.ingredients.phrases import PhraseIndex, PhraseMatch
from dulang.ingredients.rules import (
    CONTEXT_RULES,
    EXCEPTIONS,
    SUBSTANCES,
    UNFLAGGED_NUMBERS,
    Substance,
)

# The value is None for a term that is known and not flagged, such as "root beer" or E330.
TermMatch = PhraseMatch[Substance | None]

_MIN_MISSPELLED_LENGTH = 4
_OCR_CONFUSIONS = {"l": ("i", "1"), "i": ("l", "1"), "o": ("0",), "m": ("rn",)}
_MAX_CLASS_DISTANCE = 80
_NUMBER_PATTERN = regex.compile(
    r"""
    (?<![\p{Latin}\d])
    (?:
        # OCR reads E as £ or €, 0 as O, and 1 as l or I. "е" is the Cyrillic letter.
        (?<!vitamin[ ])(?P<prefix>[eе£€]|ins(?:[ ]?no)?)[ .:]{0,2}
        (?P<digits>[\dli][\doli]{2}\d?)
        | (?<!\d\.|(?<![\p{Latin}\d])\d\d?,)(?P<digits>\d{3,4})
    )
    (?P<suffix>[a-h]?)(?:i{1,3}|iv|vi?)?
    (?![\p{Latin}\d] | \.\d | [ ]?(?:%|(?:[mkμ]?g|mcg|ml|iu|ui|kcal|kj|ppm)\b))
    """,
    regex.VERBOSE,
)
_OCR_DIGIT_TABLE = str.maketrans("oli", "011")
_ITEM_START_PATTERN = regex.compile(r"(?r)(?:^|[,(:&/+]|\band|\bdan|\d) ?")
_ITEM_END_PATTERN = regex.compile(r" ?(?:$|[,.()&/+\d]|and\b|dan\b|from\b)")


def _build_name_index() -> PhraseIndex[Substance | None]:
    substances_by_name: dict[str, Substance | None] = dict.fromkeys(EXCEPTIONS.list_phrases())
    for substance in SUBSTANCES:
        substances_by_name |= dict.fromkeys(substance.list_phrases(), substance)
    substances_by_variant: dict[str, Substance | None] = {
        f"{name}s": None for name in EXCEPTIONS.en
    }
    for substance in SUBSTANCES:
        for name in substance.en:
            variants = [f"{name}s", *_generate_misspellings(name)]
            substances_by_variant |= dict.fromkeys(variants, substance)
    return PhraseIndex(substances_by_variant | substances_by_name)


def _generate_misspellings(name: str) -> Iterator[str]:
    """Yields a one-word `name` with one letter doubled, or replaced by what OCR mistakes it for."""
    if len(name) < _MIN_MISSPELLED_LENGTH or " " in name:
        return
    for index, letter in enumerate(name):
        for replacement in (letter * 2, *_OCR_CONFUSIONS.get(letter, ())):
            yield name[:index] + replacement + name[index + 1 :]


_NAME_INDEX = _build_name_index()
_CLASS_INDEX = PhraseIndex(dict.fromkeys(CONTEXT_RULES.additive_classes.list_phrases()))
_SUBSTANCES_BY_NUMBER: dict[str, Substance | None] = dict.fromkeys(UNFLAGGED_NUMBERS) | {
    number: substance for substance in SUBSTANCES for number in substance.numbers
}


def find_terms(text: str) -> list[TermMatch]:
    """Returns the known names and additive numbers of `text`, in order."""
    matches = [*_NAME_INDEX.find_matches(text), *_find_numbers(text)]
    return sorted(matches, key=lambda match: match.start)


def _find_numbers(text: str) -> Iterator[TermMatch]:
    candidates = list(_NUMBER_PATTERN.finditer(text))
    if not candidates:
        return
    class_ends = [match.end for match in _CLASS_INDEX.find_matches(text)]
    for candidate in candidates:
        digits = candidate["digits"].translate(_OCR_DIGIT_TABLE)
        number = digits + candidate["suffix"]
        if number not in _SUBSTANCES_BY_NUMBER:
            number = digits
        start, end = candidate.span()
        if number in _SUBSTANCES_BY_NUMBER and (
            candidate["prefix"] or _is_additive_position(text, start, end, class_ends)
        ):
            yield PhraseMatch(start, end, _SUBSTANCES_BY_NUMBER[number])


def _is_additive_position(text: str, start: int, end: int, class_ends: list[int]) -> bool:
    """A number without E or INS counts when it is the whole text, or follows an additive class."""
    if start <= 1 and end >= len(text) - 1:
        return True
    class_count = bisect_right(class_ends, start)
    if class_count == 0 or start - class_ends[class_count - 1] > _MAX_CLASS_DISTANCE:
        return False
    gap = text[class_ends[class_count - 1] : start].strip()
    if gap in ("(", ":"):
        return True
    is_item_start = not gap or _ITEM_START_PATTERN.match(text, 0, start) is not None
    return is_item_start and _ITEM_END_PATTERN.match(text, end) is not None
