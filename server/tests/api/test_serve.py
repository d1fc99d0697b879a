import socket
import subprocess
import sys
from contextlib import ExitStack

import httpx2
import pytest

from dev.server_process import HOST
from tests.support import start_serve_process, write_ip_database


@pytest.mark.parametrize(("proxy_address", "expected_status"), [("127.0.0.1", 200), ("192.0.2.1", 404)])
def test_forwarded_address_counts_only_from_a_configured_proxy(database_url, tmp_path, proxy_address, expected_status):
    ip_database_path = str(write_ip_database(tmp_path / "city.mmdb"))
    with start_serve_process(
        database_url, tmp_path / "output.log", GEOIP_DATABASE_PATH=ip_database_path, FORWARDED_ALLOW_IPS=proxy_address
    ) as server:
        response = httpx2.get(f"{server.url}/locate", headers={"X-Forwarded-For": "203.0.113.7"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("open_connection_count", "expected_status"), [(500, 200), (512, 503)])
def test_returns_a_503_only_past_the_connection_limit(database_url, tmp_path, open_connection_count, expected_status):
    with start_serve_process(database_url, tmp_path / "output.log") as server, ExitStack() as connections:
        for _ in range(open_connection_count):
            connections.enter_context(socket.create_connection((HOST, server.port)))

        assert httpx2.get(f"{server.url}/health").status_code == expected_status


def test_start_up_loads_none_of_the_import_libraries():
    script = "import sys, forkflip_server.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"osmium", "pyarrow", "shapely", "opening_hours", "tzfpy", "phonenumbers"} & set(module_names) == set()
