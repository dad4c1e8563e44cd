"""Normalises text and splits it into search terms, alike for restaurants and for queries."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import regex

MAX_WORD_LENGTH = 40
MAX_PHRASE_LENGTH = 100
# No word contains these characters, so a marked term never matches a word or its prefix.
EXACT_NAME_MARKER = "="
CUISINE_MARKER = "#"

CJK_CHARACTERS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}ー"
CJK_PATTERN = regex.compile(f"[{CJK_CHARACTERS}]")
WORD_PATTERN = regex.compile(rf"(?V1)[{CJK_CHARACTERS}]+|[[\p{{L}}\p{{N}}]--[{CJK_CHARACTERS}]]+")
# Equal to WORD_PATTERN on case-folded ASCII, and several times as fast.
ASCII_WORD_PATTERN = re.compile("[a-z0-9]+")
APOSTROPHE_PATTERN = re.compile("['`´‘’ʻʼʾʿ＇]")
# The kana voicing marks U+3099 and U+309A distinguish words, so they are kept.
ACCENT_PATTERN = regex.compile(r"(?V1)[\p{M}--[\u3099\u309a]]")
KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
LETTER_REPLACEMENTS = {ord("đ"): ord("d"), ord("ð"): ord("d")} | KATAKANA_TO_HIRAGANA


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents, apostrophes or width variants."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("", text)).casefold()
    if decomposed.isascii():
        words = ASCII_WORD_PATTERN.findall(decomposed)
    else:
        unaccented = ACCENT_PATTERN.sub("", decomposed).translate(LETTER_REPLACEMENTS)
        words = WORD_PATTERN.findall(unicodedata.normalize("NFC", unaccented))
    return [word[:MAX_WORD_LENGTH] for word in words]


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


def is_cjk_word(word: str) -> bool:
    return not word.isascii() and CJK_PATTERN.match(word) is not None


def get_index_terms(words: Iterable[str]) -> set[str]:
    """Return the terms to index. CJK words have no spaces, so they yield unigrams and bigrams."""
    terms: set[str] = set()
    for word in words:
        if is_cjk_word(word):
            terms.update(word, _get_bigrams(word))
        else:
            terms.add(word)
    return terms


def get_query_terms(word: str) -> list[str]:
    """Return the terms that a restaurant must all have in order to contain `word`."""
    return _get_bigrams(word) if is_cjk_word(word) and len(word) > 1 else [word]


def get_all_query_terms(words: Iterable[str]) -> list[str]:
    return sorted({term for word in words for term in get_query_terms(word)})


def format_prefix_query(words: Iterable[str]) -> str:
    """Return a tsquery that matches every word by prefix. Terms need no escaping."""
    return "&".join(f"{term}:*" for term in get_all_query_terms(words))


def get_exact_name_term(words: Iterable[str]) -> str:
    return EXACT_NAME_MARKER + "".join(words)[:MAX_PHRASE_LENGTH]


@lru_cache(maxsize=4096)
def get_cuisine_term(cuisine: str) -> str:
    return CUISINE_MARKER + "".join(split_words(cuisine))[:MAX_PHRASE_LENGTH]


def _get_bigrams(word: str) -> list[str]:
    return [word[index : index + 2] for index in range(len(word) - 1)]
