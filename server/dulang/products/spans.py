"""Finds the words of an ingredient list that a reviewer's reasons refer to."""

from collections.abc import Iterable, Iterator, Sequence

import regex

from dulang.ingredients.check import check_ingredients
from dulang.ingredients.normalization import NormalizedText, normalize_text
from dulang.ingredients.schemas import TextSpan

# Chinese, Japanese and Korean have no word boundaries, so only a Latin letter or a digit counts.
WORD_BOUNDARY = r"(?:(?<![\p{Latin}\d])|(?![\p{Latin}\d]))"


def find_reason_spans(text: str, ingredient_names: Sequence[str]) -> list[TextSpan]:
    """Match each name literally and by substance, so that "Carmine" also marks "E120"."""
    if not text or not ingredient_names:
        return []
    titles = set(ingredient_names) | {
        flag.ingredient for name in ingredient_names for flag in check_ingredients(name).flags
    }
    flags = [flag for flag in check_ingredients(text).flags if flag.ingredient in titles]
    normalized_text = normalize_text(text)
    return [
        *(span for flag in flags for span in flag.spans),
        *(span for name in ingredient_names for span in _find_literal_spans(normalized_text, name)),
    ]


def _find_literal_spans(normalized_text: NormalizedText, name: str) -> Iterator[TextSpan]:
    if normalized_name := normalize_text(name).text.strip():
        pattern = WORD_BOUNDARY + regex.escape(normalized_name) + WORD_BOUNDARY
        for match in regex.finditer(pattern, normalized_text.text):
            start, end = normalized_text.get_original_span(*match.span())
            yield TextSpan(start=start, end=end)


def merge_spans(spans: Iterable[TextSpan]) -> list[TextSpan]:
    """Return `spans` in order, with overlapping ones joined."""
    merged_spans: list[TextSpan] = []
    for span in sorted(spans, key=lambda span: span.start):
        if merged_spans and span.start < merged_spans[-1].end:
            merged_spans[-1].end = max(merged_spans[-1].end, span.end)
        else:
            merged_spans.append(span.model_copy())
    return merged_spans
