from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from forkflip_server.tables import metadata


def test_migrations_produce_the_declared_tables(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []
