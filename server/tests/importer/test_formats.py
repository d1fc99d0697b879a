import os

import pytest

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.formats import read_records
from tests.importer.support import read_file, write_csv


def test_extension_may_be_upper_case(tmp_path):
    assert read_file(write_csv(tmp_path / "VENUES.CSV", {}))[0].name == "Baan"


def test_missing_file_is_refused(tmp_path):
    with pytest.raises(DatasetError, match="no such file"):
        read_file(tmp_path / "venues.csv")


@pytest.mark.parametrize(
    ("file_name", "content", "expected_cause"),
    [
        ("venues.csv", "", "the file is empty"),
        ("venues.xlsx", "PK", "the extension '.xlsx' is not supported"),
        ("export.json", "<html>Too many requests</html>", "is not JSON: Expecting value: line 1"),
        ("export.json", "[]", "expected Overpass JSON"),
        ("city.osm.pbf", "<html>Not found</html>", "is not an OpenStreetMap PBF file"),
        ("places.parquet", "<html>Not found</html>", "is not Overture Places GeoParquet"),
    ],
)
def test_file_of_another_format_is_refused_with_the_cause(tmp_path, file_name, content, expected_cause):
    path = tmp_path / file_name
    path.write_text(content)

    with pytest.raises(DatasetError, match=expected_cause):
        read_file(path)


@pytest.mark.parametrize(("file_name", "max_megabytes"), [("export.geojson", 100), ("venues.csv", 500)])
def test_file_above_the_size_limit_is_refused_before_it_is_read(tmp_path, file_name, max_megabytes):
    path = tmp_path / file_name
    path.touch()
    os.truncate(path, max_megabytes * 1_000_000 + 1)

    with pytest.raises(DatasetError, match=f"limit of {max_megabytes} MB"):
        read_records(path)
