import os
import subprocess
import sys
from uuid import uuid4

import httpx2
import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.database_selection import get_sample_database_url, select_database
from dev.databases import drop_database, replace_database_name
from dev.server_process import start_server_process
from tests.support import create_client, get_unreachable_database_url, insert_venues, search_venues

DEV_COMMAND = [sys.executable, "-m", "dev"]


@pytest.fixture
def missing_database_url(database_url):
    missing_url = replace_database_name(database_url, f"forkflip_test_{uuid4().hex}")
    yield missing_url
    drop_database(missing_url)
    drop_database(get_sample_database_url(missing_url))


def test_new_database_is_announced_as_replaced_by_the_sample(missing_database_url, tmp_path):
    output_path = tmp_path / "output.log"

    with (
        start_server_process(DEV_COMMAND, {"DATABASE_URL": missing_database_url}, output_path) as server,
        httpx2.Client(base_url=server.url) as client,
    ):
        attributions = search_venues(client).json()["attributions"]

    assert attributions == [{"text": "Fictional sample restaurants", "url": None}]
    assert "Serving fictional sample venues" in output_path.read_text()


def test_new_database_is_migrated_and_gets_no_sample_venue(missing_database_url):
    select_database(missing_database_url, force_sample=False)

    with create_client(missing_database_url) as client:
        assert search_venues(client).json()["hasCoverage"] is False


def test_database_with_venues_is_served(engine, database_url):
    insert_venues(engine, [{}])

    assert select_database(database_url, force_sample=False) == database_url


def test_sample_can_be_forced_over_a_database_with_venues(engine, database_url):
    insert_venues(engine, [{}])

    served_url = select_database(database_url, force_sample=True)
    drop_database(get_sample_database_url(database_url))

    assert served_url != database_url


def test_unreachable_database_is_reported_with_the_remedy():
    environment = {**os.environ, "DATABASE_URL": get_unreachable_database_url()}

    result = subprocess.run(DEV_COMMAND, env=environment, capture_output=True, text=True)

    assert result.returncode == 1
    assert result.stderr.splitlines()[1].startswith("Start PostgreSQL")


def test_every_client_is_located_at_the_preview_position(database_url):
    assert TestClient(create_dev_app(database_url)).get("/locate").json() == {"lat": 51.5072, "lon": -0.1276}


@pytest.mark.parametrize(
    ("origin", "expected_is_allowed"),
    [("http://localhost:5173", True), ("http://127.0.0.1:4173", True), ("http://localhost.example", False)],
)
def test_only_local_origins_are_allowed(database_url, origin, expected_is_allowed):
    response = TestClient(create_dev_app(database_url)).get("/locate", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is expected_is_allowed
