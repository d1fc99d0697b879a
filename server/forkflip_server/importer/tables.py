"""The table of imported records, and the temporary tables of one import or deletion."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    Column,
    CompoundSelect,
    Connection,
    Double,
    ForeignKey,
    Index,
    Integer,
    MetaData,
    Select,
    Table,
    Text,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, insert

from forkflip_server.tables import dataset, metadata

_temporary_metadata = MetaData()


def _build_record_columns() -> list[Column[Any]]:
    """Return a column for each field of NormalizedRecord."""
    return [
        Column("source", Text, nullable=False),
        Column("source_id", Text),
        Column("name", Text, nullable=False),
        Column("name_key", Text(collation="C"), nullable=False),
        Column("lat", Double, nullable=False),
        Column("lon", Double, nullable=False),
        Column("address", Text),
        Column("rating", Double),
        Column("review_count", Integer),
        Column("tagged_category_keys", ARRAY(Text), nullable=False),
        Column("inferred_category_keys", ARRAY(Text), nullable=False),
        Column("phone", Text),
        Column("website", Text),
        Column("hours", JSONB),
    ]


def _define_temporary_table(name: str, *columns: Column[Any]) -> Table:
    return Table(name, _temporary_metadata, *columns, prefixes=["TEMPORARY"], postgresql_on_commit="DROP")


# What each dataset says. The records with one venue_id are merged into that row of `venue`.
source_venue = Table(
    "source_venue",
    metadata,
    Column("dataset_id", Integer, ForeignKey(dataset.c.id), primary_key=True),
    Column("record_index", Integer, primary_key=True),
    Column("venue_id", BigInteger, nullable=False),
    *_build_record_columns(),
    Index("source_venue_venue_id_index", "venue_id"),
    Index("source_venue_name_position_index", "name_key", "lat", "lon"),
)

# The records of the file that is being imported.
staged_record = _define_temporary_table(
    "staged_record", Column("record_index", Integer, nullable=False), *_build_record_columns()
)

# The records that the dataset held before, kept so that their venue ids can be reused.
removed_record = _define_temporary_table(
    "removed_record",
    Column("venue_id", BigInteger, nullable=False),
    *(column for column in _build_record_columns() if column.name in ("source_id", "name_key", "lat", "lon")),
)

# A cluster is the staged records that describe one venue.
cluster_member = _define_temporary_table(
    "cluster_member", Column("record_index", Integer, nullable=False), Column("cluster_index", Integer, nullable=False)
)

# The two constraints give each cluster one venue, and each venue at most one cluster.
cluster_venue = _define_temporary_table(
    "cluster_venue", Column("cluster_index", Integer, primary_key=True), Column("venue_id", BigInteger, unique=True)
)

# The venues that have gained or lost a record.
changed_venue = _define_temporary_table("changed_venue", Column("venue_id", BigInteger, nullable=False))


def create_temporary_tables(connection: Connection) -> None:
    """Create the temporary tables, which last until the transaction ends."""
    _temporary_metadata.create_all(connection, checkfirst=False)


def fill_table(connection: Connection, table: Table, rows: Select[*tuple[Any, ...]] | CompoundSelect[Any]) -> int:
    """Insert `rows` into a temporary table, except those that violate a constraint, and return their count."""
    statement = insert(table).from_select(table.c.keys(), rows).on_conflict_do_nothing()
    row_count = connection.execute(statement.execution_options(preserve_rowcount=True)).rowcount
    analyze_table(connection, table, *table.c.keys())
    return row_count


def analyze_table(connection: Connection, table: Table, *column_names: str) -> None:
    """Collect planner statistics. Autovacuum sees neither temporary tables nor uncommitted rows."""
    connection.execute(text(f"ANALYZE {table.name} ({', '.join(column_names)})"))


def index_by_name_and_position(connection: Connection, table: Table) -> None:
    """Index a temporary table after it is filled, which is quicker than before."""
    connection.execute(text(f"CREATE INDEX ON {table.name} (name_key, lat, lon)"))
