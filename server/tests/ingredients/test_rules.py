from collections import Counter

import pytest

from dulang.ingredients.phrases import parse_phrases
from dulang.ingredients.rules import EXCEPTIONS, SUBSTANCES, UNFLAGGED_NUMBERS
from tests.ingredients.builders import list_flagged_ingredients

FLAGGED_NUMBERS = [number for substance in SUBSTANCES for number in substance.numbers]


def list_repeated(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_phrases_expand_alternatives_across_lines():
    assert parse_phrases("{Red|white} wine,\nbeer") == ["red wine", "white wine", "beer"]


@pytest.mark.parametrize("substance", SUBSTANCES, ids=lambda substance: substance.title)
def test_each_name_and_number_flags_its_substance(substance):
    terms = [*substance.list_phrases(), *(f"E{number}" for number in substance.numbers)]

    assert [term for term in terms if list_flagged_ingredients(term) != [substance.title]] == []


def test_no_exception_is_flagged():
    assert list(filter(list_flagged_ingredients, EXCEPTIONS.list_phrases())) == []


def test_each_number_has_one_rule():
    assert list_repeated([*FLAGGED_NUMBERS, *UNFLAGGED_NUMBERS]) == []


def test_titles_are_unique():
    assert list_repeated(substance.title for substance in SUBSTANCES) == []
