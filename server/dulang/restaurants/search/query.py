"""Turns the user's text into terms, with their frequencies and with typos corrected."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    and_,
    any_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncConnection

from dulang.core.countries import Country
from dulang.restaurants.search.models import TermCount
from dulang.restaurants.search.tsquery import Operand, get_prefix_operand
from dulang.restaurants.text import CUISINE_MARKER, get_all_query_terms, split_words

MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 7
MAX_COMPLETION_COUNT = 50
MAX_RARE_MATCH_COUNT = 1000
LAST_CHARACTER = "\U0010ffff"


@dataclass(frozen=True)
class TermFrequency:
    """How many restaurants have a term. A sum counts a restaurant once for each matching word."""

    term: str
    name_word_count: int
    name_prefix_sum: int
    # The bounds of the number of restaurants that have the prefix in any field.
    min_match_count: int
    max_match_count: int
    # The stored terms with this prefix; None unless there are 1 to MAX_COMPLETION_COUNT.
    completions: list[str] | None


@dataclass(frozen=True)
class TextQuery:
    words: list[str]
    frequencies: list[TermFrequency]
    is_corrected: bool = False

    @property
    def is_rare(self) -> bool:
        """Whether the matches are so few that reading all of them is the fastest plan."""
        return any(item.max_match_count <= MAX_RARE_MATCH_COUNT for item in self.frequencies)

    def format_correction(self) -> str | None:
        """Return the corrected text for display. A correction can be a whole cuisine's term."""
        words = (word.removeprefix(CUISINE_MARKER) for word in self.words)
        return " ".join(words) if self.is_corrected else None

    def get_operands(self) -> list[Operand]:
        """Return an operand for each term, with its completions spelled out where possible.

        GIN and GiST skip through whole terms, but not through prefixes.
        """
        return [item.completions or get_prefix_operand(item.term) for item in self.frequencies]


def _has_prefix(prefix: ColumnElement[Any]) -> ColumnElement[bool]:
    return and_(
        TermCount.country == any_(bindparam("countries", type_=ARRAY(Text))),
        TermCount.term.between(prefix, prefix.concat(LAST_CHARACTER)),
    )


_query_term = (
    func.unnest(bindparam("terms", type_=ARRAY(Text)), type_=Text)
    .table_valued("term")
    .render_derived()
)
_counts = (
    select(
        func.coalesce(
            func.sum(TermCount.name_count).filter(TermCount.term == _query_term.c.term), 0
        ),
        func.coalesce(func.sum(TermCount.name_count), 0),
        func.coalesce(func.max(TermCount.restaurant_count), 0),
        func.coalesce(func.sum(TermCount.restaurant_count), 0),
        case(
            (
                func.count() <= MAX_COMPLETION_COUNT,
                func.array_agg(
                    aggregate_order_by(TermCount.term, TermCount.restaurant_count.desc())
                ),
            )
        ),
    )
    .where(_has_prefix(_query_term.c.term))
    .lateral()
)
FREQUENCY_STATEMENT = select(_query_term, _counts).join_from(_query_term, _counts, true())

_word = bindparam("word", type_=Text)
_max_distance = bindparam("max_distance", type_=Integer)
_distance = case(
    (TermCount.term == any_(bindparam("transpositions", type_=ARRAY(Text))), 1),
    else_=func.levenshtein_less_equal(TermCount.term, _word, _max_distance),
)
_has_suffix = and_(
    TermCount.country == any_(bindparam("countries", type_=ARRAY(Text))),
    func.right(TermCount.term, literal_column("2")) == func.right(_word, 2),
)
CORRECTION_STATEMENT = (
    select(TermCount.term)
    .where(
        # One typo leaves either the start or the end of a word intact.
        _has_prefix(func.left(_word, 1, type_=Text)) | _has_suffix,
        _distance <= _max_distance,
    )
    .order_by(_distance, TermCount.restaurant_count.desc(), TermCount.term)
    .limit(1)
)


async def parse_query(
    connection: AsyncConnection, *, text: str, countries: Sequence[Country]
) -> TextQuery:
    """Split `text` into words, and correct each word that matches nothing in `countries`."""
    words = split_words(text)
    frequencies = await fetch_frequencies(connection, words, countries)
    unmatched_terms = {item.term for item in frequencies if item.max_match_count == 0}
    corrected_words = [
        await _correct_word(connection, word, countries) if word in unmatched_terms else word
        for word in words
    ]
    if corrected_words == words:
        return TextQuery(words, frequencies)
    frequencies = await fetch_frequencies(connection, corrected_words, countries)
    return TextQuery(corrected_words, frequencies, is_corrected=True)


async def fetch_frequencies(
    connection: AsyncConnection, words: list[str], countries: Sequence[Country]
) -> list[TermFrequency]:
    if not words:
        return []
    values = {"terms": get_all_query_terms(words), "countries": countries}
    return [TermFrequency(*row) for row in await connection.execute(FREQUENCY_STATEMENT, values)]


async def _correct_word(
    connection: AsyncConnection, word: str, countries: Sequence[Country]
) -> str:
    """Return the most similar term, the most frequent among equals, or else `word`."""
    if len(word) < MIN_LENGTH_FOR_ONE_TYPO or not word.isalpha():
        return word
    values = {
        "word": word,
        "countries": countries,
        "max_distance": 1 if len(word) < MIN_LENGTH_FOR_TWO_TYPOS else 2,
        # Levenshtein distance counts two swapped letters as two edits.
        "transpositions": [
            word[:index] + word[index + 1] + word[index] + word[index + 2 :]
            for index in range(len(word) - 1)
        ],
    }
    return await connection.scalar(CORRECTION_STATEMENT, values) or word
