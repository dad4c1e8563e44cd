"""Finds the terms that a label says are absent ("no pork") or only possible ("may contain")."""

from collections.abc import Iterator, Sequence

import regex

from dulang.ingredients.matching import TermMatch
from dulang.ingredients.phrases import PhraseIndex
from dulang.ingredients.rules import CONTEXT_RULES

_NEGATION_BEFORE = CONTEXT_RULES.negation_before.build_pattern()
_NEGATION_PREFIX = CONTEXT_RULES.negation_prefixes.build_pattern()
_NEGATION_AFTER = CONTEXT_RULES.negation_after.build_pattern()
_NOT_NEGATION = CONTEXT_RULES.negation_after_exceptions.build_pattern()
_AND = CONTEXT_RULES.conjunctions.build_pattern()
_OR = CONTEXT_RULES.alternatives.build_pattern()
_CLASS = CONTEXT_RULES.additive_classes.build_pattern()

# (?r) matches backwards from `endpos`. The optional group is for "no artificial colours or lard".
_BEFORE_PATTERN = regex.compile(
    rf"(?r)(?:{_NEGATION_BEFORE}(?:(?: \p{{L}}{{1,20}})? {_CLASS} {_OR}| ?:)?"
    rf"|(?P<prefix>{_NEGATION_PREFIX})) ?"
)
_AFTER_PATTERN = regex.compile(rf" ?(?!{_NOT_NEGATION}){_NEGATION_AFTER}(?P<noun> \p{{Latin}})?")
_LINK_PATTERN = regex.compile(rf" ?(?P<comma>,)? ?(?:(?P<or>{_OR})|(?P<and>{_AND}))? ?")

_PRECAUTION_INDEX = PhraseIndex(
    dict.fromkeys(CONTEXT_RULES.precaution_before.list_phrases(), "before")
    | dict.fromkeys(CONTEXT_RULES.precaution_after.list_phrases(), "after")
    | dict.fromkeys(CONTEXT_RULES.statement_openers.list_phrases(), "opener")
)
_MAX_STATEMENT_LENGTH = 250
_DELIMITER_PATTERN = regex.compile(r"[()]|\.(?!\d)|%")


def is_preceded_by_negation(text: str, offset: int) -> bool:
    return _BEFORE_PATTERN.match(text, 0, offset) is not None


def find_negated_indexes(text: str, matches: Sequence[TermMatch]) -> set[int]:
    """Returns the indexes in `matches` of the terms that the label says are absent."""
    negated_indexes: set[int] = set()
    for index, match in enumerate(matches):
        # "non-animal rennet and bacon" and "bacon and alcohol-free beer" deny one term only.
        if before := _BEFORE_PATTERN.match(text, 0, match.start):
            last_index = index if before["prefix"] else _find_list_end(text, matches, index)
            negated_indexes.update(range(index, last_index + 1))
        elif after := _AFTER_PATTERN.match(text, match.end):
            first_index = index if after["noun"] else _find_list_start(text, matches, index)
            negated_indexes.update(range(first_index, index + 1))
    return negated_indexes


def _match_link(text: str, left: TermMatch, right: TermMatch) -> regex.Match | None:
    return _LINK_PATTERN.fullmatch(text, left.end, max(left.end, right.start))


def _find_list_end(text: str, matches: Sequence[TermMatch], first_index: int) -> int:
    """A comma continues a negation only in a list that "or" closes: "no pork, lard or wine"."""
    last_index, has_comma = first_index, False
    for index in range(first_index + 1, len(matches)):
        link = _match_link(text, matches[index - 1], matches[index])
        if link is None or not (link["comma"] or link["or"] or link["and"]):
            break
        has_comma = has_comma or bool(link["comma"])
        if link["or"] or not has_comma:
            last_index = index
    return last_index


def _find_list_start(text: str, matches: Sequence[TermMatch], last_index: int) -> int:
    """Extends "pork and alcohol free" backwards, never across a comma."""
    index = last_index
    while index > 0:
        link = _match_link(text, matches[index - 1], matches[index])
        if link is None or link["comma"] or not (link["or"] or link["and"]):
            break
        index -= 1
    return index


def find_precaution_ranges(text: str) -> Iterator[range]:
    """Yields the offsets that each "may contain" or shared-equipment statement covers."""
    opener_start = None
    for cue in _PRECAUTION_INDEX.find_matches(text):
        if cue.value == "opener":
            opener_start = cue.start
        elif cue.value == "before":
            yield range(cue.end, _find_statement_end(text, cue.end))
        elif opener_start is not None:
            yield range(max(opener_start, text.rfind(".", 0, cue.start)), cue.start)


def _find_statement_end(text: str, start: int) -> int:
    """A statement ends with its sentence or its brackets, or before an item with a quantity."""
    limit = start + _MAX_STATEMENT_LENGTH
    depth = 0
    for delimiter in _DELIMITER_PATTERN.finditer(text, start, limit):
        if delimiter[0] == "%":
            return max(start, text.rfind(",", start, delimiter.start()))
        depth += {"(": 1, ")": -1, ".": 0}[delimiter[0]]
        if depth < 0 or delimiter[0] == ".":
            return int(delimiter.start())
    return limit
