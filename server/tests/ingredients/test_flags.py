import unicodedata

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dulang.ingredients.check import check_ingredients
from tests.ingredients.builders import get_result, list_flagged_ingredients, slice_utf16

LABEL_FRAGMENTS = [*"(), .:%-\n豚😀", "pork", "no ", "free", "E471", "may contain ", "vegetable "]
arbitrary_text = st.lists(st.text(max_size=5) | st.sampled_from(LABEL_FRAGMENTS)).map("".join)


def list_marked_words(text):
    flags = check_ingredients(text).flags
    return [slice_utf16(text, span) for flag in flags for span in flag.spans]


def test_prohibited_flags_come_first():
    assert list_flagged_ingredients("whey, lard, rennet") == ["Lard", "Whey", "Rennet"]


def test_name_and_number_of_one_substance_share_a_flag():
    assert list_flagged_ingredients("carmine (E120)") == ["Carmine (E120)"]


def test_each_occurrence_has_a_span():
    assert list_marked_words("Whey, sugar, WHEY powder") == ["Whey", "WHEY"]


@pytest.mark.parametrize(
    ("prefix", "word"),
    [
        ("😀𠮷, ", "pork"),
        ("  ﬂour,\n\n  süß, ", "red   wine"),
        ("ｼｮｳｶﾞ､", "ﾎﾟｰｸ"),
        ("sugar, ", "gela\u00adtine"),
        ("muối, ", unicodedata.normalize("NFD", "mỡ lợn")),
        ("소금, ", unicodedata.normalize("NFD", "돼지고기")),
    ],
)
def test_span_selects_the_original_word_in_utf16(prefix, word):
    assert list_marked_words(f"{prefix}{word}, salt") == [word]


def test_may_contain_is_named_in_the_flag():
    assert list_flagged_ingredients("rice. May contain pork") == ["Pork (may contain)"]


@pytest.mark.parametrize("text", ["carmine", "wine vinegar", "vanilla extract", "ethanol"])
def test_note_says_where_authorities_differ(text):
    assert "Authorities differ" in check_ingredients(text).flags[0].note


def test_unrecognized_text_keeps_its_flags():
    check = check_ingredients("farine de blé, graisse de porc, sel")

    assert (check.is_recognized, check.flags[0].ingredient) == (False, "Pork")


@seed(1)
@settings(database=None, deadline=None, max_examples=300)
@given(arbitrary_text)
def test_spans_of_arbitrary_text_are_within_the_text(text):
    length = len(text.encode("utf-16-le")) // 2

    spans = [span for flag in check_ingredients(text).flags for span in flag.spans]

    assert all(0 <= span.start < span.end <= length for span in spans)


@seed(1)
@settings(database=None, deadline=None, max_examples=300)
@given(arbitrary_text, arbitrary_text)
def test_pork_as_an_item_is_prohibited_within_arbitrary_text(before, after):
    assert get_result(f"{before}. Salt, pork, salt. {after}") == "prohibited"
