"""The choice between the developer's own venues and the sample venues, which never share a database."""

from sqlalchemy import exists, select

from dev.databases import create_database_if_missing, get_database_name, open_migrated_database, replace_database_name
from dev.sample_venues import import_sample_venues
from forkflip_server.tables import venue


def select_database(database_url: str, force_sample: bool) -> str:
    """Return `database_url` if it holds venues, and otherwise the URL of the sample database.

    Each database is created and migrated as needed. With `force_sample`, `database_url` is left untouched.
    """
    if not force_sample:
        create_database_if_missing(database_url)
        with open_migrated_database(database_url) as engine, engine.connect() as connection:
            if connection.scalar(select(exists().select_from(venue))):
                return database_url

    sample_url = get_sample_database_url(database_url)
    create_database_if_missing(sample_url)
    with open_migrated_database(sample_url) as engine:
        import_sample_venues(engine)
    return sample_url


def get_sample_database_url(database_url: str) -> str:
    return replace_database_name(database_url, f"{get_database_name(database_url)}_sample")
