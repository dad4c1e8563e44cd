"""Folds label text for matching, and maps a match back to the original text."""

import unicodedata
from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from functools import cached_property, lru_cache
from itertools import accumulate

import regex

from dulang.ingredients.splitting import CLOSING_BRACKETS, OPENING_BRACKETS, has_one_item_per_line

_SPACING = r"[\s\p{Pd}_*]{1,200}"
_SPACING_PATTERN = regex.compile(_SPACING)
# No match starts or ends inside a cluster: a run of ASCII letters, a run of spacing, or one
# character with the marks and Hangul jamo that compose with it.
_CLUSTER_PATTERN = regex.compile(
    rf"(?s)[A-Za-z]{{1,24}}(?!\p{{M}})|{_SPACING}|.[\p{{M}}\u1160-\u11ff\uff9e\uff9f]{{0,8}}"
)
_PUNCTUATION_TABLE = str.maketrans(
    dict.fromkeys(OPENING_BRACKETS, "(")
    | dict.fromkeys(CLOSING_BRACKETS, ")")
    | dict.fromkeys("、;،•|", ",")
    | dict.fromkeys("。!※", ".")
    | dict.fromkeys("\u00ad\u200b\u200c\u200d\u2060\ufeff", "")
    | {"’": "'", "·": "・"}
)


@dataclass(frozen=True)
class NormalizedText:
    """Lower-case NFKC text with single spaces and only `(`, `)`, `,` and `.` as delimiters."""

    text: str
    original_clusters: list[str]
    folded_clusters: list[str]

    def get_original_span(self, start: int, end: int) -> tuple[int, int]:
        """Converts offsets in `text` to offsets in the original, in UTF-16 code units."""
        first_index = bisect_right(self._folded_offsets, start) - 1
        end_index = bisect_left(self._folded_offsets, end)
        return self._original_offsets[first_index], self._original_offsets[end_index]

    @cached_property
    def _folded_offsets(self) -> list[int]:
        return list(accumulate(map(len, self.folded_clusters), initial=0))

    @cached_property
    def _original_offsets(self) -> list[int]:
        return list(accumulate(map(_count_utf16_units, self.original_clusters), initial=0))


def normalize_text(text: str) -> NormalizedText:
    """Keeps accents, because they distinguish Vietnamese words (lợn is pig, lon is can)."""
    clusters = _CLUSTER_PATTERN.findall(text)
    folded_clusters = list(map(_fold_cluster, clusters))
    if has_one_item_per_line(text):
        folded_clusters = [
            "," if "\n" in cluster else folded
            for cluster, folded in zip(clusters, folded_clusters, strict=True)
        ]
    return NormalizedText("".join(folded_clusters), clusters, folded_clusters)


@lru_cache(maxsize=16_384)
def _fold_cluster(cluster: str) -> str:
    # NFKC would turn a trademark sign into letters of the preceding word.
    if _SPACING_PATTERN.fullmatch(cluster) or cluster in "™℠":
        return " "
    return unicodedata.normalize("NFKC", cluster).casefold().translate(_PUNCTUATION_TABLE)


@lru_cache(maxsize=16_384)
def _count_utf16_units(cluster: str) -> int:
    return len(cluster.encode("utf-16-le", "surrogatepass")) // 2
