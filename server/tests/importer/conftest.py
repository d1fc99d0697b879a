import pytest

from forkflip_server.importer.service import import_file
from tests.importer.support import write_csv, write_overpass, write_parquet


@pytest.fixture
def import_osm(engine, tmp_path):
    """Import Overpass elements, by default as the dataset export.json."""
    return lambda *elements, **options: import_file(
        engine, write_overpass(tmp_path / "export.json", *elements), **options
    )


@pytest.fixture
def import_overture(engine, tmp_path):
    """Import Overture places, by default as the dataset places.parquet."""
    return lambda *places, **options: import_file(
        engine, write_parquet(tmp_path / "places.parquet", *places), **options
    )


@pytest.fixture
def import_csv(engine, tmp_path):
    """Import CSV rows, by default as the dataset venues.csv."""
    return lambda *rows, **options: import_file(engine, write_csv(tmp_path / "venues.csv", *rows), **options)
