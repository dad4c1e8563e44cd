import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter

from dulang.restaurants.hours import WEEKDAYS, WeeklyHours
from dulang.restaurants.osm_hours import format_osm_hours, parse_osm_hours


def test_rules_give_each_weekday_its_intervals():
    hours = parse_osm_hours("Mo-Fr 11:00-14:30,17:00-22:00; Sa 18:00-02:00; Su off")
    assert hours["mon"] == hours["fri"] == [["11:00", "14:30"], ["17:00", "22:00"]]
    assert hours["sat"] == [["18:00", "02:00"]]
    assert hours["sun"] == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("24/7", "Mo-Su 00:00-24:00"),
        ("09:15-21:45", "Mo-Su 09:15-21:45"),
        ("9.15 – 21.45", "Mo-Su 09:15-21:45"),
        ("12am - 12:30 P.M.", "Mo-Su 00:00-12:30"),
        ("18:00-26:00", "Mo-Su 18:00-02:00"),
        ("friday-Mon: 10:00-20:00", "Mo 10:00-20:00; Tu-Th off; Fr-Su 10:00-20:00"),
        ("Mo-Su,PH 10:00-20:00; PH off", "Mo-Su 10:00-20:00"),
        ("Mo-Su 10:00-20:00; Su 14:00-20:00", "Mo-Sa 10:00-20:00; Su 14:00-20:00"),
        ("Mo-Su 10:00-14:00, Su 17:00-20:00", "Mo-Sa 10:00-14:00; Su 10:00-14:00,17:00-20:00"),
        ("10:00-20:00; Su 12:30-14:00 off", "Mo-Sa 10:00-20:00; Su 10:00-12:30,14:00-20:00"),
    ],
)
def test_spelling_has_the_expected_meaning(text, expected):
    assert format_osm_hours(parse_osm_hours(text)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "9:00-5:00",
        "5:00-10:00pm",
        "15:00am-11:00pm",
        "Mo-Fr 10:00-14:00; Mo-Fr 18:00-21:00",
        "Mo-Fr 10:00+",
        "Mo-Fr",
        "Su off",
        "PH 10:00-14:00",
        "Jan-Mar 10:00-14:00",
        "Su[1] 10:00-14:00",
        "10:00-20:00 except Friday",
        "25:00-26:00",
        "10:00-40:00",
        "10:75-20:00",
    ],
)
def test_text_without_one_certain_meaning_is_rejected(text):
    with pytest.raises(ValueError, match=r"\w"):
        parse_osm_hours(text)


CLOCK_TIMES = st.times().map(lambda value: f"{value:%H:%M}")
DAILY_HOURS = st.lists(st.lists(CLOCK_TIMES, min_size=2, max_size=2), max_size=3)


@seed(1)
@settings(database=None, deadline=None)
@given(st.fixed_dictionaries(dict.fromkeys(WEEKDAYS, DAILY_HOURS)))
def test_formatted_hours_parse_back_unchanged(hours):
    assert parse_osm_hours(format_osm_hours(hours)) == hours


SELECTORS = st.sampled_from(["", "Mo", "Sa-Tu", "Mo,We", "Su-Su", "PH", "Fr,PH", "٣"])
TIMES = st.builds(
    "{}:{:02}{}".format,
    st.integers(0, 49),
    st.sampled_from([0, 59, 60]),
    st.sampled_from(["", "", "am", "pm"]),
)
INTERVALS = st.lists(st.builds("{}-{}".format, TIMES, TIMES), max_size=3).map(",".join)
RULES = st.builds("{} {} {}".format, SELECTORS, INTERVALS, st.sampled_from(["", "", "off", "24/7"]))
RULE_LISTS = st.builds(str.join, st.sampled_from(["; ", ", "]), st.lists(RULES, max_size=3))


@seed(1)
@settings(database=None, deadline=None, max_examples=500)
@given(st.text() | RULE_LISTS)
def test_arbitrary_text_gives_valid_hours_or_a_value_error(text):
    try:
        hours = parse_osm_hours(text)
    except ValueError:
        return

    assert TypeAdapter(WeeklyHours).validate_python(hours) == hours
