"""Engine construction and schema migration."""

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, create_engine, make_url


def parse_database_url(database_url: str) -> URL:
    """Return the SQLAlchemy URL for an ordinary `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    """Return the synchronous engine that commands use. Its statements have no timeout."""
    return create_engine(parse_database_url(database_url), hide_parameters=True)


def migrate_database(engine: Engine) -> None:
    """Apply every pending migration, in one transaction."""
    config = Config()
    config.set_main_option("script_location", "forkflip_server:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
