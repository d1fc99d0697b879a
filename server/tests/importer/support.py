"""Small venue files in every format, and queries for what an import stored."""

import csv
import json

import osmium
import pyarrow
import pyarrow.parquet
import shapely
from sqlalchemy import select

from forkflip_server.importer.normalization.record import normalize_record
from forkflip_server.importer.readers.formats import read_records
from forkflip_server.importer.records import Source, SourceRecord
from forkflip_server.tables import venue

LAT, LON = 51.5, -0.12
RESTAURANT_TAGS = {"amenity": "restaurant", "name": "Baan"}


def move_north(meters):
    """Return the latitude that is `meters` north of LAT."""
    return round(LAT + meters / 111_195, 7)


def build_node(node_id=1, lat=LAT, lon=LON, **tags):
    return {"type": "node", "id": node_id, "lat": lat, "lon": lon, "tags": RESTAURANT_TAGS | tags}


def build_place(*codes, **columns):
    """Return an Overture row whose taxonomy lists `codes` below food_and_drink."""
    hierarchy = ["food_and_drink", *(codes or ["restaurant"])]
    return {
        "id": "place-1",
        "geometry": shapely.Point(LON, LAT).wkb,
        "names": {"primary": "Baan"},
        "taxonomy": {"primary": hierarchy[-1], "hierarchy": hierarchy, "alternates": []},
        "confidence": 0.9,
        "operating_status": "open",
        "sources": [{"dataset": "meta", "license": "CDLA-Permissive-2.0"}],
    } | columns


def write_json(path, document):
    path.write_text(json.dumps(document), encoding="utf-8")
    return path


def write_overpass(path, *elements):
    return write_json(path, {"elements": elements})


def write_csv(path, *rows):
    """Write each dictionary of cells over a venue at the default position."""
    full_rows = [{"name": "Baan", "lat": LAT, "lon": LON} | row for row in rows]
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, list(dict.fromkeys(name for row in full_rows for name in row)))
        writer.writeheader()
        writer.writerows(full_rows)
    return path


def write_parquet(path, *places):
    pyarrow.parquet.write_table(pyarrow.Table.from_pylist(places), path)
    return path


def write_pbf(path, *opl_lines):
    """Write the elements that `opl_lines` describe in Osmium's text format, OPL."""
    opl_file = osmium.io.FileBuffer("\n".join(opl_lines).encode(), "opl")
    with osmium.SimpleWriter(path) as writer:
        osmium.apply(opl_file, writer)
    return path


def read_file(path):
    return list(read_records(path))


def normalize_fields(**fields):
    defaults = {"source": Source.CSV, "label": "row 2", "name": "Baan", "lat": LAT, "lon": LON}
    return normalize_record(SourceRecord(**defaults | fields))


def get_venues(engine):
    """Return the stored venues from south to north."""
    with engine.connect() as connection:
        return connection.execute(select(venue).order_by(venue.c.lat, venue.c.name)).all()


def get_names(engine):
    return [row.name for row in get_venues(engine)]
