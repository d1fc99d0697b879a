"""Interprets an OpenStreetMap element, for the three readers of OpenStreetMap data."""

from collections.abc import Callable, Sequence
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

# Returns a tag's value. Looking up a PBF element's tags is quicker than copying all of them.
TagGetter = Callable[[str], str | None]
# Longitude first, as in GeoJSON.
Point = tuple[float, float]


def convert_element(get_tag: TagGetter, points: Sequence[Point], *, element_id: str | None, label: str) -> ReadResult:
    """Return the record for an element, positioned at the centre of the bounding box of `points`.

    That is the position of Overpass's `out center`, so every format gives a building the same one.
    """
    amenity = get_tag("amenity")
    if amenity not in VENUE_AMENITIES:
        return SkippedRecord(SkipReason.NOT_A_RESTAURANT)
    if _is_closed(get_tag):
        return SkippedRecord(SkipReason.CLOSED)
    if get_tag("access") in ("private", "no"):
        return SkippedRecord(SkipReason.PRIVATE)
    if not points:
        return reject_record(label, "the file holds no numeric coordinates for it")
    longitudes, latitudes = zip(*points, strict=True)
    street = _get_first_value(get_tag, "addr:street", "addr:place")
    return SourceRecord(
        source=Source.OPENSTREETMAP,
        label=label,
        source_id=element_id,
        attributions=_ATTRIBUTIONS,
        # A semicolon separates the values of a tag.
        name=_get_first_value(get_tag, "name").partition(";")[0],
        english_name=_get_first_value(get_tag, "name:en"),
        lat=(min(latitudes) + max(latitudes)) / 2,
        lon=(min(longitudes) + max(longitudes)) / 2,
        cuisines=[_get_first_value(get_tag, "cuisine")],
        diets=[diet for diet in _DIETS if get_tag(f"diet:{diet}") in ("yes", "only")],
        requires_dinner_cuisine=amenity not in RESTAURANT_AMENITIES,
        street=street or _get_first_value(get_tag, "addr:full"),
        house_number=_get_first_value(get_tag, "addr:housenumber") if street else "",
        phone=_get_first_value(get_tag, "phone", "contact:phone", "mobile", "contact:mobile"),
        website=_get_first_value(get_tag, "website", "contact:website", "url"),
        opening_hours=_get_first_value(get_tag, "opening_hours"),
    )


def _is_closed(get_tag: TagGetter) -> bool:
    if any(get_tag(key) == "yes" for key in _CLOSURE_KEYS):
        return True
    # A restaurant in a former pub also has disused:amenity, but with another value.
    if get_tag("amenity") in (get_tag("disused:amenity"), get_tag("abandoned:amenity")):
        return True
    end_date = _get_first_value(get_tag, "end_date")
    return end_date[:4].isdigit() and end_date < date.today().isoformat()


def _get_first_value(get_tag: TagGetter, *keys: str) -> str:
    return next(filter(None, map(get_tag, keys)), "")
