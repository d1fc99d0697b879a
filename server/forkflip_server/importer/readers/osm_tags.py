"""Interprets an OpenStreetMap element, for the three readers of OpenStreetMap data."""

from collections.abc import Mapping, Sequence
from datetime import date

from forkflip_server.importer.records import (
    Attribution,
    ReadResult,
    SkippedRecord,
    SkipReason,
    Source,
    SourceRecord,
    reject_record,
)

RESTAURANT_AMENITIES = ("restaurant", "fast_food")
VENUE_AMENITIES = (*RESTAURANT_AMENITIES, "cafe", "pub", "bar")

_ATTRIBUTIONS = (Attribution("© OpenStreetMap contributors", "https://www.openstreetmap.org/copyright"),)
_CLOSURE_KEYS = ("disused", "abandoned", "closed", "vacant", "demolished", "construction")
_DIETS = ("vegan", "vegetarian", "halal", "kosher", "gluten_free")

Tags = Mapping[str, str]
# Longitude first, as in GeoJSON.
Point = tuple[float, float]


def convert_element(tags: Tags, points: Sequence[Point], *, element_id: str | None, label: str) -> ReadResult:
    """Return the record for an element, positioned at the centre of the bounding box of `points`.

    That is the position of Overpass's `out center`, so every format gives a building the same one.
    """
    amenity = tags.get("amenity")
    if amenity not in VENUE_AMENITIES:
        return SkippedRecord(SkipReason.NOT_A_RESTAURANT)
    if _is_closed(tags):
        return SkippedRecord(SkipReason.CLOSED)
    if tags.get("access") in ("private", "no"):
        return SkippedRecord(SkipReason.PRIVATE)
    if not points:
        return reject_record(label, "the file holds no numeric coordinates for it")
    longitudes, latitudes = zip(*points, strict=True)
    street = _get_first_value(tags, "addr:street", "addr:place")
    return SourceRecord(
        source=Source.OPENSTREETMAP,
        label=label,
        source_id=element_id,
        attributions=_ATTRIBUTIONS,
        # A semicolon separates the values of a tag.
        name=tags.get("name", "").partition(";")[0],
        english_name=tags.get("name:en", ""),
        lat=(min(latitudes) + max(latitudes)) / 2,
        lon=(min(longitudes) + max(longitudes)) / 2,
        cuisines=[tags.get("cuisine", "")],
        diets=[diet for diet in _DIETS if tags.get(f"diet:{diet}") in ("yes", "only")],
        requires_dinner_cuisine=amenity not in RESTAURANT_AMENITIES,
        street=street or tags.get("addr:full", ""),
        house_number=tags.get("addr:housenumber", "") if street else "",
        phone=_get_first_value(tags, "phone", "contact:phone", "mobile", "contact:mobile"),
        website=_get_first_value(tags, "website", "contact:website", "url"),
        opening_hours=tags.get("opening_hours", ""),
    )


def _is_closed(tags: Tags) -> bool:
    if any(tags.get(key) == "yes" for key in _CLOSURE_KEYS):
        return True
    # A restaurant in a former pub also has disused:amenity, but with another value.
    if tags["amenity"] in (tags.get("disused:amenity"), tags.get("abandoned:amenity")):
        return True
    end_date = tags.get("end_date", "")
    return end_date[:4].isdigit() and end_date < date.today().isoformat()


def _get_first_value(tags: Tags, *keys: str) -> str:
    return next((tags[key] for key in keys if tags.get(key)), "")
