"""Streams an OpenStreetMap PBF file. Only venues and the nodes of their outlines reach Python."""

import json
import os
from array import array
from collections.abc import Iterable, Iterator
from contextlib import suppress
from itertools import groupby, islice
from pathlib import Path

import osmium
from osmium.filter import IdFilter, TagFilter
from osmium.index import LocationTable
from osmium.osm import Location, Node, Relation, Way

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.osm_tags import VENUE_AMENITIES, Point, convert_element
from forkflip_server.importer.records import ReadResult

# An IdFilter is a bitmap over the range of its ids: 1.6 GB for the node ids of any city. One pass
# for each range of this size bounds it at 440 MB.
_IDS_PER_PASS = 3_500_000_000


class _Area:
    """A way or a relation that is a venue. It is kept, compactly, until its nodes have been read."""

    __slots__ = ("element_id", "node_ids", "tags_json", "way_ids")

    def __init__(self, element: Way | Relation) -> None:
        self.tags_json = json.dumps({tag.k: tag.v for tag in element.tags})
        if isinstance(element, Way):
            self.element_id = f"way/{element.id}"
            self.node_ids = array("q", _get_node_ids(element))
            self.way_ids = []
        else:
            self.element_id = f"relation/{element.id}"
            self.node_ids = array("q", _get_member_ids(element, "n"))
            self.way_ids = _get_member_ids(element, "w")


def read_osm_pbf(path: Path) -> Iterator[ReadResult]:
    try:
        yield from _read_venues(path)
    except RuntimeError as error:
        raise DatasetError(f"the file is truncated or is not an OpenStreetMap PBF file: {error}") from error


def _read_venues(path: Path) -> Iterator[ReadResult]:
    areas: list[_Area] = []
    venue_filter = TagFilter(*(("amenity", amenity) for amenity in VENUE_AMENITIES))
    for element in _open_file(path, osmium.osm.OBJECT).with_filter(venue_filter):
        if isinstance(element, Node):
            element_id, points = f"node/{element.id}", _get_points(element.location)
            yield convert_element(element.tags.get, points, element_id=element_id, label=element_id)
        elif isinstance(element, Way | Relation):
            areas.append(_Area(element))
    yield from _convert_areas(path, areas)


def _convert_areas(path: Path, areas: list[_Area]) -> Iterator[ReadResult]:
    ways = _read_by_id(path, osmium.osm.WAY, (way_id for area in areas for way_id in area.way_ids))
    node_ids_by_way = {way.id: _get_node_ids(way) for way in ways if isinstance(way, Way)}
    for area in areas:
        area.node_ids.extend(node_id for way_id in area.way_ids for node_id in node_ids_by_way.get(way_id, []))

    locations = osmium.index.create_map("sparse_mem_map")
    for node in _read_by_id(path, osmium.osm.NODE, (node_id for area in areas for node_id in area.node_ids)):
        if isinstance(node, Node):
            locations.set(node.id, node.location)
    for area in areas:
        tags, points = json.loads(area.tags_json), _look_up_points(locations, area.node_ids)
        yield convert_element(tags.get, points, element_id=area.element_id, label=area.element_id)


def _look_up_points(locations: LocationTable, node_ids: Iterable[int]) -> list[Point]:
    points: list[Point] = []
    for node_id in node_ids:
        # An extract can lack the nodes that lie beyond its boundary.
        with suppress(KeyError):
            points += _get_points(locations.get(node_id))
    return points


def _read_by_id(path: Path, entity_type: osmium.osm.osm_entity_bits, element_ids: Iterable[int]) -> Iterator[object]:
    for _, id_group in groupby(sorted(set(element_ids)), key=lambda element_id: element_id // _IDS_PER_PASS):
        pass_ids = list(id_group)
        yield from islice(_open_file(path, entity_type).with_filter(IdFilter(pass_ids)), len(pass_ids))


def _open_file(path: Path, entity_types: osmium.osm.osm_entity_bits) -> osmium.FileProcessor:
    # The default thread pool leaves two cores idle.
    thread_pool = osmium.io.ThreadPool(os.cpu_count() or 1)
    return osmium.FileProcessor(osmium.io.File(path.resolve(), "pbf"), entity_types, thread_pool)


def _get_points(location: Location) -> list[Point]:
    return [(location.lon, location.lat)] if location.valid() else []


def _get_node_ids(way: Way) -> list[int]:
    # A negative id marks an element that an editor has not uploaded. Osmium's indexes cannot hold one.
    return [node.ref for node in way.nodes if node.ref > 0]


def _get_member_ids(relation: Relation, member_type: str) -> list[int]:
    return [member.ref for member in relation.members if member.type == member_type and member.ref > 0]
