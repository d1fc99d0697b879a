import multiprocessing
import os
import signal
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from forkflip_server.database import create_database_engine
from forkflip_server.importer.datasets import get_dataset_overviews
from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.service import import_file
from tests.importer.support import (
    build_node,
    build_place,
    get_names,
    write_csv,
    write_overpass,
    write_parquet,
    write_pbf,
)
from tests.support import create_client, get_venue_names, search_venues


def test_existing_dataset_is_refused_without_replace(engine, import_csv):
    import_csv({"name": "Old"})

    with pytest.raises(DatasetError, match="pass --replace"):
        import_csv({"name": "New"})

    assert get_names(engine) == ["Old"]


def test_replace_removes_only_the_records_of_its_dataset(engine, import_csv):
    import_csv({"name": "Old"})
    import_csv({"name": "Other"}, dataset_name="other")

    import_csv({"name": "New"}, replace=True)

    assert get_names(engine) == ["New", "Other"]


def test_replace_keeps_a_credit_that_is_not_given_again(engine, import_csv):
    import_csv({}, attribution="Example Guide")

    import_csv({}, replace=True)

    assert get_dataset_overviews(engine)[0].attributions == [("Example Guide", None)]


def test_file_without_a_usable_venue_changes_nothing(engine, import_osm):
    import_osm(build_node(name="Old"))

    with pytest.raises(DatasetError, match="no usable venue\nSkipped: 1\n  no name: 1"):
        import_osm(build_node(name=""), replace=True)

    assert get_names(engine) == ["Old"]


@pytest.mark.parametrize(
    ("file_name", "write_file", "records"),
    [
        ("new.csv", write_csv, [{"name": "New"}, {"name": "Newer", "website": "a.example", "rating": 4}]),
        ("new.json", write_overpass, [build_node()]),
        ("new.parquet", write_parquet, [build_place()]),
        ("new.osm.pbf", write_pbf, ["n1 x1 y1 Tamenity=restaurant,name=New", "w1 Nn1"]),
    ],
)
def test_truncated_file_changes_nothing(engine, import_csv, tmp_path, file_name, write_file, records):
    import_csv({"name": "Old"}, dataset_name="city")
    path = write_file(tmp_path / file_name, *records)
    path.write_bytes(path.read_bytes()[:-10])

    with pytest.raises(DatasetError, match="truncated"):
        import_file(engine, path, dataset_name="city", replace=True)

    assert get_names(engine) == ["Old"]


def call_before_commit(engine, function):
    """Call `function` when `engine` has run every statement of a transaction."""
    event.listen(engine, "commit", lambda connection: function())


def import_until_killed(database_url, path):
    engine = create_database_engine(database_url)
    call_before_commit(engine, lambda: os.kill(os.getpid(), signal.SIGKILL))
    import_file(engine, path, replace=True)


def test_killed_import_changes_nothing(engine, database_url, import_csv, tmp_path):
    import_csv({"name": "Old"})
    path = write_csv(tmp_path / "venues.csv", {"name": "New"})
    process = multiprocessing.get_context("fork").Process(target=import_until_killed, args=(database_url, path))

    process.start()
    process.join()

    assert (process.exitcode, get_names(engine)) == (-signal.SIGKILL, ["Old"])


def test_search_during_an_import_returns_the_old_venues(database_url, import_csv, tmp_path):
    import_csv({"name": "Old", "cuisine": "thai"})
    importing_engine = create_database_engine(database_url)
    responses = []

    with create_client(database_url) as client:
        call_before_commit(importing_engine, lambda: responses.append(search_venues(client)))
        import_file(importing_engine, write_csv(tmp_path / "venues.csv", {"name": "New"}), replace=True)
    importing_engine.dispose()

    assert [get_venue_names(response) for response in responses] == [["Old"]]


def test_simultaneous_imports_of_one_restaurant_make_one_venue(engine, tmp_path):
    paths = [write_csv(tmp_path / f"{index}.csv", {}) for index in range(4)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda path: import_file(engine, path), paths))

    assert get_names(engine) == ["Baan"]
