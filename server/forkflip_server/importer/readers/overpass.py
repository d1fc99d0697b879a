"""Reads the elements of Overpass JSON: `out center`, `out geom`, or `out body; >; out skel`."""

from collections.abc import Iterator, Mapping

from pydantic import BaseModel, Field, ValidationError

from forkflip_server.importer.readers.json_values import JsonTags, reject_malformed_record
from forkflip_server.importer.readers.osm_tags import Point, convert_element
from forkflip_server.importer.records import ReadResult


class _Coordinates(BaseModel):
    lat: float
    lon: float


class _Geometry(BaseModel):
    """The fields in which an element or a relation's member can carry its position."""

    type: str = Field(pattern="^[a-z]+$")
    lat: float | None = None
    lon: float | None = None
    center: _Coordinates | None = None
    # A vertex outside the bounding box of `out geom(...)` is null.
    geometry: list[_Coordinates | None] = Field(default_factory=list)

    def get_points(self) -> list[Point]:
        if self.lat is not None and self.lon is not None:
            return [(self.lon, self.lat)]
        vertices = [self.center] if self.center else self.geometry
        return [(vertex.lon, vertex.lat) for vertex in vertices if vertex]


class _Member(_Geometry):
    ref: int


class _Element(_Geometry):
    id: int
    tags: JsonTags = Field(default_factory=dict)
    nodes: list[int] = Field(default_factory=list)
    members: list[_Member] = Field(default_factory=list)


_ElementIndex = Mapping[tuple[str, int], object]


def read_elements(values: list[object]) -> Iterator[ReadResult]:
    element_index = _index_elements(values)
    for element_number, value in enumerate(values, start=1):
        try:
            element = _Element.model_validate(value)
            # An element without tags is a part of another element's geometry.
            if element.tags:
                element_id = f"{element.type}/{element.id}"
                points = _resolve_points(element, element_index)
                yield convert_element(element.tags.get, points, element_id=element_id, label=element_id)
        except ValidationError as error:
            yield reject_malformed_record(f"element {element_number}", error)


def _index_elements(values: list[object]) -> _ElementIndex:
    """Index the nodes and ways, which are what a geometry can refer to."""
    element_index: dict[tuple[str, int], object] = {}
    for value in values:
        match value:
            case {"type": "node" | "way" as element_type, "id": int(element_id)}:
                element_index[element_type, element_id] = value
    return element_index


def _resolve_points(element: _Element, element_index: _ElementIndex) -> list[Point]:
    """Return the element's own points, or else those of the elements that it refers to."""
    points = element.get_points() or [point for member in element.members for point in member.get_points()]
    if points or element.type == "node":
        return points
    references = [("node", node_id) for node_id in element.nodes]
    if element.type == "relation":
        references = [(member.type, member.ref) for member in element.members]
    parts = [_Element.model_validate(element_index[key]) for key in references if key in element_index]
    return [point for part in parts for point in _resolve_points(part, element_index)]
