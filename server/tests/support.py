"""Test data and requests that several test modules share."""

import sys

from fastapi.testclient import TestClient
from mmdb_writer import MMDBWriter
from netaddr import IPSet
from sqlalchemy import insert

from dev.server_process import find_free_port, start_server_process
from forkflip_server.api.app import create_app
from forkflip_server.settings import Settings
from forkflip_server.tables import dataset, venue, venue_category

SEARCH_PARAMETERS = {"categoryKey": "thai", "lat": 51.5072, "lon": -0.1276, "radiusKm": 3}


def insert_venues(engine, venues):
    """Insert each dictionary of column values over a Thai venue at the default search position."""
    defaults = {"name": "Baan Thai", "lat": 51.5072, "lon": -0.1276, "category_keys": ["thai"]}
    rows = [{"id": index + 1, **defaults, **columns} for index, columns in enumerate(venues)]
    category_rows = [
        {"category_key": key, "lat": row["lat"], "lon": row["lon"], "venue_id": row["id"]}
        for row in rows
        for key in row["category_keys"]
    ]
    with engine.begin() as connection:
        for table, table_rows in [(venue, rows), (venue_category, category_rows)]:
            if table_rows:
                connection.execute(insert(table), table_rows)


def insert_dataset(engine, name, attributions):
    with engine.begin() as connection:
        connection.execute(insert(dataset).values(name=name, attributions=attributions))


def search_venues(client, **parameters):
    return client.get("/venues", params={**SEARCH_PARAMETERS, **parameters})


def get_venue_names(response):
    return [venue["name"] for venue in response.json()["venues"]]


def write_ip_database(path, database_type="DBIP-City-Lite"):
    """Write an MMDB file that knows three of the networks reserved for documentation."""
    writer = MMDBWriter(ip_version=6, ipv4_compatible=True, database_type=database_type)
    writer.insert_network(IPSet(["203.0.113.0/24"]), {"location": {"latitude": 48.8566, "longitude": 2.3522}})
    writer.insert_network(IPSet(["2001:db8::/32"]), {"location": {"latitude": 35.6762, "longitude": 139.6503}})
    writer.insert_network(IPSet(["198.51.100.0/24"]), {"country": {"iso_code": "FR"}})
    writer.to_db_file(str(path))
    return path


def create_client(database_url, ip_locator=None, ip_address="192.0.2.1"):
    return TestClient(create_app(Settings(database_url=database_url), ip_locator), client=(ip_address, 50000))


def get_unreachable_database_url():
    return f"postgresql://127.0.0.1:{find_free_port()}/forkflip"


def start_serve_process(database_url, output_path, *options, **environment):
    command = [sys.executable, "-m", "forkflip_server", "serve", *options]
    return start_server_process(command, {"DATABASE_URL": database_url, **environment}, output_path)
