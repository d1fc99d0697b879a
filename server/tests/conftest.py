"""Fixtures for every test: a migrated database on the PostgreSQL server at DATABASE_URL."""

import pytest
from hypothesis import settings
from sqlalchemy import inspect, text

from dev.databases import create_temporary_database, open_migrated_database
from forkflip_server.settings import Settings

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database(Settings().database_url, "forkflip_test") as database_url:
        yield database_url


@pytest.fixture(scope="session")
def session_engine(session_database_url):
    with open_migrated_database(session_database_url) as engine:
        yield engine


@pytest.fixture
def engine(session_engine):
    """An engine for the test database, whose tables are empty."""
    table_names = sorted(set(inspect(session_engine).get_table_names()) - {"alembic_version"})
    with session_engine.begin() as connection:
        connection.execute(text(f"TRUNCATE {', '.join(table_names)} RESTART IDENTITY"))
    return session_engine


@pytest.fixture
def database_url(engine, session_database_url):
    """The `postgresql://` URL of the database behind `engine`."""
    return session_database_url
