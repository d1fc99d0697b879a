import json

import pytest
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from forkflip_server.cli import app
from tests.support import create_client, get_unreachable_database_url


def run_command(*arguments, **environment):
    return CliRunner().invoke(app, arguments, env=environment, catch_exceptions=False)


def test_migrate_prepares_an_empty_database(database_url):
    with create_temporary_database(database_url, "forkflip_test") as empty_url, create_client(empty_url) as client:
        run_command("migrate", DATABASE_URL=empty_url)

        assert client.get("/health").status_code == 200


def test_migrate_succeeds_on_a_migrated_database(database_url):
    assert run_command("migrate", DATABASE_URL=database_url).exit_code == 0


def test_export_openapi_needs_no_database(tmp_path):
    output_path = tmp_path / "openapi.json"

    run_command("export-openapi", str(output_path), DATABASE_URL=None)

    assert list(json.loads(output_path.read_text())["paths"]) == ["/venues", "/locate", "/health"]


@pytest.mark.parametrize("command", ["migrate", "serve"])
def test_missing_database_url_is_reported(command):
    result = run_command(command, DATABASE_URL=None)

    assert (result.exit_code, result.stderr) == (1, "DATABASE_URL: Field required\n")


@pytest.mark.parametrize("invalid_url", ["mysql://user:secret@localhost/db", "postgresql://user:secret@localhost:x/db"])
def test_invalid_database_url_is_reported_without_its_password(invalid_url):
    result = run_command("migrate", DATABASE_URL=invalid_url)

    assert result.stderr == "DATABASE_URL: Value error, expected postgresql://USER:PASSWORD@HOST:PORT/NAME\n"


def test_unreachable_database_is_reported():
    result = run_command("migrate", DATABASE_URL=get_unreachable_database_url())

    assert result.exit_code == 1
    assert result.stderr.startswith("The database at DATABASE_URL is unavailable")


@pytest.mark.parametrize("file_name", ["missing.mmdb", "city.csv"])
def test_unusable_ip_database_is_reported(database_url, tmp_path, file_name):
    (tmp_path / "city.csv").write_text("network,latitude,longitude\n")

    result = run_command("serve", DATABASE_URL=database_url, GEOIP_DATABASE_PATH=str(tmp_path / file_name))

    assert result.exit_code == 1
    assert result.stderr.startswith("GEOIP_DATABASE_PATH: ")
