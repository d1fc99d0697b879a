import json
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkflip_server.importer.normalization.hours import parse_weekly_periods
from tests.importer.support import normalize_fields

DAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]


@pytest.mark.parametrize(
    ("text", "expected_periods"),
    [
        ("24/7", [(0, 10080)]),
        ("Mo 18:00-02:00", [(1080, 1560)]),
        ("Mo 18:00-26:00", [(1080, 1560)]),
        ("Mo 12:00-15:00,18:00-22:00", [(720, 900), (1080, 1320)]),
        ("Mo 12:00-15:00, Mo 18:00-22:00", [(720, 900), (1080, 1320)]),
        ("Mo-Tu 12:00-22:00; Tu 12:00-15:00", [(720, 1320), (2160, 2340)]),
        ("Mo-Tu 12:00-22:00; Tu off", [(720, 1320)]),
        ("Mo 12:00-24:00; Tu 00:00-24:00", [(720, 2880)]),
        ("12:00-22:00; We-Su closed", [(720, 1320), (2160, 2760)]),
    ],
)
def test_weekly_schedule_becomes_periods(text, expected_periods):
    assert list(parse_weekly_periods(text)) == expected_periods


def test_period_across_sunday_midnight_is_split():
    assert parse_weekly_periods("Su 18:00-02:00") == ((0, 120), (9720, 10080))


@pytest.mark.parametrize("next_rule", ["Tu 12:00-15:00", "Tu off"])
def test_rule_for_the_next_day_does_not_shorten_the_night(next_rule):
    assert parse_weekly_periods(f"Mo 18:00-02:00; {next_rule}")[0] == (1080, 1560)


@pytest.mark.parametrize("text", ["Mo 12:00-22:00; PH off", "Mo 12:00-22:00; PH 10:00+", "PH,Mo 12:00-22:00"])
def test_public_holidays_are_ignored(text):
    assert parse_weekly_periods(text) == ((720, 1320),)


@pytest.mark.parametrize(
    "text",
    [
        "Mo, Tu 12:00-22:00",
        "Mo \N{EN DASH} Tu 12:00\N{EN DASH}22:00",
        "Monday-Tues: 12:00-22:00",
        "mo-tu12:00-22:00;",
        "Mo 12:00-22:00,Tu 12:00-22:00",
        "Mo 12:00-22:00 Tu 12:00-22:00",
    ],
)
def test_irregular_spelling_gives_the_regular_periods(text):
    assert parse_weekly_periods(text) == ((720, 1320), (2160, 2760))


@pytest.mark.parametrize(
    "text",
    [
        "May-Sep Mo-Su 12:00-22:00",
        "Mo-Su 12:00-22:00; SH off",
        "Sa[1] 12:00-22:00",
        "Mo-Su 12:00-sunset",
        "Mo-Sa 17:00+",
        'Mo-Su 17:00-22:00 "on show days"',
        "Mo-Su 17:00-22:00 || Sa 11:00-15:00",
        "Mo-Fr unknown",
        "Mo off",
        "ask at the bar",
    ],
)
def test_other_schedule_has_no_periods(text):
    assert parse_weekly_periods(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Mo-Fr",
        "Mo-Fr, 18:00-02:00",
        "Mo-Fr 11:00-09:00",
        "Mo-Fr 12:00-15:00; Mo-Sa 18:00-23:00",
        "Mo-Su 11:00-23:00, Su 12:00-22:00",
    ],
)
def test_schedule_with_two_readings_has_no_periods(text):
    assert parse_weekly_periods(text) is None


@given(st.dictionaries(st.sampled_from(DAYS), st.tuples(st.integers(0, 23), st.integers(1, 12)), min_size=1))
def test_periods_cover_exactly_the_open_hours_without_overlap(start_and_length_by_day):
    spans = start_and_length_by_day.items()
    text = "; ".join(f"{day} {start:02}:00-{(start + length) % 24:02}:00" for day, (start, length) in spans)
    expected_hours = {
        (DAYS.index(day) * 24 + hour) % 168 for day, (start, length) in spans for hour in range(start, start + length)
    }

    periods = parse_weekly_periods(text)

    assert {hour for start, end in periods for hour in range(start // 60, end // 60)} == expected_hours
    assert all(first[1] < second[0] for first, second in pairwise(periods))


def test_hours_object_has_the_time_zone_of_the_position():
    record = normalize_fields(lat=60.17, lon=24.94, opening_hours="Mo 18:00-02:00")

    assert json.loads(record.hours) == {
        "text": "Mo 18:00-02:00",
        "timeZone": "Europe/Helsinki",
        "periods": [{"startMinute": 1080, "endMinute": 1560}],
    }


def test_hours_object_keeps_text_that_has_no_periods():
    record = normalize_fields(opening_hours="until late")

    assert json.loads(record.hours) == {"text": "until late", "timeZone": "Europe/London", "periods": None}
