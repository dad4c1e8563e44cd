"""Finds the terms that a label says are absent ("no pork") or only possible ("may contain")."""

from collections.abc import Iterator, Sequence

import regex

from dulang.ingredients.matching import TermMatch
from dulang.ingredients.phrases import PhraseIndex, build_alternation
from dulang.ingredients.rules import CONTEXT_RULES

_NEGATION_BEFORE = build_alternation(CONTEXT_RULES.negation_before.list_phrases())
_NEGATION_AFTER = build_alternation(CONTEXT_RULES.negation_after.list_phrases())
_NOT_NEGATION = build_alternation(CONTEXT_RULES.negation_after_exceptions.list_phrases())
_AND = build_alternation(CONTEXT_RULES.conjunctions.list_phrases())
_OR = build_alternation(CONTEXT_RULES.alternatives.list_phrases())

# (?r) matches backwards from `endpos`. The optional group is for "no artificial colours or lard".
_BEFORE_PATTERN = regex.compile(
    rf"(?r){_NEGATION_BEFORE}(?:(?: \p{{L}}{{1,20}}){{1,3}} {_OR})?(?P<colon> ?:)? ?"
)
_AFTER_PATTERN = regex.compile(rf" ?(?!{_NOT_NEGATION}){_NEGATION_AFTER}")
_LINK_PATTERN = regex.compile(rf" ?(?P<comma>,)? ?(?:(?P<or>{_OR})|(?P<and>{_AND}))? ?")

_PRECAUTION_INDEX = PhraseIndex(
    dict.fromkeys(CONTEXT_RULES.precaution_before.list_phrases(), "before")
    | dict.fromkeys(CONTEXT_RULES.precaution_after.list_phrases(), "after")
    | dict.fromkeys(CONTEXT_RULES.statement_openers.list_phrases(), "opener")
)
_MAX_STATEMENT_LENGTH = 250
_DELIMITER_PATTERN = regex.compile(r"[()]|\.(?!\d)")


def is_preceded_by_negation(text: str, offset: int) -> bool:
    return _BEFORE_PATTERN.match(text, 0, offset) is not None


def find_negated_indexes(text: str, matches: Sequence[TermMatch]) -> set[int]:
    """Returns the indexes in `matches` of the terms that the label says are absent."""
    negated_indexes: set[int] = set()
    for index, match in enumerate(matches):
        if is_preceded_by_negation(text, match.start):
            negated_indexes.update(range(index, _find_list_end(text, matches, index) + 1))
        elif _AFTER_PATTERN.match(text, match.end):
            negated_indexes.update(range(_find_list_start(text, matches, index), index + 1))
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
    """A statement ends with its sentence, or with the brackets that enclose it."""
    limit = start + _MAX_STATEMENT_LENGTH
    depth = 0
    for delimiter in _DELIMITER_PATTERN.finditer(text, start, limit):
        depth += {"(": 1, ")": -1, ".": 0}[delimiter[0]]
        if depth < 0 or delimiter[0] == ".":
            return int(delimiter.start())
    return limit
