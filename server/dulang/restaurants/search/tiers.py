"""Decides from the stored frequencies how to read each tier of the relevance order."""

from collections.abc import Iterator
from dataclasses import dataclass

from dulang.restaurants.search.query import LAST_CHARACTER, TextQuery
from dulang.restaurants.search.statements import Tier
from dulang.restaurants.search.tsquery import Operand
from dulang.restaurants.text import format_prefix_query, get_all_query_terms, get_exact_name_term

MAX_SORTED_TIER_COUNT = 500

TermRange = tuple[str, str]


@dataclass(frozen=True)
class TierPlan:
    tier: Tier
    # Match the name of every restaurant in the tier.
    name_operands: list[Operand]
    # Whether to try sorting the tier's matches before reading an index in name order.
    can_be_small: bool
    # The rarest name terms that cover the tier. None selects the index of all names.
    term_range: TermRange | None = None

    @property
    def max_sort_count(self) -> int | None:
        """Whole names have no postings, so their matches are sorted however many they are."""
        return None if self.tier is Tier.EXACT_NAME else MAX_SORTED_TIER_COUNT


def iterate_tier_plans(query: TextQuery) -> Iterator[TierPlan]:
    """Yield a plan for each tier that can have matches, best tier first."""
    frequencies = query.frequencies
    # Frequent terms can still be rare together.
    has_several_terms = len(frequencies) > 1

    if frequencies and all(item.name_word_count for item in frequencies):
        yield TierPlan(Tier.EXACT_NAME, [[get_exact_name_term(query.words)]], can_be_small=True)
        rarest = min(frequencies, key=lambda item: item.name_word_count)
        yield TierPlan(
            Tier.NAME_WORDS,
            [[item.term] for item in frequencies],
            can_be_small=has_several_terms or rarest.name_word_count <= MAX_SORTED_TIER_COUNT,
            term_range=(rarest.term, rarest.term),
        )

    has_longer_words = any(item.name_prefix_sum > item.name_word_count for item in frequencies)
    if has_longer_words and all(item.name_prefix_sum for item in frequencies):
        rarest = min(frequencies, key=lambda item: item.name_prefix_sum)
        yield TierPlan(
            Tier.NAME_PREFIXES,
            query.get_operands(),
            can_be_small=has_several_terms or rarest.name_prefix_sum <= MAX_SORTED_TIER_COUNT,
            # The words that start with a single letter are spread over many buckets.
            term_range=(rarest.term, rarest.term + LAST_CHARACTER) if rarest.term[1:] else None,
        )

    yield TierPlan(Tier.OTHER_FIELDS, [], can_be_small=False)


def get_tier_values(words: list[str]) -> dict[str, str]:
    """Return the parameter values of statements.TIER."""
    terms = get_all_query_terms(words)
    return {
        "exact_name": "&".join([get_exact_name_term(words), *terms]),
        "name_words": "&".join(terms),
        "name_prefixes": format_prefix_query(words),
    }
