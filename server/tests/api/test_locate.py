import pytest

from forkflip_server.ip_locator import MmdbIpLocator
from tests.support import create_client, write_ip_database


@pytest.fixture
def ip_locator(tmp_path):
    return MmdbIpLocator(write_ip_database(tmp_path / "city.mmdb"))


@pytest.mark.parametrize(
    ("ip_address", "expected_position"),
    [("203.0.113.7", {"lat": 48.8566, "lon": 2.3522}), ("2001:db8::1", {"lat": 35.6762, "lon": 139.6503})],
)
def test_returns_the_position_of_the_client_address(database_url, ip_locator, ip_address, expected_position):
    assert create_client(database_url, ip_locator, ip_address).get("/locate").json() == expected_position


@pytest.mark.parametrize(
    "ip_address",
    [
        pytest.param("192.0.2.1", id="no record"),
        pytest.param("198.51.100.1", id="record without a location"),
        pytest.param("unknown", id="malformed address"),
    ],
)
def test_address_without_a_position_gets_a_404(database_url, ip_locator, ip_address):
    assert create_client(database_url, ip_locator, ip_address).get("/locate").status_code == 404


def test_server_without_an_ip_database_returns_a_404(client):
    assert client.get("/locate").status_code == 404


@pytest.mark.parametrize("ip_address", ["203.0.113.7", "192.0.2.1"])
def test_response_forbids_caching(database_url, ip_locator, ip_address):
    response = create_client(database_url, ip_locator, ip_address).get("/locate")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("database_type", "expected_text"),
    [
        ("DBIP-City-Lite", "IP Geolocation by DB-IP"),
        ("GeoLite2-City", "IP geolocation data created by MaxMind"),
        ("Own-City", "IP geolocation by Own-City"),
    ],
)
def test_attribution_follows_the_database_type(tmp_path, database_type, expected_text):
    ip_locator = MmdbIpLocator(write_ip_database(tmp_path / "city.mmdb", database_type))

    assert ip_locator.attribution.text == expected_text
