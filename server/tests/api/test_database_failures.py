from contextlib import contextmanager

import pytest
from sqlalchemy import text

from dev.databases import connect_to_maintenance_database, create_temporary_database, get_database_name
from forkflip_server.search import pool
from tests.support import create_client, get_unreachable_database_url, search_venues


@contextmanager
def interrupt_database(engine, database_url):
    """Terminate the database's connections and refuse new ones, as a stopped server does."""
    name = get_database_name(database_url)
    engine.dispose()
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s", [name]
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def test_health_succeeds_with_a_migrated_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_a_503_with_an_unreachable_database():
    with create_client(get_unreachable_database_url()) as client:
        assert client.get("/health").status_code == 503


def test_health_returns_a_503_before_migration(database_url):
    with create_temporary_database(database_url, "forkflip_test") as empty_url, create_client(empty_url) as client:
        assert client.get("/health").status_code == 503


def test_search_returns_a_503_during_an_outage(engine, database_url, client):
    search_venues(client)

    with interrupt_database(engine, database_url):
        response = search_venues(client)

    assert (response.status_code, response.json()) == (503, {"detail": "The database is unavailable."})


@pytest.mark.parametrize("outage_request_count", [0, 20])
def test_first_search_after_an_outage_succeeds(engine, database_url, client, outage_request_count):
    search_venues(client)
    with interrupt_database(engine, database_url):
        for _ in range(outage_request_count):
            search_venues(client)

    assert search_venues(client).status_code == 200


def search_locked_table(engine, client):
    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE venue_category"))
        return search_venues(client)


def test_search_past_the_statement_timeout_returns_a_503(engine, client, monkeypatch, caplog):
    monkeypatch.setitem(pool.SESSION_SETTINGS, "statement_timeout", "200ms")

    response = search_locked_table(engine, client)

    assert (response.status_code, caplog.messages) == (503, ["The database is unavailable: QueryCanceledError"])


def test_search_past_the_total_timeout_returns_a_503(engine, client, monkeypatch, caplog):
    monkeypatch.setattr(pool, "TOTAL_TIMEOUT_SECONDS", 0.2)

    response = search_locked_table(engine, client)

    assert (response.status_code, caplog.messages) == (503, ["The database is unavailable: TimeoutError"])


def test_search_after_a_timeout_succeeds(engine, client, monkeypatch):
    search_venues(client)
    with monkeypatch.context() as patch:
        patch.setattr(pool, "TOTAL_TIMEOUT_SECONDS", 0.2)
        search_locked_table(engine, client)

    assert search_venues(client).status_code == 200
