"""Streams an OpenStreetMap PBF file. Only venues and the nodes of their outlines reach Python."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby, islice
from pathlib import Path

import osmium
from osmium.filter import IdFilter, TagFilter
from osmium.osm import Node, Relation, Way

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.osm_tags import VENUE_AMENITIES, Point, Tags, convert_element
from forkflip_server.importer.records import ReadResult

# An IdFilter is a bitmap over the range of its ids: 1.6 GB for the node ids of any city. One pass
# for each range of this size bounds it at 440 MB.
_IDS_PER_PASS = 3_500_000_000


@dataclass(slots=True)
class _Area:
    """A way or a relation that is a venue, and the elements that give it a position."""

    element_id: str
    tags: Tags
    node_ids: list[int]
    way_ids: list[int]


def read_osm_pbf(path: Path) -> Iterator[ReadResult]:
    try:
        yield from _read_venues(osmium.io.File(path.resolve(), "pbf"))
    except RuntimeError as error:
        raise DatasetError(f"the file is truncated or is not an OpenStreetMap PBF file: {error}") from error


def _read_venues(file: osmium.io.File) -> Iterator[ReadResult]:
    areas: list[_Area] = []
    venue_filter = TagFilter(*(("amenity", amenity) for amenity in VENUE_AMENITIES))
    for element in osmium.FileProcessor(file).with_filter(venue_filter):
        tags = {tag.k: tag.v for tag in element.tags}
        if isinstance(element, Node):
            element_id = f"node/{element.id}"
            yield convert_element(tags, _get_points(element), element_id=element_id, label=element_id)
        elif isinstance(element, Way):
            areas.append(_Area(f"way/{element.id}", tags, _get_node_ids(element), []))
        elif isinstance(element, Relation):
            node_ids = [member.ref for member in element.members if member.type == "n"]
            way_ids = [member.ref for member in element.members if member.type == "w"]
            areas.append(_Area(f"relation/{element.id}", tags, node_ids, way_ids))
    yield from _convert_areas(file, areas)


def _convert_areas(file: osmium.io.File, areas: list[_Area]) -> Iterator[ReadResult]:
    ways = _read_by_id(file, osmium.osm.WAY, (way_id for area in areas for way_id in area.way_ids))
    node_ids_by_way = {way.id: _get_node_ids(way) for way in ways if isinstance(way, Way)}
    for area in areas:
        area.node_ids += [node_id for way_id in area.way_ids for node_id in node_ids_by_way.get(way_id, [])]

    nodes = _read_by_id(file, osmium.osm.NODE, (node_id for area in areas for node_id in area.node_ids))
    points_by_node = {node.id: _get_points(node) for node in nodes if isinstance(node, Node)}
    for area in areas:
        # An extract can lack the nodes that lie beyond its boundary.
        points = [point for node_id in area.node_ids for point in points_by_node.get(node_id, [])]
        yield convert_element(area.tags, points, element_id=area.element_id, label=area.element_id)


def _read_by_id(
    file: osmium.io.File, entity_type: osmium.osm.osm_entity_bits, element_ids: Iterable[int]
) -> Iterator[object]:
    # A negative id marks an element that an editor has not uploaded; an IdFilter cannot hold one.
    sorted_ids = sorted({element_id for element_id in element_ids if element_id > 0})
    for _, id_group in groupby(sorted_ids, key=lambda element_id: element_id // _IDS_PER_PASS):
        pass_ids = list(id_group)
        yield from islice(osmium.FileProcessor(file, entity_type).with_filter(IdFilter(pass_ids)), len(pass_ids))


def _get_points(node: Node) -> list[Point]:
    location = node.location
    return [(location.lon, location.lat)] if location.valid() else []


def _get_node_ids(way: Way) -> list[int]:
    return [node.ref for node in way.nodes]
