"""Reads what a label says next to a substance: its source, its parts or its form."""

from functools import cache

import regex

from dulang.ingredients.negation import is_preceded_by_negation
from dulang.ingredients.phrases import PhraseIndex, build_alternation
from dulang.ingredients.rules import CONTEXT_RULES, Qualifier, QualifierName, SourceName, Substance

_MAX_BRACKET_LENGTH = 120
_CONNECTOR = build_alternation(CONTEXT_RULES.source_connectors.list_phrases())
_CLASS = build_alternation(CONTEXT_RULES.additive_classes.list_phrases())
_AND = build_alternation(CONTEXT_RULES.conjunctions.list_phrases())
_ALLERGEN_STATEMENT = build_alternation(CONTEXT_RULES.allergen_statements.list_phrases())

_OPEN_BRACKET_PATTERN = regex.compile(rf"(?r)(?:\([^()]{{0,{_MAX_BRACKET_LENGTH}}}|: ?)")
_ITEMIZED_PATTERN = regex.compile(
    rf"[^,.()]{{0,20}}(?:\(?[\d.,]{{1,5}} ?%\)? ?)?\((?!{_ALLERGEN_STATEMENT}|[\d,]+ ?%\))"
    rf"[^)]{{1,{_MAX_BRACKET_LENGTH}}}[,(]"
)
_ITEM_START_PATTERN = regex.compile(rf"(?r)(?:^|[,.:(]|{_AND}) ?")
_ITEM_END_PATTERN = regex.compile(rf" ?(?:$|[,.)]|{_AND}(?! ?{_CLASS})|\({_ALLERGEN_STATEMENT})")
_PLANT_ORIGIN_INDEX = PhraseIndex(
    dict.fromkeys(CONTEXT_RULES.plant_origin_statements.list_phrases())
)


def has_plant_origin_statement(text: str) -> bool:
    """Returns whether the label states the origin of all its additives, as Malaysian ones do."""
    return bool(_PLANT_ORIGIN_INDEX.find_matches(text))


def is_cleared(text: str, start: int, end: int, substance: Substance) -> bool:
    """Returns whether the words around `text[start:end]` remove the doubt about `substance`."""
    if substance.cleared_when == "specified" and not _is_whole_item(text, start, end):
        return True
    if substance.cleared_when == "itemized" and _ITEMIZED_PATTERN.match(text, end):
        return True
    return bool(substance.cleared_by) and _has_source(text, start, end, substance.cleared_by)


def find_qualifier(text: str, start: int, end: int, substance: Substance) -> Qualifier | None:
    """Returns the qualifier, as in "rum flavour", that makes a prohibited `substance` doubtful."""
    for name in substance.doubtful_with:
        before, after, parent = _compile_qualifier_patterns(name)
        if (
            before.match(text, 0, start)
            or after.match(text, end)
            or _match_parent(parent, text, start)
        ):
            return CONTEXT_RULES.qualifiers[name]
    return None


def _is_whole_item(text: str, start: int, end: int) -> bool:
    """False for "emulsifier (lecithin)" and "lecithin (emulsifier)", which name the substance."""
    before = _ITEM_START_PATTERN.match(text, 0, start)
    after = _ITEM_END_PATTERN.match(text, end)
    return bool(before and after) and not ("(" in before[0] and ")" in after[0])


def _has_source(text: str, start: int, end: int, source_names: tuple[SourceName, ...]) -> bool:
    before, after, parent = _compile_source_patterns(source_names)
    source = before.match(text, 0, start) or _match_parent(parent, text, start)
    if source and not is_preceded_by_negation(text, source.start()):
        return True
    return after.match(text, end) is not None


def _match_parent(pattern: regex.Pattern, text: str, start: int) -> regex.Match | None:
    """Matches `pattern` against the end of the item whose brackets or colon introduce `start`."""
    bracket = _OPEN_BRACKET_PATTERN.match(text, 0, start)
    return pattern.match(text, 0, bracket.start()) if bracket else None


_Patterns = tuple[regex.Pattern, regex.Pattern, regex.Pattern]


@cache
def _compile_source_patterns(source_names: tuple[SourceName, ...]) -> _Patterns:
    """A source counts only when adjacent, so "vegetable oil and glycerol" clears nothing."""
    source = build_alternation(
        phrase for name in source_names for phrase in CONTEXT_RULES.sources[name].list_phrases()
    )
    connectors = rf"(?: ?{_CONNECTOR}){{0,4}}"
    return (
        regex.compile(rf"(?r){source}{connectors} ?"),
        regex.compile(
            rf"{connectors} ?[(:]?{connectors}(?: ?{source}){{1,2}}{connectors} ?(?:$|[,.()/\d])"
        ),
        regex.compile(rf"(?r)(?:{source}{connectors} ?{_CLASS}|{_CLASS}{connectors} ?{source}) ?"),
    )


@cache
def _compile_qualifier_patterns(name: QualifierName) -> _Patterns:
    qualifier = CONTEXT_RULES.qualifiers[name]
    return (
        regex.compile(rf"(?r){build_alternation(qualifier.before)} ?"),
        regex.compile(rf" ?\(? ?{build_alternation(qualifier.after)}"),
        regex.compile(rf"(?r){build_alternation(qualifier.parent)} ?"),
    )
