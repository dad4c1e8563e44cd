"""Reads what a label says next to a substance: its source, its parts or its form."""

from functools import cache
from typing import NamedTuple

import regex

from dulang.ingredients.negation import is_preceded_by_negation
from dulang.ingredients.phrases import PhraseIndex, build_alternation
from dulang.ingredients.rules import CONTEXT_RULES, Qualifier, QualifierName, SourceName, Substance

_MAX_BRACKET_LENGTH = 120
_CONNECTORS = f"(?: ?{CONTEXT_RULES.source_connectors.build_pattern()}){{0,4}}"
_CLASS = CONTEXT_RULES.additive_classes.build_pattern()
_AND = CONTEXT_RULES.conjunctions.build_pattern()
_ALLERGEN_STATEMENT = CONTEXT_RULES.allergen_statements.build_pattern()
_EXPLANATION = CONTEXT_RULES.explanations.build_pattern()

# (?r) matches backwards from `endpos`.
_PARENT_END_PATTERN = regex.compile(rf"(?r)(?:\([^()]{{0,{_MAX_BRACKET_LENGTH}}}|: ?)")
# The rest of the name, an optional percentage, then brackets that hold more than one item.
_ITEMIZED_PATTERN = regex.compile(
    rf"[^,.()]{{0,20}}(?:\(?[\d.,]{{1,5}} ?%\)? ?)?"
    rf"\((?!{_ALLERGEN_STATEMENT}|[\d,]+ ?%\))[^)]{{1,{_MAX_BRACKET_LENGTH}}}[,(]"
)
_ITEM_START_PATTERN = regex.compile(rf"(?r)(?:^|[,.:(]|{_AND}) ?")
_ITEM_END_PATTERN = regex.compile(
    rf" ?(?:$|[.)]|,(?! ?\(?{_EXPLANATION})|{_AND}(?! ?{_CLASS})|\({_ALLERGEN_STATEMENT})"
)
_PLANT_ORIGIN_INDEX = PhraseIndex(
    dict.fromkeys(CONTEXT_RULES.plant_origin_statements.list_phrases())
)


class _NeighborPatterns(NamedTuple):
    """`parent` matches the end of the item whose brackets or colon introduce a term."""

    before: regex.Pattern
    after: regex.Pattern
    parent: regex.Pattern

    def match_preceding(self, text: str, start: int) -> regex.Match | None:
        if preceding := self.before.match(text, 0, start):
            return preceding
        parent_end = _PARENT_END_PATTERN.match(text, 0, start)
        return self.parent.match(text, 0, parent_end.start()) if parent_end else None


def has_plant_origin_statement(text: str) -> bool:
    """Returns whether the label states the origin of all its additives, as Malaysian ones do."""
    return bool(_PLANT_ORIGIN_INDEX.find_matches(text))


def is_cleared(text: str, start: int, end: int, substance: Substance) -> bool:
    """Returns whether the words around `text[start:end]` remove the doubt about `substance`."""
    if substance.cleared_when == "specified" and not _is_whole_item(text, start, end):
        return True
    if substance.cleared_when == "itemized" and _ITEMIZED_PATTERN.match(text, end):
        return True
    return any(_has_source(text, start, end, name) for name in substance.cleared_by)


def find_qualifier(text: str, start: int, end: int, substance: Substance) -> Qualifier | None:
    """Returns the qualifier, as in "rum flavour", that makes a prohibited `substance` doubtful."""
    for name in substance.doubtful_with:
        patterns = _compile_qualifier_patterns(name)
        if patterns.match_preceding(text, start) or patterns.after.match(text, end):
            return CONTEXT_RULES.qualifiers[name]
    return None


def _is_whole_item(text: str, start: int, end: int) -> bool:
    """False for "emulsifier (lecithin)" and "lecithin (emulsifier)", which name the substance."""
    before = _ITEM_START_PATTERN.match(text, 0, start)
    after = _ITEM_END_PATTERN.match(text, end)
    return bool(before and after) and not ("(" in before[0] and ")" in after[0])


def _has_source(text: str, start: int, end: int, name: SourceName) -> bool:
    patterns = _compile_source_patterns(name)
    source = patterns.match_preceding(text, start)
    if source and not is_preceded_by_negation(text, source.start()):
        return True
    return patterns.after.match(text, end) is not None


@cache
def _compile_source_patterns(name: SourceName) -> _NeighborPatterns:
    """A source counts only when adjacent, so "vegetable oil and glycerol" clears nothing."""
    source = CONTEXT_RULES.sources[name].build_pattern()
    return _NeighborPatterns(
        before=regex.compile(rf"(?r){source}{_CONNECTORS} ?"),
        after=regex.compile(
            rf"{_CONNECTORS} ?[(:]?{_CONNECTORS}(?: ?{source}){{1,2}}{_CONNECTORS} ?(?:$|[,.()/\d])"
        ),
        parent=regex.compile(
            rf"(?r)(?:{source}{_CONNECTORS} ?{_CLASS}|{_CLASS}{_CONNECTORS} ?{source}) ?"
        ),
    )


@cache
def _compile_qualifier_patterns(name: QualifierName) -> _NeighborPatterns:
    qualifier = CONTEXT_RULES.qualifiers[name]
    return _NeighborPatterns(
        before=regex.compile(rf"(?r){build_alternation(qualifier.before)} ?"),
        after=regex.compile(rf" ?\(? ?{build_alternation(qualifier.after)}"),
        parent=regex.compile(rf"(?r){build_alternation(qualifier.parent)} ?"),
    )
