"""The choice between the developer's own venues and the sample venues, which never share a database."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, exists, select

from dev.databases import create_database_if_missing, get_database_name, replace_database_name
from dev.sample_venues import import_sample_venues
from forkflip_server.database import create_database_engine, migrate_database
from forkflip_server.tables import venue


def select_database(database_url: str, force_sample: bool) -> str:
    """Return `database_url` if it holds venues, and otherwise the URL of the sample database.

    Each database is created and migrated as needed. With `force_sample`, `database_url` is left untouched.
    """
    if not force_sample:
        with _open_migrated_database(database_url) as engine, engine.connect() as connection:
            if connection.scalar(select(exists().select_from(venue))):
                return database_url

    sample_url = get_sample_database_url(database_url)
    with _open_migrated_database(sample_url) as engine:
        import_sample_venues(engine)
    return sample_url


def get_sample_database_url(database_url: str) -> str:
    return replace_database_name(database_url, f"{get_database_name(database_url)}_sample")


@contextmanager
def _open_migrated_database(database_url: str) -> Iterator[Engine]:
    create_database_if_missing(database_url)
    engine = create_database_engine(database_url)
    try:
        migrate_database(engine)
        yield engine
    finally:
        engine.dispose()
