"""The columns of a venue CSV file, and the conversion of one row."""

import re
import unicodedata
from collections.abc import Mapping

from forkflip_server.importer.records import ReadResult, Source, SourceRecord, reject_record

REQUIRED_COLUMN_NAMES = ("name", "lat", "lon")
# Headings are compared in lower case, without spaces or punctuation.
_HEADINGS_BY_COLUMN_NAME = {
    "name": ("name",),
    "lat": ("lat", "latitude"),
    "lon": ("lon", "lng", "long", "longitude"),
    "cuisine": ("cuisine", "cuisines"),
    "address": ("address",),
    "rating": ("rating",),
    "review_count": ("reviewcount", "reviews"),
    "phone": ("phone", "phonenumber", "telephone"),
    "website": ("website",),
    "opening_hours": ("openinghours", "hours"),
}
COLUMN_NAMES_BY_HEADING = {heading: name for name, headings in _HEADINGS_BY_COLUMN_NAME.items() for heading in headings}

_MISSING_VALUE_MARKERS = frozenset({"", "-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "#n/a", "null", "\\n"})
_MISSING_NUMBER_MARKERS = frozenset({"na", "nan", "none"})
# No coordinate or rating reaches 1,000, so a comma in one is always a decimal comma.
_DECIMAL = re.compile(r"[+-]?(\d+[.,]?\d*|[.,]\d+)([eE][+-]?\d+)?")
# A count has no fraction, so a separator before three digits always groups thousands.
_COUNT = re.compile(r"(?P<digits>\d{1,9}|\d{1,3}([,.'\u2019\s]\d{3}){1,2})([.,]00?)?")


def convert_row(label: str, cells: Mapping[str, str]) -> ReadResult:
    """Return the record for `cells`, which maps column names to the row's values."""
    stripped_cells = ((name, cell.strip()) for name, cell in cells.items())
    values = {name: value for name, value in stripped_cells if value.lower() not in _MISSING_VALUE_MARKERS}
    try:
        lat, lon = _parse_decimal(values, "lat"), _parse_decimal(values, "lon")
        rating, review_count = _parse_decimal(values, "rating"), _parse_count(values, "review_count")
    except ValueError as error:
        return reject_record(label, str(error))
    if "name" not in values:
        return reject_record(label, "name is empty")
    if lat is None or lon is None:
        return reject_record(label, f"{'lat' if lat is None else 'lon'} is empty")
    return SourceRecord(
        source=Source.CSV,
        label=label,
        name=values["name"],
        lat=lat,
        lon=lon,
        cuisines=[values.get("cuisine", "")],
        street=values.get("address", ""),
        rating=rating,
        review_count=review_count,
        phone=values.get("phone", ""),
        website=values.get("website", ""),
        opening_hours=values.get("opening_hours", ""),
    )


def _parse_decimal(values: Mapping[str, str], column_name: str) -> float | None:
    match = _match_number(values, column_name, _DECIMAL, "a decimal number")
    return float(match[0].replace(",", ".")) if match else None


def _parse_count(values: Mapping[str, str], column_name: str) -> int | None:
    match = _match_number(values, column_name, _COUNT, "a whole number from 0 to 999,999,999")
    return int(re.sub(r"\D", "", match["digits"])) if match else None


def _match_number(
    values: Mapping[str, str], column_name: str, pattern: re.Pattern[str], description: str
) -> re.Match[str] | None:
    value = values.get(column_name)
    if value is None or value.lower() in _MISSING_NUMBER_MARKERS:
        return None
    match = pattern.fullmatch(unicodedata.normalize("NFKC", value).replace("\N{MINUS SIGN}", "-"))
    if not match:
        raise ValueError(f"{column_name} is {value!r}; expected {description}")
    return match
