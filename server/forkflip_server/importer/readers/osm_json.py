"""Parses a JSON file and passes it to the Overpass or the GeoJSON reader."""

import json
from collections.abc import Iterator
from pathlib import Path

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.geojson import read_features
from forkflip_server.importer.readers.overpass import read_elements
from forkflip_server.importer.records import ReadResult


def read_osm_json(path: Path) -> Iterator[ReadResult]:
    try:
        document = json.loads(path.read_bytes())
    except UnicodeDecodeError as error:
        raise DatasetError("the file is not UTF-8 text, or is truncated; download it again") from error
    except (ValueError, RecursionError) as error:
        raise DatasetError(f"the file is truncated or is not JSON: {error}") from error

    match document:
        # Overpass reports a timeout with status 200, after the elements that it has found so far.
        case {"remark": str(remark)} if "error" in remark:
            raise DatasetError(f"the Overpass query did not finish, so the file is incomplete: {remark!r}")
        case {"elements": list(elements)}:
            yield from read_elements(elements)
        case {"features": list(features)}:
            yield from read_features(features)
        case _:
            raise DatasetError('expected Overpass JSON, with an "elements" list, or GeoJSON, with a "features" list')
