import re
import socket
from unittest.mock import Mock

import httpx2
import pytest
from opentelemetry import trace

from dev.server_process import HOST
from tests.support import (
    create_client,
    get_unreachable_database_url,
    insert_dataset,
    search_venues,
    start_serve_process,
    write_ip_database,
)

POSITION = {"lat": "12.3456", "lon": "65.4321"}
CLIENT_HEADERS = {"X-Forwarded-For": "203.0.113.7"}
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "MDEyMzQ1Njc4OWFiY2RlZg==",
}
# The searched position, the position of the client's IP address, and any IPv4 address.
PRIVATE_DATA_PATTERN = re.compile(r"12\.345|65\.432|48\.856|2\.352|\d+\.\d+\.\d+\.\d+")


def find_private_data(output_path, server):
    return PRIVATE_DATA_PATTERN.findall(output_path.read_text().replace(f"running on {server.url}", ""))


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "output.log"


@pytest.mark.parametrize("worker_count", ["1", "2"])
def test_valid_and_invalid_requests_log_no_private_data(database_url, tmp_path, output_path, worker_count):
    ip_database_path = str(write_ip_database(tmp_path / "city.mmdb"))
    with (
        start_serve_process(
            database_url, output_path, "--workers", worker_count, GEOIP_DATABASE_PATH=ip_database_path
        ) as server,
        httpx2.Client(base_url=server.url, headers=CLIENT_HEADERS, timeout=30) as client,
    ):
        responses = [
            search_venues(client, **POSITION),
            search_venues(client, **POSITION, categoryKey="\0"),
            client.get("/locate"),
            client.get("/unknown", params=POSITION),
            client.post("/venues", params=POSITION),
            client.get("/venues", params=POSITION, headers=WEBSOCKET_HEADERS),
        ]

    assert [response.status_code for response in responses] == [200, 422, 200, 404, 405, 422]
    assert find_private_data(output_path, server) == []


def test_malformed_http_logs_no_private_data(database_url, output_path):
    with (
        start_serve_process(database_url, output_path) as server,
        socket.create_connection((HOST, server.port)) as connection,
    ):
        connection.sendall(b"GET /venues?lat=12.3456 &lon=65.4321 HTTP/1.1\r\n\r\n")
        assert connection.recv(100).startswith(b"HTTP/1.1 400")

    assert find_private_data(output_path, server) == []


def test_database_failure_logs_no_private_data(output_path):
    with (
        start_serve_process(get_unreachable_database_url(), output_path) as server,
        httpx2.Client(base_url=server.url, headers=CLIENT_HEADERS) as client,
    ):
        assert search_venues(client, **POSITION).status_code == 503

    assert find_private_data(output_path, server) == []


def test_unhandled_exception_logs_no_private_data(engine, database_url, output_path):
    # This attribution has no text, and the resulting ValidationError's message quotes its values.
    insert_dataset(engine, "corrupt", [POSITION])
    with (
        start_serve_process(database_url, output_path) as server,
        httpx2.Client(base_url=server.url, headers=CLIENT_HEADERS) as client,
    ):
        assert search_venues(client, **POSITION).status_code == 500

    assert find_private_data(output_path, server) == []


def test_unhandled_exception_logs_its_type_and_stack(engine, client, caplog):
    insert_dataset(engine, "corrupt", [POSITION])

    search_venues(client)

    assert re.search("Unhandled ValidationError.*in search_venues", caplog.text, re.DOTALL)


def test_search_starts_no_span_when_a_tracer_is_installed(database_url, monkeypatch):
    tracer_provider = Mock(trace.TracerProvider)
    monkeypatch.setattr(trace, "get_tracer_provider", lambda: tracer_provider)

    with create_client(database_url) as client:
        search_venues(client)

    tracer_provider.get_tracer.assert_not_called()
