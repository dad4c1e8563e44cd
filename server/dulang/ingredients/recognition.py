"""Decides whether enough of a text is known vocabulary for an absence of flags to mean anything."""

from collections.abc import Sequence

import regex

from dulang.ingredients.matching import TermMatch
from dulang.ingredients.phrases import PhraseIndex, is_latin_letter
from dulang.ingredients.rules import CONTEXT_RULES, EXCEPTIONS, SUBSTANCES, VOCABULARY

_MIN_KNOWN_WORD_RATIO = 0.6
_CJK = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}ー"
_LATIN_WORD_PATTERN = regex.compile(r"\p{Latin}{2,}")
_CJK_RUN_PATTERN = regex.compile(rf"[{_CJK}]+")
_OTHER_SCRIPT_WORD_PATTERN = regex.compile(rf"(?V1)[[\p{{L}}\p{{M}}]--[\p{{Latin}}{_CJK}]]{{3}}")

_PHRASES = [
    phrase
    for translations in (VOCABULARY.words, EXCEPTIONS, CONTEXT_RULES.additive_classes, *SUBSTANCES)
    for phrase in translations.model_copy(update={"other": ()}).list_phrases()
]
_NEUTRAL_WORDS = frozenset(VOCABULARY.neutral)
_LATIN_WORDS = frozenset(
    word + suffix
    for phrase in _PHRASES
    for word in _LATIN_WORD_PATTERN.findall(phrase)
    for suffix in ("", "s")
)
_CJK_INDEX = PhraseIndex({phrase: None for phrase in _PHRASES if not is_latin_letter(phrase[0])})


def is_text_recognized(text: str, matches: Sequence[TermMatch]) -> bool:
    """`text` is normalized, and `matches` are its terms. A run of CJK characters is one word."""
    if not text.isascii() and _OTHER_SCRIPT_WORD_PATTERN.search(text):
        return False
    latin_words = [word for word in _LATIN_WORD_PATTERN.findall(text) if word not in _NEUTRAL_WORDS]
    cjk_runs = [] if text.isascii() else _CJK_RUN_PATTERN.findall(text)
    word_count = len(latin_words) + len(cjk_runs)
    if word_count == 0:
        return bool(matches)
    known_count = sum(word in _LATIN_WORDS for word in latin_words) + sum(
        bool(_CJK_INDEX.find_matches(run)) for run in cjk_runs
    )
    return known_count / word_count >= _MIN_KNOWN_WORD_RATIO
