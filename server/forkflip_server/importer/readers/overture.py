"""Streams the GeoParquet of Overture's Places theme."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pyarrow
import pyarrow.compute
import pyarrow.parquet
import shapely

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.overture_taxonomy import FOOD_CODE, get_cuisines, is_restaurant
from forkflip_server.importer.records import (
    Attribution,
    ReadResult,
    SkippedRecord,
    SkipReason,
    Source,
    SourceRecord,
)

_BATCH_ROW_COUNT = 10_000
_READ_BUFFER_BYTES = 1 << 20
_REQUIRED_COLUMNS = ("id", "geometry", "names", "taxonomy")
# The leaf columns to read. The inner names of a list depend on the tool that wrote the file.
_SELECTED_COLUMN_PATH = re.compile(
    r"id|geometry|confidence|operating_status|names\.primary"
    r"|(taxonomy|phones|websites)\..*|addresses\..*freeform|sources\..*license"
)
_CLOSED_STATUSES = ("permanently_closed", "temporarily_closed")
# `confidence` is Overture's estimate, from 0 to 1, that the place exists.
_MIN_CONFIDENCE = 0.3

_OVERTURE_ATTRIBUTION = Attribution("Overture Maps Foundation", "https://overturemaps.org")
_ATTRIBUTIONS_BY_LICENSE = {
    "CDLA-Permissive-2.0": Attribution("Overture data: CDLA Permissive 2.0", "https://cdla.dev/permissive-2-0/"),
    "Apache-2.0": Attribution(
        "© 2024 Foursquare Labs, Inc. (Apache 2.0)", "https://opensource.foursquare.com/places-notice-txt/"
    ),
}


def read_overture(path: Path) -> Iterator[ReadResult]:
    try:
        with pyarrow.parquet.ParquetFile(path, buffer_size=_READ_BUFFER_BYTES, pre_buffer=False) as file:
            _check_columns(file.schema_arrow.names)
            column_paths = [file.schema.column(index).path for index in range(file.metadata.num_columns)]
            selected_paths = list(filter(_SELECTED_COLUMN_PATH.fullmatch, column_paths))
            for batch in file.iter_batches(_BATCH_ROW_COUNT, columns=selected_paths):
                yield from _convert_batch(batch)
    except (pyarrow.ArrowException, OSError) as error:
        raise DatasetError(f"the file is truncated or is not Overture Places GeoParquet: {error}") from error


def _check_columns(column_names: list[str]) -> None:
    if missing_names := [name for name in _REQUIRED_COLUMNS if name not in column_names]:
        raise DatasetError(
            f"the file lacks the columns {', '.join(missing_names)}; download a current release of Overture Places"
        )


def _convert_batch(batch: pyarrow.RecordBatch) -> Iterator[ReadResult]:
    hierarchies = pyarrow.compute.struct_field(batch["taxonomy"], "hierarchy")
    is_food_code = pyarrow.compute.equal(pyarrow.compute.list_flatten(hierarchies), pyarrow.scalar(FOOD_CODE))
    food_rows = batch.take(pyarrow.compute.list_parent_indices(hierarchies).filter(is_food_code))
    if len(food_rows) < len(batch):
        yield SkippedRecord(SkipReason.NOT_A_RESTAURANT, len(batch) - len(food_rows))

    geometries = shapely.from_wkb(food_rows["geometry"].to_pylist(), on_invalid="ignore")
    latitudes, longitudes = shapely.get_y(geometries).tolist(), shapely.get_x(geometries).tolist()
    for row, lat, lon in zip(food_rows.to_pylist(), latitudes, longitudes, strict=True):
        yield _convert_row(row, lat, lon)


def _convert_row(row: dict[str, Any], lat: float, lon: float) -> ReadResult:
    if row.get("operating_status") in _CLOSED_STATUSES:
        return SkippedRecord(SkipReason.CLOSED)
    if row.get("confidence") is not None and row["confidence"] < _MIN_CONFIDENCE:
        return SkippedRecord(SkipReason.LOW_CONFIDENCE)
    hierarchy = row["taxonomy"]["hierarchy"]
    licenses = [source["license"] for source in row.get("sources") or []]
    return SourceRecord(
        source=Source.OVERTURE,
        label=f"place {row['id']}",
        source_id=row["id"],
        attributions=[
            _OVERTURE_ATTRIBUTION,
            *(attribution for name, attribution in _ATTRIBUTIONS_BY_LICENSE.items() if name in licenses),
        ],
        name=(row["names"] or {}).get("primary") or "",
        lat=lat,
        lon=lon,
        cuisines=get_cuisines(hierarchy, row["taxonomy"].get("alternates") or []),
        requires_dinner_cuisine=not is_restaurant(hierarchy),
        street=_get_first_item(row, "addresses", {}).get("freeform") or "",
        phone=_get_first_item(row, "phones", ""),
        website=_get_first_item(row, "websites", ""),
    )


def _get_first_item(row: dict[str, Any], column_name: str, default: Any) -> Any:
    return next(filter(None, row.get(column_name) or []), default)
