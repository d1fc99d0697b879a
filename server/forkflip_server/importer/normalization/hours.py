"""Converts OpenStreetMap's opening_hours syntax into the periods of one week.

The library parses a value and evaluates its weekdays and times. Its rules are combined here,
because the library lets a day's rule cut off the previous night: it closes
"Fr-Sa 18:00-02:00; Su 12:00-22:00" at midnight on Saturday.
"""

import re
from datetime import datetime, timedelta
from functools import lru_cache
from itertools import product

from opening_hours import OpeningHours, State, validate

from forkflip_server.api.models import MINUTES_PER_WEEK

MAX_HOURS_LENGTH = 1_000

_MINUTES_PER_DAY = 24 * 60
_MONDAY = datetime(2024, 1, 1)
_DAY = "(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)"

# Spellings that have only one meaning, but that the parser refuses or reads differently.
_REPAIRS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        # "Mo - Fr", also with a dash for the hyphen
        (r"\s*[-\u2010-\u2015\u2212]\s*", "-"),
        # "Mon-Friday"
        (r"\b(?=Mon|Tue|Wed|Thu|Fri|Sat|Sun)(..)([a-z]*day|[a-z]{1,3})\b", r"\1"),
        # "Fr11:00" and "Fr: 11:00"
        (rf"\b({_DAY}):?\s*(?=\d)", r"\1 "),
        # "Fr, Sa 18:00-23:00", in which the parser reads "Fr" as a rule for the whole day
        (rf"\b({_DAY})\s*,\s*(?={_DAY}\b)", r"\1,"),
        # "18:00-23:00,Sa" and "18:00-23:00 Sa"
        (rf"(?<=:\d\d),?\s*(?={_DAY}\b)", ", "),
        # "18:00-23:00;"
        (r"[;,.\s]+$", ""),
    ]
]
# "Mo-Fr" alone formally means all day, but is written where the times are unknown.
_DAYS_WITHOUT_TIMES = re.compile(rf"\b{_DAY}( open)?\s*(;|$|,(?!{_DAY}))", re.IGNORECASE)
# These three match the library's canonical form, in which "; " precedes a rule that replaces the
# hours of its days, and ", " one that adds to them.
_RULE_SEPARATOR = re.compile("([;,]) ")
_WEEKLY_RULE = re.compile(rf"(24/7)?(?P<days>({_DAY}[,-]?)*) ?((?P<closed>closed)|(?P<times>(\d\d:\d\d-\d\d:\d\d,?)*))")
_HOLIDAY_RULE = re.compile(r"PH( .*)?")

_CLOSURE = re.compile(r'(closed|off)( ".*")?|"?(permanently|temporarily) closed"?|"closed"', re.IGNORECASE)

# The first minute, and the minute after the last.
Period = tuple[int, int]


class _NotWeeklyError(Exception):
    """The value is not a plain weekly schedule, or can be read in more than one way."""


def is_closure(text: str) -> bool:
    """Return whether `text` says that the venue does not open at all."""
    return _CLOSURE.fullmatch(text) is not None


@lru_cache(maxsize=10_000)
def parse_weekly_periods(text: str) -> tuple[Period, ...] | None:
    """Return sorted, disjoint periods in minutes from Monday 00:00, or None if `text` has none."""
    for pattern, replacement in _REPAIRS:
        text = pattern.sub(replacement, text)
    if _DAYS_WITHOUT_TIMES.search(text) or not validate(text):
        return None
    try:
        periods_by_day = _apply_rules(str(OpeningHours(text)))
    except _NotWeeklyError:
        return None
    return _join_periods(periods_by_day) or None


def _apply_rules(canonical_text: str) -> list[list[Period]]:
    """Return, for each weekday, the periods that start on it, in minutes from its midnight."""
    periods_by_day: list[list[Period]] = [[] for _ in range(7)]
    tokens = [";", *_RULE_SEPARATOR.split(canonical_text)]
    for separator, rule_text in zip(tokens[::2], tokens[1::2], strict=True):
        if _HOLIDAY_RULE.fullmatch(rule_text):
            continue
        rule = _WEEKLY_RULE.fullmatch(rule_text)
        if not rule:
            raise _NotWeeklyError
        spans = [] if rule["closed"] else (rule["times"] or "00:00-24:00").split(",")
        periods = [_evaluate_times(span) for span in spans]
        for day in _evaluate_days(rule["days"] or "Mo-Su"):
            is_addition = separator == "," and bool(periods)
            if _is_ambiguous(periods_by_day[day], periods, is_addition):
                raise _NotWeeklyError
            periods_by_day[day] = periods_by_day[day] + periods if is_addition else periods
    return periods_by_day


def _is_ambiguous(old_periods: list[Period], new_periods: list[Period], is_addition: bool) -> bool:
    """Return whether a rule's separator is probably not the one that its author meant."""
    pairs = list(product(old_periods, new_periods))
    if is_addition:
        # In "Mo-Su 11:00-23:00, Su 12:00-22:00" the second rule adds nothing.
        return any(old != new and old[0] <= new[0] and new[1] <= old[1] for old, new in pairs)
    # In "Mo-Fr 12:00-15:00; Mo-Sa 18:00-23:00" the second rule removes lunch.
    return bool(pairs) and not any(old[0] < new[1] and new[0] < old[1] for old, new in pairs)


@lru_cache(maxsize=1_000)
def _evaluate_days(selector: str) -> tuple[int, ...]:
    hours = OpeningHours(selector)
    return tuple(day for day in range(7) if hours.is_open(_MONDAY + timedelta(days=day)))


@lru_cache(maxsize=10_000)
def _evaluate_times(span: str) -> Period:
    intervals = OpeningHours(f"Mo {span}").intervals(_MONDAY, _MONDAY + timedelta(days=3))
    open_times = [time for *times, state, _ in intervals if state == State.OPEN for time in times]
    if not open_times:
        raise _NotWeeklyError
    start_minute, end_minute = ((time - _MONDAY) // timedelta(minutes=1) for time in open_times)
    # "11:00-09:00" is a 12-hour clock's evening far more often than the next morning.
    if start_minute < 13 * 60 and end_minute > _MINUTES_PER_DAY + 6 * 60:
        raise _NotWeeklyError
    return start_minute, end_minute


def _join_periods(periods_by_day: list[list[Period]]) -> tuple[Period, ...]:
    week_periods: list[Period] = []
    for day, periods in enumerate(periods_by_day):
        for start, end in periods:
            start, end = start + day * _MINUTES_PER_DAY, end + day * _MINUTES_PER_DAY
            week_periods += [
                (start, min(end, MINUTES_PER_WEEK)),
                (max(start - MINUTES_PER_WEEK, 0), end - MINUTES_PER_WEEK),
            ]
    joined_periods: list[Period] = []
    for start, end in sorted(period for period in week_periods if period[0] < period[1]):
        if joined_periods and start <= joined_periods[-1][1]:
            joined_periods[-1] = (joined_periods[-1][0], max(end, joined_periods[-1][1]))
        else:
            joined_periods.append((start, end))
    return tuple(joined_periods)
