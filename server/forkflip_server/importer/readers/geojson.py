"""Reads the features of the GeoJSON that overpass-turbo exports."""

import re
from collections.abc import Iterator, Sequence

from pydantic import AliasChoices, AliasPath, BaseModel, Field, ValidationError

from forkflip_server.importer.readers.json_values import JsonTags, reject_malformed_record
from forkflip_server.importer.readers.osm_tags import Point, convert_element
from forkflip_server.importer.records import ReadResult

_ELEMENT_ID = re.compile(r"(node|way|relation)/\d{1,19}")


class _Feature(BaseModel):
    id: str | int | None = None
    # osmtogeojson, the converter of overpass-turbo, can also nest the tags in `properties.tags`.
    tags: JsonTags = Field(validation_alias=AliasChoices(AliasPath("properties", "tags"), "properties"))
    coordinates: object = Field(default=None, validation_alias=AliasPath("geometry", "coordinates"))


def read_features(values: list[object]) -> Iterator[ReadResult]:
    for feature_number, value in enumerate(values, start=1):
        label = f"feature {feature_number}"
        try:
            feature = _Feature.model_validate(value)
        except ValidationError as error:
            yield reject_malformed_record(label, error)
            continue
        # Other tools number their features anew in each export, so only an OpenStreetMap id is kept.
        feature_id = feature.tags.get("@id", str(feature.id))
        element_id = feature_id if _ELEMENT_ID.fullmatch(feature_id) else None
        points = _flatten_points(feature.coordinates)
        yield convert_element(feature.tags.get, points, element_id=element_id, label=label)


def _flatten_points(coordinates: object) -> Sequence[Point]:
    """Return the points of a geometry's `coordinates`, however deeply its type nests them."""
    match coordinates:
        case [int() | float() as lon, int() | float() as lat, *_]:
            return [(lon, lat)]
        case list():
            return [point for part in coordinates for point in _flatten_points(part)]
        case _:
            return []
