"""Selects a file's reader and enforces the size limits."""

from collections.abc import Iterator
from pathlib import Path

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.csv_table import read_csv
from forkflip_server.importer.readers.osm_json import read_osm_json
from forkflip_server.importer.readers.osm_pbf import read_osm_pbf
from forkflip_server.importer.records import ReadResult

BYTES_PER_MEGABYTE = 1_000_000
# A JSON document is parsed in memory, which takes several times its size.
MAX_JSON_MEGABYTES = 100
MAX_CSV_MEGABYTES = 500


def read_records(path: Path) -> Iterator[ReadResult]:
    """Return an iterator over the records of `path`, whose extension names its format."""
    if not path.is_file():
        raise DatasetError("there is no such file")
    if path.stat().st_size == 0:
        raise DatasetError("the file is empty")
    match path.suffix.lower():
        case ".pbf":
            return read_osm_pbf(path)
        case ".parquet" | ".geoparquet":
            # Loading pyarrow and shapely takes as long as importing a small city.
            from forkflip_server.importer.readers.overture import read_overture

            return read_overture(path)
        case ".json" | ".geojson":
            _check_size(path, MAX_JSON_MEGABYTES, "import an .osm.pbf extract instead, which has no limit")
            return read_osm_json(path)
        case ".csv" | ".tsv" | ".txt":
            _check_size(path, MAX_CSV_MEGABYTES, "split it, and import each part as a dataset")
            return read_csv(path)
        case _:
            raise DatasetError(
                f"the extension {path.suffix!r} is not supported; expected .osm.pbf, .json, .geojson, .parquet"
                ' or .csv (save a spreadsheet as "CSV UTF-8")'
            )


def _check_size(path: Path, max_megabytes: int, remedy: str) -> None:
    megabytes = path.stat().st_size / BYTES_PER_MEGABYTE
    if megabytes > max_megabytes:
        raise DatasetError(f"the file is {megabytes:,.0f} MB, above its format's limit of {max_megabytes} MB; {remedy}")
