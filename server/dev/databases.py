"""Creation, migration and removal of whole databases, for the dev server, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import Engine, make_url

from forkflip_server.database import create_database_engine, migrate_database

CONNECT_TIMEOUT_SECONDS = 5


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL names no database; append one, such as /forkflip")
    return database_name


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))


@contextmanager
def create_temporary_database(server_url: str, name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`, and drop it on exit."""
    database_url = replace_database_name(server_url, f"{name_prefix}_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def open_migrated_database(database_url: str) -> Iterator[Engine]:
    """Migrate the database at `database_url`, yield its engine, and dispose of the engine on exit."""
    engine = create_database_engine(database_url)
    try:
        migrate_database(engine)
        yield engine
    finally:
        engine.dispose()


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
