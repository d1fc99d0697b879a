"""Alembic's entry point. `database.migrate_database` supplies the connection."""

from alembic import context

context.configure(connection=context.config.attributes["connection"])

with context.begin_transaction():
    context.run_migrations()
