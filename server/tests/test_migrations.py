from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from forkflip_server.importer.tables import source_venue


def test_migrations_produce_the_declared_tables(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), source_venue.metadata) == []
