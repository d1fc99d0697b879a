import pytest

from forkflip_server.importer.errors import DatasetError
from tests.importer.support import RESTAURANT_TAGS, build_node, read_file, write_json, write_overpass, write_pbf

# Every way and relation below spans these two corners, so its centre is 51.5, -0.25.
SOUTH_WEST, NORTH_EAST = {"lat": 51.0, "lon": -0.5}, {"lat": 52.0, "lon": 0.0}
RING = [[-0.5, 51.0], [0.0, 51.0], [0.0, 52.0], [-0.5, 51.0]]
WAY = {"type": "way", "id": 7, "tags": RESTAURANT_TAGS}
RELATION = {"type": "relation", "id": 7, "tags": RESTAURANT_TAGS}
CORNER_NODES = [{"type": "node", "id": 1, **SOUTH_WEST}, {"type": "node", "id": 2, **NORTH_EAST}]
OPL_TAGS = "Tamenity=restaurant,name=Baan"
# The ids are as far apart as an old and a new node's.
OPL_CORNER_NODES = ["n1 x-0.5 y51", "n12000000000 x0 y52"]


def describe_records(path):
    return [(record.source_id, record.name, record.lat, record.lon) for record in read_file(path)]


def write_features(path, *features):
    return write_json(path, {"type": "FeatureCollection", "features": features})


@pytest.mark.parametrize(
    ("elements", "expected_id"),
    [
        pytest.param([build_node(7, lon=-0.25)], "node/7", id="node"),
        pytest.param([WAY | {"center": {"lat": 51.5, "lon": -0.25}}], "way/7", id="out center"),
        pytest.param([WAY | {"geometry": [SOUTH_WEST, None, NORTH_EAST]}], "way/7", id="way, out geom"),
        pytest.param([WAY | {"nodes": [1, 2]}, *CORNER_NODES], "way/7", id="way, out body"),
        pytest.param(
            [RELATION | {"members": [{"type": "way", "ref": 3, "geometry": [SOUTH_WEST, NORTH_EAST]}]}],
            "relation/7",
            id="relation, out geom",
        ),
        pytest.param(
            [
                RELATION | {"members": [{"type": "way", "ref": 3}]},
                {"type": "way", "id": 3, "nodes": [1, 2]},
                *CORNER_NODES,
            ],
            "relation/7",
            id="relation, out body",
        ),
    ],
)
def test_overpass_element_is_read_at_its_centre(tmp_path, elements, expected_id):
    path = write_overpass(tmp_path / "export.json", *elements)

    assert describe_records(path) == [(expected_id, "Baan", 51.5, -0.25)]


@pytest.mark.parametrize(
    ("element", "expected_message"),
    [
        (WAY, "way/7: the file holds no numeric coordinates for it"),
        (build_node(lat="north"), "element 1: lat: Input should be a valid number"),
        ("text", "element 1: value: Input should be a valid dictionary"),
    ],
)
def test_bad_overpass_element_is_reported(tmp_path, element, expected_message):
    [result] = read_file(write_overpass(tmp_path / "export.json", element))

    assert result.message.startswith(expected_message)


def test_overpass_response_that_timed_out_is_refused(tmp_path):
    document = {"elements": [build_node()], "remark": "runtime error: Query timed out"}

    with pytest.raises(DatasetError, match="did not finish"):
        read_file(write_json(tmp_path / "export.json", document))


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "Point", "coordinates": [-0.25, 51.5, 12]},
        {"type": "LineString", "coordinates": RING},
        {"type": "Polygon", "coordinates": [RING]},
        {"type": "MultiPolygon", "coordinates": [[RING]]},
    ],
)
def test_geojson_feature_is_read_at_its_centre(tmp_path, geometry):
    feature = {"properties": {"@id": "way/7", "phone": None, **RESTAURANT_TAGS}, "geometry": geometry}

    assert describe_records(write_features(tmp_path / "export.geojson", feature)) == [("way/7", "Baan", 51.5, -0.25)]


def test_geojson_tags_may_be_nested(tmp_path):
    feature = {"id": "node/7", "properties": {"tags": RESTAURANT_TAGS}, "geometry": {"coordinates": [-0.25, 51.5]}}

    assert describe_records(write_features(tmp_path / "export.geojson", feature)) == [("node/7", "Baan", 51.5, -0.25)]


def test_geojson_feature_number_is_not_a_source_id(tmp_path):
    feature = {"id": 1, "properties": RESTAURANT_TAGS, "geometry": {"coordinates": [-0.25, 51.5]}}

    assert read_file(write_features(tmp_path / "export.geojson", feature))[0].source_id is None


def test_geojson_feature_without_geometry_is_reported(tmp_path):
    path = write_features(tmp_path / "export.geojson", {"properties": RESTAURANT_TAGS, "geometry": None})

    assert read_file(path)[0].message == "feature 1: the file holds no numeric coordinates for it"


def test_json_may_start_with_a_byte_order_mark(tmp_path):
    path = write_overpass(tmp_path / "export.json", build_node())
    path.write_text(path.read_text(), encoding="utf-8-sig")

    assert read_file(path)[0].name == "Baan"


@pytest.mark.parametrize(
    ("opl_lines", "expected_id"),
    [
        pytest.param([f"n7 x-0.25 y51.5 {OPL_TAGS}", "n8 x1 y1 Tamenity=bank,name=Bank"], "node/7", id="node"),
        pytest.param([*OPL_CORNER_NODES, f"w7 Nn1,n12000000000 {OPL_TAGS}"], "way/7", id="way"),
        pytest.param([*OPL_CORNER_NODES, f"w7 Nn1,n5,n-6,n12000000000 {OPL_TAGS}"], "way/7", id="clipped way"),
        pytest.param(
            [*OPL_CORNER_NODES, "w3 Nn1,n12000000000", f"r7 Mw3@outer {OPL_TAGS}"], "relation/7", id="relation"
        ),
    ],
)
def test_pbf_element_is_read_at_its_centre(tmp_path, opl_lines, expected_id):
    path = write_pbf(tmp_path / "city.osm.pbf", *opl_lines)

    assert describe_records(path) == [(expected_id, "Baan", 51.5, -0.25)]
