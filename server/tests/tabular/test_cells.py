from datetime import date

import pytest

from dulang.tabular.cells import parse_date, parse_decimal, parse_yes_no


@pytest.mark.parametrize("text", ["-6.25", "-6,25", "−6.25", "-６.２５", "-6.25E+00"])
def test_decimal_spellings_give_one_number(text):
    assert parse_decimal(text) == -6.25


@pytest.mark.parametrize("text", ["nan", "inf", "1e999", "1_0", "1.302.100", "1,302.1", "north"])
def test_text_that_is_not_a_finite_decimal_is_rejected(text):
    with pytest.raises(ValueError, match="not a decimal number"):
        parse_decimal(text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-15",
        "2027/3/15",
        "20270315",
        "15/03/2027",
        "03/15/2027",
        "15.03.2027",
        "15 March 2027",
        "Mar 15, 2027",
        "15-Mar-27",
        "2027年3月15日",
        "2027. 3. 15.",
        "2027-03-15 00:00:00",
    ],
)
def test_unambiguous_date_spellings_give_one_date(text):
    assert parse_date(text) == date(2027, 3, 15)


def test_year_first_date_is_never_ambiguous():
    assert parse_date("2027-01-02") == date(2027, 1, 2)


def test_ambiguous_date_error_names_both_readings():
    with pytest.raises(ValueError, match="2027-01-02 or 2027-02-01"):
        parse_date("01/02/2027")


@pytest.mark.parametrize("text", ["March 2027", "15 March", "2027", "46402", "25/03/27", "soon"])
def test_incomplete_date_is_rejected(text):
    with pytest.raises(ValueError, match="not a complete date"):
        parse_date(text)


@pytest.mark.parametrize(("text", "expected"), [("Yes", True), ("FALSE", False), ("unknown", None)])
def test_yes_no_ignores_case(text, expected):
    assert parse_yes_no(text) is expected
