"""Finds known phrases in normalized text, as whole words where the script has word boundaries."""

from collections.abc import Iterable, Mapping
from functools import lru_cache
from itertools import product
from typing import Generic, NamedTuple, TypeVar

import ahocorasick
import regex

from dulang.ingredients.normalization import normalize_text

T = TypeVar("T")

_LATIN_LETTER_PATTERN = regex.compile(r"\p{Latin}")
_ALTERNATIVES_PATTERN = regex.compile(r"\{([^{}]*)\}")


def parse_phrases(source: str) -> list[str]:
    """Expands `"{red|white} wine, beer"` to the normalized `red wine`, `white wine` and `beer`."""
    phrases = []
    for entry in source.split(","):
        alternatives = [part.split("|") for part in _ALTERNATIVES_PATTERN.split(entry.strip())]
        phrases += [normalize_text("".join(parts)).text.strip() for parts in product(*alternatives)]
    return [phrase for phrase in phrases if phrase]


@lru_cache(maxsize=16_384)
def is_latin_letter(character: str) -> bool:
    return _LATIN_LETTER_PATTERN.match(character) is not None


def build_alternation(phrases: Iterable[str]) -> str:
    """Returns a regular expression group that matches any of `phrases`, longest first."""
    alternatives = "|".join(map(regex.escape, sorted(set(phrases), key=len, reverse=True)))
    if not alternatives:
        return "(?!)"
    boundary = r"(?!(?<=\p{Latin})\p{Latin})"
    return f"(?:{boundary}(?:{alternatives}){boundary})"


class PhraseMatch(NamedTuple, Generic[T]):
    start: int
    end: int
    value: T


class PhraseIndex(Generic[T]):
    """An Aho-Corasick automaton: the time of a search does not depend on the phrase count."""

    def __init__(self, values_by_phrase: Mapping[str, T]) -> None:
        self._automaton = ahocorasick.Automaton()
        for phrase, value in values_by_phrase.items():
            self._automaton.add_word(phrase, (len(phrase), value))
        self._automaton.make_automaton()

    def find_matches(self, text: str) -> list[PhraseMatch[T]]:
        """Returns matches that do not overlap, preferring the leftmost and then the longest."""
        candidates = []
        for last_index, (length, value) in self._automaton.iter(text):
            start, end = last_index + 1 - length, last_index + 1
            if not _is_inside_word(text, start) and not _is_inside_word(text, end):
                candidates.append(PhraseMatch(start, end, value))

        matches: list[PhraseMatch[T]] = []
        for candidate in sorted(candidates, key=lambda match: (match.start, -match.end)):
            if not matches or candidate.start >= matches[-1].end:
                matches.append(candidate)
        return matches


def _is_inside_word(text: str, offset: int) -> bool:
    return (
        0 < offset < len(text)
        and is_latin_letter(text[offset - 1])
        and is_latin_letter(text[offset])
    )
