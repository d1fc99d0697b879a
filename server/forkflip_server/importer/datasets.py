"""Saves, lists and deletes datasets."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Connection, Engine, delete, func, select, text
from sqlalchemy.dialects.postgresql import insert

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.merging import rebuild_changed_venues
from forkflip_server.importer.records import Attribution
from forkflip_server.importer.tables import (
    create_temporary_tables,
    fill_table,
    index_by_name_and_position,
    removed_record,
    source_venue,
)
from forkflip_server.tables import dataset


@dataclass(frozen=True)
class DatasetOverview:
    name: str
    record_count: int
    imported_at: datetime
    attributions: list[Attribution]


@contextmanager
def begin_dataset_change(engine: Engine) -> Iterator[Connection]:
    """Begin a transaction, once any other import or deletion has ended."""
    with engine.begin() as connection:
        # This mode conflicts with itself and with writes, but not with a search's reads.
        connection.execute(text(f"LOCK TABLE {dataset.name} IN SHARE ROW EXCLUSIVE MODE"))
        # Compiling each statement takes longer than it saves.
        connection.execute(text("SET LOCAL jit = off"))
        connection.execute(text("SET LOCAL work_mem = '64MB'"))
        create_temporary_tables(connection)
        yield connection


def find_dataset_id(connection: Connection, name: str) -> int | None:
    dataset_id: int | None = connection.scalar(select(dataset.c.id).where(dataset.c.name == name))
    return dataset_id


def save_dataset(connection: Connection, name: str, attributions: Sequence[Attribution]) -> int:
    """Insert or update the dataset and return its id. With no `attributions`, it keeps those it has."""
    statement = insert(dataset).values(name=name, attributions=[item._asdict() for item in attributions])
    updated_values = {
        dataset.c.imported_at: func.now(),
        dataset.c.attributions: statement.excluded.attributions if attributions else dataset.c.attributions,
    }
    upsert = statement.on_conflict_do_update(index_elements=[dataset.c.name], set_=updated_values)
    dataset_id: int = connection.execute(upsert.returning(dataset.c.id)).scalar_one()
    return dataset_id


def remove_records(connection: Connection, dataset_id: int) -> int:
    """Move the dataset's records to `removed_record` and return their count."""
    deletion = delete(source_venue).where(source_venue.c.dataset_id == dataset_id)
    deleted_records = deletion.returning(*source_venue.c[*removed_record.c.keys()]).cte()
    record_count = fill_table(connection, removed_record, select(deleted_records))
    index_by_name_and_position(connection, removed_record)
    return record_count


def delete_dataset_by_name(engine: Engine, name: str) -> int:
    """Delete a dataset and all that it contributed to venues, and return its record count."""
    with begin_dataset_change(engine) as connection:
        dataset_id = find_dataset_id(connection, name)
        if dataset_id is None:
            raise DatasetError("there is no dataset with this name; list-datasets shows the names")
        record_count = remove_records(connection, dataset_id)
        rebuild_changed_venues(connection)
        connection.execute(delete(dataset).where(dataset.c.id == dataset_id))
    return record_count


def get_dataset_overviews(engine: Engine) -> list[DatasetOverview]:
    record_count = select(func.count()).where(source_venue.c.dataset_id == dataset.c.id).scalar_subquery()
    statement = select(dataset, record_count.label("record_count")).order_by(dataset.c.name)
    with engine.connect() as connection:
        return [
            DatasetOverview(
                row.name, row.record_count, row.imported_at, [Attribution(**item) for item in row.attributions]
            )
            for row in connection.execute(statement)
        ]
