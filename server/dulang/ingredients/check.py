"""The ingredient check: label text in, flags out. It never gives a Halal verdict."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from dulang.ingredients.matching import TermMatch, find_terms
from dulang.ingredients.negation import find_negated_indexes, find_precaution_ranges
from dulang.ingredients.normalization import normalize_text
from dulang.ingredients.qualifiers import find_qualifier, has_plant_origin_statement, is_cleared
from dulang.ingredients.recognition import is_text_recognized
from dulang.ingredients.rules import Substance
from dulang.ingredients.schemas import FlagSeverity, IngredientCheck, IngredientFlag, TextSpan

_PRECAUTION_NOTE = "The label says this may be present, not that it is an ingredient."


class _Finding(NamedTuple):
    ingredient: str
    note: str
    severity: FlagSeverity


def check_ingredients(text: str) -> IngredientCheck:
    """Returns one flag per finding: prohibited first, then in order of first occurrence."""
    normalized = normalize_text(text)
    matches = find_terms(normalized.text)

    spans_by_finding: dict[_Finding, list[TextSpan]] = {}
    for match, finding in _evaluate_matches(normalized.text, matches):
        start, end = normalized.get_original_span(match.start, match.end)
        spans_by_finding.setdefault(finding, []).append(TextSpan(start=start, end=end))

    flags = [
        IngredientFlag(**finding._asdict(), spans=spans)
        for finding, spans in spans_by_finding.items()
    ]
    return IngredientCheck(
        flags=sorted(flags, key=lambda flag: flag.severity is not FlagSeverity.PROHIBITED),
        is_recognized=is_text_recognized(normalized.text, matches),
    )


def _evaluate_matches(
    text: str, matches: Sequence[TermMatch]
) -> Iterator[tuple[TermMatch, _Finding]]:
    if all(match.value is None for match in matches):
        return
    negated_indexes = find_negated_indexes(text, matches)
    precaution_offsets = set[int]().union(*find_precaution_ranges(text))
    has_plant_additives = has_plant_origin_statement(text)
    last_cleared: TermMatch | None = None
    for index, match in enumerate(matches):
        substance = match.value
        if substance is None or index in negated_indexes:
            continue
        if has_plant_additives and substance.numbers and "plant" in substance.cleared_by:
            continue
        if is_cleared(text, match.start, match.end, substance) or (
            last_cleared is not None and _is_restatement(text, last_cleared, match)
        ):
            last_cleared = match
        elif match.start in precaution_offsets:
            title, note = f"{substance.title} (may contain)", f"{_PRECAUTION_NOTE} {substance.note}"
            yield match, _Finding(title, note, FlagSeverity.DOUBTFUL)
        else:
            yield match, _create_finding(text, match, substance)


def _is_restatement(text: str, first: TermMatch, second: TermMatch) -> bool:
    """True for the number in "vegetable glycerol (E422)", which shares the stated source."""
    return first.value is second.value and text[first.end : second.start].strip() in ("", "(")


def _create_finding(text: str, match: TermMatch, substance: Substance) -> _Finding:
    qualifier = find_qualifier(text, match.start, match.end, substance)
    if qualifier is None:
        return _Finding(substance.title, substance.note, substance.severity)
    return _Finding(f"{substance.title} {qualifier.title}", qualifier.note, FlagSeverity.DOUBTFUL)
