import re
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from forkflip_server.cli import app
from tests.importer.support import build_node, get_names, get_venues, write_csv, write_overpass


@pytest.fixture
def run_command(database_url):
    def invoke(*arguments, database_url=database_url):
        environment = {"DATABASE_URL": database_url}
        return CliRunner().invoke(app, list(map(str, arguments)), env=environment, catch_exceptions=False)

    return invoke


def test_import_ends_with_its_counts(run_command, tmp_path):
    nodes = [build_node(1), build_node(2), build_node(3, name=""), build_node(4, disused="yes"), build_node(5, lat=95)]

    result = run_command("import-venues", write_overpass(tmp_path / "export.json", *nodes))

    assert result.stdout.splitlines() == [
        "Dataset: export.json",
        "Imported: 2",
        "  merged with another record of the same venue: 1",
        "Skipped: 3",
        "  no name: 1",
        "  closed or disused: 1",
        "  invalid: 1",
        "    node/5: lat is 95.0; expected -90 to 90",
    ]


def test_import_shows_progress(run_command, tmp_path):
    result = run_command("import-venues", write_csv(tmp_path / "venues.csv", {}))

    assert "Reading the file" in result.stderr


def test_import_lists_at_most_100_invalid_rows(run_command, tmp_path):
    result = run_command("import-venues", write_csv(tmp_path / "venues.csv", {}, *[{"name": ""}] * 103))

    assert result.stdout.splitlines()[-2:] == ["    row 102: name is empty", "    and 3 more"]


def test_replace_option_replaces_the_named_dataset(engine, run_command, import_csv, tmp_path):
    import_csv({"name": "Old"}, dataset_name="city")

    run_command("import-venues", write_csv(tmp_path / "new.csv", {"name": "New"}), "--dataset", "city", "--replace")

    assert get_names(engine) == ["New"]


def test_refused_import_names_the_file_and_the_cause(run_command, tmp_path):
    path = tmp_path / "missing.csv"

    result = run_command("import-venues", path)

    assert result.exit_code == 1
    assert result.stderr == f"Cannot import {path}: there is no such file\nNothing was changed.\n"


def test_database_without_tables_is_reported(run_command, database_url):
    with create_temporary_database(database_url, "forkflip_test") as empty_url:
        result = run_command("list-datasets", database_url=empty_url)

    assert "run the migrate command first" in result.stderr


def test_list_shows_counts_and_credits_as_plain_text(run_command, tmp_path):
    path = write_csv(tmp_path / "[bold]venues.csv", {"name": "Baan"}, {"name": "Siam"})
    run_command("import-venues", path, "--attribution", "Guide [/red]")

    result = run_command("list-datasets")

    assert re.fullmatch(r"\[bold]venues\.csv\n  Records: 2\n  Imported: .+\n  Credits: Guide \[/red]\n", result.stdout)


def test_list_without_datasets_says_how_to_add_one(run_command):
    assert run_command("list-datasets").stdout == "There are no datasets. Add one with import-venues FILE.\n"


def test_delete_removes_all_that_the_dataset_contributed(engine, run_command, import_osm, import_csv):
    import_osm(build_node(name="Baan"))
    original_venues = get_venues(engine)
    import_csv({"name": "Baan", "rating": 4, "cuisine": "thai"}, {"name": "Siam"})

    run_command("delete-dataset", "venues.csv")

    assert get_venues(engine) == original_venues


def test_deleted_dataset_is_not_listed(run_command, import_csv):
    import_csv({})

    run_command("delete-dataset", "venues.csv")

    assert "venues.csv" not in run_command("list-datasets").stdout


def test_delete_of_an_unknown_dataset_is_refused(run_command):
    result = run_command("delete-dataset", "paris")

    assert result.exit_code == 1
    assert result.stderr.startswith("Cannot delete 'paris': there is no dataset with this name")


def test_other_commands_do_not_load_the_data_libraries():
    script = "import sys, forkflip_server.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"osmium", "pyarrow", "shapely", "phonenumbers", "opening_hours", "tzfpy"}.isdisjoint(module_names)
