"""Converts between WeeklyHours and the weekday part of OpenStreetMap's opening_hours syntax.

Text with more than one plausible meaning is an error, never a guess.
"""

import re
from dataclasses import dataclass
from itertools import groupby
from typing import cast

from lark import Lark, Token, Tree, UnexpectedInput

from dulang.restaurants.hours import (
    MAX_DAILY_INTERVAL_COUNT,
    MINUTES_PER_DAY,
    WEEKDAYS,
    WeeklyHours,
)

GRAMMAR = r"""
    start: rule (";" rule | _DAY_COMMA additional_rule)* ";"?
    rule: _rule_body
    additional_rule: _rule_body
    _rule_body: (_days ":"?)? (_times (OFF | "open"i)? | OFF)
    _days: _day_selector (_DAY_COMMA _day_selector)*
    _day_selector: day_range | HOLIDAY
    day_range: DAY (_DASH DAY)?
    _times: ALWAYS | interval (_TIME_COMMA interval)*
    interval: TIME _DASH TIME

    DAY: /(mo|mon|tu|tues?|we|wed|wednes|th|thu|thurs?|fr|fri|sa|sat|satur|su|sun)(day)?(?![a-z])/i
    HOLIDAY: "PH"i
    OFF: "off"i | "closed"i
    ALWAYS.2: "24/7"
    TIME: /[0-9]{1,2}([:.][0-5][0-9](\s*[ap]\.?m\.?)?|\s*[ap]\.?m\.?)/i
    _DASH: /[-–—~〜]/
    _DAY_COMMA: /,(?=\s*[a-z])/i
    _TIME_COMMA: /,(?=\s*[0-9])/
    %ignore /\s+/
"""
PARSER = Lark(GRAMMAR, parser="lalr")
TIME_PATTERN = re.compile(r"(\d+)(?:[:.](\d+))?\s*([ap])?")
DAY_ABBREVIATIONS = [weekday[:2].title() for weekday in WEEKDAYS]
ALL_DAYS = frozenset(range(7))
MAX_HOURS_LENGTH = 1000

# Minutes since the day's midnight. The end exceeds MINUTES_PER_DAY when it is on the next day.
Interval = tuple[int, int]


@dataclass(frozen=True)
class Rule:
    day_indexes: frozenset[int]
    intervals: list[Interval]
    is_off: bool
    # A rule after a comma adds to its days. A rule after a semicolon replaces them.
    is_additional: bool


def parse_osm_hours(text: str) -> WeeklyHours:
    """Raise a ValueError that gives the cause when `text` has no single meaning."""
    if len(text) > MAX_HOURS_LENGTH:
        raise ValueError(f"length exceeds {MAX_HOURS_LENGTH} characters")
    try:
        tree = PARSER.parse(text)
    except UnexpectedInput as error:
        raise ValueError("not in the syntax 'Mo-Fr 11:00-14:30,17:00-22:00; Su off'") from error

    rules = [_build_rule(cast(Tree[Token], node)) for node in tree.children]
    week = _evaluate_rules([rule for rule in rules if rule.day_indexes])
    if any(len(intervals) > MAX_DAILY_INTERVAL_COUNT for intervals in week):
        raise ValueError(f"a day has more than {MAX_DAILY_INTERVAL_COUNT} intervals")
    hours = {
        weekday: [[_format_minutes(start), _format_minutes(end)] for start, end in intervals]
        for weekday, intervals in zip(WEEKDAYS, week, strict=True)
    }
    return cast(WeeklyHours, hours)


def format_osm_hours(hours: WeeklyHours) -> str:
    rules = []
    week: list[list[list[str]]] = [hours.get(weekday, []) for weekday in WEEKDAYS]
    for intervals, group in groupby(range(7), key=lambda index: week[index]):
        days = [DAY_ABBREVIATIONS[index] for index in group]
        day_range = f"{days[0]}-{days[-1]}" if len(days) > 1 else days[0]
        times = ",".join(f"{start}-{end.replace('00:00', '24:00')}" for start, end in intervals)
        rules.append(f"{day_range} {times or 'off'}")
    return "; ".join(rules)


def _build_rule(node: Tree[Token]) -> Rule:
    token_types = {child.type for child in node.children if isinstance(child, Token)}
    day_indexes: set[int] = set()
    intervals = [(0, MINUTES_PER_DAY)] if "ALWAYS" in token_types else []
    for child in node.children:
        if isinstance(child, Tree):
            values = [str(token) for token in child.children]
            if child.data == "day_range":
                day_indexes |= _expand_day_range(values[0], values[-1])
            else:
                intervals.append(_parse_interval(*values))
    has_selector = day_indexes or "HOLIDAY" in token_types
    return Rule(
        day_indexes=frozenset(day_indexes) if has_selector else ALL_DAYS,
        intervals=intervals,
        is_off="OFF" in token_types,
        is_additional=node.data == "additional_rule",
    )


def _expand_day_range(first_day: str, last_day: str) -> set[int]:
    first, last = (DAY_ABBREVIATIONS.index(day[:2].title()) for day in (first_day, last_day))
    return {(first + offset) % 7 for offset in range((last - first) % 7 + 1)}


def _parse_interval(opening_time: str, closing_time: str) -> Interval:
    times = [TIME_PATTERN.findall(text.lower())[0] for text in (opening_time, closing_time)]
    is_24_hour_clock = any(int(hour) > 12 for hour, _, _ in times)
    has_meridiems = [bool(meridiem) for _, _, meridiem in times]
    is_zero_padded = all(len(hour) == 2 for hour, _, _ in times)
    if not all(has_meridiems) and (any(has_meridiems) or not (is_24_hour_clock or is_zero_padded)):
        raise ValueError(f"{opening_time}-{closing_time} could be morning or evening")

    start, end = (_convert_to_minutes(*time) for time in times)
    if end <= start:
        end += MINUTES_PER_DAY
    if start >= MINUTES_PER_DAY or end - start > MINUTES_PER_DAY:
        raise ValueError(f"{opening_time}-{closing_time} is not an interval within 24 hours")
    return start, end


def _convert_to_minutes(hour_text: str, minute_text: str, meridiem: str) -> int:
    hour = int(hour_text)
    if meridiem:
        if hour > (23 if meridiem == "p" else 12) or (hour == 0 and meridiem == "p"):
            raise ValueError(f"hour {hour} contradicts {meridiem}m")
        hour = hour % 12 + (12 if meridiem == "p" else 0)
    return hour * 60 + int(minute_text or 0)


def _evaluate_rules(rules: list[Rule]) -> list[list[Interval]]:
    if all(rule.is_off for rule in rules) and not any(
        rule.day_indexes == ALL_DAYS and not rule.intervals for rule in rules
    ):
        raise ValueError("no weekday has opening times")

    week: list[list[Interval]] = [[] for _ in WEEKDAYS]
    for index, rule in enumerate(rules):
        # In "11:00-15:00; 17:00-22:00" the syntax discards lunch, which its author did not mean.
        if not (rule.is_off or rule.is_additional) and any(
            earlier_rule.day_indexes <= rule.day_indexes for earlier_rule in rules[:index]
        ):
            raise ValueError("a rule cancels an earlier one; join one day's times with a comma")
        for day_index in rule.day_indexes:
            week[day_index] = _apply_rule(rule, week[day_index])
    return week


def _apply_rule(rule: Rule, intervals: list[Interval]) -> list[Interval]:
    if rule.is_off:
        return _subtract_intervals(intervals, rule.intervals) if rule.intervals else []
    return intervals + rule.intervals if rule.is_additional else rule.intervals


def _subtract_intervals(intervals: list[Interval], breaks: list[Interval]) -> list[Interval]:
    for break_start, break_end in breaks:
        intervals = [
            (part_start, part_end)
            for start, end in intervals
            for part_start, part_end in [
                (start, min(end, break_start)),
                (max(start, break_end), end),
            ]
            if part_start < part_end
        ]
    if any(start >= MINUTES_PER_DAY for start, _ in intervals):
        raise ValueError("a break runs past midnight")
    return intervals


def _format_minutes(minutes: int) -> str:
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"
