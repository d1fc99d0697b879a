"""Validates and normalizes one record, whichever reader it came from."""

import json
from functools import lru_cache
from typing import NamedTuple

import pytz
from tzfpy import get_tz

from forkflip_server.importer.normalization.categories import (
    add_aliased_keys,
    has_built_in_cuisine,
    has_dinner_cuisine,
    infer_keys_from_name,
    parse_cuisine_values,
)
from forkflip_server.importer.normalization.contact import format_address, normalize_phone, normalize_website
from forkflip_server.importer.normalization.hours import MAX_HOURS_LENGTH, is_closure, parse_weekly_periods
from forkflip_server.importer.normalization.names import build_name_key, clean_text, is_closed_name
from forkflip_server.importer.records import SkippedRecord, SkipReason, SourceRecord, reject_record

MAX_NAME_LENGTH = 255

# OpenStreetMap's own precision, about 1 cm.
_COORDINATE_DECIMALS = 7
_COUNTRY_CODES_BY_TIME_ZONE = {
    time_zone: country_code for country_code, time_zones in pytz.country_timezones.items() for time_zone in time_zones
}


class NormalizedRecord(NamedTuple):
    """The values for the columns of `source_venue` with the same names."""

    source: str
    source_id: str | None
    name: str
    name_key: str
    lat: float
    lon: float
    address: str | None
    rating: float | None
    review_count: int | None
    tagged_category_keys: list[str]
    inferred_category_keys: list[str]
    phone: str | None
    website: str | None
    # Serialized JSON.
    hours: str | None


def normalize_record(record: SourceRecord) -> NormalizedRecord | SkippedRecord:
    name = clean_text(record.name)
    hours_text = clean_text(record.opening_hours)
    cuisine_values = parse_cuisine_values(";".join(record.cuisines))
    if record.requires_dinner_cuisine and not has_dinner_cuisine(cuisine_values):
        return SkippedRecord(SkipReason.NO_DINNER_CUISINE)
    if not name:
        return SkippedRecord(SkipReason.NO_NAME)
    if cause := _find_invalid_value(record):
        return reject_record(record.label, cause)
    if is_closed_name(name) or is_closure(hours_text):
        return SkippedRecord(SkipReason.CLOSED)

    time_zone = get_tz(record.lon, record.lat)
    country_code = _COUNTRY_CODES_BY_TIME_ZONE.get(time_zone)
    cuisine_keys = add_aliased_keys(cuisine_values)
    inferred_keys: frozenset[str] = frozenset()
    if not has_built_in_cuisine(cuisine_keys):
        inferred_keys = infer_keys_from_name(name) or infer_keys_from_name(record.english_name)
    # Exports write 0 for a venue that nobody has rated.
    is_unrated = record.rating == 0 and not record.review_count
    return NormalizedRecord(
        source=record.source.value,
        source_id=record.source_id,
        name=name,
        name_key=build_name_key(name),
        lat=round(record.lat, _COORDINATE_DECIMALS),
        lon=round(record.lon, _COORDINATE_DECIMALS),
        address=format_address(clean_text(record.street), clean_text(record.house_number), country_code),
        rating=None if is_unrated else record.rating,
        review_count=record.review_count,
        tagged_category_keys=sorted(cuisine_keys.union(record.diets)),
        inferred_category_keys=sorted(inferred_keys),
        phone=normalize_phone(clean_text(record.phone), country_code),
        website=normalize_website(clean_text(record.website)),
        hours=_serialize_hours(hours_text, time_zone),
    )


def _find_invalid_value(record: SourceRecord) -> str | None:
    if not -90 <= record.lat <= 90:
        return f"lat is {record.lat}; expected -90 to 90"
    if not -180 <= record.lon <= 180:
        return f"lon is {record.lon}; expected -180 to 180"
    if record.lat == 0 and record.lon == 0:
        return "lat and lon are both 0, which stands for an unknown position"
    if record.rating is not None and not 0 <= record.rating <= 5:
        return f"rating is {record.rating:g}; expected 0 to 5"
    if len(record.name) > MAX_NAME_LENGTH:
        return f"name has {len(record.name)} characters; expected at most {MAX_NAME_LENGTH}"
    return None


@lru_cache(maxsize=10_000)
def _serialize_hours(text: str, time_zone: str) -> str | None:
    """Return the API's OpeningHours object as JSON."""
    if not text or not time_zone or len(text) > MAX_HOURS_LENGTH:
        return None
    periods = parse_weekly_periods(text)
    period_objects = [{"startMinute": start, "endMinute": end} for start, end in periods] if periods else None
    return json.dumps({"text": text, "timeZone": time_zone, "periods": period_objects})
